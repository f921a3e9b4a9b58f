import { itemAt } from '../../../lists';
import type { Action } from '../action';
import type { Person } from '../types';
import { fitted, type Fitting, variantOf } from './holding';

/** An action with several poses, of which each person keeps to one. Lists of equal length are read at the same place. */
export function varied(
	facts: Omit<Action, 'motion'>,
	variants: Fitting[],
	needsFirst?: (person: Person) => boolean,
): Action {
	return fitted(facts, person => ({
		props: undefined,
		...(needsFirst?.(person) ? itemAt(variants, 0) : variantOf(person, variants)),
	}));
}
