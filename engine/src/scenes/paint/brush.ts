import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { createNoise2D } from 'simplex-noise';
import type { Box } from '../../geometry';
import type { Random } from '../../random';
import { fade } from './colour';

export type Pen = SKRSContext2D;
type Stops = readonly (readonly [position: number, colour: string])[];
export const TURN = Math.PI * 2;

/** A top-to-bottom gradient whose stops are at heights in the frame. */
export function downwards(pen: Pen, stops: Stops) {
	return gradientAlong(stops, (from, to) => pen.createLinearGradient(0, from, 0, to));
}

export function across(pen: Pen, stops: Stops) {
	return gradientAlong(stops, (from, to) => pen.createLinearGradient(from, 0, to, 0));
}

function gradientAlong(stops: Stops, create: (from: number, to: number) => ReturnType<Pen['createLinearGradient']>) {
	const positions = stops.map(([position]) => position);
	const [from, to] = [Math.min(...positions), Math.max(...positions)];
	const gradient = create(from, to);
	for (const [position, colour] of stops) {
		gradient.addColorStop((position - from) / (to - from), colour);
	}
	return gradient;
}

export function fillBox(pen: Pen, box: Box, style: Pen['fillStyle']): void {
	pen.fillStyle = style;
	pen.fillRect(box.x, box.y, box.width, box.height);
}

/** Light that falls off as a bell curve, so that it has no visible edge. */
export function glow(pen: Pen, x: number, y: number, radius: number, colour: string, strength = 1, squash = 1): void {
	pen.save();
	pen.translate(x, y);
	pen.scale(1, squash);
	const gradient = pen.createRadialGradient(0, 0, 0, 0, 0, radius);
	for (let step = 0; step <= 10; step++) {
		const distance = step / 10;
		gradient.addColorStop(distance, fade(colour, strength * (1 - distance ** 2) ** 2 * Math.exp(-1.6 * distance ** 2)));
	}
	fillBox(pen, { x: -radius, y: -radius, width: radius * 2, height: radius * 2 }, gradient);
	pen.restore();
}

export function oval(pen: Pen, x: number, y: number, radiusX: number, radiusY = radiusX, angle = 0): void {
	pen.beginPath();
	pen.ellipse(x, y, radiusX, radiusY, angle, 0, TURN);
	pen.fill();
}

export function slab(pen: Pen, x: number, y: number, width: number, height: number, radius: number | number[]): void {
	pen.beginPath();
	pen.roundRect(x, y, width, height, radius);
	pen.fill();
}

export type Corners = readonly (readonly [x: number, y: number])[];

export function polygon(pen: Pen, corners: Corners): void {
	trace(pen, corners);
	pen.fill();
}

export function line(pen: Pen, width: number, corners: Corners): void {
	trace(pen, corners);
	strokeAsFill(pen, width);
}

/** Strokes the current path in the fill colour, so that a silhouette needs one colour set. */
export function strokeAsFill(pen: Pen, width: number): void {
	pen.strokeStyle = pen.fillStyle;
	pen.lineWidth = width;
	pen.lineCap = 'round';
	pen.lineJoin = 'round';
	pen.stroke();
}

function trace(pen: Pen, corners: Corners): void {
	pen.beginPath();
	for (const [x, y] of corners) {
		pen.lineTo(x, y);
	}
}

/** Runs `draw` with the origin moved, turned and scaled. */
export function at(pen: Pen, x: number, y: number, draw: () => void, { scale = 1, angle = 0, flip = false } = {}) {
	pen.save();
	pen.translate(x, y);
	pen.rotate(angle);
	pen.scale(flip ? -scale : scale, scale);
	draw();
	pen.restore();
}

/** Runs `draw` in another blend mode: `destination-out` erases, `source-atop` paints only on what is there. */
export function blended(pen: Pen, mode: Pen['globalCompositeOperation'], draw: () => void): void {
	pen.save();
	pen.globalCompositeOperation = mode;
	draw();
	pen.restore();
}

/** Noise from about -1 to 1 with detail at several sizes, as in clouds, hills and plaster. */
export function roughNoise(random: Random, octaves: number): (x: number, y: number) => number {
	const noise = createNoise2D(random.next);
	return (x, y) => {
		let sum = 0;
		for (let octave = 0, size = 1; octave < octaves; octave++, size *= 2.07) {
			sum += noise(x * size + octave * 17, y * size) / size;
		}
		return sum / 1.5;
	};
}

/** Stretches over `box` the pixels that `fill` writes, one for every `step` frame pixels. */
export function raster(
	pen: Pen,
	box: Box,
	step: number,
	fill: (pixels: Uint8ClampedArray, width: number, height: number) => void,
): void {
	const canvas = createCanvas(Math.ceil(box.width / step), Math.ceil(box.height / step));
	const context = canvas.getContext('2d');
	const image = context.createImageData(canvas.width, canvas.height);
	fill(image.data, image.width, image.height);
	context.putImageData(image, 0, 0);
	pen.drawImage(canvas, box.x, box.y, box.width, box.height);
}

/** Paints a soft field, sampled every `step` frame pixels. `sample` gives red, green, blue (0-255) and alpha (0-1). */
export function field(
	pen: Pen,
	box: Box,
	step: number,
	sample: (x: number, y: number) => readonly [number, number, number, number],
): void {
	raster(pen, box, step, (pixels, width, height) => {
		for (let row = 0, offset = 0; row < height; row++) {
			for (let column = 0; column < width; column++, offset += 4) {
				const colour = sample(box.x + column * step, box.y + row * step);
				pixels[offset] = colour[0];
				pixels[offset + 1] = colour[1];
				pixels[offset + 2] = colour[2];
				pixels[offset + 3] = colour[3] * 255;
			}
		}
	});
}

/** 0 at `from`, 1 at `to`, and an S-curve between. */
export function smoothStep(from: number, to: number, value: number): number {
	const share = (value - from) / (to - from);
	return share <= 0 ? 0 : share >= 1 ? 1 : share * share * (3 - 2 * share);
}
