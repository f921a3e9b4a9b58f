import { join } from 'node:path';
import { type Canvas, createCanvas, ImageData } from '@napi-rs/canvas';
import sharp from 'sharp';
import { type Box, grown } from '../../geometry';
import { type Draw } from '../../render/frame';
import { at, blended, downwards, fillBox, glow, type Pen } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { painted } from '../paint/picture';
import type { StageSet } from '../sets/types';
import type { Direction } from '../story/direction';
import type { Shot } from '../story/storyboard';
import type { SceneInput } from '../types';
import { type Camera, scaledAbout, shifted } from './camera';
import { ledgeDraw } from './ledge';
import { arrivalAt, stageBacking } from './manner';
import { type Placement, PRODUCT_PLAY } from './placement';
import { podiumDraw } from './plinth';
import type { Subject } from '../story/subject';

const PAPER = '#fbf8f2';
/** The product starts this much smaller than its place, and grows into it. */
const PUSH = { standing: 0.04, floating: 0.08 };

/** A part of an image file, at a size in whole pixels. */
export async function photoCanvas(path: string, crop: Box, width: number, height: number): Promise<Canvas> {
	const { data, info } = await sharp(path)
		.extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height })
		.resize(width, height, { fit: 'fill' })
		.toColourspace('srgb')
		.ensureAlpha()
		.raw()
		.toBuffer({ resolveWithObject: true });
	const source = createCanvas(info.width, info.height);
	source.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(data), info.width, info.height), 0, 0);
	return source;
}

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
	const source = await photoCanvas(join(dir, subject.asset), crop, pixels(width), pixels(height));
	const photo = { x: -width / 2, y: -height / 2, width, height };
	const draw = () => {
		if (border) {
			fillBox(pen, grown(photo, border * scale), PAPER);
		}
		pen.drawImage(source, photo.x, photo.y, width, height);
	};
	at(pen, box.x + box.width / 2, box.y + box.height / 2, draw, { angle: tilt });
}

/** What is under the product. */
export type Support = 'none' | 'ledge' | 'podium';

const HALO = 250;
const REFLECTION_HEIGHT = 430;

interface ProductStaging {
	subject: Subject;
	placement: Placement;
	assetDir: string;
	/** Null over a clip, whose light and floor are unknown. */
	set: StageSet | null;
	support: Support;
	direction: Direction;
	lightX: number;
	ledgeY: number | null;
	typeBottom: number;
	shot: Shot;
	input: SceneInput;
}

function supportDraw({
	support,
	direction,
	placement,
	set,
	lightX,
	ledgeY,
	subject,
	shot,
}: ProductStaging): Draw | null {
	if (!set || support === 'none') {
		return null;
	}
	const { x, y, width, height } = placement.box;
	const footing = {
		x: x + width / 2,
		y: y + height,
		width,
		height,
		lightFromLeft: lightX < x + width / 2,
		touches: subject.posture === 'stands',
	};
	if (ledgeY !== null) {
		return ledgeDraw(direction.material, footing, { set, lightX, top: ledgeY, peopled: shot.person !== null });
	}
	return podiumDraw(direction.plinth, footing, set.lighting);
}

