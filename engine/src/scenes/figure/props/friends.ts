import { nth } from '../../../lists';
import { seededRandom } from '../../../random';
import { type Actor, perform, type Performance } from '../body/actor';
import { inStance } from '../stances';
import type { Build, Gender, Hair, Outfit, Person } from '../types';

const HAIRS: Record<Gender, Hair[]> = {
	woman: ['ponytail', 'curls', 'bob', 'bun'],
	man: ['curls', 'short', 'crop'],
};
const BUILDS: Build[] = ['athletic', 'slim', 'full', 'medium'];
const OUTFITS: Record<Gender, Outfit[]> = {
	woman: [
		{ top: 'jumper', bottom: 'skirt', shoes: 'trainer' },
		{ top: 'tee', bottom: 'wide', shoes: 'loafer' },
		{ top: 'blazer', bottom: 'trousers', shoes: 'boot' },
		{ top: 'dress', bottom: 'none', shoes: 'loafer' },
	],
	man: [
		{ top: 'hoodie', bottom: 'joggers', shoes: 'trainer' },
		{ top: 'shirt', bottom: 'trousers', shoes: 'loafer' },
		{ top: 'tee', bottom: 'shorts', shoes: 'trainer' },
		{ top: 'blazer', bottom: 'trousers', shoes: 'loafer' },
	],
};
const OTHER: Record<Gender, Gender> = { woman: 'man', man: 'woman' };

/** The same few friends all through an ad. None has the buyer's hair, build or top, or another friend's. */
export function castFriend(buyer: Person, which: number): Person {
	const gender = which % 2 === 0 ? OTHER[buyer.gender] : buyer.gender;
	const turn = which + Math.floor(buyer.manner * 12);
	const unlike = <Item>(items: Item[], taken: (item: Item) => boolean) =>
		nth(
			items.filter(item => !taken(item)),
			turn,
		);
	// Both genders wear curls, so only the first friend may.
	const hair = unlike(HAIRS[gender], each => each === buyer.hair || (each === 'curls' && which > 0));
	const out = unlike(OUTFITS[gender], ({ top }) => top === buyer.out.top);
	const face = { nose: which - 0.6, lips: 0.4, chin: 0.5 - which, beard: gender === 'man' && !buyer.face.beard };
	const build = unlike(BUILDS, each => each === buyer.build);
	return { gender, age: buyer.age, build, hair, face, manner: buyer.manner, home: out, out, pet: buyer.pet };
}

export function nthFriend(
	buyer: Person,
	which: number,
	performance: Performance & { wears?: Outfit },
	phase: number,
): Actor {
	const person = castFriend(buyer, which);
	const motion = inStance(performance, person, seededRandom(which, buyer.manner));
	return perform(person, performance.wears ?? person.out, { wind: 0.24, ...performance, motion }, phase);
}
