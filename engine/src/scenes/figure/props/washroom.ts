import { wave, wrap } from '../curves';
import { arc, bend, line, polygon, type Shape, slab, type Spot } from '../shapes';
import { cos, sin, steps } from '../space';
import { bars } from './outlines';

/** A bowl and its tap on an open stand, with towels below. */
export const WASHSTAND = [
	slab(22, 80, 72, 84),
	slab(25, 66, 69, 81),
	...bars(1.4, [27, 67], 0, 68),
	slab(27, 20, 67, 22.4),
	polygon(...arc([42, 97], 17, 180, 360).map(([x, y]): Spot => [x, 97 - (97 - y) * 0.8])),
	line(1.1, [64, 84], [64, 107], ...arc([57.5, 107], 6.5, 0, 180), [51, 105]),
	...[0, 1, 2].map(i => slab(32 + i, 22.6 + i * 6.4, 62 - i, 28.4 + i * 6.4, 2.8)),
];

export const TUB_RIM = 56;

/** A slipper bath on claw feet, with its high end on the left, a tray across it and a standing tap. */
export const TUB = [
	polygon(
		...bend([-58, 72], [-44, 54], [4, 53]),
		[104, 54],
		...bend([102, 46], [100, 12], [70, 12]),
		...bend([-10, 12], [-46, 12], [-52, 58]),
	),
	line(2.4, ...bend([-60, 72], [-44, 55], [4, 54]), [106, 54]),
	...[-1, 1].map(side =>
		line(2.6, ...bend([29 + side * 42, 15], [29 + side * 52, 12], [29 + side * 49, 3]), [29 + side * 53, 2.4]),
	),
	slab(62, TUB_RIM, 94, TUB_RIM + 2.4),
	line(1.3, [113, 0], [113, 80], ...arc([106, 80], 7, 0, 180), [99, 77]),
	line(0.9, [109, 68], [119, 68]),
];

/** Heaps of foam on the water, and a few bubbles that drift up and shrink away. */
export function foam(phase: number): Shape[] {
	const heaps = steps(-18, 58, 12).map((x, i) => line(4.4 + 1.8 * sin(i * 97), [x, TUB_RIM + 3 + 2.4 * sin(i * 61)]));
	const bubbles = steps(0, 1, 5).map((k, i) => {
		const age = wrap(phase + k * 1.7);
		return line((1.6 + (i % 3) * 0.8) * sin(age * 180) ** 0.5, [8 + i * 9 + 3 * wave(age, 1, k), 66 + age * 46]);
	});
	return [...heaps, ...bubbles];
}

export const VANITY_GLASS = { x: 68, bottom: 74, shoulder: 122, radius: 25 };
const BULBS = [
	...steps(0, 180, 6).map((angle): Spot => [68 + 29 * cos(angle), 122 + 29 * sin(angle)]),
	...[39, 97].flatMap(x => [108, 94].map((y): Spot => [x, y])),
];

export const DRESSING_TABLE = {
	rest: [115, 74] as Spot,
	frame: [
		slab(30, 71, 131, 74),
		slab(74, 58, 124, 72, 1.5),
		line(1.5, [36, 72], [33, 0]),
		line(1.5, [120, 60], [124, 0]),
		line(1.4, [43, 74], ...arc([68, 122], 25, 180, 0), [93, 74]),
		slab(-19, 37, 17, 45, 4),
		line(1.3, [-13, 38], [-17, 0]),
		line(1.3, [11, 38], [15, 0]),
	],
	bulbs: BULBS.map(spot => line(3, spot)),
};

/** Each is doubled over, with its plump fold to the right. Their base is at the origin. */
export const FOLDED_TOWELS = [13, 12, 10].map((half, i) => {
	const y = 4.3 + i * 8.4;
	return line(2, [-half, y - 2.25], ...arc([half - 2, y], 2.25, -90, 90), [1 - half, y + 2.25]);
});