/** The product, and pictures made from its shape. */
export function productPictures({
	subject,
	placement,
	assetDir,
}: Pick<ProductStaging, 'subject' | 'placement' | 'assetDir'>) {
	const { box } = placement;
	const name = [subject.asset, placement];
	const whole = {
		x: Math.floor(box.x),
		y: Math.floor(box.y),
		width: Math.ceil(box.width),
		height: Math.ceil(box.height),
	};
	const canvas = grown(whole, 3);
	const paint = (pen: Pen, resolution: number) => paintSubject(pen, subject, placement, assetDir, resolution);
	// The base of a round product curves up, so its reflection starts a little behind it.
	const mirrorY = box.y + box.height - Math.min(12, box.width * 0.03);
	const below = { ...grown(whole, 20), y: mirrorY - 20, height: REFLECTION_HEIGHT + 20 };
	return {
		product: painted(['product', ...name], canvas, { resolution: 1 }, pen => paint(pen, 1)),
		outline: (colour: string, blur: number) =>
			painted(['outline', colour, ...name], grown(canvas, blur * 3), { resolution: 0.2, blur }, async pen => {
				await paint(pen, 0.2);
				blended(pen, 'source-in', () => fillBox(pen, grown(canvas, blur * 3), colour));
			}),
		reflection: painted(['reflection', ...name], below, { resolution: 0.3, blur: 6 }, async pen => {
			pen.save();
			pen.transform(1, 0, 0, -1, 0, 2 * mirrorY);
			await paint(pen, 0.3);
			pen.restore();
			const fading = downwards(pen, [
				[mirrorY, fade('#000000', 0.34)],
				[mirrorY + Math.min(REFLECTION_HEIGHT - 20, box.height * 0.7), fade('#000000', 0)],
			]);
			blended(pen, 'destination-in', () => fillBox(pen, grown(below, 40), fading));
		}),
	};
}

/** The product, standing or afloat. All light and shadow is put behind it, so its own pixels stay as photographed. */
export function stageProduct(staging: ProductStaging): (camera: Camera) => Draw[] {
	const { placement, set, support, lightX, subject, shot, typeBottom } = staging;
	const lying = support === 'ledge' && subject.posture === 'lies';
	const { box } = placement;
	const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
	const standing = set && support !== 'none';
	const backlit = set?.person.as === 'silhouette';
	const { product, outline, reflection } = productPictures(staging);
	const under = supportDraw(staging);
	const backing = stageBacking(staging, box);

	const shade = mix(set?.lighting.dark ?? '#000000', '#000000', 0.3);
	const away = lightX < centre.x ? 1 : -1;
	const drop = { ...shifted(outline(shade, 20), away * 30, 34), opacity: 0.45 };
	const resting = [
		{ ...shifted(outline(shade, 22), away * 26, 36), opacity: 0.6 },
		{ ...shifted(outline(shade, 6), away * 4, 12), opacity: 0.8 },
	];
	const shadows = lying ? resting : standing || backlit ? [] : [drop];
	const radius = box.width / 2 + HALO;
	const halo =
		set &&
		painted(['halo', set.lighting, box], grown(box, HALO), { resolution: 0.15, under: set.inks }, pen =>
			glow(pen, centre.x, centre.y, radius, set.lighting.light, 0.7, (box.height / 2 + HALO) / radius),
		);

	return camera => {
		const { seconds, progress, pan, jolt, heldBack } = camera;
		const slide = Math.tanh(pan / 50) * (PRODUCT_PLAY - 1);
		const scale =
			1 - PUSH[standing ? 'standing' : 'floating'] * (1 - progress) - (standing ? 0.05 : 0.16) * jolt - 0.08 * heldBack;
		const bob = standing ? 0 : Math.sin(seconds * 1.9) * (PRODUCT_PLAY - 2);
		const pivot = standing ? { x: centre.x, y: box.y + box.height } : centre;
		const headroom = box.y - typeBottom - PRODUCT_PLAY + (1 - scale) * box.height;
		const arrival = arrivalAt(shot, Boolean(standing), headroom, seconds);
		const moved = (draw: Draw, lift = arrival.y) =>
			shifted(scaledAbout(draw, pivot, scale * (1 - arrival.shrink)), slide + arrival.x, bob + lift);
		const behind = backlit && halo ? [shifted(halo, Math.sin(seconds * 1.1) * 70, 0)] : [];
		return [
			...behind,
			// A support only slides, so that it always reaches the edges of the frame.
			...(under ? [shifted(under, slide, 0)] : []),
			...(backlit && support === 'ledge' && !lying ? [moved(reflection, -arrival.y)] : []),
			...backing(seconds, { scale, slide }),
			...shadows.map(shadow => moved(shadow)),
			...(backlit && set && !lying ? [{ ...moved(outline(set.lighting.light, 5)), opacity: 0.55 }] : []),
			moved(product),
		];
	};
}
