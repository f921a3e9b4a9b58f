import { test as base, expect } from '@playwright/test';
import { startVoiceServer } from '../../engine/test/standIns/voiceServer';
import { signUp, signUpOwner, type Account, type Owner } from './accounts';
import { startGoogleServer } from './googleServer';
import { startServer, type Server } from './server';

/** Long enough for a first download of the models. */
const SERVER_START = { scope: 'worker', timeout: 900_000 } as const;

/** By default, the real server and database with the quick stand-in engine. */
export const test = base.extend<{ user: Account; crashes: string[] }, { server: Server; owner: Owner }>({
	server: [
		// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
		async ({}, use) => {
			const [voice, google] = await Promise.all([startVoiceServer(), startGoogleServer()]);
			const server = await startServer('standIn', {
				VOICE_SERVICE_URL: voice.url,
				STAND_IN_STAGE_MS: '50',
				...google.settings,
			});
			await use(server);
			await Promise.all([server.close(), voice.close(), google.close()]);
		},
		SERVER_START,
	],
	owner: [async ({ server }, use) => use(await signUpOwner(server)), SERVER_START],
	user: async ({ server }, use) => use(await signUp(server)),
	crashes: [
		async ({ page }, use) => {
			const crashes: string[] = [];
			page.on('pageerror', error => crashes.push(error.message));
			await use(crashes);
			expect(crashes, 'uncaught errors in the page').toEqual([]);
		},
		{ auto: true },
	],
});

/** The same, on a server that `start` sets up. */
export function testOn(start: () => Promise<Server>) {
	return test.extend<object, { server: Server }>({
		server: [
			// eslint-disable-next-line no-empty-pattern -- As above.
			async ({}, use) => {
				const server = await start();
				await use(server);
				await server.close();
			},
			SERVER_START,
		],
	});
}

export { expect };
