import { expect, test } from 'vitest';
import { describeCharge, planOffer, planStanding } from './planWords';

const prices = { currency: 'USD', starterCents: 2900, proCents: 4900, topupCents: 2500 };
const periodEnd = '2027-02-06T12:00:00.000Z';
const starter = { plan: 'starter', status: 'active', periodEnd, cancelAt: null, pendingPlan: null };
const pro = { ...starter, plan: 'pro' };

test.each([
	['no plan', null, 'pro', ['Get Pro', 4900]],
	['an ended plan', { ...pro, status: 'canceled' }, 'pro', ['Get Pro', 4900]],
	['the same plan', starter, 'starter', null],
	['a lower plan', starter, 'pro', ['Upgrade to Pro', 2000]],
	['a higher plan', pro, 'starter', ['Switch to Starter', 0]],
	['a pending downgrade', { ...pro, pendingPlan: 'starter' }, 'starter', null],
	['a pending cancellation', { ...pro, cancelAt: periodEnd }, 'pro', ['Keep Pro', 0]],
	[
		'a cancelled downgrade',
		{ ...pro, cancelAt: periodEnd, pendingPlan: 'starter' },
		'starter',
		['Switch to Starter', 0],
	],
	['an unpaid plan', { ...starter, status: 'past_due' }, 'starter', ['Pay for Starter', 2900]],
	['an unpaid lower plan', { ...starter, status: 'past_due' }, 'pro', null],
	['an unpaid higher plan', { ...pro, status: 'past_due' }, 'starter', ['Pay for Starter', 2900]],
])('from %s, the offer is what the server would charge', (_, subscription, plan, expected) => {
	const offer = planOffer(subscription, plan, prices);
	expect(offer && [offer.action, offer.dueCents]).toEqual(expected);
});

test('a cancelled plan says that it ends, and never that it renews', () => {
	expect(planStanding(starter).outlook).toMatch(/^Renews .*2027/);
	expect(planStanding({ ...starter, cancelAt: periodEnd, pendingPlan: 'pro' }).outlook).toMatch(/^Ends .*2027/);
});

test('a charge names the buckets that pay, plan credits first', () => {
	expect(describeCharge({ planCredits: 4, topupCredits: 20 }, 10)).toBe('4 from your plan, 6 from top-ups · leaves 14');
	expect(describeCharge({ planCredits: 1, topupCredits: 4 }, 10)).toBe('You have 5, and need 5 more');
});
