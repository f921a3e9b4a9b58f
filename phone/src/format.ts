import { DateTime } from 'luxon';

export function formatNumber(value: number): string {
	return value.toLocaleString();
}

export function formatCredits(credits: number): string {
	return `${formatNumber(credits)} ${credits === 1 ? 'credit' : 'credits'}`;
}

export function formatMoney(cents: number, currency: string): string {
	const digits = cents % 100 === 0 ? 0 : 2;
	return (cents / 100).toLocaleString(undefined, {
		style: 'currency',
		currency,
		minimumFractionDigits: digits,
		maximumFractionDigits: digits,
	});
}

export function formatDate(iso: string): string {
	return DateTime.fromISO(iso).toLocaleString(DateTime.DATE_MED);
}

export function formatDay(iso: string): string {
	return DateTime.fromISO(iso).toLocaleString({ month: 'short', day: 'numeric' });
}

/** As short as it can be: the time today, the day and time this year, else the date. */
export function formatMoment(iso: string, now: DateTime = DateTime.now()): string {
	const moment = DateTime.fromISO(iso);
	if (!moment.hasSame(now, 'year')) {
		return formatDate(iso);
	}
	const day = moment.hasSame(now, 'day') ? 'Today' : formatDay(iso);
	return `${day}, ${moment.toLocaleString(DateTime.TIME_SIMPLE)}`;
}

export function formatSeconds(startSec: number, endSec: number): string {
	return `${Math.round(startSec)}–${Math.round(endSec)} s`;
}

export function formatMegabytes(bytes: number): string {
	return `${Math.round(bytes / 1024 / 1024)} MB`;
}
