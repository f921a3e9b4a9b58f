import { randomKey } from '../api/randomKey';
import { createKeyedSender } from '../api/requestKeys';
import { useSession } from '../api/session';
import { BLANK_DRAFT, type AdDraft } from './adForm';

/** The Create form outlives its screen, and so does the key of a request that got no answer. */
let draft = BLANK_DRAFT;
export const sendDraft = createKeyedSender(randomKey);

export function readDraft(): AdDraft {
	return draft;
}

export function keepDraft(next: AdDraft): void {
	draft = next;
}

useSession.subscribe(() => keepDraft(BLANK_DRAFT));
