import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import { hallTable } from '../props/furniture';
import { pierced } from '../props/joinery';
import { PENCIL } from '../props/things';
import { BENCH, BENCH_TOP, HAMMER } from '../props/tools';
import { arc, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { cos, sin, steps } from '../space';
import { AT_HOME } from './homeBodies';
import { AT_EASE, FIST, PALM_DOWN, wristAt } from './poses';
import { aimed, BACK, DOWN, handAt } from './sideOn';

const STAND_TOP = 88;
const DAY: Spot = [55, 103];
/** A desk calendar. Its `days` are cut out of it. */
const CALENDAR = {
	card: [
		slab(42, STAND_TOP, 78, 124, 1),
		polygon([78, 122], [84, STAND_TOP], [78, STAND_TOP]),
		...steps(47, 73, 4).map(x => line(0.8, [x, 123], [x, 127])),
	],
	days: [
		...steps(48, 72, 4).flatMap(x => steps(94, 112, 3).map(y => slab(x - 2.1, y - 2.1, x + 2.1, y + 2.1))),
		slab(52, 117.6, 68, 119.4),
	],
};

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
		phrase: 'circling a day on a desk calendar',
		waist: 76,
		motion: phase => ({
			...AT_EASE,
			hips: [5, 0, 0],
			chest: [14 + wave(phase), 2, 0],
			head: [22 + 4 * wave(phase), 0, 0],
			rightArm: handAt(
				[DAY[0] - 29 + 2.4 * cos(phase * 720), DAY[1] + 6 + 2.4 * sin(phase * 720)],
				BACK,
				aimed(90, 0.55),
			),
		}),
		props: ({ right }) => [...CALENDAR.card, ...place(PENCIL, right, { angle: 50 }), ...hallTable(34, 88, STAND_TOP)],
		cutOut: () => CALENDAR.days,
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
