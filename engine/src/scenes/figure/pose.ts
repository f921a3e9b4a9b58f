import { lerp } from '../../geometry';
import { itemAt } from '../../lists';
import { looped, wave } from './curves';
import { type Angles, cos, sin, type Vec } from './space';

export const ANKLE_HEIGHT = 9;
/** How far the foot's two pivots lie ahead of the ankle. */
const HEEL = -5.5;
export const BALL = 11;

/** In a limb, x points away from the body's middle, so that one description serves either side. */
export interface Arm {
	/** What `at` is measured from. The shoulder keeps the room's axes; the head and the hips bring their own. */
	from: 'shoulder' | 'room' | 'head' | 'hips';
	/** The wrist. */
	at: Vec;
	/** The way that the elbow points. */
	elbow: Vec;
	/** 0 is a flat hand, 1 a fist. */
	curl: number;
	spread: number;
	/** 0 has the thumb on the inside of the elbow's bend; 90 turns the palm down or back. */
	roll: number;
	/** Bends the wrist towards the palm. */
	flex: number;
	/** The way that the palm faces in the room, in place of `roll`. */
	palm?: Vec;
	/** With `palm`, the way that the hand points in the room, however the forearm lies. */
	fingers?: Vec;
	pocketed?: boolean;
	/** Has nothing to do in this action, so the person's stance may place it. */
	idle?: boolean;
}

export interface Leg {
	/** The ankle. */
	at: Vec;
	knee: Vec;
	/** Toes up. */
	pitch: number;
	toeOut: number;
	/** Only stands, so the person's stance may place both legs and the hips. */
	idle?: boolean;
}

export interface Pose {
	/** Between the hip joints. It sinks by itself as far as the feet need to reach their places. */
	root: Vec;
	hips: Angles;
	chest: Angles;
	head: Angles;
	leftArm: Arm;
	rightArm: Arm;
	leftLeg: Leg;
	rightLeg: Leg;
}

export type Motion = (phase: number) => Pose;

export function arm(at: Vec, details: Partial<Arm> = {}): Arm {
	return { from: 'shoulder', at, elbow: [0.35, -0.6, -1], curl: 0.3, spread: 0.04, roll: 32, flex: 0, ...details };
}

/** A hand that stays at a place in the room while the body moves. */
export function pinned(at: Vec, details: Partial<Arm> = {}): Arm {
	return arm(at, { from: 'room', ...details });
}

/** An arm by the swing of its two bones: 0 is down and 90 ahead. */
export function swung(upper: number, lower: number, out: number, details: Partial<Arm> = {}): Arm {
	const wrist: Vec = [out, -28 * cos(upper) - 24 * cos(lower), 28 * sin(upper) + 24 * sin(lower)];
	const middle = (upper + lower) / 2;
	return arm(wrist, { elbow: [0.3, -sin(middle), -cos(middle)], ...details });
}

/**
 * An arm in the plane of the picture, for someone who faces right: 0 is down, 90 right, -90 left and 180 up.
 * The hand points along `hand` and is seen nearly edge on. Its fingers curl towards smaller angles, or larger if `palm` is 1.
 */
export function flung(upper: number, lower: number, hand: number, palm: 1 | -1, details: Partial<Arm> = {}): Arm {
	return arm([2, -27.8 * cos(upper) - 23.8 * cos(lower), 27.8 * sin(upper) + 23.8 * sin(lower)], {
		elbow: [0.1, -cos(upper), sin(upper)],
		fingers: [0, -cos(hand), sin(hand)],
		palm: [-0.6, palm * sin(hand), palm * cos(hand)],
		curl: 0.24,
		spread: 0.45,
		...details,
	});
}

/** Leans to the picture's right, with the body opened towards the camera by `twist`. */
export function opened(lean: number, twist: number): Angles {
	return [lean * cos(twist), -lean * sin(twist), twist];
}

export function leg(at: Vec, pitch = 0, details: Partial<Leg> = {}): Leg {
	return { at, knee: [0.12, 0.35, 1], pitch, toeOut: 9, ...details };
}

