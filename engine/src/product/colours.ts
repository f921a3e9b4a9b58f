import { itemAt } from '../lists';
import { oklchOf, type Rgb } from './picture';
import type { ProductReading } from './types';

const MIN_PALETTE_SHARE = 0.02;
const MIN_COLORWAY_SHARE = 0.07;

interface Swatch {
	word: string;
	lightness: number;
	chroma: number;
	hue: number;
}

/** The product's colours from a sample of its pixels: each swatch is the typical pixel of one colour word. */
export function readColours(pixels: Rgb[]): Pick<ProductReading, 'colorway' | 'palette'> {
	const groups = new Map<string, (Swatch & { hex: string })[]>();
	for (const pixel of pixels) {
		const { lightness, chroma, hue } = oklchOf(pixel);
		const word = colourWord(lightness, chroma, hue);
		const group = groups.get(word) ?? [];
		group.push({ hex: `#${Buffer.from(pixel).toString('hex')}`, word, lightness, chroma, hue });
		groups.set(word, group);
	}
	const swatches = [...groups.values()]
		.map(group => {
			const byLightness = group.sort((a, b) => a.lightness - b.lightness);
			const lit = byLightness.slice(Math.floor(group.length * 0.5), Math.ceil(group.length * 0.7));
			const typical = itemAt(
				lit.sort((a, b) => a.chroma - b.chroma),
				Math.floor(lit.length / 2),
			);
			return { ...typical, share: Number((group.length / pixels.length).toFixed(3)) };
		})
		.sort((a, b) => b.share - a.share);
	const large = swatches.filter(({ share }) => share >= MIN_COLORWAY_SHARE);
	const own = large.filter((swatch, rank) => !large.slice(0, rank).some(larger => isLightOn(larger, swatch)));
	return {
		colorway: own.slice(0, 4).map(({ word }) => word),
		palette: swatches.filter(({ share }) => share >= MIN_PALETTE_SHARE).map(({ hex, share }) => ({ hex, share })),
	};
}

/** Whether `other` could be only shade, gloss or tinted light on `paint`. */
function isLightOn(paint: Swatch, other: Swatch): boolean {
	if (Math.abs(paint.lightness - other.lightness) > 0.33 || other.word === 'black') {
		return false;
	}
	if (['white', 'grey', 'black'].includes(paint.word)) {
		return other.word === 'white' ? other.lightness < 0.85 : other.chroma < (paint.word === 'black' ? 0.025 : 0.045);
	}
	// More or less light leaves a paint its hue, and its chroma in step with its lightness.
	const hueGap = Math.abs(((paint.hue - other.hue + 540) % 360) - 180);
	const saturation = other.chroma / other.lightness / (paint.chroma / paint.lightness);
	return hueGap < 21 && saturation > 0.55 && saturation < 1.8;
}

/** In OKLCH. White reaches well into grey, since a white pack is mostly in shade. */
function colourWord(lightness: number, chroma: number, hue: number): string {
	const isWarm = hue >= 40 && hue < 115;
	if (lightness < 0.2 || (lightness < 0.36 && chroma < 0.03)) {
		return 'black';
	}
	// Shade in daylight is lit by the sky, which leaves a dull blue on anything colourless.
	const isSkylit = hue >= 218 && hue < 295 && chroma < 0.05 && lightness > 0.42 && lightness < 0.8;
	if (chroma < 0.025 || isSkylit) {
		return lightness > 0.77 ? 'white' : 'grey';
	}
	if (isWarm && chroma < 0.08 && lightness > 0.55) {
		return lightness > 0.82 ? 'cream' : 'beige';
	}
	if (hue < 40 || hue >= 345) {
		if (hue >= 28 && hue < 40 && chroma < 0.11 && lightness <= 0.7) {
			return 'brown';
		}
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
