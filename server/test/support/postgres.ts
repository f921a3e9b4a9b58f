import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPrivatePostgres } from '../../src/db/privatePostgres';

/** One real PostgreSQL, and one temporary folder, for the whole run. */
export default async function setup(project) {
	const dir = await mkdtemp(join(tmpdir(), 'adstudio-test-'));
	const postgres = await startPrivatePostgres(
		{ DATA_DIR: dir, POSTGRES_BIN_DIR: process.env.POSTGRES_BIN_DIR },
		console,
	);
	project.provide('postgresUrl', postgres.url);
	project.provide('testDir', dir);
	return async () => {
		await postgres.stop();
		await rm(dir, { recursive: true });
	};
}
