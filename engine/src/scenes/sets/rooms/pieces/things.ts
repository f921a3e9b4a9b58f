import { nth } from '../../../../lists';
import { BOTH_SIDES, type Kit, type Piece, spaced } from '../kit';
import type { Vector } from '../optics/types';
import { matt } from '../surfaces';
import { WICKER } from './materials';

const GLASS = ['#5c8a50', '#c4842c', '#d8e4dc', '#9c4030', '#e0b860'].map(colour => matt(colour, 1));

export function vase(kit: Kit): void {
	const [glaze, height] = [{ ...kit.cloth(), gloss: 0.6 }, kit.random.between(0.08, 0.13)];
	kit.ball(glaze, [0, height, 0], [0.075, height, 0.075]);
	kit.drum(glaze, [0, height, 0], 0.03, height * 1.3, 0.036);
}

export function books(kit: Kit, width = 0.24): void {
	for (const x of spaced(-width / 2, width / 2, Math.round(width / 0.05))) {
		kit.box(kit.cloth(), [x, 0, -0.08], [0.048, kit.random.between(0.17, 0.27), 0.16]);
	}
}

/** Books on their sides, or folded cloth. */
export function stack(kit: Kit, layer = 0.04): void {
	for (const level of [0, 1, 2]) {
		kit.box(
			kit.cloth(),
			[kit.random.between(-0.015, 0.015), level * layer, -0.1],
			[0.27 - level * 0.015, layer * 0.9, 0.2],
		);
	}
}

export function towels(kit: Kit): void {
	stack(kit, 0.07);
}

export function bottle(kit: Kit, surface = kit.random.pick(GLASS)): void {
	const height = kit.random.between(0.14, 0.22);
	kit.drum(surface, [0, 0, 0], 0.036, height);
	kit.drum(surface, [0, height, 0], 0.026, 0.1, 0.01);
}

export function jars(kit: Kit): void {
	for (const x of [-0.06, 0.06]) {
		const height = kit.random.between(0.11, 0.22);
		kit.drum(kit.random.pick([kit.home.white, matt('#e0bc78', 0.8), kit.cloth()]), [x, 0, 0], 0.05, height);
		kit.drum(kit.home.wood, [x, height, 0], 0.052, 0.025);
	}
}

export function crockery(kit: Kit): void {
	const glaze = kit.random.pick([kit.home.white, kit.cloth()]);
	[0, 0.045].forEach(y => kit.drum(glaze, [0, y, 0], 0.05, 0.075, 0.11));
}

export function fruitBowl(kit: Kit): void {
	kit.drum(kit.home.wood, [0, 0, 0], 0.07, 0.08, 0.16);
	const fruit = matt(kit.random.pick(['#f09420', '#f0cc38', '#c84030']), 0.4);
	spaced(-0.09, 0.09, 4).forEach((x, position) => kit.ball(fruit, [x, 0.1 + (position % 2) * 0.03, 0], 0.045));
}

export function basket(kit: Kit): void {
	kit.drum(WICKER, [0, 0, 0], 0.17, 0.36, 0.22);
	kit.ball(kit.cloth(), [0.02, 0.37, 0], [0.19, 0.08, 0.18]);
	kit.ball(kit.home.linen, [-0.08, 0.3, 0.15], [0.12, 0.16, 0.07]);
}

export function handbag(kit: Kit): void {
	const leather = kit.random.pick([kit.home.accent, matt('#b07440', 0.4)]);
	kit.box(leather, [0, 0, -0.05], [0.26, 0.19, 0.1]);
	BOTH_SIDES.forEach(side => kit.rod(leather, [side * 0.08, 0.18, 0], [0, 0.32, 0], 0.01));
}

export function shoes(kit: Kit): void {
	const leather = kit.random.pick([kit.home.accent, kit.home.white, matt('#98603c', 0.5)]);
	for (const side of BOTH_SIDES) {
		kit.ball(leather, [side * 0.055, 0.035, 0.03], [0.048, 0.04, 0.13]);
		kit.drum(leather, [side * 0.055, 0, -0.04], 0.042, 0.12);
	}
}

export function carton(kit: Kit): void {
	kit.box(
		kit.random.pick([matt('#c8a070'), kit.home.accent]),
		[0, 0, -0.1],
		[0.25, kit.random.between(0.16, 0.28), 0.22],
	);
}

/** A row of things along the top of something `width` wide. */
export function row(kit: Kit, [x, y, z]: Vector, width: number, things: Piece[], pitch = 0.29): void {
	const chosen = kit.random.shuffle(things);
	spaced(x - width / 2 + pitch / 2, x + width / 2 - pitch / 2, Math.round(width / pitch)).forEach((along, position) =>
		kit.at([along, y, z], nth(chosen, position)),
	);
}

export function shelves(kit: Kit, width: number, heights: number[], things: Piece[], pitch?: number): void {
	for (const y of heights) {
		kit.box(kit.home.wood, [0, y - 0.04, 0], [width, 0.04, 0.24]);
		row(kit, [0, y, 0.13], width, things, pitch);
	}
}
