import type { Action } from '../action';
import { wave } from '../curves';
import { isDrink, packOf, resized, WATER } from '../pack';
import { flung, opened, planted, toAndFro } from '../pose';
import { TUMBLER } from '../props/dining';
import { corners, pierced } from '../props/joinery';
import { sideTable } from '../props/sofas';
import { daylight, SUNLIGHT } from '../props/windows';
import { type Bead, beads, bend, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import type { Person } from '../types';
import { fitted, type Fitting, holding, standing, turned } from './holding';
import { ahead, AT_EASE, OPEN, wristAt } from './poses';
import { TOGETHER, tumblerIn, visitors } from './visitors';

const POURING_ANGLE = -76;
const GLASS_HEIGHT = 112;
const HOLDING_OUT = toAndFro(by => ({
	...AT_EASE,
	chest: [by(3, -3), 2, 0],
	head: [by(14, -10), 0, 0],
	rightArm: wristAt(36, GLASS_HEIGHT),
}));

/** From the product, if it is a drink that one hand can pour. Otherwise from a plain bottle, with the product standing by. */
function pouringFor(person: Person): Fitting {
	const own = packOf(person);
	const plain = own.grip !== 'fist' || !isDrink(own);
	const pack = plain ? resized(WATER, 1.1) : resized(own, 0.84);
	const lip = turned([pack.width * (pack.form === 'bottle' ? 0.12 : 0.3), pack.height], POURING_ANGLE);
	const spoutAt = (phase: number): Spot => [Math.max(52, 24 + lip[0]), 140 + 2 * wave(phase)];
	const glass = spoutAt(0)[0] + 4;
	const { motion, props } = holding({
		pack,
		plain,
		reversed: true,
		body: standing(person, phase => ({ chest: 1, head: 12 + 7 * wave(phase), open: 20 })),
		path: phase => ({ base: [spoutAt(phase)[0] - lip[0], spoutAt(phase)[1] - lip[1]], angle: POURING_ANGLE }),
	});
	function stream(phase: number): Shape {
		const [x, y] = spoutAt(phase);
		const flow = bend([x - 1, y], [glass, y - 1], [glass + 0.3 * wave(phase, 6), GLASS_HEIGHT + 6]);
		return beads(...flow.map(([across, up], i): Bead => [across, up, 0.9 - i * 0.04]));
	}
	return {
		motion,
		rest: [glass - 4, 66],
		props: moment => [
			...props(moment),
			stream(moment.phase),
			...sideTable(glass - 4, 66),
			...(plain ? [] : [-11, 0].flatMap(aside => place(TUMBLER, [glass + aside, 66]))),
			...visitors(moment, { motion: HOLDING_OUT, x: glass + 45, mirrored: true, holds: tumblerIn }),
		],
	};
}

const ARRIVING = toAndFro((by, phase) => ({
	...AT_EASE,
	chest: [by(4, -3), 2, 0],
	head: [by(0, -14), 0, 0],
	leftArm: ahead(62, 164 + 10 * wave(phase, 3), OPEN),
	rightArm: ahead(0, by(70, 78)),
	leftLeg: planted(9, -16, -22),
}));
const GIFT_BAG = [
	line(0.5, ...bend([-5, -10], [0, 10], [5, -10])),
	polygon([-10, -10], [10, -10], [11.5, -36], [-11.5, -36]),
];
const DOORWAY = [...[50, 140].map(x => slab(x, 0, x + 5, 196)), slab(47, 194, 148, 201), slab(46, 0, 149, 2.4)];
const PORCH_LIGHT = daylight(corners(53, 1, 142, 195), SUNLIGHT);
/** Swung inwards, so its free edge is the nearer and the taller. */
// prettier-ignore
const DOOR = [
	pierced(
		[[50, 3], [50, 193], [14, 200], [14, 0]],
		[[44, 116], [44, 180], [33.6, 182], [33.6, 116]],
		[[31, 116], [31, 182.4], [20.6, 184], [20.6, 116]],
	),
];

export const HOSTING = {
	pourForFriend: fitted(
		{ ...TOGETHER, phrase: 'filling a friend’s glass', setting: undefined, jaw: 4, waist: 56 },
		pouringFor,
	),
	answerDoor: {
		...TOGETHER,
		phrase: 'opening the door to a friend, arms out',
		motion: toAndFro(by => ({
			root: [0, 100, -4],
			hips: opened(4, 40),
			chest: opened(by(2, -6), 52),
			head: [by(-4, -16), 0, 0],
			leftArm: flung(by(-30, -40), by(-140, -156), by(-140, -156), -1, OPEN),
			rightArm: flung(by(40, 54), by(112, 130), by(120, 140), 1, OPEN),
			leftLeg: planted(5, -34, -40),
			rightLeg: planted(5, 2),
		})),
		props: moment => [
			...DOORWAY,
			line(2.2, [19, 100]),
			...visitors(moment, {
				motion: ARRIVING,
				x: 110,
				mirrored: true,
				holds: ({ right }) => place(GIFT_BAG, right, { angle: 4 * wave(moment.phase) }),
			}),
		],
		backdrop: () => DOOR,
		light: () => PORCH_LIGHT,
	},
} satisfies Record<string, Action>;
