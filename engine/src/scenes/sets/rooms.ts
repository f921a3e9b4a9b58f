import { itemAt } from '../../lists';
import type { Random } from '../../random';
import { across, at, blended, downwards, fillBox, glow, type Pen, polygon, slab } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { STAGE } from '../zones';

import {
	airliner,
	bathtub,
	bedEnd,
	books,
	dumbbellRack,
	floorLamp,
	hangingPans,
	hangingPlant,
	jars,
	neonTube,
} from './furniture';
import { pendant, potPlant, ringRopes, seats, SKIRTING_Y, squatRack } from './furniture';
import { band, GRAIN, layerMaker, lightShafts, nearLeaves, STAGE_BOTTOM } from './layers';
import { type Colourway, CREAM, type Sky } from './palettes';
import { type LandscapeName, LANDSCAPES } from './scenery';
import { paintSky } from './sky';
import type { SetOptions, StageSet } from './types';

interface Glazing {
	width: number;
	sill: number;
	/** The radius of the top corners. */
	arch: number;
	columns: number;
	/** The heights of the horizontal bars. */
	bars: number[];
	curtains?: true;
}

interface Room {
	description: string;
	glazing: Glazing;
	view: LandscapeName;
	furnish(pen: Pen, random: Random, colourway: Colourway): void;
}

const WINDOW_TOP = 660;
const FACTORY: Glazing = { width: 1160, sill: 1400, arch: 0, columns: 7, bars: [760, 920, 1080, 1240] };

export const ROOMS = {
	gym: {
		description: 'a quiet gym with tall factory windows',
		glazing: FACTORY,
		view: 'downtown',
		furnish(pen) {
			squatRack(pen, 70);
			dumbbellRack(pen, 960);
			[200, 880].forEach(x => pendant(pen, x, 720));
		},
	},
	ring: {
		description: 'a boxing gym',
		glazing: { ...FACTORY, arch: 240 },
		view: 'downtown',
		furnish(pen) {
			ringRopes(pen);
			[140, 940].forEach(x => pendant(pen, x, 760));
		},
	},
	loft: {
		description: 'a bright loft full of plants',
		glazing: { width: 900, sill: 1490, arch: 450, columns: 3, bars: [1000] },
		view: 'meadow',
		furnish(pen, random) {
			potPlant(pen, random, 80, 640);
			potPlant(pen, random, 1000, 440);
			hangingPlant(pen, random, 900, 760);
		},
	},
	bedroom: {
		description: 'a bedroom with the curtains open',
		glazing: { width: 960, sill: 1480, arch: 0, columns: 2, bars: [800], curtains: true },
		view: 'park',
		furnish(pen, random) {
			bedEnd(pen, 190);
			pendant(pen, 150, 900);
			potPlant(pen, random, 980, 460);
		},
	},
	bathroom: {
		description: 'a bright bathroom',
		glazing: { width: 1120, sill: 1515, arch: 300, columns: 6, bars: [830, 1000, 1170, 1340] },
		view: 'forest',
		furnish(pen, random) {
			bathtub(pen, 40);
			[960, 1140].forEach(y => jars(pen, random, 850, y, 290));
			hangingPlant(pen, random, 170, 760);
		},
	},
	lounge: {
		description: 'a living room by lamplight',
		glazing: { width: 900, sill: 1400, arch: 0, columns: 3, bars: [800], curtains: true },
		view: 'downtown',
		furnish(pen, random) {
			floorLamp(pen, 880);
			potPlant(pen, random, 60, 480);
		},
	},
	kitchen: {
		description: 'a warm kitchen',
		glazing: { width: 1040, sill: 1330, arch: 0, columns: 4, bars: [] },
		view: 'meadow',
		furnish(pen, random) {
			hangingPans(pen, 690, 660);
			[860, 1040].forEach(y => jars(pen, random, -60, y, 290));
			jars(pen, random, 820, 1322, 260);
			pendant(pen, 270, 720);
		},
	},
	study: {
		description: 'a study with a wide view',
		glazing: { width: 1000, sill: 1380, arch: 30, columns: 3, bars: [] },
		view: 'downtown',
		furnish(pen, random) {
			[820, 1000, 1180].forEach(y => books(pen, random, -70, y, 270));
			hangingPlant(pen, random, 930, 720);
			potPlant(pen, random, 1010, 380);
		},
	},
	terminal: {
		description: 'an airport terminal',
		glazing: { width: 1500, sill: 1510, arch: 0, columns: 5, bars: [1240] },
		view: 'road',
		furnish(pen) {
			airliner(pen, 850, 790);
			[-170, 900].forEach(x => seats(pen, x));
		},
	},
	den: {
		description: 'a games room lit by neon',
		glazing: { width: 820, sill: 1400, arch: 40, columns: 2, bars: [] },
		view: 'downtown',
		furnish(pen, _random, colourway) {
			neonTube(pen, 70, colourway.vivid);
			neonTube(pen, 1010, '#ff4fd0');
		},
	},
} satisfies Record<string, Room>;
export type RoomName = keyof typeof ROOMS;

interface Tones {
	dark: string;
	wall: string;
	light: string;
	floor: string;
}

function paintCurtain(pen: Pen, random: Random, from: number, to: number, { wall, light }: Tones): void {
	const folds = Array.from({ length: 13 }, (_, fold) => {
		const cloth = mix(wall, light, fold % 2 ? random.between(0.45, 0.75) : random.between(0.08, 0.3));
		return [from + ((to - from) * fold) / 12, fade(cloth, 0.86)] as const;
	});
	fillBox(
		pen,
		{ x: from, y: WINDOW_TOP - 8, width: to - from, height: SKIRTING_Y - WINDOW_TOP + 8 },
		across(pen, folds),
	);
}

