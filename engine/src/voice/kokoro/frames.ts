import { clamp } from '../../geometry';
import { itemAt } from '../../lists';
import type { TimedWord } from '../../script/types';
import type { Phoneme } from './phonemes';

// Kokoro's tokens are a start mark, the phonemes, the closing stop and an end mark. Its sound runs about one token
// ahead of them: a line begins late in the start mark, and the frames of its last phoneme are nearly all silence.

const FRAMES_PER_SECOND = 40;
const ONSET_FRAMES = 2;
const RELEASE_FRAMES = 1;
const CLOSING_TOKENS = 3;
/** How much is sounded on either side of what should be heard. */
const LEAD_FRAMES = 4;
const TAIL_FRAMES = 5;
const SEARCH_STEPS = 24;

function total(frames: readonly number[]): number {
	return frames.reduce((sum, count) => sum + count, 0);
}

function sounding(frames: readonly number[]): number[] {
	return frames.slice(1, -CLOSING_TOKENS);
}

/** How long a line with these frames for its tokens is heard for. */
export function heardSeconds(frames: readonly number[]): number {
	return (ONSET_FRAMES + total(sounding(frames)) + RELEASE_FRAMES) / FRAMES_PER_SECOND;
}

/** Whole frames for each token, in the model's own proportions, for a line heard for at most `seconds`. */
export function framesFor(wanted: readonly number[], seconds: number): number[] {
	const isEdge = (token: number) => token === 0 || token >= wanted.length - CLOSING_TOKENS;
	const scaled = (scale: number) =>
		wanted.map((count, token) => Math.max(1, Math.round(isEdge(token) ? count : count * scale)));
	let [low, high] = [0, 4];
	for (let step = 0; step < SEARCH_STEPS; step++) {
		const middle = (low + high) / 2;
		[low, high] = heardSeconds(scaled(middle)) > seconds ? [low, middle] : [middle, high];
	}
	return scaled(low);
}

/**
 * The frames worth sounding. The model needs its second of silence round a line, and swallows words without it,
 * but the vocoder can be spared it.
 */
export function soundedFrames(frames: readonly number[]): { from: number; to: number; leadSeconds: number } {
	const onset = itemAt(frames, 0) - ONSET_FRAMES;
	const from = Math.max(0, onset - LEAD_FRAMES);
	const to = Math.min(total(frames), itemAt(frames, 0) + total(sounding(frames)) + RELEASE_FRAMES + TAIL_FRAMES);
	return { from, to, leadSeconds: (onset - from) / FRAMES_PER_SECOND };
}

/** When each word of `text` is heard. A word with no sound takes no time. */
export function timeWords(text: string, phonemes: readonly Phoneme[], frames: readonly number[]): TimedWord[] {
	const secondsAt = (phoneme: number, shift: number) =>
		clamp((total(frames.slice(1, phoneme + 1)) + ONSET_FRAMES + shift) / FRAMES_PER_SECOND, 0, heardSeconds(frames));
	const words: TimedWord[] = [];
	for (const [position, written] of text.split(' ').entries()) {
		const first = phonemes.findIndex(({ word }) => word === position);
		const last = phonemes.findLastIndex(({ word }) => word === position);
		const earliest = words.length > 0 ? itemAt(words, -1).endSec : 0;
		const startSec = first < 0 ? earliest : Math.max(earliest, secondsAt(first, -ONSET_FRAMES));
		const endSec = first < 0 ? earliest : Math.max(startSec + 1 / FRAMES_PER_SECOND, secondsAt(last, RELEASE_FRAMES));
		words.push({ text: written, startSec, endSec });
	}
	return words;
}
