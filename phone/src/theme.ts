export const palette = {
	page: '#050506',
	card: '#131316',
	raised: '#1c1c20',
	track: '#232328',
	sunken: 'rgba(0,0,0,0.35)',
	outline: 'rgba(255,255,255,0.08)',
	outlineStrong: 'rgba(255,255,255,0.16)',
	glass: 'rgba(28,28,32,0.6)',
	scrim: 'rgba(0,0,0,0.6)',
	idle: '#55555c',
} as const;

/** Colours of text and icons. */
export const tones = {
	plain: '#f0f0f2',
	muted: '#94949c',
	accent: '#09afd9',
	good: '#4fd1a5',
	waiting: '#e0c07d',
	danger: '#f47272',
	onAccent: palette.page,
} as const;
export type Tone = keyof typeof tones;

/** A wash of a tone, to put behind text of that tone. */
export function tint(tone: Tone): string {
	return `${tones[tone]}24`;
}

export const fonts = {
	regular: 'InterRegular',
	medium: 'InterSemiBold',
	bold: 'InterBold',
	heavy: 'InterExtraBold',
} as const;

export const typeScale = {
	title: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
	figure: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
	heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
	strong: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
	body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
	detail: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
	caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
	section: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15, letterSpacing: 0.6, textTransform: 'uppercase' },
	badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
} as const;

export const radii = { badge: 6, input: 10, button: 12, card: 14, dialog: 16, sheet: 28, round: 999 } as const;

export const space = { xs: 4, sm: 8, md: 12, card: 14, page: 16, section: 20, xl: 32 } as const;

export const TOUCH_TARGET = 44;
/** In a desktop browser the app keeps a phone's proportions. */
export const MAX_PAGE_WIDTH = 520;
export const VIDEO_ASPECT = 9 / 16;

export const cardSurface = {
	backgroundColor: palette.card,
	borderColor: palette.outline,
	borderWidth: 1,
	borderRadius: radii.card,
} as const;
