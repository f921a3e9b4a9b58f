import { join } from 'node:path';
import sharp from 'sharp';
import { newAssetName } from '../assetName';
import { type Box, enclose } from '../geometry';
import type { AdBrief } from '../brief';
import type { EngineSettings } from '../settings';
import { boundsOf, grow, placeIn, wholeOf } from './boxes';
import { readColours } from './colours';
import { cutOut, type Finding } from './cutout/cutOut';
import type { Doubt } from './cutout/doubts';
import { type Matte, silhouetteOf } from './cutout/matte';
import { hasFilledOpening } from './cutout/openings';
import { matteFromAlpha } from './cutout/ownAlpha';
import { straighten } from './cutout/straighten';
import { boxOfCells, cellsOf, covers, type Patch } from './field';
import { PHOTO_JPEG } from './intake';
import { isOn, losesText } from './label/onProduct';
import { readLabel, type TextLine } from './label/readLabel';
import { openCutoutModels } from './models';
import { photoNotices } from './notices';
import { isLoopGoods, isSoftGoods, packagingNamed, packagingSeen } from './packaging';
import { type Picture, type Rgb, sampleColour, toPicture, toSharp } from './picture';
import { shapeOf } from './shape';
import type { Cutout, ProductReading } from './types';
import { coloursNamed } from './words';

export { fetchProductModels } from './models';

interface ReadingRequest {
	brief: AdBrief;
	/** Holds the brief's photo, and receives the cut-out. */
	dir: string;
	settings: EngineSettings;
}

const COLOUR_GRID = 90;

/** What the product looks like. Blocks the thread while its models run. */
export async function readProduct({ brief, dir, settings }: ReadingRequest): Promise<ProductReading> {
	if (!brief.photo) {
		const named = { colorway: coloursNamed(brief), packaging: packagingNamed(brief) };
		return { ...named, labelText: '', palette: [], photo: null, notices: [] };
	}
	const path = join(dir, brief.photo);
	const picture = await toPicture(sharp(path).flatten({ background: 'white' }));
	const finding = await findProduct(path, picture, settings);
	const { subject, matte, margin, paths } = finding;
	const silhouette = matte && { mask: silhouetteOf(matte), area: matte.box };

	const lines = await readLabel(picture, labelArea(finding, picture));
	const doubt = finding.doubt ?? (silhouette && laterDoubt(silhouette, finding, lines, picture, brief));
	const product = doubt ? margin : silhouette;
	const label = lines.filter(line => !product || isOn(line, product));
	const labelText = [...new Set(label.map(line => line.text))].join(' / ');

	const trusted = doubt ? null : matte;
	const soft = isSoftGoods(brief);
	const upright = trusted && paths && !soft ? await straighten(picture, trusted, paths) : null;
	const shown = upright?.matte ?? trusted;
	const shape = shown && shapeOf(silhouetteOf(shown));
	const { width, height } = upright?.picture ?? picture;
	return {
		...readColours(productPixels(picture, subject, silhouette)),
		packaging: packagingSeen(brief, labelText, shape),
		labelText,
		photo: {
			asset: upright ? await savePhoto(upright.picture, dir) : brief.photo,
			width,
			height,
			subject: upright?.matte.box ?? subject,
			cutout:
				shown &&
				shape &&
				(await saveCutout(shown, dir, { standsUpright: shape.balances && !soft, outline: shape.outline })),
			label: label.map(({ text, confidence, box, corners }) => ({
				text,
				confidence,
				box: upright ? grow(boundsOf(corners.map(upright.move)), upright.picture) : box,
			})),
		},
		notices: photoNotices(subject, doubt),
	};
}

/** The checks of a model's cut-out that need the label or the product's name. */
function laterDoubt(
	silhouette: Patch,
	{ margin }: Finding,
	lines: TextLine[],
	picture: Picture,
	brief: AdBrief,
): Doubt | null {
	if (!margin) {
		return null;
	}
	if (losesText(lines, silhouette, margin)) {
		return 'labelLost';
	}
	// Clearing it by colour would also take a black buckle on a black backdrop.
	return isLoopGoods(brief) && hasFilledOpening(silhouette, picture) ? 'filledLoop' : null;
}

async function findProduct(path: string, picture: Picture, settings: EngineSettings): Promise<Finding> {
	const matte = await matteFromAlpha(path);
	if (matte) {
		return { subject: matte.box, matte, doubt: null };
	}
	const models = await openCutoutModels(settings).catch((error: unknown) => {
		console.warn(`The cut-out model could not be loaded: ${String(error)}`);
	});
	return models ? cutOut(models, picture) : { subject: wholeOf(picture), matte: null, doubt: 'noModel' };
}

/** The product and whatever might belong to it, so that text which the cut-out lost is read too. */
function labelArea({ subject, margin }: Finding, picture: Picture): Box {
	const box = margin
		? enclose(subject, placeIn(margin.area, margin.mask, boxOfCells(margin.mask, cellsOf(margin.mask))))
		: subject;
	return grow(box, picture, 0.05 * Math.max(box.width, box.height));
}

/** An even sample of the product; with no silhouette, of the middle of its box. */
function productPixels(picture: Picture, subject: Box, silhouette: Patch | null): Rgb[] {
	const spread = silhouette ? 1 : 0.5;
	const shares = Array.from({ length: COLOUR_GRID }, (_, step) => 0.5 + spread * ((step + 0.5) / COLOUR_GRID - 0.5));
	return shares
		.flatMap(down =>
			shares.map(across => ({ x: subject.x + across * subject.width, y: subject.y + down * subject.height })),
		)
		.filter(point => !silhouette || covers(silhouette, point))
		.map(({ x, y }) => sampleColour(picture, x, y));
}

async function savePhoto(picture: Picture, dir: string): Promise<string> {
	const asset = newAssetName('upright', 'jpg');
	await toSharp(picture).jpeg(PHOTO_JPEG).toFile(join(dir, asset));
	return asset;
}

async function saveCutout(
	{ box, rgba }: Matte,
	dir: string,
	form: Pick<Cutout, 'standsUpright' | 'outline'>,
): Promise<Cutout> {
	const asset = newAssetName('cutout', 'png');
	const { width, height } = box;
	await sharp(rgba, { raw: { width, height, channels: 4 } }).toFile(join(dir, asset));
	return { asset, width, height, box, ...form };
}
