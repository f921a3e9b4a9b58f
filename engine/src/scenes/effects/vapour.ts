import { clamp, lerp } from '../../geometry';
import { nth } from '../../lists';
import { type Draw, FRAME } from '../../render/frame';
import type { Point } from '../figure';
import { at, field, glow, oval, roughNoise, smoothStep } from '../paint/brush';
import { channelsOf, fade, mix } from '../paint/colour';
import { between, cycle, lifelong, put, slowMotion, strips, swarm, together } from './motion';
import { bokeh, powder, dimming, footShadow, ring, shade, soapBubble, spark, sprite } from './sprites';
import { bell, NOTHING, withAlpha } from './studio';
import type { Effect, Motion, Stage } from './types';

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

/** Steam that rises on both sides of the product, from behind it. */
export function steamRound(stage: Stage): Motion {
	const { heart, box, floor, top } = stage;
	const reach = Math.min(400, box.width / 2 + 30);
	const plumes = [-reach, reach, 0].map((side, variant) => {
		return plume(stage, { x: heart.x + side, y: floor }, 460, Math.min(1080, floor - top + 100), variant);
	});
	return together(shade(stage), ...plumes);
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

/** Fog that hangs round the product, with fine drops falling through the light. */
function hanging(stage: Stage): Motion {
	const { heart, top, random } = stage;
	const colour = vapourColour(stage);
	const [cloud, speck] = [powder(colour, colour, 0), spark(colour)];
	return together(
		shade(stage),
		seconds => [put(cloud, heart.x, heart.y + seconds * 16, 5 + 2.4 * slowMotion(seconds), 0.4)],
		swarm(260, () => {
			const [start, side, size] = [random.next(), random.between(-1, 1), 0.04 + 0.1 * random.next() ** 4];
			return seconds => {
				const life = cycle(start + seconds * (0.1 + size));
				return put(speck, heart.x + side * (380 + life * 240), top + life * 1200, size, lifelong(life));
			};
		}),
	);
}

export const MIST: Effect = { close: hanging, beside: misting };

/** A thud at `from`: chalk bursts out `tall` times as high as it is wide, and shocks follow each other, as flat as `flat`. */
function thud(stage: Stage, from: Point, tall: number, flat: number): Motion {
	const { random, lighting, box } = stage;
	const colour = vapourColour(stage);
	const [far, near] = [powder(colour, lighting.dark, 0), powder(colour, lighting.dark, 1)];
	const [shock, grit] = [ring(colour, 0.05), spark(colour)];
	const reach = clamp(box.width / 200 + 4.4, 6, 8);
	return together(
		shade(stage),
		seconds => {
			const [flown, life] = [0.25 + 0.8 * slowMotion(seconds), cycle(seconds / 1.1)];
			const size = 2 + 6 * (1 - (1 - life) ** 3);
			// On a table, the lower half of the cloud is pressed flat along it.
			const cloud = (picture: Draw, wide: number, opacity: number) => [
				between(put(picture, from.x, from.y, wide, opacity, wide * tall), 0, from.y),
				between(put(picture, from.x, from.y, wide, opacity, wide * flat), from.y, FRAME.height),
			];
			return [
				...cloud(far, reach * flown * 1.15, 0.5),
				...cloud(near, reach * flown ** 1.6 * 0.9, 0.85),
				put(shock, from.x, from.y, size, (1 - life) ** 2, size * flat),
			];
		},
		swarm(120, position => {
			const [out, size] = [random.between(50, 115) * reach, 0.04 + 0.12 * random.next() ** 3];
			const [across, down] = [Math.cos(position * 2.4), Math.sin(position * 2.4)];
			return seconds => {
				const flown = slowMotion(seconds) * out;
				return put(
					grit,
					from.x + across * flown,
					from.y + (flat < 1 ? -Math.abs(down) : down) * flown + seconds * seconds * 7,
					size,
				);
			};
		}),
	);
}

export const IMPACT: Effect = {
	close: stage => thud(stage, stage.heart, 1, 1),
	wide: stage => thud(stage, { x: stage.heart.x, y: stage.floor - 40 }, 0.95, 0.2),
};

/** A heap of suds on the origin: soft lumps, covered in cells that are larger toward its edge. */
function suds({ lighting }: Stage, variant: number) {
	const shadow = mix(lighting.mid, '#dde4ee', 0.8);
	const box = { x: -340, y: -470, width: 680, height: 540 };
	return sprite(['suds', shadow, variant], box, { resolution: 0.8 }, (pen, random) => {
		const lumps = Array.from({ length: 60 }, (_, lump) => {
			const x = (cycle(lump * 0.618) * 2 - 1) * 250;
			const up = lump % 3 ? random.next() * 290 * bell(x, 20, 210) : 0;
			return { x, y: -up - 24, size: random.between(48, 76) * (1 - Math.abs(x) / 700) };
		});
		for (const { x, y, size } of lumps.sort((a, b) => a.y - b.y)) {
			at(pen, x, y, () => {
				glow(pen, size * 0.1, size * 0.15, size * 1.35, shadow, 1);
				glow(pen, 0, 0, size * 1.3, shadow, 1);
				glow(pen, -size * 0.2, -size * 0.3, size * 1.15, '#ffffff', 1);
			});
			for (let cell = 0; cell < 34; cell++) {
				const [angle, out, radius] = [
					random.between(0, 7),
					size * random.next() ** 0.4 * 0.95,
					1.6 + random.next() ** 12 * 17,
				];
				const [left, up] = [x + Math.cos(angle) * out, y + Math.sin(angle) * out];
				pen.fillStyle = fade(shadow, 0.5);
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
	const [small, large, shadow] = [soapBubble(56), soapBubble(200), footShadow(stage, 230)];
	return together(
		dimming(stage),
		swarm(heaps.length, position => {
			const heap = suds(stage, position);
			return seconds => {
				const swell = slowMotion(seconds * 0.6);
				const x = nth(heaps, position);
				return [
					...shadow.map(part => put(part, x, floor - 36, 1, 0.45)),
					put(heap, x, floor - 40, 0.95 + 0.15 * swell, 1, 0.8 + 0.45 * swell),
				];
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
	close: stage => lathering(stage, [stage.box.x - 10, stage.box.x + stage.box.width + 10]),
	beside: stage => lathering(stage, [stage.heart.x - 30]),
};
