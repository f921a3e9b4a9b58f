import type { Action } from '../action';
import { wave } from '../curves';
import { toAndFro } from '../pose';
import { recordCabinet, recordPlayer } from '../props/appliances';
import { candleLight, WICK } from '../props/belongings';
import { musicNotes } from '../props/cues';
import { DINING_CHAIR, diningTable, sprigs, SUPPER, TABLE_TOP } from '../props/dining';
import { DESK_TOP, LOW_CHAIR, OVER_THE_DESK } from '../props/furniture';
import { symmetric } from '../props/outlines';
import { EASY_CHAIR } from '../props/sofas';
import { bistroTable, CUP_AND_SAUCER } from '../props/street';
import { PHONE } from '../props/things';
import { place, slab, type Spot } from '../shapes';
import type { Fitting } from './holding';
import { AT_HOME, footDown } from './homeBodies';
import { ON_THE_BACK_TOE, POSED } from './poses';
import { aimed, DOWN, footAt, handAt, trunk, UNDER_THE_CHIN } from './sideOn';
import { ONE_FOOT_BACK } from './supporting';
import { varied } from './variants';

const THINKING_PLACE = [...LOW_CHAIR, ...bistroTable(46, 24)];
const ON_THE_TABLE = handAt([36, 77], DOWN, aimed(88, 0.4));

const WAYS_TO_THINK: Fitting[] = [
	// Chin on hand, eyes on the distance, and one foot swinging.
	{
		motion: toAndFro((by, phase) => ({
			...trunk([-2, 54], 14, by(26, 24), by(-4, -16)),
			leftArm: ON_THE_TABLE,
			rightArm: UNDER_THE_CHIN,
			leftLeg: footAt([50 + 7 * wave(phase, 2), 17 + 2 * wave(phase, 2)], -14, [0.6, 1]),
			rightLeg: footDown(4, -48),
		})),
		props: () => THINKING_PLACE,
	},
	// Chin on clasped hands, over a cup.
	{
		motion: toAndFro(by => ({
			...trunk([-2, 54], 14, by(26, 24), by(2, -8)),
			leftArm: { ...UNDER_THE_CHIN, at: [3, -17, 13] },
			rightArm: UNDER_THE_CHIN,
			...ONE_FOOT_BACK,
		})),
		props: () => [...THINKING_PLACE, ...place(CUP_AND_SAUCER, [58, DESK_TOP])],
	},
	// Sitting up, with the eyes on the ceiling.
	{
		motion: toAndFro(by => ({
			...trunk([-2, 54], 10, by(16, 12), by(-14, -26)),
			leftArm: ON_THE_TABLE,
			rightArm: UNDER_THE_CHIN,
			...ONE_FOOT_BACK,
		})),
		props: () => THINKING_PLACE,
	},
];

const CABINET_TOP = 58;
const STICK = 8;
const CANDLE_AT: Spot = [68, TABLE_TOP + STICK];
/** A stub in a candlestick, which nobody would take for the product. */
const SMALL_CANDLE = [
	slab(-1.8, 0, 1.8, WICK - 1),
	symmetric([6, -STICK], [5, 1.5 - STICK], [1.2, 3 - STICK], [1.2, -2], [4, 0.5]),
];

export const QUIET_MOMENTS = {
	think: varied(
		{ ...POSED, seconds: 3.2, waist: OVER_THE_DESK, phrase: 'sitting and turning a question over' },
		WAYS_TO_THINK,
	),
	listen: {
		...AT_HOME,
		calm: undefined,
		phrase: 'lost in a record, head back and heel tapping',
		waist: 42,
		rest: [124, CABINET_TOP],
		motion: toAndFro((by, phase) => ({
			...trunk([0, 50], -22, by(-12, -16), -26 + 5 * wave(phase, 4), 10),
			leftArm: handAt([8, 62], DOWN, aimed(90)),
			rightArm: handAt([25, 63], DOWN, aimed(96 + 10 * wave(phase, 4))),
			leftLeg: footDown(50, 9 + 9 * wave(phase, 4)),
			rightLeg: footDown(32, -14 + 12 * wave(phase, 4)),
		})),
		props: ({ phase }) => [
			...EASY_CHAIR,
			...recordCabinet(72, 140, CABINET_TOP),
			...place(recordPlayer(phase), [90, CABINET_TOP]),
			...musicNotes([84, 84], phase),
		],
	},
	blowOutCandle: {
		...AT_HOME,
		calm: undefined,
		jaw: 3,
		phrase: 'leaning in to blow out a candle',
		waist: 71,
		motion: toAndFro(by => ({
			...trunk([-2, 54], by(14, 20), by(24, 32), by(6, 12)),
			leftArm: handAt([34, TABLE_TOP + 3], DOWN, aimed(92)),
			rightArm: handAt([12, 62], [-1, 0.4], aimed(70)),
			...ONE_FOOT_BACK,
		})),
		props: () => [...DINING_CHAIR, ...diningTable(26, 92), ...place(SMALL_CANDLE, CANDLE_AT)],
		light: ({ phase }) => candleLight(CANDLE_AT, phase),
	},
	photographTable: {
		...POSED,
		phrase: 'photographing a plate from above',
		waist: 71,
		rest: [118, TABLE_TOP],
		motion: toAndFro(by => ({
			...trunk([by(-2, 2), 100], 10, by(10, 17), by(22, 30)),
			leftArm: handAt([by(46, 50), by(131, 126)], DOWN, aimed(116, 0.55, 1)),
			rightArm: handAt([by(41, 45), by(128, 123)], [-0.6, -1], aimed(116, 0.55, 1)),
			...ON_THE_BACK_TOE,
		})),
		props: ({ left, phase }) => [
			...diningTable(32, 136),
			...place(SUPPER, [64, TABLE_TOP], { scale: 1.3 }),
			...place(sprigs(2 * wave(phase)), [92, TABLE_TOP], { scale: 0.8 }),
			...place(PHONE, left, { angle: -62, scale: 1.2 }),
		],
	},
} satisfies Record<string, Action>;
