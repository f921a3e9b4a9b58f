import { type Box, lerp } from '../../geometry';
import { itemAt } from '../../lists';
import type { Random } from '../../random';
import { at, blended, downwards, field, fillBox, glow, oval, type Pen, smoothStep } from '../paint/brush';
import { channelsOf, fade, mix } from '../paint/colour';
import type { Inks } from '../paint/finish';
import { tileDetail, tileNoise } from '../paint/noise';
import { STAGE } from '../zones';
import { PERIOD, raised } from './layers';
import { type Clouds, CREAM, type Sky } from './palettes';

export const HORIZON_Y = 1380;
const BAND_HEIGHTS = [0, 560, 960, 1210, HORIZON_Y];
const CLEAR = [0, 0, 0, 0] as const;

export function skyInks(sky: Sky): Inks {
	return { text: CREAM, accent: CREAM, ground: mix(itemAt(sky.bands, 0), itemAt(sky.bands, 1), 0.5) };
}

export function isDaytime({ time }: Sky): boolean {
	return time === 'day' || time === 'morning';
}

export function isSunny(sky: Sky): boolean {
	return !sky.dark;
}

interface CloudForm {
	/** How thick the cloud is at a point of its sheet. There is none below 0. */
	density(u: number, v: number): number;
	/** The thickness at which it hides the sky. */
	edge: number;
	/** 1 is a flat sheet seen in perspective, and less is cloud with height, seen from the side. */
	flatness: number;
	opacity: number;
}

const CLOUD_FORMS: Record<Clouds, CloudForm> = {
	heaps: {
		density: (u, v) => tileNoise(u * 0.4, v * 0.36) * 0.85 - tileDetail(u * 1.1, v * 0.8, 5, 1) * 0.3 - 0.06,
		edge: 0.22,
		flatness: 0.5,
		opacity: 0.96,
	},
	streaks: {
		density: (u, v) => tileDetail(u * 0.22 + v * 0.05, v * 0.55, 5) + 0.04,
		edge: 0.55,
		flatness: 1,
		opacity: 0.9,
	},
	dapples: {
		density: (u, v) => tileNoise(u * 0.3, v * 0.3) * 0.75 + tileDetail(u * 1.8, v * 1.7, 4) * 0.36 + 0.02,
		edge: 0.7,
		flatness: 1,
		opacity: 0.85,
	},
	wisps: {
		density: (u, v) => tileDetail(u * 0.22, v * 0.6 + u * 0.4 + tileNoise(u * 0.4, v * 0.3) * 0.03, 5),
		edge: 0.95,
		flatness: 0.8,
		opacity: 0.75,
	},
};

function cloudTones(sky: Sky): [lit: string, shaded: string] {
	const band = (position: number) => itemAt(sky.bands, position);
	if (isDaytime(sky)) {
		return [mix(sky.sun, '#ffffff', sky.time === 'day' ? 0.7 : 0), mix(mix(band(2), sky.haze, 0.5), '#a0a8c8', 0.4)];
	}
	return [mix(band(3), band(4), 0.4), mix(band(1), band(2), 0.3)];
}

/** Each point is as bright as the cloud thins toward the sun. */
function paintClouds(pen: Pen, random: Random, sky: Sky, box: Box, sunX: number): void {
	const { density, edge, flatness, opacity } = CLOUD_FORMS[sky.clouds];
	const [startU, startV, cover] = [random.next() * 9, random.next() * 9, random.between(-0.04, 0.1)];
	const [litTone, shadedTone] = cloudTones(sky);
	const [lit, shaded] = [channelsOf(litTone), channelsOf(shadedTone)];
	const fromAbove = sky.time === 'day' || sky.time === 'night';
	field(pen, box, 4, (x, y) => {
		const distance = 900 / (HORIZON_Y + 330 - y);
		const u = startU + ((x - sunX) / 1250) * distance ** flatness;
		const v = startV + lerp(y / 700, distance * 1.15, flatness);
		const thickness = density(u, v) + cover;
		if (thickness <= 0) {
			return CLEAR;
		}
		// Bright cloud would be flattened where the type is.
		const low = smoothStep(380, 900, y);
		const thinning = thickness - cover - density(u + (sunX - x) * 0.00002, v + (fromAbove ? -0.035 : 0.025));
		const light = smoothStep(-0.35, 0.25, thinning + 0.14 - thickness * 0.3) * (0.14 + low * 0.86);
		const alpha = smoothStep(0, edge, thickness) * opacity * (0.22 + low * 0.78) * smoothStep(HORIZON_Y, 1200, y);
		return [lerp(shaded[0], lit[0], light), lerp(shaded[1], lit[1], light), lerp(shaded[2], lit[2], light), alpha];
	});
}

