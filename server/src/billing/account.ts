import type { Balance, BillingState } from '@adstudio/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { lockBalance, type Wallet } from '../credits/wallet';
import { onlyRow, type Transaction } from '../db/database';
import { activePlanTotals, type SubscriptionRow, subscriptions, users } from '../db/schema';
import { Refusal } from '../errors';
import type { Charge } from '../paymentGateway';

/** A user's balance and plan inside one transaction. Whoever holds it is alone in changing them, or their ads. */
export interface Account extends Wallet {
	context: Context;
	email: string;
	subscription: SubscriptionRow | null;
}

type SubscriptionValues = Omit<typeof subscriptions.$inferInsert, 'id' | 'userId'>;

export function noSuchUser(): Refusal {
	return new Refusal('not_found', 'There is no such user.');
}

/** The account as stored. `openAccount` also renews or ends a plan that is due. */
export async function lockAccount(context: Context, tx: Transaction, userId: string): Promise<Account> {
	const balance = await lockBalance(tx, userId);
	// Read after the lock is won, to see what its last holder wrote.
	const [user] = await tx
		.select({ userId: users.id, email: users.email, subscription: subscriptions })
		.from(users)
		.leftJoin(subscriptions, eq(subscriptions.userId, users.id))
		.where(and(eq(users.id, userId), isNull(users.deletedAt)));
	if (!balance || !user) {
		throw noSuchUser();
	}
	return { context, tx, now: context.now(), balance, ...user };
}

export async function startSubscription(account: Account, values: SubscriptionValues): Promise<void> {
	const rows = await account.tx
		.insert(subscriptions)
		.values({ ...values, userId: account.userId })
		.onConflictDoUpdate({ target: subscriptions.userId, set: values })
		.returning();
	await adoptSubscription(account, onlyRow(rows));
}

export async function updateSubscription(account: Account, values: Partial<SubscriptionValues>): Promise<void> {
	const rows = await account.tx
		.update(subscriptions)
		.set(values)
		.where(eq(subscriptions.userId, account.userId))
		.returning();
	await adoptSubscription(account, onlyRow(rows));
}

/** Keeps the account, and the running count of active plans, in step with the row. */
async function adoptSubscription(account: Account, next: SubscriptionRow): Promise<void> {
	const activePlan = (row: SubscriptionRow | null) => (row?.status === 'active' ? row.plan : null);
	const [before, after] = [activePlan(account.subscription), activePlan(next)];
	account.subscription = next;
	if (before !== after) {
		await account.tx.update(activePlanTotals).set({
			...(before && { [before]: sql`${activePlanTotals[before]} - 1` }),
			...(after && { [after]: sql`${activePlanTotals[after]} + 1` }),
		});
	}
}

export async function requestPayment(
	{ context, userId, email }: Account,
	purpose: Charge['purpose'],
	amountCents: number,
) {
	const charge = { customer: { id: userId, email }, purpose, amountCents, currency: context.settings.CURRENCY };
	return { ...(await context.gateway.charge(charge)), amountCents };
}

export function billingStateOf({
	balance,
	subscription,
}: {
	balance: Balance;
	subscription: SubscriptionRow | null;
}): BillingState {
	return {
		balance: { planCredits: balance.planCredits, topupCredits: balance.topupCredits },
		plan: subscription && {
			plan: subscription.plan,
			status: subscription.status,
			periodStart: subscription.periodStart.toISOString(),
			periodEnd: subscription.periodEnd.toISOString(),
			cancelAt: subscription.cancelAt?.toISOString() ?? null,
			pendingPlan: subscription.pendingPlan,
		},
	};
}
