import type { Light } from '../light';
import { arc, beads, bend, faint, line, place, polygon, type Shape, slab } from '../shapes';
import { steps } from '../space';
import { corners, pierced, turned } from './joinery';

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

export const RAIL_TOP = 102;

const baluster = (x: number) =>
	polygon(
		...turned(
			x,
			10,
			[5, 0],
			[5, 5],
			...bend([2.4, 7], [10, 22], [3.4, 46]),
			...bend([3, 48], [1, 66], [3.4, 77]),
			[5, 79],
			[5, 85],
		),
	);

/** Of stone, since thin rails round a person are a walking frame. */
export const BALUSTRADE = [
	slab(4, RAIL_TOP - 8, 88, RAIL_TOP, 1.5),
	...faint(...steps(15, 77, 4).map(baluster), slab(6, 0, 86, 10.5)),
];

const CAB_SCALE = 1.3;
const CAB_AT = 38;
const HEADLAMPS = [-30, 30].map(x => arc([x, 27], 5));
const ROOF_SIGN = turned(0, 77, [11, 0], [9, 7]);
const behindThem = (shapes: Shape[]) => place(shapes, [CAB_AT, 0], { scale: CAB_SCALE });

/** Head on and some way off, with a chequered band and a lit sign. */
export const CAB: { body: Shape[]; lamps: Light } = {
	body: behindThem([
		pierced(turned(0, 0, [36, 48], ...bend([30, 70], [28, 76], [18, 76])), turned(0, 0, [31, 52], [26, 71])),
		pierced(
			turned(0, 0, [40, 10], ...bend([42, 16], [44, 44], [36, 49])),
			...steps(-30, 27, 19).map((x, i) => corners(x, 39 + (i % 2) * 3, x + 3, 42 + (i % 2) * 3)),
			...[22, 26, 30].map(y => corners(-16, y, 16, y + 1.2)),
			...HEADLAMPS,
		),
		pierced(turned(0, 75, [13, 0], [10, 10.4]), ROOF_SIGN),
		...[-33, 33].map(x => slab(x - 6, 0, x + 6, 16, 3)),
	]),
	lamps: {
		shapes: behindThem([ROOF_SIGN, ...HEADLAMPS].map(glass => polygon(...glass))),
		color: '#ffc233',
		centre: [CAB_AT, 80 * CAB_SCALE],
		halo: 22,
		reach: 40,
		behind: true,
	},
};
