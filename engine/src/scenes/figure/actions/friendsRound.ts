import type { Action, Moment } from '../action';
import type { Actor } from '../body/actor';
import { wave } from '../curves';
import { arm, flung, type Motion, opened, pinned, planted, type Pose, toAndFro, leg } from '../pose';
import { bouquet } from '../props/belongings';
import { guest } from '../props/companions';
import {
	COUNTER_TOP,
	DINING_CHAIR,
	diningTable,
	island,
	JUG,
	runner,
	SUPPER,
	TABLE_TOP,
	TUMBLER,
} from '../props/dining';
import { BAR_STOOL } from '../props/furniture';
import { corners, frame, pierced } from '../props/joinery';
import { arcLamp, DOME_BULB, DOME_SHADE, lamplight } from '../props/lamps';
import { coffeeTable, sideTable, sofa } from '../props/sofas';
import { HEAPED_BOWL } from '../props/tableware';
import { type Bead, beads, bend, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { cos, sin } from '../space';
import { AT_HOME, footDown } from './homeBodies';
import { ahead, AT_EASE, GRIP, OPEN, PALM_DOWN, PERCHED, PINCH, SEATED, TALL, wristAt } from './poses';

const TOGETHER = { ...AT_HOME, company: true, jaw: 7 } as const;

interface Visitor {
	motion: Motion;
	x: number;
	/** They face left. */
	mirrored?: boolean;
	yaw?: number;
	holds?(actor: Actor): Shape[];
}

/** Friends in their places. No two move in step. */
function visitors({ person, phase }: Moment, ...everyone: Visitor[]): Shape[] {
	return everyone.flatMap(({ motion, x, mirrored, yaw = 90, holds }, nth) => {
		const actor = guest(person, nth, { seconds: 3.2, yaw, jaw: 7, wind: 0.1, motion }, phase - 0.12 - nth * 0.21);
		return place([...actor.shapes, ...(holds?.(actor) ?? [])], [x, 0], { mirrored });
	});
}

function tumblerIn({ right }: Actor): Shape[] {
	return place(TUMBLER, [right[0] + 1.5, right[1] - 3], { scale: 1.15 });
}

const AT_DINNER: Pose = {
	...SEATED,
	leftArm: wristAt(28, TABLE_TOP + 3, PALM_DOWN),
	leftLeg: footDown(38),
	rightLeg: footDown(16, -26),
};
const RAISING = toAndFro(by => ({
	...AT_DINNER,
	chest: [by(4, -5), 0, 0],
	head: [by(-2, -20), 0, 0],
	rightArm: ahead(by(40, 58), by(158, 164)),
}));
const TELLING = toAndFro((by, phase) => ({
	...AT_DINNER,
	chest: [by(10, 2), 0, 0],
	head: [by(4, -8), 0, 0],
	rightArm: ahead(by(26, 36), 146 + 12 * wave(phase, 2), OPEN),
}));
/** On the far side of the table, so turned to the camera. */
const listening = (laugh: number) =>
	toAndFro(by => ({
		...AT_DINNER,
		chest: [by(8, 0), by(-2, 3), 0],
		head: [by(2, -laugh), 0, 48],
		leftArm: pinned([4, TABLE_TOP + 2, 26], { elbow: [0.3, -1, -0.3] }),
		rightArm: pinned([4, TABLE_TOP + 2, 28], { elbow: [0.3, -1, -0.3] }),
		leftLeg: planted(6, 12, 0, { knee: [0, 1, 1] }),
		rightLeg: planted(6, 8, 0, { knee: [0, 1, 1] }),
	}));
const [SMILING, CHUCKLING] = [listening(8), listening(22)];
const PENDANT: Spot = [88, 152];

const BIG_SOFA = sofa(-52, 166);
const ON_THE_SOFA: Pose = { ...SEATED, root: [0, 50, 0], leftLeg: footDown(42), rightLeg: footDown(30, -16) };
const ROARING = toAndFro(by => ({
	...ON_THE_SOFA,
	hips: [-14, 0, 0],
	chest: [by(0, -12), 0, 0],
	head: [by(-10, -32), 0, 24],
	leftArm: pinned([10, 63, 30], PALM_DOWN),
	rightArm: ahead(by(30, 42), by(140, 156)),
}));
const ON_THE_ARM = toAndFro(by => ({
	...PERCHED,
	root: [0, 71, 0],
	chest: [by(8, -4), 0, 0],
	head: [by(8, -18), 0, 24],
	leftArm: pinned([10, 76, 22], PALM_DOWN),
	rightArm: ahead(by(24, 34), by(120, 136)),
	leftLeg: planted(9, 26, 0, { knee: [0, 1, 1] }),
	rightLeg: planted(9, 10, -30, { knee: [0, 1, 1] }),
}));

const ON_A_STOOL = toAndFro(by => ({
	...PERCHED,
	chest: [by(8, -6), 0, 0],
	head: [by(2, -24), 0, 0],
	rightArm: ahead(by(24, 36), by(124, 140)),
}));
const BEHIND_THE_COUNTER = toAndFro((by, phase) => ({
	...AT_EASE,
	chest: [by(2, -3), by(0, 3), 0],
	head: [by(8, -8), 0, 50],
	leftArm: arm([20, -14 + 3 * wave(phase, 2), 18], { ...OPEN, elbow: [0.4, -1, 0], palm: [0, 1, 0] }),
	rightArm: pinned([24, COUNTER_TOP + 4, 10], PALM_DOWN),
	leftLeg: planted(7, 0),
	rightLeg: planted(4, -8, -24),
}));

const GLASS_AT: Spot = [62, 112];
const HOLDING_OUT = toAndFro(by => ({
	...AT_EASE,
	chest: [by(3, -3), 2, 0],
	head: [by(14, -10), 0, 0],
	rightArm: wristAt(38, GLASS_AT[1] - 2),
}));
const jugTilt = (phase: number) => -52 - 6 * wave(phase);

const ARRIVING = toAndFro((by, phase) => ({
	...AT_EASE,
	chest: [by(4, -3), 2, 0],
	head: [by(0, -14), 0, 0],
	leftArm: flung(-110, 190 + 12 * wave(phase, 3), 190 + 20 * wave(phase, 3), 1, OPEN),
	rightArm: ahead(14, by(88, 98)),
	leftLeg: planted(9, -22, -26),
}));
const DOORWAY = [...[48, 146].map(x => slab(x, 0, x + 5, 196)), slab(45, 194, 154, 201), slab(44, 0, 155, 2.4)];
/** Swung inwards, so its free edge is the nearer and the taller. */
const DOOR = [
	pierced(
		[
			[48, 3],
			[48, 193],
			[8, 200],
			[8, 0],
		],
		[
			[41, 116],
			[41, 180],
			[29.6, 182],
			[29.6, 116],
		],
		[
			[27, 116],
			[27, 182.4],
			[15, 184],
			[15, 116],
		],
	),
];

export const FRIENDS_ROUND = {
	dinnerParty: {
		...TOGETHER,
		phrase: 'at dinner with three friends, under a low lamp',
		waist: 56,
		rest: [88, TABLE_TOP],
		motion: RAISING,
		props: moment => [
			...DINING_CHAIR,
			...tumblerIn(moment),
			...diningTable(24, 152),
			polygon([26, TABLE_TOP], [150, TABLE_TOP], [152, 50], [24, 50]),
			...place(DOME_SHADE, PENDANT, { scale: 1.2 }),
			line(0.5, PENDANT, [PENDANT[0], 186]),
			...visitors(
				moment,
				{ motion: TELLING, x: 176, mirrored: true, holds: () => DINING_CHAIR },
				{ motion: CHUCKLING, x: 122, mirrored: true, yaw: 30 },
				{ motion: SMILING, x: 55, yaw: 30 },
			),
		],
		backdrop: () => arcLamp(196, [PENDANT[0], 182]),
		light: ({ person }) => lamplight(person, place(DOME_BULB, PENDANT, { scale: 1.2 }), [PENDANT[0], 144], 40),
	},
	sofaFriends: {
		...TOGETHER,
		phrase: 'laughing on the sofa with two friends, reaching for the bowl',
		room: 'lounge',
		yaw: 66,
		waist: 30,
		rest: [92, 42],
		motion: toAndFro(by => ({
			...ON_THE_SOFA,
			root: [0, 50, 6],
			hips: [by(4, 14), 0, 0],
			chest: [by(14, 32), 0, 0],
			head: [by(-16, 6), 0, 20],
			leftArm: pinned([10, 63, 30], PALM_DOWN),
			rightArm: pinned([2, by(82, 68), by(52, 62)], { ...PINCH, flex: 40 }),
		})),
		props: moment => [
			...BIG_SOFA.arms.flat(),
			slab(-42, 19, 14, 41, 4),
			slab(126, 19, 156, 41, 4),
			...coffeeTable(48, 108, 42),
			...place(HEAPED_BOWL, [63, 42], { scale: 1.2 }),
			...visitors(
				moment,
				{ motion: ROARING, x: 140, mirrored: true, yaw: 56, holds: tumblerIn },
				{ motion: ON_THE_ARM, x: -42, yaw: 56, holds: tumblerIn },
			),
		],
		backdrop: () => [...BIG_SOFA.back, ...BIG_SOFA.seat],
	},
	kitchenFriends: {
		...TOGETHER,
		phrase: 'leaning on the kitchen counter with two friends',
		room: 'kitchen',
		waist: 72,
		rest: [62, COUNTER_TOP],
		motion: toAndFro(by => ({
			...AT_EASE,
			root: [0, 100, -4],
			hips: [14, 0, 0],
			chest: [by(26, 20), 0, 0],
			head: [by(0, -20), 0, 0],
			leftArm: wristAt(30, COUNTER_TOP + 4, PALM_DOWN),
			rightArm: ahead(by(20, 30), by(128, 142)),
			leftLeg: planted(6, -26, -56),
			rightLeg: planted(6, -6),
		})),
		props: moment => [
			...tumblerIn(moment),
			...island(24, 138),
			...visitors(
				moment,
				{ motion: ON_A_STOOL, x: 162, mirrored: true, holds: actor => [...tumblerIn(actor), ...BAR_STOOL] },
				{ motion: BEHIND_THE_COUNTER, x: 100, mirrored: true, yaw: 24 },
			),
		],
	},
	pourForFriend: {
		...TOGETHER,
		phrase: 'filling a friend’s glass',
		jaw: 4,
		waist: 56,
		rest: [54, 70],
		motion: phase => ({
			...AT_EASE,
			chest: [3 + wave(phase), 2, 0],
			head: [12 + 6 * wave(phase), 0, 0],
			rightArm: wristAt(27, 141 + 2 * wave(phase), { ...GRIP, curl: 0.85, elbow: [1, -0.7, 0] }),
		}),
		props(moment) {
			const { right, phase } = moment;
			const angle = jugTilt(phase);
			const spout: Spot = [right[0] + 19 * cos(angle) - 9 * sin(angle), right[1] + 19 * sin(angle) + 9 * cos(angle)];
			const stream = bend(spout, [GLASS_AT[0], spout[1] - 2], [GLASS_AT[0] + 0.3 * wave(phase, 6), GLASS_AT[1] + 4]);
			return [
				...place(place(JUG, [11, -14]), right, { angle }),
				beads(...stream.map(([x, y], i): Bead => [x, y, 0.9 - i * 0.04])),
				...sideTable(54, 70),
				...visitors(moment, { motion: HOLDING_OUT, x: 110, mirrored: true, holds: tumblerIn }),
			];
		},
	},
	answerDoor: {
		...TOGETHER,
		phrase: 'opening the door to a friend, arms out',
		motion: toAndFro(by => ({
			root: TALL,
			hips: opened(4, 40),
			chest: opened(by(2, -6), 52),
			head: [by(-4, -16), 0, 0],
			leftArm: flung(by(-56, -72), by(-104, -126), by(-120, -140), -1, OPEN),
			rightArm: flung(by(62, 80), by(104, 126), by(116, 138), 1, OPEN),
			leftLeg: planted(5, -30, -40),
			rightLeg: planted(5, 6),
		})),
		props: moment => [
			...DOORWAY,
			line(2, [11, 100]),
			...visitors(moment, {
				motion: ARRIVING,
				x: 110,
				mirrored: true,
				holds: ({ right }) => place(bouquet(moment.phase), right, { scale: 0.8, angle: 10 }),
			}),
		],
		backdrop: () => DOOR,
	},
} satisfies Record<string, Action>;
