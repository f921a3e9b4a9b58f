import { join } from 'node:path';
import { type Canvas, createCanvas, ImageData } from '@napi-rs/canvas';
import sharp from 'sharp';
import { type Box, grown } from '../../geometry';
import { type Draw } from '../../render/frame';
import { at, blended, downwards, fillBox, glow, type Pen } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { painted } from '../paint/picture';
import { FALL } from '../sets';
import type { StageSet } from '../sets/types';
import type { Shot } from '../story/storyboard';
import type { SceneInput } from '../types';
import { type Camera, scaledAbout, shifted } from './camera';
import { arrivalAt, stageBacking } from './manner';
import { pegDraw } from './peg';
import { type Placement, PRODUCT_PLAY } from './placement';
import type { Subject } from '../story/subject';

const PAPER = '#fbf8f2';
/** The product starts this much smaller than its place, and grows into it. */
const PUSH = { standing: 0.04, floating: 0.06 };
/** And this much smaller again, until a long shot snaps closer. A close-up's small print must read all through. */
const SNAP = { hero: 0.16, other: 0.06 };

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
	const { crop, border, turned } = subject;
	const [width, height] = [crop.width * scale, crop.height * scale];
	const pixels = (side: number) => Math.max(1, Math.round(side * resolution));
	const source = await photoCanvas(join(dir, subject.asset), crop, pixels(width), pixels(height));
	const photo = { x: -width / 2, y: -height / 2, width, height };
	const draw = () => {
		if (turned) {
			pen.translate(-turned.about.x * scale, -turned.about.y * scale);
			pen.rotate(turned.angle);
		}
		if (border) {
			fillBox(pen, grown(photo, border * scale), PAPER);
		}
		pen.drawImage(source, photo.x, photo.y, width, height);
	};
	at(pen, box.x + box.width / 2, box.y + box.height / 2, draw, { angle: tilt });
}

const HALO = 250;
const REFLECTION_HEIGHT = 430;
/** As a share of the product's height. */
const CAST_LENGTH = 0.7;

interface ProductStaging {
	subject: Subject;
	placement: Placement;
	assetDir: string;
	/** Null over a clip, whose light and floor are unknown. */
	set: StageSet | null;
	lightX: number;
	/** It is on the floor or the table, and not in the air. */
	rests: boolean;
	typeBottom: number;
	shot: Shot;
	input: SceneInput;
}

