import type { Random } from '../../random';
import { across, at, blended, downwards, field, fillBox, glow, oval, type Pen } from '../paint/brush';
import { roughNoise, slab, smoothStep } from '../paint/brush';
import { channelsOf, fade, mix } from '../paint/colour';
import { type Inks, isLightGround, reaching } from '../paint/finish';
import { FLOOR_Y, STAGE } from '../zones';
import { frond, stem, twig } from './flora';
import { band, GRAIN, type LayerMaker, layerMaker, STAGE_BOTTOM } from './layers';
import { type Colourway, CREAM } from './palettes';
import type { Layer, SetOptions, StageSet } from './types';

interface WallTones {
	/** In the corners. */
	dark: string;
	wall: string;
	/** Where the light falls. */
	lit: string;
	inks: Inks;
}

export interface WallDesign {
	tones: WallTones;
	surface: keyof typeof SURFACES;
	light: keyof typeof PATCHES;
	leaves: 'palm' | 'twigs' | null;
	/** Without a floor, the wall fills the frame. */
	floor: boolean;
}

const PATCH_TOP = 665;

export function wallTones(colourway: Colourway, highKey: boolean, soft: boolean): WallTones {
	const { shade, deep, vivid, pale, lit, accent, paleOnly } = colourway;
	if (highKey || paleOnly) {
		const inks = { text: shade, accent: mix(deep, shade, 0.45), ground: pale };
		return { dark: deep, wall: mix(pale, vivid, soft ? 0.2 : 0.3), lit: mix(lit, '#ffffff', soft ? 0.3 : 0.55), inks };
	}
	const inks = { text: CREAM, accent, ground: mix(deep, shade, 0.25) };
	return { dark: shade, wall: deep, lit: soft ? mix(vivid, pale, 0.12) : mix(lit, vivid, 0.1), inks };
}

/** How much lighter (above 0) or darker (below 0) the wall is at a point, given rough noise. */
const SURFACES = {
	plaster: (noise, x, y) => noise(x / 420, y / 420) * 0.03,
	drape: (noise, x, y) => Math.sin(x / 21 + noise(x / 330, y / 2600) * 5) * 0.2 + noise(x / 200, y / 4000) * 0.14,
	fluted: (_noise, x) => Math.sin((((x + 1000) % 60) / 60) * 2.7 + 0.3) * 0.3 - 0.22,
	satin: (noise, x, y) => Math.sin((x * 0.6 + y) / 95 + noise(x / 1500, y / 1500) * 6) * 0.24,
} satisfies Record<string, (noise: (x: number, y: number) => number, x: number, y: number) => number>;

function skewed(pen: Pen, draw: () => void): void {
	pen.save();
	pen.transform(1, 0.07, 0, 1, 0, 24);
	draw();
	pen.restore();
}

/** The shapes of light on the wall, centred on x = 0. They run on past the floor, which cuts them off. */
const PATCHES = {
	glow: () => undefined,
	disc: pen => oval(pen, 0, PATCH_TOP + 540, 540),
	arch: pen => slab(pen, -370, PATCH_TOP, 740, 1400, [370, 370, 0, 0]),
	arcade: pen => [-1, 0, 1].forEach(bay => slab(pen, bay * 640 - 285, PATCH_TOP, 570, 1400, [285, 285, 0, 0])),
	doorway: pen => skewed(pen, () => pen.fillRect(-330, PATCH_TOP + 10, 660, 1400)),
	blinds: pen =>
		skewed(pen, () => {
			for (let y = PATCH_TOP + 20; y < 2100; y += 62) {
				pen.fillRect(-560, y, 1120, 52);
			}
		}),
	panes: pen =>
		skewed(pen, () => {
			for (const x of [-700, -220, 260]) {
				pen.fillRect(x, PATCH_TOP + 10, 456, 250);
				pen.fillRect(x, PATCH_TOP + 282, 456, 1200);
			}
		}),
} satisfies Record<string, (pen: Pen) => void>;

