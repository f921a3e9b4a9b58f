import { type Box, clamp } from '../../../geometry';
import { itemAt } from '../../../lists';
import { type Random, seededRandom } from '../../../random';
import { blended, downwards, field, fillBox, glow, oval, type Pen, strokeAsFill } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import type { Inks } from '../../paint/finish';
import { tileDetail } from '../../paint/noise';
import { painted } from '../../paint/picture';
import { FLOOR_Y, STAGE, TYPE_ZONE_BOTTOM } from '../../zones';
import { PERIOD, STAGE_BOTTOM, STRIP_BLEED } from '../layers';
import type { Sky } from '../palettes';
import { HORIZON_Y, isSunny } from '../sky';
import type { Layer } from '../types';
import type { Light, Season } from './light';

/** Every plane is painted with the sun here, and then moved to where the shot wants it, so that shots share them. */
export const SUN_X = PERIOD / 2;
/** In pixels, where the person stands. */
export const METRE = 530;
export const LAMPLIGHT = '#ffd692';
const OVERSCAN = 80;

/** One place in one ad, at one hour. */
export interface Site extends Light {
	/** The same at every hour, and so are the things that stand in the place. */
	seed: string;
	sky: Sky;
	season: Season;
	sunY: number;
	/** A whole number, for choices that several planes must agree on. */
	variant: number;
	/** Null for a plane that never lies behind type. */
	inks: Inks | null;
	defocus: number;
}

export interface Easel extends Site {
	pen: Pen;
	random: Random;
	/** A point of light, which the lens makes a disc. */
	spark(x: number, y: number, radius: number, colour?: string, strength?: number): void;
}

export type Paint = (easel: Easel) => void;

export interface Plane {
	depth: number;
	top: number;
	bottom?: number;
	blur: number;
	paint: Paint;
}

interface Spark {
	x: number;
	y: number;
	radius: number;
	colour: string;
	strength: number;
}

/** The whole width of a strip, between two heights. */
export function span(top: number, bottom = STAGE_BOTTOM + OVERSCAN): Box {
	return { x: -OVERSCAN, y: top, width: PERIOD + 2 * OVERSCAN, height: bottom - top };
}

/** The height of the ground under something `scale` times the size that it would be beside the person. */
export function groundAt(scale: number): number {
	return HORIZON_Y + (FLOOR_Y - HORIZON_Y) * scale;
}

/** Draws one thing with numbers of its own, and again at the strip's other end if it may hang over. */
export function place(easel: Easel, x: number, reach: number, draw: (easel: Easel, x: number) => void): void {
	const seed = easel.random.next();
	for (const copy of [x - PERIOD, x, x + PERIOD]) {
		if (copy > -reach - OVERSCAN && copy < PERIOD + reach + OVERSCAN) {
			draw({ ...easel, random: seededRandom(seed) }, copy);
		}
	}
}

/** Things at uneven gaps along the strip, but for `clear` pixels each side of the sun. */
export function row(
	easel: Easel,
	count: number,
	reach: number,
	draw: (easel: Easel, x: number) => void,
	clear = 0,
): void {
	const spots = Array.from({ length: count }, (_, item) => (item + easel.random.between(0.15, 0.85)) / count);
	for (const share of easel.random.shuffle(spots)) {
		place(easel, (SUN_X + clear + share * (PERIOD - 2 * clear)) % PERIOD, reach, draw);
	}
}

/** Things at even gaps. `gap` must divide the period. */
export function every(gap: number, draw: (x: number) => void, start = 0): void {
	for (let x = (start % gap) - gap; x < PERIOD + gap; x += gap) {
		draw(x);
	}
}

/** Mist that lies on the ground at `y`, in front of all that is painted so far. */
export function mist({ pen, sky }: Easel, y: number, height: number, strength: number): void {
	const colour = itemAt(sky.bands, sky.dark ? 3 : 4);
	const thickness = strength * (sky.time === 'day' ? 0.5 : 1);
	const bank = downwards(pen, [
		[y - height, fade(colour, 0)],
		[y, fade(colour, thickness)],
		[y + 50, fade(colour, 0)],
	]);
	blended(pen, 'source-atop', () => fillBox(pen, span(y - height, y + 50), bank));
}

