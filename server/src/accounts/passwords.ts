import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { passwordResets, users } from '../db/schema';
import { Refusal } from '../errors';
import { digest, newToken } from '../secrets';
import { revokeAccess, type SignedInUser, startSession } from '../sessions';
import { sendMail } from './mail';
import { createUser, findUser, living } from './users';

const RESET_LIFETIME_MS = 60 * 60 * 1000;

interface Credentials {
	email: string;
	password: string;
}

export async function signUp(context: Context, { email, password }: Credentials, address: string) {
	await context.limits.count('signUpByAddress', address);
	const passwordHash = await hashPassword(password);
	return context.db.transaction(async tx => {
		const userId = await createUser(context, tx, { email, passwordHash });
		if (!userId) {
			throw new Refusal('email_taken', 'This email already has an account. Sign in, or reset your password.', 'email');
		}
		return startSession(context, tx, userId);
	});
}

export async function logIn(context: Context, { email, password }: Credentials, address: string) {
	const { limits, db } = context;
	await limits.count('signInByAddress', address);
	await limits.count('signInByEmailAndAddress', email, address);
	await limits.count('signInByEmail', email);
	const wrong = new Refusal('wrong_credentials', 'The email or password is wrong.');
	const user = await findUser(db, eq(users.email, email));
	if (!(await isPassword(user?.passwordHash, password)) || !user) {
		throw wrong;
	}
	await limits.forgive('signInByEmailAndAddress', email, address);
	await limits.forgive('signInByEmail', email);
	return db.transaction(async tx => {
		// A password that was replaced while it was being checked must not start a session.
		const [current] = await tx.select().from(users).where(eq(users.id, user.id)).for('share');
		if (current?.passwordHash !== user.passwordHash) {
			throw wrong;
		}
		return startSession(context, tx, user.id);
	});
}

export async function changePassword(
	context: Context,
	{ id, sessionId }: SignedInUser,
	{ currentPassword = '', password }: { currentPassword?: string; password: string },
): Promise<void> {
	await context.limits.count('passwordChangeByUser', id);
	const storedHash = (await findUser(context.db, eq(users.id, id)))?.passwordHash;
	if (storedHash && !(await isPassword(storedHash, currentPassword))) {
		throw new Refusal('invalid', 'That is not your current password.', 'currentPassword');
	}
	const passwordHash = await hashPassword(password);
	await context.db.transaction(async tx => {
		await tx
			.update(users)
			.set({ passwordHash })
			.where(living(eq(users.id, id)));
		await revokeAccess(tx, id, sessionId);
	});
}

/** A worker sends the mail, so the answer is the same for known and unknown addresses, even when mail is down. */
export async function requestReset(context: Context, email: string, address: string): Promise<void> {
	await context.limits.count('resetByAddress', address);
	await context.limits.count('resetByEmail', email);
	const user = await findUser(context.db, eq(users.email, email));
	if (user) {
		await context.queue.send('resetMail', [{ data: { userId: user.id } }]);
	}
}

export async function mailResetLink(context: Context, userId: string): Promise<void> {
	const user = await findUser(context.db, eq(users.id, userId));
	if (!user) {
		return;
	}
	const token = newToken();
	const expiresAt = new Date(context.now().getTime() + RESET_LIFETIME_MS);
	await context.db.insert(passwordResets).values({ userId, tokenHash: digest(token), expiresAt });
	await sendMail(context, user, 'Reset your Ad Studio password', [
		'Open this link to choose a new password:',
		`${context.settings.PUBLIC_URL}/app/reset-password?token=${token}`,
		'Or paste this code into the app:',
		token,
		'It works once, for an hour. If you did not ask for it, do nothing: your password stays the same.',
	]);
}

export async function confirmReset(
	context: Context,
	{ token, password }: { token: string; password: string },
	address: string,
) {
	await context.limits.count('resetByAddress', address);
	const passwordHash = await hashPassword(password);
	const now = context.now();
	// A Google account that never proved the address may belong to its last holder, so it loses access.
	const authSubject = sql`case when ${users.emailProvedAt} is not null then ${users.authSubject} end`;
	return context.db.transaction(async tx => {
		const [reset] = await tx
			.delete(passwordResets)
			.where(and(eq(passwordResets.tokenHash, digest(token)), gt(passwordResets.expiresAt, now)))
			.returning();
		if (!reset) {
			throw new Refusal('invalid', 'This code is wrong, used or more than an hour old. Ask for a new one.', 'token');
		}
		await tx
			.update(users)
			.set({ passwordHash, emailProvedAt: now, authSubject })
			.where(living(eq(users.id, reset.userId)));
		await revokeAccess(tx, reset.userId);
		return startSession(context, tx, reset.userId);
	});
}

/** Argon2id. Keyboards differ in how they encode accents, so passwords are normalised. */
function hashPassword(password: string): Promise<string> {
	return hash(password.normalize('NFKC'));
}

/** Takes as long when there is no hash to check. */
function isPassword(storedHash: string | null | undefined, password: string): Promise<boolean> {
	return storedHash ? verify(storedHash, password.normalize('NFKC')) : hashPassword(password).then(() => false);
}
