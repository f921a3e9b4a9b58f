import { wave } from '../curves';
import { arc, bend, blob, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { steps } from '../space';
import { corners, frame, legsUnder, oval, pierced, turned } from './joinery';
import { trueArc } from './outlines';

export const WASHER_TOP = 84;
const PORTHOLE: Spot = [69, 38];

/** From the front, with its round door swung to the right. */
export const WASHER = {
	panel: [pierced(corners(39, 2, 99, 67.4), trueArc(PORTHOLE, 19))],
	trim: [
		frame(38, 2, 100, WASHER_TOP, 2),
		pierced(
			corners(38, 68, 100, WASHER_TOP),
			trueArc([88, 76], 4.2),
			corners(44, 73, 60, 79),
			trueArc([70, 76], 1.3),
			trueArc([76, 76], 1.3),
		),
		line(2.2, ...trueArc(PORTHOLE, 20)),
		line(1.9, ...oval([101, PORTHOLE[1]], 13, 18).map(([x, y]): Spot => [101 + (x - 101) * 0.75, y])),
		blob([52, 28], [62, 32], [70, 26], [80, 33], [87, 28], [76, 19], [62, 19]),
		...[44, 94].map(x => slab(x - 3, 0, x + 3, 3)),
	],
};

export const BONNET = 70;
export const CAR_ROOF = 128;

/** A car from the front, centred on the origin. `lamps` are cut out of the body. */
export const CAR_FRONT = {
	body: [
		polygon(...turned(0, 0, [62, 15], [68, 24], ...bend([69, 44], [69, 66], [56, 68]), [30, BONNET + 1])),
		...[-1, 1].flatMap(side => [
			slab(side * 55 - 10, 0, side * 55 + 10, 24, 4),
			line(1.4, [side * 58, 70], [side * 64, 76]),
			polygon(...oval([side * 68, 79], 6.5, 4)),
		]),
	],
	cabin: [
		pierced(
			turned(0, 0, [61, 66], ...bend([50, 112], [46, 127], [30, CAR_ROOF])),
			turned(0, 0, [54, 73], ...bend([45, 110], [42, 121], [30, 121.6])),
		),
		line(1.3, ...arc([26, 69], 14, 10, 170)),
		slab(-6, 111, 6, 115.6, 2),
		line(0.7, [0, 114], [0, 123]),
	],
	lamps: [
		...[-1, 1].flatMap(side => [
			polygon(...trueArc([side * 49, 50], 8.5)),
			line(1.5, [side * 56, 29], [side * 46, 29]),
		]),
		...[43, 48, 53].map(y => line(0.9, [-24 - (y - 43) / 2, y], [24 + (y - 43) / 2, y])),
		slab(-14, 25, 14, 32, 1),
	],
};

/** It hangs from its handle. */
export const BUCKET = [
	line(0.6, ...arc([0, -13], 13, 0, 180)),
	polygon(...turned(0, -36, [9, 0], [12, 21], [13.4, 21], [13.4, 23])),
];

/** Its grip is at the origin, and its bit ends 34 to the right and 11 up. */
export const POWER_DRILL = [
	slab(-9, 6.6, 13, 15.4, 3.6),
	polygon([12, 7.6], [21, 8.6], [23, 10], [23, 12], [21, 13.4], [12, 14.4]),
	line(0.6, [22, 11], [34, 11]),
	line(2.3, [1, 7], [-1.6, -8]),
	slab(-7, -13.6, 7.5, -8, 1.2),
];

/** Open, on the lid's hinge at the right, with its base at the origin. */
export function recordPlayer(phase: number): Shape[] {
	return [
		slab(-16, 1, 16, 7, 1),
		...[-12, 12].map(x => slab(x - 2, 0, x + 2, 2)),
		line(0.7, [-15, 9.4 + 0.3 * wave(phase, 3)], [9, 9.4 - 0.3 * wave(phase, 3)]),
		line(0.6, [-3, 7], [-3, 11]),
		line(0.6, [12, 7], [12, 13.6], [2, 12.4]),
		line(0.9, [16, 7], [8, 33], [4, 32]),
	];
}

/** With a row of records on its open shelf. */
export function recordCabinet(left: number, right: number, top: number): Shape[] {
	return [
		frame(left, 20, right, top, 2.6),
		...steps(left + 5, left + 27, 7).map((x, i) => line(0.9, [x, 22], [x - (i > 5 ? 0 : 0.4), top - 7 - (i % 3)])),
		...place([slab(0, 0, 1.8, top - 28)], [left + 38, 22], { angle: 14 }),
		pierced(corners(right - 26, 21, right - 1, top - 1), trueArc([right - 21, 42], 1.3)),
		...legsUnder(left, right, 21),
	];
}

/** It stands on the origin, and looks up to the right. */
export const TELESCOPE = [
	...[-24, 3, 24].map(x => line(1.1, [0, 72], [x, 0.6])),
	line(0.6, [-12, 36], [12, 36]),
	line(2.6, [0, 70], [0, 80]),
	...place(
		[
			slab(-20, -4.2, 24, 4.2),
			slab(22, -5.6, 38, 5.6),
			slab(-30, -2, -19, 2),
			slab(-31, 0, -28, 6),
			line(1.2, [-14, 7.4], [-2, 7.4]),
			line(0.6, [-8, 3], [-8, 7]),
		],
		[0, 84],
		{ angle: 38 },
	),
];
