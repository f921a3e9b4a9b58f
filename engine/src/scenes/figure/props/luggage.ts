// Bases are at the origin.
import { arc, asArticle, bend, line, place, polygon, type Shape, slab } from '../shapes';
import { foldedStack } from './garments';
import { symmetric } from './outlines';

/** Open, with one handle up and the other fallen to the side. */
export const DAY_BAG = asArticle('bag', [
	symmetric([0, 0], [14, 0], ...bend([14, 0], [18, 1], [17, 8]), [15, 25], [0, 23]),
	line(0.9, ...bend([-12, 23], [-14, 50], [-1, 23])),
	line(0.9, ...bend([12, 22], [27, 22], [19, 6])),
]);

export const STANDING_PACK = asArticle('backpack', [
	polygon([-13, 0], [13, 0], ...bend([14, 4], [16, 42], [0, 42]), ...bend([0, 42], [-15, 42], [-14, 4])),
	slab(10, 4, 20, 22, 4),
	line(0.8, ...arc([0, 42], 4.4, 0, 180)),
	line(1.3, ...bend([-10, 36], [-30, 26], [-13, 5])),
]);

/** Seen from the front, with its lid up behind what has been packed. */
export const OPEN_CASE = {
	shell: [
		...asArticle('suitcase', [
			slab(-34, 3, 34, 19, 4),
			line(2.4, [-32, 18], [-32, 58], ...arc([-26, 60], 6, 180, 90), ...arc([26, 60], 6, 90, 0), [32, 18]),
		]),
		line(1.2, [-9, 67], [-8, 73], [8, 73], [9, 67]),
		line(0.4, [8, 73], [15, 76]),
		...place([slab(0, -2.4, 9, 2.4, 1)], [15, 76], { angle: -24 }),
		line(3, [-26, 2.8]),
		line(3, [26, 2.8]),
		...place(foldedStack(3, 12), [15, 19]),
		...place(foldedStack(2, 12), [-14, 15]),
		line(0.7, [-30, 62], [30, 36]),
		line(0.7, [30, 62], [-30, 36]),
	],
	lining: [slab(-32, 18, 32, 66, 6)],
	clasps: [slab(-8, 10, 8, 12.4, 1), slab(-23, 12, -19, 17), slab(19, 12, 23, 17)],
};

export function kitBag(): Shape[] {
	return asArticle('bag', [slab(-20, 0, 20, 19, 8), line(0.8, ...bend([-9, 18], [0, 36], [9, 18]))]);
}
