import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// One character can hold any number of combining marks, so code units are capped too.
const MAX_UNITS_PER_CHARACTER = 16;
// At four bytes each, many more could pass the 255 bytes that a file's name may have.
const MAX_STEM_CHARACTERS = 50;

/** Counts as people do: an emoji, or a letter with its accents, is one. */
export function countCharacters(text: string): number {
	return countGraphemes(text);
}

/** Folds line breaks and runs of spaces, and drops control and invisible characters. */
export function tidyText(text: string): string {
	return text
		.replace(/[\u200B\u2060\uFEFF\u00AD\u202A-\u202E\u2066-\u2069\p{Cs}]/gu, '')
		.replace(/[\s\p{Cc}]+/gu, ' ')
		.normalize('NFC')
		.trim();
}

/** Text that a person types, tidied and held to `max` characters. */
export function typedText(label: string, max: number) {
	return z
		.string({ error: `Enter the ${label}.` })
		.overwrite(tidyText)
		.refine(text => text.length <= max * MAX_UNITS_PER_CHARACTER && countCharacters(text) <= max, {
			error: `Keep the ${label} to ${max} characters or fewer.`,
		});
}

export function requiredText(label: string, max: number) {
	return typedText(label, max).min(1, `Enter the ${label}.`);
}

/** A product's name as part of a file's name: letters and digits of any script, which every file system takes. */
export function fileStem(productName: string): string {
	const words = productName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['ad'];
	return [...words.join('-')].slice(0, MAX_STEM_CHARACTERS).join('').replace(/-$/, '');
}
