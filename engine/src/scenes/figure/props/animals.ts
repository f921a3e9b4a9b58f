// Animals face right, with the origin on the ground below their middle.
import { lerp } from '../../../geometry';
import { looped, wave, wrap } from '../curves';
import type { Light } from '../light';
import {
	asArticle,
	type Bead,
	beads,
	bend,
	between,
	blob,
	line,
	place,
	polygon,
	type Shape,
	type Spot,
} from '../shapes';
import { cos, sin, steps } from '../space';
import type { Person } from '../types';

function dogHead(earSwing: number, jaw: number): Shape[] {
	return [
		beads([0, 0, 7], [3.4, 0.4, 6.4]),
		beads([6, -1.4, 4], [15.6, -2.2, 2.9]),
		beads([17.4, -1.2, 1.6]),
		...place([beads([0, 0, 2.6], [11.5, 0, 1.2])], [3.6, -4.2], { angle: -jaw }),
		...place([blob([-5, -2], [-4, 6], [-1, 12.5], [1.6, 6], [3.4, -1])], [-1.6, 4.6], { angle: 12 + earSwing }),
		...place([blob([-4, -2], [-2.6, 6], [0, 11.5], [2.4, 5], [3.4, -1])], [1.8, 4.6], { angle: -8 + earSwing }),
	];
}

function catHead(): Shape[] {
	return [
		beads([0, 0, 5.4], [1.4, -0.4, 5]),
		beads([5, -1.6, 2.2]),
		polygon([-4.8, 1.6], [-3.6, 9.6], [0.6, 4.4]),
		polygon([-0.4, 4.4], [3, 9.6], [4.8, 2]),
	];
}

/** Each joint turns a little further, and a little later, than the one before. */
function tail(
	root: Spot,
	heading: number,
	curl: (along: number) => number,
	length: number,
	radius: (along: number) => number,
): Shape {
	let [x, y, angle] = [...root, heading];
	return beads(
		...steps(0, 1, 8).map((t): Bead => {
			const bead: Bead = [x, y, radius(t)];
			angle += curl(t);
			x += (cos(angle) * length) / 8;
			y += (sin(angle) * length) / 8;
			return bead;
		}),
	);
}

function dogTail(root: Spot, heading: number, phase: number, wags: number): Shape {
	return tail(
		root,
		heading,
		t => 6 * wave(phase, wags, t * 0.3) - 7,
		28,
		t => 0.6 + 2.3 * sin(50 + 130 * t),
	);
}

interface Mood {
	/** Degrees that the nose is raised. */
	gaze: number;
	/** Whole wags in a loop. */
	wags: number;
	/** From 0 on the ground to 1 held out. */
	paw?: number;
}

function sittingDog(phase: number, { gaze, wags, paw = 0 }: Mood): Shape[] {
	const elbow: Spot = [11 + paw * 6, 26 + paw * 6];
	const wrist: Spot = [elbow[0] + sin(paw * 105) * 19, elbow[1] - cos(paw * 105) * 19];
	const toe: Spot = [wrist[0] + 3 + paw * 2, wrist[1] - 4.6 + paw * 2];
	return [
		beads([-14, 12.5, 12.5], [-5, 26, 11], [5, 37, 12 + 0.3 * wave(phase, wags)], [8, 49, 8.2], [10, 60, 6.6]),
		beads([-7, 13, 10], [-12, 3, 3], [2, 2.4, 2.4]),
		beads([5, 32, 5], [6, 20, 3.2], [6.6, 4, 2.3], [10, 2.3, 2.3]),
		beads([10, 37, 5.5], [...elbow, 3.6], [...wrist, 2.3], [...toe, 2.4]),
		dogTail([-24, 5], 172, phase, wags),
		...place(dogHead(3 * wave(phase, 1, 0.2), 12 + 4 * wave(phase, wags)), [12, 63], { angle: gaze }),
	];
}

function sittingCat(phase: number, { gaze, paw = 0 }: Mood): Shape[] {
	const wrist: Spot = [7 + sin(paw * 125) * 15, 19 - cos(paw * 125) * 15];
	return [
		beads([-6, 9.5, 9.5], [-2.6, 16, 8.6], [3, 23, 6.6], [5, 31, 4.2]),
		beads([-4, 2, 2], [2, 1.6, 1.6]),
		beads([4, 18, 3], [5, 3, 1.7], [6.4, 1.6, 1.6]),
		beads([6, 21, 3.2], [...wrist, 1.7], [wrist[0] + 1.6, wrist[1] - 2.2 + paw * 3, 1.7]),
		tail(
			[-13, 3],
			205,
			t => -24 + t * (14 + 16 * wave(phase, 1, t * 0.4)),
			34,
			() => 1.5,
		),
		...place(catHead(), [6.4, 34.5], { angle: gaze }),
	];
}

