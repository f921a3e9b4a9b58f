import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { running, walking } from '../gaits';
import { arm, flung, layered, type Motion, opened, pinned, type Pose, swung } from '../pose';
import { collarAt, DOG_COLLAR, DOG_SCALE, lead, trottingDog } from '../props/animals';
import { bouquet, CAR_KEYS } from '../props/belongings';
import { child, CHILD_SCALE } from '../props/companions';
import { BRIEFCASE, HANDBAG, pottedPlant, SUITCASE } from '../props/things';
import { backpack, headphones } from '../props/worn';
import { asArticle, between, line, place, type Shape, slab, type Spot } from '../shapes';
import { add, cos, RADIANS, sin, steps } from '../space';
import type { Fitting } from './holding';
import { BACK_HAND_IN_POCKET, FIST, HOLDING, IN_POCKET } from './poses';
import { varied } from './variants';

const BRISK = walking(1.12);
const EASY = walking(0.8);
/** Two of a child's strides to one of the parent's. */
const TODDLE = walking(0.8 / 2 / CHILD_SCALE);
const DOG_AHEAD = 64;
const DOG_NECK: Spot = [DOG_AHEAD + DOG_SCALE * DOG_COLLAR[0], DOG_SCALE * DOG_COLLAR[1]];
const SUITCASE_REACH = 93;

function walk(changes: (phase: number, pose: Pose) => Partial<Pose> = () => ({}), gait = BRISK) {
	return {
		seconds: gait === BRISK ? 34 / 30 : 1.2,
		yaw: 90,
		wind: 0.45,
		stride: gait.stride,
		motion: layered(gait.motion, changes),
	};
}

/** Shoulders back and opened to the camera, so that the far arm swings clear of the body. */
function swagger(phase: number, { hips, head }: Pose) {
	const drive = wave(phase, 1, 0.27);
	return {
		hips: opened(hips[0] + 2, 14 + hips[2]),
		chest: opened(-3, 34 - 5 * drive),
		head: add(head, [-4, 0, 0]),
	};
}

const CARRYING = walk(phase => ({
	rightArm: swung(-10 - 21 * wave(phase, 1, 0.35), 3 - 27 * wave(phase, 1, 0.41), 7, { curl: 0.8 }),
}));

function swinging(bag: Shape[], { right, phase }: Moment): Shape[] {
	return place(bag, right, { angle: -6 - 18 * wave(phase, 1, 0.48), scale: 0.9 });
}

/** The child leads, and both wrists are fixed in the room so that the hands stay joined. */
const CHILD_AHEAD = 66;
const HAND_IN_HAND = layered(TODDLE.motion, (phase, { head }) => ({
	head: add(head, [-8, 0, 0]),
	leftArm: pinned([16, 143, -42], { curl: 0.7, elbow: [0.3, -1, 0] }),
	rightArm: swung(30 + 16 * wave(phase), 70 + 20 * wave(phase, 1, 0.08), 6),
}));

/** Planted for half the loop, when it moves back with the ground, and swung forward for the rest. */
function poleTip(phase: number): Spot {
	const swing = Math.max(0, phase * 2 - 1);
	const behind = phase < 0.5 ? phase : (1 + cos(swing * 180)) / 4;
	return [54 - EASY.stride * behind, 0.5 + 6 * sin(swing * 180)];
}

const MAT_SPIRAL = steps(0, 1, 36).map((t): Spot => [18 + (1 + 5.4 * t) * cos(t * 760), (1 + 5.4 * t) * sin(t * 760)]);

function underArm(mat: Shape[], { right }: Moment): Shape[] {
	return place(mat, [right[0], right[1] + 6], { angle: 16 });
}

function strutting(arms: (phase: number) => Partial<Pose>): Motion {
	return layered(BRISK.motion, (phase, pose) => ({ ...swagger(phase, pose), ...arms(phase) }));
}

/** Each arm keeps to its side, so that one always shows. The back one is straight, or it is a hand on the hip. */
const ARMS_SWINGING = strutting(phase => ({
	leftArm: swung(-17 + 13 * wave(phase, 1, 0.33), -3 + 15 * wave(phase, 1, 0.41), 5, { roll: 0, curl: 0.6 }),
	rightArm: swung(8 - 15 * wave(phase, 1, 0.33), 48 - 16 * wave(phase, 1, 0.41), 5, { roll: 0, curl: 0.6 }),
}));

function byGender(hers: (moment: Moment) => Shape[], his: (moment: Moment) => Shape[] = () => []) {
	return (moment: Moment) => (moment.person.gender === 'woman' ? hers : his)(moment);
}

const EVENING_BAG = place(HANDBAG, [0, 0], { scale: 0.8 });
const CLUTCH = asArticle('bag', [slab(-7, -5, 16, 8, 2)]);

const WAYS_TO_STEP_OUT: Fitting[] = [
	{
		motion: strutting(phase => ({ rightArm: swung(6 - 5 * wave(phase, 1, 0.27), 122, 4, HOLDING) })),
		manly: ARMS_SWINGING,
		props: byGender(moment => swinging(EVENING_BAG, moment)),
	},
	{
		motion: strutting(() => ({ rightArm: swung(10, 70, 4, HOLDING) })),
		manly: layered(ARMS_SWINGING, phase => ({ rightArm: swung(14 - 3 * wave(phase, 1, 0.27), 84, 4, HOLDING) })),
		props: byGender(
			({ right }) => place(CLUTCH, right, { angle: -16 }),
			({ right, phase }) => place(bouquet(phase), right, { angle: -16, scale: 0.8 }),
		),
	},
	{
		motion: strutting(phase => ({
			leftArm: swung(-24 + 8 * wave(phase, 1, 0.27), -20, 4, FIST),
			rightArm: flung(50, 160 + 8 * wave(phase), 166 + 14 * wave(phase, 1, 0.1), -1),
		})),
		manly: layered(ARMS_SWINGING, phase => ({ rightArm: flung(30, 124 + 4 * wave(phase), 110, -1, { curl: 0.7 }) })),
		props: byGender(
			({ left, phase }) => place(EVENING_BAG, left, { angle: -14 + 10 * wave(phase, 1, 0.4), scale: 0.9 }),
			({ right, phase }) => place(CAR_KEYS, right, { angle: 24 * wave(phase, 2) }),
		),
	},
];

