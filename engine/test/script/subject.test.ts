import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkCopy } from '../../src/script/compliance/checkCopy';
import { restrictionNotices } from '../../src/script/restrictions';
import { subjectFor } from './fixtures';

describe('screenInput', () => {
	it.each([
		['100% Cotton Tee', 'Cotton Tee'],
		['Miracle Glow Serum', 'Glow Serum'],
		["World's Best Coffee Mug", 'Coffee Mug'],
		['Best Blender Ever', 'Blender'],
		['Anti-Acne Face Wash', 'Face Wash'],
		['Glow Serum Cures Acne Fast', 'Glow Serum'],
		['Cream for Eczema and Psoriasis', 'Cream'],
		['Trail Mug - link in bio', 'Trail Mug'],
		['#1 Dog Brush (guaranteed!)', 'Dog Brush'],
		['<b>Trail</b> **Mug**', 'Trail Mug'],
		['cures acne, link in bio', ''],
	])('turns the name "%s" into "%s"', (name, displayName) => {
		expect(subjectFor(name).displayName).toBe(displayName);
	});

	it.each([
		['Light gel. Treats acne, redness and scars. 50 ml.', 'Light gel. 50 ml.'],
		['Vitamin C serum that cures acne, vegan, $24.99', 'Vitamin C serum, vegan, $24.99'],
		['Made with 100% recycled plastic. Blocks 100% of light.', 'Made with recycled plastic.'],
		['If you want more, visit www.glow.com. Soft & warm', 'Soft & warm'],
		['Does not cure acne. For women over 50.', 'For women over 50.'],
		['soft fleece hoodie with big pocket link in bio', 'soft fleece hoodie with big pocket'],
		['10*20cm, <5g sugar', '10 x 20cm, under 5g sugar'],
	])('leaves no stump of "%s"', (reference, left) => {
		expect(subjectFor('Gel', reference).reference).toBe(left);
	});

	it.each([
		'Heel Balm',
		'Treatment Room Towel',
		'Anti-Slip Mat',
		'Best Friend Bracelet',
		'No. 5',
		'Dr. Martens',
		'Blackhead Remover',
		'UV Cure Nail Lamp',
		"World's Best Dad Mug",
		'Everlasting Flowers',
	])('keeps the ordinary name "%s"', name => {
		expect(subjectFor(name)).toMatchObject({ displayName: name, notices: [] });
	});

	it("keeps clean text, and the creator's own offers and ratings, with no notice", () => {
		const reference = 'Rated 4.8 stars. 20% off until Friday (was $30). Crème brûlée scent ☕';
		expect(subjectFor("Dr. Fern's Candle", reference)).toMatchObject({
			displayName: "Dr. Fern's Candle",
			reference,
			notices: [],
		});
	});

	it('says which words were left out, and why', () => {
		expect(subjectFor('100% Cotton Tee', 'Cures acne. Link in bio.').notices.map(notice => notice.message)).toEqual([
			expect.stringMatching(/product name: “100%”.*absolute/),
			expect.stringMatching(/reference: “Cures acne”.*medical/),
			expect.stringMatching(/reference: “Link in bio”.*outside TikTok/),
		]);
	});

	it('leaves nothing banned and no markup, whatever is typed', () => {
		const words = [
			'100%',
			'link',
			'in',
			'bio',
			'swipe',
			'up',
			'cures',
			'acne',
			'soft',
			'mug',
			'.com',
			',',
			'.',
			'*',
			'_',
			'(',
			'null',
			'and',
		];
		const piece = fc.oneof(fc.constantFrom(...words), fc.constant(' '), fc.string({ maxLength: 3, unit: 'grapheme' }));
		const typed = fc
			.tuple(fc.array(piece, { maxLength: 14 }), fc.constantFrom('', ' '))
			.map(([pieces, gap]) => pieces.join(gap));
		fc.assert(
			fc.property(typed, typed, (name, reference) => {
				const subject = subjectFor(name, reference);
				for (const text of [subject.displayName, subject.reference]) {
					expect(checkCopy(text, text)).toEqual([]);
					expect(text).not.toMatch(/[{}*_<>]|\bnull\b|100\s?%/);
				}
			}),
			{ seed: 1, numRuns: 300 },
		);
	});
});

describe('restrictionNotices', () => {
	it.each([
		['Hazy Days', 'alcohol', '', 'alcohol'],
		['Hazy Days', 'general', '6.2% ABV', 'alcohol'],
		['Daily Greens', 'supplements', '', 'supplements'],
		['Weight Loss Tea', 'drinks', '', 'weight-management'],
		['Mango Vape', 'general', '', 'nicotine'],
	] as const)('warns of %s (%s)', (name, kind, labelText, goods) => {
		expect(restrictionNotices(subjectFor(name, null, { labelText }), kind)).toEqual([
			{ code: 'restricted_product', message: expect.stringContaining(goods) },
		]);
	});

	it('is silent on ordinary goods', () => {
		expect(restrictionNotices(subjectFor('Wine Glass', 'Nicotine-free, no CBD'), 'kitchen')).toEqual([]);
	});
});
