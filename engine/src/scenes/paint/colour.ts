import { formatHex, formatRgb, interpolate, rgb, wcagLuminance } from 'culori';

/** Blends two colours as light does to the eye, without the grey dip of an RGB blend. */
export function mix(from: string, to: string, share: number): string {
	return formatHex(interpolate([from, to], 'oklab')(share));
}

export function fade(colour: string, alpha: number): string {
	const [r, g, b] = channelsOf(colour);
	return formatRgb({ mode: 'rgb', r: r / 255, g: g / 255, b: b / 255, alpha });
}

type Channels = readonly [number, number, number];

/** Red, green and blue from 0 to 255. */
export function channelsOf(colour: string): Channels {
	const parsed = rgb(colour);
	if (!parsed) {
		throw new RangeError(`${colour} is not a colour`);
	}
	return [parsed.r * 255, parsed.g * 255, parsed.b * 255];
}

export const luminanceOf: (colour: string) => number = wcagLuminance;
