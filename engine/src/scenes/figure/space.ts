// Centimetres and degrees. x: the figure's left, y: up from the floor, z: the way it faces.
import { clamp, lerp } from '../../geometry';

export type Vec = readonly [x: number, y: number, z: number];
/** Lean forward, tilt left, twist left. */
export type Angles = Vec;
type Axis = 'x' | 'y' | 'z';

export interface Frame {
	origin: Vec;
	x: Vec;
	y: Vec;
	z: Vec;
}

export const RADIANS = Math.PI / 180;
export const WORLD: Frame = { origin: [0, 0, 0], x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1] };

export function sin(degrees: number): number {
	return Math.sin(degrees * RADIANS);
}

export function cos(degrees: number): number {
	return Math.cos(degrees * RADIANS);
}

export function saturate(value: number): number {
	return clamp(value, 0, 1);
}

/** 1 at the centre, falling smoothly to nothing. */
export function bump(value: number, centre: number, width: number): number {
	return Math.exp(-(((value - centre) / width) ** 2));
}

/** Both ends and the even stops between them. */
export function steps(from: number, to: number, gaps: number): number[] {
	const stops = [];
	for (let i = 0; i <= gaps; i++) {
		stops.push(lerp(from, to, i / gaps));
	}
	return stops;
}

export function add(a: Vec, b: Vec, share = 1): Vec {
	return [a[0] + b[0] * share, a[1] + b[1] * share, a[2] + b[2] * share];
}

export function times(a: Vec, factor: number): Vec {
	return [a[0] * factor, a[1] * factor, a[2] * factor];
}

export function mix(a: Vec, b: Vec, share: number): Vec {
	return [lerp(a[0], b[0], share), lerp(a[1], b[1], share), lerp(a[2], b[2], share)];
}

export function dot(a: Vec, b: Vec): number {
	return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vec, b: Vec): Vec {
	return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function unit(a: Vec): Vec {
	return times(a, 1 / (Math.sqrt(dot(a, a)) || 1));
}

export function at({ origin, x, y, z }: Frame, across: number, up: number, ahead: number): Vec {
	return [
		origin[0] + x[0] * across + y[0] * up + z[0] * ahead,
		origin[1] + x[1] * across + y[1] * up + z[1] * ahead,
		origin[2] + x[2] * across + y[2] * up + z[2] * ahead,
	];
}

export function moveTo({ x, y, z }: Frame, origin: Vec): Frame {
	return { origin, x, y, z };
}

export function shift(frame: Frame, across: number, up: number, ahead: number): Frame {
	return moveTo(frame, at(frame, across, up, ahead));
}

export function enlarge({ origin, x, y, z }: Frame, factor: number): Frame {
	return { origin, x: times(x, factor), y: times(y, factor), z: times(z, factor) };
}

/** Turns a frame so that one axis swings towards another. */
export function turn(frame: Frame, from: Axis, towards: Axis, degrees: number): Frame {
	const [c, s] = [cos(degrees), sin(degrees)];
	const turned = moveTo(frame, frame.origin);
	turned[from] = add(times(frame[from], c), frame[towards], s);
	turned[towards] = add(times(frame[towards], c), frame[from], -s);
	return turned;
}

/** The world's axes, twisted, then leant, then tilted. A spine takes a dozen, so the three turns are written out. */
export function oriented(origin: Vec, [lean, tilt, twist]: Angles): Frame {
	const leanCos = cos(lean), leanSin = sin(lean); // prettier-ignore
	const tiltCos = cos(tilt), tiltSin = sin(tilt); // prettier-ignore
	const twistCos = cos(twist), twistSin = sin(twist); // prettier-ignore
	const upX = twistSin * leanSin, upZ = twistCos * leanSin; // prettier-ignore
	return {
		origin,
		x: [twistCos * tiltCos - upX * tiltSin, -leanCos * tiltSin, -twistSin * tiltCos - upZ * tiltSin],
		y: [upX * tiltCos + twistCos * tiltSin, leanCos * tiltCos, upZ * tiltCos - twistSin * tiltSin],
		z: [twistSin * leanCos, -leanSin, twistCos * leanCos],
	};
}
