import type { Build, Gender, Person, Shoes } from '../types';
import { refine, type Section } from './solids';

export interface Proportions {
	shoulder: number;
	arm: number;
	leg: number;
	neck: number;
	hand: number;
	foot: number;
	head: number;
	girth: number;
	belly: number;
	torso: readonly Section[];
}

// y is height above the hip joints.
// prettier-ignore
const TORSOS: Record<Gender, Section[]> = {
	woman: [
		[-9, 11, 4, -7], [-4, 16.6, 7, -11.6], [2, 17, 8.4, -12.4], [9, 15.4, 9.2, -10],
		[16, 13, 8.8, -7.6], [21, 12.2, 8.6, -7.4], [28, 12.8, 9, -8.8], [33, 13.3, 11, -10],
		[38, 13.4, 9.6, -10.8], [44, 13, 6, -10.6], [48, 9.4, 3.2, -9], [53, 3.6, 1.2, -6],
	],
	man: [
		[-9, 11, 5, -7], [-4, 16, 8, -11], [2, 16.4, 9, -12], [9, 15.4, 9.8, -10.2],
		[16, 14.6, 9.8, -8.8], [21, 14.6, 9.8, -8.8], [28, 15.4, 10, -10.2], [34, 15.8, 10.2, -11.6],
		[39, 15.6, 9.2, -12.3], [44, 14.6, 7, -12], [48.5, 10.6, 4.2, -10.2], [54, 4.4, 1.8, -7],
	],
};

// Limbs: 0 is the hip or shoulder, 1 the knee or elbow, 2 the ankle or wrist.
// Front and back never bulge at the same height: that offset is what looks alive.
// prettier-ignore
export const LEG: Section[] = [
	[0, 8.4, 8, -9.4], [0.22, 8.3, 8.8, -8.2], [0.5, 7.3, 8, -6.9], [0.8, 5.6, 5.9, -5.4],
	[1, 5, 5.2, -4.9], [1.12, 4.8, 4.2, -5.4], [1.32, 5.4, 3.9, -7.2], [1.52, 4.6, 3.4, -5.9],
	[1.8, 3, 2.9, -3.3], [2, 3, 3.2, -3.2],
];
// prettier-ignore
export const ARM: Section[] = [
	[0, 4.8, 5, -5], [0.2, 4.9, 5, -5.1], [0.45, 4.2, 4.5, -4.8], [0.7, 3.8, 4.2, -4.1],
	[1, 3.6, 3.6, -3.6], [1.24, 3.9, 4.2, -3.8], [1.55, 3.2, 3.35, -3.2],
	[1.86, 2.4, 2.45, -2.45], [2, 2.25, 2.3, -2.3],
];

// The head's origin is between the ears. The skull is a plain egg from the front.
// prettier-ignore
export const SKULL = refine([
	[-9.9, 1, 7.8, 5.6], [-9.4, 2.4, 8.8, 3.4], [-8.3, 3.8, 9.2, 1.5], [-6.8, 5.1, 8.7, -0.5],
	[-5, 6, 8.9, -2.5], [-3, 6.6, 9, -6], [-1, 7, 8.8, -7.8], [1.8, 7.2, 8.5, -9.1],
	[3.7, 7.4, 9.4, -9.5], [6, 7.3, 9.2, -9.5], [9, 6.6, 8, -8.5], [11.3, 5.1, 5.6, -6.7],
	[12.5, 3.5, 3.3, -4.9], [13.1, 2, 1.3, -3.2], [13.35, 0.4, -0.6, -1.4],
]);

