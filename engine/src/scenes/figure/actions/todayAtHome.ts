import type { Action } from '../action';
import { track, wave } from '../curves';
import { arm, keyed, layered, type Motion, opened, pinned, planted, type Pose, toAndFro } from '../pose';
import { sittingPet } from '../props/animals';
import { alarmClock, bed, cushion, duvet, nightstand, NIGHTSTAND_TOP, ringing } from '../props/beds';
import { child, CHILD_SCALE } from '../props/companions';
import { clothesRail, standingClock, table } from '../props/furniture';
import { EASY_CHAIR, EASY_CHAIR_ARM, LONG_SOFA, scatterCushion, wholeSofa } from '../props/sofas';
import { hungGarment, LAUNDRY, OPEN_BAG } from '../props/things';
import { wristwatch } from '../props/worn';
import { place, slab } from '../shapes';
import { add } from '../space';
import { AT_THE_NAPE, footUp, inPyjamas, phoneIn, RECLINING, shoesOff } from './homeBodies';
import {
	ahead,
	ALWAYS,
	AT_EASE,
	CROSSED,
	CUPPED,
	FIST,
	HANGING,
	HOLDING,
	PINCH,
	SEATED,
	STANDING,
	TALL,
	wristAt,
} from './poses';

const TODAY = { today: true, seconds: 3.2, yaw: 90, calm: ALWAYS } as const;

const flick = track([0, 0], [0.3, 0], [0.55, 1], [0.7, 0.9]);

/** One hand holds a phone while a finger of the other keeps flicking up it. */
function scrolling(pose: Pose, up: number, reach: number): Motion {
	const sinking = keyed(pose, [0, {}], [0.55, { head: add(pose.head, [6, 0, 0]), chest: add(pose.chest, [2, 0, 0]) }]);
	return layered(sinking, phase => ({
		rightArm: arm([-9, up + wave(phase), reach], { ...HOLDING, elbow: [0.2, -1, -0.2] }),
		leftArm: arm([-9, up + 4 + flick(phase * 3) * 4, reach - 8], {
			curl: 0.5,
			spread: 0,
			flex: 8 - flick(phase * 3) * 20,
			elbow: [0.3, -1, -0.4],
			palm: [-1, 0, 0.4],
			fingers: [0, 0.8, 1],
		}),
	}));
}

const IN_BED: Pose = {
	...RECLINING,
	root: [0, 55, 0],
	hips: [-52, 0, 0],
	leftLeg: footUp(68, 54),
	rightLeg: footUp(70, 54),
};
const atEyes = (up: number) => arm([4, up - 8, 14], { ...FIST, from: 'head', elbow: [0.3, -1, 0.6] });

const SLUMPED: Pose = {
	...SEATED,
	root: [0, 55, 0],
	hips: [8, 0, 0],
	chest: [46, 0, 0],
	head: [56, 0, 0],
	leftArm: pinned([7, 59, 52], { elbow: [0.4, -1, -0.6], roll: 80, flex: 50 }),
	rightArm: pinned([7, 62, 55], { elbow: [0.4, -1, -0.6], roll: 80, flex: 36 }),
	leftLeg: planted(13, 46, 0, { knee: [0.1, 1, 1] }),
};

const SIGHING = keyed(
	SLUMPED,
	[0, {}],
	[0.14, {}],
	[0.4, { chest: [32, 0, 0], head: [14, 0, 0] }],
	[0.56, { chest: [31, 0, 0], head: [12, 0, 0] }],
	[0.8, { chest: [48, 0, 0], head: [60, 0, 0] }],
);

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
const WATCH_UP = { ...FIST, roll: 70, flex: 8 };

