import type { Action } from '../action';
import { track, wave } from '../curves';
import { arm, keyed, leg, opened, toAndFro } from '../pose';
import { DINING_CHAIR, diningTable, DISH, runner, sprigs, SUPPER, TABLE_TOP, TUMBLER } from '../props/dining';
import { FRIDGE_SPACE, openFridge } from '../props/fridge';
import { BOWL, SPOON } from '../props/tableware';
import { steam } from '../props/things';
import { place, type Shape } from '../shapes';
import { AT_HOME, footDown } from './homeBodies';
import { AT_EASE, CUPPED, GRIP, PALM_DOWN, SEATED, wristAt } from './poses';

/** A table may as well be on a terrace. */
const AT_TABLE = { ...AT_HOME, setting: undefined, wind: 0.1 };
const FULL_FRIDGE = openFridge('full');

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
const chairAt = (phase: number) => 58 - 8 * wave(phase, 1, 0.25);

export const MEALTIMES = {
	openFridge: {
		...AT_HOME,
		phrase: 'pleased at an open, well-filled, glowing fridge',
		room: 'kitchen',
		jaw: 4,
		waist: 82,
		rest: FRIDGE_SPACE,
		motion: keyed(
			AT_EASE,
			[0, { chest: [14, 2, 0], head: [12, 0, 0], rightArm: wristAt(43, 128, GRIP) }],
			[0.5, { chest: [3, 2, 0], head: [-10, 0, 0], rightArm: wristAt(43, 128, GRIP) }],
		),
		props: () => FULL_FRIDGE.body,
		light: () => FULL_FRIDGE.light,
	},
	layTable: {
		...AT_TABLE,
		phrase: 'laying a place at the table',
		waist: 71,
		rest: [110, TABLE_TOP],
		motion: toAndFro(by => ({
			...AT_EASE,
			hips: [by(6, 14), 0, 0],
			chest: [by(14, 30), 2, 0],
			head: [by(20, 30), 0, 0],
			leftArm: arm([-4, -14, 25], CUPPED),
			rightArm: wristAt(by(31, 35), by(90, 80), { ...CUPPED, curl: 0.3 }),
		})),
		props: ({ left, right, phase }) => [
			...laidTable(28, phase),
			...[0, 4.6].flatMap(y => place(DISH, [left[0] + 6, left[1] + y])),
			...place(DISH, [right[0] + 9, right[1] - 2], { angle: 2 }),
			...place(DINING_CHAIR, [122, 0], { mirrored: true }),
		],
	},
	pullUpChair: {
		...AT_TABLE,
		phrase: 'pulling out a chair at a laid table',
		waist: 71,
		rest: [135, TABLE_TOP],
		motion(phase) {
			const x = chairAt(phase);
			return {
				...AT_EASE,
				root: [0, 95, (x - 58) * 0.5],
				hips: [6, 0, 0],
				chest: [12 + (x - 58) * 0.7, 2, 0],
				head: [14, 0, 0],
				rightArm: wristAt(x - 29, 96, { ...PALM_DOWN, curl: 0.7 }),
			};
		},
		props: ({ phase }) => [
			...place(DINING_CHAIR, [chairAt(phase), 0]),
			...diningTable(68, 150),
			...runner(109, 18),
			...place(SUPPER, [83, TABLE_TOP]),
			...place(TUMBLER, [101, TABLE_TOP]),
			...place(sprigs(2 * wave(phase)), [112, TABLE_TOP]),
		],
		backdrop: ({ phase }) => place(steam(phase, 1), [83, TABLE_TOP + 12], { scale: 0.8 }),
	},
	tableMeal: {
		...AT_TABLE,
		phrase: 'sitting at a laid table, eating slowly',
		swallows: true,
		seconds: 4,
		waist: 71,
		rest: [108, TABLE_TOP],
		motion(phase) {
			const up = spoonUp(phase);
			return {
				...SEATED,
				hips: [2, 0, 0],
				chest: [12 - 5 * up, 0, 0],
				head: [16 - 20 * spoonUp(phase + 0.03) - 3 * wave(phase), 0, 0],
				leftArm: wristAt(30, TABLE_TOP + 4, PALM_DOWN),
				rightArm: wristAt(32 + up, 88 + 19 * up, {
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
		...AT_TABLE,
		phrase: 'sitting back at a laid table, in no hurry',
		waist: 71,
		rest: [124, TABLE_TOP],
		motion: toAndFro((by, phase) => ({
			...SEATED,
			root: [0, 54, 4],
			hips: [-18, 0, 0],
			chest: opened(by(-4, -9), 12),
			head: [by(0, -18), 0, 0],
			leftArm: wristAt(24, 66, PALM_DOWN),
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
