import { type Kit, spaced } from '../kit';
import type { Surface, Vector } from '../optics/types';
import { matt } from '../surfaces';
import { WICKER } from './materials';
import { vase } from './things';

const GREENS = ['#4f7f3c', '#6c9848', '#3f6f44', '#88a858'].map(colour => matt(colour, 0.25));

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

export function hangingPlant(kit: Kit): void {
	kit.drum(kit.home.linen, [0, 2.2, 0], 0.006, kit.shell.height - 2.2);
	kit.at([0, 2, 0], trailingPlant, { scale: 1.5 });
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

/** Its top shows at the foot of the frame, when it stands by the lens. */
export function nearPlant(kit: Kit): void {
	kit.at([0, -0.42, 0], tallPlant, { scale: 0.52 });
}
