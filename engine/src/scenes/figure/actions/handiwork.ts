import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import { frame, pierced } from '../props/joinery';
import { PENCIL } from '../props/things';
import { BENCH, BENCH_TOP, HAMMER } from '../props/tools';
import { arc, line, place, type Shape, slab, type Spot } from '../shapes';
import { cos, sin, steps } from '../space';
import { AT_HOME } from './homeBodies';
import { AT_EASE, FIST, PALM_DOWN, wristAt } from './poses';
import { aimed, DOWN, handAt } from './sideOn';

const DAY: Spot = [51, 139];
const DAYS = steps(155, 131, 3).flatMap(y => steps(51, 75, 3).map((x): Spot => [x, y]));
const CROSS = [-2, 2].map(y => line(0.65, [-2, y], [2, -y]));
/** It hangs from a nail, and the weeks before the day are crossed off. */
const CALENDAR = [
	line(0.5, [51, 170], [63, 180], [75, 170]),
	line(1.3, [63, 180]),
	slab(43, 161, 83, 170),
	frame(43, 124, 83, 170, 1.2),
	...DAYS.flatMap(day => (day[1] > DAY[1] ? place(CROSS, day) : [line(1.2, day)])),
	line(0.75, ...arc(DAY, 4.4)),
];
const BINDING = steps(49, 77, 4).map(x => line(1.1, [x, 166]));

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
		phrase: 'circling a day on a wall calendar',
		motion: phase => ({
			...AT_EASE,
			chest: [2 + wave(phase), 2, 0],
			head: [6 + 4 * wave(phase), 0, 0],
			rightArm: handAt([DAY[0] - 21 + 2 * cos(phase * 720), DAY[1] - 8 + 2 * sin(phase * 720)], DOWN, aimed(124, 0.6)),
		}),
		props: ({ right }) => [...CALENDAR, ...place(PENCIL, [right[0] + 5, right[1] + 3], { angle: 110 })],
		cutOut: () => BINDING,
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
