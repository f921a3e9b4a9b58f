/** Each face, and the package file that the build copies it from. All are under the SIL Open Font License. */
export const FACE_SOURCES = {
	condensed: '@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf',
	gothic: '@expo-google-fonts/league-gothic/400Regular/LeagueGothic_400Regular.ttf',
	poster: '@expo-google-fonts/sofia-sans-extra-condensed/900Black/SofiaSansExtraCondensed_900Black.ttf',
	serif: '@expo-google-fonts/instrument-serif/400Regular/InstrumentSerif_400Regular.ttf',
	editorial: '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf',
	fashion: '@expo-google-fonts/dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf',
	slanted: '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic/BarlowCondensed_800ExtraBold_Italic.ttf',
	italic: '@expo-google-fonts/instrument-serif/400Regular_Italic/InstrumentSerif_400Regular_Italic.ttf',
	hand: '@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf',
	caption: '@fontsource/tiktok-sans/files/tiktok-sans-latin-800-normal.woff2',
	plain: '@fontsource/tiktok-sans/files/tiktok-sans-latin-600-normal.woff2',
	noto: '@expo-google-fonts/noto-sans/800ExtraBold/NotoSans_800ExtraBold.ttf',
	notoArabic: '@expo-google-fonts/noto-sans-arabic/800ExtraBold/NotoSansArabic_800ExtraBold.ttf',
	notoHebrew: '@expo-google-fonts/noto-sans-hebrew/800ExtraBold/NotoSansHebrew_800ExtraBold.ttf',
	notoThai: '@expo-google-fonts/noto-sans-thai/800ExtraBold/NotoSansThai_800ExtraBold.ttf',
	notoChinese: '@expo-google-fonts/noto-sans-sc/800ExtraBold/NotoSansSC_800ExtraBold.ttf',
	notoKorean: '@expo-google-fonts/noto-sans-kr/800ExtraBold/NotoSansKR_800ExtraBold.ttf',
	notoEmoji: '@expo-google-fonts/noto-emoji/700Bold/NotoEmoji_700Bold.ttf',
} as const;

export type Face = keyof typeof FACE_SOURCES;

/** Faces that come in one weight, whose hairlines video would lose. Each stroke gains this share of the size. */
export const THICKENING: Partial<Record<Face, number>> = { serif: 0.016, italic: 0.005 };

/** Tried in this order for a character that the chosen face lacks. */
export const FALLBACK_FACES: readonly Face[] = [
	'noto',
	'notoArabic',
	'notoHebrew',
	'notoThai',
	'notoChinese',
	'notoKorean',
	'notoEmoji',
];
