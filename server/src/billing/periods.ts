import { DateTime } from 'luxon';

/** The calendar month in UTC, counted from the anchor, that holds `moment`: 31 January, 28 February, 31 March. */
export function periodHolding(anchor: Date, moment: Date): { periodStart: Date; periodEnd: Date } {
	const boundary = (months: number) => DateTime.fromJSDate(anchor, { zone: 'utc' }).plus({ months }).toJSDate();
	const calendarMonths =
		(moment.getUTCFullYear() - anchor.getUTCFullYear()) * 12 + moment.getUTCMonth() - anchor.getUTCMonth();
	const elapsed = boundary(calendarMonths) <= moment ? calendarMonths : calendarMonths - 1;
	return { periodStart: boundary(elapsed), periodEnd: boundary(elapsed + 1) };
}
