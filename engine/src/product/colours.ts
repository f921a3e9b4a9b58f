import { itemAt } from '../lists';
import { oklchOf, type Rgb } from './picture';
import type { ProductReading } from './types';

const MIN_PALETTE_SHARE = 0.02;
const MIN_COLORWAY_SHARE = 0.07;
/** Beside more of the second colour, the first is only its shaded side. */
const SHADES: Record<string, string> = {
	grey: 'white',
	beige: 'cream',
	burgundy: 'red',
	navy: 'blue',
	teal: 'turquoise',
	olive: 'yellow',
};

/** The product's colours from a sample of its pixels: each swatch is the typical pixel of one colour word. */
export function readColours(pixels: Rgb[]): Pick<ProductReading, 'colorway' | 'palette'> {
	const groups = new Map<string, { hex: string; lightness: number; chroma: number }[]>();
	for (const pixel of pixels) {
		const { lightness, chroma, hue } = oklchOf(pixel);
		const word = colourWord(lightness, chroma, hue);
		const group = groups.get(word) ?? [];
		group.push({ hex: `#${Buffer.from(pixel).toString('hex')}`, lightness, chroma });
		groups.set(word, group);
	}
	const swatches = [...groups]
		.map(([word, group]) => {
			const byLightness = group.sort((a, b) => a.lightness - b.lightness);
			const lit = byLightness.slice(Math.floor(group.length * 0.5), Math.ceil(group.length * 0.7));
			const typical = itemAt(
				lit.sort((a, b) => a.chroma - b.chroma),
				Math.floor(lit.length / 2),
			);
			return { word, hex: typical.hex, share: Number((group.length / pixels.length).toFixed(3)) };
		})
		.sort((a, b) => b.share - a.share);
	const words = swatches.filter(({ share }) => share >= MIN_COLORWAY_SHARE).map(({ word }) => word);
	return {
		colorway: words.filter((word, rank) => !words.slice(0, rank).includes(SHADES[word] ?? '')).slice(0, 4),
		palette: swatches.filter(({ share }) => share >= MIN_PALETTE_SHARE).map(({ hex, share }) => ({ hex, share })),
	};
}

/** In OKLCH. White reaches well into grey, since a white pack is mostly in shade. */
function colourWord(lightness: number, chroma: number, hue: number): string {
	const isWarm = hue >= 40 && hue < 115;
	if (lightness < 0.2 || (lightness < 0.36 && chroma < 0.03)) {
		return 'black';
	}
	if (chroma < 0.025) {
		return lightness > 0.77 ? 'white' : 'grey';
	}
	if (isWarm && chroma < 0.08 && lightness > 0.55) {
		return lightness > 0.82 ? 'cream' : 'beige';
	}
	if (hue < 40 || hue >= 345) {
		if (lightness < 0.42) {
			return chroma < 0.06 ? 'brown' : 'burgundy';
		}
		return lightness > 0.7 || hue >= 345 || (lightness > 0.58 && chroma < 0.11)
			? 'pink'
			: chroma < 0.09
				? 'brown'
				: 'red';
	}
	if (hue < 80) {
		return lightness < 0.58 || (lightness < 0.7 && chroma < 0.115) ? 'brown' : 'orange';
	}
	if (hue < 115) {
		return lightness > 0.65 || (lightness > 0.5 && hue < 100 && chroma > 0.08)
			? 'yellow'
			: hue < 100
				? 'brown'
				: 'olive';
	}
	if (hue < 180) {
		return 'green';
	}
	if (hue < 218) {
		return lightness > 0.62 ? 'turquoise' : 'teal';
	}
	if (hue < 282) {
		return lightness < 0.38 && chroma < 0.12 ? 'navy' : 'blue';
	}
	return hue >= 325 && lightness > 0.6 ? 'pink' : 'purple';
}
