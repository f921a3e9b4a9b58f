import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
	livePlan,
	MAX_TOPUP_PACKS,
	type Plan,
	PLAN_CREDITS,
	PLAN_NAMES,
	planCents,
	planMove,
	planSchema,
	type Subscription,
	TOPUP_CREDITS,
	voicedAdsFor,
} from '@adstudio/contract';
import { desc, eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import Mustache from 'mustache';
import { z } from 'zod';
import type { Context } from '../../context';
import { payments } from '../../db/schema';
import type { SignedInUser } from '../../sessions';
import type { Settings } from '../../settings';
import { priceList } from '../prices';
import { readBillingState } from '../renewals';

const TEMPLATE = readFileSync(new URL('page.mustache', import.meta.url), 'utf8');
const STYLES = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const PAYMENTS_SHOWN = 50;

const NOTICES = {
	plan: { tone: 'good', text: 'Your plan is updated.' },
	topup: { tone: 'good', text: 'Your top-up credits are ready to use.' },
	cancel: { tone: 'good', text: 'Your plan is canceled. You will not be charged for it again.' },
	resume: { tone: 'good', text: 'Your plan will renew as before.' },
	purchase_refused: {
		tone: 'bad',
		text: 'The payment was refused. You were not charged, and your balance is the same.',
	},
	past_due: { tone: 'bad', text: 'Pay for your current plan first, then upgrade.' },
	conflict: { tone: 'bad', text: 'Your plan had already ended, so nothing changed.' },
	idempotency_conflict: { tone: 'bad', text: 'That page was out of date, so nothing changed. Try again.' },
};
export const noticeSchema = z.enum(Object.keys(NOTICES) as (keyof typeof NOTICES)[]);

export function renderClosedPortal(message: string): string {
	return Mustache.render(TEMPLATE, { styles: STYLES, closed: message });
}

export async function renderPortal(
	context: Context,
	user: SignedInUser,
	notice?: keyof typeof NOTICES,
): Promise<string> {
	const { settings } = context;
	const { balance, plan } = await readBillingState(context, user.id);
	const live = livePlan(plan);
	const paid = await context.db
		.select()
		.from(payments)
		.where(eq(payments.userId, user.id))
		.orderBy(desc(payments.id))
		.limit(PAYMENTS_SHOWN);
	return Mustache.render(TEMPLATE, {
		styles: STYLES,
		key: randomUUID(),
		email: user.email,
		notice: notice && NOTICES[notice],
		canBuy: settings.BILLING !== 'off',
		balance,
		standing: describeStanding(settings, plan),
		canCancel: live && !live.cancelAt,
		cancelDetail:
			live && new Date(live.periodEnd) > context.now()
				? `Plan credits stay until ${day(live.periodEnd)}.`
				: 'The plan and its credits end at once.',
		canResume: live?.cancelAt,
		plans: planSchema.options.map(option => ({
			id: option,
			name: PLAN_NAMES[option],
			detail: `${PLAN_CREDITS[option]} credits a month, or ${voicedAdsFor(PLAN_CREDITS[option])} ads with voiceover`,
			price: monthlyPrice(settings, option),
			isCurrent: live?.plan === option,
			offer: describeOffer(settings, live, option),
		})),
		packs: Array.from({ length: MAX_TOPUP_PACKS }, (_, i) => ({
			count: i + 1,
			label: `${(i + 1) * TOPUP_CREDITS} credits for ${money((i + 1) * settings.TOPUP_PRICE_CENTS, settings.CURRENCY)}`,
		})),
		payments: paid.map(payment => ({
			description: payment.description,
			day: day(payment.createdAt.toISOString()),
			amount: money(payment.amountCents, payment.currency),
		})),
	});
}

function describeStanding(settings: Settings, subscription: Subscription | null) {
	if (!subscription) {
		return { title: 'No plan', detail: 'Top-ups work with or without one.' };
	}
	const { plan, status, periodEnd, cancelAt, pendingPlan } = subscription;
	const title = `${PLAN_NAMES[plan]} plan`;
	if (cancelAt) {
		return status === 'canceled'
			? { title, badge: 'Ended', tone: 'idle', detail: `Ended on ${day(cancelAt)}.` }
			: { title, badge: 'Canceling', tone: 'warning', detail: `Ends on ${day(cancelAt)}. Top-up credits stay.` };
	}
	if (status === 'past_due') {
		return {
			title,
			badge: 'Past due',
			tone: 'bad',
			detail: 'The renewal was refused. Pay it to get new plan credits.',
		};
	}
	const price = monthlyPrice(settings, pendingPlan ?? plan);
	const renews = pendingPlan ? `Changes to ${PLAN_NAMES[pendingPlan]}` : 'Renews';
	return { title, badge: 'Active', tone: 'good', detail: `${renews} on ${day(periodEnd)} for ${price}.` };
}

/** The button for choosing `plan`, and what it will do; null when it would do nothing. */
function describeOffer(settings: Settings, live: Subscription | null, plan: Plan) {
	const { kind, dueCents, credits } = planMove(live, plan, priceList(settings));
	const name = PLAN_NAMES[plan];
	const due = money(dueCents, settings.CURRENCY);
	const renewal = live && `Renews on ${day(live.periodEnd)} for ${monthlyPrice(settings, plan)}.`;
	return {
		start: { label: `Get ${name} for ${due}`, effect: `Adds ${credits} plan credits now.` },
		pay: { label: `Pay ${due} for ${name}`, effect: `Sets your plan credits to ${credits}.` },
		upgrade: { label: `Upgrade for ${due}`, effect: `Adds ${credits} plan credits now. ${renewal}` },
		downgrade: { label: `Switch to ${name}`, effect: `Nothing to pay now. ${renewal}` },
		keep: { label: `Keep ${name}`, effect: `Nothing to pay now. ${renewal}` },
		blocked: null,
		none: null,
	}[kind];
}

function monthlyPrice(settings: Settings, plan: Plan): string {
	return money(planCents(plan, priceList(settings)), settings.CURRENCY);
}

function money(cents: number, currency: string): string {
	return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(cents / 100);
}

function day(timestamp: string): string {
	return DateTime.fromISO(timestamp, { zone: 'utc', locale: 'en-US' }).toLocaleString(DateTime.DATE_MED);
}
