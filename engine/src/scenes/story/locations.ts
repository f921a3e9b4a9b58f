import { nth } from '../../lists';
import { describeAction } from '../figure';
import { drabColourway, type SetDesign } from '../sets';
import type { Colourway } from '../sets/palettes';
import { type WallDesign, wallTones } from '../sets/wall';
import type { Direction } from './direction';
import type { Sight } from './sights';

/** A place in the buyer's world, which is drab in their life before the product. */
export function placeSet(direction: Direction, { action, place, hour }: Sight, inSecond: boolean): SetDesign {
	const { main, second, skies, drab, treatment } = direction;
	// A place has dark tones, so it cannot take a pale-only colour.
	const [colourway, partner] = main.paleOnly || (inSecond && !second.paleOnly) ? [second, main] : [main, second];
	const design = { kind: 'place', name: place, sky: skies[hour], colourway } as const;
	return describeAction(action).today ? { ...design, drab } : { ...design, grade: { stock: treatment.stock, partner } };
}

function wall(colourway: Colourway, pale: boolean, design: Omit<WallDesign, 'tones'>): SetDesign {
	return { kind: 'wall', tones: wallTones(colourway, pale, design.light === 'glow'), ...design };
}

/** The treatment's backdrops in turn, in the ad's two colours. A `bare` wall is left for an effect's own light. */
export function backdropAt(direction: Direction, position: number, bare = false): SetDesign {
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
	const pale = isSecond ? direction.secondHighKey : direction.highKey;
	if (bare) {
		return wall(colourway, pale, { light: 'glow', surface: 'plaster', leaves: null, floor: false });
	}
	const light = nth(windows, position);
	return wall(colourway, pale, {
		light,
		surface: light === 'glow' || position % 2 ? nth(surfaces, position) : 'plaster',
		leaves: light === 'glow' ? leaves : null,
		floor: light !== 'glow',
	});
}

export function drabBackdrop({ backdrops, drab, turn }: Direction, position: number): SetDesign {
	const cold = drabColourway(drab);
	const name = nth(backdrops, position + 2);
	if (name === 'wall' || name === 'lens') {
		const light = nth(['blinds', 'panes'] as const, turn + position);
		return wall(cold, false, { light, surface: 'plaster', leaves: null, floor: true });
	}
	return { kind: 'page', name, colourway: cold, partner: cold };
}
