import type { AdBrief } from '../brief';

export type Words = Pick<AdBrief, 'productName' | 'referenceText'>;

/** Matches any of the words, or its plural. They are parted by white space, and `_` joins two. */
export function anyOf(words: string): RegExp {
	const choices = words.trim().split(/\s+/).join('|').replaceAll('_', '[ -]?');
	return new RegExp(`(?<!\\p{L})(${choices})(?:e?s)?(?!\\p{L})`, 'iu');
}

export function textOf({ productName, referenceText }: Words): string {
	return `${productName}. ${referenceText ?? ''}`;
}

const COLOUR = anyOf(`rose_gold black white grey gray silver gold beige brown red burgundy pink orange yellow green
	teal turquoise blue navy purple lilac khaki ivory`);
/** After a colour word, these make it a flavour, an ingredient or a figure of speech. */
const NOT_A_LOOK = anyOf(`tea coffee juice soda wine ale chocolate pepper bean rice sugar berry cherry apple peel zest
	blossom oil extract clay noise light friday standard flavou?r(?:ed)? scent(?:ed)?`);

/** The colours that the creator names, for an ad with no photo. */
export function coloursNamed(words: Words): string[] {
	const named = new RegExp(`${COLOUR.source}(?![ -]${NOT_A_LOOK.source})`, 'giu');
	const colours = [...textOf(words).matchAll(named)].flatMap(([whole, colour]) => (whole === colour ? whole : []));
	return [...new Set(colours.map(colour => colour.toLowerCase().replace('gray', 'grey')))].slice(0, 4);
}
