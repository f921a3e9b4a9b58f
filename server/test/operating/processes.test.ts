import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { PASSWORD, tempDir } from '../support/app';
import { CLI, runScript, STAND_IN_SERVER, startScript } from '../support/processes';

// One story in order, with real processes and their own private PostgreSQL.
const DATA_DIR = join(await tempDir(), 'a long name, with spaces'.repeat(5));
const pidFile = join(DATA_DIR, 'postgres/data/postmaster.pid');
let server, url, token;
afterAll(() => server.kill());

const adstudio = (...args) => runScript(CLI, args, { DATA_DIR });

async function serve() {
	const started = startScript(STAND_IN_SERVER, [], { DATA_DIR, STAND_IN_STAGE_MS: '0' });
	server = started.child;
	url = await started.url;
}

async function call(path, body) {
	const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
	return (await fetch(url + path, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) })).json();
}

async function postmaster() {
	const [pid, , , , socketDir, listening] = (await readFile(pidFile, 'utf8')).split('\n');
	return { pid: Number(pid), socketDir, listening };
}

test('a first start makes a private database and secret', async () => {
	await serve();
	({ token } = await call('/auth/signup', { email: 'boss@example.com', password: PASSWORD }));
	await call('/billing/plan', { plan: 'starter' });
	const { socketDir, listening } = await postmaster();
	const mode = async path => ((await stat(path)).mode & 0o777).toString(8);
	expect([listening, await mode(socketDir), await mode(DATA_DIR), await mode(join(DATA_DIR, 'secret.key'))]).toEqual([
		'',
		'700',
		'700',
		'600',
	]);
});

test('`owner` works beside the running server', async () => {
	const [known, unknown] = await Promise.all([
		adstudio('owner', 'Boss@Example.com'),
		adstudio('owner', 'nobody@example.com'),
	]);
	expect([known.exitCode, unknown.exitCode, unknown.stderr]).toEqual([
		0,
		1,
		expect.stringContaining('Sign up in the app first'),
	]);
	expect((await call('/me')).role).toBe('owner');
});

test('the server restarts its database when that is killed', async () => {
	const { pid } = await postmaster();
	process.kill(pid, 'SIGKILL');
	await expect.poll(async () => (await postmaster()).pid).not.toBe(pid);
	await expect.poll(async () => (await call('/me')).balance?.planCredits).toBe(100);
});

test('an ad survives its server being killed, and leaves no scratch folder', async () => {
	const { id } = await call('/ads', { productName: 'wait:voice:2', referenceText: 'Tea' });
	await expect.poll(async () => (await call(`/ads/${id}`)).status).toBe('voicing');
	server.kill('SIGKILL');
	await expect.poll(() => existsSync(pidFile)).toBe(false);

	await serve();
	await expect.poll(() => call(`/ads/${id}`)).toMatchObject({ status: 'ready', creditsCharged: 10 });
	expect(await readdir(join(DATA_DIR, 'scratch'), { recursive: true })).toHaveLength(1);
});

test('SIGTERM ends the server and its database, and `audit` then finds a balance that was tampered with', async () => {
	expect((await adstudio('audit')).exitCode).toBe(0);
	const client = new pg.Client({
		host: (await postmaster()).socketDir,
		port: 5432,
		user: 'adstudio',
		database: 'postgres',
	});
	await client.connect();
	await client.query('update balances set topup_credits = 7').finally(() => client.end());

	server.kill('SIGTERM');
	expect([(await server).exitCode, existsSync(pidFile)]).toEqual([0, false]);
	expect(await adstudio('audit')).toMatchObject({
		exitCode: 1,
		stdout: expect.stringContaining('is 7 topup credits, but the ledger says 0'),
	});
	expect(existsSync(pidFile)).toBe(false);
});
