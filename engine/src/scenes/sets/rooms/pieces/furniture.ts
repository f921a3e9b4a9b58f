import { BOTH_SIDES, type Kit, type Piece, spaced } from '../kit';
import type { Surface, Vector } from '../optics/types';
import { glowing, matt } from '../surfaces';
import { candle, shine, tableLamp } from './lamps';
import { CHARCOAL } from './materials';
import { smallPlant, trailingPlant } from './plants';
import { books, row, stack, vase } from './things';

export const ORNAMENTS: Piece[] = [vase, books, smallPlant, stack, candle, books];

export function legs(kit: Kit, surface: Surface, [width, height, depth]: Vector, thickness = 0.035): void {
	for (const side of BOTH_SIDES) {
		[0.02, depth - 0.06].forEach(z =>
			kit.box(surface, [side * (width / 2 - 0.04), 0, z], [thickness, height, thickness]),
		);
	}
}

/** A carcass from `bottom` up, with a grid of doors or drawers on its front. */
export function cabinet(kit: Kit, surface: Surface, bottom: number, size: Vector, columns: number, rows = 1): void {
	const [width, height, depth] = size;
	const [wide, tall] = [width / columns, height / rows];
	kit.box(surface, [0, bottom, 0], [width, height, depth - 0.03]);
	for (const x of spaced((wide - width) / 2, (width - wide) / 2, columns)) {
		for (const y of spaced(bottom, bottom + height - tall, rows)) {
			kit.box(surface, [x, y + 0.012, depth - 0.03], [wide - 0.028, tall - 0.024, 0.03]);
			const handle = rows > 1 ? tall / 2 : bottom > 1 ? 0.08 : Math.min(tall - 0.1, 1);
			kit.box(kit.home.metal, [x, y + handle, depth], [Math.min(0.14, wide * 0.4), 0.022, 0.025]);
		}
	}
}

/** Low storage on legs, with things on top. */
export function sideboard(kit: Kit, width: number, things: Piece[], rows = 1): void {
	const surface = kit.random.pick([kit.home.wood, kit.home.wood, kit.home.paint]);
	legs(kit, kit.home.wood, [width, 0.2, 0.4]);
	cabinet(kit, surface, 0.2, [width, 0.62, 0.42], Math.round(width / (rows > 1 ? 0.55 : 0.42)), rows);
	row(kit, [0, 0.82, 0.22], width, things, 0.42);
}

export function consoleTable(kit: Kit, things: Piece[], width = 0.9): void {
	legs(kit, kit.home.wood, [width, 0.76, 0.34]);
	kit.box(kit.home.wood, [0, 0.72, 0], [width, 0.1, 0.36]);
	row(kit, [0, 0.82, 0.2], width, things, 0.42);
}

/** Open shelving, floor to `height`. */
export function bookcase(kit: Kit, width = 0.9, height = 2.3, things = [...ORNAMENTS, books, books]): void {
	const surface = kit.random.pick([kit.home.wood, kit.home.white, kit.home.paint]);
	BOTH_SIDES.forEach(side => kit.box(surface, [(side * width) / 2, 0, 0], [0.035, height, 0.28]));
	for (const y of spaced(0.08, height - 0.03, Math.round(height / 0.38) + 1)) {
		kit.box(surface, [0, y, 0], [width, 0.03, 0.28]);
		row(kit, [0, y + 0.03, 0.17], width, y < height - 0.1 ? things : [trailingPlant, vase, () => undefined]);
	}
}

export function cushion(kit: Kit, [x, y, z]: Vector, size = 0.2): void {
	const cloth = kit.cloth();
	kit.ball(cloth, [x, y + size * 0.85, z], [size * 1.05, size, 0.09]);
	kit.box(cloth, [x, y, z - 0.02], [size * 1.75, size * 1.7, 0.04]);
}

export function armchair(kit: Kit): void {
	const cloth = kit.random.pick(kit.home.cloths.slice(0, 2));
	legs(kit, kit.home.wood, [0.66, 0.2, 0.66]);
	kit.box(cloth, [0, 0.18, 0], [0.68, 0.18, 0.68]);
	kit.ball(cloth, [0, 0.39, 0.38], [0.32, 0.09, 0.34]);
	kit.box(cloth, [0, 0.3, 0], [0.62, 0.52, 0.15]);
	kit.rod(cloth, [-0.31, 0.82, 0.075], [0.31, 0.82, 0.075], 0.078);
	for (const side of BOTH_SIDES) {
		kit.box(cloth, [side * 0.33, 0.2, 0.02], [0.11, 0.34, 0.64]);
		kit.rod(cloth, [side * 0.33, 0.54, 0.02], [side * 0.33, 0.54, 0.67], 0.068);
	}
	kit.ball(kit.home.linen, [0.03, 0.62, 0.24], [0.2, 0.17, 0.08]);
}

export function chair(kit: Kit): void {
	const { wood } = kit.home;
	legs(kit, wood, [0.44, 0.45, 0.44]);
	kit.box(wood, [0, 0.43, 0], [0.44, 0.04, 0.44]);
	spaced(-0.19, 0.19, 5).forEach(x => kit.drum(wood, [x, 0.45, 0.02], 0.013, 0.42));
	kit.box(wood, [0, 0.82, 0], [0.46, 0.07, 0.03]);
}

