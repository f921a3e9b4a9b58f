import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { InputError } from '@adstudio/engine';
import type { FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import { Refusal } from '../errors';

const MAX_FIELD_BYTES = 64 * 1024;
const MAX_PARTS = 16;

declare module 'fastify' {
	interface FastifyContextConfig {
		/** Describes, for OpenAPI, a form that the handler reads itself. */
		form?: ZodType;
	}
}

interface Upload {
	field: string;
	/** What users call the file. */
	noun: string;
	maxBytes: number;
}

/** Reads a form with at most one file, which is written to `path`. A form without a file may come as JSON. */
export async function readForm(request: FastifyRequest, { field, noun, maxBytes }: Upload, path: string) {
	const tooLarge = new Refusal(
		'too_large',
		`That ${noun} is over ${maxBytes / 1024 / 1024} MB. Choose a smaller one.`,
		field,
	);
	if (Number(request.headers['content-length']) > maxBytes + MAX_PARTS * MAX_FIELD_BYTES) {
		throw tooLarge;
	}
	const fields = new Map<string, unknown>(request.isMultipart() ? [] : Object.entries(request.body ?? {}));
	const files = [];
	try {
		const limits = { fileSize: maxBytes, fieldSize: MAX_FIELD_BYTES, parts: MAX_PARTS };
		for await (const part of request.isMultipart() ? request.parts({ limits }) : []) {
			if (part.type === 'field') {
				fields.set(part.fieldname, part.value);
				continue;
			}
			await pipeline(part.file, createWriteStream(path));
			if (part.file.truncated) {
				throw tooLarge;
			}
			// A browser sends an empty, nameless file for an input that was left blank.
			if (part.filename || part.file.bytesRead > 0) {
				files.push(part.fieldname);
			}
		}
	} catch (error) {
		// Left unread, the rest of the form would block the sender's next request on this connection.
		request.raw.unpipe().resume();
		// Only the disk's errors have a system call; the rest come from the form.
		if (error instanceof Refusal || (error instanceof Error && 'syscall' in error)) {
			throw error;
		}
		throw new Refusal('invalid', 'The upload was cut off, or is not a valid form. Try again.', field);
	}
	if (fields.get(field) || files.length > 1 || files.some(name => name !== field)) {
		throw new Refusal('invalid', `Send one ${noun}, as a file in the field "${field}".`, field);
	}
	return { fields: Object.fromEntries(fields), hasFile: files.length === 1 };
}

/** Shows the engine's reason for turning a file down beside its field. */
export function refuseFile({ field }: Upload, error: unknown): never {
	throw error instanceof InputError ? new Refusal(error.code, error.message, field) : error;
}
