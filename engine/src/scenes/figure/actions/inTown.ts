import type { Action } from '../action';
import { wave } from '../curves';
import { flung, type Leg, planted, toAndFro } from '../pose';
import { LOW_CHAIR, OVER_THE_DESK } from '../props/furniture';
import { lamplight } from '../props/lamps';
import { bistroTable, RAIL_TOP, STOOP, STREET_LAMP } from '../props/street';
import { MUG, steam } from '../props/things';
import { bicycle, BIKE_GRIP, BIKE_STRIDE, CAR_STRIDE, hubcaps, pedalAt, TOWN_CAR } from '../props/vehicles';
import { place } from '../shapes';
import { BACK_ARM_LOOSE, POSED } from './poses';
import { aimed, DOWN, footAt, handAt, trunk } from './sideOn';

const OUTDOORS = { ...POSED, seconds: 3.2, setting: 'outdoors' } as const;
const LAMP_AT = -48;

/** The ball of the foot stays on the pedal, and the heel drops as it pushes. */
function pedalling(phase: number): Leg {
	const [x, y] = pedalAt(phase);
	const pitch = -16 + 12 * wave(phase);
	const { at } = planted(8, x - 11, pitch);
	return footAt([at[2], at[1] + y + 1], pitch, [1, 0.5]);
}

export const IN_TOWN = {
	hailCab: {
		...OUTDOORS,
		phrase: 'stepping out from under a street lamp, with an arm out for a cab',
		onFeet: true,
		waist: 46,
		seconds: 2,
		wind: 0.5,
		motion: toAndFro((by, phase) => ({
			...trunk([by(6, 10), 100], 9, by(4, 8), by(-4, -10), 40),
			leftArm: BACK_ARM_LOOSE,
			// The elbow stays bent: a straight arm at this height is a salute.
			rightArm: flung(by(104, 112), by(150, 162), 162 + 12 * wave(phase, 2), -1, {
				curl: 0.15,
				spread: 0.7,
				palm: [-1, 0, 0.2],
			}),
			leftLeg: planted(5, -22, by(-34, -52)),
			rightLeg: planted(5, 24),
		})),
		props: () => place(STREET_LAMP.post, [LAMP_AT, 0]),
		light: ({ person }) =>
			lamplight(person, place(STREET_LAMP.glass, [LAMP_AT, 0]), [LAMP_AT, STREET_LAMP.bulbHeight], 18),
	},
	cycle: {
		phrase: 'riding a bicycle',
		onFeet: true,
		setting: 'outdoors',
		seconds: 1.2,
		yaw: 90,
		wind: 0.7,
		waist: 0,
		stride: BIKE_STRIDE,
		rolls: true,
		motion: phase => ({
			...trunk([-3, 99], 14, 18 + wave(phase, 2), -6 + wave(phase, 2, 0.1)),
			leftArm: handAt([BIKE_GRIP[0] - 1, BIKE_GRIP[1] + 3], DOWN, aimed(70, 0.8)),
			rightArm: handAt([BIKE_GRIP[0] - 4, BIKE_GRIP[1] + 2], DOWN, aimed(70, 0.8)),
			leftLeg: pedalling(phase + 0.5),
			rightLeg: pedalling(phase),
		}),
		props: ({ phase }) => bicycle(phase),
	},
	drive: {
		phrase: 'at the wheel of a small car, both hands on it',
		setting: 'outdoors',
		seconds: 2,
		yaw: 90,
		wind: 0.35,
		waist: 50,
		stride: CAR_STRIDE,
		rolls: true,
		motion: toAndFro((by, phase) => ({
			...trunk([0, 45 + 0.4 * wave(phase, 3)], -14, by(-6, -3), by(-9, 0)),
			leftArm: handAt([36, by(96, 93)], DOWN, aimed(104, 0.85)),
			rightArm: handAt([39, by(85, 88)], DOWN, aimed(100, 0.85)),
			leftLeg: footAt([72, 32], 30, [0, 1]),
			rightLeg: footAt([74, 32], 30, [0, 1]),
		})),
		props: () => TOWN_CAR.body,
		cutOut: ({ phase }) => [...TOWN_CAR.trim, TOWN_CAR.headlamp, ...hubcaps(phase)],
	},
	cafeSit: {
		...POSED,
		phrase: 'alone at a small cafe table, legs crossed',
		seconds: 3.2,
		waist: OVER_THE_DESK,
		motion: toAndFro((by, phase) => ({
			...trunk([0, 54], 4, by(10, 4), by(12, -16), 10),
			leftArm: handAt([14, 66], DOWN, aimed(90)),
			rightArm: handAt([29, by(98, 95)], DOWN, aimed(140, 0.6)),
			leftLeg: planted(6, 32, 0, { knee: [0, 1, 1] }),
			rightLeg: footAt([58 + 2 * wave(phase, 2), 28], -24 + 9 * wave(phase, 2, 0.1), [0.3, 1]),
		})),
		props: ({ right }) => [
			...LOW_CHAIR,
			...bistroTable(62, 24),
			...place(MUG, [right[0] + 5, right[1] - 3], { mirrored: true }),
		],
		backdrop: ({ right, phase }) => place(steam(phase, 2), [right[0] + 5, right[1] + 9], { scale: 0.6 }),
	},
	leanOnRail: {
		...OUTDOORS,
		phrase: 'resting an arm on a railing, face to the wind, taking in the view',
		wind: 0.5,
		waist: RAIL_TOP + 0.1,
		motion: toAndFro(by => ({
			...trunk([by(-8, -6), 100], 13, by(19, 15), by(2, -14), 14),
			leftArm: handAt([36, RAIL_TOP + 4], DOWN, aimed(88, 0.4)),
			rightArm: handAt([44, RAIL_TOP + 5], DOWN, aimed(by(84, 92), 0.3)),
			leftLeg: planted(5, -4),
			rightLeg: planted(5, -32, by(-42, -60)),
		})),
		railing: RAIL_TOP,
	},
	sitOnSteps: {
		...OUTDOORS,
		phrase: 'sitting easily on stone steps, an arm over one knee',
		waist: 31,
		motion: toAndFro(by => ({
			...trunk([0, 42.5], -2, by(12, 7), by(0, -14), 10),
			leftArm: handAt([22, 60], DOWN, { pocketed: true }),
			rightArm: handAt([48, 76], DOWN, aimed(by(56, 70))),
			leftLeg: planted(8, 70, 8, { knee: [0, 1, 0.4] }),
			rightLeg: footAt([36, 26], 0, [0.5, 1]),
		})),
		props: () => STOOP,
	},
} satisfies Record<string, Action>;
