import type { Action } from '../action';
import { fitted, type Fitting, variantOf } from './holding';

/** An action with several poses, of which each person keeps to one. Lists of equal length are read at the same place. */
export function varied(facts: Omit<Action, 'motion'>, variants: Fitting[]): Action {
	return fitted(facts, person => ({ props: undefined, ...variantOf(person, variants) }));
}
