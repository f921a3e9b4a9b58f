import { z } from 'zod';
import { roleSchema } from './accounts';
import { billingStateSchema, ledgerEntrySchema } from './billing';
import { pageQuerySchema, timestampSchema } from './common';
import { requiredText, typedText } from './text';

const MAX_ADJUSTMENT_CREDITS = 100_000;

export const metricsSchema = z.object({
	currency: z.string(),
	monthlyRecurringCents: z.int(),
	activeSubscriptions: z.object({ starter: z.int(), pro: z.int() }),
	topupCents: z.int(),
	/** The last 30 days in UTC, oldest first. */
	topupsByDay: z.array(z.object({ day: z.iso.date(), cents: z.int() })),
});
export type Metrics = z.infer<typeof metricsSchema>;

export const consoleUserSchema = billingStateSchema.extend({
	id: z.uuid(),
	email: z.string(),
	role: roleSchema,
	createdAt: timestampSchema,
});
export type ConsoleUser = z.infer<typeof consoleUserSchema>;

/** An email is null once its account is deleted. */
export const consoleLedgerEntrySchema = ledgerEntrySchema.extend({
	userEmail: z.string().nullable(),
	actorEmail: z.string().nullable(),
});
export type ConsoleLedgerEntry = z.infer<typeof consoleLedgerEntrySchema>;

export const userSearchSchema = pageQuerySchema.extend({ search: typedText('search', 254).optional() });
export const ledgerSearchSchema = pageQuerySchema.extend({ userId: z.uuid().optional() });

const AMOUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_ADJUSTMENT_CREDITS}.`;
export const adjustCreditsSchema = z.object({
	amount: z.int(AMOUNT_MESSAGE).min(1, AMOUNT_MESSAGE).max(MAX_ADJUSTMENT_CREDITS, AMOUNT_MESSAGE),
	reason: requiredText('reason', 200),
});
export const adjustmentSchema = z.object({ amount: z.int() });
export const setRoleSchema = z.object({ role: z.enum(['creator', 'admin']) });
/** With `paid` false, the renewal is refused and the plan becomes `past_due`. */
export const emitRenewalSchema = z.object({ paid: z.boolean().default(true) });
