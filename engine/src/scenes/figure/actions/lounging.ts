import type { Action } from '../action';
import { track, wave } from '../curves';
import { arm, opened, pinned, planted, toAndFro } from '../pose';
import { cushion } from '../props/beds';
import { boards, corners, drawers, frame, taperedLeg } from '../props/joinery';
import { DRUM_SHADE, lamplight, tripod } from '../props/lamps';
import { LONG_SOFA, SIDE_TABLE_TOP, sideTable, sofa, wholeSofa } from '../props/sofas';
import { archedWindow, curtain, daylight, frenchWindow, RAIN_CLOUD, raindrops } from '../props/windows';
import { line, place, slab } from '../shapes';
import type { Vec } from '../space';
import { AT_HOME, AT_THE_NAPE, footUp, hairUp, phoneIn, RECLINING, shoesOff, STUCK_AT_HOME } from './homeBodies';
import { AT_EASE, GRIP, HOLDING, PINCH, STANDING, TALL, wristAt } from './poses';

const LOUNGE = { ...AT_HOME, room: 'lounge' } as const;
const DEEP_SOFA = sofa(-74, 42);
const BAY = archedWindow(-42, 44, 100, 118);
const GARDEN_DOORS = frenchWindow(66);
const behindTheHead = (elbow: Vec) => arm([4, 1, -7], { from: 'head', elbow, pocketed: true });
const WET_DAY = daylight(corners(-42, 85, 76, 196), RAIN_CLOUD);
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
			leftArm: AT_THE_NAPE,
			rightArm: wristAt(by(25, 29), by(100, 96), { ...HOLDING, curl: 0.6 + 0.08 * wave(phase, 6) }),
			leftLeg: footUp(50, 50),
			rightLeg: footUp(62, 50, -10),
		})),
		props: moment => [...wholeSofa(LONG_SOFA), ...phoneIn(moment, -8)],
		backdrop: () => LONG_SOFA.back,
	},
	sofaSlump: {
		...STUCK_AT_HOME,
		phrase: 'sunk in the sofa, head back, doing nothing',
		room: 'lounge',
		dressed: hairUp,
		waist: 20,
		motion: toAndFro(by => ({
			root: [0, 49, 0],
			hips: [-62, 0, 0],
			chest: [by(-34, -40), 0, 0],
			head: [by(-46, -68), 0, 0],
			leftArm: pinned([8, by(70, 72), 2], { roll: 80, flex: 20, elbow: [1, -0.4, 0] }),
			rightArm: pinned([20, by(66, 63), -81], { elbow: [1, 0.2, 0], palm: [0, 0, 1], fingers: [0, -1, -0.3] }),
			leftLeg: planted(11, 56, 0, { knee: [0.1, 1, 0.5] }),
			rightLeg: planted(11, 74, by(38, 22), { knee: [0.1, 1, 0.5] }),
		})),
		props: () => [...DEEP_SOFA.seat, ...DEEP_SOFA.arms[0], taperedLeg(30.6, 20, 3.6, 2.4)],
		backdrop: () => [...DEEP_SOFA.back, ...DEEP_SOFA.arms[1]],
	},
	sofaFeetUp: {
		...LOUNGE,
		phrase: 'content on the sofa, feet up and hands behind the head',
		dressed: person => hairUp(shoesOff(person)),
		waist: 36,
		rest: [-70, 48],
		motion: toAndFro((by, phase) => ({
			...RECLINING,
			root: [0, 50, 2],
			hips: opened(-46, 20),
			chest: opened(by(-16, -26), 76),
			head: opened(by(-10, -24), 66),
			leftArm: behindTheHead([0, 0, -1]),
			rightArm: behindTheHead([0, 0.7, 1]),
			leftLeg: footUp(50, 50, -6),
			rightLeg: footUp(84, 69, 50 + 18 * wave(phase, 2)),
		})),
		props: () => [...wholeSofa(LONG_SOFA), ...place(cushion(12, 36), [-25, 54], { angle: 40 }), ...sideTable(-70, 48)],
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
			chest: opened(by(6, 16), 30),
			head: [by(-4, 20), 0, 0],
			leftArm: arm([-20, -19, 23], { elbow: [0.5, -1, -0.4], curl: 0.6 }),
			rightArm: arm([-22, -20, 0], { elbow: [0.3, -1, 0.7], curl: 0.6 }),
			leftLeg: planted(6, -28, -52),
			rightLeg: planted(6, -4),
		})),
		props: () => [frame(-44, 84, 78, 198, 3.6), slab(-50, 81, 84, 86), line(1.4, [42, 86], [42, 196])],
		backdrop: ({ phase }) => [
			...raindrops(-36, 88, 70, 182, phase),
			...[183, 187, 191].map(y => slab(-42, y, 76, y + 3.2)),
			line(0.4, [-36, 184], [-36, 140]),
			line(1.2, [-36, 140], [-36, 137]),
			...boards(-44, 0, 78.4, 81, 8),
		],
		light: () => WET_DAY,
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
			chest: [by(10, -2), 0, 0],
			head: [by(4, -18), 0, 0],
			leftArm: wristAt(30, 88, { roll: 80, flex: 30 }),
			rightArm: wristAt(by(36, 33), 92, { roll: 80, flex: by(44, 28) }),
			leftLeg: footUp(34, 54),
			rightLeg: footUp(44, 54, by(0, 8)),
		})),
		props: () => [
			...BAY.frame,
			slab(-42, 37, 100, 45, 3.5),
			...drawers(-42, 0, 28.6, 36, 1),
			...drawers(29.4, 0, 100, 36, 1),
		],
		backdrop: () => [...BAY.bars, ...place(cushion(13, 40), [-28, 66], { angle: 12 })],
		light: () => BAY.light,
	},
	openCurtains: {
		...LOUNGE,
		phrase: 'throwing the curtains open to the morning',
		yaw: 20,
		motion: toAndFro(by => {
			const hand = (out: number, up: number) => pinned([out, up, 0], { ...GRIP, elbow: [0.5, -1, 0] });
			return {
				...STANDING,
				root: [5, 95, 0],
				hips: [1, -6, 0],
				chest: [-4, by(2, 6), 0],
				head: [by(-4, -16), 0, 56],
				leftArm: hand(by(40, 52), by(150, 156)),
				rightArm: hand(by(42, 53), by(144, 152)),
				leftLeg: planted(7, 0, 0, { toeOut: 24 }),
				rightLeg: planted(18, -14, -36, { toeOut: 20, knee: [-0.3, 0, 1] }),
			};
		}),
		props: ({ left, right, phase }) => [
			...GARDEN_DOORS.frame,
			...curtain(76, left, phase),
			...curtain(-76, right, phase),
		],
		backdrop: () => GARDEN_DOORS.bars,
		light: () => GARDEN_DOORS.light,
	},
	lampOn: {
		...LOUNGE,
		phrase: 'pulling the cord of a standing lamp, which glows',
		waist: 50,
		rest: [96, SIDE_TABLE_TOP],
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
			...sideTable(96),
		],
		light: ({ person, phase }) =>
			lamplight(person, place(DRUM_SHADE, [LAMP, 150]), [LAMP, 160], 30 + 16 * swell(phase)),
	},
} satisfies Record<string, Action>;
