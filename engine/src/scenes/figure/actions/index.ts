import type { ActionName } from '../../../script/depiction';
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
import { GRAZING } from './grazing';
import { HANDIWORK } from './handiwork';
import { HOSTING } from './hosting';
import { LOUNGING } from './lounging';
import { MEALTIMES } from './mealtimes';
import { TIDYING } from './tidying';
import { GATHERINGS } from './gatherings';
import { GESTURES } from './gestures';
import { GREETINGS } from './greetings';
import { HANDLING } from './handling';
import { HOUSEHOLD } from './household';
import { IN_HAND } from './inHand';
import { ON_THE_MOVE } from './onTheMove';
import { ON_THE_SOFA } from './onTheSofa';
import { STANDING_OUT } from './standingOut';
import { TODAY_AT_HOME } from './todayAtHome';
import { TOGETHER } from './together';
import { TRAINING } from './training';
import { RUNNING_LATE } from './runningLate';
import { GETTING_READY } from './gettingReady';
import { IN_TOWN } from './inTown';
import { IN_THE_OPEN } from './inTheOpen';
import { WITH_FRIENDS } from './withFriends';
import { WORKING_OUT } from './workingOut';
import { WITH_PETS } from './withPets';
import { WITH_CHILDREN } from './withChildren';
import { COMING_AND_GOING } from './comingAndGoing';
import { ENCOUNTERS } from './encounters';
import { AT_WORK } from './atWork';
import { WASHING } from './washing';
import { QUIET_MOMENTS } from './quietMoments';
import { AWAY_FROM_HOME } from './awayFromHome';
import { LITTLE_ONES } from './littleOnes';
import { ON_THE_FLOOR } from './onTheMat';

export const ACTIONS: Record<ActionName, Action> = {
	...TODAY_AT_HOME,
	...AT_THE_DESK,
	...ON_THE_MOVE,
	...TRAINING,
	...HOME_LIFE,
	...BEDTIME,
	...LOUNGING,
	...ON_THE_SOFA,
	...TIDYING,
	...MEALTIMES,
	...FRIENDS_ROUND,
	...GRAZING,
	...HANDIWORK,
	...HOSTING,
	...IN_HAND,
	...DRINKS,
	...AT_THE_TABLE,
	...AT_THE_MIRROR,
	...DRESSING,
	...HOUSEHOLD,
	...TOGETHER,
	...GATHERINGS,
	...GREETINGS,
	...STANDING_OUT,
	...ATTITUDES,
	...HIGH_SPIRITS,
	...RUNNING_LATE,
	...GETTING_READY,
	...IN_TOWN,
	...IN_THE_OPEN,
	...WITH_FRIENDS,
	...WORKING_OUT,
	...WITH_PETS,
	...WITH_CHILDREN,
	...HANDLING,
	...GESTURES,
	...COMING_AND_GOING,
	...ENCOUNTERS,
	...AT_WORK,
	...WASHING,
	...QUIET_MOMENTS,
	...AWAY_FROM_HOME,
	...LITTLE_ONES,
	...ON_THE_FLOOR,
};

export type { ActionName };
export const ACTION_NAMES = Object.keys(ACTIONS) as ActionName[];

export interface ActionFacts extends Pick<Action, 'phrase' | 'setting' | 'room' | 'company' | 'onFeet' | 'today'> {
	/** Whether the person covers ground. */
	travels: boolean;
}

export function describeAction(name: ActionName): ActionFacts {
	const { phrase, setting, room, company, onFeet, today, stride } = ACTIONS[name];
	return { phrase, setting, room, company, onFeet, today, travels: stride !== undefined };
}
