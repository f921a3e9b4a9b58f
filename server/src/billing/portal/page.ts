import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
	adPrice,
	MAX_TOPUP_PACKS,
	type Plan,
	PLAN_CREDITS,
	PLAN_NAMES,
	planCents,
	planSchema,
	type Subscription,
	TOPUP_CREDITS,
} from '@adstudio/contract';
import { desc, eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import Mustache from 'mustache';
import { z } from 'zod';
import type { Context } from '../../context';
import { payments } from '../../db/schema';
import type { SignedInUser } from '../../sessions';
import type { Settings } from '../../settings';
import { priceList, upgradeCents } from '../prices';
import { isUpgrade } from '../purchases';
import { readBillingState } from '../renewals';

const TEMPLATE = readFileSync(new URL('page.mustache', import.meta.url), 'utf8');
const STYLES = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const PAYMENTS_SHOWN = 50;

const NOTICES = {
	plan: { tone: 'good', text: 'Your plan is updated.' },
	topup: { tone: 'good', text: 'Your top-up credits are ready to use.' },
	cancel: { tone: 'good', text: 'Your plan is cancelled. You will not be charged for it again.' },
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
	const live = plan?.status === 'canceled' ? null : plan;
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
			detail: `${PLAN_CREDITS[option]} credits a month, about ${PLAN_CREDITS[option] / adPrice(true)} ads`,
			price: money(planCents(option, priceList(settings)), settings.CURRENCY),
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
			: { title, badge: 'Cancelled', tone: 'warning', detail: `Ends on ${day(cancelAt)}. Top-up credits stay.` };
	}
	if (status === 'past_due') {
		return {
			title,
			badge: 'Past due',
			tone: 'bad',
			detail: 'The renewal was refused. Pay it to get new plan credits.',
		};
	}
	const price = money(planCents(pendingPlan ?? plan, priceList(settings)), settings.CURRENCY);
	const renews = pendingPlan ? `Changes to ${PLAN_NAMES[pendingPlan]}` : 'Renews';
	return { title, badge: 'Active', tone: 'good', detail: `${renews} on ${day(periodEnd)} for ${price}.` };
}

/** The button for choosing `plan`, and what it will do; null when it would do nothing. */
function describeOffer(settings: Settings, live: Subscription | null, plan: Plan) {
	const name = PLAN_NAMES[plan];
	const price = money(planCents(plan, priceList(settings)), settings.CURRENCY);
	if (!live) {
		return { label: `Get ${name} for ${price}`, effect: `Adds ${PLAN_CREDITS[plan]} plan credits now.` };
	}
	if (live.status === 'past_due') {
		return isUpgrade(live, plan)
			? null
			: { label: `Pay ${price} for ${name}`, effect: `Sets your plan credits to ${PLAN_CREDITS[plan]}.` };
	}
	const renewal = `Renews on ${day(live.periodEnd)} for ${price}.`;
	if (isUpgrade(live, plan)) {
		const label = `Upgrade for ${money(upgradeCents(settings), settings.CURRENCY)}`;
		return { label, effect: `Adds ${PLAN_CREDITS.pro - PLAN_CREDITS.starter} plan credits now. ${renewal}` };
	}
	if (plan === (live.pendingPlan ?? live.plan)) {
		return null;
	}
	return {
		label: plan === live.plan ? `Stay on ${name}` : `Switch to ${name}`,
		effect: `Nothing to pay now. ${renewal}`,
	};
}

function money(cents: number, currency: string): string {
	return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(cents / 100);
}

function day(timestamp: string): string {
	return DateTime.fromISO(timestamp, { zone: 'utc', locale: 'en-US' }).toLocaleString(DateTime.DATE_MED);
}
