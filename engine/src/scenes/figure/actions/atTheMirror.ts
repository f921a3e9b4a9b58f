// TikTok bars made-up pictures of beauty and health products in use, so these show only the moment around it.
import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { keyed, planted, toAndFro } from '../pose';
import { DRESSING_TABLE, foam, TUB, TUB_RIM, VANITY_GLASS } from '../props/washroom';
import { onHead } from '../props/worn';
import { arc, bend, confined, line, place, polygon, type Shape, slab, type Spot, stroke } from '../shapes';
import { steps } from '../space';
import type { Person } from '../types';
import { ATTITUDES } from './attitudes';
import { DRINKS } from './drinks';
import { ahead, AT_EASE, FRONT_HAND_ON_HIP, IN_PROFILE, PALM_DOWN, wristAt } from './poses';
import { aimed, atNape, DOWN, footAt, handAt, trunk } from './sideOn';

/** An arch, by its middle, its foot and the height at which it starts to curve. */
interface Glass {
	x: number;
	bottom: number;
	shoulder: number;
	radius: number;
}

const TALL: Glass = { x: 72, bottom: 1, shoulder: 152, radius: 33 };

function frameOf({ x, bottom, shoulder, radius }: Glass): Shape {
	return line(
		0.8,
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

const mirrorIn = ({ right, phase }: Moment, part: Shape[]) => place(part, right, { angle: -6 + 4 * wave(phase) });
const MIRROR_OVAL = arc([0, 17], 9).map(([x, y]): Spot => [x * 0.72, y]);
const LAST_LOOK = {
	...IN_PROFILE,
	motion: keyed(
		AT_EASE,
		[0, { head: [-6, 0, 0], rightArm: ahead(56, 140) }],
		[0.5, { head: [-17, 5, 0], chest: [-3, 2, 0], rightArm: ahead(68, 146) }],
	),
	props: (moment: Moment) => mirrorIn(moment, [line(1, [0, -7], [0, 8]), line(0.7, ...MIRROR_OVAL)]),
	backdrop: (moment: Moment) => mirrorIn(moment, [polygon(...MIRROR_OVAL)]),
};

const ROUND = { x: 43, y: 160, radius: 21 };
const BASIN = [
	slab(20, 84, 66, 88),
	polygon(...arc([40, 99], 15, 180, 360).map(([x, y]): Spot => [x, 99 - (99 - y) * 0.76])),
	line(1, [61, 88], [61, 105], ...arc([55.5, 105], 5.5, 0, 180)),
	...[24, 62].map(x => line(1, [x, 85], [x, 0])),
	line(0.7, [24, 66], [62, 66]),
];
/** Folded over a forearm, with a fringe and a woven border. */
const TOWEL = {
	cloth: [slab(-8, -30, 8, 4.6, 1.6), ...steps(-7, 7, 7).map(x => line(0.45, [x, -29], [x, -33.5]))],
	border: [-21, -24.4].map(y => slab(-8, y - 0.6, 8, y + 0.6, 0.1)),
};

function overForearm({ camera, figure, phase }: Moment, part: Shape[]): Shape[] {
	return place(part, camera.see(figure.arms[1].frameAt(1.62).origin), { angle: 2 * wave(phase) });
}

/** Two streaks of light, which tell a mirror from a hoop. */
const GLINTS = [-5, 3].map(shift => line(1.1, [ROUND.x - 7 + shift, ROUND.y - 6], [ROUND.x + 5 + shift, ROUND.y + 8]));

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
		waist: 62,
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
		phrase: 'in a robe at the basin, before a round mirror',
		room: 'bathroom',
		waist: 82,
		motion: keyed(
			{ ...AT_EASE, leftArm: wristAt(20, 101, PALM_DOWN), rightArm: wristAt(18, 102, PALM_DOWN) },
			[0, { head: [6, 0, 0], chest: [9, 2, 0] }],
			[0.5, { head: [-10, 0, 0], chest: [4, 2, 0] }],
		),
		props: () => [...BASIN, line(0.7, ...arc([ROUND.x, ROUND.y], ROUND.radius))],
		backdrop: () => [...GLINTS, slab(33, 34, 53, 67, 1)],
	},
	freshTowel: {
		...IN_PROFILE,
		...AT_HOME,
		phrase: 'in a robe, with a fresh towel over one arm',
		room: 'bathroom',
		motion: keyed(
			AT_EASE,
			[0, { head: [14, 0, 0], rightArm: ahead(46, 98) }],
			[0.5, { head: [-4, 0, 0], chest: [-3, 2, 0], rightArm: ahead(50, 104) }],
		),
		props: moment => overForearm(moment, TOWEL.cloth),
		cutOut: moment => [...AT_HOME.cutOut(moment), ...overForearm(moment, TOWEL.border)],
	},
	mirror: {
		...IN_PROFILE,
		phrase: 'taking a last look in the long mirror',
		setting: 'indoors',
		room: 'bedroom',
		motion: keyed(
			AT_EASE,
			[0, { head: [6, 0, 0], chest: [2, 2, 0], rightArm: FRONT_HAND_ON_HIP }],
			[0.5, { head: [-11, 0, 0], chest: [-4, 2, 0], rightArm: FRONT_HAND_ON_HIP }],
		),
		props: () => [frameOf(TALL)],
		backdrop: moment => reflection(moment, TALL),
	},
	handMirror: { ...LAST_LOOK, phrase: 'taking a last look in a hand mirror' },
	robeWithMug: {
		...DRINKS.mug,
		phrase: 'wrapped in a robe, with a steaming mug',
		...AT_HOME,
	},
	robeAndTowel: { ...ATTITUDES.hairFlick, ...AT_HOME, phrase: 'wrapped in a robe, in no hurry', room: 'bathroom' },
	robeAtMirror: { ...LAST_LOOK, ...AT_HOME, phrase: 'in a robe, with a hand mirror', room: 'bathroom' },
} satisfies Record<string, Action>;
