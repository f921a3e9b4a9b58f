import type { Action } from '../action';
import { wave } from '../curves';
import { type Arm, arm, keyed, pinned } from '../pose';
import { DESK_TOP, table } from '../props/furniture';
import { GLASS, hungGarment, MUG, steam } from '../props/things';
import { arc, line, place, polygon, slab } from '../shapes';
import { ALWAYS, HOLDING, IN_POCKET, SEATED, STANDING } from './poses';

const PROFILE = { seconds: 3.2, yaw: 86, calm: ALWAYS } as const;
const GRIP: Partial<Arm> = { ...HOLDING, elbow: [0.3, -1, -0.2] };
const CUPPED: Partial<Arm> = { curl: 0.2, palm: [0, 1, 0], fingers: [-0.3, 0, 1], elbow: [0.3, -1, -0.3] };
const BOWL = [polygon(...arc([0, 9], 10.5, 180, 360)), slab(-4, -2, 4, 0)];
const KITCHEN_CHAIR = [
	slab(-20, 41, 24, 45, 1.5),
	line(1.5, [-24, 0], [-19, 43], [-26, 92]),
	line(1.5, [21, 43], [24, 0]),
];
const STANDING_MIRROR = [
	line(1.5, ...arc([78, 158], 22, 0, 180), ...arc([78, 44], 22, 180, 360), [100, 158]),
	line(1.4, [64, 0], [70, 23]),
	line(1.4, [92, 0], [86, 23]),
];

/** Seen in profile with something in hand, which is how a silhouette reads best. */
export const IN_HAND = {
	mug: {
		...PROFILE,
		phrase: 'pausing with a steaming mug',
		motion: keyed(
			{ ...STANDING, leftArm: IN_POCKET },
			[0, { head: [10, 0, 0], rightArm: arm([-6, -22, 29], GRIP) }],
			[0.5, { head: [-8, 0, 0], chest: [-6, 2, 0], rightArm: arm([-6, -11, 29], GRIP) }],
		),
		props: ({ right }) => place(MUG, [right[0] + 6, right[1] - 4], { mirrored: true, scale: 1.15 }),
		backdrop: ({ right, phase }) => place(steam(phase, 2), [right[0] + 6, right[1] + 9], { scale: 0.7 }),
	},
	raiseGlass: {
		...PROFILE,
		phrase: 'holding a glass up to the light',
		motion: keyed(
			{ ...STANDING, leftArm: IN_POCKET },
			[0, { head: [4, 0, 0], rightArm: arm([-3, -14, 30], GRIP) }],
			[0.35, { head: [-10, 0, 0], chest: [-6, 2, 4], rightArm: arm([-3, 13, 38], GRIP) }],
			[0.7, { head: [-14, 0, 0], chest: [-7, 2, 4], rightArm: arm([-3, 16, 35], GRIP) }],
		),
		props: ({ right }) => place(GLASS, [right[0] + 2, right[1] + 2], { angle: -4 }),
	},
	snack: {
		...PROFILE,
		phrase: 'snacking from a bowl',
		motion: keyed(
			{ ...STANDING, leftArm: arm([-6, -32, 27], CUPPED) },
			[0, { head: [18, 0, 0], rightArm: arm([-6, -17, 26], GRIP) }],
			[0.4, { head: [-2, 0, 0], rightArm: arm([-12, 2, 20], GRIP) }],
			[0.65, { head: [-8, 0, 0], rightArm: arm([-8, -4, 27], GRIP) }],
		),
		props: ({ left }) => place(BOWL, [left[0] + 2, left[1] + 3]),
	},
	breakfast: {
		...PROFILE,
		phrase: 'sitting down to a bowl at the table',
		setting: 'indoors',
		waist: 58,
		motion: keyed(
			{ ...SEATED, leftArm: pinned([14, 79, 34], { roll: 85 }) },
			[0, { chest: [12, 0, 0], head: [20, 0, 0], rightArm: pinned([8, 93, 38], GRIP) }],
			[0.4, { chest: [6, 0, 0], head: [2, 0, 0], rightArm: pinned([6, 107, 29], GRIP) }],
			[0.7, { chest: [-2, 0, 0], head: [-9, 0, 0], rightArm: pinned([8, 101, 33], GRIP) }],
		),
		props: ({ right }) => [
			...KITCHEN_CHAIR,
			...table(28, 96, DESK_TOP),
			...place(BOWL, [56, DESK_TOP + 2]),
			...place(MUG, [80, DESK_TOP]),
			...place([line(0.5, [-3, 1], [12, -3]), line(1.4, [12, -3], [15, -3.6])], right),
		],
		backdrop: ({ phase }) => place(steam(phase, 2), [80, DESK_TOP + 12], { scale: 0.7 }),
	},
	mirror: {
		...PROFILE,
		phrase: 'taking a last look in the mirror',
		setting: 'indoors',
		motion: keyed(
			{ ...STANDING, leftArm: IN_POCKET },
			[0, { head: [6, 0, 0], chest: [2, 3, 0], rightArm: arm([-8, -8, 19], GRIP) }],
			[0.5, { head: [-11, 5, 8], chest: [-6, 2, 8], rightArm: arm([-10, -3, 16], GRIP) }],
		),
		props: () => place(STANDING_MIRROR, [-18, 0]),
		backdrop: () => [line(1.2, [50, 120], [68, 146]), line(0.7, [53, 110], [71, 136])],
	},
	holdUp: {
		...PROFILE,
		phrase: 'holding up the day’s outfit on its hanger',
		motion: keyed(
			{ ...STANDING, leftArm: IN_POCKET },
			[0, { head: [8, 0, 0], rightArm: arm([-2, 4, 44], GRIP) }],
			[0.5, { head: [-4, 6, 0], chest: [-7, 2, 4], rightArm: arm([-2, 14, 45], GRIP) }],
		),
		props: ({ right, phase }) => place(hungGarment(66, 0), [right[0] + 3, right[1]], { angle: 4 * wave(phase) }),
	},
} satisfies Record<string, Action>;
