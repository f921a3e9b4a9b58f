import { easeCubicInOut } from 'd3-ease';
import { type Box, clamp, lerp } from '../../geometry';
import type { Draw } from '../../render/frame';
import type { Point } from '../figure';
import { smoothStep, TURN } from '../paint/brush';
import { mix } from '../paint/colour';
import { sunShaft } from './daylight';
import { paintFluid, rope } from './fluid';
import { type Liquid, namedLiquid } from './liquids';
import { between, cycle, lifelong, put, swarm, together } from './motion';
import { curve, paintSolids, pitched, rolled, type Surface, turned } from './solids';
import { backlight, bubble, footShadow, haze, shade, spark, sprite, dimming } from './sprites';
import { bell, blend, daylight, glazed, lamps, type Material, ramp, steel, WHITE } from './studio';
import { onTable } from './table';
import type { Motion, Stage } from './types';
import { plume } from './vapour';

const BREWERS = /\b(?:kettle|teapot|coffee|espresso)\b/i;
/** The lens looks into a vessel only if the name tells what is in it. Otherwise it is nearly level with the rim. */
const ELEVATION = { into: 0.36, level: 0.11 };
const CHINA = '#f6f1e8';
const HEAT = '#ff8a2a';
const OIL = '#ffd98a';
const VESSEL: Box = { x: -290, y: -360, width: 620, height: 470 };
/** The height of what is in each vessel, as it is seen. */
const BRIM = { cup: 222, bowl: 178, pan: 44 };

function vessel(name: unknown[], { lighting }: Stage, full: boolean, surfaces: () => Surface[], box = VESSEL): Draw {
	return sprite([...name, lighting], box, { resolution: 0.8, blur: 0.8 }, pen =>
		paintSolids(pen, box, 1.2, ELEVATION[full ? 'into' : 'level'], surfaces()),
	);
}

