import type { Action } from '../action';
import { wave } from '../curves';
import { flung, layered, planted, toAndFro } from '../pose';
import { BUCKET, CAR_FRONT, CAR_ROOF, WASHER, WASHER_TOP } from '../props/appliances';
import { soapBubbles, suds } from '../props/cues';
import { COUNTER_TOP, kitchenUnits } from '../props/dining';
import { oval } from '../props/joinery';
import { heldShirt, WICKER_BASKET } from '../props/storage';
import { arc, blob, faint, line, place, polygon, slab, type Spot } from '../shapes';
import { AT_HOME } from './homeBodies';
import { POSED } from './poses';
import { aimed, DOWN, handAt, trunk } from './sideOn';
import { ON_ONE_KNEE } from './supporting';

const DRAINER = [
	line(
		0.7,
		[88, COUNTER_TOP + 8],
		[90, COUNTER_TOP],
		[114, COUNTER_TOP],
		[116, COUNTER_TOP + 8],
		[88, COUNTER_TOP + 8],
	),
	...[94, 101, 108].flatMap(x =>
		place(
			[polygon(...oval([0, 12], 13, 2).map(([along, across]): Spot => [across - 12, along + 13]))],
			[x, COUNTER_TOP],
			{ angle: -10 },
		),
	),
];

function plateIn([x, y]: Spot): Spot {
	return [x + 4, y + 9];
}

const CAR_AT: Spot = [86, 0];
const PARKED = { scale: 0.9 };

export const WASHING = {
	washUp: {
		...AT_HOME,
		calm: undefined,
		phrase: 'washing a plate at a sink full of suds',
		room: 'kitchen',
		waist: 86,
		motion: layered(
			toAndFro(by => ({
				...trunk([-2, 100], 5, by(6, 10), by(20, 10)),
				leftArm: handAt([40, by(110, 113)], DOWN, aimed(112, 0.5, 1)),
				rightArm: handAt([0, 0]),
				leftLeg: planted(6, -26, by(-40, -56)),
				rightLeg: planted(6, 2),
			})),
			phase => ({ rightArm: handAt([30 + 3 * wave(phase, 4), 123 + 4 * wave(phase, 4, 0.25)], DOWN, aimed(116, 0.5)) }),
		),
		props: ({ left, right }) => [
			...kitchenUnits(24, 118),
			line(1.3, [82, COUNTER_TOP], ...arc([74, 116], 8, 0, 180), [66, 113]),
			line(12.5, plateIn(left)),
			...place([slab(-3, -5, 3, 5, 1.6)], right),
			...DRAINER,
		],
		backdrop: ({ phase }) => [
			...suds([54, COUNTER_TOP + 1], 20, phase),
			...soapBubbles([72, 122], phase),
			line(0.8 + 0.2 * wave(phase, 9), [66, 112], [66, COUNTER_TOP]),
		],
		cutOut: ({ left }) => [line(0.5, ...arc(plateIn(left), 8, -110, 130))],
	},
	loadWasher: {
		...AT_HOME,
		phrase: 'kneeling to load the washing machine',
		onFeet: true,
		waist: 0,
		motion: toAndFro(by => ({
			...trunk([-10, 48], by(6, 14), by(12, 26), by(10, 20)),
			leftArm: flung(by(-34, -44), by(-30, -40), -36, 1, { curl: 0.6 }),
			rightArm: handAt([by(20, 28), by(84, 74)], DOWN, aimed(by(96, 80), 0.6)),
			leftLeg: planted(10, 14, 0, { knee: [0.1, 1, 1] }),
			rightLeg: { ...ON_ONE_KNEE.rightLeg, at: [10, 16, -46] },
		})),
		props: ({ right, phase }) => [
			...WASHER.trim,
			...WASHER.panel,
			...place([...WICKER_BASKET, blob([-22, 28], [-16, 46], [-4, 38], [8, 50], [22, 28])], [72, WASHER_TOP], {
				scale: 0.8,
			}),
			...place(heldShirt([-11, 0], [11, 0], 6 * wave(phase, 1, 0.4)), [right[0] + 7, right[1]], {
				scale: 0.62,
				angle: -8,
			}),
		],
	},
	washCar: {
		...POSED,
		calm: undefined,
		setting: 'outdoors',
		phrase: 'washing the car with a sponge and a bucket of suds',
		waist: 76,
		rest: [104, CAR_ROOF * PARKED.scale],
		motion: toAndFro((by, phase) => ({
			...trunk([by(0, 5), 100], 12, by(16, 24), by(14, 20), 20),
			leftArm: flung(-34, -30, -10, 1, { curl: 0.9 }),
			rightArm: handAt([52 + 6 * wave(phase, 2), 121 + 2 * wave(phase, 2, 0.2)], DOWN, aimed(84, 0.3)),
			leftLeg: planted(6, -22, by(-26, -46)),
			rightLeg: planted(6, 10),
		})),
		props: ({ left, right }) => [
			...place(faint(...CAR_FRONT.body, ...CAR_FRONT.cabin), CAR_AT, PARKED),
			...place(BUCKET, left, { scale: 0.9 }),
			slab(right[0] - 6, right[1] - 5, right[0] + 12, right[1] + 3, 3.4),
		],
		backdrop: ({ left, phase }) => [
			...suds([left[0], left[1] - 12], 8, phase),
			...suds([74, 114], 16, phase),
			...suds([72, 66], 20, phase),
			...soapBubbles([74, 122], phase),
		],
		cutOut: () => place(CAR_FRONT.lamps, CAR_AT, PARKED),
	},
} satisfies Record<string, Action>;
