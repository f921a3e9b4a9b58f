import { clamp, lerp } from '../../geometry';
import { nth } from '../../lists';
import { FRAME } from '../../render/frame';
import { at, downwards, field, glow, line, roughNoise, slab, smoothStep, TURN } from '../paint/brush';
import { channelsOf, fade, mix } from '../paint/colour';
import { cycle, lifelong, put, swarm, together } from './motion';
import { backlight, bokeh, flare, haze, ring, shade, spark, sprite, square } from './sprites';
import { withAlpha } from './studio';
import type { Effect, Motion, Stage } from './types';

/** Long rays from behind the heart of the effect. */
export function rays(colour: string, variant: number) {
	return sprite(['rays', colour, variant], square(100), { resolution: 1.6 }, (pen, random) => {
		for (let ray = 0; ray < 13; ray++) {
			const angle = (ray / 13) * Math.PI + random.between(-0.1, 0.1);
			at(
				pen,
				0,
				0,
				() => glow(pen, 0, 0, random.between(70, 100), colour, random.between(0.3, 0.8), random.between(0.015, 0.07)),
				{ angle },
			);
		}
	});
}

function gold({ lighting }: Stage): string {
	return mix(lighting.light, '#ffe6b8', 0.6);
}

/** Stars that wink in turn, just outside the product's edge. */
function winking(stage: Stage): Motion {
	const { heart, box, top, random } = stage;
	const [star, streak] = [flare(gold(stage)), haze(gold(stage))];
	return swarm(9, position => {
		const angle = position * 2.4;
		const x = clamp(heart.x + Math.cos(angle) * (box.width / 2 + 70), 60, FRAME.width - 60);
		const y = Math.max(top + 190, heart.y + Math.sin(angle) * (box.height / 2 + 40));
		const size = position % 3 ? random.between(0.8, 1.3) : 2.2;
		return seconds => {
			const lit = Math.sin(cycle(seconds * 0.55 + position * 0.37) * Math.PI) ** 2;
			return [put(streak, x, y, size * 2.4 * lit, lit * 0.7, 0.07), put(star, x, y, size * (0.3 + 0.7 * lit), lit)];
		};
	});
}

/** Glitter between two heights: pinpoints at the product's own distance, and discs nearer and farther. */
function glitter(stage: Stage, count: number, from: number, to: number): Motion {
	const { random, floor } = stage;
	const [orb, point] = [bokeh(gold(stage)), spark(gold(stage))];
	return swarm(count, position => {
		const [x, y] = [cycle(position * 0.618) * (FRAME.width + 160) - 120, random.between(from, to)];
		const size = Math.min(0.6, Math.abs(y - floor) / 800) * random.between(0.3, 1);
		return seconds => {
			const [left, lit] = [x + seconds * (12 + 50 * size), 0.55 + 0.45 * Math.sin(seconds * 4.5 + position)];
			return size < 0.08 ? put(point, left, y, 0.11, lit) : put(orb, left, y, size, (0.8 - size) * lit * 0.8);
		};
	});
}

function radiant(stage: Stage): Motion {
	const { heart, top, floor } = stage;
	const fans = [rays(gold(stage), 0), rays(gold(stage), 1)];
	return together(
		shade(stage),
		seconds =>
			fans.map((fan, position) =>
				put(
					fan,
					heart.x + (seconds - 1.5) * 30,
					heart.y - 40,
					7 + seconds * 0.3,
					0.6 + 0.4 * Math.sin(seconds * 2 + position * Math.PI),
				),
			),
		glitter(stage, 44, top + 100, floor + 200),
		winking(stage),
	);
}

