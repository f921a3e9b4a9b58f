import { arc, beads, bend, line, polygon, type Shape, slab } from '../shapes';
import { pierced, turned } from './joinery';

/** Two broad steps that go down to the right. */
export const STOOP = [slab(-26, 0, 52, 14), slab(-26, 0, 14, 32), slab(12, 12, 55, 17, 2), slab(-29, 30, 17, 35, 2)];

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

export const RAIL_TOP = 106;

/** Its foot is at the origin. It has no arm, which would make it a gallows. */
export const STREET_LAMP = {
	post: [
		polygon(
			...turned(
				0,
				0,
				[8, 0],
				[8, 5],
				[5.4, 8],
				[4.6, 40],
				[5.8, 43],
				[2.8, 50],
				[2, 166],
				[4, 169],
				[2, 172],
				[6, 179],
			),
		),
		pierced(turned(0, 178, [6.4, 0], [11, 22]), turned(0, 180, [5, 0], [9, 19])),
		polygon(...turned(0, 199, [13, 0], [13, 1.6], [3, 9], [0.6, 14])),
	],
	glass: [polygon(...turned(0, 180, [5, 0], [9, 19]))],
	bulbHeight: 190,
};
