// Things that are held have their grip at the origin. Things that stand have their base there.
import { wave } from '../curves';
import { FLAME_COLOUR, type Light } from '../light';
import { arc, asArticle, beads, bend, blob, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { steps } from '../space';

export const VASE = [
	...asArticle('vase', [
		polygon(...bend([-3, 0], [-9, 7], [-2, 15]), [-2.6, 18], [2.6, 18], ...bend([2, 15], [9, 7], [3, 0])),
	]),
	...[-8, 1, 8].flatMap(x => [
		line(0.35, ...bend([0, 17], [0, 26], [x, 34 - Math.abs(x) * 0.6])),
		...steps(0, 288, 4).flatMap(angle => place([line(1.3, [0, 1.9])], [x, 35 - Math.abs(x) * 0.6], { angle })),
	]),
];
export const CAR_KEYS = [
	line(0.35, ...arc([0, -3], 2.6)),
	slab(-1.9, -12, 1.9, -5.5, 1.4),
	line(0.6, [0, -12], [0, -18]),
	...place([line(1.7, [0, -4]), line(0.6, [0, -4], [0, -11], [1, -10])], [1, -3], { angle: 32 }),
];
export const BINOCULARS = [
	polygon(
		[0, -1.5],
		[4, -1.5],
		[4, -2.6],
		[12, -2.6],
		[12, -3.4],
		[19, -3.4],
		[19, 3.4],
		[12, 3.4],
		[12, 2.6],
		[4, 2.6],
		[4, 1.5],
		[0, 1.5],
	),
];
export const SUN_HAT = asArticle('hat', [
	blob([-12, -1], [-10, 12], [10, 12], [12, -1]),
	beads([-23, -2.6, 0.5], [-11, 1, 1.5], [11, 1, 1.5], [23, -2, 0.5]),
]);
export const BONE = [line(1, [-4, 0], [4, 0]), ...[-4.4, 4.4].map(x => line(1.3, [x, -1], [x, 1]))];
export const PET_BOWL = [
	...asArticle('petBowl', [polygon([-12, 0], [12, 0], [9, 7], [-9, 7])]),
	...[-5, -1.5, 2, 5.4].map(x => line(1.8, [x, 8.6 - Math.abs(x) * 0.3])),
];

export const WICK = 12;
/** Plain and dark on its saucer, so that it is no rival to a real one. */
export const SMALL_CANDLE = [
	polygon([-5, -1], [5, -1], [8, 1.8], [-8, 1.8]),
	slab(-3.2, 0, 3.2, WICK - 2, 0.8),
	line(0.4, [0, 0], [0, WICK]),
];

/** Larger than life, so that it reads on a phone. */
export function flameAt(phase: number): Shape[] {
	const tip: Spot = [0.9 * wave(phase, 3) + 0.5 * wave(phase, 7, 0.3), 11 + 0.8 * wave(phase, 5)];
	return [polygon(...bend([0, 0], [5, 1.8], tip), ...bend(tip, [-5, 1.8], [0, 0]))];
}

/** The flame of a small candle that stands at a spot. */
export function candleLight([x, y]: Spot, phase: number): Light {
	const halo = 17 + 0.8 * wave(phase, 5);
	return {
		shapes: place(flameAt(phase), [x, y + WICK - 0.5]),
		color: FLAME_COLOUR,
		centre: [x, y + WICK + 4],
		halo,
		reach: 72,
	};
}

/** Only its light, which flickers on whatever faces it. A drawn candle would be a rival to the real one. */
export function candleOutOfSight(centre: Spot, phase: number): Light {
	return { shapes: [], color: FLAME_COLOUR, centre, halo: 0.01, reach: 84 + 6 * wave(phase, 5) };
}

export const JEWEL_BOX = [
	slab(-4, 0, 4, 4),
	line(1.1, [4, 4], [7, 11]),
	line(0.45, ...arc([-0.6, 6], 2)),
	line(0.9, [-0.6, 8.8]),
];

/** Tulips and long leaves, which nod once in a loop. */
export function bouquet(phase: number): Shape[] {
	const tulip = [blob([0, -1.5], [4.4, 0.6], [3, 8], [1, 5], [0, 8.6], [-1, 5], [-3, 8], [-4.4, 0.6])];
	const leaf = [polygon(...bend([0, 0], [-1, 18], [7, 30]), ...bend([7, 30], [7, 12], [0, 0]))];
	return [
		...steps(-12, 36, 6).flatMap((lean, i) => {
			const length = 27 + 7 * (i % 2) + 2 * wave(i / 5);
			const stem = [line(0.4, [0, -13], [0, length]), ...place(tulip, [0, length])];
			return place(stem, [0, 0], { angle: 1.5 * wave(phase, 1, i * 0.2) - lean });
		}),
		...[-46, -20, 4].flatMap(angle => place(leaf, [0, 0], { angle, scale: 0.9 })),
	];
}
