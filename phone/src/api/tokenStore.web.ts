// Browsers have no keychain.
const NAME = 'sessionToken';

export async function readToken(): Promise<string | null> {
	return localStorage.getItem(NAME);
}

export async function writeToken(token: string | null): Promise<void> {
	if (token === null) {
		localStorage.removeItem(NAME);
	} else {
		localStorage.setItem(NAME, token);
	}
}
