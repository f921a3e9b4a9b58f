// Things that stand have their base at the origin.
import { wave } from '../curves';
import { bend, between, blob, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { sin, steps } from '../space';
import { cushion } from './beds';
import { corners, doors, legsUnder, oval, pierced, turned } from './joinery';

export function books(count: number): Shape[] {
	return steps(0, count - 1, count - 1).map(i => polygon(...corners(i * 4.4, 0, i * 4.4 + 3.6, 22 + 3 * sin(i * 115))));
}

export function storageBox(wide: number, tall: number): Shape[] {
	return [
		pierced(corners(-wide / 2, 0, wide / 2, tall - 4.6), oval([0, tall * 0.5], 3.6, 1.3)),
		slab(-wide / 2 - 1, tall - 4, wide / 2 + 1, tall),
	];
}

export const WICKER_BASKET = [
	pierced(
		turned(0, 0, [17, 0], [22, 30]),
		...[8, 16, 23].flatMap(y => steps(-12, 12, 4).map(x => oval([x * (1 + y / 110), y], 1.5, 2.4))),
	),
	line(1.6, [-23, 30], [23, 30]),
];

/** A T-shirt that hangs by its shoulders from two hands. */
export function heldShirt(from: Spot, to: Spot, sway: number): Shape[] {
	const [[x, y], half] = [between(from, to, 0.5), Math.abs(to[0] - from[0]) / 2];
	const neck = bend([0, -5], [half * 0.4, -5], [half * 0.42, 0]);
	const outline = turned(
		0,
		0,
		...neck,
		[half, -1],
		[half + 10, -13],
		[half + 3.4, -18],
		[half - 0.6, -13],
		[half, -44],
	);
	return [polygon(...outline.map(([across, up]): Spot => [x + across + (sway * up * up) / 1900, y + up]))];
}

const RACKET = [
	line(1, [0, 0], [0, 22]),
	line(0.9, ...oval([0, 34], 9, 12.5)),
	...[-4.5, 0, 4.5].flatMap(at => [
		line(0.25, [at, 23], [at, 45]),
		line(0.25, [-8, 34 + at * 1.3], [8, 34 + at * 1.3]),
	]),
];

/** What is caught in the door. The cupboard's edge is at x = 0. */
const CLUTTER = [
	...place(cushion(15, 34), [-7, 136], { angle: 24 }),
	...place(storageBox(26, 15), [-7, 98], { angle: 16 }),
	line(10.5, [-9, 84]),
	blob([4, 74], [-14, 72], [-22, 58], [-10, 54], [-16, 40], [-4, 30], [4, 18]),
];
const SCARF = [
	polygon(...bend([2, 3], [-16, 4], [-17, -32]), ...bend([-7, -32], [-8, -8], [2, -6])),
	...steps(-16.4, -7.6, 4).map(x => line(0.5, [x, -31], [x * 1.1 + 1, -39])),
];
const BOOT = [polygon([-4, 22], [5, 22], [6, 0], [-16, 0], ...bend([-16, 0], [-17, 7], [-4, 9]))];

/** A cupboard whose door is forced `gap` open by what is inside. */
export function burstingCupboard(left: number, gap: number, phase: number): Shape[] {
	const door = left - gap;
	const jolt = wave(phase, 2, 0.1);
	return [
		doors(left, 12, left + 54, 178, 2, 98),
		slab(left - 3, 178.6, left + 57, 184, 1.5),
		...legsUnder(left, left + 54, 13, 2.8),
		line(2.6, ...bend([left - 4, 15], [door - 14, 90], [door - 2, 174])),
		line(2.4, [door - 10, 96]),
		...place(CLUTTER, [left + 2 + jolt, 0]),
		...place(RACKET, [left - 2, 152], { angle: 16 + 4 * jolt }),
		...place(SCARF, [door - 1, 66], { angle: 3 * jolt }),
		...place(BOOT, [door - 2, 0], { scale: 0.9 }),
		...place(storageBox(30, 14), [left + 35, 184]),
		...place(storageBox(20, 10), [left + 30, 198.6], { angle: 3 + 3 * jolt }),
	];
}
