// Bases are at the origin.
import { arc, asArticle, bend, blob, line, place, polygon, slab } from '../shapes';
import { foldedStack } from './garments';
import { symmetric } from './outlines';

/** An open tote. One handle stands up, and the other has fallen against its side. */
export const DAY_BAG = {
	body: asArticle('bag', [
		symmetric([0, 0], [15, 0], ...bend([15, 0], [18, 0], [18.4, 4]), [22, 27], [0, 25]),
		line(1, ...bend([-11, 25], [0, 62], [11, 25])),
	]),
	handle: asArticle('bag', [line(0.7, ...bend([-10, 22], [0, -4], [10, 22]))]),
};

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
		...asArticle('suitcase', [slab(-38, 0, 38, 23, 5), line(1.7, ...LID)]),
		line(1.3, [-9, 67], [-8, 72], [8, 72], [9, 67]),
		...place(foldedStack(3, 13), [17, 23]),
		blob([-33, 20], [-30, 33], [-18, 29], [-8, 34], [2, 20]),
		line(0.4, [38, 15], [43, 13]),
		...place([slab(0, -2.6, 10, 2.6, 1)], [42, 14], { angle: -66 }),
	],
	lining: [polygon(...LID)],
	fittings: [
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
