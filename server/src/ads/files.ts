import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { assetsOf, type AssetStore } from '@adstudio/engine';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { ads } from '../db/schema';

/** An upload is stored a moment before its ad names it, so a young file is never taken for a stray. */
const MIN_STRAY_AGE_MS = 5 * 60 * 1000;
/** Also lets a player finish a video that has just been replaced. */
const TIDY_DELAY_SECONDS = 10 * 60;

/** The engine's view of an ad's stored files, for one run in `dir`. */
export function assetStore({ media }: Context, adId: string, dir: string, signal: AbortSignal): AssetStore {
	const inDir = new Map<string, Promise<void>>();
	async function download(name: string): Promise<void> {
		await pipeline(await media.read(adId, name), createWriteStream(join(dir, name)), { signal });
	}
	return {
		dir,
		fetch(name) {
			const fetching = inDir.get(name) ?? download(name);
			inDir.set(name, fetching);
			return fetching;
		},
		async keep(name) {
			signal.throwIfAborted();
			inDir.set(name, Promise.resolve());
			await media.put(adId, name, join(dir, name));
		},
	};
}

/** The tidy-up is booked first, so the file cannot be left behind if the request that it came with dies. */
export async function storeUpload(context: Context, adId: string, name: string, path: string): Promise<void> {
	await tidyLater(context, adId);
	await context.media.put(adId, name, path);
}

export function tidyLater(context: Context, adId: string, tx?: Transaction): Promise<void> {
	return context.queue.send('tidy', [{ data: { adId }, startAfter: TIDY_DELAY_SECONDS }], tx);
}

export function tidyNow(context: Context, adIds: string[], tx: Transaction): Promise<void> {
	return context.queue.send(
		'tidy',
		adIds.map(adId => ({ data: { adId } })),
		tx,
	);
}

/** Deletes the files that an ad no longer names, and all of them if there is no such ad. Safe at any time. */
export async function tidyFiles(context: Context, adId: string): Promise<void> {
	// Listed before the ad is read, so that the files of a job that starts meanwhile are not among them.
	const files = await context.media.list(adId);
	const [ad] = await context.db.select({ work: ads.work, jobId: ads.jobId }).from(ads).where(eq(ads.id, adId));
	if (ad?.jobId) {
		// That job books another tidy-up as it ends.
		return;
	}
	const needed = ad && assetsOf(ad.work);
	const storedBefore = context.now().getTime() - MIN_STRAY_AGE_MS;
	const strays = files.filter(
		file => !needed || (!needed.includes(file.name) && file.storedAt.getTime() < storedBefore),
	);
	await context.media.remove(
		adId,
		strays.map(file => file.name),
	);
}
