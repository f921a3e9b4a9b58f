import { clamp } from '../../geometry';
import { FRAME } from '../../render/frame';
import { downwards, field, slab, smoothStep, TURN } from '../paint/brush';
import { blend, ramp } from '../paint/colour';
import { cycle, flipbook, lifelong, put, swarm, together } from './motion';
import { bokeh, haze, shade, spark, sprite } from './sprites';
import { bell, withAlpha } from './studio';
import type { Motion, Stage } from './types';

const FIRE = '#ff9a32';
const EMBER = '#ffc46a';
const FLAME_BOX = { x: -110, y: -380, width: 220, height: 450 };

/** A flame round the origin: blue at its root, dim where the vapour has yet to burn, and white above. */
function flames(blur: number) {
	const tone = ramp(['#e8480a', '#ffb43c', '#fffdf0']);
	const resolution = blur ? 0.15 : 0.6;
	return flipbook(16, phase =>
		sprite(['flame', phase], FLAME_BOX, { resolution, blur }, pen =>
			field(pen, FLAME_BOX, 1 / resolution, (x, y) => {
				const up = clamp((52 - y) / (385 + 22 * Math.sin(phase * TURN * 2)), 0, 1);
				const sway = Math.sin(up * 4.2 - phase * TURN) * 20 * up * up;
				const out = Math.abs(x - sway) / (1e-3 + 118 * up ** 0.48 * (1 - up) ** 0.85);
				const heat =
					smoothStep(1.1, 0.35, out) * smoothStep(0.04, 0.36, up) * smoothStep(1.1, 0.7, up) +
					0.3 * bell(up, 0.15, 0.15);
				const colour = blend(tone(heat), [90, 130, 235], smoothStep(0.13, 0.02, up) * (0.4 + 0.5 * out));
				const alpha = smoothStep(1.14, 0.86, out) * (0.5 + 0.5 * smoothStep(0.05, 0.3, up + out * 0.1));
				return withAlpha(colour, up > 0 && up < 1 ? alpha : 0);
			}),
		),
	);
}

function flicker(seconds: number): number {
	return 0.88 + 0.07 * Math.sin(seconds * 9) + 0.05 * Math.sin(seconds * 23 + 1);
}

/** Other small lights in the room, far out of focus, and embers that float up. */
function candlelight({ random, top, floor }: Stage, count: number): Motion {
	const [orb, ember] = [bokeh(EMBER), spark(FIRE)];
	return together(
		swarm(count, position => {
			const [x, y, size] = [
				cycle(position * 0.618) * FRAME.width,
				random.between(top + 200, floor - 200),
				random.between(0.3, 0.85),
			];
			return seconds =>
				put(orb, x + seconds * 14 * size, y, size, (0.62 - size * 0.5) * flicker(seconds + position) ** 3);
		}),
		swarm(22, position => {
			const [start, x, size] = [random.next(), random.between(0, FRAME.width), random.between(0.05, 0.12)];
			return seconds => {
				const life = cycle(start + seconds * 0.2);
				return put(ember, x + Math.sin(life * 7 + position) * 30, floor - life * 900, size, lifelong(life), size * 1.6);
			};
		}),
	);
}

/** /** Soft flames stand well back on both sides of the product. */
export function candlelit(stage: Stage): Motion {
	const { heart, box, floor } = stage;
	const [flame, warmth] = [flames(13), haze(FIRE)];
	const light = sprite(
		['nightLight'],
		{ x: -150, y: -10, width: 300, height: 330 },
		{ resolution: 0.2, blur: 14 },
		pen => {
			pen.fillStyle = downwards(pen, [
				[40, '#ffe2a4'],
				[130, '#e08a34'],
				[300, '#5a240a00'],
			]);
			slab(pen, -112, 44, 224, 260, 26);
		},
	);
	const reach = Math.min(400, box.width / 2 + 110);
	return together(
		shade(stage),
		seconds => [put(warmth, heart.x, heart.y, 6, 0.75 * flicker(seconds))],
		candlelight(stage, 18),
		swarm(4, position => {
			const [side, far] = [position % 2 ? 1 : -1, position < 2];
			const [x, y, size] = [
				heart.x + side * (reach + (far ? 90 : 0)),
				floor - (far ? 470 : 250) + side * 40,
				far ? 0.42 : 0.66,
			];
			return seconds => [
				put(warmth, x, y - 90 * size, size * 3.6, 0.8 * flicker(seconds + position)),
				put(light, x, y, size, 0.8),
				put(flame(seconds * 1.3 + position * 0.3), x, y, size),
			];
		}),
	);
}
