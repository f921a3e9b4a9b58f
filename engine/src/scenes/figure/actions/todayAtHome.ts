import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import { arm, keyed, layered, leg, type Motion, opened, pinned, planted, type Pose, toAndFro } from '../pose';
import { sittingPet } from '../props/animals';
import { child, CHILD_SCALE } from '../props/companions';
import { ARMCHAIR, ARMCHAIR_ARM, bed, FRIDGE, PILLOW, SOFA, SOFA_CUSHIONS, table, wallClock } from '../props/furniture';
import { ALARM_CLOCK, BROOM, hungGarment, LAUNDRY, OPEN_BAG, PHONE } from '../props/things';
import { wristwatch } from '../props/worn';
import { arc, blob, line, place, slab } from '../shapes';
import { add } from '../space';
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

function phoneIn({ right }: Moment, angle = -22) {
	return place(PHONE, [right[0] + 1, right[1] + 1], { angle });
}

const LOUNGING: Pose = {
	...SEATED,
	root: [0, 50, 0],
	hips: [-44, 0, 0],
	chest: [-14, 0, 0],
	head: [14, 0, 0],
	leftLeg: leg([10, 50, 57], -8, { knee: [0, 1, 0] }),
	rightLeg: leg([9, 49, 79], 48, { knee: [0, 1, 0] }),
};

const IN_BED: Pose = {
	...LOUNGING,
	root: [0, 55, 0],
	hips: [-52, 0, 0],
	leftLeg: leg([10, 54, 76], 0, { knee: [0, 1, 0] }),
	rightLeg: leg([9, 52, 79], 40, { knee: [0, 1, 0] }),
};
const atEyes = (up: number) => arm([4, up - 8, 16], { ...FIST, from: 'head', elbow: [0.3, -1, 0.6] });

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

const RAIL = 166;
const WATCH_UP = { ...FIST, roll: 70, flex: 8 };

export const TODAY_AT_HOME = {
	bedSlump: {
		...TODAY,
		phrase: 'sitting up under the duvet, rubbing an eye as the alarm rings',
		setting: 'indoors',
		calm: undefined,
		waist: 30,
		motion: keyed(
			{ ...IN_BED, hips: [-14, 0, 0], leftArm: pinned([16, 62, 22]) },
			[0, { chest: [20, 0, 0], head: [34, 0, 0], rightArm: atEyes(0) }],
			[0.3, { chest: [22, 0, 0], head: [40, 0, 0], rightArm: atEyes(2) }],
			[0.6, { chest: [6, 0, 0], head: [4, 0, 0], rightArm: atEyes(-5) }],
		),
		props: ({ phase }) => [
			...bed(-48, 108),
			blob([-4, 40], [2, 68], [18, 68], [38, 84], [60, 66], [92, 68], [112, 50], [112, 24]),
			...place(PILLOW, [-31, 69], { angle: 20 }),
			...table(-88, -56, 58),
			...place(ALARM_CLOCK, [-72, 58.5], { angle: 7 * wave(phase, 24), scale: 1.2 }),
		],
		backdrop: ({ phase }) => [15, 20].map(r => line(0.6, ...arc([-72, 72], r + wave(phase, 8), 55, 125))),
	},
	bedScroll: {
		...TODAY,
		phrase: 'scrolling on the phone in bed, late at night',
		setting: 'indoors',
		waist: 44,
		motion: scrolling({ ...IN_BED, chest: [-24, 0, 0], head: [4, 0, 0] }, 4, 33),
		props: moment => [
			...bed(-56, 112),
			blob([-14, 40], [-6, 72], [14, 76], [34, 98], [58, 76], [92, 70], [116, 50], [116, 24]),
			...phoneIn(moment, -4),
		],
		backdrop: () => [blob([-58, 104], [-36, 98], [-10, 44], [-58, 40])],
	},
	sofaScroll: {
		...TODAY,
		phrase: 'lying on the sofa, scrolling on the phone',
		setting: 'indoors',
		waist: 44,
		motion: scrolling(LOUNGING, -3, 33),
		props: moment => [...SOFA, ...phoneIn(moment, -10)],
		backdrop: () => SOFA_CUSHIONS,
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
			...ARMCHAIR,
			...phoneIn(moment),
			...place(sittingPet(moment.person.pet, moment.phase, { gaze: 18 + 7 * wave(moment.phase), wags: 3 }), [98, 0], {
				mirrored: true,
			}),
		],
		backdrop: () => ARMCHAIR_ARM,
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
		backdrop: ({ phase }) => wallClock([62, 178], phase * 360),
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
	fridgeStare: {
		...TODAY,
		phrase: 'staring into a bare fridge',
		setting: 'indoors',
		room: 'kitchen',
		motion: keyed(
			{ ...AT_EASE, hips: [10, 0, 0], rightArm: wristAt(44, 142, { ...PINCH, flex: 10 }) },
			[0, { chest: [22, 2, 0], head: [2, 0, 0] }],
			[0.55, { chest: [27, 2, 0], head: [34, 0, 0] }],
		),
		props: () => FRIDGE.body,
		backdrop: () => FRIDGE.shelves,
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
			leftArm: arm([4, -3, -14], { from: 'head', elbow: [0.1, 0, -1], palm: [0, -0.3, 1], fingers: [0, 0.5, 1] }),
			rightArm: wristAt(by(38, 46), 148),
			...CROSSED,
		})),
		props: ({ right, phase }) => [
			line(0.9, [30, RAIL], [118, RAIL]),
			...[34, 114].map(x => line(0.3, [x, RAIL], [x, RAIL + 22])),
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
		props: () => [
			...table(-20, 20, 46),
			slab(-16, 16, 16, 18),
			...place(LAUNDRY, [96, 0]),
			...place(BROOM, [-38, 1], { angle: 5 }),
		],
	},
} satisfies Record<string, Action>;
