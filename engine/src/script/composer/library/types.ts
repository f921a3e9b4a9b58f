import type { Ritual } from '../../rituals';
import type { Buyer, ProductKind } from '../../types';

/**
 * A line of the library. `*Stars*` mark the headline's punch, `[brackets]` the words that may go when time is short,
 * and `{braces}` a word of the product's own (see `Slots`).
 */
export type Wording = string;

/** One ad's argument from its first line to its last. A story belongs to one kind of product. */
export interface Story {
	identity: string;
	/** Null when the story suits any training or pastime, and the product's form decides. */
	ritual: Ritual | null;
	/** For a stranger, for someone who has looked before, and to close. Each holds the key phrase of `loopBack`. */
	hooks: [Wording, Wording, Wording];
	/** The ritual's `today`. */
	moment: Wording;
	/** Left open until `answer`. It must make sense both before and after the product is named. */
	question: Wording;
	/** The ritual's `becomes`. */
	picture: Wording;
	/** Teases `reveal`. A closing ad has no time for either, so no later line may lean on them. */
	turn: Wording;
	reveal: Wording;
	/** From the buyer's own day, never from stock or price. */
	urgency: Wording;
	/** Brings `question` back. */
	recall: Wording;
	answer: Wording;
	command: Wording;
	loopBack: Wording;
}

/** Products of which the same words are true. */
export interface Form {
	/** True of every product of the form. */
	noun: string;
	/** What such products are called, separated by commas. One is spoken only if the creator used it too. */
	names: string;
	/** Something to hear, to touch and to see: phrases that can be stacked in any order. */
	senses: [Wording, Wording, Wording];
	/** What one does first with it, as a short command, where the shelf's stories ask for `{use}`. */
	use?: Wording;
	ritual?: Ritual;
	pet?: Buyer['pet'];
}

/** Forms that share their stories. */
export interface Shelf {
	kind: ProductKind;
	/** At least five, so that five ads of one product tell five stories. */
	stories: Story[];
	/** The first is the broad one, whose words are true of all the others. */
	forms: [Form, ...Form[]];
}
