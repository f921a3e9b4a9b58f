import { type AdContent, beatRanges, type Notice, type Scene, SCENE_SECONDS } from '@adstudio/contract';
import { planLines } from './script/planning';
import type { TimedLine } from './script/types';
import type { AdWork, SceneWork, Version } from './work';

const NO_SOUND: Notice = {
	code: 'no_sound',
	message: 'This version has no sound. TikTok wants sound added before it runs as a paid ad.',
};
const NO_LIVE_FOOTAGE: Notice = {
	code: 'no_live_footage',
	message:
		'This ad has no live footage, and TikTok Shop marks down videos with nothing live in them. ' +
		'Put a clip of your own in any scene; it is free.',
};

/** The lines as heard once there is speech, and as planned otherwise. */
export function linesOf(work: AdWork, version: Version): TimedLine[] {
	if (version === 'voiced' && work.voiceover) {
		return work.voiceover.lines;
	}
	return work.script ? planLines(work.script.lines, work.brief.funnel) : [];
}

/** One version of the ad as the API and `ad.json` show it. `pathOf` turns an asset's name into its address. */
export function describeAd(work: AdWork, version: Version, pathOf: (asset: string) => string): AdContent {
	const { brief, product, script } = work;
	const cut = work.cuts[version];
	const lines = linesOf(work, version);
	const path = (asset: string | null | undefined) => (asset ? pathOf(asset) : null);
	const describeScene = (scene: SceneWork, position: number): Scene => ({
		index: position + 1,
		prompt: scene.drawn?.prompt ?? '',
		filmingTip: scene.drawn?.filmingTip ?? '',
		status: scene.drawn ? 'ready' : 'pending',
		durationSec: Number(SCENE_SECONDS.toFixed(3)),
		backdrop: scene.creatorClip ? 'creator' : scene.modelClip ? 'model' : 'drawn',
		thumbnailPath: path(scene.drawn?.thumbnail),
		clipPath: path(cut?.segments[position]),
	});
	const textOf = (name: string) => lines.flatMap(line => (line.beat === name ? line.text : [])).join(' ');
	return {
		product: product && { colorway: product.colorway, packaging: product.packaging, labelText: product.labelText },
		identity: script?.buyer.identity ?? null,
		beats: script ? beatRanges(brief.funnel).map(beat => ({ ...beat, text: textOf(beat.name) })) : [],
		lines: lines.map(({ text, startSec, endSec, roles }) => ({ text, startSec, endSec, roles })),
		scenes: script ? work.scenes.map(describeScene) : [],
		notices: [
			...(product?.notices ?? []),
			...(script?.notices ?? []),
			...(cut?.video && version === 'silent' ? [NO_SOUND] : []),
			...(cut?.video && !work.scenes.some(scene => scene.creatorClip) ? [NO_LIVE_FOOTAGE] : []),
		],
		imagePath: path(brief.photo),
		videoPath: path(cut?.video),
		audioPath: path(version === 'voiced' ? work.voiceover?.asset : null),
		subtitlesPath: path(cut?.subtitles),
	};
}

/** Every file that the work still needs. Any other file of the ad can be deleted. */
export function assetsOf(work: AdWork): string[] {
	const names = [
		work.brief.photo,
		work.product?.photo?.asset,
		work.product?.photo?.cutout?.asset,
		work.voiceover?.asset,
		...work.scenes.flatMap(scene => [scene.drawn?.thumbnail, scene.creatorClip, scene.modelClip]),
		...Object.values(work.cuts).flatMap(cut => [...cut.segments, cut.video, cut.subtitles]),
	];
	return [...new Set(names.filter(name => typeof name === 'string'))];
}
