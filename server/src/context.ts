import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { type Database, openDatabase } from './db/database';
import { createLog } from './log';
import { createLocalGateway, type PaymentGateway } from './paymentGateway';
import { openQueue, type Queue } from './queue';
import { createRateLimits, type RateLimits } from './rateLimits';
import { loadSecrets, type Secrets } from './secrets';
import type { Settings } from './settings';
import { createFileStore } from './storage/fileStore';
import { createS3Store } from './storage/s3Store';
import type { MediaStore } from './storage/store';

/** What a feature may reach. All state is behind these, so any process can take any request or job. */
export interface Context {
	settings: Settings;
	secrets: Secrets;
	log: Logger;
	db: Database;
	queue: Queue;
	media: MediaStore;
	limits: RateLimits;
	gateway: PaymentGateway;
	now(): Date;
	close(): Promise<void>;
}

export type ContextParts = Partial<Pick<Context, 'log' | 'gateway' | 'now'>>;

export async function openContext(settings: Settings, parts: ContextParts = {}): Promise<Context> {
	await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
	const log = parts.log ?? createLog(settings);
	const secrets = await loadSecrets(settings);
	const database = await openDatabase(settings, log);
	const queue = await openQueue(database.url, log);
	return {
		settings,
		secrets,
		log,
		db: database.db,
		queue,
		media: createS3Store(settings) ?? createFileStore(join(settings.DATA_DIR, 'media')),
		limits: createRateLimits(database.pool, secrets, settings),
		gateway: parts.gateway ?? createLocalGateway(),
		now: parts.now ?? (() => new Date()),
		async close() {
			await queue.close();
			await database.close();
		},
	};
}
