// Bases are at the origin.
import { arc, asArticle, bend, blob, line, place, polygon, slab } from '../shapes';
import { foldedStack } from './garments';

/** A barrel bag. Its `straps` are cut out of it. */
export const DUFFEL = {
	body: asArticle('bag', [slab(-28, 0, 28, 25, 10), line(1.1, ...bend([-12, 23], [0, 50], [12, 23]))]),
	straps: [
		...[-12, 12].map(x => line(0.5, [x, 1], [x, 24])),
		...[-1, 1].map(side => line(0.4, ...bend([side * 20, 2], [side * 25, 12], [side * 20, 23]))),
	],
};
/** This one has its handle at the origin. */
export const DUFFEL_IN_HAND = place(DUFFEL.body, [0, -29], { scale: 0.8 });

export const STANDING_PACK = asArticle('backpack', [
	polygon([-13, 0], [13, 0], ...bend([14, 4], [16, 42], [0, 42]), ...bend([0, 42], [-15, 42], [-14, 4])),
	slab(10, 4, 20, 22, 4),
	line(0.8, ...arc([0, 42], 4.4, 0, 180)),
	line(1.3, ...bend([-10, 36], [-30, 26], [-13, 5])),
]);

const LID = [...bend([-33, 22], [-40, 66], [-30, 66]), ...bend([30, 66], [40, 66], [33, 22])];

/** Seen from the front, with its lid thrown back behind what has been packed. */
export const OPEN_CASE = {
	shell: [
		...asArticle('suitcase', [slab(-38, 0, 38, 23, 5), line(1.7, ...LID), polygon(...LID)]),
		line(1.3, [-9, 67], [-8, 72], [8, 72], [9, 67]),
		...place(foldedStack(3, 13), [17, 23]),
		blob([-33, 20], [-30, 33], [-18, 29], [-8, 34], [2, 20]),
		line(0.4, [38, 15], [43, 13]),
		...place([slab(0, -2.6, 10, 2.6, 1)], [42, 14], { angle: -66 }),
	],
	fittings: [
		line(0.5, [-35, 23], [35, 23]),
		line(0.9, [-9, 15], [-8, 9], [8, 9], [9, 15]),
		...[-23, 23].flatMap(x => [
			line(0.5, [x - 2.4, 1], [x - 2.4, 22]),
			line(0.5, [x + 2.4, 1], [x + 2.4, 22]),
			slab(x - 3.4, 13, x + 3.4, 18),
			line(1.6, [x, 42], [x, 63]),
		]),
	],
};

export const KIT_BAG = asArticle('bag', [slab(-22, 0, 22, 19, 7), line(0.8, ...bend([-9, 18], [0, 36], [9, 18]))]);

/** The top of its handle is at the origin. */
export const HAND_BAG = asArticle('bag', [line(1, ...bend([-7, -10], [0, 10], [7, -10])), slab(-16, -33, 16, -8, 5)]);

/** Upright on its wheels, with the handle drawn out. */
export const CABIN_CASE = {
	shell: [
		...asArticle('suitcase', [slab(-28, 6, 12, 56, 5)]),
		line(1, [-25, 54], [-25, 92]),
		line(1.6, [-28, 93], [-21, 93]),
		...[-22, 6].map(x => line(3, [x, 3])),
	],
	ribs: [-18, -8, 2].map(x => line(0.5, [x, 14], [x, 46])),
};

/** It gapes between its two handles. Its base is at the origin. */
export const OPEN_HOLDALL = [
	polygon([-19, 30], [-22, 3], [-19, 0], [19, 0], [22, 3], ...bend([19, 30], [0, 25], [-19, 30])),
	line(1, ...bend([-4, 26], [5, 58], [11, 27])),
	line(1, ...bend([1, 26], [22, 54], [16, 27])),
];
