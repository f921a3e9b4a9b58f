// The product's own photo in the buyer's hand or on their table.
import { join } from 'node:path';
import type { Canvas } from '@napi-rs/canvas';
import { type Box, clamp } from '../../geometry';
import type { Cutout } from '../../product/types';
import type { Draw } from '../../render/frame';
import {
	type ActionName,
	actionLayout,
	featuresProduct,
	figureDraw,
	type FigureLook,
	type Person,
	type Point,
} from '../figure';
import { HANDLE_PLAY, roomFor } from '../figure/packPlaces';
import { packsSeen, type SeenPack } from '../figure/picture';
import { gripHeight, holdOn } from '../figure/props/grips';
import { extentOf } from '../figure/shapes';
import { RADIANS, steps } from '../figure/space';
import { blended, glow, line, type Pen } from '../paint/brush';
import { fade } from '../paint/colour';
import { painted } from '../paint/picture';
import { grown } from '../story/subject';
import type { SceneInput } from '../types';
import { shifted } from './camera';
import { photoCanvas } from './product';

/** Leaves detail for the camera to move in on. */
const RESOLUTION = 1.2;
/** In centimetres: the thread of backlight that parts a dark pack from a dark hand, and the glow in the air. */
const EDGE_LIGHT = 0.55;
const HALO = 13;
/** In frame pixels. A hand much softer than the photo would not seem to hold it. */
const SOFTEST_HAND = 2;
const HANGER_DROP = 2.5;
const REACH_STEPS = 12;

export interface FigureStaging {
	person: Person;
	action: ActionName;
	look: FigureLook;
	anchor: Point;
	/** The colour of the light behind the person. */
	light: string;
	/** The figure's alone: the product is always solid. */
	opacity?: number;
}

interface StagedFigure {
	/** As given, or changed to leave room for the photo. Echoes and shadows of the figure take this one. */
	look: FigureLook;
	/** The photo's places all through the action. Empty if it is not shown. */
	reach: Box[];
	/** The person, with the product's glow and shadow. */
	body(seconds: number): Draw[];
	/** It goes over any flare or haze, which would tint it. */
	product(seconds: number): Draw[];
}

/** The pack's box round the middle of its base. */
function boxOf(pack: SeenPack): Box {
	const { left, right, bottom, top } = extentOf([roomFor({ ...pack, base: [0, 0] })]);
	const { scale } = pack;
	return { x: left * scale, y: -top * scale, width: (right - left) * scale, height: (top - bottom) * scale };
}

/** How far the solid part of one row lies from the photo's middle, as a share of its width. */
function offCentre(photo: Canvas, shareDown: number): number {
	const { data } = photo.getContext('2d').getImageData(0, Math.floor(photo.height * shareDown), photo.width, 1);
	const solid = Array.from({ length: photo.width }, (_, x) => x).filter(x => (data[x * 4 + 3] ?? 0) > 128);
	const middle = solid[solid.length >> 1] ?? photo.width / 2;
	return clamp(middle / photo.width - 0.5, -HANDLE_PLAY, HANDLE_PLAY);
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

function paintFingertips(pen: Pen, pack: SeenPack): void {
	pen.scale(pack.fromRight ? -pack.scale : pack.scale, -pack.scale);
	for (const tip of holdOn(pack, pack.grip).tips) {
		const beads = tip.kind === 'beads' ? tip.beads : [];
		beads.forEach(([x, y, radius], i) => {
			const [fromX, fromY] = beads[i - 1] ?? [x, y];
			line(pen, 2 * radius, [
				[fromX, fromY],
				[x, y],
			]);
		});
	}
}

/** The photo's own pixels, only scaled and turned, under the fingertips that hold it. */
function packPicture(
	pack: SeenPack,
	cutout: Cutout,
	photoOf: (pack: SeenPack) => Promise<Canvas>,
	ink: string,
	light: string,
): Draw {
	const { width, height, scale, angle, grip, fromRight } = pack;
	const box = grown(boxOf(pack), Math.ceil(3 * EDGE_LIGHT * scale));
	const name = ['held', cutout.asset, width, height, scale, angle, grip, fromRight, ink, light];
	return painted(name, box, { resolution: RESOLUTION }, async pen => {
		const photo = await photoOf(pack);
		const aside = grip === 'handle' ? offCentre(photo, 1 - gripHeight(pack, grip) / height) : 0;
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
		blended(pen, 'source-atop', () => paintFingertips(pen, pack));
	});
}

function haloPicture(pack: SeenPack, light: string): Draw {
	const box = boxOf(pack);
	const room = grown(box, HALO * pack.scale);
	const unit = { x: -100, y: -100, width: 200, height: 200 };
	return {
		...painted(['heldHalo', light], unit, { resolution: 0.3 }, pen => glow(pen, 0, 0, 100, light, 0.8)),
		...room,
	};
}

function contactShadow({ width, scale }: SeenPack): Draw {
	const unit = { x: -100, y: -100, width: 200, height: 200 };
	const picture = painted(['contactShadow'], unit, { resolution: 0.15 }, pen => glow(pen, 0, 0, 100, '#000000', 1));
	return { ...picture, x: -width * 0.85 * scale, y: -2.6 * scale, width: width * 1.7 * scale, height: 4.4 * scale };
}

/** The person with the product's cut-out, where their action has a place for it. `input` is null in a shot that shows it elsewhere. */
export function stageFigure(staging: FigureStaging, input: SceneInput | null): StagedFigure {
	const { person, action, anchor, light, opacity } = staging;
	const cutout = input?.layers === 'all' && featuresProduct(person, action) ? input.product.photo?.cutout : null;
	const look = cutout
		? { ...staging.look, pictured: true, blur: Math.min(staging.look.blur, SOFTEST_HAND) }
		: staging.look;
	const figure = (seconds: number) => ({ ...figureDraw(person, action, seconds, look, anchor), opacity });
	if (!input || !cutout) {
		return { look, reach: [], body: seconds => [figure(seconds)], product: () => [] };
	}
	// A pack that tilts is painted at several angles from one reading of its file.
	let photo: Promise<Canvas> | undefined;
	function photoOf({ width, height, scale }: SeenPack, { asset, ...size }: Cutout, dir: string): Promise<Canvas> {
		const pixels = (side: number) => Math.max(1, Math.round(side * scale * RESOLUTION));
		return (photo ??= photoCanvas(join(dir, asset), { ...size, x: 0, y: 0 }, pixels(width), pixels(height)));
	}
	const placed = <Item extends Box>(item: Item, { base }: SeenPack) =>
		shifted(item, anchor.x + base.x, anchor.y + base.y);
	const picture = (pack: SeenPack) =>
		placed(
			packPicture(pack, cutout, each => photoOf(each, cutout, input.assetDir), look.color, light),
			pack,
		);
	const packsAt = (seconds: number) => packsSeen(person, action, seconds, look);
	return {
		look,
		reach: steps(0, actionLayout(person, action, look).seconds, REACH_STEPS)
			.flatMap(packsAt)
			.map(pack => placed(boxOf(pack), pack)),
		product: seconds => packsAt(seconds).map(picture),
		body(seconds) {
			const packs = packsAt(seconds);
			return [
				...packs.map(pack => placed(haloPicture(pack, light), pack)),
				figure(seconds),
				...packs.filter(({ grip }) => grip === 'none').map(pack => placed(contactShadow(pack), pack)),
			];
		},
	};
}
