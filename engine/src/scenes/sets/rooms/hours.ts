import { itemAt } from '../../../lists';
import type { Hour } from '../../../script/depiction';
import { blend, type Channels, mix } from '../../paint/colour';
import type { Sky } from '../palettes';
import { brightness, linear, scaled } from './optics/tint';
import type { Daylight } from './optics/types';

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
}

const HOURS: Record<Hour, Levels> = {
	dawn: { key: 0.4, sun: 1.3, slope: 0.14, view: 1.5, skylight: 0.5, lamps: 0.2 },
	morning: { key: 0.66, sun: 2.9, slope: 0.3, view: 2.6, skylight: 1, lamps: 0 },
	day: { key: 0.74, sun: 2.6, slope: 0.52, view: 2.6, skylight: 1.2, lamps: 0 },
	sunset: { key: 0.42, sun: 2.4, slope: 0.17, view: 1.9, skylight: 0.42, lamps: 0.3 },
	dusk: { key: 0.36, sun: 0, slope: 0.3, view: 0.8, skylight: 0.22, lamps: 1 },
	night: { key: 0.3, sun: 0, slope: 0.3, view: 0.42, skylight: 0.07, lamps: 1 },
};
const LAMPLIGHT = '#ffc98c';

/** The light of one hour. */
export interface Mood extends Levels {
	/** The room is bright enough for dark type. */
	pale: boolean;
	drab: boolean;
	daylight: Daylight;
	window: Channels;
	lamp: Channels;
	/** The colour of the strongest light, as #rrggbb. */
	glow: string;
}

/** The colour, at a set brightness. */
function lightOf(colour: string, level: number): Channels {
	return scaled(linear(colour), level / brightness(...linear(colour)));
}

export function moodOf(sky: Sky): Mood {
	const drab = sky.clouds === 'blanket';
	const usual = HOURS[sky.time];
	const levels = drab ? { ...usual, key: sky.dark ? 0.26 : 0.34, sun: 0, lamps: sky.dark ? 0.5 : 0 } : usual;
	const { view, skylight, lamps } = levels;
	const bright = sky.time === 'morning' || sky.time === 'day';
	const [high, middle, low] = [itemAt(sky.bands, 2), itemAt(sky.bands, 3), itemAt(sky.bands, 4)];
	const sun =
		{ dawn: mix(middle, '#ffb0a0', 0.4), morning: '#ffe2b0', day: '#fff2dc' }[sky.time as string] ??
		mix(middle, '#ffb870', 0.5);
	const skyTint = bright
		? mix(high, '#fffaf4', 0.88)
		: mix(sky.dark ? high : mix(high, '#9890d0', 0.5), '#ffffff', 0.4);
	const lamp = lightOf(drab ? '#d0dcec' : LAMPLIGHT, lamps);
	const bounce = lightOf(bright ? '#fff0e0' : sun, 0.16 * Math.min(1, levels.sun / 2.6) ** 2);
	const fromOutside = blend(lightOf(skyTint, skylight * 0.8), scaled(bounce, 2), 0.5);
	return {
		...levels,
		pale: bright && !drab,
		drab,
		window: lightOf(skyTint, skylight),
		lamp,
		glow: drab ? low : sky.dark ? LAMPLIGHT : sun,
		daylight: {
			sky: [linear(low, view), linear(middle, view), linear(high, view)],
			land: linear(bright && !drab ? mix('#84a858', sky.haze, 0.3) : mix(sky.land, sky.haze, 0.5), view * 0.75),
			haze: linear(sky.haze, view * 0.7),
			sun: lightOf(sun, levels.sun),
			ambient: scaled(blend(fromOutside, scaled(lamp, 0.09), 0.5), 2),
			nextRoom: sky.dark && !drab ? lightOf(LAMPLIGHT, 0.9) : lightOf(drab ? low : sun, 0.3 + skylight * 1.1),
			neighbours: sky.dark ? 0.8 : 0,
		},
	};
}
