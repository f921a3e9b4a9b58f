import { lerp } from '../../../geometry';
import { itemAt } from '../../../lists';
import type { Hour } from '../../../script/depiction';
import { type Channels, channelsOf, colourOf, mix } from '../../paint/colour';
import type { Sky } from '../palettes';

/** How bright a surface is in the shade, and in the sun or moon. */
const LEVELS: Record<Hour, readonly [shade: number, sun: number]> = {
	dawn: [0.3, 0.95],
	morning: [0.3, 1.25],
	day: [0.32, 1.3],
	sunset: [0.26, 1.1],
	dusk: [0.34, 0.64],
	night: [0.24, 0.58],
};

/** What an hour makes of a thing's own colour. `haze` is the share of it that the air hides, and `sunlit` runs to 1. */
export interface Light {
	channels(own: Channels, haze: number, sunlit: number): Channels;
	tone(own: string, haze: number, sunlit?: number, alpha?: number): string;
	/** The colour of the sun, or of the moon, on whatever shines. */
	shine: string;
	air: string;
}

function tint(colour: string, level: number): Channels {
	const [red, green, blue] = channelsOf(colour);
	const gain = level / Math.max(red, green, blue);
	return [red * gain, green * gain, blue * gain];
}

export function lightOf(sky: Sky): Light {
	const band = (position: number) => itemAt(sky.bands, position);
	const [shadeLevel, sunLevel] = LEVELS[sky.time];
	const shine = mix(band(3), sky.sun, sky.dark ? 0.3 : 0.4);
	const air = mix(sky.haze, band(sky.time === 'night' ? 4 : 1), 0.2);
	const shade = tint(mix(mix(band(0), band(2), 0.5), '#b8d0ff', sky.dark ? 0.4 : 0.55), shadeLevel);
	const sun = tint(sky.dark ? mix(shine, '#ffffff', 0.35) : shine, sunLevel);
	const veil = channelsOf(air);
	const channels: Light['channels'] = (own, haze, sunlit) => {
		// Near things keep their depth against a low sun. After dark, nothing may be as black as the person.
		const hidden = sky.dark ? 0.12 + haze * 0.88 : haze * (0.55 + 0.45 * haze);
		return [
			lerp(own[0] * lerp(shade[0], sun[0], sunlit), veil[0], hidden),
			lerp(own[1] * lerp(shade[1], sun[1], sunlit), veil[1], hidden),
			lerp(own[2] * lerp(shade[2], sun[2], sunlit), veil[2], hidden),
		];
	};
	return {
		channels,
		tone: (own, haze, sunlit = 0, alpha = 1) => colourOf(channels(channelsOf(own), haze, sunlit), alpha),
		shine,
		air,
	};
}

export interface Season {
	/** Each kind of tree, as its leaves look with the sun through them. */
	leaves: readonly string[];
	grass: string;
	/** The grass's tips, and its dry patches. */
	straw: string;
	flowers: readonly string[];
}

function season(leaves: string, grass: string, straw: string, flowers: string): Season {
	return { leaves: leaves.split(' '), grass, straw, flowers: flowers.split(' ') };
}

/** Blossom, high summer, late summer and autumn. There is no winter, since a story may go to the beach. */
export const SEASONS = [
	season('#ffc4d8 #9cc848 #ffe0e8 #84b848', '#6ca83c', '#c0d868', '#ffffff #ffd83c #ff9cc0'),
	season('#78b038 #5c9c3c #98c040', '#5c9c34', '#b0cc50', '#f04838 #ffffff #a884f0'),
	season('#88a840 #6c9444 #b0b848', '#94a440', '#e8cc74', '#ffc428 #b088e8 #fff4dc'),
	season('#f09428 #e05c28 #f4c038 #a0a838', '#8c983c', '#dcb058', '#ff9428 #e8483c #ffe08c'),
] as const;
