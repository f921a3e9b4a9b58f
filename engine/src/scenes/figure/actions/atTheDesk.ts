import type { Action } from '../action';
import { track, wave } from '../curves';
import { arm, type Arm, keyed, layered, type Motion, pinned, planted, type Pose, toAndFro } from '../pose';
import { sittingPet } from '../props/animals';
import { fallingSheets } from '../props/cues';
import { DESK, DESK_TOP, laptop, LOW_CHAIR, OFFICE_CHAIR, OVER_THE_DESK, table } from '../props/furniture';
import { MUG, PAPER_BALL, PAPER_PLANE, paperPile, PENCIL, pottedPlant } from '../props/things';
import { asArticle, line, place, polygon, slab } from '../shapes';
import { ALWAYS, PALM_DOWN, SEATED, typing } from './poses';
import { aimed, AT_THE_BROW, DOWN, handAt, trunk, UNDER_THE_CHIN } from './sideOn';
import { ONE_FOOT_BACK } from './supporting';
import { varied } from './variants';

const AT_DESK = { seconds: 3.2, yaw: 90, setting: 'indoors', waist: OVER_THE_DESK } as const;
const FURNITURE = [...DESK, ...OFFICE_CHAIR];
const BARE_DESK = [...LOW_CHAIR, ...table(24, 96, DESK_TOP)];

const MONITOR = [
	polygon([66, 94], [92, 90], [92, 126], [66, 122]),
	line(1.8, [82, DESK_TOP], [82, 94]),
	slab(72, DESK_TOP, 92, DESK_TOP + 2),
];

const KEYING: Partial<Arm> = { ...PALM_DOWN, elbow: [1, -0.5, -0.6] };

function atKeyboard(motion: Motion, taps: number): Motion {
	return layered(motion, phase => ({
		leftArm: typing(pinned([10, 80, 44], KEYING), phase, taps, 0),
		rightArm: typing(pinned([10, 80, 48], KEYING), phase, taps, 0.45),
	}));
}

const HUNCHED = atKeyboard(
	keyed(
		SEATED,
		[0, { hips: [2, 0, 0], chest: [28, 0, 0], head: [10, 0, 0] }],
		[0.6, { hips: [4, 0, 0], chest: [34, 0, 0], head: [22, 0, 0] }],
	),
	9,
);
const DESPAIRING = toAndFro(by => ({
	...trunk([-2, 54], 16, by(24, 29), by(24, 34)),
	leftArm: AT_THE_BROW,
	rightArm: AT_THE_BROW,
	...ONE_FOOT_BACK,
}));
const LEANING_BACK: Partial<Pose> = { hips: [-14, 0, 0], chest: [-16, 0, 0], head: [-16, 0, 0] };
const PEN_HAND: Partial<Arm> = { roll: 55, curl: 0.55, elbow: [0.6, -1, -0.5] };

const lid = track([0, 108], [0.07, 108], [0.25, 3], [0.85, 3], [0.97, 100]);
const flatHand = (ahead: number, up: number) =>
	pinned([8, up, ahead], { ...PALM_DOWN, curl: 0.2, flex: 10, elbow: [0.4, -1, -0.3] });
const AT_THE_LID: Partial<Pose> = { hips: [14, 0, 0], chest: [26, 0, 0], rightArm: flatHand(68, 105) };
const LID_HALF_SHUT: Partial<Pose> = { hips: [8, 0, 0], chest: [18, 0, 0], rightArm: flatHand(49, 102) };
const SAT_BACK: Partial<Pose> = { hips: [-19, 0, 0], chest: [-20, 0, 0], rightArm: flatHand(18, 70) };

