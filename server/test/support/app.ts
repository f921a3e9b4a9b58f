import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import sharp from 'sharp';
import { afterAll, expect, inject } from 'vitest';
import { runJob } from '../../src/ads/job';
import { withAccount } from '../../src/billing/renewals';
import { auditCredits } from '../../src/credits/audit';
import { postCredits } from '../../src/credits/wallet';
import { createLog } from '../../src/log';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { formOf, PASSWORD } from './httpClient';
import { createStandInEngine } from './standInEngine';
import { createStandInGateway } from './standInGateway';

export { formOf, PASSWORD };
export const DAY_MS = 24 * 60 * 60 * 1000;

export function tempDir() {
	return mkdtemp(join(inject('testDir'), 'dir-'));
}

export async function newDatabase() {
	const name = `test_${randomUUID().replaceAll('-', '')}`;
	const client = new pg.Client(inject('postgresUrl'));
	await client.connect();
	await client.query(`create database ${name}`);
	await client.query(`alter database ${name} set synchronous_commit = off`);
	await client.end();
	return inject('postgresUrl').replace('/postgres?', `/${name}?`);
}

export function photo(background = 'orange') {
	return sharp({ create: { width: 64, height: 96, channels: 3, background } });
}

export async function filesUnder(dir) {
	const entries = await readdir(dir, { recursive: true, withFileTypes: true }).catch(() => []);
	return entries.filter(entry => entry.isFile()).map(entry => join(entry.parentPath, entry.name));
}

/** A server for a whole test file. When the file ends, every balance must still agree with its ledger. */
export async function appForFile(options) {
	const app = await startApp(options);
	afterAll(async () => {
		const differences = await auditCredits(app.context.db).finally(app.close);
		expect(differences).toEqual([]);
	});
	return app;
}

/**
 * The real server on a database of its own, with a clock that tests can move. With no `engine` it has no worker,
 * and a test runs each job itself with `app.work`.
 */
export async function startApp({ env = {}, engine, gateway = createStandInGateway() } = {}) {
	const environment = {
		PORT: '0',
		SECRET_KEY: 'a secret for tests, and long enough',
		RATE_LIMIT_SCALE: '1000',
		LOG_LEVEL: 'debug',
		DATA_DIR: await tempDir(),
		DATABASE_URL: env.DATABASE_URL ?? (await newDatabase()),
		...env,
	};
	const settings = readSettings(environment);
	const logged = [];
	const clock = {
		time: Date.now(),
		set: timestamp => (clock.time = Date.parse(timestamp)),
		advance: ms => (clock.time += ms),
	};
	const log = createLog(settings, { write: line => logged.push(line) });
	const server = await startServer(settings, { http: true, engine, gateway, log, now: () => new Date(clock.time) });
	const { context } = server;
	const standIn = createStandInEngine();
	const query = async statement => (await context.db.execute(statement)).rows;

	function client(token) {
		const send =
			method =>
			async (url, payload, { key, headers, ...options } = {}) => {
				const all = {
					...(token && { authorization: `Bearer ${token}` }),
					...(key && { 'idempotency-key': key }),
					...headers,
				};
				const response = await server.api.inject({ method, url, payload, headers: all, ...options });
				const isJson = response.headers['content-type']?.startsWith('application/json') && response.body;
				return {
					status: response.statusCode,
					headers: response.headers,
					bytes: response.rawPayload,
					body: isJson ? response.json() : response.body,
				};
			};
		return { token, send, get: send('GET'), post: send('POST'), put: send('PUT'), delete: send('DELETE') };
	}

	/** Runs the ad's job as a worker would. */
	async function work(adId, { engine = standIn, attempt = 0, signal = new AbortController().signal } = {}) {
		const [{ job_id: jobId }] = await query(sql`select job_id from ads where id = ${adId}`);
		await runJob(context, engine, { adId, jobId, attempt }, signal);
	}

	async function signUp({ email = `${randomUUID()}@example.com`, role, plan, credits } = {}) {
		const user = client((await client().post('/auth/signup', { email, password: PASSWORD })).body.token);
		const { id } = (await user.get('/me')).body;
		if (role) {
			await query(sql`update users set role = ${role} where id = ${id}`);
		}
		if (plan) {
			await user.post('/billing/plan', { plan });
		}
		const helpers = {
			/** Plan credits, then top-up credits. */
			balance: async () => Object.values((await user.get('/billing')).body.balance),
			plan: async () => (await user.get('/billing')).body.plan,
			/** Oldest first. */
			ledger: async () =>
				(await user.get('/me/ledger?limit=100')).body.items
					.map(row => `${row.reason} ${row.bucket} ${row.delta}`)
					.reverse(),
			payments: async () =>
				(await query(sql`select amount_cents from payments where user_id = ${id} order by id`)).map(
					row => row.amount_cents,
				),
			order: (fields, options) =>
				user.post('/ads', formOf({ productName: 'Juice', referenceText: 'Carrot juice', ...fields }), options),
			ad: async adId => (await user.get(`/ads/${adId}`)).body,
			/** Runs the ad's job, and gives the ad as it is then. */
			finish: (adId, options) => work(adId, options).then(() => helpers.ad(adId)),
			make: async fields => helpers.finish((await helpers.order(fields)).body.id),
			/** Waits for a real worker. */
			async settled(adId) {
				await expect
					.poll(() => helpers.ad(adId))
					.toMatchObject({ status: expect.stringMatching(/ready|failed/), change: null });
				return helpers.ad(adId);
			},
		};
		if (credits) {
			await setBalance(id, credits);
		}
		return { ...user, ...helpers, id, email };
	}

	/** Sets the scene for a test, with the ledger rows to match. */
	function setBalance(userId, [planCredits, topupCredits]) {
		return withAccount(context, userId, account =>
			postCredits(
				account,
				{
					planCredits: planCredits - account.balance.planCredits,
					topupCredits: topupCredits - account.balance.topupCredits,
				},
				{ reason: 'admin_grant', note: 'Test' },
			),
		);
	}

	/** The text of every row of every table, the queue's too. */
	async function dumpDatabase() {
		const tables = await query(
			sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'pgboss')`,
		);
		const rows = await Promise.all(
			tables.map(table =>
				query(sql`select t::text from ${sql.identifier(table.schemaname)}.${sql.identifier(table.tablename)} t`),
			),
		);
		return JSON.stringify(rows);
	}

	const filesIn = folder => filesUnder(join(settings.DATA_DIR, folder));
	return {
		...server,
		environment,
		settings,
		clock,
		logged,
		query,
		client,
		anonymous: client(),
		signUp,
		setBalance,
		work,
		dumpDatabase,
		filesIn,
	};
}

/** A stand-in engine that stops at the start of `stage`: `reached` resolves there, and `release` lets it go on or fail. */
export function pausedEngine(stage) {
	let arrive, resume;
	const reached = new Promise(resolve => (arrive = resolve));
	const released = new Promise(resolve => (resume = resolve));
	async function beforeStage(current) {
		if (current === stage) {
			arrive();
			const error = await released;
			if (error) {
				throw error;
			}
		}
	}
	return { engine: createStandInEngine({ beforeStage }), reached, release: resume };
}
