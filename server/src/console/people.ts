import type { ConsoleUser } from '@adstudio/contract';
import { and, desc, eq, inArray, like, ne, type SQL, sql } from 'drizzle-orm';
import { living } from '../accounts/users';
import { billingStateOf, noSuchUser } from '../billing/account';
import type { Database } from '../db/database';
import { olderThan, type PageQuery, toPage } from '../db/paging';
import { balances, subscriptions, users } from '../db/schema';
import { Refusal } from '../errors';

/** Newest first, by any part of the email. */
export async function searchUsers(db: Database, query: PageQuery & { search?: string }) {
	// The page is chosen first, so that balances and plans are read for it alone and not for every match.
	const page = db
		.select({ id: users.id })
		.from(users)
		.where(living(and(emailContains(query.search?.toLowerCase()), olderThan(users.position, query))))
		.orderBy(desc(users.position))
		.limit(query.limit + 1);
	const rows = await selectUsers(db).where(inArray(users.id, page)).orderBy(desc(users.position));
	return toPage(rows, query, presentUser);
}

/** The trigram index needs three characters, some of them ASCII letters or digits. Other text has an index of its own. */
function emailContains(text?: string): SQL | undefined {
	if (!text) {
		return undefined;
	}
	if ([...text].length >= 3 && /[a-z\d]/.test(text)) {
		return like(users.email, `%${text.replace(/[\\%_]/g, '\\$&')}%`);
	}
	// With `like` here, the planner would count the text's rarity twice, and read every match of a common one.
	return sql`strpos(${users.email}, ${text}) > 0 and short_parts(${users.email}) @> array[left(${text}, 2)]`;
}

export async function describeUser(db: Database, userId: string): Promise<ConsoleUser> {
	const [row] = await selectUsers(db).where(living(eq(users.id, userId)));
	if (!row) {
		throw noSuchUser();
	}
	return presentUser(row);
}

export async function setRole(db: Database, userId: string, role: 'creator' | 'admin'): Promise<ConsoleUser> {
	await db
		.update(users)
		.set({ role })
		.where(living(and(eq(users.id, userId), ne(users.role, 'owner'))));
	const user = await describeUser(db, userId);
	if (user.role === 'owner') {
		throw new Refusal('forbidden', 'An owner cannot be demoted.');
	}
	return user;
}

function selectUsers(db: Database) {
	const { id, position, email, role, createdAt } = users;
	return db
		.select({ id, position, email, role, createdAt, balance: balances, subscription: subscriptions })
		.from(users)
		.innerJoin(balances, eq(balances.userId, users.id))
		.leftJoin(subscriptions, eq(subscriptions.userId, users.id));
}

function presentUser(row: Awaited<ReturnType<typeof selectUsers>>[number]): ConsoleUser {
	return {
		...billingStateOf(row),
		id: row.id,
		email: row.email,
		role: row.role,
		createdAt: row.createdAt.toISOString(),
	};
}
