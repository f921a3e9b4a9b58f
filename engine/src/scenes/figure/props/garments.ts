// Clothes that nobody is wearing, seen from the front, with the back of the neck at the origin.
import { wave } from '../curves';
import { arc, beads, bend, blob, line, place, polygon, type Shape, slab, type Spot, stroke } from '../shapes';
import { cos, sin, steps } from '../space';
import type { Person } from '../types';
import { bars, symmetric } from './outlines';

/** `seams` are cut out of the cloth. */
export interface Garment {
	cloth: Shape[];
	seams: Shape[];
}

const HANGER = [line(0.6, [0, 3], [0, 10], ...arc([0, 12.6], 2.6, -90, 180)), line(0.9, [-17, -5], [0, 3], [17, -5])];

/** An empty sleeve. `heading` is 0 when it hangs, and `flap` bends it a little more at each step. */
function sleeve(root: Spot, heading: number, flap: (along: number) => number = () => 0): Shape {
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

const JACKET: Garment = { cloth: [JACKET_BODY, ...sleeves(24)], seams: LAPELS };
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
const FROCK: Garment = {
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

function placeGarment({ cloth, seams }: Garment, spot: Spot, angle: number, scale = 1): Garment {
	return { cloth: place(cloth, spot, { angle, scale }), seams: place(seams, spot, { angle, scale }) };
}

/** Hooked on a finger by its collar, so that it hangs in folds with one sleeve loose. */
export function slungJacket(phase: number): Shape[] {
	return [
		polygon([2, 1], ...bend([-4, 2], [-18, -8], [-19, -30]), [-21, -60], [-11, -57], [-6, -65], [4, -61], [5, -16]),
		sleeve([-13, -14], -30, t => 2 + 2 * wave(phase, 2, t * 0.6)),
	];
}

/** On a hanger whose hook is in a hand. */
export function onHanger({ cloth, seams }: Garment, hand: Spot, angle: number, scale: number): Garment {
	return placeGarment(placeGarment({ cloth: [...cloth, ...HANGER], seams }, [0, -16], 0), hand, angle, scale);
}

export function bestOutfit({ gender }: Person): Garment {
	return gender === 'woman' ? FROCK : JACKET;
}

/** Folded clothes, with their base at the origin. */
export function foldedStack(layers: number, half = 11): Shape[] {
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

/** A ladder-back chair from the front, lost under a week of clothes. */
export const HEAPED_CHAIR: Garment = {
	cloth: [
		...bars(1.7, [-21, 21], 0, 112),
		...[92, 104].map(y => slab(-21, y, 21, y + 4.6, 1.4)),
		slab(-25, 41, 25, 45, 1.5),
		line(1, [-21, 15], [21, 15]),
		blob(
			[-34, 40],
			[-36, 58],
			[-24, 56],
			[-30, 74],
			[-14, 68],
			[-12, 88],
			[2, 78],
			[12, 86],
			[20, 72],
			[34, 70],
			[26, 56],
			[36, 52],
			[30, 40],
		),
		sleeve([-26, 56], -42, () => 7),
		...place([TEE], [24, 112], { angle: 38, scale: 0.62 }),
		polygon([-8, 44], [17, 44], [16, 20], [8, 21], [5, 36], [1, 24], [-7, 26]),
		blob([26, 0], [30, 12], [39, 6], [46, 9], [52, 0]),
	],
	seams: [
		bend([-27, 55], [-12, 46], [6, 56]),
		bend([-14, 69], [6, 58], [25, 60]),
		bend([8, 50], [18, 44], [30, 50]),
	].map(fold => stroke(0.7, fold)),
};

/** Over the back of a chair, with the fold at the origin. */
export const FOLDED_TROUSERS = [beads([-3.4, -34, 2.4], [-2.6, -2, 2.8], [0, 1, 3.4], [3, -2, 2.8], [6, -44, 2.4])];
