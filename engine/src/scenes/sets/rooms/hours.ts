import { itemAt } from '../../../lists';
import type { Hour } from '../../../script/depiction';
import { blend, type Channels, mix } from '../../paint/colour';
import type { Sky } from '../palettes';
import { brightness, linear, scaled } from './optics/tint';
import type { Daylight } from './optics/types';

const LAMPLIGHT = '#ffc690';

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
	dawn: { key: 0.3, sun: 1.7, slope: 0.14, view: 1.8, skylight: 0.5, lamps: 0.16, beam: '#ffb498', shade: '#c4c4f0' },
	morning: { key: 0.38, sun: 2.7, slope: 0.3, view: 2.5, skylight: 1, lamps: 0, beam: '#ffd490', shade: '#fff2e4' },
	day: { key: 0.46, sun: 2.5, slope: 0.52, view: 2.2, skylight: 1.1, lamps: 0, beam: '#fff0d0', shade: '#fbf8f6' },
	sunset: { key: 0.27, sun: 2.6, slope: 0.17, view: 2.4, skylight: 0.45, lamps: 0.25, beam: '#ffac58', shade: '#f0ccc0' },
	dusk: { key: 0.3, sun: 0, slope: 0.3, view: 1, skylight: 0.26, lamps: 1, beam: LAMPLIGHT, shade: '#b8b0f0' },
	night: { key: 0.26, sun: 0, slope: 0.3, view: 0.65, skylight: 0.1, lamps: 1, beam: LAMPLIGHT, shade: '#98a0e8' },
};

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
	const levels = drab ? { ...usual, key: 0.36, sun: 0, lamps: sky.dark ? 0.5 : 0 } : usual;
	const { view, skylight, lamps } = levels;
	const bright = sky.time === 'morning' || sky.time === 'day';
	const [high, middle, low] = [itemAt(sky.bands, 2), itemAt(sky.bands, 3), itemAt(sky.bands, 4)];
	const sun = mix(levels.beam, middle, bright ? 0.1 : 0.3);
	const skyTint = mix(levels.shade, high, bright ? 0.07 : 0.18);
	const lamp = lightOf(drab ? '#d0dcec' : LAMPLIGHT, lamps);
	return {
		...levels,
		pale: bright && !drab,
		drab,
		window: lightOf(skyTint, skylight),
		lamp,
		glow: drab ? low : sky.dark ? LAMPLIGHT : sun,
		daylight: {
			sky: [linear(low, view), linear(middle, view), linear(high, view)],
			land: linear(bright && !drab ? mix('#7ca848', sky.haze, 0.2) : mix(sky.land, sky.haze, 0.5), view * 0.42),
			haze: linear(sky.haze, view * 0.45),
			sun: lightOf(sun, levels.sun),
			ambient: blend(
				lightOf(skyTint, skylight * 0.8),
				lightOf(mix(levels.beam, '#ffffff', 0.2), lamps * 0.2 + levels.sun * 0.035),
				0.5,
			),
			nextRoom: sky.dark && !drab ? lightOf(LAMPLIGHT, 0.7) : lightOf(drab ? low : sun, 0.3 + skylight * 0.7),
			neighbours: sky.dark ? 0.8 : 0,
		},
	};
}
