import { lerp } from '../../geometry';
import { itemAt } from '../../lists';
import { smoothStep } from '../paint/brush';
import { blend, type Channels, channelsOf, colourOf, mix } from '../paint/colour';
import { isLightGround } from '../paint/finish';
import type { Colourway } from './palettes';
import { greyOf, regraded } from './regrade';
import type { StageSet } from './types';

// The film stocks that put an ad's own colours into its places, so that they belong with its backdrops.

interface Stock {
	/** From dark to light. */
	tones(main: Colourway, partner: Colourway): string[];
	/** How far a room goes over to those tones, from 0 to 1. */
	indoors: number;
	/** A sky has colour of its own, and tells the hour by it. */
	outdoors: number;
	/** Below 1, the lighter tones are brighter still. */
	gamma: number;
}

const STOCKS = {
	glow: {
		tones: ({ shade, deep, vivid, lit }) => [shade, deep, vivid, mix(lit, '#ffd890', 0.6)],
		indoors: 0.52,
		outdoors: 0.2,
		gamma: 0.9,
	},
	tungsten: {
		tones: ({ shade, deep, vivid }) => [shade, deep, mix(vivid, '#f09a40', 0.45), '#ffd896'],
		indoors: 0.5,
		outdoors: 0.15,
		gamma: 0.95,
	},
	matte: { tones: ({ shade, deep, pale }) => [shade, deep, pale, '#fff4e4'], indoors: 0.7, outdoors: 0.4, gamma: 0.85 },
	candy: {
		tones: ({ deep, vivid, pale }, partner) => [deep, vivid, pale, partner.lit],
		indoors: 0.75,
		outdoors: 0.45,
		gamma: 0.75,
	},
	hard: { tones: ({ deep, vivid }) => ['#08080a', deep, vivid, '#f2f0ea'], indoors: 0.88, outdoors: 0.65, gamma: 0.95 },
	electric: {
		tones: ({ vivid, pale }, partner) => [partner.shade, partner.deep, vivid, pale],
		indoors: 0.85,
		outdoors: 0.45,
		gamma: 0.95,
	},
	faded: { tones: ({ deep, pale }) => [deep, pale, '#fff0cc'], indoors: 0.35, outdoors: 0.15, gamma: 0.8 },
	rinsed: {
		tones: ({ shade, deep, vivid, pale }) => [shade, deep, vivid, pale],
		indoors: 0.6,
		outdoors: 0.25,
		gamma: 0.82,
	},
} satisfies Record<string, Stock>;
export type StockName = keyof typeof STOCKS;

const PALE_SHARE = 0.6;

export interface Grade {
	stock: StockName;
	partner: Colourway;
}

/** The colour between two of the tones that is as bright as a grey. */
function toneAsBright(tones: Channels[], grey: number): Channels {
	const upper = Math.max(
		1,
		tones.findIndex(tone => greyOf(...tone) >= grey),
	);
	const [from, to] = [itemAt(tones, upper - 1), itemAt(tones, upper)];
	return blend(from, to, (grey - greyOf(...from)) / Math.max(1, greyOf(...to) - greyOf(...from)));
}

export function onStock(
	set: StageSet,
	{ stock, partner }: Grade,
	main: Colourway,
	where: 'indoors' | 'outdoors',
): StageSet {
	const { tones: tonesOf, gamma: lift, [where]: usual } = STOCKS[stock];
	// A pale room would wash out.
	const isPale = where === 'indoors' && isLightGround(set.inks);
	const [strength, gamma] = isPale ? [usual * PALE_SHARE, 1] : [usual, lift];
	const colours = ['#000000', ...tonesOf(main, partner), '#ffffff'];
	const tones = colours.map(channelsOf).toSorted((a, b) => greyOf(...a) - greyOf(...b));
	function toneOf(grey: number): Channels {
		// The dark tones lie behind the type, so they stay as they are.
		const lifted = lerp(grey, 255 * (grey / 255) ** gamma, smoothStep(95, 175, grey));
		return blend([lifted, lifted, lifted], toneAsBright(tones, lifted), strength);
	}
	const graded = (colour: string) =>
		mix(colour, colourOf(toneAsBright(tones, greyOf(...channelsOf(colour)))), strength);
	const map = { name: [stock, where, colours].join(), toneOf, kept: 1 - strength };
	const { dark, mid, light } = set.lighting;
	return {
		...set,
		...regraded(set, map, { ...set.inks, ground: graded(set.inks.ground) }),
		lighting: { dark: graded(dark), mid: graded(mid), light },
	};
}
