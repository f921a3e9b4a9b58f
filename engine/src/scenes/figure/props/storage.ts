// Things that stand have their base at the origin.
import { wave } from '../curves';
import { arc, bend, blob, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { sin, steps } from '../space';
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

export function foldedStack(count: number): Shape[] {
	return steps(0, count - 1, count - 1).map(i =>
		slab(-11 + 0.6 * sin(i * 130), i * 5, 11 + 0.6 * sin(i * 130), i * 5 + 4.4, 2.1),
	);
}

export const WICKER_BASKET = [
	pierced(
		turned(0, 0, [17, 0], [22, 30]),
		...[8, 16, 23].flatMap(y => steps(-12, 12, 4).map(x => oval([x * (1 + y / 110), y], 1.5, 2.4))),
	),
	line(1.6, [-23, 30], [23, 30]),
];

/** A T-shirt that hangs from its two shoulders. */
export function heldShirt(from: Spot, to: Spot, sway: number): Shape[] {
	const [x, y, half] = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2, Math.abs(to[0] - from[0]) / 2];
	const outline = turned(
		0,
		0,
		...bend([0, -4], [half * 0.4, -4], [half * 0.42, 1]),
		[half, 0],
		[half + 9, -11],
		[half + 3, -16],
		[half - 1, -12],
		[half - 0.5, -42],
	);
	return [polygon(...outline.map(([across, up]): Spot => [x + across + (sway * up * up) / 1700, y + up]))];
}

const RACKET = [
	line(1, [0, 0], [0, 22]),
	line(0.9, ...oval([0, 34], 9, 12.5)),
	...[-4.5, 0, 4.5].flatMap(at => [
		line(0.25, [at, 23], [at, 45]),
		line(0.25, [-8, 34 + at * 1.3], [8, 34 + at * 1.3]),
	]),
];

/** A cupboard whose left door is forced `gap` open by what is inside. */
export function burstingCupboard(left: number, gap: number, phase: number): Shape[] {
	const door = left - gap;
	const lumps = steps(34, 160, 7).map((y, i) =>
		line(6 + 2 * sin(i * 100), [left - gap * (0.25 + 0.3 * sin((y / 180) * 180)), y], [left + 4, y + 4]),
	);
	return [
		doors(left, 12, left + 54, 178, 2, 98),
		slab(left - 3, 178.6, left + 57, 184, 1.5),
		...legsUnder(left, left + 54, 13, 2.8),
		line(2, ...bend([left - 4, 14], [door - 12, 100], [door - 2, 176])),
		...lumps,
		...place(RACKET, [left - 4, 158], { angle: 32 + 4 * wave(phase, 2) }),
		line(2.6, ...bend([left - 6, 58], [door - 18, 62], [door - 15 + 2 * wave(phase, 2, 0.2), 28])),
		blob([door - 12, 0], [door - 10, 12], [door + 2, 8], [left + 2, 22], [left + 4, 0]),
		...place(storageBox(30, 16), [left + 33, 184]),
		...place(storageBox(20, 12), [left + 28, 200.6], { angle: 3 + 3 * wave(phase, 2, 0.1) }),
	];
}

/** Its grip is at the origin, and it strikes to the right. */
export const HAMMER = [
	line(1.2, [0, -6], [0, 21]),
	slab(-3, 19, 7.5, 24.4, 0.8),
	line(1.1, ...bend([-2, 22.6], [-7, 22.6], [-9, 17.5])),
];
export const HAND_SAW = [
	pierced(oval([0, 0], 5.6, 6.6), oval([0, 1], 3, 2)),
	polygon([-5, -4], [-5, -42], ...steps(0, 1, 13).map((t, i): Spot => [-1 + 6.5 * t + (i % 2) * 1.3, -42 + 38 * t])),
];
export const SPANNER = [
	line(1.2, [0, -4], [0, -20]),
	line(1.3, ...arc([0, -1], 2.8, 130, 410)),
	line(1.1, ...arc([0, -23], 2.2)),
];
export const PLIERS = [-1, 1].map(side =>
	line(0.9, [side * 0.4, 2], [side * 1.6, -3], ...bend([0, -6], [-side * 5, -12], [-side * 3, -20])),
);
