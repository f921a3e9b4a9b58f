import { wave } from '../curves';
import { type Arm, arm, flung, leg, pinned, planted, type Pose, swung } from '../pose';
import type { Vec } from '../space';

export const ALWAYS = [0, 1] as const;

export const HANGING = arm([8, -50.5, 4]);
/** On the hip or in a pocket, as suits the person. */
export const FREE_HAND: Arm = { ...HANGING, idle: true };
export const IN_POCKET = arm([15, -3, 2], { from: 'hips', elbow: [0.8, 0, -0.8], pocketed: true });
export const PALM_DOWN: Partial<Arm> = { palm: [0, -1, 0], fingers: [-0.1, 0, 1] };
export const HOLDING = { curl: 0.66, spread: 0, roll: 0 };
export const FIST = { curl: 1, spread: 0 };
export const OPEN = { curl: 0.1, spread: 0.8 };

/** Weight on one leg, hips tilted against the shoulders: nobody stands symmetrically. */
export const STANDING: Pose = {
	root: [3, 95, 0],
	hips: [1, -4, 0],
	chest: [-3, 3, 0],
	head: [-4, 0, 0],
	leftArm: HANGING,
	rightArm: HANGING,
	leftLeg: planted(9, -3, 0, { toeOut: 14 }),
	rightLeg: planted(17, 13, -6, { toeOut: 26 }),
};

export const IN_PROFILE = { seconds: 2.4, yaw: 90, calm: ALWAYS } as const;
export const GRIP: Partial<Arm> = { curl: 0.62, spread: 0.1, roll: 0 };
/** Seen edge on, so that finger and thumb show. */
export const PINCH: Partial<Arm> = { curl: 0.5, spread: 0.1, roll: 80, flex: 12 };
export const CUPPED: Partial<Arm> = { curl: 0.16, palm: [0, 1, 0], fingers: [0, 0, 1] };

/** For a profile, with the weight on the front foot. */
export const AT_EASE: Pose = {
	...STANDING,
	root: [0, 95, 0],
	hips: [1, 0, 0],
	chest: [0, 2, 0],
	leftArm: FREE_HAND,
	leftLeg: planted(9, -22, -24, { idle: true }),
	rightLeg: planted(9, 3),
};

// For someone who faces right with the body opened to the camera: the left side is behind, and the right in front.
export const BACK_HAND_ON_HIP = arm([17, 14, -4], {
	from: 'hips',
	elbow: [0.4, 0.1, -1],
	palm: [-0.5, -0.3, 0.6],
	fingers: [0.2, -0.6, 0.8],
});
export const FRONT_HAND_ON_HIP = arm([18, 14, 2], {
	from: 'hips',
	elbow: [0.3, 0.1, 1],
	palm: [-0.5, -0.3, -0.6],
	fingers: [0.2, -0.6, -0.8],
});
// High enough in the pocket for light to show inside the elbow.
export const BACK_HAND_IN_POCKET = arm([15, 1, -3], { from: 'hips', elbow: [0.3, 0, -1], pocketed: true });
export const FRONT_HAND_IN_POCKET = arm([15, -1, 3], { from: 'hips', elbow: [0.3, 0, 1], pocketed: true });
export const BACK_ARM_LOOSE = swung(-22, 8, 4, { roll: 10, curl: 0.5 });
/** Round the waist, where it leaves the line of the back clear. */
export const BACK_ARM_FOLDED = arm([-4, 19, 8], { from: 'hips', elbow: [1, -0.6, 0], pocketed: true });
export const FRONT_ARM_LOOSE = swung(10, 42, 4, { roll: 10, curl: 0.4 });
/** Holds a collar or a lapel, with the elbow clear of the chest. */
export const AT_THE_COLLAR = flung(38, 186, 236, 1, { curl: 0.3, spread: 0.1 });
export const POINTED_TOE = { leftLeg: planted(5, -7), rightLeg: planted(5, 31, -26) };
export const ON_THE_BACK_TOE = { leftLeg: planted(5, -33, -40), rightLeg: planted(5, 0) };
export const KNEE_EASED = { leftLeg: planted(6, -12), rightLeg: planted(6, 17, -9) };
export const CROSSED = { leftLeg: planted(5, 0), rightLeg: planted(5, -24, -62) };
export const APART = { leftLeg: planted(6, -21, 0, { toeOut: 70, knee: [1, 0, 0.2] }), rightLeg: planted(6, 21) };
export const WEIGHT_FORWARD = {
	leftLeg: planted(6, -30, -22, { toeOut: 40, knee: [0.6, 0, 0.6] }),
	rightLeg: planted(5, 7),
};
/** As high as the legs allow. */
export const TALL: Vec = [0, 100, 0];
export const POSED = { seconds: 2.4, yaw: 90, calm: ALWAYS } as const;

/** An arm held ahead by the swing of its bones. From 45 degrees the elbow is clear of the chest. */
export function ahead(upper: number, lower: number, hand: Partial<Arm> = GRIP): Arm {
	return swung(upper, lower, -4, hand);
}

/** A wrist at a spot of the profile view. */
export function wristAt(x: number, y: number, hand: Partial<Arm> = GRIP): Arm {
	return pinned([11, y, x], { elbow: [0.2, -1, -0.2], ...hand });
}

/** Feet apart and weight between them. */
export const BRACED: Pose = {
	...STANDING,
	root: [0, 95, 0],
	hips: [0, 0, 0],
	chest: [-3, 0, 0],
	leftLeg: planted(20, 0, 0, { toeOut: 24, knee: [0.4, 0, 1] }),
	rightLeg: planted(20, 0, 0, { toeOut: 24, knee: [0.4, 0, 1] }),
};

export const SEATED: Pose = {
	root: [0, 54, 0],
	hips: [-2, 0, 0],
	chest: [8, 0, 0],
	head: [8, 0, 0],
	leftArm: pinned([12, 80, 38], { roll: 85 }),
	rightArm: pinned([12, 80, 42], { roll: 85 }),
	leftLeg: planted(11, 54, 0, { knee: [0.1, 1, 0.6] }),
	rightLeg: planted(11, 22, -24, { knee: [0.1, 1, 1] }),
};

export const KNEELING: Pose = {
	...STANDING,
	root: [0, 47, 0],
	hips: [8, 0, 0],
	chest: [18, 0, 0],
	head: [12, 0, 0],
	leftLeg: planted(12, 40, 0, { knee: [0.1, 1, 1] }),
	rightLeg: leg([10, 16, -44], -82, { knee: [0, -1, 1] }),
};

/** Fingers that rise and fall `taps` times in a loop. */
export function typing(hand: Arm, phase: number, taps: number, delay: number): Arm {
	const tap = wave(phase, taps, delay) * (0.7 + 0.3 * wave(phase, 2, delay));
	const [out, up, ahead] = hand.at;
	return {
		...hand,
		at: [out, up + 0.8 + tap * 0.7, ahead + wave(phase, 2, delay)],
		flex: tap * -9 - 4,
		curl: 0.34 - tap * 0.08,
	};
}

/** On a high stool. */
export const PERCHED: Pose = {
	...SEATED,
	root: [0, 80, 0],
	hips: [-4, 0, 0],
	leftArm: wristAt(20, 90, PALM_DOWN),
	leftLeg: leg([10, 36, 18], -14, { knee: [0, 1, 1] }),
	rightLeg: leg([10, 22, 34], -30, { knee: [0, 1, 1] }),
};