function paintNight(pen: Pen, random: Random, sky: Sky, box: Box, sunX: number): void {
	for (let star = sky.time === 'night' ? 420 : 40; star > 0; star--) {
		const [y, size] = [random.between(0, sky.time === 'night' ? 1200 : 700), random.next() ** 5];
		pen.fillStyle = fade(sky.sun, (0.3 + size * 0.7) * (1 - y / 1700));
		oval(pen, box.x + random.next() * box.width, y, 1.6 + size * 2.2);
	}
	if (sky.time === 'night') {
		const x = sunX + random.pick([-60, 60]);
		glow(pen, x, 860, 640, itemAt(sky.bands, 4), 0.5);
		glow(pen, x, 860, 130, sky.sun, 0.7);
		pen.fillStyle = sky.sun;
		oval(pen, x, 860, 40);
		pen.fillStyle = fade(sky.haze, 0.16);
		[-14, 4, 15].forEach((offset, sea) => oval(pen, x + offset, 848 + ((sea * 19) % 30), 13 - sea * 2, 10));
	}
}

function paintSun(pen: Pen, random: Random, sky: Sky, x: number, y: number): void {
	blended(pen, 'screen', () => {
		for (let ray = 0; ray < 12; ray++) {
			const [length, width] = [random.between(450, 800), random.between(0.05, 0.14)];
			at(pen, x, y, () => glow(pen, 0, 0, length, sky.sun, 0.1, width), { angle: random.next() * 7 });
		}
		glow(pen, x, y, 620, itemAt(sky.bands, 3), 0.8, 0.8);
	});
	glow(pen, x, y, 330, sky.sun, 0.95);
	glow(pen, x, y, 150, '#ffffe8');
	glow(pen, x, y, 100, '#fffff0');
}

/** A sky as wide as a strip, with the sun in its middle. `squeeze` gathers its lower part toward a raised horizon. */
export function paintSky(pen: Pen, random: Random, sky: Sky, sunX: number, sunY: number, squeeze: number): void {
	const box = { ...STAGE, x: sunX - PERIOD / 2 - 100, width: PERIOD + 200 };
	const heightOf = (position: number) =>
		Math.min(itemAt(BAND_HEIGHTS, position), raised(itemAt(BAND_HEIGHTS, position), squeeze));
	const stops = sky.bands.map((colour, position) => [heightOf(position), colour] as const);
	fillBox(pen, box, downwards(pen, stops));
	glow(pen, sunX, raised(1250, squeeze), 950 * squeeze, itemAt(sky.bands, 3), 0.55, 0.7);
	pen.save();
	pen.scale(1, raised(HORIZON_Y, squeeze) / HORIZON_Y);
	if (sky.dark) {
		paintNight(pen, random, sky, box, sunX);
	}
	paintClouds(pen, random, sky, { ...box, height: HORIZON_Y - box.y }, sunX);
	pen.restore();
	if (isSunny(sky)) {
		paintSun(pen, random, sky, sunX, sunY);
	} else {
		glow(pen, sunX, raised(1200, squeeze), 720, itemAt(sky.bands, 4), 0.5, 0.8);
	}
}
