import { randomKey } from '../api/randomKey';
import { createKeyedSender } from '../api/requestKeys';
import { useSession } from '../api/session';
import { createSavedStore } from '../savedStore';
import { type AdDraft, BLANK_DRAFT } from './adForm';

/** The Create form outlives its screen. All but the photo, a temporary file, outlives the app too. */
export const useDraft = createSavedStore<AdDraft>('draft', BLANK_DRAFT, draft => ({ ...draft, image: null }));

/** The key of a request that got no answer outlives the screen as well. */
export const sendDraft = createKeyedSender(randomKey);

export function keepDraft({ image, productName, referenceText, funnel }: AdDraft): void {
	// A full disk costs only the saved copy.
	Promise.resolve(useDraft.setState({ image, productName, referenceText, funnel })).catch(() => undefined);
}

// A draft belongs to one session. It is read back after the session is, so a restored session keeps it.
useSession.subscribe(() => {
	if (useDraft.persist.hasHydrated()) {
		keepDraft(BLANK_DRAFT);
	}
});
