import type { Action } from '../action';
import { wave } from '../curves';
import { flung, planted, toAndFro } from '../pose';
import { POWER_DRILL } from '../props/appliances';
import { drifting } from '../props/cues';
import { DINING_CHAIR, diningTable, TABLE_TOP } from '../props/dining';
import { laptop, OFFICE_CHAIR, table } from '../props/furniture';
import { corners, frame, oval, pierced } from '../props/joinery';
import { inLineWithHand } from '../props/worn';
import { arc, beads, bend, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { sin } from '../space';
import { AT_HOME, footDown } from './homeBodies';
import { APART, CROSSED, FRONT_HAND_IN_POCKET } from './poses';
import { aimed, atNape, BACK, DOWN, handAt, trunk } from './sideOn';
import { ONE_FOOT_BACK, supporting } from './supporting';

const SCREEN: Spot = [80, TABLE_TOP + 3];

/** The lit screen, with the caller left dark on it. */
function caller(phase: number): Shape[] {
	const hand: Spot = [-11 + 2 * wave(phase, 4, 0.2), 18];
	const raisedArm: Spot[] = [
		[-10, 3],
		[hand[0] + 0.8, 15],
		...arc(hand, 2.4, -50, 230),
		[hand[0] - 1.4, 15],
		[-13.4, 3],
	];
	const bust = pierced(
		corners(-18, 2, 18, 26),
		oval([2, 2.4], 10, 9, 0, 180),
		arc([2 + 0.5 * wave(phase), 16.8], 5),
		raisedArm,
	);
	return place([bust], SCREEN);
}

const FLIP_CHART = [
	frame(-84, 92, -30, 168, 1.6),
	slab(-87, 166, -27, 171, 1.4),
	slab(-87, 89, -27, 92),
	line(1.2, [-74, 90], [-84, 0.6]),
	line(1.2, [-40, 90], [-32, 0.6]),
	line(0.7, [-79, 42], [-36, 42]),
	polygon([-62, 144], ...arc([-62, 144], 13, 80, 360)),
	polygon([-59.6, 146], ...arc([-59.6, 146], 13, 0, 80)),
	...[34, 24, 29].map((length, i) => line(1, [-76, 120 - i * 8], [-76 + length, 120 - i * 8])),
];
const TAKING_NOTES = toAndFro((by, phase) => ({
	...trunk([0, 54], -8, by(4, -2), by(2, -14)),
	leftArm: handAt([22, 72], DOWN, aimed(100)),
	rightArm: handAt([20 + wave(phase, 4), 78], BACK, aimed(96, 0.5)),
	leftLeg: footDown(36),
	rightLeg: footDown(16, -30),
}));
const NODDING = toAndFro(by => ({
	...trunk([0, 100], 0, -3, by(-4, 10), 20),
	leftArm: FRONT_HAND_IN_POCKET,
	rightArm: FRONT_HAND_IN_POCKET,
	...CROSSED,
}));

const RECLINED_CHAIR = [
	...place(place(OFFICE_CHAIR.slice(0, 3), [0, -42]), [0, 42], { angle: 14 }),
	...OFFICE_CHAIR.slice(3),
];

function scissors(gape: number): Shape[] {
	const half = [beads([0, 4, 0.9], [0, 9, 1.3], [0, 23, 0.3]), line(0.6, ...arc([0, 1], 2.6))];
	return [-1, 1].flatMap(side => place(place(half, [0, -8]), [0, 8], { angle: side * gape }));
}

/** Flags on a string, which falls from a hand. */
function bunting(from: Spot, phase: number): Shape[] {
	const string = bend(from, [from[0] + 14, 94 + wave(phase)], [106, 100]);
	const flag = [polygon([-3.8, 0], [3.8, 0], [0, -10])];
	return [
		line(0.4, ...string),
		...string
			.filter((_, i) => i > 1 && i % 2 === 1)
			.flatMap((spot, i) => place(flag, spot, { angle: i * 9 - 30 + 4 * wave(phase, 2, i / 4) })),
	];
}

const BRUSH_POT = [
	slab(100, TABLE_TOP, 111, TABLE_TOP + 13, 1.4),
	...[-14, 0, 15].flatMap((angle, i) =>
		place(
			[line(0.55, [0, 0], [0, 21 + i * 2]), beads([0, 22 + i * 2, 1.4], [0, 28 + i * 2, 0.3])],
			[105.5, TABLE_TOP + 4],
			{ angle },
		),
	),
];

const PLANK_TOP = 70;
const SAWHORSE = [
	slab(22, PLANK_TOP - 4, 92, PLANK_TOP),
	slab(32, PLANK_TOP - 11, 82, PLANK_TOP - 4.6),
	...[-1, 1].map(side => line(2.2, [57 + side * 16, PLANK_TOP - 8], [57 + side * 28, 1])),
	line(1.4, [35, 28], [79, 28]),
];

export const AT_WORK = {
	videoCall: {
		...AT_HOME,
		calm: undefined,
		jaw: 6,
		phrase: 'waving at a friend on the laptop',
		waist: 71,
		motion: toAndFro((by, phase) => ({
			...trunk([0, 54], 0, by(10, 2), by(8, -6)),
			leftArm: handAt([32, TABLE_TOP + 3], DOWN, aimed(92)),
			rightArm: flung(66, 162 + 10 * wave(phase, 4), 168 + 22 * wave(phase, 4, 0.1), -1, {
				spread: 1,
				curl: 0.04,
				palm: [-1, 0, 0],
			}),
			...ONE_FOOT_BACK,
		})),
		props: () => [
			...OFFICE_CHAIR,
			...table(26, 106, TABLE_TOP),
			...place([slab(-20, 0, 20, 28, 1.8), polygon([-20, 0], [20, 0], [20, -3], [-28, -3], [-28, -1.6])], SCREEN),
		],
		cutOut: ({ phase }) => caller(phase),
	},
	meeting: {
		...AT_HOME,
		company: true,
		jaw: 4,
		phrase: 'presenting at a flip chart to two colleagues',
		onFeet: true,
		waist: 56,
		motion: toAndFro(by => ({
			...trunk([2, 100], 2, by(-6, 0), by(-4, 8), 56),
			leftArm: flung(by(-40, -48), by(-112, -128), by(-112, -130), -1),
			rightArm: flung(by(14, 26), by(104, 88), by(112, 92), 1),
			...APART,
		})),
		props: moment => [
			...place(FLIP_CHART, [4, 0]),
			...supporting(moment, {
				which: 0,
				x: 84,
				mirrored: true,
				scale: 0.94,
				jaw: 0,
				motion: TAKING_NOTES,
				brings: () => [...DINING_CHAIR, line(1, [20, 67], [40, 68], [47, 90])],
			}),
			...supporting(moment, {
				which: 1,
				x: 127,
				mirrored: true,
				scale: 0.94,
				late: 0.4,
				jaw: 0,
				motion: NODDING,
			}),
		],
	},
	deskBreak: {
		...AT_HOME,
		phrase: 'leaning back from the desk, hands behind the head and legs stretched out',
		room: 'study',
		waist: 42,
		motion: toAndFro((by, phase) => ({
			...trunk([0, 55], by(-28, -32), by(-14, -22), by(-4, -16), 30),
			leftArm: atNape(4, [-1, 0.9]),
			rightArm: atNape(0, [-1, -0.1]),
			leftLeg: footDown(44),
			rightLeg: footDown(70, 26 + 8 * wave(phase, 2)),
		})),
		props: () => [...RECLINED_CHAIR, ...table(42, 104, TABLE_TOP), ...place(laptop(), [14, 0])],
	},
	craft: {
		...AT_HOME,
		phrase: 'cutting out a string of paper flags at a table',
		waist: 71,
		motion: toAndFro(by => ({
			...trunk([0, 54], 4, by(12, 16), by(14, 4)),
			leftArm: handAt([50, by(110, 116)], DOWN, aimed(116, 0.55)),
			rightArm: handAt([by(30, 33), by(86, 89)], [-0.3, -1], aimed(112, 0.7)),
			...ONE_FOOT_BACK,
		})),
		props: moment => [
			...DINING_CHAIR,
			...diningTable(26, 116),
			...inLineWithHand(moment, 'right', scissors(15 + 9 * wave(moment.phase, 4))),
			...bunting(moment.left, moment.phase),
			...BRUSH_POT,
			line(5, [84, TABLE_TOP + 4.6]),
			line(0.4, ...bend([82, TABLE_TOP], [74, 56], [80, 42])),
		],
	},
	drill: {
		...AT_HOME,
		calm: undefined,
		seconds: 2.4,
		phrase: 'drilling a plank on a sawhorse',
		waist: 64,
		motion: toAndFro((by, phase) => ({
			...trunk([-6, 100], 16, by(26, 30), 30),
			leftArm: handAt([28, PLANK_TOP + 12], BACK, aimed(50, 0.2)),
			rightArm: handAt([44, by(104, 101) + 0.25 * wave(phase, 18)], [-1, 0.3], aimed(80, 0.9)),
			leftLeg: planted(6, -32, -20),
			rightLeg: planted(6, 10),
		})),
		props: ({ right, phase }) => [
			...SAWHORSE,
			...place(POWER_DRILL, right, { angle: -90 }),
			...drifting(6, phase * 2, (age, size, nth) => [
				line(0.7 * size, [right[0] + 11 + 16 * age * sin(nth * 130), PLANK_TOP + 9 * sin(age * 180)]),
			]),
		],
	},
} satisfies Record<string, Action>;
