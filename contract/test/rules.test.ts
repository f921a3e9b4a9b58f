import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { adFieldsSchema, beatRanges, countCharacters, splitCharge, tidyText } from '../src';

describe('beats', () => {
	test.each([
		['TOF', [3, 4, 6, 9, 7, 5, 6], [3, 5, 7]],
		['MOF', [2, 3, 5, 8, 10, 6, 6], [3, 5, 7]],
		['BOF', [2, 2, 4, 6, 9, 9, 8], [4, 6, 7]],
	])('%s covers 40 s with no gap, and has its triggers in the beats that hold them', (funnel, seconds, triggers) => {
		const beats = beatRanges(funnel);
		expect(beats.map(beat => beat.endSec - beat.startSec)).toEqual(seconds);
		expect([...beats.map(beat => beat.startSec), 40]).toEqual([0, ...beats.map(beat => beat.endSec)]);
		expect(beats.filter(beat => beat.hasClickTrigger).map(beat => beat.index)).toEqual(triggers);
	});
});

test('a charge is paid in full, with top-up credits only once plan credits are gone, or not at all', () => {
	const property = fc.property(fc.nat(15), fc.nat(15), fc.nat(15), (planCredits, topupCredits, credits) => {
		const split = splitCharge({ planCredits, topupCredits }, credits);
		expect(split === null).toBe(credits > planCredits + topupCredits);
		if (split) {
			expect(split.planCredits + split.topupCredits).toBe(credits);
			expect(split.planCredits).toBe(split.topupCredits > 0 ? planCredits : credits);
		}
	});
	fc.assert(property, { seed: 1 });
});

describe('typed text', () => {
	test('is counted as people count it', () => {
		expect(['👩‍👩‍👧', 'e\u0301', '🇯🇵', '緑茶'].map(countCharacters)).toEqual([1, 1, 1, 2]);
	});

	test('holds no control character or stray space once tidied, and tidying again changes nothing', () => {
		const awkward = fc.constantFrom(' ', '\n', '\0', '\u200B', '\u00A0', '\uD83D', 'e', '\u0301', '👍');
		const property = fc.property(fc.string({ unit: awkward }), typed => {
			const tidy = tidyText(typed);
			expect(tidy).not.toMatch(/\p{Cc}|\p{Cs}|^ | $| {2}/u);
			expect(tidyText(tidy)).toBe(tidy);
		});
		fc.assert(property, { seed: 1, numRuns: 500 });
	});

	test('cannot be made huge with combining marks', () => {
		expect(adFieldsSchema.safeParse({ productName: `a${'\u0301'.repeat(5000)}` }).success).toBe(false);
	});
});
