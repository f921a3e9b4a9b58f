import type { Random } from '../../random';
import type { Action } from './action';
import {
	BACK_ARM_FOLDED,
	BACK_ARM_LOOSE,
	BACK_HAND_IN_POCKET,
	CROSSED,
	KNEE_EASED,
	ON_THE_BACK_TOE,
	WEIGHT_FORWARD,
} from './actions/poses';
import { wave } from './curves';
import { type Arm, layered, type Leg, type Motion, opened, planted, type Pose } from './pose';
import { add, sin } from './space';
import type { Gender, Person, Top } from './types';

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

// A hand on the hip is a shop dummy's pose, and its elbow takes room from the face.
const folded = () => BACK_ARM_FOLDED;
const inPocket = () => BACK_HAND_IN_POCKET;
const loose = (sway: number): Arm => ({ ...BACK_ARM_LOOSE, at: add(BACK_ARM_LOOSE.at, [0, 0, 1.5 * sway]) });

const STANCES: Record<Gender, Stance[]> = {
	woman: [
		{ freeArm: folded, hips: 5, chest: -6, open: 10, ...CROSSED },
		{ freeArm: loose, hips: 7, chest: -5, open: 26, ...ON_THE_BACK_TOE },
		{ freeArm: folded, hips: -4, chest: -2, open: 10, ...KNEE_EASED },
		{ freeArm: inPocket, hips: 3, chest: -4, open: 34, ...KNEE_EASED },
	],
	man: [
		{ freeArm: folded, hips: -5, chest: 0, open: 12, ...KNEE_EASED },
		{ freeArm: folded, hips: -4, chest: 1, open: 10, ...CROSSED },
		{ freeArm: inPocket, hips: 2, chest: -3, open: 36, ...WEIGHT_FORWARD },
	],
};
/** No light shows inside these sleeves, so an arm behind the back would only fatten it. */
const BULKY: Top[] = ['hoodie', 'robe', 'coat'];
const SLOUCH: Stance = {
	freeArm: inPocket,
	hips: -6,
	chest: 7,
	open: 0,
	leftLeg: planted(9, -24, -30),
	rightLeg: planted(9, 8),
};

/** The life before weighs on whatever is being done: the back rounds and the head hangs. */
function weary(_: number, { hips, chest, head }: Pose): Partial<Pose> {
	return { hips: add(hips, [-4, 0, 0]), chest: add(chest, [7, 0, 0]), head: add(head, [9, 0, 0]) };
}

/** Gives idle limbs somewhere to be, and the body a curve and a slow shift of weight to go with them. */
export function inStance(
	{ motion, manly = motion, today }: Pick<Action, 'motion' | 'manly' | 'today'>,
	{ gender, out }: Person,
	random: Random,
): Motion {
	const suitable = STANCES[gender].filter(({ freeArm }) => freeArm === folded || !BULKY.includes(out.top));
	const { freeArm, hips, chest, open, leftLeg, rightLeg } = today ? SLOUCH : random.pick(suitable);
	const own = gender === 'man' ? manly : motion;
	return layered(today ? layered(own, weary) : own, (phase, pose) => {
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
			leftLeg,
			rightLeg,
		};
	});
}
