import { clamp } from '../../geometry';
import { itemAt } from '../../lists';
import type { TimedWord } from '../../script/types';
import type { Phoneme } from './phonemes';

// Kokoro's tokens are a start mark, the phonemes, the closing stop and an end mark. Its sound runs about one token
// ahead of them: a line begins late in the start mark, and the frames of its last phoneme are nearly all silence.

const FRAMES_PER_SECOND = 40;
const ONSET_FRAMES = 2;
const CLOSING_TOKENS = 3;
/** How much is sounded on either side of what should be heard. */
const LEAD_FRAMES = 4;
const TAIL_FRAMES = 5;
/** The vocoder normalises over all that it is given, so with too little silence a short line's soft consonants fade. */
const MIN_SOUNDED_SHARE = 0.85;
const SEARCH_STEPS = 24;

interface LineFrames {
	/** How long each token lasts. */
	counts: number[];
	/** How many frames before its last phoneme's turn this voice falls silent. */
	earlyEnd: number;
}

function total(counts: readonly number[]): number {
	return counts.reduce((sum, count) => sum + count, 0);
}

function heardFrames({ counts, earlyEnd }: LineFrames): number {
	return ONSET_FRAMES + total(counts.slice(1, -CLOSING_TOKENS)) - earlyEnd;
}

export function heardSeconds(frames: LineFrames): number {
	return heardFrames(frames) / FRAMES_PER_SECOND;
}

/** Whole frames, in the model's own proportions, for a line heard for as near to `seconds` as they allow. */
export function framesFor(wanted: LineFrames, seconds: number): LineFrames {
	const isEdge = (token: number) => token === 0 || token >= wanted.counts.length - CLOSING_TOKENS;
	const scaled = (scale: number) => ({
		...wanted,
		counts: wanted.counts.map((count, token) => Math.max(1, Math.round(isEdge(token) ? count : count * scale))),
	});
	let [low, high] = [0, 4];
	for (let step = 0; step < SEARCH_STEPS; step++) {
		const middle = (low + high) / 2;
		[low, high] = heardSeconds(scaled(middle)) > seconds + 0.5 / FRAMES_PER_SECOND ? [low, middle] : [middle, high];
	}
	return scaled(low);
}

/**
 * The frames worth sounding. The model needs its second of silence round a line, and swallows words without it,
 * but the vocoder can be spared some of it.
 */
export function soundedFrames(frames: LineFrames): { from: number; to: number; leadSeconds: number } {
	const onset = itemAt(frames.counts, 0) - ONSET_FRAMES;
	const from = Math.max(0, onset - LEAD_FRAMES);
	const all = total(frames.counts);
	const to = clamp(
		onset + heardFrames(frames) + frames.earlyEnd + TAIL_FRAMES,
		from + Math.round(all * MIN_SOUNDED_SHARE),
		all,
	);
	return { from, to, leadSeconds: (onset - from) / FRAMES_PER_SECOND };
}

/** When each word of `text` is heard. A word with no sound takes no time. */
export function timeWords(text: string, phonemes: readonly Phoneme[], frames: LineFrames): TimedWord[] {
	const secondsAt = (phoneme: number, shift: number) =>
		clamp(total(frames.counts.slice(1, phoneme + 1)) + shift, 0, heardFrames(frames)) / FRAMES_PER_SECOND;
	const words: TimedWord[] = [];
	for (const [position, written] of text.split(' ').entries()) {
		const first = phonemes.findIndex(({ word }) => word === position);
		const last = phonemes.findLastIndex(({ word }) => word === position);
		const earliest = words.at(-1)?.endSec ?? 0;
		const startSec = first < 0 ? earliest : Math.max(earliest, secondsAt(first, 0));
		const endSec = first < 0 ? earliest : Math.max(startSec + 1 / FRAMES_PER_SECOND, secondsAt(last, ONSET_FRAMES));
		words.push({ text: written, startSec, endSec });
	}
	return words;
}
