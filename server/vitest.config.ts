import { defineConfig } from 'vitest/config';

export default defineConfig({
	test: {
		include: ['test/**/*.test.ts'],
		globalSetup: 'test/support/postgres.ts',
		testTimeout: 120_000,
		hookTimeout: 120_000,
		expect: { poll: { timeout: 60_000, interval: 20 } },
		// Each file has a database and a server of its own, so files can share loaded modules.
		isolate: false,
		maxWorkers: 3,
	},
});
