import type { Wording } from './types';

// The only lines that all shelves share. A script holds one of each at most.

/** Longer ways to say the first trigger's "tagged below", for when a short name leaves a gap. */
export const TAG_POINTERS = ['tagged below', 'tagged for you just below', "which you'll find tagged below"];

/** The second trigger. */
export const CLOSER_LOOKS: Wording[] = [
	'See {pictured} up close in the tag.',
	'Tap the tag to see {pictured} up close.',
	'Get a closer look at {pictured} in the tag.',
	'Tap below for a closer look at {pictured}.',
	'You can see more of {pictured} in the tag.',
];

/** The micro-loop that the creator's facts answer. */
export const FACT_TEASES: Wording[] = [
	'So why {this}?',
	'Now for the good part.',
	'Why pick {this}?',
	"Here's why you'd want {it}.",
	'Need a reason?',
];

export const TAPS: Wording[] = [
	'Tap the product tag.',
	'Tap the product tag[ today].',
	'Tap the product tag[ below].',
	'[Just] tap the product tag.',
	'Tap the product tag[ now].',
];
