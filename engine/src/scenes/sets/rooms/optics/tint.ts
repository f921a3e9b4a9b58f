import { type Channels, channelsOf } from '../../../paint/colour';

export const WHITE: Channels = [1, 1, 1];

export function linear(colour: string, strength = 1): Channels {
	const [red, green, blue] = channelsOf(colour);
	return scaled([(red / 255) ** 2.2, (green / 255) ** 2.2, (blue / 255) ** 2.2], strength);
}

export function scaled([red, green, blue]: Channels, strength: number): Channels {
	return [red * strength, green * strength, blue * strength];
}

export function brightness(red: number, green: number, blue: number): number {
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A colour that is worked on in place, for each pixel in turn. */
export class Tint {
	red = 0.5;
	green = 0.5;
	blue = 0.5;

	set(colour: Channels, strength: number): void {
		this.red = colour[0] * strength;
		this.green = colour[1] * strength;
		this.blue = colour[2] * strength;
	}

	add(colour: Channels, strength: number): void {
		this.red += colour[0] * strength;
		this.green += colour[1] * strength;
		this.blue += colour[2] * strength;
	}

	turn(colour: Channels, share: number, strength = 1): void {
		this.red += (colour[0] * strength - this.red) * share;
		this.green += (colour[1] * strength - this.green) * share;
		this.blue += (colour[2] * strength - this.blue) * share;
	}

	/** Adds it to a pixel, as a surface of the colour `filter` would give it back. */
	addTo(pixels: Float32Array, offset: number, filter: Tint): void {
		pixels[offset] = (pixels[offset] ?? 0) + this.red * filter.red;
		pixels[offset + 1] = (pixels[offset + 1] ?? 0) + this.green * filter.green;
		pixels[offset + 2] = (pixels[offset + 2] ?? 0) + this.blue * filter.blue;
	}
}

/** From 0 to 1, and round again at each whole number. It is far quicker than `% 1`. */
export function fraction(position: number): number {
	return position - Math.floor(position);
}

/** A fixed number from 0 to 1 for each cell of a grid. */
export function cellNoise(column: number, row: number): number {
	const mixed = Math.imul(Math.floor(column), 0x27d4eb2d) ^ Math.imul(Math.floor(row) + 71, 0x165667b1);
	return (Math.imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d) >>> 8) / 2 ** 24;
}