/** The back wall with its window cut out, and the floor with the window's light on it. */
function paintShell(pen: Pen, random: Random, glazing: Glazing, tones: Tones): void {
	const { width, sill, arch, columns, bars, curtains } = glazing;
	const left = 540 - width / 2;
	const pane = width / columns;
	fillBox(pen, STAGE, mix(tones.dark, tones.wall, 0.3));
	glow(pen, 540, 950, 1250, tones.wall);
	glow(pen, 540, 1150, 900, tones.light, 0.45, 0.62);
	// Light thrown up from the floor fans out over the wall.
	for (let ray = -3; ray <= 3; ray++) {
		const angle = ray * 0.24 + random.between(-0.08, 0.08);
		at(pen, 540, 1300, () => glow(pen, 0, -500, 110, tones.light, 0.13, 9), { angle });
	}
	blended(pen, 'destination-out', () => {
		pen.fillStyle = '#000000';
		slab(pen, left, WINDOW_TOP, width, sill - WINDOW_TOP, [arch, arch, 0, 0]);
	});
	blended(pen, 'destination-over', () => {
		pen.fillStyle = mix(tones.wall, tones.light, 0.22);
		for (let column = 1; column < columns; column++) {
			pen.fillRect(left + column * pane - 5, WINDOW_TOP, 10, sill - WINDOW_TOP);
		}
		bars.forEach(y => pen.fillRect(left, y, width, 8));
		// The glass throws a veil over the view, so that the person stands out from it.
		fillBox(pen, STAGE, fade(tones.light, 0.26));
	});
	const floor = downwards(pen, [
		[SKIRTING_Y, tones.floor],
		[STAGE_BOTTOM, mix(tones.floor, tones.dark, 0.75)],
	]);
	fillBox(pen, band(SKIRTING_Y), floor);
	pen.fillStyle = downwards(pen, [
		[SKIRTING_Y, fade(tones.light, 0.72)],
		[STAGE_BOTTOM, fade(tones.light, 0.1)],
	]);
	for (let column = 0; column < columns; column++) {
		const [from, to] = [left + column * pane + 8 - 540, left + (column + 1) * pane - 8 - 540];
		polygon(pen, [
			[540 + from, SKIRTING_Y + 16],
			[540 + to, SKIRTING_Y + 16],
			[540 + to * 2.1, STAGE_BOTTOM],
			[540 + from * 2.1, STAGE_BOTTOM],
		]);
	}
	if (curtains) {
		paintCurtain(pen, random, left - 90, left + 130, tones);
		paintCurtain(pen, random, left + width - 130, left + width + 90, tones);
	}
}

/** No two homes have the same window. */
function varied(glazing: Glazing, random: Random): Glazing {
	if (glazing.curtains || glazing.width > 1100) {
		return glazing;
	}
	const arch = random.pick([glazing.arch, glazing.arch, 0, glazing.width / 2, 200]);
	return {
		...glazing,
		arch,
		columns: glazing.columns + random.pick([0, 1, 2]),
		bars: random.pick([glazing.bars, [], [900, 1140]]),
	};
}

/** A room seen against its window, with the view moving behind the frame of it. */
export function roomSet(
	name: RoomName,
	sky: Sky,
	colourway: Colourway,
	{ seed, lightX, defocus }: SetOptions,
): StageSet {
	const room: Room = ROOMS[name];
	const dark = mix(colourway.shade, sky.land, 0.4);
	const tones = {
		dark,
		wall: mix(colourway.deep, dark, 0.12),
		light: mix(itemAt(sky.bands, 3), sky.sun, 0.4),
		floor: mix(sky.haze, sky.land, 0.62),
	};
	const inks = { text: CREAM, accent: colourway.accent, ground: mix(tones.wall, dark, 0.3) };
	const make = layerMaker([name, sky.hour, colourway.hue, seed, lightX], inks, defocus * 0.7);
	const view = layerMaker([name, sky.hour, seed, lightX], null, defocus);
	const glass = { x: 0, y: WINDOW_TOP - 90, width: 1080, height: SKIRTING_Y + 60 - WINDOW_TOP + 90 };
	const sunX = lightX + (lightX > 540 ? -130 : 170);
	const outside = [
		view.still('sky', 0.02, band(450, 1620), { resolution: 0.25 }, (pen, random) => {
			// Raised, so that the window shows the bright part of the sky.
			pen.translate(0, -190);
			paintSky(pen, random, sky, sunX, 1240);
		}),
		...LANDSCAPES[room.view].planes({ sky, make: view, lightX: sunX, softness: 5 }).slice(0, 2),
	].map(layer => ({ ...layer, y: layer.y - (layer.period ? 20 : 0), clip: glass }));
	return {
		description: `${room.description} ${sky.hour}`,
		behind: [
			...outside,
			make.still('shell', 0.62, STAGE, { blur: 4, grain: GRAIN }, (pen, random) =>
				paintShell(pen, random, varied(room.glazing, random), tones),
			),
			make.still('furniture', 0.78, band(540, 1600), { blur: 3.5 }, (pen, random) => {
				pen.fillStyle = mix(mix(tones.wall, dark, 0.35), sky.haze, 0.16);
				room.furnish(pen, random, colourway);
			}),
			lightShafts(make, sunX, 640, tones.light),
		],
		before: name === 'loft' ? [nearLeaves(make, dark, lightX)] : [],
		inks,
		lighting: { dark, mid: tones.wall, light: tones.light },
		person: { as: 'silhouette', colour: mix(dark, '#000000', 0.3) },
	};
}
