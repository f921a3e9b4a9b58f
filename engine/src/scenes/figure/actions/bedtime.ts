import { lerp } from '../../../geometry';
import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import { arm, keyed, layered, leg, pinned, planted, type Pose, toAndFro } from '../pose';
import { alarmClock, bed, bedEndOn, cushion, duvet, nightstand, NIGHTSTAND_TOP, ringing, SOCK } from '../props/beds';
import { DOME_BULB, DOME_SHADE, lamplight } from '../props/lamps';
import { OPEN_BOOK } from '../props/things';
import { bend, blob, line, place, polygon, type Shape, type Spot } from '../shapes';
import { sin, steps } from '../space';
import { AT_HOME, footDown, footUp, inPyjamas, RECLINING, STUCK_AT_HOME } from './homeBodies';
import { AT_EASE, GRIP, HOLDING, PALM_DOWN, PINCH, SEATED, wristAt } from './poses';

const BEDROOM = { ...AT_HOME, room: 'bedroom', dressed: inPyjamas } as const;
const BED_END = bedEndOn(-72, 20);
const ON_THE_EDGE: Pose = { ...SEATED, root: [0, 55, 0], leftLeg: footDown(44), rightLeg: footDown(30, -20) };
const RUMPLED = blob(
	[-78, 16],
	[-76, 54],
	[-58, 58],
	[-46, 52],
	[-32, 62],
	[-16, 48],
	[-24, 22],
	[-40, 12],
	[-52, 20],
	[-64, 8],
);

const READING_LAMP: Spot = [-8, 150];
const LAMP_TILT = { angle: 24, scale: 0.7 };
const pageAngle = track([0, -20], [0.5, -20], [0.72, 48], [0.95, 48]);

export function openBook({ right, phase }: Moment): Shape[] {
	const page = place([line(0.4, [0, 0], [0, 18])], [1, 0], { angle: pageAngle(phase) });
	return place([...OPEN_BOOK, ...page], [right[0] + 1, right[1] + 2], { angle: 4 });
}

/** One long edge of a sheet, from the hand to the bed. A swell runs down it. */
function sheetEdge([x, y]: Spot, end: Spot, lift: number, phase: number): Spot[] {
	return steps(0, 1, 20).map(t => [
		lerp(x, end[0], t),
		lerp(y, end[1], t ** 1.7) + sin(t * 180) * (lift + 11 * wave(phase, 1, 0.25 + t * 0.8)),
	]);
}

const topEdge = ({ right, phase }: Moment) => sheetEdge(right, [134, 62], 22, phase);

export const BEDTIME = {
	bedEdge: {
		...STUCK_AT_HOME,
		phrase: 'hunched on the edge of the bed, a sock in hand, as the alarm rings',
		room: 'bedroom',
		dressed: inPyjamas,
		calm: undefined,
		waist: 26,
		motion: toAndFro(by => ({
			...ON_THE_EDGE,
			hips: [6, 0, 0],
			chest: [by(34, 44), 0, 0],
			head: [by(26, 50), 0, 0],
			leftArm: arm([5, -6, 13], { from: 'head', elbow: [0.1, -1, 0.3], roll: -20, flex: 14 }),
			rightArm: wristAt(by(58, 61), by(70, 64), { ...PINCH, flex: 46, elbow: [0.3, -1, -0.5] }),
		})),
		props: ({ right, phase }) => [
			...BED_END.near,
			RUMPLED,
			...place(SOCK, [right[0] + 1, right[1] - 2], { angle: 7 * wave(phase, 2), scale: 0.9 }),
			...nightstand(82, 116),
			...place(alarmClock(5), [99, NIGHTSTAND_TOP + 0.4], { angle: 5 * wave(phase, 16) }),
		],
		backdrop: ({ phase }) => [...BED_END.far, ...ringing([99, NIGHTSTAND_TOP], phase)],
	},
	setAlarm: {
		...BEDROOM,
		phrase: 'sitting on the bed, setting the alarm clock',
		waist: 44,
		rest: [92, NIGHTSTAND_TOP],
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
		props: ({ phase }) => [
			...BED_END.near,
			...nightstand(54, 108),
			...place(alarmClock(60 * phase), [65, NIGHTSTAND_TOP]),
		],
		backdrop: () => BED_END.far,
	},
	bedRead: {
		...BEDROOM,
		phrase: 'reading in bed by a lamp',
		waist: 40,
		rest: [-74, NIGHTSTAND_TOP],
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
			[0.5, { chest: [-10, 0, 0], head: [18, 0, 0] }],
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
			...nightstand(-91, -57),
			line(0.9, [-54, 98], [-50, 142], [READING_LAMP[0] - 5, READING_LAMP[1] + 11]),
			line(1.8, [-50, 142]),
			...place(DOME_SHADE, READING_LAMP, LAMP_TILT),
			...openBook(moment),
		],
		backdrop: () => place(cushion(16, 46), [-36, 72], { angle: 20 }),
		light: ({ person }) => lamplight(person, place(DOME_BULB, READING_LAMP, LAMP_TILT), [-6, 146], 26),
	},
	sleep: {
		...BEDROOM,
		phrase: 'asleep in bed, beside a nightstand',
		seconds: 4,
		wind: 0,
		waist: 26,
		rest: [-109, NIGHTSTAND_TOP],
		motion: toAndFro(by => ({
			root: [0, 52, 0],
			hips: [-82, 0, 0],
			chest: [by(-66, -69), 0, 0],
			head: [by(-58, -66), 0, 0],
			leftArm: pinned([20, 52, -4]),
			rightArm: pinned([8, by(75, 72), -14], { ...PALM_DOWN, elbow: [1, -0.6, 0] }),
			leftLeg: leg([4, 50, 46], 0, { knee: [1, 0.2, 0] }),
			rightLeg: leg([4, 50, 46], 0, { knee: [1, 0.2, 0] }),
		})),
		props({ phase }) {
			const breath = 2 * wave(phase, 1, 0.75);
			return [
				...bed(-84, 64),
				...duvet(
					[
						[-36, 50],
						[-30, 73 + breath],
						[-6, 70 + breath],
						[20, 76],
						[42, 64],
						[62, 70],
					],
					64,
				),
				...nightstand(-126, -92),
			];
		},
		backdrop: () => place(cushion(40, 13), [-62, 59], { angle: -16 }),
	},
	makeBed: {
		...AT_HOME,
		phrase: 'shaking out a sheet over the bed',
		room: 'bedroom',
		seconds: 2,
		calm: undefined,
		waist: 40,
		motion: layered(
			keyed(
				{ ...AT_EASE, leftLeg: planted(9, -26, -28) },
				[0, { chest: [12, 2, 0], hips: [6, 0, 0], head: [10, 0, 0], rightArm: wristAt(44, 118, GRIP) }],
				[0.45, { chest: [-6, 2, 0], head: [-12, 0, 0], rightArm: wristAt(36, 156, GRIP) }],
			),
			(_, { rightArm }) => ({ leftArm: { ...rightArm, at: [22, rightArm.at[1] - 14, rightArm.at[2] - 1] } }),
		),
		props: moment => [
			...place([...bed(-146, -34), ...place(cushion(30, 11), [-128, 57], { angle: -22 })], [0, 0], { mirrored: true }),
			line(0.7, ...topEdge(moment)),
		],
		backdrop(moment) {
			const low = sheetEdge(moment.left, [104, 48], -6, moment.phase - 0.12);
			return [polygon(...topEdge(moment), ...bend([134, 62], [120, 46], [104, 48]), ...low.reverse())];
		},
	},
} satisfies Record<string, Action>;
