import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { walking } from '../gaits';
import { flung, layered, type Motion, planted, toAndFro } from '../pose';
import { child, CHILD_SCALE } from '../props/companions';
import { EASY_CHAIR, SIDE_TABLE_TOP, sideTable } from '../props/sofas';
import { pram, PRAM_GRIP } from '../props/vehicles';
import { arc, asArticle, bend, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { add } from '../space';
import { POSED } from './poses';
import { aimed, BACK, DOWN, footAt, handAt, trunk } from './sideOn';

const STROLL = walking(0.8);
const AT_HOME = { ...POSED, seconds: 3.2, setting: 'indoors', jaw: 5 } as const;

const BLOCK = 10;
const TOWER_AT = 74;
const BLOCKS: Spot[] = [
	[TOWER_AT - 6, 0],
	[TOWER_AT + 6, 0],
	[TOWER_AT, 10],
	[TOWER_AT + 1.6, 20],
	[TOWER_AT - 1, 30],
	[TOWER_AT + 1, 40],
	[140, 0],
];

function block([x, y]: Spot): Shape {
	return slab(x - BLOCK / 2, y + 0.3, x + BLOCK / 2, y + BLOCK - 0.3, 1);
}

const BUILDING = toAndFro(by => ({
	...trunk([0, 100], 6, by(4, 14), by(8, 20)),
	leftArm: flung(by(-30, -44), by(-16, -50), -50, 1),
	rightArm: handAt([by(46, 56), by(134, 118)], DOWN, aimed(84, 0.5)),
	leftLeg: planted(8, -22, by(-10, -36)),
	rightLeg: planted(8, 8),
}));

function builder({ person, phase }: Moment): Shape[] {
	const { shapes, right } = child(person, { ...AT_HOME, motion: BUILDING }, phase);
	const held = place([block([0, -BLOCK])], right, { scale: 1 / CHILD_SCALE });
	return place([...shapes, ...held], [TOWER_AT + 36, 0], { scale: CHILD_SCALE, mirrored: true });
}

const ON_THE_LAP: Motion = phase => ({
	...trunk([0, 60], -4, 6 + 3 * wave(phase), 10 + 6 * wave(phase, 1, 0.1)),
	leftArm: handAt([20, 72]),
	rightArm: flung(70 + 8 * wave(phase, 2), 100 + 10 * wave(phase, 2), 104, -1),
	leftLeg: footAt([56 + 8 * wave(phase, 2), 26], -10),
	rightLeg: footAt([52 - 8 * wave(phase, 2), 24], -20),
});

/** Wide open and turned a little to the camera. Its spine is at the origin. */
const PICTURE_BOOK = {
	covers: asArticle('book', [
		polygon(
			[0, -2],
			[-15, 3],
			[-15, 25],
			...bend([-15, 25], [-5, 26], [0, 20]),
			...bend([0, 20], [5, 26], [15, 25]),
			[15, 3],
		),
	]),
	pictures: [line(0.4, [0, 1], [0, 18]), line(3.2, [-7.5, 15]), polygon(...arc([7.5, 9], 4.6, 0, 180))],
};

export const WITH_CHILDREN = {
	pushPram: {
		phrase: 'pushing a pram',
		onFeet: true,
		setting: 'outdoors',
		seconds: 1.2,
		yaw: 90,
		wind: 0.35,
		waist: 0,
		stride: STROLL.stride,
		motion: layered(STROLL.motion, (_, { head, chest }) => ({
			chest: [chest[0] + 8, 0, 0],
			head: add(head, [16, 0, 0]),
			leftArm: handAt([PRAM_GRIP[0] - 5, PRAM_GRIP[1] + 3], DOWN, aimed(76, 0.8)),
			rightArm: handAt([PRAM_GRIP[0] - 8, PRAM_GRIP[1] + 2], DOWN, aimed(76, 0.8)),
		})),
		props: ({ phase }) => pram(phase, STROLL.stride),
	},
	floorPlay: {
		...AT_HOME,
		phrase: 'on the floor with a small child, stacking blocks',
		onFeet: true,
		waist: 0,
		motion: toAndFro(by => ({
			...trunk([0, 29], 2, by(8, 18), by(2, 14)),
			leftArm: handAt([20, 36], BACK, aimed(70)),
			rightArm: handAt([by(40, 46), by(58, 52)], DOWN, aimed(96, 0.25, 1)),
			leftLeg: footAt([-6, 9], -152, [1, -0.2]),
			rightLeg: footAt([-3, 9], -152, [1, -0.2]),
		})),
		props: moment => [
			...BLOCKS.map(block),
			block([moment.right[0], moment.right[1]]),
			...builder(moment),
			polygon([48, 0], [60, 0], [54, 10]),
		],
		cutOut: () => BLOCKS.map(([x, y]) => line(1.9, [x, y + BLOCK / 2])),
	},
	readToChild: {
		...AT_HOME,
		phrase: 'reading a picture book to a small child on the lap',
		waist: 40,
		rest: [-66, SIDE_TABLE_TOP],
		motion: toAndFro(by => ({
			...trunk([-4, 50], -20, by(-6, -2), by(10, 20)),
			leftArm: handAt([14, 68], DOWN),
			rightArm: handAt([38, by(70, 72)], DOWN, aimed(104, 0.3, 1)),
			leftLeg: planted(9, 58, 8, { knee: [0, 1, 1] }),
			rightLeg: planted(9, 40, 0, { knee: [0, 1, 1] }),
		})),
		props: ({ person, phase, right }) => [
			...EASY_CHAIR,
			...sideTable(-66),
			...place(child(person, { ...AT_HOME, motion: ON_THE_LAP }, phase).shapes, [18, 30], { scale: CHILD_SCALE }),
			...place(PICTURE_BOOK.covers, [right[0] + 10, right[1]], { angle: -14 }),
		],
		cutOut: ({ right }) => place(PICTURE_BOOK.pictures, [right[0] + 10, right[1]], { angle: -14 }),
	},
} satisfies Record<string, Action>;
