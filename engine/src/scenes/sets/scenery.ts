import type { Random } from '../../random';
import { downwards, field, fillBox, type Pen, polygon, roughNoise, smoothStep, TURN } from '../paint/brush';
import { channelsOf, mix } from '../paint/colour';
import { itemAt } from '../../lists';
import { FLOOR_Y } from '../zones';
import { flower, foliage, grass, palm, pine, tree } from './flora';
import { band, type LayerMaker, PERIOD } from './layers';
import type { Sky } from './palettes';
import { HORIZON_Y } from './sky';
import { bokeh, LAMPLIGHT, picketFence, powerLine, railing, shopfronts, skyline } from './town';
import { streetLamp, stringLights } from './town';
import type { Layer } from './types';

/** Builds the planes of a landscape. Nearness runs from 0 at the horizon to 1 at the person. */
export interface Planes {
	sky: Sky;
	make: LayerMaker;
	lightX: number;
	/** Thins what would crowd the person out of a view through a window. */
	softness: number;
}

type Shape = (pen: Pen, random: Random) => void;

/** A silhouette between two heights, as pale, soft and slow as its distance makes it, with mist at its foot. */
function plane({ sky, make, softness }: Planes, nearness: number, top: number, bottom: number, shape: Shape): Layer {
	const colour = mix(mix(sky.haze, itemAt(sky.bands, 1), 0.22), sky.land, 0.1 + nearness * 0.74);
	const misty = mix(colour, mix(sky.haze, sky.sun, 0.35), 0.62 * (1 - nearness));
	const finish = { blur: 2.5 + softness + (1 - nearness) * 2, resolution: softness ? 0.3 : 0.5 };
	return make.strip(`plane ${nearness}`, 0.03 + nearness ** 2.6 * 0.97, band(top, bottom), finish, (pen, random) => {
		pen.fillStyle = downwards(pen, [
			[top + (bottom - top) * 0.25, colour],
			[bottom, misty],
		]);
		shape(pen, random);
	});
}

/** Returns the height of the ridge along the strip. Noise is read round a circle, so that its ends meet. */
function ridge(pen: Pen, random: Random, y: number, rise: number, jagged: number): (x: number) => number {
	const noise = roughNoise(random, 5);
	const heightAt = (x: number) => {
		const level = noise(Math.cos((x / PERIOD) * TURN) * 0.26, Math.sin((x / PERIOD) * TURN) * 0.26);
		return y - rise * ((1 - jagged) * (level + 1) * 0.5 + jagged * (1 - Math.abs(level) * 1.3));
	};
	const crest = Array.from({ length: PERIOD / 6 + 2 }, (_, step) => [step * 6, heightAt(step * 6)] as const);
	polygon(pen, [[0, 2000], ...crest, [PERIOD + 6, 2000]]);
	return heightAt;
}

function scatter(random: Random, count: number, place: (x: number) => void): void {
	for (let item = 0; item < count; item++) {
		place(((item + random.between(0.1, 0.9)) / count) * PERIOD);
	}
}

function hills(planes: Planes, nearness: number, y: number, rise: number, jagged = 0): Layer {
	return plane(planes, nearness, y - rise - 20, Math.min(FLOOR_Y, y + 190), (pen, random) => {
		ridge(pen, random, y, rise, jagged);
	});
}

function pinewood(planes: Planes, nearness: number, y: number, height: number, count: number): Layer {
	return plane(planes, nearness, y - 110 - height, FLOOR_Y, (pen, random) => {
		const heightAt = ridge(pen, random, y, 100, 0);
		scatter(random, count, x => pine(pen, random, x, heightAt(x) + 10, height * random.between(0.5, 1)));
	});
}

function hedge(planes: Planes, nearness: number, y: number, height: number): Layer {
	return plane(planes, nearness, y - height * 1.6, FLOOR_Y, (pen, random) => {
		const heightAt = ridge(pen, random, y, height, 0);
		scatter(random, 44, x => foliage(pen, random, x, heightAt(x), height * random.between(0.2, 0.5), 20));
	});
}

function towers(planes: Planes, nearness: number, y: number, tallest: number): Layer {
	const lit = (planes.sky.dark ? 0.34 : 0.1) * (0.4 + nearness);
	return plane(planes, nearness, y - tallest - 40, FLOOR_Y, (pen, random) =>
		skyline(pen, random, { y, tallest, width: 70 + nearness * 130, lit }),
	);
}

function trees(planes: Planes, nearness: number, height: number, count: number, grow = tree): Layer {
	return plane(planes, nearness, FLOOR_Y - height * 1.36, FLOOR_Y, (pen, random) =>
		scatter(random, count, x => grow(pen, random, x, FLOOR_Y, height * random.between(0.75, 1))),
	);
}

function lights({ make, sky }: Planes, top: number): Layer {
	const colours = [LAMPLIGHT, LAMPLIGHT, sky.sun, itemAt(sky.bands, 3)];
	const layer = make.strip('lights', 0.3, band(top - 50, FLOOR_Y), { blur: 2 }, (pen, random) =>
		bokeh(pen, random, top, FLOOR_Y - 90, colours),
	);
	return { ...layer, shimmer: 0.35 };
}

