import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type AdFields, MAX_IMAGE_BYTES, NO_SOURCE_MESSAGE, type Stage } from '@adstudio/contract';
import {
	type AdWork,
	assetsOf,
	cleanPhoto,
	describeAd,
	folderAssets,
	InputError,
	type LocalEngine,
	newAssetName,
	startWork,
} from '@adstudio/engine';

export interface AdOrder extends AdFields {
	image?: string;
	seed: number;
	sheetOnly?: boolean;
	out: string;
}

interface MadeAd {
	identity: string | null;
	notices: { message: string }[];
	stageSeconds: Partial<Record<Stage, number>>;
}

async function copyPhoto(image: string, dir: string): Promise<string> {
	const file = await stat(image).catch(() => null);
	if (!file?.isFile()) {
		throw new InputError('unsupported', `There is no file at ${image}.`);
	}
	if (file.size > MAX_IMAGE_BYTES) {
		throw new InputError('too_large', `${image} is over ${MAX_IMAGE_BYTES / 2 ** 20} MB. Save it smaller.`);
	}
	const { data, extension } = await cleanPhoto(await readFile(image));
	const photo = newAssetName('photo', extension);
	await writeFile(join(dir, photo), data);
	return photo;
}

/** Makes one ad into a folder, with no database or account. */
export async function makeAd(engine: LocalEngine, order: AdOrder, signal: AbortSignal): Promise<MadeAd> {
	const { productName, funnel, seed, voiceEnabled, voiceId } = order;
	if (!order.image && !order.referenceText) {
		throw new InputError('unsupported', `${NO_SOURCE_MESSAGE} Use --image or --reference.`);
	}
	const dir = await mkdtemp(join(tmpdir(), 'adstudio-make-'));
	try {
		const photo = order.image ? await copyPhoto(order.image, dir) : null;
		await mkdir(join(order.out, 'assets'), { recursive: true });
		const starts: [Stage, number][] = [];
		const work = await engine.produce({
			work: startWork({ productName, referenceText: order.referenceText || null, funnel, seed, photo }),
			voice: voiceEnabled ? { voiceId, key: null } : null,
			preview: order.sheetOnly,
			assets: folderAssets(dir),
			signal,
			onStage: async stage => void starts.push([stage, performance.now()]),
			onProgress: () => Promise.resolve(),
		});
		const stageSeconds = Object.fromEntries(
			starts.map(([stage, start], i) => [stage, ((starts[i + 1]?.[1] ?? performance.now()) - start) / 1000]),
		);
		await engine.drawSheet(work, voiceEnabled ? 'voiced' : 'silent', dir, join(order.out, 'sheet.jpg'), signal);
		return { ...(await writeAd(work, order, dir)), stageSeconds };
	} finally {
		await rm(dir, { recursive: true, force: true, maxRetries: 3 });
	}
}

async function writeAd(work: AdWork, order: AdOrder, dir: string) {
	const { productName, referenceText, funnel, seed } = work.brief;
	const version = order.voiceEnabled ? 'voiced' : 'silent';
	const cut = work.cuts[version];
	function pathOf(asset: string): string {
		const isAd = asset === cut?.video || asset === cut?.subtitles;
		return isAd ? asset.replace(/.*\./, 'ad.') : `assets/${asset.replace(/-\w+\./, '.')}`;
	}
	// A video left by an earlier run would not match this run's ad.json.
	await Promise.all(['ad.mp4', 'ad.srt'].map(name => rm(join(order.out, name), { force: true })));
	await Promise.all(assetsOf(work).map(asset => copyFile(join(dir, asset), join(order.out, pathOf(asset)))));

	const content = describeAd(work, version, pathOf);
	const now = new Date().toISOString();
	const ad = {
		...{ id: randomUUID(), productName, referenceText, funnel, seed },
		...{ voiceEnabled: order.voiceEnabled, voiceId: order.voiceId, status: cut ? 'ready' : 'scenes' },
		...{ errorCode: null, creditsCharged: 0, createdAt: now, updatedAt: now },
		...content,
	};
	await writeFile(join(order.out, 'ad.json'), `${JSON.stringify(ad, null, '\t')}\n`);
	return { identity: content.identity, notices: content.notices };
}
