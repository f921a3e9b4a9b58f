import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import { keyed, layered, pinned, toAndFro } from '../pose';
import { sittingCollar, sittingPet } from '../props/animals';
import { BONE, candleLight, flameAt, PET_BOWL, SMALL_CANDLE, VASE } from '../props/belongings';
import { COUNTER_TOP, kitchenUnits } from '../props/dining';
import { drawers, legsUnder } from '../props/joinery';
import { foldedStack } from '../props/garments';
import { sideTable } from '../props/sofas';
import { books, storageBox } from '../props/storage';
import { PHONE } from '../props/things';
import { beads, bend, blob, line, place, polygon, slab, type Spot } from '../shapes';
import { ahead, AT_EASE, CUPPED, GRIP, IN_PROFILE, KNEELING, PALM_DOWN, PINCH, wristAt } from './poses';
import { aimed, DOWN, handAt } from './sideOn';

const INDOORS = { ...IN_PROFILE, setting: 'indoors' } as const;
const matchHead = ({ right }: Moment): Spot => [right[0] + 13, right[1] - 4];
const ON_THE_STAND: Spot = [50, 104];
const SHELF = 128;
const plugDrop = track([0.1, 1], [0.55, 1], [0.76, 0], [0.88, 0]);
const SWADDLED = [
	beads([-13, -1, 5], [-2, -1, 7.4], [7, 1, 7]),
	line(6.2, [16.4, 6.4]),
	beads([12, 11, 1]),
	line(1.5, ...bend([4, 6], [2, 11], [4, 14])),
];

