import { readFile, rm } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { startVoiceServer, VOICE_KEYS } from '../../../engine/test/standIns/voiceServer';
import { findPostgres } from '../../src/db/postgresInstall';
import { newDatabase, PASSWORD, photo, tempDir } from '../support/app';
import { httpClient, mediaPathsOf, newUser } from '../support/httpClient';
import { inheritedEnvironment, STAND_IN_SERVER, startScript } from '../support/processes';
import { hasSeaweed, startSeaweed } from '../support/seaweed';

const manual = await readFile(new URL('../../../docs/deploying.md', import.meta.url), 'utf8');
const ADSTUDIO = fileURLToPath(new URL('../../../bin/adstudio.js', import.meta.url));
const PATH = [await findPostgres(process.env, null), process.env.PATH].join(delimiter);
const service = await startVoiceServer();
afterAll(service.close);

/** Runs the commands under that heading of the manual. */
function follow(heading, cwd, settings) {
	const [, commands] = /```sh\n([^]+?)```/.exec(manual.split(`### ${heading}\n`)[1]);
	const env = { ...inheritedEnvironment(), PATH, ADSTUDIO, ...settings };
	return execa('sh', ['-ec', `adstudio() { node "$ADSTUDIO" "$@"; }\n${commands}`], { cwd, env, extendEnv: false });
}

async function serve(settings) {
	const server = startScript(STAND_IN_SERVER, [], {
		VOICE_SERVICE_URL: service.url,
		STAND_IN_STAGE_MS: '0',
		...settings,
	});
	onTestFinished(server.stop);
	const url = await server.url;
	return { address: () => url, stop: server.stop };
}

/** All that a user can see of their account and of one ad. Signed paths change with the hour, so files go by content. */
async function viewOf(user, adId) {
	const ad = await user.call('GET', `/ads/${adId}`);
	const files = await Promise.all(mediaPathsOf(ad).map(user.download));
	return [
		await user.call('GET', '/me'),
		await user.call('GET', '/me/ledger'),
		ad.lines,
		files.map(file => file.toString('base64')),
	];
}

/** Fills a server, and gives the check that another holds the same. */
async function fill({ address }) {
	const user = await newUser(address);
	await user.call('POST', '/billing/plan', { plan: 'pro' });
	await user.call('PUT', '/voice-key', { key: VOICE_KEYS.good });
	const image = await photo().jpeg().toBuffer();
	const ready = await user.settled((await user.order({ productName: '緑茶', image })).id);
	const before = await viewOf(user, ready.id);
	const other = await newUser(address);
	const underWay = await other.order({ productName: 'wait:voice:8', image });
	await expect.poll(async () => (await other.call('GET', `/ads/${underWay.id}`)).status).toBe('voicing');

	return async function expectWhole(restored) {
		const account = { email: before[0].email, password: PASSWORD };
		const { token } = await httpClient(restored.address).call('POST', '/auth/login', account);
		const again = httpClient(restored.address, token);
		expect(await viewOf(again, ready.id)).toEqual(before);
		expect(await again.call('POST', '/voice-key/test')).toEqual({ ok: true });
		expect(await again.settled((await again.order({ productName: 'Tea', image })).id)).toMatchObject({
			status: 'ready',
		});

		const resumed = await httpClient(restored.address, other.token).settled(underWay.id);
		expect(resumed).toMatchObject({ status: 'ready', creditsCharged: 10 });
		await Promise.all(mediaPathsOf(resumed).map(again.download));
	};
}

test('a backup of one machine opens whole on an empty one', async () => {
	const dir = await tempDir();
	const [old, fresh] = ['old', 'a new machine/data'].map(name => ({ DATA_DIR: join(dir, name) }));
	const server = await serve(old);
	const expectWhole = await fill(server);
	await server.stop();
	await follow('Back up one machine', dir, old);
	await rm(old.DATA_DIR, { recursive: true });

	await follow('Restore one machine', dir, fresh);
	await expectWhole(await serve(fresh));
});

test.runIf(hasSeaweed && which.sync('rclone', { nothrow: true }))(
	'a backup of running servers opens whole on an empty database and bucket',
	async () => {
		const dir = await tempDir();
		const seaweed = await startSeaweed(join(dir, 'seaweed'));
		onTestFinished(seaweed.stop);
		const site = async name => ({
			DATA_DIR: join(dir, name),
			DATABASE_URL: await newDatabase(),
			SECRET_KEY: 'a secret for tests, and long enough',
			...(await seaweed.newBucket(name)),
		});
		const [old, fresh] = [await site('old'), await site('fresh')];
		const server = await serve(old);
		const expectWhole = await fill(server);
		await follow('Back up several machines', dir, old);
		await server.stop();

		await follow('Restore several machines', dir, fresh);
		await expectWhole(await serve(fresh));
	},
);
