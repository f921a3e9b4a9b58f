import type { Action } from '../action';
import { track, wave } from '../curves';
import { arm, flung, keyed, layered, leg, type Motion, pinned, planted } from '../pose';
import { collarAt, rearingDog, sittingCollar, sittingPet } from '../props/animals';
import { child, CHILD_SCALE } from '../props/companions';
import { between, line, place, type Spot } from '../shapes';
import { sin } from '../space';
import { ALWAYS, AT_EASE, IN_PROFILE, KNEELING, OPEN, STANDING, wristAt } from './poses';

const ON_KNEE = pinned([13, 60, 26], { roll: 80, flex: 20 });

const pawUp = track([0, 0], [0.14, 0], [0.36, 1], [0.5, 0.86], [0.62, 1], [0.86, 0]);

const BOUNCING = keyed(
	{ ...STANDING, head: [-8, 0, 0] },
	[0, { root: [0, 84, -2], chest: [8, 0, 0], leftArm: arm([6, -6, 46], OPEN), rightArm: arm([6, 6, 47], OPEN) }],
	[
		0.5,
		{
			root: [0, 102, 5],
			chest: [-4, 0, 0],
			leftArm: arm([6, 14, 47], OPEN),
			rightArm: arm([6, 28, 42], OPEN),
			leftLeg: planted(9, -3, -34),
			rightLeg: planted(17, 13, -34),
		},
	],
);

const FLYING: Motion = phase => ({
	root: [0, 94, 0],
	hips: [6, 0, 0],
	chest: [-8, 0, 0],
	head: [-8, 0, 0],
	leftArm: arm([14, 10 + 8 * wave(phase, 2), 44], OPEN),
	rightArm: arm([14, 28 + 6 * wave(phase, 2, 0.3), 38], OPEN),
	leftLeg: leg([9, 34 + 10 * wave(phase, 2), -32 - 10 * wave(phase, 2)], -70, { knee: [0, -0.4, 1] }),
	rightLeg: leg([9, 26 - 8 * wave(phase, 2), -14 + 14 * wave(phase, 2)], -50, { knee: [0, -0.4, 1] }),
});

const CARRIED: Motion = phase => ({
	root: [0, 94, 0],
	hips: [-10, 0, 0],
	chest: [-12 + 3 * wave(phase), 0, 0],
	head: [-12 + 5 * wave(phase), 0, 0],
	leftArm: flung(-52 - 8 * wave(phase, 2), -96 - 14 * wave(phase, 2), -110, 1),
	rightArm: arm([6, 0, 46]),
	leftLeg: leg([12, 26, -8 + 10 * wave(phase, 2)], -40),
	rightLeg: leg([12, 36, 16], -30),
});

const HUGGING = { curl: 0.4, palm: [-1, 0, 0], fingers: [0, 0.2, 1] } as const;
const HELD_CAT: Spot = [47, 94];

function lifting(up: number, ahead: number) {
	const hand = arm([-4, up, ahead], { curl: 0.3, spread: 0.7, roll: 0, elbow: [0.4, -1, 0.2] });
	return { leftArm: hand, rightArm: hand };
}

