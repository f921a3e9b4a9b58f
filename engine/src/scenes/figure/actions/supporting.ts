// Other people in the buyer's picture, and poses that several themes share.
import type { Moment } from '../action';
import type { Actor, Performance } from '../body/actor';
import { leg, type Motion, planted } from '../pose';
import { guest } from '../props/companions';
import { place, type Shape } from '../shapes';
import type { Person } from '../types';
import { footDown } from './homeBodies';
import { POSED } from './poses';

interface Role extends Partial<Performance> {
	motion: Motion;
	/** Which of the buyer's friends plays it. */
	which: number;
	x: number;
	/** Faces left. */
	mirrored?: boolean;
	scale?: number;
	/** How far behind the buyer they are in the loop. */
	late?: number;
	/** What they hold or sit on. */
	brings?(actor: Actor): Shape[];
}

export function supporting(
	{ person, phase }: Moment,
	{ which, x, mirrored, scale, late = 0.12, brings, ...performance }: Role,
): Shape[] {
	const actor = guest(person, which, { ...POSED, jaw: 6, ...performance }, phase - late);
	return place([...actor.shapes, ...(brings?.(actor) ?? [])], [x, 0], { mirrored, scale });
}

/** For hips at about 48. */
export const ON_ONE_KNEE = {
	leftLeg: planted(10, 36, 0, { knee: [0.1, 1, 1] }),
	rightLeg: leg([10, 16, -44], -82, { knee: [0, -1, 1] }),
};

/** For hips on a chair. */
export const ONE_FOOT_BACK = { leftLeg: footDown(46), rightLeg: footDown(14, -34) };

/** Barefoot, even if the shoes are the product. */
export function unshod(person: Person): Person {
	return { ...person, out: { ...person.out, shoes: 'bare' } };
}
