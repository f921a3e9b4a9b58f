// Light that is thrown on the set through a shape, as a photographer does with a cut card.
import type { Random } from '../../random';
import { type Draw, FRAME } from '../../render/frame';
import { field, smoothStep } from '../paint/brush';
import { blend, channelsOf, mix } from '../paint/colour';
import { put, strips } from './motion';
import { sprite } from './sprites';
import { withAlpha } from './studio';
import type { Stage } from './types';

/** How much light passes, from 0 to 1. `x` runs from the product's middle away from the lamp, and `y` down from the type. */
export type Pattern = (x: number, y: number) => number;

/** How far a gobo may slide before its edge shows. */
const BLEED = 240;
const SWAY_PITCH = 12;

export function lightOf({ lighting, pale }: Stage): string {
	return pale ? mix(lighting.light, '#fffcf2', 0.8) : mix(lighting.light, '#ffeccb', 0.5);
}

/** Black would dirty a pale set, so shadows are in the set's own colour. */
export function shadowOf({ lighting, pale }: Stage): string {
	return pale ? mix(lighting.mid, lighting.dark, 0.75) : mix(lighting.dark, '#000000', 0.2);
}

/** The height of the wall, from the type to the foot of the frame. */
export function wallHeight({ top }: Stage): number {
	return FRAME.height - 100 - top;
}

interface Throw {
	/** Frame pixels between samples. A harder edge needs fewer. */
	step?: number;
	blur?: number;
	/** How deep the shade round the light is. */
	surround?: number;
}

/** A pattern on the wall. */
export function gobo(stage: Stage, name: unknown[], make: (random: Random) => Pattern, options: Throw = {}): Draw {
	const { top, heart, side, pale, seed } = stage;
	const { step = 5, blur, surround = pale ? 0.5 : 0.34 } = options;
	const [light, shadow] = [lightOf(stage), shadowOf(stage)];
	const box = { x: -BLEED, y: top, width: FRAME.width + 2 * BLEED, height: FRAME.height + 20 - top };
	const key = [...name, light, shadow, heart, top, side, seed];
	return sprite(key, box, { resolution: 1 / step, blur }, (pen, random) => {
		const [pattern, bright, dim] = [make(random), channelsOf(light), channelsOf(shadow)];
		field(pen, box, step, (left, down) => {
			const passed = pattern((left - heart.x) * side, down - top);
			const lit = passed * (pale ? 0.8 : 0.74);
			// The shade gathers slowly, or it would end in a line under the type.
			const shaded = (1 - passed) ** 2 * surround * smoothStep(top - 40, top + 620, down);
			return withAlpha(blend(dim, bright, lit / (lit + shaded + 1e-4)), lit + shaded);
		});
	});
}

/** Bends a picture: `shift` says how far sideways each height of it has moved. */
export function swayed(picture: Draw, shift: (y: number) => number, opacity = 1): Draw[] {
	return strips(picture.y, Math.min(FRAME.height, picture.y + picture.height), SWAY_PITCH, y =>
		put(picture, shift(y), 0, 1, opacity),
	);
}

/** 1 between two edges, each of which is blurred over `soft` pixels. */
export function gap(value: number, from: number, to: number, soft: number): number {
	return smoothStep(from - soft, from + soft, value) * smoothStep(to + soft, to - soft, value);
}
