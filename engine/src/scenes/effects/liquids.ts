import type { ProductKind } from '../../script/types';
import { mix } from '../paint/colour';
import type { Surroundings } from './types';

export type GlassName = 'pint' | 'tumbler' | 'stem' | 'rocks';

/** A liquid with a lamp behind it. */
export interface Liquid {
	deep: string;
	body: string;
	glow: string;
	/** 0 for milk, and 1 for water. */
	clarity: number;
	glass: GlassName;
	/** The colour of its head, if it keeps one. */
	foam?: string;
}

function liquid(tones: string, clarity: number, glass: GlassName = 'tumbler'): Liquid {
	const [deep = '', body = '', glow = '', foam] = tones.split(' ');
	return { deep, body, glow, clarity, glass, foam };
}

const DAIRY = liquid('#b9a68c #f1e8d6 #fffdf6', 0);
const CHOCOLATE = liquid('#24100a #59301b #94603c', 0);
const COLA = liquid('#0e0403 #3c1206 #b8480e', 0.2);
const AMBER = liquid('#4a1502 #bd5d08 #ffc04a', 0.4);

/** The first that the name matches counts, so what a thing is comes before what it tastes of. Null is clear. */
const NAMED: [RegExp, Liquid | null][] = [
	[/\b(?:cola|coke|root beer)\b/, COLA],
	[/\b(?:ginger (?:ale|beer)|kombucha|cider)\b/, liquid('#7a4a08 #dfa62c #fff0a0', 0.5)],
	[/\b(?:stout|porter)\b/, liquid('#080403 #1e0e07 #5a260c #e4c79c', 0.05, 'pint')],
	[/\b(?:beer|ipa|ale|lager|pils(?:e?ner)?)\b/, liquid('#6e2a02 #e08c0a #ffdc5c #fff6e2', 0.3, 'pint')],
	[/\b(?:whiske?y|bourbon|scotch|brandy|cognac)\b/, { ...AMBER, glass: 'rocks' }],
	[/(?:\brosé|\brose wine\b)/, liquid('#a03c3c #f0907c #ffdcc4', 0.5, 'stem')],
	[
		/\b(?:champagne|prosecco|cava|chardonnay|riesling|blanc|grigio|(?:white|sparkling) wine)\b/,
		liquid('#8a6a1c #e6c862 #fff8c8', 0.6, 'stem'),
	],
	[/\b(?:wine|merlot|cabernet|malbec|shiraz|syrah|rioja|pinot noir)\b/, liquid('#1a0208 #5e0818 #d0203c', 0.2, 'stem')],
	[/\b(?:water|seltzer|tonic|gin|vodka|tequila)\b/, null],
	[/\b(?:latte|cappuccino|mocha|chai|milk tea)\b/, liquid('#6a4226 #b98a5c #e8c8a0', 0)],
	[/\bmatcha\b/, liquid('#2c4a12 #6a9a2c #b8d870', 0)],
	[/\b(?:coffee|espresso|cold brew)\b/, liquid('#0e0603 #35190a #8e4a16', 0.1)],
	[/\bgreen tea\b/, liquid('#5a5a10 #b8b43c #f4f0a0', 0.5)],
	[/\b(?:tea|honey|maple)\b/, AMBER],
	[/(?:gh?urt|\bskyr|\bkefir)\b/, DAIRY],
	[/\b(?:chocolate|cocoa)\b/, CHOCOLATE],
	[/\b(?:milk|cream|creamer|mayo|mayonnaise|porridge|oatmeal)\b/, DAIRY],
	[/\b(?:peanut|almond) butter\b/, liquid('#6a3a12 #b97a34 #e6b468', 0)],
	[/\b(?:ketchup|tomato|marinara|salsa|sriracha)\b/, liquid('#5a0a04 #c0260e #f4683a', 0)],
	[/\b(?:curry|korma|masala|mustard)\b/, liquid('#7a3e06 #cc8a1c #f4c458', 0)],
	[/\bpesto\b/, liquid('#22380c #587a22 #9cb84c', 0)],
	[/\b(?:soy|barbecue|bbq|teriyaki) sauce\b/, liquid('#140604 #42160a #8a3a14', 0.1)],
	[/\b(?:broth|stock|ramen)\b/, liquid('#6a3c0a #c48c30 #f8d888', 0.3)],
	[/\bolive oil\b/, liquid('#4e4a06 #b4a416 #f8ec70', 0.45)],
	[/\bcarrots?\b/, liquid('#a02c02 #f26a0a #ffaa3c', 0.05)],
	[/\b(?:oranges?|mango)\b/, liquid('#cc5a02 #ffa20c #ffdc54', 0.05)],
	[/\blemonade\b/, liquid('#b0a040 #f0e48c #fffcd8', 0.35)],
	[/\bapple juice\b/, liquid('#8a5206 #e4a824 #ffec90', 0.45)],
	[/\b(?:cranberry|cherry|pomegranate|beet(?:root)?|grape) juice\b/, liquid('#2c020c #8e0c26 #f03c50', 0.25)],
];

const SWALLOWED: ProductKind[] = ['food', 'drinks', 'alcohol'];

/** Water keeps its own cool tones: in those of a warm set it looks dirty. */
export function water({ lighting }: Surroundings): Liquid {
	const [deep, body] = [mix(lighting.dark, '#1c5a86', 0.85), mix(lighting.light, '#c4e8fa', 0.9)];
	return { deep, body, glow: '#ffffff', clarity: 1, glass: 'tumbler' };
}

/** What the name says that a food or drink is. A milk cleanser is not milk, and the pack's colour says nothing. */
export function namedLiquid({ name, kind }: Pick<Surroundings, 'name' | 'kind'>): Liquid | null {
	const words = name.normalize().toLowerCase();
	return (SWALLOWED.includes(kind) && NAMED.find(([pattern]) => pattern.test(words))?.[1]) || null;
}

export function liquidOf(surroundings: Surroundings): Liquid {
	return namedLiquid(surroundings) ?? water(surroundings);
}
