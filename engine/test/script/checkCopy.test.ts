import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkCopy } from '../../src/script/compliance/checkCopy';

/** Model-written, model-labelled lines, each as `rule|text`. */
const LINES = readFileSync(new URL('copyLines.txt', import.meta.url), 'utf8')
	.trim()
	.split('\n')
	.map(line => line.split('|') as [string, string]);

function rulesOf(text: string, facts?: string) {
	return checkCopy(text, facts).map(finding => finding.rule);
}

describe('checkCopy', () => {
	it.each(['url', 'off_platform', 'medical', 'absolute', 'invented_proof', 'personal_attribute'])(
		'finds every line that breaks the rule %s',
		rule => {
			const lines = LINES.filter(([label]) => label === rule).map(([, text]) => text);
			expect(lines.length).toBeGreaterThan(2);
			expect(lines.filter(text => !rulesOf(text).some(found => found === rule))).toEqual([]);
		},
	);

	it('leaves innocent look-alikes alone', () => {
		expect(LINES.filter(([label, text]) => label === 'none' && rulesOf(text).length > 0)).toEqual([]);
	});

	it('quotes each phrase as it was written', () => {
		expect(checkCopy('Café days? ＬＩＮＫ in b\u200bio, or see fern.com.')).toEqual([
			{ rule: 'off_platform', phrase: 'ＬＩＮＫ in b\u200bio' },
			{ rule: 'url', phrase: 'fern.com' },
		]);
	});

	it('sees through any mix of case, width, accents and invisible characters', () => {
		const disguises = [
			(letter: string) => letter,
			(letter: string) => letter.toUpperCase(),
			(letter: string) => `${letter}\u200b`,
			(letter: string) => `${letter}\u0301`,
			(letter: string) => (letter === ' ' ? '\u3000 ' : String.fromCodePoint(letter.charCodeAt(0) + 0xfee0)),
		];
		const banned = fc.constantFrom('link in bio', 'swipe up', 'guaranteed', '100%', 'cures acne', 'fern.com');
		const choices = fc.infiniteStream(fc.constantFrom(...disguises));
		fc.assert(
			fc.property(banned, choices, (phrase, stream) => {
				const disguised = [...phrase].map(letter => stream.next().value(letter)).join('');
				expect(checkCopy(`Well, ${disguised} now.`)).not.toEqual([]);
			}),
			{ seed: 1 },
		);
	});

	it('takes any text, and quotes only what is in it', () => {
		fc.assert(
			fc.property(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }), (before, after) => {
				const text = `${before} swipe up ${after}`;
				expect(checkCopy(text).every(({ phrase }) => text.includes(phrase))).toBe(true);
			}),
			{ seed: 1 },
		);
	});

	it.each([
		['Rated 4.8 stars.', '4.8 stars from our buyers', 'Rated 4.9 stars.'],
		["It's twenty percent off.", '20% off, 30% linen', "It's 30% off."],
		['The sale ends Friday.', 'Sale ends Friday', 'The sale ends tonight.'],
		['Only 12 left.', 'only 12 left, 5 colors', 'Only 5 left.'],
		['Dermatologist tested.', 'dermatologist-tested formula', 'Dentist recommended.'],
		['It has free shipping.', 'Free shipping', 'It has free returns.'],
	])('allows "%s" only as the facts give it', (claim, facts, other) => {
		expect(rulesOf(claim)).toContain('invented_proof');
		expect(rulesOf(claim, facts)).toEqual([]);
		expect(rulesOf(other, facts)).toContain('invented_proof');
	});

	it.each(['It cures acne.', 'Guaranteed.', 'Link in bio.', 'See fern.com.', 'While stocks last.'])(
		'rejects "%s" even when the facts say it',
		text => {
			expect(rulesOf(text, text)).not.toEqual([]);
		},
	);
});
