import type { Box } from '../../geometry';
import { nth } from '../../lists';
import { seededRandom } from '../../random';
import type { Draw } from '../../render/frame';
import { smoothStep, TURN } from '../paint/brush';
import { blend, mix, ramp } from '../paint/colour';
import { type Liquid, namedLiquid } from './liquids';
import { curve, paintSolids, pitched, rolled, type Surface, turned } from './solids';
import { sprite } from './sprites';
import { bell, daylight, glazed, lamps, type Material, steel, WHITE } from './studio';
import type { Stage } from './types';

/** The lens looks into a vessel only if the name tells what is in it. Otherwise it is nearly level with the rim. */
const ELEVATION = { into: 0.36, level: 0.11 };
const CHINA = '#f6f1e8';
const VESSEL: Box = { x: -290, y: -420, width: 620, height: 550 };
/** The height of what is in each vessel, as it is seen. */
export const BRIM = { cup: 222, pan: 44 };

function vessel(
	name: unknown[],
	{ lighting }: Stage,
	elevation: number,
	surfaces: () => Surface[],
	box = VESSEL,
): Draw {
	return sprite([...name, lighting], box, { resolution: 0.8, blur: 0.8 }, pen =>
		paintSolids(pen, box, 1.2, elevation, surfaces()),
	);
}

function creamy({ deep, body, glow }: Liquid): Material {
	const tone = ramp([deep, body, glow]);
	return normal => blend(tone(daylight(normal) * 1.7 - 0.72), WHITE, lamps(normal) * 0.75);
}

/** What fills a vessel: level, or drawn up into a swirl of height `swirl`. */
function filling(radius: number, height: number, swirl: number, material: Material): Surface {
	return {
		material,
		facets: [64, 40],
		at(u, v) {
			const ridge = Math.sin(v * 17 + u * TURN) * 0.17 * Math.sin(v * Math.PI);
			return [
				Math.sin(u * TURN) * radius * v,
				height + swirl * (bell(v, 0, 0.55) + ridge),
				-Math.cos(u * TURN) * radius * v,
			];
		},
	};
}

/** A bar along a path in the picture's plane. */
function handle(path: [number, number][], thick: number, wide: number, material: Material): Surface {
	const along = curve(path);
	return {
		material,
		facets: [14, 30],
		at(u, v) {
			const [[x, y], [fromX, fromY], [toX, toY]] = [along(v), along(v - 0.02), along(v + 0.02)];
			const out = (Math.cos(u * TURN) * thick) / Math.hypot(toX - fromX, toY - fromY);
			return [x - (toY - fromY) * out, y + (toX - fromX) * out, Math.sin(u * TURN) * wide];
		},
	};
}

export function cup(stage: Stage): Draw {
	const liquid = namedLiquid(stage);
	return vessel(['cup', liquid], stage, ELEVATION[liquid ? 'into' : 'level'], () => {
		const china = (dim?: (u: number, v: number) => number) => glazed(CHINA, stage.lighting, 0.8, dim);
		const drink = liquid && ramp([liquid.deep, liquid.body, liquid.glow]);
		// prettier-ignore
		return [
			turned([[0, 12], [100, 12], [170, 18], [236, 44], [246, 44], [236, 30], [130, 0]], china((_, v) => 0.3 + 0.7 * smoothStep(0.18, 0.48, v))),
			turned([[76, 14], [84, 30], [146, 80], [172, 190], [178, 268], [172, 276], [166, 266], [160, 190], [130, 90]], china((_, v) => (0.6 + 0.4 * smoothStep(0, 0.35, v)) * (1 - 0.4 * smoothStep(0.68, 0.9, v)))),
			handle([[166, 226], [224, 252], [268, 200], [232, 122], [146, 100]], 13, 18, china()),
			...(drink ? [filling(165, 238, 0, (_, u, v) => blend(drink(0.35 + 0.6 * v ** 9), WHITE, 0.4 * bell(u, 0.9, 0.07) * bell(v, 0.6, 0.25)))] : []),
		];
	});
}

interface Dish {
	/** Radii and heights, up the outside and down the inside. */
	profile: readonly (readonly [number, number])[];
	/** The radius and height of a full helping. */
	helping: readonly [number, number];
	/** The radius of its shadow. */
	foot: number;
}

