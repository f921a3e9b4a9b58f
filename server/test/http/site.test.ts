import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { appForFile, tempDir } from '../support/app';

const root = await tempDir();
await mkdir(join(root, 'web/_expo/static'), { recursive: true });
for (const name of ['outside.txt', 'web/index.html', 'web/_expo/static/entry.js']) {
	await writeFile(join(root, name), name);
}
const app = await appForFile({ env: { WEB_DIR: join(root, 'web') } });
const { get } = app.anonymous;

test('the web app is served under /app, and any of its screens can be opened directly', async () => {
	expect((await get('/')).headers.location).toBe('/app/');
	for (const path of ['/app/', '/app/ads/123', '/app/reset-password?token=x']) {
		expect(await get(path)).toMatchObject({ status: 200, body: 'web/index.html' });
	}
	expect((await get('/app/_expo/static/entry.js')).headers['cache-control']).toContain('immutable');
	expect((await get('/app/_expo/static/old.js')).status).toBe(404);
	expect((await get('/app/..%2Foutside.txt')).status).toBe(404);
});

test('every error is a code and a message', async () => {
	const user = await app.signUp();
	const withType = (type, body) => user.post('/billing/topup', body, { headers: { 'content-type': type } });
	const answers = [
		await get('/nothing'),
		await user.get('/ads/not-an-id'),
		await get('/app/%E0%A4%A'),
		await withType('application/json', '{"packs":'),
		await withType('application/x-www-form-urlencoded', '{"packs":3}'),
		await withType('application/json', JSON.stringify({ packs: 'a'.repeat(100_000) })),
	];
	expect(answers.map(answer => answer.status)).toEqual([404, 404, 400, 400, 415, 413]);
	for (const { body } of answers) {
		expect(body).toEqual({ code: expect.any(String), message: expect.any(String) });
	}
	expect(await user.balance()).toEqual([0, 0]);
});

test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
	'an empty body labelled %s counts as none',
	async type => {
		const user = await app.signUp();
		expect((await user.post('/billing/topup', '', { headers: { 'content-type': type } })).status).toBe(200);
	},
);

test('the OpenAPI document describes forms, keys and sessions', async () => {
	const { paths } = (await get('/openapi.json')).body;
	expect(paths['/ads'].post).toMatchObject({
		security: [{ session: [] }],
		parameters: [{ in: 'header', name: 'idempotency-key', required: false }],
		requestBody: {
			content: {
				'multipart/form-data': { schema: { required: ['productName'], properties: { image: { format: 'binary' } } } },
			},
		},
	});
	expect(paths['/auth/login'].post.security).toEqual([]);
});
