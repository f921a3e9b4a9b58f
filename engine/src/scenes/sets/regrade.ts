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

/** A set's layers, repainted through a map, and graded again for type in `inks`. */
export function regraded(set: StageSet, map: GradientMap, inks: Inks): Pick<StageSet, 'behind' | 'before' | 'inks'> {
	function repainted(layer: Layer): Layer {
		const { picture } = layer;
		async function paint() {
			const table = Float32Array.from(Array.from({ length: 256 }, (_, grey) => map.toneOf(grey)).flat());
			const pixels = new Uint8ClampedArray(await picture.paint());
			for (let offset = 0; offset < pixels.length; offset += 4) {
				const grey = greyOf(pixels[offset] ?? 0, pixels[offset + 1] ?? 0, pixels[offset + 2] ?? 0);
				for (let channel = 0; channel < 3; channel++) {
					pixels[offset + channel] =
						(table[grey * 3 + channel] ?? 0) + ((pixels[offset + channel] ?? 0) - grey) * map.kept;
				}
			}
			gradeForType(pixels, picture.width, row => layer.y + (row * layer.height) / picture.height, inks);
			return pixels;
		}
		const key = JSON.stringify([picture.key, map.name, inks, layer.y, layer.height]);
		return { ...layer, picture: { ...picture, key, paint } };
	}
	return { behind: set.behind.map(repainted), before: set.before.map(repainted), inks };
}
