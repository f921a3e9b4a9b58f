import { clamp, lerp } from '../../../geometry';
import { sample } from '../curves';
import { ANKLE_HEIGHT, type Arm, BALL, type Leg } from '../pose';
import {
	at,
	bump,
	cos,
	enlarge,
	mix,
	moveTo,
	RADIANS,
	saturate,
	shift,
	sin,
	steps,
	turn,
	type Vec,
	WORLD,
} from '../space';
import type { Outfit, Person } from '../types';
import { ARM, LEG, type Proportions } from './anatomy';
import { handFrame, type Limb, type Skeleton } from './skeleton';
import { type Camera, loft, type Ring, ring, type Section, type Solid, tube } from './solids';

/** One person at one moment. */
export interface Figure extends Skeleton {
	person: Person;
	outfit: Outfit;
	size: Proportions;
	/** From 0 in still air to 1 at a run. */
	wind: number;
	swirl: number;
	jaw: number;
	camera: Camera;
	/** The angle, in radians, of the ripple that wind sends through hair and cloth. */
	flutter: number;
	/** From -1 to 1. */
	breath: number;
	/** Centimetres a second, a moment ago: 0 is now and 1 the moment that a tip of hair is answering. */
	headSpeed(ago: number): Vec;
	hipSpeed: Vec;
}

export const LIMB_STOPS = [...steps(0, 0.84, 7), ...steps(0.9, 1.1, 6), ...steps(1.2, 2, 8)];

export function torsoSection({ size, breath }: Figure, y: number): Section {
	const [, width, front, back] = sample(size.torso, y);
	const girth = lerp(size.girth, 1, saturate((y - 28) / 24));
	const belly = size.belly * bump(y, 16, 13);
	const air = breath * 0.35 * bump(y, 34, 14);
	return [y, width * (girth + belly * 0.7) + air / 2, front * (girth + belly * 1.3) + air, back * girth];
}

/** Wrists and ankles hardly thicken with build. */
export function limbSection(table: readonly Section[], along: number, thickness: number): Section {
	const k = lerp(thickness, 1, saturate((along - 0.6) / 1.4) * 0.7);
	const [, width, front, back] = sample(table, along);
	return [0, width * k, front * k, back * k];
}

export function onSpine({ spine }: Figure, [y, width, front, back]: Section): Ring {
	return ring(spine(y), [0, width, front, back]);
}

/** The slope from neck to shoulder, and the web from ribs to arm without which a raised arm looks plugged in. */
export function shoulderSolids(figure: Figure, ease: number): Solid[] {
	const ribs = torsoSection(figure, 35)[1] - 5.4;
	const nape = figure.person.gender === 'man' ? -0.2 : -2.6;
	const round = 4.4 * figure.size.arm + ease;
	return figure.arms.flatMap(arm => [
		tube([at(figure.neck, arm.side * 2.2, nape, -0.6), arm.root], [3 + ease, round]),
		tube([at(figure.spine(35), arm.side * ribs, 0, -1), arm.frameAt(0.08).origin], [5 + ease, round]),
	]);
}

const PALM: Section[] = [
	[1, 2.1, 2.3, -2.3],
	[-1.2, 1.9, 2.6, -2.5],
	[-4, 1.8, 3.4, -3.1],
	[-8.8, 1.15, 3.5, -3.4],
];
const FINGER_LENGTHS = [8.8, 9.6, 9, 7.4];
const KNUCKLES = [
	[0.46, 80],
	[0.3, 100],
	[0.24, 60],
] as const;
/** The thumb's joints, open and shut. */
// prettier-ignore
const THUMB: [Vec, Vec][] = [
	[[-0.6, -2.2, 1.6], [-0.6, -2.2, 1.6]], [[-1.6, -5.2, 4.4], [-2, -5.4, 3.8]],
	[[-2.8, -7.6, 5.9], [-3.4, -8.2, 4.2]], [[-3.6, -9.8, 7.2], [-4.4, -9.8, 2.4]],
];

