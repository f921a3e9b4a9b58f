import { asArticle, blob, line, place, slab } from '../shapes';

/** A boxing glove from the side, knuckles up. Its seams are the gaps between the parts that take the product's colour. */
// prettier-ignore
const OUTLINE = [
	line(4.2, [0, -11], [0.6, -2]),
	line(3, [3.6, -3], [4.2, 3]),
	...asArticle('gloves', [
		blob([-4.6, -7.6], [-5.2, -7.4], [-7.4, -1], [-7.8, 8], [-3.6, 13.4], [4, 13.4], [8.6, 9.4], [8.4, 4.2], [4.4, 4.6], [2.2, 0], [1, -7.4], [0.6, -7.6]),
		blob([1.6, -7.6], [2.8, -1], [5, 4], [9, 3.8], [9, -1.6], [5.4, -7], [4.6, -7.6]),
		slab(-5, -16.4, 5, -8.3, 1.1),
	]),
];

export const GLOVE = place(OUTLINE, [0, 2.4], { scale: 1.16 });
