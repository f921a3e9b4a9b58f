import { itemAt, nth, rotated } from '../../lists';
import { seededRandom } from '../../random';
import type { Hour } from '../../script/depiction';
import type { ProductKind } from '../../script/types';
import { actionsFor, castFor, packFor, type Person, type StoryActions } from '../figure';
import type { DrabName } from '../sets';
import { type Colourway, SKIES_AT, type SkyName } from '../sets/palettes';
import type { WallDesign } from '../sets/wall';
import type { SceneInput } from '../types';
import { colourOrder, drabAgainst, lamplit, readPalette } from './colours';
import { type Opening, SUITED, type Treatment, type TreatmentName, TREATMENTS, type Typography } from './treatments';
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
	opening: Opening;
	/** The product is for the body, so TikTok would take the old life set against it, or against the new, for its effect. */
	isBodily: boolean;
	/** Picks which shots are close. */
	edit: number;
	/** From here on, each take chooses afresh. */
	seed: string;
	main: Colourway;
	second: Colourway;
	/** The product's own colour, if it would be lost against it. */
	own: Colourway | null;
	/** The product gives light, and is seen after dark. */
	glows: boolean;
	drab: DrabName;
	/** Pale walls with dark type, in place of deep ones with light type. */
	highKey: boolean;
	secondHighKey: boolean;
	material: Material;
	skies: Record<Hour, SkyName>;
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
const LIT_TREATMENTS = { warm: ['cinema', 'sunlit'], coloured: ['neon'] } satisfies Record<string, TreatmentName[]>;
/** The hour at which a product that gives light is seen, for each that a script may name. */
const AFTER_DARK: Record<Hour, Hour> = {
	dawn: 'dusk',
	morning: 'dusk',
	day: 'sunset',
	sunset: 'sunset',
	dusk: 'dusk',
	night: 'night',
};
const BODILY: ProductKind[] = ['skincare', 'makeup', 'hair', 'fragrance', 'supplements', 'fitness'];
const DARK_PRODUCT = 0.36;
const PALE_PRODUCT = 0.68;

function lightGiven({ brief, script }: AdInput): keyof typeof LIT_TREATMENTS | null {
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
	const name = nth(light ? LIT_TREATMENTS[light] : SUITED[script.kind], Math.abs(brief.seed));
	const treatment: Treatment = TREATMENTS[name];
	const palette = readPalette(product);
	const order = colourOrder(palette, treatment.colours ?? world.colours, random);
	const colours = rotated(light === 'warm' ? lamplit(order) : order, take * 2);
	// Only its own light parts a product from a ground of its own colour.
	const ownFirst = light !== null || !palette.monochrome;
	const suits = (sky: SkyName) => Number(itemAt(order, 0).skies.includes(sky));
	const skyAt = (hour: Hour) =>
		nth(
			SKIES_AT[light ? AFTER_DARK[hour] : hour].toSorted((a, b) => suits(b) - suits(a)),
			take,
		);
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
		opening: nth(treatment.openings, Math.abs(brief.seed)),
		isBodily: BODILY.includes(script.kind) || script.notices.some(({ code }) => code === 'restricted_product'),
		edit,
		seed: `${random.next()} ${take}`,
		main: itemAt(colours, ownFirst ? 0 : 1),
		second: itemAt(colours, ownFirst ? 1 : 0),
		own: ownFirst ? null : itemAt(order, 0),
		glows: light !== null,
		drab: drabAgainst(colours.slice(0, 2), Math.abs(brief.seed) + take),
		highKey: random.next() < chance && !light,
		secondHighKey: lightness <= PALE_PRODUCT && !light,
		material: treatment.material ?? nth(random.shuffle(mood.materials), take),
		skies: {
			dawn: skyAt('dawn'),
			morning: skyAt('morning'),
			day: skyAt('day'),
			sunset: skyAt('sunset'),
			dusk: skyAt('dusk'),
			night: skyAt('night'),
		},
		backdrops: rotated(random.shuffle(treatment.backdrops), take),
		surfaces: rotated(random.shuffle(mood.surfaces), take),
		windows: rotated(random.shuffle(['arch', 'panes', 'glow', 'disc', 'doorway', 'arcade'] as const), take),
		turn: Math.floor(random.between(0, 12)) + take,
		productLeft: random.next() < 0.5 === (take % 2 === 0),
	};
}
