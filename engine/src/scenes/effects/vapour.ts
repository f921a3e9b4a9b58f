import { lerp } from '../../geometry';
import { nth } from '../../lists';
import { FRAME } from '../../render/frame';
import type { Point } from '../figure';
import { field, oval, roughNoise, smoothStep } from '../paint/brush';
import { channelsOf, fade, mix } from '../paint/colour';
import { cycle, lifelong, put, strips, swarm, together } from './motion';
import { bokeh, shade, sprite } from './sprites';
import { bell, NOTHING, withAlpha } from './studio';
import type { Motion, Stage } from './types';

const PLUME = { x: -200, y: -1100, width: 400, height: 2100 };
const RISE_LIMIT = 1000;

/** Over a photo it is a grey, which shows on white as well as on black. */
function vapourColour({ lighting, photographed }: Stage): string {
	return photographed ? '#c8ccd2' : mix(lighting.light, '#ffffff', 0.75);
}

/** Curls of steam that rise from `foot`, spread and thin out. One long painting slides up through strips that sway. */
export function plume(stage: Stage, foot: Point, width: number, height: number, variant: number): Motion {
	const colour = vapourColour(stage);
	const tone = channelsOf(colour);
	const curls = sprite(['plume', colour, variant % 2], PLUME, { resolution: 0.3 }, (pen, random) => {
		const [swirl, grain] = [roughNoise(random, 2), roughNoise(random, 2)];
		field(pen, PLUME, 3.3, (x, y) => {
			const across = x + swirl(x / 300, y / 380) * 74;
			const along = y + swirl(x / 220 + 31, y / 330) * 130;
			const veil = grain(across / 150, along / 760);
			const folded = veil > 0 ? Math.exp(-veil * 2.6) : Math.exp(veil * 9);
			return withAlpha(tone, (0.24 + 0.7 * folded) * bell(across, 0, 92) * smoothStep(200, 140, Math.abs(x)));
		});
	});
	return seconds => {
		const risen = RISE_LIMIT * Math.tanh((seconds * (130 + variant * 22)) / RISE_LIMIT);
		return strips(foot.y - height, foot.y, 16, y => {
			const up = (foot.y - y) / height;
			const sway = Math.sin(up * 5 - seconds * 1.5 + variant * 2) * 34 * up;
			return put(curls, foot.x + sway, foot.y - risen, (width / 260) * (0.7 + 0.75 * up), lifelong(up, 0.18, 0.4), 1);
		});
	};
}

/** A curl of steam that rises from behind each of the product's shoulders. */
export function steamBehind(stage: Stage): Motion {
	const { heart, box, floor, top } = stage;
	const reach = Math.min(380, box.width / 2 + 70);
	const height = Math.min(1080, floor - top);
	return together(
		...[-reach, reach].map((x, variant) => plume(stage, { x: heart.x + x, y: floor }, 300, height, variant)),
	);
}

/** A cone of fine spray from the origin, blowing to the left. */
function sprayCone(colour: string, variant: number) {
	const box = { x: -1100, y: -420, width: 1100, height: 840 };
	const tone = channelsOf(colour);
	return sprite(['spray', colour, variant], box, { resolution: 0.7 }, (pen, random) => {
		const noise = roughNoise(random, 3);
		field(pen, box, 6, (x, y) => {
			const [out, lean] = [-x / 1100, y / (20 - x)];
			const streaks = lerp(noise(lean * 16, out * 1.5), noise(x / 190, y / 150), out);
			return Math.abs(lean) > 0.4
				? NOTHING
				: withAlpha(tone, bell(lean, 0, 0.19) * smoothStep(1, 0.2, out) * (0.6 + 0.34 * streaks));
		});
		for (let speck = 0; speck < 2600; speck++) {
			const [out, lean] = [random.next() ** 0.7, (random.next() + random.next() - 1) * 0.37];
			const size = 0.55 + random.next() ** 9 * 1.5;
			pen.fillStyle = fade('#ffffff', random.between(0.3, 0.9) * smoothStep(1, 0.7, out));
			oval(pen, -out * 1090, lean * out * 1090, size * (5 - 4 * out), size, -lean);
		}
	});
}

export function misting(stage: Stage): Motion {
	const { random, box, top } = stage;
	const colour = vapourColour(stage);
	const nozzle = { x: FRAME.width + 90, y: Math.max(top + 300, box.y + box.height * 0.2) };
	const [cones, blur] = [[0, 1].map(variant => sprayCone(colour, variant)), bokeh(colour)];
	return together(
		shade(stage),
		swarm(3, position => seconds => {
			const life = cycle(seconds * 0.42 + position / 3);
			const size = 0.6 + 1.1 * life * (2 - life);
			return put(nth(cones, position), nozzle.x, nozzle.y + life * life * 50, size, lifelong(life, 0.15, 0.45));
		}),
		swarm(14, () => {
			const [start, x, size] = [random.next(), random.between(0, FRAME.width + 200), 0.05 + 0.3 * random.next() ** 3];
			return seconds => {
				const life = cycle(start + seconds * 0.16);
				return put(blur, x - life * 240, nozzle.y - 200 + life * 900, size, lifelong(life) * (0.85 - size * 1.8));
			};
		}),
	);
}
