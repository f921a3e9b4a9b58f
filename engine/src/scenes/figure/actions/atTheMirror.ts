// TikTok bars made-up pictures of beauty and health products in use, so these show only the moment around it.
import { lerp } from '../../../geometry';
import { itemAt } from '../../../lists';
import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { arm, flung, keyed, layered, leg, type Motion, planted, toAndFro } from '../pose';
import { frame, legsUnder, oval, pierced } from '../props/joinery';
import { DRESSING_TABLE, foam, FOLDED_TOWELS, TUB, TUB_RIM, VANITY_GLASS, WASHSTAND } from '../props/washroom';
import { onHead } from '../props/worn';
import { arc, beads, bend, confined, line, place, polygon, type Shape, slab, type Spot, stroke } from '../shapes';
import { at, steps } from '../space';
import type { Person } from '../types';
import { ATTITUDES, JACKET_ON_SHOULDER } from './attitudes';
import { DRINKS } from './drinks';
import { variantOf } from './holding';
import {
	ahead,
	AT_EASE,
	BACK_ARM_FOLDED,
	BACK_ARM_LOOSE,
	BACK_HAND_IN_POCKET,
	CROSSED,
	CUPPED,
	FRONT_HAND_ON_HIP,
	IN_PROFILE,
	ON_THE_BACK_TOE,
	PALM_DOWN,
	wristAt,
} from './poses';
import { aimed, atNape, DOWN, footAt, handAt, trunk } from './sideOn';

/** An arch, by its middle, its foot and the height at which it starts to curve. */
interface Glass {
	x: number;
	bottom: number;
	shoulder: number;
	radius: number;
}

const TALL: Glass = { x: 74, bottom: 24, shoulder: 152, radius: 28 };

function frameOf({ x, bottom, shoulder, radius }: Glass): Shape {
	return line(
		1.4,
		[x + radius, bottom],
		...arc([x, shoulder], radius, 0, 180),
		[x - radius, bottom],
		[x + radius, bottom],
	);
}

/** The person again, smaller and looking back, with their head in the arch. */
function reflection({ shapes, head }: Moment, { x, bottom, shoulder, radius }: Glass): Shape[] {
	const scale = 0.9;
	const origin: Spot = [x + head[0] * scale * 0.6, shoulder - 4 - head[1] * scale];
	const glass = { left: x - radius, right: x + radius, bottom, top: shoulder + radius };
	return confined(place(shapes, origin, { scale, mirrored: true }), glass);
}

function inRobe(person: Person): Person {
	return {
		...person,
		hair: person.gender === 'woman' ? 'towel' : person.hair,
		out: { top: 'robe', bottom: person.gender === 'woman' ? 'none' : 'trousers', shoes: 'bare' },
	};
}

const TOWEL_FOLDS = [
	bend([8.4, 6.4], [-1, 6], [-7, -3]),
	bend([7, 9], [-2, 12], [-11.6, 5]),
	bend([3, 14], [-4, 18.6], [-13, 14]),
].map(fold => stroke(0.32, fold));
const AT_HOME = {
	setting: 'indoors',
	wind: 0.2,
	dressed: inRobe,
	cutOut: (moment: Moment) => (moment.person.hair === 'towel' ? onHead(moment, TOWEL_FOLDS) : []),
} as const;

function before(glass: Glass, surround: Shape[], motion: Motion, manly: Motion) {
	return { motion, manly, props: () => surround, backdrop: (moment: Moment) => reflection(moment, glass) };
}

const CHEVAL: Glass = { x: 80, bottom: 26, shoulder: 154, radius: 29 };
const SQUARE: Glass = { x: 74, bottom: 27, shoulder: 152, radius: 27 };

const HAND_ON_HIP = keyed(
	AT_EASE,
	[0, { head: [6, 0, 0], chest: [2, 2, 0], rightArm: FRONT_HAND_ON_HIP }],
	[0.5, { head: [-11, 0, 0], chest: [-4, 2, 0], rightArm: FRONT_HAND_ON_HIP }],
);
const HAIR_LIFTED = toAndFro(by => ({
	...trunk([by(-2, 2), 100], 10, by(-5, -9), by(4, -12), 36),
	leftArm: atNape(by(-3, 5)),
	rightArm: flung(by(8, 16), by(22, 40), by(40, 66), -1),
	...CROSSED,
}));
const COLLAR_STRAIGHTENED = toAndFro((by, phase) => ({
	...trunk([0, 100], 2, by(0, -5), by(-6, -18), 26),
	leftArm: BACK_HAND_IN_POCKET,
	rightArm: handAt([21 + wave(phase, 3), 139], [1, -0.9], aimed(236, 0.5, 1)),
	...ON_THE_BACK_TOE,
}));
const HAIR_SMOOTHED = toAndFro(by => ({
	...trunk([by(-4, 0), 100], 4, by(4, 0), by(10, -4), 24),
	leftArm: BACK_HAND_IN_POCKET,
	rightArm: arm([4, by(16, 18), by(12, 6)], {
		from: 'head',
		elbow: [0.1, -0.3, 1],
		palm: [0, -1, -0.3],
		fingers: [0, 0.1, -1],
	}),
	leftLeg: planted(6, -26, -16),
	rightLeg: planted(6, 8),
}));
const TURNED_AWAY = layered(ATTITUDES.overShoulder.motion, () => ({
	rightArm: flung(8, 12, 20, -1),
	rightLeg: leg([5, 17, 24], -48, { toeOut: 170, knee: [0, 0.2, -1] }),
}));

