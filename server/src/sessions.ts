import type { Role } from '@adstudio/contract';
import { and, eq, gt, isNull, ne, type SQL } from 'drizzle-orm';
import type { Context } from './context';
import type { Transaction } from './db/database';
import { passwordResets, sessions, users } from './db/schema';
import { digest, newToken } from './secrets';

const DAY_MS = 24 * 60 * 60 * 1000;
const IDLE_LIFETIME_MS = 90 * DAY_MS;

export interface SignedInUser {
	id: string;
	email: string;
	role: Role;
	sessionId: string;
}

/** Only the token's hash is stored. */
export async function startSession(context: Context, tx: Transaction, userId: string): Promise<{ token: string }> {
	const token = newToken();
	await tx.insert(sessions).values({ userId, tokenHash: digest(token), expiresAt: nextExpiry(context) });
	return { token };
}

export async function findSession(context: Context, which: SQL) {
	const [session] = await context.db
		.select({
			id: users.id,
			email: users.email,
			role: users.role,
			sessionId: sessions.id,
			expiresAt: sessions.expiresAt,
		})
		.from(sessions)
		.innerJoin(users, eq(users.id, sessions.userId))
		.where(and(which, gt(sessions.expiresAt, context.now()), isNull(users.deletedAt)));
	return session;
}

/** Use keeps a session alive, at the cost of one write a day. */
export async function authenticate(context: Context, token: string): Promise<SignedInUser | undefined> {
	const session = await findSession(context, eq(sessions.tokenHash, digest(token)));
	const expiresAt = nextExpiry(context);
	if (session && expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
		await context.db.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.sessionId));
	}
	return session;
}

export async function endSession(context: Context, sessionId: string): Promise<void> {
	await context.db.delete(sessions).where(eq(sessions.id, sessionId));
}

/** Ends the user's sessions and reset links. */
export async function revokeAccess(tx: Transaction, userId: string, keptSessionId?: string): Promise<void> {
	await tx
		.delete(sessions)
		.where(and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined));
	await tx.delete(passwordResets).where(eq(passwordResets.userId, userId));
}

function nextExpiry(context: Context): Date {
	return new Date(context.now().getTime() + IDLE_LIFETIME_MS);
}
