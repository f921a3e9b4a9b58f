import type { Metrics } from '@adstudio/contract';
import { and, eq, gte } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { activePlanTotals, topupTotals } from '../db/schema';

const DAYS = 30;

export async function readMetrics({ db, settings, now }: Context): Promise<Metrics> {
	const today = DateTime.fromJSDate(now(), { zone: 'utc' });
	const dayAt = (daysAgo: number) => today.minus({ days: daysAgo }).toFormat('yyyy-MM-dd');
	const active = onlyRow(await db.select().from(activePlanTotals));
	const totals = await db
		.select()
		.from(topupTotals)
		.where(and(eq(topupTotals.currency, settings.CURRENCY), gte(topupTotals.day, dayAt(DAYS - 1))));
	const centsByDay = new Map(totals.map(total => [total.day, total.cents]));
	const topupsByDay = Array.from({ length: DAYS }, (_, i) => dayAt(DAYS - 1 - i)).map(day => ({
		day,
		cents: centsByDay.get(day) ?? 0,
	}));
	return {
		currency: settings.CURRENCY,
		monthlyRecurringCents: active.starter * settings.STARTER_PRICE_CENTS + active.pro * settings.PRO_PRICE_CENTS,
		activeSubscriptions: active,
		topupCents: topupsByDay.reduce((sum, day) => sum + day.cents, 0),
		topupsByDay,
	};
}
