import { FRAME } from '../../render/frame';
import { field, smoothStep, TURN } from '../paint/brush';
import { channelsOf } from '../paint/colour';
import { cycle, lifelong, put, swarm, together } from './motion';
import { backlight, shade, spark, sprite } from './sprites';
import { bell, withAlpha } from './studio';
import type { Effect, Motion, Stage } from './types';

/** What these give to feel is moving air, which neither cloth nor leaves would tell. */
export const BLOWERS = /(?:dryer|drier|\bfan|\bheater|\bpurifier|\bblow[- ]?dry)s?\b/i;

const WARM = '#ffe4bc';
const WAVELENGTH = 1160;
const STREAM = { x: -WAVELENGTH, y: -220, width: WAVELENGTH * 2, height: 440 };

/** Sheer ribbons of lit air race across the frame, `spread` pixels apart. */
function streaming(stage: Stage, count: number, spread: number): Motion {
	const { heart, random } = stage;
	const tone = channelsOf(WARM);
	const ribbon = sprite(['air'], STREAM, { resolution: 0.3 }, pen =>
		field(pen, STREAM, 3.3, (x, y) => {
			const phase = (x / WAVELENGTH) * TURN;
			const across = (y - Math.sin(phase) * 70) / (75 + 45 * Math.sin(phase + 2));
			const threads = 0.6 + 0.25 * Math.sin(across * 11 + Math.sin(phase) * 2) + 0.15 * Math.sin(across * 23);
			const edge = 0.5 * bell(across, Math.cos(phase) * 0.7, 0.07);
			return withAlpha(
				tone,
				(0.66 * threads * smoothStep(1.1, 0.2, Math.abs(across)) + edge) * (0.7 + 0.3 * Math.sin(phase + 4)),
			);
		}),
	);
	const speck = spark(WARM);
	return together(
		shade(stage),
		backlight(stage, '#ffa858', 0.45, 5.5),
		swarm(count, position => seconds => {
			const x = cycle(seconds * (0.5 + position * 0.13) + position * 0.37) * WAVELENGTH - 40;
			return put(
				ribbon,
				x,
				heart.y + (position - (count - 1) / 2) * spread,
				1,
				0.9,
				1 + 0.2 * Math.sin(seconds * 2 + position),
			);
		}),
		swarm(40, () => {
			const [start, y] = [random.next(), heart.y + random.between(-0.5, 0.5) * count * spread];
			return seconds => {
				const life = cycle(start + seconds * 0.7);
				return put(speck, life * FRAME.width, y + Math.sin(life * TURN) * 40, 0.6, lifelong(life) * 0.6, 0.04);
			};
		}),
	);
}

export const AIR: Effect = { close: stage => streaming(stage, 4, 210), wide: stage => streaming(stage, 3, 110) };
