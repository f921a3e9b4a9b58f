import { clamp, lerp } from '../../../geometry';
import { itemAt } from '../../../lists';
import { downwards, field, fillBox, raster, smoothStep } from '../../paint/brush';
import { channelsOf, mix, ramp } from '../../paint/colour';
import { tileDetail, tileNoise } from '../../paint/noise';
import { PERIOD } from '../layers';
import { HORIZON_Y, isDaytime, isSunny } from '../sky';
import { type Easel, span, SUN_X } from './plane';

const STEP = 3;
const SLICES = 90;

export interface Relief {
	/** Where its nearest edge lies. */
	foot: number;
	height: number;
	/** 0 is rolling, and 1 is all crags. */
	rugged: number;
	/** From its lowest ground to its highest. */
	colours: readonly string[];
	/** At its nearest and its furthest. */
	haze: readonly [near: number, far: number];
	/** The share of its height that it loses under the sun. At 1 it parts there, as headlands do. */
	valley: number;
}

/** Hills or mountains with real slopes: each column of pixels is marched from near to far, over a map of heights. */
export function terrain(easel: Easel, { foot, height, rugged, colours, haze, valley }: Relief): void {
	const { pen, random, channels } = easel;
	const [startU, startV] = [random.next(), random.next()];
	const colourAt = ramp(colours);
	const box = span(foot - height * 1.25, foot + 12);
	// Two crossing trains of ridges give the great forms, which are wider than the noise's.
	const levelAt = (u: number, v: number) => {
		const [first, second] = [Math.sin((u * 3 + v * 2.6) * Math.PI), Math.sin((u * 2 - v * 3.4) * Math.PI)];
		const form = lerp(1 - (first ** 2 + second ** 2) / 2, 1.1 - (Math.abs(first) + Math.abs(second)) / 2, rugged);
		return 0.4 + form * 0.55 + tileDetail(u, v, rugged > 0.5 ? 5 : 2, rugged) * (0.07 + rugged * 0.08);
	};
	raster(pen, box, STEP, (pixels, width, rows) => {
		for (let column = 0; column < width; column++) {
			const x = box.x + column * STEP;
			const u = startU + x / PERIOD;
			const dip = 1 - valley * smoothStep(720, 120, Math.abs(x - SUN_X));
			const toSun = Math.sin(((SUN_X - x) / PERIOD) * 2 * Math.PI) * 0.6 + 0.5;
			let drawn = rows;
			for (let slice = 0; slice < SLICES; slice++) {
				const away = slice / SLICES;
				const v = startV + away * 0.5;
				const level = levelAt(u, v);
				const rise = level * smoothStep(-0.3, 1, away) * Math.min(1, away * 8) * dip;
				const crest = Math.max(0, (foot - rise * height - box.y) / STEP);
				if (crest >= drawn) {
					continue;
				}
				const slope = (level - levelAt(u + 0.004, v)) * toSun * 46;
				const patch = tileNoise(u * 6, v * 9);
				const thickness = lerp(haze[0], haze[1], away) + (1 - level) ** 2 * 0.5 * (1 - haze[1]);
				const colour = channels(
					colourAt(rise * 1.15 + patch * 0.12 + slope * 0.1),
					thickness,
					clamp(0.42 + slope, 0, 1),
				);
				for (let line = Math.floor(crest); line < drawn; line++) {
					const offset = (line * width + column) * 4;
					pixels[offset] = colour[0];
					pixels[offset + 1] = colour[1];
					pixels[offset + 2] = colour[2];
					pixels[offset + 3] = Math.max(pixels[offset + 3] ?? 0, Math.min(1, line + 1 - crest) * 255);
				}
				drawn = Math.ceil(crest);
			}
		}
	});
}

interface Mirror {
	/** What stands above this line is seen again below it. */
	line: number;
	bottom: number;
	strength: number;
	/** How far the ripples shift it, in pixels. */
	ripple: number;
	/** Above 1, it is drawn out toward the lens. */
	stretch: number;
}

