import { planCents, type PriceList, type Subscription } from './billing';
import { type Plan, PLAN_CREDITS } from './prices';

type Standing = Pick<Subscription, 'plan' | 'status' | 'pendingPlan'> & { cancelAt: string | Date | null };

/** The subscription, unless it has ended or never began. */
export function livePlan<Held extends Standing>(subscription: Held | null): Held | null {
	return subscription?.status === 'active' || subscription?.status === 'past_due' ? subscription : null;
}

export interface PlanMove {
	/** `pay` settles a refused renewal, and until then an upgrade is `blocked`. `keep` undoes a pending change. */
	kind: 'start' | 'upgrade' | 'downgrade' | 'keep' | 'pay' | 'blocked' | 'none';
	dueCents: number;
	/** The plan credits that are given now. */
	credits: number;
}

/** What choosing `plan` does now. The server charges by this, and the app and the portal make their offers from it. */
export function planMove(subscription: Standing | null, plan: Plan, prices: PriceList): PlanMove {
	const live = livePlan(subscription);
	const whole = { dueCents: planCents(plan, prices), credits: PLAN_CREDITS[plan] };
	const free = { dueCents: 0, credits: 0 };
	if (!live) {
		return { kind: 'start', ...whole };
	}
	const credits = whole.credits - PLAN_CREDITS[live.plan];
	if (live.status === 'past_due') {
		return credits > 0 ? { kind: 'blocked', ...free } : { kind: 'pay', ...whole };
	}
	if (credits > 0) {
		return { kind: 'upgrade', dueCents: whole.dueCents - planCents(live.plan, prices), credits };
	}
	if (!live.cancelAt && plan === (live.pendingPlan ?? live.plan)) {
		return { kind: 'none', ...free };
	}
	return { kind: plan === live.plan ? 'keep' : 'downgrade', ...free };
}
