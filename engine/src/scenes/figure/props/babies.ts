import { wave } from '../curves';
import { arc, beads, bend, line, place, type Shape, slab } from '../shapes';

/** Sitting on the origin and facing right. `reach` is in degrees above level, and legs kick `kicks` times in a loop. */
export function sittingBaby(phase: number, reach: number, kicks: number): Shape[] {
	const arm = [beads([0, 0, 3], [8, -1, 2.5], [14, 1, 1.9]), line(2.2, [16, 1.6])];
	const shin = [beads([0, 0, 3.3], [0, -6, 2.9], [0, -11, 2]), beads([0, -12, 2.1], [4.6, -12, 1.5])];
	const head = [
		line(8.2, [0, 8.6]),
		line(5, [3, 4.4]),
		line(1.2, [8.2, 6.4]),
		line(0.45, ...bend([0, 16], [-1, 21], [3, 20.4])),
	];
	return [
		beads([-1, 7, 8], [0, 14, 7.6], [0, 20, 6]),
		beads([1, 5, 5], [14, 4.4, 3.5]),
		...place(head, [0.6, 24], { angle: 10 + 5 * wave(phase, 1, 0.1) }),
		...[0, 1].flatMap(side => [
			...place(arm, [1, 20], { angle: reach - side * 38 + 10 * wave(phase, kicks, side * 0.3) }),
			...place(shin, [14, 4.4], { angle: 30 + 22 * wave(phase, kicks, side * 0.5) }),
		]),
	];
}

export const HIGH_CHAIR_SEAT = 66;

/** For a baby who faces right. */
export const HIGH_CHAIR = [
	slab(-12, HIGH_CHAIR_SEAT - 3, 12, HIGH_CHAIR_SEAT, 1.2),
	line(1.5, [-24, 0.6], [-10, HIGH_CHAIR_SEAT], [-14, 96]),
	line(1.5, [9, HIGH_CHAIR_SEAT], [23, 0.6]),
	line(1, [-18, 28], [17, 28]),
];

/** Its base is at the origin, and the ribbon is cut out of it. */
export const PRESENT = {
	box: [
		slab(-13, 0, 13, 17),
		slab(-14.6, 17.5, 14.6, 23),
		...[-1, 1].flatMap(side =>
			place([line(0.9, [0, 0], ...arc([7, 0], 3.4, -110, 110), [0, 0])], [0, 23.4], { angle: 90 - side * 56 }),
		),
	],
	ribbon: [slab(-1.6, 0.8, 1.6, 22.2)],
};
