import type { Depiction, Sensation } from '../../depiction';
import type { Ritual } from '../../rituals';
import type { Buyer, ProductKind, ShelfName } from '../../types';

/**
 * A line of the library. `*Stars*` mark the punch, of twelve characters at most, `[brackets]` the words that may go
 * when time is short, and `{braces}` a word of the product's own (see `Slots`).
 */
export type Wording = string;

/**
 * One picture, or for a line long enough to be cut in two, one for what each half says. Where such a line is heard in
 * one shot, it shows the half that holds its punch.
 */
type Shots = readonly [Depiction] | readonly [Depiction, Depiction];

/** What is seen during each of a story's lines. The long ones are cut in two, and the last returns to the hook. */
export interface ShotList {
	/** Who the buyer becomes, in motion. Like `command`, it shares the frame with the product. */
	hook: Depiction;
	moment: Shots;
	/** Still the old life. */
	question: Depiction;
	/** Follows the shot of the product alone. */
	introduction: Depiction;
	picture: Shots;
	turn: Depiction;
	reveal: Shots;
	urgency: Depiction;
	recall: Depiction;
	answer: Depiction;
	command: Depiction;
}

/** One ad's argument, in the order in which it is said. */
export interface Story {
	/** Who the buyer becomes. Its stars mark the punch of the closing headline. */
	identity: Wording;
	ritual: Ritual;
	/** For a stranger, for someone who has looked before, and to close. Each stands alone, and `loopBack` echoes it. */
	hooks: [Wording, Wording, Wording];
	/** The buyer's day before the product. */
	moment: Wording;
	/** Left open until `answer`. It has little over two seconds before the first trigger is due. */
	question: Wording;
	/** The first trigger: it names the product as part of the answer, and holds the rest back. */
	introduction: Wording;
	/** Who the buyer becomes, with the product in use. */
	picture: Wording;
	/** Teases `reveal`. An ad with many facts to tell leaves out both, so no later line may lean on them. */
	turn: Wording;
	reveal: Wording;
	/** From the buyer's own day, never from stock or price. */
	urgency: Wording;
	/** Brings back what `question` and `introduction` left open. */
	recall: Wording;
	answer: Wording;
	command: Wording;
	loopBack: Wording;
	shots: ShotList;
}

/** Products of which the same words are true. */
export interface Form {
	/** An everyday word for any product of the form. */
	noun: string;
	/** What such products are called, separated by commas. One is spoken only if the creator used it too. */
	names: string;
	/** The second trigger, where there is more to see in the tag than the thing itself. */
	closerLook?: Wording;
	/** Leads into `senses`, which must also stand without it. */
	tease: Wording;
	/** The product in use, in the order it happens: things to hear, smell and touch. Its photo cannot open or light up. */
	senses: Wording;
	/** Taken in turn with `senses`, so that rival products of a common form do not all say the same. */
	moreSenses?: Wording[];
	/** What `senses` is mostly about. */
	sensation: Sensation;
	/** Its words are true of every product of the shelf, so it is the one to step back to. */
	isBroad?: boolean;
	/** Fills the slots that are particular to the shelf's stories. One may hold the stars of its line. */
	words?: Record<string, Wording>;
	pet?: Buyer['pet'];
}

/** Products that do the same job, and so share their stories. */
export interface Shelf {
	name: ShelfName;
	kind: ProductKind;
	/** A closing ad's second trigger, which raises an objection. */
	nudge: Wording;
	/** Answers `nudge`. */
	push: Wording;
	pushShot: Depiction;
	/** At least five, so that five ads of one product tell five stories. */
	stories: Story[];
	forms: [Form, ...Form[]];
}
