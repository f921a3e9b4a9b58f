import type { Action } from '../action';
import { wave } from '../curves';
import { flung, planted, toAndFro } from '../pose';
import { BONNET, CAR_FRONT, TELESCOPE } from '../props/appliances';
import { FOREFINGER, stars } from '../props/cues';
import { CABIN_CASE } from '../props/luggage';
import { campfireLight, FIRE_PIT } from '../props/outdoors';
import { inLineWithHand } from '../props/worn';
import { arc, beads, faint, line, place, slab, type Spot } from '../shapes';
import { footDown } from './homeBodies';
import { POSED } from './poses';
import { aimed, BACK, DOWN, footAt, handAt, trunk, UNDER_THE_CHIN } from './sideOn';
import { supporting } from './supporting';

const OUTDOORS = { ...POSED, seconds: 3.2, setting: 'outdoors' } as const;
const ON_A_LOG = {
	leftLeg: planted(9, 36, 0, { knee: [0, 1, 0.5] }),
	rightLeg: planted(9, 24, -14, { knee: [0, 1, 0.5] }),
};
const FIRE_AT = 78;
const GUITARIST_AT = 156;
const ON_THE_KNEE = [[20, 62], { angle: 38 }] as const;
const GUITAR = {
	wood: [
		beads([-7, 0, 14], [2, 0, 10], [11, 0, 10.6]),
		line(1.9, [18, 0], [54, 0]),
		slab(53, -3, 64, 3, 1),
		...[56, 61].map(x => line(0.6, [x, -5], [x, 5])),
	],
	marks: [line(4, [8, 0]), line(0.9, [-9, -4], [-9, 4]), line(0.5, ...arc([-7, 0], 13.6, 50, 310))],
};
const STRUMMING = toAndFro((by, phase) => ({
	...trunk([0, 37], -4, by(0, -8), by(4, -18), 20),
	leftArm: handAt([44, 78], DOWN, aimed(150, 0.7, 1)),
	rightArm: handAt([10, 62 + 3 * wave(phase, 6)], BACK, aimed(70, 0.5)),
	...ON_A_LOG,
}));
const CAR_AT: Spot = [12, 0];

export const AWAY_FROM_HOME = {
	campFriends: {
		...OUTDOORS,
		calm: undefined,
		company: true,
		jaw: 6,
		phrase: 'at the campfire with a friend who plays the guitar',
		onFeet: true,
		waist: 0,
		rest: [-35, 28],
		motion: toAndFro(by => ({
			...trunk([0, 37], 0, by(14, 4), by(2, -18)),
			leftArm: handAt([30, 60], DOWN, aimed(70)),
			rightArm: handAt([by(32, 28), 68], DOWN, aimed(by(96, 102), 0.85)),
			...ON_A_LOG,
		})),
		props: moment => [
			slab(-52, 0, 14, 28, 7),
			...inLineWithHand(moment, 'right', [line(0.5, [0, -8], [0, 42]), slab(-2.4, 33, 2.4, 39, 1.2)]),
			...place(FIRE_PIT, [FIRE_AT, 0], { scale: 0.8 }),
			...supporting(moment, {
				which: 0,
				x: GUITARIST_AT,
				mirrored: true,
				motion: STRUMMING,
				brings: () => [slab(-20, 0, 14, 28, 7), ...place(GUITAR.wood, ...ON_THE_KNEE)],
			}),
		],
		cutOut: () => place(place(GUITAR.marks, ...ON_THE_KNEE), [GUITARIST_AT, 0], { mirrored: true }),
		light: ({ phase }) => campfireLight(FIRE_AT, phase),
	},
	stargaze: {
		...OUTDOORS,
		phrase: 'sitting beside a telescope, pointing out a star',
		onFeet: true,
		waist: 0,
		rest: [-62, 2],
		motion: toAndFro(by => ({
			...trunk([0, 13], -20, by(-12, -18), by(-30, -42), 24),
			leftArm: handAt([-28, 7], BACK, aimed(-86, 0.1, 1)),
			rightArm: flung(by(120, 132), by(134, 144), by(136, 146), -1, { curl: 0.95, spread: 0 }),
			leftLeg: footAt([64, 11], 24, [0, 1]),
			rightLeg: footAt([38, 11], 0, [0, 1]),
		})),
		props: moment => [
			slab(-78, 0, 70, 2.2, 1),
			...inLineWithHand(moment, 'right', FOREFINGER),
			...place(TELESCOPE, [80, 0], { scale: 0.9 }),
		],
		// prettier-ignore
		light: ({ phase }) => stars([56, 142], [[20, 132], [-12, 150], [92, 156], [104, 128], [34, 164], [-30, 124]], phase),
	},
	parkedCar: {
		...OUTDOORS,
		wind: 0.45,
		phrase: 'sitting on the bonnet of the parked car, taking in the view',
		onFeet: true,
		waist: 34,
		rest: [-34, BONNET],
		motion: toAndFro((by, phase) => ({
			...trunk([26, BONNET + 10], -16, by(-4, -10), by(-4, -18), 24),
			leftArm: handAt([2, BONNET + 6], BACK, aimed(-80, 0.1, 1)),
			rightArm: handAt([56, BONNET + 46], DOWN, aimed(by(56, 76))),
			leftLeg: footAt([62, BONNET + 6], -10, [0, 1]),
			rightLeg: footAt([88 + 4 * wave(phase, 2), 44], -20, [0.6, 1]),
		})),
		props: () => place(faint(...CAR_FRONT.body, ...CAR_FRONT.cabin), CAR_AT),
		cutOut: () => place(CAR_FRONT.lamps, CAR_AT),
	},
	trainWindow: {
		...OUTDOORS,
		wind: 0.4,
		phrase: 'travelling by train: perched on a suitcase, chin in hand, watching the view',
		waist: 52,
		motion: toAndFro(by => ({
			...trunk([0, 64], 12, by(34, 30), by(-2, -16)),
			leftArm: handAt([40, 66], BACK, aimed(60)),
			rightArm: UNDER_THE_CHIN,
			leftLeg: footDown(52, 10),
			rightLeg: footDown(28, -34),
		})),
		props: () => CABIN_CASE.shell,
		cutOut: () => CABIN_CASE.ribs,
	},
} satisfies Record<string, Action>;
