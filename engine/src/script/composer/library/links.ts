import type { Wording } from './types';

// The only lines that all shelves share. A script holds one of each at most.

/** Taken in turn for an introduction's "tagged below". The long ones also fill the gap that a short name leaves. */
export const TAG_POINTERS = [
	'tagged below',
	'tagged right here',
	'pinned below',
	'waiting for you in the tag below',
	'one tap away',
	'tagged for you',
	'listed below',
	'pinned for you just down below',
	'tagged down here',
	'shown in the tag',
	'which you can look at in the tag',
	'tagged underneath',
	'just a tap away',
	'tagged right beneath this video',
	'tagged on this video',
	'tagged here',
	"which you'll find tagged below",
];

/** The second trigger. */
export const CLOSER_LOOKS: Wording[] = [
	'See {pictured} up close in the tag.',
	'Tap the tag to see {pictured} up close.',
	'Get a closer look at {pictured} in the tag.',
	'Tap below for a closer look at {pictured}.',
	'You can see more of {pictured} in the tag.',
	'The tag has the details on {pictured}.',
	'Go and meet {pictured} in the tag.',
	'One tap shows you more of {pictured}.',
	'Look {pictured} over in the tag.',
	"There's more on {pictured} just below.",
	'Take your time with {pictured} in the tag.',
];

/** The micro-loop that the creator's facts answer. */
export const FACT_TEASES: Wording[] = [
	'So why {this}?',
	'Now for the good part.',
	'Why pick {this}?',
	"Here's why you'd want {it}.",
	'Need a reason?',
	'Want the details?',
	'What do you get?',
	"Here's what to know.",
	'Curious yet?',
	'What should you know?',
	'Now for the facts.',
	"What's to like?",
	'Ready for specifics?',
];

export const TAPS: Wording[] = [
	'Tap the product tag.',
	'Tap the product tag[ today].',
	'Tap the product tag[ below].',
	'[Just] tap the product tag.',
	'Tap the product tag[ now].',
];
