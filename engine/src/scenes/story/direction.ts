import { nth, rotated } from '../../lists';
import { seededRandom } from '../../random';
import type { Hour } from '../../script/depiction';
import type { ProductKind } from '../../script/types';
import { actionsFor, castFor, packFor, type Person, type StoryActions } from '../figure';
import type { BackdropName } from '../sets';
import { type Colourway, DRABS, SKIES_AT, type SkyName } from '../sets/palettes';
import type { SceneInput } from '../types';
import { type ColourPair, lamplit, nearestColourway, pairOrder, readPalette } from './colours';
import { nozzleOf, type Side } from './tools';
import { SUITED, type Treatment, type TreatmentName, TREATMENTS, type Typography, type View } from './treatments';
import { type World, WORLDS } from './worlds';

type AdInput = Pick<SceneInput, 'brief' | 'product' | 'script'>;

/** The choices that make one ad look like itself and no other. */
export interface Direction {
	person: Person;
	story: StoryActions;
	manner: TreatmentName;
	treatment: Treatment;
	typography: Typography;
	world: World;
	cut: Treatment['cuts'][number];
	opening: View;
	/** The product is for the body, so TikTok would take the old life set against it for its effect. */
	isBodily: boolean;
	/** It is a tool for the hair or the skin, which would seem to be in use if it were near a head. */
	isGroomer: boolean;
	/** The side to which such a tool points. */
	nozzle: Side | null;
	/** Picks the order of the views. */
	edit: number;
	/** From here on, each take chooses afresh. */
	seed: string;
	colours: ColourPair;
	/** The product would be lost on a deep wall, so the light holds it too. */
	isDark: boolean;
	drab: Colourway;
	/** Each landscape takes the next of its hour's. */
	skies: Record<Hour, SkyName[]>;
	lists: Treatment['lists'];
	/** Shuffles the places that the script leaves open. */
	turn: number;
	/** The product opens the ad on the left. */
	productLeft: boolean;
}

/** Names of goods that give light, in a colour or warmly. "Light" alone is more often a weight or a shade. */
const COLOURED_LIGHT = /\b(?:led|light[- ]up|glow[- ]in[- ]the[- ]dark|(?:neon|strip)[- ]?lights?)\b/i;
const WARM_LIGHT = /\b(?:lamps?|lanterns?|(?:night|fairy|string|tea)[- ]?lights?)\b/i;
const LIT_TREATMENTS = { flame: ['candlelit'], warm: ['cinema', 'sunlit'], coloured: ['neon'] } satisfies Record<
	string,
	TreatmentName[]
>;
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
const GROOMING: ProductKind[] = ['hair', 'skincare'];
/** In Oklab lightness. */
const DARK_PRODUCT = 0.56;
const CANDLELIGHT = '#ffb050';

function lightGiven({ brief, script }: AdInput): keyof typeof LIT_TREATMENTS | null {
	if (script.shelf === 'candles') {
		return 'flame';
	}
	if (WARM_LIGHT.test(brief.productName)) {
		return 'warm';
	}
	return COLOURED_LIGHT.test(brief.productName) ? 'coloured' : null;
}

export function directAd(input: AdInput, take: number): Direction {
	const { brief, product, script } = input;
	const random = seededRandom('direction', brief.productName, brief.seed);
	const world = WORLDS[script.buyer.ritual];
	const light = lightGiven(input);
	const name = nth(light ? LIT_TREATMENTS[light] : SUITED[script.kind], Math.abs(brief.seed));
	const treatment: Treatment = TREATMENTS[name];
	const palette = readPalette(product);
	const pair = nth(pairOrder(name, palette, Math.abs(brief.seed)), take);
	const colours = light && light !== 'coloured' ? { main: lamplit(pair.main), second: lamplit(pair.second) } : pair;
	const suits = (sky: SkyName) => Number(colours.second.skies.includes(sky));
	const skyAt = (hour: Hour) =>
		rotated(
			SKIES_AT[light ? AFTER_DARK[hour] : hour].toSorted((a, b) => suits(b) - suits(a)),
			take,
		);
	const glow =
		light && (light !== 'coloured' ? CANDLELIGHT : nearestColourway(palette.hues[0] ?? colours.main.hue).vivid);
	const isDark = palette.lightness < DARK_PRODUCT && !treatment.pale && Boolean(product.photo?.cutout);
	const lit = (backdrop: BackdropName) => (isDark && backdrop === 'glow' ? 'disc' : backdrop);
	const turn = Math.floor(random.between(0, 12)) + take;
	const { backdrops, flats, today, closeUps } = treatment.lists;
	const edit = Math.floor(random.between(0, 12));
	// The pack tells a can from a bottle where the name does not.
	const known = `${brief.productName} ${product.packaging}`;
	const cutout = product.photo?.cutout;
	const isGroomer = GROOMING.includes(script.kind) && cutout?.standsUpright === false;
	return {
		story: actionsFor(script, known, seededRandom('actions', brief.productName, brief.seed)),
		person: {
			...castFor(script, known, seededRandom('person', brief.productName, brief.seed), {
				colour: glow ?? palette.main,
				glows: light !== null,
			}),
			pack: packFor(script, brief.productName, product),
		},
		manner: name,
		treatment,
		typography: { ...random.pick(treatment.pairings), ...treatment.type },
		world,
		cut: random.pick(treatment.cuts),
		opening: nth(treatment.openings, Math.abs(brief.seed)),
		isBodily: BODILY.includes(script.kind) || script.notices.some(({ code }) => code === 'restricted_product'),
		isGroomer,
		nozzle: isGroomer ? nozzleOf(cutout) : null,
		edit,
		seed: `${random.next()} ${take}`,
		colours,
		isDark,
		drab: nth(DRABS, turn),
		skies: {
			dawn: skyAt('dawn'),
			morning: skyAt('morning'),
			day: skyAt('day'),
			sunset: skyAt('sunset'),
			dusk: skyAt('dusk'),
			night: skyAt('night'),
		},
		lists: {
			backdrops: rotated(backdrops, turn),
			flats: rotated(flats, take).map(lit),
			today: rotated(today, turn),
			closeUps: rotated(closeUps, turn).map(lit),
		},
		turn,
		productLeft: random.next() < 0.5 === (take % 2 === 0),
	};
}
