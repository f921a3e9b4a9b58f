import type { Random } from '../../random';
import type { Script } from '../../script/types';
import type { ActionName } from './actions';
import { RITUAL_ACTIONS } from './rituals';
import { usesOf } from './uses';

type Choices = readonly [ActionName, ...ActionName[]];

export interface StoryActions {
	/** The first is the one that the script speaks of. */
	today: Choices;
	/** The moment at which the product enters the day. */
	turn: ActionName;
	/** The life that the script's vision describes. It is among `becomes`. */
	ritual: ActionName;
	/** The most telling first. */
	becomes: readonly [ActionName, ActionName, ...ActionName[]];
	/** These show an arm, a hand and a prop when cut off at the waist. */
	closeUps: Choices;
}

export function actionsFor(script: Pick<Script, 'kind' | 'buyer'>, productName: string, random: Random): StoryActions {
	const { today, turn, becomes } = RITUAL_ACTIONS[script.buyer.ritual];
	const use = usesOf(script, productName)[0] ?? turn;
	return {
		today: [today, random.pick(['standScroll'])],
		turn: use,
		ritual: becomes[0],
		becomes: [use, ...becomes],
		closeUps: [use],
	};
}
