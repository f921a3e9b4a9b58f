import { createCanvas } from '@napi-rs/canvas';
import { type Box, clamp, lerp } from '../../../../geometry';
import { blended, field, type Pen, smoothStep } from '../../../paint/brush';
import type { Channels } from '../../../paint/colour';
import type { Exposure } from './exposure';
import { defocused } from './filters';
import { type Lens, plateOver, projected } from './lens';
import { brightness } from './tint';
import type { Spark } from './types';

/** How an exposure is turned into a picture. */
export interface Grade {
	/** The part of the frame where the person will be, and how bright the room should be there. */
	subject: Box;
	key: number;
	/** Haze lifts anything behind the person to about this. */
	haze: Channels;
	/** A graduated filter brings the frame above `typeBottom` to this brightness, and toward this colour. */
	typeBottom: number;
	typeLevel: number;
	typeTint: Channels;
}

const BRIGHTEST = 7;
const TONE_STEPS = 600;
/** Film's response: a toe that deepens the shadows, and a shoulder that rolls highlights off to white. */
const TONES = Uint8ClampedArray.from({ length: BRIGHTEST * TONE_STEPS + 1 }, (_, step) => {
	return 255 * (1 - Math.exp(-1.25 * (step / TONE_STEPS) ** 1.12)) ** (1 / 2.2);
});
const BLOOM_STEP = 36;
const FILTER_FADE = 380;

function tone(light: number): number {
	return TONES[(clamp(light, 0, BRIGHTEST) * TONE_STEPS) | 0] ?? 0;
}

function offsetAt({ box, width, height }: Exposure, x: number, y: number): number {
	const column = clamp(Math.floor(((x - box.x) / box.width) * width), 0, width - 1);
	return clamp(Math.floor(((y - box.y) / box.height) * height), 0, height - 1) * width + column;
}

/** The brightness that a `share` of a box is darker than. */
function metered(exposure: Exposure, box: Box, share: number): number {
	const { light } = exposure;
	const readings = Float32Array.from({ length: 900 }, (_, spot) => {
		const offset = offsetAt(exposure, box.x + (box.width * (spot % 30)) / 30, box.y + (box.height * spot) / 900) * 3;
		return brightness(light[offset] ?? 0, light[offset + 1] ?? 0, light[offset + 2] ?? 0);
	});
	return Math.max(1e-3, readings.sort()[Math.floor(share * 899)] ?? 0);
}

export function gainFor(exposure: Exposure, { subject, key }: Grade): number {
	return key / Math.sqrt(metered(exposure, subject, 0.25) * metered(exposure, subject, 0.6));
}

/** The exposure with the gain, the graduated filter and the haze in it. */
export function graded(exposure: Exposure, grade: Grade): Float32Array {
	const { box, width, height } = exposure;
	const { subject, haze, typeBottom, typeLevel, typeTint, key } = grade;
	const gain = gainFor(exposure, grade);
	const lifts = typeLevel > key / 2;
	const typeLight =
		gain * metered(exposure, { x: 120, y: 240, width: 840, height: typeBottom - 240 }, lifts ? 0.4 : 0.7);
	const filter = lifts ? Math.max(1, typeLevel / typeLight) : Math.min(1.5, typeLevel / typeLight);
	const light = new Float32Array(exposure.light.length);
	const across = Float32Array.from({ length: width }, (_, column) => {
		const x = box.x + (column * box.width) / width;
		return Math.exp(-(((x - subject.x - subject.width / 2) / (subject.width * 0.8)) ** 4));
	});
	for (let row = 0; row < height; row++) {
		const y = box.y + (row * box.height) / height;
		const cover = smoothStep(typeBottom + FILTER_FADE, typeBottom - 140, y);
		const below = smoothStep(subject.y + subject.height, 2100, y);
		const hazy = smoothStep(subject.y - 220, subject.y + 60, y) * (1 - below);
		for (let channel = 0; channel < 3; channel++) {
			const rowGain = gain * filter ** cover * lerp(1, typeTint[channel] ?? 1, cover) * (1 - below * 0.55);
			const veil = (haze[channel] ?? 0) * hazy;
			for (let column = 0, offset = row * width * 3 + channel; column < width; column++, offset += 3) {
				const centred = across[column] ?? 0;
				const own = Math.min(BRIGHTEST, (exposure.light[offset] ?? 0) * rowGain * (0.8 + 0.2 * centred));
				light[offset] = Math.sqrt(own * own + (veil * centred) ** 2);
			}
		}
	}
	return light;
}

