import type { DraftLine } from '../types';

export interface Fault {
	/** `compliance` and `grounding` make a draft non-compliant; the others only make it unusable. */
	kind: 'compliance' | 'grounding' | 'timing' | 'role' | 'form';
	/** Says what to change, quoting the words, so that it can go back to the writer as it is. */
	message: string;
}

/** Every way in which a line may be said, longest first. */
export function wordingsOf(line: DraftLine): string[] {
	return [line.text, ...line.shorter];
}

export function wordsOf(text: string): string[] {
	return text.toLowerCase().match(/[\p{L}\p{N}']+/gu) ?? [];
}
