import { adFieldsSchema, funnelSchema } from '@adstudio/contract';
import { createEngine, engineSettingsSchema, InputError, type LocalEngine, StageError } from '@adstudio/engine';
import { z } from 'zod';
import { OperatorError } from '../errors';
import { describeError } from '../log';
import { readVariables } from '../settings';
import { requireFfmpeg } from './ffmpeg';
import type { AdOrder } from './makeAd';

const orderSchema = adFieldsSchema.extend({
	funnel: z.string().toUpperCase().pipe(z.enum(funnelSchema.options, 'Use TOF, MOF or BOF for --funnel.')),
	seed: z.coerce.number('Use a whole number for --seed.').int('Use a whole number for --seed.').min(0),
	image: z.string().optional(),
	sheetOnly: z.boolean().optional(),
	out: z.string(),
});

export function readOrder(given: object): AdOrder {
	const order = orderSchema.safeParse(given);
	if (!order.success) {
		throw new OperatorError(order.error.issues.map(issue => issue.message).join('\n'));
	}
	return order.data;
}

/** What to tell the person at the terminal. Any other error is a bug, and is thrown on. */
export function explain(error: unknown): string {
	if (error instanceof StageError) {
		return error.cause ? `${error.message}\n${describeError(error.cause)}` : error.message;
	}
	// Node's errors about files name the path and the cause.
	if (error instanceof InputError || error instanceof OperatorError || (error instanceof Error && 'syscall' in error)) {
		return error.message;
	}
	throw error;
}

/** Runs an engine for the length of a command. Ctrl-C stops it, and leaves no process or temporary file. */
export async function withEngine(use: (engine: LocalEngine, signal: AbortSignal) => Promise<void>): Promise<void> {
	await requireFfmpeg();
	const engine = createEngine(readVariables(engineSettingsSchema));
	const stopper = new AbortController();
	for (const name of ['SIGINT', 'SIGTERM']) {
		process.once(name, () => stopper.abort(new OperatorError('Stopped.')));
	}
	try {
		await use(engine, stopper.signal);
	} catch (error) {
		throw new OperatorError(explain(error));
	} finally {
		await engine.close();
	}
}
