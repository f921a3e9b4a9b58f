// Furniture is drawn for a person whose hips are at x = 0 and who faces right.
import { bend, line, type Shape, slab, type Spot } from '../shapes';
import { cos, sin } from '../space';
import { drawers, legsUnder, taperedLeg } from './joinery';

export const DESK_TOP = 74;
/** Cropped here, a desk gives way to the scene's own table, and its things stand on that. */
export const OVER_THE_DESK = DESK_TOP + 0.1;

function splayedLegs(left: number, right: number, top: number, radius = 1.5): Shape[] {
	return [line(radius, [left + 3, top], [left, 0]), line(radius, [right - 3, top], [right, 0])];
}

export function table(left: number, right: number, top: number): Shape[] {
	return [slab(left, top - 3, right, top), ...splayedLegs(left + 3, right - 3, top - 2)];
}

/** With a pair of drawers at its far end. */
export const DESK = [
	slab(28, DESK_TOP - 3, 108, DESK_TOP),
	...drawers(72, 50, 105, DESK_TOP, 2),
	taperedLeg(36, DESK_TOP - 2, -5),
	...legsUnder(70, 107, 51),
];

export const OFFICE_CHAIR = [
	slab(-19, 40, 27, 46, 3),
	line(1.6, ...bend([-8, 40], [-28, 38], [-27, 70])),
	line(2.6, ...bend([-23, 64], [-22, 80], [-29, 100])),
	line(2, [2, 40], [2, 12]),
	line(1.6, [-22, 6], [2, 13], [26, 6]),
	...[-22, 2, 26].map(x => line(2.8, [x, 2.8])),
];

/** Its back ends below a table top, so a crop there shows the person alone. */
export const LOW_CHAIR = [
	slab(-20, 41, 21, 45.5, 2),
	line(1.5, ...bend([-25, 0], [-14, 40], [-23, 68])),
	line(2.6, [-20.5, 58], [-23, 70]),
	line(1.5, [16, 43], [21, 0]),
];

/** `lid` is in degrees from shut. */
export function laptop(lid = 108): Shape[] {
	const hinge: Spot = [74, DESK_TOP + 2];
	return [slab(46, DESK_TOP, 75, DESK_TOP + 2.2), line(0.9, hinge, [74 - cos(lid) * 27, hinge[1] + sin(lid) * 27])];
}

export function cafeTable(x: number, top: number, half: number): Shape[] {
	return [slab(x - half, top - 3, x + half, top), line(1.5, [x, 2], [x, top - 2]), slab(x - 14, 0, x + 14, 2.6)];
}

/** Seen end on: slats on a cast-iron frame. */
export const PARK_BENCH = [
	...[-14, -4, 6, 16].map(x => slab(x - 4.4, 40, x + 4.4, 44.5, 1.4)),
	...[0, 1, 2, 3].map(i => line(2.4, [-21 - i * 3.4, 52 + i * 10], [-22.4 - i * 3.4, 56 + i * 10])),
	line(1.7, ...bend([-34, 1.7], [-14, 14], [-22, 42]), [-37, 88]),
	line(1.7, [-22, 39], ...bend([18, 39], [10, 12], [26, 1.7])),
	line(1, ...bend([-21, 16], [-2, 42], [16, 16])),
];

export const BAR_STOOL = [
	slab(-17, 64, 17, 71, 3),
	line(1.4, [-16, 0], [-10, 66]),
	line(1.4, [16, 0], [10, 66]),
	line(1, [-14, 26], [22, 26]),
];

/** A clothes rail on castors. */
export function clothesRail(left: number, right: number, top: number): Shape[] {
	return [
		line(
			1.2,
			[left, 8],
			...bend([left, top - 8], [left, top], [left + 8, top]),
			...bend([right - 8, top], [right, top], [right, top - 8]),
			[right, 8],
		),
		line(1.2, [left - 5, 8], [right + 5, 8]),
		...[left - 3, right + 3].map(x => line(3, [x, 3.2])),
	];
}

export function hallTable(left: number, right: number, top: number): Shape[] {
	return [
		slab(left, top - 2.6, right, top),
		slab(left + 5, top - 10, right - 5, top - 2),
		...legsUnder(left, right, top - 8, 1.7),
	];
}
