import type { Random } from '../../random';
import type { Action } from './action';
import {
	APART,
	BACK_ARM_LOOSE,
	BACK_HAND_IN_POCKET,
	BACK_HAND_ON_HIP,
	CROSSED,
	ON_THE_BACK_TOE,
	POINTED_TOE,
	WEIGHT_FORWARD,
} from './actions/poses';
import { wave } from './curves';
import { type Arm, layered, type Leg, type Motion, opened, planted } from './pose';
import { add, sin } from './space';
import type { Gender, Person } from './types';

/** A way of standing for someone who faces right. Leans are in degrees forward, as the picture shows them. */
interface Stance {
	freeArm: (sway: number) => Arm;
	hips: number;
	chest: number;
	/** How far the body opens to the camera, which shows the waist and the gap inside the elbow. */
	open: number;
	leftLeg: Leg;
	rightLeg: Leg;
}

const onHip = () => BACK_HAND_ON_HIP;
const inPocket = () => BACK_HAND_IN_POCKET;
const loose = (sway: number): Arm => ({ ...BACK_ARM_LOOSE, at: add(BACK_ARM_LOOSE.at, [0, 0, 1.5 * sway]) });

const STANCES: Record<Gender, Stance[]> = {
	woman: [
		{ freeArm: onHip, hips: 11, chest: -8, open: 42, ...POINTED_TOE },
		{ freeArm: onHip, hips: 11, chest: -9, open: 38, ...CROSSED },
		{ freeArm: loose, hips: 12, chest: -9, open: 34, ...ON_THE_BACK_TOE },
		{ freeArm: loose, hips: 11, chest: -8, open: 40, ...POINTED_TOE },
		{ freeArm: onHip, hips: 10, chest: -7, open: 44, ...ON_THE_BACK_TOE },
		{ freeArm: inPocket, hips: 6, chest: -7, open: 44, ...ON_THE_BACK_TOE },
	],
	man: [
		{ freeArm: inPocket, hips: 0, chest: -3, open: 44, ...APART },
		{ freeArm: inPocket, hips: -4, chest: 0, open: 36, ...CROSSED },
		{ freeArm: onHip, hips: 4, chest: -6, open: 40, ...WEIGHT_FORWARD },
		{ freeArm: inPocket, hips: 5, chest: -6, open: 36, ...ON_THE_BACK_TOE },
	],
};
const SLOUCH: Stance = {
	freeArm: inPocket,
	hips: -9,
	chest: 9,
	open: 0,
	leftLeg: planted(9, -24, -30),
	rightLeg: planted(9, 8),
};

/** Gives idle limbs somewhere to be, and the body a curve and a slow shift of weight to go with them. */
export function inStance(
	{ motion, manly = motion, today }: Pick<Action, 'motion' | 'manly' | 'today'>,
	{ gender }: Person,
	random: Random,
): Motion {
	const { freeArm, hips, chest, open, leftLeg, rightLeg } = today ? SLOUCH : random.pick(STANCES[gender]);
	return layered(gender === 'man' ? manly : motion, (phase, pose) => {
		const { leftArm, rightArm } = pose;
		if (!pose.leftLeg.idle) {
			return leftArm.idle ? { leftArm: gender === 'woman' ? loose(wave(phase)) : inPocket() } : {};
		}
		const twist = leftArm.idle ? open : 0;
		// The turn brings the busy shoulder forward, and its hand stays where it was.
		const drawnIn = rightArm.from === 'shoulder' ? -13 * sin(twist) : 0;
		return {
			root: add(pose.root, [0, 0, 1.4 * wave(phase)]),
			hips: opened(pose.hips[0] + hips - 1.5 * wave(phase), twist),
			chest: opened(pose.chest[0] + chest, twist),
			leftArm: leftArm.idle ? freeArm(wave(phase, 1, 0.2)) : leftArm,
			rightArm: { ...rightArm, at: add(rightArm.at, [0, 0, drawnIn]) },
			// Seen square on from the side, a pointed toe is only a bent knee.
			...(twist === 0 && rightLeg === POINTED_TOE.rightLeg ? ON_THE_BACK_TOE : { leftLeg, rightLeg }),
		};
	});
}
