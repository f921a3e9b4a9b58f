import type { Me } from '@adstudio/contract';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { readBillingState } from '../billing/renewals';
import type { Context } from '../context';
import { type Database, onlyRow, type Transaction } from '../db/database';
import { balances, users, voiceKeys } from '../db/schema';
import type { SignedInUser } from '../sessions';
import { presentVoiceKey } from '../voiceKeys/voiceKeys';

/** Narrows a condition to users who have not been deleted. */
export function living(which?: SQL): SQL | undefined {
	return and(which, isNull(users.deletedAt));
}

export async function findUser(db: Database, which: SQL) {
	const [user] = await db.select().from(users).where(living(which));
	return user;
}

/** A new creator with no credits. Null when the email, or the Google account, is taken. */
export async function createUser(
	context: Context,
	tx: Transaction,
	values: Pick<typeof users.$inferInsert, 'email' | 'passwordHash' | 'authSubject' | 'emailProvedAt'>,
): Promise<string | null> {
	const [user] = await tx
		.insert(users)
		.values({ ...values, createdAt: context.now() })
		.onConflictDoNothing()
		.returning({ id: users.id });
	if (user) {
		await tx.insert(balances).values({ userId: user.id });
	}
	return user?.id ?? null;
}

export async function describeMe(context: Context, { id, email, role }: SignedInUser): Promise<Me> {
	const [billing, rows] = await Promise.all([
		readBillingState(context, id),
		context.db
			.select({ passwordHash: users.passwordHash, voiceKey: voiceKeys })
			.from(users)
			.leftJoin(voiceKeys, eq(voiceKeys.userId, users.id))
			.where(eq(users.id, id)),
	]);
	const { passwordHash, voiceKey } = onlyRow(rows);
	return {
		...billing,
		id,
		email,
		role,
		hasPassword: passwordHash !== null,
		voiceKey: voiceKey && presentVoiceKey(voiceKey),
	};
}

/** False when there is no account with that email. */
export async function makeOwner(db: Database, email: string): Promise<boolean> {
	const promoted = await db
		.update(users)
		.set({ role: 'owner' })
		.where(living(eq(users.email, email)))
		.returning({ id: users.id });
	return promoted.length > 0;
}

export async function hasOwner(db: Database): Promise<boolean> {
	return Boolean(await findUser(db, eq(users.role, 'owner')));
}
