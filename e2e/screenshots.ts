// Pictures of every screen and state, at two phone sizes: `npx tsx e2e/screenshots.ts OUT_DIR [NAME_PATTERN]`.
// It also names any control that is under 44 points or has no accessible name.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { startVoiceServer, VOICE_KEYS } from '../engine/test/standIns/voiceServer';
import { signUp, signUpOwner, type Account } from './support/accounts';
import { launchOptions, PHONE } from './support/browser';
import { startGoogleServer } from './support/googleServer';
import { button, control, describeProduct, field, loseNextAnswer, openTab, pickFile } from './support/screens';
import { SAMPLE_PHOTO, startServer } from './support/server';

const [outDir = 'out/screens', pattern = ''] = process.argv.slice(2);
const SIZES = [
	{ width: 390, height: 844 },
	{ width: 320, height: 568 },
];

const [voice, google] = await Promise.all([startVoiceServer(), startGoogleServer()]);
const server = await startServer('standIn', {
	VOICE_SERVICE_URL: voice.url,
	STAND_IN_STAGE_MS: '0',
	...google.settings,
});
const browser = await chromium.launch(launchOptions);

type Step = (page: Page) => Promise<unknown>;
const tap =
	(name: string | RegExp): Step =>
	page =>
		button(page, name).last().click();
const tab =
	(name: string): Step =>
	page =>
		openTab(page, name);
const scroll =
	(pixels: number): Step =>
	async page => {
		await page.waitForTimeout(1000);
		await page.mouse.move(8, 300);
		await page.mouse.wheel(0, pixels);
	};
const goOffline: Step = async page => {
	await page.waitForTimeout(1500);
	await page.context().setOffline(true);
};

async function reportControls(page: Page, name: string) {
	const faults = await page
		.locator('[role=button], [role=link], [role=radio], [role=tab], div[role=switch], textarea')
		.evaluateAll(controls =>
			controls.flatMap(element => {
				const { width, height } = element.getBoundingClientRect();
				const label = element.getAttribute('aria-label') ?? element.textContent;
				return width > 0 && (!label || Math.min(width, height) < 43.5) ? [`"${label}" ${width}x${height}`] : [];
			}),
		);
	faults.forEach(fault => console.log(`${name}: ${fault}`));
}

async function shoot(name: string, account: Account | null, path: string, ...steps: Step[]) {
	if (!new RegExp(pattern).test(name)) {
		return;
	}
	const page = await browser.newPage(PHONE);
	page.on('pageerror', error => console.log(`${name}: ${error.message}`));
	if (/loading|error/.test(name)) {
		const isApi = (url: URL) => !/^\/(app|health)/.test(url.pathname);
		await page.route(isApi, route => (name.endsWith('error') ? route.abort() : undefined));
	}
	await (account ? account.open(page, path) : page.goto(`${server.url}/app${path}`));
	await page.locator('[role=heading], [role=progressbar], [role=button]').first().waitFor();
	for (const step of steps) {
		await step(page);
	}
	await page.waitForTimeout(name.endsWith('error') ? 2000 : 500);
	for (const viewport of SIZES) {
		await page.setViewportSize(viewport);
		await page.waitForTimeout(400);
		await page.screenshot({ path: join(outDir, `${viewport.width}-${name}.png`) });
	}
	await reportControls(page, name);
	await page.close();
}