export const TOGETHER = {
	greetPet: {
		phrase: 'kneeling to stroke the pet',
		seconds: 2.4,
		yaw: 90,
		calm: ALWAYS,
		waist: 38,
		motion: layered(
			keyed(
				{ ...KNEELING, leftArm: ON_KNEE, hips: [16, 0, 0] },
				[0, { chest: [30, 0, 10], head: [20, 0, 0] }],
				[0.5, { chest: [34, 0, 12], head: [26, 6, 0] }],
			),
			phase => ({
				rightArm: pinned([6, 75 + 1.5 * wave(phase, 2, 0.2), 66 + 4 * wave(phase, 2)], {
					roll: 85,
					curl: 0.22,
					flex: 12 + 10 * wave(phase, 2, 0.1),
					elbow: [0.3, -1, 0],
				}),
			}),
		),
		props({ person, phase }) {
			const pet = sittingPet(person.pet, phase, { gaze: 12 + 5 * wave(phase, 2, 0.15), wags: 6 });
			// A cat sits on a pouffe, to be within reach.
			return person.pet === 'dog'
				? place(pet, [92, 0], { mirrored: true })
				: [line(12, [80, 12], [106, 12]), ...place(pet, [91, 24], { mirrored: true })];
		},
		collar: ({ person }) => sittingCollar(person, person.pet === 'dog' ? [92, 0] : [91, 24]),
	},
	petPlay: {
		phrase: 'down on the floor, playing with the pet',
		seconds: 2.4,
		yaw: 90,
		calm: ALWAYS,
		onFeet: true,
		waist: 10,
		motion: phase => ({
			root: [0, 11, 0],
			hips: [-8, 0, 0],
			chest: [16 + 7 * pawUp(phase + 0.06), 0, 10],
			head: [6 - 10 * pawUp(phase - 0.1), 0, 0],
			leftArm: pinned([14, 44, 34], { roll: 80, flex: 30 }),
			rightArm: pinned([8, 52 - 4 * pawUp(phase + 0.05), 42 + 14 * pawUp(phase + 0.05)], {
				...OPEN,
				palm: [0, 0, 1],
				fingers: [0, 1, 0.7],
				elbow: [0.3, -1, 0],
			}),
			leftLeg: planted(12, 52, 0, { knee: [0.1, 1, 0] }),
			rightLeg: leg([-4, 10, 32], -4, { knee: [1, 0.2, 0.5], toeOut: -60 }),
		}),
		props({ person, phase, right }) {
			const pet = sittingPet(person.pet, phase, { gaze: 8 + 10 * pawUp(phase), wags: 6, paw: pawUp(phase) * 1.25 });
			if (person.pet === 'dog') {
				return place(pet, [100, 0], { mirrored: true });
			}
			const tip: Spot = [right[0] + 20, right[1] + 24];
			const toy = place([line(0.3, [0, 0], [0, -34]), line(2.6, [0, -36])], tip, { angle: 12 * wave(phase, 2) });
			return [...place(pet, [112, 0], { mirrored: true }), line(0.5, right, tip), ...toy];
		},
		collar: ({ person }) => sittingCollar(person, [person.pet === 'dog' ? 100 : 112, 0]),
	},
	petHug: {
		...IN_PROFILE,
		phrase: 'nose to nose with the pet, which is up in both arms',
		jaw: 5,
		waist: 84,
		motion: keyed(
			{ ...AT_EASE, leftArm: wristAt(31, 100, HUGGING), rightArm: wristAt(33, 103, HUGGING) },
			[0, { hips: [4, 0, 0], head: [32, 0, 0], chest: [36, 0, 0] }],
			[0.5, { head: [22, 0, 0], chest: [26, 0, 0] }],
		),
		props: ({ person, phase }) =>
			person.pet === 'dog'
				? place(rearingDog(phase), [68, 0], { mirrored: true })
				: place(sittingPet('cat', phase, { gaze: 30 + 6 * wave(phase), wags: 1, paw: 0.9 }), HELD_CAT, {
						mirrored: true,
					}),
		collar: ({ person }) => (person.pet === 'dog' ? collarAt(person, [49, 106], -14) : sittingCollar(person, HELD_CAT)),
	},
	childOnHip: {
		...IN_PROFILE,
		phrase: 'laughing with a small child held close',
		jaw: 7,
		motion: keyed(
			{ ...AT_EASE, leftArm: wristAt(20, 106, HUGGING), rightArm: wristAt(19, 122, HUGGING) },
			[0, { head: [8, 0, 0], chest: [-4, 0, 0] }],
			[0.5, { head: [-10, 0, 0], chest: [-8, 0, 0] }],
		),
		props: ({ person, phase }) =>
			place(child(person, { ...IN_PROFILE, motion: CARRIED }, phase).shapes, [26, 55], {
				scale: CHILD_SCALE,
				mirrored: true,
			}),
	},
	greetChild: {
		phrase: 'kneeling with open arms for a small child',
		seconds: 1.6,
		yaw: 82,
		waist: 40,
		motion: keyed(
			KNEELING,
			[
				0,
				{
					chest: [8, 0, 0],
					head: [0, 0, 0],
					leftArm: arm([16, -22, 38], { ...OPEN, roll: -40 }),
					rightArm: arm([20, -8, 41], { ...OPEN, roll: -40 }),
				},
			],
			[
				0.5,
				{
					chest: [14, 0, 0],
					head: [4, 0, 0],
					leftArm: arm([14, -19, 42], { ...OPEN, roll: -40 }),
					rightArm: arm([18, -4, 45], { ...OPEN, roll: -40 }),
				},
			],
		),
		props: ({ person, phase }) =>
			place(child(person, { seconds: 0.8, yaw: 85, motion: BOUNCING }, phase * 2).shapes, [104, 0], {
				scale: CHILD_SCALE,
				mirrored: true,
			}),
	},
	liftChild: {
		phrase: 'lifting a small child high in the air',
		seconds: 2.4,
		yaw: 90,
		motion: layered(
			keyed(
				{ ...STANDING, leftLeg: planted(10, -16), rightLeg: planted(12, 18) },
				[0, { ...lifting(6, 42), root: [0, 88, -2], chest: [-5, 0, 0], head: [-12, 0, 0] }],
				[0.42, { ...lifting(36, 36), chest: [-13, 0, 0], head: [-34, 0, 0] }],
				[0.6, { ...lifting(37, 34), chest: [-14, 0, 0], head: [-36, 0, 0] }],
			),
			(_, { rightArm }) => ({ leftArm: rightArm }),
		),
		props({ person, left, right, phase }) {
			const held = place(child(person, { seconds: 2.4, yaw: 90, motion: FLYING }, phase).shapes, [0, -124]);
			return place(held, between(left, right, 0.5), {
				scale: CHILD_SCALE,
				mirrored: true,
				angle: 30 + 16 * sin(phase * 360 - 110),
			});
		},
	},
} satisfies Record<string, Action>;