/** A foot on the ground. It rocks on its heel or its ball, and that point stays where it is. */
export function planted(out: number, ahead: number, pitch = 0, details: Partial<Leg> = {}): Leg {
	const pivot = pitch > 0 ? HEEL : BALL;
	const up = ANKLE_HEIGHT * cos(pitch) - pivot * sin(pitch);
	const slide = pivot - pivot * cos(pitch) - ANKLE_HEIGHT * sin(pitch);
	return leg([out, up, ahead + slide], pitch, details);
}

/** A looping curve through one part of several poses. */
function partCurve<Part>(
	keys: (readonly [number, Part])[],
	pack: (part: Part) => readonly number[],
	unpack: (read: (column: number) => number) => Part,
): (phase: number) => Part {
	const curve = looped(keys.map(([phase, part]) => [phase, ...pack(part)] as const));
	return phase => {
		const row = curve(phase);
		return unpack(column => itemAt(row, column + 1));
	};
}

function vecFrom(read: (column: number) => number, first = 0): Vec {
	return [read(first), read(first + 1), read(first + 2)];
}

/**
 * Eases through key poses, each given as its changes to a base. The head arrives a little early and the arms
 * late, one after the other, since parts that start and stop together look like a puppet.
 */
export function keyed(base: Pose, ...keys: [phase: number, changes: Partial<Pose>][]): Motion {
	const column = <Name extends keyof Pose>(name: Name) =>
		keys.map(([phase, changes]) => [phase, { ...base, ...changes }[name]] as const);
	const vecCurve = (name: 'root' | 'hips' | 'chest' | 'head') => partCurve(column(name), vec => vec, vecFrom);
	const armCurve = (name: 'leftArm' | 'rightArm') =>
		partCurve<Arm>(
			column(name),
			({ at, elbow, curl, spread, roll, flex }) => [...at, ...elbow, curl, spread, roll, flex],
			read => ({
				...itemAt(column(name), 0)[1],
				at: vecFrom(read),
				elbow: vecFrom(read, 3),
				curl: read(6),
				spread: read(7),
				roll: read(8),
				flex: read(9),
			}),
		);
	const legCurve = (name: 'leftLeg' | 'rightLeg') =>
		partCurve<Leg>(
			column(name),
			({ at, knee, pitch, toeOut }) => [...at, ...knee, pitch, toeOut],
			read => ({
				...itemAt(column(name), 0)[1],
				at: vecFrom(read),
				knee: vecFrom(read, 3),
				pitch: read(6),
				toeOut: read(7),
			}),
		);
	const [root, hips, chest, head] = [vecCurve('root'), vecCurve('hips'), vecCurve('chest'), vecCurve('head')];
	const [leftArm, rightArm] = [armCurve('leftArm'), armCurve('rightArm')];
	const [leftLeg, rightLeg] = [legCurve('leftLeg'), legCurve('rightLeg')];
	return phase => ({
		root: root(phase),
		hips: hips(phase),
		chest: chest(phase - 0.01),
		head: head(phase + 0.02),
		leftArm: leftArm(phase - 0.015),
		rightArm: rightArm(phase),
		leftLeg: leftLeg(phase),
		rightLeg: rightLeg(phase),
	});
}

/** A motion with some of its parts replaced. */
export function layered(motion: Motion, changes: (phase: number, pose: Pose) => Partial<Pose>): Motion {
	return phase => {
		const pose = motion(phase);
		return { ...pose, ...changes(phase, pose) };
	};
}

/** Goes between two poses, written as one: `by` takes each value's two ends. The head leads and the arms trail. */
export function toAndFro(posed: (by: (from: number, to: number) => number, phase: number) => Pose): Motion {
	const late = (phase: number, delay: number) =>
		posed((from, to) => lerp(from, to, 0.5 + 0.5 * wave(phase, 1, 0.25 + delay)), phase);
	return phase => {
		const { leftArm, rightArm } = late(phase, 0.05);
		return { ...late(phase, 0), head: late(phase, -0.04).head, leftArm, rightArm };
	};
}
