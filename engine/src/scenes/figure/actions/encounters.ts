import type { Action } from '../action';
import { perform } from '../body/actor';
import { wave } from '../curves';
import { running } from '../gaits';
import { arm, flung, layered, planted, toAndFro } from '../pose';
import { stars } from '../props/cues';
import { boards, corners, pierced } from '../props/joinery';
import { PHONE } from '../props/things';
import { inLineWithHand } from '../props/worn';
import { arc, bend, line, place, polygon, slab, type Spot } from '../shapes';
import { BACK_HAND_IN_POCKET, CROSSED, FREE_HAND, ON_THE_BACK_TOE, POSED } from './poses';
import { aimed, DOWN, handAt, trunk } from './sideOn';
import { supporting } from './supporting';

const TOGETHER = { ...POSED, company: true, jaw: 6 } as const;

const PEERING = toAndFro(by => ({
	...trunk([0, 100], by(14, 8), by(24, 8), by(12, -8)),
	leftArm: flung(-30, by(-10, -30), -24, 1),
	rightArm: arm([2, -22, 15], { from: 'head', elbow: [0.1, -1, 0.4], ...aimed(184, 0.15, 1) }),
	leftLeg: planted(6, -24, -36),
	rightLeg: planted(6, 8),
}));

/** Their feet go on to the right while the rest of them has turned back. */
const ADMIRING = toAndFro(by => ({
	...trunk([0, 100], 0, by(2, 7), 0, 76),
	head: [by(2, -16), 0, 172],
	leftArm: flung(by(-50, -62), by(-92, -106), by(-84, -98), -1, { curl: 0.14, spread: 0.2 }),
	rightArm: flung(20, 24, 14, -1, { curl: 0.8 }),
	leftLeg: planted(5, -26, -36),
	rightLeg: planted(5, 20, 6),
}));

const SHOPPING = [
	line(0.6, ...bend([-6, -12], [0, 12], [6, -12])),
	polygon([-11, -11], [11, -11], [13, -40], [-13, -40]),
];

const APPROVED = '#7fe6b0';
const COUNTER_TOP = 98;
const READER: Spot = [60, COUNTER_TOP + 12];
const SHOP_COUNTER = [
	slab(38, COUNTER_TOP - 4, 146, COUNTER_TOP),
	...boards(44, 6, 141, COUNTER_TOP - 4.6, 8),
	slab(48, 0, 137, 7),
	polygon([54, COUNTER_TOP], [68, COUNTER_TOP], [63, COUNTER_TOP + 10], [60, COUNTER_TOP + 10]),
	...place([slab(-5, -9, 5, 9, 1.6)], READER, { angle: -34 }),
	// The till.
	slab(114, COUNTER_TOP, 142, COUNTER_TOP + 6, 1),
	line(1.4, [124, COUNTER_TOP], [124, 116]),
	...place([slab(-11, -7.5, 11, 7.5, 1.4)], [126, 121], { angle: -10 }),
];
const CARD = [pierced(corners(-4.6, 3, 4.6, 17), corners(1, 5, 2.6, 16))];
const SERVING = toAndFro(by => ({
	...trunk([0, 100], 3, by(6, 0), by(10, -6)),
	leftArm: BACK_HAND_IN_POCKET,
	rightArm: handAt([22, by(106, 110)], DOWN, aimed(110)),
	...CROSSED,
}));

const RUNNING_KIT = { top: 'tee', bottom: 'shorts', shoes: 'trainer' } as const;
/** By the buyer's gender. */
const PARTNERS = {
	woman: { gender: 'man', hair: 'short', build: 'medium' },
	man: { gender: 'woman', hair: 'ponytail', build: 'medium' },
} as const;
const RUN = running();
const RUNNING = { seconds: 0.8, yaw: 90, wind: 1, motion: RUN.motion };

export const ENCOUNTERS = {
	showPhone: {
		...TOGETHER,
		phrase: 'holding out the phone to a friend, who leans in to look',
		motion: toAndFro(by => ({
			...trunk([0, 100], 5, by(0, -7), by(4, -12), 34),
			leftArm: FREE_HAND,
			rightArm: handAt([by(46, 42), by(127, 130)], DOWN, aimed(128, 0.6, 1)),
			...ON_THE_BACK_TOE,
		})),
		props: moment => [
			...place(PHONE, moment.right, { angle: 8, scale: 1.15 }),
			...supporting(moment, { which: 0, x: 114, mirrored: true, scale: 0.97, motion: PEERING }),
		],
	},
	compliment: {
		...TOGETHER,
		phrase: 'pleased, as a passer-by turns and points in admiration',
		motion: toAndFro(by => ({
			...trunk([0, 100], 7, by(-5, -10), by(-2, -16), 40),
			leftArm: FREE_HAND,
			rightArm: flung(by(44, 50), 204, by(236, 226), 1, { curl: 0.12 }),
			...CROSSED,
		})),
		props: moment =>
			supporting(moment, {
				which: 1,
				x: 120,
				scale: 0.96,
				motion: ADMIRING,
				brings: actor => place(SHOPPING, actor.right),
			}),
		light: ({ phase }) => ({
			...stars(
				[32, 152],
				[
					[22, 176],
					[30, 130],
				],
				phase,
			),
			reach: 40,
		}),
	},
	payAtCounter: {
		...TOGETHER,
		jaw: 3,
		phrase: 'tapping a card at a shop counter',
		rest: [93, COUNTER_TOP],
		motion: toAndFro(by => ({
			...trunk([-4, 100], 5, by(-3, 3), by(-4, 12), 26),
			leftArm: FREE_HAND,
			rightArm: handAt([by(24, 32), by(124, 119)], DOWN, aimed(by(126, 110), 0.6)),
			...ON_THE_BACK_TOE,
		})),
		props: moment => [
			...SHOP_COUNTER,
			...inLineWithHand(moment, 'right', CARD),
			...supporting(moment, { which: 0, x: 166, mirrored: true, scale: 0.97, motion: SERVING }),
		],
		cutOut: () => place([slab(-9, -5.5, 9, 5.5)], [126, 121], { angle: -10 }),
		light: ({ phase }) => ({
			shapes: [
				...place([slab(-3.4, 1, 3.4, 7)], READER, { angle: -34 }),
				...[14, 18.5, 23].map((radius, i) =>
					line(0.65 + 0.3 * wave(phase, 3, i * 0.2), ...arc(READER, radius, 36, 84)),
				),
			],
			color: APPROVED,
			centre: READER,
			halo: 10,
			reach: 34,
		}),
	},
	runWithFriend: {
		...RUNNING,
		phrase: 'running with a friend',
		setting: 'outdoors',
		company: true,
		jaw: 4,
		stride: RUN.stride,
		motion: layered(RUN.motion, (_, { head }) => ({ head: [head[0] - 6, 0, 0] })),
		props({ person, phase }) {
			const partner = { ...person, ...PARTNERS[person.gender], face: { ...person.face, beard: false } };
			return place(perform(partner, RUNNING_KIT, RUNNING, phase - 0.3).shapes, [-88, 0]);
		},
	},
} satisfies Record<string, Action>;
