import { converter } from 'culori';
import sharp, { type Region, type Sharp } from 'sharp';
import { type Box, clamp, lerp, type Size } from '../geometry';
import { itemAt } from '../lists';

/** Pixels in rows, three bytes each. */
export interface Picture extends Size {
	rgb: Uint8Array;
}

export async function toPicture(image: Sharp): Promise<Picture> {
	const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
	return { rgb: data, width: info.width, height: info.height };
}

export function toSharp({ rgb, width, height }: Picture): Sharp {
	return sharp(rgb, { raw: { width, height, channels: 3 } });
}

export function regionOf({ x, y, width, height }: Box): Region {
	return { left: x, top: y, width, height };
}

/** A part of the picture, stretched to a size. */
export function viewOf(picture: Picture, box: Box, size: Size): Promise<Picture> {
	return toPicture(toSharp(picture).extract(regionOf(box)).resize(size.width, size.height, { fit: 'fill' }));
}

export type Rgb = [number, number, number];

export function pixelOf({ rgb }: Picture, pixel: number): Rgb {
	return [rgb[pixel * 3] ?? 0, rgb[pixel * 3 + 1] ?? 0, rgb[pixel * 3 + 2] ?? 0];
}

/** Interpolated. The centre of the first pixel is at 0.5, 0.5, and past the edge, the edge is repeated. */
export function sampleColour({ rgb, width, height }: Picture, x: number, y: number): Rgb {
	const column = clamp(x - 0.5, 0, width - 1);
	const row = clamp(y - 0.5, 0, height - 1);
	const first = (Math.floor(row) * width + Math.floor(column)) * 3;
	const along = (at: number) => lerp(rgb[at] ?? 0, rgb[at + 3] ?? 0, column % 1);
	const channel = (at: number) => lerp(along(at), along(at + width * 3), row % 1);
	return [channel(first), channel(first + 1), channel(first + 2)];
}

const toOklch = converter('oklch');

export function oklchOf([red, green, blue]: Rgb): { lightness: number; chroma: number; hue: number } {
	const { l, c, h = 0 } = toOklch({ mode: 'rgb', r: red / 255, g: green / 255, b: blue / 255 });
	return { lightness: l, chroma: c, hue: h };
}

export function colourDistance(a: Rgb, b: Rgb): number {
	return Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);
}

export function medianOf(values: number[]): number {
	return itemAt(
		values.toSorted((a, b) => a - b),
		Math.floor(values.length / 2),
	);
}

export function medianColour(colours: Rgb[]): Rgb {
	const middle = (channel: 0 | 1 | 2) => Math.round(medianOf(colours.map(colour => colour[channel])));
	return [middle(0), middle(1), middle(2)];
}
