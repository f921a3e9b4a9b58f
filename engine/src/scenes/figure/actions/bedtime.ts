import { lerp } from '../../../geometry';
import type { Action, Moment } from '../action';
import { wave } from '../curves';
import { arm, keyed, layered, pinned, planted, type Pose, toAndFro } from '../pose';
import { alarmClock, bed, duvet, nightstand, NIGHTSTAND_TOP, pillow } from '../props/beds';
import { snores } from '../props/cues';
import { DOME_BULB, DOME_SHADE, lamplight } from '../props/lamps';
import { between, line, place, polygon, type Spot } from '../shapes';
import { sin, steps } from '../space';
import { AT_HOME, bookIn, footDown, footUp, inPyjamas, RECLINING, STUCK_AT_HOME } from './homeBodies';
import { AT_EASE, GRIP, HOLDING, PALM_DOWN, PINCH, SEATED, wristAt } from './poses';
import { aimed, atNape, DOWN, handAt, trunk, UNDER_THE_CHIN } from './sideOn';

const BEDROOM = { ...AT_HOME, room: 'bedroom', dressed: inPyjamas } as const;
const SHORT_BED = [...bed(-66, 20), ...pillow(11, 32, [-54, 62], 20)];
// prettier-ignore
const RUMPLED_DUVET = duvet([[-58, 46], [-50, 64], [-36, 54], [-22, 62], [-6, 50]], 14);
const ON_THE_EDGE: Pose = { ...SEATED, root: [0, 55, 0], leftLeg: footDown(44), rightLeg: footDown(30, -20) };

const READING_LAMP: Spot = [-8, 150];
const LAMP_TILT = { angle: 24, scale: 0.7 };

/** One long edge of a sheet, from a hand to its free corner. A swell runs down it. */
function sheetEdge([x, y]: Spot, end: Spot, lift: number, phase: number): Spot[] {
	return steps(0, 1, 24).map(t => [
		lerp(x, end[0], t),
		lerp(y, end[1], t ** 1.6) + sin(t * 180) * lift + sin(Math.min(90, t * 300)) * 7 * wave(phase, 1, 0.25 + t * 1.4),
	]);
}

const topEdge = ({ right, phase }: Moment) => sheetEdge(right, [138, 106], 18, phase);

