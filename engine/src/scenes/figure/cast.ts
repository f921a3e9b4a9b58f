import type { Random } from '../../random';
import type { Ritual } from '../../script/rituals';
import type { Buyer, ProductKind, Script } from '../../script/types';
import { FLAME_COLOUR } from './light';
import type { Bottom, Build, Gender, Hair, Outfit, Person, Shoes, Top } from './types';
import { useOf } from './uses';

type Occasion = 'home' | 'nightIn' | 'sport' | 'studio' | 'outdoors' | 'casual' | 'city' | 'party' | 'evening';
type Wardrobe = Record<Gender, `${Top} ${Bottom} ${Shoes}`[]>;

const WARDROBES: Record<Occasion, Wardrobe> = {
	home: {
		woman: ['tee wide bare', 'jumper wide bare', 'hoodie joggers trainer', 'shirt joggers trainer'],
		man: ['tee joggers trainer', 'hoodie joggers trainer', 'jumper trousers loafer', 'tee trousers trainer'],
	},
	nightIn: { woman: ['robe wide bare', 'jumper wide loafer'], man: ['robe trousers loafer', 'hoodie joggers loafer'] },
	// Anything skin-tight looks like nothing at all in silhouette, so every outfit has loose edges.
	sport: {
		woman: ['tee shorts trainer', 'tee joggers trainer', 'hoodie shorts trainer'],
		man: ['tee shorts trainer', 'tee joggers trainer'],
	},
	studio: { woman: ['tee wide bare', 'tee joggers bare'], man: ['tee joggers bare', 'tee shorts bare'] },
	outdoors: {
		woman: ['jumper joggers trainer', 'tee shorts trainer', 'hoodie joggers trainer'],
		man: ['jumper trousers trainer', 'tee shorts trainer', 'hoodie joggers trainer'],
	},
	casual: {
		woman: [
			'tee trousers trainer',
			'shirt trousers loafer',
			'jumper skirt trainer',
			'dress none trainer',
			'shirt wide trainer',
		],
		man: ['tee trousers trainer', 'shirt trousers loafer', 'jumper trousers trainer'],
	},
	city: {
		woman: ['blazer wide boot', 'coat leggings boot', 'shirt skirt loafer', 'coat trousers loafer'],
		man: ['blazer trousers loafer', 'coat trousers loafer', 'shirt trousers loafer'],
	},
	party: {
		woman: ['dress none loafer', 'shirt skirt loafer', 'shirt wide loafer'],
		man: ['shirt trousers loafer', 'jumper trousers trainer'],
	},
	evening: {
		woman: ['dress none boot', 'shirt skirt boot', 'blazer wide boot'],
		man: ['blazer trousers loafer', 'shirt trousers loafer'],
	},
};

const OCCASIONS: Partial<Record<Ritual, Occasion>> = {
	earlyRiser: 'outdoors',
	runner: 'sport',
	lifter: 'sport',
	boxer: 'sport',
	yoga: 'studio',
	windDown: 'nightIn',
	hiker: 'outdoors',
	cityWalker: 'city',
	eveningOut: 'evening',
	host: 'party',
	traveller: 'city',
	selfAssured: 'city',
};

const HAIRS: Record<Gender, Record<'young' | 'older', Hair[]>> = {
	woman: { young: ['ponytail', 'bun', 'curls', 'bob', 'long', 'long'], older: ['bob', 'bun', 'curls'] },
	man: { young: ['short', 'topknot', 'shaved', 'crop', 'curls'], older: ['crop', 'shaved', 'short'] },
};
/** How often a woman is cast when the brief names no audience, if not as often as usual. */
const WOMEN_SHARES: Partial<Record<ProductKind, number>> = {
	makeup: 1,
	hair: 1,
	jewellery: 1,
	skincare: 0.85,
	home: 0.75,
};
const TIED_HAIRS: Hair[] = ['ponytail', 'ponytail', 'bun', 'curls'];
/** Without a beard, a bare skull is a shop dummy's and a knot is a woman's. */
const BEARDED: Hair[] = ['shaved', 'topknot'];
const BUILDS: Build[] = ['slim', 'medium', 'medium', 'athletic', 'full'];

function pickOutfit(occasion: Occasion, gender: Gender, random: Random): Outfit {
	const [top, bottom, shoes] = random.pick(WARDROBES[occasion][gender]).split(' ') as [Top, Bottom, Shoes];
	return { top, bottom, shoes };
}

/** The one person of an ad. The build never changes between today and later, so no ad shows a change of body. */
export function castPerson(buyer: Omit<Buyer, 'identity'>, random: Random, womenShare = 0.55): Person {
	const gender = buyer.gender ?? (random.next() < womenShare ? 'woman' : 'man');
	const age = buyer.age ?? (random.next() < 0.15 ? 'older' : 'young');
	const occasion = OCCASIONS[buyer.ritual] ?? 'casual';
	const tiesHairBack = gender === 'woman' && (occasion === 'sport' || occasion === 'studio');
	const build = random.pick(BUILDS);
	const hair = random.pick(tiesHairBack ? TIED_HAIRS : HAIRS[gender][age]);
	return {
		gender,
		age,
		build,
		hair,
		face: {
			nose: random.between(-1, 1),
			lips: random.between(-1, 1),
			chin: random.between(-1, 1),
			beard: gender === 'man' && (random.next() < 0.35 || BEARDED.includes(hair)),
		},
		home: pickOutfit('home', gender, random),
		out: pickOutfit(occasion, gender, random),
		pet: buyer.ritual === 'dogWalker' ? 'dog' : (buyer.pet ?? 'dog'),
		manner: random.next(),
	};
}

/** Wide trousers would hide the shoes. */
function shod({ top, bottom }: Outfit, shoes: Shoes): Outfit {
	return { top, bottom: bottom === 'wide' ? 'trousers' : bottom, shoes };
}

function lightOf({ kind, shelf }: Pick<Script, 'kind' | 'shelf'>, glow?: string): Person['light'] {
	if (shelf === 'candles') {
		return { source: 'candle', color: FLAME_COLOUR };
	}
	return glow ? { source: kind === 'pets' ? 'collar' : 'lamp', color: glow } : undefined;
}

function isServedCold({ kind, shelf }: Pick<Script, 'kind' | 'shelf'>): boolean {
	return kind === 'food' && shelf !== 'dinners' && shelf !== 'sauces';
}

interface ProductLook {
	/** As #rrggbb. Whatever stands for the product in the silhouette takes it. */
	colour?: string;
	/** The product gives light of that colour. */
	glows?: boolean;
}

/** The buyer of a product. Once it has entered their day they wear it, if it is a garment. */
export function castFor(
	script: Pick<Script, 'kind' | 'shelf' | 'buyer'>,
	productName: string,
	random: Random,
	{ colour, glows }: ProductLook = {},
): Person {
	const { wears, shoes, hairDown, article } = useOf(script, productName) ?? {};
	const skirted = wears?.top === 'dress' || wears?.bottom === 'skirt';
	const person = castPerson(script.buyer, random, skirted ? 1 : WOMEN_SHARES[script.kind]);
	return {
		...person,
		hair: hairDown && person.gender === 'woman' && person.hair !== 'curls' ? 'flowing' : person.hair,
		home: wears?.top === person.home.top ? { ...person.home, top: 'tee' } : person.home,
		out: wears ?? (shoes ? shod(person.out, shoes) : person.out),
		// A glowing collar is drawn as light.
		article: glows && article === 'collar' ? undefined : article,
		accent: colour,
		servesCold: isServedCold(script),
		light: lightOf(script, glows ? colour : undefined),
	};
}
