import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import { type Arm, arm, flung, keyed, layered, leg, opened, pinned, planted, type Pose, toAndFro } from '../pose';
import { plankBench } from '../props/street';
import { GLOVE } from '../props/gloves';
import { BARBELL, DUMBBELL } from '../props/things';
import { backpack, inLineWithHand } from '../props/worn';
import { asArticle, bend, between, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { add, cos, sin } from '../space';
import { ATTITUDES } from './attitudes';
import {
	ALWAYS,
	AT_EASE,
	BRACED,
	FIST,
	FRONT_HAND_ON_HIP,
	HANGING,
	IN_PROFILE,
	OPEN,
	POSED,
	STANDING,
	TALL,
} from './poses';

// One glove is by the chin and the other well ahead, so that there is always light between them.
const GUARD = arm([-5, -4, 21], { ...FIST, elbow: [0.2, -1, 0] });
const LEADING = arm([-5, -1, 40], { ...FIST, elbow: [0.2, -1, 0] });
/** The front glove comes back to the ribs while the other passes over it. */
const DROPPED = arm([-5, -26, 22], { ...FIST, elbow: [0.2, -1, -0.4] });
const PUNCH = arm([-9, 8, 51], { ...FIST, roll: 80, elbow: [0.6, -1, 0] });
const STANCE: Pose = {
	root: [0, 84, 0],
	hips: [9, 0, -24],
	chest: [15, 0, -26],
	head: [12, 0, 0],
	leftArm: LEADING,
	rightArm: GUARD,
	leftLeg: planted(9, 33, 0, { toeOut: -8 }),
	rightLeg: planted(13, -42, -28, { toeOut: 18 }),
};
const JAB: Partial<Pose> = { root: [0, 84, 6], chest: [18, 0, -44], leftArm: PUNCH };
const CROSS: Partial<Pose> = {
	root: [0, 82, 10],
	hips: [16, 0, 12],
	chest: [24, 0, 36],
	leftArm: DROPPED,
	rightArm: PUNCH,
	rightLeg: planted(13, -42, -54, { toeOut: 18 }),
};
/** Each punch is held at full stretch for a few frames, or it would never be seen. */
export const ONE_TWO = layered(
	keyed(
		STANCE,
		[0, {}],
		[0.06, { root: [0, 83, -2] }],
		[0.16, JAB],
		[0.23, JAB],
		[0.33, { root: [0, 83, 7], leftArm: DROPPED }],
		[0.45, CROSS],
		[0.6, CROSS],
		[0.72, { leftArm: DROPPED }],
		[0.82, { root: [0, 81, -1] }],
		[0.91, { root: [0, 78, -3], chest: [22, 0, -26], head: [16, 0, 0] }],
	),
	(phase, { root }) => ({ root: add(root, [0, wave(phase, 3), 0]) }),
);
const bagSwing = track([0, -1], [0.18, 0], [0.27, 2.4], [0.41, 0.6], [0.55, 6], [0.82, -1.6]);

const BAG_HOOK: Spot = [109, 204];
const BAG_STAND = [
	line(2, [154, 2], ...bend([154, 176], [154, 206], [126, 206]), [106, 206]),
	line(2, [104, 2], [160, 2]),
	line(1.2, [154, 34], [130, 2]),
];
const PUNCH_BAG = [
	line(0.7, [0, 0], [0, -14]),
	line(0.6, [-14, -34], [0, -14], [14, -34]),
	slab(-17, -130, 17, -32, 7),
];
const BAG_SEAMS = [-44, -118].map(y => line(0.5, ...bend([-16, y], [0, y - 3], [16, y])));

function swingingBag(part: Shape[], { phase }: Moment): Shape[] {
	return place(part, BAG_HOOK, { angle: bagSwing(phase) });
}

export function gloves(moment: Moment) {
	return [...inLineWithHand(moment, 'left', GLOVE), ...inLineWithHand(moment, 'right', GLOVE)];
}

function mat({ person }: Moment) {
	return person.article === 'mat' ? asArticle('mat', [slab(-76, 0, 76, 2.6), line(4.6, [76, 4.6])]) : [];
}

function pressing(up: number): Partial<Pose> {
	const grip = arm([15, up, 6], { curl: 0.9, roll: 85, elbow: [1, -1, 0.3] });
	return { leftArm: grip, rightArm: grip };
}

const curlAngle = track([0, 10], [0.28, 142], [0.38, 144], [0.76, 10]);

/** The elbow stays by the ribs while the forearm swings up and outwards. */
function curling(phase: number): Arm {
	const angle = curlAngle(phase);
	return arm([11 + 16 * sin(angle), -26.5 - 24 * cos(angle), 16 * sin(angle)], { curl: 0.95, elbow: [0, -1, -1] });
}

const OVERHEAD = { ...OPEN, spread: 0.2, elbow: [1, 0, -0.2], roll: 0 } as const;
const PALMS_TOGETHER = arm([3, 31, 0], {
	...OVERHEAD,
	from: 'head',
	curl: 0,
	palm: [-1, 0, 0],
	fingers: [-0.12, 1, 0],
});
const AT_HEART = arm([-11, -10, 21], {
	curl: 0,
	spread: 0,
	elbow: [0.4, -1, 0],
	palm: [-1, 0, 0],
	fingers: [0, 1, 0.3],
});
const LEVEL = arm([51.5, 2, 0], { curl: 0.06, spread: 0.1, palm: [0, -1, 0], elbow: [0, -0.2, -1] });
const tug = track([0, 0], [0.2, 0], [0.42, 1], [0.55, 1], [0.75, 0]);

export const TRAINING = {
	laceUp: {
		phrase: 'lacing up, one foot on a bench',
		onFeet: true,
		seconds: 2,
		yaw: 90,
		waist: 42,
		motion: phase => ({
			root: [0, 92, 0],
			hips: [36, 0, 0],
			chest: [68 - 7 * tug(phase), 0, 0],
			head: [52 - 14 * tug(phase + 0.04), 0, 0],
			leftArm: pinned([-2, 68 + 11 * tug(phase - 0.03) + wave(phase, 4), 52 - 6 * tug(phase)], { curl: 0.65 }),
			rightArm: pinned([14, 68 + 13 * tug(phase) - wave(phase, 4), 58 + 7 * tug(phase)], { curl: 0.65 }),
			leftLeg: planted(9, -10),
			rightLeg: leg([9, 54, 42], 0, { knee: [0, 1, 1] }),
		}),
		rest: [88, 44.5],
		props: ({ left, right }) => [...plankBench(28, 104), line(0.35, left, [51, 53], right)],
	},
	press: {
		phrase: 'pressing a barbell overhead',
		seconds: 2.4,
		yaw: 0,
		motion: layered(
			keyed(
				BRACED,
				[0, pressing(4)],
				[0.14, { ...pressing(3), root: [0, 83, -4], hips: [8, 0, 0] }],
				[0.4, { ...pressing(49), head: [-6, 0, 0] }],
				[0.62, pressing(49.5)],
				[0.9, { ...pressing(4), root: [0, 90, 0] }],
			),
			(_, { rightArm, head }) => ({ leftArm: rightArm, head: add(head, [-6, 0, 58]) }),
		),
		props: ({ left, right }) => place(BARBELL, between(left, right, 0.5)),
	},
	curl: {
		phrase: 'curling dumbbells',
		seconds: 2.4,
		yaw: 12,
		waist: 80,
		motion: phase => ({
			...BRACED,
			root: [wave(phase), 93.5, 0],
			chest: [-3, -2 * wave(phase, 1, 0.05), 0],
			head: [8, 0, -55 * wave(phase, 1, 0.05)],
			leftArm: curling(phase + 0.5),
			rightArm: curling(phase),
		}),
		props: ({ left, right }) => [...place(DUMBBELL, left, { angle: 6 }), ...place(DUMBBELL, right, { angle: -6 })],
	},
	punchBag: {
		phrase: 'working a punch bag in gloves',
		setting: 'indoors',
		seconds: 1.6,
		yaw: 90,
		waist: 78,
		motion: ONE_TWO,
		props: moment => [...gloves(moment), ...BAG_STAND, ...swingingBag(PUNCH_BAG, moment)],
		cutOut: moment => swingingBag(BAG_SEAMS, moment),
	},
	shadowBox: { phrase: 'shadow boxing in gloves', seconds: 1.6, yaw: 80, waist: 82, motion: ONE_TWO, props: gloves },
	guardUp: {
		phrase: 'on guard behind the gloves, light on the feet',
		seconds: 1.6,
		yaw: 90,
		waist: 82,
		motion: phase => ({
			...STANCE,
			root: [0, 85 + 1.4 * wave(phase, 3), 2 * wave(phase)],
			chest: [13 + 4 * wave(phase, 1, 0.1), 0, -26],
			leftArm: { ...LEADING, at: add(LEADING.at, [0, 2 + 3 * wave(phase, 2), 1]) },
			rightArm: { ...GUARD, at: add(GUARD.at, [0, 2, 4]) },
		}),
		props: gloves,
	},
	champion: { ...ATTITUDES.armsUp, phrase: 'gloves raised like a champion', props: gloves },
	quadStretch: {
		...POSED,
		phrase: 'stretching a leg before setting off',
		onFeet: true,
		motion: toAndFro(by => ({
			root: TALL,
			hips: opened(by(10, 15), 10),
			chest: opened(by(-4, -1), 34),
			head: [-8, 0, 0],
			leftArm: pinned([6, by(95, 98), -32], { curl: 0.6, elbow: [0.2, 0, -1] }),
			rightArm: FRONT_HAND_ON_HIP,
			leftLeg: leg([5, by(86, 90), -33], -170, { knee: [0, -1, 0.3] }),
			rightLeg: planted(5, 2),
		})),
	},
	dancerPose: {
		...POSED,
		phrase: 'balancing in a yoga dancer’s pose',
		onFeet: true,
		props: mat,
		motion: toAndFro(by => ({
			root: TALL,
			hips: opened(by(48, 54), 0),
			chest: opened(by(14, 20), 20),
			head: [-8, 0, 0],
			leftArm: pinned([6, by(131, 135), -32], { curl: 0.6, elbow: [0.2, 1, 0] }),
			rightArm: flung(by(118, 124), by(124, 130), by(118, 128), -1),
			leftLeg: leg([5, by(122, 126), -42], -230, { knee: [0, -0.6, -1] }),
			rightLeg: planted(5, 4),
		})),
	},
	palmsTogether: {
		...IN_PROFILE,
		phrase: 'taking a slow breath, palms together',
		motion: keyed(
			{ ...AT_EASE, leftArm: AT_HEART, rightArm: AT_HEART },
			[0, { head: [10, 0, 0], chest: [2, 0, 0] }],
			[0.5, { head: [-14, 0, 0], chest: [-3, 0, 0] }],
		),
	},
	treePose: {
		phrase: 'balancing in a yoga tree pose',
		onFeet: true,
		props: mat,
		seconds: 4,
		yaw: 0,
		calm: ALWAYS,
		motion: phase => ({
			root: [4 + 0.7 * wave(phase), 95, 0],
			hips: [0, 3, 0],
			chest: [-3, -1.8 * wave(phase, 1, 0.1), 0],
			head: [-4, -wave(phase, 1, 0.2), 0],
			leftArm: { ...PALMS_TOGETHER, at: [3.4, 27 + 4 * wave(phase), 0] },
			rightArm: { ...PALMS_TOGETHER, at: [3.4, 27 + 4 * wave(phase), 0] },
			leftLeg: planted(4, 0, 0, { toeOut: 16 }),
			rightLeg: leg([4, 60, 3], -75, { knee: [1, 0, 0.15], toeOut: 80 }),
		}),
	},
	warrior: {
		phrase: 'holding a yoga warrior pose',
		onFeet: true,
		props: mat,
		seconds: 4,
		yaw: 0,
		calm: ALWAYS,
		waist: 68,
		motion: keyed(
			{
				...BRACED,
				head: [-2, 0, 84],
				leftArm: LEVEL,
				rightArm: LEVEL,
				leftLeg: planted(52, 0, 0, { toeOut: 88, knee: [1, 0.4, 0] }),
				rightLeg: planted(56, 0, 0, { toeOut: 25, knee: [0.2, 0.4, 1] }),
			},
			[0, { root: [3, 76, 0], hips: [0, -4, 0] }],
			[
				0.5,
				{
					root: [10, 69, 0],
					hips: [0, -5, 0],
					chest: [-3, -7, 0],
					head: [-12, 0, 84],
					leftArm: { ...LEVEL, at: [49, 16, 0] },
					rightArm: { ...LEVEL, at: [50, -11, 0] },
				},
			],
		),
	},
	summit: {
		phrase: 'standing on a summit with a backpack, looking out',
		onFeet: true,
		setting: 'outdoors',
		seconds: 3.2,
		yaw: 82,
		wind: 0.55,
		motion: keyed(
			{
				...STANDING,
				leftArm: pinned([16, 122, 38], { curl: 0.95, roll: 0 }),
				rightArm: HANGING,
				leftLeg: leg([9, 35, 36], 0, { knee: [0, 1, 1] }),
				rightLeg: planted(10, -12),
			},
			[0, { root: [0, 95, 0], chest: [2, 0, 0], head: [-4, 0, 8] }],
			[0.5, { root: [0, 95, 3], chest: [-4, 0, 0], head: [-14, 0, -6] }],
		),
		props: moment => [
			...backpack(moment),
			line(0.9, between(moment.left, [74, 12], -0.07), [74, 12]),
			polygon(
				[12, 0],
				[20, 15],
				[28, 26],
				[58, 26.5],
				[66, 18],
				[74, 12],
				[79, 15],
				[78, 22],
				[85, 30],
				[110, 30],
				[114, 24],
				[115, 14],
				[123, 9],
				[126, 0],
			),
		],
		rest: [98, 30],
	},
} satisfies Record<string, Action>;
