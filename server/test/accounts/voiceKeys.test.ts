import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startVoiceServer, VOICE_KEYS } from '../../../engine/test/standIns/voiceServer';
import { openKey, sealKey } from '../../src/voiceKeys/cipher';
import { appForFile, startApp } from '../support/app';
import { createStandInEngine } from '../support/standInEngine';

const service = await startVoiceServer();
afterAll(service.close);
const app = await appForFile({ env: { VOICE_SERVICE_URL: service.url } });

async function userWithKey(key) {
	const user = await app.signUp({ plan: 'starter' });
	await user.put('/voice-key', { key });
	return user;
}

async function keyUsedBy(user, adId) {
	let key;
	await user.finish(adId, { engine: createStandInEngine({ beforeStage: (_stage, { voice }) => (key = voice?.key) }) });
	return key;
}

test('a key shows only its last four characters, and can be tested and removed', async () => {
	const user = await app.signUp();
	expect((await user.put('/voice-key', { key: ` ${VOICE_KEYS.good}\n` })).body).toEqual({
		last4: VOICE_KEYS.good.slice(-4),
		verifiedAt: null,
	});
	expect((await user.post('/voice-key/test')).body).toEqual({ ok: true });
	expect((await user.get('/me')).body.voiceKey.verifiedAt).toEqual(expect.any(String));

	await user.put('/voice-key', { key: VOICE_KEYS.bad });
	expect((await user.post('/voice-key/test')).body).toEqual({ ok: false, message: expect.any(String) });
	expect((await user.get('/me')).body.voiceKey).toEqual({ last4: VOICE_KEYS.bad.slice(-4), verifiedAt: null });

	await user.delete('/voice-key');
	expect([(await user.get('/me')).body.voiceKey, (await user.post('/voice-key/test')).body.ok]).toEqual([null, false]);
});

test("a key makes its own user's audio, and is not even read for a silent ad", async () => {
	const [user, other] = [await userWithKey(VOICE_KEYS.good), await app.signUp({ plan: 'starter' })];
	expect(await keyUsedBy(user, (await user.order()).body.id)).toBe(VOICE_KEYS.good);
	expect(await keyUsedBy(other, (await other.order()).body.id)).toBeNull();
	expect(await keyUsedBy(user, (await user.order({ voiceEnabled: false })).body.id)).toBeUndefined();
});

test('a rejected key refunds 2, and a retry with the platform voice nets 10', async () => {
	const user = await userWithKey('a-bad-voice-key');
	const ad = await user.make();
	expect(ad).toMatchObject({ status: 'failed', errorCode: 'voice_key', creditsCharged: 8 });
	await user.post(`/ads/${ad.id}/retry`, { platformVoice: true });
	expect(await user.finish(ad.id)).toMatchObject({ status: 'ready', creditsCharged: 10 });
});

test('switching the voice on uses the key unless the platform voice is asked for', async () => {
	const user = await userWithKey('a-bad-voice-key');
	const { id } = await user.make({ voiceEnabled: false });
	await user.put(`/ads/${id}/voice`, { enabled: true });
	expect((await user.finish(id)).failedChange.errorCode).toBe('voice_key');
	await user.put(`/ads/${id}/voice`, { enabled: true, platformVoice: true });
	expect(await user.finish(id)).toMatchObject({ voiceEnabled: true, failedChange: null, creditsCharged: 10 });
});

test('a sealed key opens only for its user, under its secret, unaltered', () => {
	const secret = randomBytes(32);
	const sealed = sealKey(secret, 'one', 'the key');
	const altered = Buffer.from(sealed.map((byte, i) => (i === 14 ? byte ^ 1 : byte)));
	expect(sealKey(secret, 'one', 'the key')).not.toEqual(sealed);
	expect([
		openKey(secret, 'one', sealed),
		openKey(secret, 'two', sealed),
		openKey(randomBytes(32), 'one', sealed),
		openKey(secret, 'one', altered),
	]).toEqual(['the key', null, null, null]);
});

test('with no voice service Test says so, and a key saved under another SECRET_KEY fails its ad at no cost', async () => {
	const moved = await startApp({
		env: { DATABASE_URL: app.settings.DATABASE_URL, SECRET_KEY: 'another secret, which is long enough' },
	});
	onTestFinished(moved.close);
	const newcomer = await moved.signUp();
	await newcomer.put('/voice-key', { key: VOICE_KEYS.good });
	expect((await newcomer.get('/config')).body.hasVoiceService).toBe(false);
	expect((await newcomer.post('/voice-key/test')).body).toEqual({
		ok: false,
		message: expect.stringMatching(/voice service/i),
	});

	const user = await userWithKey(VOICE_KEYS.good);
	const { id } = (await user.order()).body;
	await moved.work(id);
	expect(await user.ad(id)).toMatchObject({
		errorCode: 'voice_key',
		creditsCharged: 0,
		failure: { message: expect.stringContaining('Save it again') },
	});
});

test('the key is in no table, job, log, file or answer, even when errors quote it', async () => {
	const key = `sk-bad-${randomBytes(12).toString('hex')}`;
	let crashes = 0;
	const engine = createStandInEngine();
	const careless = {
		...engine,
		produce: production =>
			crashes++ === 0
				? Promise.reject(new Error('Crashed', { cause: new Error(production.voice.key) }))
				: engine.produce(production),
	};
	const server = await startApp({ engine: careless, env: { VOICE_SERVICE_URL: service.url } });
	onTestFinished(server.close);
	const user = await server.signUp({ plan: 'starter', role: 'owner' });
	const answers = [
		await user.put('/voice-key', { key: `${key} ${key}` }),
		await user.put('/voice-key', `{"key": ${key}`, { headers: { 'content-type': 'application/json' } }),
		await user.put('/voice-key', { key }),
		await user.post('/voice-key/test'),
		await user.settled((await user.order({}, { key: 'tap' })).body.id),
		...(await Promise.all(
			['/me', '/ads', '/me/ledger', '/console/users', '/console/ledger'].map(path => user.get(path)),
		)),
	];
	expect([service.requests.at(-1).key, answers[4].errorCode]).toEqual([key, 'voice_key']);
	expect(server.logged.join()).toContain('Crashed');

	const files = await Promise.all((await server.filesIn('.')).map(path => readFile(path, 'latin1')));
	const everything = [JSON.stringify(answers), await server.dumpDatabase(), ...server.logged, ...files].join();
	for (const encoding of ['utf8', 'hex', 'base64']) {
		expect(everything).not.toContain(Buffer.from(key.slice(0, -4)).toString(encoding).slice(0, 24));
	}
});
