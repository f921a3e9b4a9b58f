import {
	type Balance,
	type Plan,
	PLAN_CREDITS,
	PLAN_NAMES,
	planCents,
	type PriceList,
	splitCharge,
	type Subscription,
	totalCredits,
} from '@adstudio/contract';
import { formatDate, formatMoney, formatNumber } from '../format';
import type { Tone } from '../theme';

/** The subscription, unless it has ended or never began. */
export function heldPlan(subscription: Subscription | null): Subscription | null {
	return subscription?.status === 'active' || subscription?.status === 'past_due' ? subscription : null;
}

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
	const held = heldPlan(subscription);
	const name = PLAN_NAMES[plan];
	const credits = PLAN_CREDITS[plan];
	const cents = planCents(plan, prices);
	if (held === null) {
		const terms = `You get ${credits} plan credits now. They reset to ${credits} each month, and you can cancel at any time.`;
		return { verb: 'Get', action: `Get ${name}`, dueCents: cents, terms, done: `${name} is active` };
	}
	const isUpgrade = credits > PLAN_CREDITS[held.plan];
	if (held.status === 'past_due') {
		const terms = `This pays the renewal that was refused, and resets your plan credits to ${credits}.`;
		return isUpgrade
			? null
			: { verb: 'Pay', action: `Pay for ${name}`, dueCents: cents, terms, done: `${name} is active` };
	}
	const renewal = formatDate(held.periodEnd);
	if (held.plan === plan) {
		const terms = `${name} carries on, and renews on ${renewal} for ${formatMoney(cents, prices.currency)}.`;
		const isLeaving = held.cancelAt !== null || held.pendingPlan !== null;
		return isLeaving
			? { verb: 'Keep', action: `Keep ${name}`, dueCents: 0, terms, done: `You’re staying on ${name}` }
			: null;
	}
	if (isUpgrade) {
		const terms = `You get ${credits - PLAN_CREDITS[held.plan]} more plan credits now, then ${credits} each month from ${renewal}.`;
		return {
			verb: 'Upgrade',
			action: `Upgrade to ${name}`,
			dueCents: Math.max(0, cents - planCents(held.plan, prices)),
			terms,
			done: `${name} is active`,
		};
	}
	const terms = `You keep ${PLAN_NAMES[held.plan]} and its credits until ${renewal}. From then you get ${credits} a month.`;
	return held.pendingPlan === plan
		? null
		: { verb: 'Switch', action: `Switch to ${name}`, dueCents: 0, terms, done: `${name} starts ${renewal}` };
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
