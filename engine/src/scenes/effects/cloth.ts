import { differenceCiede2000 } from 'culori';
import { type Box, lerp } from '../../geometry';
import type { Random } from '../../random';
import type { Draw } from '../../render/frame';
import { roughNoise, TURN } from '../paint/brush';
import { channelsOf, mix } from '../paint/colour';
import { put } from './motion';
import { paintSolids, type Surface } from './solids';
import { footShadow, sprite } from './sprites';
import { bell, blend, daylight, type Material, ramp } from './studio';
import type { Effect, Motion, Stage } from './types';

const BOLT: Box = { x: -900, y: -560, width: 1800, height: 1120 };
const DRAPE: Box = { x: -720, y: -900, width: 1440, height: 1600 };

/** Satin is deep where it faces the lens, and shines along the sides of its folds, at the slope `sheenAt`. */
function satin(colour: string, sheenAt: number): Material {
	const tone = ramp(mix(colour, '#14060a', 0.66), mix(colour, '#ffffff', 0.12), mix(colour, '#fff6ea', 0.6));
	const shine = channelsOf(mix(colour, '#fffaf0', 0.85));
	return (normal, u, v) => {
		// Threads break the sheen into fine streaks, which is what tells cloth from plastic.
		const threads = Math.sin(v * 830 + Math.sin(u * 23 + v * 61) * 2.5) * Math.sin(v * 310 + u * 9) * 0.05;
		const slope = normal[1] * 0.88 - normal[0] * 0.47 + threads;
		const sheen = 0.58 * bell(slope, sheenAt, 0.2) + 0.25 * (1 - normal[2]) ** 2;
		return blend(tone(daylight(normal) * 1.25 - 0.34 + threads * 0.5), shine, sheen);
	};
}

/** A round crest, then a narrow crease. */
function fold(phase: number): number {
	return 1.5 * Math.sqrt(1.25 + Math.sin(phase)) - 1.5;
}

/** A length of cloth in the air, wider than the frame. It climbs to the right, and twists as it goes. */
function flying(random: Random): Surface['at'] {
	const [first, second] = [random.between(-0.5, 0.5), random.between(0, TURN)];
	return (u, v) => {
		const twist = 0.5 + 0.7 * Math.cos(u * 7.5 + first - 0.4);
		const across = (v - 0.5) * 640;
		const depth = fold(v * 34 + 3 * Math.sin(u * 7 + second + v * 3)) * 13 + Math.sin(v * 9 - u * 11 + second) * 36;
		const y = (u - 0.5) * 380 + Math.sin(u * 9.5 + second) * 90;
		return [
			lerp(-920, 920, u),
			y + across * Math.cos(twist) - depth * Math.sin(twist),
			across * Math.sin(twist) + depth * Math.cos(twist),
		];
	};
}

/** Cloth that is gathered up at one side or at both, and falls from there in long swags across the table. */
function draped(random: Random): Surface['at'] {
	const noise = roughNoise(random, 1);
	const [left, right] = random.pick([
		[0, 560],
		[560, 0],
		[460, 300],
		[140, 300],
	] as const);
	const wave = random.between(0, TURN);
	return (u, v) => {
		const crest = 260 + left * (1 - u) ** 2.6 + right * u ** 2.6 + 70 * Math.sin(u * 6.5 + wave);
		const hem = -820 - 420 * Math.sin(u * 2.2 + (left - right + 560) / 1200);
		// Folds are narrow far away, and broad near the lens.
		const along = v ** 0.8 + noise(u * 1.1, v * 3.2) * 0.035;
		const depth =
			fold(along * 78 + noise(u * 1.6, v * 11) * 1.3) * (0.55 + 0.6 * noise(u * 1.5 + 9, v * 9)) * (13 + 46 * v) +
			Math.sin(along * 23 + u * 4) * (18 + 60 * v);
		return [lerp(-740, 740, u), lerp(crest, hem, v) + depth * 0.45, depth - 50 * Math.exp(-v * 50)];
	};
}

interface Cloth {
	box: Box;
	shape(random: Random): Surface['at'];
	colour: string;
	resolution: number;
	seed: string;
}

function cloth({ box, shape, colour, resolution, seed }: Cloth, sheenAt: number): Draw {
	// The sheen is in the key but not in the name, whose seed must give both lightings the same folds.
	const picture = sprite(
		['satin', box, colour, seed],
		box,
		{ resolution, ...(resolution < 0.2 ? { blur: 12 } : { blur: 0.85 / resolution, grain: 5 }) },
		(pen, random) =>
			paintSolids(pen, box, 1 / resolution, 0, [
				{ material: satin(colour, sheenAt), facets: [36, 220], at: shape(random) },
			]),
	);
	return { ...picture, picture: { ...picture.picture, key: `${picture.picture.key} ${sheenAt}` } };
}

/** Whichever of the ad's colours is further from the set's, softened as a dye would be. */
function dye({ colours: [main, second], lighting }: Stage): string {
	const apart = (colour: string) => differenceCiede2000()(colour, lighting.mid);
	return mix(apart(main) > apart(second) ? main : second, '#e8dcd0', 0.3);
}

/** Two lengths of satin stream past each other, the far one out of focus. */
export function satinRound(stage: Stage): Motion {
	// A photo would cut a square hole in it, so there it passes below.
	const y = stage.photographed ? stage.floor + 400 : Math.max(stage.heart.y + 60, stage.top + 600);
	const far = cloth(
		{ box: BOLT, shape: flying, colour: mix(dye(stage), '#ffffff', 0.2), resolution: 0.1, seed: stage.seed },
		0.4,
	);
	const near = cloth({ box: BOLT, shape: flying, colour: dye(stage), resolution: 0.5, seed: stage.seed }, 0.45);
	return seconds => {
		const drift = Math.tanh(seconds / 3.2) * 2 - 1;
		return [
			put(far, 540 - drift * 200, y + 280, 1, 1, 0.9 + 0.1 * Math.cos(seconds * 1.3)),
			put(near, 540 + drift * 300, y - drift * 50, 1, 1, 1.02 + 0.12 * Math.sin(seconds * 1.6)),
		];
	};
}

/** The product rests in a drape that swells, while the light slides over its folds. */
function draping(stage: Stage): Motion {
	const { box, floor } = stage;
	const drape = { box: DRAPE, shape: draped, colour: dye(stage), resolution: 0.42, seed: stage.seed };
	const [high, low] = [cloth(drape, 0.68), cloth(drape, 0.44)];
	const shadow = footShadow(stage, box.width * 0.45).map(part => put(part, box.x + box.width / 2, floor - 22, 1, 0.45));
	const y = Math.max(floor, 1400);
	return seconds => {
		const [x, swell] = [540 + Math.sin(seconds * 0.8 - 1) * 46, 1 + 0.045 * Math.sin(seconds * 1.5)];
		return [put(high, x, y, 1, 1, swell), put(low, x, y, 1, 0.5 - 0.5 * Math.cos(seconds * 2), swell), ...shadow];
	};
}

export const SILK: Effect = {
	close: satinRound,
	wide: stage => (stage.photographed ? satinRound(stage) : draping(stage)),
};
