import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';

interface Difference extends Record<string, unknown> {
	subject: 'balance of user' | 'charge of ad';
	id: string;
	bucket: 'plan' | 'topup';
	stored: number;
	ledger: number;
}

/** Balances and ads' charges that differ from their ledger rows. One statement, so it is exact on a busy server. */
export async function auditCredits(db: Database): Promise<Difference[]> {
	const { rows } = await db.execute<Difference>(sql`
		with amounts (subject, id, bucket, stored, ledger) as (
			select 'balance of user', user_id, 'plan', plan_credits, 0 from balances
			union all select 'balance of user', user_id, 'topup', topup_credits, 0 from balances
			union all select 'balance of user', user_id, bucket, 0, delta from ledger
			union all select 'charge of ad', id, 'plan', plan_charged, 0 from ads
			union all select 'charge of ad', id, 'topup', topup_charged, 0 from ads
			union all select 'charge of ad', ad_id, bucket, 0, -delta from ledger join ads on ads.id = ad_id
		)
		select subject, id, bucket, sum(stored)::int as stored, sum(ledger)::int as ledger
		from amounts
		group by subject, id, bucket
		having sum(stored) <> sum(ledger)
		order by subject, id, bucket`);
	return rows;
}
