// Things that are held have their grip at the origin. Things that stand have their base there.
import { wave, wrap } from '../curves';
import {
	arc,
	asArticle,
	type Bead,
	beads,
	bend,
	blob,
	line,
	place,
	polygon,
	type Shape,
	slab,
	type Spot,
} from '../shapes';
import { cos, sin, steps } from '../space';

/** Turned to show its screen, since a phone seen edge on is only a stick. */
export const PHONE = [
	...asArticle('phone', [slab(-3.6, -2.5, 5.2, 14.5, 1.7)]),
	...asArticle('screen', [
		polygon(
			...arc([3.4, 12.7], 1, 0, 90),
			[2.2, 13.7],
			[1.9, 12.8],
			[-0.3, 12.8],
			[-0.6, 13.7],
			...arc([-1.8, 12.7], 1, 90, 180),
			// The thumb lies over this corner.
			...arc([-1.9, 3], 1.2, 140, -40),
			[-2.8, -0.4],
			...arc([-1.8, -0.7], 1, 180, 270),
			...arc([3.4, -0.7], 1, 270, 360),
		),
	]),
];
export const PENCIL = [beads([0, -6, 0.2], [0, -4, 0.55], [0, 13, 0.55])];
export const MUG = asArticle('mug', [slab(-4, 0, 4, 10, 1.2), line(0.7, ...arc([4, 5.2], 3.2, -90, 90))]);
/** A tumbler, not a wine glass: any product may be the one that is toasted. */
export const GLASS = [
	polygon([-3, -5], [3, -5], [4.2, 12], [-4.2, 12]),
	polygon(...arc([4.6, 12.4], 3.2, -80, 170)),
	line(0.35, [-1, 10], [-3.4, 18]),
];
export const PAPER_PLANE = [polygon([19, 5], [-12, 13], [-7, 5.4]), polygon([19, 5], [-7, 4.4], [-9, -1])];
export const CONTROLLER = asArticle('controller', [
	line(2.6, [-5, 2.5], [5, 2.5]),
	line(2.4, [-6, 2], [-8, -3]),
	line(2.4, [6, 2], [8, -3]),
	line(0.9, [-3, 6]),
	line(0.9, [3, 6]),
]);
export const DUMBBELL = asArticle('weights', [
	line(1.3, [-14, 0], [14, 0]),
	...[-1, 1].flatMap(side => [
		slab(side * 8.5 - 1.8, -7.5, side * 8.5 + 1.8, 7.5, 1),
		slab(side * 12.2 - 1.5, -5.5, side * 12.2 + 1.5, 5.5, 1),
	]),
]);
export const BARBELL = asArticle('weights', [
	line(1.4, [-76, 0], [76, 0]),
	...[-1, 1].flatMap(side => [
		slab(side * 57 - 2.6, -20, side * 57 + 2.6, 20, 1.5),
		slab(side * 63 - 2.2, -15, side * 63 + 2.2, 15, 1.5),
	]),
]);
export const HANDBAG = asArticle('bag', [
	line(0.7, ...bend([-8, -15], [0, 15], [8, -15])),
	polygon([-12, -14], [12, -14], [16, -32], [14, -35], [-14, -35], [-16, -32]),
]);
export const BRIEFCASE = asArticle('bag', [line(0.9, [-5, -6], [-4, 0], [4, 0], [5, -6]), slab(-19, -32, 19, -6, 2.5)]);
export const PAN = asArticle('pan', [line(1.2, [-3, 0], [18, -1]), polygon([17, 1], [47, 1], [43, -5], [21, -5])]);
export const OPEN_BOOK = asArticle('book', [
	polygon([0, -3], [-15, 8], [-13, 11], [0, 2], [8, 19], [11.4, 17.6], [3, -3]),
	...[
		[-10, 14],
		[4.5, 19.5],
	].map(([x = 0, y = 0]) => line(0.45, ...bend([0.5, 0], [x * 0.2, y * 0.6], [x, y]))),
]);
export const SUITCASE = [
	line(0.9, [0, 0], [0, -42]),
	line(1.3, [-2, 0], [2, 0]),
	...asArticle('suitcase', [slab(-24, -92, 2, -38, 4)]),
	line(3.6, [-1, -93]),
];
export const BROOM = [
	line(1.2, [0, 20], [0, 138]),
	polygon([-3, 30], [3, 30], [9, 20], [-9, 20]),
	...steps(-1, 1, 8).map(k => line(1.2, [k * 8, 20], [k * 14, 1.4])),
];
export const WATERING_CAN = [
	line(1, ...arc([0, -11], 11, 0, 180)),
	polygon([-10, -10], [10, -10], [12, -30], [-12, -30]),
	beads([10, -26, 2.2], [32, -10, 1]),
	polygon([30, -11], [33, -4], [38, -11]),
];
export const PAPER_BALL = [
	polygon([-3, 0], [2, 0], [4.6, 2.6], [3, 4], [3.6, 7], [0, 6.6], [-2, 8], [-3, 5], [-5, 3.6]),
];

