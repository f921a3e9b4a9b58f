// Out with friends. Nobody drinks, as the product may be alcohol.
import type { Action, Moment } from '../action';
import type { Performance } from '../body/actor';
import { wave } from '../curves';
import { walking } from '../gaits';
import { flung, layered, type Motion, opened, planted, toAndFro } from '../pose';
import { nthFriend } from '../props/friends';
import { HAMPER, tuft } from '../props/outdoors';
import { asArticle, line, place, type Shape, slab } from '../shapes';
import { DANCE } from './highSpirits';
import { APART, BACK_HAND_IN_POCKET, CROSSED, FREE_HAND, FRONT_HAND_IN_POCKET, ON_THE_BACK_TOE, POSED } from './poses';
import { aimed, BACK, DOWN, footAt, handAt, trunk } from './sideOn';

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
			place(nthFriend(person, which, { ...TOGETHER, ...performance }, phase - late).shapes, [x, 0], {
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
const picnicFriend = friends({ motion: KNEELING_FRIEND, x: 136, mirrored: true });

const DELIGHTED = toAndFro(by => ({
	...trunk([by(0, 4), 100], 6, by(-4, -10), by(-4, -16), 40),
	leftArm: flung(by(-36, -50), by(-56, -84), by(-76, -110), 1),
	rightArm: flung(by(52, 64), by(104, 124), by(110, 136), 1),
	...ON_THE_BACK_TOE,
}));

const PACE = 0.8;
const STROLL = { seconds: 1.2, wind: 0.4, calm: undefined };

/** A shorter friend takes a longer step for their size, and so keeps up. */
function strolling(scale: number, changes: Parameters<typeof layered>[1]) {
	return { ...STROLL, scale, motion: layered(walking(PACE / scale).motion, changes) };
}

const LEANING_IN = toAndFro(by => ({
	...trunk([0, 100], 8, by(12, 15), by(0, -10), 44),
	leftArm: flung(by(226, 216), by(186, 196), by(180, 200), -1, { spread: 1, curl: 0.1 }),
	rightArm: flung(62, 84, 70, -1),
	...APART,
}));
const STOOPING_IN = toAndFro(by => ({
	...trunk([0, 86], 24, by(22, 26), by(-6, -14), 30),
	leftArm: BACK_HAND_IN_POCKET,
	rightArm: handAt([24, 74], BACK, aimed(40)),
	leftLeg: planted(6, -12),
	rightLeg: planted(6, 16),
}));

export const WITH_FRIENDS = {
	picnic: {
		...TOGETHER,
		phrase: 'laughing with a friend on a picnic blanket',
		setting: 'outdoors',
		seconds: 3.2,
		waist: 0,
		rest: [76, 2],
		motion: toAndFro(by => ({
			...trunk([-6, 13], -22, by(-10, -18), by(0, -22), 30),
			leftArm: handAt([-38, 7], BACK, aimed(-86, 0.1, 1)),
			rightArm: handAt([28, 54], DOWN, aimed(by(60, 84))),
			leftLeg: footAt([26, 11], 0, [0, 1]),
			rightLeg: footAt([40, 11], 0, [0, 1]),
		})),
		props: moment => [slab(-54, 0, 176, 2.2, 1), ...picnicFriend(moment), ...tuft(-56, 14, moment.phase)],
		backdrop: () => place(HAMPER.basket, [166, 2]),
	},
	meetFriend: {
		...TOGETHER,
		phrase: 'waving to a friend, who turns in delight',
		calm: undefined,
		motion: toAndFro((by, phase) => ({
			...trunk([by(0, 4), 100], 6, by(-3, -7), by(-6, -14), 40),
			leftArm: FREE_HAND,
			rightArm: flung(132, 164 + 16 * wave(phase, 3), 168 + 28 * wave(phase, 3, 0.1), -1, { spread: 1, curl: 0.05 }),
			leftLeg: planted(5, -30, by(-30, -48)),
			rightLeg: planted(5, 16),
		})),
		props: friends({ motion: DELIGHTED, x: 116, mirrored: true, scale: 0.96 }),
	},
	walkWithFriends: {
		...TOGETHER,
		...strolling(1, (phase, { chest }) => ({
			chest: opened(-6, 24 + chest[2]),
			head: [-14 + 3 * wave(phase), 0, 0],
			leftArm: FREE_HAND,
		})),
		phrase: 'walking and laughing with two friends',
		stride: walking(PACE).stride,
		props: friends(
			{ ...strolling(0.95, phase => ({ rightArm: flung(24, 104 + 10 * wave(phase), 116, 1) })), x: -68, late: 0.3 },
			{
				...strolling(0.98, () => ({ chest: opened(-4, 70), head: [-4, 0, 160], rightArm: FRONT_HAND_IN_POCKET })),
				x: 70,
				late: 0.62,
			},
		),
	},
	groupPhoto: {
		...TOGETHER,
		phrase: 'taking a selfie with two friends',
		motion: toAndFro(by => ({
			...trunk([4, 100], 2, by(-9, -12), by(-10, -18), 36),
			leftArm: FREE_HAND,
			rightArm: flung(by(112, 118), by(126, 132), 150, 1, { curl: 0.6 }),
			...CROSSED,
		})),
		props: moment => [
			...place(asArticle('phone', [slab(-4, -2, 4, 15, 1.6)]), moment.right, { angle: 18 }),
			...friends(
				{ motion: LEANING_IN, x: -58, scale: 1.03 },
				{ motion: STOOPING_IN, x: -104, scale: 0.95, late: 0.25 },
			)(moment),
		],
		cutOut: ({ right }) => place([line(2.4, [0, 6], [0, 11])], right, { angle: 18 }),
	},
	danceWithFriends: {
		...DANCE,
		phrase: 'dancing with two friends',
		company: true,
		jaw: 7,
		props: friends(
			{ ...DANCE, x: 84, mirrored: true, scale: 0.96, late: 0.5 },
			{ ...DANCE, x: -76, scale: 0.93, late: 0.3 },
		),
	},
} satisfies Record<string, Action>;
