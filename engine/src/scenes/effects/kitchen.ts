import { easeCubicInOut } from 'd3-ease';
import { clamp, lerp } from '../../geometry';
import type { Point } from '../figure';
import { TURN } from '../paint/brush';
import { bowl, BRIM, cup, pan, spoon } from './crockery';
import { sunShaft } from './daylight';
import { paintFluid, rope } from './fluid';
import { namedLiquid } from './liquids';
import { between, carried, cycle, lifelong, put, swarm, together } from './motion';
import { backlight, bubble, footShadow, haze, shade, spark, sprite, dimming } from './sprites';
import { behindShoulder, onTable } from './table';
import type { Motion, Stage } from './types';
import { plume } from './vapour';

const BREWERS = /\b(?:kettle|teapot|coffee|espresso)\b/i;
const HEAT = '#ff8a2a';
const OIL = '#ffd98a';

export function spooning(stage: Stage): Motion {
	const food = namedLiquid(stage);
	const [{ dish, brim, foot }, lifted] = [bowl(stage), spoon(stage, food)];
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
	const shadow = footShadow(stage, foot);
	return together(
		dimming(stage),
		backlight(stage, stage.lighting.light, 0.35, 4),
		onTable(stage, 510, 800, seconds => {
			const lift = easeCubicInOut(clamp(0.2 + seconds / 2.2, 0, 1));
			const [x, y] = [lift * 14 - 20, -brim - 50 - lift * 250 - seconds * 6];
			const strand = thread ? [put(thread, x - 26, y, 1.25 - 0.55 * lift, 1, (-brim - 22 - y) / 320)] : [];
			const raised = put(lifted, x, y, 1.15);
			return [...shadow, ...(food ? [dish, ...strand, raised] : [raised, dish])];
		}),
	);
}

/** The filled dish stays in the close-up, behind the product. */
export function dished(stage: Stage): Motion {
	if (stage.horizon === null || !namedLiquid(stage)) {
		return () => [];
	}
	const { dish, foot } = bowl(stage);
	const scale = clamp(stage.box.width / 420, 0.6, 0.95);
	const spot = behindShoulder(stage, 230 * scale);
	const draws = [...footShadow(stage, foot), dish].map(draw => carried(draw, spot, scale));
	return () => draws;
}

export function steaming(stage: Stage): Motion {
	const drunk = stage.kind === 'drinks' || BREWERS.test(stage.name);
	// Steam with no vessel under it would be taken for smoke.
	if (!drunk && stage.kind !== 'food' && stage.kind !== 'kitchen') {
		return sunShaft(stage);
	}
	const { dish, brim, foot } = drunk ? { dish: cup(stage), brim: BRIM.cup, foot: 240 } : bowl(stage);
	const [shadow, y] = [footShadow(stage, foot), 10 - brim];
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
