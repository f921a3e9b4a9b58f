import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { composeDraft, placeProduct } from '../../src/script/composer';
import { namesOf, SHELVES } from '../../src/script/composer/library';
import { validateDraft } from '../../src/script/validateDraft';
import { draftFor, FUNNELS, settings, speechFor, subjectOf } from './subjects';

const PRODUCTS = SHELVES.flatMap(shelf => shelf.forms.flatMap(namesOf));
const PHRASES =
	`100% cotton|cures acne|link in bio|guaranteed|glow.com|#1|$24.99|50% off until Friday|was $30|only 3 left
	|for busy moms|keeps drinks cold for 24 hours|no parabens|{name}|*new*|[x]|$&|undefined|null|dot|com|swipe|up|✨|保温|É|1234567
	|rated 4.9 stars|I love it|with|and|Dr.|.|,|?|(|"|supercalifragilisticexpialidocious`.split(/\s*\|/);

function typed(maxLength: number) {
	const piece = fc.oneof(fc.constantFrom(...PRODUCTS), fc.constantFrom(...PHRASES));
	const pieces = fc.tuple(fc.array(piece, { maxLength: maxLength / 20 }), fc.constantFrom(' ', ', ', '. '));
	return fc
		.oneof(
			{ weight: 4, arbitrary: pieces.map(([words, joiner]) => words.join(joiner)) },
			fc.string({ unit: 'grapheme', maxLength }),
			fc.string({ maxLength, size: 'max' }),
		)
		.map(text => text.slice(0, maxLength));
}

describe('the composer', () => {
	it('writes a valid, compliant script for any name, reference, funnel stage and seed', async () => {
		const request = fc.record({
			name: typed(80),
			reference: typed(500),
			funnel: fc.constantFrom(...FUNNELS),
			seed: fc.nat(),
		});
		const property = fc.asyncProperty(request, async input => {
			const subject = subjectOf(input);
			const draft = composeDraft(subject, await placeProduct(subject, settings), 0);
			expect(validateDraft(draft, subject)).toEqual([]);
		});
		await fc.assert(property, { seed: 3, numRuns: 60 });
	});

	it('writes the same script for the same seed', async () => {
		const request = { name: 'Cork Yoga Mat', reference: 'Folds flat.', seed: 7 };
		expect(await draftFor(request)).toEqual(await draftFor(request));
	});

	it('leaves out banned words and says the rest of the name', async () => {
		const speech = await speechFor({ name: '100% Cotton Tee', reference: 'cures acne, link in bio' });
		expect(speech).toContain('this Cotton Tee');
		expect(speech).not.toMatch(/100|acne|\bbio\b/);
	});

	it.each([
		['Tropicana Smooth Orange Juice', 'this Tropicana Orange Juice'],
		['Lumo The Body Lotion', 'this Lumo Body Lotion'],
		['Suede Tassel Loafers', 'these Suede Tassel Loafers'],
		['New Balance Running Shoes', 'these New Balance Running Shoes'],
	])('says %s as a person would', async (name, spoken) => {
		expect(await speechFor({ name })).toContain(spoken);
	});

	it('shortens a long noun before it gives up the name', async () => {
		for (const seed of [0, 1, 2, 3, 4]) {
			expect(await speechFor({ name: 'Lumora Electric Screwdriver', seed })).toContain('Lumora');
		}
	});

	it('says only the head of a long listing title', async () => {
		const speech = await speechFor({ name: 'Ridge Tent 4 lbs - Ultralight Backpacking Shelter, Easy Setup' });
		expect(speech).toContain('this Ridge Tent');
		expect(speech).not.toContain('Shelter');
	});
});