/** Water with the sun's path on it. It does not repeat, as the path stays under the sun. */
function sea({ make, sky, lightX }: Planes): Layer {
	const box = band(HORIZON_Y - 90, FLOOR_Y);
	const layer = make.still('sea', 0.03, box, { blur: 1.5 }, (pen, random) => {
		const water = downwards(pen, [
			[box.y, mix(sky.haze, itemAt(sky.bands, 3), 0.4)],
			[FLOOR_Y, mix(itemAt(sky.bands, 1), sky.haze, 0.35)],
		]);
		fillBox(pen, box, water);
		const noise = roughNoise(random, 2);
		const [red, green, blue] = channelsOf(sky.sun);
		field(pen, box, 2.5, (x, y) => {
			const nearness = 0.25 + (y - box.y) / box.height;
			const path = Math.exp(-(((x - lightX) / (230 * nearness)) ** 2));
			const wave = noise((x - lightX) / (85 * nearness), 15 / nearness);
			return [red, green, blue, smoothStep(0.45 - path, 1.2 - path, wave) * (0.4 + path * 0.6)];
		});
	});
	return { ...layer, sway: 9 };
}

export interface Landscape {
	description: string;
	ground: 'grass' | 'paving' | 'road' | 'shore' | 'rock';
	sunY: number;
	planes(planes: Planes): Layer[];
}

const DRAWN = {
	road: {
		description: 'an open road',
		ground: 'road',
		sunY: 1240,
		planes: planes => [
			hills(planes, 0.05, 1430, 190, 0.5),
			hills(planes, 0.3, 1510, 120),
			plane(planes, 0.72, 900, FLOOR_Y, (pen, random) => {
				powerLine(pen, FLOOR_Y, 680);
				grass(pen, random, FLOOR_Y - 36, PERIOD, 70, 90);
			}),
		],
	},
	mountains: {
		description: 'a mountain ridge',
		ground: 'rock',
		sunY: 1030,
		planes: planes => [
			hills(planes, 0, 1330, 330, 0.7),
			hills(planes, 0.2, 1460, 260, 0.4),
			pinewood(planes, 0.5, 1560, 130, 60),
		],
	},
	forest: {
		description: 'a pine forest',
		ground: 'grass',
		sunY: 1020,
		planes: planes => [
			pinewood(planes, 0.02, 1440, 330, 34),
			pinewood(planes, 0.25, 1560, 520, 13),
			trees(planes, 0.62, 900, 3, (pen, random, x, y, height) => pine(pen, random, x, y, height * 1.3, 0.4)),
		],
	},
	park: {
		description: 'a city park',
		ground: 'grass',
		sunY: 1170,
		planes: planes => [towers(planes, 0, 1480, 420), hedge(planes, 0.26, 1510, 130), trees(planes, 0.55, 760, 3)],
	},
	meadow: {
		description: 'open fields',
		ground: 'grass',
		sunY: 1230,
		planes: planes => [hills(planes, 0.02, 1440, 170), hedge(planes, 0.24, 1520, 90), trees(planes, 0.5, 520, 3)],
	},
	garden: {
		description: 'a garden in flower',
		ground: 'grass',
		sunY: 1120,
		planes: planes => [
			hedge(planes, 0.08, 1440, 170),
			trees(planes, 0.3, 720, 3),
			plane(planes, 0.68, 1100, FLOOR_Y, (pen, random) => {
				picketFence(pen, FLOOR_Y, 210);
				scatter(random, 15, x => flower(pen, random, x, FLOOR_Y, random.between(220, 410)));
			}),
		],
	},
	coast: {
		description: 'a palm-lined shore',
		ground: 'shore',
		sunY: 1220,
		planes: planes => [sea(planes), trees(planes, 0.74, 720, 3, palm)],
	},
	waterfront: {
		description: 'a riverside walk below the skyline',
		ground: 'paving',
		sunY: 1080,
		planes: planes => [
			towers(planes, 0.1, 1370, 520),
			sea(planes),
			plane(planes, 0.8, 740, FLOOR_Y, pen => {
				railing(pen, FLOOR_Y, 240, 150);
				[300, 1200].forEach(x => streetLamp(pen, x, FLOOR_Y, 760, planes.sky.dark));
			}),
		],
	},
	street: {
		description: 'a street of lit shop windows',
		ground: 'paving',
		sunY: 900,
		planes: planes => [
			towers(planes, 0.02, 1400, 760),
			plane({ ...planes, softness: 4 }, 0.36, 800, FLOOR_Y, (pen, random) =>
				shopfronts(pen, random, FLOOR_Y - 40, mix(LAMPLIGHT, planes.sky.sun, 0.4)),
			),
			lights(planes, 1100),
			plane(planes, 0.82, 700, FLOOR_Y, pen => [150, 1050].forEach(x => streetLamp(pen, x, FLOOR_Y, 820, true))),
		],
	},
	downtown: {
		description: 'the city, among its towers',
		ground: 'paving',
		sunY: 1060,
		planes: planes => [
			towers(planes, 0.02, 1480, 780),
			towers({ ...planes, softness: 2 }, 0.3, 1580, 640),
			lights(planes, 1330),
		],
	},
	terrace: {
		description: 'a roof terrace under strings of lights',
		ground: 'paving',
		sunY: 1200,
		planes: planes => [
			towers(planes, 0.05, 1500, 430),
			towers({ ...planes, softness: 2 }, 0.32, 1600, 330),
			lights(planes, 1350),
			plane(planes, 0.78, 660, FLOOR_Y, pen => {
				railing(pen, FLOOR_Y, 230, 180);
				stringLights(pen, 690, 900, 110);
				stringLights(pen, 740, 600, 130);
			}),
		],
	},
} satisfies Record<string, Landscape>;
export const LANDSCAPES = {
	...DRAWN,
	suburb: DRAWN.garden,
	oldTown: DRAWN.street,
	station: DRAWN.downtown,
	campsite: DRAWN.forest,
};
export type LandscapeName = keyof typeof LANDSCAPES;
