import { clamp, lerp } from '../../geometry';
import { itemAt } from '../../lists';
import type { Random } from '../../random';
import { field, glow, type Pen, smoothStep } from '../paint/brush';
import { channelsOf, mix } from '../paint/colour';
import { reaching } from '../paint/finish';
import { STAGE } from '../zones';
import { dust, GRAIN, layerMaker } from './layers';
import { type Colourway, CREAM } from './palettes';
import { defocusedView, type PanoramaName, PANORAMAS } from './panorama';
import type { SetOptions, StageSet } from './types';

const STEP = 8;
/** White, as a low sun makes it. */
const DAYLIGHT = [275, 245, 205] as const;
/** How much of the photograph's own colour shows through the grade. */
const OWN_COLOUR = 0.75;

async function paintView(pen: Pen, random: Random, name: PanoramaName, tones: string[], lightX: number) {
	const [width, height] = [Math.ceil(STAGE.width / STEP), Math.ceil(STAGE.height / STEP)];
	const heading = random.pick(PANORAMAS[name].headings) + random.between(-0.015, 0.015);
	const planes = await defocusedView(name, {
		width,
		height,
		heading,
		horizon: height * 0.68,
		focalLength: 125,
		blur: 5,
	});
	const [reds, greens, blues] = [itemAt(planes, 0), itemAt(planes, 1), itemAt(planes, 2)];
	const exposure = 1 / Math.exp(greens.reduce((sum, value) => sum + Math.log(value + 0.01), 0) / greens.length);
	const ramp = tones.map(channelsOf);
	field(pen, STAGE, STEP, (x, y) => {
		const pixel = Math.round((y - STAGE.y) / STEP) * width + Math.round((x - STAGE.x) / STEP);
		const pool = Math.exp(-(((x - lightX) / 800) ** 2) - ((y - 1080) / 760) ** 2);
		const gain = exposure * (0.25 + pool * 1.4);
		// Darkened after the tone curve, so that even a white sky gives way smoothly to the type.
		const filter = 0.26 + 0.74 * smoothStep(330, 1020, y);
		const [red = 0, green = 0, blue = 0] = [reds, greens, blues].map(plane => {
			const light = (plane[pixel] ?? 0) * gain;
			return (light / (1 + light)) ** 0.8 * filter;
		});
		const level = clamp(0.3 * red + 0.6 * green + 0.1 * blue, 0, 0.999) * (ramp.length - 1);
		const [below, above] = [itemAt(ramp, Math.floor(level)), itemAt(ramp, Math.floor(level) + 1)];
		const graded = (channel: 0 | 1 | 2, own: number) =>
			lerp(lerp(below[channel], above[channel], level % 1), own * DAYLIGHT[channel], OWN_COLOUR * filter);
		return [graded(0, red), graded(1, green), graded(2, blue), 1];
	});
	glow(pen, 540, 1200, 1150, itemAt(tones, 2), 0.2);
	glow(pen, lightX, 1120, 680, itemAt(tones, -2), 0.45);
}

/** A real place through a wide-open lens, graded in the ad's colours. */
export function lensSet(name: PanoramaName, colourway: Colourway, options: SetOptions): StageSet {
	const { shade, deep, vivid, lit, accent } = colourway;
	const inks = reaching({ text: CREAM, accent, ground: mix(deep, shade, 0.4) }, options.headlineBottom);
	const make = layerMaker([name, colourway.hue, options.seed, options.lightX], inks);
	const tones = [shade, mix(deep, shade, 0.25), mix(vivid, deep, 0.2), mix(lit, vivid, 0.2), '#fffaf0'];
	return {
		description: `${PANORAMAS[name].description}, out of focus`,
		behind: [
			make.still('view', 0.55, STAGE, { blur: 4, grain: GRAIN }, (pen, random) =>
				paintView(pen, random, name, tones, options.lightX),
			),
			{ ...dust(make, lit, 3), depth: 0.8 },
		],
		before: [],
		inks,
		lighting: { dark: shade, mid: deep, light: lit },
		person: { as: 'silhouette', colour: mix(shade, '#000000', 0.25) },
	};
}
