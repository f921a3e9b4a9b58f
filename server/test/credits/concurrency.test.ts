import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { receiveBillingEvent } from '../../src/billing/events';
import { settleDuePlans } from '../../src/billing/renewals';
import { appForFile, DAY_MS, photo, startApp } from '../support/app';

const app = await appForFile();
const twin = await startApp({ env: app.environment });
afterAll(twin.close);

/** The same request many times at once, shared between two servers. */
function inParallel(count, user, send) {
	return Promise.all(Array.from({ length: count }, (_, i) => send([app, twin][i % 2].client(user.token))));
}

function tally(responses) {
	return responses.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
}

describe('idempotency keys', () => {
	test('the same key gives the first answer and moves nothing', async () => {
		const user = await app.signUp({ plan: 'starter' });
		const image = await photo().jpeg().toBuffer();
		const first = await user.order({ image }, { key: 'tap' });
		const files = await app.filesIn('media');
		expect(await user.order({ image }, { key: 'tap' })).toMatchObject({ status: 201, body: first.body });
		expect(await app.filesIn('media')).toEqual(files);
		await user.finish(first.body.id);
		expect((await user.order({ image }, { key: 'tap' })).body).toEqual(first.body);
		expect(await user.balance()).toEqual([90, 0]);
	});

	test('the same key with other fields or another image is a 409', async () => {
		const user = await app.signUp({ plan: 'starter' });
		const image = await photo().png().toBuffer();
		await user.order({ image }, { key: 'tap' });
		for (const fields of [{ image, funnel: 'BOF' }, { image: await photo('blue').png().toBuffer() }, {}]) {
			expect(await user.order(fields, { key: 'tap' })).toMatchObject({
				status: 409,
				body: { code: 'idempotency_conflict' },
			});
		}
		expect(await user.balance()).toEqual([90, 0]);
	});

	test('a key belongs to one user and route, and a refusal is not remembered', async () => {
		const [user, other] = [await app.signUp(), await app.signUp()];
		expect((await user.order({}, { key: 'tap' })).status).toBe(402);
		await user.post('/billing/topup', undefined, { key: 'tap' });
		await other.post('/billing/topup', undefined, { key: 'tap' });
		expect((await user.order({}, { key: 'tap' })).status).toBe(201);
		expect([await user.balance(), await other.balance()]).toEqual([
			[0, 90],
			[0, 100],
		]);
	});

	test("a deleted ad's words go with it, and its key still makes no second ad", async () => {
		const user = await app.signUp({ plan: 'starter' });
		const fields = { productName: 'Unannounced serum', referenceText: 'Embargoed launch' };
		const { id } = (await user.order(fields, { key: 'tap' })).body;
		await user.finish(id);
		await user.post(`/ads/${id}/scenes/2/regenerate`, undefined, { key: 'tap' });
		await user.delete(`/ads/${id}`);
		expect(await app.dumpDatabase()).not.toMatch(/Unannounced|Embargoed/);
		expect([(await user.order(fields, { key: 'tap' })).status, await user.balance()]).toEqual([404, [90, 0]]);
	});

	test('a repeated deletion answers as the first did', async () => {
		const user = await app.signUp({ plan: 'starter' });
		const { id } = (await user.order()).body;
		expect(tally(await inParallel(4, user, client => client.delete(`/ads/${id}`, undefined, { key: 'tap' })))).toEqual({
			204: 4,
		});
		expect(await user.balance()).toEqual([100, 0]);
	});
});

