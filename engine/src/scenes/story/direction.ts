import { itemAt, nth, rotated } from '../../lists';
import { seededRandom } from '../../random';
import type { ProductKind } from '../../script/types';
import { actionsFor, castFor, packFor, type Person, type StoryActions } from '../figure';
import type { Colourway, SkyName } from '../sets/palettes';
import type { WallDesign } from '../sets/wall';
import type { SceneInput } from '../types';
import { coldColourway, colourOrder, lamplit, readPalette } from './colours';
import { SUITED, type Treatment, type TreatmentName, TREATMENTS, type Typography } from './treatments';
import { type Mood, type World, WORLDS } from './worlds';

type AdInput = Pick<SceneInput, 'brief' | 'product' | 'script'>;

export type Plinth = 'column' | 'fluted';
export type Material = 'polished' | 'wood' | 'marble';

/** The choices that make one ad look like itself and no other. */
export interface Direction {
	person: Person;
	story: StoryActions;
	treatment: Treatment;
	typography: Typography;
	world: World;
	plinth: Plinth;
	cut: Treatment['cuts'][number];
	leaves: WallDesign['leaves'];
	/** Picks the order of the shots. */
	edit: number;
	/** From here on, each take chooses afresh. */
	seed: string;
	main: Colourway;
	second: Colourway;
	cold: Colourway;
	/** Pale walls with dark type, in place of deep ones with light type. */
	highKey: boolean;
	secondHighKey: boolean;
	material: Material;
	skies: SkyName[];
	backdrops: Treatment['backdrops'];
	surfaces: WallDesign['surface'][];
	windows: WallDesign['light'][];
	/** Shuffles the places and supports that the script leaves open. */
	turn: number;
	/** The product opens the ad on the left. */
	productLeft: boolean;
}

interface MoodBoard {
	surfaces: WallDesign['surface'][];
	plinths: Plinth[];
	materials: Material[];
	leaves: WallDesign['leaves'][];
	highKeyChance: number;
}

const MOODS: Record<Mood, MoodBoard> = {
	bold: {
		surfaces: ['plaster', 'plaster', 'fluted'],
		plinths: ['column'],
		materials: ['polished', 'wood'],
		leaves: [null],
		highKeyChance: 0.1,
	},
	elegant: {
		surfaces: ['drape', 'satin', 'plaster', 'fluted'],
		plinths: ['fluted', 'column'],
		materials: ['marble', 'polished'],
		leaves: ['palm', null],
		highKeyChance: 0.25,
	},
	gentle: {
		surfaces: ['plaster', 'drape', 'satin'],
		plinths: ['fluted', 'column'],
		materials: ['marble', 'wood'],
		leaves: ['twigs', 'palm'],
		highKeyChance: 0.6,
	},
	playful: {
		surfaces: ['plaster', 'plaster', 'fluted', 'satin'],
		plinths: ['column'],
		materials: ['wood', 'polished'],
		leaves: ['twigs', 'palm'],
		highKeyChance: 0.35,
	},
};

/** Who is cast when the brief names no audience. Any other kind of product is for anyone. */
const USUAL_BUYER: Partial<Record<ProductKind, 'woman'>> = { makeup: 'woman', hair: 'woman', jewellery: 'woman' };

/** Names of goods that give light, in a colour or warmly. "Light" alone is more often a weight or a shade. */
const COLOURED_LIGHT = /\b(?:led|light[- ]up|glow[- ]in[- ]the[- ]dark|(?:neon|strip)[- ]?lights?)\b/i;
const WARM_LIGHT = /\b(?:lamps?|lanterns?|(?:night|fairy|string|tea)[- ]?lights?)\b/i;
const AFTER_DARK = {
	warm: { treatments: ['cinema', 'sunlit'], skies: ['sunset', 'dusk'] },
	coloured: { treatments: ['neon'], skies: ['night', 'dusk'] },
} satisfies Record<string, { treatments: TreatmentName[]; skies: SkyName[] }>;
const DARK_PRODUCT = 0.36;
const PALE_PRODUCT = 0.68;

