import type { z } from 'zod';

/** The first message for each field, in the shape that Formik wants. */
export function formErrors(schema: z.ZodType, values: unknown): Record<string, string> {
	const errors: Record<string, string> = {};
	for (const { path, message } of schema.safeParse(values).error?.issues ?? []) {
		errors[String(path[0])] ??= message;
	}
	return errors;
}
