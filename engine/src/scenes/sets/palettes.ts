/** A family of tones of one colour. They are chosen by eye, since computed ramps turn muddy in the yellows. */
export interface Colourway {
	/** In OKLCH degrees. */
	hue: number;
	shade: string;
	deep: string;
	vivid: string;
	pale: string;
	/** Sunlight on a wall of this colour. */
	lit: string;
	/** A second colour for type on the dark tones. */
	accent: string;
	skies: readonly SkyName[];
	/** Its deep tone is a brown, so its walls are always pale. */
	paleOnly?: boolean;
}

function colourway(hue: number, tones: string, skies: SkyName[]): Colourway {
	const [shade = '', deep = '', vivid = '', pale = '', lit = '', accent = ''] = tones.split(' ');
	return { hue, shade, deep, vivid, pale, lit, accent, skies };
}

export const COLOURWAYS = {
	crimson: colourway(22, '#2e040d #a50f26 #f0343f #ffc4bc #ffd2b8 #ffe3a8', ['sunset', 'golden', 'dusk']),
	terracotta: colourway(38, '#2f0f08 #a63614 #f07a48 #f7cfb4 #ffdcb4 #ffe2b0', ['golden', 'sunset', 'peach']),
	tangerine: colourway(50, '#3d0d02 #bb3503 #ff7d1a #ffd2a0 #ffdfa6 #fff0b0', ['golden', 'dawn', 'peach']),
	marigold: {
		...colourway(85, '#2e1703 #8a4a06 #f7ac10 #ffd84d #fff0a8 #ffe88a', ['golden', 'sunrise', 'daylight']),
		paleOnly: true,
	},
	sage: colourway(135, '#0f1f10 #2c6420 #8cc04c #d5e5b4 #f6f5c8 #eef7a0', ['mist', 'sunrise', 'daylight']),
	emerald: colourway(162, '#02201a #04634a #14b07c #b8ead0 #e6f7cc #ffe0cc', ['mist', 'sunrise', 'golden']),
	teal: colourway(200, '#02202a #045f6e #12b0b8 #b0e8e4 #dcfbf0 #ffe9a0', ['sunrise', 'daylight', 'night']),
	azure: colourway(240, '#041b36 #0a559c #2ea0f0 #b8defa #e4f6ff #ffeb99', ['daylight', 'sunrise', 'night']),
	cobalt: colourway(264, '#050e48 #0c38d0 #2f78ff #c0d4ff #e2ecff #ffe680', ['dawn', 'night', 'dusk']),
	violet: colourway(298, '#170838 #5424b4 #9a66ff #dccaff #ffdff0 #e6ff9a', ['dusk', 'dawn', 'night']),
	plum: colourway(335, '#26061f #78175e #cc4a9c #f3c6e2 #ffd8cc #ffe0b8', ['sunset', 'dusk', 'dawn']),
	rose: colourway(5, '#33091a #a52450 #f76a8c #ffcbd2 #ffe2d2 #ffe6d8', ['peach', 'sunset', 'dawn']),
};
export type ColourwayName = keyof typeof COLOURWAYS;

/** The cold light of the buyer's moment today. */
export const COLD_LIGHTS = [
	{ hue: 272, shade: '#0d1226', deep: '#283252', lit: '#b4c2ee' },
	{ hue: 212, shade: '#0a171c', deep: '#22393f', lit: '#b6d6d4' },
	{ hue: 254, shade: '#0a1424', deep: '#1c3552', lit: '#9cc6ea' },
	{ hue: 289, shade: '#14121f', deep: '#35324c', lit: '#c2c0e0' },
] as const;

export interface Sky {
	/** For a prompt. */
	hour: string;
	/** From the top of the frame to the horizon. */
	bands: readonly string[];
	haze: string;
	land: string;
	sun: string;
	/** Lamps and windows are lit. */
	dark: boolean;
}

function sky(hour: string, bands: string, haze: string, land: string, sun: string, dark = false): Sky {
	return { hour, bands: bands.split(' '), haze, land, sun, dark };
}

export const SKIES = {
	dawn: sky('at dawn', '#0d1846 #383d88 #b8699c #ffab78 #ffe6a8', '#dd8a8c', '#170f26', '#fff0c0'),
	sunrise: sky('at sunrise', '#06283f #12566f #8ab8a8 #ffc670 #ffedb0', '#e0a870', '#0a1c1f', '#fff6d2'),
	golden: sky('in golden light', '#3c1006 #93370e #ee8a28 #ffc85c #fff0b4', '#ec9c44', '#220d07', '#fff6cc'),
	sunset: sky('at sunset', '#250a38 #851c56 #ee5a4e #ffa24e #ffe29a', '#de6658', '#1c081a', '#ffeab0'),
	dusk: sky('at dusk', '#090e3c #2a2c96 #8064d8 #f79cc2 #ffd9b8', '#a07ccc', '#0d0a28', '#ffe2cc', true),
	night: sky('at blue hour', '#040a26 #0d2670 #2f66d0 #82b0f0 #ffd0b8', '#5580d0', '#050a1e', '#ffe6c8', true),
	mist: sky('in morning mist', '#04241c #115646 #6cb088 #d8e9a4 #fffad4', '#98c496', '#04160f', '#fffbd8'),
	daylight: sky('on a clear day', '#04306e #0c5aac #62b0e8 #d6ecee #fff2cc', '#9cc0d0', '#071c2a', '#fffbe4'),
	overcast: sky('under a grey sky', '#10182a #2c3a56 #8496b8 #b4c4de #ccd8ea', '#7c8cac', '#0a0f1c', '#dce6f4', true),
	peach: sky('in soft early light', '#3c1838 #94405c #f0907c #ffd0a0 #fff0cc', '#e49a88', '#240c1c', '#fff6dc'),
};
export type SkyName =
	'dawn' | 'sunrise' | 'golden' | 'sunset' | 'dusk' | 'night' | 'mist' | 'daylight' | 'peach' | 'overcast';

export const CREAM = '#fff8ec';
