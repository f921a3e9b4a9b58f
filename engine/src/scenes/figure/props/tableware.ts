// Things that are held have their grip at the origin. Things that stand have their base there.
import { arc, asArticle, beads, bend, blob, line, polygon, slab } from '../shapes';

export const BOTTLE = asArticle('bottle', [
	slab(-3.8, -10, 3.8, 7.6, 1.2),
	polygon([-3.8, 6.6], [3.8, 6.6], [1.7, 10.4], [1.7, 13], [-1.7, 13], [-1.7, 10.4]),
]);
export const BOWL = asArticle('bowl', [
	polygon(...arc([0, 9.5], 10, 180, 360).map(([x, y]) => [x, 2 + y * 0.75] as const)),
	slab(-4, 0, 4, 3),
]);
export const HEAPED_BOWL = [
	...BOWL,
	slab(-6, 8, 6, 11),
	...[-6.5, -3.2, 0.4, 3.8, 7].map(x => line(1.9, [x, 11.6 - Math.abs(x) * 0.36])),
];
/** Its bowl is on the left. */
export const SPOON = [line(0.45, [3, 0.6], [-9, 0]), blob([-8, 0.9], [-15, 1.2], [-13.5, -1.8], [-9.5, -1.6])];
export const KNIFE = [
	line(1.2, [-4, 0], [6, 0]),
	polygon([6, 1.2], [28, 1.2], ...bend([28, 1.2], [20, -4], [6, -3.8])),
];
export const CARROT = [beads([0, 2.2, 1.6], [11, 2.6, 2.6]), ...[-1, 4, 9].map(up => line(0.6, [12, 3], [20, 3 + up]))];
export const PLATE = [polygon([-14, 2.6], [14, 2.6], [8, 0], [-8, 0]), blob([-10, 2], [-4, 10], [3, 9], [10, 2])];
