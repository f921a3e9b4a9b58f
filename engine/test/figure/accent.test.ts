import { differenceEuclidean } from 'culori';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../../src/random';
import { actionsFor, castFor, figureDraw } from '../../src/scenes/figure';
import { legible } from '../../src/scenes/figure/accent';
import { stage } from '../../src/scenes/figure/action';
import { ACTIONS } from '../../src/scenes/figure/actions';
import { SHELVES } from '../../src/script/composer/library';

const LOOK = { height: 900, facing: 'left', color: '#101018', blur: 2.5 };

function adFor(shelfName, name, colour = '#20e040') {
	const { kind, stories } = SHELVES.find(shelf => shelf.name === shelfName);
	const buyer = { ritual: stories[0].ritual, gender: 'woman', age: null, pet: null };
	const script = { kind, shelf: shelfName, buyer, notices: [] };
	const person = castFor(script, name, seededRandom(1), { colour });
	const { today, turn, becomes, closeUps } = actionsFor(script, name, seededRandom(1));
	const carrying = [turn, ...becomes, ...closeUps].filter(action => stage(person, ACTIONS[action], 0).coats.length > 0);
	return { person, today, becomes, carrying };
}

async function count(person, action, passes, look = LOOK) {
	const pixels = await figureDraw(person, action, 0.4, look, { x: 0, y: 0 }).picture.paint();
	let found = 0;
	for (let i = 0; i < pixels.length; i += 4) {
		found += Number(pixels[i + 3] > 200 && passes(pixels[i], pixels[i + 1], pixels[i + 2]));
	}
	return found;
}

const isGreen = (red, green, blue) => green > red + 50 && green > blue;

describe('the product’s colour', () => {
	it.each([
		['boxing', 'Sparring gloves', 'gloves'],
		['bags', 'Canvas tote', 'bag'],
		['audio', 'Studio headphones', 'headphones'],
		['coldDrinks', 'Apple juice', 'bottle'],
		['alcohol', 'Pale ale', 'can'],
		['alcohol', 'Rioja', 'tallBottle'],
		['hotDrinks', 'Earl Grey', 'mug'],
		['breakfast', 'Granola', 'bowl'],
		['books', 'A novel', 'book'],
		['yoga', 'Cork mat', 'mat'],
		['dogWalks', 'Rope leash', 'lead'],
		['dogWalks', 'Leather collar', 'collar'],
	])('shows in the actions that carry it and in no other: %s, %s', async (shelf, name, article) => {
		const { person, today, becomes, carrying } = adFor(shelf, name);
		expect(person.article).toBe(article);
		// A bottle is drunk from and poured as a plain dark one, so it shows only where it is held.
		expect(carrying).toContain(/bottle/i.test(article) ? 'carry' : becomes[0]);
		for (const action of [...today, ...becomes]) {
			expect((await count(person, action, isGreen)) > 10, action).toBe(carrying.includes(action));
		}
	});

	it.each([
		['clothes', 'Zip hoodie', 'top'],
		['clothes', 'Slim jeans', 'bottom'],
		['shoes', 'Penny loafers', 'shoes'],
	])('is not painted on what the buyer wears: %s, %s', async (shelf, name, article) => {
		const { person } = adFor(shelf, name);
		expect(person.article).toBe(article);
		expect(await count(person, 'stride', isGreen)).toBe(0);
	});

	it('is on no prop in an ad for beauty goods', () => {
		for (const { name } of SHELVES.filter(({ kind }) => /skincare|makeup|hair|fragrance/.test(kind))) {
			expect(adFor(name, 'Sun hat bottle').person.article).toBeUndefined();
		}
	});

	it('is not on a thing that only goes with the product', () => {
		expect(adFor('boxing', 'Hand wraps').carrying).toEqual([]);
		expect(adFor('audio', 'Party speaker').carrying).toEqual([]);
	});

	it('stays out of the floor shadow', async () => {
		expect(await count(adFor('boxing', 'Gloves').person, 'guardUp', isGreen, { ...LOOK, flipped: true })).toBe(0);
	});

	it('still shows when the product is black', async () => {
		expect(await count(adFor('boxing', 'Gloves', '#000000').person, 'guardUp', red => red > 55)).toBeGreaterThan(500);
	});

	it('always stands apart from the silhouette', () => {
		const colour = fc.nat(0xffffff).map(value => `#${value.toString(16).padStart(6, '0')}`);
		fc.assert(
			fc.property(colour, colour, (accent, silhouette) => {
				expect(differenceEuclidean('oklab')(legible(accent, silhouette), silhouette)).toBeGreaterThan(0.15);
			}),
			{ seed: 1 },
		);
	});
});
