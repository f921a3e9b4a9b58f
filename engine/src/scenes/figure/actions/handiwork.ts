import type { Action } from '../action';
import { track, wave } from '../curves';
import { sprigs } from '../props/dining';
import { boards, corners, drawers, frame, legsUnder, oval, pierced, turned } from '../props/joinery';
import { PENCIL } from '../props/things';
import { BENCH, BENCH_TOP, HAMMER, PEGBOARD } from '../props/tools';
import { bend, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { cos, sin, steps } from '../space';
import { AT_HOME } from './homeBodies';
import { AT_EASE, FIST, GRIP, PALM_DOWN, PINCH, wristAt } from './poses';

const PAGE = corners(44, 118, 92, 174);
const DAY: Spot = [58.4, 141];
const CALENDAR = [
	frame(43, 117, 93, 175, 1.2),
	slab(43, 163, 93, 175),
	...steps(49, 87, 5).map(x => line(0.8, [x, 174], [x, 178])),
	line(0.4, [56, 176], [68, 188], [80, 176]),
	line(1.2, [68, 188]),
	...steps(50.4, 85.6, 4).flatMap(x => steps(124, 157, 4).map(y => slab(x - 1.9, y - 1.4, x + 1.9, y + 1.4))),
];
const RINGED: Spot = [59.2, 140.5];

const MANTEL = 104;
const NAIL: Spot = [64, 190];
const tilt = track([0, 8], [0.35, -6], [0.6, 0], [0.75, 0]);
const hung = (shapes: Shape[], phase: number) => place(shapes, NAIL, { angle: tilt(phase) });
const CANVAS = corners(-19, -60, 19, -10);
const PICTURE = [
	frame(-21, -62, 21, -8, 3.6),
	line(0.4, [-12, -8], [0, 0], [12, -8]),
	line(1.1, [0, 0]),
	// A boat under sail.
	polygon([1, -43], ...bend([1, -17], [10, -28], [12, -43])),
	polygon([-1, -43], [-1, -21], [-11, -43]),
	polygon([-12, -45], [13, -45], [9, -49.4], [-9, -49.4]),
	line(0.5, ...steps(-17, 17, 16).map((x): Spot => [x, -52 + sin(x * 42)])),
];
const FIREPLACE = [
	slab(29, MANTEL - 4, 123, MANTEL),
	pierced(corners(38, 0, 114, MANTEL - 4.8), turned(76, 4, [26, 0], ...bend([26, 54], [26, 72], [0, 72]))),
	slab(32, 0, 120, 4),
	...[66, 76, 86].map(x => line(4.6, [x, 9])),
	...[71, 81].map(x => line(4.6, [x, 17])),
];

const swing = track([0, 1], [0.42, 0.9], [0.62, 0], [0.7, 0.08]);

export const HANDIWORK = {
	markCalendar: {
		...AT_HOME,
		phrase: 'circling a day on the wall calendar',
		waist: 70,
		rest: [96, 78],
		motion: phase => ({
			...AT_EASE,
			chest: [2 + wave(phase), 2, 0],
			head: [6 + 4 * wave(phase), 0, 0],
			rightArm: wristAt(DAY[0] - 21 + 3.4 * cos(phase * 720), DAY[1] - 10 + 3.4 * sin(phase * 720), {
				...PINCH,
				flex: 0,
			}),
		}),
		props: ({ right }) => [
			...CALENDAR,
			line(0.95, ...oval(RINGED, 6.6, 5.8, 20, 400)),
			...place(PENCIL, right, { angle: -62, scale: 0.9 }),
			...drawers(44, 64, 114, 78, 1),
			...legsUnder(44, 114, 65),
			...place(sprigs(0), [58, 78], { scale: 0.8 }),
		],
		backdrop: () => [
			pierced(corners(34, 96, 120, 198), PAGE),
			...boards(34, 0, 120.4, 95, 7),
			slab(31, 198.6, 123, 203),
		],
	},
	hangPicture: {
		...AT_HOME,
		phrase: 'straightening a picture over the mantelpiece',
		room: 'lounge',
		waist: 84,
		rest: [108, MANTEL],
		motion: phase => ({
			...AT_EASE,
			root: [0, 95, -3],
			chest: [tilt(phase) * 0.25, 2, 0],
			head: [-8 + tilt(phase) * 0.7, 0, 0],
			rightArm: wristAt(36 + tilt(phase) * 0.95, 127 - tilt(phase) * 0.3, GRIP),
		}),
		props: ({ phase }) => [...hung(PICTURE, phase), ...FIREPLACE],
		backdrop({ phase }) {
			const [c, s] = [cos(tilt(phase)), sin(tilt(phase))];
			const opening = CANVAS.map(([x, y]): Spot => [NAIL[0] + x * c - y * s, NAIL[1] + x * s + y * c]);
			return [pierced(corners(38, 0, 114, 200), opening), slab(34, 200.6, 118, 205)];
		},
	},
	workbench: {
		...AT_HOME,
		phrase: 'hammering at a workbench hung with hand tools',
		seconds: 1.2,
		calm: undefined,
		waist: 66,
		rest: [110, BENCH_TOP],
		motion: phase => ({
			...AT_EASE,
			hips: [6, 0, 0],
			chest: [17 - 4 * swing(phase), 2, 0],
			head: [26, 0, 0],
			leftArm: wristAt(38, BENCH_TOP + 9, PALM_DOWN),
			rightArm: wristAt(34 + 9 * swing(phase), 106 + 26 * swing(phase), { ...FIST, roll: 0 }),
		}),
		props: ({ right, phase }) => [...BENCH, ...place(HAMMER, right, { angle: -90 + 72 * swing(phase - 0.03) })],
		backdrop: () => PEGBOARD,
	},
} satisfies Record<string, Action>;
