// Things that are held have their grip at the origin. Things that stand have their base there.
import { wave } from '../curves';
import { arc, beads, bend, blob, line, place, polygon, type Shape, slab } from '../shapes';
import { steps } from '../space';

export const JAR = [slab(-3.8, 0, 3.8, 5, 1.2), slab(-4.1, 5.5, 4.1, 8), slab(-3, 4, 3, 6)];
export const TOILETRIES = [
	slab(-3, 0, 3, 14, 1.5),
	line(0.7, [0, 14], [0, 19], [-3.6, 18.6]),
	slab(6, 0, 11, 8, 1.2),
	slab(7.4, 8, 9.6, 13, 1),
];
export const CANDLE = [slab(-4.6, 0, 4.6, 9.5, 1.2), line(0.3, [0, 9], [0, 11.5])];
export const VASE = [
	polygon(...bend([-3, 0], [-9, 7], [-2, 15]), [-2.6, 18], [2.6, 18], ...bend([2, 15], [9, 7], [3, 0])),
	...[-8, 1, 8].flatMap(x => [
		line(0.35, ...bend([0, 17], [0, 26], [x, 34 - Math.abs(x) * 0.6])),
		...steps(0, 288, 4).flatMap(angle => place([line(1.3, [0, 1.9])], [x, 35 - Math.abs(x) * 0.6], { angle })),
	]),
];
export const SHOE = [
	polygon(
		[-13, 0],
		[-6.5, 0],
		[-6.5, 1.6],
		[2, 0],
		[14, 0],
		...bend([15, 1], [15, 4.6], [7, 5.6]),
		[0, 10],
		...bend([-1.5, 9], [-6, 6], [-12, 9.5]),
		[-13.6, 5],
	),
];
export const CAR_KEYS = [
	line(0.35, ...arc([0, -3], 2.6)),
	slab(-1.9, -12, 1.9, -5.5, 1.4),
	line(0.6, [0, -12], [0, -18]),
	...place([line(1.7, [0, -4]), line(0.6, [0, -4], [0, -11], [1, -10])], [1, -3], { angle: 32 }),
];
export const BINOCULARS = [
	polygon(
		[0, -1.5],
		[4, -1.5],
		[4, -2.6],
		[12, -2.6],
		[12, -3.4],
		[19, -3.4],
		[19, 3.4],
		[12, 3.4],
		[12, 2.6],
		[4, 2.6],
		[4, 1.5],
		[0, 1.5],
	),
];
export const SUN_HAT = [
	blob([-12, -1], [-10, 12], [10, 12], [12, -1]),
	beads([-23, -2.6, 0.5], [-11, 1, 1.5], [11, 1, 1.5], [23, -2, 0.5]),
];
export const BONE = [line(1, [-4, 0], [4, 0]), ...[-4.4, 4.4].map(x => line(1.3, [x, -1], [x, 1]))];
export const PET_BOWL = [
	polygon([-12, 0], [12, 0], [9, 7], [-9, 7]),
	...[-5, -1.5, 2, 5.4].map(x => line(1.8, [x, 8.6 - Math.abs(x) * 0.3])),
];

export function flame(phase: number): Shape[] {
	const lean = 0.7 * wave(phase, 5) + 0.4 * wave(phase, 8, 0.3);
	return [polygon(...bend([0, 0], [4.2, 1.6], [lean, 7.5]), ...bend([lean, 7.5], [-4.2, 1.6], [0, 0]))];
}

/** Short strokes round a light, which swell and shrink. */
export function rays(phase: number, radius: number): Shape[] {
	return steps(-72, 72, 4).flatMap((angle, i) =>
		place([line(0.4, [0, radius], [0, radius + 3.4 + wave(phase, 3, i * 0.4)])], [0, 0], { angle }),
	);
}

export function counter(left: number, right: number, top: number): Shape[] {
	return [
		slab(left, top - 4, right, top),
		slab(left + 4, top - 18, right - 3, top - 3),
		line(1.8, [left + 7, top - 5], [left + 7, 0]),
		line(1.8, [right - 6, top - 5], [right - 6, 0]),
		slab(left + 7, 20, right - 6, 23),
	];
}

export const DRYER = [
	line(2, [-1, -6], [0.6, 9]),
	beads([-1, 13, 5.8], [13, 13, 3.8]),
	polygon([13, 10], [21, 8.6], [21, 17.4], [13, 16]),
];
export const TEDDY = [
	beads([0, 6, 6.4], [0, 10, 5.4]),
	line(5.4, [0, 20]),
	...[-1, 1].flatMap(side => [
		line(2.1, [side * 4.6, 24.6]),
		line(2, [side * 4, 12], [side * 9.6, 14]),
		line(2.5, [side * 3, 3], [side * 9, 2.4]),
	]),
];
export const LEAD = [
	line(0.7, ...bend([0, 0], [-11, -24], [0, -26]), ...bend([0, -26], [11, -24], [0, 0])),
	line(0.7, ...bend([0, 0], [13, -6], [12, -25])),
	line(1.1, ...arc([12, -31], 5.4)),
	line(1.7, [12, -39.6]),
];
export const WATCH = [
	slab(-1.3, -8, 1.3, 1),
	slab(-1.3, -24, 1.3, -15.6, 1),
	line(0.7, ...arc([0, -11.8], 3.8)),
	line(0.35, [0, -9.4], [0, -11.8], [1.8, -12.6]),
];
export const JEWEL_BOX = [
	slab(-4, 0, 4, 4),
	line(1.1, [4, 4], [7, 11]),
	line(0.45, ...arc([-0.6, 6], 2)),
	line(0.9, [-0.6, 8.8]),
];
