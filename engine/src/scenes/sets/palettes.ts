import type { Hour } from '../../script/depiction';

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
	/** A loud paper that still holds dark type. */
	bright: string;
	/** The sky that suits it best at each hour. */
	skies: readonly SkyName[];
}

function colourway(hue: number, tones: string, skies: SkyName[]): Colourway {
	const [shade = '', deep = '', vivid = '', pale = '', lit = '', accent = '', bright = ''] = tones.split(' ');
	return { hue, shade, deep, vivid, pale, lit, accent, bright, skies };
}

// prettier-ignore
export const COLOURWAYS = {
	crimson: colourway(22, '#2e040d #a50f26 #f0343f #ffc4bc #ffd2b8 #ffe3a8 #ff9484', ['peach', 'honey', 'daylight', 'sunset', 'afterglow', 'midnight']),
	terracotta: colourway(38, '#2f0f08 #a63614 #f07a48 #f7cfb4 #ffdcb4 #ffe2b0 #ffa070', ['peach', 'honey', 'lagoon', 'golden', 'afterglow', 'starlit']),
	tangerine: colourway(50, '#3d0d02 #bb3503 #ff7d1a #ffd2a0 #ffdfa6 #fff0b0 #ffa040', ['dawn', 'honey', 'summer', 'ember', 'blueHour', 'night']),
	ochre: colourway(75, '#2a1502 #8e5202 #eca414 #ffdc88 #ffe8b0 #ffe88a #ffc420', ['firstLight', 'sunrise', 'summer', 'golden', 'blueHour', 'starlit']),
	sage: colourway(135, '#141f08 #446214 #94b83c #d5e5b4 #f6f5c8 #eef7a0 #c4d458', ['firstLight', 'mist', 'summer', 'golden', 'dusk', 'starlit']),
	emerald: colourway(162, '#02201a #04634a #14b07c #b8ead0 #e6f7cc #ffe0cc #7cd0a0', ['peach', 'mist', 'lagoon', 'ember', 'blueHour', 'starlit']),
	teal: colourway(200, '#02202a #045f6e #12b0b8 #b0e8e4 #dcfbf0 #ffe9a0 #6cc8c0', ['firstLight', 'sunrise', 'lagoon', 'ember', 'blueHour', 'starlit']),
	azure: colourway(240, '#041b36 #0a559c #2ea0f0 #b8defa #e4f6ff #ffeb99 #70bcf0', ['firstLight', 'sunrise', 'daylight', 'ember', 'blueHour', 'night']),
	cobalt: colourway(264, '#050e48 #0c38d0 #2f78ff #c0d4ff #e2ecff #ffe680 #88b8ff', ['dawn', 'sunrise', 'daylight', 'sunset', 'dusk', 'night']),
	violet: colourway(298, '#170838 #5424b4 #9a66ff #dccaff #ffdff0 #e6ff9a #c0a4ec', ['dawn', 'mist', 'daylight', 'sunset', 'dusk', 'midnight']),
	plum: colourway(335, '#26061f #78175e #cc4a9c #f3c6e2 #ffd8cc #ffe0b8 #f49cdc', ['dawn', 'honey', 'lagoon', 'sunset', 'afterglow', 'midnight']),
	wine: colourway(12, '#1e0408 #6c0c24 #c42c48 #f4c4c0 #ffc8a8 #ffdcb0 #ff98a0', ['peach', 'honey', 'summer', 'sunset', 'afterglow', 'midnight']),
	blush: colourway(20, '#3c1012 #b0403e #f4806c #fcd4c8 #ffd4bc #ffe8d8 #ffa490', ['peach', 'honey', 'summer', 'golden', 'dusk', 'starlit']),
	navy: colourway(258, '#040a22 #122a6c #3c68c8 #c8d4f4 #ffdca8 #ffdc90 #98b8f8', ['dawn', 'sunrise', 'summer', 'ember', 'blueHour', 'night']),
	rose: colourway(5, '#33091a #a52450 #f76a8c #ffcbd2 #ffe2d2 #ffe6d8 #f89cac', ['peach', 'honey', 'summer', 'sunset', 'dusk', 'midnight']),
};
export type ColourwayName = keyof typeof COLOURWAYS;

/** The cold tones of the buyer's life before the product. */
export const DRABS = [
	colourway(270, '#0d1024 #2c3350 #59648e #c0c8e4 #b8c2e4 #eef0fa #a0a8c4', []),
	colourway(205, '#071417 #243c40 #4c7074 #bcd8d2 #c0dcd2 #eef8f4 #98b4b0', []),
	colourway(0, '#0a0a0b #2a2a2c #606064 #d4d4d4 #d0d0d0 #f4f4f4 #acacac', []),
	colourway(245, '#06101e #1c3652 #44688c #b8d0e4 #b4cce0 #eef4fa #98b0c4', []),
];

export type Clouds = 'heaps' | 'streaks' | 'dapples' | 'wisps';

