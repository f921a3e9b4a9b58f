import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { VOICE_KEYS } from '../engine/test/standIns/voiceServer';
import { expect, test } from './support/fixtures';
import {
	adIdOf,
	button,
	confirm,
	control,
	describeProduct,
	expectBalance,
	field,
	pickFile,
	playedSeconds,
	words,
} from './support/screens';

test.beforeEach(({ user }) => user.call('POST /billing/plan', { plan: 'starter' }));

test('bad input gets its error beside the field, and nothing is lost or charged', async ({ page, user }) => {
	await user.open(page);
	await button(page, 'New ad').click();
	await field(page, 'Product name').fill('x'.repeat(81));
	await button(page, 'Create ad').click();
	await expect(page.getByRole('alert')).toHaveText([
		'Add a product photo or describe the product.',
		'Keep the product name to 80 characters or fewer.',
	]);

	await pickFile(page, { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') });
	await expect(words(page, 'That could not be opened as a photo')).toBeVisible();
	await button(page, 'Back').click();
	await button(page, 'New ad').click();
	await expect(field(page, 'Product name')).toHaveValue('x'.repeat(81));
	expect(await user.balance()).toEqual({ planCredits: 100, topupCredits: 0 });
});

test('what was typed outlives a closed app, and not its ad or its session', async ({ page, user }) => {
	await user.open(page, '/create');
	await describeProduct(page, 'Carrot juice', 'For early runners');
	await control(page, 'radio', /Warm MOF/).click();
	await page.reload();
	await expect(field(page, 'Product name')).toHaveValue('Carrot juice');
	await expect(field(page, 'Reference')).toHaveValue('For early runners');
	await expect(control(page, 'radio', /Warm MOF/)).toBeChecked();

	await button(page, 'Create ad').click();
	await expect(button(page, 'Play the ad')).toBeVisible();
	await user.open(page, '/create');
	await expect(field(page, 'Product name')).toHaveValue('');

	await describeProduct(page, 'Secret launch');
	await user.open(page, '/settings');
	await button(page, 'Sign out').click();
	await expect(button(page, 'Sign in')).toBeVisible();
	expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Secret launch');
});

test('a photo over 10 MB is made small enough in the app', async ({ page, user }) => {
	const noise = sharp(randomBytes(3000 * 2400 * 3), { raw: { width: 3000, height: 2400, channels: 3 } });
	const buffer = await noise.jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer();
	expect(buffer.length).toBeGreaterThan(10 * 1024 * 1024);
	await user.open(page, '/create');
	await pickFile(page, { name: 'large.jpg', mimeType: 'image/jpeg', buffer });
	await expect(button(page, 'Remove photo')).toBeVisible();
	await field(page, 'Product name').fill('Carrot juice');
	await button(page, 'Create ad').click();
	await expect(button(page, 'Play the ad')).toBeVisible();
	expect((await user.call(`GET /ads/${adIdOf(page)}`)).imagePath).not.toBeNull();
});

test('the voiceover toggle changes the cost at once, and the choice is remembered', async ({ page, user }) => {
	await user.open(page, '/create');
	await expect(words(page, '10 from your plan · leaves 90')).toBeVisible();
	await control(page, 'radio', /^Michael/).click();
	await control(page, 'switch', 'Voiceover').click();
	await expect(words(page, 'Cost: 8 credits')).toBeVisible();

	await page.reload();
	await expect(control(page, 'switch', 'Voiceover')).not.toBeChecked();
	await control(page, 'switch', 'Voiceover').click();
	await expect(control(page, 'radio', /^Michael/)).toBeChecked();
});

test('the stepper and the list follow the stages', async ({ page, user }) => {
	await user.open(page);
	await button(page, 'New ad').click();
	await describeProduct(page, 'Juice wait:scenes');
	await button(page, 'Create ad').click();
	for (const step of ['Script: done', 'Scenes: in progress', 'Voice: waiting', 'Render: waiting']) {
		await expect(control(page, 'listitem', step)).toBeVisible();
	}
	await button(page, 'Back').click();
	await expect(control(page, 'link', /Juice.*Scenes/)).toBeVisible();
	await expectBalance(page, 90, 0);

	await user.makeAd({ productName: 'Tea wait:render:4' }, false);
	await page.reload();
	await expect(control(page, 'link', /Tea.*Ready/)).toBeVisible();
});

test('a failed ad shows its refund and the cost of Retry, and nets its price', async ({ page, user }) => {
	const ad = await user.makeAd({ productName: 'Juice fail-once:scenes' });
	await user.open(page, `/ads/${ad.id}`);
	await expect(control(page, 'listitem', 'Scenes: failed')).toBeVisible();
	await expect(page.locator('body')).toContainText(
		'Refunded8 creditsKept for finished steps2 creditsRetry costs8 credits',
	);
	await button(page, 'Retry').click();
	await confirm(page, 'Try again');
	await expect(button(page, 'Play the ad')).toBeVisible();
	expect(await user.balance()).toEqual({ planCredits: 90, topupCredits: 0 });
});

test('a rejected voice key offers the platform voice', async ({ page, user }) => {
	await user.call('PUT /voice-key', { key: `${VOICE_KEYS.bad}-bad` });
	const ad = await user.makeAd({ productName: 'Carrot juice' });
	await user.open(page, `/ads/${ad.id}`);
	await button(page, 'Retry with the platform voice').click();
	await confirm(page, 'Try again');
	await expect(button(page, 'Play the ad')).toBeVisible();
	expect(await user.ledger()).toEqual([
		'cycle_reset plan 100',
		'generation plan -10',
		'refund plan 2',
		'generation plan -2',
	]);
});

test('a failed regeneration says what came back, and the ad still plays', async ({ page, user }) => {
	const ad = await user.makeAd({ productName: 'Juice change-fail:scenes' });
	await user.open(page, `/ads/${ad.id}`);
	await button(page, /^Regenerate this scene/).click();
	await confirm(page, 'Regenerate');
	await expect(page.getByRole('alert')).toContainText('2 credits came back');
	await button(page, /Trust Stack/).click();
	await expect.poll(() => playedSeconds(page)).toBeGreaterThan(22);
});

test('the player takes a fresh path when its own has expired', async ({ page, user }) => {
	const ad = await user.makeAd({ productName: 'Carrot juice' });
	const expired = { ...ad, videoPath: ad.videoPath.replace(/expires=\d+/, 'expires=1') };
	await page.route(
		url => url.pathname === `/ads/${ad.id}`,
		route => route.fulfill({ json: expired }),
		{ times: 1 },
	);
	const refusal = page.waitForResponse(response => response.url().includes('expires=1&'));
	await user.open(page, `/ads/${ad.id}`);
	expect((await refusal).status()).toBe(403);

	await button(page, 'Play the ad').click();
	await expect.poll(() => playedSeconds(page)).toBeGreaterThan(0.5);
});

test('a video that breaks off offers Retry, and carries on from where it was', async ({ page, user }) => {
	const ad = await user.makeAd({ productName: 'Carrot juice' });
	await user.open(page, `/ads/${ad.id}`);
	await button(page, /Trust Stack/).click();
	await expect.poll(() => playedSeconds(page)).toBeGreaterThan(22.5);

	// The browser holds all of so small a file, so no real request could fail any more.
	await page.locator('video').dispatchEvent('error');
	await button(page, 'Retry the video').click();
	await expect(page.locator('video')).toHaveAttribute('src', /#1$/);
	await expect.poll(() => playedSeconds(page), { timeout: 10_000 }).toBeGreaterThan(22);
});

test('dragging the carousel picks the scene that its actions apply to', async ({ page, user }) => {
	const ad = await user.makeAd({ productName: 'Carrot juice' });
	await user.open(page, `/ads/${ad.id}`);
	await control(page, 'img', 'Scene 1').hover();
	const { y, height } = await control(page, 'img', 'Scene 1').boundingBox();
	await page.mouse.down();
	await page.mouse.move(40, y + height / 2, { steps: 12 });
	// Let go at rest: a flick would carry on by however fast this machine moved the mouse.
	await page.waitForTimeout(300);
	await page.mouse.move(41, y + height / 2);
	await page.waitForTimeout(300);
	await page.mouse.up();
	await expect(words(page, 'Scene 2 · 7–13 s')).toBeVisible();

	await button(page, /^Regenerate this scene/).click();
	await confirm(page, 'Regenerate');
	expect((await user.call('GET /me/ledger')).items[0].note).toContain('scene 2');
});

test('deleting an ad in progress refunds the stages that have not started', async ({ page, user }) => {
	await user.makeAd({ productName: 'Juice wait:scenes' }, false);
	await user.open(page);
	await control(page, 'link', /Juice.*Scenes/).click();
	await button(page, 'Delete ad').click();
	await confirm(page, 'Delete');
	await expect(words(page, 'No ads yet')).toBeVisible();
	await expectBalance(page, 92, 0);
});

test('a long list loads page by page, newest first', async ({ page, user }) => {
	await user.call('POST /billing/topup', { packs: 3 });
	for (let number = 1; number <= 35; number++) {
		await user.makeAd({ productName: `Product ${number}.` }, false);
	}
	await user.open(page);
	await expect(page.getByRole('link').first()).toContainText('Product 35.');
	await page.mouse.move(200, 500);
	await expect(async () => {
		await page.mouse.wheel(0, 2000);
		await expect(control(page, 'link', /Product 1\./)).toBeVisible({ timeout: 500 });
	}).toPass();
});

test('the list is readable after a cold start with no server', async ({ page, user }) => {
	await user.makeAd({ productName: 'Carrot juice' });
	await user.open(page);
	await expect(control(page, 'link', /Carrot juice/)).toBeVisible();
	await expectBalance(page, 90, 0);

	await page.route(
		url => !url.pathname.startsWith('/app'),
		route => route.abort(),
	);
	await page.reload();
	await expect(control(page, 'link', /Carrot juice/)).toBeVisible();
	await expectBalance(page, 90, 0);
	await expect(words(page, 'This may be out of date')).toBeVisible();
});