/** A jeweller's spotlight swings across the product, and the table sparkles. */
function spotlit(stage: Stage): Motion {
	const { heart, floor, top } = stage;
	const colour = gold(stage);
	const box = { x: -420, y: -1100, width: 1100, height: 1200 };
	const cone = sprite(['spotlight', colour], box, { resolution: 0.2 }, (pen, random) => {
		const [tone, noise] = [channelsOf(colour), roughNoise(random, 2)];
		field(pen, box, 5, (x, y) => {
			const off = (x + y * 0.42) / (y + 1500);
			const strength = smoothStep(0.27, 0.12, Math.abs(off)) * smoothStep(90, -160, y) * smoothStep(-1100, -700, y);
			return withAlpha(tone, strength * (0.36 - y / 3200 + 0.22 * noise(off * 11, 0)));
		});
	});
	const pool = haze(colour);
	return together(
		shade(stage, 0.62),
		seconds => {
			const x = heart.x + Math.sin(seconds * 0.9 - 1) * 150;
			return [put(cone, x, floor - 40, 1, 1, (floor - top) / 1050), put(pool, x, floor - 20, 6, 0.75, 1.3)];
		},
		glitter(stage, 150, floor - 170, floor + 380),
		winking(stage),
	);
}

export const GLINT: Effect = { close: radiant, wide: spotlit };

function bright({ colours }: Stage): string[] {
	return colours.map(colour => mix(colour, '#ffffff', 0.25));
}

const BEATS_PER_SECOND = 2;
const WAVELENGTH = 1160;

/** A row of level meters that kick on the beat, mirrored in the table. */
function meters(stage: Stage, from: number, to: number, y: number, tallest: number): Motion {
	const [low = '', high = ''] = bright(stage);
	const bar = sprite(['meter', low, high], { x: -24, y: -220, width: 48, height: 440 }, { resolution: 0.7 }, pen => {
		pen.shadowColor = low;
		pen.shadowBlur = 9;
		pen.fillStyle = downwards(pen, [
			[-200, high],
			[-70, low],
			[0, '#ffffff'],
			[70, low],
			[200, high],
		]);
		slab(pen, -9, -200, 18, 400, 9);
	});
	const count = Math.round((to - from) / 36);
	return swarm(count, position => seconds => {
		const kick = Math.exp(-cycle(seconds * BEATS_PER_SECOND) * 3.5);
		const tune = Math.abs(Math.sin(position * 0.55 + seconds * 3.1) * Math.sin(position * 1.37 - seconds * 5.3));
		const level =
			(0.14 + tune * (0.5 + 0.36 * kick)) * (0.45 + 0.55 * Math.sin(((position + 0.5) / count) * Math.PI) ** 0.5);
		return put(bar, lerp(from, to, (position + 0.5) / count), y, 1, 1, (level * tallest) / 200);
	});
}

function waves(stage: Stage, x: number, y: number, reach: number): Motion {
	const rings = bright(stage).map(colour => ring(colour, 0.035));
	return swarm(3, position => seconds => {
		const life = cycle((seconds * BEATS_PER_SECOND + position) / 3);
		return put(nth(rings, position), x, y, lerp(0.3, 1, life * (2 - life)) * reach, lifelong(life, 0.1, 0.3));
	});
}

export const SOUND: Effect = {
	close: stage =>
		together(
			shade(stage),
			waves(stage, stage.heart.x, stage.heart.y, 7),
			meters(stage, 0, FRAME.width, stage.heart.y, 330),
		),
	beside(stage) {
		const { heart, box } = stage;
		return together(
			shade(stage),
			backlight(stage, stage.colours[0], 0.5, 4),
			meters(stage, box.x + box.width + 10, FRAME.width - 20, heart.y, 420),
		);
	},
};

/** A long exposure of lights that circle the product: a comet runs round each of their trails. */
function circling(stage: Stage): Motion {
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
		return { spot, trail, head: flare(colour), speck: spark(colour) };
	});
	const tall = Math.min(1.4, (floor - top) / 760);
	return together(
		shade(stage, 0.62),
		backlight(stage, stage.colours[0], 0.6, 5),
		swarm(4, position => {
			const { spot, trail, head, speck } = nth(orbits, position);
			const [y, start] = [heart.y + (position - 1.5) * Math.max(110 * tall, stage.box.height * 0.26), random.next()];
			const size = position % 3 ? 1.04 : 0.84;
			return seconds => {
				const comet = Array.from({ length: 22 }, (_, step) => {
					const [left, down] = spot(start + seconds * 0.5 - step * 0.008);
					return put(
						step ? speck : head,
						heart.x + left * size,
						y + down * tall,
						step ? 0.5 - step * 0.016 : 1.2,
						1 - step / 24,
					);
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
function weaving(stage: Stage): Motion {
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

export const GLOW: Effect = { close: circling, wide: weaving };
