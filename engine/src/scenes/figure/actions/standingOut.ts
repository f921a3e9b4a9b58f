import type { Action } from '../action';
import { track, wave } from '../curves';
import { type Arm, arm, keyed, layered, leg, pinned, planted, type Pose } from '../pose';
import { CAR, PARK_BENCH } from '../props/furniture';
import { music } from '../props/things';
import { headphones } from '../props/worn';
import { place } from '../shapes';
import { cos, shift, sin, type Vec } from '../space';
import { ALWAYS, HANGING, IN_POCKET, OPEN, SEATED, STANDING } from './poses';

const raised = (out: number, up: number) => arm([out, up, 2], { ...OPEN, palm: [-0.3, 0, 1], elbow: [1, -0.6, -0.3] });

const groovingArm = (at: Vec, curl: number) =>
	arm(at, { curl, spread: 0.6, palm: [-0.6, 0, 1], elbow: [0.8, -1, -0.2] });
const danceFoot = (out: number, pitch: number, kneeOut: number) =>
	planted(out, 0, pitch, { toeOut: 24, knee: [kneeOut, 0, 1] });

/** The weight lands on one leg with the hip thrown out, and the other side's arm flies up. */
function danceHit(side: number, high: boolean): Partial<Pose> {
	const [standing, free] = [danceFoot(17, 0, 0.3), danceFoot(17, -42, -0.2)];
	const flung = high ? groovingArm([8, 49, 4], 0.15) : groovingArm([40, 14, 10], 0.3);
	const low = high ? groovingArm([32, -33, 4], 0.3) : groovingArm([20, -8, 20], 0.8);
	return {
		root: [side * 11, 93, 0],
		hips: [0, side * -13, side * 14],
		chest: [-5, side * (high ? 9 : -8), side * -14],
		head: [high ? -16 : 8, side * 6, side * -62],
		...(side > 0
			? { leftArm: low, rightArm: flung, leftLeg: standing, rightLeg: free }
			: { leftArm: flung, rightArm: low, leftLeg: free, rightLeg: standing }),
	};
}

/** The dip between two beats, on the way to `side`. */
function danceDip(side: number): Pose {
	return {
		root: [side * -1, 88, -2],
		hips: [6, side * 3, 0],
		chest: [4, side * -6, 0],
		head: [6, side * -4, side * 14],
		leftArm: groovingArm([19, -12 - side * 9, 22], 0.5),
		rightArm: groovingArm([19, -12 + side * 9, 22], 0.5),
		leftLeg: danceFoot(17, 0, 0.1),
		rightLeg: danceFoot(17, 0, 0.1),
	};
}

// prettier-ignore
const DANCING = keyed(
	danceDip(1),
	[0, danceHit(-1, true)], [0.125, {}], [0.25, danceHit(1, true)], [0.375, danceDip(-1)],
	[0.5, danceHit(-1, false)], [0.625, {}], [0.75, danceHit(1, false)], [0.875, danceDip(-1)],
);

const headphoneLift = track([0, 11], [0.05, 12], [0.24, 0], [0.88, 0]);
const nodding = track([0, 0], [0.28, 0], [0.42, 1], [0.72, 1], [0.87, 0]);

/** `away` lets the hand drop from the ear cup to the side. */
function onEar(lift: number, away: number): Arm {
	return arm([21 + 16 * sin(away * 150), lift - 9 - away * 56, 3], {
		from: 'head',
		elbow: [0.75 - away * 0.4, -0.6, 0.8 - away * 1.6],
		palm: [-1, -0.5 + away * 0.5, 0],
		fingers: [-0.7 * cos(away * 90), cos(away * 180), sin(away * 180)],
		curl: 0.25,
	});
}

export const STANDING_OUT = {
	armsUp: {
		phrase: 'throwing both arms up to the sky',
		seconds: 2.4,
		yaw: 8,
		wind: 0.2,
		motion: keyed(
			STANDING,
			// The arms stay in a V: bent at the elbows they would read as surrender.
			[0, { leftArm: raised(23, 46), rightArm: raised(27, 44), head: [-20, 0, 66], chest: [-8, 4, 0] }],
			[
				0.3,
				{
					leftArm: raised(35, 36.5),
					rightArm: raised(33, 38),
					head: [-26, 0, 70],
					chest: [-11, 0, 0],
					root: [1, 92, 0],
				},
			],
			[
				0.62,
				{
					leftArm: raised(27, 44),
					rightArm: raised(17, 48.5),
					head: [-12, 0, 64],
					chest: [-6, -4, 0],
					root: [-3, 95, 0],
					hips: [1, 2, 0],
				},
			],
		),
	},
	dance: { phrase: 'dancing', seconds: 2.4, yaw: 10, motion: DANCING },
	headphoneDance: {
		phrase: 'dancing with headphones on',
		seconds: 2.4,
		yaw: 10,
		// Headphones show only from the front, so the head turns less.
		motion: layered(DANCING, (_, { head: [lean, tilt, twist] }) => ({ head: [lean, tilt * 1.6, twist * 0.2] })),
		props: moment => headphones(moment),
		backdrop: ({ phase }) => place(music(phase), [40, 160]),
	},
	headphonesOn: {
		phrase: 'putting headphones on and nodding to the beat',
		seconds: 4,
		yaw: 12,
		motion(phase) {
			const groove = nodding(phase);
			return {
				...STANDING,
				root: [3 + 2.5 * groove * wave(phase, 3), 93 + groove * wave(phase, 6), 0],
				chest: [-3, 3 * groove * wave(phase, 3, 0.1), 0],
				head: [6 * groove * wave(phase, 6), 6 * groove * wave(phase, 3, 0.2), 10 * groove],
				leftArm: onEar(headphoneLift(phase), 0),
				rightArm: onEar(headphoneLift(phase), groove),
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