function paintWall(pen: Pen, random: Random, { tones, surface, light, floor }: WallDesign, lightX: number): void {
	fillBox(pen, STAGE, mix(tones.wall, tones.dark, 0.45));
	glow(pen, 540, 950, 1750, tones.wall, 1, 1.25);
	glow(pen, lightX, 1240, 1150, tones.lit, light === 'glow' ? 0.95 : 0.16, 1.1);
	const noise = roughNoise(random, surface === 'plaster' ? 4 : 2);
	const [lighter, darker] = [channelsOf(tones.lit), channelsOf(tones.dark)];
	field(pen, STAGE, 5, (x, y) => {
		const relief = SURFACES[surface](noise, x, y) * (0.45 + 0.55 * smoothStep(450, 950, y));
		const [red, green, blue] = relief > 0 ? lighter : darker;
		return [red, green, blue, Math.abs(relief)];
	});
	if (floor) {
		const ground = downwards(pen, [
			[FLOOR_Y, mix(tones.wall, tones.dark, 0.25)],
			[STAGE_BOTTOM, mix(tones.wall, tones.dark, 0.7)],
		]);
		fillBox(pen, band(FLOOR_Y), ground);
	}
}

function paintLight(pen: Pen, { tones, light, floor }: WallDesign, lightX: number): void {
	const flip = lightX < 540;
	const patch = () => {
		pen.fillStyle = across(pen, [
			[-750, mix(tones.lit, tones.wall, 0.22)],
			[0, tones.lit],
			[750, mix(tones.lit, tones.wall, 0.12)],
		]);
		PATCHES[light](pen);
	};
	at(pen, lightX, 0, patch, { flip });
	if (!floor) {
		return;
	}
	pen.clearRect(STAGE.x - 50, FLOOR_Y - 3, STAGE.width + 100, 500);
	pen.save();
	pen.beginPath();
	pen.rect(STAGE.x - 50, FLOOR_Y + 3, STAGE.width + 100, 500);
	pen.clip();
	// The same light lies on the floor, leaning away from the wall.
	pen.transform(1, 0, flip ? -0.9 : 0.9, -0.75, lightX + (flip ? 0.9 : -0.9) * FLOOR_Y, FLOOR_Y * 1.75);
	pen.globalAlpha = 0.62;
	at(pen, 0, 0, patch, { flip });
	pen.restore();
	const falloff = downwards(pen, [
		[FLOOR_Y, fade(tones.dark, 0)],
		[STAGE_BOTTOM, fade(tones.dark, 0.7)],
	]);
	blended(pen, 'destination-out', () => fillBox(pen, band(FLOOR_Y), falloff));
}

function leafShadows(make: LayerMaker, { leaves, tones, light }: WallDesign, lightX: number): Layer {
	const flip = lightX < 540;
	const box = { x: flip ? -130 : 400, y: 520, width: 810, height: 1200 };
	const layer = make.still('leaves', 0.75, box, { resolution: 0.3, blur: 8 }, (pen, random) => {
		pen.fillStyle = light === 'glow' ? mix(tones.wall, tones.dark, 0.55) : tones.wall;
		const bough = () => {
			for (const [y, angle] of [
				[0, 3.05],
				[70, 2.6],
				[190, 2.2],
			] as const) {
				const shape = leaves === 'palm' ? frond : twig;
				stem(pen, random, 0, y, shape(random.between(480, 640), angle, -0.55));
			}
		};
		at(pen, flip ? -110 : 1190, 800, bough, { flip });
	});
	return { ...layer, sway: 20, opacity: 0.6 };
}

/** A coloured wall in sunlight, on which the person is a shadow. */
export function wallSet(design: WallDesign, { seed, lightX, headlineBottom }: SetOptions): StageSet {
	const { tones, light, leaves, surface } = design;
	const inks = reaching(tones.inks, headlineBottom);
	const pale = isLightGround(inks);
	const make = layerMaker([design, seed, lightX], inks);
	const behind = [
		make.still('wall', 0.6, STAGE, { grain: GRAIN }, (pen, random) => paintWall(pen, random, design, lightX)),
	];
	if (light !== 'glow') {
		const finish = { resolution: 0.4, blur: 6, grain: GRAIN, under: null };
		const patch = make.still('light', 0.7, band(PATCH_TOP - 50), finish, pen => paintLight(pen, design, lightX));
		behind.push({ ...patch, sway: 16, shimmer: 0.06 });
	}
	if (leaves) {
		behind.push(leafShadows(make, design, lightX));
	}
	return {
		description: `a ${surface === 'plaster' ? 'plain' : 'textured'} wall in ${light === 'glow' ? 'soft studio' : 'window'} light`,
		behind,
		before: [],
		inks,
		lighting: { dark: tones.dark, mid: tones.wall, light: tones.lit },
		person: { as: 'shadow', colour: pale ? mix(tones.dark, inks.text, 0.6) : mix(tones.wall, tones.dark, 0.95) },
	};
}
