import { bend, line, place, polygon, type Shape, slab } from '../shapes';
import { cushion } from './beds';
import { legsUnder, taperedLeg, turned } from './joinery';

export const SIDE_TABLE_TOP = 54;

interface Sofa {
	seat: Shape[];
	arms: [left: Shape[], right: Shape[]];
	/** Drawn fainter, so that whoever sits there stands out. */
	back: Shape[];
}

/** From the front: two seats on a slim frame, between rolled arms. */
export function sofa(left: number, right: number): Sofa {
	const middle = (left + right) / 2;
	const rolledArm = (x: number, out: number) => [
		line(5.5, [x, 24], [x + out, 54]),
		line(7.4, [x + out * 1.6, 55]),
		taperedLeg(x - out * 2, 20, out * 3, 2.4),
	];
	return {
		seat: [
			slab(left + 6, 19, right - 6, 27, 1.5),
			slab(left + 10, 27.8, middle - 0.4, 41, 4.5),
			slab(middle + 0.4, 27.8, right - 10, 41, 4.5),
		],
		arms: [rolledArm(left + 9, -1.2), rolledArm(right - 9, 1.2)],
		back: [slab(left + 11, 36, middle - 0.5, 84, 9), slab(middle + 0.5, 36, right - 11, 84, 9)],
	};
}

/** For someone who lies along it, with their hips at x = 0. */
export const LONG_SOFA = sofa(-50, 102);

export function wholeSofa({ seat, arms }: Sofa): Shape[] {
	return [...seat, ...arms.flat()];
}

/** Propped against a sofa's left arm. */
export function scatterCushion(x: number): Shape[] {
	return place(cushion(13, 38), [x, 60], { angle: 26 });
}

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

/** From the side, with a winged back and an open arm. */
export const EASY_CHAIR = [
	slab(-26, 26, 34, 41, 6),
	line(6, [-23, 34], ...bend([-27, 50], [-33, 76], [-41, 100])),
	...legsUnder(-30, 34, 27, 2.4),
];
export const EASY_CHAIR_ARM = [line(2, [-30, 62], ...bend([18, 63], [31, 64], [28, 36]))];
