import { createHash, randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { EngineSettings } from '../settings';

/** Where the file made from `sources` is kept. */
export function cachePath(settings: EngineSettings, sources: unknown[], extension: string): string {
	const name = createHash('sha256').update(JSON.stringify(sources)).digest('hex').slice(0, 16);
	return resolve(settings.MODEL_CACHE_DIR, 'voice', `${name}.${extension}`);
}

/** Other processes see the whole file or none of it. */
export async function writeToCache(path: string, write: (partial: string) => Promise<void>): Promise<void> {
	const partial = `${path}.${randomUUID()}.part`;
	await mkdir(dirname(path), { recursive: true });
	try {
		await write(partial);
		await rename(partial, path);
	} finally {
		await rm(partial, { force: true });
	}
}
