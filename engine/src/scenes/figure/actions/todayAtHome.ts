import type { Action } from '../action';
import { wave } from '../curves';
import { arm, flung, keyed, opened, pinned, planted, type Pose, toAndFro } from '../pose';
import { sittingPet } from '../props/animals';
import { alarmClock, bed, duvet, nightstand, NIGHTSTAND_TOP, pillow } from '../props/beds';
import { child, CHILD_SCALE } from '../props/companions';
import { racingClock, tossedOut } from '../props/cues';
import { clothesRail, DESK_TOP, hallTable, LOW_CHAIR, OVER_THE_DESK, table } from '../props/furniture';
import { OPEN_HOLDALL } from '../props/luggage';
import { EASY_CHAIR } from '../props/sofas';
import { BRIEFCASE, hungGarment, LAUNDRY } from '../props/things';
import { watchSideOn } from '../props/worn';
import { place } from '../shapes';
import type { Fitting } from './holding';
import { AT_THE_NAPE, footUp, inPyjamas, phoneIn, RECLINING, scrolling } from './homeBodies';
import {
	ahead,
	ALWAYS,
	AT_EASE,
	BACK_ARM_LOOSE,
	BACK_HAND_IN_POCKET,
	CROSSED,
	FIST,
	SEATED,
	STANDING,
	TALL,
	wristAt,
} from './poses';
import { aimed, AT_THE_BROW, atNape, DOWN, handAt, trunk } from './sideOn';
import { ONE_FOOT_BACK } from './supporting';
import { varied } from './variants';

const TODAY = { today: true, seconds: 3.2, yaw: 90, calm: ALWAYS } as const;

const IN_BED: Pose = {
	...RECLINING,
	root: [0, 55, 0],
	hips: [-52, 0, 0],
	leftLeg: footUp(68, 54),
	rightLeg: footUp(70, 54),
};
const atEyes = (up: number) => arm([4, up - 8, 14], { ...FIST, from: 'head', elbow: [0.3, -1, 0.6] });

const SIGHING = toAndFro(by => ({
	...trunk([-2, 54], 12, by(22, 30), by(22, 34)),
	leftArm: handAt([36, 77], DOWN, aimed(88)),
	rightArm: AT_THE_BROW,
	...ONE_FOOT_BACK,
}));

const ON_THE_PHONE = scrolling({ ...AT_EASE, chest: [10, 2, 0], head: [30, 0, 0] }, -17, 28);

const TUGGING = keyed(
	{ ...STANDING, head: [-26, 0, 0], chest: [-6, 0, 0], leftArm: arm([4, -48, -12]) },
	[0, { rightArm: arm([0, 22, 42], { curl: 0.2, spread: 0.7 }) }],
	[
		0.5,
		{
			rightArm: arm([0, 34, 37], { curl: 0.1, spread: 0.9 }),
			leftLeg: planted(9, -3, -26),
			rightLeg: planted(17, 13, -26),
			root: [3, 99, 5],
		},
	],
);

// prettier-ignore
const DUVET = duvet([[-8, 44], [-2, 70], [16, 72], [38, 88], [62, 68], [90, 64]], 94);
const RAIL = 166;
/** A fist with its back to the camera is one smooth shape. Edge on, its knuckles and the watch make a knot. */
const WATCH_UP = { ...FIST, roll: 0 };

const WAYS_TO_LIE_AWAKE: Fitting[] = [
	{
		motion: scrolling({ ...IN_BED, chest: [-24, 0, 0], head: [4, 0, 0] }, 4, 33),
		props: moment => [...bed(-54, 94), ...DUVET, ...pillow(22, 38, [-37, 61], 34), ...phoneIn(moment, -4)],
	},
	// Sunk in the pillow, with the knees drawn up.
	{
		motion: scrolling(
			{ ...IN_BED, ...trunk([8, 54], -66, -50, -24), leftLeg: footUp(52, 54), rightLeg: footUp(68, 54) },
			20,
			26,
		),
		props: moment => [...bed(-62, 86), ...pillow(40, 18, [-39, 57], -28), ...phoneIn(moment, 20)],
	},
	// Hunched over it, with the duvet round the knees.
	{
		motion: scrolling(
			{ ...IN_BED, ...trunk([0, 55], -4, 26, 34), leftLeg: footUp(48, 54), rightLeg: footUp(52, 54) },
			0,
			31,
		),
		props: moment => [
			...bed(-46, 72),
			...duvet(
				[
					[-12, 44],
					[4, 66],
					[28, 92],
					[52, 66],
					[70, 62],
				],
				72,
			),
			...pillow(11, 34, [-33, 63], 20),
			...phoneIn(moment, -24),
		],
	},
];

function watching(
	body: (by: (from: number, to: number) => number) => Omit<Pose, 'leftLeg' | 'rightLeg'>,
	brings?: Action['props'],
): Fitting {
	return {
		motion: toAndFro((by, phase) => ({
			...body(by),
			leftLeg: planted(9, -8),
			rightLeg: planted(9, 18, 9 + 9 * wave(phase, 6)),
		})),
		props: moment => [...watchSideOn(moment), ...(brings?.(moment) ?? [])],
	};
}

const WAYS_TO_BE_LATE = [
	watching(by => ({
		...trunk([0, 100], 2, by(-3, -6), by(14, 4), 24),
		leftArm: BACK_ARM_LOOSE,
		rightArm: ahead(by(40, 46), by(116, 122), WATCH_UP),
	})),
	watching(by => ({
		...trunk([0, 100], 2, by(-2, -6), by(14, 4), 24),
		leftArm: BACK_HAND_IN_POCKET,
		rightArm: ahead(by(42, 48), by(120, 126), WATCH_UP),
	})),
	watching(
		by => ({
			...trunk([0, 100], 4, by(2, -2), by(18, 8), 20),
			leftArm: flung(-18, -12, -8, 1, FIST),
			rightArm: ahead(by(36, 42), by(114, 120), WATCH_UP),
		}),
		({ left, phase }) => place(BRIEFCASE, left, { angle: 3 * wave(phase, 2), scale: 0.9 }),
	),
];

