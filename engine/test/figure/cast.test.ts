import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../../src/random';
import { castFor, castPerson } from '../../src/scenes/figure';
import { stage } from '../../src/scenes/figure/action';
import { ACTIONS } from '../../src/scenes/figure/actions';
import { type Ritual, RITUALS } from '../../src/script/rituals';
import { somebody } from './people';

const rituals = Object.keys(RITUALS) as Ritual[];

describe('casting', () => {
	it('follows the audience that the buyer names', () => {
		const buyer = fc.record({
			ritual: fc.constantFrom(...rituals),
			gender: fc.constantFrom('woman', 'man'),
			age: fc.constantFrom('young', 'older'),
			pet: fc.constant(null),
		});
		fc.assert(
			fc.property(buyer, fc.integer(), (named, seed) => {
				expect(castPerson(named, seededRandom(seed))).toMatchObject({ gender: named.gender, age: named.age });
			}),
			{ seed: 1 },
		);
	});

	it('casts the same person from the same seed, and keeps them through storage', () => {
		expect(JSON.parse(JSON.stringify(somebody(7)))).toEqual(somebody(7));
	});

	it('varies gender, build, hair and face between ads', () => {
		const people = Array.from({ length: 60 }, (_, seed) => somebody(seed));
		const kinds = (trait: 'gender' | 'build' | 'hair') => new Set(people.map(person => person[trait])).size;
		expect([kinds('gender'), kinds('build'), kinds('hair')]).toEqual([2, 4, 9]);
		expect(new Set(people.map(person => person.face.nose)).size).toBe(60);
	});

	it('gives a cat owner a cat, and a dog walker a dog', () => {
		const petOf = (ritual: Ritual) => castPerson({ ritual, gender: null, age: null, pet: 'cat' }, seededRandom(1)).pet;
		expect([petOf('petCompanion'), petOf('dogWalker')]).toEqual(['cat', 'dog']);
	});
});

describe('the buyer of a product', () => {
	function buyerOf(shelf, name, seed, gender = null) {
		const buyer = { ritual: 'cityWalker', gender, age: null, pet: null };
		return castFor({ kind: 'fashion', shelf, buyer }, name, seededRandom(seed));
	}
	const seen = (person, action) => stage(person, ACTIONS[action], 0).actor.figure;

	it.each([
		['Grey Hoodie', 'hoodie'],
		['Denim jacket', 'blazer'],
		['Wool Overcoat', 'coat'],
		['Linen midi dress', 'dress'],
	])('wears the %s once it has entered their day, and not before', (name, top) => {
		for (let seed = 0; seed < 20; seed++) {
			const person = buyerOf('clothes', name, seed);
			expect(seen(person, 'stride').outfit.top).toBe(top);
			expect(seen(person, 'checkTime').outfit.top).not.toBe(top);
		}
	});

	it.each(['Oxford dress shirt', 'Fleece dressing gown'])('does not take the %s for a dress', name => {
		expect(buyerOf('clothes', name, 1, 'man').out.top).not.toBe('dress');
	});

	it('has the same hair and body before and after a hair product', () => {
		const people = [1, 2, 3, 4, 5].map(seed => buyerOf('hairStyling', 'Hair dryer', seed, 'woman'));
		const straight = people.filter(({ hair }) => hair !== 'curls');
		expect(straight.length).toBeGreaterThan(0);
		for (const person of straight) {
			const [today, ready, out] = ['sofaScroll', 'robeAndTowel', 'stepOut'].map(action => seen(person, action));
			expect([today, ready, out].map(figure => figure.person.hair)).toEqual(['flowing', 'towel', 'flowing']);
			expect(out.size).toEqual(today.size);
			const todays = Object.keys(ACTIONS).filter(action => ACTIONS[action].today);
			expect(new Set(todays.map(action => seen(person, action).person.hair))).toEqual(new Set(['flowing']));
		}
	});

	it.each([
		['Penny loafers', 'loafer'],
		['Low-heel ballet flats', 'loafer'],
		['Canvas sneakers', 'trainer'],
		['Block heels', 'boot'],
	])('wears shoes like the %s, with nothing over them', (name, shoes) => {
		for (let seed = 0; seed < 20; seed++) {
			const { outfit } = seen(buyerOf('shoes', name, seed, 'woman'), 'stride');
			expect(outfit.shoes).toBe(shoes);
			expect(outfit.bottom).not.toBe('wide');
		}
	});

	it('wears no heels as a host or about the house', () => {
		for (let seed = 0; seed < 40; seed++) {
			expect(seen(somebody(seed, 'host'), 'raiseGlass').outfit.shoes).not.toBe('boot');
			expect(seen(somebody(seed, 'eveningOut'), 'breakfast').outfit.shoes).not.toBe('boot');
		}
	});

	it('rests the free arm in a way of their own', () => {
		const wrists = Array.from({ length: 30 }, (_, seed) => String(seen(somebody(seed), 'mug').arms[0].pose.at));
		expect(new Set(wrists).size).toBeGreaterThanOrEqual(3);
	});
});
