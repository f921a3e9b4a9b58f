import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { packOf } from '../pack';
import { flung, layered, type Motion, planted, toAndFro } from '../pose';
import { DINING_CHAIR } from '../props/dining';
import { bestOutfit, FOLDED_TROUSERS, foldedStack, onHanger, SHOE } from '../props/garments';
import { HOOK } from '../props/grips';
import { drawers, legsUnder } from '../props/joinery';
import { DAY_BAG, OPEN_CASE, STANDING_PACK } from '../props/luggage';
import { FRONT_DOOR, plankBench } from '../props/street';
import { asArticle, between, line, place, type Shape, slab, type Spot } from '../shapes';
import type { Person } from '../types';
import { type Bearing, holding } from './holding';
import { AT_EASE, CUPPED, ON_THE_BACK_TOE, POSED } from './poses';
import { trailingJacket } from './runningLate';
import { aimed, DOWN, footAt, handAt, trunk } from './sideOn';

const INDOORS = { ...POSED, setting: 'indoors' } as const;
const DAYLIGHT = '#ffc266';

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

const swung = (moment: Moment) => trailingJacket(moment, 24 + 12 * wave(moment.phase, 1, 0.36));

function dayBag({ person }: Moment) {
	return person.article === 'backpack' ? { body: place(STANDING_PACK, [0, 0], { scale: 0.8 }), handle: [] } : DAY_BAG;
}

const CASE_AT: Spot = [90, 0];
const BAG_AT: Spot = [60, 78];

export const GETTING_READY = {
	layOutClothes: {
		...INDOORS,
		phrase: 'laying tomorrow’s outfit over a chair',
		room: 'bedroom',
		waist: 20,
		...withHanger(
			toAndFro(by => ({ ...AT_EASE, ...trunk([4, 95], 4, by(8, 14), by(10, 22)), ...ON_THE_BACK_TOE })),
			phase => [70 + 3 * wave(phase, 1, 0.3), 143 - 6 * wave(phase, 1, 0.3)],
			LAID_CHAIR,
		),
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
			leftArm: flung(by(-118, -134), by(-150, -146), by(-160, -150), 1),
			rightArm: flung(by(22, 34), by(50, 76), by(60, 96), -1),
			...ON_THE_BACK_TOE,
		})),
		props: moment => swung(moment).cloth,
		cutOut: moment => swung(moment).seams,
	},
	putOnShoes: {
		...INDOORS,
		phrase: 'on the hall bench, pulling a shoe on',
		onFeet: true,
		waist: 20,
		rest: [-46, 44.5],
		motion: toAndFro(by => ({
			...trunk([0, 54], by(4, 0), by(30, 22), by(30, 22)),
			leftArm: handAt([by(62, 60), by(66, 70)], [0.2, 1], aimed(40, 0.5)),
			rightArm: handAt([by(52, 50), by(42, 46)], [-0.6, -1], aimed(84, 0.5, 1)),
			leftLeg: planted(9, 32, 0, { knee: [0, 1, 1] }),
			rightLeg: footAt([by(62, 60), by(46, 51)], by(14, 34), [0, 1]),
		})),
		props: () => [
			...plankBench(-64, 20),
			line(1, [-58, 12], [14, 12]),
			...[-38, -6].flatMap(x => place([SHOE], [x, 13])),
		],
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
			reach: 136,
			behind: true,
		}),
	},
	packBag: {
		...INDOORS,
		phrase: 'packing a day bag on the hall table',
		waist: 74,
		rest: [104, 78],
		motion: toAndFro(by => ({
			...AT_EASE,
			...trunk([0, 95], 4, by(6, 12), by(16, 28)),
			leftArm: handAt([30, 102], DOWN, aimed(96, 0.6)),
			rightArm: handAt([by(56, 60), by(146, 134)], DOWN, aimed(by(84, 64), 0.5)),
			...ON_THE_BACK_TOE,
		})),
		props: moment => [
			...drawers(32, 65, 120, 78, 1),
			...legsUnder(32, 120, 66),
			...place(dayBag(moment).body, BAG_AT),
			...place(asArticle('notebook', [slab(-3, -21, 12, 0, 1)]), moment.right, { angle: 6 }),
		],
		cutOut: moment => [
			...place(dayBag(moment).handle, BAG_AT),
			...place([line(0.5, [8.6, -20], [8.6, -1])], moment.right, { angle: 6 }),
		],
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
			...place(place(foldedStack(3, 11), [1, -0.6]), between(left, right, 0.5)),
		],
		backdrop: () => place(OPEN_CASE.lining, CASE_AT),
		cutOut: () => place(OPEN_CASE.fittings, CASE_AT),
	},
} satisfies Record<string, Action>;
