import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';
import { hasErrorCode, Refusal } from '../errors';
import { RateRefusal } from '../rateLimits';

export function nothingHere(): Refusal {
	return new Refusal('not_found', 'There is nothing at this address.');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
	const { status, code, message, field } = toRefusal(error, request);
	if (error instanceof RateRefusal) {
		reply.header('retry-after', error.retryAfterSeconds);
	}
	return reply.code(status).send({ code, message, field });
}

/** What the caller is told. An unexpected error is logged, and its text is never sent. */
export function toRefusal(error: unknown, request: FastifyRequest): Refusal {
	if (error instanceof Refusal) {
		return error;
	}
	if (error instanceof ZodError) {
		return invalid(error.issues[0]?.message, error.issues[0]?.path.join('.'));
	}
	const { statusCode = 500, message, validationContext } = error as FastifyError;
	if (validationContext === 'params' || statusCode === 404) {
		return nothingHere();
	}
	if (hasZodFastifySchemaValidationErrors(error)) {
		return invalid(error.validation[0]?.message, error.validation[0]?.instancePath.slice(1));
	}
	if (statusCode < 500) {
		return new Refusal(statusCode === 413 ? 'too_large' : statusCode === 415 ? 'unsupported' : 'invalid', message);
	}
	request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
	if (hasErrorCode(error, 'ENOSPC')) {
		return new Refusal(
			'unavailable',
			'The server is out of storage space, so nothing was saved or charged. Try again later.',
		);
	}
	return new Refusal('internal', 'Something went wrong on our side. Try again in a moment.');
}

function invalid(message = 'The request is not valid.', field?: string): Refusal {
	return new Refusal('invalid', message, field || undefined);
}
