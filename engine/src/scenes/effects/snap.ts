import { easeExpOut } from 'd3-ease';
import { clamp } from '../../geometry';
import { FRAME } from '../../render/frame';
import type { Point } from '../figure';
import { at, glow, smoothStep, TURN } from '../paint/brush';
import { mix } from '../paint/colour';
import { cycle, put, swarm, together } from './motion';
import { flare, haze, ring, shade, spark, sprite, square } from './sprites';
import type { Effect, Motion, Stage } from './types';

const CLICK_SECONDS = 1.2;

/** How far a click has spread and how much of it is left, for one that is `late` by a share of the time between two. */
function clickAt(seconds: number, late: number) {
	const life = cycle(seconds / CLICK_SECONDS - late);
	return { life, out: easeExpOut(life) * 0.8 + life * 0.2, left: smoothStep(1, 0.45, life) };
}

function lightOf({ lighting }: Stage): string {
	return mix(lighting.light, '#ffffff', 0.3);
}

/** A flash, a ring, and needles of light that fly out from a point. */
function click(stage: Stage, { x, y }: Point, size: number, late: number): Motion {
	const colour = lightOf(stage);
	const [wave, star, bloom, speck] = [ring(colour, 0.05), flare(colour), haze(colour), spark(colour)];
	const needles = sprite(['needles', colour], square(100), { resolution: 2.6 }, (pen, random) => {
		for (let needle = 0; needle < 44; needle++) {
			const long = needle % 4 === 0;
			const [length, tip] = long ? [random.between(20, 28), 99] : [random.between(5, 14), random.between(62, 92)];
			const streak = () => {
				glow(pen, tip - length, 0, length, colour, 0.7, (long ? 3.2 : 1.5) / length);
				glow(pen, tip - length, 0, length, '#ffffff', 1, (long ? 1.3 : 0.7) / length);
			};
			at(pen, 0, 0, streak, { angle: ((needle + random.between(-0.4, 0.4)) / 44) * TURN });
		}
	});
	return together(
		seconds => {
			const { life, out, left } = clickAt(seconds, late);
			return [
				put(wave, x, y, size * out * 0.72, left),
				put(needles, x, y, size * (0.35 + 0.75 * out), left),
				put(bloom, x, y, size * (1.2 + out), left * 0.8, 0.1),
				put(star, x, y, Math.min(2.4, size) * (1 - 0.5 * life), left),
			];
		},
		swarm(Math.round(size * 7), position => {
			const reach = stage.random.between(60, 125) * size;
			return seconds => {
				const { life, out, left } = clickAt(seconds, late);
				const [across, down] = [Math.cos(position * 2.4) * reach * out, Math.sin(position * 2.4) * reach * out];
				return put(speck, x + across, y + down + life * life * 30, 0.08, left);
			};
		}),
	);
}

/** Clicks at the product's shoulders, each of which sends a ring out over the table. */
function clicking(stage: Stage): Motion {
	const { box, top, heart, floor } = stage;
	const wave = ring(lightOf(stage), 0.05);
	const spot = (side: number, down: number) => ({
		x: clamp(heart.x + side * (box.width / 2 + 30), 130, FRAME.width - 130),
		y: Math.max(top + 300, box.y + box.height * down),
	});
	return together(
		shade(stage, 0.62),
		swarm(3, position => seconds => {
			const life = cycle(seconds / CLICK_SECONDS / 2 - position / 3);
			const size = box.width / 200 + 4.6 * life * (2 - life);
			return put(wave, heart.x, floor - 14, size, 1 - life, size * 0.17);
		}),
		click(stage, spot(1, 0.05), 2.7, 0),
		click(stage, spot(-1, 0.45), 1.9, 0.5),
	);
}

export const SNAP: Effect = {
	close: stage => together(shade(stage, 0.62), click(stage, stage.heart, 6.2, 0), click(stage, stage.heart, 4.6, 0.5)),
	wide: clicking,
};
