import { itemAt } from '../../lists';

import type { Hour } from '../../script/depiction';
import { channelsOf, colourOf, mix, ramp } from '../paint/colour';
import { isLightGround } from '../paint/finish';
import { type Colourway, type Sky, SKIES_AT } from './palettes';
import { greyOf, regraded } from './regrade';
import { isPale } from './sky';
import type { StageSet } from './types';

// The looks of the buyer's life before the product. Each repaints a finished set in one run of tones.

interface Drab {
	/** For a prompt. */
	description: string;
	hue: number;
	/** What black, white and the five greys between them become. */
	tones: readonly string[];
}

function drab(description: string, hue: number, tones: string): Drab {
	return { description, hue, tones: tones.split(' ') };
}

const DRABS = {
	noir: drab('in hard black and white', 270, '#000000 #181818 #464646 #8a8a8a #cecece #f2f2f2 #ffffff'),
	fluorescent: drab('under cold strip lights', 205, '#040a0c #122228 #2e484e #5c7c80 #8eacac #b8d2ce #e0f0ec'),
	screen: drab('in cold screen light', 258, '#01020c #081640 #16337a #2c569e #4c7cbc #88b0d8 #c8e4f4'),
	fog: drab('in washed-out grey light', 230, '#30363e #464e58 #6c7680 #a0aab0 #c4cccf #d8dee0 #e6eaea'),
	sepia: drab('in dull, faded brown', 75, '#1a140e #3a3022 #62523e #8c7a60 #b0a080 #ccbea0 #e0d6bc'),
};
export type DrabName = keyof typeof DRABS;
export const DRAB_NAMES: readonly DrabName[] = ['noir', 'fluorescent', 'screen', 'fog', 'sepia'];

/** How bright white becomes. With no colour left, this helps to tell night from day. */
const EXPOSURE: Record<Hour, number> = { dawn: 0.92, morning: 1, day: 1, sunset: 0.92, dusk: 0.84, night: 0.8 };
/** Lifts the shadows, so that a silhouette shows against them. */
const GAMMA = 0.8;

const CLOUDED = {
	bright: ['#9ca0a6', '#b8bcc0', '#c8ccd0', '#dcdee0', '#e8eaea'],
	dim: ['#20242c', '#40464e', '#989ea6', '#c8ccd0', '#dcdee0'],
};

/** The same hour under cloud. */
export function sunless(sky: Sky): Sky {
	const bands = isPale(sky) ? CLOUDED.bright : CLOUDED.dim;
	const greyed = sky.dark ? {} : { bands, haze: itemAt(bands, 2) };
	return { ...sky, ...greyed, hour: `${sky.hour}, under cloud`, clouds: 'blanket' };
}

/** For walls and pages. */
export function drabColourway(name: DrabName): Colourway {
	const { hue, tones } = DRABS[name];
	const tone = (position: number) => itemAt(tones, position);
	return {
		hue,
		shade: mix(tone(0), '#000000', 0.25),
		deep: mix(tone(1), tone(2), 0.6),
		vivid: mix(tone(3), tone(5), 0.35),
		pale: tone(5),
		lit: mix(tone(4), tone(5), 0.5),
		accent: mix(tone(5), '#ffffff', 0.5),
		skies: Object.values(SKIES_AT).flat(),
	};
}

/** Any set, wholly in a drab look. */
export function drained(set: StageSet, name: DrabName, hour: Hour): StageSet {
	const { description, tones } = DRABS[name];
	const toneAt = ramp(tones);
	const toneOf = (grey: number) => toneAt((grey / 255) ** GAMMA * EXPOSURE[hour]);
	const graded = (colour: string) => colourOf(toneOf(greyOf(...channelsOf(colour))));
	const { shade, deep, pale, accent } = drabColourway(name);
	const inks = isLightGround(set.inks)
		? { ...set.inks, text: shade, accent: shade, ground: pale }
		: { ...set.inks, text: mix(accent, '#ffffff', 0.7), accent, ground: mix(deep, shade, 0.2) };
	const { dark, mid, light } = set.lighting;
	return {
		...set,
		description: `${set.description}, ${description}`,
		...regraded(set, { name: `${name} ${hour}`, toneOf, kept: 0 }, inks),
		lighting: { dark: graded(dark), mid: graded(mid), light: graded(light) },
		person: { ...set.person, colour: mix(shade, '#000000', 0.2) },
	};
}
