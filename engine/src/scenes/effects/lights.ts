import { easeExpOut } from 'd3-ease';
import { lerp } from '../../geometry';
import { nth } from '../../lists';
import { FRAME } from '../../render/frame';
import { at, downwards, glow, line, slab, smoothStep, TURN } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { between, cycle, flipbook, lifelong, put, swarm, together } from './motion';
import { backlight, bokeh, flare, haze, ring, shade, spark, sprite, square } from './sprites';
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

function glinting(stage: Stage): Motion {
	const { heart, box, top, floor, random, lighting } = stage;
	const colour = mix(lighting.light, '#fff0d0', 0.6);
	const [star, orb, streak] = [flare(colour), bokeh(colour), haze(colour)];
	const fans = [rays(colour, 0), rays(colour, 1)];
	return together(
		shade(stage),
		seconds =>
			fans.map((fan, position) =>
				put(
					fan,
					heart.x + (seconds - 1.5) * 30,
					heart.y - 80,
					8 + seconds * 0.4,
					0.5 + 0.4 * Math.sin(seconds * 2 + position * Math.PI),
				),
			),
		swarm(30, position => {
			const [x, y, size] = [
				cycle(position * 0.618) * FRAME.width,
				random.between(top + 100, floor + 200),
				0.08 + 0.55 * random.next() ** 3,
			];
			return seconds =>
				put(
					orb,
					x + seconds * 50 * size,
					y - seconds * 16,
					size,
					(0.75 - size) * (0.6 + 0.4 * Math.sin(seconds * 4 + position)),
				);
		}),
		swarm(9, position => {
			const angle = position * 2.4;
			const x = heart.x + Math.cos(angle) * Math.min(box.width / 2 + 70, FRAME.width - heart.x - 70);
			const y = Math.max(top + 190, heart.y + Math.sin(angle) * (box.height / 2 + 20));
			const size = position % 3 ? random.between(0.8, 1.3) : 2.3;
			return seconds => {
				const lit = Math.sin(cycle(seconds * 0.55 + position * 0.37) * Math.PI) ** 2;
				return [put(streak, x, y, size * 2.4 * lit, lit * 0.7, 0.07), put(star, x, y, size * (0.3 + 0.7 * lit), lit)];
			};
		}),
	);
}

export const GLINT: Effect = { around: glinting };

function bright({ colours }: Stage): string[] {
	return colours.map(colour => mix(colour, '#ffffff', 0.25));
}

const BEATS_PER_SECOND = 2;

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
	around: stage =>
		together(
			shade(stage, 1.2),
			waves(stage, stage.heart.x, stage.heart.y, 7),
			meters(stage, 0, FRAME.width, stage.heart.y, 330),
		),
	beside(stage) {
		const { heart, box } = stage;
		return together(
			shade(stage, 1.2),
			backlight(stage, stage.colours[0], 0.5, 4),
			meters(stage, box.x + box.width + 10, FRAME.width - 20, heart.y, 420),
		);
	},
};

/** A long exposure of lights that circle the product: each orbit is a loop of pictures of a comet's tail. */
function trailing(stage: Stage, wide: number): Motion {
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
		shade(stage, 1.4),
		backlight(stage, stage.colours[0], 0.6, 6 * wide),
		swarm(4, position => {
			const { spot, trail, head, speck } = nth(orbits, position);
			const [y, start] = [heart.y + (position - 1.5) * 110 * tall, random.next()];
			const size = wide * (position % 3 ? 1.04 : 0.84);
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

export const GLOW: Effect = { around: stage => trailing(stage, 1), beside: stage => trailing(stage, 0.55) };

const CLICK_SECONDS = 0.8;

/** Clicks of light at each of some points in turn: a flash, a ring, and ticks that fly out from it. */
function clicking(stage: Stage, points: [x: number, y: number, size: number][]): Motion {
	const colour = mix(stage.lighting.light, '#ffffff', 0.4);
	const [wave, star, bloom] = [ring(colour, 0.03), flare(colour), haze(colour)];
	const ticks = flipbook(2, share =>
		sprite(['ticks', colour, share], square(100), { resolution: 2.4 }, (pen, random) => {
			for (let tick = 0; tick < 14; tick++) {
				const length = random.between(10, 24);
				at(
					pen,
					0,
					0,
					() => {
						glow(pen, 98 - length, 0, length, colour, 0.9, 0.16);
						glow(pen, 98 - length, 0, length, '#ffffff', 1, 0.07);
					},
					{ angle: ((tick + share) / 14) * TURN },
				);
			}
		}),
	);
	return together(
		shade(stage, 1.1),
		swarm(points.length, position => seconds => {
			const [x, y, size] = nth(points, position);
			const life = cycle(seconds / (CLICK_SECONDS * 1.5) - position / points.length);
			const [out, left] = [easeExpOut(life) * 0.85 + life * 0.15, smoothStep(1, 0.35, life)];
			return [
				put(bloom, x, y, size * 1.1, 0.6 * (1 - life) ** 2),
				put(wave, x, y, size * out * 0.7, left),
				put(wave, x, y, size * out * 0.42, left * 0.7),
				put(ticks(position / 2), x, y, size * (0.3 + 0.85 * out), left),
				put(star, x, y, size * (0.9 - 0.5 * life), left),
			];
		}),
		seconds => [
			between(
				put(bloom, stage.heart.x, stage.floor, 5, 0.4 * (1 - cycle(seconds / CLICK_SECONDS)), 0.8),
				stage.top,
				FRAME.height,
			),
		],
	);
}

export const SNAP: Effect = {
	around(stage) {
		const { box, top, heart } = stage;
		const [left, right] = [Math.max(110, box.x - 30), Math.min(FRAME.width - 110, box.x + box.width + 30)];
		return clicking(stage, [
			[heart.x, heart.y, 7],
			[right, Math.max(top + 260, box.y + 60), 2.3],
			[left, heart.y + box.height * 0.2, 2],
		]);
	},
	beside: stage =>
		clicking(stage, [
			[stage.heart.x - 20, stage.heart.y, 3.2],
			[stage.heart.x + 110, stage.heart.y - 270, 1.5],
		]),
};