export const BEDTIME = {
	bedEdge: {
		...STUCK_AT_HOME,
		phrase: 'worn out on the edge of the bed, chin in hand',
		room: 'bedroom',
		dressed: inPyjamas,
		waist: 44,
		motion: toAndFro(by => ({
			...ON_THE_EDGE,
			hips: [18, 0, 0],
			chest: [by(28, 34), 0, 0],
			head: [by(6, 22), 0, 0],
			leftArm: handAt([42, 66], DOWN, aimed(40)),
			rightArm: UNDER_THE_CHIN,
		})),
		props: () => [...bed(-98, 20), ...pillow(34, 11, [-76, 55], -12), ...RUMPLED_DUVET],
		backdrop: ({ phase }) => snores([50, 112], phase),
	},
	setAlarm: {
		...BEDROOM,
		phrase: 'sitting on the bed, setting the alarm clock',
		waist: 44,
		motion: toAndFro((by, phase) => ({
			...ON_THE_EDGE,
			hips: [8, 0, 0],
			chest: [by(16, 23), 0, 0],
			head: [by(12, 24), 0, 0],
			leftArm: pinned([20, 53, -18], { ...PALM_DOWN, fingers: [0.3, 0, -1] }),
			rightArm: wristAt(by(52, 55), by(92, 87), { ...PINCH, flex: 34 + 10 * wave(phase, 3) }),
			leftLeg: footDown(34),
			rightLeg: footDown(20, -26),
		})),
		props: ({ phase }) => [...SHORT_BED, ...nightstand(54, 82), ...place(alarmClock(60 * phase), [65, NIGHTSTAND_TOP])],
	},
	bedRead: {
		...BEDROOM,
		phrase: 'reading in bed by a lamp',
		waist: 44,
		motion: keyed(
			{
				...RECLINING,
				root: [0, 55, 0],
				hips: [-36, 0, 0],
				leftArm: arm([-4, -8, 35], HOLDING),
				rightArm: arm([-4, -10, 36], HOLDING),
				leftLeg: footUp(68, 54),
				rightLeg: footUp(72, 54),
			},
			[0, { chest: [-14, 0, 0], head: [8, 0, 0] }],
			[0.5, { chest: [-6, 0, 0], head: [22, 0, 0] }],
		),
		props: moment => [
			...bed(-48, 94),
			...duvet(
				[
					[-8, 44],
					[0, 70],
					[18, 72],
					[38, 90],
					[62, 70],
					[90, 64],
				],
				94,
			),
			...pillow(24, 40, [-32, 65], 16),
			line(0.9, [-54, 91], [-50, 142], [READING_LAMP[0] - 5, READING_LAMP[1] + 11]),
			line(1.8, [-50, 142]),
			...place(DOME_SHADE, READING_LAMP, LAMP_TILT),
			...bookIn(moment),
		],
		light: ({ person }) => lamplight(person, place(DOME_BULB, READING_LAMP, LAMP_TILT), [-6, 146], 26),
	},
	sleep: {
		...BEDROOM,
		phrase: 'asleep in bed, beside a nightstand',
		seconds: 4,
		wind: 0,
		waist: 42,
		rest: [-109, NIGHTSTAND_TOP],
		// One knee is up and one arm behind the head, since a straight, covered body looks laid out.
		motion: toAndFro(by => ({
			...trunk([0, 54], -68, by(-48, -52), by(-34, -44)),
			leftArm: atNape(5, [-1, 0.3]),
			rightArm: handAt([-8, by(75, 72)], DOWN, aimed(84, 0.3)),
			leftLeg: footUp(64, 54, 20),
			rightLeg: footUp(44, 55, -8),
		})),
		props: ({ head, phase }) => [
			...bed(-88, 80),
			...duvet(
				[
					[-22, 48],
					[-16, 72],
					[4, 76],
					[22, 102],
					[48, 72],
					[76, 70],
				],
				80,
			),
			...pillow(54, 22, [-56, 62], -30),
			...nightstand(-126, -94),
			...snores([head[0] + 16, head[1] + 20], phase),
		],
	},
	makeBed: {
		...AT_HOME,
		phrase: 'shaking out a sheet over the bed',
		room: 'bedroom',
		seconds: 2,
		calm: undefined,
		onFeet: true,
		waist: 40,
		motion: layered(
			keyed(
				{ ...AT_EASE, leftLeg: planted(9, -26, -28) },
				[0, { chest: [12, 2, 0], hips: [6, 0, 0], head: [10, 0, 0], rightArm: wristAt(44, 118, GRIP) }],
				[0.45, { chest: [-6, 2, 0], head: [-12, 0, 0], rightArm: wristAt(42, 148, GRIP) }],
			),
			(_, { rightArm }) => ({ leftArm: { ...rightArm, at: [22, rightArm.at[1] - 14, rightArm.at[2] - 1] } }),
		),
		props(moment) {
			const middle = sheetEdge(between(moment.left, moment.right, 0.4), [126, 86], 6, moment.phase - 0.08);
			const low = sheetEdge(moment.left, [108, 68], -8, moment.phase - 0.16);
			// The two halves part by a hair, which draws a crease.
			const crease = middle.map(([x, y]): Spot => [x, y - 0.9]);
			return [
				...place([...bed(-146, -34), ...pillow(32, 8, [-127, 54], -8)], [0, 0], { mirrored: true }),
				polygon(...topEdge(moment), ...middle.reverse()),
				polygon(...crease, ...low.reverse()),
			];
		},
	},
} satisfies Record<string, Action>;