export function stool(kit: Kit): void {
	[0, 2.1, 4.2].forEach(turn =>
		kit.rod(kit.home.metal, [Math.cos(turn) * 0.19, 0, Math.sin(turn) * 0.19], [0, 0.85, 0], 0.014),
	);
	kit.drum(kit.home.accent, [0, 0.7, 0], 0.18, 0.07);
}

export function pouf(kit: Kit): void {
	kit.ball(kit.random.pick(kit.home.cloths.slice(0, 2)), [0, 0.15, 0], [0.28, 0.19, 0.28]);
}

/** A small round table with something on it. */
export function sideTable(kit: Kit, thing: Piece = tableLamp, height = 0.55): void {
	kit.drum(kit.home.wood, [0, 0, 0], 0.13, height, 0.03);
	kit.drum(kit.home.wood, [0, height - 0.03, 0], 0.24, 0.03);
	kit.at([0, height, 0], thing);
}

/** It is lit whenever the lamps are. */
export function fireplace(kit: Kit): void {
	const { home, mood } = kit;
	kit.box(home.plainWall, [0, 0, 0], [1.15, kit.shell.height, 0.2]);
	BOTH_SIDES.forEach(side => kit.box(home.stone, [side * 0.44, 0, 0.2], [0.2, 0.85, 0.12]));
	kit.box(home.stone, [0, 0.8, 0.2], [1.08, 0.26, 0.12]);
	kit.box(home.wood, [0, 1.06, 0.2], [1.22, 0.06, 0.2]);
	kit.box(matt('#786050'), [0, 0, 0.2], [0.7, 0.8, 0.01]);
	[-0.05, 0.06].forEach(tilt => kit.rod(home.wood, [-0.22, 0.12 + tilt, 0.27], [0.22, 0.12 - tilt, 0.3], 0.05));
	if (mood.lamps > 0.25 && !mood.drab) {
		[0.14, 0.23, 0.17, 0.1].forEach((tall, flame) =>
			kit.ball(glowing('#ff9c38', 7), [flame * 0.09 - 0.14, 0.14 + tall, 0.26], [0.055, tall, 0.04]),
		);
		shine(kit, [0, 0.35, 0.6], 0.35, [0, 0, 1]);
	}
	row(kit, [0, 1.12, 0.3], 1.15, [candle, vase, smallPlant, candle]);
}

/** A rail of clothes, hung from `height`. */
export function clothesRail(kit: Kit, width: number, height: number, drop = 0.95): void {
	const { random, home } = kit;
	kit.rod(home.metal, [-width / 2, height, 0.28], [width / 2, height, 0.28], 0.014);
	for (const x of spaced(0.12 - width / 2, width / 2 - 0.12, Math.round(width / 0.12))) {
		const [cloth, length] = [kit.cloth(), drop * random.between(0.65, 1)];
		const garment = () => {
			kit.drum(home.metal, [0, -0.08, 0], 0.006, 0.08);
			kit.box(cloth, [0, -0.14 - length, -0.02], [0.33, length, 0.04]);
			BOTH_SIDES.forEach(side => {
				kit.rod(cloth, [0, -0.1, 0], [side * 0.18, -0.16, 0], 0.035);
				kit.rod(cloth, [side * 0.18, -0.15, 0], [side * 0.23, -0.62, 0], 0.04);
			});
		};
		kit.at([x, height, 0.28], garment, { turn: random.between(0.85, 1.15) });
	}
}

/** A screen that stands on the origin. */
export function monitor(kit: Kit, width = 0.52, colour = '#a8c8f0'): void {
	kit.box(CHARCOAL, [0, 0, 0], [0.1, 0.12, 0.04]);
	kit.box(CHARCOAL, [0, 0.1, 0.02], [width, width * 0.6, 0.03]);
	kit.box(glowing(colour, 0.9), [0, 0.12, 0.03], [width - 0.04, width * 0.6 - 0.04, 0.03]);
}

export function lowTable(thing: Piece): Piece {
	return kit => sideTable(kit, thing, 0.26);
}

export function blanketLadder(kit: Kit): void {
	BOTH_SIDES.forEach(side => kit.rod(kit.home.wood, [side * 0.24, 0, 0.4], [side * 0.2, 1.95, 0.03], 0.02));
	for (const y of [0.5, 0.9, 1.3, 1.7]) {
		kit.rod(kit.home.wood, [-0.22, y, 0.4 - y * 0.19], [0.22, y, 0.4 - y * 0.19], 0.015);
	}
	[0.9, 1.7].forEach(y => kit.box(kit.cloth(), [0, y - 0.58, 0.42 - y * 0.16], [0.34, 0.6, 0.05]));
}

export function radiator(kit: Kit): void {
	spaced(-0.42, 0.42, 12).forEach(x => kit.box(kit.home.white, [x, 0.1, 0.04], [0.05, 0.48, 0.1]));
}