export function sittingPet(pet: Person['pet'], phase: number, mood: Mood): Shape[] {
	return pet === 'dog' ? sittingDog(phase, mood) : place(sittingCat(phase, mood), [6, 0], { scale: 1.2 });
}

/** Up on its hind legs, with its paws on someone's arms. */
export function rearingDog(phase: number): Shape[] {
	return [
		beads([0, 54, 9.6], [5, 68, 8.6], [12, 83, 11], [16, 94, 10.4], [19, 106, 7], [21, 114, 6.2]),
		...[0, -7].map(back =>
			beads([0, 52, 9], [8 + back, 35, 5], [back - 3, 17, 2.4], [back + 1, 2.4, 2.2], [back + 6, 2.3, 2.3]),
		),
		...[0, 7].map(up => beads([17, 90, 6], [29, 85 + up, 3.4], [43, 94 + up, 2.3], [47, 93 + up, 2.4])),
		dogTail([-7, 52], 200, phase, 6),
		...place(dogHead(14 + 4 * wave(phase, 2), 14 + 4 * wave(phase, 6)), [21, 117], { angle: 34 + 5 * wave(phase) }),
	];
}

const TROT_STANCE = 0.46;
const PAW_LIFT = looped([
	[0, 0, 0],
	[TROT_STANCE, 0, 0],
	[0.62, 4, 85],
	[0.8, 5, 45],
	[0.94, 2, 0],
]);

function jointBetween(from: Spot, to: Spot, bone: number, side: number): Spot {
	const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
	const distance = Math.hypot(dx, dy);
	const out = (side * Math.sqrt(Math.max(0, bone ** 2 - distance ** 2 / 4))) / distance;
	return [from[0] + dx / 2 - dy * out, from[1] + dy / 2 + dx * out];
}

/** `stance` is the share of a cycle for which the paw is down. The shorter it is, the farther and higher the paw swings. */
function movingLeg(root: Spot, cycle: number, stride: number, hind: boolean, stance = TROT_STANCE): Shape {
	const phase = wrap(cycle);
	const travel = stride * stance;
	const air = (phase - stance) / (1 - stance);
	const flight = TROT_STANCE - stance;
	const ahead = air < 0 ? travel / 2 - stride * phase : (-travel / 2) * cos(air * 180) - flight * 70 * sin(air * 360);
	const [, lift = 0, fold = 0] = PAW_LIFT(air < 0 ? 0 : lerp(TROT_STANCE, 1, air));
	return dogLeg(root, ahead, lift + flight * 46 * sin(Math.max(0, air) * 180) ** 0.5, fold, hind);
}

function dogLeg(root: Spot, ahead: number, lift: number, fold: number, hind: boolean): Shape {
	const paw: Spot = [root[0] + ahead - (hind ? 4 : 0), 2.2 + lift];
	const [lean, length] = hind ? [ahead * -1.3 - 6 + fold * 0.3, 13] : [ahead * -1.3 + fold, 8];
	const wrist: Spot = [paw[0] + sin(lean) * length, paw[1] + cos(lean) * length];
	const joint = jointBetween(root, wrist, hind ? 17.5 : 18, hind ? 1 : -1);
	return beads(
		[...root, hind ? 8.6 : 6],
		[...joint, hind ? 4.8 : 3.4],
		[...wrist, 2.1],
		[...paw, 2],
		[paw[0] + 2.6 * cos(fold), paw[1] - 2 * sin(fold), 2.1],
	);
}

export const DOG_COLLAR: Spot = [24, 58];
/** A dog on the move is drawn small, so that it stays in frame with its owner. */
export const DOG_SCALE = 0.86;

const DOG_TRUNK = [
	beads([-21, 45, 8.6], [-9, 46, 7.8], [4, 43.5, 10.6], [15, 43.5, 11.4]),
	beads(...bend([-22, 50], [0, 50], [18, 52]).map(([x, y]): Bead => [x, y, 4])),
];

function movingBody(cycle: number, tailHeading: number, ears: number): Shape[] {
	return [
		...DOG_TRUNK,
		beads([15, 43.5, 11.4], [23, 52, 7.8], [29, 61, 6.2]),
		dogTail([-27, 49], tailHeading, cycle, 1),
		...place(dogHead(ears + 6 * wave(cycle, 2, 0.85), 14), [32, 63], { angle: 2 * wave(cycle, 2, 0.75) - 4 }),
	];
}

/** Diagonal legs move together. `stride` is the ground covered in one cycle. */
export function trottingDog(cycle: number, stride: number): Shape[] {
	const bob = 0.8 * wave(cycle, 2, 0.6);
	const legs = [0, 0.5].flatMap(offset => [
		movingLeg([17, 43 + bob], cycle + offset, stride, false),
		movingLeg([-20, 44 + bob], cycle + offset + 0.5, stride, true),
	]);
	return [...place(movingBody(cycle, 150, 0), [0, bob]), ...legs];
}