export const TODAY_AT_HOME = {
	bedSlump: {
		...TODAY,
		phrase: 'sitting up under the duvet, wearily rubbing an eye',
		setting: 'indoors',
		room: 'bedroom',
		dressed: inPyjamas,
		waist: 44,
		motion: keyed(
			{ ...IN_BED, hips: [-14, 0, 0], leftArm: pinned([16, 62, 22]) },
			[0, { chest: [20, 0, 0], head: [34, 0, 0], rightArm: atEyes(3) }],
			[0.3, { chest: [22, 0, 0], head: [40, 0, 0], rightArm: atEyes(5) }],
			[0.6, { chest: [6, 0, 0], head: [4, 0, 0], rightArm: atEyes(1) }],
		),
		props: () => [
			...bed(-44, 94),
			...DUVET,
			...pillow(15, 42, [-33, 69], 12),
			...nightstand(-88, -54),
			...place(alarmClock(5), [-72, NIGHTSTAND_TOP + 0.4]),
		],
	},
	bedScroll: varied(
		{
			...TODAY,
			phrase: 'scrolling on the phone in bed, late at night',
			setting: 'indoors',
			room: 'bedroom',
			dressed: inPyjamas,
			waist: 44,
		},
		WAYS_TO_LIE_AWAKE,
	),
	sofaPetWaits: {
		...TODAY,
		phrase: 'sitting with the phone while the pet waits',
		setting: 'indoors',
		waist: 40,
		motion: scrolling(
			{
				...SEATED,
				root: [0, 49, 0],
				hips: [-20, 0, 0],
				chest: [6, 0, 0],
				head: [28, 0, 0],
				leftLeg: planted(11, 48, 0, { knee: [0, 1, 1] }),
				rightLeg: planted(11, 42, 0, { knee: [0, 1, 1] }),
			},
			-12,
			30,
		),
		props: moment => [
			...EASY_CHAIR,
			...phoneIn(moment, -22),
			...place(sittingPet(moment.person.pet, moment.phase, { gaze: 18 + 7 * wave(moment.phase), wags: 3 }), [98, 0], {
				mirrored: true,
			}),
		],
	},
	standScroll: {
		...TODAY,
		phrase: 'standing with head down, scrolling on the phone',
		yaw: 80,
		motion: ON_THE_PHONE,
		props: moment => phoneIn(moment, -35),
	},
	childWaits: {
		...TODAY,
		phrase: 'looking at the phone while a small child waits',
		waist: 74,
		motion: ON_THE_PHONE,
		props: moment => [
			...phoneIn(moment, -35),
			...place(child(moment.person, { seconds: 1.6, yaw: 90, motion: TUGGING }, moment.phase * 2).shapes, [-50, 0], {
				scale: CHILD_SCALE,
			}),
		],
	},
	checkTime: varied(
		{
			...TODAY,
			phrase: 'checking a wristwatch, one foot tapping',
			calm: undefined,
			backdrop: ({ phase }) => place(racingClock(phase), [51, 170]),
		},
		WAYS_TO_BE_LATE,
	),
	rummage: {
		...TODAY,
		phrase: 'rummaging through a bag',
		calm: undefined,
		waist: OVER_THE_DESK,
		motion: toAndFro((by, phase) => ({
			...trunk([4, 100], 11, by(0, 3), by(8, 18), 24),
			leftArm: atNape(by(-3, 1), [-0.7, -0.1]),
			rightArm: handAt([37 + 2 * wave(phase, 4), 103 + 3 * wave(phase, 4, 0.25)], DOWN, aimed(20)),
			leftLeg: planted(6, -24, -28),
			rightLeg: planted(6, 4),
		})),
		props: ({ phase }) => [
			...hallTable(22, 70, DESK_TOP),
			...place(OPEN_HOLDALL, [46, DESK_TOP - 0.5], { angle: wave(phase, 4) }),
			...tossedOut([52, 106], phase),
		],
	},
	railChoosing: {
		...TODAY,
		phrase: 'sliding hangers along the clothes rail, unable to choose',
		setting: 'indoors',
		motion: toAndFro(by => ({
			root: TALL,
			hips: opened(-5, 24),
			chest: opened(by(7, 11), 34),
			head: [by(4, 22), 0, 0],
			leftArm: AT_THE_NAPE,
			rightArm: wristAt(by(38, 46), 148),
			...CROSSED,
		})),
		props: ({ right, phase, person }) => [
			...clothesRail(30, 118, RAIL),
			...place(hungGarment(70, 1), [right[0] + 5, RAIL], { angle: 3 * wave(phase, 1, 0.4), scale: 0.85 }),
			...place(hungGarment(112, person.gender === 'woman' ? 8 : 2), [97, RAIL], { angle: wave(phase), scale: 0.85 }),
		],
	},
	choresSlump: {
		...TODAY,
		phrase: 'slumped beside a full laundry basket, putting the chores off',
		setting: 'indoors',
		waist: OVER_THE_DESK,
		motion: SIGHING,
		props: () => [...LOW_CHAIR, ...table(22, 98, DESK_TOP), ...place(LAUNDRY, [76, DESK_TOP], { scale: 0.66 })],
	},
} satisfies Record<string, Action>;
