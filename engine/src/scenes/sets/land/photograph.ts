// A real place, out of focus, in the colours of the hour.
import { clamp, lerp } from '../../../geometry';
import { itemAt, nth } from '../../../lists';
import type { LandscapeName } from '../../../script/depiction';
import { downwards, field, glow, polygon, smoothStep } from '../../paint/brush';
import { channelsOf, fade, mix, ramp } from '../../paint/colour';
import type { Inks } from '../../paint/finish';
import { painted } from '../../paint/picture';
import { STAGE } from '../../zones';
import { band, GRAIN, type LayerMaker, PERIOD } from '../layers';
import { SKIES } from '../palettes';
import { defocusedView, type PanoramaName, PANORAMAS } from '../panorama';
import type { Layer } from '../types';
import type { Site } from './plane';

const STEP = 6;
/** The photograph's horizon is this far above the buyer's feet. */
const EYE_LEVEL = 220;
const LOW_SUN = '#ffc878';
const EXPOSURE = 1.15;

// prettier-ignore
export const PHOTOGRAPHED: Partial<Record<LandscapeName, PanoramaName>> = {
	park: 'meadow', garden: 'meadow', suburb: 'meadow', meadow: 'meadow', oldTown: 'piazza', waterfront: 'quay',
};

interface Viewpoint {
	floorY: number;
	typeBottom: number;
	sunX: number;
	inks: Inks;
}

export function photographLayer(name: PanoramaName, { sky, variant }: Site, view: Viewpoint): Layer {
	const { floorY, typeBottom, sunX, inks } = view;
	const identity = ['photograph', name, sky.hour, variant, floorY, sunX];
	const draw = painted(identity, STAGE, { grain: GRAIN, blur: 3, under: inks }, async pen => {
		const [width, height] = [Math.ceil(STAGE.width / STEP), Math.ceil(STAGE.height / STEP)];
		const horizon = floorY - (name === 'meadow' ? EYE_LEVEL / 2 : EYE_LEVEL);
		const skyEnds = name === 'piazza' ? typeBottom - 100 : horizon - 520;
		const lens = { width, height, horizon: (horizon - STAGE.y) / STEP, focalLength: 125, blur: 3 };
		const planes = await defocusedView(name, {
			...lens,
			heading: nth(PANORAMAS[name].headings, variant + Object.values(SKIES).indexOf(sky)),
		});
		const shown = itemAt(planes, 1).subarray(...[typeBottom, floorY].map(y => Math.round(y / STEP) * width));
		const gain = EXPOSURE / Math.exp(shown.reduce((sum, value) => sum + Math.log(value + 0.01), 0) / shown.length);
		const overheadAt = ramp(sky.bands);
		const sun = channelsOf(mix(itemAt(sky.bands, 3), LOW_SUN, 0.5));
		field(pen, STAGE, STEP, (x, y) => {
			const pixel = Math.round((y - STAGE.y) / STEP) * width + Math.round((x - STAGE.x) / STEP);
			// Graduated filters darken the sky toward the type, and the ground toward the lens.
			const overhead = overheadAt(clamp(y / horizon, 0, 1) ** 1.5);
			const open = smoothStep(skyEnds, skyEnds + 480, y);
			const near =
				1 - 0.9 * (0.8 * smoothStep(floorY - 50, floorY - 10, y) + 0.2 * smoothStep(floorY, floorY + 520, y));
			// Haze parts the buyer's legs from the ground.
			const haze = 0.5 * Math.exp(-(((x - sunX) / 560) ** 2) - ((y - floorY + 220) / 190) ** 2);
			const graded = (channel: 0 | 1 | 2) => {
				const light = ((itemAt(planes, channel)[pixel] ?? 0) * gain * near + haze) * (sun[channel] / 200) ** 2;
				const level = (light / (1 + light)) ** 0.85;
				return lerp(overhead[channel] * (0.8 + 0.36 * level), level * 285, open);
			};
			return [graded(0), graded(1), graded(2), 1];
		});
		glow(pen, (sunX + 540) / 2, horizon - 150, 620, itemAt(sky.bands, 3), 0.6, 0.7);
		glow(pen, (sunX + 540) / 2, horizon - 150, 260, sky.sun, name === 'meadow' ? 1 : 0.5);
	});
	return { ...draw, depth: 0.5 };
}

/** A verge of grass against the light, in which feet and furniture stand. */
export function grassLayer(make: LayerMaker, floorY: number, colour: string): Layer {
	return make.strip('grass', 1, band(floorY - 70, floorY + 110), { resolution: 0.4, blur: 2 }, (pen, random) => {
		pen.fillStyle = downwards(pen, [
			[floorY + 20, colour],
			[floorY + 108, fade(colour, 0)],
		]);
		pen.fillRect(0, floorY - 4, PERIOD, 114);
		for (let x = 0; x < PERIOD; x += 6) {
			// prettier-ignore
			polygon(pen, [[x, floorY], [x + random.between(-16, 22), floorY - 14 - 48 * random.next() ** 2], [x + 8, floorY]]);
		}
	});
}
