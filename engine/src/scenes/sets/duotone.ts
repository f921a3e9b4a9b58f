// Repaints a landscape in the ad's own colour, so that it belongs with backdrops that are printed in flat inks.
import { type Channels, channelsOf, colourOf, mix, ramp } from '../paint/colour';
import { gradeForType } from '../paint/finish';
import type { Colourway } from './palettes';
import type { Layer, StageSet } from './types';

export function greyOf(red: number, green: number, blue: number): number {
	return (red * 70 + green * 160 + blue * 26) >> 8;
}

function mapped(source: Uint8Array | Uint8ClampedArray, tones: Uint8ClampedArray): Uint8ClampedArray {
	const pixels = new Uint8ClampedArray(source);
	for (let offset = 0; offset < pixels.length; offset += 4) {
		const tone = greyOf(pixels[offset] ?? 0, pixels[offset + 1] ?? 0, pixels[offset + 2] ?? 0) * 3;
		pixels[offset] = tones[tone] ?? 0;
		pixels[offset + 1] = tones[tone + 1] ?? 0;
		pixels[offset + 2] = tones[tone + 2] ?? 0;
	}
	return pixels;
}

export function duotoned(set: StageSet, { shade, deep, vivid, pale, lit }: Colourway): StageSet {
	const colours = [shade, mix(shade, deep, 0.75), mix(deep, vivid, 0.3), vivid, mix(vivid, pale, 0.6), lit, '#ffffff'];
	const toneAt = ramp(colours);
	const toneOf = (grey: number): Channels => toneAt(grey / 255);
	const graded = (colour: string) => colourOf(toneOf(greyOf(...channelsOf(colour))));
	const inks = { ...set.inks, ground: mix(deep, shade, 0.4) };
	function repainted(layer: Layer): Layer {
		const { picture } = layer;
		async function paint() {
			const tones = Uint8ClampedArray.from(Array.from({ length: 256 }, (_, grey) => toneOf(grey)).flat());
			const pixels = mapped(await picture.paint(), tones);
			gradeForType(pixels, picture.width, row => layer.y + (row * layer.height) / picture.height, inks);
			return pixels;
		}
		const key = JSON.stringify([picture.key, colours, inks, layer.y, layer.height]);
		return { ...layer, picture: { ...picture, key, paint } };
	}
	return {
		...set,
		behind: set.behind.map(repainted),
		before: set.before.map(repainted),
		inks,
		lighting: { dark: shade, mid: graded(set.lighting.mid), light: graded(set.lighting.light) },
		person: { ...set.person, colour: mix(shade, '#000000', 0.2) },
	};
}
