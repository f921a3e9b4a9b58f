import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { funnelSchema } from '@adstudio/contract';
import { z } from 'zod';
import { OperatorError } from '../errors';
import { type GalleryEntry, galleryPage } from './galleryPage';
import type { MakeFlags } from './make';
import { makeAd } from './makeAd';
import { explain, readOrder, withEngine } from './makeSession';

const detailsSchema = z.array(
	z.object({ file: z.string(), productName: z.string(), referenceText: z.string().optional() }),
);

/** A folder's `photos.json` names its products. Without one, the files' names do. */
async function readDetails(folder: string, files: string[]) {
	try {
		const text = files.includes('photos.json')
			? new TextDecoder().decode(await readFile(join(folder, 'photos.json')))
			: '[]';
		return detailsSchema.parse(JSON.parse(text));
	} catch {
		throw new OperatorError('photos.json must be a JSON list of { "file", "productName", "referenceText"? }.');
	}
}

type GalleryFlags = Pick<MakeFlags, 'voice' | 'sheetOnly' | 'out'> & { funnel?: string; seed: string };

/** Makes an ad for each photo in a folder, and one page of their contact sheets. */
export function gallery(folder: string, { voice, funnel, seed, ...flags }: GalleryFlags): Promise<void> {
	return withEngine(async (engine, signal) => {
		if (!existsSync(folder)) {
			throw new OperatorError(`There is no folder at ${folder}.`);
		}
		const files = (await readdir(folder)).sort();
		const photos = files.filter(file => /^[^.].*\.(jpe?g|png)$/i.test(file));
		const details = await readDetails(folder, files);
		if (photos.length === 0) {
			throw new OperatorError(`${folder} holds no JPEG or PNG photos.`);
		}
		const entries: GalleryEntry[] = [];
		for (const [position, file] of photos.entries()) {
			const { name } = parse(file);
			const { productName = name.replace(/[-_]+/g, ' '), referenceText } = details.find(row => row.file === file) ?? {};
			const subfolder = entries.some(entry => entry.folder === name) ? file : name;
			const entry = { folder: subfolder, productName, hasVideo: !flags.sheetOnly };
			try {
				const order = readOrder({
					...{ ...flags, productName, referenceText, voiceEnabled: voice, seed: Number(seed) + position },
					funnel: funnel ?? funnelSchema.options[position % funnelSchema.options.length],
					image: join(folder, file),
					out: join(flags.out, subfolder),
				});
				const { identity, notices } = await makeAd(engine, order, signal);
				entries.push({
					...entry,
					summary: `${order.funnel}: ${identity}`,
					notes: notices.map(notice => notice.message),
				});
			} catch (error) {
				signal.throwIfAborted();
				entries.push({ ...entry, summary: null, notes: [explain(error)] });
				process.exitCode = 1;
			}
			console.log(`${file}: ${entries.at(-1)?.summary ?? entries.at(-1)?.notes.join()}`);
		}
		await mkdir(flags.out, { recursive: true });
		await writeFile(join(flags.out, 'index.html'), galleryPage(entries));
		console.log(`Open ${join(flags.out, 'index.html')}`);
	});
}
