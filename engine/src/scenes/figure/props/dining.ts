// Things that stand have their base at the origin.
import { bend, blob, line, place, polygon, type Shape, slab } from '../shapes';
import { steps } from '../space';
import { corners, doors, drawers, legsUnder, oval, pierced, taperedLeg, turned } from './joinery';

export const TABLE_TOP = 74;
export const COUNTER_TOP = 92;

export function diningTable(left: number, right: number): Shape[] {
	return [
		slab(left, TABLE_TOP - 3, right, TABLE_TOP, 1.2),
		slab(left + 12, TABLE_TOP - 7, right - 12, TABLE_TOP - 2),
		...legsUnder(left + 6, right - 6, TABLE_TOP - 4, 2.4),
	];
}

/** The corner of a cloth, which hangs over the table's near edge. */
export function runner(x: number, half: number): Shape[] {
	return [polygon([x - half, TABLE_TOP], [x + half, TABLE_TOP], [x + half - 2, 62], [x, 44], [x - half + 2, 62])];
}

/** Bentwood, a little turned so that its back shows, for someone whose hips are at x = 0 and who faces right. */
export const DINING_CHAIR = [
	slab(-20, 41, 22, 45.4, 2),
	line(
		1.3,
		...bend([-25, 0.6], [-15, 40], [-26, 82]),
		...bend([-26, 82], [-27, 94], [-18, 90]).slice(1),
		...bend([-18, 90], [-11, 80], [-12, 44]).slice(1),
	),
	line(0.8, [-22, 66], [-13, 68]),
	taperedLeg(17, 42, 5, 1.7),
	line(0.7, ...bend([-19, 20], [0, 36], [19, 20])),
];

export const TUMBLER = [pierced(turned(0, 0, [3, 0], [4, 13]), turned(0, 0, [2.7, 7.5], [3.1, 12.4]))];
export const DISH = [polygon(...turned(0, 0, [5, 0], [5, 1], ...bend([6, 1], [10, 1.4], [13.5, 4.2]), [13.5, 4.8]))];
export const SUPPER = [
	...DISH,
	blob([-11, 3], [-8, 8], [-3, 7], [0, 9], [6, 8.4], [11, 3]),
	...[-4, 2.6].map(x => line(1.6, [x, 8])),
];

export function sprigs(sway: number): Shape[] {
	const leaf = [polygon(...bend([0, 0], [3, 3], [0, 8]), ...bend([0, 8], [-3, 3], [0, 0]))];
	const sprig = (length: number) => [
		line(0.35, [0, 0], [0, length]),
		...steps(length - 12, length, 3).flatMap((y, i) => place(leaf, [0, y], { angle: i === 3 ? 0 : i % 2 ? 48 : -48 })),
	];
	return [
		polygon(...turned(0, 0, ...bend([2.6, 0], [7.5, 5], [1.5, 11]), [1.8, 15])),
		...place(sprig(20), [0, 12], { angle: -3 + sway }),
		...place(sprig(14), [0, 12], { angle: 30 + sway }),
	];
}

/** Fitted units on a recessed plinth. */
export function kitchenUnits(left: number, right: number): Shape[] {
	const count = Math.max(2, Math.round((right - left) / 40));
	return [
		slab(left, COUNTER_TOP - 4, right, COUNTER_TOP),
		doors(left + 4, 9, right - 4, COUNTER_TOP - 4.8, count, 72),
		slab(left + 9, 0, right - 9, 10),
	];
}

/** A table-like island, with pots on the shelf below. */
export function island(left: number, right: number): Shape[] {
	const middle = (left + right) / 2;
	return [
		slab(left, COUNTER_TOP - 4.5, right, COUNTER_TOP),
		pierced(
			corners(left + 7, 74, right - 7, COUNTER_TOP - 4),
			...[-0.2, 0.2].map(share => oval([middle + share * (right - left), 81], 3.6, 0.8)),
		),
		...[left + 7, right - 11.5].map(x => slab(x, 0, x + 4.5, 76)),
		slab(left + 8, 20, right - 8, 23),
		...place(STOCKPOT, [middle - 8, 23]),
	];
}

const STOCKPOT = [
	slab(-11, 0, 11, 15, 2),
	line(0.9, [-14.5, 12], [14.5, 12]),
	polygon(...oval([0, 15.6], 11, 3, 0, 180)),
	line(1.4, [0, 19.6]),
];

export const HOB = 54;
/** An oven with a window, under one burner, beside a cupboard. */
export const RANGE = [
	slab(24, COUNTER_TOP - 4, 120, COUNTER_TOP),
	pierced(
		corners(26, 4, 82, COUNTER_TOP - 3),
		corners(35, 28, 73, 60),
		corners(33, 67, 75, 68.4),
		...steps(36, 72, 3).map(x => oval([x, 79], 2, 1.8)),
	),
	line(0.6, [34, 42], [74, 42]),
	...drawers(82.8, 4, 118, COUNTER_TOP - 4.6, 3),
	slab(30, 0, 114, 5),
	line(0.8, [HOB - 13, COUNTER_TOP], [HOB - 13, COUNTER_TOP + 4], [HOB + 13, COUNTER_TOP + 4], [HOB + 13, COUNTER_TOP]),
];
