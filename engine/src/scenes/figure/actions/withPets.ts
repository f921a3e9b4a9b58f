import type { Action, Moment } from '../action';
import { track, wave } from '../curves';
import { running } from '../gaits';
import { flung, keyed, layered, pinned, planted, swung, toAndFro } from '../pose';
import { collarAt, curledPet, DOG_COLLAR, gallopingDog, lead, standingDog, standingNeck } from '../props/animals';
import { daisy, tuft } from '../props/outdoors';
import { SIDE_TABLE_TOP, sideTable, sofa, wholeSofa } from '../props/sofas';
import { line, place, type Shape, type Spot } from '../shapes';
import { saturate, sin } from '../space';
import { ALWAYS, AT_EASE, POSED } from './poses';
import { handAt, trunk } from './sideOn';

const RUN = running();
const RUNS_AHEAD = 96;

function runningCollar(phase: number): Spot {
	return [RUNS_AHEAD + DOG_COLLAR[0] + 1, DOG_COLLAR[1] - 3 + 2 * wave(phase, 2, 0.6)];
}

const SNIFFS_AT = 76;
const sniffing = (phase: number) => ({
	neck: -44 + 4 * wave(phase, 2),
	nose: -52 + 4 * wave(phase, 8),
	wags: 6,
	bow: 0.12,
});
const WAITS_AT = 112;
const eager = track([0, 0.5], [0.3, 1], [0.48, 1], [0.62, 0], [0.85, 0]);
const waiting = (phase: number) => ({ neck: 56, nose: 26 + 16 * (1 - eager(phase)), wags: 7, bow: eager(phase) });

function collarOf(x: number, pose: Parameters<typeof standingNeck>[0], side = 1): Spot {
	const [ahead, up] = standingNeck(pose);
	return [x + side * ahead, up];
}

const THROWING = keyed(
	{ ...AT_EASE, leftLeg: planted(7, 22), rightLeg: planted(7, -26, -10) },
	[
		0,
		{ ...trunk([-2, 93], 2, 0, 6), leftArm: swung(20, 50, 4), rightArm: handAt([-24, 96], [-1, -0.4], { curl: 0.6 }) },
	],
	[
		0.22,
		{
			root: [0, 91, -8],
			chest: [-10, 0, -40],
			head: [-10, 0, 0],
			leftArm: swung(96, 126, 0),
			rightArm: handAt([-52, 152], [-0.6, -1], { curl: 0.6 }),
		},
	],
	[
		0.42,
		{
			root: [0, 91, -9],
			chest: [-13, 0, -46],
			head: [-16, 0, 0],
			leftArm: swung(112, 134, 0),
			rightArm: handAt([-48, 162], [-0.6, -1], { curl: 0.6 }),
		},
	],
	[
		0.53,
		{
			root: [0, 93, 2],
			chest: [2, 0, 0],
			head: [-18, 0, 0],
			leftArm: swung(30, 70, 4),
			rightArm: handAt([4, 182], [0.4, -0.6], { curl: 0.5 }),
		},
	],
	[
		0.66,
		{
			root: [0, 92, 8],
			chest: [12, 0, 28],
			head: [-16, 0, 0],
			leftArm: swung(-30, -6, 5),
			rightArm: handAt([62, 146], [0, -1], { curl: 0.15 }),
			rightLeg: planted(7, -26, -44),
		},
	],
	[
		0.84,
		{
			root: [0, 93, 4],
			chest: [6, 0, 10],
			head: [-6, 0, 0],
			leftArm: swung(-10, 14, 5),
			rightArm: handAt([20, 92], [-1, -0.6], { curl: 0.4 }),
		},
	],
);
const [RELEASE, GONE] = [0.53, 0.92];

/** It leaves the hand and dwindles into the distance, and the next comes out of a pocket. */
function ball({ right, phase }: Moment): Shape {
	if (phase < RELEASE || phase >= GONE) {
		return line(5.4 * (phase < RELEASE ? 1 : saturate((phase - GONE) * 20)), [right[0] + 1, right[1] + 4]);
	}
	const flown = (phase - RELEASE) / (GONE - RELEASE);
	return line(5.4 * (1 - flown ** 4), [5 + 136 * sin(flown * 80), 192 + 18 * sin(flown * 200)]);
}

