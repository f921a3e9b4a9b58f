import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { arm, flung, planted, toAndFro } from '../pose';
import { sittingCollar, sittingPet } from '../props/animals';
import { HIGH_CHAIR, HIGH_CHAIR_SEAT, PRESENT, sittingBaby } from '../props/babies';
import { child, CHILD_SCALE } from '../props/companions';
import { DINING_CHAIR } from '../props/dining';
import { PHONE } from '../props/things';
import { place, type Shape, type Spot } from '../shapes';
import { AT_HOME, STUCK_AT_HOME } from './homeBodies';
import { APART, POSED } from './poses';
import { aimed, DOWN, handAt, trunk } from './sideOn';
import { ON_ONE_KNEE, ONE_FOOT_BACK } from './supporting';

const THRILLED = toAndFro((by, phase) => ({
	...trunk([0, 104], 2, by(-2, -10), by(4, -14), 30),
	leftArm: flung(by(-130, -146), by(-150, -170), -170, -1, { spread: 1, curl: 0.05 }),
	rightArm: flung(by(96, 116), by(116, 136), 136, -1, { spread: 1, curl: 0.05 }),
	leftLeg: planted(8, -14, -26 + 20 * wave(phase, 3)),
	rightLeg: planted(8, 10, -22 + 20 * wave(phase, 3)),
}));

function offered(shapes: Shape[], { right }: Moment): Shape[] {
	return place(shapes, [right[0] + 5, right[1] + 1]);
}

const PET_AT: Spot = [98, 0];
const SPREAD_WIDE = { spread: 1, curl: 0.04, palm: [-1, 0, 0] } as const;

export const LITTLE_ONES = {
	giftForChild: {
		...POSED,
		calm: undefined,
		jaw: 5,
		phrase: 'kneeling to give a present to a delighted child',
		waist: 38,
		motion: toAndFro(by => ({
			...trunk([0, 48], 4, by(2, 10), by(0, 8)),
			leftArm: handAt([by(38, 46), 70], DOWN, aimed(92, 0.15, 1)),
			rightArm: handAt([by(34, 42), by(68, 69)], DOWN, aimed(92, 0.15, 1)),
			...ON_ONE_KNEE,
		})),
		props: moment => [
			...offered(PRESENT.box, moment),
			...place(child(moment.person, { ...POSED, jaw: 8, motion: THRILLED }, moment.phase).shapes, [108, 0], {
				scale: CHILD_SCALE,
				mirrored: true,
			}),
		],
		cutOut: moment => offered(PRESENT.ribbon, moment),
	},
	peekaboo: {
		...AT_HOME,
		calm: undefined,
		seconds: 2.4,
		jaw: 8,
		phrase: 'playing peekaboo with a baby in a high chair',
		waist: 50,
		motion: toAndFro(by => ({
			...trunk([0, 54], 8, by(14, 24), by(12, -4)),
			leftArm: arm([5, -7, 14], { from: 'head', elbow: [0.3, -1, 0.2], ...aimed(186, 0.12, 1) }),
			rightArm: arm([6, by(-8, -14), by(17, 28)], {
				from: 'head',
				elbow: [0.3, -1, 0.2],
				fingers: [0, 1, by(0.1, 0.7)],
				...SPREAD_WIDE,
			}),
			...ONE_FOOT_BACK,
		})),
		props: ({ phase }) => [
			...DINING_CHAIR,
			...place(
				[
					...HIGH_CHAIR,
					...place(sittingBaby(phase, 40 + 16 * wave(phase, 1, 0.4), 3), [0, HIGH_CHAIR_SEAT], { scale: 1.2 }),
				],
				[104, 0],
				{ mirrored: true },
			),
		],
	},
	babyWaits: {
		...STUCK_AT_HOME,
		phrase: 'looking at the phone, with a baby on one arm who reaches up',
		motion: toAndFro((by, phase) => ({
			...trunk([by(-3, 0), 100], 2, by(5, 8), by(24, 30), 70),
			leftArm: handAt([-22, 96], [0.2, -1], aimed(-92, 0.45)),
			rightArm: handAt([34, 122 + 0.6 * wave(phase, 4)], DOWN, aimed(124, 0.6, 1)),
			...APART,
		})),
		props: ({ right, phase }) => [
			...place(PHONE, right, { angle: -22 }),
			...place(sittingBaby(phase, 62, 2), [-26, 99], { angle: 12, scale: 1.1 }),
		],
	},
	photographPet: {
		...POSED,
		jaw: 3,
		phrase: 'kneeling to photograph the pet, who poses',
		onFeet: true,
		waist: 0,
		motion: toAndFro(by => ({
			...trunk([0, 48], 8, by(8, 16), by(8, 14)),
			leftArm: handAt([by(44, 49), by(90, 85)], DOWN, aimed(130, 0.55, 1)),
			rightArm: handAt([by(41, 46), by(87, 82)], [-0.6, -1], aimed(130, 0.55, 1)),
			...ON_ONE_KNEE,
		})),
		props: ({ person, phase, left }) => [
			...place(PHONE, left, { angle: -14, scale: 1.15 }),
			...place(
				sittingPet(person.pet, phase, { gaze: 16 + 6 * wave(phase), wags: 4, paw: 0.6 + 0.2 * wave(phase) }),
				PET_AT,
				{ mirrored: true },
			),
		],
		collar: ({ person }) => sittingCollar(person, PET_AT),
	},
} satisfies Record<string, Action>;
