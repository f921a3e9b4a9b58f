import { join } from 'node:path';
import { inspect } from 'node:util';
import { describe, it, type TestContext } from 'vitest';
import { engineSettingsSchema, testVoiceKey } from '../../src';
import { estimateSeconds } from '../../src/script/planning';
import { makeVoiceover } from '../../src/voice/makeVoiceover';
import { serviceSpeaker } from '../../src/voice/service/serviceSpeaker';
import { scratchDir } from '../scratch';
import { hum, startVoiceServer, VOICE_KEYS, type VoiceServerOptions } from '../standIns/voiceServer';
import { expectOnMarks } from './marks';
import { LINES } from './sampleScript';
import { distanceToNearest, measureSound } from './sound';

const dir = scratchDir();
const LINE = 'Curtains open, and the street is still completely quiet.';

async function serve({ onTestFinished }: TestContext, options: VoiceServerOptions = {}, environment = {}) {
	const server = await startVoiceServer(options);
	onTestFinished(server.close);
	const settings = engineSettingsSchema.parse({ VOICE_SERVICE_URL: server.url, ...environment });
	const voiceId = 'am_michael';
	return {
		settings,
		requests: server.requests,
		voiceover: (key: string, signal?: AbortSignal) =>
			makeVoiceover({ script: { lines: LINES }, funnel: 'TOF', voice: { voiceId, key }, dir, settings, signal }),
		take: async (text: string, key = VOICE_KEYS.good) =>
			(await serviceSpeaker({ settings, voiceId, key, signal: new AbortController().signal })([text]))[0],
	};
}

