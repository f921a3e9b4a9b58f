import { apiErrorSchema } from '@adstudio/contract';
import { isAxiosError, isCancel } from 'axios';

/** A failure whose message can be shown to the user as it is. */
export class Problem extends Error {
	readonly code: string;
	readonly field: string | undefined;
	readonly status: number | undefined;
	/** The server gave no verdict, so the request may or may not have taken effect. */
	readonly isUnsettled: boolean;

	constructor(code: string, message: string, details: { field?: string; status?: number; isUnsettled?: boolean } = {}) {
		super(message);
		this.code = code;
		this.field = details.field;
		this.status = details.status;
		this.isUnsettled = details.isUnsettled ?? false;
	}
}

export function toProblem(error: unknown): Problem {
	if (error instanceof Problem) {
		return error;
	}
	// Only the stall timer of an upload cancels a request.
	if (isCancel(error) || (isAxiosError(error) && ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code ?? ''))) {
		return new Problem('timeout', 'The server took too long to answer.', { isUnsettled: true });
	}
	if (!isAxiosError(error)) {
		return new Problem('unexpected', 'Something went wrong. Try again.', { isUnsettled: true });
	}
	if (!error.response) {
		return new Problem('unreachable', 'The server could not be reached. Check your connection.', { isUnsettled: true });
	}
	const { status, data } = error.response;
	const body = apiErrorSchema.safeParse(data).data;
	return new Problem(body?.code ?? 'server', body?.message ?? `The server could not answer (error ${status}).`, {
		field: body?.field,
		status,
		isUnsettled: status >= 500,
	});
}

/** The label of a submit button, which turns into Retry after a request that got no verdict. */
export function retryOr(label: string, error: unknown): string {
	return error && toProblem(error).isUnsettled ? 'Retry' : label;
}
