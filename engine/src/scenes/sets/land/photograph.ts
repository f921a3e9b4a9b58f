// A real place, out of focus, in the colours of the hour.
import { clamp, lerp } from '../../../geometry';
import { itemAt, nth } from '../../../lists';
import type { LandscapeName } from '../../../script/depiction';
import { field, smoothStep } from '../../paint/brush';
import { channelsOf, ramp } from '../../paint/colour';
import type { Inks } from '../../paint/finish';
import { painted } from '../../paint/picture';
import { STAGE } from '../../zones';
import { GRAIN } from '../layers';
import { defocusedView, type PanoramaName, PANORAMAS } from '../panorama';
import type { Layer } from '../types';
import type { Site } from './plane';

const STEP = 6;
/** The photograph's horizon is this far above the buyer's feet. */
const EYE_LEVEL = 220;
const EXPOSURE = 1.25;

// prettier-ignore
export const PHOTOGRAPHED: Partial<Record<LandscapeName, PanoramaName>> = {
	park: 'common', garden: 'forest', suburb: 'meadow', meadow: 'meadow', forest: 'forest', mountains: 'hills',
	street: 'piazza', oldTown: 'piazza', downtown: 'towers', waterfront: 'quay',
};

interface Viewpoint {
	floorY: number;
	typeBottom: number;
	inks: Inks;
}

export function photographLayer(name: PanoramaName, { sky, variant }: Site, view: Viewpoint): Layer {
	const { floorY, typeBottom, inks } = view;
	const identity = ['photograph', name, sky.hour, variant, floorY];
	const draw = painted(identity, STAGE, { grain: GRAIN, blur: 3, under: inks }, async pen => {
		const [width, height] = [Math.ceil(STAGE.width / STEP), Math.ceil(STAGE.height / STEP)];
		const horizon = floorY - EYE_LEVEL;
		const lens = { width, height, horizon: (horizon - STAGE.y) / STEP, focalLength: 125, blur: 3 };
		const planes = await defocusedView(name, { ...lens, heading: nth(PANORAMAS[name].headings, variant) });
		const shown = itemAt(planes, 1).subarray(...[typeBottom, floorY].map(y => Math.round(y / STEP) * width));
		const gain = EXPOSURE / Math.exp(shown.reduce((sum, value) => sum + Math.log(value + 0.01), 0) / shown.length);
		const [skyAt, sun] = [ramp(sky.bands), channelsOf(itemAt(sky.bands, 3))];
		field(pen, STAGE, STEP, (x, y) => {
			const pixel = Math.round((y - STAGE.y) / STEP) * width + Math.round((x - STAGE.x) / STEP);
			const band = skyAt(clamp(y / horizon, 0, 1) ** 2);
			// Toward the type, the hour's own sky takes over, as under a graduated filter.
			const open = smoothStep(typeBottom - 220, typeBottom + 330, y);
			const graded = (channel: 0 | 1 | 2) => {
				const light = (itemAt(planes, channel)[pixel] ?? 0) * gain * (sun[channel] / 200) ** 0.9;
				const level = (light / (1 + light)) ** 0.85;
				return lerp(band[channel] * (0.55 + 0.6 * level), level * 285, open);
			};
			return [graded(0), graded(1), graded(2), 1];
		});
	});
	return { ...draw, depth: 0.3 };
}
