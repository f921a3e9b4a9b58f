import type { Action } from '../action';
import { wave } from '../curves';
import { arm, flung, planted, toAndFro } from '../pose';
import { CAR_KEYS } from '../props/belongings';
import { FOREFINGER } from '../props/cues';
import { doorAjar, gourdLamp, hallTable, lightSwitch, wallEnd } from '../props/doorways';
import { SHOE } from '../props/garments';
import { lamplight } from '../props/lamps';
import { inLineWithHand } from '../props/worn';
import { line, place, slab, type Spot } from '../shapes';
import { AT_HOME } from './homeBodies';
import { aimed, DOWN, footAt, handAt, trunk } from './sideOn';
import { unshod } from './supporting';

const WAY_IN = doorAjar(-74, -28, -44);
const WAY_OUT = doorAjar(64, 112, 96);
const TABLE_TOP = 76;
const HALL_LAMP = gourdLamp([86, TABLE_TOP]);
const NIGHT_LAMP = gourdLamp([-82, 62]);
const WALL = wallEnd(38, 70);
const SWITCH: Spot = [55, 130];

export const COMING_AND_GOING = {
	comeHome: {
		...AT_HOME,
		dressed: undefined,
		phrase: 'stepping in at the door, keys in hand, and stopping to admire the room',
		jaw: 3,
		waist: 60,
		rest: [57, TABLE_TOP],
		motion: toAndFro(by => ({
			...trunk([by(0, 5), 100], 5, by(-2, -9), by(0, -17), 36),
			leftArm: handAt([-38, 106], [-0.6, -1], aimed(-64, 0.7, 1)),
			rightArm: flung(by(14, 22), by(124, 138), by(100, 112), -1, { curl: 0.6, spread: 0.1 }),
			leftLeg: planted(5, -30, by(-24, -48)),
			rightLeg: planted(5, 14),
		})),
		props: ({ right, phase }) => [
			...WAY_IN.frame,
			slab(-72, 0, 8, 1.4),
			...place(CAR_KEYS, right, { angle: 12 * wave(phase, 3), scale: 0.9 }),
			...hallTable(41, 100, TABLE_TOP),
			...HALL_LAMP.stand,
		],
		backdrop: () => WAY_IN.leaf,
		light: ({ person }) => lamplight(person, HALL_LAMP.shade, HALL_LAMP.bulb, 25),
	},
	lightsOff: {
		...AT_HOME,
		phrase: 'a hand on the light switch, looking back at the lamp’s glow',
		waist: 50,
		rest: [-53, 62],
		motion: toAndFro(by => ({
			...trunk([by(2, -2), 100], 4, by(0, -5), 0, 46),
			head: [by(4, 16), 0, 168],
			leftArm: flung(by(-10, -15), by(-4, -12), -10, 1),
			rightArm: handAt([SWITCH[0] - 20, SWITCH[1] - by(4, 7)], DOWN, aimed(by(112, 100), 0.9)),
			leftLeg: planted(5, -22, by(-44, -30)),
			rightLeg: planted(5, 6),
		})),
		props: moment => [
			...WALL.edge,
			...lightSwitch(SWITCH, 0).plate,
			...inLineWithHand(moment, 'right', FOREFINGER),
			...hallTable(-96, -37, 62),
			...NIGHT_LAMP.stand,
		],
		backdrop: () => WALL.face,
		cutOut: ({ phase }) => lightSwitch(SWITCH, wave(phase, 1, 0.3)).face,
		light: ({ person, phase }) => lamplight(person, NIGHT_LAMP.shade, NIGHT_LAMP.bulb, 29 + 3 * wave(phase, 1, 0.3)),
	},
	tiptoeOut: {
		...AT_HOME,
		seconds: 2.4,
		phrase: 'tiptoeing to the door, shoes in hand, a finger to the lips',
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
			...WAY_OUT.frame,
			...inLineWithHand(moment, 'right', [line(0.95, [0, -2], [0, 8])]),
			...[-128, -62].flatMap((angle, i) =>
				place(place([SHOE], [10, -7]), moment.left, { angle: angle + 6 * wave(moment.phase, 2, i * 0.2), scale: 1.1 }),
			),
		],
		backdrop: () => WAY_OUT.leaf,
	},
} satisfies Record<string, Action>;
