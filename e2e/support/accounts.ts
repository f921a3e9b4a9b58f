import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import type { Server } from './server';

export const PASSWORD = 'correct horse battery';

export function newEmail(prefix = 'creator'): string {
	return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** A user made through the API, for setting a test up and for checking what the server really holds. */
export async function signUp(server: Server, email = newEmail()) {
	let token = '';
	function request(route: string, body?: object) {
		const [method, path] = route.split(' ');
		const isJson = body && !(body instanceof FormData);
		return fetch(server.url + path, {
			method,
			headers: { authorization: `Bearer ${token}`, ...(isJson && { 'content-type': 'application/json' }) },
			body: isJson ? JSON.stringify(body) : body,
		});
	}
	async function call(route: string, body?: object) {
		const response = await request(route, body);
		if (!response.ok) {
			throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
		}
		return response.status === 204 ? null : response.json();
	}
	({ token } = await call('POST /auth/signup', { email, password: PASSWORD }));
	const { id } = await call('GET /me');

	return {
		id,
		email,
		request,
		call,
		balance: async () => (await call('GET /me')).balance,
		/** Oldest first, as `reason bucket delta`. */
		ledger: async () =>
			(await call('GET /me/ledger?limit=100')).items.map(row => `${row.reason} ${row.bucket} ${row.delta}`).reverse(),
		/** Resolves when the ad is ready or has failed, or at once when `wait` is false. */
		async makeAd(fields: Record<string, string | Blob>, wait = true) {
			const form = new FormData();
			Object.entries({ referenceText: 'A cold-pressed carrot juice', ...fields }).forEach(([name, value]) =>
				form.append(name, value),
			);
			let ad = await call('POST /ads', form);
			while (wait && ad.status !== 'ready' && ad.status !== 'failed') {
				await sleep(200);
				ad = await call(`GET /ads/${ad.id}`);
			}
			return ad;
		},
		/** Opens the app already signed in. */
		async open(page: Page, path = '/') {
			await page.goto(`${server.url}/health`);
			await page.evaluate(value => localStorage.setItem('sessionToken', value), token);
			await page.goto(`${server.url}/app${path}`);
		},
	};
}
export type Account = Awaited<ReturnType<typeof signUp>>;

export async function signUpOwner(server: Server, email = newEmail('owner')) {
	const owner = await signUp(server, email);
	await server.makeOwner(email);
	return {
		...owner,
		grant: (user: Account, amount: number) =>
			owner.call(`POST /console/users/${user.id}/grant`, { amount, reason: 'Trial credits' }),
		promote: (user: Account) => owner.call(`PUT /console/users/${user.id}/role`, { role: 'admin' }),
	};
}
export type Owner = Awaited<ReturnType<typeof signUpOwner>>;