export const HOUSEHOLD = {
	lightCandle: {
		...INDOORS,
		phrase: 'lighting a small candle with a long match',
		motion: toAndFro(by => ({
			...AT_EASE,
			chest: [by(7, 2), 2, 0],
			head: [by(20, 12), 0, 0],
			rightArm: handAt([by(28, 22), by(123, 128)], DOWN, aimed(by(96, 116), 0.7)),
		})),
		props: moment => [
			...sideTable(ON_THE_STAND[0], ON_THE_STAND[1]),
			...place(SMALL_CANDLE, ON_THE_STAND),
			line(0.5, moment.right, matchHead(moment)),
		],
		light(moment) {
			const flame = candleLight(ON_THE_STAND, moment.phase);
			return {
				...flame,
				shapes: [...flame.shapes, ...place(flameAt(moment.phase + 0.4), matchHead(moment), { scale: 0.5 })],
			};
		},
	},
	candleGlow: {
		...INDOORS,
		phrase: 'breathing in slowly, the face lit by a small candle on the palm',
		motion: toAndFro(by => ({
			...AT_EASE,
			chest: [by(6, 0), 2, 0],
			head: [by(14, -8), 0, 0],
			rightArm: handAt([by(29, 28), by(122, 124)], DOWN, aimed(94, 0.2, 1)),
		})),
		props: ({ right }) => place(SMALL_CANDLE, right),
		light: ({ right, phase }) => candleLight(right, phase),
	},
	wipe: {
		...INDOORS,
		phrase: 'wiping a worktop with a cloth',
		room: 'kitchen',
		seconds: 1.6,
		calm: undefined,
		waist: 86,
		rest: [101, COUNTER_TOP],
		motion: phase => ({
			...AT_EASE,
			hips: [8, 0, 0],
			chest: [21 + 4 * wave(phase, 1, 0.04), 2, 0],
			head: [26, 0, 0],
			rightArm: pinned([10, COUNTER_TOP + 6, 37 + 8 * wave(phase)], { ...PALM_DOWN, curl: 0.1 }),
		}),
		props: ({ right }) => [
			...kitchenUnits(24, 118),
			...place([blob([-12, -1], [-8, 6], [0, 3], [9, 7], [14, -1])], [right[0], COUNTER_TOP]),
			...place(
				[
					polygon([-4.5, 0], [4.5, 0], [4.5, 11], [1.6, 17], [-1.6, 17], [-4.5, 11]),
					slab(-7, 20, 3.6, 24, 1),
					line(1.3, [0, 17], [0, 21]),
					line(0.6, [-3, 20], [-5.4, 15]),
				],
				[77, COUNTER_TOP],
			),
		],
	},
	placeVase: {
		...INDOORS,
		phrase: 'setting a vase on a tidy shelf',
		waist: 80,
		rest: [78, 86],
		motion: keyed(
			AT_EASE,
			[0, { head: [-6, 0, 0], rightArm: wristAt(29, SHELF + 8) }],
			[0.45, { head: [2, 0, 0], chest: [4, 2, 0], rightArm: wristAt(37, SHELF + 2) }],
			[0.7, { head: [-4, 0, 0], chest: [2, 2, 0], rightArm: wristAt(37, SHELF + 2) }],
		),
		props: ({ right }) => [
			...place(VASE, [right[0] + 4, Math.max(SHELF, right[1] - 7)]),
			...[SHELF, 86, 44].map(y => slab(40, y - 2.6, 100, y)),
			...[43, 97].map(x => line(1.2, [x, 0], [x, SHELF - 2])),
			...place(books(5), [74, SHELF]),
			...place(books(3), [46, 86]),
			...place(foldedStack(3), [58, 44]),
			...place(storageBox(20, 18), [83, 44]),
		],
	},
	unplugPhone: {
		...IN_PROFILE,
		phrase: 'unplugging a charged phone',
		waist: 64,
		rest: [78, 70],
		motion: phase => ({
			...AT_EASE,
			head: [12 - 9 * plugDrop(phase - 0.04), 0, 0],
			rightArm: ahead(38 + 7 * plugDrop(phase), 126 + 12 * plugDrop(phase)),
			leftArm: wristAt(37, 116 - 9 * plugDrop(phase), { ...PINCH, flex: 0 }),
		}),
		props({ left, right, phase }) {
			const plug: Spot = [left[0] + 3, left[1] + 3];
			return [
				...place(PHONE, [right[0] + 4, right[1] + 1], { angle: -4, scale: 1.15 }),
				line(0.9, plug, [plug[0], plug[1] + 4]),
				line(0.45, ...bend(plug, [plug[0] - 4 + 2 * wave(phase), 70], [54, 72])),
				slab(52, 70, 60, 75, 1.2),
				...drawers(48, 56, 94, 70, 1),
				...legsUnder(48, 94, 57),
			];
		},
	},
	petBowl: {
		...IN_PROFILE,
		phrase: 'kneeling to set the pet’s bowl down',
		onFeet: true,
		waist: 0,
		motion: keyed(
			{ ...KNEELING, hips: [22, 0, 0], leftArm: wristAt(30, 60, { roll: 80, flex: 20 }) },
			[0, { chest: [32, 0, 0], head: [16, 0, 0], rightArm: wristAt(54, 58) }],
			[0.5, { chest: [56, 0, 0], head: [34, 0, 0], rightArm: wristAt(56, 30) }],
		),
		props: ({ person, right, phase }) => [
			...place(PET_BOWL, [right[0] + 9, right[1] - 4]),
			...place(sittingPet(person.pet, phase, { gaze: -4 + 14 * wave(phase, 1, 0.8), wags: 8 }), [112, 0], {
				mirrored: true,
			}),
		],
		collar: ({ person }) => sittingCollar(person, [112, 0]),
	},
	petTreat: {
		...IN_PROFILE,
		phrase: 'holding out a treat for the pet',
		waist: 38,
		motion: keyed(
			KNEELING,
			[0, { chest: [12, 0, 0], head: [16, 0, 0], rightArm: wristAt(36, 94, { ...PINCH, flex: 40 }) }],
			[0.5, { chest: [18, 0, 0], head: [22, 0, 0], rightArm: wristAt(45, 88, { ...PINCH, flex: 46 }) }],
		),
		props({ person, right, phase }) {
			const pet = sittingPet(person.pet, phase, {
				gaze: 34 + 6 * wave(phase),
				wags: 8,
				paw: 0.5 - 0.4 * wave(phase, 1, 0.75),
			});
			const perch = person.pet === 'dog' ? 0 : 24;
			return [
				...place(BONE, [right[0] + 6, right[1] - 4], { angle: -40 }),
				...place(pet, [86, perch], { mirrored: true }),
				...(perch ? [line(12, [74, 12], [100, 12])] : []),
			];
		},
		collar: ({ person }) => sittingCollar(person, [86, person.pet === 'dog' ? 0 : 24]),
	},
	rockBaby: {
		...IN_PROFILE,
		phrase: 'rocking a baby',
		motion: layered(
			keyed(
				AT_EASE,
				[0, { head: [30, 0, 0], chest: [3, 2, 0] }],
				[0.5, { head: [24, 0, 0], chest: [-4, 2, 0], root: [3, 95, 2] }],
			),
			phase => ({
				rightArm: ahead(22, 104 + 6 * wave(phase), { ...CUPPED, curl: 0.3, fingers: [0, 0.7, 1] }),
				leftArm: ahead(14, 108 + 6 * wave(phase), { ...GRIP, curl: 0.5 }),
			}),
		),
		props: ({ right, phase }) => place(SWADDLED, [right[0] - 14, right[1] + 1], { angle: 12 + 6 * wave(phase) }),
	},
} satisfies Record<string, Action>;