try {
	const owner = await signUpOwner(server, 'owner@example.com');
	const fresh = await signUp(server, 'new@example.com');
	const busy = await signUp(server, 'creative.team.northern.office@example.com');
	await busy.call('POST /billing/plan', { plan: 'starter' });
	await busy.call('POST /billing/topup', { packs: 12 });
	await owner.grant(busy, 25);
	const image = new Blob([readFileSync(SAMPLE_PHOTO)], { type: 'image/png' });
	const ready = await busy.makeAd({ productName: 'Daybreak Cold Brew', funnel: 'BOF', image });
	const silent = await busy.makeAd({
		productName: 'Hand-poured cedar and sea salt candle in a reusable amber jar',
		voiceEnabled: 'false',
	});
	const running = await busy.makeAd({ productName: 'Loafers wait:scenes', image }, false);
	await busy.call('PUT /voice-key', { key: `${VOICE_KEYS.bad}-bad7` });
	const failed = await busy.makeAd({ productName: 'Oat yoghurt', funnel: 'MOF' });

	const screens = {
		studio: '/',
		billing: '/billing',
		settings: '/settings',
		console: '/console',
		ad: `/ads/${ready.id}`,
		user: `/users/${busy.id}`,
	};
	for (const [name, path] of Object.entries(screens)) {
		await shoot(`${name}-loading`, owner, path);
		await shoot(`${name}-error`, owner, path);
	}
	await shoot('sign-in', null, '/sign-in');
	await shoot('sign-in-invalid', null, '/sign-in', tap('Sign in'));
	await shoot('sign-up', null, '/sign-up');
	await shoot(
		'forgot',
		null,
		'/forgot-password',
		page => field(page, 'Email').fill('nobody@example.com'),
		tap('Send reset link'),
	);
	await shoot('reset', null, '/reset-password');
	await shoot('not-found', fresh, '/nowhere');

	await shoot('studio-empty', fresh, '/');
	await shoot('studio-full', busy, '/');
	await shoot('studio-offline', busy, '/', goOffline);
	await shoot('create-empty', fresh, '/create');
	await shoot('create-invalid', busy, '/create', tap('Create ad'));
	await shoot(
		'create-full',
		busy,
		'/create',
		page => pickFile(page, SAMPLE_PHOTO),
		page => describeProduct(page, 'Daybreak Cold Brew'),
		scroll(-2000),
	);
	await shoot('create-voice', busy, '/create', scroll(2000));
	await shoot('create-silent', busy, '/create', page => control(page, 'switch', 'Voiceover').click(), scroll(2000));

	await shoot('ad-running', busy, `/ads/${running.id}`);
	await shoot('ad-failed', busy, `/ads/${failed.id}`);
	await shoot('ad-retry', busy, `/ads/${failed.id}`, tap('Retry with the platform voice'));
	for (const pixels of [0, 600, 1200, 4000]) {
		await shoot(`ad-ready-${pixels}`, busy, `/ads/${ready.id}`, scroll(pixels));
	}
	await shoot('ad-silent', busy, `/ads/${silent.id}`, scroll(450));
	await shoot('ad-switch', busy, `/ads/${silent.id}`, page => control(page, 'switch', 'Voiceover').click());
	await shoot('ad-regenerate', busy, `/ads/${ready.id}`, tap(/^Regenerate/));
	await shoot('ad-clip', busy, `/ads/${ready.id}`, tap(/^Use my own clip/));
	await shoot('ad-delete', busy, `/ads/${ready.id}`, tap('Delete ad'));
	await shoot('ad-gone', fresh, `/ads/${ready.id}`);

	await shoot('billing-empty', fresh, '/billing');
	await shoot('billing-full', busy, '/billing');
	await shoot('billing-history', busy, '/billing', scroll(600));
	await shoot('billing-topup', busy, '/billing', tap('Buy top-up'), tap('One pack more'));
	await shoot('billing-upgrade', busy, '/billing', tap('Upgrade to Pro'));
	await shoot('billing-portal', busy, '/billing', tap(/^Open billing portal/));
	await shoot(
		'billing-unconfirmed',
		owner,
		'/billing',
		page => loseNextAnswer(page, '**/billing/topup'),
		tap('Buy top-up'),
		tap(/^Buy 100/),
	);

	await shoot('settings-empty', fresh, '/settings');
	await shoot('settings-full', busy, '/settings', tap('Test'));
	await shoot('settings-password', busy, '/settings', tap('Change password'));
	await shoot('settings-delete', busy, '/settings', tap(/^Delete account/));

	await shoot('console-metrics', owner, '/console', page => page.locator('canvas').first().waitFor());
	await shoot('console-users', owner, '/console', tab('Users'));
	await shoot('console-empty', owner, '/console', tab('Users'), page => field(page, 'Search users').fill('nobody'));
	await shoot('console-ledger', owner, '/console', tab('Ledger'));
	await shoot('user-full', owner, `/users/${busy.id}`);
	await shoot('user-empty', owner, `/users/${fresh.id}`);
	await shoot('user-revoke', owner, `/users/${busy.id}`, tap('Revoke'), tap('Revoke credits'));
} finally {
	await Promise.all([browser.close(), server.close(), voice.close(), google.close()]);
}
