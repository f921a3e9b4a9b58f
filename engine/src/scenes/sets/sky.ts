import type { Random } from '../../random';
import { downwards, field, fillBox, glow, type Pen, roughNoise, smoothStep } from '../paint/brush';
import { channelsOf, luminanceOf, mix } from '../paint/colour';
import type { Inks } from '../paint/finish';
import { lerp } from '../../geometry';
import { itemAt } from '../../lists';
import { STAGE } from '../zones';
import { band, raised } from './layers';
import { type Colourway, CREAM, type Sky } from './palettes';

export const HORIZON_Y = 1440;
const BAND_HEIGHTS = [0, 570, 920, 1190, HORIZON_Y];

export function skyInks(sky: Sky, colourway: Colourway): Inks {
	const ground = mix(itemAt(sky.bands, 0), itemAt(sky.bands, 1), 0.6);
	return luminanceOf(ground) > 0.4
		? { text: colourway.shade, accent: mix(colourway.deep, colourway.shade, 0.45), ground }
		: { text: CREAM, accent: colourway.accent, ground };
}

/** A sheet of cloud seen in perspective, lit on the side that faces the horizon. */
function paintClouds(pen: Pen, random: Random, sky: Sky): void {
	const noise = roughNoise(random, 5);
	const cover = random.between(0, 0.24);

	const lit = channelsOf(mix(itemAt(sky.bands, 3), sky.sun, 0.15));
	const unlit = channelsOf(mix(itemAt(sky.bands, 1), itemAt(sky.bands, 2), 0.35));
	field(pen, band(STAGE.y, HORIZON_Y - 80), 5, (x, y) => {
		const distance = 900 / (HORIZON_Y + 190 - y);
		const [u, v] = [((x - 540) / 900) * distance, distance * 3.1];
		const density = noise(u + v * 0.12, v);
		if (density < cover) {
			return [lit[0], lit[1], lit[2], 0];
		}
		const height = smoothStep(250, 1050, y);
		const light = smoothStep(-0.3, 0.25, density - noise(u + v * 0.12, v + 0.11)) * (0.12 + height * 0.88);
		const alpha = smoothStep(cover, cover + 0.6, density) * (0.4 + height * 0.45) * smoothStep(HORIZON_Y - 80, 1130, y);
		return [lerp(unlit[0], lit[0], light), lerp(unlit[1], lit[1], light), lerp(unlit[2], lit[2], light), alpha];
	});
}

/** `squeeze` gathers the lower sky toward a raised horizon. */
export function paintSky(pen: Pen, random: Random, sky: Sky, sunX: number, sunY: number, squeeze = 1): void {
	const heightOf = (position: number) =>
		Math.min(itemAt(BAND_HEIGHTS, position), raised(itemAt(BAND_HEIGHTS, position), squeeze));
	fillBox(
		pen,
		STAGE,
		downwards(
			pen,
			sky.bands.map((colour, position) => [heightOf(position), colour]),
		),
	);
	pen.save();
	pen.scale(1, raised(HORIZON_Y, squeeze) / HORIZON_Y);
	paintClouds(pen, random, sky);
	pen.restore();
	glow(pen, sunX, sunY, 900 * squeeze, itemAt(sky.bands, 3), 0.6, 0.66);
	glow(pen, sunX, sunY, 430, sky.sun, sky.dark ? 0.55 : 0.95, 0.85);
	if (!sky.dark) {
		glow(pen, sunX, sunY, 150, '#ffffff');
		glow(pen, sunX, sunY, 110, '#ffffff');
	}
}
