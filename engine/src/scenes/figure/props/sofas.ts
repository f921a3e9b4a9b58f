import { bend, faint, line, place, polygon, type Shape, slab } from '../shapes';
import { steps } from '../space';
import { cushion } from './beds';
import { legsUnder, turned } from './joinery';

export const SIDE_TABLE_TOP = 54;
/** Higher than a sitter's underside, so that they sink in. */
const SEAT = 45;

const RAIL = 24;

/** The slim, dark frame on which upholstery rests. */
function frame(left: number, right: number): Shape[] {
	return [slab(left, RAIL, right, RAIL + 4, 1.6), ...legsUnder(left + 2, right - 2, RAIL + 1, 2)];
}

/** Solid right up to someone who lies on it. Over half-tone alone they would hover. */
function base(left: number, right: number, top = SEAT - 4): Shape[] {
	return [slab(left, 16, right, top, 5), ...legsUnder(left + 4, right - 4, 18, 2.8)];
}

/** From the front, with a low back of loose cushions between two arms. */
export function couch(left: number, right: number, support = frame): Shape[] {
	const count = Math.round((right - left) / 68);
	const wide = (right - left - 26) / count;
	const cushions = steps(left + 13, right - 13 - wide, count - 1).flatMap(x => [
		slab(x + 0.5, RAIL + 3, x + wide - 0.5, SEAT, 4),
		slab(x + 0.5, SEAT + 1, x + wide - 0.5, 76, 7),
	]);
	const arms = [left, right - 12].map(x => slab(x, RAIL + 1, x + 12, 60, 5.5));
	return [...faint(...cushions, ...arms), ...support(left + 1, right - 1)];
}

/** For someone who lies along it, with their hips at x = 0. */
export const COUCH = couch(-48, 92, base);

/** A sofa from its end. */
export const DEEP_SEAT = [
	...faint(slab(-28, RAIL + 3, 38, SEAT, 6), ...place(cushion(13, 40), [-23, 62], { angle: 17 })),
	line(4, [-27, RAIL + 2], [-39, 77]),
	...base(-31, 38),
];

/** A sofa with one high, scrolled end. */
export const CHAISE = [
	...faint(slab(-22, RAIL + 3, 87, SEAT, 6.5), ...place(cushion(15, 38), [-24, 58], { angle: 32 })),
	line(4.5, ...bend([-21, RAIL + 2], [-32, 40], [-43, 70])),
	...base(-27, 87),
];

export const FOOTSTOOL = base(-20, 20, 37);

export const WING_CHAIR = [
	...faint(slab(-26, RAIL + 3, 48, SEAT, 6), line(6, [-25, 40], [-28, 70], [-35, 98])),
	line(2, ...bend([-29, RAIL + 2], [-33, 70], [-42, 100])),
	...frame(-31, 46),
];

/** A padded bowl on a cane foot. */
export const BOWL_CHAIR = [
	...faint(line(6, ...bend([-40, 86], [-38, 32], [6, 33]), ...bend([6, 33], [34, 32], [52, 41]).slice(1))),
	line(1.6, ...bend([-46, 86], [-44, 26], [6, 27]), ...bend([6, 27], [36, 26], [56, 36]).slice(1)),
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
	...faint(slab(-24, RAIL + 3, 34, 44, 6), line(5, ...bend([-22, 42], [-28, 70], [-36, 92]))),
	line(2, ...bend([-26, RAIL + 2], [-32, 68], [-42, 94])),
	...frame(-28, 33),
];