const HANGER = line(0.5, [0, -7], [0, -3], ...arc([0, -0.6], 2.4, -90, 170));

/** A garment on its hanger, from the front. */
export function hungGarment(length: number, flare: number): Shape[] {
	const half: Spot[] = [
		[2.6, -5],
		[5, -8],
		...bend([6, -8.6], [15, -10], [17, -15]),
		...bend([17, -15], [23, -36], [21.6, -56]),
		[17, -57],
		[15.6, -40],
		[13.6, -28],
		...bend([13, -30], [10.6, -46], [14 + flare, 3 - length]),
		...bend([14 + flare, 3 - length], [8, -1 - length], [0, -length]),
	];
	return [HANGER, polygon(...half, ...half.map(([x, y]): Spot => [-x, y]).reverse())];
}

export function paperPile(sheets: number): Shape[] {
	return steps(0, sheets - 1, sheets - 1).map(i =>
		slab(-11 + sin(i * 137) * 2.4, i * 3.1, 11 + sin(i * 137) * 2.4, i * 3.1 + 2.7),
	);
}

/** Leaves sway once in a loop. */
export function pottedPlant(phase: number): Shape[] {
	const leaves = [
		[-62, 20],
		[-36, 31],
		[-12, 40],
		[12, 30],
		[32, 37],
		[60, 23],
	] as const;
	return [
		polygon([-8, 0], [8, 0], [11, 19], [-11, 19]),
		...leaves.flatMap(([lean, length], i) => {
			const angle = lean + 2.5 * wave(phase, 1, i * 0.17);
			const tip: Spot = [sin(angle) * length * 0.7, 19 + cos(angle) * length * 0.8];
			const leaf = polygon(...bend([0, 0], [8, 6], [0, 17]), ...bend([0, 17], [-8, 6], [0, 0]));
			return [line(0.5, ...bend([0, 18], [0, tip[1] - 4], tip)), ...place([leaf], tip, { angle: -angle * 1.4 })];
		}),
	];
}

export function steam(phase: number, cycles: number): Shape[] {
	return [-1, 0, 1].map(wisp =>
		beads(
			...steps(0, 1, 12).map((t): Bead => [
				wisp * 6 + 2.6 * t * sin((t * 1.4 - phase * cycles + wisp * 0.3) * 360),
				t * (30 - 6 * wisp ** 2),
				0.2 + sin(t * 180) * 0.9,
			]),
		),
	);
}

/** Drops that leave a spout and fall `height`. */
export function sprinkle(phase: number, cycles: number, height: number): Shape[] {
	return steps(0, 1, 19).map((k, i) => {
		const age = wrap(phase * cycles + k * 2.85);
		const drop = (t: number): Spot => [t * (8 + (i % 4) * 4), -height * (0.35 * t + 0.65 * t * t)];
		return line(0.5, drop(age), drop(Math.min(1, age + 0.09)));
	});
}

export const LAUNDRY = [
	...steps(-1, 1, 6).map(k => line(1.6, [k * 17, 1.6], [k * 22, 36])),
	...[2, 13, 24, 36].map(y => line(1.8, [-17 - y / 7, y], [17 + y / 7, y])),
	blob([-26, 32], [-22, 52], [-9, 50], [-4, 68], [12, 62], [14, 50], [26, 48], [24, 30]),
	line(3, ...bend([18, 42], [31, 44], [29, 16])),
];