/** Each has its own mirror, and a way to stand before it for a woman and for a man. */
const LONG_LOOKS = [
	before(TALL, [frameOf(TALL), ...legsUnder(44, 104, 24, 1.6)], HAND_ON_HIP, ATTITUDES.standTall.manly),
	before(
		CHEVAL,
		[
			frameOf(CHEVAL),
			...[46, 114].flatMap(x => [
				line(1.3, [x, 8], [x, 112]),
				line(2.4, [x, 115]),
				line(1.3, [x - 7, 1], [x, 9], [x + 7, 1]),
				line(1, [x, 104], [lerp(x, CHEVAL.x, 0.15), 104]),
			]),
			line(1, [46, 16], [114, 16]),
		],
		HAIR_LIFTED,
		COLLAR_STRAIGHTENED,
	),
	before(SQUARE, [frame(44, 24, 104, 182, 3), ...legsUnder(42, 106, 25)], TURNED_AWAY, HAIR_SMOOTHED),
];

/** Streaks of light, which tell a mirror from a bat. */
const SHEEN = [-2.4, 1.4].map((x): Spot[] => [
	[x - 2.4, 14],
	[x + 1.4, 22],
	[x + 3, 22],
	[x - 0.8, 14],
]);

function inHand(motion: Motion, angle: number, glass: Spot[], handle: Shape[]) {
	const held = ({ right, phase }: Moment, part: Shape[]) => place(part, right, { angle: angle + 4 * wave(phase) });
	return {
		motion,
		props: (moment: Moment) => held(moment, [...handle, line(0.9, ...glass)]),
		backdrop: (moment: Moment) => held(moment, [pierced(glass, ...SHEEN)]),
	};
}

const HANDLE = [beads([0, -9, 1.5], [0, -4, 0.9], [0, 8, 1.2])];
const LAST_LOOK = inHand(
	keyed(
		AT_EASE,
		[0, { head: [-6, 0, 0], rightArm: ahead(56, 140) }],
		[0.5, { head: [-17, 5, 0], chest: [-3, 2, 0], rightArm: ahead(68, 146) }],
	),
	-6,
	oval([0, 18], 7.4, 10),
	HANDLE,
);
const CLOSE_LOOKS = [
	LAST_LOOK,
	inHand(
		layered(HAIR_LIFTED, phase => ({ leftArm: BACK_ARM_LOOSE, rightArm: ahead(52 + 5 * wave(phase), 142) })),
		8,
		oval([0, 17], 9, 9),
		HANDLE,
	),
	inHand(
		toAndFro(by => ({
			...trunk([by(0, 3), 100], 8, by(-2, -6), by(22, 10), 24),
			leftArm: BACK_ARM_FOLDED,
			rightArm: ahead(by(32, 38), by(118, 126)),
			...ON_THE_BACK_TOE,
		})),
		-22,
		oval([0, 19], 8, 11),
		HANDLE,
	),
];
const IN_A_HAND_MIRROR = { ...IN_PROFILE, ...LAST_LOOK, suited: (person: Person) => variantOf(person, CLOSE_LOOKS) };

/** Gathered where it is held, with a striped border and a fringe. */
const TOWEL = {
	cloth: [
		polygon([-1, 5], [4, 6], ...bend([3, -2], [10, -14], [12, -36]), ...bend([-8, -36], [-7, -14], [-2, -2])),
		...steps(-7, 11, 7).map(x => line(0.45, [x, -35], [x, -39.5])),
	],
	border: [-27, -30.4].map(y => slab(-7.4, y - 0.6, 11.2, y + 0.6, 0.1)),
};

function swinging(part: Shape[], { camera, figure, phase }: Moment): Shape[] {
	return place(part, camera.see(at(figure.neck, 0, -4, -11)), { angle: -20 + 3 * wave(phase) });
}

