import { oklch } from 'culori';
import { itemAt, rotated } from '../../lists';
import type { ProductReading } from '../../product/types';
import { mix } from '../paint/colour';
import { type Colourway, COLOURWAYS } from '../sets/palettes';
import { PAIRS } from './pairs';
import type { TreatmentName } from './treatments';

const STRONG_CHROMA = 0.06;
/** Nearer than this, a product and its ground are one colour. */
const SAME_HUE = 40;
/** This far from the last take's colour, a new take's is plainly another. */
const FRESH_HUE = 70;

export interface Palette {
	/** The hues of the product's strong colours, the strongest first. */
	hues: number[];
	lightness: number;
	/** A good part of the product is in the first of them, or most of it is. */
	dominant: boolean;
	monochrome: boolean;
	/** The colour that it is known by, as #rrggbb. */
	main?: string;
}

export interface ColourPair {
	main: Colourway;
	second: Colourway;
}

function hueGap(a: number, b: number): number {
	return Math.abs(((a - b + 540) % 360) - 180);
}

export function nearestColourway(hue: number): Colourway {
	return Object.values(COLOURWAYS).reduce((a, b) => (hueGap(a.hue, hue) <= hueGap(b.hue, hue) ? a : b));
}

export function readPalette({ palette }: ProductReading): Palette {
	const colours = palette.flatMap(({ hex, share }) => {
		const colour = oklch(hex);
		return colour ? { ...colour, hex, share } : [];
	});
	const total = colours.reduce((sum, colour) => sum + colour.share, 0);
	const strong = colours
		.filter(colour => colour.c >= STRONG_CHROMA && colour.share >= 0.05)
		.sort((a, b) => b.c * b.share - a.c * a.share);
	const shareOfFirst = strong
		.filter(({ h = 0 }) => hueGap(h, strong[0]?.h ?? 0) < SAME_HUE)
		.reduce((sum, { share }) => sum + share, 0);
	return {
		hues: strong.map(({ h = 0 }) => h),
		dominant: shareOfFirst >= 0.25,
		monochrome: shareOfFirst >= 0.45,
		main: (shareOfFirst >= 0.15 ? strong[0] : colours[0])?.hex,
		lightness: total ? colours.reduce((sum, colour) => sum + colour.l * colour.share, 0) / total : 0.6,
	};
}

/** How badly a pair would lose the product: most by opening in its colour, and less by going on to its only one. */
function hiding({ main, second }: ColourPair, { hues: [own], dominant, monochrome }: Palette): number {
	const isNear = ({ hue }: Colourway, gap: number) => own !== undefined && hueGap(hue, own) < gap;
	return 2 * Number(dominant && isNear(main, SAME_HUE * 1.6)) + Number(monochrome && isNear(second, SAME_HUE));
}

/**
 * The pairs in the order that takes use them. Those that set the product off come first, one that answers a colour of
 * its own jumps the queue by one, and each is far from the one before.
 */
export function pairOrder(treatment: TreatmentName, palette: Palette, seed: number): ColourPair[] {
	const left = rotated(PAIRS[treatment], seed)
		.map(([main, second]) => ({ main: COLOURWAYS[main], second: COLOURWAYS[second] }))
		.map((pair, position) => {
			const answers = ({ hue }: Colourway) => palette.hues.some(own => hueGap(hue, own) < SAME_HUE / 2);
			const place = position - (answers(pair.main) || answers(pair.second) ? 1.5 : 0);
			return { ...pair, place: place + hiding(pair, palette) * PAIRS[treatment].length * 2 };
		})
		.sort((a, b) => a.place - b.place);
	const order = left.splice(0, 1);
	while (left.length > 0) {
		const last = itemAt(order, -1);
		const change = ({ main, second }: ColourPair) =>
			Math.min(hueGap(last.main.hue, main.hue), hueGap(last.second.hue, second.hue), FRESH_HUE);
		const next = left.reduce((best, pair) => (change(pair) > change(best) ? pair : best));
		order.push(...left.splice(left.indexOf(next), 1));
	}
	return order;
}

/** A colourway after dark, by a flame or a bulb. */
export function lamplit(colourway: Colourway): Colourway {
	const { shade, deep, vivid } = colourway;
	return { ...colourway, deep: mix(deep, shade, 0.35), vivid: mix(vivid, deep, 0.3), lit: '#ffc47c' };
}
