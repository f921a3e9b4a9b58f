import { seededRandom } from '../../random';
import { type Actor, perform, type Performance } from './body/actor';
import type { Shape } from './shapes';
import { inStance } from './stances';
import type { Person } from './types';

export interface Moment extends Actor {
	phase: number;
	person: Person;
}

export interface Action extends Performance {
	/** What the person is doing, for a scene's prompt. */
	phrase: string;
	/** Set where the action makes sense only there. */
	setting?: 'indoors' | 'outdoors';
	/** The room that it belongs in, if it has one. */
	room?: 'kitchen' | 'bathroom' | 'bedroom' | 'study' | 'lounge';
	/** Shows the life before, in home clothes. */
	today?: boolean;
	/** Shows food or drink being taken. */
	swallows?: boolean;
	/** Centimetres travelled in one loop. */
	stride?: number;
	/** The part of the loop that moves slowly enough for every second frame to be left out. */
	calm?: readonly [from: number, to: number];
	/** The height at which a waist-up crop ends, if not a standing person's hips. */
	waist?: number;
	/** Changes clothes or headwear for this action alone. */
	dressed?(person: Person): Person;
	/** Props, furniture and companions, as dark as the person. */
	props?(moment: Moment): Shape[];
	/** Things behind the person, drawn fainter so that the outline reads against them. */
	backdrop?(moment: Moment): Shape[];
	/** Cut out of the silhouette, as in a paper cut: a pocket, a lapel, the dial of a watch. */
	cutOut?(moment: Moment): Shape[];
	/** Flames and bulbs, which are amber whatever the person's colour. */
	alight?(moment: Moment): Shape[];
}

export interface Tableau {
	actor: Actor;
	props: Shape[];
	backdrop: Shape[];
	cutOut: Shape[];
	alight: Shape[];
}

/** The same hair, put up. */
export function tiedUp(person: Person): Person {
	return person.hair === 'flowing' ? { ...person, hair: 'bun' } : person;
}

export function stage(cast: Person, action: Action, phase: number): Tableau {
	const person = action.dressed?.(cast) ?? (action.today ? tiedUp(cast) : cast);
	const motion = inStance(action.motion, seededRandom(action.phrase, cast.manner));
	const actor = perform(person, action.today ? person.home : person.out, { ...action, motion }, phase);
	const moment = { ...actor, phase, person };
	return {
		actor,
		props: action.props?.(moment) ?? [],
		backdrop: action.backdrop?.(moment) ?? [],
		cutOut: action.cutOut?.(moment) ?? [],
		alight: action.alight?.(moment) ?? [],
	};
}
