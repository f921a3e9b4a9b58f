import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createEngine } from '@adstudio/engine';
import { sql } from 'drizzle-orm';
import { execa } from 'execa';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { scriptReply, startChatServer } from '../../../engine/test/standIns/chatServer';
import { readSettings } from '../../src/settings';
import { appForFile, filesUnder, newDatabase, startApp, tempDir } from '../support/app';
import { newUser } from '../support/httpClient';
import { STAND_IN_SERVER, startScript } from '../support/processes';

const app = await appForFile();

// A mount that only the server under test can see, and that ends with it.
const UNSHARE = ['unshare', process.getuid() === 0 ? '--mount' : '-rm'];
const ON_SMALL_DISK = [...UNSHARE, 'sh', '-c', 'mount -t tmpfs -o size=4m tmpfs "$DATA_DIR" && exec "$@"', 'sh'];
const probe = { env: { DATA_DIR: await tempDir() }, reject: false };
const canMount = !(await execa(ON_SMALL_DISK[0], [...ON_SMALL_DISK.slice(1), 'true'], probe)).failed;

test.runIf(canMount)('a full disk refuses an upload unpaid, and an ad under way ends once there is room', async () => {
	const DATA_DIR = await tempDir();
	const env = { ...app.environment, DATA_DIR, DATABASE_URL: await newDatabase(), STAND_IN_STAGE_MS: '0' };
	const server = startScript(STAND_IN_SERVER, [], env, { wrapper: ON_SMALL_DISK });
	onTestFinished(server.stop);
	const url = await server.url;
	let log = '';
	server.child.all.on('data', chunk => (log += chunk));
	const disk = `/proc/${server.child.pid}/root${DATA_DIR}`;
	const user = await newUser(() => url);

	const { id } = await user.order({ productName: 'wait:scenes:2', referenceText: 'Tea' });
	await expect(writeFile(join(disk, 'filler'), Buffer.alloc(5e6))).rejects.toThrow('ENOSPC');
	const noise = { type: 'gaussian', mean: 128, sigma: 30 };
	const image = await sharp({ create: { width: 600, height: 600, channels: 3, background: 'grey', noise } })
		.png()
		.toBuffer();
	await expect(user.order({ productName: 'Juice', image })).rejects.toThrow(/503.*out of storage space/);
	await expect.poll(() => log).toMatch(/ENOSPC.*A job failed/);
	expect(await filesUnder(disk)).toEqual([join(disk, 'filler')]);

	await rm(join(disk, 'filler'));
	expect(await user.settled(id)).toMatchObject({ status: 'ready', creditsCharged: 10 });
	expect((await user.call('GET', '/me')).balance.topupCredits).toBe(90);
});

test('a script model that never answers fails the ad at the deadline, with a refund', async () => {
	const writer = await startChatServer(...Array(3).fill(scriptReply({ nudge: 'Link in bio.' })), { hang: true });
	onTestFinished(writer.close);
	const settings = readSettings({ ...process.env, SCRIPT_MODEL_URL: writer.url });
	const server = await startApp({ engine: createEngine(settings) });
	onTestFinished(server.close);
	const user = await server.signUp({ plan: 'starter' });

	// The first ad loads the engine, however long that takes, so that the second's deadline falls in the hang.
	expect((await user.settled((await user.order()).body.id)).errorCode).toBe('compliance');
	settings.STAGE_DEADLINE_SECONDS = 8;
	expect(await user.settled((await user.order()).body.id)).toMatchObject({
		status: 'failed',
		errorCode: 'script',
		creditsCharged: 0,
		failure: { message: 'Writing the script took too long and was stopped.', creditsRefunded: 10 },
	});
	expect([writer.requests.length, await server.filesIn('scratch')]).toEqual([4, []]);
});

test('SIGTERM in mid-job and mid-upload answers the request, hands the ad back and exits 0', async () => {
	const server = startScript(STAND_IN_SERVER, [], { ...app.environment, STAND_IN_STAGE_MS: '0' });
	onTestFinished(server.stop);
	const url = await server.url;
	const user = await app.signUp({ plan: 'starter' });
	const { id } = (await user.order({ productName: 'wait:voice' })).body;
	await expect.poll(async () => (await user.ad(id)).status).toBe('voicing');

	const part = (headers, value) => `--x\r\nContent-Disposition: form-data; ${headers}\r\n\r\n${value}\r\n`;
	let form;
	const body = new ReadableStream({ start: controller => (form = controller) });
	const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'multipart/form-data; boundary=x' };
	const upload = fetch(`${url}/ads`, { method: 'POST', headers, body, duplex: 'half' });
	form.enqueue(
		Buffer.from(
			part('name="image"; filename=""\r\nContent-Type: application/octet-stream', '') +
				part('name="productName"', 'Tea'),
		),
	);
	await expect.poll(async () => (await app.filesIn('scratch')).some(path => path.endsWith('upload'))).toBe(true);

	const stopped = server.stop();
	const job = sql`select state from pgboss.job where name = 'produce' and data->>'adId' = ${id}`;
	await expect.poll(() => app.query(job)).toEqual([{ state: 'retry' }]);
	form.enqueue(Buffer.from(`${part('name="referenceText"', 'Green tea')}--x--\r\n`));
	form.close();
	expect([(await upload).status, await stopped, await app.filesIn('scratch')]).toEqual([201, 0, []]);
	expect(await user.ad(id)).toMatchObject({ status: 'voicing', creditsCharged: 10 });
});

test('connections that are lost as their transactions begin do not use up the pool', async () => {
	const { db } = app.context;
	for (let lost = 0; lost < app.settings.DATABASE_POOL_SIZE; lost++) {
		db.$client.once('acquire', client => client.connection.stream.destroy());
		await expect(db.transaction(() => undefined)).rejects.toThrow('begin');
	}
	expect(await (await app.signUp({ plan: 'starter' })).balance()).toEqual([100, 0]);
});
