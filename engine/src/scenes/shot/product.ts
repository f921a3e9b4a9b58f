import { join } from 'node:path';
import { createCanvas, ImageData } from '@napi-rs/canvas';
import sharp from 'sharp';
import type { Draw } from '../../render/frame';
import { at, blended, fillBox, glow, type Pen } from '../paint/brush';
import { mix } from '../paint/colour';
import { painted } from '../paint/picture';
import type { StageSet } from '../sets/types';
import type { Plinth } from '../story/direction';
import { type Camera, scaledAbout, shifted } from './camera';
import { type Placement, PRODUCT_PLAY } from './layout';
import { counterDraw, plinthDraw } from './plinth';
import { grown, type Subject } from './subject';

const PAPER = '#fbf8f2';
/** The product starts this much smaller than its place, and grows into it. */
const PUSH = 0.05;

/** Draws the photo's own pixels, only scaled and turned. */
async function paintSubject(
	pen: Pen,
	subject: Subject,
	{ box, scale, tilt }: Placement,
	dir: string,
	resolution: number,
) {
	const { crop, border } = subject;
	const [width, height] = [crop.width * scale, crop.height * scale];
	const pixels = (side: number) => Math.max(1, Math.round(side * resolution));
	const { data, info } = await sharp(join(dir, subject.asset))
		.extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height })
		.resize(pixels(width), pixels(height), { fit: 'fill' })
		.toColourspace('srgb')
		.ensureAlpha()
		.raw()
		.toBuffer({ resolveWithObject: true });
	const source = createCanvas(info.width, info.height);
	source.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(data), info.width, info.height), 0, 0);
	const photo = { x: -width / 2, y: -height / 2, width, height };
	const draw = () => {
		if (border) {
			fillBox(pen, grown(photo, border * scale), PAPER);
		}
		pen.drawImage(source, photo.x, photo.y, width, height);
	};
	at(pen, box.x + box.width / 2, box.y + box.height / 2, draw, { angle: tilt });
}

/** What is under the product: `podium` is a group of plinths, and `hover` the same with the product afloat above. */
export type Support = 'none' | 'plinth' | 'table' | 'podium' | 'counter' | 'hover';

const HOVER_Y = 1400;

function supportDraw({ support, plinth, placement, set, lightFromLeft }: ProductStaging): Draw | null {
	if (!set || support === 'none') {
		return null;
	}
	const { x, y, width, height } = placement.box;
	const footing = { x: x + width / 2, y: y + height, width, height, lightFromLeft, touches: true };
	const solid = plinth === 'table' ? 'column' : plinth;
	switch (support) {
		case 'counter':
			return counterDraw(footing, set.lighting);
		case 'hover':
			return plinthDraw(
				solid,
				{ ...footing, y: HOVER_Y, width: Math.min(width, 560), touches: false },
				set.lighting,
				true,
			);
		default:
			return plinthDraw(support === 'table' ? support : solid, footing, set.lighting, support === 'podium');
	}
}

export interface ProductStaging {
	subject: Subject;
	placement: Placement;
	assetDir: string;
	/** Null over a clip, whose light and floor are unknown. */
	set: StageSet | null;
	support: Support;
	plinth: Plinth;
	lightFromLeft: boolean;
}

/** The product on a plinth or afloat, with its light and shadow. */
export function stageProduct(staging: ProductStaging): (camera: Camera) => Draw[] {
	const { subject, placement, assetDir, set, lightFromLeft } = staging;
	const { box } = placement;
	const name = [subject.asset, placement];
	const base = { x: box.x + box.width / 2, y: box.y + box.height };
	const standing = set && staging.support !== 'none' && staging.support !== 'hover';
	const canvas = {
		x: Math.floor(box.x) - 2,
		y: Math.floor(box.y) - 2,
		width: Math.ceil(box.width) + 5,
		height: Math.ceil(box.height) + 5,
	};
	const product = painted(['product', ...name], canvas, { resolution: 1 }, pen =>
		paintSubject(pen, subject, placement, assetDir, 1),
	);

	function outline(colour: string, blur: number): Draw {
		return painted(['outline', colour, ...name], grown(canvas, blur * 3), { resolution: 0.2, blur }, async pen => {
			await paintSubject(pen, subject, placement, assetDir, 0.2);
			blended(pen, 'source-in', () => fillBox(pen, grown(canvas, blur * 3), colour));
		});
	}

	const onWall = !set || set.person.as === 'shadow';
	const shade = mix(set?.lighting.dark ?? '#000000', '#000000', 0.3);
	const away = lightFromLeft ? 1 : -1;
	const shadow = { ...shifted(outline(shade, 20), away * 30, 34), opacity: onWall ? 0.5 : 0.3 };
	const halo =
		set &&
		painted(['halo', set.lighting, ...name], grown(canvas, 260), { resolution: 0.15, under: set.inks }, pen => {
			const radius = box.width / 2 + 250;
			glow(pen, base.x, base.y - box.height / 2, radius, set.lighting.light, 0.5, (box.height / 2 + 250) / radius);
		});
	const support = supportDraw(staging);

	return ({ seconds, progress, pan, jolt }) => {
		const slide = Math.tanh(pan / 50) * (PRODUCT_PLAY - 2);
		const scale = 1 - PUSH * (1 - progress) - 0.05 * jolt;
		const bob = standing ? 0 : Math.sin(seconds * 1.9) * 12;
		const pivot = standing ? base : { x: base.x, y: base.y - box.height / 2 };
		const moved = (draw: Draw) => shifted(scaledAbout(draw, pivot, scale), slide, bob);
		return [
			...(halo && !onWall ? [halo] : []),
			...(standing && !onWall ? [] : [moved(shadow)]),
			// A support only slides, so that it always reaches the edges of the frame.
			...(support ? [shifted(support, slide, 0)] : []),
			moved(product),
		];
	};
}
