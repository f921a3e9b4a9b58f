import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { packOf } from '../pack';
import { flung, layered, type Motion, planted, toAndFro } from '../pose';
import { CAR_KEYS } from '../props/belongings';
import { DINING_CHAIR } from '../props/dining';
import { table } from '../props/furniture';
import { bestOutfit, FOLDED_TROUSERS, foldedStack, onHanger, SHOE } from '../props/garments';
import { HOOK } from '../props/grips';
import { DUFFEL, HAND_BAG, OPEN_CASE, STANDING_PACK } from '../props/luggage';
import { plankBench } from '../props/street';
import { between, line, place, type Shape, type Spot } from '../shapes';
import type { Person } from '../types';
import { JACKET_ON_SHOULDER } from './attitudes';
import { type Bearing, holding } from './holding';
import { AT_EASE, AT_THE_COLLAR, BACK_ARM_LOOSE, CUPPED, ON_THE_BACK_TOE, POSED } from './poses';
import { aimed, BACK, DOWN, footAt, handAt, trunk } from './sideOn';

const INDOORS = { ...POSED, setting: 'indoors' } as const;

/** Tomorrow's trousers are over its back, and the shoes beneath it. */
const LAID_CHAIR = place([...DINING_CHAIR, ...place(FOLDED_TROUSERS, [-27, 92]), ...place([SHOE], [2, 0])], [82, 0], {
	mirrored: true,
});

/** Holds an outfit by its hanger's hook. If the product is a garment, it is the product that hangs there, not yet put on. */
export function withHanger(body: Motion, hook: (phase: number) => Spot, furniture: Shape[] = []) {
	const sway = (phase: number) => 2 + 3 * wave(phase, 1, 0.4);
	const outfit = ({ person, right, phase }: Moment) =>
		onHanger(bestOutfit(person), right, sway(phase), person.gender === 'woman' ? 0.88 : 0.98);
	return {
		motion: layered(body, phase => ({ rightArm: handAt([hook(phase)[0] - 8, hook(phase)[1]], DOWN, aimed(96, 0.6)) })),
		props: (moment: Moment) => [...furniture, ...outfit(moment).cloth],
		cutOut: (moment: Moment) => outfit(moment).seams,
		suited(person: Person): Partial<Action> {
			const pack = packOf(person);
			if (pack.grip !== 'hanger') {
				return {};
			}
			const path = (phase: number): Bearing => ({
				base: [hook(phase)[0] - 6, hook(phase)[1] - HOOK - pack.height],
				angle: 0,
			});
			const { motion, props } = holding({ pack, body, path });
			return {
				motion,
				props: moment => [...furniture, ...props(moment)],
				cutOut: undefined,
				dressed: buyer => ({ ...buyer, out: buyer.home }),
			};
		},
	};
}

function dayBag({ person }: Moment) {
	return person.article === 'backpack' ? { body: place(STANDING_PACK, [0, 0], { scale: 0.8 }), straps: [] } : DUFFEL;
}

function inShirtsleeves(person: Person): Person {
	const { out, article } = person;
	const bottom = out.bottom === 'shorts' || out.bottom === 'leggings' ? 'trousers' : out.bottom;
	const layer = out.top === 'blazer' || out.top === 'coat';
	return article === 'top' ? person : { ...person, out: { ...out, top: layer ? 'shirt' : out.top, bottom } };
}

/** A garment that is the product is already on, and no jacket may hide it. */
const SETTLING_THE_COLLAR: Partial<Action> = {
	motion: toAndFro(by => ({
		...trunk([by(0, 3), 100], 4, by(2, -5), by(8, -10), 36),
		leftArm: BACK_ARM_LOOSE,
		rightArm: AT_THE_COLLAR,
		...ON_THE_BACK_TOE,
	})),
	props: undefined,
};

const CASE_AT: Spot = [90, 0];
const BAG_AT: Spot = [58, 62];

