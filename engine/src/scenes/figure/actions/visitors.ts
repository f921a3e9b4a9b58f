import type { Moment } from '../action';
import type { Actor } from '../body/actor';
import type { Motion } from '../pose';
import { guest } from '../props/companions';
import { TUMBLER } from '../props/dining';
import { drinkOf } from '../props/packs';
import { faint, place, type Shape } from '../shapes';
import { AT_HOME } from './homeBodies';

export const TOGETHER = { ...AT_HOME, company: true, jaw: 7 } as const;

interface Visitor {
	motion: Motion;
	x: number;
	/** They face left. */
	mirrored?: boolean;
	yaw?: number;
	/** They sit beyond the table, in half-tone, and its cloth hides their legs. */
	waistUp?: boolean;
	holds?(actor: Actor): Shape[];
}

/** Friends in their places. No two move in step. */
export function visitors({ person, phase }: Moment, ...everyone: Visitor[]): Shape[] {
	return everyone.flatMap(({ motion, x, mirrored, yaw = 90, waistUp, holds }, nth) => {
		const actor = guest(person, nth, { seconds: 3.2, yaw, jaw: 7, wind: 0.1, motion }, phase - 0.06 - nth * 0.21);
		const { legs, shoes, bottom } = actor.parts;
		const hidden = new Set(waistUp ? [...legs, ...shoes, ...bottom] : []);
		const seen = actor.shapes.filter(shape => !hidden.has(shape));
		return place([...(waistUp ? faint(...seen) : seen), ...(holds?.(actor) ?? [])], [x, 0], { mirrored });
	});
}

const HELD_TUMBLER = place(TUMBLER, [0, -4], { scale: 1.15 });

/** Everyone has the product, if it is a drink that comes to hand. */
export function drinkIn(actor: Actor, hand: 'left' | 'right' = 'right'): Shape[] {
	const [x, y] = actor[hand];
	return place(drinkOf(actor.figure.person, HELD_TUMBLER), [x + 1.5, y + 2]);
}

export function tumblerIn({ right }: Actor): Shape[] {
	return place(HELD_TUMBLER, [right[0] + 1.5, right[1] + 2]);
}