// A narrow ridge on the egg (chin, lips, nose, brow) shows only as the head turns.
// prettier-ignore
export const PROFILE = refine([
	[-8.4, 2, 9.25, 6], [-6.9, 1.8, 8.95, 6], [-6.2, 2, 9.5, 6], [-5.6, 2.2, 10, 6],
	[-5, 2.4, 9.5, 6], [-4.35, 2.2, 10.25, 6], [-3.6, 1.6, 9.9, 6], [-2.9, 1.4, 9.85, 6],
	[-2.4, 1.6, 10.9, 6], [-1.9, 1.6, 11.45, 6], [-1.2, 1.4, 11.5, 6], [-0.3, 1.1, 10.85, 6], [1, 0.8, 9.9, 6],
	[2.3, 0.8, 9.15, 6], [3.7, 1.6, 9.5, 6], [5, 1.6, 9.3, 6],
], 3);

// Shoes run heel to toe: [distance ahead of the ankle, half width, top, sole].
// prettier-ignore
export const SHOES: Record<Shoes, Section[]> = {
	trainer: [
		[-7.2, 2.4, -5.6, -8.4], [-6.2, 3.4, -2.5, -9], [-5, 3.6, 1.6, -9], [0, 4, 0.4, -9],
		[4.6, 4.2, 1.6, -9], [7, 4.5, -0.9, -9], [12, 4.9, -3.4, -9], [17, 4.3, -4.3, -8.6],
		[19.6, 2.9, -5, -7.9], [20.6, 1.2, -6.2, -7.3],
	],
	loafer: [
		[-6.2, 2, -4, -9], [-5.2, 3.1, -1, -9], [-3, 3.3, 0.4, -9], [0.6, 3.4, 0.6, -9], [0.9, 3.4, 0.6, -7.2], [4.4, 3.6, 0.2, -7.4],
		[7.5, 4, -1.6, -8.3], [12, 4.5, -4.2, -9], [17, 4, -5.3, -8.9], [20.4, 2.9, -5.7, -8.6], [21.8, 1.2, -6.9, -8.3],
	],
	boot: [
		[-5.4, 2.2, -1, -5], [-4.4, 3, 8, -9], [-0.8, 3.4, 8, -9], [-0.4, 3.4, 8, -4.8], [3.8, 3.4, 8, -6],
		[4.6, 3.6, 2, -6.4], [10, 4.1, -3.2, -9], [15, 3.5, -5.6, -9], [19.4, 1, -7.6, -8.7],
	],
	bare: [
		[-5.8, 1.8, -5, -8], [-4.6, 2.8, -1.5, -9], [-3, 3, 2, -9], [3, 3.2, 2, -8.6], [6, 3.7, -2, -8.4],
		[12, 4.5, -5.4, -9], [16, 4.2, -6.8, -9], [19, 2.4, -7.6, -8.9],
	],
};

const FRAMES = {
	woman: { shoulder: 13.2, arm: 0.87, leg: 0.96, neck: 4.2, hand: 0.92, foot: 0.82, head: 1.07, torso: TORSOS.woman },
	man: { shoulder: 15.2, arm: 1.03, leg: 1, neck: 5.5, hand: 1.02, foot: 0.92, head: 1.08, torso: TORSOS.man },
	child: { shoulder: 15.5, arm: 1.2, leg: 1.15, neck: 6, hand: 1, foot: 1.05, head: 1.55, torso: TORSOS.man },
};

const BUILDS: Record<Build, { girth: number; belly: number; arm: number; leg: number }> = {
	slim: { girth: 0.95, belly: 0, arm: 0.95, leg: 0.96 },
	medium: { girth: 1.02, belly: 0.04, arm: 1.04, leg: 1.05 },
	athletic: { girth: 1.04, belly: -0.07, arm: 1.1, leg: 1.08 },
	full: { girth: 1.13, belly: 0.17, arm: 1.17, leg: 1.19 },
};

export function proportionsOf({ gender, age, build }: Person): Proportions {
	const frame = FRAMES[age === 'child' ? age : gender];
	const { girth, belly, arm, leg } = BUILDS[build];
	return { ...frame, girth, belly: belly + (age === 'older' ? 0.06 : 0), arm: frame.arm * arm, leg: frame.leg * leg };
}
