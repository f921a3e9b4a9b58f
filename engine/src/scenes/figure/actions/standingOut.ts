import type { Action } from '../action';
import { wave } from '../curves';
import { keyed, layered, leg, pinned, planted } from '../pose';
import { PARK_BENCH } from '../props/furniture';
import { drinkOf } from '../props/packs';
import { hubcaps, TOWN_CAR } from '../props/vehicles';
import { faint, place, type Shape } from '../shapes';
import { ALWAYS, IN_POCKET, SEATED, STANDING } from './poses';

function parked(part: Shape[]): Shape[] {
	return place(part, [-108, 0], { scale: 0.9 });
}

export const STANDING_OUT = {
	bench: {
		phrase: 'leaning back on a park bench, face to the sun',
		setting: 'outdoors',
		seconds: 4,
		yaw: 48,
		wind: 0.15,
		calm: ALWAYS,
		waist: 44,
		motion: layered(
			keyed(
				{
					...SEATED,
					root: [0, 53, 0],
					hips: [-16, 0, 0],
					leftArm: pinned([62, 92, -8], { roll: 10, flex: 30, elbow: [0, -0.4, -1] }),
					rightArm: pinned([12, 66, 20], { roll: 80 }),
					leftLeg: planted(8, 46, 0, { knee: [0, 1, 1] }),
				},
				[0, { chest: [-8, 0, 0], head: [-8, 0, 28] }],
				[0.5, { chest: [-13, 0, 0], head: [-26, 0, 36] }],
			),
			phase => ({
				rightLeg: leg([-14, 34 + 2 * wave(phase, 2), 62], 8 * wave(phase, 2, 0.1) - 10, { knee: [0, 1, 0.4] }),
			}),
		),
		props: ({ person, left }) => [...faint(...PARK_BENCH), ...place(drinkOf(person, []), [left[0] + 1, left[1] - 7])],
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
