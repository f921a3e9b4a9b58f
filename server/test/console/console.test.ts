import { describe, expect, test } from 'vitest';
import { appForFile, DAY_MS } from '../support/app';

const app = await appForFile();
const owner = await app.signUp({ role: 'owner' });
const admin = await app.signUp({ role: 'admin' });
const adjust = (actor, verb, userId, amount, reason = 'Goodwill') =>
	actor.post(`/console/users/${userId}/${verb}`, { amount, reason });

test('metrics count active plans and the last 30 days of top-ups', async () => {
	await (await app.signUp()).post('/billing/topup');
	app.clock.advance(DAY_MS);
	await (await app.signUp()).post('/billing/topup', { packs: 2 });
	app.clock.advance(29 * DAY_MS);
	const users = await Promise.all(['starter', 'starter', 'starter', 'pro', 'pro'].map(plan => app.signUp({ plan })));
	await users[0].post('/billing/plan', { plan: 'pro' });
	await users[0].post('/billing/topup');
	await owner.post(`/console/users/${users[1].id}/renewal`, { paid: false });
	await users[3].delete('/me', { confirmation: 'DELETE' });

	const metrics = (await owner.get('/console/metrics')).body;
	expect(metrics).toMatchObject({
		activeSubscriptions: { starter: 1, pro: 2 },
		monthlyRecurringCents: 2900 + 2 * 4900,
		topupCents: 7500,
	});
	expect(metrics.topupsByDay.map(day => day.cents)).toEqual([5000, ...Array(28).fill(0), 2500]);
});

test('search finds any part of an email, takes wildcards as text, and pages', async () => {
	for (const email of ['ann_lee@studio.example', 'annxlee@studio.example', '100%@studio.example']) {
		await app.signUp({ email, plan: 'starter' });
	}
	const search = async (text, more = '') =>
		(await admin.get(`/console/users?search=${encodeURIComponent(text)}${more}`)).body;
	const emails = page => page.items.map(user => user.email);
	expect((await search(' N_LEE ')).items).toMatchObject([
		{ email: 'ann_lee@studio.example', plan: { plan: 'starter' }, balance: { planCredits: 100 } },
	]);
	expect([emails(await search('%')), emails(await search("\\'\0"))]).toEqual([['100%@studio.example'], []]);
	const first = await search('@studio', '&limit=2');
	expect(emails(await search('@studio', `&cursor=${first.next}`))).toEqual(['ann_lee@studio.example']);
});

describe('credits', () => {
	test('a grant goes to top-ups, and a revoke takes from there first', async () => {
		const user = await app.signUp({ plan: 'starter' });
		await adjust(admin, 'grant', user.id, 30);
		expect(await user.balance()).toEqual([100, 30]);
		await adjust(admin, 'revoke', user.id, 40);
		expect(await user.balance()).toEqual([90, 0]);
	});

	test('a revoke is capped, and the ledger names the admin and the reason', async () => {
		const user = await app.signUp({ credits: [0, 20] });
		expect((await adjust(admin, 'revoke', user.id, 50, ' <b>100%</b>\n"abuse" ')).body).toEqual({ amount: 20 });
		expect((await adjust(admin, 'revoke', user.id, 50)).body).toEqual({ amount: 0 });
		const entry = { delta: -20, reason: 'admin_revoke', actorId: admin.id, note: '<b>100%</b> "abuse"' };
		expect((await owner.get('/console/ledger')).body.items[0]).toMatchObject({
			...entry,
			actorEmail: admin.email,
			userEmail: user.email,
		});
		const [seenByUser] = (await user.get('/me/ledger')).body.items;
		expect(seenByUser).toMatchObject(entry);
		expect(seenByUser).not.toHaveProperty('actorEmail');
	});

	test.each([
		[0, 'Goodwill', 'amount'],
		[-5, 'Goodwill', 'amount'],
		[1.5, 'Goodwill', 'amount'],
		[5, ' ', 'reason'],
	])('an amount of %s with the reason %j is refused', async (amount, reason, field) => {
		expect(await adjust(admin, 'grant', owner.id, amount, reason)).toMatchObject({ status: 400, body: { field } });
	});

	test('an admin cannot change their own balance, and an owner can', async () => {
		const answers = [
			adjust(admin, 'grant', admin.id, 5),
			adjust(admin, 'grant', admin.id.toUpperCase(), 5),
			adjust(admin, 'revoke', admin.id, 5),
			adjust(owner, 'grant', owner.id, 5),
		];
		expect((await Promise.all(answers)).map(answer => answer.status)).toEqual([403, 403, 403, 200]);
	});
});

describe('roles', () => {
	test('a promotion and a demotion take effect at once', async () => {
		const user = await app.signUp();
		for (const [role, status] of [
			['admin', 200],
			['creator', 403],
		]) {
			expect((await owner.put(`/console/users/${user.id}/role`, { role })).body.role).toBe(role);
			expect((await user.get('/console/users')).status).toBe(status);
		}
	});

	test('an owner can be neither demoted nor made here', async () => {
		expect((await owner.put(`/console/users/${owner.id}/role`, { role: 'admin' })).status).toBe(403);
		expect((await owner.put(`/console/users/${admin.id}/role`, { role: 'owner' })).status).toBe(400);
	});
});
