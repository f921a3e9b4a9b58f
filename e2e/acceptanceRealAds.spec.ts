// The only two ads that the suite renders with the real engine. The tests after each reuse it.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { signUp } from './support/accounts';
import { expect, testOn } from './support/fixtures';
import {
	adIdOf,
	button,
	confirm,
	control,
	expectBalance,
	field,
	pickFile,
	playedSeconds,
	words,
} from './support/screens';
import { SAMPLE_PHOTO, startServer } from './support/server';

const RENDER = { timeout: 600_000 };
const test = testOn(() => startServer('real'));
test.describe.configure({ mode: 'serial', timeout: 900_000 });

// With no GPU, drawing the stepper's pulse would take CPU from the render.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

let creator;
let voicedId;
let silentId;

async function createAd(page: Page, choose: () => Promise<void>) {
	await creator.open(page);
	await button(page, 'New ad').click();
	await pickFile(page, SAMPLE_PHOTO);
	await field(page, 'Product name').fill('Daybreak Cold Brew');
	await choose();
	await button(page, 'Create ad').click();
	await expect(control(page, 'listitem', /in progress$/)).toBeVisible();
	await expect(button(page, 'Play the ad').or(words(page, 'This ad didn’t finish'))).toBeVisible(RENDER);
	const ad = await creator.call(`GET /ads/${adIdOf(page)}`);
	expect(ad).toMatchObject({ status: 'ready', failure: null });
	return ad;
}

async function download(page: Page, name: string | RegExp): Promise<string> {
	const started = page.waitForEvent('download');
	await button(page, name).click();
	return (await started).path();
}

/** The kinds of stream in the video that Download gives. */
async function downloadedStreams(page: Page): Promise<string[]> {
	const flags = ['-v', 'error', '-show_entries', 'stream=codec_type', '-of', 'json'];
	const { streams } = JSON.parse(
		execFileSync('ffprobe', [...flags, await download(page, 'Download')], { encoding: 'utf8' }),
	);
	return streams.map(stream => stream.codec_type).sort();
}

async function finishedChange(page: Page, id: string) {
	await expect(words(page, 'The present video plays until')).toHaveCount(0, RENDER);
	const ad = await creator.call(`GET /ads/${id}`);
	expect(ad).toMatchObject({ status: 'ready', change: null, failedChange: null });
	return ad;
}

function fileOf(path: string): string {
	return path.split('?')[0];
}

test.beforeAll(async ({ server }) => {
	creator = await signUp(server);
	await creator.call('POST /billing/plan', { plan: 'starter' });
});

test('6. Successful ad', async ({ page }) => {
	const ad = await createAd(page, () => control(page, 'radio', /Close BOF/).click());
	voicedId = ad.id;

	expect(ad.beats.map(beat => [beat.startSec, beat.endSec])).toEqual([
		[0, 2],
		[2, 4],
		[4, 8],
		[8, 14],
		[14, 23],
		[23, 32],
		[32, 40],
	]);
	await expect(button(page, /^\d · .*\d+–\d+ s/)).toHaveCount(7);
	const triggers = ad.lines.filter(line => line.roles.includes('trigger'));
	expect(triggers).toHaveLength(3);
	[8, 23, 38].forEach((mark, i) => expect(Math.abs(triggers[i].startSec - mark)).toBeLessThanOrEqual(1.5));
	await expect(control(page, 'img', /^7 beats over 40 seconds, with click triggers/)).toBeVisible();
	await expect(page.getByLabel(/^Scene \d$/).locator('img')).toHaveCount(6);
	expect(await downloadedStreams(page)).toEqual(['audio', 'video']);

	await button(page, 'Play the ad').click();
	await expect.poll(() => playedSeconds(page)).toBeGreaterThan(0.5);
	await button(page, 'Back').click();
	await expectBalance(page, 90, 0);
});