export const TODAY_AT_HOME = {
	bedSlump: {
		...TODAY,
		phrase: 'sitting up under the duvet, rubbing an eye as the alarm rings',
		setting: 'indoors',
		room: 'bedroom',
		dressed: inPyjamas,
		calm: undefined,
		waist: 30,
		motion: keyed(
			{ ...IN_BED, hips: [-14, 0, 0], leftArm: pinned([16, 62, 22]) },
			[0, { chest: [20, 0, 0], head: [34, 0, 0], rightArm: atEyes(3) }],
			[0.3, { chest: [22, 0, 0], head: [40, 0, 0], rightArm: atEyes(5) }],
			[0.6, { chest: [6, 0, 0], head: [4, 0, 0], rightArm: atEyes(1) }],
		),
		props: ({ phase }) => [
			...bed(-44, 94),
			...DUVET,
			...nightstand(-88, -54),
			...place(alarmClock(5), [-72, NIGHTSTAND_TOP + 0.4], { angle: 5 * wave(phase, 16) }),
		],
		backdrop: ({ phase }) => [
			...ringing([-72, NIGHTSTAND_TOP], phase),
			...place(cushion(15, 42), [-31, 69], { angle: 16 }),
		],
	},
	bedScroll: {
		...TODAY,
		phrase: 'scrolling on the phone in bed, late at night',
		setting: 'indoors',
		room: 'bedroom',
		dressed: inPyjamas,
		waist: 36,
		motion: scrolling({ ...IN_BED, chest: [-24, 0, 0], head: [4, 0, 0] }, 4, 33),
		props: moment => [...bed(-58, 94), ...DUVET, ...phoneIn(moment, -4)],
		backdrop: () => place(cushion(17, 48), [-43, 72], { angle: 28 }),
	},
	sofaScroll: {
		...TODAY,
		phrase: 'lying on the sofa, scrolling on the phone',
		setting: 'indoors',
		room: 'lounge',
		dressed: shoesOff,
		waist: 36,
		motion: scrolling(RECLINING, -3, 33),
		props: moment => [...wholeSofa(LONG_SOFA), ...phoneIn(moment, -10)],
		backdrop: () => [...LONG_SOFA.back, ...scatterCushion(-28)],
	},
	sofaPetWaits: {
		...TODAY,
		phrase: 'sitting with the phone while the pet waits',
		setting: 'indoors',
		waist: 30,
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
		backdrop: () => EASY_CHAIR_ARM,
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
		waist: 56,
		motion: ON_THE_PHONE,
		props: moment => [
			...phoneIn(moment, -35),
			...place(child(moment.person, { seconds: 1.6, yaw: 90, motion: TUGGING }, moment.phase * 2).shapes, [-50, 0], {
				scale: CHILD_SCALE,
			}),
		],
	},
	checkTime: {
		...TODAY,
		phrase: 'bent over a wristwatch, one foot tapping, as the clock runs on',
		calm: undefined,
		motion: layered(
			keyed(
				{ ...AT_EASE, rightArm: HANGING, leftLeg: planted(9, -6) },
				[0, { head: [30, 0, 0], chest: [11, 2, 0], leftArm: ahead(44, 142, WATCH_UP) }],
				[0.5, { head: [34, 0, 0], chest: [14, 2, 0], leftArm: ahead(48, 150, WATCH_UP) }],
				[0.75, { head: [10, 0, 0], chest: [6, 2, 0], leftArm: ahead(42, 136, WATCH_UP) }],
			),
			phase => ({ rightLeg: planted(9, 18, 9 + 9 * wave(phase, 6)) }),
		),
		props: moment => wristwatch(moment).rim,
		cutOut: moment => wristwatch(moment).dial,
		backdrop: ({ phase }) => standingClock([66, 170], phase * 360),
	},
	rummage: {
		...TODAY,
		phrase: 'rummaging through a bag',
		calm: undefined,
		motion: phase => ({
			...AT_EASE,
			chest: [9 + 2 * wave(phase, 2), 2, 0],
			head: [28 + 4 * wave(phase, 2, 0.1), 0, 0],
			leftArm: wristAt(30, 100, CUPPED),
			rightArm: wristAt(33 + 3 * wave(phase, 4), 126 + 3 * wave(phase, 2), { ...PINCH, flex: 70, elbow: [0.6, 0, -1] }),
		}),
		props: ({ left, phase }) => place(OPEN_BAG, [left[0], left[1] - 3], { angle: 2 * wave(phase, 4) }),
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
		props: ({ right, phase }) => [
			...clothesRail(30, 122, RAIL),
			...place(hungGarment(70, 1), [right[0] + 9, RAIL], { angle: 3 * wave(phase, 1, 0.4), scale: 0.9 }),
		],
		backdrop: ({ phase, person }) =>
			[74, 86, 98].flatMap((x, i) =>
				place(hungGarment(84 + ((i * 31) % 45), person.gender === 'woman' ? 8 : 2), [x, RAIL], {
					angle: wave(phase, 1, i * 0.2),
					scale: 0.9,
				}),
			),
	},
	choresSlump: {
		...TODAY,
		phrase: 'slumped beside a full laundry basket, putting the chores off',
		setting: 'indoors',
		waist: 30,
		motion: SIGHING,
		props: () => [...table(-20, 20, 46), slab(-16, 16, 16, 18), ...place(LAUNDRY, [96, 0])],
	},
} satisfies Record<string, Action>;
