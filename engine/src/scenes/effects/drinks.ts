import { lerp } from '../../geometry';
import { FRAME } from '../../render/frame';
import { TURN } from '../paint/brush';
import { mix } from '../paint/colour';
import { paintFluid, rope } from './fluid';
import { type Glass, glassFor, stageGlass } from './glass';
import { type Liquid, liquidOf } from './liquids';
import { between, carried, cycle, flipbook, lifelong, put, swarm, together } from './motion';
import { backlight, bubble, drop, haze, spark, sprite, dimming } from './sprites';
import { behindShoulder, onTable } from './table';
import type { Motion, Stage } from './types';

/** The stream comes in from the frame's side. It starts this far to the right of the glass and above its lip. */
const SPOUT = { x: 400, y: 135 };
/** The glass fills ever more slowly, so that the longest shot never sees it run over. */
const FILL_SECONDS = 2.2;
const FIRST_FILL = 0.14;

function streamX({ height, radiusAt }: Glass, level: number): number {
	const fallen = Math.max(0, height + SPOUT.y - level);
	const free = SPOUT.x - (SPOUT.x - 70) * Math.sqrt(fallen / SPOUT.y);
	return level > height ? free : Math.max(free, 44 - radiusAt(level));
}

/** A twisting rope of liquid, down which swellings travel. */
function stream(glass: Glass, liquid: Liquid) {
	const start = glass.height + SPOUT.y;
	const box = {
		x: -170,
		y: -start - 40,
		width: SPOUT.x + 170,
		height: start + 40 - lerp(glass.bottom, glass.full, FIRST_FILL),
	};
	return flipbook(6, phase =>
		sprite(['stream', liquid, phase], box, { resolution: 0.6 }, pen => {
			const strands = [0, 1, 2].flatMap(strand =>
				rope(150, share => {
					const level = lerp(start, glass.bottom, share * share);
					const wave = (turns: number, speed: number) => Math.sin((share * turns - phase * speed + strand / 3) * TURN);
					const twist = wave(3.2, 1) * (13 - 5 * share);
					return [
						streamX(glass, level) + twist * share,
						-level + twist * (1 - share),
						25 - 13 * share + wave(9, 2) * 2.4 * share,
					];
				}),
			);
			paintFluid(pen, box, 1 / 0.6, liquid, { balls: strands });
		}),
	);
}

/** Bubbles that gather speed as they rise through the glass. */
function bubblesIn(
	{ random }: Stage,
	glass: Glass,
	liquid: Liquid,
	count: number,
	levelAt: (seconds: number) => number,
): Motion {
	const bead = bubble(mix(liquid.glow, '#ffffff', 0.5), liquid.deep, 18);
	return swarm(count, position => {
		// Most rise in strings, each from its own flaw in the glass.
		const side = position % 3 ? Math.sin((position % 7) * 2.4) * 0.75 : random.between(-0.88, 0.88);
		const [start, speed, size] = [random.next(), random.between(0.55, 0.8), 0.035 + 0.07 * random.next() ** 3];
		return seconds => {
			const life = cycle(start + seconds * speed);
			const level = lerp(glass.bottom + 14, levelAt(seconds) - 14, life ** 1.4);
			const x = side * (glass.radiusAt(level) - 18) + Math.sin(life * 9 + position) * 4;
			return put(bead, x, -level, size * (0.7 + 0.6 * life), lifelong(life, 0.1, 0.92));
		};
	});
}

function glassOf(stage: Stage, liquid: Liquid, glass: Glass, motion: Motion): Motion {
	const lamp = backlight(stage, mix(stage.lighting.light, liquid.glow, 0.5), 0.35, 4.2);
	return together(dimming(stage), lamp, onTable(stage, 440, glass.height + 330, motion));
}

export function pouring(stage: Stage): Motion {
	const { random } = stage;
	const liquid = liquidOf(stage);
	const glass = glassFor(liquid);
	const [filled, falling] = [stageGlass(stage, glass, liquid), stream(glass, liquid)];
	const levelAt = (seconds: number) =>
		lerp(glass.bottom, glass.full, lerp(FIRST_FILL, 1, 1 - Math.exp(-seconds / FILL_SECONDS)));
	const [bead, churn] = [drop(liquid), haze(liquid.foam ?? liquid.glow)];
	const bubbles = bubblesIn(stage, glass, liquid, liquid.foam || liquid.clarity >= 0.5 ? 70 : 14, levelAt);
	const leaping = swarm(9, () => {
		const [start, side, high, size] = [
			random.next(),
			random.between(-0.8, 0.8),
			random.between(60, 210),
			random.between(0.04, 0.11),
		];
		return seconds => {
			const [life, level] = [cycle(start + seconds * 1.1), levelAt(seconds)];
			const x = lerp(streamX(glass, level), side * glass.radiusAt(level), life);
			return put(bead, x, -level - high * 4 * life * (1 - life), size, 1, size * (1 + Math.abs(life - 0.5)));
		};
	});
	return glassOf(stage, liquid, glass, seconds => {
		const level = levelAt(seconds) + Math.sin(seconds * 13) * 2;
		const deep = (level - glass.bottom) / 260;
		const cloud = put(
			churn,
			streamX(glass, level) * 0.4,
			deep * 80 - level,
			glass.radiusAt(level) / 130,
			liquid.foam ? 0.55 : 0.25,
			deep,
		);
		const pour = between(falling(seconds * 5), -FRAME.height, 4 - level);
		return filled(level, 0.55 + 0.45 * Math.min(1, seconds / 2), [
			between(cloud, -level, 0),
			...bubbles(seconds),
			pour,
			...leaping(seconds),
		]);
	});
}

/** A full glass on the table just behind the product, whose head sinks as the drink clears. */
export function settling(stage: Stage): Motion {
	const { random, box } = stage;
	const liquid = liquidOf(stage);
	const glass = glassFor(liquid);
	const filled = stageGlass(stage, glass, liquid);
	const headAt = (seconds: number) => 0.8 + 0.65 * Math.exp(-seconds / 1.8);
	const levelAt = (seconds: number) => glass.full - 80 * (headAt(seconds) - 0.9);
	const still = !liquid.foam && liquid.clarity < 0.15;
	const bubbles = bubblesIn(stage, glass, liquid, still ? 10 : 90, levelAt);
	const speck = spark(liquid.glow);
	const spitting = swarm(still ? 0 : 16, () => {
		const [start, side, high] = [random.next(), random.between(-1, 1), random.between(130, 260)];
		return seconds => {
			const life = cycle(start + seconds * 0.9);
			return put(speck, side * (100 + life * 50), -glass.full - high * life * (2 - life), 0.035, lifelong(life));
		};
	});
	// A little lower than a can, and about half as high as a slim bottle.
	const scale = Math.min(box.height * 0.88, box.width * 1.7) / 640;
	const spot = behindShoulder(stage, glass.radiusAt(glass.full) * scale);
	return seconds =>
		filled(levelAt(seconds), headAt(seconds), [...spitting(seconds), ...bubbles(seconds)]).map(draw =>
			carried(draw, spot, scale),
		);
}
