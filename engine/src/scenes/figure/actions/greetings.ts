// Two friends overlap as little as they can, since shadows that overlap make one shape.
import type { Action } from '../action';
import { wave } from '../curves';
import { flung, layered, type Motion, planted, toAndFro } from '../pose';
import type { Person } from '../types';
import { fitted, variantOf } from './holding';
import { BACK_ARM_FOLDED, BACK_ARM_LOOSE, ON_THE_BACK_TOE, POSED } from './poses';
import { aimed, DOWN, handAt, trunk } from './sideOn';
import { supporting } from './supporting';
import { drinkIn } from './visitors';

const TOGETHER = { ...POSED, company: true, jaw: 7 } as const;
const OUT_OF_SIGHT = { pocketed: true };

/** Both tip their heads back to laugh, which keeps light between the faces. */
const HUGGING = toAndFro(by => ({
	...trunk([by(-1, 1), 100], 9, by(-1, -4), by(-14, -26)),
	leftArm: BACK_ARM_FOLDED,
	rightArm: handAt([by(37, 38), 119], DOWN, OUT_OF_SIGHT),
	...ON_THE_BACK_TOE,
}));
const HUGGED = toAndFro(by => ({
	...trunk([by(1, -1), 100], 9, by(-3, 0), by(-24, -12)),
	leftArm: BACK_ARM_FOLDED,
	rightArm: handAt([24, 114], DOWN, OUT_OF_SIGHT),
	leftLeg: planted(5, -28, -30),
	rightLeg: planted(5, -6),
}));

/** The hands meet at a spot, half way through the loop. */
function meetingAt(x: number, y: number, angle: number, curl: number): Motion {
	return toAndFro(by => ({
		...trunk([by(-2, 2), 100], 6, by(-5, 1), by(-4, -16), 30),
		leftArm: BACK_ARM_LOOSE,
		rightArm: handAt([by(x - 6, x), by(y - 9, y)], [0.6, -1], aimed(by(angle + 10, angle), curl)),
		...ON_THE_BACK_TOE,
	}));
}

const [HIGH_FIVE, CHEERS] = [meetingAt(44, 168, 176, 0.04), meetingAt(36, 146, 130, 0.62)];

const LEADING = toAndFro(by => ({
	...trunk([0, 100], 4, by(3, 7), 0, 76),
	head: [by(0, -14), 0, 172],
	leftArm: handAt([-35, by(106, 110)], DOWN, aimed(-60, 0.7)),
	rightArm: flung(by(22, 30), by(104, 118), by(104, 124), 1),
	leftLeg: planted(5, -22, -30),
	rightLeg: planted(5, 16),
}));
const LED = toAndFro(by => ({
	...trunk([0, 100], 6, by(0, -5), by(-4, -18), 24),
	leftArm: BACK_ARM_LOOSE,
	rightArm: handAt([33, by(107, 111)], DOWN, aimed(64, 0.7)),
	leftLeg: planted(5, -26, by(-34, -48)),
	rightLeg: planted(5, 14),
}));

const raising = (motion: Motion) =>
	layered(motion, phase => ({ rightArm: flung(62 + 8 * wave(phase), 150, 140, 1, { curl: 0.62 }) }));

const FOLLOWER = { motion: LED, x: -80 };
const EMPTY_HANDED = [
	{ motion: HIGH_FIVE, friend: { motion: HIGH_FIVE, x: 92, mirrored: true } },
	{ motion: LEADING, friend: FOLLOWER },
];
const WITH_DRINKS = [
	{ motion: CHEERS, friend: { motion: CHEERS, x: 100, mirrored: true, brings: drinkIn } },
	{ motion: raising(LEADING), friend: FOLLOWER },
];

const buysADrink = ({ pack }: Person) => pack?.kind === 'drinks' || pack?.kind === 'alcohol';

export const GREETINGS = {
	hugFriend: {
		...TOGETHER,
		phrase: 'laughing in a close hug with a friend',
		motion: HUGGING,
		props: moment =>
			supporting(moment, {
				which: 1,
				x: 33 * moment.figure.size.girth,
				mirrored: true,
				scale: 0.97,
				late: 0,
				motion: HUGGED,
			}),
	},
	welcome: fitted({ ...TOGETHER, phrase: 'in high spirits with a friend who has just arrived' }, person => {
		const { motion, friend } = variantOf(person, buysADrink(person) ? WITH_DRINKS : EMPTY_HANDED);
		return {
			motion,
			props: moment => [
				...(buysADrink(person) ? drinkIn(moment) : []),
				...supporting(moment, { which: 0, late: 0, ...friend }),
			],
		};
	}),
} satisfies Record<string, Action>;
