import { lerp } from '../../geometry';
import { nth } from '../../lists';
import { FRAME } from '../../render/frame';
import type { Point } from '../figure';
import { at, field, glow, oval, roughNoise, smoothStep } from '../paint/brush';
import { channelsOf, fade, mix } from '../paint/colour';
import { cycle, lifelong, put, slowMotion, strips, swarm, together } from './motion';
import { bokeh, puff, ring, shade, soapBubble, spark, sprite } from './sprites';
import { bell, NOTHING, withAlpha } from './studio';
import type { Effect, Motion, Stage } from './types';

const PLUME = { x: -200, y: -1100, width: 400, height: 2100 };
const RISE_LIMIT = 1000;

export function vapourColour({ lighting }: Stage): string {
	return mix(lighting.light, '#ffffff', 0.75);
}

/** Curls of steam that rise from `foot`, spread and thin out. One long painting slides up through strips that sway. */
export function plume(stage: Stage, foot: Point, width: number, height: number, variant: number): Motion {
	const colour = vapourColour(stage);
	const tone = channelsOf(colour);
	const curls = sprite(['plume', colour, variant % 2], PLUME, { resolution: 0.4 }, (pen, random) => {
		const [swirl, grain] = [roughNoise(random, 2), roughNoise(random, 2)];
		field(pen, PLUME, 2.5, (x, y) => {
			const across = x + swirl(x / 210, y / 250) * 78;
			const along = y + swirl(x / 170 + 31, y / 230) * 110;
			const veil = grain(across / 120, along / 520);
			const folded = veil > 0 ? Math.exp(-veil * 4.5) : Math.exp(veil * 22);
			return withAlpha(tone, (0.14 + 0.72 * folded) * bell(across, 0, 92) * smoothStep(200, 140, Math.abs(x)));
		});
	});
	return seconds => {
		const risen = RISE_LIMIT * Math.tanh((seconds * (130 + variant * 22)) / RISE_LIMIT);
		return strips(foot.y - height, foot.y, 8, y => {
			const up = (foot.y - y) / height;
			const sway = Math.sin(up * 5 - seconds * 1.5 + variant * 2) * 34 * up;
			return put(curls, foot.x + sway, foot.y - risen, (width / 260) * (0.7 + 0.75 * up), lifelong(up, 0.1, 0.4), 1);
		});
	};
}

/** Steam that rises on both sides of the product, from behind it. */
export function steamRound(stage: Stage): Motion {
	const { heart, box, floor, top } = stage;
	const reach = Math.min(400, box.width / 2 + 50);
	const sides = Math.abs(heart.x - box.x - box.width / 2) < 1 ? [-reach, reach, 0] : [-70, 70];
	const plumes = sides.map((side, variant) => {
		const y = side ? floor - 30 : box.y + 200;
		return plume(stage, { x: heart.x + side, y }, 400, Math.min(1080, y - top + 100), variant);
	});
	return together(shade(stage), ...plumes);
}

/** A cone of fine spray from the origin, blowing to the left. */
function sprayCone(colour: string, variant: number) {
	const box = { x: -1100, y: -420, width: 1100, height: 840 };
	const tone = channelsOf(colour);
	return sprite(['spray', colour, variant], box, { resolution: 0.55 }, (pen, random) => {
		const noise = roughNoise(random, 3);
		field(pen, box, 6, (x, y) => {
			const [out, lean] = [-x / 1100, y / (20 - x)];
			const streaks = lerp(noise(lean * 16, out * 1.5), noise(x / 190, y / 150), out);
			return Math.abs(lean) > 0.4
				? NOTHING
				: withAlpha(tone, bell(lean, 0, 0.17) * smoothStep(1, 0.1, out) * (0.5 + 0.34 * streaks));
		});
		for (let speck = 0; speck < 1700; speck++) {
			const [out, lean] = [random.next() ** 0.7, (random.next() + random.next() - 1) * 0.37];
			const size = 0.9 + random.next() ** 5 * 2.4;
			pen.fillStyle = fade('#ffffff', random.between(0.4, 1) * smoothStep(1, 0.7, out));
			oval(pen, -out * 1090, lean * out * 1090, size * (4 - 3 * out), size, -lean);
		}
	});
}

function misting(stage: Stage): Motion {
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
		swarm(36, () => {
			const [start, x, size] = [random.next(), random.between(0, FRAME.width + 200), 0.05 + 0.3 * random.next() ** 3];
			return seconds => {
				const life = cycle(start + seconds * 0.16);
				return put(blur, x - life * 240, nozzle.y - 200 + life * 900, size, lifelong(life) * (0.85 - size * 1.8));
			};
		}),
	);
}

export const MIST: Effect = { around: misting };

