// One person and nothing else, so these suit any product and can stand large beside it.
import type { Action } from '../action';
import { wave } from '../curves';
import { type Arm, arm, flung, layered, type Motion, opened, planted, type Pose, toAndFro } from '../pose';
import { slungJacket } from '../props/garments';
import { place } from '../shapes';
import { add, at } from '../space';
import type { Person } from '../types';
import { type Fitting, variantOf } from './holding';
import {
	AT_THE_COLLAR,
	BACK_ARM_FOLDED,
	BACK_HAND_IN_POCKET,
	BACK_HAND_ON_HIP,
	FRONT_ARM_LOOSE,
	FRONT_HAND_IN_POCKET,
	ON_THE_BACK_TOE,
	POINTED_TOE,
	POSED,
	TALL,
	WEIGHT_FORWARD,
} from './poses';
import { aimed, trunk } from './sideOn';

function handInHair(up: number, ahead: number): Arm {
	return arm([3, up, ahead], { from: 'head', elbow: [0.1, 0.2, -1], palm: [0, -1, 0.3], fingers: [0, -0.2, 1] });
}

const HAND_IN_HAIR = toAndFro(by => ({
	root: [0, 100, by(-2, -5)],
	hips: opened(by(9, 12), 54),
	chest: opened(by(-6, -10), 62),
	head: [by(-6, -22), 0, 0],
	leftArm: handInHair(by(12, 7), by(-11, -14)),
	rightArm: FRONT_ARM_LOOSE,
	...POINTED_TOE,
}));

/** The same gesture with the hips square and both feet down. */
function squared(motion: Motion, changes: Partial<Pose>): Motion {
	return layered(motion, () => ({ root: TALL, hips: opened(2, 40), ...WEIGHT_FORWARD, ...changes }));
}

const CHIN_UP = toAndFro(by => ({
	root: [0, 100, by(-6, -3)],
	hips: opened(by(12, 9), 46),
	chest: opened(by(-5, -9), by(46, 56)),
	head: [by(-6, -17), 0, 0],
	leftArm: BACK_HAND_ON_HIP,
	rightArm: FRONT_ARM_LOOSE,
	...POINTED_TOE,
}));

/** Dressed for town, with nothing over the shirt. */
function hasJacketOff({ out }: Person): boolean {
	return ['shirt', 'tee', 'dress'].includes(out.top) && !['shorts', 'joggers'].includes(out.bottom);
}

export const JACKET_ON_SHOULDER: Fitting = {
	motion: toAndFro(by => ({
		...trunk([by(0, 3), 100], 2, by(-2, -7), by(-6, -22), 12),
		leftArm: BACK_ARM_FOLDED,
		rightArm: arm([2, 5, 18], { elbow: [0.1, -1, 0.6], ...aimed(244, 0.6, 1) }),
		...ON_THE_BACK_TOE,
	})),
	manly: undefined,
	props: ({ camera, figure, phase }) =>
		place(slungJacket(phase), camera.see(at(figure.neck, 0, 0, -8)), { angle: -20 + 3 * wave(phase, 1, 0.3) }),
};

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
		jaw: 7,
		calm: undefined,
		motion: toAndFro(by => ({
			root: [0, 100, by(2, 5)],
			hips: opened(7, 24),
			chest: opened(by(-12, -19), 44),
			head: [by(-28, -42), 0, 0],
			leftArm: flung(by(-52, -66), by(-26, -44), by(-46, -70), 1, { curl: 0.3 }),
			rightArm: flung(by(100, 116), by(140, 150), by(122, 136), 1, { curl: 0.3 }),
			...ON_THE_BACK_TOE,
		})),
	},
	hairFlick: {
		...POSED,
		phrase: 'a hand to the hair or the collar, chin up',
		wind: 0.5,
		motion: HAND_IN_HAIR,
		// With short hair, the same gesture is a scratch of the head.
		manly: squared(HAND_IN_HAIR, { leftArm: BACK_HAND_IN_POCKET, rightArm: AT_THE_COLLAR }),
	},
	overShoulder: {
		...POSED,
		phrase: 'glancing back over one shoulder on the way out',
		wind: 0.4,
		motion: toAndFro(by => ({
			root: [0, 100, by(1, 4)],
			hips: opened(-10, 84),
			chest: opened(by(5, 9), by(84, 72)),
			head: [by(6, -10), 0, by(16, 2)],
			// Square to the camera, since limbs that point away from the face seem to bend backwards.
			leftArm: BACK_HAND_IN_POCKET,
			rightArm: flung(by(16, 20), by(22, 32), 30, -1, { curl: 0.45, spread: 0.1 }),
			leftLeg: planted(5, -24, -14, { toeOut: 60, knee: [1, 0, 0.2] }),
			rightLeg: planted(5, 11),
		})),
	},
	standTall: {
		...POSED,
		phrase: 'standing tall, chin up',
		wind: 0.45,
		motion: CHIN_UP,
		manly: layered(CHIN_UP, (_, { root }) => ({
			root: add(root, [0, 0, 5]),
			hips: opened(1, 44),
			leftArm: BACK_HAND_IN_POCKET,
			rightArm: FRONT_HAND_IN_POCKET,
			...WEIGHT_FORWARD,
		})),
		suited: person => (hasJacketOff(person) ? variantOf(person, [JACKET_ON_SHOULDER, {}]) : {}),
	},
	armsUp: {
		...POSED,
		phrase: 'throwing both arms up to the sky',
		wind: 0.45,
		jaw: 7,
		calm: undefined,
		motion: toAndFro(by => ({
			root: [0, 100, by(0, 4)],
			hips: opened(9, 40),
			chest: opened(by(-7, -14), 64),
			head: [by(-20, -34), 0, 0],
			leftArm: flung(by(236, 222), by(198, 200), by(204, 214), -1, { spread: 0.8 }),
			rightArm: flung(by(126, 140), by(160, 160), by(154, 146), 1, { spread: 0.8 }),
			leftLeg: planted(5, -34, by(-34, -54)),
			rightLeg: planted(5, 9),
		})),
	},
} satisfies Record<string, Action>;
