import { type Actor, perform, type Performance } from '../body/actor';
import type { Face, Person } from '../types';

const PLAIN_FACE: Face = { nose: 0, lips: 0, chin: 0, beard: false };
export const CHILD_SCALE = 0.56;

/** Drawn at an adult's size with a child's proportions, to be placed at `CHILD_SCALE`. */
export function child(parent: Person, performance: Performance, phase: number): Actor {
	const person: Person = {
		...parent,
		age: 'child',
		build: 'medium',
		hair: parent.face.nose > 0 ? 'ponytail' : 'short',
		face: { ...PLAIN_FACE, nose: -2, chin: -1.5 },
	};
	return perform(person, { top: 'tee', bottom: 'shorts', shoes: 'trainer' }, performance, phase);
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
			? ({ top: 'vest', bottom: 'skirt', shoes: 'boot' } as const)
			: ({ top: 'shirt', bottom: 'trousers', shoes: 'loafer' } as const);
	return perform(person, outfit, performance, phase);
}
