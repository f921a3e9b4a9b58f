import type { Action } from '../action';
import { AT_THE_DESK } from './atTheDesk';
import { HOME_LIFE } from './homeLife';
import { ON_THE_MOVE } from './onTheMove';
import { STANDING_OUT } from './standingOut';
import { TODAY_AT_HOME } from './todayAtHome';
import { TOGETHER } from './together';
import { TRAINING } from './training';

const ALL = {
	...TODAY_AT_HOME,
	...AT_THE_DESK,
	...ON_THE_MOVE,
	...TRAINING,
	...HOME_LIFE,
	...TOGETHER,
	...STANDING_OUT,
};

export type ActionName = keyof typeof ALL;
export const ACTIONS: Record<ActionName, Action> = ALL;
export const ACTION_NAMES = Object.keys(ALL) as ActionName[];

export interface ActionFacts extends Pick<Action, 'phrase' | 'setting'> {
	/** Whether the person covers ground. */
	travels: boolean;
}

export function describeAction(name: ActionName): ActionFacts {
	const { phrase, setting, stride } = ACTIONS[name];
	return { phrase, setting, travels: stride !== undefined };
}
