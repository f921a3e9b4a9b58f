import { type BillingState, planCents } from '@adstudio/contract';
import { eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Transaction } from '../db/database';
import { balances, type SubscriptionRow, subscriptions } from '../db/schema';
import { type Account, billingStateOf, lockAccount, requestPayment } from './account';
import { applyEvent, endPlan } from './events';
import { priceList } from './prices';

/** Locks the account and brings its plan up to date, so that nothing is spent from a period that is over. */
export async function openAccount(context: Context, tx: Transaction, userId: string): Promise<Account> {
	const account = await lockAccount(context, tx, userId);
	await settleIfDue(account);
	return account;
}

export function withAccount<Result>(
	context: Context,
	userId: string,
	use: (account: Account) => Promise<Result>,
): Promise<Result> {
	return context.db.transaction(async tx => use(await openAccount(context, tx, userId)));
}

export async function settleIfDue(account: Account): Promise<void> {
	const { subscription, context } = account;
	if (!subscription?.dueAt || subscription.dueAt > account.now) {
		return;
	}
	if (subscription.cancelAt || subscription.status === 'past_due' || context.settings.BILLING === 'off') {
		return endPlan(account, subscription.dueAt);
	}
	const { paid, ...payment } = await requestPayment(account, 'renewal', renewalCents(account, subscription));
	await applyEvent(account, { ...payment, kind: paid ? 'renewed' : 'renewal_refused' });
}

export function renewalCents(
	{ context }: Pick<Account, 'context'>,
	{ plan, pendingPlan }: Pick<SubscriptionRow, 'plan' | 'pendingPlan'>,
): number {
	return planCents(pendingPlan ?? plan, priceList(context.settings));
}

/** Renews or ends the plans of users who have not been seen since they fell due. */
export async function settleDuePlans(context: Context): Promise<void> {
	const due = await context.db
		.select({ userId: subscriptions.userId })
		.from(subscriptions)
		.where(lte(subscriptions.dueAt, context.now()));
	for (const { userId } of due) {
		await context.db
			.transaction(tx => openAccount(context, tx, userId))
			.catch((err: unknown) => context.log.error({ err, userId }, 'Cannot settle a plan'));
	}
}

/** Takes no lock unless the plan is due. */
export async function readBillingState(context: Context, userId: string): Promise<BillingState> {
	const stored = onlyRow(
		await context.db
			.select({ balance: balances, subscription: subscriptions })
			.from(balances)
			.leftJoin(subscriptions, eq(subscriptions.userId, balances.userId))
			.where(eq(balances.userId, userId)),
	);
	const dueAt = stored.subscription?.dueAt;
	return dueAt && dueAt <= context.now()
		? withAccount(context, userId, async account => billingStateOf(account))
		: billingStateOf(stored);
}
