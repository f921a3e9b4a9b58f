import * as SecureStore from 'expo-secure-store';

const NAME = 'sessionToken';

export function readToken(): Promise<string | null> {
	return SecureStore.getItemAsync(NAME);
}

export function writeToken(token: string | null): Promise<void> {
	return token === null ? SecureStore.deleteItemAsync(NAME) : SecureStore.setItemAsync(NAME, token);
}
