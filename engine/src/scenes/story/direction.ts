import { oklch } from 'culori';
import { itemAt } from '../../lists';
import type { ProductReading } from '../../product/types';
import { seededRandom } from '../../random';
import type { ProductKind } from '../../script/types';
import { castFor, type Person } from '../figure';
import { mix } from '../paint/colour';
import { COLD_LIGHTS, type Colourway, COLOURWAYS, CREAM, type SkyName } from '../sets/palettes';
import type { WallDesign, WallTones } from '../sets/wall';
import type { Face } from '../type';
import type { SceneInput } from '../types';
import { type Mood, type World, WORLDS } from './worlds';

export type AdInput = Pick<SceneInput, 'brief' | 'product' | 'script'>;

export interface Typography {
	lead: Face;
	punch: Face;
	capitals: boolean;
	tracking: number;
	align: 'left' | 'center';
	entrance: 'drop' | 'pop' | 'stretch';
}

export type Plinth = 'column' | 'fluted';
export type Material = 'polished' | 'wood' | 'marble' | 'tiles';
/** How the ad opens and closes. */
export type Opening = 'shadow' | 'procession' | 'spotlight' | 'window' | 'world';
export type Cut = 'punch' | 'whip' | 'flare';

/** The choices that make one ad look like itself and no other. */
export interface Direction {
	person: Person;
	typography: Typography;
	world: World;
	plinth: Plinth;
	material: Material;
	/** The colour of the caption's word being said, and of a trigger's cue. */
	marker: string;
	cut: Cut;
	/** From here on, each take chooses afresh. */
	seed: string;
	main: Colourway;
	second: Colourway;
	/** Pale walls with dark type, in place of deep ones with light type. */
	highKey: boolean;
	secondHighKey: boolean;
	cold: WallTones;
	skies: SkyName[];
	surfaces: WallDesign['surface'][];
	windows: WallDesign['light'][];
	leaves: WallDesign['leaves'];
	opening: Opening;
	/** Each ad has one of these, so that ads do not all share the same furniture. */
	dressing: 'counter' | 'podium' | 'fern';
	/** Shuffles the places and actions that the script leaves open. */
	turn: number;
	/** The product opens the ad on the left. */
	productLeft: boolean;
}

type Pairing = Pick<Typography, 'lead' | 'punch' | 'capitals' | 'tracking'>;
const PAIRINGS = {
	poster: { lead: 'italic', punch: 'condensed', capitals: true, tracking: 0 },
	athletic: { lead: 'plain', punch: 'wide', capitals: true, tracking: -0.035 },
	magazine: { lead: 'italic', punch: 'editorial', capitals: false, tracking: -0.02 },
	boutique: { lead: 'plain', punch: 'editorialItalic', capitals: false, tracking: -0.015 },
	friendly: { lead: 'hand', punch: 'grotesque', capitals: false, tracking: -0.035 },
	modern: { lead: 'italic', punch: 'grotesque', capitals: true, tracking: -0.03 },
	notebook: { lead: 'hand', punch: 'condensed', capitals: true, tracking: 0.01 },
} satisfies Record<string, Pairing>;

interface MoodBoard {
	pairings: (keyof typeof PAIRINGS)[];
	surfaces: WallDesign['surface'][];
	plinths: Plinth[];
	materials: Material[];
	markers: string[];
	leaves: WallDesign['leaves'][];
	highKeyChance: number;
}