/** Reflects all that is painted so far in water, or in a wet street. */
export function reflect({ pen }: Easel, { line, bottom, strength, ripple, stretch }: Mirror): void {
	const { a, d, e, f } = pen.getTransform();
	const { data, width, height } = pen.getImageData(0, 0, pen.canvas.width, Math.ceil(line * d + f));
	field(pen, span(line, bottom), 4, (x, y) => {
		const below = y - line;
		const wave = tileNoise((x / PERIOD) * 3, Math.log(below + 40) * 3.2);
		const column = clamp(Math.round((x + wave * ripple * (0.3 + below / 300)) * a + e), 0, width - 1);
		const source = clamp(Math.round((line - (below / stretch) * (1 + wave * 0.05)) * d + f), 0, height - 1);
		const offset = (source * width + column) * 4;
		const alpha =
			((data[offset + 3] ?? 0) / 255) * strength * smoothStep(-12, 24, below) * (1 - (0.5 * below) / (bottom - line));
		return [data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0, alpha];
	});
}

/** Water from `top` to `bottom`, which holds the sky, the far shore and the sun's path. */
export function water(easel: Easel, top: number, bottom: number, colour: string, calm: number): void {
	const { pen, sky, tone, shine, random } = easel;
	const deep = tone(colour, 0.1, 0.7);
	const own = isDaytime(sky) ? 0.75 : 0.35;
	const surface = downwards(pen, [
		[top, mix(itemAt(sky.bands, 2), deep, own)],
		[bottom, mix(mix(itemAt(sky.bands, 1), itemAt(sky.bands, 2), 0.5), deep, own)],
	]);
	fillBox(pen, span(top, bottom), surface);
	reflect(easel, { line: top, bottom, strength: calm, ripple: 30 - calm * 22, stretch: 0.7 });
	const [glint, trough] = [channelsOf(mix(shine, '#ffffff', 0.4)), channelsOf(mix(deep, itemAt(sky.bands, 1), 0.4))];
	const [start, brightness] = [random.next(), isSunny(sky) ? 1 : 0.62];
	field(pen, span(top, bottom), 2.5, (x, y) => {
		const nearness = (y - HORIZON_Y + 70) / 220;
		const path = Math.exp(-(((x - SUN_X) / (90 + 190 * nearness)) ** 2)) * brightness;
		const wave = tileDetail((x / PERIOD) * 7, start + Math.log(nearness) * 5, 2);
		const shining = smoothStep(0.62 - path, 1.2 - path, wave);
		return shining > 0
			? [glint[0], glint[1], glint[2], shining * (0.35 + path * 0.65)]
			: [trough[0], trough[1], trough[2], smoothStep(0, -0.8, wave) * 0.4 * (1.2 - calm)];
	});
}

/** Lines of foam that run up a beach, the last of them at `edge`. */
export function surf({ pen, random, tone, channels, sky }: Easel, top: number, edge: number): void {
	const foam = channels([255, 255, 255], 0.1, sky.dark ? 1.6 : 1);
	const shallows = channelsOf(isDaytime(sky) ? tone('#58d8cc', 0.25, 0.8) : itemAt(sky.bands, 2));
	const start = random.next();
	field(pen, span(top, edge + 60), 3, (x, y) => {
		const u = x / PERIOD;
		const reach = (y - top) / (edge - top) + tileDetail(u + start, y / 900, 4) * 0.2;
		const crest = ((reach + 1) * 3) % 1;
		const froth = smoothStep(0.55, 0.95, crest + tileDetail(u * 12, y / 45, 2) * 0.3) * smoothStep(-0.1, 0.6, reach);
		const alpha = smoothStep(1.03, 0.98, reach) * Math.max(froth * 0.9, smoothStep(0, 0.7, reach) * 0.75);
		return [
			lerp(shallows[0], foam[0], froth),
			lerp(shallows[1], foam[1], froth),
			lerp(shallows[2], foam[2], froth),
			alpha,
		];
	});
}
