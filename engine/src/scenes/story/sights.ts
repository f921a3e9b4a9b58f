import type { BeatName } from '@adstudio/contract';
import { itemAt, nth, rotated } from '../../lists';
import type { Depiction, Hour, Sensation } from '../../script/depiction';
import { type ActionName, actionSaid, describeAction } from '../figure';
import { isLandscape, type PlaceName } from '../sets';
import { isNarrow, leavesRoom } from './blocking';
import type { Direction } from './direction';
import type { Moment } from './moments';
import { placesNamed } from './placeWords';

/** What the buyer does in a shot, where and when. */
export interface Sight {
	action: ActionName;
	place: PlaceName;
	hour: Hour;
}

/** What is said during a shot, and what the script asks to be seen, if it does. */
export interface Passage {
	moment: Moment;
	beat: BeatName;
	text: string;
	namesProduct?: boolean;
	depiction?: Depiction;
	sensation?: Sensation;
}

/** The product is large in the foreground, so the buyer does not show it off as well. */
const HANDLING: ActionName[] = ['showProduct', 'readLabel', 'pickUp', 'setDown', 'handOver'];
const HOME_ROOMS: PlaceName[] = ['lounge', 'bedroom', 'study'];

function suitsAction(place: PlaceName, action: ActionName): boolean {
	const { setting, travels } = describeAction(action);
	return travels || setting === 'outdoors'
		? isLandscape(place) || place === 'terminal'
		: !setting || !isLandscape(place);
}

/** The first of the places in which the action makes sense. */
function located(action: ActionName, places: PlaceName[]): PlaceName {
	const { room, setting } = describeAction(action);
	return places.find(place => suitsAction(place, action)) ?? room ?? (setting === 'indoors' ? 'lounge' : 'suburb');
}

/**
 * What is seen of the buyer in each shot: what the script asks for, or else what its words describe, or else whatever
 * has waited longest. A shot of the product alone gets a sight too, for its background and for an ad with no photo.
 */
export function sightsOf(passages: Passage[], direction: Direction): Sight[] {
	const { story, world, turn } = direction;
	const isDirected = passages.some(({ depiction }) => depiction);
	const shown: Sight[] = [];
	const isHandling = (action: ActionName) => HANDLING.includes(action);
	const uses = story.uses.filter(action => !isHandling(action));
	const habits = [...new Set([...story.closeUps, ...story.becomes])].filter(
		action => !isHandling(action) && isNarrow(direction, action),
	);
	const standIns = [...new Set([...uses.filter(action => isNarrow(direction, action)), ...habits, story.ritual])];

	const besideProduct = standIns.slice(0, 3);

	function freshest(choices: readonly ActionName[]): ActionName {
		const last = (action: ActionName) => shown.findLastIndex(sight => sight.action === action);
		return choices.reduce((a, b) => (last(b) < last(a) ? b : a));
	}

	function asked([name, place, hour]: Depiction): Sight | undefined {
		const fitting = uses.filter(use => suitsAction(place, use) && (describeAction(use).room ?? place) === place);
		const isUse = name === 'use' || isHandling(name);
		const action = isUse ? freshest([...fitting, ...(fitting.length < 2 ? besideProduct : [])]) : story.permit(name);
		const where = action && located(action, [(isUse && describeAction(action).room) || place]);
		return action && where && !(isUse && action === shown.at(-1)?.action) ? { action, place: where, hour } : undefined;
	}

	function improvisedAction({ beat, text }: Passage, opensBeat: boolean): ActionName {
		const heard = actionSaid(text, story, beat === 'Identify' ? 'today' : 'later');
		const said = heard === shown.at(-1)?.action ? undefined : heard;
		if (beat === 'Identify') {
			return opensBeat ? story.today[0] : (said ?? freshest(story.today));
		}
		if (isDirected) {
			// The lines that a shot list leaves out are about the product.
			return said ?? freshest([...uses, ...besideProduct]);
		}
		const opener = beat === 'Open-Loop' ? story.turn : beat === 'Vision Reframe' ? story.ritual : undefined;
		return (
			(opensBeat ? opener : undefined) ??
			said ??
			freshest([...story.becomes.filter(action => !isHandling(action)), ...besideProduct])
		);
	}

	/** An ad with no shot list keeps to two places, or it would seem to be cut from several. */
	function improvised({ text, depiction }: Passage, action: ActionName): Sight {
		const { room, today } = describeAction(action);
		const others = rotated(world.places.slice(1), turn).toSorted(
			(a, b) => Number(story.indoors && !isLandscape(b)) - Number(story.indoors && !isLandscape(a)),
		);
		const own = itemAt(world.places, 0);
		const usual = action === story.ritual || shown.length % 2 === 0 ? [own, ...others] : [...others, own];
		const earlier = isDirected ? shown.filter(sight => !describeAction(sight.action).today).reverse() : [];
		const kept = [...(depiction ? [depiction[1]] : []), ...placesNamed(text), ...earlier.map(({ place }) => place)];
		return {
			action,
			place: room ?? located(action, today ? [...kept, nth(HOME_ROOMS, turn)] : [...kept, ...usual]),
			hour: depiction?.[2] ?? earlier[0]?.hour ?? nth(world.hours, turn + Number(shown.length > passages.length / 2)),
		};
	}

	/** The product shares the first frame and the last call, so the action must leave it room. */
	function emblem(passage: Passage, planned: (Sight | undefined)[]): Sight {
		const suits = (action: ActionName) =>
			leavesRoom(direction, action) && !isHandling(action) && !describeAction(action).today;
		return (
			planned.find(sight => sight && suits(sight.action)) ??
			improvised(passage, [...story.becomes, ...story.closeUps].find(suits) ?? story.becomes[0])
		);
	}

	function sightOf(passage: Passage, position: number): Sight {
		const { moment, beat, depiction } = passage;
		const wanted = (other: Passage) => other.depiction && asked(other.depiction);
		const vision = passages.filter(other => other.beat === 'Vision Reframe' && other.moment === 'life');
		if (moment === 'hook') {
			return emblem(passage, [passage, ...vision, ...passages.toReversed()].map(wanted));
		}
		if (moment === 'offer') {
			return emblem(passage, [shown.at(-1), ...vision.toReversed().map(wanted)]);
		}
		const opensBeat = passages.findIndex(other => other.beat === beat && other.moment === 'life') === position;
		return (depiction && asked(depiction)) ?? improvised(passage, improvisedAction(passage, opensBeat));
	}

	return passages.map((passage, position) => {
		if (!['hook', 'life', 'offer'].includes(passage.moment)) {
			return improvised({ ...passage, depiction: undefined }, nth(standIns, position));
		}
		shown.push(sightOf(passage, position));
		return itemAt(shown, -1);
	});
}