const MOODS: Record<Mood, MoodBoard> = {
	bold: {
		pairings: ['poster', 'athletic', 'modern'],
		surfaces: ['plaster', 'plaster', 'fluted'],
		plinths: ['column'],
		materials: ['polished', 'wood'],
		markers: ['#ffe14d', '#d8ff4a'],
		leaves: [null],
		highKeyChance: 0.1,
	},
	elegant: {
		pairings: ['magazine', 'boutique', 'poster'],
		surfaces: ['drape', 'satin', 'plaster', 'fluted'],
		plinths: ['fluted', 'column'],
		materials: ['marble', 'polished'],
		markers: ['#ffd470'],
		leaves: ['palm', null],
		highKeyChance: 0.25,
	},
	gentle: {
		pairings: ['magazine', 'boutique'],
		surfaces: ['plaster', 'drape', 'satin'],
		plinths: ['fluted', 'column'],
		materials: ['marble', 'wood', 'tiles'],
		markers: ['#ffd470', '#ffdf80'],
		leaves: ['twigs', 'palm'],
		highKeyChance: 0.6,
	},
	playful: {
		pairings: ['friendly', 'poster', 'modern', 'notebook'],
		surfaces: ['plaster', 'plaster', 'fluted', 'satin'],
		plinths: ['column'],
		materials: ['wood', 'tiles', 'polished'],
		markers: ['#ffe14d', '#ffd23f'],
		leaves: ['twigs', 'palm'],
		highKeyChance: 0.35,
	},
};

/** Who is cast when the brief names no audience. Any other kind of product is for anyone. */
const USUAL_BUYER: Partial<Record<ProductKind, 'woman'>> = { makeup: 'woman', hair: 'woman', jewellery: 'woman' };

const OPENINGS: readonly Opening[] = ['shadow', 'procession', 'spotlight', 'window', 'world'];
/** Names of goods that give light. "Light" alone is more often a weight or a shade. */
const GIVES_LIGHT =
	/\b(?:led|lamps?|lanterns?|light[- ]up|glow[- ]in[- ]the[- ]dark|(?:night|fairy|string|neon|strip|tea)[- ]?lights?)\b/i;
const AFTER_DARK: readonly SkyName[] = ['sunset', 'dusk'];
const FLAME_HUE = 40;
const STRONG_CHROMA = 0.075;
const DARK_PRODUCT = 0.36;
const PALE_PRODUCT = 0.68;

/** The list, starting `steps` items further on. */
export function rotated<Item>(items: readonly Item[], steps: number): Item[] {
	return items.map((_, position) => itemAt(items, (position + steps) % items.length));
}

function hueGap(a: number, b: number): number {
	return Math.abs(((a - b + 540) % 360) - 180);
}

function readPalette({ palette }: ProductReading): { hues: number[]; lightness: number } {
	const colours = palette.flatMap(({ hex, share }) => {
		const colour = oklch(hex);
		return colour ? { ...colour, share } : [];
	});
	const total = colours.reduce((sum, colour) => sum + colour.share, 0);
	return {
		hues: colours
			.filter(colour => colour.c >= STRONG_CHROMA && colour.share >= 0.05)
			.sort((a, b) => b.c * b.share - a.c * a.share)
			.map(colour => colour.h ?? 0),
		lightness: total ? colours.reduce((sum, colour) => sum + colour.l * colour.share, 0) / total : 0.6,
	};
}

function nearestColourway(hue: number): Colourway {
	return Object.values(COLOURWAYS).reduce((a, b) => (hueGap(a.hue, hue) <= hueGap(b.hue, hue) ? a : b));
}

/** The colourways in the order that takes use them, each far in hue from the two before it. */
function colourOrder(favourites: Colourway[]): Colourway[] {
	const left = [...new Set([...favourites, ...Object.values(COLOURWAYS)])];
	const order = left.splice(0, 1);
	while (left.length > 0) {
		const distinct = left.findIndex(next => order.slice(-2).every(last => hueGap(last.hue, next.hue) >= 45));
		order.push(...left.splice(Math.max(0, distinct), 1));
	}
	return order;
}

function isWarm({ hue }: Colourway): boolean {
	return hueGap(hue, FLAME_HUE) < 80;
}

/** The colourway after dark, by a warm flame or bulb. */
function lamplit(colourway: Colourway): Colourway {
	const { shade, deep, vivid, lit } = colourway;
	return {
		...colourway,
		shade: mix(shade, '#0c0402', 0.6),
		deep: mix(deep, '#220c05', 0.68),
		vivid: mix(vivid, '#c85a10', 0.8),
		pale: '#ffc47c',
		lit: mix(lit, '#ffa53c', 0.8),
		paleOnly: false,
	};
}

