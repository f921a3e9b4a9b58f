import { expect, test } from 'vitest';
import { adjustFormSchema } from './adjustRules';

function amountOf(amount) {
	return adjustFormSchema.safeParse({ amount, reason: 'Trial' }).data?.amount;
}

test('an amount is read as people type it', () => {
	expect([' 50 ', '1,000', '1 000'].map(amountOf)).toEqual([50, 1000, 1000]);
});

test.each(['', '0', '-5', '1.5', '1.000', '1,5', '1e3', '100001'])('"%s" is refused', amount => {
	expect(amountOf(amount)).toBeUndefined();
});
