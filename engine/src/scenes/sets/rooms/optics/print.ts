import { clamp } from '../../../../geometry';
import { smoothStep } from '../../../paint/brush';
import type { Exposure } from './exposure';
import { defocused } from './filters';
import { type Lens, pixelAt, type Plate, plateOver, projected } from './lens';
import { brightness } from './tint';
import type { Spark } from './types';

const WHITE_POINT = 6;
const TONE_STEPS = 800;
/** Film's response: a toe that deepens the shadows, and a shoulder that rolls highlights off to white. */
const TONES = Uint8ClampedArray.from({ length: WHITE_POINT * TONE_STEPS + 1 }, (_, step) => {
	const light = (step / TONE_STEPS) ** 1.35;
	return 255 * ((1.04 * light) / (light + 0.4)) ** (1 / 2.2);
});
const BLOOM_STEP = 30;

function tone(light: number): number {
	return TONES[Math.min(TONES.length - 1, (light * TONE_STEPS) | 0)] ?? 0;
}

/** Adds a disc of light for each spark that nothing hides, below `top`. `radius` is in frame pixels. */
export function addBokeh(
	light: Float32Array,
	exposure: Exposure,
	lens: Lens,
	sparks: Spark[],
	radius: number,
	top: number,
): void {
	const { box, width, height, step } = exposure;
	for (const { place, colour } of sparks) {
		const { x, y, distance } = projected(lens, place);
		const [column, row] = [((x - box.x) / box.width) * width, ((y - box.y) / box.height) * height];
		const size = (radius / step) * clamp(distance / 4.5, 0.8, 1.6);
		if (y < top + radius || (exposure.distance[pixelAt(exposure, x, y)] ?? 0) < distance - 0.25) {
			continue;
		}
		for (let down = Math.max(0, Math.floor(row - size)); down < Math.min(height, row + size + 1); down++) {
			for (let along = Math.max(0, Math.floor(column - size)); along < Math.min(width, column + size + 1); along++) {
				const out = Math.hypot(along - column, down - row);
				const share = smoothStep(size + 0.8, size - 0.8, out) * (0.8 + (0.2 * out) / size);
				colour.forEach((part, channel) => {
					const offset = (down * width + along) * 3 + channel;
					light[offset] = (light[offset] ?? 0) + part * share;
				});
			}
		}
	}
}

/** Lets windows and lamps spill over what is round them. `strengthAt` is asked for each height in the frame. */
export function addBloom(light: Float32Array, { box, width, height }: Plate, strengthAt: (y: number) => number): void {
	const coarse = plateOver(box, BLOOM_STEP);
	const excess = new Float32Array(coarse.width * coarse.height * 3);
	const share = (coarse.width * coarse.height) / (width * height);
	for (let row = 0, from = 0; row < height; row++) {
		const start = Math.floor((row * coarse.height) / height) * coarse.width;
		for (let column = 0; column < width; column++, from += 3) {
			const level = brightness(light[from] ?? 0, light[from + 1] ?? 0, light[from + 2] ?? 0);
			const to = (start + Math.floor((column * coarse.width) / width)) * 3;
			for (let channel = 0; channel < 3 && level > 0.8; channel++) {
				excess[to + channel] = (excess[to + channel] ?? 0) + (light[from + channel] ?? 0) * (1 - 0.8 / level) * share;
			}
		}
	}
	const near = defocused(defocused(excess, coarse, 1.2), coarse, 1.5);
	const spill = defocused(defocused(near, coarse, 3), coarse, 4).map((far, part) => far * 1.3 + (near[part] ?? 0));
	const line = new Float32Array(coarse.width * 3 + 3);
	for (let row = 0, to = 0; row < height; row++) {
		const down = clamp(((row + 0.5) * coarse.height) / height - 0.5, 0, coarse.height - 1.001);
		const [above, strength] = [Math.floor(down) * coarse.width * 3, strengthAt(box.y + (row * box.height) / height)];
		for (let part = 0; part < coarse.width * 3; part++) {
			const upper = spill[above + part] ?? 0;
			line[part] = (upper + ((spill[above + coarse.width * 3 + part] ?? 0) - upper) * (down % 1)) * strength;
		}
		for (let column = 0; column < width; column++) {
			const along = Math.max(0, ((column + 0.5) * coarse.width) / width - 0.5);
			const cell = Math.floor(along);
			for (let from = cell * 3; from < cell * 3 + 3; from++, to++) {
				light[to] = (light[to] ?? 0) + (line[from] ?? 0) * (1 + cell - along) + (line[from + 3] ?? 0) * (along - cell);
			}
		}
	}
}

/** Light as sRGB pixels. `cover` is the opacity of each, three times over. */
export function printed(light: Float32Array, cover?: Float32Array): Uint8ClampedArray {
	const pixels = new Uint8ClampedArray((light.length / 3) * 4);
	for (let from = 0, to = 0; from < light.length; from += 3, to += 4) {
		const opacity = cover ? (cover[from] ?? 0) : 1;
		const scale = 1 / Math.max(opacity, 0.01);
		const red = tone((light[from] ?? 0) * scale);
		const green = tone((light[from + 1] ?? 0) * scale);
		const blue = tone((light[from + 2] ?? 0) * scale);
		// The shoulder takes colour out of pale tones, and this gives it back.
		const grey = brightness(red, green, blue);
		const richness = 1 + Math.max(0, grey - 110) * 0.0022;
		pixels[to] = grey + (red - grey) * richness;
		pixels[to + 1] = grey + (green - grey) * richness;
		pixels[to + 2] = grey + (blue - grey) * richness;
		pixels[to + 3] = opacity * 255;
	}
	return pixels;
}
