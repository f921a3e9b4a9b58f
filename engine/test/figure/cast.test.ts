import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../../src/random';
import { castPerson } from '../../src/scenes/figure';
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
		expect([kinds('gender'), kinds('build'), kinds('hair')]).toEqual([2, 4, 7]);
		expect(new Set(people.map(person => person.face.nose)).size).toBe(60);
	});

	it('gives a cat owner a cat, and a dog walker a dog', () => {
		const petOf = (ritual: Ritual) => castPerson({ ritual, gender: null, age: null, pet: 'cat' }, seededRandom(1)).pet;
		expect([petOf('petCompanion'), petOf('dogWalker')]).toEqual(['cat', 'dog']);
	});
});