export const GETTING_READY = {
	layOutClothes: {
		...INDOORS,
		phrase: 'laying tomorrow’s outfit over a chair',
		room: 'bedroom',
		waist: 70,
		...withHanger(
			toAndFro(by => ({ ...AT_EASE, ...trunk([4, 95], 4, by(8, 14), by(10, 22)), ...ON_THE_BACK_TOE })),
			phase => [70 + 3 * wave(phase, 1, 0.3), 143 - 6 * wave(phase, 1, 0.3)],
			LAID_CHAIR,
		),
	},
	putOnJacket: {
		...POSED,
		...JACKET_ON_SHOULDER,
		phrase: 'swinging a jacket over one shoulder',
		seconds: 2,
		wind: 0.3,
		dressed: inShirtsleeves,
		suited: ({ article }) => (article === 'top' ? SETTLING_THE_COLLAR : {}),
	},
	putOnShoes: {
		...INDOORS,
		phrase: 'on the hall bench, pulling a shoe on',
		onFeet: true,
		waist: 20,
		motion: toAndFro(by => ({
			...trunk([0, 54], by(4, 0), by(30, 22), by(30, 22)),
			leftArm: handAt([by(62, 60), by(66, 70)], [0.2, 1], aimed(40, 0.5)),
			rightArm: handAt([by(52, 50), by(42, 46)], [-0.6, -1], aimed(84, 0.5, 1)),
			leftLeg: planted(9, 32, 0, { knee: [0, 1, 1] }),
			rightLeg: footAt([by(62, 60), by(46, 51)], by(14, 34), [0, 1]),
		})),
		props: () => [...plankBench(-36, 20), line(1, [-30, 12], [14, 12]), ...place([SHOE], [-8, 13])],
	},
	leaveHome: {
		...INDOORS,
		phrase: 'setting off with a bag, keys in hand',
		wind: 0.4,
		motion: toAndFro(by => ({
			...trunk([by(2, 7), 100], 3, by(2, 0), by(-2, -10), 12),
			leftArm: flung(by(-20, -25), by(-12, -18), -12, 1, { curl: 0.9 }),
			rightArm: flung(by(22, 30), by(118, 132), by(100, 112), -1, { curl: 0.6, spread: 0.1 }),
			leftLeg: planted(6, -22, by(-22, -46)),
			rightLeg: planted(6, 28, by(14, 0)),
		})),
		props: ({ left, right, phase }) => [
			...place(HAND_BAG, left, { angle: -6 + 3 * wave(phase, 1, 0.4) }),
			...place(CAR_KEYS, right, { angle: 14 * wave(phase, 3), scale: 1.1 }),
		],
	},
	packBag: {
		...INDOORS,
		phrase: 'packing a duffel bag on a bench',
		onFeet: true,
		waist: 52,
		motion: toAndFro(by => ({
			...trunk([-4, 100], 8, by(12, 20), by(20, 30)),
			leftArm: handAt([28, 96], BACK, aimed(50, 0.7)),
			rightArm: handAt([by(46, 50), by(120, 109)], DOWN, CUPPED),
			...ON_THE_BACK_TOE,
		})),
		props: moment => [
			...table(28, 88, BAG_AT[1]),
			...place(dayBag(moment).body, BAG_AT),
			...place(foldedStack(2), [moment.right[0] + 3, moment.right[1] - 0.6]),
		],
		cutOut: moment => place(dayBag(moment).straps, BAG_AT),
	},
	packSuitcase: {
		...INDOORS,
		phrase: 'kneeling to pack an open suitcase',
		onFeet: true,
		room: 'bedroom',
		waist: 0,
		motion: toAndFro(by => ({
			...trunk([by(-14, -8), by(36, 42)], by(8, 16), by(12, 28), by(16, 28)),
			leftArm: handAt([by(24, 36), by(64, 58)], DOWN, CUPPED),
			rightArm: handAt([by(26, 38), by(63, 57)], DOWN, CUPPED),
			leftLeg: footAt([-30, 11], -150, [1, -0.4]),
			rightLeg: footAt([-26, 11], -150, [1, -0.4]),
		})),
		props: ({ left, right }) => [
			...place(OPEN_CASE.shell, CASE_AT),
			...place(place(foldedStack(3), [1, -0.6]), between(left, right, 0.5)),
		],
		cutOut: () => place(OPEN_CASE.fittings, CASE_AT),
	},
} satisfies Record<string, Action>;
