import { expect, type Page } from '@playwright/test';

/** Screens further down the stack stay in the page, so every query keeps to what is on show. */
export function control(page: Page, role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
	return page.getByRole(role, { name, exact: true }).filter({ visible: true });
}

export function button(page: Page, name: string | RegExp) {
	return control(page, 'button', name);
}

export function field(page: Page, name: string) {
	return control(page, 'textbox', name);
}

export function words(page: Page, text: string | RegExp) {
	return page.getByText(text).filter({ visible: true }).last();
}

export function openTab(page: Page, name: string) {
	return control(page, 'tab', name).click();
}

/** Taps a button of the open sheet or dialog, and waits for that to close. */
export async function confirm(page: Page, name: string | RegExp) {
	await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
	await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function expectBalance(page: Page, planCredits: number, topupCredits: number) {
	await expect(control(page, 'group', `Plan credits: ${planCredits}`)).toBeVisible();
	await expect(control(page, 'group', `Top-up credits: ${topupCredits}`)).toBeVisible();
}

export async function pickFile(page: Page, file: string | { name: string; mimeType: string; buffer: Buffer }) {
	const chooser = page.waitForEvent('filechooser');
	await button(page, 'Gallery').click();
	await (await chooser).setFiles(file);
}

export async function describeProduct(page: Page, name: string, reference = 'A cold-pressed carrot juice') {
	await field(page, 'Product name').fill(name);
	await field(page, 'Reference').fill(reference);
}

export function adIdOf(page: Page): string {
	return page.url().split('/').at(-1) ?? '';
}

export function playedSeconds(page: Page): Promise<number> {
	return page.locator('video').evaluate((video: { currentTime: number }) => video.currentTime);
}

/** Lets the next matching request reach the server, and loses its answer. */
export function loseNextAnswer(page: Page, url: string) {
	return page.route(
		url,
		async route => {
			await route.fetch();
			await route.abort('timedout');
		},
		{ times: 1 },
	);
}
