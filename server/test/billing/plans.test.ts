import fc from 'fast-check';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { periodHolding } from '../../src/billing/periods';
import { doUpkeep } from '../../src/worker';
import { appForFile, startApp } from '../support/app';
import { createStandInGateway } from '../support/standInGateway';

const refused = new Set();
const app = await appForFile({ gateway: createStandInGateway(charge => refused.has(charge.customer.id)) });
beforeEach(() => void app.clock.set('2027-01-31T10:00:00Z'));

describe('top-ups', () => {
	test('need no plan, come in packs and are priced by the pack', async () => {
		const user = await app.signUp();
		expect((await user.post('/billing/topup')).body).toEqual({
			balance: { planCredits: 0, topupCredits: 100 },
			plan: null,
		});
		await user.post('/billing/topup', { packs: 11 });
		expect(await user.ledger()).toEqual(['topup_purchase topup 100', 'topup_purchase topup 1100']);
		expect(await user.payments()).toEqual([2500, 27500]);
	});

	test.each([0, -1, 1.5, 21, 'two'])('of %s packs are refused', async packs => {
		const user = await app.signUp();
		expect(await user.post('/billing/topup', { packs })).toMatchObject({ status: 400, body: { field: 'packs' } });
	});

	test('a refused purchase changes nothing, says so, and can be tried again', async () => {
		const user = await app.signUp({ plan: 'starter' });
		refused.add(user.id);
		for (const [path, body] of [
			['/billing/topup', {}],
			['/billing/plan', { plan: 'pro' }],
		]) {
			expect(await user.post(path, body, { key: 'tap' })).toMatchObject({
				status: 402,
				body: { code: 'purchase_refused' },
			});
		}
		expect([await user.balance(), await user.payments(), (await user.plan()).plan]).toEqual([
			[100, 0],
			[2900],
			'starter',
		]);
		refused.delete(user.id);
		expect((await user.post('/billing/topup', {}, { key: 'tap' })).status).toBe(200);
	});

	test('a purchase repeated months later, under the same key, buys once', async () => {
		const user = await app.signUp();
		await user.post('/billing/topup', {}, { key: 'tap' });
		app.clock.set('2027-04-15T00:00:00Z');
		await doUpkeep(app.context);
		await user.post('/billing/topup', {}, { key: 'tap' });
		expect(await user.balance()).toEqual([0, 100]);
	});
});

describe('renewal', () => {
	test('writes off what is left, gives the allowance and keeps top-ups', async () => {
		const owner = await app.signUp({ role: 'owner' });
		const user = await app.signUp({ plan: 'starter', credits: [40, 100] });
		expect((await owner.post(`/console/users/${user.id}/renewal`)).body.balance).toEqual({
			planCredits: 100,
			topupCredits: 100,
		});
		expect((await user.ledger()).slice(-2)).toEqual(['cycle_reset plan -40', 'cycle_reset plan 100']);
	});

	test('happens by itself at the end of each calendar month from the anchor day', async () => {
		const user = await app.signUp({ plan: 'pro' });
		app.clock.set('2027-02-28T09:59:59Z');
		await doUpkeep(app.context);
		expect(await user.payments()).toEqual([4900]);
		app.clock.advance(1000);
		await doUpkeep(app.context);
		await doUpkeep(app.context);
		expect(await user.payments()).toEqual([4900, 4900]);
		expect(await user.plan()).toMatchObject({
			periodStart: '2027-02-28T10:00:00.000Z',
			periodEnd: '2027-03-31T10:00:00.000Z',
		});
	});

	test('happens once after several missed periods', async () => {
		const user = await app.signUp({ plan: 'starter' });
		app.clock.set('2027-04-30T11:00:00Z');
		await doUpkeep(app.context);
		expect((await user.plan()).periodEnd).toBe('2027-05-31T10:00:00.000Z');
		expect(await user.payments()).toEqual([2900, 2900]);
	});

	test('periods follow one another without a gap, from any anchor', () => {
		const dates = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
		const property = fc.property(dates, dates, (anchor, moment) => {
			const { periodStart, periodEnd } = periodHolding(anchor, moment);
			expect(periodStart <= moment && moment < periodEnd).toBe(true);
			expect(periodHolding(anchor, periodEnd).periodStart).toEqual(periodEnd);
			expect(periodEnd.getUTCDate()).toBeLessThanOrEqual(anchor.getUTCDate());
		});
		fc.assert(property, { seed: 1 });
	});
});

