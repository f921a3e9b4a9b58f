import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { hasErrorCode } from './errors';
import type { Settings } from './settings';

// A restarted container gets its old process id back, so the id alone does not say whose a folder is.
const THIS_RUN = `${process.pid}_${randomUUID()}`;
const REMOVE = { recursive: true, force: true, maxRetries: 3 };

/** Lends a folder for working files, and removes it afterwards. */
export async function withScratchDir<Result>(
	settings: Settings,
	use: (dir: string) => Promise<Result>,
): Promise<Result> {
	const dir = join(scratchRoot(settings), `${THIS_RUN}_${randomUUID()}`);
	await mkdir(dir, { recursive: true, mode: 0o700 });
	try {
		return await use(dir);
	} finally {
		await rm(dir, REMOVE);
	}
}

/** Removes the folders of this machine's processes that were killed. */
export async function sweepScratch(settings: Settings): Promise<void> {
	const root = scratchRoot(settings);
	await mkdir(root, { recursive: true, mode: 0o700 });
	for (const name of await readdir(root)) {
		const pid = Number.parseInt(name);
		if (pid === process.pid ? !name.startsWith(THIS_RUN) : hasEnded(pid)) {
			await rm(join(root, name), REMOVE);
		}
	}
}

function scratchRoot(settings: Settings): string {
	return join(settings.DATA_DIR, 'scratch', hostname());
}

function hasEnded(pid: number): boolean {
	try {
		return !process.kill(pid, 0);
	} catch (error) {
		return hasErrorCode(error, 'ESRCH');
	}
}
