import { expect, test } from 'vitest';
import { readSettings } from '../../src/settings';

test('with no settings the server is private, and billing is local', () => {
	expect(readSettings({ SMTP_URL: ' ' })).toMatchObject({
		HOST: '127.0.0.1',
		BILLING: 'local',
		STARTER_PRICE_CENTS: 2900,
		PRO_PRICE_CENTS: 4900,
		TOPUP_PRICE_CENTS: 2500,
		CURRENCY: 'USD',
	});
});

test.each([
	[{ NODE_ENV: 'production' }, 'BILLING'],
	[{ DATABASE_URL: 'postgresql://localhost/ads' }, 'SECRET_KEY'],
	[{ SECRET_KEY: 'short' }, 'SECRET_KEY'],
	[{ S3_BUCKET: 'ads' }, 'S3_URL'],
	[{ PORT: 'eighty' }, 'PORT'],
	[{ TOPUP_PRICE_CENTS: '24.99' }, 'TOPUP_PRICE_CENTS'],
	[{ PRO_PRICE_CENTS: '100' }, 'PRO_PRICE_CENTS'],
	[{ GOOGLE_CLIENT_IDS: 'tv=id' }, 'GOOGLE_CLIENT_IDS'],
])('%j is refused, naming %s', (environment, name) => {
	expect(() => readSettings(environment)).toThrow(`${name}:`);
});

test('production starts once billing has been chosen', () => {
	expect(readSettings({ NODE_ENV: 'production', BILLING: 'off' }).BILLING).toBe('off');
});
