import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { serveOnLoopback } from '../../../engine/test/standIns/loopback';
import { mailResetLink } from '../../src/accounts/passwords';
import { appForFile, PASSWORD, startApp } from '../support/app';

const { privateKey, publicKey } = await generateKeyPair('RS256');
const keySet = JSON.stringify({ keys: [await exportJWK(publicKey)] });
const issuer = await serveOnLoopback((request, response) =>
	response.writeHead(request.url === '/keys' ? 200 : 503).end(keySet),
);
afterAll(() => issuer.close());

const app = await appForFile({
	env: { GOOGLE_CLIENT_IDS: 'web-id, ios=ios-id', GOOGLE_KEYS_URL: `${issuer.url}/keys` },
});

async function signIn(claims, { key = privateKey, server = app } = {}) {
	const usual = { iss: 'https://accounts.google.com', aud: 'web-id', exp: app.clock.time / 1000 + 3600 };
	const person = { sub: randomUUID(), email: `${randomUUID()}@gmail.com`, email_verified: true };
	const idToken = await new SignJWT({ ...usual, ...person, ...claims }).setProtectedHeader({ alg: 'RS256' }).sign(key);
	const answer = await server.anonymous.post('/auth/google', { idToken });
	const user = server.client(answer.body.token);
	return { ...answer, user, me: (await user.get('/me')).body };
}

async function resetPassword(userId) {
	await mailResetLink(app.context, userId);
	const mail = await readFile(
		(await app.filesIn('mail')).find(path => path.includes(userId)),
		'utf8',
	);
	return (await app.anonymous.post('/auth/reset/confirm', { token: /token=(\w+)/.exec(mail)[1], password: PASSWORD }))
		.body;
}

test('the app is told the client ids', async () => {
	expect((await app.anonymous.get('/config')).body.google.clientIds).toEqual({ web: 'web-id', ios: 'ios-id' });
});

test("a new account is known by Google's subject, even after its email changes, and can add a password", async () => {
	const first = await signIn({ sub: 'one', email: 'First@Gmail.com' });
	expect(first.me).toMatchObject({ email: 'first@gmail.com', role: 'creator', hasPassword: false });
	expect((await signIn({ sub: 'one', aud: 'ios-id', iss: 'accounts.google.com' })).me.id).toBe(first.me.id);
	expect((await signIn({ sub: 'two', email: 'first@gmail.com' })).status).toBe(409);
	expect((await first.user.post('/auth/password', { password: PASSWORD })).status).toBe(204);
});

test.each([
	['for another app', { aud: 'other-id' }],
	['from another issuer', { iss: 'https://example.com' }],
	['that has expired', { exp: 1 }],
	['that never expires', { exp: undefined }],
	['with an unverified email', { email_verified: false }],
])('a token %s is refused', async (_, claims) => {
	expect((await signIn(claims)).status).toBe(401);
});

test('a token signed with another key, or that is no token, is refused', async () => {
	expect((await signIn({}, { key: (await generateKeyPair('RS256')).privateKey })).status).toBe(401);
	expect((await app.anonymous.post('/auth/google', { idToken: 'words' })).status).toBe(401);
});

test.each([
	['gmail.com', {}],
	['agency.example', { hd: 'agency.example' }],
])('joining a password account at %s clears its password and ends its sessions', async (domain, claims) => {
	const user = await app.signUp({ email: `unproved@${domain}` });
	expect((await signIn({ email: user.email, ...claims })).me).toMatchObject({ id: user.id, hasPassword: false });
	expect((await user.get('/me')).status).toBe(401);
});

test('an account whose address a reset has proved keeps its password and sessions', async () => {
	const { id, email } = await app.signUp({ email: 'proved@gmail.com' });
	const session = await resetPassword(id);
	expect((await signIn({ email })).me).toMatchObject({ id, hasPassword: true });
	expect((await app.client(session.token).get('/me')).status).toBe(200);
});

test.each([
	['keeps', 'gmail.com', 200],
	['unlinks', 'example.com', 409],
])('a password reset %s a Google account at %s', async (_, domain, status) => {
	const claims = { sub: domain, email: `reset@${domain}` };
	await resetPassword((await signIn(claims)).me.id);
	expect((await signIn(claims)).status).toBe(status);
});

test('an address that Google does not vouch for must use its password', async () => {
	const user = await app.signUp();
	expect(await signIn({ email: user.email })).toMatchObject({ status: 409, body: { code: 'use_password' } });
	expect((await user.get('/me')).body.hasPassword).toBe(true);
});

test.each([
	['is not set up', { GOOGLE_CLIENT_IDS: '' }, 403],
	['cannot be reached', { GOOGLE_KEYS_URL: `${issuer.url}/down` }, 503],
])('the user is told when Google %s', async (_, env, status) => {
	const server = await startApp({ env: { ...app.environment, ...env } });
	onTestFinished(server.close);
	expect(await signIn({}, { server })).toMatchObject({
		status,
		body: { message: expect.stringContaining('password') },
	});
});
