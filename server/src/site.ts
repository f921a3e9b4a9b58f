import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { serverConfigSchema } from '@adstudio/contract';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { describeGoogle } from './accounts/google';
import { priceList } from './billing/prices';
import type { Context } from './context';
import { Refusal } from './errors';
import { type Api, PUBLIC } from './http/access';
import { nothingHere } from './http/errorHandler';

/** The routes that belong to no feature: health, configuration, the API's description and the web app. */
export function siteRoutes(api: Api, { settings, db }: Context): void {
	const hidden = { config: PUBLIC, schema: { hide: true } };

	api.get(
		'/health',
		{
			config: PUBLIC,
			schema: { summary: '200 while the database answers', response: { 200: z.object({ ok: z.boolean() }) } },
		},
		async () => {
			await db
				.execute(sql`select 1`)
				.catch(() => Promise.reject(new Refusal('unavailable', 'The database is not answering.')));
			return { ok: true };
		},
	);

	api.get(
		'/config',
		{ config: PUBLIC, schema: { summary: 'What the operator has set up', response: { 200: serverConfigSchema } } },
		async () => ({
			billing: settings.BILLING,
			prices: priceList(settings),
			hasVoiceService: Boolean(settings.VOICE_SERVICE_URL),
			google: describeGoogle(settings),
		}),
	);

	api.get('/openapi.json', hidden, async () => api.swagger());

	for (const path of ['/', '/app']) {
		api.get(path, hidden, (_request, reply) => reply.redirect('/app/'));
	}

	api.get(
		'/app/*',
		{ config: PUBLIC, schema: { hide: true, params: z.object({ '*': z.string().regex(/^(?!.*\.\.)[^\0]{0,250}$/) }) } },
		(request, reply) => {
			const path = request.params['*'];
			// The export names these files after their contents.
			const isHashed = /^(_expo\/static|assets)\//.test(path);
			const file = join(settings.WEB_DIR, path);
			if (existsSync(file) && statSync(file).isFile()) {
				return reply.sendFile(path, isHashed ? { maxAge: '1y', immutable: true } : {});
			}
			if (isHashed) {
				throw nothingHere();
			}
			if (!existsSync(join(settings.WEB_DIR, 'index.html'))) {
				throw new Refusal('unavailable', 'The web app has not been built. `npm start` builds it.');
			}
			return reply.header('content-security-policy', "frame-ancestors 'self'").sendFile('index.html');
		},
	);
}
