import { tidyText } from '@adstudio/contract';
import { parse } from 'content-disposition';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { mailResetLink } from '../../src/accounts/passwords';
import { appForFile } from '../support/app';
import { httpClient } from '../support/httpClient';
import { startMailServer } from '../support/mailServer';

const smtp = await startMailServer();
const { mails } = smtp;
afterAll(() => smtp.close());

const app = await appForFile({ env: { SMTP_URL: smtp.url } });
const admin = await app.signUp({ role: 'admin' });
const user = await app.signUp({ credits: [0, 5000] });
const overHttp = httpClient(() => app.url, user.token);
const search = async text =>
	(await admin.get(`/console/users?search=${encodeURIComponent(text)}&limit=100`)).body.items;

/** Takes the text through an ad's name and reference, its download's name, an admin's reason and a search. */
async function expectKept(typed, kept) {
	const { id } = await overHttp.order({ productName: typed, referenceText: typed });
	const ad = await user.finish(id);
	await admin.post(`/console/users/${user.id}/grant`, { amount: 1, reason: typed });
	const [grant, charge] = (await user.get('/me/ledger')).body.items;
	const listed = (await user.get('/ads')).body.items[0];
	expect([ad.productName, ad.referenceText, listed.productName, charge.adName, grant.note]).toEqual(
		Array(5).fill(kept),
	);

	const download = await fetch(`${app.url}${ad.videoPath}&download=1`, { method: 'HEAD' });
	const { filename } = parse(download.headers.get('content-disposition')).parameters;
	expect(filename).toMatch(/^[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*(?<!-)-TOF\.mp4$/u);
	// The most that file systems take, less room for the " (1)" and the suffix that a browser adds.
	expect(Buffer.byteLength(filename)).toBeLessThanOrEqual(230);

	const found = (await search(typed)).map(row => row.email);
	expect(found).toEqual((await search('')).map(row => row.email).filter(email => email.includes(kept.toLowerCase())));
}

test.each([
	['  Stray \u00A0 spaces\t', 'Stray spaces'],
	['Line\r\nbreaks\u2028too\n', 'Line breaks too'],
	['Cafe\u0301 pasted\u200B\uFEFF', 'Café pasted'],
	['\u202Egpj.exe', 'gpj.exe'],
	...[
		`"Double" 'single' “curly” \`back\``,
		'100% %s %00 %E0%A4%A _',
		'C:\\new\\u0000\\',
		'{} {{name}} ${name} $1 $&',
		'<b>bold</b> &amp; <!--',
		"a:b'); select 1; --",
		'{"productName":"x"}',
		'null',
		'👩‍👩‍👧 🇯🇵 1️⃣',
		'عصير الجزر',
		'می‌خواهم',
		'गाजर का रस',
		'İstanbul ß ǅ',
		'緑'.repeat(80),
		'𠮷'.repeat(80),
		`${'a'.repeat(49)} b`,
	].map(text => [text, text]),
])('%j is kept as %j wherever it goes', expectKept);

test('any text is kept as it was tidied', async () => {
	const anyText = fc.oneof(...['binary', 'grapheme', 'binary-ascii'].map(unit => fc.string({ unit, maxLength: 20 })));
	await fc.assert(
		fc.asyncProperty(anyText.filter(tidyText), text => expectKept(text, tidyText(text))),
		{ seed: 1, numRuns: 25 },
	);
});

test.each([
	['productName', 80],
	['referenceText', 500],
])('%s takes %i characters as people count them, and no more', async (field, limit) => {
	const statuses = [limit, limit + 1].map(async count => (await user.order({ [field]: '👩‍👩‍👧'.repeat(count) })).status);
	expect(await Promise.all(statuses)).toEqual([201, 400]);
});

test.each([
	"o'neil+ads@example.com",
	'{{x}}&amp%41@example.com',
	'a=b?c#d/e@example.com',
	'zoë@example.com',
	'緑茶@example.com',
])('%s is found by any piece, shown in the portal as text, and mailed alone', async email => {
	const person = await app.signUp({ email: ` ${email.toUpperCase()}\n` });
	for (const piece of [email, email.slice(0, 1), email.slice(1, 3), email.slice(1, 4)]) {
		expect((await search(piece)).map(row => row.email)).toContain(email);
	}

	const page = (await app.anonymous.get((await person.post('/billing/portal')).body.path)).body;
	const asRead = page.replace(/&#(x?\w+);|&amp;/g, (_, code) =>
		code ? String.fromCodePoint(Number(`0${code}`)) : '&',
	);
	expect(asRead).toContain(email);

	await mailResetLink(app.context, person.id);
	expect(mails.at(-1)).toMatchObject({ recipients: [email], to: [{ address: email }] });
});

test.each(['a@example.com\r\nBcc: b@example.com', 'a@example.com,b@example.com', '<b>@example.com', 'a\0@example.com'])(
	'%j is no email',
	async email => {
		expect(await app.anonymous.post('/auth/reset', { email })).toMatchObject({ status: 400, body: { field: 'email' } });
	},
);
