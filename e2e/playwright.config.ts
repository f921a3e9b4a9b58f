import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './support/browser';

export default defineConfig({
	testDir: '.',
	testMatch: '*.spec.ts',
	outputDir: 'test-results',
	workers: 2,
	timeout: 90_000,
	expect: { timeout: 20_000 },
	forbidOnly: Boolean(process.env.CI),
	// A test that passes only the second time is reported as flaky.
	retries: process.env.CI ? 1 : 0,
	reporter: 'list',
	use: { ...PHONE, launchOptions, screenshot: 'only-on-failure' },
});
