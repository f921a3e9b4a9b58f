import type { BeatName, Funnel, LineRole } from '@adstudio/contract';
import type { SlotName } from './slots';

/** The lines that must land on a mark are ours. Each comes in several lengths, which absorbs a model's miscounting. */
export const LINKS = {
	introduce: [
		'First clue? Tagged below.',
		'It starts with this, tagged below.',
		'Step one is tagged below. But wait.',
		'This, tagged below, is half the secret.',
		'Part of it is tagged right below. Stay with me.',
		'Start with the one tagged below, and keep watching for the rest.',
	],
	turn: [
		'And then?',
		'The best part?',
		'But it gets better.',
		'Now watch what changes.',
		"And here's the part you won't expect.",
		'But wait until you see what that does to your day.',
	],
	closerLook: [
		"It's tagged below.",
		'See it in the tag.',
		'Tap below for a closer look.',
		"You'll find it right there in the tag.",
		'Go on, open the tag below and see it for yourself.',
	],
	tease: [
		'Up close?',
		'But first, this.',
		'Want the little things?',
		"What's it like in person?",
		"Now here's what a photo can't show you.",
	],
	whyToday: ['Why today?', 'So why wait?', 'Still thinking about it?', 'Need one more reason to start today?'],
	recall: [
		'That answer?',
		'So, the answer?',
		'Remember that question?',
		"Now, here's the answer I promised.",
		'So, back to that question. Ready for the answer?',
	],
	tap: ['Tap the product tag.', 'Now tap the product tag.', 'Go on, tap the product tag below.'],
};

/** Preferred to the plain introductions, when the product's name is short enough to say. */
export function namedIntroductions(name: string): string[] {
	return [
		`First clue? ${name}, tagged below.`,
		`It starts with ${name}, tagged below.`,
		`Meet ${name}, tagged below. But wait.`,
	];
}

/** These fill a silence, and are used only when the model's lines run short. */
export const FILLERS = {
	afterHook: ['Be honest.', 'Then stay a second.'],
	afterMoment: ['Sound familiar?', 'You know how it goes.'],
	afterQuestion: ['Hold that thought.', "Hold that thought. I'll come back to it."],
	afterSenses: ['Small things, but you notice.', "It's the small things that you notice every day."],
	afterReason: ['Your move.', "You've watched this far for a reason."],
};

export interface Place {
	source: SlotName | keyof typeof LINKS | keyof typeof FILLERS;
	beat: BeatName;
	roles?: LineRole[];
	/** May be left out to make the timing fit. */
	isSpare?: boolean;
}

const OPENING: Place[] = [
	{ source: 'hook', beat: 'Scroll-Stop', roles: ['hook'] },
	{ source: 'afterHook', beat: 'Scroll-Stop' },
	{ source: 'moment', beat: 'Identify' },
	{ source: 'afterMoment', beat: 'Identify' },
];
const QUESTION: Place[] = [
	{ source: 'question', beat: 'Open-Loop', roles: ['openLoop'] },
	{ source: 'afterQuestion', beat: 'Open-Loop' },
];
const CLOSING: Place[] = [
	{ source: 'command', beat: 'Hard Identity CTA', roles: ['cta'] },
	{ source: 'tap', beat: 'Hard Identity CTA', roles: ['cta', 'trigger'] },
	{ source: 'close', beat: 'Hard Identity CTA', roles: ['loopBack'] },
];
const INTRODUCTION: Place = { source: 'introduce', beat: 'Open-Loop', roles: ['trigger', 'microLoop'] };
const PROOF_TO_PAYOFF: Place[] = [
	{ source: 'closerLook', beat: 'Trust Stack', roles: ['trigger'] },
	{ source: 'tease', beat: 'Trust Stack', roles: ['microLoop'] },
	{ source: 'hear', beat: 'Trust Stack', isSpare: true },
	{ source: 'touch', beat: 'Trust Stack', isSpare: true },
	{ source: 'whyNow', beat: 'Urgency' },
	{ source: 'recall', beat: 'Urgency', roles: ['microLoop'] },
	{ source: 'answer', beat: 'Urgency', roles: ['payoff'] },
];

export const LAYOUTS: Record<Funnel, Place[]> = {
	TOF: [
		...OPENING,
		INTRODUCTION,
		...QUESTION,
		{ source: 'picture', beat: 'Vision Reframe' },
		{ source: 'turn', beat: 'Vision Reframe', roles: ['microLoop'] },
		{ source: 'feeling', beat: 'Vision Reframe', isSpare: true },
		{ source: 'becoming', beat: 'Vision Reframe', isSpare: true },
		...PROOF_TO_PAYOFF.toSpliced(2, 0, { source: 'see', beat: 'Trust Stack', isSpare: true }),
		...CLOSING,
	],
	MOF: [
		...OPENING,
		...QUESTION,
		INTRODUCTION,
		{ source: 'picture', beat: 'Vision Reframe' },
		{ source: 'feeling', beat: 'Vision Reframe', isSpare: true },
		{ source: 'turn', beat: 'Vision Reframe', roles: ['microLoop'] },
		{ source: 'becoming', beat: 'Vision Reframe', isSpare: true },
		{ source: 'see', beat: 'Trust Stack', isSpare: true },
		...PROOF_TO_PAYOFF,
		...CLOSING,
	],
	BOF: [
		...OPENING,
		...QUESTION,
		{ ...INTRODUCTION, beat: 'Vision Reframe' },
		{ source: 'picture', beat: 'Vision Reframe' },
		{ source: 'feeling', beat: 'Vision Reframe', isSpare: true },
		{ source: 'becoming', beat: 'Vision Reframe', isSpare: true },
		{ source: 'tease', beat: 'Trust Stack', roles: ['microLoop'] },
		{ source: 'see', beat: 'Trust Stack', isSpare: true },
		{ source: 'hear', beat: 'Trust Stack', isSpare: true },
		{ source: 'touch', beat: 'Trust Stack', isSpare: true },
		{ source: 'afterSenses', beat: 'Trust Stack' },
		{ source: 'closerLook', beat: 'Urgency', roles: ['trigger'] },
		{ source: 'whyToday', beat: 'Urgency', roles: ['microLoop'] },
		{ source: 'whyNow', beat: 'Urgency' },
		{ source: 'nudge', beat: 'Urgency', isSpare: true },
		{ source: 'afterReason', beat: 'Urgency' },
		{ source: 'recall', beat: 'Urgency', roles: ['microLoop'] },
		{ source: 'answer', beat: 'Hard Identity CTA', roles: ['payoff'] },
		...CLOSING,
	],
};
