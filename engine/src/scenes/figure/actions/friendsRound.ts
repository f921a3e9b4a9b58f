import type { Action } from '../action';
import { wave } from '../curves';
import { arm, leg, pinned, planted, type Pose, toAndFro } from '../pose';
import { COUNTER_TOP, DINING_CHAIR, diningTable, island, TABLE_TOP } from '../props/dining';
import { BAR_STOOL } from '../props/furniture';
import { arcLamp, DOME_BULB, DOME_SHADE, lamplight } from '../props/lamps';
import { couch } from '../props/sofas';
import { HEAPED_BOWL } from '../props/tableware';
import { line, place, polygon, type Spot } from '../shapes';
import { steps } from '../space';
import { footDown, footUp } from './homeBodies';
import { ahead, AT_EASE, GRIP, OPEN, PALM_DOWN, PERCHED, PINCH, SEATED, wristAt } from './poses';
import { drinkIn, TOGETHER, visitors } from './visitors';

const AT_DINNER: Pose = {
	...SEATED,
	leftArm: wristAt(28, TABLE_TOP + 3, PALM_DOWN),
	leftLeg: footDown(38),
	rightLeg: footDown(16, -26),
};
const RAISING = toAndFro(by => ({
	...AT_DINNER,
	chest: [by(4, -5), 0, 0],
	head: [by(-2, -20), 0, 0],
	rightArm: ahead(by(40, 58), by(158, 164)),
}));
const TELLING = toAndFro((by, phase) => ({
	...AT_DINNER,
	chest: [by(10, 2), 0, 0],
	head: [by(4, -8), 0, 0],
	rightArm: ahead(by(26, 36), 146 + 12 * wave(phase, 2), OPEN),
}));
/** On the far side of the table, so turned to the camera. */
const listening = (laugh: number) =>
	toAndFro(by => ({
		...AT_DINNER,
		chest: [by(8, 0), by(-2, 3), 0],
		head: [by(2, -laugh), 0, 48],
		leftArm: pinned([4, TABLE_TOP + 2, 26], { elbow: [0.3, -1, -0.3], pocketed: true }),
		rightArm: pinned([4, TABLE_TOP + 2, 28], { elbow: [0.3, -1, -0.3], pocketed: true }),
		leftLeg: footUp(56, 30),
		rightLeg: footUp(56, 30),
	}));
const [SMILING, CHUCKLING] = [listening(8), listening(22)];
const PENDANT: Spot = [88, 152];

const BIG_SOFA = couch(-64, 150);
const ON_THE_SOFA: Pose = { ...SEATED, root: [0, 50, 0], leftLeg: footDown(42), rightLeg: footDown(30, -16) };
const ROARING = toAndFro(by => ({
	...ON_THE_SOFA,
	hips: [-14, 0, 0],
	chest: [by(0, -12), 0, 0],
	head: [by(-10, -32), 0, 54],
	leftArm: arm([by(22, 25), by(-8, 0), 16], { ...GRIP, elbow: [0.4, -1, 0] }),
	rightArm: pinned([12, 63, 24], PALM_DOWN),
}));
const ON_THE_ARM = toAndFro(by => ({
	...PERCHED,
	root: [0, 71, 0],
	chest: [by(8, -4), 0, 0],
	head: [by(8, -18), 0, 50],
	leftArm: arm([by(17, 20), by(-4, 4), 14], { ...GRIP, elbow: [0.4, -1, 0] }),
	rightArm: pinned([12, 78, 18], PALM_DOWN),
	leftLeg: planted(9, 26, 0, { knee: [0, 1, 1] }),
	rightLeg: planted(9, 10, -30, { knee: [0, 1, 1] }),
}));

