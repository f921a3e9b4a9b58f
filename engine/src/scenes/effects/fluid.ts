import { type Box, clamp, lerp } from '../../geometry';
import { field, type Pen, smoothStep } from '../paint/brush';
import { blend, ramp } from '../paint/colour';
import type { Liquid } from './liquids';
import { bell, daylight, lamps, NOTHING, type Rgba, type Vector, WHITE, withAlpha } from './studio';

export type Ball = readonly [x: number, y: number, radius: number];

/** A body of liquid: balls that run together, and a thin sheet that gives its thickness at each point, or 0. */
export interface Fluid {
	balls: Ball[];
	sheet?(x: number, y: number): number;
}

/** A liquid lit from behind: light gathers on the side away from the lamp, and steep edges turn dark. */
function shader({ deep, body, glow, clarity }: Liquid): (normal: Vector, thickness: number) => Rgba {
	const tone = ramp([deep, body, glow]);
	const lens = smoothStep(0, 0.3, clarity);
	const clear = smoothStep(0.5, 1, clarity);
	return (normal, thickness) => {
		const steep = Math.sqrt(1 - normal[2] * normal[2]);
		const across = normal[0] * 0.62 - normal[1] * 0.78;
		const through =
			0.74 - thickness / 130 + 0.75 * across - 0.42 * bell(steep, 0.72, 0.16) + 0.5 * bell(across, -0.3, 0.07);
		const shine = lamps(normal);
		const level = lerp(daylight(normal) * 1.1 + 0.1 - thickness / 260 + 0.3 * Math.max(0, across) ** 2, through, lens);
		const seen = lerp(
			1 - clarity * 0.8 * (1 - smoothStep(0, 0.4, steep)),
			0.13 + 0.8 * smoothStep(0.1, 0.7, steep),
			clear,
		);
		return withAlpha(blend(tone(level), WHITE, shine), Math.max(seen, shine));
	};
}

/** Blurs a little, across and then down, which rounds the creases where two balls meet. */
function soften(values: Float32Array, width: number): void {
	const between = new Float32Array(values.length);
	for (const [from, to, stride] of [
		[values, between, 1],
		[between, values, width],
	] as const) {
		for (let at = 2 * stride, end = values.length - 2 * stride; at < end; at++) {
			const near = (from[at - stride] ?? 0) + (from[at + stride] ?? 0);
			const far = (from[at - 2 * stride] ?? 0) + (from[at + 2 * stride] ?? 0);
			to[at] = (3 * (from[at] ?? 0) + 2 * near + far) / 9;
		}
	}
}

/** Shades a fluid as a relief, sampled every `step` pixels. */
export function paintFluid(pen: Pen, box: Box, step: number, liquid: Liquid, { balls, sheet }: Fluid): void {
	const [width, height] = [Math.ceil(box.width / step), Math.ceil(box.height / step)];
	const relief = new Float32Array(width * height);
	const cover = new Float32Array(width * height);
	for (let at = 0; sheet && at < relief.length; at++) {
		const thickness = sheet(box.x + (at % width) * step, box.y + Math.floor(at / width) * step);
		relief[at] = thickness;
		cover[at] = thickness > 0 ? 1 : 0;
	}
	for (const [centreX, centreY, size] of balls) {
		const [x, y, radius] = [(centreX - box.x) / step, (centreY - box.y) / step, size / step];
		for (let row = Math.max(1, Math.floor(y - radius)); row <= Math.min(height - 2, y + radius + 1); row++) {
			for (let column = Math.max(1, Math.floor(x - radius)); column <= Math.min(width - 2, x + radius + 1); column++) {
				const [at, squared] = [row * width + column, (column - x) ** 2 + (row - y) ** 2];
				relief[at] = Math.max(relief[at] ?? 0, Math.sqrt(Math.max(0, radius * radius - squared)) * step);
				cover[at] = Math.max(cover[at] ?? 0, clamp(radius - Math.sqrt(squared) + 0.5, 0, 1));
			}
		}
	}
	soften(relief, width);
	soften(cover, width);
	const shade = shader(liquid);
	field(pen, box, step, (x, y) => {
		const at = Math.round((y - box.y) / step) * width + Math.round((x - box.x) / step);
		const covered = cover[at] ?? 0;
		if (covered < 0.25) {
			return NOTHING;
		}
		const right = ((relief[at - 1] ?? 0) - (relief[at + 1] ?? 0)) / (2 * step);
		const up = ((relief[at + width] ?? 0) - (relief[at - width] ?? 0)) / (2 * step);
		const size = Math.sqrt(right * right + up * up + 1);
		const colour = shade([right / size, up / size, 1 / size], relief[at] ?? 0);
		return [colour[0], colour[1], colour[2], colour[3] * smoothStep(0.25, 0.65, covered)];
	});
}

/** Balls along a path, close enough to make one rope of liquid. */
export function rope(count: number, at: (share: number) => Ball): Ball[] {
	return Array.from({ length: count + 1 }, (_, position) => at(position / count));
}
