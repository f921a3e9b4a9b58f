import { oklch } from 'culori';
import { itemAt, nth } from '../../lists';
import type { ProductReading } from '../../product/types';
import type { Random } from '../../random';
import { mix } from '../paint/colour';
import { DRAB_NAMES, drabColourway, type DrabName } from '../sets';
import { type Colourway, type ColourwayName, COLOURWAYS } from '../sets/palettes';

const FLAME_HUE = 40;
const LEAF_HUE = 140;
const STRONG_CHROMA = 0.06;
const DISTINCT_HUE = 50;

interface Palette {
	/** The product's strong colours, the strongest first. */
	colourways: Colourway[];
	lightness: number;
	/** Much of the product is in the first of them. */
	monochrome: boolean;
	/** The colour that it is known by, as #rrggbb. */
	main?: string;
}

function hueGap(a: number, b: number): number {
	return Math.abs(((a - b + 540) % 360) - 180);
}

export function isGreen({ hue }: Colourway): boolean {
	return hueGap(hue, LEAF_HUE) < 40;
}

export function isWarm({ hue }: Colourway): boolean {
	return hueGap(hue, FLAME_HUE) < 50;
}

function nearestColourway(hue: number): Colourway {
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
		.filter(({ h = 0 }) => hueGap(h, strong[0]?.h ?? 0) < DISTINCT_HUE)
		.reduce((sum, { share }) => sum + share, 0);
	return {
		colourways: strong.map(colour => nearestColourway(colour.h ?? 0)),
		monochrome: shareOfFirst >= 0.3,
		main: (shareOfFirst >= 0.15 ? strong[0] : colours[0])?.hex,
		lightness: total ? colours.reduce((sum, colour) => sum + colour.l * colour.share, 0) / total : 0.6,
	};
}

/** The colourways in the order that takes use them: the product's own, then those named, warm and cool in turn. */
export function colourOrder({ colourways }: Palette, names: readonly ColourwayName[], random: Random): Colourway[] {
	const usual = random.shuffle(names).map(name => COLOURWAYS[name]);
	const left = [...new Set([...colourways, ...usual, ...Object.values(COLOURWAYS)])];
	const order = left.splice(0, 1);
	while (left.length > 0) {
		const isDistinct = (next: Colourway) => order.slice(-2).every(last => hueGap(last.hue, next.hue) >= DISTINCT_HUE);
		const answers = (next: Colourway) => colourways.includes(next) || isWarm(next) !== isWarm(itemAt(order, -1));
		const next = left.find(each => isDistinct(each) && answers(each)) ?? left.find(isDistinct) ?? itemAt(left, 0);
		order.push(...left.splice(left.indexOf(next), 1));
	}
	return order;
}

/** The warm colourways, after dark, by a flame or a bulb. Each is followed by the blue of the night outside. */
export function lamplit(order: Colourway[]): Colourway[] {
	const { cobalt } = COLOURWAYS;
	const night = {
		...cobalt,
		deep: mix(cobalt.deep, cobalt.shade, 0.65),
		vivid: mix(cobalt.vivid, cobalt.shade, 0.45),
		lit: '#ffc47c',
	};
	return order
		.filter(({ hue }) => hueGap(hue, FLAME_HUE) < 80)
		.map(colourway => ({
			...colourway,
			shade: mix(colourway.shade, '#0c0402', 0.6),
			deep: mix(colourway.deep, '#220c05', 0.68),
			vivid: mix(colourway.vivid, '#c85a10', 0.8),
			pale: '#ffc47c',
			lit: mix(colourway.lit, '#ffa53c', 0.8),
			paleOnly: false,
		}))
		.flatMap(warm => [warm, night]);
}

/** One of the drab looks that could not be taken for the ad's own colours. */
export function drabAgainst(colourways: Colourway[], position: number): DrabName {
	const distinct = DRAB_NAMES.filter(name => {
		const { c = 0, h = 0 } = oklch(drabColourway(name).vivid) ?? {};
		return c < STRONG_CHROMA || colourways.every(({ hue }) => hueGap(hue, h) >= DISTINCT_HUE);
	});
	return nth(distinct, position);
}
