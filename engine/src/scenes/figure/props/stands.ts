// Slim furniture that has a place for the product, beside a person who faces right.
import { arc, bend, line, place, polygon, type Shape, slab } from '../shapes';
import { hungGarment, pottedPlant } from './things';

export interface Stand {
	/** The height of the product's place. */
	top: number;
	frame: Shape[];
	/** Fainter, so that the hand reads against it. */
	behind: Shape[];
	cutOut: Shape[];
}

/** Each is built round a place that runs from `left` to `right`. */
export type StandMaker = (left: number, right: number) => Stand;

function sprigs(x: number, y: number): Shape[] {
	const leaf = [polygon(...bend([0, 0], [3, 3], [0, 7]), ...bend([0, 7], [-3, 3], [0, 0]))];
	const stems = [-5, 3].flatMap(lean => [
		line(0.3, ...bend([0, 12], [0, 26], [lean, 36 + lean])),
		...[0.5, 0.72, 0.95].flatMap((up, i) =>
			place(leaf, [lean * up * up, 12 + (24 + lean) * up], { angle: (i % 2 ? 38 : -38) - lean * 4 }),
		),
	]);
	return place(
		[polygon(...bend([-2.4, 0], [-6, 6], [-1.4, 14]), ...bend([1.4, 14], [6, 6], [2.4, 0])), ...stems],
		[x, y],
	);
}

export function chestOfDrawers(from: number, to: number): Stand {
	const [left, right, top] = [Math.min(22, from - 6), to + 9, 110];
	const middle = (left + right) / 2;
	return {
		top,
		frame: [
			slab(left - 1.5, top - 3, right + 1.5, top, 1),
			slab(left, 18, right, top - 2),
			...[left + 4, right - 4].map(x => polygon([x - 2, 19], [x + 2, 19], [x + 1, 0], [x - 1, 0])),
		],
		behind: sprigs(right - 4.5, top),
		cutOut: [0, 1, 2, 3].flatMap(drawer => {
			const y = top - 21 - drawer * 21;
			return [line(0.3, [left + 2.5, y], [right - 2.5, y]), line(0.6, [middle - 4, y + 9], [middle + 4, y + 9])];
		}),
	};
}

export function highTable(from: number, to: number): Stand {
	const [left, right, top] = [from - 7, to + 9, 107];
	const x = (left + right) / 2;
	const foot = [
		...bend([left + 5, 0], [x - 1.6, 2], [x - 1.6, 16]),
		...bend([x - 1.6, top - 16], [x - 1.6, top - 3], [x - 9, top - 2]),
	];
	return {
		top,
		frame: [
			slab(left, top - 3, right, top, 1.4),
			polygon(...foot, ...foot.map(([px, y]) => [2 * x - px, y] as const).reverse()),
		],
		behind: sprigs(right - 5, top),
		cutOut: [],
	};
}

function books(right: number, y: number): Shape[] {
	return [
		...[21, 24, 19, 23].map((tall, i) => slab(right - 3.2 - i * 3.7, y, right - i * 3.7, y + tall, 0.3)),
		...place([slab(0, 0, 3, 21, 0.3)], [right - 23.5, y + 0.8], { angle: -16 }),
	];
}

export function bookcase(from: number, to: number): Stand {
	const middle = (from + to) / 2;
	const [left, right, top] = [Math.min(from - 5, middle - 16), Math.max(to + 5, middle + 16), 118];
	return {
		top,
		frame: [
			...[top, 86, 52, 16].map(y => slab(left - 1.5, y - 3, right + 1.5, y, 0.8)),
			...[left, right].map(x => line(1.2, [x, 1.2], [x, top - 2])),
			...books(right - 2, 86),
			polygon(...arc([middle, 63], 11, 180, 360)),
			slab(left + 4, 16, right - 4, 38, 2),
		],
		behind: place(pottedPlant(0), [right - 7, top], { scale: 0.42 }),
		cutOut: [],
	};
}

/** `top` is the rail, from which other clothes already hang. */
export function clothesRail(from: number, to: number): Stand {
	const [left, right, top] = [from + 1, to + 9, 160];
	return {
		top,
		frame: [],
		behind: [
			line(
				1.1,
				[left, 1.4],
				...bend([left, top - 7], [left, top], [left + 7, top]),
				...bend([right - 7, top], [right, top], [right, top - 7]),
				[right, 1.4],
			),
			line(1.1, [left, 12], [right, 12]),
			...place(hungGarment(112, 5), [to - 14, top - 1], { scale: 0.9 }),
		],
		cutOut: [],
	};
}
