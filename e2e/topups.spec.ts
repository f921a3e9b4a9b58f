import { newEmail, signUp } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
	adIdOf,
	button,
	confirm,
	control,
	describeProduct,
	expectBalance,
	field,
	loseNextAnswer,
	pickFile,
	words,
} from './support/screens';
import { SAMPLE_PHOTO } from './support/server';

const ONE_TOPUP = ['topup_purchase topup 100'];

for (const way of ['Top up', 'Open Billing']) {
	test(`a low balance is fixed through "${way}", and the form is as it was left`, async ({ page, user, owner }) => {
		await owner.grant(user, 5);
		await user.open(page, '/create');
		await pickFile(page, SAMPLE_PHOTO);
		await describeProduct(page, 'Carrot juice', 'For early runners');
		await control(page, 'radio', /Warm MOF/).click();
		await control(page, 'radio', /^Emma/).click();

		await button(page, way).click();
		if (way === 'Open Billing') {
			await button(page, 'Buy top-up').click();
		}
		await button(page, 'One pack more').click();
		await confirm(page, 'Buy 200 credits · $50');
		if (way === 'Open Billing') {
			await button(page, 'Back').click();
		}

		await expect(words(page, '10 from top-ups · leaves 195')).toBeVisible();
		await expect(control(page, 'img', 'Your product photo')).toBeVisible();
		await button(page, 'Create ad').click();
		await expect(button(page, 'Play the ad')).toBeVisible();
		expect(await user.call(`GET /ads/${adIdOf(page)}`)).toMatchObject({
			productName: 'Carrot juice',
			referenceText: 'For early runners',
			funnel: 'MOF',
			voiceId: 'bf_emma',
			imagePath: expect.any(String),
		});
		expect(await user.balance()).toEqual({ planCredits: 0, topupCredits: 195 });
	});
}

test('a regeneration that is short of credits tops up in its own sheet', async ({ page, user, owner }) => {
	await owner.grant(user, 11);
	const ad = await user.makeAd({ productName: 'Carrot juice' });
	await user.open(page, `/ads/${ad.id}`);
	await button(page, /^Regenerate this scene/).click();
	await expect(button(page, 'Regenerate')).toBeDisabled();
	await button(page, 'Top up').click();
	await button(page, /^Buy 100/).click();
	await confirm(page, 'Regenerate');
	expect(await user.balance()).toEqual({ planCredits: 0, topupCredits: 99 });
});

test('a double tap buys once', async ({ page, user }) => {
	await user.open(page, '/billing');
	await button(page, 'Buy top-up').click();
	await button(page, /^Buy 100/).evaluate((buy: HTMLElement) => [buy.click(), buy.click()]);
	await expect(page.getByRole('dialog')).toHaveCount(0);
	await expectBalance(page, 0, 100);
	expect(await user.ledger()).toEqual(ONE_TOPUP);
});

test('Retry after a lost answer buys once, and the next tap buys again', async ({ page, user }) => {
	await user.open(page, '/billing');
	await loseNextAnswer(page, '**/billing/topup');
	await button(page, 'Buy top-up').click();
	await button(page, /^Buy 100/).click();
	await expect(words(page, 'This purchase isn’t confirmed yet')).toBeVisible();
	await confirm(page, 'Retry');
	expect(await user.ledger()).toEqual(ONE_TOPUP);

	await button(page, 'Buy top-up').click();
	await confirm(page, /^Buy 100/);
	await expectBalance(page, 0, 200);
});

for (const reachedServer of [true, false]) {
	test(`an app closed in mid-purchase buys once, ${reachedServer ? 'after' : 'before'} the server heard`, async ({
		page,
		user,
	}) => {
		await user.open(page, '/billing');
		const held = new Promise(resolve => {
			void page.route('**/billing/topup', route => resolve(reachedServer && route.fetch()), { times: 1 });
		});
		await button(page, 'Buy top-up').click();
		await button(page, /^Buy 100/).click();
		await held;

		await user.open(page);
		await expect(words(page, 'Your top-up of 100 credits was interrupted.')).toBeVisible();
		await button(page, 'Review').click();
		await confirm(page, 'Finish purchase');
		await expectBalance(page, 0, 100);
		await expect(button(page, 'Review')).toHaveCount(0);
		expect(await user.ledger()).toEqual(ONE_TOPUP);
	});
}

test('a refused or cancelled purchase changes nothing, and says so', async ({ page, server }) => {
	const user = await signUp(server, newEmail('refused'));
	await user.open(page, '/billing');
	await button(page, 'Buy top-up').click();
	await button(page, /^Buy 100/).click();
	await expect(page.getByRole('alert')).toContainText('The payment was refused');
	await confirm(page, 'Close');
	await expect(words(page, 'No purchase was made')).toBeVisible();
	expect(await user.ledger()).toEqual([]);
});

test('an upgrade adds credits at once, and a downgrade waits and can be undone', async ({ page, user }) => {
	await user.call('POST /billing/plan', { plan: 'starter' });
	await user.open(page, '/billing');
	await button(page, 'Upgrade to Pro').click();
	await expect(page.getByRole('dialog')).toContainText('Due now$20');
	await confirm(page, 'Confirm');
	await expectBalance(page, 200, 0);

	await button(page, 'Switch to Starter').click();
	await confirm(page, 'Confirm');
	await expect(words(page, /^Changes to Starter/)).toBeVisible();
	await button(page, 'Keep Pro').click();
	await confirm(page, 'Confirm');
	await expect(words(page, /^Renews/)).toBeVisible();
	await expectBalance(page, 200, 0);
});

test('the portal sells a top-up and cancels the plan, and Billing shows both on return', async ({ page, user }) => {
	await user.call('POST /billing/plan', { plan: 'starter' });
	await user.open(page, '/billing');
	await button(page, /^Open billing portal/).click();
	const portal = page.frameLocator('iframe');
	await portal.getByRole('button', { name: 'Buy top-up' }).click();
	await expect(portal.getByRole('status')).toContainText('top-up');
	await portal.getByRole('button', { name: 'Cancel plan' }).click();
	await expect(portal.getByRole('button', { name: 'Resume plan' })).toBeVisible();
	const token = await page.evaluate(() => localStorage.getItem('sessionToken'));
	expect(await page.locator('iframe').getAttribute('src')).not.toContain(token);

	await button(page, 'Back').click();
	await expectBalance(page, 100, 100);
	await expect(words(page, /^Ends /)).toBeVisible();
});

test('Retry after a lost answer makes one ad, even when it took the last credits', async ({ page, user, owner }) => {
	await owner.grant(user, 10);
	await user.open(page, '/create');
	await describeProduct(page, 'Carrot juice');
	await loseNextAnswer(page, '**/ads');
	await button(page, 'Create ad').click();
	await expect(page.getByRole('alert')).toContainText('took too long');
	await expect(field(page, 'Product name')).toHaveValue('Carrot juice');

	await button(page, 'Retry').click();
	await expect(button(page, 'Play the ad')).toBeVisible();
	expect((await user.call('GET /ads')).items).toHaveLength(1);
});
