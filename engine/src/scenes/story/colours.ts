import { oklch } from 'culori';
import type { ProductReading } from '../../product/types';
import type { Random } from '../../random';
import { mix } from '../paint/colour';
import { type Colourway, type ColourwayName, COLOURWAYS } from '../sets/palettes';

const LEAF_HUE = 140;
const STRONG_CHROMA = 0.06;
/** Nearer than this, a product and its ground are one colour. */
const SAME_HUE = 40;
/** In Oklab lightness. */
export const DARK_PRODUCT = 0.42;
export const PALE_PRODUCT = 0.68;

/** Colours that go together. An ad opens in the first, and its buyer arrives in the second. */
// prettier-ignore
const PAIRS: (readonly [ColourwayName, ColourwayName])[] = [
	['cobalt', 'tangerine'], ['cobalt', 'rose'], ['cobalt', 'marigold'], ['emerald', 'blush'], ['emerald', 'marigold'],
	['teal', 'blush'], ['teal', 'terracotta'], ['navy', 'marigold'], ['navy', 'blush'], ['azure', 'crimson'],
	['violet', 'tangerine'], ['violet', 'rose'], ['plum', 'blush'], ['plum', 'marigold'], ['crimson', 'navy'],
	['crimson', 'marigold'], ['wine', 'rose'], ['wine', 'emerald'], ['tangerine', 'cobalt'], ['terracotta', 'sage'],
	['rose', 'cobalt'], ['sage', 'terracotta'], ['blush', 'emerald'], ['marigold', 'violet'],
	['navy', 'teal'], ['cobalt', 'emerald'], ['teal', 'violet'], ['violet', 'azure'],
];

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

export function isGreen({ hue }: Colourway): boolean {
	return hueGap(hue, LEAF_HUE) < 40;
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

/** The pair would lose the product: it opens in the product's own colour, or is the only colour that the product has. */
function hides({ main, second }: ColourPair, { hues: [own], dominant, monochrome, lightness }: Palette): boolean {
	const isNear = ({ hue }: Colourway, gap: number) => own !== undefined && hueGap(hue, own) < gap;
	const washesOut = lightness > PALE_PRODUCT && Boolean(main.paleOnly);
	return (dominant && isNear(main, SAME_HUE * 1.6)) || (monochrome && isNear(second, SAME_HUE)) || washesOut;
}

/**
 * The pairs in the order that takes use them. Those that set the product off, answer one of its own colours or hold
 * one that is `liked` come sooner, and no two running are alike.
 */
export function pairOrder(
	palette: Palette,
	liked: readonly ColourwayName[],
	deepOnly: boolean,
	random: Random,
): ColourPair[] {
	const left = PAIRS.map(names => {
		const pair = { main: COLOURWAYS[names[0]], second: COLOURWAYS[names[1]] };
		const both = [pair.main, pair.second];
		const echoes = both.some(({ hue }) => palette.hues.some(own => hueGap(hue, own) < SAME_HUE / 2));
		const worth = Number(echoes) * 0.45 + Number(names.some(name => liked.includes(name))) * 0.3 + random.next();
		const isUnfit = hides(pair, palette) || (deepOnly && both.some(({ paleOnly }) => paleOnly));
		return { ...pair, worth: worth - Number(isUnfit) * 10 };
	}).sort((a, b) => b.worth - a.worth);
	const order: ColourPair[] = [];
	const isFresh = ({ main, second }: ColourPair) =>
		order.slice(-1).every(last => hueGap(last.main.hue, main.hue) > 60 && hueGap(last.second.hue, second.hue) > 60);
	for (let next = left.findIndex(isFresh); next >= 0; next = left.findIndex(isFresh)) {
		order.push(...left.splice(next, 1));
	}
	return order;
}

/** A colourway after dark, by a flame or a bulb. */
export function lamplit(colourway: Colourway): Colourway {
	const { shade, deep, vivid } = colourway;
	return { ...colourway, deep: mix(deep, shade, 0.35), vivid: mix(vivid, deep, 0.3), lit: '#ffc47c', paleOnly: false };
}
