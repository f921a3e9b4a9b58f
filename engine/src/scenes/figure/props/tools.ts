import { arc, bend, line, place, polygon, slab, type Spot } from '../shapes';
import { steps } from '../space';
import { corners, oval, pierced } from './joinery';

/** Its grip is at the origin, and it strikes to the right. */
export const HAMMER = [
	line(1.2, [0, -6], [0, 21]),
	slab(-3, 19, 7.5, 24.4, 0.8),
	line(1.1, ...bend([-2, 22.6], [-7, 22.6], [-9, 17.5])),
];
const HAND_SAW = [
	pierced(oval([0, 0], 5.6, 6.6), oval([0, 1], 3, 2)),
	polygon([-5, -4], [-5, -42], ...steps(0, 1, 13).map((t, i): Spot => [-1 + 6.5 * t + (i % 2) * 1.3, -42 + 38 * t])),
];
const SPANNER = [
	line(1.2, [0, -4], [0, -20]),
	line(1.3, ...arc([0, -1], 2.8, 130, 410)),
	line(1.1, ...arc([0, -23], 2.2)),
];
const PLIERS = [-1, 1].map(side =>
	line(0.9, [side * 0.4, 2], [side * 1.6, -3], ...bend([0, -6], [-side * 5, -12], [-side * 3, -20])),
);

export const BENCH_TOP = 88;
export const BENCH = [
	slab(30, BENCH_TOP - 7, 136, BENCH_TOP, 1),
	...[38, 122].map(x => slab(x, 0, x + 6, BENCH_TOP - 6)),
	slab(40, 20, 126, 24),
	slab(62, 24, 104, 40, 2),
	line(1, [75, 40], [77, 45], [89, 45], [91, 40]),
	slab(24.6, 70, 29, BENCH_TOP),
	line(1.1, [19, 77], [32, 77]),
	line(0.8, [19, 68], [19, 85]),
	slab(40, BENCH_TOP, 84, BENCH_TOP + 5),
	line(0.5, [63, BENCH_TOP], [63, BENCH_TOP + 10]),
	...place(HAND_SAW, [92, 172]),
	...place(SPANNER, [108, 174]),
	...place(PLIERS, [121, 173]),
];
export const PEGBOARD = [
	pierced(
		corners(78, 124, 134, 184),
		...steps(84, 128, 4).flatMap(x => steps(130, 178, 4).map(y => corners(x - 0.7, y - 0.7, x + 0.7, y + 0.7))),
	),
	...[78, 131].map(x => slab(x, BENCH_TOP, x + 3, 125)),
];
