import type { Channels } from '../paint/colour';
import { gradeForType, type Inks } from '../paint/finish';
import type { Layer, StageSet } from './types';

/** What each of 256 greys becomes, and how much of a pixel's own colour stays. */
export interface GradientMap {
	/** Names all that decides the map. */
	name: string;
	toneOf(grey: number): Channels;
	/** From 0 to 1. */
	kept: number;
}

export function greyOf(red: number, green: number, blue: number): number {
	return (red * 70 + green * 160 + blue * 26) >> 8;
}

/** Colours are worked on as whole numbers with this many bits of fraction, which are far quicker to clamp. */
const FRACTION_BITS = 12;

function mapped(source: Uint8Array | Uint8ClampedArray, map: GradientMap): Uint8ClampedArray {
	const unit = 2 ** FRACTION_BITS;
	const kept = Math.round(map.kept * unit);
	// For each grey, all of the result but the pixel's own share.
	const tones = Int32Array.from(
		Array.from({ length: 256 }, (_, grey) => map.toneOf(grey).map(tone => (tone + 0.5) * unit - grey * kept)).flat(),
	);
	const pixels = new Uint8ClampedArray(source);
	for (let offset = 0; offset < pixels.length; offset += 4) {
		const red = pixels[offset] ?? 0;
		const green = pixels[offset + 1] ?? 0;
		const blue = pixels[offset + 2] ?? 0;
		const tone = greyOf(red, green, blue) * 3;
		pixels[offset] = ((tones[tone] ?? 0) + red * kept) >> FRACTION_BITS;
		pixels[offset + 1] = ((tones[tone + 1] ?? 0) + green * kept) >> FRACTION_BITS;
		pixels[offset + 2] = ((tones[tone + 2] ?? 0) + blue * kept) >> FRACTION_BITS;
	}
	return pixels;
}

/** A set's layers, repainted through a map, and graded again for type in `inks`. */
export function regraded(set: StageSet, map: GradientMap, inks: Inks): Pick<StageSet, 'behind' | 'before' | 'inks'> {
	function repainted(layer: Layer): Layer {
		const { picture } = layer;
		async function paint() {
			const pixels = mapped(await picture.paint(), map);
			gradeForType(pixels, picture.width, row => layer.y + (row * layer.height) / picture.height, inks);
			return pixels;
		}
		const key = JSON.stringify([picture.key, map.name, inks, layer.y, layer.height]);
		return { ...layer, picture: { ...picture, key, paint } };
	}
	return { behind: set.behind.map(repainted), before: set.before.map(repainted), inks };
}
