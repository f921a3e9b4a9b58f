import type { Action } from '../action';
import { track, wave } from '../curves';
import { arm, opened, pinned, planted, toAndFro } from '../pose';
import { cushion } from '../props/beds';
import { drawers, frame } from '../props/joinery';
import { DRUM_SHADE, lamplight, tripod } from '../props/lamps';
import { scatterCushion, SIDE_TABLE_TOP, sideTable, sofa, wholeSofa } from '../props/sofas';
import { archedWindow, curtain, frenchWindow, glazingBars, radiator, raindrops } from '../props/windows';
import { line, place, slab } from '../shapes';
import { AT_HOME, BEHIND_THE_HEAD, footUp, RECLINING, shoesOff, STUCK_AT_HOME, withPhone } from './homeBodies';
import { AT_EASE, GRIP, HOLDING, PINCH, STANDING, TALL, wristAt } from './poses';

const LOUNGE = { ...AT_HOME, room: 'lounge' } as const;
export const LONG_SOFA = sofa(-50, 102);
const DEEP_SOFA = sofa(-74, 62);
const BAY = archedWindow(-34, 44, 100, 122);
const GARDEN_DOORS = frenchWindow(66);
const LAMP = 58;
const tug = track([0, 0], [0.2, 1], [0.4, 0.1], [0.7, 0]);
const swell = track([0.12, 0], [0.34, 1], [0.8, 1]);

