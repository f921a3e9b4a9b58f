import { itemAt } from '../../lists';
import type { Subject } from '../subject';
import type { ProductKind } from '../types';
import { openCatalogue } from './catalogue';
import type { EmbeddingSettings } from './embedder';
import { type Candidate, rankForms } from './evidence';
import { GENERAL_SHELF, SHELVES } from './library';
import type { Form, Shelf } from './library/types';

const SURE_OF_FORM = 0.64;
const SURE_OF_SHELF = 0.58;
/** Forms that score within this of the best are as likely as it is. */
const TOO_CLOSE = 0.04;

/** Who a product is for changes every word about it, and an embedding barely tells dog shampoo from shampoo. */
const USERS: { kind: ProductKind; words: string }[] = [
	{ kind: 'pets', words: 'dogs?|pupp(?:y|ies)|cats?|kittens?|pets?|horses?' },
	{ kind: 'baby', words: 'bab(?:y|ies)|infants?|newborns?|toddlers?' },
	{ kind: 'car', words: 'cars?' },
];

export interface Placement {
	kind: ProductKind;
	shelf: Shelf;
	form: Form;
}

function generalScript(kind: ProductKind): Placement {
	return { kind, shelf: GENERAL_SHELF, form: GENERAL_SHELF.forms[0] };
}

/** The narrowest thing that all the likeliest candidates have in common. */
function commonGround(ranked: Candidate[]): Placement {
	const { shelf, form, score } = itemAt(ranked, 0);
	const rivals = ranked.filter(rival => rival.score > score - TOO_CLOSE);
	if (score < SURE_OF_SHELF || rivals.some(rival => rival.shelf.kind !== shelf.kind)) {
		return generalScript('general');
	}
	if (rivals.some(rival => rival.shelf !== shelf)) {
		return generalScript(shelf.kind);
	}
	return { kind: shelf.kind, shelf, form: score >= SURE_OF_FORM && rivals.length === 1 ? form : shelf.forms[0] };
}

/** What the product is. In doubt it steps back to the shelf's broad form, and then to the general script. */
export async function placeProduct(subject: Subject, settings: EmbeddingSettings): Promise<Placement> {
	const ranked = await rankForms(subject, await openCatalogue(settings));
	const says = (pattern: string, text: string) =>
		new RegExp(`\\b${pattern}(?![\\w'-]| (?:owners?|lovers?|m[ou]ms?|dads?|hair))`, 'i').test(text);
	const placement = commonGround(ranked);
	const named = USERS.filter(({ words }) => says(`(?:${words})`, subject.displayName));
	const meant = named.find(({ words }) => says(`for (?:\\w+ )?(?:${words})`, subject.displayName));
	if (meant && placement.kind !== meant.kind) {
		const shelf = itemAt(
			SHELVES.filter(({ kind }) => kind === meant.kind),
			-1,
		);
		const narrowed = commonGround(ranked.filter(candidate => candidate.shelf.kind === meant.kind));
		return narrowed.shelf === GENERAL_SHELF ? { kind: meant.kind, shelf, form: shelf.forms[0] } : narrowed;
	}
	// A "cat sweater" may be for a cat or have one on it.
	const isInDoubt = named.length > 0 && placement.kind !== 'toys' && named.every(({ kind }) => kind !== placement.kind);
	return isInDoubt ? generalScript('general') : placement;
}

/** Downloads the embedding model and works out the library's vectors, so that the first ad waits for neither. */
export async function fetchComposerModels(settings: EmbeddingSettings): Promise<void> {
	await openCatalogue(settings);
}