export const ON_THE_MOVE = {
	run: { phrase: 'running', onFeet: true, setting: 'outdoors', seconds: 22 / 30, yaw: 90, wind: 1, ...running() },
	walk: { phrase: 'walking with head high', onFeet: true, ...walk() },
	stride: {
		phrase: 'striding along, shoulders back',
		onFeet: true,
		...walk(),
		wind: 0.7,
		motion: strutting(phase => ({
			leftArm: { ...BACK_HAND_IN_POCKET, at: [15, 3, -3] },
			rightArm: swung(4 - 17 * wave(phase, 1, 0.33), 38 - 22 * wave(phase, 1, 0.41), 5, { roll: 0, curl: 0.5 }),
		})),
		manly: ARMS_SWINGING,
	},
	carryMat: {
		phrase: 'walking to class with a rolled mat under one arm',
		...walk(phase => ({ rightArm: swung(-8 + wave(phase, 2), 74, 6, HOLDING) }), EASY),
		props: moment => underArm(asArticle('mat', [slab(-54, -8, 18, 8, 4), line(8, [18, 0])]), moment),
		cutOut: moment => underArm([line(0.55, ...MAT_SPIRAL), line(0.7, [-42, -7.4], [-42, 7.4])], moment),
	},
	walkWithBag: {
		phrase: 'walking out with a bag in hand',
		onFeet: true,
		...CARRYING,
		props: moment => swinging(moment.person.gender === 'woman' ? HANDBAG : BRIEFCASE, moment),
	},
	stepOut: varied({ phrase: 'stepping out for the evening', ...walk(), wind: 0.55 }, WAYS_TO_STEP_OUT),
	suitcase: {
		phrase: 'walking out with a wheeled suitcase',
		...walk(phase => ({ rightArm: swung(-27 + wave(phase, 2), -19, 7, { curl: 0.9 }) })),
		onFeet: true,
		// It leans as far as keeps its wheel on the ground.
		props: ({ right }) => place(SUITCASE, right, { angle: -Math.acos((right[1] - 3) / SUITCASE_REACH) / RADIANS }),
	},
	hike: {
		phrase: 'hiking with a backpack and a pole',
		setting: 'outdoors',
		...walk(
			(phase, { hips, chest }) => ({
				hips: add(hips, [5, 0, 0]),
				chest: add(chest, [9, 0, 0]),
				rightArm: swung(12 - 16 * wave(phase, 1, 0.27), 88 - 10 * wave(phase, 1, 0.3), 5, { curl: 0.95, roll: 0 }),
			}),
			EASY,
		),
		props(moment) {
			const { right, phase } = moment;
			const tip = poleTip(phase);
			return [...backpack(moment), line(0.9, between(right, tip, -0.07), tip)];
		},
	},
	dogWalk: {
		phrase: 'walking a dog on a lead',
		setting: 'outdoors',
		...walk(phase => ({ rightArm: swung(14 + 2 * wave(phase, 2), 62 + 3 * wave(phase, 2, 0.1), 3, { curl: 0.9 }) })),
		onFeet: true,
		waist: 36,
		props: ({ person, right, phase }) => [
			...place(trottingDog(phase * 2, BRISK.stride / 2 / DOG_SCALE), [DOG_AHEAD, 0], { scale: DOG_SCALE }),
			...lead(person, right, DOG_NECK, 10 - 3 * wave(phase, 2)),
		],
		collar: ({ person, phase }) =>
			collarAt(person, [DOG_NECK[0] + 1, DOG_NECK[1] - 3 + 0.8 * wave(phase, 4, 0.6)], -34),
	},
	walkWithChild: {
		phrase: 'walking hand in hand with a small child',
		...walk(
			(_, { head }) => ({
				head: add(head, [18, 0, 0]),
				leftArm: IN_POCKET,
				rightArm: pinned([20, 91, 29], { curl: 0.6 }),
			}),
			EASY,
		),
		onFeet: true,
		waist: 50,
		props: ({ person, phase }) =>
			place(
				child(person, { seconds: 0.6, yaw: 90, wind: 0.3, motion: HAND_IN_HAND }, phase * 2).shapes,
				[CHILD_AHEAD, 0],
				{
					scale: CHILD_SCALE,
				},
			),
	},
	carryPlant: {
		phrase: 'carrying a potted plant',
		...walk(phase => {
			const under = arm([-6, -30 + 0.6 * wave(phase, 2), 27], { ...HOLDING, roll: -70, curl: 0.3 });
			return { leftArm: under, rightArm: under };
		}, EASY),
		props: ({ left, right, phase }) =>
			place(pottedPlant(phase * 2), [(left[0] + right[0]) / 2 + 5, right[1] - 2], { scale: 0.95, angle: -6 }),
	},
	headphoneWalk: {
		phrase: 'walking to the beat with headphones on',
		...walk((phase, pose) => ({
			...swagger(phase, pose),
			leftArm: BACK_HAND_IN_POCKET,
			head: add(pose.head, [5 * wave(phase, 2, 0.1), 0, 0]),
		})),
		...headphones,
	},
} satisfies Record<string, Action>;
