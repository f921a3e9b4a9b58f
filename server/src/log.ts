import { stacksOf } from '@adstudio/engine';
import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';
import pretty from 'pino-pretty';
import type { Settings } from './settings';

/** The stacks of an error and its causes. A failed query's message lists its parameters, so only its SQL is kept. */
export function describeError(error: unknown): string {
	return stacksOf(error, each => (each instanceof DrizzleQueryError ? `Failed query: ${each.query}` : undefined));
}

/** Plain lines on a terminal, and JSON anywhere else. */
export function createLog(settings: Settings, destination?: DestinationStream): Logger {
	const output = destination ?? (process.stdout.isTTY ? pretty({ ignore: 'pid,hostname' }) : undefined);
	return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }, output);
}
