import type { Light } from '../light';
import { arc, bend, line, polygon, type Shape, slab, type Spot } from '../shapes';
import { corners, oval, pierced, turned } from './joinery';

const [LEFT, RIGHT, TOP] = [50, 112, 178];
const SHELVES = [58, 88, 124, 150];
/** A place on a shelf that is kept clear. */
export const FRIDGE_SPACE: Spot = [91, 88];

const bottle = (x: number, y: number, tall: number) =>
	turned(x, y, [3.6, 0], [3.6, tall * 0.55], [2, tall * 0.84], [2.4, tall]);
const jar = (x: number, y: number) => turned(x, y, [4.2, 0], [4.2, 8.4], [3, 9.4], [3.8, 10], [3.8, 12.4]);
const carton = (x: number, y: number) => turned(x, y, [4, 0], [4, 14], [0.6, 18], [0.6, 20]);
const fruit = (x: number, y: number, radius: number) => arc([x, y + radius], radius);
const covered = (x: number, y: number) =>
	turned(x, y, [11, 0], [11, 1.6], ...bend([9, 1.6], [9, 11], [1.4, 11]), [1.6, 14]);
const greens = (x: number, y: number) =>
	turned(x, y, [2, 0], [2.4, 7], ...arc([5, 11], 4, -80, 80), ...arc([0.1, 16], 4.6, 0, 90));

/** What stands on each shelf, from the lowest. */
const STOCKS = {
	full: [
		[greens(65, 58), fruit(80, 58, 4), fruit(88.6, 58, 4), oval([100, 63], 6.4, 5)],
		[bottle(60, 88, 24), carton(69.4, 88)],
		[carton(60, 124), covered(78, 124), jar(95, 124), fruit(103.6, 124, 3.4)],
		[jar(72, 150), jar(82, 150), ...[91, 97, 103].map(x => oval([x, 153.6], 2.6, 3.6))],
	],
	bare: [[], [fruit(72, 88, 3.4)], [jar(99, 124)], []],
};

/** From the front, with its door swung wide to the right. */
export function openFridge(stock: keyof typeof STOCKS): { body: Shape[]; light: Light } {
	const compartments = SHELVES.map((y, i) =>
		pierced(corners(LEFT + 4, y, RIGHT - 4, (SHELVES[i + 1] ?? TOP - 3) - 1.6), ...(STOCKS[stock][i] ?? [])),
	);
	return {
		body: [
			slab(LEFT, 53, RIGHT, TOP, 5),
			pierced(corners(LEFT, 4, RIGHT, 52), oval([(LEFT + RIGHT) / 2, 45], 14, 0.9)),
			...[LEFT + 5, RIGHT - 11].map(x => slab(x, 0, x + 6, 5)),
			polygon([RIGHT + 0.6, TOP - 3], [RIGHT + 14, TOP + 4], [RIGHT + 14, 47], [RIGHT + 0.6, 54]),
			line(1.2, [RIGHT + 14, 100], [RIGHT + 17, 102], [RIGHT + 17, 126], [RIGHT + 14, 128]),
		],
		light: {
			shapes: compartments,
			color: stock === 'full' ? '#ffb648' : '#4c9bff',
			centre: [LEFT + 20, 124],
			halo: 2,
			reach: 84,
		},
	};
}