describe('plan changes', () => {
	test('an upgrade adds 100 once a cycle, for the difference in price', async () => {
		const user = await app.signUp({ plan: 'starter', credits: [30, 0] });
		for (const plan of ['starter', 'pro', 'pro', 'starter', 'pro']) {
			await user.post('/billing/plan', { plan });
		}
		expect([await user.balance(), await user.payments()]).toEqual([
			[130, 0],
			[2900, 2000],
		]);
		expect(await user.plan()).toMatchObject({ plan: 'pro', pendingPlan: null, periodEnd: '2027-02-28T10:00:00.000Z' });
	});

	test('a downgrade waits for the renewal', async () => {
		const user = await app.signUp({ plan: 'pro' });
		expect((await user.post('/billing/plan', { plan: 'starter' })).body).toMatchObject({
			balance: { planCredits: 200 },
			plan: { plan: 'pro', pendingPlan: 'starter' },
		});
		app.clock.set('2027-03-01T00:00:00Z');
		expect([await user.balance(), await user.payments(), (await user.plan()).plan]).toEqual([
			[100, 0],
			[4900, 2900],
			'starter',
		]);
	});

	test('a cancelled plan keeps its credits until the period ends, and is not charged again', async () => {
		const user = await app.signUp({ plan: 'starter', credits: [100, 7] });
		expect((await user.post('/billing/cancel')).body.plan).toMatchObject({
			status: 'active',
			cancelAt: '2027-02-28T10:00:00.000Z',
		});
		await user.order();
		expect(await user.balance()).toEqual([90, 7]);
		app.clock.set('2027-02-28T10:00:00Z');
		expect((await user.order()).status).toBe(402);
		expect([await user.balance(), await user.payments(), (await user.plan()).status]).toEqual([
			[0, 7],
			[2900],
			'canceled',
		]);
		expect((await user.post('/billing/resume')).status).toBe(409);
	});

	test('undoing a cancellation adds nothing, and the plan renews', async () => {
		const user = await app.signUp({ plan: 'starter', credits: [10, 0] });
		await user.post('/billing/cancel');
		expect((await user.post('/billing/resume')).body).toMatchObject({
			balance: { planCredits: 10 },
			plan: { cancelAt: null },
		});
		app.clock.set('2027-03-01T00:00:00Z');
		expect(await user.balance()).toEqual([100, 0]);
	});
});

describe('a refused renewal', () => {
	async function pastDueUser() {
		const user = await app.signUp({ plan: 'starter', credits: [40, 5] });
		refused.add(user.id);
		app.clock.set('2027-03-01T00:00:00Z');
		expect((await user.plan()).status).toBe('past_due');
		refused.delete(user.id);
		return user;
	}

	test('keeps what the user holds, and allows no upgrade until it is paid', async () => {
		const user = await pastDueUser();
		expect((await user.post('/billing/plan', { plan: 'pro' })).body.code).toBe('past_due');
		await user.post('/billing/topup');
		expect(await user.balance()).toEqual([40, 105]);
		expect((await user.post('/billing/plan', { plan: 'starter' })).body).toMatchObject({
			balance: { planCredits: 100 },
			plan: { status: 'active', periodEnd: '2027-03-31T10:00:00.000Z' },
		});
	});

	test('ends the plan when it has gone unpaid for a period', async () => {
		const user = await pastDueUser();
		app.clock.set('2027-03-31T10:00:00Z');
		expect([(await user.plan()).status, await user.balance(), await user.payments()]).toEqual([
			'canceled',
			[0, 5],
			[2900],
		]);
	});
});

describe("the operator's settings", () => {
	test('set the prices', async () => {
		const shop = await startApp({
			env: { CURRENCY: 'eur', STARTER_PRICE_CENTS: '1000', PRO_PRICE_CENTS: '1500', TOPUP_PRICE_CENTS: '700' },
		});
		onTestFinished(shop.close);
		const user = await shop.signUp({ plan: 'starter' });
		await user.post('/billing/plan', { plan: 'pro' });
		await user.post('/billing/topup');
		expect(await user.payments()).toEqual([1000, 500, 700]);
		expect((await user.get('/config')).body.prices).toEqual({
			currency: 'EUR',
			starterCents: 1000,
			proCents: 1500,
			topupCents: 700,
		});
	});

	test('BILLING=off sells nothing, and lets plans run out', async () => {
		const closed = await startApp({ env: { ...app.environment, BILLING: 'off' } });
		onTestFinished(closed.close);
		closed.clock.time = app.clock.time;
		const user = closed.client((await app.signUp({ plan: 'starter' })).token);
		for (const path of ['/billing/topup', '/billing/plan', '/billing/resume']) {
			expect(await user.post(path, { plan: 'pro' })).toMatchObject({ status: 403, body: { code: 'billing_off' } });
		}
		closed.clock.set('2027-03-01T00:00:00Z');
		expect((await user.get('/me')).body).toMatchObject({ balance: { planCredits: 0 }, plan: { status: 'canceled' } });
	});
});
