import { adjustCreditsSchema } from '@adstudio/contract';
import { z } from 'zod';

/** Plain digits, or digits in groups of three. "1.5" and "1.000" could each be read two ways, and are refused. */
const WHOLE_NUMBER = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

export const adjustFormSchema = adjustCreditsSchema.extend({
	amount: z
		.string()
		.trim()
		.transform(typed => (WHOLE_NUMBER.test(typed) ? Number(typed.replace(/\D/g, '')) : 0))
		.pipe(adjustCreditsSchema.shape.amount),
});
