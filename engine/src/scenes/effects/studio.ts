import { clamp } from '../../geometry';
import { smoothStep } from '../paint/brush';

export type Rgb = readonly [red: number, green: number, blue: number];
export type Rgba = readonly [red: number, green: number, blue: number, alpha: number];
/** x is to the right, y up, and z toward the lens. */
export type Vector = readonly [x: number, y: number, z: number];

export const WHITE: Rgb = [255, 255, 255];
export const NOTHING: Rgba = [0, 0, 0, 0];

export function withAlpha(colour: Rgb, alpha: number): Rgba {
	return [colour[0], colour[1], colour[2], alpha];
}

/** 1 at `centre`, and next to nothing two widths away. */
export function bell(value: number, centre: number, width: number): number {
	const away = (value - centre) / width;
	return Math.exp(-away * away);
}

/** How much of the studio's lamps a mirror would show: a softbox high on the left, and a strip behind on the right. */
export function lamps(normal: Vector): number {
	const twice = 2 * normal[2];
	const [x, y, z] = [twice * normal[0], twice * normal[1], twice * normal[2] - 1];
	return Math.max(
		smoothStep(0.88, 0.95, -0.66 * x + 0.62 * y + 0.42 * z),
		0.85 * smoothStep(0.86, 0.95, 0.82 * x + 0.2 * y - 0.54 * z),
	);
}

/** How squarely a surface faces the softbox, from 0 to 1. */
export function daylight(normal: Vector): number {
	return clamp(0.42 + 0.58 * (-0.62 * normal[0] + 0.66 * normal[1] + 0.42 * normal[2]), 0, 1);
}
