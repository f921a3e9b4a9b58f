import { join } from 'node:path';
import sharp from 'sharp';
import { newAssetName } from '../assetName';
import type { Box } from '../geometry';
import type { AdBrief } from '../script/types';
import type { EngineSettings } from '../settings';
import { centreOf, grow, wholeOf } from './boxes';
import { readColours } from './colours';
import { cutOut } from './cutout/cutOut';
import { type Matte, silhouetteOf } from './cutout/matte';
import { matteFromAlpha } from './cutout/ownAlpha';
import { type Field, valueAt } from './field';
import { readLabel } from './label/readLabel';
import { openCutoutModels } from './models';
import { isSoftGoods, packagingNamed, packagingSeen } from './packaging';
import { type Picture, pixelOf, type Rgb, toPicture } from './picture';
import { shapeOf } from './shape';
import type { ProductReading } from './types';
import { coloursNamed } from './words';

export { fetchProductModels } from './models';

export async function readProduct({
	brief,
	dir,
	settings,
}: {
	brief: AdBrief;
	dir: string;
	settings: EngineSettings;
}): Promise<ProductReading> {
	if (!brief.photo) {
		return {
			colorway: coloursNamed(brief),
			packaging: packagingNamed(brief),
			labelText: '',
			palette: [],
			photo: null,
			notices: [],
		};
	}
	const path = join(dir, brief.photo);
	const picture = await toPicture(sharp(path).flatten({ background: 'white' }));
	const own = await matteFromAlpha(path);
	const { subject, matte } = own
		? { subject: own.box, matte: own }
		: await cutOut(await openCutoutModels(settings), picture);
	const silhouette = matte && silhouetteOf(matte);
	const isOn = (x: number, y: number) =>
		!silhouette || valueAt(silhouette, Math.floor(x - subject.x), Math.floor(y - subject.y)) > 0;
	const label = (
		await readLabel(picture, grow(subject, picture, 0.05 * Math.max(subject.width, subject.height)))
	).filter(line => isOn(centreOf(line.box).x, centreOf(line.box).y));
	const labelText = label.map(line => line.text).join(' / ');
	const pixels: Rgb[] = [];
	const step = Math.ceil(Math.sqrt((subject.width * subject.height) / 8000));
	for (let y = subject.y; y < subject.y + subject.height; y += step)
		for (let x = subject.x; x < subject.x + subject.width; x += step)
			if (isOn(x, y)) pixels.push(pixelOf(picture, y * picture.width + x));
	const shape = silhouette && shapeOf(silhouette);
	const asset = newAssetName('cutout', 'png');
	const { width, height } = subject;
	if (matte) await sharp(matte.rgba, { raw: { width, height, channels: 4 } }).toFile(join(dir, asset));
	return {
		...readColours(pixels),
		packaging: packagingSeen(brief, labelText, shape),
		labelText,
		notices: [],
		photo: {
			asset: brief.photo,
			width: picture.width,
			height: picture.height,
			subject,
			label,
			cutout: shape && { asset, width, height, box: subject, standsUpright: shape.balances && !isSoftGoods(brief) },
		},
	};
}
