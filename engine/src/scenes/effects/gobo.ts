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

/** The height of the wall, from the type to the table or to the foot of the frame. */
export function wallHeight({ top, horizon }: Stage): number {
	return (horizon ?? FRAME.height - 100) - top;
}

interface Throw {
	/** Frame pixels between samples. A harder edge needs fewer. */
	step?: number;
	blur?: number;
	/** It shows above the table too. A place has no wall there to catch it. */
	wall?: boolean;
	/** How deep the shade round the light is. */
	surround?: number;
}

/** A pattern on the wall, which runs on over the table toward the lens. */
export function gobo(stage: Stage, name: unknown[], make: (random: Random) => Pattern, options: Throw = {}): Draw {
	const { top, horizon, heart, side, pale, seed } = stage;
	const { step = 5, blur, wall = !stage.deep, surround = pale ? 0.5 : 0.34 } = options;
	const [light, shadow] = [lightOf(stage), shadowOf(stage)];
	const edge = horizon ?? Infinity;
	const y = wall || horizon === null ? top : horizon;
	const box = { x: -BLEED, y, width: FRAME.width + 2 * BLEED, height: FRAME.height + 20 - y };
	const key = [...name, light, shadow, heart, horizon, side, wall, seed];
	return sprite(key, box, { resolution: 1 / step, blur }, (pen, random) => {
		const [pattern, bright, dim] = [make(random), channelsOf(light), channelsOf(shadow)];
		field(pen, box, step, (left, down) => {
			const [across, near] = [(left - heart.x) * side, down - edge];
			const passed =
				near < 0
					? pattern(across, down - top)
					: pattern((across - near * 0.9) / (1 + near / 900), edge - top - (near * 1.5) / (1 + near / 700));
			const shown = near < 0 ? Number(wall) : 0.85 * smoothStep(0, 12, near) * smoothStep(1100, 150, near);
			const lit = passed * (pale ? 0.8 : 0.74);
			// The shade gathers slowly, or it would end in a line under the type.
			const shaded = (1 - passed) ** 2 * surround * smoothStep(top - 40, top + 620, down);
			return withAlpha(blend(dim, bright, lit / (lit + shaded + 1e-4)), (lit + shaded) * shown);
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
