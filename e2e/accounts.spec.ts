import { PASSWORD } from './support/accounts';
import { expect, test } from './support/fixtures';
import { GOOGLE_EMAIL } from './support/googleServer';
import { button, confirm, control, expectBalance, field, openTab, words } from './support/screens';

async function signIn(page, email, password) {
	await field(page, 'Email').fill(email);
	await field(page, 'Password').fill(password);
	await button(page, 'Sign in').click();
}

test('a changed password replaces the old one', async ({ page, user }) => {
	await user.open(page, '/settings');
	await button(page, 'Change password').click();
	await field(page, 'Current password').fill('a wrong guess');
	await field(page, 'New password').fill('a new password');
	await button(page, 'Save password').click();
	await expect(field(page, 'Current password')).toHaveAttribute('aria-invalid', 'true');
	await field(page, 'Current password').fill(PASSWORD);
	await confirm(page, 'Save password');

	await button(page, 'Sign out').click();
	await signIn(page, user.email, PASSWORD);
	await expect(page.getByRole('alert')).toBeVisible();
	await signIn(page, ` ${user.email.toUpperCase()} `, 'a new password');
	await expectBalance(page, 0, 0);
});

test('a forgotten password is reset from the mailed link', async ({ page, server, user }) => {
	await page.goto(server.url);
	await button(page, 'Forgot password?').click();
	await field(page, 'Email').fill(user.email);
	await button(page, 'Send reset link').click();
	await expect(words(page, 'Check your email')).toBeVisible();
	await expect.poll(() => server.mailTo(user.email)).toBeDefined();

	await page.goto((await server.mailTo(user.email)).match(/http\S+/)[0]);
	await field(page, 'New password').fill('a new password');
	await button(page, 'Save and sign in').click();
	await expectBalance(page, 0, 0);
	await expect(words(page, user.email)).toBeVisible();
});

test('Google signs in through its pop-up', async ({ page, server }) => {
	await page.goto(server.url);
	await button(page, 'Continue with Google').click();
	await expect(words(page, GOOGLE_EMAIL)).toBeVisible();
	await openTab(page, 'Settings');
	await expect(button(page, 'Set a password')).toBeVisible();
});

test('a 401 returns to Sign in and clears what was cached', async ({ page, user }) => {
	await user.call('POST /billing/topup');
	await user.makeAd({ productName: 'Carrot juice' });
	await user.open(page);
	await expect(control(page, 'link', /Carrot juice/)).toBeVisible();

	await user.call('POST /auth/logout');
	await openTab(page, 'Billing');
	await expect(words(page, 'Your session has ended')).toBeVisible();
	const stored = await page.evaluate(() => JSON.stringify(localStorage));
	expect(stored).not.toMatch(/sessionToken|Carrot juice|example\.com/);
});

test('a slow call shows a spinner, times out, and offers Retry', async ({ page, user }) => {
	await page.route('**/me/ledger*', () => undefined, { times: 1 });
	await user.open(page, '/billing');
	// The plans above the ledger have a spinner of their own for a moment.
	await expect(control(page, 'progressbar', 'Loading').last()).toBeVisible();
	await expect(words(page, 'The server took too long to answer.')).toBeVisible({ timeout: 40_000 });
	await button(page, 'Retry').click();
	await expect(words(page, 'Every credit you buy')).toBeVisible();
});

test('deleting the account needs the word DELETE', async ({ page, user }) => {
	await user.open(page, '/settings');
	await button(page, /^Delete account/).click();
	await button(page, 'Delete').click();
	await expect(page.getByRole('alert')).toHaveText('Type DELETE to confirm.');
	await field(page, 'Type DELETE to confirm').fill('DELETE');
	await confirm(page, 'Delete');
	await expect(words(page, 'Your account and its data have been deleted.')).toBeVisible();
	expect((await user.request('GET /me')).status).toBe(401);
});

test('the ledger keeps a deleted account’s grant, without its name or reason', async ({ page, user, owner }) => {
	await owner.grant(user, 777);
	await user.call('DELETE /me', { confirmation: 'DELETE' });
	await owner.open(page, '/console');
	await openTab(page, 'Ledger');
	await expect(page.getByRole('listitem').filter({ hasText: '+777' })).toContainText(
		'Granted by an adminFor a deleted account',
	);
});

test('an owner sees the metrics, grants credits and promotes an admin', async ({ page, user, owner }) => {
	await user.call('POST /billing/plan', { plan: 'pro' });
	await user.call('POST /billing/topup');
	const { monthlyRecurringCents } = await owner.call('GET /console/metrics');
	await owner.open(page, '/console');
	const revenue = `Monthly recurring revenue: $${(monthlyRecurringCents / 100).toLocaleString('en-US')}`;
	await expect(control(page, 'group', revenue)).toBeVisible();
	await expect(page.getByTestId('chart').locator('canvas')).toHaveCount(2);

	await openTab(page, 'Users');
	await field(page, 'Search users').fill(user.email);
	await control(page, 'link', new RegExp(`${user.email}.*Pro plan · 300 credits`)).click();
	await button(page, 'Grant').click();
	await field(page, 'Amount').fill('25');
	await field(page, 'Reason').fill('Launch week');
	await confirm(page, 'Grant credits');
	await expectBalance(page, 200, 125);
	await button(page, 'Promote to admin').click();
	await confirm(page, 'Confirm');
	await expect(button(page, 'Demote to creator')).toBeVisible();
	expect((await user.call('GET /me')).role).toBe('admin');
});
