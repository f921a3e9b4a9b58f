import { itemAt } from '../../../lists';
import { seededRandom } from '../../../random';
import { type Actor, perform, type Performance } from '../body/actor';
import { inStance } from '../stances';
import type { Bottom, Build, Face, Gender, Hair, Outfit, Person, Top } from '../types';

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

type Looks = Pick<Person, 'hair' | 'build' | 'face'> & { outfit: Outfit };

function looks(hair: Hair, build: Build, top: Top, bottom: Bottom, face: Partial<Face> = {}): Looks {
	return { hair, build, face: { ...PLAIN_FACE, ...face }, outfit: { top, bottom, shoes: 'loafer' } };
}

const CIRCLE: Record<Gender, Looks[]> = {
	woman: [
		looks('bun', 'medium', 'shirt', 'skirt'),
		looks('curls', 'full', 'jumper', 'trousers', { lips: 1, nose: -0.6 }),
		looks('bob', 'slim', 'dress', 'none', { nose: 0.8 }),
		looks('ponytail', 'athletic', 'tee', 'wide', { chin: 0.7 }),
	],
	man: [
		looks('short', 'medium', 'shirt', 'trousers'),
		looks('crop', 'full', 'jumper', 'trousers', { beard: true }),
		looks('curls', 'slim', 'tee', 'trousers', { nose: 0.9 }),
		looks('shaved', 'athletic', 'shirt', 'trousers', { beard: true }),
	],
};

/** Always an adult, and never the buyer's double. Each `nth` friend of a gender looks different. */
export function friend(buyer: Person, gender: Gender, performance: Performance, phase: number, nth = 0): Actor {
	const others = CIRCLE[gender].filter(({ hair }) => hair !== buyer.hair);
	const { outfit, ...own } = itemAt(others, (Math.floor(buyer.manner * 12) + nth) % others.length);
	const person: Person = { ...buyer, ...own, gender, out: outfit };
	const motion = inStance(performance, person, seededRandom(gender, buyer.manner + nth));
	return perform(person, outfit, { wind: 0.2, ...performance, motion }, phase);
}

/** One of a mixed group of up to four friends. The first is not of the buyer's gender. */
export function guest(buyer: Person, nth: number, performance: Performance, phase: number): Actor {
	const other = buyer.gender === 'man' ? 'woman' : 'man';
	return friend(buyer, nth % 2 ? buyer.gender : other, performance, phase, Math.floor(nth / 2));
}
