import { beads, bend, line, place, polygon, type Shape, slab } from '../shapes';
import { cushion } from './beds';
import { legsUnder, taperedLeg, turned } from './joinery';

export const SIDE_TABLE_TOP = 54;
/** Higher than a sitter's underside, so that they sink in. */
const SEAT = 45;

/** From the front: two seats between rolled arms. It has no back, against which a sitter would be lost. */
export function couch(left: number, right: number): Shape[] {
	const middle = (left + right) / 2;
	const rolledArm = (x: number, out: number) => [
		line(6.5, [x, 18], [x + out, 54]),
		line(8, [x + out * 1.4, 55]),
		taperedLeg(x - out * 2, 14, out * 2, 2.6),
	];
	return [
		slab(left + 6, 11, right - 6, 36, 1.5),
		slab(left + 10, 26, middle + 1, SEAT, 4.5),
		slab(middle - 1, 26, right - 10, SEAT, 4.5),
		...rolledArm(left + 9, -1.2),
		...rolledArm(right - 9, 1.2),
	];
}

/** For someone who lies along it, with their hips at x = 0. */
export const COUCH = [...couch(-44, 92), ...place(cushion(17, 36), [-20, 55], { angle: 40 })];

/** A sofa from its end. */
export const DEEP_SEAT = [
	slab(-36, 9, 36, 32, 3),
	slab(-30, 27, 40, SEAT, 6),
	line(9, [-29, 20], [-36, 72]),
	...place(cushion(17, 40), [-19, 60], { angle: 17 }),
	...legsUnder(-36, 36, 10, 2.8),
];

/** A sofa with one high, scrolled end. */
export const CHAISE = [
	slab(-26, 19, 84, 32, 2),
	slab(-24, 27, 87, SEAT, 6.5),
	...place(cushion(15, 34), [-19, 57], { angle: 32 }),
	line(7, ...bend([-18, 26], [-28, 40], [-36, 70])),
	line(9.5, [-41, 72]),
	...legsUnder(-26, 84, 20, 3),
];

export const FOOTSTOOL = [slab(-20, 20, 20, 36, 6), ...legsUnder(-20, 20, 21, 2.2)];

export const WING_CHAIR = [
	slab(-32, 17, 44, 32, 3),
	slab(-28, 27, 48, SEAT, 6),
	...place(cushion(14, 36), [-19, 60], { angle: 8 }),
	beads([-28, 24, 7], [-32, 70, 7], [-38, 100, 8], [-42, 108, 6]),
	...legsUnder(-32, 44, 18, 2.6),
];

/** A padded bowl on a cane foot. */
export const BOWL_CHAIR = [
	line(6.5, ...bend([-42, 88], [-40, 30], [6, 31]), ...bend([6, 31], [34, 30], [54, 40]).slice(1)),
	...[-1, 1].map(side => line(1.6, [5 + side * 16, 28], [5 + side * 28, 2])),
	line(1.6, [-24, 1.6], [34, 1.6]),
	line(1, [-16, 15], [26, 15]),
];

export const ROCKING_CHAIR = [
	slab(-22, 36, 26, 42, 2.6),
	line(2.4, [-18, 38], ...bend([-20, 50], [-22, 80], [-36, 110])),
	line(1.8, ...bend([-46, 12], [-6, -8], [36, 10])),
	line(1.6, [-16, 38], [-22, 4]),
	line(1.6, [19, 38], [22, 5]),
	line(1, [-19, 20], [20, 20]),
];

/** Round, on one flared foot. */
export function sideTable(x: number, top = SIDE_TABLE_TOP): Shape[] {
	const foot = bend([13, 0.8], [1.2, 2], [1.2, top * 0.4]);
	return [
		polygon(
			...turned(
				x,
				0,
				[13, 0],
				...foot,
				...bend([1.2, top * 0.6], [1.2, top - 4], [6, top - 3]),
				[16, top - 2.2],
				[17.5, top],
			),
		),
	];
}

export function coffeeTable(left: number, right: number, top: number): Shape[] {
	return [slab(left, top - 3.4, right, top, 1.6), ...legsUnder(left + 3, right - 3, top - 2)];
}

/** From the side, with a raked back. */
export const EASY_CHAIR = [
	slab(-26, 26, 34, 44, 6),
	line(6, [-23, 34], ...bend([-27, 50], [-33, 76], [-41, 100])),
	...legsUnder(-30, 34, 27, 2.4),
];
