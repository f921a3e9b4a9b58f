import { livePlan, type Plan, PLAN_CREDITS, PLAN_NAMES, TOPUP_CREDITS } from '@adstudio/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { postCredits } from '../credits/wallet';
import { billingEvents, payments, type SubscriptionRow, topupTotals } from '../db/schema';
import { Refusal } from '../errors';
import { type Account, lockAccount, startSubscription, updateSubscription } from './account';
import { periodHolding } from './periods';

interface Paid {
	externalId: string;
	amountCents: number;
}

/** Something that has happened to a user's payments. `externalId` is the payment system's name for it. */
export type BillingEvent =
	| (Paid & { kind: 'topup'; packs: number })
	| (Paid & { kind: 'subscribed'; plan: Plan; externalCustomerId?: string })
	| (Paid & { kind: 'upgraded' })
	| (Paid & { kind: 'renewed' })
	| { kind: 'renewal_refused'; externalId: string };

/** Where a payment system delivers its events, as often as it likes. */
export function receiveBillingEvent(context: Context, userId: string, event: BillingEvent): Promise<void> {
	return context.db.transaction(async tx => applyEvent(await lockAccount(context, tx, userId), event));
}

/** The one way from a payment to the ledger. An event that has been applied before changes nothing. */
export async function applyEvent(account: Account, event: BillingEvent): Promise<void> {
	const [isNew] = await account.tx
		.insert(billingEvents)
		.values({ externalId: event.externalId, userId: account.userId, kind: event.kind, createdAt: account.now })
		.onConflictDoNothing()
		.returning();
	if (!isNew) {
		return;
	}
	switch (event.kind) {
		case 'topup':
			return addTopup(account, event);
		case 'subscribed':
			return subscribe(account, event);
		case 'upgraded':
			return upgrade(account, event);
		case 'renewed':
			return renew(account, event);
		case 'renewal_refused':
			return markPastDue(account);
	}
}

export function requirePlan(account: Account): SubscriptionRow {
	const subscription = livePlan(account.subscription);
	if (!subscription) {
		throw new Refusal('conflict', 'This account has no plan. Choose one first.');
	}
	return subscription;
}

export async function endPlan(account: Account, endedAt: Date): Promise<void> {
	const { cycle } = requirePlan(account);
	await updateSubscription(account, {
		status: 'canceled',
		cancelAt: endedAt,
		lapseAt: null,
		pendingPlan: null,
		cycle: cycle + 1,
	});
	await writeOffPlanCredits(account, 'Plan credits expired when the plan ended');
}

async function addTopup(account: Account, event: Paid & { packs: number }): Promise<void> {
	const topupCredits = event.packs * TOPUP_CREDITS;
	const note = `Bought ${topupCredits} top-up credits`;
	await postCredits(account, { topupCredits }, { reason: 'topup_purchase', note });
	await recordPayment(account, event, 'topup', `${topupCredits} top-up credits`);
	await account.tx
		.insert(topupTotals)
		.values({
			currency: account.context.settings.CURRENCY,
			day: account.now.toISOString().slice(0, 10),
			cents: event.amountCents,
		})
		.onConflictDoUpdate({
			target: [topupTotals.currency, topupTotals.day],
			set: { cents: sql`${topupTotals.cents} + excluded.cents` },
		});
}

async function subscribe(account: Account, event: Extract<BillingEvent, { kind: 'subscribed' }>): Promise<void> {
	await startSubscription(account, {
		...freshCycle(account, event.plan),
		...periodHolding(account.now, account.now),
		anchor: account.now,
		externalCustomerId: event.externalCustomerId ?? account.userId,
		externalSubId: event.externalId,
	});
	await giveAllowance(account, event, event.plan, `${PLAN_NAMES[event.plan]} plan started`);
}

async function renew(account: Account, event: Paid): Promise<void> {
	const subscription = requirePlan(account);
	const plan = subscription.pendingPlan ?? subscription.plan;
	const { periodStart, periodEnd } = comingPeriod(account, subscription);
	// An event that comes early starts its cycle now.
	await updateSubscription(account, {
		...freshCycle(account, plan),
		periodStart: periodStart < account.now ? periodStart : account.now,
		periodEnd,
	});
	await giveAllowance(account, event, plan, `${PLAN_NAMES[plan]} plan renewed`);
}

async function upgrade(account: Account, event: Paid): Promise<void> {
	const planCredits = PLAN_CREDITS.pro - PLAN_CREDITS[requirePlan(account).plan];
	const note = `Upgraded to ${PLAN_NAMES.pro}`;
	await updateSubscription(account, { plan: 'pro', pendingPlan: null, cancelAt: null });
	await postCredits(account, { planCredits }, { reason: 'cycle_reset', note });
	await recordPayment(account, event, 'subscription', note);
}

async function markPastDue(account: Account): Promise<void> {
	const subscription = requirePlan(account);
	await updateSubscription(account, {
		status: 'past_due',
		lapseAt: subscription.lapseAt ?? comingPeriod(account, subscription).periodEnd,
	});
}

/** The period after the paid one. Periods that were missed altogether are skipped, and not charged for. */
function comingPeriod({ now }: Account, { anchor, periodEnd }: SubscriptionRow) {
	return periodHolding(anchor, now > periodEnd ? now : periodEnd);
}

function freshCycle({ subscription }: Account, plan: Plan) {
	return {
		plan,
		status: 'active' as const,
		cycle: (subscription?.cycle ?? 0) + 1,
		pendingPlan: null,
		cancelAt: null,
		lapseAt: null,
	};
}

async function giveAllowance(account: Account, event: Paid, plan: Plan, note: string): Promise<void> {
	await writeOffPlanCredits(account, 'Unused plan credits expired at renewal');
	await postCredits(account, { planCredits: PLAN_CREDITS[plan] }, { reason: 'cycle_reset', note });
	await recordPayment(account, event, 'subscription', note);
}

function writeOffPlanCredits(account: Account, note: string): Promise<void> {
	return postCredits(account, { planCredits: -account.balance.planCredits }, { reason: 'cycle_reset', note });
}

async function recordPayment(
	account: Account,
	{ externalId, amountCents }: Paid,
	kind: 'subscription' | 'topup',
	description: string,
): Promise<void> {
	const { tx, userId, now, context } = account;
	await tx.insert(payments).values({
		userId,
		kind,
		description,
		amountCents,
		externalId,
		currency: context.settings.CURRENCY,
		createdAt: now,
	});
}
