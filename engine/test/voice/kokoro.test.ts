import { join } from 'node:path';
import { voiceIdSchema } from '@adstudio/contract';
import { describe, expect, it } from 'vitest';
import { engineSettingsSchema, voiceSamplePath } from '../../src';
import { estimateSeconds } from '../../src/script/planning';
import { levelsOf } from '../../src/voice/audio';
import { kokoroSpeaker } from '../../src/voice/kokoro/kokoroSpeaker';
import { phonemesOf } from '../../src/voice/kokoro/phonemes';
import { makeVoiceover } from '../../src/voice/makeVoiceover';
import { masterTrack, mixTrack } from '../../src/voice/mastering';
import { spokenForms } from '../../src/script/spoken/spokenForms';
import { scratchDir } from '../scratch';
import { LINES } from './sampleScript';
import { distanceToNearest, measureSound } from './sound';

const dir = scratchDir();
const settings = engineSettingsSchema.parse(process.env);
const { signal } = new AbortController();

async function soundsByWord(text: string) {
	const phonemes = await phonemesOf(spokenForms(text), 'en-us');
	const symbolsOf = (position: number) => phonemes.flatMap(({ symbol, word }) => (word === position ? symbol : []));
	return text.split(' ').map((_, position) => symbolsOf(position).join('').replace(/[ˈˌ]/g, ''));
}

describe('phonemes', () => {
	it('belong to their own word where words run together or a number becomes several', async () => {
		expect(await soundsByWord('In the bag ✨ for $5.')).toEqual(['ɪn', 'ðə', 'bæɡ', '', 'fɔɹ', 'fIvdɑləɹz']);
	});

	it('follow the sense of words with two readings', async () => {
		expect((await soundsByWord('Close the lid.'))[0]).toBe('klOz');
		expect((await soundsByWord('Keep it close.'))[2]).toBe('klOs');
		expect((await soundsByWord('Live a little.'))[0]).toBe('lɪv');
		expect((await soundsByWord('With vitamin A inside.'))[2]).toBe('A');
	});
});

describe('the platform voice', () => {
	it.each(voiceIdSchema.options)('%s speaks at the pace that scripts are planned for', async voiceId => {
		const takes = await (await kokoroSpeaker(settings, voiceId, signal))(LINES.slice(0, 10).map(line => line.text));
		const heard = takes.reduce((sum, take) => sum + take.naturalSeconds, 0);
		expect(heard / takes.reduce((sum, take) => sum + estimateSeconds(take.text), 0)).toBeCloseTo(1, 0.8);
	});

	it('says a line whole in the time given, with its words on the sound, at broadcast level', async () => {
		const [take] = await (await kokoroSpeaker(settings, 'af_heart', signal))(['Picture tomorrow. Just $5 ✨ today.']);
		const seconds = take.naturalSeconds / 0.9;
		const speech = await take.speak(seconds);
		expect(take.foretell(seconds)).toEqual(speech.words);
		const path = join(dir, 'line.m4a');
		await masterTrack(mixTrack([{ speech, startSec: 1 }], 6), path, signal);
		const sound = await measureSound(path);

		expect(speech.words.map(word => word.text)).toEqual(['Picture', 'tomorrow.', 'Just', '$5', '✨', 'today.']);
		expect(distanceToNearest(1, sound.soundStarts)).toBeLessThan(0.1);
		expect(distanceToNearest(1 + speech.words[2].startSec, sound.soundStarts)).toBeLessThan(0.1);
		expect(distanceToNearest(1 + seconds, sound.soundEnds)).toBeLessThan(0.15);
		expect(levelsOf(speech.samples).at(-2)).toBeLessThan(-60);
		expect(Math.abs(sound.lufs + 14)).toBeLessThan(0.5);
		expect(sound.peakDb).toBeLessThan(-1);
	});

	it('fails the stage clearly when the model is missing', async () => {
		const order = { script: { lines: LINES }, funnel: 'TOF', voice: { voiceId: 'af_heart', key: null }, dir } as const;
		await expect(makeVoiceover({ ...order, settings: { ...settings, VOICE_MODEL: dir } })).rejects.toMatchObject({
			code: 'voice',
			message: expect.stringContaining('voice model is missing'),
		});
	});

	it('has a short sample of each voice', async () => {
		const paths = await Promise.all(voiceIdSchema.options.map(voiceId => voiceSamplePath(settings, voiceId)));
		expect(new Set(paths).size).toBe(4);
		expect((await measureSound(paths[3])).log).toMatch(/Duration: 00:00:0[2-5][^]*aac/);
	});
});
