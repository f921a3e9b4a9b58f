import { z } from 'zod';

/**
 * What the model is asked for, in the order in which it writes. The answer follows its question, and the close its
 * hook's key words, while they are fresh; the layout then moves each to its place.
 */
export const SLOTS = {
	identity: { words: [2, 5], brief: 'who the buyer becomes, starting with "the"' },
	hook: { words: [5, 8], brief: 'a question to the viewer that stops the scroll' },
	close: { words: [3, 5], brief: 'the last line, which repeats the key words of the hook' },
	moment: { words: [6, 9], brief: 'a small, annoying everyday moment that the viewer knows' },
	question: { words: [6, 9], brief: 'a question about what that kind of person does differently' },
	answer: { words: [5, 8], brief: 'its answer: one simple habit with the product' },
	picture: { words: [6, 9], brief: 'the viewer in their better day, starting with "Picture"' },
	feeling: { words: [6, 9], brief: 'how that day feels' },
	becoming: { words: [6, 9], brief: 'who the viewer is now, starting with "You"' },
	see: { words: [5, 8], brief: 'something to see on the product' },
	hear: { words: [5, 8], brief: 'a sound of using it' },
	touch: { words: [5, 8], brief: 'how it feels in the hand' },
	whyNow: { words: [5, 8], brief: "a moment coming soon in the viewer's own life" },
	nudge: { words: [5, 8], brief: 'why not to put it off' },
	command: { words: [3, 5], brief: 'an order to be that person, starting with "Be"' },
} as const;

export type SlotName = keyof typeof SLOTS;
export type Slots = Record<SlotName, string>;

export const SLOT_NAMES = Object.keys(SLOTS) as SlotName[];

/** Far above any budget: a server that enforces it cuts mid-word, so it only stops a model that runs away. */
const MAX_SLOT_CHARACTERS = 160;

export const slotsSchema = z.object(
	Object.fromEntries(SLOT_NAMES.map(name => [name, z.string().min(1).max(MAX_SLOT_CHARACTERS)])) as Record<
		SlotName,
		z.ZodString
	>,
);

export function describeSlot(name: SlotName): string {
	const { words, brief } = SLOTS[name];
	return `${brief} (${words.join(' to ')} words)`;
}