/** No real surface is one colour, and the sun eats into whatever stands near it. */
function weather({ pen, sky, shine, sunY, inks }: Easel, box: Box): void {
	blended(pen, 'source-atop', () => {
		field(pen, span(box.y, box.y + box.height), 12, (x, y) => {
			const level = tileDetail((x / PERIOD) * 2, y / 800, 4);
			return level > 0 ? [255, 236, 200, level * (sky.dark ? 0.04 : 0.1)] : [10, 14, 40, level * -0.13];
		});
		if (isSunny(sky)) {
			glow(pen, SUN_X, sunY, 560, itemAt(sky.bands, 3), sky.time === 'day' ? 0.2 : 0.4);
			glow(pen, SUN_X, sunY, 230, shine, 0.85);
		} else {
			// Lit mist, against which the person is seen.
			glow(pen, SUN_X, 1180, 800, itemAt(sky.bands, 4), 0.2, 0.85);
		}
		const vignette = downwards(pen, [
			[FLOOR_Y, fade(sky.land, 0)],
			[STAGE_BOTTOM, fade(sky.land, sky.dark ? 0.3 : 0.45)],
		]);
		fillBox(pen, span(FLOOR_Y), vignette);
		if (inks) {
			// A veil keeps the detail that the grade for type would flatten.
			const top = mix(itemAt(sky.bands, 0), sky.land, 0.4);
			const veil = downwards(pen, [
				[TYPE_ZONE_BOTTOM - 40, fade(top, 0.5)],
				[1050, fade(top, 0)],
			]);
			fillBox(pen, span(Math.min(0, box.y) - OVERSCAN, 1050), veil);
		}
	});
}

/** A light keeps its energy as the lens spreads it, so a wide disc is a faint one. */
function paintSparks(pen: Pen, sparks: Spark[], blur: number): void {
	// The grade for type would turn any higher one grey.
	for (const { x, y, radius, colour, strength } of sparks.filter(spark => spark.y > TYPE_ZONE_BOTTOM + 110)) {
		const disc = radius + blur * (1.2 + Math.min(1.4, radius / 4));
		const level = strength * clamp((radius / disc) * 2, 0.36, 0.95);
		if (radius > 4) {
			glow(pen, x, y, radius * 9 + disc, colour, strength * 0.4);
		}
		blended(pen, 'screen', () => {
			pen.fillStyle = fade(colour, level);
			oval(pen, x, y, disc);
			pen.fillStyle = fade(colour, level * 0.25);
			strokeAsFill(pen, 2.5);
		});
		if (radius > blur) {
			glow(pen, x, y, disc, '#fffdf0', strength);
		}
	}
}

/** One distance of a landscape, as a strip that repeats sideways. */
export function planeLayer(site: Site, name: string, { depth, top, bottom = STAGE_BOTTOM, ...plane }: Plane): Layer {
	const box = { x: -STRIP_BLEED, y: top, width: PERIOD + 2 * STRIP_BLEED, height: bottom - top };
	const blur = Math.hypot(plane.blur, site.defocus * 0.8);
	// A plane that is taller than the stage is shown shrunk, so it needs no more pixels.
	const thrift = Math.min(1, Math.sqrt(STAGE.height / box.height));
	const finish = { blur, resolution: clamp(1.3 / blur, 0.28, 0.45) * thrift, under: site.inks, grain: 3 };
	let sparks: Spark[] = [];
	function paint(pen: Pen): void {
		const frame = pen.getTransform();
		sparks = [];
		const spark: Easel['spark'] = (x, y, radius, colour = LAMPLIGHT, strength = 1) => {
			const { a, d, e, f } = pen.getTransform();
			const middle = { x: (a * x + e - frame.e) / frame.a, y: (d * y + f - frame.f) / frame.d };
			sparks.push({ ...middle, radius: (radius * d) / frame.d, colour, strength });
		};
		const easel = { ...site, pen, spark, random: seededRandom(site.seed, name) };
		plane.paint(easel);
		weather(easel, box);
	}
	const draw = painted([name, site.seed, site.sky.hour], box, finish, paint, pen => paintSparks(pen, sparks, blur));
	return { ...draw, depth, period: PERIOD };
}
