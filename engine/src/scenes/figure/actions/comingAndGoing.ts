import type { Action } from '../action';
import { track, wave } from '../curves';
import { arm, flung, planted, toAndFro } from '../pose';
import { CAR_KEYS } from '../props/belongings';
import { hallTable } from '../props/furniture';
import { SHOE } from '../props/garments';
import { gourdLamp, lamplight } from '../props/lamps';
import { DUFFEL_IN_HAND } from '../props/luggage';
import { sideTable } from '../props/sofas';
import { inLineWithHand } from '../props/worn';
import { line, place } from '../shapes';
import { AT_HOME } from './homeBodies';
import { FIST } from './poses';
import { aimed, atNape, DOWN, footAt, handAt, trunk } from './sideOn';
import { unshod } from './supporting';

const TABLE_TOP = 76;
const HALL_LAMP = gourdLamp([66, TABLE_TOP]);
const NIGHT_LAMP = gourdLamp([58, TABLE_TOP]);
const dimming = track([0, 1], [0.4, 1], [0.6, 0], [0.85, 0]);

export const COMING_AND_GOING = {
	comeHome: {
		...AT_HOME,
		dressed: undefined,
		phrase: 'just in, bag in hand, dropping the keys on the hall table',
		jaw: 3,
		waist: 73,
		motion: toAndFro(by => ({
			...trunk([by(-4, 0), 100], 5, by(2, -7), by(8, -16), 36),
			leftArm: flung(by(-14, -18), -12, -8, 1, FIST),
			rightArm: handAt([33, by(110, 116)], DOWN, aimed(70, 0.55)),
			leftLeg: planted(5, -26, by(-24, -48)),
			rightLeg: planted(5, 10),
		})),
		props: ({ left, right, phase }) => [
			...place(CAR_KEYS, right, { angle: 12 * wave(phase, 3) }),
			...place(DUFFEL_IN_HAND, left, { angle: 2 * wave(phase) }),
			...hallTable(32, 82, TABLE_TOP),
			...HALL_LAMP.stand,
		],
		light: ({ person }) => lamplight(person, HALL_LAMP.shade, HALL_LAMP.bulb, 20),
	},
	lightsOff: {
		...AT_HOME,
		phrase: 'turning a table lamp down for the night',
		waist: 73,
		motion: toAndFro(by => ({
			...trunk([by(-2, 0), 100], 8, by(14, 20), by(14, 22), 24),
			leftArm: atNape(by(-6, -2), [-1, 0]),
			rightArm: handAt([42, by(99, 96)], DOWN, aimed(84, 0.55)),
			leftLeg: planted(5, -24, by(-44, -30)),
			rightLeg: planted(5, 6),
		})),
		props: () => [...sideTable(58, TABLE_TOP), ...NIGHT_LAMP.stand],
		light: ({ person, phase }) => lamplight(person, NIGHT_LAMP.shade, NIGHT_LAMP.bulb, 15 + 15 * dimming(phase)),
	},
	tiptoeOut: {
		...AT_HOME,
		seconds: 2.4,
		phrase: 'tiptoeing out, shoes in hand, a finger to the lips',
		onFeet: true,
		waist: 50,
		dressed: unshod,
		motion: toAndFro(by => ({
			...trunk([by(-4, 3), by(91, 87)], 14, by(16, 24), by(-6, 0), 16),
			leftArm: handAt([by(-42, -36), by(108, 113)], [-1, 0.7], aimed(-24, 0.75, 1)),
			rightArm: arm([1, -19, 15], { from: 'head', elbow: [0.1, -1, 0.6], ...aimed(186, 0.95, 1) }),
			leftLeg: planted(6, -18, -42),
			rightLeg: footAt([by(20, 38), by(36, 22)], by(-62, -44), [1, 0.6]),
		})),
		props: moment => [
			...inLineWithHand(moment, 'right', [line(0.95, [0, -2], [0, 8])]),
			...[-128, -62].flatMap((angle, i) =>
				place(place([SHOE], [10, -7]), moment.left, { angle: angle + 6 * wave(moment.phase, 2, i * 0.2), scale: 1.1 }),
			),
		],
	},
} satisfies Record<string, Action>;
