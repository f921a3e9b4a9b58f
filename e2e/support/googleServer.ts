import { createSign, generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export const GOOGLE_EMAIL = 'creator@workspace.example.com';
const CLIENT_ID = 'web-client';

/** A stand-in for Google, which signs one account in at once, by the implicit OpenID Connect flow. */
export async function startGoogleServer() {
	const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
	function idToken(nonce: string | null) {
		const claims = {
			iss: url,
			aud: CLIENT_ID,
			sub: '1001',
			email: GOOGLE_EMAIL,
			email_verified: true,
			nonce,
			exp: Math.floor(Date.now() / 1000) + 600,
		};
		const signed = [{ alg: 'RS256', kid: 'only' }, claims]
			.map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
			.join('.');
		return `${signed}.${createSign('RSA-SHA256').update(signed).sign(privateKey, 'base64url')}`;
	}
	const server = createServer((request, response) => {
		const { pathname, searchParams } = new URL(request.url ?? '', url);
		if (pathname === '/authorize') {
			const answer = `id_token=${idToken(searchParams.get('nonce'))}&state=${searchParams.get('state')}`;
			response.writeHead(302, { location: `${searchParams.get('redirect_uri')}#${answer}` }).end();
		} else {
			response.end(JSON.stringify({ keys: [{ ...publicKey.export({ format: 'jwk' }), kid: 'only', alg: 'RS256' }] }));
		}
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');
	const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
	return {
		settings: {
			GOOGLE_CLIENT_IDS: `web=${CLIENT_ID}`,
			GOOGLE_ISSUER: url,
			GOOGLE_KEYS_URL: `${url}/keys`,
			GOOGLE_AUTHORIZATION_URL: `${url}/authorize`,
			GOOGLE_TOKEN_URL: `${url}/token`,
		},
		close: () => server.close(),
	};
}
