// Poses by where things lie in the picture, for someone who faces right.
import { type Arm, arm, keyed, leg, type Leg, type Motion, opened, pinned, type Pose } from '../pose';
import type { Spot } from '../shapes';
import { cos, sin } from '../space';
import { AT_EASE } from './poses';

export const DOWN: Spot = [-0.2, -1];
export const BACK: Spot = [-1, -0.1];

/** A wrist at a spot, with the way that its elbow points. */
export function handAt([x, y]: Spot, [ahead, up]: Spot = DOWN, hand: Partial<Arm> = {}): Arm {
	return pinned([11, y, x], { elbow: [0.15, up, ahead], ...hand });
}

/** A hand seen nearly edge on: 0 points down, 90 right and 180 up. Its fingers curl clockwise, unless `palm` is 1. */
export function aimed(angle: number, curl = 0.22, palm: 1 | -1 = -1): Partial<Arm> {
	const fingers = [0, -cos(angle), sin(angle)] as const;
	return { fingers, palm: [-0.5, palm * sin(angle), palm * cos(angle)], curl, spread: 0.3 };
}

/** An ankle at a spot, with the way that its knee points. */
export function footAt([x, y]: Spot, pitch = 0, [ahead, up]: Spot = [0.6, 1]): Leg {
	return leg([8, y, x], pitch, { knee: [0.05, up, ahead] });
}

/** The hips at a spot, and how far hips, chest and head lean forward. `open` turns the chest to the camera. */
export function trunk([x, y]: Spot, hips: number, chest: number, head: number, open = 0) {
	return {
		root: [0, y, x],
		hips: opened(hips, open / 2),
		chest: opened(chest, open),
		head: [head, 0, 0],
	} satisfies Partial<Pose>;
}

/** A hand at the back of the head, with the elbow behind it. */
export function atNape(up: number, [ahead, rise]: Spot = [-1, 0.2]): Arm {
	return arm([3, up, -14], { from: 'head', elbow: [0.1, rise, ahead], palm: [0, -0.4, 1], fingers: [0, 0.7, 0.7] });
}

/** The chin rests on the knuckles, which leaves the profile clear. */
export const UNDER_THE_CHIN = arm([3, -18.6, 10], { from: 'head', elbow: [0.1, -1, 0.7], ...aimed(196, 0.85, 1) });

/** For a head bowed by 40 degrees or so. Light shows between the face and the forearm. */
export const AT_THE_BROW = arm([3, 4.5, 16], { from: 'head', elbow: [0.1, -1, 0.5], ...aimed(196, 0.3, 1) });

/** Bows over something held in under the chin, and then lifts the face. Lengths are from the shoulder. */
export function savouring(hand: Partial<Arm>, reach: number, up: number): Motion {
	const close = (rise: number) => arm([-5, up + rise, reach], { elbow: [0.15, -1, 0], ...hand });
	return keyed(
		AT_EASE,
		[0.05, { chest: [3, 2, 0], head: [17, 0, 0], rightArm: close(0) }],
		[0.4, { chest: [5, 2, 0], head: [22, 0, 0], rightArm: close(1.5) }],
		[0.72, { chest: [-3, 2, 0], head: [-14, 0, 0], rightArm: close(-2) }],
	);
}
