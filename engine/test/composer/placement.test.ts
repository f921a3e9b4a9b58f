import { describe, expect, it } from 'vitest';
import { placeProduct } from '../../src/script/composer';
import { GENERAL_SHELF } from '../../src/script/composer/library';
import { writeScript } from '../../src/script/writeScript';
import { draftFor, settings, speechFor, subjectOf } from './subjects';

function place(request: Parameters<typeof subjectOf>[0]) {
	return placeProduct(subjectOf(request), settings);
}

describe('placing a product', () => {
	it.each([
		['Ionic Hairdryer', 'hair', 'hairdryer'],
		['Repair Shampoo', 'hair', 'shampoo'],
		['Coffee Scented Candle', 'home', 'candle'],
		['Walnut Coffee Table', 'home', 'furniture'],
		['Chunky Knit Throw', 'home', 'blanket'],
		['Colombian Ground Coffee', 'drinks', 'coffee'],
		['Reflective Dog Collar', 'pets', 'collar'],
		['Grain Free Cat Food', 'pets', 'pet food'],
		['Carrot Face Cream', 'skincare', 'moisturizer'],
		['Hazy IPA', 'alcohol', 'beer'],
		['Pop Up Wallet', 'bags', 'wallet'],
		['Lumo Smart Watch', 'electronics', 'smartwatch'],
		['Automatic Watch', 'jewellery', 'watch'],
		['Laundry Detergent Sheets', 'cleaning', 'laundry detergent'],
		['20V Cordless Drill', 'home', 'drill'],
	])('knows what %s is', async (name, kind, form) => {
		const placement = await place({ name });
		expect(placement.kind).toBe(kind);
		expect(placement.form.names.split(', ')).toContain(form);
	});

	it('knows a word that the library does not list', async () => {
		expect((await place({ name: 'Oversized Hooded Top' })).kind).toBe('clothes');
	});

	it('uses the reference or the label when the name says nothing', async () => {
		expect((await place({ name: 'Lumo', reference: 'A hand-poured soy candle.' })).kind).toBe('home');
		expect((await place({ name: 'Lumo', labelText: 'LUMO / the cleanser / face wash' })).kind).toBe('skincare');
	});

	it.each(['Zyx 3000', 'Tax Filing Software', 'Chain Saw', 'Mouse Trap', 'Cat Cologne'])(
		'gives %s the general script, and says so',
		async name => {
			expect(await place({ name })).toMatchObject({ shelf: GENERAL_SHELF, notices: [{ code: 'general_script' }] });
		},
	);

	it('passes the notice of a general script on to the creator', async () => {
		const { brief, product } = subjectOf({ name: 'Zyx 3000' });
		const { notices } = await writeScript({ brief, product, settings });
		expect(notices.map(notice => notice.code)).toContain('general_script');
	});

	it('takes a product for the animal that it is for', async () => {
		expect((await draftFor({ name: 'Oatmeal Shampoo for Dogs' })).buyer).toMatchObject({
			ritual: 'petCompanion',
			pet: 'dog',
		});
	});

	it('never speaks the label', async () => {
		const speech = await speechFor({ name: 'Grey Hoodie', labelText: 'salepr / HE ALTH' });
		expect(speech).not.toMatch(/salepr|\balth/i);
	});

	it('tells no morning story about a night product', async () => {
		const drafts = await Promise.all([0, 1, 2, 3, 4].map(seed => draftFor({ name: 'Night Cream', seed })));
		expect(drafts.map(draft => draft.buyer.ritual)).not.toContain('slowMorning');
	});
});
