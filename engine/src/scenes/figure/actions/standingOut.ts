import type { Action } from '../action';
import { track, wave } from '../curves';
import { arm, keyed, layered, leg, type Motion, pinned, planted } from '../pose';
import { CAR, PARK_BENCH } from '../props/furniture';
import { headphones } from '../props/worn';
import { place } from '../shapes';
import { shift } from '../space';
import { ALWAYS, BRACED, HANGING, IN_POCKET, ON_HIP, OPEN, SEATED, STANDING } from './poses';

const raised = (out: number, up: number) => arm([out, up, 2], { ...OPEN, roll: 80, elbow: [1, -0.6, -0.3] });

/** Four beats: the hips swing from side to side, the knees dip on each, and the arms take turns in the air. */
const DANCING: Motion = phase => {
	const dancer = (side: number) => {
		const lift = side * wave(phase, 1, 0.06);
		return arm([24 + 4 * wave(phase, 4, 0.2), 14 + 27 * lift + 3 * wave(phase, 4, 0.45), 12], {
			curl: 0.45 - 0.25 * lift,
			roll: 60,
			flex: 16 * wave(phase, 4, 0.6),
			elbow: [0.7, -1, 0],
		});
	};
	const foot = (side: number) =>
		planted(18, 0, -26 * Math.max(0, -side * wave(phase, 2)) ** 2, {
			toeOut: 24,
			knee: [0.2 + 0.45 * side * wave(phase, 2), 0, 1],
		});
	return {
		root: [8 * wave(phase, 2), 89.5 + 2.4 * wave(phase, 4, 0.25), 0],
		hips: [2, -8 * wave(phase, 2), 12 * wave(phase, 2)],
		chest: [-3, 4 * wave(phase, 2, 0.15) - 5 * wave(phase), -10 * wave(phase, 2, 0.05)],
		head: [5 * wave(phase, 4, 0.9) - 5, 7 * wave(phase, 2, 0.25), 42 * wave(phase, 1, 0.03) - 10],
		leftArm: dancer(1),
		rightArm: dancer(-1),
		leftLeg: foot(1),
		rightLeg: foot(-1),
	};
};

const headphoneLift = track([0, 15], [0.05, 16], [0.24, 0], [0.86, 0]);
const nodding = track([0, 0], [0.28, 0], [0.4, 1], [0.74, 1], [0.86, 0]);

export const STANDING_OUT = {
	armsUp: {
		phrase: 'throwing both arms up to the sky',
		seconds: 2.4,
		yaw: 8,
		wind: 0.2,
		motion: keyed(
			STANDING,
			[0, { leftArm: raised(27, 28), rightArm: raised(29, 25), head: [-6, 0, 52], root: [1, 91, 0] }],
			[0.26, { leftArm: raised(24, 45.5), rightArm: raised(22, 46.5), head: [-20, 0, 62], chest: [-8, 4, 0] }],
			[
				0.66,
				{
					leftArm: raised(29, 42),
					rightArm: raised(25, 44.5),
					head: [-16, 0, 66],
					chest: [-7, -1, 0],
					root: [4, 95, 0],
				},
			],
		),
	},
	standTall: {
		phrase: 'standing tall with hands on hips, looking ahead',
		seconds: 3.2,
		yaw: 18,
		wind: 0.25,
		calm: ALWAYS,
		motion: keyed(
			{ ...BRACED, leftArm: ON_HIP, rightArm: ON_HIP },
			[0, { root: [-2, 95, 0], hips: [0, 2, 0], head: [0, 0, 44] }],
			[0.4, { root: [4, 95, 0], hips: [0, -4, 0], chest: [-6, 2, 5], head: [-11, 0, 66] }],
			[0.7, { root: [4.5, 95, 0], hips: [0, -4, 0], chest: [-6, 3, 5], head: [-9, 0, 68] }],
		),
	},
	wave: {
		phrase: 'waving to friends',
		seconds: 1.6,
		yaw: 22,
		motion: phase => ({
			...STANDING,
			root: [3 + wave(phase), 95, 0],
			chest: [-3, -3 + 0.8 * wave(phase, 3, 0.1), 0],
			head: [-6, -2 * wave(phase), 52],
			leftArm: arm([25 + 8 * wave(phase, 3), 37 - 3 * wave(phase, 3), 4], {
				...OPEN,
				roll: 70,
				flex: -10 * wave(phase, 3, 0.15),
				elbow: [1, -1, 0],
			}),
			rightArm: ON_HIP,
		}),
	},
	dance: { phrase: 'dancing', seconds: 2, yaw: 10, motion: DANCING },
	headphoneDance: {
		phrase: 'dancing with headphones on',
		seconds: 2,
		yaw: 10,
		motion: DANCING,
		props: moment => headphones(moment),
	},
	headphonesOn: {
		phrase: 'putting headphones on and nodding to the beat',
		seconds: 4,
		yaw: 12,
		motion(phase) {
			const onEar = (away: number) =>
				arm([17 + away * 12, headphoneLift(phase) - 10 - away * 38, 3], {
					from: 'head',
					elbow: [1 - away * 0.6, -1, 0.2 - away],
					curl: 0.35,
					roll: 0,
					flex: 12,
				});
			const groove = nodding(phase);
			return {
				...STANDING,
				root: [3 + 2.5 * groove * wave(phase, 3), 93 + groove * wave(phase, 6), 0],
				chest: [-3, 3 * groove * wave(phase, 3, 0.1), 0],
				head: [6 * groove * wave(phase, 6), 6 * groove * wave(phase, 3, 0.2), 10 * groove],
				leftArm: onEar(0),
				rightArm: onEar(groove),
			};
		},
		props: moment => headphones(moment, shift(moment.figure.head, 0, headphoneLift(moment.phase), 0)),
	},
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
		props: () => PARK_BENCH.frame,
		backdrop: () => PARK_BENCH.slats,
	},
	besideCar: {
		phrase: 'leaning on the car, looking down the road',
		setting: 'outdoors',
		seconds: 3.2,
		yaw: 62,
		wind: 0.4,
		calm: ALWAYS,
		waist: 56,
		motion: keyed(
			{
				...STANDING,
				root: [0, 89, 0],
				hips: [-10, 0, 0],
				leftArm: IN_POCKET,
				rightArm: { ...HANGING, at: [12, -47, -14], roll: 70 },
				leftLeg: planted(6, 30),
				rightLeg: planted(8, 8, -38),
			},
			[0, { chest: [0, 0, 0], head: [0, 0, 14] }],
			[0.5, { chest: [-5, 0, 0], head: [-12, 0, 30] }],
		),
		props: () => place(CAR, [2, 0], { mirrored: true, scale: 0.92 }),
	},
} satisfies Record<string, Action>;
