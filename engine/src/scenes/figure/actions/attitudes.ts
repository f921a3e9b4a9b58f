// One person and nothing else, so these suit any product and can stand large beside it.
import type { Action } from '../action';
import { type Arm, arm, flung, layered, leg, type Motion, opened, planted, type Pose, toAndFro } from '../pose';
import {
	APART,
	BACK_HAND_ON_HIP,
	FREE_HAND,
	FRONT_HAND_IN_POCKET,
	FRONT_HAND_ON_HIP,
	ON_THE_BACK_TOE,
	POINTED_TOE,
	POSED,
} from './poses';

const TOWARDS_LEFT = { toeOut: 170, knee: [0, 0.2, -1] } as const;

function handInHair(up: number, ahead: number): Arm {
	return arm([3, up, ahead], { from: 'head', elbow: [0.1, 0.2, -1], palm: [0, -1, 0.3], fingers: [0, -0.2, 1] });
}

const HAND_IN_HAIR = toAndFro(by => ({
	root: [0, 100, by(-2, -5)],
	hips: opened(by(9, 12), 54),
	chest: opened(by(-6, -10), 62),
	head: [by(-6, -22), 0, 0],
	leftArm: handInHair(by(12, 7), by(-11, -14)),
	rightArm: FRONT_HAND_ON_HIP,
	...POINTED_TOE,
}));

/** The same gesture with the hips square and both feet down. */
function squared(motion: Motion, changes: Partial<Pose>): Motion {
	return layered(motion, () => ({ hips: opened(0, 48), ...APART, ...changes }));
}

export const ATTITUDES = {
	stretch: {
		...POSED,
		phrase: 'having a long, slow stretch',
		motion: toAndFro(by => ({
			root: [0, 100, by(1, 5)],
			hips: opened(by(5, 2), 50),
			chest: opened(by(-9, -19), 56),
			head: [by(-16, -30), 0, 0],
			leftArm: handInHair(by(6, 10), -13),
			rightArm: flung(by(136, 150), by(160, 164), by(176, 190), 1),
			...ON_THE_BACK_TOE,
		})),
	},
	armsWide: {
		...POSED,
		phrase: 'arms thrown wide to the view, face to the sky',
		wind: 0.6,
		calm: undefined,
		motion: toAndFro(by => ({
			root: [0, 100, by(2, 5)],
			hips: opened(6, 40),
			chest: opened(by(-11, -17), 58),
			head: [by(-24, -36), 0, 0],
			leftArm: flung(by(-66, -84), by(-80, -102), by(-98, -122), 1),
			rightArm: flung(by(104, 118), by(122, 132), by(116, 140), 1),
			...ON_THE_BACK_TOE,
		})),
	},
	hairFlick: {
		...POSED,
		phrase: 'running a hand through the hair, chin up',
		wind: 0.5,
		motion: HAND_IN_HAIR,
		manly: squared(HAND_IN_HAIR, { rightArm: FRONT_HAND_IN_POCKET }),
	},
	overShoulder: {
		...POSED,
		phrase: 'glancing back over one shoulder on the way out',
		wind: 0.4,
		motion: toAndFro(by => ({
			root: [0, 100, by(1, 4)],
			hips: opened(-9, 140),
			chest: opened(by(4, 7), by(122, 110)),
			head: [by(6, -10), 0, by(16, 2)],
			leftArm: FREE_HAND,
			rightArm: flung(by(14, 20), by(8, 18), by(20, 40), -1),
			leftLeg: planted(5, -6, 0, TOWARDS_LEFT),
			rightLeg: leg([5, 17, 36], -48, TOWARDS_LEFT),
		})),
	},
	standTall: {
		...POSED,
		phrase: 'standing tall, hands on hips, chin up',
		wind: 0.45,
		motion: toAndFro(by => ({
			root: [0, 100, by(-1, 2)],
			hips: opened(by(4, 2), 58),
			chest: opened(by(-3, -7), 64),
			head: [by(-6, -17), 0, 0],
			leftArm: BACK_HAND_ON_HIP,
			rightArm: FRONT_HAND_ON_HIP,
			...APART,
		})),
	},
	armsUp: {
		...POSED,
		phrase: 'throwing both arms up to the sky',
		wind: 0.45,
		jaw: 7,
		calm: undefined,
		motion: toAndFro(by => ({
			root: [0, 100, by(0, 4)],
			hips: opened(5, 52),
			chest: opened(by(-7, -14), 64),
			head: [by(-20, -34), 0, 0],
			leftArm: flung(by(228, 214), by(204, 204), by(206, 214), -1, { curl: 0.9 }),
			rightArm: flung(by(124, 142), by(156, 156), by(160, 156), 1, { curl: 0.9 }),
			...APART,
		})),
	},
} satisfies Record<string, Action>;