export function wallTones(colourway: Colourway, highKey: boolean, soft: boolean): WallTones {
	const { shade, deep, vivid, pale, lit, accent, paleOnly } = colourway;
	if (highKey || paleOnly) {
		const inks = { text: shade, accent: mix(deep, shade, 0.45), ground: pale };
		return {
			dark: deep,
			wall: mix(pale, vivid, soft ? 0.2 : 0.3),
			lit: mix(lit, '#ffffff', soft ? 0.3 : 0.55),
			inks,
		};
	}
	const inks = { text: CREAM, accent, ground: mix(deep, shade, 0.25) };
	return { dark: shade, wall: deep, lit: soft ? mix(vivid, pale, 0.12) : mix(lit, vivid, 0.1), inks };
}

export function directAd({ brief, product, script }: AdInput, take: number): Direction {
	const random = seededRandom('direction', brief.productName, brief.seed);
	const buyer = { ...script.buyer, gender: script.buyer.gender ?? USUAL_BUYER[script.kind] ?? null };
	const world = WORLDS[script.buyer.ritual];
	const mood = MOODS[world.mood];
	const { hues, lightness } = readPalette(product);
	const [ownHue] = hues;
	const opposite = hues.slice(0, 1).map(hue => nearestColourway(hue + random.pick([140, 180, 220])));
	// The ad opens on a colour that the product stands out from, and comes to the product's own colour second.
	const contrasting = random
		.shuffle([...opposite, ...hues.slice(1, 2).map(nearestColourway), ...world.colours.map(name => COLOURWAYS[name])])
		.filter(({ hue }) => ownHue === undefined || hueGap(hue, ownHue) >= 50);
	const order = colourOrder(contrasting.toSpliced(1, 0, ...hues.slice(0, 1).map(nearestColourway)));
	const glows = script.shelf === 'candles' || GIVES_LIGHT.test(brief.productName);
	const colours = rotated(glows ? order.filter(isWarm).map(lamplit) : order, take * 2);
	const suits = (sky: SkyName) => Number(itemAt(order, 1).skies.includes(sky));
	const skies = random.shuffle(glows ? AFTER_DARK : world.skies).sort((a, b) => suits(b) - suits(a));
	const chance = lightness < DARK_PRODUCT ? 1 : lightness > PALE_PRODUCT ? 0 : mood.highKeyChance;
	const { shade, deep, lit } = itemAt(rotated(random.shuffle(COLD_LIGHTS), take), 0);
	return {
		person: castFor({ ...script, buyer }, brief.productName, seededRandom('person', brief.productName, brief.seed)),
		typography: {
			...PAIRINGS[random.pick(mood.pairings)],
			align: random.pick(['left', 'left', 'center']),
			entrance: random.pick(['drop', 'pop', 'stretch']),
		},
		world,
		plinth: random.pick(mood.plinths),
		material: itemAt(rotated(random.shuffle(mood.materials), take), 0),
		cut: random.pick(['punch', 'whip', 'flare']),
		seed: `${random.next()} ${take}`,
		main: itemAt(colours, 0),
		second: itemAt(colours, 1),
		highKey: random.next() < chance && !glows,
		secondHighKey: lightness <= PALE_PRODUCT && (hues.length > 0 || random.next() < 0.5) && !glows,
		cold: { dark: shade, wall: deep, lit, inks: { text: CREAM, accent: mix(lit, '#ffffff', 0.5), ground: deep } },
		skies: rotated(skies, take),
		surfaces: rotated(random.shuffle(mood.surfaces), take),
		windows: rotated(random.shuffle(['arch', 'panes', 'disc', 'doorway', 'arcade'] as const), take),
		leaves: random.pick(mood.leaves),
		marker: random.pick(mood.markers),
		// Seeds that follow one another, like takes, never share an opening.
		opening: itemAt(rotated(seededRandom(brief.productName).shuffle(OPENINGS), Math.abs(brief.seed) + take), 0),
		turn: Math.floor(random.between(0, 12)) + take,
		dressing: itemAt(rotated(random.shuffle(['counter', 'podium', 'fern'] as const), take), 0),
		productLeft: random.next() < 0.5 === (take % 2 === 0),
	};
}
