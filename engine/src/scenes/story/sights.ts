import type { BeatName } from '@adstudio/contract';
import { itemAt, nth, rotated } from '../../lists';
import type { Depiction, Hour, Sensation } from '../../script/depiction';
import { type ActionName, actionSaid, describeAction } from '../figure';
import { isRoom, type PlaceName } from '../sets';
import { isNarrow } from './blocking';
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
	depiction?: Depiction;
	sensation?: Sensation;
}

/** These mean nothing unless the product's own photo is in hand. The first two need no furniture or company. */
const HANDLING: ActionName[] = ['showProduct', 'readLabel', 'pickUp', 'setDown', 'handOver'];
/** Seen more often, the opening included, they make the buyer a shop demonstrator. */
const MOST_HANDLED = 2;
const HOME_ROOMS: PlaceName[] = ['lounge', 'bedroom', 'study'];

function suitsAction(place: PlaceName, action: ActionName): boolean {
	const { setting, travels } = describeAction(action);
	return travels || setting === 'outdoors' ? !isRoom(place) || place === 'terminal' : !setting || isRoom(place);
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
export function sightsOf(passages: Passage[], direction: Direction, canHandle: boolean): Sight[] {
	const { story, world, turn } = direction;
	const isDirected = passages.some(({ depiction }) => depiction);
	const shown: Sight[] = [];
	const isHandling = (action: ActionName) => HANDLING.includes(action);
	const uses = story.uses.filter(action => !isHandling(action));
	const habits = [...new Set([...story.closeUps, ...story.becomes])].filter(
		action => !isHandling(action) && isNarrow(direction, action),
	);
	const standIns = [...new Set([...uses.filter(action => isNarrow(direction, action)), ...habits, story.ritual])];

	function mayHandle(): boolean {
		const handled = shown.filter(({ action }) => isHandling(action)).length + Number(direction.opening === 'inHand');
		return canHandle && handled < MOST_HANDLED;
	}

	/** What the buyer can do beside the product, or with it, wherever they are. */
	function withProduct(): ActionName[] {
		return mayHandle() ? HANDLING.slice(0, 2) : standIns.slice(0, 3);
	}

	function freshest(choices: readonly ActionName[]): ActionName {
		const last = (action: ActionName) => shown.findLastIndex(sight => sight.action === action);
		return choices.reduce((a, b) => (last(b) < last(a) ? b : a));
	}

	function asked([name, place, hour]: Depiction): Sight | undefined {
		const fitting = uses.filter(use => suitsAction(place, use) && (describeAction(use).room ?? place) === place);
		const isUse = name === 'use' || (isHandling(name) && !mayHandle());
		const action = isUse ? freshest([...fitting, ...(fitting.length < 2 ? withProduct() : [])]) : story.permit(name);
		const where = action && located(action, [(isUse && describeAction(action).room) || place]);
		return action && where && action !== shown.at(-1)?.action ? { action, place: where, hour } : undefined;
	}

	function improvisedAction({ beat, text }: Passage, opensBeat: boolean): ActionName {
		const heard = actionSaid(text, story, beat === 'Identify' ? 'today' : 'later');
		const said = heard === shown.at(-1)?.action ? undefined : heard;
		if (beat === 'Identify') {
			return opensBeat ? story.today[0] : (said ?? freshest(story.today));
		}
		if (isDirected) {
			// The lines that a shot list leaves out are about the product.
			return said ?? freshest([...uses, ...withProduct()]);
		}
		const opener = beat === 'Open-Loop' ? story.turn : beat === 'Vision Reframe' ? story.ritual : undefined;
		return (
			(opensBeat ? opener : undefined) ??
			said ??
			freshest([...story.becomes.filter(action => !isHandling(action)), ...withProduct()])
		);
	}

	/** An ad with no shot list keeps to two places, or it would seem to be cut from several. */
	function improvised({ text, depiction }: Passage, action: ActionName): Sight {
		const { room, today } = describeAction(action);
		const others = rotated(world.places.slice(1), turn).toSorted(
			(a, b) => Number(story.indoors && isRoom(b)) - Number(story.indoors && isRoom(a)),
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

	/** The product shares the first frame, so the action must leave it room. */
	function opening(passage: Passage): Sight {
		const suits = (action: ActionName) =>
			isNarrow(direction, action) && !isHandling(action) && !describeAction(action).today;
		// Failing the hook's own shot, the ad's last ones say best who the buyer becomes.
		const planned = [passage, ...passages.toReversed()]
			.flatMap(({ depiction }) => (depiction && asked(depiction)) ?? [])
			.find(({ action }) => suits(action));
		return planned ?? improvised(passage, [...story.becomes, ...story.closeUps].find(suits) ?? story.becomes[0]);
	}

	return passages.map((passage, position) => {
		const { moment, beat, depiction } = passage;
		const opensBeat = passages.findIndex(other => other.beat === beat && other.moment === 'life') === position;
		if (moment !== 'life' && moment !== 'hook') {
			const sight = improvised({ ...passage, depiction: undefined }, nth(standIns, position));
			return moment === 'tabletop' ? { ...sight, hour: shown[0]?.hour ?? sight.hour } : sight;
		}
		const sight =
			moment === 'hook'
				? opening(passage)
				: ((depiction && asked(depiction)) ?? improvised(passage, improvisedAction(passage, opensBeat)));
		shown.push(sight);
		return sight;
	});
}
