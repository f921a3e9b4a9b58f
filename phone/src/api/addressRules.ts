import { z } from 'zod';

const HOME_NETWORK = /^(localhost|\d{1,3}(\.\d{1,3}){3}|[^:/]+\.local)(:|\/|$)/i;
const ADDRESS = /^(https?):\/\/([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?(\/(app(\/.*)?)?)?$/i;

function withScheme(typed: string): string {
	return typed.includes('://') ? typed : `${HOME_NETWORK.test(typed) ? 'http' : 'https'}://${typed}`;
}

/** Takes an address as people type or paste it, the web app's own included, and gives the server's origin. */
export const serverAddressSchema = z.object({
	address: z
		.string()
		.trim()
		.transform(withScheme)
		.pipe(z.string().regex(ADDRESS, 'Enter an address like https://ads.example.com.'))
		.transform(address => address.replace(ADDRESS, '$1://$2$3').toLowerCase()),
});
