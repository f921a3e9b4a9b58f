import type { ServerConfig } from '@adstudio/contract';
import { useMutation } from '@tanstack/react-query';
import { exchangeCodeAsync, ResponseType, useAuthRequest } from 'expo-auth-session';
import Constants from 'expo-constants';
import { useState } from 'react';
import { Platform } from 'react-native';
import { serverUrl } from '../api/client';
import { Problem } from '../api/problem';
import { randomKey } from '../api/randomKey';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { authenticate, useServerConfig } from './queries';

type Endpoints = Pick<NonNullable<ServerConfig['google']>, 'authorizationEndpoint' | 'tokenEndpoint'>;

const IS_WEB = Platform.OS === 'web';

/** Google returns to a phone app at a scheme that is the app's own id. */
function redirectUri(): string {
	const { ios, android } = Constants.expoConfig ?? {};
	const appId = Platform.select({ ios: ios?.bundleIdentifier, android: android?.package });
	return IS_WEB ? serverUrl('/app/oauthredirect') : `${appId}:/oauthredirect`;
}

/** Shown only where the operator has set a client ID for this platform. */
export function GoogleSignIn() {
	const google = useServerConfig().data?.google;
	const clientId = google && Platform.select(google.clientIds);
	return google && clientId ? <GoogleButton clientId={clientId} endpoints={google} /> : null;
}

function GoogleButton({ clientId, endpoints }: { clientId: string; endpoints: Endpoints }) {
	const [nonce] = useState(randomKey);
	const client = { clientId, redirectUri: redirectUri() };
	// A web client cannot swap a code without its secret, so it asks for the ID token directly.
	const flow = IS_WEB ? { responseType: ResponseType.IdToken, usePKCE: false } : { responseType: ResponseType.Code };
	const [request, , prompt] = useAuthRequest(
		{ ...client, ...flow, scopes: ['openid', 'email'], extraParams: { nonce } },
		endpoints,
	);

	async function idTokenOf({ id_token, code = '' }: Record<string, string>) {
		const extraParams = { code_verifier: request?.codeVerifier ?? '' };
		return IS_WEB ? id_token : (await exchangeCodeAsync({ ...client, code, extraParams }, endpoints)).idToken;
	}
	const signIn = useMutation({
		mutationFn: async (prompted: ReturnType<typeof prompt>) => {
			const result = await prompted;
			if (result.type === 'error') {
				throw new Problem('google', 'Google did not sign you in. Try again, or use your password.');
			}
			if (result.type === 'success') {
				await authenticate('google', { idToken: await idTokenOf(result.params) });
			}
		},
	});
	// The prompt starts in the tap itself, or a browser would block its pop-up.
	return (
		<>
			<Button
				look="secondary"
				icon="logo-google"
				label="Continue with Google"
				disabled={!request}
				busy={signIn.isPending}
				onPress={() => signIn.mutate(prompt())}
			/>
			<ProblemBanner error={signIn.error} />
		</>
	);
}
