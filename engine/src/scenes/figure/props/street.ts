import { arc, beads, bend, faint, line, polygon, type Shape, slab } from '../shapes';

/** Two broad steps that go down to the right. */
export const STOOP = [
	...faint(slab(-50, 0, 48, 15), slab(-50, 15, 18, 32)),
	slab(16, 14, 51, 17, 1),
	slab(-52, 31, 21, 34, 1),
];

export function bistroTable(x: number, half: number): Shape[] {
	return [
		slab(x - half, 71, x + half, 74, 1.4),
		beads([x, 71, 3], [x, 64, 1.4], [x, 26, 1.4], [x, 18, 2.8]),
		...[-1, 1].map(side => line(1.3, ...bend([x, 20], [x + side * 4, 4], [x + side * 19, 1.3]))),
	];
}

export const CUP_AND_SAUCER = [
	polygon([-8, 1.6], [8, 1.6], [4, 0], [-4, 0]),
	polygon(...bend([-5.4, 9], [-5, 1], [0, 1]), ...bend([0, 1], [5, 1], [5.4, 9])),
	line(0.6, ...arc([-5.6, 5.6], 2.4, 80, 280)),
];

/** Its seat is 44 high. */
export function plankBench(left: number, right: number): Shape[] {
	return [
		slab(left, 39.5, right, 44.5, 1.6),
		line(1.8, [left + 9, 41], [left + 5, 0]),
		line(1.8, [right - 9, 41], [right - 5, 0]),
	];
}
