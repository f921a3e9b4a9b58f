// Out with friends. Nobody drinks, as the product may be alcohol.
import type { Action, Moment } from '../action';
import type { Performance } from '../body/actor';
import { wave } from '../curves';
import { walking } from '../gaits';
import { flung, layered, type Motion, opened, planted, toAndFro } from '../pose';
import { guest } from '../props/companions';
import { HAMPER } from '../props/outdoors';
import { asArticle, place, type Shape, slab } from '../shapes';
import { DANCE } from './highSpirits';
import {
	BACK_ARM_FOLDED,
	BACK_ARM_LOOSE,
	BACK_HAND_IN_POCKET,
	FREE_HAND,
	FRONT_HAND_ON_HIP,
	ON_THE_BACK_TOE,
	POINTED_TOE,
	POSED,
} from './poses';
import { aimed, BACK, DOWN, footAt, handAt, trunk } from './sideOn';
import { supporting } from './supporting';

const TOGETHER = { ...POSED, company: true, jaw: 7 } as const;

interface Mark extends Partial<Performance> {
	motion: Motion;
	x: number;
	/** Faces left. */
	mirrored?: boolean;
	scale?: number;
	/** How far behind the buyer they are in the loop. */
	late?: number;
}

function friends(...marks: Mark[]) {
	return ({ person, phase }: Moment): Shape[] =>
		marks.flatMap(({ x, mirrored, scale, late = 0.1, ...performance }, which) =>
			place(guest(person, which, { ...TOGETHER, ...performance }, phase - late).shapes, [x, 0], {
				mirrored,
				scale,
			}),
		);
}

const KNEELING_FRIEND = toAndFro(by => ({
	...trunk([0, 29], -4, by(8, -6), by(6, -20)),
	leftArm: handAt([24, 33], BACK, aimed(70)),
	rightArm: handAt([by(34, 30), by(58, 68)], DOWN, aimed(by(104, 130), 0.2, 1)),
	leftLeg: footAt([-6, 9], -152, [1, -0.2]),
	rightLeg: footAt([-3, 9], -152, [1, -0.2]),
}));
const picnicFriend = friends({ motion: KNEELING_FRIEND, x: 133, mirrored: true });

const DELIGHTED = toAndFro(by => ({
	...trunk([by(0, 4), 100], 8, by(0, -8), by(-4, -18), 30),
	leftArm: BACK_ARM_LOOSE,
	rightArm: flung(by(24, 32), by(92, 108), by(100, 120), 1),
	leftLeg: planted(5, -36, by(-36, -54)),
	rightLeg: planted(5, 18),
}));

const PACE = 0.8;
const STROLL = { seconds: 1.2, wind: 0.4, calm: undefined };

/** A shorter friend takes a longer step for their size, and so keeps up. */
function strolling(scale: number, changes: Parameters<typeof layered>[1]) {
	return { ...STROLL, scale, motion: layered(walking(PACE / scale).motion, changes) };
}

/** The hand is out of sight, behind the next person. */
const roundAWaist = (x: number) => handAt([x, 112], DOWN, { elbow: [1, -0.2, 0], pocketed: true });
const TAKING_THE_SELFIE = toAndFro(by => ({
	...trunk([0, 100], -2, by(-5, -7), by(-10, -16), 50),
	leftArm: BACK_ARM_FOLDED,
	rightArm: flung(by(100, 106), by(134, 140), 150, 1, { curl: 0.6 }),
	...POINTED_TOE,
}));
const CHEERING = toAndFro(by => ({
	...trunk([0, 100], 4, by(5, 8), by(-2, -12), 50),
	leftArm: flung(by(228, 220), by(190, 198), by(190, 208), -1, { spread: 1, curl: 0.1 }),
	rightArm: BACK_ARM_FOLDED,
	...ON_THE_BACK_TOE,
}));
const SELFIE_PHONE = asArticle('phone', [slab(-4.2, -1, 4.2, 16, 1.6)]);

const HANDS_UP = layered(DANCE.motion, phase => ({
	leftArm: flung(216, 184 + 14 * wave(phase), 184 + 24 * wave(phase, 1, 0.1), -1),
	rightArm: flung(136, 176 + 14 * wave(phase), 176 + 24 * wave(phase, 1, 0.1), 1),
}));

