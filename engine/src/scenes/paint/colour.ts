import { formatHex, formatRgb, interpolate, rgb, wcagLuminance } from 'culori';
import { clamp, lerp } from '../../geometry';
import { itemAt } from '../../lists';

/** Blends two colours as light does to the eye, without the grey dip of an RGB blend. */
export function mix(from: string, to: string, share: number): string {
	return formatHex(interpolate([from, to], 'oklab')(share));
}

export function fade(colour: string, alpha: number): string {
	return colourOf(channelsOf(colour), alpha);
}

export function colourOf([red, green, blue]: Channels, alpha = 1): string {
	return formatRgb({ mode: 'rgb', r: red / 255, g: green / 255, b: blue / 255, alpha });
}

export type Channels = readonly [number, number, number];

/** Red, green and blue from 0 to 255. */
export function channelsOf(colour: string): Channels {
	const parsed = rgb(colour);
	if (!parsed) {
		throw new RangeError(`${colour} is not a colour`);
	}
	return [parsed.r * 255, parsed.g * 255, parsed.b * 255];
}

/** Never passes either colour. An alpha after `from`'s channels is dropped. */
export function blend(from: readonly [...Channels, number?], to: Channels, share: number): Channels {
	const part = clamp(share, 0, 1);
	return [lerp(from[0], to[0], part), lerp(from[1], to[1], part), lerp(from[2], to[2], part)];
}

/** Reads evenly spaced colours at any level from 0 to 1, quickly enough for every pixel of a field. */
export function ramp(colours: readonly string[]): (level: number) => Channels {
	const stops = colours.map(channelsOf);
	return level => {
		const position = level * (stops.length - 1);
		const lower = clamp(Math.floor(position), 0, stops.length - 2);
		return blend(itemAt(stops, lower), itemAt(stops, lower + 1), position - lower);
	};
}

export const luminanceOf: (colour: string) => number = wcagLuminance;
