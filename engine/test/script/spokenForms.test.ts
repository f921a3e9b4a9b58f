import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { spokenForms } from '../../src/script/spoken/spokenForms';

const said = (text: string) => spokenForms(text).filter(Boolean).join(' ');

describe('spoken forms', () => {
	it.each([
		['1,000 bubbles', 'one thousand bubbles'],
		['3.5 stars.', 'three point five stars.'],
		['Just $24.99.', 'Just twenty-four dollars ninety-nine.'],
		['$1, $0.50 or $5k', 'one dollar, fifty cents or five thousand dollars'],
		['€9,99 or 20€', 'nine euros ninety-nine or twenty euros'],
		['Holds 500ml, or 1 lb.', 'Holds five hundred milliliters, or one pound.'],
		['Holds 5 fl. oz. of oil', 'Holds five fluid ounces of oil'],
		['a 12-oz can', 'a twelve ounce can'],
		['a 30 ml bottle', 'a thirty milliliter bottle'],
		['this 500g bag', 'this five hundred gram bag'],
		['3-in-1, 10x12" or 2-3 days', 'three in one, ten by twelve inch or two to three days'],
		['2 in the bag', 'two in the bag'],
		['20% and 4.8/5', 'twenty percent and four point eight out of five'],
		['6:30am, 7:05 or 5 p.m. sharp', 'six thirty A.M, seven oh five or five P.M sharp'],
		['since 1999, the 90s, 24/7', 'since nineteen ninety-nine, the nineties, twenty-four seven'],
		['2nd, #1, No. 5 and 1½ cups', 'second, number one, number five and one and a half cups'],
		['5G but 5g', 'five G but five grams'],
		['Salt & Stone™ + H&M®', 'Salt and Stone plus H and M'],
		["NIVEA MEN'S LED SPF50", "Nivea Men's L.E.D S.P.F fifty"],
		['GLOW IT UP', 'Glow It Up'],
		['Dr. Teal’s Crème', "Doctor Teal's Crème"],
		['Крем 설화수 Straße', 'krem seolhwasu Strasse'],
		['I ❤️ it', 'I love it'],
	])('says %s as a person would', (written, spoken) => {
		expect(said(written)).toBe(spoken);
	});

	it('leaves emoji and dashes unsaid, and keeps the stops that they carry', () => {
		expect(spokenForms('Glow — now 👩‍👩‍👧🔥!')).toEqual(['Glow,', '', 'now!', '']);
	});

	it('gives one form of plain letters for each written word, whatever is typed', () => {
		const word = fc.oneof(
			fc.string({ unit: 'grapheme', maxLength: 6 }),
			fc.string({ unit: fc.constantFrom(...'0123456789$€.,:/-%x"kmgst#°'), maxLength: 24 }),
		);
		fc.assert(
			fc.property(fc.array(word, { minLength: 1, maxLength: 5 }), words => {
				const text = words.join(' ');
				const forms = spokenForms(text);
				expect(forms).toHaveLength(text.split(' ').length);
				forms.forEach(form => expect(form).toMatch(/^(?:[\p{L}'. -]+[,!?;:]?)?$/u));
			}),
			{ seed: 6, numRuns: 2000 },
		);
	});
});
