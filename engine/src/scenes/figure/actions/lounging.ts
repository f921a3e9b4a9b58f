// The rooms have their own windows, so these only turn towards the light.
import type { Action, Moment } from '../action';
import { track } from '../curves';
import type { Light } from '../light';
import { arm, type Arm, flung, type Motion, planted, type Pose, toAndFro } from '../pose';
import { candleOutOfSight } from '../props/belongings';
import { DESK_TOP, LOW_CHAIR, OVER_THE_DESK, table } from '../props/furniture';
import { DRUM_SHADE, lamplight, tripod } from '../props/lamps';
import { BOWL_CHAIR, EASY_CHAIR, ROCKING_CHAIR, WING_CHAIR } from '../props/sofas';
import { MUG, steam } from '../props/things';
import { line, place, type Shape } from '../shapes';
import type { Fitting } from './holding';
import { AT_HOME, bookIn, footDown, footUp, shoesOff, STUCK_AT_HOME } from './homeBodies';
import { AT_EASE, CROSSED, FIST, HOLDING, ON_THE_BACK_TOE, PINCH, wristAt } from './poses';
import { aimed, atNape, DOWN, footAt, handAt, trunk, UNDER_THE_CHIN } from './sideOn';
import { varied } from './variants';

type By = (from: number, to: number) => number;

const LOUNGE = { ...AT_HOME, room: 'lounge' } as const;
const LAMP = 58;
const tug = track([0, 0], [0.2, 1], [0.4, 0.1], [0.7, 0]);
const swell = track([0.12, 0], [0.34, 1], [0.8, 1]);

/** A supplement must not seem to be taken with it. */
function withMug(furniture: Shape[] = []): Pick<Action, 'props' | 'backdrop'> {
	const atHand = ({ person, right }: Moment, shapes: Shape[]) =>
		person.pack?.kind === 'supplements' ? [] : place(shapes, [right[0] + 3, right[1] - 4]);
	return {
		props: moment => [...furniture, ...atHand(moment, place(MUG, [0, 0], { scale: 1.2 }))],
		backdrop: moment => atHand(moment, place(steam(moment.phase, 2), [0, 14], { scale: 0.55 })),
	};
}

/** Only the first variant has a mug, so that is the one for a product that is drunk from it. */
function withTheMug(facts: Omit<Action, 'motion'>, variants: Fitting[]): Action {
	return varied(facts, variants, ({ article }) => article === 'mug');
}

const WAYS_TO_WAKE: Fitting[] = [
	{
		motion: toAndFro(by => ({
			...trunk([0, 100], 4, by(-5, -10), by(-14, -30), 20),
			leftArm: atNape(by(-4, 0), [-1, 0.1]),
			rightArm: flung(24, by(148, 154), 136, -1, HOLDING),
			...ON_THE_BACK_TOE,
		})),
		...withMug(),
	},
	{
		motion: toAndFro(by => ({
			...trunk([0, 100], 8, by(-4, -10), by(-12, -26), 66),
			leftArm: flung(by(-122, -146), by(-178, -156), by(-180, -150), 1, FIST),
			rightArm: flung(by(122, 140), by(160, 148), by(160, 144), -1, FIST),
			leftLeg: planted(5, -22, by(-24, -44)),
			rightLeg: planted(5, 4),
		})),
	},
	{
		motion: toAndFro(by => ({
			...trunk([0, 100], 9, by(-6, -12), by(-10, -26), 60),
			leftArm: atNape(by(0, 4), [-1, 0.6]),
			rightArm: flung(by(20, 28), by(44, 62), by(56, 84), 1),
			...CROSSED,
		})),
	},
];

function kneesUp(seat: number, rightArm: (by: By) => Arm): Motion {
	return toAndFro(by => ({
		...trunk([-4, seat + 9], -20, by(10, 2), by(12, -18)),
		leftArm: handAt([30, seat + 44], DOWN, aimed(50)),
		rightArm: rightArm(by),
		leftLeg: footUp(30, seat + 9),
		rightLeg: footUp(38, seat + 9, by(-4, 6)),
	}));
}

