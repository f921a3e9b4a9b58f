import { itemAt, nth, rotated } from '../../lists';
import { type ActionName, describeAction } from '../figure';
import { isRoom, type PlaceName, type SetDesign } from '../sets';
import { type Colourway, COLOURWAYS } from '../sets/palettes';
import { type WallDesign, wallTones } from '../sets/wall';
import type { Direction } from './direction';

function suitsAction(name: PlaceName, action: ActionName): boolean {
	const { setting, travels } = describeAction(action);
	return travels || setting === 'outdoors' ? !isRoom(name) || name === 'terminal' : !setting || isRoom(name);
}

/** The places that a line can name. The first match wins. */
const PLACE_WORDS: [words: RegExp, place: PlaceName][] = [
	[/\b(?:bathroom|shower|sink|bath|towel|toothbrush)\b/i, 'bathroom'],
	[/\b(?:kitchen|stove|oven|fridge|counter|breakfast)\b/i, 'kitchen'],
	[/\b(?:bed|bedroom|curtains?|window|closet|pillow)\b/i, 'bedroom'],
	[/\b(?:sofa|couch|armchair|living room)\b/i, 'lounge'],
	[/\b(?:desk|office|inbox)\b/i, 'study'],
	[/\bgym\b/i, 'gym'],
	[/\b(?:airport|gate|flight)\b/i, 'terminal'],
	[/\b(?:park|bench)\b/i, 'park'],
	[/\b(?:garden|yard)\b/i, 'garden'],
	[/\b(?:beach|sand|sea|ocean)\b/i, 'coast'],
	[/\b(?:trail|ridge|summit|mountains?)\b/i, 'mountains'],
	[/\b(?:rooftop|balcony|porch|patio)\b/i, 'terrace'],
	[/\b(?:downtown|city)\b/i, 'downtown'],
	[/\b(?:streets?|block|sidewalk)\b/i, 'street'],
];

/**
 * A place in the buyer's world: the one that the line names, or else the ritual's own at even positions and one other
 * at odd ones. With more than that, an ad would seem to be cut from several.
 */
export function placeFor(
	{ world, story, turn, main, skies }: Direction,
	position: number,
	action: ActionName,
	said: string,
): SetDesign {
	const [own, others] = [itemAt(world.places, 0), rotated(world.places.slice(1), turn)];
	const named = PLACE_WORDS.filter(([words]) => words.test(said)).map(([, place]) => place);
	const { room, setting } = describeAction(action);
	// An indoor life stays indoors unless the action goes out.
	const second = story.indoors ? others.toSorted((a, b) => Number(isRoom(b)) - Number(isRoom(a))) : others;
	const wanted = [...named, ...(position % 2 ? [...second, own] : [own, ...second])];
	const name =
		room ?? wanted.find(place => suitsAction(place, action)) ?? (setting === 'indoors' ? 'bedroom' : 'street');
	// A room is dark, so it cannot take a pale-only colour.
	const colourway = main.paleOnly ? COLOURWAYS.terracotta : main;
	return { kind: 'place', name, sky: nth(skies, Math.floor(position / 2) % 2), colourway };
}

export function coldPlace({ cold, turn }: Direction, position: number, action: ActionName): SetDesign {
	const name = describeAction(action).room ?? nth(['study', 'bedroom', 'lounge'] as const, turn + position);
	return { kind: 'place', name, sky: 'overcast', colourway: cold };
}

function wall(colourway: Colourway, pale: boolean, design: Omit<WallDesign, 'tones'>): SetDesign {
	return { kind: 'wall', tones: wallTones(colourway, pale, design.light === 'glow'), ...design };
}

/** The treatment's backdrops in turn, in the ad's two colours. */
export function backdropAt(direction: Direction, position: number): SetDesign {
	const { backdrops, main, second, world, surfaces, windows, leaves, turn } = direction;
	const name = nth(backdrops, position);
	const isSecond = (position % 5) % 2 === 1;
	const [colourway, partner] = isSecond ? [second, main] : [main, second];
	if (name === 'lens') {
		return { kind: 'lens', name: nth(world.views, position + turn), colourway };
	}
	if (name !== 'wall') {
		return { kind: 'page', name, colourway, partner };
	}
	const light = nth(windows, position);
	return wall(colourway, isSecond ? direction.secondHighKey : direction.highKey, {
		light,
		surface: light === 'glow' || position % 2 ? nth(surfaces, position) : 'plaster',
		leaves: light === 'glow' ? leaves : null,
		floor: light !== 'glow',
	});
}

export function coldBackdrop({ backdrops, cold, turn }: Direction, position: number): SetDesign {
	const name = nth(backdrops, position + 2);
	if (name === 'wall' || name === 'lens') {
		const light = nth(['blinds', 'panes'] as const, turn + position);
		return wall(cold, false, { light, surface: 'plaster', leaves: null, floor: true });
	}
	return { kind: 'page', name, colourway: cold, partner: cold };
}
