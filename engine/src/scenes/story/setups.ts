import type { Sensation } from '../../script/depiction';
import type { ActionName } from '../figure';
import type { SetDesign } from '../sets';

/** How one shot is staged. */
export interface Setup {
	set: SetDesign;
	/** With this, the person is in a picture of their place, which is laid on the set. */
	inset?: SetDesign;
	/** A second picture, which lies above the inset. */
	upperInset?: { set: SetDesign; action: ActionName };
	/** A `tight` shot is of a face and the product in hand, and looks to the left. */
	person: { action: ActionName; framing: 'whole' | 'close' | 'tight' } | null;
	/**
	 * The product, shown large: `paired` shares the frame with the person, `hero` has the middle, `closeUp` shows its label,
	 * and `tabletop` leaves room for its sensation. Without it, the product may still be in the person's hand or on their table.
	 */
	product: 'paired' | 'hero' | 'closeUp' | 'tabletop' | null;
	/** What goes on round a product that is alone. */
	sensation?: Sensation;
	/** What a product that can stand should stand on. Without it, the product floats. */
	on?: 'ledge' | 'podium';
	/** The product is close to the lens, on a ledge, and the person's whole scene lies beyond it. */
	near?: boolean;
	/** The product and the person change sides from how the ad opened. */
	swapped?: boolean;
	/** What the shot becomes, in turn, while the product and the person do not fit in one space. */
	fallbacks?: Partial<Setup>[];
	/** Takes the product's place in an ad with no photo. */
	standIn?: Setup['person'];
}

export function isCloseUp({ product }: Setup): boolean {
	return product === 'closeUp' || product === 'tabletop';
}