describe.concurrent("a voiceover under the user's own key", () => {
	it.for([
		['as planned', 1],
		['a third shorter than planned', 2 / 3],
		['a third longer than planned', 4 / 3],
	] as const)('is whole, on its marks and in step with its captions when speech is %s', async ([, length], context) => {
		const { expect } = context;
		const { voiceover, requests } = await serve(context, { length });
		const { asset, lines } = await voiceover(VOICE_KEYS.good);
		const sound = await measureSound(join(dir, asset));

		expectOnMarks(lines, 'TOF');
		expect(lines.map(line => line.words.map(word => word.text).join(' '))).toEqual(LINES.map(line => line.text));
		for (const { words } of lines) {
			expect(distanceToNearest(words[0].startSec, sound.soundStarts.concat(0.08))).toBeLessThan(0.06);
			expect(distanceToNearest(words[words.length - 1].endSec, sound.soundEnds)).toBeLessThan(0.06);
		}
		expect(sound.log).toMatch(/Duration: 00:00:40\.0[^]*aac \(LC\).* 48000 Hz/);
		expect(Math.abs(sound.lufs + 14)).toBeLessThan(0.5);
		expect(sound.peakDb).toBeLessThan(-1);
		expect(sound.longestPause).toBeLessThan(1.2);
		// Only the three lines that showed the voice's pace are paid for twice.
		expect(requests).toHaveLength(LINES.length + (length === 1 ? 0 : 3));
		expect(requests.at(-1)?.speed).toBeCloseTo(length, 1);
	});

	it.for([
		['a bad key', VOICE_KEYS.bad, 'voice_key', 1],
		['spent quota', VOICE_KEYS.spent, 'voice_key', 1],
		['a lasting rate limit', VOICE_KEYS.alwaysBusy, 'voice', 4],
		['an outage', VOICE_KEYS.down, 'voice', 4],
	] as const)('fails on %s with no trace of the key', async ([, key, code, tries], context) => {
		const { voiceover, requests } = await serve(context);
		const error = await voiceover(key).catch(thrown => thrown);
		const triesOf = ({ input }: { input: string }) => requests.filter(request => request.input === input).length;
		context.expect(error).toMatchObject({ name: 'StageError', code });
		context.expect(inspect(error, { depth: null, showHidden: true })).not.toContain(key);
		context.expect(Math.max(...requests.map(triesOf))).toBe(tries);
	});

	it('gives up on a service that hangs', async context => {
		const { voiceover } = await serve(context, {}, { VOICE_SERVICE_TIMEOUT_SECONDS: 0.2 });
		const failure = { code: 'voice', message: context.expect.stringContaining('did not answer in time') };
		await context.expect(voiceover(VOICE_KEYS.hanging)).rejects.toMatchObject(failure);
	});

	it('gives up on an answer that stalls halfway', async context => {
		const respond = response => response.writeHead(200).write('RIFF');
		const { take } = await serve(context, { respond }, { VOICE_SERVICE_TIMEOUT_SECONDS: 0.2 });
		await context.expect(take(LINE)).rejects.toThrow('did not answer in time');
	});

	it('waits out a passing rate limit', async context => {
		const { take, requests } = await serve(context);
		context.expect((await take(LINE, VOICE_KEYS.busyAtFirst)).naturalSeconds).toBeGreaterThan(2);
		context.expect(requests).toHaveLength(3);
	});

	it('fails with `voice`, and cuts nothing, when far too slow a service ignores `speed`', async context => {
		const { voiceover } = await serve(context, { length: 1.6, ignoresSpeed: true });
		await context
			.expect(voiceover(VOICE_KEYS.good))
			.rejects.toMatchObject({ code: 'voice', message: context.expect.stringContaining('too slowly') });
	});

	it("stops with the signal's reason", async context => {
		const stop = new AbortController();
		const reason = new Error('The ad was deleted');
		const { voiceover } = await serve(context, { respond: () => stop.abort(reason) });
		await context.expect(voiceover(VOICE_KEYS.good, stop.signal)).rejects.toBe(reason);
	});

	it("sends the spoken form, with the operator's model and voice", async context => {
		const { take, requests } = await serve(
			context,
			{},
			{ VOICE_SERVICE_MODEL: 'm', VOICE_SERVICE_VOICES: 'a, b, c, d' },
		);
		await take('Salt & lime 🍋 for $5.');
		context.expect(requests[0]).toMatchObject({ model: 'm', voice: 'c', input: 'Salt and lime for five dollars.' });
	});

	it.for([
		['MP3 at 44.1 kHz in stereo', '-ar 44100 -ac 2 -f mp3', 'audio/mpeg'],
		['Opus', '-c:a libopus -f ogg', 'audio/ogg'],
		['AAC', '-f adts', 'application/octet-stream'],
		['FLAC at 16 kHz', '-ar 16000 -f flac', 'audio/wav'],
		['M4A', '-movflags frag_keyframe+empty_moov -f ipod', 'audio/mp4'],
		['bare PCM', '-f s16le', 'audio/pcm'],
	])('measures %s from its samples', async ([, encoding, contentType], context) => {
		const { take } = await serve(context, { encoding: encoding.split(' '), contentType });
		context.expect(Math.abs((await take(LINE)).naturalSeconds - estimateSeconds(LINE))).toBeLessThan(0.12);
	});

	it('shortens a long pause inside a line', async context => {
		const { take } = await serve(context, { extraPauseSeconds: 2 });
		context.expect((await take(LINE)).naturalSeconds).toBeLessThan(estimateSeconds(LINE) + 0.3);
	});

	it('times each word from the samples after a change of pace', async context => {
		const take = await (await serve(context)).take(LINE);
		const { words } = await take.speak(take.naturalSeconds / 1.15);
		hum(LINE).starts.forEach((start, i) =>
			context.expect(Math.abs(words[i].startSec - start / 1.15)).toBeLessThan(0.06),
		);
	});

	it.for([
		['a page that quotes the key', 200, `<html>${VOICE_KEYS.good}</html>`, /other than speech/],
		['nothing', 200, '', /other than speech/],
		['too much', 200, Buffer.alloc(17 * 2 ** 20), /far more audio/],
		['an unknown model', 404, '{"detail":"not installed"}', /refused the request \(404\)/],
		['a redirect', 307, '', /refused the request \(307\)/],
	] as const)('fails at once with `voice` when the answer is %s', async ([, status, body, message], context) => {
		const respond = response => response.writeHead(status, { location: '/v1/audio/speech' }).end(body);
		const { take, requests } = await serve(context, { respond });
		const error = await take(LINE).catch(thrown => thrown);
		context.expect(error).toMatchObject({ code: 'voice', message: context.expect.stringMatching(message) });
		context.expect(inspect(error, { depth: null })).not.toContain(VOICE_KEYS.good);
		context.expect(requests).toHaveLength(1);
	});
});

describe.concurrent('testing a key', () => {
	it('passes a key that makes speech', async context => {
		context.expect(await testVoiceKey((await serve(context)).settings, VOICE_KEYS.good)).toEqual({ ok: true });
	});

	it.for([
		[VOICE_KEYS.bad, 'rejected your key'],
		[VOICE_KEYS.spent, 'out of quota'],
		[VOICE_KEYS.alwaysBusy, 'busy'],
		['sk-broken\nheader', 'could not be reached'],
	])('says why %j fails, without quoting it', async ([key, reason], context) => {
		const { ok, message } = await testVoiceKey((await serve(context)).settings, key);
		context.expect(ok).toBe(false);
		context.expect(message).toContain(reason);
		context.expect(message).not.toContain('sk-');
	});

	it('says so when the operator has set no voice service', async ({ expect }) => {
		const answer = await testVoiceKey(engineSettingsSchema.parse({}), VOICE_KEYS.good);
		expect(answer).toEqual({ ok: false, message: expect.stringContaining('no voice service') });
	});
});