function lightGiven({ brief, script }: AdInput): keyof typeof AFTER_DARK | null {
	if (script.shelf === 'candles' || WARM_LIGHT.test(brief.productName)) {
		return 'warm';
	}
	return COLOURED_LIGHT.test(brief.productName) ? 'coloured' : null;
}

export function directAd(input: AdInput, take: number): Direction {
	const { brief, product, script } = input;
	const random = seededRandom('direction', brief.productName, brief.seed);
	const buyer = { ...script.buyer, gender: script.buyer.gender ?? USUAL_BUYER[script.kind] ?? null };
	const world = WORLDS[script.buyer.ritual];
	const mood = MOODS[world.mood];
	const light = lightGiven(input);
	const name = nth(light ? AFTER_DARK[light].treatments : SUITED[script.kind], Math.abs(brief.seed));
	const treatment: Treatment = TREATMENTS[name];
	const palette = readPalette(product);
	const order = colourOrder(palette, treatment.colours ?? world.colours, random);
	const colours = rotated(light === 'warm' ? lamplit(order) : order, take * 2);
	// Only a white edge, or its own light, parts a product from a ground of its own colour.
	const ownFirst = light !== null || treatment.trim !== 'shadow' || !palette.monochrome;
	const hours = light ? AFTER_DARK[light].skies : name === 'neon' ? AFTER_DARK.coloured.skies : world.skies;
	const suits = (sky: SkyName) => Number(itemAt(order, 0).skies.includes(sky));
	const skies = random.shuffle(hours).sort((a, b) => suits(b) - suits(a));
	const { lightness } = palette;
	const chance = lightness < DARK_PRODUCT ? 1 : lightness > PALE_PRODUCT ? 0 : mood.highKeyChance;
	const glow = light ? (light === 'warm' ? itemAt(lamplit(order), 0).lit : itemAt(order, 0).vivid) : undefined;
	const loud = treatment.pairings.filter(({ capitals }) => capitals && world.mood === 'bold');
	const edit = Math.floor(random.between(0, 12));
	// The pack tells a can from a bottle where the name does not.
	const known = `${brief.productName} ${product.packaging}`;
	return {
		story: actionsFor(script, known, seededRandom('actions', brief.productName, brief.seed)),
		person: {
			...castFor({ ...script, buyer }, known, seededRandom('person', brief.productName, brief.seed), {
				colour: glow ?? palette.main,
				glows: light !== null,
			}),
			pack: packFor(script, brief.productName, product),
		},
		treatment,
		typography: {
			...random.pick(loud.length > 0 ? loud : treatment.pairings),
			...treatment.type,
			align: random.pick(['left', 'center']),
		},
		world,
		plinth: random.pick(mood.plinths),
		cut: random.pick(treatment.cuts),
		leaves: random.pick(mood.leaves),
		edit,
		seed: `${random.next()} ${take}`,
		main: itemAt(colours, ownFirst ? 0 : 1),
		second: itemAt(colours, ownFirst ? 1 : 0),
		cold: coldColourway(edit + take),
		highKey: random.next() < chance && !light,
		secondHighKey: lightness <= PALE_PRODUCT && !light,
		material: name === 'neon' ? 'polished' : nth(random.shuffle(mood.materials), take),
		skies: rotated(skies, take),
		backdrops: rotated(random.shuffle(treatment.backdrops), take),
		surfaces: rotated(random.shuffle(mood.surfaces), take),
		windows: rotated(random.shuffle(['arch', 'panes', 'glow', 'disc', 'doorway', 'arcade'] as const), take),
		turn: Math.floor(random.between(0, 12)) + take,
		productLeft: random.next() < 0.5 === (take % 2 === 0),
	};
}
