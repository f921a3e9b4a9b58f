import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../errors';
import type { Settings } from '../settings';
import { startPrivatePostgres } from './privatePostgres';

export type Database = NodePgDatabase;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Connects to `DATABASE_URL`, or else to the private PostgreSQL, and brings the tables up to date. */
export async function openDatabase(settings: Settings, log: Logger) {
	const { url, stop } = settings.DATABASE_URL
		? { url: settings.DATABASE_URL, stop: undefined }
		: await startPrivatePostgres(settings, log);
	await applyMigrations(url);
	const pool = new pg.Pool({
		connectionString: url,
		max: settings.DATABASE_POOL_SIZE,
		connectionTimeoutMillis: 20_000,
		keepAlive: true,
		// Every query is short, so starting helpers or a compiler for one costs more than it saves.
		options: '-c max_parallel_workers_per_gather=0 -c jit=off',
		// A frozen process must not hold a user's balance locked.
		idle_in_transaction_session_timeout: 30_000,
	});
	// With no listener on the pool and on each client, a database restart would end the process.
	pool.on('connect', client => client.on('error', () => undefined));
	pool.on('error', error => !pool.ending && log.warn(`Lost a database connection: ${error.message}`));
	return {
		url,
		pool,
		db: drizzleOn(pool),
		async close() {
			await pool.end();
			await stop?.();
		},
	};
}

/** Drizzle's own `transaction` never returns a connection whose `begin` fails, so restarts would drain the pool. */
function drizzleOn(pool: pg.Pool): Database {
	const options = { casing: 'snake_case' } as const;
	const db = drizzle(pool, options);
	db.transaction = async (use, config) => {
		const client = await pool.connect();
		return drizzle(client, options)
			.transaction(use, config)
			.finally(() => client.release());
	};
	return db;
}

async function applyMigrations(url: string): Promise<void> {
	const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
	await client.connect().catch((error: Error) => {
		throw new OperatorError(`Cannot connect to PostgreSQL (${error.message}). Check DATABASE_URL and the server.`);
	});
	try {
		// Processes that start together take turns. The lock ends with the connection.
		await client.query(`select pg_advisory_lock(hashtext('adstudio migrations'))`);
		await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
	} finally {
		await client.end();
	}
}

/** The row of a statement that always gives one. */
export function onlyRow<Row>([row]: Row[]): Row {
	if (!row) {
		throw new Error('The statement gave no row');
	}
	return row;
}
