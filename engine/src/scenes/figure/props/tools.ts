import { bend, line, slab } from '../shapes';

/** Its grip is at the origin, and it strikes to the right. */
export const HAMMER = [
	line(1.2, [0, -6], [0, 21]),
	slab(-3, 19, 7.5, 24.4, 0.8),
	line(1.1, ...bend([-2, 22.6], [-7, 22.6], [-9, 17.5])),
];

export const BENCH_TOP = 88;
export const BENCH = [
	slab(30, BENCH_TOP - 7, 104, BENCH_TOP, 1),
	...[38, 90].map(x => slab(x, 0, x + 6, BENCH_TOP - 6)),
	slab(40, 20, 94, 24),
	slab(50, 24, 84, 40, 2),
	line(1, [59, 40], [61, 45], [73, 45], [75, 40]),
	slab(24.6, 70, 29, BENCH_TOP),
	line(1.1, [19, 77], [32, 77]),
	line(0.8, [19, 68], [19, 85]),
	slab(40, BENCH_TOP, 84, BENCH_TOP + 5),
	line(0.5, [63, BENCH_TOP], [63, BENCH_TOP + 10]),
];
