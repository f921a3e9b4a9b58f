import {
	type Balance,
	type Plan,
	PLAN_CREDITS,
	PLAN_NAMES,
	planCents,
	planMove,
	type PriceList,
	splitCharge,
	type Subscription,
	totalCredits,
} from '@adstudio/contract';
import { formatDate, formatMoney, formatNumber } from '../format';
import type { Tone } from '../theme';

interface PlanStanding {
	name: string;
	status: { label: string; tone: Tone } | null;
	/** What happens next, and when. */
	outlook: string;
}

export function planStanding(subscription: Subscription | null): PlanStanding {
	if (subscription === null || subscription.status === 'none') {
		return { name: 'No plan', status: null, outlook: 'A plan adds credits every month' };
	}
	const { plan, status, periodEnd, cancelAt, pendingPlan } = subscription;
	const name = `${PLAN_NAMES[plan]} plan`;
	if (status === 'canceled') {
		return {
			name: 'No plan',
			status: { label: 'Canceled', tone: 'muted' },
			outlook: `${PLAN_NAMES[plan]} ended ${formatDate(cancelAt ?? periodEnd)}`,
		};
	}
	if (status === 'past_due') {
		return {
			name,
			status: { label: 'Past due', tone: 'danger' },
			outlook: 'The renewal was refused. Pay it to get new credits',
		};
	}
	if (cancelAt !== null) {
		return { name, status: { label: 'Canceling', tone: 'waiting' }, outlook: `Ends ${formatDate(cancelAt)}` };
	}
	const next = pendingPlan === null ? 'Renews' : `Changes to ${PLAN_NAMES[pendingPlan]}`;
	return { name, status: { label: 'Active', tone: 'good' }, outlook: `${next} ${formatDate(periodEnd)}` };
}

export interface PlanOffer {
	/** The button in the list of plans. */
	verb: string;
	action: string;
	dueCents: number;
	terms: string;
	done: string;
}

/** What choosing `plan` would do now, or null when it would do nothing. */
export function planOffer(subscription: Subscription | null, plan: Plan, prices: PriceList): PlanOffer | null {
	const { kind, dueCents, credits } = planMove(subscription, plan, prices);
	const name = PLAN_NAMES[plan];
	const allowance = PLAN_CREDITS[plan];
	const price = formatMoney(planCents(plan, prices), prices.currency);
	const renewal = subscription && formatDate(subscription.periodEnd);
	const done = `${name} is active`;
	const words = {
		start: {
			verb: 'Get',
			action: `Get ${name}`,
			terms: `You get ${credits} plan credits now. They reset to ${allowance} each month, and you can cancel at any time.`,
			done,
		},
		pay: {
			verb: 'Pay',
			action: `Pay for ${name}`,
			terms: `This pays the renewal that was refused, and resets your plan credits to ${credits}.`,
			done,
		},
		upgrade: {
			verb: 'Upgrade',
			action: `Upgrade to ${name}`,
			terms: `You get ${credits} more plan credits now, then ${allowance} each month from ${renewal}.`,
			done,
		},
		downgrade: {
			verb: 'Switch',
			action: `Switch to ${name}`,
			terms: `You keep your plan and its credits until ${renewal}. From then you get ${allowance} a month.`,
			done: `${name} starts ${renewal}`,
		},
		keep: {
			verb: 'Keep',
			action: `Keep ${name}`,
			terms: `${name} carries on, and renews on ${renewal} for ${price}.`,
			done: `You’re staying on ${name}`,
		},
		blocked: null,
		none: null,
	}[kind];
	return words && { ...words, dueCents };
}

/** Which buckets will pay, or how far the balance falls short. */
export function describeCharge(balance: Balance, credits: number): string {
	const total = totalCredits(balance);
	const split = splitCharge(balance, credits);
	if (split === null) {
		return `You have ${total}, and need ${credits - total} more`;
	}
	const parts = [
		split.planCredits > 0 && `${split.planCredits} from your plan`,
		split.topupCredits > 0 && `${split.topupCredits} from top-ups`,
	];
	return `${parts.filter(Boolean).join(', ')} · leaves ${formatNumber(total - credits)}`;
}
