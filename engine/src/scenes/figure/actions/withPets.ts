import type { Action, Moment } from '../action';
import { looped, track, wave, wrap } from '../curves';
import { running } from '../gaits';
import { flung, keyed, layered, opened, pinned, planted, swung, toAndFro } from '../pose';
import {
	collarAt,
	curledPet,
	DOG_COLLAR,
	DOG_SCALE,
	gallopingDog,
	lead,
	sittingCollar,
	sittingPet,
	standingDog,
	standingNeck,
} from '../props/animals';
import { daisy, tuft } from '../props/outdoors';
import { couch } from '../props/sofas';
import { line, place, type Shape, type Spot } from '../shapes';
import { add, saturate, sin } from '../space';
import type { Person } from '../types';
import { ALWAYS, AT_EASE, POSED } from './poses';

const RUN = running();
const RUNS_AHEAD = 76;

function runningCollar(phase: number): Spot {
	return [RUNS_AHEAD + DOG_SCALE * DOG_COLLAR[0] + 1, DOG_SCALE * DOG_COLLAR[1] - 3 + 2 * wave(phase, 2, 0.6)];
}

const SITS_AT: Spot = [72, 0];
const SNIFFS_AT = 76;
const sniffing = (phase: number) => ({
	neck: -44 + 4 * wave(phase, 2),
	nose: -52 + 4 * wave(phase, 8),
	wags: 6,
	bow: 0.12,
});
const WAITS_AT = 102;
const eager = track([0, 0.5], [0.3, 1], [0.48, 1], [0.62, 0], [0.85, 0]);
const waiting = (phase: number) => ({ neck: 56, nose: 26 + 16 * (1 - eager(phase)), wags: 7, bow: eager(phase) });

function collarOf(x: number, pose: Parameters<typeof standingNeck>[0], side = 1): Spot {
	const [ahead, up] = standingNeck(pose);
	return [x + side * ahead, up];
}

/** [phase, upper arm, forearm, twist of the chest]. The arm goes once right round. */
// prettier-ignore
const OVERARM: [number, number, number, number][] = [
	[0, -30, -50, -6], [0.14, -78, -168, -40], [0.42, -104, -176, -52], [0.53, -190, -186, -6], [0.64, -272, -256, 26], [0.84, -310, -276, 18],
];
/** With the full turn taken out, so that its ends meet. */
const overarm = looped(
	OVERARM.map(([phase, upper, lower, twist]) => [phase, upper + 360 * phase, lower + 360 * phase, twist] as const),
);

const THROWING = layered(
	keyed(
		{ ...AT_EASE, leftLeg: planted(7, 22), rightLeg: planted(7, -26, -10) },
		[0, { root: [0, 93, -2], head: [0, 0, 0], leftArm: swung(30, 70, 4) }],
		[0.18, { root: [0, 91, -8], chest: [-10, 0, 0], head: [-10, 0, 0], leftArm: swung(84, 126, 0, { curl: 0.6 }) }],
		[0.42, { root: [0, 91, -9], chest: [-13, 0, 0], head: [-16, 0, 0], leftArm: swung(96, 138, 0, { curl: 0.6 }) }],
		[
			0.66,
			{
				root: [0, 92, 8],
				chest: [12, 0, 0],
				head: [-18, 0, 0],
				leftArm: swung(-30, -6, 5),
				rightLeg: planted(7, -26, -44),
			},
		],
		[0.84, { root: [0, 93, 4], chest: [6, 0, 0], head: [-10, 0, 0], leftArm: swung(-30, -4, 5) }],
	),
	(phase, { chest }) => {
		const [, upper, lower, twist] = overarm(phase);
		const [turn, forearm] = [360 * wrap(phase), lower - 360 * wrap(phase)];
		const swing = flung(upper - turn, forearm, forearm, -1, { curl: 0.55 });
		// The elbow leads out to the side, so that it never flips as the arm straightens.
		return {
			chest: opened(chest[0], twist),
			rightArm: { ...swing, at: add(swing.at, [10, 0, 0]), elbow: add(swing.elbow, [0.35, 0, 0]) },
		};
	},
);
const [RELEASE, GONE] = [0.53, 0.95];

