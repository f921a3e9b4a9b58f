// Clothes that nobody is wearing, seen from the front, with the back of the neck at the origin.
import { wave } from '../curves';
import {
	arc,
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
	stroke,
} from '../shapes';
import { cos, sin, steps } from '../space';
import { symmetric } from './outlines';

/** `seams` are cut out of the cloth. */
export interface Garment {
	cloth: Shape[];
	seams: Shape[];
}

/** Its hook is held 11 above the garment's origin. */
export const HANGER = [
	line(0.55, [0, 3], [0, 7], ...arc([0, 9.6], 2.6, -90, 180)),
	line(0.9, [-17, -5], [0, 3], [17, -5]),
];

/** An empty sleeve. `heading` is 0 when it hangs, and `flap` bends it a little more at each step. */
export function sleeve(root: Spot, heading: number, flap: (along: number) => number = () => 0): Shape {
	const edges: [Spot[], Spot[]] = [[], []];
	let [x, y, angle] = [...root, heading];
	for (const t of steps(0, 1, 8)) {
		const half = 5.2 - 1.9 * t;
		edges[0].push([x + cos(angle) * half, y + sin(angle) * half]);
		edges[1].unshift([x - cos(angle) * half, y - sin(angle) * half]);
		angle += flap(t);
		x += sin(angle) * 6.2;
		y -= cos(angle) * 6.2;
	}
	return polygon(...edges.flat());
}

function sleeves(heading: number): Shape[] {
	return [-1, 1].flatMap(side => [
		line(5.2, [side * 14.6, -8]),
		sleeve([side * 14.6, -8], side * heading, () => -side * 2.6),
	]);
}

const buttons = (from: number, to: number, gaps: number) => steps(from, to, gaps).map(y => line(0.9, [0, y]));
const LAPELS = [polygon([-4.4, -1], [4.4, -1], [0, -25]), ...buttons(-32, -41, 1)];
const JACKET_BODY = symmetric(
	[0, 1],
	[5, 2],
	[7, -1.6],
	[17, -4],
	[14.4, -22],
	[13, -38],
	[16.4, -60],
	[5, -63],
	[0, -52],
);

export const JACKET: Garment = { cloth: [JACKET_BODY, ...sleeves(24)], seams: LAPELS };
export const SHIRT: Garment = {
	cloth: [
		symmetric(
			[0, 1],
			[4.6, 2],
			[6.4, -1.6],
			[16, -4],
			[14, -22],
			[14.4, -54],
			...bend([14.4, -54], [9, -63], [0, -63]),
		),
		...sleeves(24),
	],
	seams: [line(0.5, [-6, -2], [-4, -8], [0, -3], [4, -8], [6, -2]), ...buttons(-14, -50, 4)],
};
export const FROCK: Garment = {
	cloth: [
		symmetric(
			...bend([0, -17], [6, -15], [7.4, -1]),
			[10.6, -2],
			...bend([10.6, -10], [15, -20], [9, -35]),
			...bend([9, -37], [19, -52], [25, -88]),
			...steps(22, 0, 11).map((x): Spot => [x, -93 + x * x * 0.008 + 1.2 * cos(x * 45)]),
		),
	],
	seams: [line(0.7, [-9, -36], [9, -36])],
};
export const TEE = symmetric(
	...bend([0, -4], [4, -4], [6, 0]),
	[16, -3],
	[27, -15],
	[20, -22],
	[14.6, -17],
	[15, -50],
	[0, -51],
);

export function placeGarment({ cloth, seams }: Garment, spot: Spot, angle: number, scale = 1): Garment {
	return { cloth: place(cloth, spot, { angle, scale }), seams: place(seams, spot, { angle, scale }) };
}

/** With one arm in it, whose shoulder seam is at the origin. The rest flies out to the left, `flaps` times in a loop. */
export function halfOnJacket(phase: number, flaps: number, lift: number): Garment {
	const flap = (t: number) => 9 * wave(phase, flaps, t * 0.7) - lift * 0.04;
	const cloth = [JACKET_BODY, line(5.2, [-14.6, -8]), sleeve([-14.6, -8], -38, flap)];
	const shifted = placeGarment({ cloth, seams: LAPELS }, [-15, 6], 0);
	return placeGarment(shifted, [0, 0], -lift, 0.94);
}

/** Folded clothes, with their base at the origin. */
export function foldedStack(layers: number, half = 14): Shape[] {
	return steps(0, layers - 1, layers - 1).map(i => {
		const shift = 1.4 * sin(i * 130);
		return slab(shift - half + i * 0.7, i * 4.6, shift + half - i * 0.7, i * 4.6 + 4.2, 2);
	});
}

/** Points right, with the middle of its sole at the origin. */
export const SHOE = polygon(
	[-11, 0],
	[-12, 4],
	[-10.4, 10],
	...bend([-8, 9.4], [-4, 6], [-1, 10.4]),
	...bend([1, 9], [5, 5.4], [11, 4.6]),
	[13, 2],
	[12, 0],
);

/** A chair that faces left, lost under a week of clothes. Its seat is centred on x = 0. */
export const HEAPED_CHAIR: Garment = {
	cloth: [
		slab(-23, 41, 21, 45, 1.5),
		line(1.6, [-20, 43], [-23, 0]),
		line(1.6, [25, 0], [19, 43], [26, 104]),
		line(1, [-21, 16], [22, 16]),
		blob([-30, 40], [-31, 58], [-18, 60], [-21, 73], [-6, 74], [-4, 88], [10, 84], [14, 98], [33, 98], [30, 40]),
		sleeve([-22, 56], -40, () => 7),
		beads(...bend([22, 92], [40, 100], [38, 70]).map(([x, y]): Bead => [x, y, 4])),
		sleeve([37, 74], 8, t => -4 * t),
		polygon([-6, 44], [8, 44], [7, 22], [-2, 20]),
		blob([-52, 0], [-46, 9], [-38, 5], [-31, 8], [-26, 0]),
	],
	seams: [
		bend([-27, 58], [-4, 50], [24, 60]),
		bend([-15, 73], [4, 64], [29, 76]),
		bend([2, 85], [14, 78], [29, 88]),
	].map(fold => stroke(0.6, fold)),
};
