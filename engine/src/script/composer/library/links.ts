import type { Funnel } from '@adstudio/contract';
import type { Wording } from './types';

// The lines that join a story to the product and its tag. All but TEASES and TAPS name the product, so that ads for
// different kinds of product have at most two lines in common.

/** The first trigger. It is a micro-loop too: it gives part of the answer and holds the rest back. */
export const INTRODUCTIONS: Record<Funnel, Wording[]> = {
	TOF: [
		"Meet *{name}*, tagged below. [But] there's more.",
		'Start with *{name}*, tagged below. Then what?',
		'Enter *{name}*, tagged below. Stay with me.',
		'Step one is *{name}*, tagged below. But wait.',
		'Your way in? *{Name}*, tagged below. Hang on[, though].',
		'Try *{name}*, tagged below. [And] keep watching.',
	],
	MOF: [
		"First clue? You've [already] seen *{name}*, tagged below.",
		"Remember *{name}*, tagged below? That's half of it.",
		'It starts with *{name}*, tagged below [again]. Then what?',
		'Need a hint? Look again at *{name}*, tagged below.',
		"You noticed *{name}*, tagged below. Here's why.",
		"Part one? That's *{name}*, still tagged below.",
	],
	BOF: [
		'First, tap the tag for *{name}*. Then what?',
		'Step one? Get *{name}*, tagged below.',
		'Get *{name}* from the tag. Then watch this.',
		'Your part? Tap below for *{name}*.',
		'Say you tap the tag for *{name}*. What then?',
		'It starts with *{name}*, tagged below. And next?',
	],
};

/** The second trigger, where it leads into the trust stack. */
export const CLOSER_LOOKS: Wording[] = [
	'See {name} [up close] in the tag.',
	"You'll find {name} [right there] in the tag.",
	'Tap the tag for [a closer look at] {name}.',
	'The tag below has {name}[, up close].',
	'[Go on,] tap below to see {name}.',
	'Check out {name} in the tag[ below].',
	'Open the tag and see {name}[ for yourself].',
];

/** The second trigger of a closing ad, which is also its third micro-loop. */
export const NUDGES: Wording[] = [
	"One tap below gets you to {name}. [So] what's stopping you?",
	'The tag goes [straight] to {name}. So why wait?',
	"You're one tap from {name}. Still deciding?",
	'Tap below for {name}. Need one more reason?',
	"You'll find {name} in the tag. [So] why today?",
	'Open the tag for {name}. Thinking maybe later?',
];

/** Each answers the nudge at the same position. */
export const PUSHES: Wording[] = [
	"Be honest. You've already *pictured life* with {this}.",
	"You don't watch {this} for this long *by accident*.",
	"You've stayed this long for {this}. *That's your answer*.",
	"You'll only be back tomorrow, *looking at* {this} again.",
	'Because *someday* is a long time to think about {this}.',
	'Later is how {this} got *left behind* last time.',
];

/** Opens the trust stack for someone who has looked before. */
export const SECOND_LOOKS: Wording[] = [
	'No wonder {this} *stuck with you*.',
	"That's why you *came back* to {this}.",
	'So give {this} a *proper look*.',
	'You were *right to pause* on {this}.',
	'Your *first instinct* about {this}? Trust it.',
	'And you *nearly scrolled past* {this}.',
];

/** The micro-loop before the senses. */
export const TEASES: Wording[] = [
	"What can't a photo show?",
	'Now, the good part?',
	"What's it like in person?",
	'Want the little things?',
	'Know what you notice first?',
	'And up close?',
	'Ready for the fun part?',
];

/** The micro-loop before the creator's facts. */
export const FACT_TEASES: Wording[] = [
	'Want the details?',
	'What do you get?',
	'Want specifics?',
	'So, what are you getting?',
	'And the details?',
];

/** Something to see, when the photo gives the product's colour. */
export const COLOUR_SIGHTS: Wording[] = [
	'That *{colour}*, in real daylight.',
	'The *{colour}*, catching the light.',
	'That *{colour}*, right in front of you.',
];

export const TAPS: Wording[] = [
	'Tap the product tag.',
	'[Go on,] tap the product tag.',
	'[Now] tap the product tag.',
	'Tap the product tag[ below].',
	'[Just] tap the product tag.',
];
