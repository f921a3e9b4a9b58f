import { seededRandom } from '../../../random';
import { type Actor, perform, type Performance } from '../body/actor';
import { inStance } from '../stances';
import type { Face, Outfit, Person } from '../types';

const PLAIN_FACE: Face = { nose: 0, lips: 0, chin: 0, beard: false };
const PINAFORE: Outfit = { top: 'smock', bottom: 'leggings', shoes: 'trainer' };
const PLAY_CLOTHES: Outfit = { top: 'hoodie', bottom: 'shorts', shoes: 'trainer' };
export const CHILD_SCALE = 0.56;

/** Drawn at an adult's size with a child's proportions, to be placed at `CHILD_SCALE`. */
export function child(parent: Person, performance: Performance, phase: number): Actor {
	const girl = parent.face.nose > 0;
	const face = { ...PLAIN_FACE, nose: -2, chin: -1.5 };
	const person: Person = { ...parent, age: 'child', build: 'full', hair: girl ? 'ponytail' : 'short', face };
	return perform(person, girl ? PINAFORE : PLAY_CLOTHES, performance, phase);
}

/** Always an adult, and never the buyer's double. */
export function friend(buyer: Person, gender: Person['gender'], performance: Performance, phase: number): Actor {
	const [usual, other] = gender === 'woman' ? (['bun', 'long'] as const) : (['short', 'curls'] as const);
	const person: Person = {
		...buyer,
		gender,
		build: 'medium',
		hair: buyer.hair === usual ? other : usual,
		face: PLAIN_FACE,
	};
	const outfit =
		gender === 'woman'
			? ({ top: 'shirt', bottom: 'skirt', shoes: 'loafer' } as const)
			: ({ top: 'shirt', bottom: 'trousers', shoes: 'loafer' } as const);
	const motion = inStance(performance, person, seededRandom(gender, buyer.manner));
	return perform(person, outfit, { wind: 0.2, ...performance, motion }, phase);
}
