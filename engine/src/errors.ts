import type { AdErrorCode } from '@adstudio/contract';

/** A stage could not finish. The message is written for the creator; `cause` holds the detail for the log. */
export class StageError extends Error {
	override name = 'StageError';

	constructor(
		readonly code: AdErrorCode,
		message: string,
		options?: ErrorOptions,
	) {
		super(message, options);
	}
}

/** A photo or clip cannot be used. The message names the cause and the fix. */
export class InputError extends Error {
	override name = 'InputError';

	constructor(
		readonly code: 'too_large' | 'unsupported' | 'damaged',
		message: string,
		options?: ErrorOptions,
	) {
		super(message, options);
	}
}

/** The stacks of an error and its causes. `describe` may give other text for any of them. */
export function stacksOf(error: unknown, describe?: (error: Error) => string | undefined): string {
	if (!(error instanceof Error)) {
		return String(error);
	}
	const own = describe?.(error) ?? error.stack ?? error.message;
	return error.cause ? `${own}\nCaused by ${stacksOf(error.cause, describe)}` : own;
}
