import { itemAt, nth } from '../../lists';
import { type ActionName, actionLayout, actionSaid, describeAction } from '../figure';
import type { Direction } from './direction';
import type { Moment } from './moments';

/** From the waist up, as a share of the person's height. */
const WIDEST_BESIDE_PRODUCT = 0.6;
/** Later actions have less to do with the product. Seeing one again is better than a prop that means nothing. */
const MOST_BESIDE = 4;
const HIGHEST_OVER_HEAD = 0.19;

/** The action spreads along the ground, with a dog, a chair or a friend, and must be seen whole. */
export function needsFloor({ person }: Direction, action: ActionName): boolean {
	const { bounds } = actionLayout(person, action, { height: 1, facing: 'left' });
	return bounds.width > bounds.height * 0.92 || Boolean(describeAction(action).company);
}

/** The face can be large and still in the middle of the frame, and nothing is lost with the legs. */
export function suitsCloseShot(direction: Direction, action: ActionName): boolean {
	const { head, bounds } = actionLayout(direction.person, action, { height: 1, facing: 'left' });
	return head.y - bounds.y < HIGHEST_OVER_HEAD && !needsFloor(direction, action) && !describeAction(action).onFeet;
}

/** It leaves room for the product, even when the person is large. */
function isNarrow(direction: Direction, action: ActionName): boolean {
	const { bounds } = actionLayout(direction.person, action, { height: 1, facing: 'left', crop: 'waistUp' });
	return bounds.width < WIDEST_BESIDE_PRODUCT && !needsFloor(direction, action);
}

/** The items that pass, or all of them if too few do. */
function preferring<Item>(items: readonly Item[], passes: (item: Item) => boolean, least = 1): readonly Item[] {
	return items.filter(passes).length >= least ? items.filter(passes) : items;
}

/**
 * What the person does in each shot: what its words describe, or else whatever suits it and has waited longest.
 * A shot of the product alone gets an action too, for an ad that has no photo.
 */
export function blockingOf(moments: Moment[], texts: string[], direction: Direction): ActionName[] {
	const { story } = direction;
	const shown: ActionName[] = [];
	const narrow = (action: ActionName) => isNarrow(direction, action);
	const beside = preferring([...new Set([...story.becomes, ...story.closeUps])], narrow, 2).slice(0, MOST_BESIDE);

	function freshest(choices: readonly ActionName[]): ActionName {
		// One that shows the product's colour comes round sooner.
		const last = (action: ActionName) => shown.lastIndexOf(action) - (story.carrying.includes(action) ? 2 : 0);
		return preferring(choices, action => action !== shown.at(-1)).reduce((a, b) => (last(b) < last(a) ? b : a));
	}

	function choose(moment: Moment, position: number): ActionName {
		const earlier = moments.slice(0, position).filter(other => other === moment).length;
		const heard = actionSaid(itemAt(texts, position), story, moment === 'today' ? 'today' : 'later');
		const said = heard === shown.at(-1) ? undefined : heard;
		const saidBeside = said && narrow(said) ? said : undefined;
		switch (moment) {
			case 'hook':
			case 'loop':
				return itemAt(beside, 0);
			case 'today':
				return earlier === 0 ? story.today[0] : (said ?? nth(story.today, earlier));
			case 'arrival':
				return narrow(story.turn) && story.turn !== shown.at(-1) ? story.turn : freshest(beside);
			case 'ritual':
				return earlier === 0 && shown.at(-1) !== story.ritual ? story.ritual : (said ?? freshest(story.becomes));
			case 'journey': {
				const others = story.becomes.filter(action => action !== story.ritual);
				return said ?? freshest(preferring(others, action => !narrow(action) || describeAction(action).travels));
			}
			case 'portrait':
				return said ?? freshest(preferring(story.closeUps, action => suitsCloseShot(direction, action)).slice(0, 2));
			case 'living':
				return saidBeside ?? freshest(beside);
			case 'heading':
				return (
					saidBeside ??
					freshest(preferring(beside, action => describeAction(action).travels && action !== shown.at(-1)))
				);
			default:
				return nth(beside, position);
		}
	}

	return moments.map((moment, position) => {
		const action = choose(moment, position);
		if (!['hero', 'offer', 'closeUp', 'detail'].includes(moment)) {
			shown.push(action);
		}
		return action;
	});
}
