import type { Action, Moment } from '../action';
import type { Actor } from '../body/actor';
import { wave } from '../curves';
import { arm, flung, keyed, type Motion, opened, planted, type Pose, toAndFro } from '../pose';
import { friend } from '../props/companions';
import { BAR_STOOL, cafeTable, DESK_TOP } from '../props/furniture';
import { drinkOf, HEAPED_BOWL, KITCHEN_CHAIR } from '../props/tableware';
import { GLASS } from '../props/things';
import { place, type Shape } from '../shapes';
import { ahead, APART, AT_EASE, HOLDING, IN_PROFILE, OPEN, PALM_DOWN, PERCHED, SEATED, TALL, wristAt } from './poses';

/** Everyone has the product, if it is a drink. */
function glassIn({ right, figure }: Actor): Shape[] {
	return place(drinkOf(figure.person, GLASS), [right[0] + 2, right[1] + 2], { angle: -6 });
}

/** A friend who faces the buyer from `x`. */
function guest(
	{ person, phase }: Moment,
	motion: Motion,
	x: number,
	holds: (actor: Actor) => Shape[] = glassIn,
): Shape[] {
	const actor = friend(person, person.gender === 'man' ? 'woman' : 'man', { ...IN_PROFILE, motion }, phase - 0.03);
	return place([...actor.shapes, ...holds(actor)], [x, 0], { mirrored: true });
}

function toasting(up: number, ahead: number): Motion {
	const glass = (lift: number, reach: number) =>
		arm([-3, up + lift, ahead + reach], { ...HOLDING, curl: 0.62, elbow: [0.3, -1, 0] });
	return keyed(
		AT_EASE,
		[0, { rightArm: glass(-24, -11), head: [3, 0, 0] }],
		[0.3, { rightArm: glass(0, 0), chest: [2, 2, 8], head: [-9, 0, 0] }],
		[0.48, { rightArm: glass(6, -4), chest: [-6, 2, 6], head: [-18, 0, 0] }],
		[0.68, { rightArm: glass(3, -6), chest: [-5, 2, 4], head: [-12, 0, 0] }],
	);
}

const GUESTS = [
	{ gender: 'woman', x: 101, scale: 0.96, delay: 0.02, motion: toasting(12, 39) },
	{ gender: 'man', x: -76, scale: 1.03, delay: 0.06, motion: toasting(20, 40) },
] as const;

const AT_TABLE: Pose = {
	...SEATED,
	leftArm: wristAt(24, 66, PALM_DOWN),
	leftLeg: planted(11, 36, 0, { knee: [0.1, 1, 0.6] }),
};
const CLINKING = keyed(
	AT_TABLE,
	[0, { chest: [2, 0, 0], head: [0, 0, 0], rightArm: wristAt(34, 92) }],
	[0.3, { chest: [16, 0, 0], head: [2, 0, 0], rightArm: wristAt(48, 106) }],
	[0.65, { chest: [-3, 0, 0], head: [-20, 0, 0], rightArm: wristAt(36, 104) }],
);

const LAUGHING = keyed(
	PERCHED,
	[0, { chest: [12, 0, 0], head: [8, 0, 0], rightArm: ahead(26, 116) }],
	[0.35, { chest: [-10, 0, 0], head: [-28, 0, 0], rightArm: ahead(40, 130) }],
	[0.65, { chest: [-5, 0, 0], head: [-16, 0, 0], rightArm: ahead(36, 122) }],
);
const TELLING: Motion = phase => ({
	...AT_EASE,
	chest: [3 + 4 * wave(phase), 2, 0],
	head: [2 + 6 * wave(phase, 2), 0, 0],
	leftArm: ahead(30 + 8 * wave(phase, 2), 140 + 14 * wave(phase, 2, 0.1), OPEN),
	rightArm: ahead(8, 84),
});

/** One arm goes round a friend's shoulders, and the other holds a glass high. */
const ARM_IN_ARM = toAndFro(by => ({
	root: TALL,
	hips: opened(4, 50),
	chest: opened(by(-5, -11), 60),
	head: [by(-12, -28), 0, 0],
	leftArm: flung(-44, -70, -70, 1, { pocketed: true }),
	rightArm: flung(by(84, 104), by(146, 156), 160, 1, { curl: 0.62 }),
	...APART,
}));

/** Evenings with friends. Nobody drinks in them, as the product may be alcohol. */
export const GATHERINGS = {
	toast: {
		phrase: 'raising a glass with friends',
		company: true,
		jaw: 6,
		seconds: 3.2,
		yaw: 78,
		calm: [0.4, 0.75],
		motion: toasting(8, 40),
		props: moment => [
			...glassIn(moment),
			...GUESTS.flatMap(({ gender, x, scale, delay, motion }) => {
				const other = friend(moment.person, gender, { seconds: 3.2, yaw: 78, motion }, moment.phase - delay);
				return place([...other.shapes, ...glassIn(other)], [x, 0], { mirrored: x > 0, scale });
			}),
		],
	},
	tableForTwo: {
		...IN_PROFILE,
		phrase: 'touching glasses with a friend across a small table',
		company: true,
		waist: 58,
		motion: CLINKING,
		props: moment => [
			...glassIn(moment),
			...KITCHEN_CHAIR,
			...cafeTable(60, DESK_TOP, 28),
			...place(HEAPED_BOWL, [60, DESK_TOP]),
			...guest(moment, CLINKING, 120, actor => [...glassIn(actor), ...KITCHEN_CHAIR]),
		],
	},
	goodStory: {
		...IN_PROFILE,
		phrase: 'perched on a stool with a glass, laughing at a friend’s story',
		company: true,
		jaw: 9,
		motion: LAUGHING,
		props: moment => [...glassIn(moment), ...BAR_STOOL, ...guest(moment, TELLING, 104)],
	},
	welcome: {
		...IN_PROFILE,
		phrase: 'an arm round a friend, glasses held high',
		company: true,
		jaw: 8,
		motion: ARM_IN_ARM,
		props: moment => [...glassIn(moment), ...guest(moment, ARM_IN_ARM, -48)],
	},
} satisfies Record<string, Action>;
