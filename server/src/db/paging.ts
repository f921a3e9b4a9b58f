import { type Column, lt, type SQL } from 'drizzle-orm';
import { Refusal } from '../errors';

export interface PageQuery {
	cursor?: string;
	limit: number;
}

/** Lists run newest first by a rising column, so a deep page costs no more than the first. */
export function olderThan(column: Column, { cursor }: PageQuery): SQL | undefined {
	if (!cursor) {
		return undefined;
	}
	if (!/^\d{1,15}$/.test(cursor)) {
		throw new Refusal('invalid', 'Use the `next` value of the previous page as the cursor.', 'cursor');
	}
	return lt(column, Number(cursor));
}

/** Takes up to `limit + 1` rows: the extra one shows that there is a next page. */
export function toPage<Row extends { position: number }, Item>(
	rows: Row[],
	{ limit }: PageQuery,
	present: (row: Row) => Item,
) {
	const last = rows.length > limit ? rows[limit - 1] : undefined;
	return { items: rows.slice(0, limit).map(present), next: last ? String(last.position) : null };
}