export const LOUNGING = {
	sofaText: {
		...STUCK_AT_HOME,
		phrase: 'curled on the sofa, thumbing a message and hesitating',
		room: 'lounge',
		dressed: shoesOff,
		waist: 36,
		motion: toAndFro((by, phase) => ({
			...RECLINING,
			root: [0, 50, -8],
			hips: [-18, 0, 0],
			chest: [by(16, 4), 0, 0],
			head: [by(24, 4), 0, 0],
			leftArm: arm([4, -2, -13], { from: 'head', elbow: [0.2, 0.1, -1], palm: [0, -0.3, 1], fingers: [0, 0.5, 1] }),
			rightArm: wristAt(by(30, 34), by(98, 94), { ...HOLDING, curl: 0.6 + 0.08 * wave(phase, 6) }),
			leftLeg: footUp(42, 50),
			rightLeg: footUp(58, 50, -10),
		})),
		...withPhone(-14, () => wholeSofa(LONG_SOFA)),
		backdrop: () => LONG_SOFA.back,
	},
	sofaSlump: {
		...STUCK_AT_HOME,
		phrase: 'sunk in the sofa, head back, doing nothing',
		room: 'lounge',
		waist: 20,
		motion: toAndFro(by => ({
			root: [0, 49, 0],
			hips: [-62, 0, 0],
			chest: [by(-34, -40), 0, 0],
			head: [by(-40, -62), 0, 0],
			leftArm: pinned([8, by(70, 72), 2], { roll: 80, flex: 20, elbow: [1, -0.4, 0] }),
			rightArm: pinned([20, by(62, 58), -76], { elbow: [0.2, 1, -0.4], palm: [0, 0, 1], fingers: [0, -1, -0.3] }),
			leftLeg: planted(11, 56, 0, { knee: [0.1, 1, 0.5] }),
			rightLeg: planted(11, 74, by(38, 22), { knee: [0.1, 1, 0.5] }),
		})),
		props: () => [...DEEP_SOFA.seat.slice(1, 2), ...DEEP_SOFA.arms[0], slab(-66, 19, 22, 41, 3)],
		backdrop: () => [...DEEP_SOFA.back, ...DEEP_SOFA.seat, ...DEEP_SOFA.arms[1]],
	},
	sofaFeetUp: {
		...LOUNGE,
		phrase: 'content on the sofa, feet up and hands behind the head',
		dressed: shoesOff,
		waist: 36,
		rest: [-70, SIDE_TABLE_TOP],
		motion: toAndFro((by, phase) => ({
			...RECLINING,
			root: [0, 50, 4],
			hips: [-50, 0, 0],
			chest: opened(by(-26, -31), 30),
			head: [by(-14, -24), 0, 0],
			leftArm: { ...BEHIND_THE_HEAD, elbow: [0.3, 0.5, -1] },
			rightArm: { ...BEHIND_THE_HEAD, elbow: [0.3, 1, 0.8] },
			leftLeg: footUp(54, 50, -6),
			rightLeg: footUp(85, 70, 52 + 12 * wave(phase, 2)),
		})),
		props: () => [...wholeSofa(LONG_SOFA), ...scatterCushion(-30), ...sideTable(-70)],
		backdrop: () => LONG_SOFA.back,
	},
	windowGaze: {
		...STUCK_AT_HOME,
		phrase: 'at the window with arms folded, watching the rain',
		waist: 78,
		motion: toAndFro(by => ({
			...AT_EASE,
			root: TALL,
			hips: opened(0, 24),
			chest: opened(by(9, 14), 30),
			head: [by(2, 16), 0, 0],
			leftArm: arm([-16, -20, 19], { elbow: [0.5, -1, 0.2], curl: 0.5 }),
			rightArm: arm([-20, -17, 8], { elbow: [0.4, -1, 0.8], curl: 0.5 }),
			leftLeg: planted(6, -28, -52),
			rightLeg: planted(6, -4),
		})),
		props: () => [
			frame(32, 84, 106, 196, 3.6),
			slab(26, 81, 112, 86),
			slab(28, 194, 110, 199),
			line(1.4, [34, 140], [104, 140]),
		],
		backdrop: ({ phase }) => [
			...glazingBars(33, 86, 105, 194, 2, 1),
			...raindrops(40, 88, 98, 176, phase),
			...[178, 182, 186, 190].map(y => slab(34, y, 104, y + 3.2)),
			...[32, 102].map(x => slab(x, 0, x + 4, 84)),
			...radiator(44, 94, 64),
		],
	},
	windowSeat: {
		...LOUNGE,
		phrase: 'curled on a window seat, knees up, looking out',
		dressed: shoesOff,
		waist: 36,
		rest: [79, 45],
		motion: toAndFro(by => ({
			...RECLINING,
			root: [0, 54, -4],
			hips: [-22, 0, 0],
			chest: [by(6, -1), 0, 0],
			head: [by(0, -16), 0, 0],
			leftArm: wristAt(30, 88, { roll: 80, flex: 30 }),
			rightArm: wristAt(by(36, 33), 92, { roll: 80, flex: by(44, 28) }),
			leftLeg: footUp(34, 54),
			rightLeg: footUp(44, 54, by(0, 8)),
		})),
		props: () => [
			...BAY.frame,
			slab(-34, 37, 100, 45, 3.5),
			...drawers(-34, 0, 32.6, 36, 1),
			...drawers(33.4, 0, 100, 36, 1),
		],
		backdrop: () => [...BAY.bars, ...place(cushion(11, 36), [-22, 64], { angle: 10 })],
	},
	openCurtains: {
		...LOUNGE,
		phrase: 'throwing the curtains open to the morning',
		yaw: 20,
		motion: toAndFro(by => {
			const hand = (out: number, up: number) => pinned([out, up, 0], { ...GRIP, elbow: [0.5, -1, 0] });
			return {
				...STANDING,
				chest: [-4, by(1, 4), 0],
				head: [by(-4, -16), 0, 56],
				leftArm: hand(by(40, 52), by(150, 156)),
				rightArm: hand(by(42, 53), by(144, 152)),
				leftLeg: planted(8, 0),
				rightLeg: planted(15, -6, -22, { toeOut: 30 }),
			};
		}),
		props: ({ left, right, phase }) => [
			...GARDEN_DOORS.frame,
			...curtain(76, left, phase),
			...curtain(-76, right, phase),
		],
		backdrop: () => GARDEN_DOORS.bars,
	},
	lampOn: {
		...LOUNGE,
		phrase: 'pulling the cord of a standing lamp, which glows',
		waist: 50,
		rest: [96, 62],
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
			...sideTable(96, 62),
		],
		light: ({ person, phase }) =>
			lamplight(person, place(DRUM_SHADE, [LAMP, 150]), [LAMP, 160], 30 + 16 * swell(phase)),
	},
} satisfies Record<string, Action>;
