import type { Random } from '../../random';
import { wave } from './curves';
import { type Arm, arm, layered, type Motion, swung } from './pose';
import { add } from './space';

/** A way of standing in profile. Leans are in degrees forward, and the hips move by `shift` to keep the balance. */
interface Stance {
	freeArm: (sway: number) => Arm;
	hips: number;
	chest: number;
	shift: number;
}

const STANCES: Stance[] = [
	// Leaning in, with the arm trailing.
	{ freeArm: sway => swung(-31 + 3 * sway, -10 + 5 * sway, 5), hips: 5, chest: 7, shift: -3 },
	// Slouched, with a hand deep in a pocket.
	{
		freeArm: () => arm([15, -6, 3], { from: 'hips', elbow: [1, 0, -0.45], pocketed: true }),
		hips: -7,
		chest: 5,
		shift: 4,
	},
	// An arm across the waist.
	{
		freeArm: sway => arm([-6, 17 + sway, 12], { from: 'hips', elbow: [1, -0.6, 0], curl: 0.6, roll: 0 }),
		hips: -4,
		chest: 2,
		shift: 3,
	},
	// Loose, with the hand ahead of the thigh.
	{ freeArm: sway => swung(8 + 2 * sway, 40 + 5 * sway, 4), hips: 2, chest: 5, shift: -1 },
];

/** Gives an idle arm somewhere to be, and the body a lean and a slow shift of weight to go with it. */
export function inStance(motion: Motion, random: Random): Motion {
	const { freeArm, hips, chest, shift } = random.pick(STANCES);
	return layered(motion, (phase, pose) =>
		pose.leftArm.idle
			? {
					root: add(pose.root, [0, 0, shift + 1.2 * wave(phase)]),
					hips: add(pose.hips, [hips - wave(phase), 0, 0]),
					chest: add(pose.chest, [chest, 0, 0]),
					leftArm: freeArm(wave(phase, 1, 0.2)),
				}
			: {},
	);
}
