// TikTok bars made-up pictures of beauty and health products in use, so these show only the moment around it.
import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { keyed } from '../pose';
import { onHead } from '../props/worn';
import { arc, bend, confined, line, place, polygon, type Shape, type Spot, stroke } from '../shapes';
import type { Person } from '../types';
import { ATTITUDES } from './attitudes';
import { DRINKS } from './drinks';
import { ahead, AT_EASE, FRONT_HAND_ON_HIP, IN_PROFILE } from './poses';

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

export const AT_THE_MIRROR = {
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
	robeAndTowel: {
		...ATTITUDES.hairFlick,
		...AT_HOME,
		phrase: 'wrapped in a robe, chin up, in no hurry',
	},
	robeStretch: { ...ATTITUDES.stretch, ...AT_HOME, phrase: 'having a slow stretch in a robe' },
	robeAtMirror: { ...LAST_LOOK, ...AT_HOME, phrase: 'in a robe, with a hand mirror' },
} satisfies Record<string, Action>;
