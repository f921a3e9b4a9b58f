import type { Action, Moment } from '../action';
import { track, wave, wrap } from '../curves';
import { arm, type Arm, keyed, layered } from '../pose';
import { guest } from '../props/companions';
import { COUNTER_TOP, island, sprigs } from '../props/dining';
import { BAR_STOOL } from '../props/furniture';
import { BOWL, CARROT, HEAPED_BOWL, KNIFE, PLATE, SPOON } from '../props/tableware';
import { beads, line, place, type Shape, slab } from '../shapes';
import { cos, sin, steps } from '../space';
import { HOME_LIFE } from './homeLife';
import { ahead, AT_EASE, CUPPED, GRIP, IN_PROFILE, PERCHED, PINCH, wristAt } from './poses';

const KITCHEN = { ...IN_PROFILE, setting: 'indoors', room: 'kitchen' } as const;
const TO_MOUTH: Partial<Arm> = { ...PINCH, curl: 0.66, roll: -75, flex: 20 };
const spoonDip = track([0.05, 0], [0.45, 0], [0.75, 100]);
const chopping = track([0, 1], [0.4, 0], [0.55, 0]);

/** The bowl is held close in one hand, and the other goes between it and the lips, stopping `gap` short of them. */
function fromBowl(gap: number, body = AT_EASE) {
	const fromLips = (forward: number, up: number) =>
		arm([6, up, forward], { from: 'head', elbow: [0.9, -1, -0.1], curl: 0.72, palm: [-1, 0, -0.2] });
	const reaching = keyed(
		{ ...body, leftArm: ahead(14, 100, { ...CUPPED, curl: 0.4 }) },
		[0.05, { head: [8, 0, 0], rightArm: fromLips(17.6 + gap * 0.93, -14) }],
		[0.42, { head: [-6, 0, 0], chest: [-3, 2, 0], rightArm: fromLips(19.6 + gap * 0.93, -16) }],
		[0.75, { head: [16, 0, 0], chest: [3, 2, 0], rightArm: fromLips(30, -20 + gap * 0.4) }],
	);
	return layered(reaching, (phase, { rightArm }) => {
		const pointing = spoonDip(phase) * 1.2 - 30;
		return { rightArm: { ...rightArm, fingers: [0, cos(pointing), sin(pointing)] } };
	});
}

function bowlAndSpoon({ left, right, phase }: Moment): Shape[] {
	return [
		...place(BOWL, [left[0] + 1, left[1] - 2]),
		...place(SPOON, [right[0] - 1, right[1] + 1.5], { angle: spoonDip(phase) }),
	];
}

const HELPING = keyed(
	AT_EASE,
	[0, { chest: [6, 2, 0], head: [14, 0, 0], rightArm: wristAt(43, 134, { ...PINCH, flex: 55 }) }],
	[0.25, { chest: [5, 2, 0], head: [8, 0, 0], rightArm: wristAt(41, 138, { ...PINCH, flex: 50 }) }],
	[0.6, { head: [-10, 0, 0], chest: [-3, 2, 0], rightArm: wristAt(24, 142, TO_MOUTH) }],
);

export const AT_THE_TABLE = {
	snack: {
		...IN_PROFILE,
		phrase: 'eating from a bowl of snacks',
		swallows: true,
		motion: fromBowl(2),
		props: moment => [
			...place(HEAPED_BOWL, [moment.left[0] + 2, moment.left[1] - 1]),
			line(1.4, [moment.right[0] - 3, moment.right[1] + 3]),
		],
	},
	spoonful: {
		...IN_PROFILE,
		phrase: 'eating a spoonful from a bowl',
		swallows: true,
		motion: fromBowl(11),
		props: bowlAndSpoon,
	},
	bringBowl: {
		...HOME_LIFE.serve,
		phrase: 'bringing out a heaped bowl to share',
		jaw: 5,
		props: ({ right }) => place(HEAPED_BOWL, [right[0] + 1, right[1] - 4], { scale: 1.35 }),
		backdrop: undefined,
	},
	shareBowl: {
		...IN_PROFILE,
		phrase: 'sharing a bowl of snacks with a friend',
		company: true,
		swallows: true,
		motion: keyed(
			AT_EASE,
			[0, { chest: [3, 2, 0], head: [4, 0, 0], rightArm: wristAt(38, 113, CUPPED) }],
			[0.55, { chest: [-2, 2, 0], head: [-11, 0, 0], rightArm: wristAt(33, 114, CUPPED) }],
		),
		props: ({ person, right, phase }) => [
			...place(HEAPED_BOWL, [right[0] + 2, right[1] - 1], { scale: 1.25 }),
			...place(guest(person, 0, { ...IN_PROFILE, motion: HELPING }, phase).shapes, [96, 0], { mirrored: true }),
		],
	},
	breakfast: {
		...KITCHEN,
		phrase: 'perched on a stool, eating from a bowl',
		swallows: true,
		waist: 89,
		rest: [76, COUNTER_TOP],
		motion: fromBowl(11, PERCHED),
		props: moment => [
			...BAR_STOOL,
			...bowlAndSpoon(moment),
			...island(40, 112),
			...place(sprigs(2 * wave(moment.phase)), [104, COUNTER_TOP]),
		],
	},
	chop: {
		...KITCHEN,
		phrase: 'chopping vegetables on a board',
		seconds: 1.6,
		calm: undefined,
		waist: 86,
		rest: [105, COUNTER_TOP],
		motion: phase => ({
			...AT_EASE,
			chest: [9 + 0.5 * wave(phase, 3), 2, 0],
			head: [26, 0, 0],
			rightArm: wristAt(22, 103 + 4 * chopping(phase * 3), { ...GRIP, curl: 0.9 }),
		}),
		props: ({ right, phase }) => [
			...island(22, 122),
			slab(32, COUNTER_TOP, 82, COUNTER_TOP + 2.4, 1),
			// The knife rocks on its tip, which stays on the board.
			...place(KNIFE, right, { angle: -9 - 10 * chopping(phase * 3), scale: 0.9 }),
			...place(CARROT, [66, COUNTER_TOP + 2.4]),
			...[57, 61.4].map(x => line(1.7, [x, COUNTER_TOP + 4])),
		],
	},
	season: {
		...IN_PROFILE,
		phrase: 'finishing a plate with a last pinch of seasoning',
		seconds: 2.4,
		calm: undefined,
		motion: layered(
			keyed(
				{ ...AT_EASE, leftArm: ahead(14, 100, CUPPED) },
				[0, { head: [24, 0, 0], chest: [4, 2, 0] }],
				[0.5, { head: [14, 0, 0] }],
			),
			phase => ({
				rightArm: wristAt(31 + 1.5 * wave(phase), 147 + 2 * wave(phase, 1, 0.25), {
					...PINCH,
					flex: 78,
					curl: 0.3 + 0.06 * wave(phase, 6),
				}),
			}),
		),
		props: ({ left, right, phase }) => [
			...place(PLATE, [left[0] + 3, left[1]]),
			...steps(0, 1, 11).map((k, i) => {
				const age = wrap(phase * 3 + k * 0.92);
				return beads([right[0] + 4 + ((i % 4) - 1.5) * age * 3, right[1] - 6 - (right[1] - left[1] - 12) * age, 0.55]);
			}),
		],
	},
} satisfies Record<string, Action>;