/** A thud: a shock runs out through the air and along the floor, and chalk billows after it. */
function thud(stage: Stage, wide: number): Motion {
	const { heart, floor, top, random, lighting } = stage;
	const colour = vapourColour(stage);
	const billows = [0, 1, 2].map(variant => puff(colour, lighting.dark, variant));
	const [shock, grit] = [ring(colour, 0.07), spark(colour)];
	const burst = (lean: number, flown: number) => ({
		x: heart.x + Math.sin(lean) * flown * 620 * wide,
		y: floor - 50 - Math.cos(lean) * flown * (floor - top) * 0.85,
	});
	return together(
		shade(stage),
		swarm(11, position => {
			const [lean, reach] = [(position / 10 - 0.5) * 3, random.between(0.5, 0.85)];
			return seconds => {
				const flown = slowMotion(seconds);
				const { x, y } = burst(lean, flown * reach);
				return put(nth(billows, position), x, y, (0.8 + 2.1 * flown) * Math.sqrt(wide), 1 - 0.35 * flown);
			};
		}),
		swarm(110, () => {
			const [lean, reach, size] = [
				random.between(-1.55, 1.55),
				random.between(0.4, 1.3),
				0.04 + 0.12 * random.next() ** 3,
			];
			return seconds => {
				const { x, y } = burst(lean, slowMotion(seconds) * reach);
				return put(grit, x, y + seconds * seconds * 7, size);
			};
		}),
		seconds => {
			const life = cycle(seconds / 1.1);
			const size = 1 + 7 * wide * (1 - (1 - life) ** 3);
			return [
				put(shock, heart.x, heart.y, size, (1 - life) ** 1.5),
				put(shock, heart.x, floor - 20, size * 1.2, 1 - life, size * 0.2),
			];
		},
	);
}

export const IMPACT: Effect = { around: stage => thud(stage, 1), beside: stage => thud(stage, 0.6) };

/** A heap of suds on the origin: soft lumps, covered in cells that are larger toward its edge. */
function suds({ lighting }: Stage, variant: number) {
	const shadow = mix(lighting.mid, '#c4cede', 0.72);
	const box = { x: -340, y: -470, width: 680, height: 540 };
	return sprite(['suds', shadow, variant], box, { resolution: 0.8 }, (pen, random) => {
		const lumps = Array.from({ length: 46 }, () => {
			const x = random.between(-240, 240);
			return { x, y: -random.next() * 350 * bell(x, 0, 170) - 20, size: random.between(36, 72) };
		});
		for (const { x, y, size } of lumps.sort((a, b) => a.y - b.y)) {
			at(pen, x, y, () => {
				glow(pen, size * 0.1, size * 0.15, size * 1.35, shadow, 1);
				glow(pen, 0, 0, size * 1.3, shadow, 1);
				glow(pen, -size * 0.2, -size * 0.3, size * 1.15, '#ffffff', 1);
			});
			for (let cell = 0; cell < 46; cell++) {
				const [angle, out, radius] = [
					random.between(0, 7),
					size * random.next() ** 0.4 * 0.95,
					2 + random.next() ** 6 * 15,
				];
				const [left, up] = [x + Math.cos(angle) * out, y + Math.sin(angle) * out];
				pen.fillStyle = fade(shadow, 0.45);
				pen.strokeStyle = fade('#ffffff', 0.8);
				pen.lineWidth = 1.2;
				oval(pen, left, up, radius);
				pen.stroke();
				pen.fillStyle = '#ffffff';
				oval(pen, left - radius * 0.35, up - radius * 0.4, radius * 0.26);
			}
		}
	});
}

function lathering(stage: Stage, heaps: number[]): Motion {
	const { floor, top, random, heart } = stage;
	const [small, large] = [soapBubble(56), soapBubble(200)];
	return together(
		shade(stage, 0.7),
		swarm(heaps.length, position => {
			const heap = suds(stage, position);
			return seconds => {
				const swell = slowMotion(seconds * 0.6);
				return put(heap, nth(heaps, position), floor - 40, 0.95 + 0.15 * swell, 1, 0.8 + 0.45 * swell);
			};
		}),
		swarm(26, position => {
			const [start, x] = [random.next(), heart.x + random.between(-540, 540)];
			const size = position % 3 ? random.between(0.16, 0.42) : random.between(0.6, 1.15);
			return seconds => {
				const life = cycle(start + seconds * 0.09);
				const wobble = Math.sin(seconds * 2.4 + position);
				const y = lerp(floor, top + size * 100, life);
				return put(
					size > 0.5 ? large : small,
					x + wobble * 22,
					y,
					size,
					lifelong(life, 0.08, 0.9),
					size * (1 + wobble * 0.035),
				);
			};
		}),
	);
}

export const LATHER: Effect = {
	around: stage => lathering(stage, [stage.box.x - 10, stage.box.x + stage.box.width + 10]),
	beside: stage => lathering(stage, [stage.heart.x - 30]),
};