export const AT_THE_DESK = {
	deskHunch: varied({ ...AT_DESK, phrase: 'hunched over the work at a desk', today: true, calm: ALWAYS }, [
		{ motion: DESPAIRING, props: () => [...BARE_DESK, ...place(laptop(), [4, 0])] },
		{ motion: HUNCHED, props: () => [...BARE_DESK, ...laptop()] },
		{
			motion: layered(DESPAIRING, phase => ({ leftArm: typing(pinned([10, 79, 54], KEYING), phase, 4, 0) })),
			props: () => [...BARE_DESK, ...MONITOR],
		},
	]),
	deskPetWaits: {
		...AT_DESK,
		phrase: 'working at the laptop while the pet waits',
		today: true,
		calm: ALWAYS,
		waist: 42,
		motion: HUNCHED,
		props: ({ person, phase }) => [
			...BARE_DESK,
			...laptop(),
			...place(sittingPet(person.pet, phase, { gaze: 26 + 6 * wave(phase), wags: 3 }), [
				person.pet === 'dog' ? -70 : -56,
				0,
			]),
		],
	},
	deskOverwhelmed: varied(
		{ ...AT_DESK, phrase: 'head in hands at a desk piled with papers', today: true, calm: ALWAYS },
		[
			{
				motion: DESPAIRING,
				props: () => [...BARE_DESK, ...place(paperPile(11), [78, DESK_TOP]), ...place(PAPER_BALL, [84, 0])],
			},
			// Rearing back from a pile that is about to fall.
			{
				motion: toAndFro(by => ({
					...trunk([0, 54], -2, by(-10, -15), by(-20, -32), 10),
					leftArm: handAt([32, 78], DOWN, aimed(88)),
					rightArm: arm([3, 9, 13], {
						from: 'head',
						elbow: [0.1, -0.3, 1],
						palm: [0, -0.5, -1],
						fingers: [0, 0.7, -1],
					}),
					...ONE_FOOT_BACK,
				})),
				props: ({ phase }) => [
					...BARE_DESK,
					...place(paperPile(5), [58, DESK_TOP], { scale: 0.85 }),
					...place(paperPile(21), [83, DESK_TOP - 0.5], { angle: 3 + 2 * wave(phase) }),
				],
			},
			// Propped on a fist, while more sheets come down.
			{
				motion: toAndFro(by => ({
					...trunk([-2, 54], 18, by(18, 22), by(-6, 4)),
					leftArm: handAt([42, 78], DOWN, aimed(88)),
					rightArm: UNDER_THE_CHIN,
					...ONE_FOOT_BACK,
				})),
				props: ({ phase }) => [...BARE_DESK, ...place(paperPile(6), [78, DESK_TOP]), ...fallingSheets([76, 96], phase)],
			},
		],
	),
	deskDaydream: {
		...AT_DESK,
		phrase: 'leaning back from the desk, flying a paper plane',
		today: true,
		calm: ALWAYS,
		motion: layered(
			keyed(
				{ ...SEATED, ...LEANING_BACK, leftArm: pinned([12, 66, 20], { roll: 80 }) },
				[0, {}],
				[0.5, { head: [-24, 0, 0] }],
			),
			phase => ({
				rightArm: arm([2, 20 + 7 * wave(phase, 1, 0.25), 33 + 6 * wave(phase)], { curl: 0.55, elbow: [0.3, -1, 0.2] }),
			}),
		),
		props: ({ right, phase }) => [
			...FURNITURE,
			...laptop(),
			...place(PAPER_PLANE, [right[0] + 2, right[1] + 3], { angle: 14 + 14 * wave(phase) }),
		],
	},
	blankPage: {
		...AT_DESK,
		phrase: 'tapping a pencil over a blank page',
		today: true,
		calm: ALWAYS,
		motion: layered(
			keyed(
				{ ...SEATED, hips: [8, 0, 0], leftArm: pinned([8, 78, 42], KEYING) },
				[0, { chest: [28, 0, 0], head: [34, 0, 0] }],
				[0.5, { chest: [24, 0, 0], head: [24, 0, 0] }],
			),
			phase => ({ rightArm: pinned([14, 81, 50], { ...PEN_HAND, flex: 10 * wave(phase, 6) }) }),
		),
		props: ({ right, phase }) => [
			...FURNITURE,
			line(0.6, [46, DESK_TOP + 0.6], [76, DESK_TOP + 0.6]),
			...place(PENCIL, right, { angle: -55 + 22 * wave(phase, 6) }),
			...(
				[
					[86, DESK_TOP],
					[97, DESK_TOP],
					[92, DESK_TOP + 7],
					[78, 0],
					[92, 0],
				] as const
			).flatMap(spot => place(PAPER_BALL, spot, { mirrored: spot[0] > 90 })),
		],
	},
	closeLaptop: {
		...AT_DESK,
		phrase: 'closing the laptop and sitting back',
		seconds: 4.8,
		calm: [0.56, 0.72],
		motion: keyed(
			{ ...SEATED, leftArm: flatHand(16, 64) },
			[0, AT_THE_LID],
			[0.07, AT_THE_LID],
			[0.16, LID_HALF_SHUT],
			[0.26, { rightArm: flatHand(42, 81) }],
			[0.34, { head: [4, 0, 0], rightArm: flatHand(42, 80) }],
			[0.5, { ...SAT_BACK, head: [-14, 0, 0] }],
			[0.7, { ...SAT_BACK, head: [-24, 0, 0] }],
			[0.85, { rightArm: flatHand(42, 81) }],
			[0.91, LID_HALF_SHUT],
		),
		props: ({ phase }) => [...FURNITURE, ...laptop(lid(phase))],
	},
	deskFlow: {
		...AT_DESK,
		phrase: 'sitting tall and typing at a clear desk',
		motion: atKeyboard(
			keyed(
				{ ...SEATED, hips: [7, 0, 0], rightLeg: planted(11, 38, 0, { knee: [0, 1, 1] }) },
				[0, { chest: [2, 0, 0], head: [3, 0, 0] }],
				[0.4, { chest: [5, 0, 0], head: [9, 0, 0] }],
				[0.6, { chest: [3, 0, 0], head: [1, 0, 0] }],
			),
			14,
		),
		props: ({ phase }) => [...FURNITURE, ...laptop(), ...place(pottedPlant(phase), [91, DESK_TOP], { scale: 0.34 })],
	},
	sketch: {
		...AT_DESK,
		phrase: 'writing and sketching in a notebook',
		motion: layered(
			keyed(
				{ ...SEATED, hips: [8, 0, 0], leftArm: pinned([16, 78, 36], KEYING) },
				[0, { chest: [16, 0, 0], head: [26, 0, 0] }],
				[0.6, { chest: [20, 0, 0], head: [20, 0, 0] }],
			),
			phase => ({
				rightArm: pinned(
					[10, 88 + 1.4 * wave(phase) + 0.6 * wave(phase, 9), 45 + 4 * wave(phase) + 1.5 * wave(phase, 9, 0.25)],
					PEN_HAND,
				),
			}),
		),
		props: ({ right }) => [
			...FURNITURE,
			...asArticle('notebook', [line(1.6, [42, DESK_TOP + 1.4], [76, DESK_TOP + 13])]),
			polygon([66, DESK_TOP + 9], [68, DESK_TOP + 9], [75, DESK_TOP], [73, DESK_TOP]),
			...place(PENCIL, [right[0] + 2, right[1]], { angle: 28 }),
			...place([...MUG, ...[-14, 3, 16].map(lean => line(0.5, [0, 4], [lean / 3, 19]))], [89, DESK_TOP]),
		],
	},
} satisfies Record<string, Action>;
