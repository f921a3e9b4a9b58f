import { readFile } from 'node:fs/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { appForFile, DAY_MS, PASSWORD, startApp } from '../support/app';
import { startMailServer } from '../support/mailServer';
import { createStandInEngine } from '../support/standInEngine';

const app = await appForFile({ engine: createStandInEngine(), env: { PUBLIC_URL: 'https://ads.example.com/' } });
const { post } = app.anonymous;
const logIn = (email, password = PASSWORD) => post('/auth/login', { email, password });

async function resetToken(user) {
	await post('/auth/reset', { email: user.email });
	const mail = async () =>
		readFile(
			(await app.filesIn('mail')).find(path => path.includes(user.id)),
			'utf8',
		);
	await expect.poll(mail).toContain('It works once');
	return /https:\/\/ads\.example\.com\/app\/reset-password\?token=(\w+)/.exec(await mail())[1];
}

describe('signing up and in', () => {
	test('the first account is a creator with no credits, plan or ads', async () => {
		const user = await app.signUp();
		expect((await user.get('/me')).body).toEqual({
			id: user.id,
			email: user.email,
			role: 'creator',
			balance: { planCredits: 0, topupCredits: 0 },
			plan: null,
			hasPassword: true,
			voiceKey: null,
		});
		expect((await user.get('/ads')).body).toEqual({ items: [], next: null });
	});

	test('emails are trimmed and compared without case', async () => {
		await app.signUp({ email: ' Mixed@Example.com ' });
		expect((await logIn('MIXED@example.COM\n')).status).toBe(200);
		expect(await post('/auth/signup', { email: 'mixed@example.com', password: PASSWORD })).toMatchObject({
			status: 409,
			body: { field: 'email' },
		});
	});

	test.each([
		[{ email: 'nobody', password: PASSWORD }, 'email'],
		[{ email: 'a\0@example.com', password: PASSWORD }, 'email'],
		[{ email: 'a@example.com,b', password: PASSWORD }, 'email'],
		[{ email: 'a@example.com', password: 'short' }, 'password'],
		[undefined, 'email'],
	])('%j is refused beside %s', async (body, field) => {
		expect(await post('/auth/signup', body)).toMatchObject({ status: 400, body: { code: 'invalid', field } });
	});

	test('a wrong password and an unknown email get the same answer', async () => {
		const wrong = await logIn((await app.signUp()).email, 'not the password');
		expect(wrong.status).toBe(401);
		expect((await logIn('unknown@example.com')).body).toEqual(wrong.body);
	});

	test('a password works however the keyboard encodes its accents', async () => {
		await post('/auth/signup', { email: 'accents@example.com', password: 'crème brûlée'.normalize('NFC') });
		expect((await logIn('accents@example.com', 'crème brûlée'.normalize('NFD'))).status).toBe(200);
	});

	test('a session ends at sign-out, or after 90 days without use', async () => {
		const [leaving, idle, active] = [await app.signUp(), await app.signUp(), await app.signUp()];
		expect((await leaving.post('/auth/logout')).status).toBe(204);
		expect((await leaving.get('/me')).status).toBe(401);
		app.clock.advance(60 * DAY_MS);
		await active.get('/me');
		app.clock.advance(60 * DAY_MS);
		expect([(await idle.get('/me')).status, (await active.get('/me')).status]).toEqual([401, 200]);
	});
});

describe('a new password', () => {
	test('needs the current one, and ends the other sessions', async () => {
		const user = await app.signUp();
		const other = app.client((await logIn(user.email)).body.token);
		expect(await user.post('/auth/password', { password: 'a new password' })).toMatchObject({
			status: 400,
			body: { field: 'currentPassword' },
		});
		expect((await user.post('/auth/password', { currentPassword: PASSWORD, password: 'a new password' })).status).toBe(
			204,
		);
		const answers = [
			await user.get('/me'),
			await other.get('/me'),
			await logIn(user.email),
			await logIn(user.email, 'a new password'),
		];
		expect(answers.map(answer => answer.status)).toEqual([200, 401, 401, 200]);
	});

	test('by reset works once, and ends the other sessions', async () => {
		const user = await app.signUp();
		const token = await resetToken(user);
		const confirm = () => post('/auth/reset/confirm', { token: ` ${token}\n`, password: 'a new password' });
		const [won, lost] = (await Promise.all([confirm(), confirm()])).sort((a, b) => a.status - b.status);
		expect(lost).toMatchObject({ status: 400, body: { field: 'token' } });
		const answers = [
			await app.client(won.body.token).get('/me'),
			await user.get('/me'),
			await logIn(user.email, 'a new password'),
		];
		expect(answers.map(answer => answer.status)).toEqual([200, 401, 200]);
	});

	test('by reset must be chosen within an hour', async () => {
		const token = await resetToken(await app.signUp());
		app.clock.advance(60 * 60 * 1000);
		expect((await post('/auth/reset/confirm', { token, password: 'a new password' })).status).toBe(400);
	});

	test('is asked for alike by known and unknown addresses', async () => {
		for (const email of [(await app.signUp()).email, 'unknown@example.com']) {
			expect(await post('/auth/reset', { email })).toMatchObject({ status: 204, body: '' });
		}
	});

	test('is mailed through SMTP_URL, which is tried again when it fails', async () => {
		const smtp = await startMailServer({ busyTries: 1 });
		const mailing = await startApp({
			engine: createStandInEngine(),
			env: { SMTP_URL: smtp.url },
		});
		onTestFinished(() => mailing.close().then(() => smtp.close()));

		const { email } = await mailing.signUp();
		await mailing.anonymous.post('/auth/reset', { email });
		await expect.poll(() => smtp.mails[0]?.to[0].address).toBe(email);
		const token = /token=(\w+)/.exec(smtp.mails[0].text)[1];
		expect((await mailing.anonymous.post('/auth/reset/confirm', { token, password: PASSWORD })).status).toBe(200);
	});
});

test('no password or token is stored or logged as it is', async () => {
	const user = await app.signUp();
	const token = await resetToken(user);
	const kept = (await app.dumpDatabase()) + app.logged.join();
	expect(kept).toContain('$argon2id$');
	expect([PASSWORD, user.token, token].filter(secret => kept.includes(secret))).toEqual([]);
});