export function handSolids(arm: Limb<Arm>, scale: number): Solid[] {
	const { curl, spread, pocketed } = arm.pose;
	if (pocketed) {
		return [];
	}
	const hand = enlarge(handFrame(arm), scale);
	const fingers = FINGER_LENGTHS.map((length, i) => {
		const knuckle = shift(hand, 0, -8.8 + Math.abs(i - 1) * 0.4, 2.8 - i * 1.87);
		let joint = turn(knuckle, 'z', 'y', (1.3 - i) * (spread * 14 - 1.5));
		const points = [joint.origin];
		// Short of a fist, the fingers close one after another from the little one, which keeps a grip from being a mitten.
		const closed = saturate(curl ** 1.3 + (i - 1.5) * 0.34 * curl * (1 - curl));
		for (const [share, bend] of KNUCKLES) {
			joint = shift(turn(joint, 'y', 'x', bend * closed), 0, -length * share, 0);
			points.push(joint.origin);
		}
		return tube(
			points,
			[1.25, 1.1, 0.95, 0.74].map(radius => radius * scale),
		);
	});
	const tucked = Math.max(curl ** 2, 0.75 - spread);
	const thumb = THUMB.map(([open, shut]) => at(hand, ...mix(open, shut, tucked)));
	return [
		tube([hand.origin], [2.05]),
		loft(hand, PALM),
		tube(
			thumb,
			[1.9, 1.3, 0.98, 0.7].map(radius => radius * scale),
		),
		...fingers,
	];
}

export function shoeSolid(leg: Limb<Leg>, sections: readonly Section[], scale: number): { rings: Vec[][] } {
	const { pitch, toeOut } = leg.pose;
	const level = turn({ ...WORLD, origin: leg.end, x: [leg.side, 0, 0] }, 'z', 'x', toeOut);
	const foot = turn(level, 'z', 'y', pitch);
	// The toes bend as far as they must to stay out of the ground.
	const ballHeight = leg.end[1] + BALL * sin(pitch) - ANKLE_HEIGHT * cos(pitch);
	const bend = clamp(-pitch - Math.asin(saturate(ballHeight / 9)) / RADIANS, 0, 56) * saturate(2 - ballHeight / 9);
	const toes = shift(turn(shift(foot, 0, -ANKLE_HEIGHT, BALL), 'z', 'y', bend), 0, ANKLE_HEIGHT, -BALL);
	return {
		rings: sections.map(([z, halfWidth, top, sole]) => {
			const frame = z > 12 ? toes : foot;
			const corner = (across: number, y: number) => at(frame, across * halfWidth * scale, y, z * scale);
			const middle = lerp(top, sole, 0.55);
			return [
				corner(0.55, top),
				corner(1, middle),
				corner(0.95, sole),
				corner(-0.95, sole),
				corner(-1, middle),
				corner(-0.55, top),
			];
		}),
	};
}

/**
 * An arm or a sleeve between two places along it. Each bone is swept straight and a ball joins them,
 * since rings that turn a tight corner pile up into a lump.
 */
export function alongArm(arm: Limb<Arm>, from: number, to: number, sectionAt: (t: number) => Section): Solid[] {
	function bone(start: number, end: number, middle: number): Solid[] {
		const axes = arm.frameAt(middle);
		const stops = start < end ? steps(start, end, Math.ceil((end - start) * 10)) : [];
		return [{ rings: stops.map(t => ring(moveTo(axes, arm.frameAt(t).origin), sectionAt(t))) }];
	}
	const elbow = from < 1 && to > 1 ? [tube([arm.frameAt(1).origin], [-sectionAt(1)[3]])] : [];
	return [...bone(from, Math.min(1, to), 0.5), ...elbow, ...bone(Math.max(1, from), to, 1.5)];
}

/** The skin shows from where the sleeve ends. */
export function armSolids({ size }: Figure, arm: Limb<Arm>, sleeve: number): Solid[] {
	return alongArm(arm, Math.max(0, sleeve - 0.2), 2, t => limbSection(ARM, t, size.arm));
}

export function legSolids({ legs, size }: Figure, trouserLeg: number): Solid[] {
	const stops = LIMB_STOPS.filter(t => t > trouserLeg - 0.25);
	return legs.map(leg => ({ rings: stops.map(t => ring(leg.frameAt(t), limbSection(LEG, t, size.leg))) }));
}

export function hipSolid(figure: Figure): Solid {
	return { rings: steps(-9, 18, 7).map(y => onSpine(figure, torsoSection(figure, y))) };
}