function creamy({ deep, body, glow }: Liquid): Material {
	const tone = ramp(deep, body, glow);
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

function cup(stage: Stage): Draw {
	const liquid = namedLiquid(stage);
	return vessel(['cup', liquid], stage, liquid !== null, () => {
		const china = (dim?: (u: number, v: number) => number) => glazed(CHINA, stage.lighting, 0.8, dim);
		const drink = liquid && ramp(liquid.deep, liquid.body, liquid.glow);
		// prettier-ignore
		return [
			turned([[0, 12], [100, 12], [170, 18], [236, 44], [246, 44], [236, 30], [130, 0]], china((_, v) => 0.3 + 0.7 * smoothStep(0.18, 0.48, v))),
			turned([[76, 14], [84, 30], [146, 80], [172, 190], [178, 268], [172, 276], [166, 266], [160, 190], [130, 90]], china((_, v) => (0.6 + 0.4 * smoothStep(0, 0.35, v)) * (1 - 0.4 * smoothStep(0.68, 0.9, v)))),
			handle([[166, 226], [224, 252], [268, 200], [232, 122], [146, 100]], 13, 18, china()),
			...(drink ? [filling(165, 238, 0, (_, u, v) => blend(drink(0.35 + 0.6 * v ** 9), WHITE, 0.4 * bell(u, 0.9, 0.07) * bell(v, 0.6, 0.25)))] : []),
		];
	});
}

function bowl(stage: Stage): Draw {
	const food = namedLiquid(stage);
	const glaze = mix(stage.lighting.mid, stage.pale ? '#27323a' : '#56626a', 0.6);
	return vessel(['bowl', food, glaze], stage, food !== null, () => [
		// prettier-ignore
		turned(
			[[98, 0], [102, 20], [112, 24], [200, 76], [240, 170], [246, 218], [238, 224], [232, 210], [214, 130], [130, 50], [0, 40]],
			glazed(glaze, stage.lighting, 0.7, (_, v) => (0.55 + 0.45 * smoothStep(0.1, 0.4, v)) * (1 - 0.5 * smoothStep(0.62, 0.9, v))),
		),
		...(food ? [filling(229, 190, food.clarity > 0.1 ? 3 : 46, creamy(food))] : []),
	]);
}

function pan(stage: Stage): Draw {
	return vessel(
		['pan'],
		stage,
		true,
		() => {
			const oil = ramp('#120c08', '#5a3410', '#f0b050');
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
function spoon(stage: Stage, food: Liquid | null): Draw {
	const box = { x: -130, y: -250, width: 640, height: 330 };
	return vessel(
		['spoon', food],
		stage,
		food !== null,
		() => {
			const metal = steel(stage.lighting);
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
				oval((_, v) => -48 * Math.sqrt(Math.max(0, 1.02 - v * v)) + 6, 1, metal),
				handle(
					[
						[98, 6],
						[150, 34],
						[210, 84],
						[340, 146],
						[520, 214],
					],
					7,
					17,
					metal,
				),
				...(food ? [oval(heap, 0.92, creamy(food))] : []),
			];
		},
		box,
	);
}

export function spooning(stage: Stage): Motion {
	const food = namedLiquid(stage);
	const [dish, lifted] = [bowl(stage), spoon(stage, food)];
	const box = { x: -50, y: -10, width: 100, height: 330 };
	const thread =
		food &&
		sprite(['thread', food], box, { resolution: 0.8 }, pen =>
			paintFluid(pen, box, 1.25, food, {
				balls: rope(200, share => [
					Math.sin(share * 5) * 4,
					24 + share * 290,
					7 + 22 * Math.exp(-share * 8) + 10 * share ** 9,
				]),
			}),
		);
	const shadow = footShadow(stage, 150);
	return together(
		dimming(stage),
		backlight(stage, stage.lighting.light, 0.35, 4),
		onTable(stage, 510, 800, seconds => {
			const lift = easeCubicInOut(clamp(0.2 + seconds / 2.2, 0, 1));
			const [x, y] = [lift * 14 - 20, -BRIM.bowl - 50 - lift * 250 - seconds * 6];
			const strand = thread ? [put(thread, x - 26, y, 1.25 - 0.55 * lift, 1, (-BRIM.bowl - 22 - y) / 320)] : [];
			const raised = put(lifted, x, y, 1.15);
			return [...shadow, ...(food ? [dish, ...strand, raised] : [raised, dish])];
		}),
	);
}

export function steaming(stage: Stage): Motion {
	const drunk = stage.kind === 'drinks' || BREWERS.test(stage.name);
	// Steam with no vessel under it would be taken for smoke.
	if (!drunk && stage.kind !== 'food' && stage.kind !== 'kitchen') {
		return sunShaft(stage);
	}
	const [shadow, dish] = [footShadow(stage, drunk ? 240 : 160), drunk ? cup(stage) : bowl(stage)];
	const y = 10 - BRIM[drunk ? 'cup' : 'bowl'];
	const plumes = [-50, 50].map((x, variant) => plume(stage, { x, y }, 270, 760, variant));
	return together(
		shade(stage),
		onTable(
			stage,
			520,
			800,
			together(() => shadow, ...(namedLiquid(stage) ? [() => [dish], ...plumes] : [...plumes, () => [dish]])),
		),
	);
}

/** Hot oil that leaps in arcs from a line `wide` to each side of `from`. */
function spitting({ random }: Stage, from: Point, wide: number, high: number): Motion {
	const fleck = spark(OIL);
	return swarm(36, () => {
		const [start, side, veer] = [random.next(), random.between(-1, 1), random.between(-170, 170)];
		const [leap, size] = [high * (0.2 + 0.8 * random.next() ** 2), random.between(0.05, 0.14)];
		return seconds => {
			const life = cycle(start + seconds * 0.95);
			const y = from.y - leap * life * (1.4 - life) * 2;
			return put(
				fleck,
				from.x + side * wide + veer * life,
				y,
				size,
				lifelong(life, 0.05, 0.7),
				size * (1 + 5 * Math.abs(0.7 - life)),
			);
		};
	});
}

export function frying(stage: Stage): Motion {
	// A second pan would be taken for the product.
	if (stage.kind !== 'food') {
		return sunShaft(stage);
	}
	const { random } = stage;
	const [skillet, heat, blister] = [pan(stage), haze(HEAT), bubble(OIL, '#3a1c06', 24)];
	const shadow = footShadow(stage, 250);
	const seething = swarm(60, () => {
		const [start, angle, out, size] = [
			random.next(),
			random.between(0, TURN),
			Math.sqrt(random.next()),
			random.between(0.06, 0.15),
		];
		return seconds => {
			const grown = size * lerp(0.3, 1, cycle(start + seconds * 2.2));
			return between(
				put(blister, Math.cos(angle) * out * 190, -BRIM.pan - 24 + Math.sin(angle) * out * 42, grown, 1, grown * 0.7),
				-200,
				-14,
			);
		};
	});
	return together(
		shade(stage),
		onTable(
			stage,
			590,
			760,
			together(
				seconds => [...shadow, put(heat, 0, -150, 3.6, 0.5 + 0.08 * Math.sin(seconds * 11), 2.6), skillet],
				seething,
				...[-80, 80].map((x, variant) => plume(stage, { x, y: -BRIM.pan }, 320, 860, variant)),
				spitting(stage, { x: 0, y: -BRIM.pan - 20 }, 150, 560),
			),
		),
	);
}
