import { randomUUID } from 'node:crypto';
import { constants, copyFile, mkdir, open, readdir, rename, rm, rmdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { hasErrorCode } from '../errors';
import type { MediaStore } from './store';

export function createFileStore(root: string): MediaStore {
	// Spread over 256 folders, so that none grows huge.
	const pathOf = (adId: string, name = '') => join(root, adId.slice(0, 2), adId, name);
	return {
		async put(adId, name, sourcePath) {
			const partial = pathOf(adId, `${randomUUID()}.partial`);
			await mkdir(pathOf(adId), { recursive: true, mode: 0o700 });
			try {
				await copyFile(sourcePath, partial, constants.COPYFILE_FICLONE);
				await flush(partial);
				await rename(partial, pathOf(adId, name));
				await flush(pathOf(adId));
			} finally {
				await rm(partial, { force: true });
			}
		},
		async sizeOf(adId, name) {
			return (await unlessMissing(stat(pathOf(adId, name))))?.size ?? null;
		},
		async read(adId, name, range) {
			return (await open(pathOf(adId, name))).createReadStream(range);
		},
		async list(adId) {
			const names = (await unlessMissing(readdir(pathOf(adId)))) ?? [];
			const stats = await Promise.all(names.map(name => unlessMissing(stat(pathOf(adId, name)))));
			return names.flatMap((name, i) => (stats[i] ? [{ name, storedAt: stats[i].mtime }] : []));
		},
		async remove(adId, names) {
			await Promise.all(names.map(name => rm(pathOf(adId, name), { force: true })));
			// Succeeds only once the folder is empty.
			await rmdir(pathOf(adId)).catch(() => undefined);
		},
	};
}

async function flush(path: string): Promise<void> {
	const handle = await open(path);
	await handle.sync().finally(() => handle.close());
}

function unlessMissing<Result>(lookUp: Promise<Result>): Promise<Result | null> {
	return lookUp.catch((error: unknown) => (hasErrorCode(error, 'ENOENT') ? null : Promise.reject(error)));
}