/** Adds a disc of light for each spark that nothing hides. `radius` is in frame pixels. */
export function addBokeh(light: Float32Array, exposure: Exposure, lens: Lens, sparks: Spark[], radius: number): void {
	const { box, width, height, step } = exposure;
	for (const { place, colour } of sparks) {
		const { x, y, distance } = projected(lens, place);
		const [column, row] = [((x - box.x) / box.width) * width, ((y - box.y) / box.height) * height];
		const size = (radius / step) * clamp(distance / 5, 0.8, 1.5);
		if ((exposure.distance[offsetAt(exposure, x, y)] ?? 0) < distance - 0.25) {
			continue;
		}
		for (let down = Math.max(0, Math.floor(row - size)); down < Math.min(height, row + size + 1); down++) {
			for (let along = Math.max(0, Math.floor(column - size)); along < Math.min(width, column + size + 1); along++) {
				const out = Math.hypot(along - column, down - row);
				const share = smoothStep(size + 0.7, size - 0.7, out) * (0.8 + (0.2 * out) / size);
				colour.forEach((part, channel) => {
					const offset = (down * width + along) * 3 + channel;
					light[offset] = (light[offset] ?? 0) + part * share;
				});
			}
		}
	}
}

/** Paints light that is already blurred. `cover` is the opacity of each pixel, three times over. */
export function print(pen: Pen, { box, width, height }: Exposure, light: Float32Array, cover?: Float32Array): void {
	const canvas = createCanvas(width, height);
	const image = canvas.getContext('2d').createImageData(width, height);
	const { data } = image;
	for (let from = 0, to = 0; from < light.length; from += 3, to += 4) {
		const opacity = cover ? (cover[from] ?? 0) : 1;
		const scale = 1 / Math.max(opacity, 0.01);
		data[to] = tone((light[from] ?? 0) * scale);
		data[to + 1] = tone((light[from + 1] ?? 0) * scale);
		data[to + 2] = tone((light[from + 2] ?? 0) * scale);
		data[to + 3] = opacity * 255;
	}
	canvas.getContext('2d').putImageData(image, 0, 0);
	pen.drawImage(canvas, box.x, box.y, box.width, box.height);
}

/** Lets windows and lamps spill over what is round them. */
export function printBloom(pen: Pen, exposure: Exposure, light: Float32Array, strength: number): void {
	const coarse = plateOver(exposure.box, BLOOM_STEP);
	const { width, height } = exposure;
	const excess = new Float32Array(coarse.width * coarse.height * 3);
	const share = (strength * coarse.width * coarse.height) / (width * height);
	for (let row = 0, from = 0; row < height; row++) {
		const start = Math.floor((row * coarse.height) / height) * coarse.width;
		for (let column = 0; column < width; column++, from += 3) {
			const level = brightness(light[from] ?? 0, light[from + 1] ?? 0, light[from + 2] ?? 0);
			const to = (start + Math.floor((column * coarse.width) / width)) * 3;
			for (let channel = 0; channel < 3 && level > 1; channel++) {
				excess[to + channel] = (excess[to + channel] ?? 0) + (light[from + channel] ?? 0) * (1 - 1 / level) * share;
			}
		}
	}
	const near = defocused(defocused(excess, coarse, 1.2), coarse, 1.2);
	const far = defocused(defocused(near, coarse, 3), coarse, 4);
	const spill = (offset: number) => 255 * (1 - Math.exp(-(near[offset] ?? 0) - (far[offset] ?? 0) * 1.4));
	let offset = -3;
	blended(pen, 'screen', () =>
		field(pen, coarse.box, BLOOM_STEP, () => {
			offset += 3;
			return [spill(offset), spill(offset + 1), spill(offset + 2), 1];
		}),
	);
}