const WAYS_TO_CURL_UP: Fitting[] = [
	{ motion: kneesUp(41, by => wristAt(by(24, 27), 98, HOLDING)), ...withMug(WING_CHAIR) },
	{ motion: kneesUp(38, by => handAt([by(34, 32), 78], DOWN, aimed(by(40, 54)))), props: () => BOWL_CHAIR },
	{
		motion: toAndFro(by => ({
			...trunk([0, 50], -20, by(-10, -14), by(-4, -22), 24),
			leftArm: atNape(0, [-1, 0.4]),
			rightArm: handAt([34, 84], DOWN, aimed(by(56, 72))),
			leftLeg: footDown(50),
			rightLeg: footUp(30, 50),
		})),
		props: () => ROCKING_CHAIR,
	},
];

const READING_LAMP = -52;

function reading(chair: Shape[], lean: number, legs: (by: By) => Pick<Pose, 'leftLeg' | 'rightLeg'>): Fitting {
	return {
		motion: toAndFro(by => ({
			...trunk([0, 50], lean, by(-4, -2), by(10, 18)),
			leftArm: arm([-4, -7, 35], HOLDING),
			rightArm: arm([-4, -9, 36], HOLDING),
			...legs(by),
		})),
		props: moment => [
			...chair,
			...bookIn(moment),
			...(moment.person.light?.source === 'lamp' ? tripod(READING_LAMP, 140) : []),
		],
	};
}

/** A candle or a lamp that is the product lights the reader. */
function readingLight({ person, phase }: Moment): Light | undefined {
	if (person.light?.source === 'lamp') {
		return lamplight(person, place(DRUM_SHADE, [READING_LAMP, 140]), [READING_LAMP, 150], 30);
	}
	return person.light?.source === 'candle' ? candleOutOfSight([46, 92], phase) : undefined;
}

export const LOUNGING = {
	windowGaze: {
		...STUCK_AT_HOME,
		phrase: 'slumped at a table, chin in hand, gazing out',
		waist: OVER_THE_DESK,
		motion: toAndFro(by => ({
			...trunk([-4, 54], 6, by(26, 30), by(-10, 0)),
			leftArm: handAt([40, 77], DOWN, aimed(88)),
			rightArm: UNDER_THE_CHIN,
			leftLeg: footDown(40),
			rightLeg: footDown(6, -44),
		})),
		props: () => [...LOW_CHAIR, ...table(20, 70, DESK_TOP)],
	},
	windowSeat: withTheMug(
		{ ...LOUNGE, phrase: 'curled up in a soft seat, looking out at the light', dressed: shoesOff, waist: 38 },
		WAYS_TO_CURL_UP,
	),
	openCurtains: withTheMug({ ...LOUNGE, phrase: 'greeting the morning, face turned up to the light' }, WAYS_TO_WAKE),
	lampOn: {
		...LOUNGE,
		phrase: 'pulling the cord of a standing lamp, which glows',
		motion: phase => ({
			...AT_EASE,
			chest: [3 * tug(phase), 2, 0],
			head: [2 - 12 * swell(phase), 0, 0],
			rightArm: wristAt(37, 126 - 9 * tug(phase), { ...PINCH, flex: -10 }),
		}),
		props: ({ right }) => [
			...tripod(LAMP, 150),
			line(0.35, [LAMP - 11, 150], right, [right[0], right[1] - 7]),
			line(1.2, [right[0], right[1] - 8]),
		],
		light: ({ person, phase }) =>
			lamplight(person, place(DRUM_SHADE, [LAMP, 150]), [LAMP, 160], 24 + 10 * swell(phase)),
	},
	read: varied({ ...AT_HOME, phrase: 'reading in a comfortable chair', waist: 40, light: readingLight }, [
		reading(EASY_CHAIR, -22, by => ({
			leftLeg: footDown(46),
			rightLeg: footAt([64, by(32, 35)], by(-8, 6), [0.4, 1]),
		})),
		reading(ROCKING_CHAIR, -12, by => ({ leftLeg: footDown(50, by(0, 10)), rightLeg: footDown(36, by(-30, -14)) })),
		reading(WING_CHAIR, -24, by => ({ leftLeg: footUp(36, 50), rightLeg: footAt([58, by(24, 27)], -24, [0.4, 1]) })),
	]),
} satisfies Record<string, Action>;
