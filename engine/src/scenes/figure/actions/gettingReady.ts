import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { flung, planted, toAndFro } from '../pose';
import { table } from '../props/furniture';
import { foldedStack, FROCK, HANGER, JACKET, placeGarment, SHOE } from '../props/garments';
import { DAY_BAG, OPEN_CASE, STANDING_PACK } from '../props/luggage';
import { bars } from '../props/outlines';
import { COAT_STAND, FRONT_DOOR, plankBench } from '../props/street';
import { asArticle, between, line, place, slab, type Spot } from '../shapes';
import { APART, AT_EASE, CUPPED, GRIP, ON_THE_BACK_TOE, POSED } from './poses';
import { trailingJacket } from './runningLate';
import { aimed, DOWN, footAt, handAt, trunk } from './sideOn';

const INDOORS = { ...POSED, setting: 'indoors' } as const;
const DAYLIGHT = '#ffd9a0';

/** Seen from the front, with tomorrow's trousers on its seat and the shoes beneath. */
const LAID_CHAIR = [
	...bars(1.6, [58, 98], 0, 92),
	slab(55, 41, 101, 45, 1.5),
	...[70, 84].map(y => slab(58, y, 98, y + 5, 1.5)),
	...place(foldedStack(2), [78, 45]),
	...place([SHOE], [78, 0], { mirrored: true }),
];

function tomorrowsOutfit({ person, right, phase }: Moment) {
	const garment = person.gender === 'woman' ? FROCK : JACKET;
	const hung = placeGarment({ ...garment, cloth: [...garment.cloth, ...HANGER] }, [0, -13], 0);
	return placeGarment(
		hung,
		[right[0] + 2, right[1]],
		4 + 3 * wave(phase, 1, 0.4),
		person.gender === 'woman' ? 0.72 : 0.84,
	);
}

const swing = (phase: number) => 30 + 16 * wave(phase, 1, 0.36);
const CASE_AT: Spot = [84, 0];

export const GETTING_READY = {
	layOutClothes: {
		...INDOORS,
		phrase: 'laying tomorrow’s outfit over a chair',
		room: 'bedroom',
		waist: 44,
		motion: toAndFro(by => ({
			...AT_EASE,
			...trunk([4, 95], 4, by(8, 14), by(10, 22)),
			rightArm: handAt([by(58, 66), by(146, 134)], DOWN, aimed(96, 0.7)),
		})),
		props: moment => [...LAID_CHAIR, ...tomorrowsOutfit(moment).cloth],
		cutOut: moment => tomorrowsOutfit(moment).seams,
	},
	putOnJacket: {
		...POSED,
		phrase: 'swinging a jacket on',
		seconds: 2,
		calm: undefined,
		wind: 0.3,
		waist: 76,
		motion: toAndFro(by => ({
			...trunk([by(-2, 3), 100], 4, by(-2, -8), by(4, -14), by(50, 66)),
			leftArm: flung(by(-84, -108), by(-116, -134), by(-126, -150), 1),
			rightArm: handAt([by(2, 4), 138], [1, -0.7], { curl: 0.8 }),
			...APART,
		})),
		props: moment => trailingJacket(moment, 2, swing(moment.phase)).cloth,
		cutOut: moment => trailingJacket(moment, 2, swing(moment.phase)).seams,
	},
	putOnShoes: {
		...INDOORS,
		phrase: 'on the hall bench, pulling a shoe on',
		onFeet: true,
		waist: 20,
		rest: [-46, 44.5],
		motion: toAndFro(by => ({
			...trunk([0, 54], by(4, 0), by(30, 22), by(30, 22)),
			leftArm: handAt([by(52, 49), by(62, 66)], [0.4, 1], aimed(50, 0.6)),
			rightArm: handAt([by(50, 47), by(46, 51)], [-0.6, -1], aimed(80, 0.6, 1)),
			leftLeg: planted(9, 32, 0, { knee: [0, 1, 1] }),
			rightLeg: footAt([by(62, 60), by(46, 51)], by(14, 34), [0, 1]),
		})),
		props: () => [
			...plankBench(-64, 20),
			line(1, [-58, 12], [14, 12]),
			...[-38, -6].flatMap(x => place([SHOE], [x, 13])),
		],
		backdrop: () => place(COAT_STAND, [-76, 0], { scale: 0.9 }),
	},
	leaveHome: {
		...INDOORS,
		phrase: 'opening the front door and stepping into the light',
		wind: 0.5,
		motion: toAndFro(by => ({
			...trunk([by(2, 8), 100], 5, by(-2, -5), by(-4, -14), 34),
			leftArm: handAt([-36, 108], [-0.2, -1], aimed(-70, 0.5, 1)),
			rightArm: flung(by(14, 22), by(30, 46), by(36, 56), -1),
			leftLeg: planted(6, -22, by(-22, -46)),
			rightLeg: planted(6, 30, by(14, 0)),
		})),
		props: () => FRONT_DOOR.frame,
		cutOut: () => FRONT_DOOR.panels,
		light: () => ({
			shapes: FRONT_DOOR.opening,
			color: DAYLIGHT,
			centre: [30, 110],
			halo: 70,
			reach: 130,
			behind: true,
		}),
	},
	packBag: {
		...INDOORS,
		phrase: 'packing a day bag on the hall table',
		waist: 74,
		rest: [100, 78],
		motion: toAndFro(by => ({
			...AT_EASE,
			...trunk([0, 95], 4, by(6, 12), by(16, 28)),
			leftArm: handAt([34, 106], DOWN, aimed(80, 0.7)),
			rightArm: handAt([by(48, 52), by(138, 122)], [-0.3, -1], aimed(by(80, 56), 0.5)),
			...ON_THE_BACK_TOE,
		})),
		props: ({ person, right }) => [
			...table(28, 118, 78),
			slab(34, 66, 112, 76),
			...place(person.article === 'backpack' ? place(STANDING_PACK, [0, 0], { scale: 0.8 }) : DAY_BAG, [54, 78]),
			...place(asArticle('notebook', [slab(-5, -18, 8, 1, 1)]), right, { angle: 8 }),
		],
	},
	packSuitcase: {
		...INDOORS,
		phrase: 'kneeling to pack an open suitcase',
		room: 'bedroom',
		waist: 0,
		motion: toAndFro(by => ({
			...trunk([by(-14, -8), by(36, 42)], by(8, 16), by(12, 28), by(16, 28)),
			leftArm: handAt([by(24, 36), by(60, 52)], DOWN, CUPPED),
			rightArm: handAt([by(26, 38), by(59, 51)], DOWN, { ...GRIP, ...CUPPED }),
			leftLeg: footAt([-30, 11], -150, [1, -0.4]),
			rightLeg: footAt([-26, 11], -150, [1, -0.4]),
		})),
		props: ({ left, right }) => [
			...place(OPEN_CASE.shell, CASE_AT),
			...place(foldedStack(3, 11), between(left, right, 0.5)),
		],
		backdrop: () => place(OPEN_CASE.lining, CASE_AT),
		cutOut: () => place(OPEN_CASE.clasps, CASE_AT),
	},
} satisfies Record<string, Action>;