const ONE_ARM_UP = layered(DANCE.motion, () => ({ rightArm: FRONT_HAND_ON_HIP }));
const TWO_STEP = layered(DANCE.manly, phase => ({
	leftArm: BACK_HAND_IN_POCKET,
	rightArm: flung(24, 140 + 14 * wave(phase, 2), 150, 1, { curl: 0.5 }),
}));
const JOINING_IN = { ...DANCE, motion: ONE_ARM_UP, manly: TWO_STEP };

export const WITH_FRIENDS = {
	picnic: {
		...TOGETHER,
		phrase: 'laughing with a friend on a picnic blanket',
		onFeet: true,
		setting: 'outdoors',
		seconds: 3.2,
		waist: 0,
		motion: toAndFro(by => ({
			...trunk([-12, 11], -22, by(-10, -18), by(0, -22), 30),
			leftArm: handAt([-42, 5], BACK, aimed(-86, 0.1, 1)),
			rightArm: handAt([22, 54], DOWN, aimed(by(60, 84))),
			leftLeg: footAt([22, 9], 0, [0, 1]),
			rightLeg: footAt([36, 9], 0, [0, 1]),
		})),
		props: moment => [...picnicFriend(moment), slab(-56, 0, 162, 1.6), ...place(HAMPER, [76, 0], { scale: 0.85 })],
	},
	meetFriend: {
		...TOGETHER,
		phrase: 'waving to a friend, who turns in delight',
		calm: undefined,
		motion: toAndFro((by, phase) => ({
			...trunk([by(0, 4), 100], 9, by(3, -2), by(-2, -9), 40),
			leftArm: FREE_HAND,
			rightArm: flung(62, 158 + 12 * wave(phase, 3), 164 + 22 * wave(phase, 3, 0.1), -1, {
				spread: 1,
				curl: 0.05,
				palm: [-1, 0, 0.2],
			}),
			leftLeg: planted(5, -30, by(-30, -48)),
			rightLeg: planted(5, 16),
		})),
		props: friends({ motion: DELIGHTED, x: 118, mirrored: true, scale: 0.96 }),
	},
	walkWithFriends: {
		...TOGETHER,
		...strolling(1, (phase, { chest }) => ({
			chest: opened(-6, 24 + chest[2]),
			head: [-14 + 3 * wave(phase), 0, 0],
			leftArm: FREE_HAND,
		})),
		phrase: 'walking and laughing with two friends',
		waist: 86,
		stride: walking(PACE).stride,
		props: friends(
			{ ...strolling(0.95, phase => ({ head: [-16 + 4 * wave(phase, 2), 0, 0] })), x: -66, late: 0.3 },
			{
				...strolling(0.98, () => ({ chest: opened(-4, 48), head: [-4, 0, 160], leftArm: BACK_HAND_IN_POCKET })),
				x: 66,
				late: 0.62,
			},
		),
	},
	groupPhoto: {
		...TOGETHER,
		phrase: 'in the middle of a selfie, an arm round each of two friends',
		motion: toAndFro(by => ({
			...trunk([by(-1, 1), 100], 2, by(0, -3), by(-6, -16), 76),
			leftArm: roundAWaist(-36),
			rightArm: roundAWaist(36),
			leftLeg: planted(5, -9),
			rightLeg: planted(5, 9, -12),
		})),
		props: moment => [
			...supporting(moment, { which: 1, motion: CHEERING, x: -46, scale: 0.94, late: 0.25 }),
			...supporting(moment, {
				which: 0,
				motion: TAKING_THE_SELFIE,
				x: 47,
				scale: 0.96,
				brings: ({ right }) => place(SELFIE_PHONE, right, { angle: 18 }),
			}),
		],
	},
	danceWithFriends: {
		...DANCE,
		phrase: 'dancing with two friends',
		company: true,
		jaw: 7,
		motion: HANDS_UP,
		manly: HANDS_UP,
		props: friends(
			{ ...JOINING_IN, x: 78, mirrored: true, scale: 0.96, late: 0.5 },
			{ ...JOINING_IN, x: -80, scale: 0.93, late: 0.15 },
		),
	},
} satisfies Record<string, Action>;