/** It leaves the hand and dwindles into the distance, and the next comes out of a pocket. */
function ball({ right, phase }: Moment): Shape {
	if (phase < RELEASE || phase >= GONE) {
		return line(5.4 * (phase < RELEASE ? 1 : saturate((phase - GONE) * 25)), [right[0] + 1, right[1] + 4]);
	}
	const flown = (phase - RELEASE) / (GONE - RELEASE);
	return line(5.4 * (1 - flown ** 6), [5 + 124 * (1 - (1 - flown) ** 4), 192 + 18 * sin(flown * 200)]);
}

const SEAT = 40;
const PLACES_ON_SOFA = {
	dog: { x: 48, side: 1, reach: 42, height: 70, neck: 21 },
	cat: { x: 66, side: -1, reach: 20, height: 56, neck: 16 },
};
const SOFA = couch(-44, 104);

/** The dog is stroked along its back. The cat would be lost under an arm, so it turns round to have its chin tickled. */
function curledUpWith(pet: Person['pet']) {
	const { x, side, reach, height, neck } = PLACES_ON_SOFA[pet];
	return {
		motion: toAndFro((by, phase) => ({
			root: [0, 50, 0],
			hips: [-8, 0, 0],
			chest: [-4, by(4, 8), 44],
			head: [by(14, 26), 0, 120],
			leftArm: pinned([reach + 4 * wave(phase, 2), height, -18], {
				elbow: [0.2, -1, 0.6],
				palm: [0, -side, 0],
				fingers: [0.8, -0.3 * side, -0.6],
				curl: 0.2,
			}),
			rightArm: pinned([42, 66, 18], { palm: [0, -1, 0], elbow: [0.4, -1, 0] }),
			leftLeg: planted(8, 40, 0, { knee: [0, 1, 1] }),
			rightLeg: planted(6, 62, 10, { knee: [0, 1, 1] }),
		})),
		props: ({ phase }: Moment) => [...SOFA, ...place(curledPet(pet, phase), [x, SEAT], { mirrored: side < 0 })],
		collar: ({ person }: Moment) => collarAt(person, [x + side * 15, SEAT + neck], side * -14),
	};
}

export const WITH_PETS = {
	holdLead: {
		...POSED,
		phrase: 'ready for the walk, with the pet sitting on a slack lead and looking up',
		onFeet: true,
		waist: 0,
		motion: toAndFro(by => ({
			...AT_EASE,
			head: [by(16, 24), 0, 0],
			rightArm: flung(by(6, 9), by(34, 40), 46, -1, { curl: 0.9 }),
		})),
		// The lead is one open curve, held low: any loop that hangs from a hand is a noose.
		props: ({ person, phase, right }) => [
			...place(sittingPet(person.pet, phase, { gaze: 42 + 5 * wave(phase), wags: 5 }), SITS_AT, { mirrored: true }),
			...lead(person, right, sittingCollar(person, SITS_AT).centre, 30),
		],
		collar: ({ person }) => sittingCollar(person, SITS_AT),
	},
	dogRun: {
		phrase: 'running with the dog',
		onFeet: true,
		setting: 'outdoors',
		seconds: 22 / 30,
		yaw: 90,
		wind: 0.9,
		waist: 30,
		stride: RUN.stride,
		motion: layered(RUN.motion, phase => ({
			rightArm: swung(22 + 10 * wave(phase, 1, 0.63), 84 + 10 * wave(phase, 1, 0.68), 3, { curl: 0.9 }),
		})),
		props: moment => [
			...place(gallopingDog(moment.phase * 2, RUN.stride / 2 / DOG_SCALE), [RUNS_AHEAD, 0], { scale: DOG_SCALE }),
			...lead(moment.person, moment.right, runningCollar(moment.phase), 8),
		],
		collar: ({ person, phase }) => collarAt(person, runningCollar(phase), -40),
	},
	dogSniff: {
		...POSED,
		phrase: 'waiting fondly on the lead while the dog sniffs',
		onFeet: true,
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
		onFeet: true,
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
		...curledUpWith('dog'),
		phrase: 'on the sofa, stroking the pet that is curled up close',
		setting: 'indoors',
		room: 'lounge',
		seconds: 3.2,
		yaw: -40,
		calm: ALWAYS,
		waist: 40,
		suited: ({ pet }) => curledUpWith(pet),
	},
} satisfies Record<string, Action>;
