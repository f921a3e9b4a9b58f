import type { BeatName, LineRole, Notice } from '@adstudio/contract';
import type { Depiction, Sensation } from './depiction';
import type { Ritual } from './rituals';

export const PRODUCT_KINDS = [
	'skincare',
	'makeup',
	'hair',
	'fragrance',
	'clothes',
	'shoes',
	'bags',
	'jewellery',
	'food',
	'drinks',
	'alcohol',
	'supplements',
	'kitchen',
	'home',
	'cleaning',
	'electronics',
	'fitness',
	'outdoors',
	'pets',
	'baby',
	'toys',
	'stationery',
	'car',
	'general',
] as const;
export type ProductKind = (typeof PRODUCT_KINDS)[number];

/** A group of products that do the same job, which is finer than a kind. */
export type ShelfName =
	| 'alcohol'
	| 'audio'
	| 'baby'
	| 'bags'
	| 'bath'
	| 'bodyCare'
	| 'books'
	| 'boxing'
	| 'breakfast'
	| 'camping'
	| 'candles'
	| 'car'
	| 'chargers'
	| 'cleaning'
	| 'clothes'
	| 'coldDrinks'
	| 'cookware'
	| 'cosyHome'
	| 'decor'
	| 'deskTech'
	| 'dinners'
	| 'dogWalks'
	| 'drinkware'
	| 'faceCare'
	| 'fragrance'
	| 'gaming'
	| 'garden'
	| 'general'
	| 'hairCare'
	| 'hairStyling'
	| 'hiking'
	| 'hotDrinks'
	| 'jewellery'
	| 'kitchenTools'
	| 'laundry'
	| 'lips'
	| 'makeup'
	| 'making'
	| 'nails'
	| 'petFood'
	| 'pets'
	| 'phoneCases'
	| 'phoneMounts'
	| 'planning'
	| 'running'
	| 'sauces'
	| 'shoes'
	| 'smartwatches'
	| 'snacks'
	| 'storage'
	| 'sunCare'
	| 'supplements'
	| 'tools'
	| 'toys'
	| 'training'
	| 'travel'
	| 'wallets'
	| 'yoga';

/** Big type on screen: a quiet italic lead-in (may be empty) over one to three loud words. */
export interface Headline {
	lead: string;
	punch: string;
}

export interface DraftLine {
	beat: BeatName;
	text: string;
	/** Exactly three lines are triggers and four are micro-loops: the nth belongs to the nth mark. */
	roles: LineRole[];
	/** Shorter wordings that pass the same checks, longest first, for when speech runs long. */
	shorter: string[];
	/** Its punch is words of the line, so that it can land as they are said. */
	headline: Headline | null;
	/** What is seen as it is said: one shot, and a second if the line is long enough to cut in two. */
	shows?: readonly Depiction[];
	sensation?: Sensation;
}

export interface Buyer {
	/** Who the buyer becomes, such as "the morning person". */
	identity: string;
	/** The words of `identity` that its headline shouts, if the writer chose them. */
	identityPunch?: string;
	ritual: Ritual;
	/** Set only when the name or the reference names an audience. */
	gender: 'woman' | 'man' | null;
	age: 'young' | 'older' | null;
	pet: 'dog' | 'cat' | null;
}

export interface Draft {
	buyer: Buyer;
	lines: DraftLine[];
}

/** A draft that passed the validator. */
export interface Script extends Draft {
	kind: ProductKind;
	shelf: ShelfName;
	/** The product's name as it may be said and drawn, without banned words. May be empty. */
	displayName: string;
	notices: Notice[];
}

export interface TimedWord {
	/** As written, with its punctuation: the line's text split at spaces. */
	text: string;
	startSec: number;
	endSec: number;
}

/** A line as it is heard or read in one version of the video. */
export interface TimedLine extends Omit<DraftLine, 'shorter' | 'shows' | 'sensation'> {
	startSec: number;
	endSec: number;
	words: TimedWord[];
}