const ON_A_STOOL = toAndFro(by => ({
	...PERCHED,
	rightLeg: leg([10, 30, 28], -30, { knee: [0, 1, 1] }),
	chest: [by(8, -6), 0, 0],
	head: [by(2, -24), 0, 0],
	rightArm: ahead(by(20, 32), by(138, 152)),
}));
const BEHIND_THE_COUNTER = toAndFro((by, phase) => ({
	...AT_EASE,
	chest: [by(2, -3), by(0, 3), 0],
	head: [by(8, -8), 0, 50],
	leftArm: arm([17, -3 + 3 * wave(phase, 2), 16], { ...OPEN, elbow: [0.4, -1, 0], palm: [0, 1, 0] }),
	rightArm: pinned([20, COUNTER_TOP + 3, 12], PALM_DOWN),
	leftLeg: planted(7, 0),
	rightLeg: planted(4, -8, -24),
}));

export const FRIENDS_ROUND = {
	dinnerParty: {
		...TOGETHER,
		phrase: 'at dinner with three friends, under a low lamp',
		setting: undefined,
		wind: 0.1,
		waist: 71,
		rest: [88, TABLE_TOP],
		motion: RAISING,
		props: moment => [
			...DINING_CHAIR,
			...drinkIn(moment),
			...diningTable(24, 152),
			polygon([24, TABLE_TOP], ...steps(22, 154, 24).map((x, i): Spot => [x, 46 + (i % 2) * 1.6]), [152, TABLE_TOP]),
			...place(DOME_SHADE, PENDANT, { scale: 1.2 }),
			...arcLamp(196, [PENDANT[0], 182]),
			line(0.5, PENDANT, [PENDANT[0], 186]),
			...visitors(
				moment,
				{ motion: TELLING, x: 176, mirrored: true, holds: () => DINING_CHAIR },
				{ motion: CHUCKLING, x: 122, mirrored: true, yaw: 30, waistUp: true },
				{ motion: SMILING, x: 55, yaw: 30, waistUp: true },
			),
		],
		light: ({ person }) => lamplight(person, place(DOME_BULB, PENDANT, { scale: 1.2 }), [PENDANT[0], 144], 40),
	},
	sofaFriends: {
		...TOGETHER,
		phrase: 'laughing on the sofa with two friends, reaching for the bowl',
		room: 'lounge',
		yaw: 50,
		waist: 40,
		motion: toAndFro(by => ({
			...ON_THE_SOFA,
			root: [6, 50, 6],
			hips: [by(4, 14), 0, 0],
			chest: [by(14, 32), 0, 0],
			head: [by(-16, 4), 0, 34],
			leftArm: pinned([10, 63, 30], PALM_DOWN),
			rightArm: pinned([-18, by(88, 76), by(52, 57)], { ...PINCH, flex: 44 }),
		})),
		props: moment => [
			...BIG_SOFA,
			...place(HEAPED_BOWL, [68, 42], { scale: 1.1 }),
			...visitors(
				moment,
				{ motion: ROARING, x: 128, mirrored: true, yaw: 30, holds: actor => drinkIn(actor, 'left') },
				{ motion: ON_THE_ARM, x: -58, yaw: 30, holds: actor => drinkIn(actor, 'left') },
			),
		],
	},
	kitchenFriends: {
		...TOGETHER,
		phrase: 'leaning on the kitchen counter with two friends',
		room: 'kitchen',
		waist: 86,
		rest: [60, COUNTER_TOP],
		motion: toAndFro(by => ({
			...AT_EASE,
			root: [0, 100, -4],
			hips: [14, 0, 0],
			chest: [by(26, 20), 0, 0],
			head: [by(0, -20), 0, 0],
			leftArm: wristAt(24, COUNTER_TOP + 4, PALM_DOWN),
			rightArm: ahead(by(18, 28), by(140, 152)),
			leftLeg: planted(6, -26, -56),
			rightLeg: planted(6, -6),
		})),
		props: moment => [
			...drinkIn(moment),
			...island(24, 134),
			...visitors(
				moment,
				{ motion: ON_A_STOOL, x: 168, mirrored: true, holds: actor => [...drinkIn(actor), ...BAR_STOOL] },
				{ motion: BEHIND_THE_COUNTER, x: 98, mirrored: true, yaw: 24 },
			),
		],
	},
} satisfies Record<string, Action>;
