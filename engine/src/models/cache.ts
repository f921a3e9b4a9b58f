import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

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
