import type { Action } from '../action';
import { wave } from '../curves';
import { isCanned, packOf, resized, WATER } from '../pack';
import { flung, opened, planted, toAndFro } from '../pose';
import { type Bead, beads, bend, line, place, polygon, type Shape, type Spot } from '../shapes';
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

/** From the product if it is a can, and otherwise from a plain bottle. */
function pouringFor(person: Person): Fitting {
	const own = packOf(person);
	const plain = !isCanned(own);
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
		backdrop: ({ phase }) => [stream(phase)],
		props: moment => [
			...props(moment),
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

export const HOSTING = {
	pourForFriend: fitted(
		{ ...TOGETHER, phrase: 'filling a friend’s glass', setting: undefined, jaw: 4, waist: 86 },
		pouringFor,
	),
	answerDoor: {
		...TOGETHER,
		phrase: 'welcoming a friend who has just arrived, arms out',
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
		props: moment =>
			visitors(moment, {
				motion: ARRIVING,
				x: 96,
				mirrored: true,
				holds: ({ right }) => place(GIFT_BAG, right, { angle: 4 * wave(moment.phase) }),
			}),
	},
} satisfies Record<string, Action>;
