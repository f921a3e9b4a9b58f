import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { serveOnLoopback } from '../../engine/test/standIns/loopback';

export const GOOGLE_EMAIL = 'creator@workspace.example.com';
const CLIENT_ID = 'web-client';

/** A stand-in for Google, which signs one account in at once, by the implicit OpenID Connect flow. */
export async function startGoogleServer() {
	const { publicKey, privateKey } = await generateKeyPair('RS256');
	const keySet = JSON.stringify({ keys: [await exportJWK(publicKey)] });
	function idToken(nonce: string | null) {
		const claims = { iss: url, aud: CLIENT_ID, sub: '1001', email: GOOGLE_EMAIL, email_verified: true, nonce };
		return new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).setExpirationTime('10m').sign(privateKey);
	}
	const { url, close } = await serveOnLoopback(async (request, response) => {
		const { pathname, searchParams } = new URL(request.url ?? '', url);
		if (pathname === '/authorize') {
			const answer = `id_token=${await idToken(searchParams.get('nonce'))}&state=${searchParams.get('state')}`;
			response.writeHead(302, { location: `${searchParams.get('redirect_uri')}#${answer}` }).end();
		} else {
			response.end(keySet);
		}
	});
	return {
		settings: {
			GOOGLE_CLIENT_IDS: `web=${CLIENT_ID}`,
			GOOGLE_ISSUER: url,
			GOOGLE_KEYS_URL: `${url}/keys`,
			GOOGLE_AUTHORIZATION_URL: `${url}/authorize`,
			GOOGLE_TOKEN_URL: `${url}/token`,
		},
		close,
	};
}