const GALLOP_STANCE = 0.24;

/** The front legs land one after the other, and then the hind. */
export function gallopingDog(cycle: number, stride: number): Shape[] {
	const bob = 2 * wave(cycle, 1, 0.6);
	const legs = [0, 0.13].flatMap(offset => [
		movingLeg([17, 42 + bob], cycle + offset, stride, false, GALLOP_STANCE),
		movingLeg([-20, 43 + bob], cycle + offset + 0.56, stride, true, GALLOP_STANCE),
	]);
	return [...place(movingBody(cycle, 182, 30), [0, bob]), ...legs];
}

interface Standing {
	/** Degrees above level. */
	neck: number;
	nose: number;
	wags: number;
	/** From 0 upright to 1 down on the elbows, asking to play. */
	bow: number;
}

const BOW_DEGREES = 30;

function withers({ bow }: Standing): Spot {
	return [-21 + 37 * cos(bow * BOW_DEGREES), 44 - 37 * sin(bow * BOW_DEGREES)];
}

/** A spot along a standing dog's neck. The collar lies at 14. */
export function standingNeck(pose: Standing, along = 14): Spot {
	const [x, y] = withers(pose);
	return [x + along * cos(pose.neck), y + 1 + along * sin(pose.neck)];
}

export function standingDog(phase: number, pose: Standing): Shape[] {
	const { nose, wags, bow } = pose;
	const shoulder = withers(pose);
	const body = place([...DOG_TRUNK, dogTail([-27, 49], 140, phase, wags)], [21, -45]);
	return [
		...place(body, [-21, 45], { angle: -bow * BOW_DEGREES }),
		beads([...shoulder, 11], [...standingNeck(pose), 7.4], [...standingNeck(pose, 24), 6.2]),
		...place(dogHead(4 * wave(phase, 2), nose > 0 ? 16 : 2), standingNeck(pose, 26), { angle: nose }),
		...[-5, 6].map(ahead => dogLeg([-20, 44], ahead, 0, 0, true)),
		...[16, 26].map(x => dogLeg(shoulder, x - shoulder[0], 0, 0, false)),
	];
}

/** Lying down with its head up, and the tip of its tail stirring. */
export function curledPet(pet: Person['pet'], phase: number): Shape[] {
	const breath = 0.4 * wave(phase, 2);
	if (pet === 'dog') {
		return [
			beads([-18, 10, 10.4], [-4, 10, 10 + breath], [10, 10, 10], [15, 20, 7], [17, 27, 6.2]),
			beads([12, 4, 4], [32, 2.6, 2.6]),
			dogTail([-26, 8], 130, phase, 3),
			...place(dogHead(4 * wave(phase, 2), 4), [18, 30], { angle: 16 + 5 * wave(phase) }),
		];
	}
	const swish = (t: number) => -4 - t * (14 + 16 * wave(phase, 2, t * 0.4));
	return [
		beads([-9, 9, 9.6 + breath], [2, 8, 8.4], [12, 8, 7.6], [15, 17, 5]),
		beads([14, 2.4, 2.4], [25, 2, 2]),
		tail([-16, 8], 118, swish, 34, () => 1.8),
		...place(catHead(), [17, 23], { angle: 12 + 6 * wave(phase), scale: 1.25 }),
	];
}

/** From a hand to the collar, sagging by `slack`. */
export function lead({ article }: Person, hand: Spot, collar: Spot, slack: number): Shape[] {
	const [x, y] = between(hand, collar, 0.5);
	return asArticle('lead', [line(article === 'lead' ? 1.1 : 0.55, ...bend(hand, [x, y - slack], collar))]);
}

export type Collar = Pick<Light, 'shapes' | 'centre'>;

/** `angle` is the tilt of the strap. */
export function collarAt({ pet }: Person, centre: Spot, angle: number): Collar {
	const half = pet === 'dog' ? 7.6 : 5;
	const strap = line(1.5, ...bend([-half, 0], [0, -2.6], [half, 0]));
	return { shapes: asArticle('collar', place([strap], centre, { angle })), centre };
}

/** For a pet that sits at a spot and faces left. */
export function sittingCollar(person: Person, [x, y]: Spot): Collar {
	const [ahead, up] = person.pet === 'dog' ? [8.6, 52] : [11.4, 34];
	return collarAt(person, [x - ahead, y + up], 14);
}

/** The glow of a light-up collar, if that is the product. */
export function collarLight({ light }: Person, collar: Collar): Light | undefined {
	return light?.source === 'collar' ? { ...collar, color: light.color, halo: 24, reach: 54 } : undefined;
}
