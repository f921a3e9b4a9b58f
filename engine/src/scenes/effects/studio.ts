import { clamp } from '../../geometry';
import { smoothStep } from '../paint/brush';
import { blend, channelsOf, mix, ramp } from '../paint/colour';
import type { Lighting } from '../sets/types';

export type Rgb = readonly [red: number, green: number, blue: number];
export type Rgba = readonly [red: number, green: number, blue: number, alpha: number];
/** x is to the right, y up, and z toward the lens. */
export type Vector = readonly [x: number, y: number, z: number];
/** The colour of a surface that faces along `normal`, at a place on it from (0, 0) to (1, 1). */
export type Material = (normal: Vector, u: number, v: number) => Rgb;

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

/** A coloured surface in the set's light, with a rim of it from behind. `shade` dims the places that light cannot reach. */
export function glazed(
	colour: string,
	{ dark, light }: Lighting,
	gloss: number,
	shade: (u: number, v: number) => number = () => 1,
): Material {
	const tone = ramp([mix(mix(colour, dark, 0.72), '#000000', 0.25), mix(colour, dark, 0.26), mix(colour, light, 0.14)]);
	const back = channelsOf(mix(light, '#ffffff', 0.3));
	return (normal, u, v) => {
		const open = shade(u, v);
		const rim = (1 - normal[2]) ** 2.4 * smoothStep(-0.5, 0.8, normal[0] + normal[1] * 0.6);
		return blend(
			blend(tone(daylight(normal) * 1.12 * open), back, rim * 0.8 * open),
			WHITE,
			lamps(normal) * gloss * open,
		);
	};
}

/** Polished steel, which mirrors the room in bands. */
export function steel({ dark, mid, light }: Lighting): Material {
	const tone = ramp([mix(dark, '#0c0c0e', 0.6), mix(mid, '#a8a8ac', 0.75), mix(light, '#ffffff', 0.75)]);
	return normal => blend(tone(0.55 + 0.45 * Math.sin(normal[1] * 6.5 - normal[0] * 3.4 + 2.6)), WHITE, lamps(normal));
}
