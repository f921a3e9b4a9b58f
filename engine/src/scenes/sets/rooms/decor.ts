import { nth } from '../../../lists';
import { mix } from '../../paint/colour';
import { BOTH_SIDES, type Kit, type Piece, spaced } from './kit';
import { candle } from './lamps';
import type { Surface, Vector } from './optics/types';
import { courses, matt, patterned, silvered } from './surfaces';

// Small things. Each stands on the origin, or hangs round it.

const GREENS = ['#4f7f3c', '#6c9848', '#3f6f44', '#88a858'].map(colour => matt(colour, 0.25));
const GLASS = ['#5c8a50', '#c4842c', '#d8e4dc', '#9c4030', '#e0b860'].map(colour => matt(colour, 1));
export const WICKER = patterned('#cca468', '#987040', courses(0.06, 0.04, 0.5, 0.4));
export const STEEL = matt('#b4b8bc', 1);
export const CHARCOAL = matt('#48484c', 0.4);

function pot(kit: Kit, radius: number): void {
	kit.drum(kit.random.pick([WICKER, kit.home.white, matt('#c47c54')]), [0, 0, 0], radius * 0.78, radius * 1.9, radius);
}

/** Leaves that spring from round a point, as far as `reach`. */
function leaves(kit: Kit, [x, y, z]: Vector, reach: Vector, count: number, length: number, fullness: number): void {
	const { random } = kit;
	for (let leaf = 0; leaf < count; leaf++) {
		const [bearing, out, up] = [leaf * 2.4, Math.sqrt(random.next()), random.between(-1, 1)];
		const round = out * Math.sqrt(1 - up * up * 0.7);
		const from: Vector = [
			x + Math.cos(bearing) * round * reach[0],
			y + up * reach[1],
			z + Math.sin(bearing) * round * reach[2],
		];
		const lift = up * 0.6 + random.between(-0.5, 0.9);
		const flat = Math.cos(lift) * length;
		const to: Vector = [
			from[0] + Math.cos(bearing) * flat,
			from[1] + Math.sin(lift) * length,
			from[2] + Math.sin(bearing) * flat * 0.6,
		];
		kit.leaf(random.pick(GREENS), from, to, length * fullness);
	}
}

/** A fig, an olive or a palm. */
export function tallPlant(kit: Kit): void {
	const { random, home } = kit;
	pot(kit, 0.19);
	const kind = home.name === 'mediterranean' ? 'olive' : random.pick(['fig', 'palm']);
	if (kind !== 'palm') {
		kit.rod(home.wood, [0, 0.3, 0], [0.04, 1.5, 0], 0.016);
		const [count, length, fullness] = kind === 'fig' ? [34, 0.27, 0.62] : [110, 0.14, 0.36];
		leaves(kit, [0.03, 1.4, 0], kind === 'fig' ? [0.14, 0.5, 0.14] : [0.32, 0.45, 0.25], count, length, fullness);
		return;
	}
	for (const lean of spaced(-1, 1, 8)) {
		const [height, depth] = [random.between(0.85, 1.4) - Math.abs(lean) * 0.25, random.between(-0.15, 0.2)];
		const [green, neck]: [Surface, Vector] = [random.pick(GREENS), [lean * 0.2, height, depth]];
		kit.rod(green, [0, 0.3, 0], neck, 0.009);
		kit.leaf(green, neck, [lean * 0.55, height + 0.58 - Math.abs(lean) * 0.25, depth * 1.6], 0.21);
	}
}

export function smallPlant(kit: Kit): void {
	pot(kit, 0.065);
	leaves(kit, [0, 0.18, 0], [0.04, 0.06, 0.04], 13, 0.13, 0.5);
}

export function trailingPlant(kit: Kit): void {
	smallPlant(kit);
	leaves(kit, [0.03, -0.15, 0.13], [0.09, 0.32, 0.02], 20, 0.09, 0.7);
}

export function vase(kit: Kit): void {
	const [glaze, height] = [{ ...kit.cloth(), gloss: 0.6 }, kit.random.between(0.08, 0.13)];
	kit.ball(glaze, [0, height, 0], [0.075, height, 0.075]);
	kit.drum(glaze, [0, height, 0], 0.03, height * 1.3, 0.036);
}

export function flowers(kit: Kit): void {
	const { random } = kit;
	vase(kit);
	leaves(kit, [0, 0.33, 0], [0.07, 0.08, 0.05], 12, 0.15, 0.35);
	const petals = [matt(random.pick(['#f4a0a8', '#f8d060', '#f08860'])), kit.home.white];
	for (const x of spaced(-0.17, 0.17, 9)) {
		kit.ball(random.pick(petals), [x, random.between(0.42, 0.6) - Math.abs(x) * 0.5, random.between(0, 0.1)], 0.042);
	}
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

export const ORNAMENTS: Piece[] = [vase, books, smallPlant, stack, candle, books];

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

/** A framed abstract print, centred on `place`. */
export function picture(kit: Kit, [x, y, z]: Vector, width: number, height: number): void {
	const { random, home } = kit;
	const dye = (paleness: number) => matt(mix(random.pick(home.colours.dyes.slice(0, 3)), '#f0e8d8', paleness));
	const inset = (surface: Surface, margin: number, depth: number) =>
		kit.box(surface, [x, y - height / 2 + margin, z], [width - margin * 2, height - margin * 2, depth]);
	inset(random.pick([home.wood, home.metal]), 0, 0.03);
	inset(home.white, 0.022, 0.033);
	const [wide, tall] = [width * 0.72, height - width * 0.28];
	inset(dye(0.65), width * 0.14, 0.036);
	kit.box(dye(0.15), [x, y - tall / 2, z], [wide, tall * random.between(0.2, 0.45), 0.041]);
	kit.disc(
		dye(0.1),
		[x + random.between(-0.18, 0.18) * wide, y + tall * random.between(-0.1, 0.18), z],
		Math.min(wide, tall) * 0.26,
		0.039,
	);
}

export function gallery(kit: Kit): void {
	picture(kit, [-0.2, 1.85, 0], 0.42, 0.56);
	picture(kit, [0.24, 1.98, 0], 0.32, 0.4);
	picture(kit, [0.24, 1.55, 0], 0.32, 0.32);
}

export function roundMirror(kit: Kit, y = 1.65, radius = 0.38): void {
	kit.disc(kit.home.metal, [0, y, 0], radius + 0.025, 0.03);
	kit.disc(silvered(kit.mood.key * 0.5), [0, y, 0], radius, 0.035);
}

export function tallMirror(kit: Kit): void {
	for (const [surface, radius, depth] of [
		[kit.home.metal, 0.38, 0.04],
		[silvered(kit.mood.key * 0.5), 0.35, 0.05],
	] as const) {
		kit.box(surface, [0, 0.4 - radius, 0], [radius * 2, 1.35 + radius, depth]);
		kit.disc(surface, [0, 1.75, 0], radius, depth);
	}
}

export function clock(kit: Kit, y = 2.2): void {
	kit.disc(CHARCOAL, [0, y, 0], 0.2, 0.03);
	kit.disc(kit.home.white, [0, y, 0], 0.175, 0.035);
	BOTH_SIDES.forEach(side => kit.rod(CHARCOAL, [0, y, 0.04], [side * 0.1 + 0.02, y + 0.07, 0.04], 0.01));
}
