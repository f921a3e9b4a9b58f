import { expect, test } from 'vitest';
import { serverAddressSchema } from './addressRules';

test.each([
	[' Ads.Example.com ', 'https://ads.example.com'],
	['https://ads.example.com/', 'https://ads.example.com'],
	['http://192.168.1.20:3000/app/billing', 'http://192.168.1.20:3000'],
	['192.168.1.20:3000', 'http://192.168.1.20:3000'],
	['studio.local:3000', 'http://studio.local:3000'],
	['localhost.example.com', 'https://localhost.example.com'],
])('%s is read as %s', (address, origin) => {
	expect(serverAddressSchema.parse({ address }).address).toBe(origin);
});

test.each(['', 'ftp://example.com', 'two words', 'https://me@example.com', 'https://example.com/other'])(
	'"%s" is refused',
	address => {
		expect(serverAddressSchema.safeParse({ address }).success).toBe(false);
	},
);