/** The product, and pictures made from its shape. */
function productPictures({ subject, placement, assetDir }: Pick<ProductStaging, 'subject' | 'placement' | 'assetDir'>) {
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
		/** Its long shadow on the floor, toward the lens and to one `side`. */
		cast(colour: string, side: number) {
			const [near, aside] = [box.height * CAST_LENGTH, (box.height * CAST_LENGTH * FALL.aside) / FALL.near];
			const area = grown(
				{ x: box.x + Math.min(0, side * aside), y: mirrorY, width: box.width + aside, height: near },
				50,
			);
			return painted(['cast', colour, side, ...name], area, { resolution: 0.2, blur: 13 }, async pen => {
				pen.save();
				const [lean, foot] = [(-side * aside) / box.height, mirrorY - box.width * 0.08];
				pen.transform(1, 0, lean, -CAST_LENGTH, -lean * mirrorY, foot + mirrorY * CAST_LENGTH);
				await paint(pen, 0.2);
				pen.restore();
				const fading = downwards(pen, [
					[mirrorY, fade(colour, 0.66)],
					[mirrorY + near, fade(colour, 0.02)],
				]);
				blended(pen, 'source-in', () => fillBox(pen, grown(area, 40), fading));
			});
		},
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

/** Three ovals, ever tighter and darker, under the product's base. */
function contactShadow({ x, y, width, height }: Box, colour: string): Draw {
	const [middle, base, depth] = [x + width / 2, y + height - width * 0.04, 22 + width * 0.12];
	const area = { x: middle - width, y: base - depth * 1.5, width: width * 2, height: depth * 3 };
	return painted(['contact', colour], area, { resolution: 0.4 }, pen => {
		glow(pen, middle, base, width * 0.85, colour, 0.45, (depth * 1.3) / width);
		glow(pen, middle, base, width * 0.68, colour, 0.85, depth / width);
		glow(pen, middle, base, width * 0.58, colour, 1, (depth * 0.66) / width);
	});
}

/** What the product throws on its ground, and what does not move with it when it is lifted. */
function shadowsOf(staging: ProductStaging, { outline, cast, reflection }: ReturnType<typeof productPictures>) {
	const { placement, set, rests, lightX, subject, shot } = staging;
	const { box } = placement;
	const shade = mix(set?.lighting.dark ?? '#000000', '#000000', 0.3);
	const lightFromRight = shot.person ? lightX > box.x + box.width / 2 : shot.direction.productLeft !== shot.swapped;
	const away = lightFromRight ? -1 : 1;
	const thrown = (blur: number, far: number, opacity: number) => ({
		...shifted(outline(shade, blur), away * far * 0.8, far),
		opacity,
	});
	if (subject.posture === 'hangs') {
		return { close: [thrown(18, 44, 0.5), pegDraw(box, shade)], grounded: [] };
	}
	if (set && rests && subject.posture !== 'stands') {
		return { close: [thrown(20, 30, 0.45), thrown(4, 9, 0.9)], grounded: [] };
	}
	if (!set || !rests) {
		return { close: [thrown(22, 40, set?.person.as === 'silhouette' ? 0.3 : 0.5)], grounded: [] };
	}
	return { close: [], grounded: [set.floor === 'matte' ? cast(shade, away) : reflection, contactShadow(box, shade)] };
}

/** The product, standing or afloat. All light and shadow is put behind it, so its own pixels stay as photographed. */
export function stageProduct(staging: ProductStaging): (camera: Camera) => Draw[] {
	const { placement, set, rests, shot, typeBottom } = staging;
	const { box } = placement;
	const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
	const standing = set !== null && rests;
	const pictures = productPictures(staging);
	const { close, grounded } = shadowsOf(staging, pictures);
	const backing = stageBacking(staging, box);
	const radius = box.width / 2 + HALO;
	// Against the light, a glow parts it from the dark. It would fade a person beside it.
	const backlight =
		set?.person.as === 'silhouette' && !shot.person
			? [
					painted(['halo', set.lighting, box], grown(box, HALO), { resolution: 0.15, under: set.inks }, pen =>
						glow(pen, centre.x, centre.y, radius, set.lighting.light, 0.5, (box.height / 2 + HALO) / radius),
					),
				]
			: [];

	return camera => {
		const { seconds, progress, pan, jolt, heldBack } = camera;
		const slide = Math.tanh(pan / 50) * (PRODUCT_PLAY - 1);
		const scale =
			1 -
			PUSH[standing ? 'standing' : 'floating'] * (1 - progress) -
			(standing ? 0.05 : 0.16) * jolt -
			(shot.product === 'hero' ? SNAP.hero : SNAP.other) * heldBack;
		const bob = standing ? 0 : Math.sin(seconds * 1.9) * (PRODUCT_PLAY - 2);
		const pivot = standing ? { x: centre.x, y: box.y + box.height } : centre;
		const headroom = box.y - typeBottom - PRODUCT_PLAY + (1 - scale) * box.height;
		const arrival = arrivalAt(shot, standing, headroom, seconds);
		const moved = (draw: Draw, lift: number) =>
			shifted(scaledAbout(draw, pivot, scale * (1 - arrival.shrink)), slide + arrival.x, lift);
		return [
			...backlight.map(halo => shifted(halo, Math.sin(seconds * 1.1) * 50, 0)),
			...grounded.map(draw => moved(draw, -arrival.y)),
			...backing(seconds, { scale, slide }),
			...[...close, pictures.product].map(draw => moved(draw, bob + arrival.y)),
		];
	};
}
