import type { Light } from '../light';
import { bend, line, polygon, type Shape, slab, type Spot } from '../shapes';
import type { Person } from '../types';
import { oval, turned } from './joinery';

const BULB = '#ffbe5c';

/** A lamp that is the product shines in its own colour. */
export function lamplight({ light }: Person, shapes: Shape[], centre: Spot, halo: number): Light {
	return { shapes, color: light?.source === 'lamp' ? light.color : BULB, centre, halo, reach: halo * 2.2 };
}

/** Its rim is at the origin. */
export const DRUM_SHADE = [polygon(...turned(0, 0, [19, 0], [13, 27]))];
export const DOME_SHADE = [polygon(...oval([0, 0], 17, 14, 0, 180)), slab(-2.4, 12, 2.4, 18)];
export const DOME_BULB = [polygon(...oval([0, 0], 15, 1.6)), line(3.6, [0, -2])];

export function tripod(x: number, top: number): Shape[] {
	return [
		line(1.1, [x, top], [x, 74]),
		slab(x - 2.6, 70, x + 2.6, 78, 1),
		...[-19, 2, 19].map(out => line(1, [x, 74], [x + out, 0.6])),
	];
}

/** A pole that rises from the floor at `foot` and bows over, for a shade to hang from. */
export function arcLamp(foot: number, [x, y]: Spot): Shape[] {
	const crest: Spot = [foot + (x - foot) * 0.66, y + 20];
	return [
		slab(foot - 8, 0, foot + 8, 7, 1.5),
		line(0.9, [foot, 0], ...bend([foot, y - 70], [foot, y + 20], crest), ...bend(crest, [x, y + 20], [x, y]).slice(1)),
	];
}

/** It stands at a spot. */
export function gourdLamp([x, y]: Spot): { stand: Shape[]; shade: Shape[]; bulb: Spot } {
	return {
		stand: [polygon(...turned(x, y, ...bend([3.4, 0], [11, 9], [1.4, 19]), [0.8, 26]))],
		shade: [polygon(...turned(x, y + 25, [13, 0], [8.5, 20]))],
		bulb: [x, y + 34],
	};
}
