import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { appForFile, DAY_MS, photo, startApp } from '../support/app';
import { createStandInEngine } from '../support/standInEngine';

const app = await appForFile({ engine: createStandInEngine() });
const leave = user => user.delete('/me', { confirmation: 'DELETE' });

test('the last owner cannot leave, even when two try at once', async () => {
	const owners = [await app.signUp({ role: 'owner' }), await app.signUp({ role: 'owner' })];
	const answers = await Promise.all(owners.map(leave));
	expect(answers.map(answer => answer.body.code ?? answer.status).sort()).toEqual([204, 'last_owner']);
});

test('deletion needs the word DELETE', async () => {
	const user = await app.signUp();
	expect(await user.delete('/me', { confirmation: 'yes' })).toMatchObject({
		status: 400,
		body: { field: 'confirmation' },
	});
	expect((await user.get('/me')).status).toBe(200);
});

test('deletion ends the plan, sessions and jobs, and leaves only ledger and payment rows that name nobody', async () => {
	const admin = await app.signUp({ role: 'admin' });
	const user = await app.signUp({ email: 'marigold@example.com', plan: 'starter' });
	await admin.post(`/console/users/${user.id}/grant`, { amount: 5, reason: 'For Marigold' }, { key: 'tap' });
	await user.put('/voice-key', { key: 'a-voice-key' });
	await user.post('/auth/reset', { email: user.email });
	const image = await photo().png().toBuffer();
	await user.settled((await user.order({ productName: 'Marigold tea', image }, { key: 'tap' })).body.id);
	const running = (await user.order({ productName: 'Marigold wait:scenes', image })).body;
	await expect
		.poll(async () => [(await user.ad(running.id)).status, (await app.filesIn('mail')).length])
		.toEqual(['scenes', 1]);

	expect((await leave(user)).status).toBe(204);
	expect((await user.get('/me')).status).toBe(401);
	await expect
		.poll(async () => [
			...(await app.filesIn('media')),
			...(await app.filesIn('mail')),
			...(await app.filesIn('scratch')),
		])
		.toEqual([]);
	expect((await app.dumpDatabase()) + app.logged.join()).not.toMatch(/marigold/i);

	const tables = await app.query(
		sql`select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'user_id' order by 1`,
	);
	const remaining = [];
	for (const { name } of tables) {
		const rows = await app.query(sql`select 1 from ${sql.identifier(name)} where user_id = ${user.id}`);
		remaining.push(...(rows.length > 0 ? [name] : []));
	}
	expect(remaining).toEqual(['balances', 'billing_events', 'ledger', 'payments', 'subscriptions']);
	expect(await app.query(sql`select status from subscriptions where user_id = ${user.id}`)).toEqual([
		{ status: 'canceled' },
	]);
	expect((await admin.get(`/console/ledger?userId=${user.id}`)).body.items[0].userEmail).toBeNull();
	expect((await admin.get(`/console/users/${user.id}`)).status).toBe(404);

	const returning = await app.signUp({ email: user.email });
	expect([returning.id === user.id, await returning.balance()]).toEqual([false, [0, 0]]);
});

test('a plan that is due when its account is deleted is not charged again', async () => {
	const idle = await startApp();
	onTestFinished(idle.close);
	const user = await idle.signUp({ plan: 'starter' });
	idle.clock.advance(32 * DAY_MS);
	await leave(user);
	expect(await user.payments()).toEqual([2900]);
});
