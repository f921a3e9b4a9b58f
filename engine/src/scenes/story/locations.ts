import { itemAt, nth, rotated } from '../../lists';
import type { Hour } from '../../script/depiction';
import { describeAction } from '../figure';
import { drabColourway, type SetDesign } from '../sets';
import { type Colourway, COLOURWAYS } from '../sets/palettes';
import { type WallDesign, wallTones } from '../sets/wall';
import { isGreen, isWarm } from './colours';
import type { Direction } from './direction';
import type { Sight } from './sights';

const SPARE_COLOURS = [COLOURWAYS.tangerine, COLOURWAYS.teal, COLOURWAYS.cobalt];
const LOW_SUN: Hour[] = ['dawn', 'sunset'];

/** A place in the buyer's world, which is drab in their life before the product. */
export function placeSet(direction: Direction, { action, place, hour }: Sight, inSecond: boolean): SetDesign {
	const { main, second, own, skies, drab, treatment, turn } = direction;
	const pair = inSecond ? [second, main] : [main, second];
	// A place has dark tones, green light flatters none, and a low sun is warm.
	const suited = [...pair, ...rotated(SPARE_COLOURS, turn)].filter(
		colourway => !colourway.paleOnly && !isGreen(colourway) && colourway.hue !== own?.hue,
	);
	const colourway = (LOW_SUN.includes(hour) ? suited.find(isWarm) : undefined) ?? itemAt(suited, 0);
	const partner = pair.find(other => other !== colourway) ?? second;
	const design = { kind: 'place', name: place, sky: skies[hour], colourway } as const;
	return describeAction(action).today ? { ...design, drab } : { ...design, grade: { stock: treatment.stock, partner } };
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
	const pale = isSecond ? direction.secondHighKey : direction.highKey;
	const light = nth(windows, position);
	return wall(colourway, pale, {
		light,
		surface: light === 'glow' || position % 2 ? nth(surfaces, position) : 'plaster',
		leaves: light === 'glow' ? leaves : null,
		floor: light !== 'glow',
	});
}

/** A bare wall, for a sensation's own light to play on. What glows keeps its dark backdrop. */
export function closeUpBackdrop(direction: Direction, position: number): SetDesign {
	const { main, second, own, glows, secondHighKey } = direction;
	const colourway = [main, second].find(each => each.hue !== own?.hue && !isGreen(each)) ?? main;
	const bare = { light: 'glow', surface: 'plaster', leaves: null, floor: false } as const;
	return glows ? backdropAt(direction, position) : wall(colourway, secondHighKey, bare);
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
