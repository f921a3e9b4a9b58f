import type { BillingState, Plan } from '@adstudio/contract';

/**
 * All that the screens know about paying. Store billing is plugged in by writing another one of these.
 * A purchase that is refused or cancelled rejects with a `Problem` that says so, and changes nothing.
 */
export interface BillingService {
	getPlan(): Promise<BillingState>;
	choosePlan(plan: Plan): Promise<BillingState>;
	/** Buys `packs` packs of 100 credits. While an earlier top-up is unconfirmed, it finishes that one instead. */
	buyTopup(packs?: number): Promise<BillingState>;
	/** Shows the place where the user manages their plan. */
	openPortal(): Promise<void>;
}
