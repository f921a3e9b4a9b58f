import type { Sensation } from '../../script/depiction';
import type { ActionName } from '../figure';
import type { SetDesign } from '../sets';
import type { View } from './treatments';

/** How one shot is staged. */
export interface Setup {
	set: SetDesign;
	/** A `close` shot is from the waist up. */
	person: { action: ActionName; framing: 'whole' | 'close' } | null;
	/**
	 * The product, shown large: `paired` shares the frame with the person, `hero` has the middle, and `closeUp` shows its
	 * label. Without it, the product may still be in the person's hand or on their table.
	 */
	product: 'paired' | 'hero' | 'closeUp' | null;
	/** How the buyer is seen. A product that is alone is on a `floor` or `afloat`. */
	view: View;
	/** What goes on round a product that is alone. */
	sensation?: Sensation;
	/** The product and the person change sides from how the ad opened. */
	swapped: boolean;
	/** The product stays, however little room it leaves the person. */
	essential?: boolean;
	/** Takes the product's place in an ad with no photo. */
	standIn?: Setup['person'];
}

/** There is a floor or a table in the picture. */
export function isGrounded({ view, person }: Pick<Setup, 'view' | 'person'>): boolean {
	return view === 'solo' ? person?.framing === 'whole' : view !== 'afloat';
}
