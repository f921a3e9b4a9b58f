// A real place, out of focus, in the colours of the hour.
import { lerp } from '../../../geometry';
import { itemAt, nth } from '../../../lists';
import type { LandscapeName } from '../../../script/depiction';
import { field, glow, smoothStep } from '../../paint/brush';
import { channelsOf, mix, ramp } from '../../paint/colour';
import type { Inks } from '../../paint/finish';
import { painted } from '../../paint/picture';
import { STAGE } from '../../zones';
import { GRAIN } from '../layers';
import { CREAM, type Sky } from '../palettes';
import { defocusedView, type PanoramaName, PANORAMAS } from '../panorama';
import type { Layer } from '../types';
import type { Site } from './plane';

const STEP = 6;
/** The photograph's horizon is this far above the buyer's feet. */
const EYE_LEVEL = 220;
const LOW_SUN = '#ffc878';
const DAY_INK = '#08204c';

// prettier-ignore
export const PHOTOGRAPHED: Partial<Record<LandscapeName, PanoramaName>> = {
	park: 'meadow', garden: 'forest', suburb: 'common', meadow: 'meadow', forest: 'forest',
	street: 'piazza', oldTown: 'piazza', downtown: 'towers', waterfront: 'quay',
};

/** How a photograph is printed at an hour: bright under dark type by day, and otherwise against a low sun. */
export function printOf(name: PanoramaName, sky: Sky) {
	if (sky.time === 'day' || (sky.time === 'morning' && name !== 'meadow')) {
		const overhead = name === 'forest' ? (['#f0cc60', '#fff0b0'] as const) : (['#6cb8f4', '#d4ecf8'] as const);
		return {
			overhead,
			text: DAY_INK,
			sun: name === 'forest' ? '#f8dc90' : '#e8dcc0',
			exposure: 1.35,
			shade: 0.7,
			texture: 0.25,
		};
	}
	const sun = mix(itemAt(sky.bands, 3), LOW_SUN, 0.5);
	return { overhead: PANORAMAS[name].overhead, text: CREAM, sun, exposure: 1.1, shade: 0.9, texture: 0.8 };
}

interface Viewpoint {
	floorY: number;
	typeBottom: number;
	sunX: number;
	inks: Inks;
}

export function photographLayer(name: PanoramaName, { sky, variant }: Site, view: Viewpoint): Layer {
	const { floorY, typeBottom, sunX, inks } = view;
	const print = printOf(name, sky);
	const identity = ['photograph', name, sky.hour, variant, floorY, sunX];
	const draw = painted(identity, STAGE, { grain: GRAIN, blur: 3, under: inks }, async pen => {
		const [width, height] = [Math.ceil(STAGE.width / STEP), Math.ceil(STAGE.height / STEP)];
		const horizon = floorY - EYE_LEVEL;
		const lens = { width, height, horizon: (horizon - STAGE.y) / STEP, focalLength: 125, blur: 3 };
		const planes = await defocusedView(name, { ...lens, heading: nth(PANORAMAS[name].headings, variant) });
		const shown = itemAt(planes, 1).subarray(...[typeBottom, floorY].map(y => Math.round(y / STEP) * width));
		const gain =
			print.exposure / Math.exp(shown.reduce((sum, value) => sum + Math.log(value + 0.01), 0) / shown.length);
		const overheadAt = ramp(print.overhead);
		const sun = channelsOf(print.sun);
		field(pen, STAGE, STEP, (x, y) => {
			const pixel = Math.round((y - STAGE.y) / STEP) * width + Math.round((x - STAGE.x) / STEP);
			// Graduated filters darken the sky toward the type, and the ground toward the lens.
			const overhead = overheadAt(smoothStep(typeBottom - 520, typeBottom + 380, y));
			const open = smoothStep(typeBottom - 100, typeBottom + 420, y);
			const near =
				1 - print.shade * (0.55 * smoothStep(floorY - 70, floorY + 10, y) + 0.45 * smoothStep(floorY, floorY + 520, y));
			// Haze parts the buyer's legs from the ground.
			const haze = 0.5 * Math.exp(-(((x - sunX) / 560) ** 2) - ((y - floorY + 220) / 190) ** 2);
			const graded = (channel: 0 | 1 | 2) => {
				const light = ((itemAt(planes, channel)[pixel] ?? 0) * gain * near + haze) * (sun[channel] / 200) ** 2;
				const level = (light / (1 + light)) ** 0.85;
				return lerp(overhead[channel] * (1 + print.texture * (level - 0.6)), level * 285, open);
			};
			return [graded(0), graded(1), graded(2), 1];
		});
		glow(pen, sunX, floorY, 420, '#000000', 0.6, 0.09);
	});
	return { ...draw, depth: 0.3 };
}
