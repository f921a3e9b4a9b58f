import { z } from 'zod';

export const timestampSchema = z.iso.datetime();

/** `field` names the input at fault, so that a form can show the message beside it. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

export const pageQuerySchema = z.object({
	cursor: z.string().max(200).optional(),
	limit: z.coerce.number().int().min(1).max(100).default(30),
});

/** Pass `next` back as `cursor` for the following page. */
export function pageOf<Item extends z.ZodType>(item: Item) {
	return z.object({ items: z.array(item), next: z.string().nullable() });
}
