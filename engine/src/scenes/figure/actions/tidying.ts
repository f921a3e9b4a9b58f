import type { Action } from '../action';
import { track, wave } from '../curves';
import { arm, keyed, opened, pinned, planted, toAndFro } from '../pose';
import { diningTable, sprigs, TABLE_TOP } from '../props/dining';
import { boards, corners, drawers, frame, legsUnder, oval, pierced } from '../props/joinery';
import { HANDSET, screenLight } from '../props/lamps';
import {
	books,
	burstingCupboard,
	foldedStack,
	HAMMER,
	HAND_SAW,
	heldShirt,
	PLIERS,
	SPANNER,
	storageBox,
	WICKER_BASKET,
} from '../props/storage';
import { PENCIL, pottedPlant } from '../props/things';
import { arc, bend, confined, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { cos, sin, steps } from '../space';
import { AT_HOME, STUCK_AT_HOME } from './homeBodies';
import { AT_EASE, FIST, GRIP, PALM_DOWN, PINCH, TALL, wristAt } from './poses';

const PUSHING = { palm: [0, 0, 1], fingers: [0, 1, 0.15], curl: 0.05, spread: 0.6 } as const;
const shove = (phase: number) => 0.5 + 0.5 * wave(phase, 2);

const CHEST_TOP = 96;
const drawerOut = track([0, 30], [0.58, 30], [0.72, 1], [0.78, 1], [0.88, 30]);
const phoneUp = track([0, 38], [0.2, 30], [0.46, 12], [0.56, 0], [0.88, 0]);
const phoneAt = (phase: number): Spot => [74 - drawerOut(phase), 78 + phoneUp(phase)];
const ABOVE_THE_DRAWER = { left: 0, right: 200, bottom: 92, top: 200 };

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

const SHELF_HEIGHTS = [10, 50, 90, 130, 164, 196];
const SHELVING = [
	...[44, 116].map(x => line(1.4, [x, 1], [x, 196])),
	...SHELF_HEIGHTS.map(y => slab(43, y - 2.4, 117, y)),
	...[62, 97].flatMap(x => place(storageBox(29, 25), [x, 10])),
	...place(books(7), [49, 50]),
	...place(foldedStack(4), [99, 50]),
	...place(books(4), [49, 90]),
	...place(books(6), [86, 130]),
	...[56, 70].flatMap(x => place([slab(-5, 0, 5, 15, 2), slab(-3.6, 15.6, 3.6, 18.6)], [x, 164])),
	...place(storageBox(26, 17), [97, 164]),
];

const MANTEL = 104;
const tilt = track([0, 9], [0.3, -4], [0.5, 0], [0.75, 0]);
const NAIL: Spot = [68, 186];
const PICTURE = [
	frame(-24, -52, 24, -10, 3.6),
	line(0.4, [-12, -10], [0, 0], [12, -10]),
	line(1.1, [0, 0]),
	polygon([-21, -49], [-21, -39], [-9, -27], [0, -38], [7, -32], [21, -44], [21, -49]),
	line(3.4, [11, -21]),
];

const BENCH_TOP = 88;
const swing = track([0, 1], [0.42, 0.9], [0.62, 0], [0.7, 0.08]);
const BENCH = [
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
const PEGBOARD = [
	pierced(
		corners(78, 124, 134, 184),
		...steps(84, 128, 4).flatMap(x => steps(130, 178, 4).map(y => corners(x - 0.7, y - 0.7, x + 0.7, y + 0.7))),
	),
	...[78, 131].map(x => slab(x, BENCH_TOP, x + 3, 125)),
];

function hungPicture(phase: number, shapes: Shape[]): Shape[] {
	return place(shapes, NAIL, { angle: tilt(phase) });
}

export const TIDYING = {
	stuffCupboard: {
		...STUCK_AT_HOME,
		phrase: 'leaning on the door of a bulging cupboard',
		seconds: 2.4,
		calm: undefined,
		motion(phase) {
			const push = shove(phase);
			return {
				root: [0, 90, 4 * push - 14],
				hips: [22, 0, 0],
				chest: [26 + 5 * push, 0, 0],
				head: [20 + 10 * push, 0, 0],
				leftArm: wristAt(47 + 4 * push, 140, PUSHING),
				rightArm: wristAt(44 + 4 * push, 112, PUSHING),
				leftLeg: planted(10, -56, -32),
				rightLeg: planted(10, 2),
			};
		},
		props: ({ phase }) => burstingCupboard(72, 19 - 5 * shove(phase), phase),
	},
	phoneAway: {
		...AT_HOME,
		phrase: 'laying the phone in a drawer and shutting it',
		seconds: 4.8,
		waist: 60,
		rest: [82, CHEST_TOP],
		motion(phase) {
			const [x, y] = phoneAt(phase);
			const low = 1 - phoneUp(phase) / 38;
			return {
				...AT_EASE,
				hips: [3 + 4 * low, 0, 0],
				chest: [6 + 12 * low, 2, 0],
				head: [14 + 12 * low, 0, 0],
				rightArm: wristAt(x - 9 - (30 - drawerOut(phase)) * 0.45, Math.max(y, 86) + 4, {
					...GRIP,
					elbow: [0.3, -1, -0.6],
				}),
			};
		},
		props({ phase }) {
			const front = 60 - drawerOut(phase);
			return [
				...drawers(60, 16, 104, CHEST_TOP, 4),
				...legsUnder(60, 104, 17),
				slab(front, 78, 62, 90),
				slab(front - 2, 76, front + 0.4, 93),
				line(1.6, [front - 4, 85]),
				...confined(place(HANDSET, phoneAt(phase), { angle: -14 }), { ...ABOVE_THE_DRAWER, bottom: 80 }),
			];
		},
		light({ phase }) {
			const light = screenLight(phoneAt(phase), -14, phase);
			const out = Math.min(1, 0.05 + phoneUp(phase) / 10);
			return {
				...light,
				shapes: confined(light.shapes, ABOVE_THE_DRAWER),
				halo: light.halo * out,
				reach: light.reach * out,
			};
		},
	},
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
	reachShelf: {
		...AT_HOME,
		phrase: 'sliding a box into its place on tall, neat shelves',
		waist: 80,
		rest: [94, 90],
		motion: toAndFro(by => ({
			...AT_EASE,
			root: [0, 98, by(-4, 1)],
			chest: [by(-5, 2), 2, 0],
			head: [by(-4, 6), 0, 0],
			leftArm: wristAt(by(27, 40), 146, PUSHING),
			rightArm: wristAt(by(28, 41), 130, { ...PUSHING, fingers: [0, 1, 0.6] }),
			leftLeg: planted(9, -26, by(-24, -46)),
		})),
		props: ({ right, phase }) => [
			...SHELVING,
			...place(storageBox(26, 22), [right[0] + 13, 130]),
			...place(pottedPlant(phase), [100, 196], { scale: 0.36 }),
		],
	},
	foldLaundry: {
		...AT_HOME,
		phrase: 'folding laundry onto neat stacks',
		yaw: 50,
		waist: 62,
		rest: [122, TABLE_TOP],
		motion: toAndFro(by => ({
			...AT_EASE,
			chest: [by(0, 6), 2, 20],
			head: [by(2, 14), 0, 36],
			leftArm: pinned([by(38, 32), by(140, 130), 34], { ...PINCH, elbow: [0.3, -1, 0] }),
			rightArm: pinned([by(4, 0), by(140, 130), 36], { ...PINCH, elbow: [0.5, -1, -0.2] }),
		})),
		props: ({ phase }) => [
			...diningTable(32, 138),
			...place(foldedStack(3), [68, TABLE_TOP]),
			...place(foldedStack(6), [93, TABLE_TOP]),
			...place([...WICKER_BASKET, line(7, [-11, 33], [-2, 36 + 0 * phase], [11, 32])], [84, 0]),
		],
		backdrop: ({ left, right, phase }) => heldShirt(right, left, 5 * wave(phase, 1, 0.4)),
	},
	hangPicture: {
		...AT_HOME,
		phrase: 'straightening a picture over the mantelpiece',
		room: 'lounge',
		waist: 84,
		rest: [102, MANTEL],
		motion: phase => ({
			...AT_EASE,
			chest: [1 + tilt(phase) * 0.2, 2, 0],
			head: [-8 + tilt(phase) * 0.7, 0, 0],
			leftArm: wristAt(36 + tilt(phase) * 0.3, 160 - tilt(phase) * 0.4, GRIP),
			rightArm: wristAt(38 + tilt(phase) * 0.85, 129 - tilt(phase) * 0.4, GRIP),
		}),
		props: ({ phase }) => [
			...hungPicture(phase, PICTURE),
			slab(30, MANTEL - 4, 122, MANTEL),
			polygon(
				[36, 0],
				[36, MANTEL - 4.8],
				[116, MANTEL - 4.8],
				[116, 0],
				[102, 0],
				...bend([102, 58], [102, 76], [76, 76]),
				...bend([76, 76], [50, 76], [50, 58]),
				[50, 0],
			),
			slab(30, 0, 122, 4),
			...[
				[66, 9],
				[76, 9],
				[86, 9],
				[71, 17],
				[81, 17],
			].map(([x = 0, y = 0]) => line(4.6, [x, y])),
		],
		backdrop: ({ phase }) => [
			pierced(
				corners(36, 0, 116, 198),
				corners(-22, -50, 22, -12).map(([x, y]) => [
					NAIL[0] + x * cos(tilt(phase)) - y * sin(tilt(phase)),
					NAIL[1] + x * sin(tilt(phase)) + y * cos(tilt(phase)),
				]),
			),
			slab(32, 198.6, 120, 204),
		],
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
