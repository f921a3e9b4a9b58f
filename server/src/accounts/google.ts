import { emailSchema, type ServerConfig } from '@adstudio/contract';
import { eq } from 'drizzle-orm';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { users } from '../db/schema';
import { Refusal } from '../errors';
import { revokeAccess, startSession } from '../sessions';
import type { Settings } from '../settings';
import { createUser, findUser, living } from './users';

const claimsSchema = z.object({
	sub: z.string().min(1),
	email: emailSchema,
	email_verified: z.literal([true, 'true']),
	/** The domain of a Google Workspace account. */
	hd: z.string().optional(),
});
type Claims = z.infer<typeof claimsSchema>;

export function describeGoogle(settings: Settings): ServerConfig['google'] {
	if (settings.GOOGLE_CLIENT_IDS.length === 0) {
		return null;
	}
	return {
		// Reversed, so that the first id of a platform is the one offered.
		clientIds: Object.fromEntries(settings.GOOGLE_CLIENT_IDS.toReversed()),
		authorizationEndpoint: settings.GOOGLE_AUTHORIZATION_URL,
		tokenEndpoint: settings.GOOGLE_TOKEN_URL,
	};
}

/** Google's signing keys, fetched at the first sign-in and again when they rotate. */
export function googleKeys({ settings, log }: Context): JWTVerifyGetKey {
	const keys = createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL));
	return (header, token) =>
		keys(header, token).catch((err: unknown) => {
			if (err instanceof errors.JWKSNoMatchingKey || err instanceof errors.JWKSMultipleMatchingKeys) {
				throw err;
			}
			log.error({ err }, "Cannot fetch Google's keys");
			throw new Refusal('unavailable', 'Google cannot be reached just now. Try again, or use your password.');
		});
}

export async function signInWithGoogle(context: Context, keys: JWTVerifyGetKey, idToken: string, address: string) {
	if (!describeGoogle(context.settings)) {
		throw new Refusal('forbidden', 'Google sign-in is not set up here. Use your email and password.');
	}
	await context.limits.count('signInByAddress', address);
	const claims = await verifyIdToken(context, keys, idToken);
	return context.db.transaction(async tx => {
		const emailProvedAt = vouchesForEmail(claims) ? context.now() : null;
		const userId =
			(await createUser(context, tx, { email: claims.email, authSubject: claims.sub, emailProvedAt })) ??
			(await findUser(tx, eq(users.authSubject, claims.sub)))?.id ??
			(await joinPasswordAccount(tx, claims, emailProvedAt));
		return startSession(context, tx, userId);
	});
}

async function verifyIdToken({ settings, now }: Context, keys: JWTVerifyGetKey, idToken: string): Promise<Claims> {
	const { payload } = await jwtVerify(idToken, keys, {
		algorithms: ['RS256'],
		issuer: [settings.GOOGLE_ISSUER, new URL(settings.GOOGLE_ISSUER).host],
		audience: settings.GOOGLE_CLIENT_IDS.map(([, id]) => id),
		requiredClaims: ['exp'],
		currentDate: now(),
	}).catch((error: unknown) => {
		throw error instanceof errors.JOSEError
			? new Refusal('wrong_credentials', 'Google did not confirm that sign-in. Try again.')
			: error;
	});
	const claims = claimsSchema.safeParse(payload);
	if (!claims.success) {
		throw new Refusal(
			'wrong_credentials',
			'Google has not verified the email of that account. Use your email and password.',
		);
	}
	return claims.data;
}

/** Google checks other addresses only once, and they may have changed hands since. */
function vouchesForEmail({ email, hd }: Claims): boolean {
	return email.endsWith('@gmail.com') || Boolean(hd);
}

async function joinPasswordAccount(
	tx: Transaction,
	{ email, sub }: Claims,
	emailProvedAt: Date | null,
): Promise<string> {
	const [user] = await tx
		.select()
		.from(users)
		.where(living(eq(users.email, email)))
		.for('no key update');
	if (!user || !emailProvedAt || (user.authSubject ?? sub) !== sub) {
		throw new Refusal('use_password', 'This email already has an account. Sign in with its password.');
	}
	if (!user.emailProvedAt) {
		// Anyone can sign up with an address that is not theirs, so whoever set the password loses access.
		await tx.update(users).set({ passwordHash: null }).where(eq(users.id, user.id));
		await revokeAccess(tx, user.id);
	}
	await tx.update(users).set({ authSubject: sub, emailProvedAt }).where(eq(users.id, user.id));
	return user.id;
}
