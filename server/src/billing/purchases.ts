import { randomUUID } from 'node:crypto';
import { type BillingState, type Plan, planMove } from '@adstudio/contract';
import { Refusal } from '../errors';
import type { Charge } from '../paymentGateway';
import { type Account, billingStateOf, requestPayment, updateSubscription } from './account';
import { applyEvent, requirePlan } from './events';
import { priceList } from './prices';
import { renewalCents, settleIfDue } from './renewals';

export async function buyTopup(account: Account, packs: number): Promise<BillingState> {
	const payment = await pay(account, 'topup', packs * account.context.settings.TOPUP_PRICE_CENTS);
	await applyEvent(account, { ...payment, kind: 'topup', packs });
	return billingStateOf(account);
}

/** Starts, upgrades, downgrades or pays for a plan. Any choice also undoes a pending cancellation or downgrade. */
export async function choosePlan(account: Account, plan: Plan): Promise<BillingState> {
	requireBilling(account);
	const { kind, dueCents } = planMove(account.subscription, plan, priceList(account.context.settings));
	if (kind === 'blocked') {
		throw new Refusal('past_due', 'Your last renewal is unpaid. Pay for your current plan first, then upgrade.');
	}
	if (kind === 'start') {
		await applyEvent(account, { ...(await pay(account, 'plan', dueCents)), kind: 'subscribed', plan });
	} else if (kind === 'upgrade') {
		await applyEvent(account, { ...(await pay(account, 'upgrade', dueCents)), kind: 'upgraded' });
	} else {
		await updateSubscription(account, {
			cancelAt: null,
			pendingPlan: plan === requirePlan(account).plan ? null : plan,
		});
		if (kind === 'pay') {
			await applyEvent(account, { ...(await pay(account, 'renewal', dueCents)), kind: 'renewed' });
		}
	}
	return billingStateOf(account);
}

export async function cancelPlan(account: Account): Promise<BillingState> {
	await updateSubscription(account, { cancelAt: requirePlan(account).periodEnd });
	// An unpaid plan is already past the end of its period.
	await settleIfDue(account);
	return billingStateOf(account);
}

export async function resumePlan(account: Account): Promise<BillingState> {
	requireBilling(account);
	requirePlan(account);
	await updateSubscription(account, { cancelAt: null });
	return billingStateOf(account);
}

/** An owner's stand-in for the end of a period. */
export async function emitRenewal(account: Account, paid: boolean): Promise<BillingState> {
	requireBilling(account);
	const subscription = requirePlan(account);
	if (subscription.cancelAt) {
		throw new Refusal('conflict', 'This plan has been canceled, so it does not renew.');
	}
	const payment = { externalId: `manual-${randomUUID()}`, amountCents: renewalCents(account, subscription) };
	await applyEvent(account, { ...payment, kind: paid ? 'renewed' : 'renewal_refused' });
	return billingStateOf(account);
}

async function pay(account: Account, purpose: Charge['purpose'], amountCents: number) {
	requireBilling(account);
	const { paid, ...payment } = await requestPayment(account, purpose, amountCents);
	if (!paid) {
		throw new Refusal(
			'purchase_refused',
			'The payment was refused. You were not charged, and your balance is the same.',
		);
	}
	return payment;
}

function requireBilling({ context }: Account): void {
	if (context.settings.BILLING === 'off') {
		throw new Refusal('billing_off', 'Purchases are switched off here. Ask an admin for credits.');
	}
}
