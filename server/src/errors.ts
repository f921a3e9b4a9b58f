const STATUSES = {
	invalid: 400,
	damaged: 400,
	unauthorized: 401,
	wrong_credentials: 401,
	insufficient_credits: 402,
	purchase_refused: 402,
	forbidden: 403,
	billing_off: 403,
	link_expired: 403,
	not_found: 404,
	conflict: 409,
	email_taken: 409,
	use_password: 409,
	last_owner: 409,
	past_due: 409,
	change_in_progress: 409,
	idempotency_conflict: 409,
	too_large: 413,
	unsupported: 415,
	range_not_satisfiable: 416,
	rate_limited: 429,
	internal: 500,
	unavailable: 503,
} as const;

/** A request is turned down. The message is shown to the user, beside `field` if there is one. */
export class Refusal extends Error {
	override name = 'Refusal';
	readonly status: number;

	constructor(
		readonly code: keyof typeof STATUSES,
		message: string,
		readonly field?: string,
	) {
		super(message);
		this.status = STATUSES[code];
	}
}

/** A command cannot run. The message tells the operator the fix, and is printed without a stack. */
export class OperatorError extends Error {
	override name = 'OperatorError';
}

export function hasErrorCode(error: unknown, code: string): boolean {
	return error instanceof Error && 'code' in error && error.code === code;
}
