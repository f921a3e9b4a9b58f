import type { ConsoleLedgerEntry } from '@adstudio/contract';
import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { olderThan, type PageQuery, toPage } from '../db/paging';
import { ads, ledger, users } from '../db/schema';

const actors = alias(users, 'actors');

/** One user's ledger, or everyone's, newest first. */
export async function listLedger(db: Database, query: PageQuery & { userId?: string }) {
	const rows = await db
		.select({
			...getTableColumns(ledger),
			position: ledger.id,
			adName: ads.productName,
			userEmail: users.email,
			actorEmail: actors.email,
		})
		.from(ledger)
		.leftJoin(ads, eq(ads.id, ledger.adId))
		.leftJoin(users, and(eq(users.id, ledger.userId), isNull(users.deletedAt)))
		.leftJoin(actors, and(eq(actors.id, ledger.actorId), isNull(actors.deletedAt)))
		.where(and(query.userId ? eq(ledger.userId, query.userId) : undefined, olderThan(ledger.id, query)))
		.orderBy(desc(ledger.id))
		.limit(query.limit + 1);
	return toPage(rows, query, (row): ConsoleLedgerEntry => ({
		...row,
		id: String(row.id),
		createdAt: row.createdAt.toISOString(),
	}));
}
