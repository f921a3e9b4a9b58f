import { getRandomValues } from 'expo-crypto';

/** Not `randomUUID`, which browsers withhold from a page served by plain HTTP, as on a home network. */
export function randomKey(): string {
	return Array.from(getRandomValues(new Uint8Array(16)), byte => byte.toString(16).padStart(2, '0')).join('');
}
