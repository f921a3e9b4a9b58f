import { join } from 'node:path';
import type { Canvas } from '@napi-rs/canvas';
import { type Box, clamp, grown } from '../../geometry';
import type { Cutout, LabelLine } from '../../product/types';
import type { Draw } from '../../render/frame';
import { isBalanced, PLAY, roomFor } from '../figure/packPlaces';
import type { SeenPack } from '../figure/picture';
import { holdOn } from '../figure/props/grips';
import { extentOf, place, type Shape } from '../figure/shapes';
import { RADIANS, steps } from '../figure/space';
import { blended, line, type Pen } from '../paint/brush';
import { fade } from '../paint/colour';
import { painted } from '../paint/picture';
import { photoCanvas } from './product';

/** Leaves detail for the camera to move in on. */
const RESOLUTION = 1.2;
/** In centimetres: the thread of backlight that parts a dark pack from a dark hand. */
const EDGE_LIGHT = 0.55;
/** What has no flat base is centred in the hands by this row, as a share from its top. */
const FOOT = 0.92;
const HANGER_DROP = 2.5;
/** Print changes a colour channel by this much, over this share of a patch. */
const PRINT = { contrast: 70, share: 0.025 };

interface CutPhoto {
	cutout: Cutout;
	label: LabelLine[];
}

/** The pack's box round the middle of its base. */
export function boxOf(pack: SeenPack): Box {
	const { left, right, bottom, top } = extentOf([roomFor({ ...pack, base: [0, 0] })]);
	const { scale } = pack;
	return { x: left * scale, y: -top * scale, width: (right - left) * scale, height: (top - bottom) * scale };
}

/** How far the solid part of one row lies from the photo's middle, as a share of its width. */
function offCentre(photo: Canvas, shareDown: number): number {
	const { data } = photo.getContext('2d').getImageData(0, Math.floor(photo.height * shareDown), photo.width, 1);
	const solid = Array.from({ length: photo.width }, (_, x) => x).filter(x => (data[x * 4 + 3] ?? 0) > 128);
	const middle = ((solid[0] ?? 0) + (solid.at(-1) ?? photo.width)) / 2;
	return clamp(middle / photo.width - 0.5, -PLAY, PLAY);
}

/** The hanger's arms run to the highest part of the garment's shoulders, be that a seam or a thin strap. */
function paintHanger(pen: Pen, photo: Canvas, { width, height, scale }: SeenPack): void {
	function shoulderAt(share: number): [x: number, y: number] {
		const { data } = photo.getContext('2d').getImageData(Math.floor(photo.width * share), 0, 1, photo.height);
		const row = data.findIndex((alpha, i) => i % 4 === 3 && alpha > 128) >> 2;
		const depth = row < 0 ? 1 : row / photo.height;
		return [(share - 0.5) * width * scale, ((depth - 1) * height + HANGER_DROP) * scale];
	}
	const [x, y] = steps(0.1, 0.3, 10)
		.map(shoulderAt)
		.reduce((a, b) => (b[1] < a[1] ? b : a));
	// prettier-ignore
	line(pen, 1.3 * scale, [[x, y], [0, -(height + 0.5) * scale], [-x, y]]);
}

/** Whether a part of the photo, given in shares of its size, has print on it: read as text, or only sharp in contrast. */
function isPrinted(part: Box, photo: Canvas, { label, cutout }: CutPhoto): boolean {
	const scaled = (whole: Box): Box => ({
		x: whole.x + part.x * whole.width,
		y: whole.y + part.y * whole.height,
		width: part.width * whole.width,
		height: part.height * whole.height,
	});
	const inPhoto = scaled(cutout.box);
	const meets = ({ x, y, width, height }: Box) =>
		x < inPhoto.x + inPhoto.width && inPhoto.x < x + width && y < inPhoto.y + inPhoto.height && inPhoto.y < y + height;
	const { x, y, width, height } = scaled({ x: 0, y: 0, width: photo.width, height: photo.height });
	const across = Math.ceil(width);
	const { data } = photo.getContext('2d').getImageData(x, y, across, Math.ceil(height));
	// Shading runs down a round pack in stripes, so only changes from row to row count.
	const below = across * 4 * Math.ceil(height / 24);
	let edges = 0;
	for (let i = 0; i + below < data.length; i += 4) {
		const change = Math.max(
			...[0, 1, 2].map(channel => Math.abs((data[i + channel] ?? 0) - (data[i + below + channel] ?? 0))),
		);
		edges += Number(data[i + 3] === 255 && data[i + below + 3] === 255 && change > PRINT.contrast);
	}
	return edges > (PRINT.share * data.length) / 4 || label.some(({ box }) => meets(box));
}

/** The thumb stays behind the pack if it would hide any print. */
function thumbOver(pack: SeenPack, photo: Canvas, source: CutPhoto): Shape[] {
	return place(holdOn(pack, pack.grip).thumb, [0, 0], { mirrored: pack.fromRight }).filter(thumb => {
		const { left, right, bottom, top } = extentOf([thumb]);
		const [x, y] = [left / pack.width + 0.5, 1 - top / pack.height];
		return !isPrinted(
			{ x, y, width: (right - left) / pack.width, height: (top - bottom) / pack.height },
			photo,
			source,
		);
	});
}

function paintThumb(pen: Pen, thumb: Shape[], scale: number): void {
	pen.scale(scale, -scale);
	for (const beads of thumb.map(shape => (shape.kind === 'beads' ? shape.beads : []))) {
		beads.forEach(([x, y, radius], i) => {
			const [fromX, fromY] = beads[i - 1] ?? [x, y];
			// prettier-ignore
			line(pen, 2 * radius, [[fromX, fromY], [x, y]]);
		});
	}
}

interface PackLook {
	source: CutPhoto;
	assetDir: string;
	/** The colour of the hand. */
	ink: string;
	light: string;
}

/** Pictures of the photo's own pixels, only scaled and turned, each round the middle of the pack's base. */
export function packPictures({ source, assetDir, ink, light }: PackLook): (pack: SeenPack) => Draw {
	const { asset, ...whole } = source.cutout;
	// A pack that tilts is painted at several angles from one reading of its file.
	let reading: Promise<Canvas> | undefined;
	return pack => {
		const { width, height, scale, angle, grip, fromRight } = pack;
		const box = grown(boxOf(pack), Math.ceil(3 * EDGE_LIGHT * scale));
		const name = ['held', asset, width, height, scale, angle, grip, fromRight, ink, light];
		const pixels = (side: number) => Math.max(1, Math.round(side * scale * RESOLUTION));
		return painted(name, box, { resolution: RESOLUTION }, async pen => {
			reading ??= photoCanvas(join(assetDir, asset), { ...whole, x: 0, y: 0 }, pixels(width), pixels(height));
			const photo = await reading;
			const aside = isBalanced(pack) ? offCentre(photo, FOOT) : 0;
			pen.rotate(-angle * RADIANS);
			pen.fillStyle = ink;
			if (grip === 'hanger') {
				paintHanger(pen, photo, pack);
			}
			pen.save();
			pen.shadowColor = fade(light, 0.75);
			pen.shadowBlur = 2 * EDGE_LIGHT * scale * RESOLUTION;
			pen.drawImage(photo, -(0.5 + aside) * width * scale, -height * scale, width * scale, height * scale);
			pen.restore();
			blended(pen, 'source-atop', () => paintThumb(pen, thumbOver(pack, photo, source), scale));
		});
	};
}
