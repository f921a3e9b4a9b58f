import { and, desc, eq } from 'drizzle-orm';
import type { Account } from '../billing/account';
import type { Context } from '../context';
import { type Database, onlyRow } from '../db/database';
import { olderThan, type PageQuery, toPage } from '../db/paging';
import { type AdRow, ads } from '../db/schema';
import { Refusal } from '../errors';
import { presentSummary, SUMMARY_COLUMNS } from './present';

export async function listAds(context: Context, userId: string, query: PageQuery) {
	const rows = await context.db
		.select(SUMMARY_COLUMNS)
		.from(ads)
		.where(and(eq(ads.userId, userId), olderThan(ads.position, query)))
		.orderBy(desc(ads.position))
		.limit(query.limit + 1);
	return toPage(rows, query, row => presentSummary(context, row));
}

export async function findAd(db: Database, userId: string, adId: string): Promise<AdRow> {
	return found(await selectOwnAd(db, userId, adId));
}

export async function lockAd({ tx, userId }: Account, adId: string): Promise<AdRow> {
	return found(await selectOwnAd(tx, userId, adId).for('update'));
}

export async function updateAd(
	{ tx, now }: Account,
	adId: string,
	values: Partial<typeof ads.$inferInsert>,
): Promise<AdRow> {
	return onlyRow(
		await tx
			.update(ads)
			.set({ ...values, updatedAt: now })
			.where(eq(ads.id, adId))
			.returning(),
	);
}

function selectOwnAd(db: Database, userId: string, adId: string) {
	return db
		.select()
		.from(ads)
		.where(and(eq(ads.id, adId), eq(ads.userId, userId)));
}

/** Another user's ad is as missing as a deleted one. */
function found([ad]: AdRow[]): AdRow {
	if (!ad) {
		throw new Refusal('not_found', 'This ad does not exist, or has been deleted.');
	}
	return ad;
}
