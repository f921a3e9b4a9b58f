import { itemAt } from '../../../lists';
import type { Hour } from '../../../script/depiction';
import { blend, type Channels, mix } from '../../paint/colour';
import type { Colourway, Sky } from '../palettes';
import { brightness, linear, scaled } from './optics/tint';
import type { Daylight } from './optics/types';

const LAMPLIGHT = '#ffc28c';
const COOL_LIGHT = '#e4f2ff';

interface Levels {
	/** How bright the room is behind the person. */
	key: number;
	sun: number;
	/** How far a sunbeam falls in a metre. */
	slope: number;
	view: number;
	/** The soft light of the sky, through the windows. */
	skylight: number;
	lamps: number;
	/** The usual colours of the strongest light and of the shadows, which the sky then tints. */
	beam: string;
	shade: string;
}

// prettier-ignore
const HOURS: Record<Hour, Levels> = {
	dawn: { key: 0.31, sun: 2.2, slope: 0.14, view: 1.7, skylight: 0.6, lamps: 0.1, beam: '#ffac78', shade: '#ffe0d4' },
	morning: { key: 0.34, sun: 2.7, slope: 0.3, view: 2.3, skylight: 1, lamps: 0, beam: '#ffd490', shade: '#fff0dc' },
	day: { key: 0.38, sun: 2.5, slope: 0.52, view: 2, skylight: 1.1, lamps: 0, beam: '#ffeec8', shade: '#fdf8f2' },
	sunset: { key: 0.3, sun: 2.1, slope: 0.17, view: 1.7, skylight: 0.45, lamps: 0.25, beam: '#ffa058', shade: '#ffd0b0' },
	dusk: { key: 0.43, sun: 0, slope: 0.3, view: 1, skylight: 0.14, lamps: 1, beam: LAMPLIGHT, shade: '#e0b8e0' },
	night: { key: 0.38, sun: 0, slope: 0.3, view: 0.95, skylight: 0.04, lamps: 1, beam: LAMPLIGHT, shade: '#a8b0e8' },
};

/** The light of one hour. */
export interface Mood extends Levels {
	/** The room is bright enough for dark type. */
	pale: boolean;
	drab: boolean;
	daylight: Daylight;
	window: Channels;
	lamp: Channels;
	/** The light in the air behind the person, and the colour of the shadows far from them. */
	haze: Channels;
	shadows: Channels;
	/** The colour of the strongest light, as #rrggbb. */
	glow: string;
}

/** The colour, at a set brightness. */
function lightOf(colour: string, level: number): Channels {
	return scaled(linear(colour), level / brightness(...linear(colour)));
}

/** A `cool` room keeps the hour's brightness, with little of its warmth. */
export function moodOf(sky: Sky, colourway: Colourway, cool = false): Mood {
	const indoors = (colour: string) => mix(colour, COOL_LIGHT, cool ? 0.65 : 0);
	const drab = sky.clouds === 'blanket';
	const usual = HOURS[sky.time];
	const levels = drab ? { ...usual, key: 0.27, sun: 0, lamps: sky.dark ? 0.5 : 0 } : usual;
	const { view, skylight, lamps } = levels;
	const bright = sky.time === 'morning' || sky.time === 'day';
	const pale = (bright || sky.time === 'dawn') && !drab;
	const [high, middle, low] = [itemAt(sky.bands, 2), itemAt(sky.bands, 3), itemAt(sky.bands, 4)];
	const sun = indoors(mix(levels.beam, middle, bright ? 0.1 : 0.3));
	const skyTint = indoors(mix(levels.shade, high, pale ? 0.08 : 0.18));
	const lamp = lightOf(drab ? '#d0dcec' : indoors(LAMPLIGHT), lamps);
	return {
		...levels,
		pale,
		haze: lightOf(sky.dark ? indoors('#ffa858') : sun, pale ? 0.015 : 0.075),
		shadows: lightOf(cool ? mix(colourway.deep, '#28607c', 0.85) : mix(colourway.deep, '#585058', 0.36), 1),
		drab,
		window: lightOf(skyTint, skylight),
		lamp,
		glow: drab ? low : sky.dark ? indoors(LAMPLIGHT) : sun,
		daylight: {
			// The top of a night sky is too dark to show a head against.
			sky: [linear(low, view), linear(middle, view), linear(mix(high, middle, sky.dark ? 0.65 : 0), view)],
			land: linear(
				bright && !drab ? mix('#7ca848', sky.haze, 0.2) : mix(sky.land, sky.haze, sky.dark ? 0.95 : 0.7),
				view * (sky.dark ? 0.8 : 0.42),
			),
			haze: linear(sky.haze, view * (sky.dark ? 1.2 : 0.36)),
			sun: lightOf(sun, levels.sun),
			ambient: blend(
				lightOf(skyTint, skylight * 0.8),
				lightOf(indoors(mix(levels.beam, '#ffffff', 0.2)), lamps * 0.2 + levels.sun * 0.035),
				0.5,
			),
			nextRoom: sky.dark && !drab ? lightOf(LAMPLIGHT, 0.7) : lightOf(drab ? low : sun, 0.3 + skylight * 0.7),
			neighbours: sky.dark ? 0.8 : 0,
		},
	};
}
