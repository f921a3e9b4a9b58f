import { arc, beads, bend, line, polygon, type Shape, slab } from '../shapes';
import { steps } from '../space';
import { bars, trueArc } from './outlines';

/** Two posts, and a rope that sags between them. */
export function queueRope(left: number, right: number): Shape[] {
	return [
		...[left, right].flatMap(x => [
			line(1.4, [x, 2], [x, 88]),
			line(3.2, [x, 91]),
			polygon([x - 11, 0], [x, 5], [x + 11, 0]),
		]),
		line(1.3, ...bend([left, 85], [(left + right) / 2, 46], [right, 85])),
	];
}

export const RAIL_TOP = 101;

/** Wrought iron, with a band of rings under the handrail. */
export function railing(left: number, right: number): Shape[] {
	const gaps = Math.round((right - left) / 13);
	const uprights = steps(left, right, gaps);
	const half = (right - left) / gaps / 2;
	return [
		slab(left - 4, RAIL_TOP - 3.6, right + 4, RAIL_TOP, 1.6),
		...[84, 9].map(y => line(0.9, [left, y], [right, y])),
		...bars(0.75, uprights, 9, 84),
		...bars(2, [left, right], 0, RAIL_TOP - 2),
		...uprights.slice(1).map(x => line(0.6, ...trueArc([x - half, 91], half - 0.4))),
	];
}

/** Three steps that go down to the right, from a landing whose edge is at x = 14. */
export const STOOP = {
	steps: [1, 2, 3].flatMap(step => {
		const edge = 104 - step * 30;
		return [slab(-76, 0, edge - 2, step * 17 - 1), slab(-76, step * 17 - 3.4, edge + 1, step * 17, 1.4)];
	}),
	joints: [1, 2].map(step => line(0.45, [-75, step * 17 - 3.6], [100 - step * 30, step * 17 - 3.6])),
	behind: [
		line(1.5, [-76, 132], [-6, 132], [70, 92], ...arc([71, 86], 6, 90, -160)),
		...steps(-74, 66, 10).map(x => line(0.7, [x, 16], [x, Math.min(132, 129 - x * 0.526)])),
	],
};

/** A bentwood chair, seen from the side. */
export const BISTRO_CHAIR = [
	slab(-20, 41.5, 21, 45, 1.6),
	line(1.3, ...bend([-27, 0], [-14, 36], [-21, 58]), ...bend([-21, 58], [-25, 74], [-30, 88])),
	line(1.3, ...bend([17, 43], [17, 16], [23, 0])),
	line(0.8, ...bend([-19, 20], [0, 52], [18, 20])),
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

const [JAMB, LATCH, LINTEL] = [-34, 58, 196];

/** Seen from inside, with its leaf swung back to the left. */
export const FRONT_DOOR = {
	frame: [
		slab(JAMB - 5, 0, JAMB, LINTEL),
		slab(LATCH, 0, LATCH + 6, LINTEL),
		slab(JAMB - 8, LINTEL, LATCH + 9, LINTEL + 6),
		polygon([JAMB - 4, 3], [JAMB - 4, LINTEL - 1], [-74, LINTEL + 9], [-74, 0]),
		line(1, [-74, 102], [-80, 102]),
		line(2.6, [-81, 102]),
	],
	panels: [
		polygon([-45, 122], [-45, 182], [-67, 187], [-67, 122]),
		line(0.5, [-45, 20], [-45, 88], [-67, 87], [-67, 17], [-45, 20]),
	],
	opening: [slab(JAMB, 0, LATCH, LINTEL)],
};

/** Its seat is 44 high. */
export function plankBench(left: number, right: number): Shape[] {
	return [
		slab(left, 39.5, right, 44.5, 1.6),
		line(1.8, [left + 9, 41], [left + 5, 0]),
		line(1.8, [right - 9, 41], [right - 5, 0]),
	];
}
