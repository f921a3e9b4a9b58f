import type { Action } from '../action';
import { AT_THE_DESK } from './atTheDesk';
import { ATTITUDES } from './attitudes';
import { HIGH_SPIRITS } from './highSpirits';
import { HOME_LIFE } from './homeLife';
import { AT_THE_TABLE } from './atTheTable';
import { DRESSING } from './dressing';
import { DRINKS } from './drinks';
import { AT_THE_MIRROR } from './atTheMirror';
import { BEDTIME } from './bedtime';
import { FRIENDS_ROUND } from './friendsRound';
import { LOUNGING } from './lounging';
import { MEALTIMES } from './mealtimes';
import { TIDYING } from './tidying';
import { GATHERINGS } from './gatherings';
import { GESTURES } from './gestures';
import { HANDLING } from './handling';
import { HOUSEHOLD } from './household';
import { IN_HAND } from './inHand';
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
	...BEDTIME,
	...LOUNGING,
	...TIDYING,
	...MEALTIMES,
	...FRIENDS_ROUND,
	...IN_HAND,
	...DRINKS,
	...AT_THE_TABLE,
	...AT_THE_MIRROR,
	...DRESSING,
	...HOUSEHOLD,
	...TOGETHER,
	...GATHERINGS,
	...STANDING_OUT,
	...ATTITUDES,
	...HIGH_SPIRITS,
	...HANDLING,
	...GESTURES,
};

export type ActionName = keyof typeof ALL;
export const ACTIONS: Record<ActionName, Action> = ALL;
export const ACTION_NAMES = Object.keys(ALL) as ActionName[];

export interface ActionFacts extends Pick<Action, 'phrase' | 'setting' | 'room' | 'company' | 'onFeet'> {
	/** Whether the person covers ground. */
	travels: boolean;
}

export function describeAction(name: ActionName): ActionFacts {
	const { phrase, setting, room, company, onFeet, stride } = ACTIONS[name];
	return { phrase, setting, room, company, onFeet, travels: stride !== undefined };
}
