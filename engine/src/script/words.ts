import type { DraftLine } from './types';

/** The words as they are written, with their punctuation. */
export function wordsIn(text: string): string[] {
	return text.split(' ');
}

/** The words in lower case and without punctuation, for comparing. */
export function bareWords(text: string): string[] {
	return text.toLowerCase().match(/[\p{L}\p{N}']+/gu) ?? [];
}

export function countWords(text: string): number {
	return wordsIn(text).length;
}

export function totalWords(lines: readonly DraftLine[]): number {
	return lines.reduce((sum, line) => sum + countWords(line.text), 0);
}

/** Every way in which a line may be said, longest first. */
export function wordingsOf(line: DraftLine): string[] {
	return [line.text, ...line.shorter];
}
