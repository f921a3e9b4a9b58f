import { join } from 'node:path';
import sharp from 'sharp';
import { newAssetName } from '../assetName';
import type { Box } from '../geometry';
import type { AdBrief } from '../script/types';
import type { EngineSettings } from '../settings';
import { enclose, grow, placeIn, wholeOf } from './boxes';
import { readColours } from './colours';
import { cutOut, type Finding } from './cutout/cutOut';
import { type Matte, silhouetteOf } from './cutout/matte';
import { matteFromAlpha } from './cutout/ownAlpha';
import { boxOfCells, cellsOf, covers, type Patch } from './field';
import { isOn, losesText } from './label/onProduct';
import { readLabel } from './label/readLabel';
import { openCutoutModels } from './models';
import { photoNotices } from './notices';
import { isSoftGoods, packagingNamed, packagingSeen } from './packaging';
import { type Picture, type Rgb, sampleColour, toPicture } from './picture';
import { shapeOf } from './shape';
import type { Cutout, ProductReading } from './types';
import { coloursNamed } from './words';

export { fetchProductModels } from './models';

export interface ReadingRequest {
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
	const { subject, matte, margin } = finding;
	const silhouette = matte && { mask: silhouetteOf(matte), area: matte.box };

	const lines = await readLabel(picture, labelArea(finding, picture));
	const doubt = finding.doubt ?? (silhouette && margin && losesText(lines, silhouette, margin) ? 'labelLost' : null);
	const product = doubt ? margin : silhouette;
	const label = lines
		.filter(line => !product || isOn(line, product))
		.map(({ text, confidence, box }) => ({ text, confidence, box }));
	const labelText = [...new Set(label.map(line => line.text))].join(' / ');

	const shape = silhouette && !doubt ? shapeOf(silhouette.mask) : null;
	const cutout = matte && shape && (await saveCutout(matte, dir, shape.balances && !isSoftGoods(brief)));
	return {
		...readColours(productPixels(picture, subject, silhouette)),
		packaging: packagingSeen(brief, labelText, shape),
		labelText,
		photo: { asset: brief.photo, width: picture.width, height: picture.height, subject, cutout, label },
		notices: photoNotices(subject, doubt),
	};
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

async function saveCutout({ box, rgba }: Matte, dir: string, standsUpright: boolean): Promise<Cutout> {
	const asset = newAssetName('cutout', 'png');
	const { width, height } = box;
	await sharp(rgba, { raw: { width, height, channels: 4 } }).toFile(join(dir, asset));
	return { asset, width, height, box, standsUpright };
}
