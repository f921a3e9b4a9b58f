import { itemAt } from '../../lists';
import type { Subject } from '../subject';
import type { ProductKind } from '../types';
import { openCatalogue } from './catalogue';
import type { EmbeddingSettings } from './embedder';
import { rankForms } from './evidence';
import { GENERAL_SHELF } from './library';
import type { Form, Shelf } from './library/types';

const SURE_OF_FORM = 0.62;
const SURE_OF_SHELF = 0.52;
/** Forms that score within this of the best are as likely as it is. */
const TOO_CLOSE = 0.03;

export interface Placement {
	kind: ProductKind;
	shelf: Shelf;
	form: Form;
}

/** What the product is. In doubt it steps back to the shelf's broad form, and then to the general script. */
export async function placeProduct(subject: Subject, settings: EmbeddingSettings): Promise<Placement> {
	const ranked = await rankForms(subject, await openCatalogue(settings));
	const { shelf, form, score } = itemAt(ranked, 0);
	const rivals = ranked.filter(rival => rival.score > score - TOO_CLOSE);
	if (score >= SURE_OF_FORM && rivals.every(rival => rival.form === form)) {
		return { kind: shelf.kind, shelf, form };
	}
	if (score >= SURE_OF_SHELF && rivals.every(rival => rival.shelf === shelf)) {
		return { kind: shelf.kind, shelf, form: shelf.forms[0] };
	}
	const isKindKnown = score >= SURE_OF_SHELF && rivals.every(rival => rival.shelf.kind === shelf.kind);
	return { kind: isKindKnown ? shelf.kind : 'general', shelf: GENERAL_SHELF, form: GENERAL_SHELF.forms[0] };
}

/** Downloads the embedding model and works out the library's vectors, so that the first ad waits for neither. */
export async function fetchComposerModels(settings: EmbeddingSettings): Promise<void> {
	await openCatalogue(settings);
}
