import { mix } from '../../../paint/colour';
import type { Home } from '../home';
import { BOTH_SIDES, type Kit, spaced } from '../kit';
import type { Surface, Vector } from '../optics/types';
import { matt, silvered } from '../surfaces';
import { CHARCOAL } from './materials';

/** Each fills a mount that is centred on the origin. `dye` gives one of the home's colours. */
const MOTIFS: ((kit: Kit, wide: number, tall: number, dye: () => Surface) => void)[] = [
	function sunOverLand(kit, wide, tall, dye) {
		kit.box(dye(), [0, -tall / 2, 0], [wide, tall * kit.random.between(0.2, 0.45), 0.006]);
		kit.disc(dye(), [kit.random.between(-0.18, 0.18) * wide, tall * 0.08, 0], Math.min(wide, tall) * 0.26, 0.003);
	},
	function colourFields(kit, wide, tall, dye) {
		kit.box(dye(), [0, -tall * 0.44, 0], [wide * 0.84, tall * 0.32, 0.003]);
		kit.box(dye(), [0, -tall * 0.07, 0], [wide * 0.84, tall * 0.5, 0.003]);
	},
	function sprig(kit, wide, tall, dye) {
		const ink = dye();
		for (const y of spaced(-0.4, 0.15, 4)) {
			BOTH_SIDES.forEach(side =>
				kit.leaf(ink, [0, y * tall, 0], [side * wide * 0.36, (y + 0.24) * tall, 0], wide * 0.16),
			);
		}
	},
	function columns(kit, wide, tall, dye) {
		spaced(-0.33, 0.33, 3).forEach(x =>
			kit.box(dye(), [x * wide, -tall / 2, 0], [wide / 3, tall * kit.random.between(0.4, 0.95), 0.003]),
		);
	},
];

/** A framed print, centred on `place`. */
export function picture(kit: Kit, [x, y, z]: Vector, width: number, height: number): void {
	const { random, home } = kit;
	const dye = (paleness = 0.08) => matt(mix(random.pick(home.colours.dyes.slice(0, 3)), '#f0e8d8', paleness));
	const inset = (surface: Surface, margin: number, depth: number) =>
		kit.box(surface, [x, y - height / 2 + margin, z], [width - margin * 2, height - margin * 2, depth]);
	inset(random.pick([home.wood, home.metal]), 0, 0.03);
	inset(home.white, 0.026, 0.033);
	inset(dye(0.7), width * 0.12, 0.036);
	kit.at([x, y, z + 0.036], () => random.pick(MOTIFS)(kit, width * 0.76, height - width * 0.24, dye));
}

export function largePicture(kit: Kit): void {
	picture(kit, [0, 1.8, 0], 0.85, 1.05);
}

export function gallery(kit: Kit): void {
	picture(kit, [-0.2, 1.85, 0], 0.42, 0.56);
	picture(kit, [0.24, 1.98, 0], 0.32, 0.4);
	picture(kit, [0.24, 1.55, 0], 0.32, 0.32);
}

/** Whatever this household hangs over a piece of furniture. */
export function wallArt(kit: Kit): void {
	const pair = () => BOTH_SIDES.forEach(side => picture(kit, [side * 0.23, 1.8, 0], 0.4, 0.62));
	kit.random.pick([gallery, largePicture, pair])(kit);
}

/** Each draws a shape about a metre across, round the origin. */
const MIRRORS: Record<Home['style']['mirror'], (kit: Kit, surface: Surface, half: number, depth: number) => void> = {
	round: (kit, surface, half, depth) => kit.disc(surface, [0, 0, 0], half, depth),
	oblong: (kit, surface, half, depth) =>
		kit.box(surface, [0, -half - 0.15, 0], [half * 2 - 0.1, half * 2 + 0.3, depth]),
	arched(kit, surface, half, depth) {
		kit.box(surface, [0, -half - 0.15, 0], [half * 2 - 0.1, half + 0.35, depth]);
		kit.disc(surface, [0, 0.2, 0], half - 0.05, depth);
	},
};

export function mirror(kit: Kit, y = 1.65, radius = 0.38): void {
	const shape = MIRRORS[kit.home.style.mirror];
	const glass = () => {
		shape(kit, kit.home.metal, 0.54, 0.05);
		shape(kit, silvered(kit.mood.key * 0.4), 0.5, 0.06);
	};
	kit.at([0, y, 0], glass, { scale: radius * 2 });
}

export function clock(kit: Kit, y = 2.2): void {
	kit.disc(CHARCOAL, [0, y, 0], 0.2, 0.03);
	kit.disc(kit.home.white, [0, y, 0], 0.175, 0.035);
	BOTH_SIDES.forEach(side => kit.rod(CHARCOAL, [0, y, 0.04], [side * 0.1 + 0.02, y + 0.07, 0.04], 0.01));
}