const BULB_COLOUR = '#ffd08a';

export const AT_THE_MIRROR = {
	bathSoak: {
		...IN_PROFILE,
		...AT_HOME,
		phrase: 'lying back in a deep bath',
		room: 'bathroom',
		seconds: 4,
		wind: 0,
		waist: 30,
		rest: [78, TUB_RIM + 2.4],
		dressed: person => ({ ...inRobe(person), article: undefined, out: { top: 'tee', bottom: 'none', shoes: 'bare' } }),
		motion: toAndFro(by => ({
			...trunk([2, 32], -48, by(-34, -37), by(-22, -36)),
			leftArm: handAt([10, 40]),
			rightArm: handAt([by(4, 2), by(80, 84)], DOWN, aimed(by(94, 104), 0.2, 1)),
			leftLeg: footAt([70, 42], 10, [0, 1]),
			rightLeg: footAt([by(56, 59), 44], 0, [0, 1]),
		})),
		props: () => TUB,
		backdrop: ({ phase, right }) => [
			...foam(phase),
			...[-2.4, 0.6, 3.4].map((x, i) => line(3 + (i % 2), [right[0] + x, right[1] + 2 + 2 * (i % 2)])),
		],
	},
	vanity: {
		...IN_PROFILE,
		phrase: 'seated at a dressing table, before a lit mirror',
		setting: 'indoors',
		room: 'bedroom',
		seconds: 3.2,
		waist: 71,
		rest: DRESSING_TABLE.rest,
		motion: toAndFro(by => ({
			...trunk([0, 54], 6, by(2, -4), by(4, -12), 30),
			leftArm: atNape(by(-2, 4), [-1, -0.1]),
			rightArm: handAt([36, 78], DOWN, aimed(88)),
			leftLeg: planted(8, 48, 0, { knee: [0, 1, 1] }),
			rightLeg: planted(8, 20, -34, { knee: [0, 1, 1] }),
		})),
		props: () => DRESSING_TABLE.frame,
		backdrop: moment => reflection(moment, VANITY_GLASS),
		light: () => ({
			shapes: DRESSING_TABLE.bulbs,
			color: BULB_COLOUR,
			centre: [VANITY_GLASS.x, 114],
			halo: 46,
			reach: 90,
			behind: true,
		}),
	},
	atBasin: {
		...IN_PROFILE,
		...AT_HOME,
		phrase: 'in a robe, leaning on the basin',
		room: 'bathroom',
		waist: 82,
		motion: keyed(
			{ ...AT_EASE, leftArm: wristAt(20, 101, PALM_DOWN), rightArm: wristAt(18, 102, PALM_DOWN) },
			[0, { head: [6, 0, 0], chest: [9, 2, 0] }],
			[0.5, { head: [-10, 0, 0], chest: [4, 2, 0] }],
		),
		props: () => WASHSTAND,
	},
	freshTowel: {
		...IN_PROFILE,
		...AT_HOME,
		phrase: 'in a robe, carrying fresh, folded towels',
		room: 'bathroom',
		motion: toAndFro(by => ({
			...trunk([-2, 100], 2, by(0, -4), by(16, -6)),
			leftArm: BACK_ARM_FOLDED,
			rightArm: wristAt(24, by(114, 117), CUPPED),
			...ON_THE_BACK_TOE,
		})),
		props: ({ right }) => place(FOLDED_TOWELS, [right[0], right[1] - 1]),
	},
	mirror: {
		...IN_PROFILE,
		...itemAt(LONG_LOOKS, 0),
		phrase: 'taking a last look in the long mirror',
		setting: 'indoors',
		room: 'bedroom',
		suited: person => variantOf(person, LONG_LOOKS),
	},
	handMirror: { ...IN_A_HAND_MIRROR, phrase: 'taking a last look in a hand mirror' },
	robeWithMug: {
		...DRINKS.mug,
		phrase: 'wrapped in a robe, with a steaming mug',
		...AT_HOME,
	},
	robeAndTowel: {
		...IN_PROFILE,
		...AT_HOME,
		phrase: 'wrapped in a robe, a towel over one shoulder, in no hurry',
		room: 'bathroom',
		jaw: 4,
		motion: JACKET_ON_SHOULDER.motion,
		props: moment => swinging(TOWEL.cloth, moment),
		cutOut: moment => [...AT_HOME.cutOut(moment), ...swinging(TOWEL.border, moment)],
	},
	robeAtMirror: { ...IN_A_HAND_MIRROR, ...AT_HOME, phrase: 'in a robe, with a hand mirror', room: 'bathroom' },
} satisfies Record<string, Action>;