const PET_AT: Spot = [48, 40];
const SOFA = sofa(-52, 104);

export const WITH_PETS = {
	dogRun: {
		phrase: 'running with the dog',
		setting: 'outdoors',
		seconds: 0.8,
		yaw: 90,
		wind: 0.9,
		waist: 30,
		stride: RUN.stride,
		motion: layered(RUN.motion, phase => ({
			rightArm: swung(22 + 10 * wave(phase, 1, 0.63), 84 + 10 * wave(phase, 1, 0.68), 3, { curl: 0.9 }),
		})),
		props: moment => [
			...place(gallopingDog(moment.phase * 2, RUN.stride / 2), [RUNS_AHEAD, 0]),
			...lead(moment.person, moment.right, runningCollar(moment.phase), 8),
		],
		collar: ({ person, phase }) => collarAt(person, runningCollar(phase), -40),
	},
	dogSniff: {
		...POSED,
		phrase: 'waiting fondly on the lead while the dog sniffs',
		setting: 'outdoors',
		waist: 0,
		motion: toAndFro(by => ({
			...AT_EASE,
			head: [by(14, 24), 0, 0],
			rightArm: flung(by(18, 24), by(66, 76), 80, -1, { curl: 0.9 }),
		})),
		props: moment => [
			...place(standingDog(moment.phase, sniffing(moment.phase)), [SNIFFS_AT, 0]),
			...lead(moment.person, moment.right, collarOf(SNIFFS_AT, sniffing(moment.phase)), -6),
			...tuft(136, 16, moment.phase),
			...daisy(140, 30, moment.phase),
			...daisy(148, 21, moment.phase),
		],
		collar: ({ person, phase }) => collarAt(person, collarOf(SNIFFS_AT, sniffing(phase)), sniffing(phase).neck + 90),
	},
	throwBall: {
		phrase: 'throwing a ball for the dog',
		setting: 'outdoors',
		seconds: 2.4,
		yaw: 90,
		waist: 20,
		motion: THROWING,
		props: moment => [
			ball(moment),
			...place(standingDog(moment.phase, waiting(moment.phase)), [WAITS_AT, 0], { mirrored: true }),
		],
		collar: ({ person, phase }) => collarAt(person, collarOf(WAITS_AT, waiting(phase), -1), 34),
	},
	sofaPet: {
		phrase: 'on the sofa, stroking the pet that is curled up close',
		setting: 'indoors',
		room: 'lounge',
		seconds: 3.2,
		yaw: -40,
		calm: ALWAYS,
		waist: 36,
		rest: [124, SIDE_TABLE_TOP],
		motion: toAndFro((by, phase) => ({
			root: [0, 50, 0],
			hips: [-8, 0, 0],
			chest: [-4, by(4, 8), 44],
			head: [by(14, 26), 0, 120],
			leftArm: pinned([42 + 5 * wave(phase, 2), 64, -16], {
				elbow: [0.2, -1, 0.6],
				palm: [0, -1, 0],
				fingers: [0.8, -0.3, -0.6],
				curl: 0.2,
			}),
			rightArm: pinned([42, 66, 18], { palm: [0, -1, 0], elbow: [0.4, -1, 0] }),
			leftLeg: planted(8, 40, 0, { knee: [0, 1, 1] }),
			rightLeg: planted(6, 62, 10, { knee: [0, 1, 1] }),
		})),
		props: ({ person, phase }) => [
			...wholeSofa(SOFA),
			...sideTable(124),
			...place(curledPet(person.pet, phase), PET_AT),
		],
		backdrop: () => SOFA.back,
		collar: ({ person }) => collarAt(person, [PET_AT[0] + 15, PET_AT[1] + (person.pet === 'dog' ? 21 : 17)], -14),
	},
} satisfies Record<string, Action>;
