import type { Funnel } from '@adstudio/contract';
import type { Wording } from './types';

// The lines that join a story to the product and its tag. A script holds at most two that name neither the product nor
// the story, so ads for different kinds of product have no more than that in common.

/** Said before the hook where there is time, to greet someone who has looked before, or to call for a decision. */
export const OPENERS: Record<Funnel, Wording[]> = {
	TOF: [],
	MOF: ["You're back.", 'Second look?', 'Hello again.', "Oh, it's you.", 'Welcome back.'],
	BOF: ['Decision time.', 'Enough looking.', "Let's settle it.", "Okay, it's time.", 'Make the call.'],
};

/** The first trigger. It is a micro-loop too: it gives part of the answer and holds the rest back. */
export const INTRODUCTIONS: Record<Funnel, Wording[]> = {
	TOF: [
		"First, meet *{name}*, tagged below.[ There's more, though.]",
		'Start with *{name}*, tagged below.[ Then keep listening.]',
		'Enter *{name}*, tagged below. [Now] stay with me.',
		"Step one is *{name}*, tagged below.[ But that's not all.]",
		"Here's *{name}*, tagged below[, and a tip to go with it].",
		'The easy part? *{Name}*, tagged below.',
	],
	MOF: [
		"You've seen *{name}*, tagged below. Start there.",
		'First, remember *{name}*, tagged below?',
		'Hang on. First, *{name}*, [still] tagged below.',
		'While you wait, look again at *{name}*, tagged below.',
		'More on that soon. You know *{name}*, tagged below.',
		'But first, back to *{name}*, tagged below.',
	],
	BOF: [
		'First, tap the tag for *{name}*. Then what?',
		'Your first step is *{name}*, tagged below.',
		'First, get *{name}* from the tag. And then?',
		'While you wait, tap below for *{name}*.',
		'Say you tap the tag for *{name}*. What then?',
		'It starts with *{name}*, tagged below.',
	],
};

/** Leads from the vision back to the product, where there is time before the second trigger. */
export const BRIDGES: Record<Exclude<Funnel, 'BOF'>, Wording[]> = {
	TOF: [
		"That's *the real appeal* of {name}.",
		'Funny what can *start with* {name}.',
		'And it could *all start* with {name}.',
		'Which brings us *back to* {name}.',
		'*That feeling* is the point of {name}.',
	],
	MOF: [
		'No wonder {name} *stuck with you*.',
		"That's why you *came back* to {name}.",
		'So take a *longer look* at {name}.',
		'You were *right to pause* on {name}.',
		'Your *first instinct* about {name}? Trust it.',
		'And you *nearly scrolled past* {name}.',
	],
};

/** The second trigger, where it leads into the trust stack. */
export const CLOSER_LOOKS: Wording[] = [
	'See {name} [up close] in the tag.',
	"You'll find {name} [right there] in the tag.",
	'Tap the tag for a [closer] look at {name}.',
	"There's more on {name} in the tag[ below].",
	'[Go on,] tap below to see {name}.',
	'Get a [good] look at {name} in the tag.',
	'Open the tag and see {name}[ for yourself].',
];

/** The micro-loop that the senses answer, the one that the creator's facts do, and the one for further facts. */
export const TEASES: Record<'senses' | 'facts' | 'moreFacts', Wording[]> = {
	senses: [
		'But what does a photo leave out?',
		"Know what you'd notice first?",
		"And what's the fun part?",
		'Now, can you imagine it?',
		'Want the little pleasures?',
		"And what's to look forward to?",
		'But what wins you over?',
	],
	facts: ['Want the details?', 'What do you get?', 'Want specifics?', 'So, what are you getting?', 'And the details?'],
	moreFacts: ['What else?', 'Want more?', 'Anything else?', 'Is that all?', "And there's more."],
};

/** The same in a closing ad, where no trigger has just named the product. */
export const CLOSING_TEASES: Record<'senses' | 'facts', Wording[]> = {
	senses: [
		"And what's day one with {this} like?",
		'Now, what will you enjoy about {this}?',
		'So what will you remember about {this}?',
		'What do you look forward to with {this}?',
		"And what's the fun part of {this}?",
	],
	facts: [
		'So, what do you get with {this}?',
		'Want the details on {this}?',
		'What should you know about {this}?',
		'And why {this}, exactly?',
		'Need the facts on {this}?',
	],
};

/** The second trigger of a closing ad, which is also its third micro-loop, and the line that answers it. */
export const NUDGES: [Wording, Wording][] = [
	[
		"One tap below gets you to {name}. [So] what's stopping you?",
		"You've *already pictured it*. That was the hard part.",
	],
	['The tag goes [straight] to {name}. So why wait?', "You'll just be back tomorrow, *still looking*."],
	["You're one tap from {name}. Still deciding?", "You didn't watch this long *by accident*."],
	['Tap below for {name}. Need one more reason?', "You're still watching. That's *a pretty good one*."],
	["You'll find {name} in the tag. [So] why today?", 'Because *someday* has had plenty of chances.'],
	['Open the tag for {name}. Thinking maybe later?', 'Later is where good ideas *get forgotten*.'],
];

/** Something to see, when the photo gives the product's colour. */
export const COLOUR_SIGHTS: Wording[] = [
	'That *shade of {colour}*, in daylight.',
	'The *{colour}*, catching the light.',
	'That *shade of {colour}*, up close.',
];

export const TAPS: Wording[] = [
	'Tap the product tag.',
	'[So] tap the product tag.',
	'[Now] tap the product tag.',
	'Tap the product tag[ below].',
	'[Just] tap the product tag.',
];
