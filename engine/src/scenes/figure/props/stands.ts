import { polygon, type Shape, slab } from '../shapes';

export const STAND_TOP = 104;

/** A slim table, plain enough for any room, under a place that runs from `from` to `to`. */
export function slimTable(from: number, to: number): Shape[] {
	const [left, right, under] = [from - 9, to + 7, STAND_TOP - 2.4];
	return [
		slab(left, under, right, STAND_TOP, 0.7),
		slab(left + 2.5, under - 3, right - 2.5, under + 1, 0.1),
		...[left + 4, right - 4].map(x => polygon([x - 1.5, under], [x + 1.5, under], [x + 0.8, 0], [x - 0.8, 0])),
	];
}
