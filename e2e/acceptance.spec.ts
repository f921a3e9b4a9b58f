// Checks 6 and 8 are in acceptanceRealAds.spec.ts, and check 7 in acceptanceCompliance.spec.ts.
import { VOICE_KEYS } from '../engine/test/standIns/voiceServer';
import { newEmail, PASSWORD, signUp } from './support/accounts';
import { expect, test } from './support/fixtures';
import { button, confirm, control, describeProduct, expectBalance, field, openTab, words } from './support/screens';

test('1. New account', async ({ page, server }) => {
	await page.goto(server.url);
	await button(page, 'Create an account').click();
	await field(page, 'Email').fill(newEmail());
	await field(page, 'Password').fill(PASSWORD);
	await button(page, 'Sign up').click();

	await expectBalance(page, 0, 0);
	await expect(words(page, 'No ads yet — create your first')).toBeVisible();
	await expect(control(page, 'tab', 'Console')).toHaveCount(0);
});

test('2. Buying the lower plan', async ({ page, user }) => {
	await user.open(page);
	await openTab(page, 'Billing');
	await button(page, 'Get Starter').click();
	await confirm(page, 'Confirm');
	await expect(page.getByRole('listitem')).toContainText(['+100']);

	await openTab(page, 'Studio');
	await expectBalance(page, 100, 0);
	await expect(words(page, /^Renews /)).toBeVisible();
	expect(await user.ledger()).toEqual(['cycle_reset plan 100']);
});

test('3. Top-up', async ({ page, user }) => {
	await user.call('POST /billing/plan', { plan: 'starter' });
	await user.open(page, '/billing');
	await button(page, 'Buy top-up').click();
	await expect(page.getByRole('dialog')).toContainText(/Price\$25Balance now100Balance after200/);
	await confirm(page, 'Buy 100 credits · $25');

	await expectBalance(page, 100, 100);
	expect(await user.ledger()).toEqual(['cycle_reset plan 100', 'topup_purchase topup 100']);
});

test('4. Renewal', async ({ page, user, owner }) => {
	await user.call('POST /billing/plan', { plan: 'starter' });
	await user.call('POST /billing/topup');
	await Promise.all(Array.from({ length: 6 }, () => user.makeAd({ productName: 'Carrot juice' })));
	await user.open(page);
	await expectBalance(page, 40, 100);

	await owner.call(`POST /console/users/${user.id}/renewal`, {});
	await openTab(page, 'Billing');
	await expectBalance(page, 100, 100);
	expect((await user.ledger()).slice(-2)).toEqual(['cycle_reset plan -40', 'cycle_reset plan 100']);
});

test('5. Low balance', async ({ page, user, owner }) => {
	await owner.grant(user, 5);
	await user.open(page);
	await button(page, 'New ad').click();
	await describeProduct(page, 'Carrot juice');

	await expect(words(page, 'Cost: 10 credits')).toBeVisible();
	await expect(button(page, 'Create ad')).toBeDisabled();
	await button(page, 'Open Billing').click();
	await expect(button(page, 'Buy top-up')).toBeVisible();
	await expectBalance(page, 0, 5);
});

test('9. Bad voice key', async ({ page, user }) => {
	await user.open(page, '/settings');
	await field(page, 'Voice key').fill(VOICE_KEYS.bad);
	await button(page, 'Save key').click();
	await button(page, 'Test').click();

	await expect(page.getByRole('alert')).toContainText(/key/i);
	await expect(words(page, `•••• •••• ${VOICE_KEYS.bad.slice(-4)}`)).toBeVisible();
	const everything = (await page.content()) + (await page.evaluate(() => JSON.stringify(localStorage)));
	expect(everything).not.toContain(VOICE_KEYS.bad.slice(-5));
});

test('10. Admin revoke cap', async ({ page, server, user, owner }) => {
	const admin = await signUp(server, newEmail('admin'));
	await owner.promote(admin);
	await owner.grant(user, 20);
	await admin.open(page);
	await openTab(page, 'Console');
	await field(page, 'Search users').fill(user.email);
	await control(page, 'link', new RegExp(user.email)).click();
	await button(page, 'Revoke').click();
	await field(page, 'Amount').fill('50');
	await field(page, 'Reason').fill('Trial is over');
	await confirm(page, 'Revoke credits');

	await expect(words(page, 'Revoked 20 credits, all that they had')).toBeVisible();
	await expectBalance(page, 0, 0);
	const row = page.getByRole('listitem').filter({ hasText: 'Trial is over' });
	await expect(row).toContainText('−20');
	await expect(row).toContainText(`By ${admin.email}`);
});

test('11. Admin role limits', async ({ page, server, user, owner }) => {
	const admin = await signUp(server, newEmail('admin'));
	await owner.promote(admin);
	await admin.open(page, '/console');
	await expect(page.getByRole('tablist', { name: 'Console' }).getByRole('tab')).toHaveText(['Users', 'Ledger']);
	await admin.open(page, `/users/${user.id}`);
	await expect(button(page, 'Grant')).toBeVisible();
	await expect(button(page, /Promote|Demote/)).toHaveCount(0);

	expect((await admin.request('GET /console/metrics')).status).toBe(403);
	expect((await admin.request(`PUT /console/users/${user.id}/role`, { role: 'admin' })).status).toBe(403);
});

test('12. Offline', async ({ page, context, user }) => {
	await user.call('POST /billing/topup');
	await user.makeAd({ productName: 'Carrot juice' });
	await user.open(page);
	await expect(control(page, 'link', /Carrot juice/)).toBeVisible();

	await context.setOffline(true);
	await expect(words(page, 'You’re offline')).toBeVisible();
	await expect(control(page, 'link', /Carrot juice/)).toBeVisible();
	await expect(button(page, 'New ad')).toBeDisabled();
	await openTab(page, 'Billing');
	await expect(button(page, 'Buy top-up')).toBeDisabled();

	await context.setOffline(false);
	await expect(button(page, 'Buy top-up')).toBeEnabled();
	await expect(words(page, 'You’re offline')).toHaveCount(0);
});
