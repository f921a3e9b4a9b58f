import { expect, test } from 'vitest';
import { appForFile } from '../support/app';

const app = await appForFile();

async function openPortal(user) {
	const { path } = (await user.post('/billing/portal')).body;
	const view = async (address = path) => (await app.anonymous.get(address)).body;
	const freshKey = async () => /name="key" value="(.+?)"/.exec(await view())[1];
	async function press(fields) {
		const form = new URLSearchParams({ key: await freshKey(), ...fields }).toString();
		const { status, headers } = await app.anonymous.post(path, form, {
			headers: { 'content-type': 'application/x-www-form-urlencoded' },
		});
		expect(status).toBe(303);
		return view(headers.location);
	}
	return { path, view, freshKey, press };
}

test('the portal switches plan, cancels, resumes, tops up, and shows dates and payments', async () => {
	app.clock.set('2027-03-05T12:00:00Z');
	const user = await app.signUp();
	const { view, press } = await openPortal(user);
	expect(await view()).toContain('no money is taken');
	expect(await press({ action: 'starter' })).toContain('Renews on Apr 5, 2027 for $29.00');
	expect(await press({ action: 'pro' })).toContain('$20.00');
	expect(await press({ action: 'starter' })).toContain('Changes to Starter on Apr 5, 2027');
	expect(await press({ action: 'cancel' })).toContain('Ends on Apr 5, 2027');
	expect(await press({ action: 'resume' })).toContain('Cancel plan');
	await press({ action: 'topup', packs: '3' });
	expect([await user.balance(), await user.payments()]).toEqual([
		[200, 300],
		[2900, 2000, 7500],
	]);
});

test('a cancelled plan offers both plans, whatever was pending', async () => {
	const { press } = await openPortal(await app.signUp());
	await press({ action: 'pro' });
	expect(await press({ action: 'starter' })).not.toContain('Switch to Starter');
	expect(await press({ action: 'cancel' })).toMatch(/Switch to Starter.*Keep Pro/s);
});

test('a form sent twice buys once', async () => {
	const user = await app.signUp();
	const { freshKey, press } = await openPortal(user);
	const form = { action: 'topup', key: await freshKey() };
	await Promise.all([press(form), press(form)]);
	expect(await user.payments()).toEqual([2500]);
});

test('a refused purchase is explained on the page', async () => {
	const user = await app.signUp({ email: 'refused@example.com' });
	expect(await (await openPortal(user)).press({ action: 'topup' })).toContain('The payment was refused');
	expect(await user.balance()).toEqual([0, 0]);
});

test("the user's text stays text", async () => {
	const user = await app.signUp({ email: "o'neil&amp{{x}}@example.com" });
	expect(await (await openPortal(user)).view()).toContain('o&#39;neil&amp;amp{{x}}@example.com');
});

test('the link holds no session token, and ends after 15 minutes or at sign-out', async () => {
	const user = await app.signUp();
	const { path } = await openPortal(user);
	const status = async address => (await app.anonymous.get(address)).status;
	expect(path).not.toContain(user.token);
	expect((await app.client(path.split('=')[1]).get('/me')).status).toBe(401);
	expect([await status(path), await status(path.replace(/\.(\d)/, '.9$1')), await status('/portal')]).toEqual([
		200, 403, 403,
	]);

	app.clock.advance(15 * 60 * 1000);
	expect(await app.anonymous.get(path)).toMatchObject({
		status: 403,
		body: expect.stringContaining('open the portal again'),
	});

	const next = await openPortal(user);
	await user.post('/auth/logout');
	expect(await status(next.path)).toBe(403);
});
