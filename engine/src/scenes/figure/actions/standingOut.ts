import type { Action } from '../action';
import { wave } from '../curves';
import { keyed, pinned, planted, toAndFro } from '../pose';
import { PARK_BENCH } from '../props/furniture';
import { drinkOf } from '../props/packs';
import { hubcaps, TOWN_CAR } from '../props/vehicles';
import { faint, place, type Shape } from '../shapes';
import { footDown } from './homeBodies';
import { ALWAYS, GRIP, IN_POCKET, POSED, STANDING } from './poses';
import { aimed, DOWN, footAt, handAt, trunk } from './sideOn';

function parked(part: Shape[]): Shape[] {
	return place(part, [-108, 0], { scale: 0.9 });
}

export const STANDING_OUT = {
	bench: {
		...POSED,
		phrase: 'leaning back on a park bench, face to the sun',
		setting: 'outdoors',
		seconds: 4,
		wind: 0.15,
		waist: 42,
		motion: toAndFro((by, phase) => ({
			...trunk([-5, 50], -16, by(-8, -12), by(-10, -22), 14),
			leftArm: handAt([16, 62], DOWN, aimed(90)),
			rightArm: handAt([24, 76], DOWN, GRIP),
			leftLeg: footDown(42),
			rightLeg: footAt([56, 30 + 2 * wave(phase, 2)], 8 * wave(phase, 2, 0.1) - 10, [0.4, 1]),
		})),
		props: ({ person, right }) => [...PARK_BENCH, ...place(drinkOf(person, []), [right[0] + 1, right[1] - 3])],
	},
	besideCar: {
		phrase: 'leaning on the car, looking down the road',
		setting: 'outdoors',
		seconds: 3.2,
		yaw: 62,
		wind: 0.4,
		calm: ALWAYS,
		waist: 72,
		motion: keyed(
			{
				...STANDING,
				root: [0, 82, 0],
				hips: [-14, 0, 0],
				leftArm: IN_POCKET,
				rightArm: pinned([18, 72, -20], { elbow: [0.5, 0, -1], palm: [0, -1, 0], fingers: [0.3, -0.2, -1] }),
				leftLeg: planted(6, 38),
				rightLeg: planted(6, 16, -38),
			},
			[0, { chest: [0, 0, 0], head: [0, 0, 14] }],
			[0.5, { chest: [-5, 0, 0], head: [-12, 0, 30] }],
		),
		props: () => faint(...parked(TOWN_CAR.body)),
		cutOut: () => parked([...TOWN_CAR.trim, ...hubcaps(0)]),
	},
} satisfies Record<string, Action>;
