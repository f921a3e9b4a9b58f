import type { Action } from '../action';
import { track, wave } from '../curves';
import { arm, flung, keyed, layered, leg, opened, pinned, planted, toAndFro } from '../pose';
import {
	COUNTER_TOP,
	DINING_CHAIR,
	diningTable,
	DISH,
	kitchenUnits,
	runner,
	sprigs,
	SUPPER,
	TABLE_TOP,
	TUMBLER,
} from '../props/dining';
import { FRIDGE_SPACE, openFridge } from '../props/fridge';
import { DESK, DESK_TOP, laptop } from '../props/furniture';
import { drawers, oval } from '../props/joinery';
import { BOWL, SPOON } from '../props/tableware';
import { MUG, steam } from '../props/things';
import { arc, asArticle, bend, between, blob, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { steps } from '../space';
import { wrap } from '../curves';
import { AT_HOME, footDown, STUCK_AT_HOME } from './homeBodies';
import { AT_EASE, CUPPED, GRIP, OPEN, PALM_DOWN, PINCH, SEATED, TALL, typing, wristAt } from './poses';

const FULL_FRIDGE = openFridge('full');

const SINK = [
	...kitchenUnits(26, 108),
	line(1.3, [72, COUNTER_TOP], ...arc([63, 116], 9, 0, 180), [54, 112]),
	line(1, [72, 98], [79, 101]),
	...[0, 4.4, 8.8].flatMap((y, i) => place(DISH, [94 + (i % 2) * 1.6, COUNTER_TOP + y], { scale: 0.9 })),
	...place(MUG, [93, COUNTER_TOP + 12], { angle: 8 }),
];
const TOAST = [
	polygon(
		[0, -4.6],
		[9, -4.6],
		...arc([10, -2.6], 3, -90, 40),
		...arc([10, 2.6], 3, -40, 90),
		[9, 4.6],
		[0, 4.6],
		...arc([-0.6, 0], 2.8, 80, -80),
	),
];
const bite = track([0, 0], [0.4, 0], [0.7, 1]);

const CRISP_BAG = [
	polygon(
		[-9, 0],
		[9, 0],
		[7.6, 3],
		[10, 12],
		[8, 19],
		[12, 26],
		[6, 23.6],
		[2, 26],
		[-3, 23],
		[-11, 27],
		[-8, 18],
		[-10, 10],
		[-7.6, 3],
	),
];

/** From the table's near edge at `x`: a place laid, and something in a vase. The far end is left clear. */
function laidTable(x: number, phase: number): Shape[] {
	return [
		...diningTable(x, x + 98),
		...runner(x + 52, 20),
		...place(TUMBLER, [x + 42, TABLE_TOP]),
		...place(sprigs(2 * wave(phase)), [x + 56, TABLE_TOP]),
	];
}

const spoonUp = track([0.05, 1], [0.42, 1], [0.72, 0], [0.78, 0]);
const chairAt = (phase: number) => 62 - 8 * wave(phase, 1, 0.25);

export const MEALTIMES = {
	rushBite: {
		...STUCK_AT_HOME,
		phrase: 'bolting a bite over the kitchen sink, one arm in a jacket',
		room: 'kitchen',
		swallows: true,
		seconds: 1.6,
		calm: undefined,
		jaw: 7,
		waist: 70,
		motion: phase => ({
			root: [0, 100, -6],
			hips: opened(12, 14),
			chest: opened(22 - 4 * bite(phase), 26),
			head: [8 - 8 * bite(phase), 0, 0],
			leftArm: flung(-74 + 6 * wave(phase), -88 + 10 * wave(phase, 1, 0.1), -90, 1),
			rightArm: arm([5, -15 - 2 * bite(phase), 21 + 6 * bite(phase)], { from: 'head', elbow: [0.5, -1, 0.2], ...GRIP }),
			leftLeg: planted(9, -42, -44),
			rightLeg: planted(9, 0),
		}),
		props({ right, figure, camera, phase }) {
			const [shoulder, elbow, wrist] = [0.15, 1, 1.85].map(along => camera.see(figure.arms[0].frameAt(along).origin));
			return [
				...SINK,
				...place(TOAST, [right[0] - 7, right[1] + 3], { angle: 12 }),
				...(shoulder && elbow && wrist ? halfOnJacket(shoulder, elbow, wrist, phase) : []),
			];
		},
	},
	deskNibble: {
		...STUCK_AT_HOME,
		phrase: 'typing with one hand, the other groping in an empty snack bag',
		waist: 50,
		motion: phase => ({
			...SEATED,
			hips: [0, 0, 0],
			chest: opened(14 + 2 * wave(phase), 30),
			head: [10 + 3 * wave(phase), 0, 0],
			leftArm: pinned([16, 90 + 2 * wave(phase, 3), -36 + 2 * wave(phase, 2)], {
				elbow: [0.2, 1, -0.4],
				palm: [0, 0, 1],
				fingers: [0, -1, -0.5],
				curl: 0.2,
			}),
			rightArm: typing(pinned([10, 80, 46], { ...PALM_DOWN, elbow: [1, -0.5, -0.6] }), phase, 8, 0),
		}),
		props: ({ phase }) => [
			...DESK,
			...laptop(),
			slab(-18, 41, 20, 46, 2.4),
			...[-1, 1].map(side => line(1.5, [side * 12, 42], [side * 18, 0.6])),
			...place(MUG, [97, DESK_TOP]),
			...drawers(-64, 0, -28, 56, 3),
			...place(CRISP_BAG, [-45, 56], { angle: -8 + 5 * wave(phase, 2) }),
		],
	},
	openFridge: {
		...AT_HOME,
		phrase: 'pleased at an open, well-filled, glowing fridge',
		room: 'kitchen',
		jaw: 4,
		waist: 56,
		rest: FRIDGE_SPACE,
		motion: keyed(
			AT_EASE,
			[0, { chest: [10, 2, 0], head: [12, 0, 0], rightArm: wristAt(36, 118, { ...OPEN, roll: 0 }) }],
			[0.5, { chest: [2, 2, 0], head: [-8, 0, 0], rightArm: wristAt(35, 134, { ...OPEN, roll: 0 }) }],
		),
		props: () => FULL_FRIDGE.body,
		backdrop: () => FULL_FRIDGE.door,
		light: () => FULL_FRIDGE.light,
	},
	layTable: {
		...AT_HOME,
		phrase: 'laying a place at the table',
		waist: 56,
		rest: [110, TABLE_TOP],
		motion: toAndFro(by => ({
			...AT_EASE,
			hips: [by(6, 14), 0, 0],
			chest: [by(14, 30), 2, 0],
			head: [by(20, 30), 0, 0],
			leftArm: arm([-4, -22, 26], CUPPED),
			rightArm: wristAt(by(32, 36), by(97, 86), { ...GRIP, roll: 0 }),
		})),
		props: ({ left, right, phase }) => [
			...laidTable(28, phase),
			...[0, 4].flatMap(y => place(DISH, [left[0] + 6, left[1] + y])),
			...place(DISH, [right[0] + 12, right[1] - 4], { angle: -4 }),
			...place(DINING_CHAIR, [122, 0], { mirrored: true }),
		],
	},
	pullUpChair: {
		...AT_HOME,
		phrase: 'pulling out a chair at a laid table',
		waist: 36,
		rest: [142, TABLE_TOP],
		motion(phase) {
			const x = chairAt(phase);
			return {
				...AT_EASE,
				root: [0, 95, (x - 62) * 0.5],
				hips: [6, 0, 0],
				chest: [12 + (x - 62) * 0.7, 2, 0],
				head: [14, 0, 0],
				rightArm: wristAt(x - 29, 96, { ...PALM_DOWN, curl: 0.7 }),
			};
		},
		props: ({ phase }) => [
			...place(DINING_CHAIR, [chairAt(phase), 0]),
			...diningTable(76, 158),
			...runner(117, 18),
			...place(SUPPER, [92, TABLE_TOP]),
			...place(TUMBLER, [110, TABLE_TOP]),
			...place(sprigs(2 * wave(phase)), [120, TABLE_TOP]),
		],
		backdrop: ({ phase }) => place(steam(phase, 1), [92, TABLE_TOP + 14], { scale: 0.8 }),
	},
	tableMeal: {
		...AT_HOME,
		phrase: 'sitting at a laid table, eating slowly',
		swallows: true,
		seconds: 4,
		waist: 56,
		rest: [108, TABLE_TOP],
		motion(phase) {
			const up = spoonUp(phase);
			return {
				...SEATED,
				hips: [2, 0, 0],
				chest: [12 - 5 * up, 0, 0],
				head: [16 - 20 * spoonUp(phase + 0.03) - 3 * wave(phase), 0, 0],
				leftArm: wristAt(30, TABLE_TOP + 4, PALM_DOWN),
				rightArm: wristAt(32 + 5 * up, 88 + 17 * up, {
					curl: 0.72,
					elbow: [0.6, -1, 0],
					palm: [-1, 0, -0.2],
					fingers: [0, 0.3 + up, 1 - 1.1 * up],
				}),
				leftLeg: footDown(46),
			};
		},
		props: ({ right, phase }) => [
			...DINING_CHAIR,
			...laidTable(26, phase),
			...place(BOWL, [50, TABLE_TOP]),
			...place(SPOON, [right[0], right[1] + 1.5], { angle: 140 * (1 - spoonUp(phase)) }),
		],
	},
	tableSit: {
		...AT_HOME,
		phrase: 'sitting back at a laid table, in no hurry',
		waist: 50,
		rest: [124, TABLE_TOP],
		motion: toAndFro((by, phase) => ({
			...SEATED,
			root: [0, 54, 4],
			hips: [-18, 0, 0],
			chest: opened(by(-8, -13), 34),
			head: [by(0, -18), 0, 0],
			leftArm: pinned([18, 72, -34], { elbow: [0.1, 1, -1], palm: [0, 0, 1], fingers: [0, -1, 0.1] }),
			rightArm: wristAt(42, TABLE_TOP + 5, { ...PALM_DOWN, flex: -6 + 6 * wave(phase, 3) }),
			leftLeg: footDown(48),
			rightLeg: leg([-4, by(24, 28), by(72, 76)], by(-10, 8), { knee: [0, 1, 0.4] }),
		})),
		props: ({ phase }) => [
			...DINING_CHAIR,
			...diningTable(42, 140),
			...place(SUPPER, [72, TABLE_TOP]),
			...place(TUMBLER, [90, TABLE_TOP]),
			...place(sprigs(2 * wave(phase)), [101, TABLE_TOP]),
		],
		backdrop: ({ phase }) => place(steam(phase, 1), [72, TABLE_TOP + 14], { scale: 0.8 }),
	},
} satisfies Record<string, Action>;

/** One sleeve is on. The rest of the jacket hangs from it, with the other sleeve swinging. */
function halfOnJacket(shoulder: Spot, elbow: Spot, wrist: Spot, phase: number): Shape[] {
	const sway = 3 * wave(phase, 1, 0.25);
	const [x, y] = between(shoulder, elbow, 0.8);
	return [
		line(5.4, shoulder, elbow),
		line(4.8, elbow, between(elbow, wrist, 0.8)),
		polygon(
			[x + 8, y],
			[x - 10, y],
			[x - 13 + sway, y - 26],
			[x - 17 + sway, y - 50],
			[x - 4 + sway, y - 54],
			[x + 5 + sway, y - 47],
		),
		line(3.8, ...bend([x - 8, y - 10], [x - 22, y - 22], [x - 25 + 2 * sway, y - 50])),
	];
}
