import { mix } from '../paint/colour';
import type { Surroundings } from './types';

/** A liquid with a lamp behind it. */
export interface Liquid {
	deep: string;
	body: string;
	glow: string;
	/** 0 for milk, and 1 for water. */
	clarity: number;
}

function liquid(tones: string, clarity: number): Liquid {
	const [deep = '', body = '', glow = ''] = tones.split(' ');
	return { deep, body, glow, clarity };
}

const DAIRY = liquid('#b9a68c #f1e8d6 #fffdf6', 0);
const CHOCOLATE = liquid('#24100a #59301b #94603c', 0);
const COLA = liquid('#0e0403 #3c1206 #b8480e', 0.2);
const AMBER = liquid('#4a1502 #bd5d08 #ffc04a', 0.4);

/** The first that the name matches counts, so what a thing is comes before what it tastes of. Null is clear. */
const NAMED: [RegExp, Liquid | null][] = [
	[/\b(?:cola|coke|root beer)\b/, COLA],
	[/\b(?:ginger (?:ale|beer)|kombucha|cider)\b/, liquid('#7a4a08 #dfa62c #fff0a0', 0.5)],
	[/\b(?:water|seltzer|tonic)\b/, null],
	[/\b(?:latte|cappuccino|mocha|chai|milk tea)\b/, liquid('#6a4226 #b98a5c #e8c8a0', 0)],
	[/\bmatcha\b/, liquid('#2c4a12 #6a9a2c #b8d870', 0)],
	[/\b(?:coffee|espresso|cold brew)\b/, liquid('#0e0603 #35190a #8e4a16', 0.1)],
	[/\bgreen tea\b/, liquid('#5a5a10 #b8b43c #f4f0a0', 0.5)],
	[/\b(?:tea)\b/, AMBER],
	[/(?:gh?urt|\bskyr|\bkefir)\b/, DAIRY],
	[/\b(?:chocolate|cocoa)\b/, CHOCOLATE],
	[/\b(?:milk|cream|creamer)\b/, DAIRY],
	[/\bcarrots?\b/, liquid('#a02c02 #f26a0a #ffaa3c', 0.05)],
	[/\b(?:oranges?|mango)\b/, liquid('#cc5a02 #ffa20c #ffdc54', 0.05)],
	[/\blemonade\b/, liquid('#b0a040 #f0e48c #fffcd8', 0.35)],
	[/\bapple juice\b/, liquid('#8a5206 #e4a824 #ffec90', 0.45)],
	[/\b(?:cranberry|cherry|pomegranate|beet(?:root)?|grape) juice\b/, liquid('#2c020c #8e0c26 #f03c50', 0.25)],
];

/** Water keeps its own cool tones: in those of a warm set it looks dirty. */
export function water({ lighting }: Surroundings): Liquid {
	const [deep, body] = [mix(lighting.dark, '#1c5a86', 0.85), mix(lighting.light, '#c4e8fa', 0.9)];
	return { deep, body, glow: '#ffffff', clarity: 1 };
}

/** What the name says that a drink is, or else water. The pack's colour says nothing. */
export function liquidOf(surroundings: Surroundings): Liquid {
	const words = surroundings.name.normalize().toLowerCase();
	return NAMED.find(([pattern]) => pattern.test(words))?.[1] ?? water(surroundings);
}
