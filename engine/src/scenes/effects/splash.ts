import { clamp, lerp } from '../../geometry';
import type { Random } from '../../random';
import { roughNoise, smoothStep } from '../paint/brush';
import { type Ball, type Fluid, paintFluid, rope } from './fluid';
import { type Liquid, water } from './liquids';
import { cycle, lifelong, put, slowMotion, swarm, together } from './motion';
import { backlight, drop, ring, shade, sprite } from './sprites';
import { bell } from './studio';
import type { Effect, Motion, Stage } from './types';

const CROWN = { x: -640, y: -1000, width: 1280, height: 1040 };
/** How far from upright the crown's sides lean, in radians. */
const SPREAD = 0.78;
/** Its wall curls outward by this share of its lean. */
const CURL = 0.5;
const REACH = 800;

/** A sheet thrown up from the origin. Its rim hangs between fingers, and each finger breaks into drops. */
function crown(random: Random, fingers: number, tall: number): Fluid {
	const noise = roughNoise(random, 2);
	const tips = Array.from({ length: fingers + 1 }, (_, finger) => {
		const lean = ((finger + random.between(-0.3, 0.3)) / fingers) * 2 - 1;
		return { lean: lean * SPREAD, reach: REACH * tall * (1 - 0.36 * lean * lean) * random.between(0.78, 1.02) };
	});
	const bent = (reach: number) => 1 - CURL + CURL * (reach / REACH) * 1.5;
	const ball = (lean: number, reach: number, size: number): Ball => [
		Math.sin(lean * bent(reach)) * reach,
		-Math.cos(lean * bent(reach)) * reach,
		size,
	];
	function rim(lean: number) {
		const next = tips.findIndex(tip => tip.lean > lean);
		const [from, to] = [tips[next - 1], tips[next]];
		if (!from || !to) {
			return { reach: 0, share: 0 };
		}
		const share = (lean - from.lean) / (to.lean - from.lean);
		const sag = (to.lean - from.lean) * 400 * tall * Math.sqrt(4 * share * (1 - share));
		return { reach: lerp(from.reach, to.reach, smoothStep(0, 1, share)) - sag, share };
	}
	const lip = rope(1500, share => {
		const lean = (share * 2 - 1) * SPREAD * 1.1;
		return ball(lean, rim(lean).reach, 9 + 4 * noise(lean * 9, 40));
	});
	const thrown = tips.flatMap(({ lean, reach }, position) => {
		const [length, veer, size] = [random.between(30, 120), random.between(-0.04, 0.04), random.between(11, 19)];
		const at = (out: number, radius: number) => ball(lean + (veer * out) / 100, reach + out, radius);
		const edge =
			position % fingers === 0 ? rope(300, share => ball(lean, reach * share, 9 + 4 * noise(share * 7, 9))) : [];
		return [
			...edge,
			...rope(60, share => at(lerp(-40, length, share), 12 - 6 * bell(share, 0.68, 0.25) + (size - 12) * share ** 6)),
			at(length + random.between(40, 70), size * random.between(0.4, 0.8)),
		];
	});
	return {
		balls: [...lip, ...thrown],
		sheet(x, y) {
			const reach = Math.sqrt(x * x + y * y);
			const lean = Math.atan2(x, -y) / bent(reach);
			const edge = rim(lean);
			if (reach >= edge.reach) {
				return 0;
			}
			const near = smoothStep(170, 0, edge.reach - reach);
			const folds = noise(lean * 4.5, reach / 420) * reach * 0.03 + noise(lean * 3 + 9, reach / 60) * (1 + 3.5 * near);
			const rib = 9 * near * bell(Math.min(edge.share, 1 - edge.share), 0, 0.16);
			return Math.max(0.5, lerp(22 + folds, 5, smoothStep(50, 0, edge.reach - reach)) + rib);
		},
	};
}

/** Drops that are flung up and out from the foot of the effect. The nearest are out of focus. */
function spray({ heart, floor, top, random }: Stage, liquid: Liquid, wide: number): Motion {
	const [sharp, soft] = [drop(liquid), drop(liquid, 22)];
	return swarm(54, position => {
		const [lean, reach] = [random.between(-1, 1), random.between(0.5, 1.05)];
		const near = position % 9 === 0;
		const size = near ? random.between(0.24, 0.4) : 0.04 + 0.13 * random.next() ** 2;
		return seconds => {
			const flown = slowMotion(seconds) * reach;
			const y = floor - (floor - top) * flown * (1.1 - 0.55 * lean * lean) + seconds * seconds * 5;
			return put(
				near ? soft : sharp,
				heart.x + lean * wide * flown,
				y,
				size,
				near ? 0.8 : 1,
				size * (1.05 + Math.exp(-seconds * 5) * 2),
			);
		};
	});
}

/** A crown of liquid that leaps up, and then hangs in slow motion. */
export function splashOf(stage: Stage, liquid: Liquid, wide = 1): Motion {
	const { heart, floor, top } = stage;
	const tall = clamp((floor - top - 30) / 900, 0.6, 1.3);
	const sheets = [
		{ fingers: 9, size: 1, resolution: 0.62, lag: 0 },
		{ fingers: 7, size: 0.62, resolution: 0.62, lag: 0.08 },
	].map(({ fingers, size, resolution, lag }) => {
		const box = { ...CROWN, y: CROWN.y * (size + 0.1), height: CROWN.height * (size + 0.1) };
		const picture = sprite(['crown', liquid, fingers], box, { resolution }, (pen, random) =>
			paintFluid(pen, box, 1 / resolution, liquid, crown(random, fingers, size)),
		);
		return { picture, lag, stretch: size < 1 ? 1.45 : 1.1 };
	});
	const ripple = ring(liquid.glow, 0.06);
	return together(
		swarm(3, position => seconds => {
			const life = cycle(seconds * 0.3 + position / 3);
			return put(
				ripple,
				heart.x,
				floor - 20,
				(1.5 + life * 5) * wide,
				lifelong(life, 0.1, 0.2) * 0.8,
				0.25 + life * 0.7,
			);
		}),
		seconds =>
			sheets.map(({ picture, lag, stretch }) => {
				const risen = 0.3 + 0.75 * slowMotion(seconds - lag);
				return put(picture, heart.x, floor - 24, lerp(0.3, 1, risen) * wide * stretch, 1, risen * tall);
			}),
		spray(stage, liquid, 720 * wide),
	);
}

function clearSplash(stage: Stage, wide: number): Motion {
	return together(
		shade(stage, 0.7),
		backlight(stage, stage.lighting.light, 0.25, 4.5),
		splashOf(stage, water(stage), wide),
	);
}

export const SPLASH: Effect = { around: stage => clearSplash(stage, 1), beside: stage => clearSplash(stage, 0.62) };
