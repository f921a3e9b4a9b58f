import { afterAll, expect, test } from 'vitest';
import { appForFile, formOf, PASSWORD, startApp } from '../support/app';

const app = await appForFile({ env: { RATE_LIMIT_SCALE: '1' } });
const twin = await startApp({ env: { ...app.environment, TRUST_PROXY: 'none' } });
afterAll(twin.close);

async function repeat(times, send) {
	const statuses = [];
	for (let i = 0; i < times; i++) {
		statuses.push((await send(i)).status);
	}
	return [...new Set(statuses)];
}

const behindProxy = address => ({ headers: { 'x-forwarded-for': address } });
const logIn = (server, email, password, options) => server.anonymous.post('/auth/login', { email, password }, options);

test('ten wrong passwords, counted across servers, stop that email from that address alone', async () => {
	const [user, colleague] = [await app.signUp(), await app.signUp()];
	expect(await repeat(10, i => logIn([app, twin][i % 2], user.email, 'wrong'))).toEqual([401]);
	const refused = await logIn(app, user.email, PASSWORD);
	expect(refused).toMatchObject({
		status: 429,
		body: { code: 'rate_limited', message: expect.stringContaining('minutes') },
	});
	expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
	expect((await logIn(app, colleague.email, PASSWORD)).status).toBe(200);

	// The forwarded address counts only when it comes from a trusted proxy.
	expect((await logIn(twin, user.email, PASSWORD, behindProxy('192.0.2.7'))).status).toBe(429);
	expect((await logIn(app, user.email, PASSWORD, behindProxy('192.0.2.7, 127.0.0.1'))).status).toBe(200);
});

test('an IPv6 network counts as one address', async () => {
	const { email } = await app.signUp();
	expect(await repeat(11, i => logIn(app, email, 'wrong', behindProxy(`2001:db8::${i}`)))).toEqual([401, 429]);
});

test('right passwords are not counted against an account', async () => {
	const { email } = await app.signUp();
	expect(await repeat(11, () => logIn(app, email, PASSWORD))).toEqual([200]);
});

test('sign-ups are limited by address', async () => {
	await Promise.all(Array.from({ length: 99 }, () => app.context.limits.count('signUpByAddress', '192.0.2.9')));
	expect(
		await repeat(2, i =>
			app.anonymous.post(
				'/auth/signup',
				{ email: `new${i}@example.com`, password: PASSWORD },
				behindProxy('192.0.2.9'),
			),
		),
	).toEqual([200, 429]);
});

test('reset mails are limited by email, known or not', async () => {
	expect(await repeat(6, () => app.anonymous.post('/auth/reset', { email: 'unknown@example.com' }))).toEqual([
		204, 429,
	]);
});

test('clips, which are free, are limited by user', async () => {
	const user = await app.signUp({ plan: 'starter' });
	const { id } = await user.make();
	expect(await repeat(31, () => user.put(`/ads/${id}/scenes/1/clip`, formOf({ other: 'words' })))).toEqual([400, 429]);
});