test('8. Voice off', async ({ page }) => {
	const ad = await createAd(page, async () => {
		await control(page, 'switch', 'Voiceover').click();
		await expect(words(page, 'Cost: 8 credits')).toBeVisible();
	});
	silentId = ad.id;

	expect(ad).toMatchObject({ creditsCharged: 8, audioPath: null });
	expect(await downloadedStreams(page)).toEqual(['video']);
	const captions = readFileSync(await download(page, /^Download captions/), 'utf8');
	const captioned = captions
		.replace(/^\d+\r?\n.*-->.*$/gm, '')
		.replace(/\s+/g, ' ')
		.trim();
	expect(captioned).toBe(ad.lines.map(line => line.text).join(' '));
	await expect(words(page, 'TikTok wants sound added')).toBeVisible();
	await button(page, 'Back').click();
	await expectBalance(page, 82, 0);
});

test('regenerating a scene costs 2 and leaves the other five alone', async ({ page }) => {
	const before = await creator.call(`GET /ads/${voicedId}`);
	await creator.open(page, `/ads/${voicedId}`);
	await button(page, 'Next scene').click();
	await expect(words(page, 'Scene 2 · 7–13 s')).toBeVisible();
	await button(page, /^Regenerate this scene/).click();
	await confirm(page, 'Regenerate');

	const after = await finishedChange(page, voicedId);
	const changed = after.scenes.filter(
		(scene, i) => fileOf(scene.thumbnailPath) !== fileOf(before.scenes[i].thumbnailPath),
	);
	expect(changed.map(scene => scene.index)).toEqual([2]);
	await expect(page.locator('video')).toHaveAttribute('src', new RegExp(fileOf(after.videoPath)));
	expect((await creator.ledger()).at(-1)).toBe('generation plan -2');
});

test('a scene takes the creator’s own clip for free, and can be put back', async ({ page }, testInfo) => {
	const clip = testInfo.outputPath('clip.mp4');
	execFileSync('ffmpeg', [
		'-v',
		'error',
		'-f',
		'lavfi',
		'-i',
		'testsrc=size=360x640:rate=30:duration=3',
		'-pix_fmt',
		'yuv420p',
		clip,
	]);
	const ledger = await creator.ledger();
	await creator.open(page, `/ads/${voicedId}`);
	await expect(words(page, 'no live footage')).toBeVisible();
	await button(page, /^Use my own clip/).click();
	await pickFile(page, { name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from('not a video') });
	await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
	await pickFile(page, clip);
	await expect(page.getByRole('dialog')).toHaveCount(0, RENDER);

	expect((await finishedChange(page, voicedId)).scenes[0].backdrop).toBe('creator');
	await expect(words(page, 'no live footage')).toHaveCount(0);
	await button(page, /^Remove my clip/).click();
	await confirm(page, 'Remove clip');
	expect((await finishedChange(page, voicedId)).scenes[0].backdrop).toBe('drawn');
	expect(await creator.ledger()).toEqual(ledger);
});

test('the voice of a ready ad switches both ways, and is paid for once', async ({ page }) => {
	const ledger = await creator.ledger();
	await creator.open(page, `/ads/${silentId}`);
	for (const [action, cost, streams] of [
		['Switch on', 'Cost: 2 credits', ['audio', 'video']],
		['Switch off', 'Free', ['video']],
		['Switch on', 'Free', ['audio', 'video']],
	] as const) {
		await control(page, 'switch', 'Voiceover').click();
		await expect(page.getByRole('dialog')).toContainText(cost);
		await confirm(page, action);
		await finishedChange(page, silentId);
		await expect(control(page, 'switch', 'Voiceover')).toBeChecked({ checked: action === 'Switch on' });
		expect(await downloadedStreams(page)).toEqual(streams);
		expect(await creator.ledger()).toEqual([...ledger, 'generation plan -2']);
	}
});

test('a voice can be heard before it is chosen', async ({ page }) => {
	await creator.open(page, '/create');
	const sample = page.waitForResponse('**/voices/bf_emma/sample');
	await button(page, 'Hear Emma').click();
	expect((await sample).ok()).toBe(true);
	await expect(button(page, 'Stop Emma')).toBeVisible();
	await expect(button(page, 'Hear Emma')).toBeVisible();
	await expect(page.getByRole('alert')).toHaveCount(0);
});
