import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import { hallTable } from '../props/furniture';
import { frame, pierced } from '../props/joinery';
import { PENCIL } from '../props/things';
import { BENCH, BENCH_TOP, HAMMER } from '../props/tools';
import { arc, line, place, type Shape, slab, type Spot } from '../shapes';
import { cos, sin, steps } from '../space';
import { AT_HOME } from './homeBodies';
import { AT_EASE, FIST, PALM_DOWN, wristAt } from './poses';
import { aimed, DOWN, handAt } from './sideOn';

const CONSOLE_TOP = 90;
const DAY: Spot = [51, 112];
const DAYS = steps(120, 96, 3).flatMap(y => steps(51, 75, 3).map((x): Spot => [x, y]));
const CROSS = [-2, 2].map(y => line(0.65, [-2, y], [2, -y]));
/** It stands on a hall table, since a set may have no wall. The week before the day is crossed off. */
const CALENDAR = [
	...hallTable(34, 88, CONSOLE_TOP),
	...steps(49, 77, 4).map(x => line(0.9, [x, 132], [x, 135.5])),
	slab(43, 126, 83, 133),
	frame(43, CONSOLE_TOP - 1, 83, 133, 1.8),
	...DAYS.flatMap(day => (day[1] > DAY[1] ? place(CROSS, day) : [line(1.2, day)])),
	line(0.75, ...arc(DAY, 4.4)),
];

const tilt = track([0, 7], [0.35, -5], [0.6, 0], [0.75, 0]);
const heldUp = (shapes: Shape[], { right, phase }: Moment) =>
	place(shapes, [right[0] + 17, right[1] + 6], { angle: tilt(phase) });
/** Hills under a low sun, in a mount. */
const PICTURE = {
	frame: [slab(-19, -24, 19, 24, 0.8)],
	sky: [
		pierced(
			[
				[-14.6, 19.6],
				[14.6, 19.6],
				[14.6, -9],
				[8, -2],
				[3, -8],
				[-5, 3],
				[-14.6, -10],
			],
			arc([6, 10], 3.6),
		),
	],
};

const swing = track([0, 1], [0.42, 0.9], [0.62, 0], [0.7, 0.08]);

export const HANDIWORK = {
	markCalendar: {
		...AT_HOME,
		phrase: 'circling a day on a standing calendar',
		waist: CONSOLE_TOP + 0.1,
		motion: phase => ({
			...AT_EASE,
			chest: [2 + wave(phase), 2, 0],
			head: [20 + 4 * wave(phase), 0, 0],
			rightArm: handAt([DAY[0] - 21 + 2 * cos(phase * 720), DAY[1] + 1 + 2 * sin(phase * 720)], DOWN, aimed(96, 0.6)),
		}),
		props: ({ right }) => [...CALENDAR, ...place(PENCIL, [right[0] + 5, right[1] + 1], { angle: 84 })],
	},
	hangPicture: {
		...AT_HOME,
		phrase: 'holding a framed picture up to see where it should hang',
		room: 'lounge',
		motion: phase => ({
			...AT_EASE,
			chest: [tilt(phase) * 0.25 - 3, 2, 0],
			head: [-6 + tilt(phase) * 0.7, 0, 0],
			leftArm: handAt([42, 128], DOWN, aimed(100, 0.3, 1)),
			rightArm: handAt([30, 146 + tilt(phase) * 0.3], DOWN, aimed(130, 0.5)),
		}),
		props: moment => heldUp(PICTURE.frame, moment),
		cutOut: moment => heldUp(PICTURE.sky, moment),
	},
	workbench: {
		...AT_HOME,
		phrase: 'hammering at a workbench',
		seconds: 1.2,
		calm: undefined,
		waist: 78,
		motion: phase => ({
			...AT_EASE,
			hips: [6, 0, 0],
			chest: [17 - 4 * swing(phase), 2, 0],
			head: [26, 0, 0],
			leftArm: wristAt(38, BENCH_TOP + 9, PALM_DOWN),
			rightArm: wristAt(34 + 9 * swing(phase), 106 + 26 * swing(phase), { ...FIST, roll: 0 }),
		}),
		props: ({ right, phase }) => [...BENCH, ...place(HAMMER, right, { angle: -90 + 72 * swing(phase - 0.03) })],
	},
} satisfies Record<string, Action>;
