// The life before: short of time, and of anything to wear.
import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import { running } from '../gaits';
import { arm, flung, keyed, layered, type Motion, planted, toAndFro } from '../pose';
import { CAR_KEYS } from '../props/belongings';
import { guest } from '../props/companions';
import { bestOutfit, type Garment, HEAPED_CHAIR, onHanger, SHIRT, TEE } from '../props/garments';
import { BRIEFCASE, PHONE } from '../props/things';
import { WASHSTAND } from '../props/washroom';
import { watchSideOn } from '../props/worn';
import { line, place, type Spot } from '../shapes';
import { add } from '../space';
import { ahead, ALWAYS, AT_EASE, FIST, HANGING, IN_POCKET, PINCH, STANDING } from './poses';
import { atNape, trunk } from './sideOn';

const TODAY = { today: true, seconds: 3.2, yaw: 90, calm: ALWAYS } as const;
const DASH = running();

const favour = track([0, 1], [0.3, 1], [0.5, -1], [0.8, -1]);

/** Low enough for the clothes to hang clear of the elbows. */
function heldOut(raised: number) {
	return arm([34, -7 + 5 * raised, 4], { elbow: [0.2, -1, 0], curl: 0.8, palm: [0, 0, 1], fingers: [1, 0.8, 0] });
}

function bothOutfits({ person, left, right, phase }: Moment): Garment[] {
	return [
		onHanger(bestOutfit(person), left, 3 * wave(phase, 2), 0.84),
		onHanger(SHIRT, right, 3 * wave(phase, 2, 0.3), 0.84),
	];
}

const SLUMPED = keyed(
	{ ...AT_EASE, leftArm: IN_POCKET, leftLeg: planted(9, -9), rightLeg: planted(9, 9) },
	[0, { ...trunk([2, 94], -8, 22, 38), rightArm: { ...HANGING, at: [6, -51, 9] } }],
	[0.45, { ...trunk([0, 94], -7, 15, 8), rightArm: { ...HANGING, at: [6, -51, 3] } }],
	[0.65, { ...trunk([1, 94], -8, 20, 26), rightArm: { ...HANGING, at: [6, -51, 7] } }],
);
const ON_THE_PHONE: Motion = phase => ({
	...AT_EASE,
	head: [26 + 3 * wave(phase), 0, 0],
	chest: [6, 0, 0],
	rightArm: ahead(16, 118),
});
const STARING: Motion = phase => ({ ...AT_EASE, head: [2 * wave(phase), 0, 0] });
const QUEUE = [
	{ x: -58, scale: 0.94, motion: ON_THE_PHONE },
	{ x: 62, scale: 0.95, motion: STARING },
];

const PILE_AT: Spot = [82, 0];

export const RUNNING_LATE = {
	rushOut: {
		today: true,
		phrase: 'dashing out with a bag swinging and keys in hand',
		seconds: 22 / 30,
		yaw: 90,
		wind: 0.8,
		stride: DASH.stride,
		motion: layered(DASH.motion, (phase, { chest }) => ({
			chest: [chest[0] + 8, -6, 22],
			leftArm: flung(-52 + 10 * wave(phase), -30 + 10 * wave(phase, 1, 0.1), -30, 1, FIST),
			rightArm: flung(58 + 8 * wave(phase), 104 + 10 * wave(phase, 1, 0.08), 100, -1, { curl: 0.7 }),
		})),
		props: moment => [
			...place(BRIEFCASE, moment.left, { angle: -30 + 12 * wave(moment.phase, 1, 0.25), scale: 0.85 }),
			...place(CAR_KEYS, moment.right, { angle: -10 + 22 * wave(moment.phase, 2, 0.3), scale: 1.15 }),
		],
	},
	basinRush: {
		...TODAY,
		phrase: 'hurrying at the basin, one hand in the hair and one eye on the watch',
		setting: 'indoors',
		room: 'bathroom',
		seconds: 2.4,
		calm: undefined,
		waist: 80,
		motion: toAndFro((by, phase) => ({
			...trunk([-24, 94], 10, by(12, 18), by(8, 30), 30),
			leftArm: atNape(6 + 3 * wave(phase, 5)),
			rightArm: ahead(by(36, 44), by(118, 132), { ...FIST, roll: 0 }),
			leftLeg: planted(8, -52, -40),
			rightLeg: planted(8, -12),
		})),
		props: moment => [...WASHSTAND, ...watchSideOn(moment)],
		backdrop: ({ phase }) => [line(1 + 0.2 * wave(phase, 9), [51, 104], [51, 96])],
	},
	waitInLine: {
		...TODAY,
		phrase: 'waiting in a queue, shoulders down',
		waist: 86,
		motion: SLUMPED,
		props: ({ person, phase }) =>
			QUEUE.flatMap(({ x, scale, motion }, which) => {
				const other = guest(person, which, { ...TODAY, wind: 0, motion }, phase + which * 0.3);
				const phone = motion === ON_THE_PHONE ? place(PHONE, other.right, { angle: -30, scale: 0.8 }) : [];
				return place([...other.shapes, ...phone], [x, 0], { scale });
			}),
	},
	twoOutfits: {
		...TODAY,
		phrase: 'holding up two outfits on their hangers, torn between them',
		setting: 'indoors',
		room: 'bedroom',
		yaw: 0,
		waist: 80,
		motion: phase => ({
			...STANDING,
			chest: [0, 1 - 3 * favour(phase - 0.04), 0],
			head: [10, 0, 76 * favour(phase)],
			leftArm: heldOut(favour(phase - 0.05)),
			rightArm: heldOut(-favour(phase - 0.05)),
		}),
		props: moment => bothOutfits(moment).flatMap(({ cloth }) => cloth),
		cutOut: moment => bothOutfits(moment).flatMap(({ seams }) => seams),
	},
	chairPile: {
		...TODAY,
		phrase: 'dropping one more top on a chair heaped with clothes',
		onFeet: true,
		setting: 'indoors',
		room: 'bedroom',
		waist: 12,
		motion: toAndFro(by => ({
			...AT_EASE,
			head: add(AT_EASE.head, [by(8, 26), 0, 0]),
			rightArm: flung(by(108, 96), by(122, 106), by(80, 60), -1, { ...PINCH, curl: by(0.55, 0.4) }),
		})),
		props: ({ right, phase }) => [
			...place(HEAPED_CHAIR.cloth, PILE_AT, { scale: 0.9 }),
			...place(place([TEE], [13, 2]), right, { angle: -24 + 4 * wave(phase, 1, 0.4), scale: 0.74 }),
		],
		cutOut: () => place(HEAPED_CHAIR.seams, PILE_AT, { scale: 0.9 }),
	},
} satisfies Record<string, Action>;
