import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { expect, test } from 'vitest';
import { buildApi } from '../../src/api';
import { appForFile, PASSWORD } from '../support/app';

const app = await appForFile();
const author = await app.signUp({ plan: 'pro' });
const ad = await author.make();
await app.signUp({ role: 'owner' });

const everyone = status => [status, status, status, status];
const signedIn = status => [401, status, status, status];
const ADMINS = [401, 403, 200, 200];
const OWNERS = [401, 403, 403, 200];
const AUTHOR_ONLY = signedIn(404);
const ADJUSTMENT = { amount: 1, reason: 'Test' };

/** The status for nobody, another creator, an admin and an owner; then a body. A 400 shows that the guard let it by. */
const ROUTES = {
	'GET /': [everyone(302)],
	'GET /app': [everyone(302)],
	'GET /app/*': [everyone(404)],
	'GET /health': [everyone(200)],
	'GET /config': [everyone(200)],
	'GET /openapi.json': [everyone(200)],
	'POST /auth/signup': [everyone(400)],
	'POST /auth/login': [everyone(400)],
	'POST /auth/google': [everyone(400)],
	'POST /auth/reset': [everyone(400)],
	'POST /auth/reset/confirm': [everyone(400)],
	'POST /auth/password': [signedIn(204), { currentPassword: PASSWORD, password: PASSWORD }],
	'POST /auth/logout': [signedIn(204)],
	'GET /me': [signedIn(200)],
	'DELETE /me': [signedIn(204), { confirmation: 'DELETE' }],
	'GET /me/ledger': [signedIn(200)],
	'GET /billing': [signedIn(200)],
	'POST /billing/plan': [signedIn(200), { plan: 'pro' }],
	'POST /billing/topup': [signedIn(200)],
	'POST /billing/cancel': [signedIn(200)],
	'POST /billing/resume': [signedIn(200)],
	'POST /billing/portal': [signedIn(200)],
	'GET /portal': [everyone(403)],
	'POST /portal': [everyone(403), { action: 'topup', key: ad.id }],
	'POST /ads': [signedIn(201), { productName: 'Tea', referenceText: 'Tea' }],
	'GET /ads': [signedIn(200)],
	'GET /ads/:id': [AUTHOR_ONLY],
	'DELETE /ads/:id': [AUTHOR_ONLY],
	'POST /ads/:id/retry': [AUTHOR_ONLY],
	'PUT /ads/:id/voice': [AUTHOR_ONLY, { enabled: false }],
	'POST /ads/:id/scenes/:index/regenerate': [AUTHOR_ONLY],
	'PUT /ads/:id/scenes/:index/clip': [AUTHOR_ONLY],
	'DELETE /ads/:id/scenes/:index/clip': [AUTHOR_ONLY],
	'GET /media/:adId/:name': [everyone(403)],
	'GET /voices/:voiceId/sample': [everyone(404)],
	'PUT /voice-key': [signedIn(200), { key: 'a-voice-key' }],
	'DELETE /voice-key': [signedIn(204)],
	'POST /voice-key/test': [signedIn(200)],
	'GET /console/metrics': [OWNERS],
	'GET /console/users': [ADMINS],
	'GET /console/users/:id': [ADMINS],
	'GET /console/ledger': [ADMINS],
	'POST /console/users/:id/grant': [ADMINS, ADJUSTMENT],
	'POST /console/users/:id/revoke': [ADMINS, ADJUSTMENT],
	'PUT /console/users/:id/role': [OWNERS, { role: 'creator' }],
	'POST /console/users/:id/renewal': [OWNERS],
};

function addressOf(pattern) {
	return pattern
		.replace('/users/:id', `/users/${author.id}`)
		.replace('/media/:adId/:name', ad.videoPath.split('?')[0])
		.replace(':id', ad.id)
		.replace(':index', '1')
		.replace(':voiceId', 'unknown')
		.replace('*', 'assets/missing.png');
}

const newCallers = () => Promise.all(['creator', 'admin', 'owner'].map(role => app.signUp({ role, plan: 'starter' })));
let callers = await newCallers();

test.each(Object.entries(ROUTES))(
	'%s answers each kind of caller as the table says',
	async (route, [statuses, body]) => {
		const [method, pattern] = route.split(' ');
		const answers = await Promise.all(
			[app.anonymous, ...callers].map(caller => caller.send(method)(addressOf(pattern), body)),
		);
		if (route === 'POST /auth/logout' || route === 'DELETE /me') {
			callers = await newCallers();
		}
		expect(answers.map(answer => answer.status)).toEqual(statuses);
		expect(await author.ad(ad.id)).toEqual(ad);
	},
);

test('the table holds every route', async () => {
	const routes = [];
	const watch = ({ fastify }) => fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
	subscribe('fastify.initialization', watch);
	await buildApi(app.context).finally(() => unsubscribe('fastify.initialization', watch));
	expect(routes.filter(route => !route.startsWith('HEAD')).sort()).toEqual(Object.keys(ROUTES).sort());
});

test('a route that does not say who may call it cannot be added', async () => {
	const api = await buildApi(app.context);
	expect(() => api.get('/open', () => 'open')).toThrow('must say who may call it');
});
