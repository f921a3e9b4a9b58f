import type { Notice } from '@adstudio/contract';
import { itemAt } from '../../lists';
import type { Subject } from '../subject';
import type { ProductKind } from '../types';
import { openCatalogue } from './catalogue';
import type { EmbeddingSettings } from './embedder';
import { type Candidate, rankForms } from './evidence';
import { GENERAL_SHELF } from './library';
import type { Form, Shelf } from './library/types';

const SURE_OF_FORM = 0.64;
const SURE_OF_SHELF = 0.58;
/** Forms that score within this of the best are as likely as it is. */
const TOO_CLOSE = 0.04;
const KIND_IS_KNOWN = 0.12;

/** Who a product is for changes every word about it, and an embedding barely tells dog shampoo from shampoo. */
const USERS: { kind: ProductKind; words: string }[] = [
	{ kind: 'pets', words: 'dogs?|pupp(?:y|ies)|cats?|kittens?|pets?|horses?' },
	{ kind: 'baby', words: 'bab(?:y|ies)|infants?|newborns?|toddlers?' },
	{ kind: 'car', words: 'cars?' },
];

const GENERAL_SCRIPT: Notice = {
	code: 'general_script',
	message: 'This product got a general script. To make it your own, say in the reference what the product is and does.',
};

export interface Placement {
	kind: ProductKind;
	shelf: Shelf;
	form: Form;
	notices: Notice[];
}

function generalScript(kind: ProductKind): Placement {
	return { kind, shelf: GENERAL_SHELF, form: GENERAL_SHELF.forms[0], notices: [GENERAL_SCRIPT] };
}

function broadly(shelf: Shelf): Placement {
	const form = shelf.forms.find(({ isBroad }) => isBroad);
	return form ? { kind: shelf.kind, shelf, form, notices: [] } : generalScript(shelf.kind);
}

/** The narrowest thing that all the likeliest candidates have in common. */
function commonGround(ranked: Candidate[]): Placement {
	const { shelf, form, score } = itemAt(ranked, 0);
	const rivals = ranked.filter(rival => rival.score > score - TOO_CLOSE);
	if (shelf === GENERAL_SHELF || score < SURE_OF_SHELF || rivals.some(rival => rival.shelf.kind !== shelf.kind)) {
		return generalScript('general');
	}
	if (rivals.some(rival => rival.shelf !== shelf)) {
		return generalScript(shelf.kind);
	}
	return score >= SURE_OF_FORM ? { kind: shelf.kind, shelf, form, notices: [] } : broadly(shelf);
}

/** The words are not followed by one that makes them about something else, as in "dog mom" or "baby hair". */
function mentions(text: string, words: string): boolean {
	return new RegExp(`\\b(?:${words})(?![\\w'-]| (?:owners?|lovers?|m[ou]ms?|dads?|hair|eye|blue|pink))`, 'i').test(
		text,
	);
}

/** Knowing the kind makes a weaker likeness enough to tell its shelves apart. */
function withinKind(ranked: Candidate[], kind: ProductKind): Placement {
	const candidates = ranked.filter(candidate => candidate.shelf.kind === kind);
	return {
		...commonGround(candidates.map(candidate => ({ ...candidate, score: candidate.score + KIND_IS_KNOWN }))),
		kind,
	};
}

/** What the product is. In doubt it steps back to the shelf's broad form, and then to the general script. */
export async function placeProduct(subject: Subject, settings: EmbeddingSettings): Promise<Placement> {
	const ranked = await rankForms(subject, await openCatalogue(settings));
	const placement = commonGround(ranked);
	const named = USERS.filter(({ words }) => mentions(subject.displayName, words));
	const meant = named.find(({ words }) => mentions(subject.displayName, `for (?:\\w+ )?(?:${words})`));
	if (
		named.length === 0 ||
		(placement.kind === 'toys' && !meant) ||
		named.some(({ kind }) => kind === placement.kind)
	) {
		return placement;
	}
	// A sweater "for cats" is a cat's, but a "cat sweater" may only have one on it.
	return meant ? withinKind(ranked, meant.kind) : generalScript('general');
}

/** Downloads the embedding model and works out the library's vectors, so that the first ad waits for neither. */
export async function fetchComposerModels(settings: EmbeddingSettings): Promise<void> {
	await openCatalogue(settings);
}
