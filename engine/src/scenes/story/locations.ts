import { itemAt } from '../../lists';
import { type ActionName, describeAction } from '../figure';
import { isRoom, type PlaceName, type SetDesign } from '../sets';
import { type Colourway, COLOURWAYS } from '../sets/palettes';
import { type WallDesign, wallTones } from '../sets/wall';
import { type Direction, nth, rotated } from './direction';

function suitsAction(name: PlaceName, action: ActionName): boolean {
	const { setting, travels } = describeAction(action);
	return travels || setting === 'outdoors' ? !isRoom(name) || name === 'terminal' : !setting || isRoom(name);
}

/** A place in the buyer's world. Position 0 is the one that the script speaks of. */
export function placeFor({ world, turn, main, skies }: Direction, position: number, action: ActionName): SetDesign {
	const suitable = rotated(world.places, position && position + turn).filter(name => suitsAction(name, action));
	const { room, setting } = describeAction(action);
	const name = room ?? suitable[0] ?? (setting === 'indoors' ? 'bedroom' : itemAt(world.places, 0));
	// A room is dark, so it cannot take a pale-only colour.
	return { kind: 'place', name, sky: nth(skies, position), colourway: main.paleOnly ? COLOURWAYS.terracotta : main };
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