// prettier-ignore
const DISHES: Dish[] = [
	// A breakfast bowl, a footed coupe, a straight pot and a shallow dish.
	{ profile: [[98, 0], [102, 20], [112, 24], [200, 76], [240, 170], [246, 218], [238, 224], [232, 210], [214, 130], [130, 50], [0, 40]], helping: [229, 190], foot: 150 },
	{ profile: [[120, 0], [116, 12], [30, 26], [22, 100], [60, 136], [180, 180], [214, 280], [216, 318], [208, 322], [204, 300], [180, 210], [0, 170]], helping: [202, 294], foot: 125 },
	{ profile: [[150, 0], [172, 4], [178, 40], [184, 200], [186, 250], [200, 262], [196, 286], [178, 284], [174, 240], [168, 60], [0, 40]], helping: [176, 256], foot: 190 },
	{ profile: [[140, 0], [146, 12], [200, 34], [240, 92], [258, 124], [252, 130], [240, 116], [210, 64], [140, 34], [0, 28]], helping: [232, 104], foot: 200 },
];
const GLAZES = [CHINA, '#b9603c', '#7f9a86', '#2f4a6e', '#d9b26a'];
const WOOD = '#c08a52';

/** How an ad serves its food. The dish and the angle that it is seen from follow from the seed. */
export function bowl(stage: Stage): { dish: Draw; brim: number; foot: number } {
	const food = namedLiquid(stage);
	const random = seededRandom('dish', stage.seed);
	const { profile, helping, foot } = nth(DISHES, stage.variant);
	const [radius, height] = helping;
	const glaze = mix(random.pick(GLAZES), stage.lighting.mid, 0.15);
	const elevation = food ? random.pick([0.26, 0.4, 0.56]) : ELEVATION.level;
	const dim = (_: number, v: number) => (0.65 + 0.35 * smoothStep(0.1, 0.4, v)) * (1 - 0.4 * smoothStep(0.62, 0.9, v));
	const dish = vessel(['bowl', profile, food, glaze, elevation], stage, elevation, () => [
		turned(profile, glazed(glaze, stage.lighting, 0.7, dim)),
		...(food ? [filling(radius, height, food.clarity > 0.1 ? 3 : radius / 5, creamy(food))] : []),
	]);
	return { dish, brim: height * Math.cos(elevation), foot };
}

export function pan(stage: Stage): Draw {
	return vessel(
		['pan'],
		stage,
		ELEVATION.into,
		() => {
			const oil = ramp(['#120c08', '#5a3410', '#f0b050']);
			return [
				// prettier-ignore
				turned([[190, 0], [226, 10], [256, 80], [266, 100], [256, 102], [248, 84], [220, 34], [190, 30]], glazed('#1e1c1e', stage.lighting, 0.4)),
				filling(222, 42, 0, (_, u, v) =>
					oil(
						0.1 +
							bell(v, 0.35, 0.5) * (0.35 + 0.4 * bell(Math.sin(u * TURN), 0, 0.5)) +
							0.08 * Math.sin(v * 30 + Math.sin(u * TURN * 5) * 2),
					),
				),
				handle(
					[
						[250, 76],
						[300, 100],
						[400, 136],
						[520, 160],
					],
					12,
					26,
					steel(stage.lighting),
				),
			];
		},
		{ x: -290, y: -220, width: 800, height: 320 },
	);
}

/** A spoon with its bowl on the origin, and its handle off the frame to the right. */
export function spoon(stage: Stage, food: Liquid | null): Draw {
	const wooden = seededRandom('spoon', stage.seed).next() < 0.4;
	const box = { x: -130, y: -250, width: 640, height: 330 };
	return vessel(
		['spoon', food, wooden],
		stage,
		ELEVATION[food ? 'into' : 'level'],
		() => {
			const finish = wooden ? glazed(WOOD, stage.lighting, 0.12) : steel(stage.lighting);
			const oval = (height: (u: number, v: number) => number, size: number, material: Material): Surface => ({
				material,
				facets: [40, 20],
				at(u, v) {
					const along = Math.sin(u * TURN) * v * size;
					return rolled(
						pitched([along * 112, height(u, v), Math.cos(u * TURN) * v * size * (72 + along * 9)], 0.12),
						0.1,
					);
				},
			});
			const heap = (u: number, v: number) =>
				(food?.clarity ? 10 : 62) * (1 - v * v) ** 0.8 * (1 + 0.13 * Math.sin(v * 9 + u * TURN) * v) - 5;
			return [
				oval((_, v) => -48 * Math.sqrt(Math.max(0, 1.02 - v * v)) + 6, 1, finish),
				handle(
					[
						[98, 6],
						[150, 34],
						[210, 84],
						[340, 146],
						[520, 214],
					],
					wooden ? 12 : 7,
					17,
					finish,
				),
				...(food ? [oval(heap, 0.92, creamy(food))] : []),
			];
		},
		box,
	);
}
