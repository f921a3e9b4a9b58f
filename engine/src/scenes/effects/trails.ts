import { clamp } from '../../geometry';
import { nth } from '../../lists';
import { line, TURN } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { cycle, put, swarm, together } from './motion';
import { backlight, haze, shade, spark, sprite } from './sprites';
import type { Motion, Stage } from './types';

function bright({ colours }: Stage): string[] {
	return colours.map(colour => mix(colour, '#ffffff', 0.25));
}

const WAVELENGTH = 1160;

/** A long exposure of lights that circle the product: a comet runs round each of their trails. */
export function circling(stage: Stage): Motion {
	const { heart, random, top, floor } = stage;
	const colours = bright(stage);
	const box = { x: -560, y: -300, width: 1120, height: 600 };
	const orbits = [-0.32, 0.26].map((angle, position) => {
		const colour = nth(colours, position);
		const spot = (turn: number, radius = 1) => {
			const [x, y] = [Math.cos(turn * TURN) * 500 * radius, Math.sin(turn * TURN) * 170 * radius];
			return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)] as const;
		};
		const trail = sprite(['trail', colour, angle], box, { resolution: 0.6 }, pen => {
			for (const [radius, width, alpha] of [
				[1, 44, 0.07],
				[1, 26, 0.14],
				[1, 13, 0.7],
				[0.93, 3, 0.7],
				[1.05, 2, 0.6],
				[1, 4, 1],
			] as const) {
				pen.fillStyle = fade(alpha < 1 ? colour : '#ffffff', alpha);
				line(
					pen,
					width,
					Array.from({ length: 91 }, (_, step) => spot(step / 90, radius)),
				);
			}
		});
		return { spot, trail, speck: spark(colour) };
	});
	const tall = Math.min(1.4, (floor - top) / 760);
	return together(
		shade(stage, 0.62),
		backlight(stage, stage.colours[0], 0.6, 5),
		swarm(2, position => {
			const { spot, trail, speck } = nth(orbits, position);
			const [y, start] = [heart.y + (position - 0.5) * Math.max(110 * tall, stage.box.height * 0.26), random.next()];
			const size = position ? 1.04 : 0.92;
			return seconds => {
				const comet = Array.from({ length: 22 }, (_, step) => {
					const [left, down] = spot(start + seconds * 0.5 - step * 0.008);
					return put(speck, heart.x + left * size, y + down * tall, 0.3 - step * 0.01, 1 - step / 24);
				});
				return [
					put(trail, heart.x, y, size, 0.7 + 0.25 * Math.sin(seconds * 3 + position * 2), tall),
					...comet.reverse(),
				];
			};
		}),
	);
}

/** Trails that weave across the frame behind the product, as passing lights do in a long exposure. */
export function weaving(stage: Stage): Motion {
	const { heart, floor } = stage;
	const swing = clamp(stage.box.height / 300, 1.3, 2.2);
	const box = { x: -WAVELENGTH, y: -260, width: WAVELENGTH * 2, height: 520 };
	return together(
		shade(stage, 0.62),
		swarm(2, position => {
			const colour = nth(bright(stage), position);
			const skein = sprite(['skein', colour], box, { resolution: 0.45 }, pen => {
				for (const [strand, width, alpha] of [
					[0, 70, 0.08],
					[0, 34, 0.16],
					[0, 14, 0.8],
					[1, 4, 0.8],
					[2, 3, 0.6],
					[-1, 5, 0.7],
					[-2, 2, 0.5],
					[0, 5, 1],
				] as const) {
					pen.fillStyle = fade(alpha < 1 ? colour : '#ffffff', alpha);
					line(
						pen,
						width,
						Array.from({ length: 121 }, (_, step) => [
							box.x + (step / 120) * box.width,
							Math.sin((step / 60) * TURN + strand * 0.22) * (170 + strand * 16),
						]),
					);
				}
			});
			const pool = haze(colour);
			return seconds => {
				const x = cycle(seconds * (position ? -0.22 : 0.3) + position * 0.4) * WAVELENGTH - 40;
				return [
					put(pool, heart.x + (position ? 260 : -260), floor + 60, 4.4, 0.5, 1.2),
					put(skein, x, heart.y + position * 60, 1, 1, swing + 0.2 * Math.sin(seconds * 1.7 + position * 2)),
				];
			};
		}),
	);
}