export interface Sky {
	time: Hour;
	/** For a prompt. No two skies share it. */
	hour: string;
	/** From the top of the frame to the horizon. */
	bands: readonly string[];
	haze: string;
	land: string;
	/** At night, the moon. */
	sun: string;
	clouds: Clouds;
	/** Lamps and windows are lit. */
	dark: boolean;
}

/** `tones` are the five bands, and then the haze, the land and the sun. */
function sky(time: Hour, hour: string, clouds: Clouds, tones: string): Sky {
	const colours = tones.split(' ');
	const [haze = '', land = '', sun = ''] = colours.slice(5);
	return { time, hour, bands: colours.slice(0, 5), haze, land, sun, clouds, dark: time === 'dusk' || time === 'night' };
}

// prettier-ignore
export const SKIES = {
	dawn: sky('dawn', 'at dawn', 'streaks', '#141f58 #43479a #d088b4 #ffb088 #ffe6b0 #d890a0 #170f26 #fff0c8'),
	peach: sky('dawn', 'in soft early light', 'dapples', '#46204a #98466a #f4988c #ffd0a8 #fff0d0 #e8a498 #240c1c #fff6dc'),
	firstLight: sky('dawn', 'at first light', 'wisps', '#0c3050 #2c6284 #a4b4d0 #ffc4c4 #ffecd8 #c8b0c4 #0e1626 #fff0e0'),
	sunrise: sky('morning', 'in the morning sun', 'dapples', '#082c6c #5c4488 #f48860 #ffc050 #fff0b4 #f0a060 #0a141f #fff8d8'),
	mist: sky('morning', 'in morning mist', 'wisps', '#03302c #0c6858 #f0b070 #ffe080 #fff8c8 #e8b470 #04160f #fffbd8'),
	honey: sky('morning', 'on a bright, hazy morning', 'streaks', '#5c1c0c #b04814 #ffa850 #ffd078 #fff4c4 #f8b468 #20100a #fffae0'),
	daylight: sky('day', 'on a clear day', 'heaps', '#0a2884 #48489c #f0a078 #ffd470 #fff8d8 #f0b078 #061428 #fffcec'),
	summer: sky('day', 'on a summer day', 'dapples', '#0a3068 #34588c #f4ac68 #ffd060 #fff4c8 #f0b468 #08182a #fffdf0'),
	lagoon: sky('day', 'under a turquoise sky', 'wisps', '#03404c #06707c #f4ac88 #ffe498 #fffad0 #e0cc8c #061e22 #fffde8'),
	golden: sky('sunset', 'in golden light', 'dapples', '#48180c #9a3c10 #f0902c #ffc85c #fff0b4 #f0a450 #220d07 #fff6cc'),
	sunset: sky('sunset', 'at sunset', 'streaks', '#2c0c44 #8a1e5a #f05c50 #ffa24e #ffe29a #e4705c #1c081a #ffeab0'),
	ember: sky('sunset', 'as the sun goes down', 'heaps', '#10204c #444478 #e48468 #ffa040 #ffe088 #d88068 #16100f #ffe8a8'),
	dusk: sky('dusk', 'at dusk', 'streaks', '#090e3c #2a2c96 #8064d8 #f79cc2 #ffd9b8 #a07ccc #0d0a28 #ffe2cc'),
	blueHour: sky('dusk', 'at blue hour', 'wisps', '#040c30 #10308c #4478e0 #a4b4f0 #ffc8a8 #6c88d8 #050a1e #ffe6c8'),
	afterglow: sky('dusk', 'in the afterglow', 'dapples', '#1a0834 #54187c #b848a4 #fc8490 #ffc490 #b464a4 #16061e #ffdcc0'),
	night: sky('night', 'on a moonlit night', 'heaps', '#02051a #0e2468 #1e44a0 #3868c4 #6c98e0 #345ab0 #030616 #e4eeff'),
	starlit: sky('night', 'under the stars', 'wisps', '#010a14 #06344c #0e5c74 #2890a0 #78ccc0 #247888 #020c12 #e0fff8'),
	midnight: sky('night', 'late at night', 'streaks', '#07041a #261868 #48309c #8058c0 #d88cb4 #6848a8 #080418 #f4e8ff'),
};
// prettier-ignore
export type SkyName =
	| 'dawn' | 'peach' | 'firstLight' | 'sunrise' | 'mist' | 'honey' | 'daylight' | 'summer' | 'lagoon'
	| 'golden' | 'sunset' | 'ember' | 'dusk' | 'blueHour' | 'afterglow' | 'night' | 'starlit' | 'midnight';

export const SKIES_AT: Record<Hour, readonly SkyName[]> = {
	dawn: ['dawn', 'peach', 'firstLight'],
	morning: ['sunrise', 'mist', 'honey'],
	day: ['daylight', 'summer', 'lagoon'],
	sunset: ['golden', 'sunset', 'ember'],
	dusk: ['dusk', 'blueHour', 'afterglow'],
	night: ['night', 'starlit', 'midnight'],
};

export const SUNLIGHT = '#ffdcb0';
export const CREAM = '#fff4e0';
