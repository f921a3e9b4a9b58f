// What plays behind a product that has the frame to itself. All of it repeats, so it may run through the ad's loop.
import { lerp } from '../../geometry';
import { nth } from '../../lists';
import { FRAME } from '../../render/frame';
import { at, glow, line, strokeAsFill, TURN } from '../paint/brush';
import { mix } from '../paint/colour';
import { rays } from './lights';
import { cycle, flipbook, lifelong, put, swarm, together } from './motion';
import { bokeh, bubble, flare, haze, ring, spark, sprite, square } from './sprites';
import type { Manner, Motion, Stage } from './types';

function motes({ random, top, floor, lighting }: Stage, count: number, largest: number): Motion {
	const orb = bokeh(mix(lighting.light, '#ffffff', 0.4));
	return swarm(count, position => {
		const [start, x, nearness] = [random.next(), cycle(position * 0.618) * FRAME.width, random.next() ** 3];
		return seconds => {
			const life = cycle(start + seconds * 0.12);
			const y = lerp(floor, top + 200, cycle(start * 7)) - life * 170;
			return put(
				orb,
				x + life * 150 * (0.3 + nearness),
				y,
				0.04 + nearness * largest,
				lifelong(life, 0.3) * (0.8 - 0.6 * nearness),
			);
		};
	});
}

/** A point on a tilted orbit round the product. */
function orbit({ heart, box }: Stage, turns: number, tilt: number) {
	const [across, along] = [Math.cos(turns * TURN), Math.sin(turns * TURN)];
	const reach = Math.min(500, box.width / 2 + 130);
	return [heart.x + across * reach, heart.y + along * box.height * 0.42 + across * reach * tilt] as const;
}

function sunbeams(stage: Stage): Motion {
	const { heart, lighting } = stage;
	const colour = mix(lighting.light, '#ffffff', 0.5);
	const beams = sprite(['beams', colour], square(100), { resolution: 0.8 }, pen => {
		for (const [x, width] of [
			[-22, 0.13],
			[6, 0.07],
			[28, 0.1],
		] as const) {
			at(pen, x, 0, () => glow(pen, 0, 0, 100, colour, 0.5, width), { angle: -1.1 });
		}
	});
	return together(
		seconds => [put(beams, heart.x + Math.sin(seconds * 0.9 - 1) * 260, heart.y - 60, 7)],
		motes(stage, 22, 0.16),
	);
}

function lensLight(stage: Stage): Motion {
	const { heart, box, lighting } = stage;
	const colour = mix(lighting.light, '#ffffff', 0.3);
	const [fan, streak] = [rays(colour, 0), haze(colour)];
	return together(
		seconds => {
			const [x, y] = [heart.x + Math.sin(seconds * 0.8 - 0.9) * box.width * 0.55, box.y + box.height * 0.22];
			return [put(fan, x, y, 4.6, 0.6), put(streak, x, y, 9, 0.9, 0.14)];
		},
		motes(stage, 12, 0.6),
	);
}

function hairlines({ heart, box, lighting, pale }: Stage): Motion {
	const circle = ring(pale ? lighting.dark : lighting.light, 0.002);
	const reach = Math.max(box.width, box.height) / 200;
	return swarm(2, position => seconds => {
		const life = cycle(seconds * 0.22 + position / 2);
		return put(circle, heart.x, heart.y, Math.min(4.6, reach) * (0.8 + 0.5 * life), lifelong(life, 0.3, 0.5) * 0.7);
	});
}

/** Hoops and dots, inked like the sticker that they circle. */
function hoops(stage: Stage): Motion {
	const shapes = ['#fffaf0', '#ffe14d', stage.colours[1]].map((colour, position) =>
		sprite(['hoop', colour, position], square(100), { resolution: 0.4 }, pen => {
			for (const [style, width] of [
				['#0b0b0e', 62],
				[colour, 34],
			] as const) {
				pen.fillStyle = style;
				pen.beginPath();
				pen.arc(0, 0, 66, position * 2, position * 2 + (position ? Math.PI : TURN));
				strokeAsFill(pen, width);
			}
		}),
	);
	return swarm(9, position => seconds => {
		const turns = seconds * 0.2 + position / 9;
		return put(nth(shapes, position), ...orbit(stage, turns, -0.2), 0.34 + 0.08 * Math.sin(turns * TURN));
	});
}

function speedLines({ random, box, lighting, pale }: Stage): Motion {
	const streak = haze(pale ? lighting.dark : '#ffffff');
	return swarm(16, position => {
		const [start, speed, thick] = [random.next(), random.between(0.9, 1.7), random.between(0.04, 0.1)];
		const y = box.y + box.height * cycle(position * 0.618);
		return seconds => put(streak, lerp(1500, -420, cycle(start + seconds * speed)), y, 3.4, 0.85, thick);
	});
}

function comets(stage: Stage): Motion {
	return swarm(2, position => {
		const colour = mix(nth(stage.colours, position), '#ffffff', 0.3);
		const [head, speck] = [flare(colour), spark(colour)];
		return seconds =>
			Array.from({ length: 40 }, (_, step) => {
				const spot = orbit(stage, seconds * 0.36 + position / 2 - step * 0.004, position ? 0.35 : -0.35);
				return put(step ? speck : head, ...spot, step ? 0.3 - step * 0.005 : 0.8, 1 - step / 42);
			}).reverse();
	});
}

/** Marks of emphasis at two corners, redrawn a few times a second as in stop motion. */
function scribbles({ box, lighting, pale }: Stage): Motion {
	const ink = pale ? lighting.dark : '#fffaf0';
	const marks = [-0.6, 2.5].map(facing =>
		flipbook(3, share =>
			sprite(['scribble', ink, facing, share], square(130), { resolution: 0.8 }, (pen, random) => {
				pen.fillStyle = ink;
				for (const turn of [-0.55, 0, 0.55]) {
					const dash = () =>
						line(pen, 9, [
							[random.between(44, 54), 0],
							[80, random.between(-3, 3)],
							[random.between(100, 120), 0],
						]);
					at(pen, 0, 0, dash, { angle: facing + turn + random.between(-0.07, 0.07) });
				}
			}),
		),
	);
	return seconds => [
		put(nth(marks, 0)(seconds * 2), Math.min(940, box.x + box.width - 30), box.y + 110),
		put(nth(marks, 1)(seconds * 2), Math.max(140, box.x + 40), box.y + box.height - 10),
	];
}

function risingBubbles({ random, heart, box, top, lighting }: Stage): Motion {
	const bead = bubble('#ffffff', lighting.mid, 64);
	return swarm(18, position => {
		const [start, size] = [random.next(), 0.08 + 0.3 * random.next() ** 2];
		const x = heart.x + (position % 2 ? 1 : -1) * (box.width / 2 + random.between(-20, 130));
		return seconds => {
			const life = cycle(start + seconds * (0.12 + size * 0.3));
			return put(bead, x + Math.sin(life * 12 + position) * 14, lerp(1800, top, life), size, lifelong(life, 0.1, 0.9));
		};
	});
}

export const AURAS: Record<Manner, (stage: Stage) => Motion> = {
	sunlit: sunbeams,
	cinema: lensLight,
	magazine: hairlines,
	pop: hoops,
	sport: speedLines,
	neon: comets,
	scrapbook: scribbles,
	water: risingBubbles,
};
