import { z } from 'zod';
import { timestampSchema } from './common';
import { balanceSchema, MAX_TOPUP_PACKS, type Plan, planSchema } from './prices';

export const subscriptionSchema = z.object({
	plan: planSchema,
	status: z.enum(['active', 'past_due', 'canceled', 'none']),
	periodStart: timestampSchema,
	periodEnd: timestampSchema,
	cancelAt: timestampSchema.nullable(),
	/** A downgrade that starts at the next renewal. */
	pendingPlan: planSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** The answer of `GET /billing` and of every purchase. */
export const billingStateSchema = z.object({ balance: balanceSchema, plan: subscriptionSchema.nullable() });
export type BillingState = z.infer<typeof billingStateSchema>;

export const priceListSchema = z.object({
	currency: z.string(),
	starterCents: z.int(),
	proCents: z.int(),
	topupCents: z.int(),
});
export type PriceList = z.infer<typeof priceListSchema>;

export function planCents(plan: Plan, prices: PriceList): number {
	return prices[`${plan}Cents`];
}

export const choosePlanSchema = z.object({ plan: planSchema });
export const buyTopupSchema = z.object({ packs: z.int().min(1).max(MAX_TOPUP_PACKS).default(1) });
export const portalLinkSchema = z.object({ path: z.string() });

export const ledgerEntrySchema = z.object({
	id: z.string(),
	userId: z.uuid(),
	delta: z.int(),
	bucket: z.enum(['plan', 'topup']),
	reason: z.enum(['cycle_reset', 'topup_purchase', 'generation', 'refund', 'admin_grant', 'admin_revoke']),
	adId: z.uuid().nullable(),
	/** Null once the ad is deleted. */
	adName: z.string().nullable(),
	actorId: z.uuid().nullable(),
	/** The change in plain words, or the reason that an admin gave. */
	note: z.string(),
	createdAt: timestampSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
