import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';
import pretty from 'pino-pretty';
import type { Settings } from './settings';

/** The stacks of an error and its causes. A failed query's message lists its parameters, so only its SQL is kept. */
export function describeError(error: unknown): string {
	if (!(error instanceof Error)) {
		return String(error);
	}
	const own = error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : (error.stack ?? error.message);
	return error.cause ? `${own}\nCaused by ${describeError(error.cause)}` : own;
}

/** Plain lines on a terminal, and JSON anywhere else. */
export function createLog(settings: Settings, destination?: DestinationStream): Logger {
	const output = destination ?? (process.stdout.isTTY ? pretty({ ignore: 'pid,hostname' }) : undefined);
	return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }, output);
}