describe('at the same moment', () => {
	test('200 creates on 100 credits give exactly 10 ads', async () => {
		const user = await app.signUp({ plan: 'starter' });
		const responses = await inParallel(200, user, client =>
			client.post('/ads', { productName: 'Juice', referenceText: 'Juice' }),
		);
		expect(tally(responses)).toEqual({ 201: 10, 402: 190 });
		expect(await user.balance()).toEqual([0, 0]);
		expect((await user.get('/ads')).body.items).toHaveLength(10);
	});

	test('50 top-ups with one key give one payment', async () => {
		const user = await app.signUp();
		const responses = await inParallel(50, user, client => client.post('/billing/topup', {}, { key: 'tap' }));
		expect(responses.map(({ status, body }) => [status, body.balance.topupCredits])).toEqual(
			Array(50).fill([200, 100]),
		);
		expect(await user.payments()).toEqual([2500]);
	});

	test('many upgrades add 100 once', async () => {
		const user = await app.signUp({ plan: 'starter' });
		await inParallel(10, user, client => client.post('/billing/plan', { plan: 'pro' }));
		expect([await user.balance(), await user.payments()]).toEqual([
			[200, 0],
			[2900, 2000],
		]);
	});

	test('many retries, or many regenerations, start one job', async () => {
		const user = await app.signUp({ plan: 'starter' });
		const { id } = await user.make({ productName: 'fail-once:script' });
		expect(tally(await inParallel(10, user, client => client.post(`/ads/${id}/retry`)))).toEqual({ 200: 1, 409: 9 });
		await user.finish(id);
		expect(tally(await inParallel(10, user, client => client.post(`/ads/${id}/scenes/1/regenerate`)))).toEqual({
			200: 1,
			409: 9,
		});
		expect(await user.balance()).toEqual([88, 0]);
	});

	test('a renewal event delivered many times renews once', async () => {
		const user = await app.signUp({ plan: 'starter', credits: [40, 100] });
		const event = { kind: 'renewed', externalId: randomUUID(), amountCents: 2900 };
		await Promise.all([app, twin, app, twin].map(server => receiveBillingEvent(server.context, user.id, event)));
		await user.order();
		await receiveBillingEvent(app.context, user.id, event);
		expect([await user.balance(), await user.payments()]).toEqual([
			[90, 100],
			[2900, 2900],
		]);
	});

	test('a renewal event racing spends and a refund gives what some order of them would', async () => {
		for (let round = 0; round < 5; round++) {
			const user = await app.signUp({ plan: 'starter' });
			const { id } = (await user.order({ productName: 'fail:scenes' })).body;
			const event = { kind: 'renewed', externalId: randomUUID(), amountCents: 2900 };
			await Promise.all([
				user.order(),
				user.finish(id),
				receiveBillingEvent(twin.context, user.id, event),
				user.order(),
			]);
			const rows = await user.ledger();
			const renewal = rows.lastIndexOf('cycle_reset plan 100');
			const sum = some => some.reduce((total, row) => total + Number(row.split(' ')[2]), 0);
			expect(sum(rows.slice(0, renewal))).toBe(0);
			expect(rows.filter(row => !row.startsWith('cycle_reset')).sort()).toEqual([
				...Array(3).fill('generation plan -10'),
				'refund plan 8',
			]);
			expect(await user.balance()).toEqual([sum(rows.slice(renewal)), 0]);
		}
	});

	test('the end of a period, met by two sweeps, reads, spends and a refund, renews once and first', async () => {
		const user = await app.signUp({ plan: 'starter' });
		const { id } = (await user.order({ productName: 'fail:scenes' })).body;
		twin.clock.time = app.clock.advance(32 * DAY_MS);
		await Promise.all([
			settleDuePlans(app.context),
			settleDuePlans(twin.context),
			inParallel(4, user, client => client.get('/me')),
			user.order(),
			user.order(),
			user.finish(id),
		]);
		expect([await user.balance(), await user.payments()]).toEqual([
			[88, 0],
			[2900, 2900],
		]);
	});

	test('a deletion racing a failure refunds once', async () => {
		const user = await app.signUp({ plan: 'starter' });
		for (let round = 0; round < 8; round++) {
			const { id } = (await user.order({ productName: 'fail:script' })).body;
			await Promise.all([app.work(id), user.delete(`/ads/${id}`)]);
		}
		expect((await user.ledger()).filter(row => row.startsWith('refund'))).toHaveLength(8);
	});

	test('two admins granting to each other both succeed', async () => {
		const admins = [await app.signUp({ role: 'admin' }), await app.signUp({ role: 'admin' })];
		const grants = Array.from({ length: 20 }, (_, i) =>
			admins[i % 2].post(
				`/console/users/${admins[1 - (i % 2)].id}/grant`,
				{ amount: 1, reason: 'Thanks' },
				{ key: `tap ${i}` },
			),
		);
		expect(tally(await Promise.all(grants))).toEqual({ 200: 20 });
	});
});
