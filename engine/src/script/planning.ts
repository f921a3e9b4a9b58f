import type { Funnel } from '@adstudio/contract';
import { itemAt } from '../lists';
import { spokenForms } from './spoken/spokenForms';
import { roundSeconds, type Schedule, scheduleLines } from './schedule';
import type { DraftLine, TimedLine, TimedWord } from './types';
import { countWords } from './words';

// A least-squares fit to the platform voices at their base speeds. One line differs from it by about 8%.
const SECONDS_PER_LETTER = 0.061;
const SECONDS_PER_SPELT_LETTER = 0.16;
const SECONDS_PER_COMMA = 0.11;
const SECONDS_PER_SENTENCE_END = 0.19;
const SECONDS_PER_LINE = 0.07;
/** A run of very short words is slowed to this, so that it can be followed and its captions read. */
const MAX_WORDS_PER_SECOND = 4.6;

/** How long each word of a line takes to say, and the pause that its punctuation asks for after it. */
export function estimateWords(text: string): { seconds: number; pause: number }[] {
	const forms = spokenForms(text);
	return forms.map((form, position) => {
		const count = (pattern: RegExp) => form.match(pattern)?.length ?? 0;
		const spelt = count(/\b[A-Z]\b(?<!^[AI])|^[AI](?=\.\w)/g);
		const pause = count(/[,;:]$/g) * SECONDS_PER_COMMA + count(/[.?!]$/g) * SECONDS_PER_SENTENCE_END;
		return {
			seconds: (count(/\p{L}/gu) - spelt) * SECONDS_PER_LETTER + spelt * SECONDS_PER_SPELT_LETTER,
			pause: forms.slice(position + 1).some(Boolean) ? pause : 0,
		};
	});
}

/** The least time in which a line is said. */
export function leastSeconds(text: string): number {
	return countWords(text) / MAX_WORDS_PER_SECOND;
}

/** How long a line should take to say at a natural pace, before any speech exists. */
export function estimateSeconds(text: string): number {
	const seconds = estimateWords(text).reduce((sum, word) => sum + word.seconds + word.pause, SECONDS_PER_LINE);
	return Math.max(seconds, leastSeconds(text));
}

export function planSchedule(lines: readonly DraftLine[], funnel: Funnel): Schedule {
	const durations = lines.map(line => estimateSeconds(line.text));
	return scheduleLines(lines, durations, funnel);
}

/** Shares a span among a line's words by how long each takes to say. */
export function spreadWords(text: string, startSec: number, endSec: number): TimedWord[] {
	const spans = estimateWords(text).map(({ seconds, pause }) => SECONDS_PER_LINE + seconds + pause);
	const scale = (endSec - startSec) / spans.reduce((sum, seconds) => sum + seconds, 0);
	let cursor = startSec;
	return text
		.split(' ')
		.map((word, position) => ({ text: word, startSec: cursor, endSec: (cursor += itemAt(spans, position) * scale) }));
}

/** The lines of a valid script at their planned times, which are those of the silent version. */
export function planLines(lines: readonly DraftLine[], funnel: Funnel): TimedLine[] {
	const schedule = planSchedule(lines, funnel);
	if (!schedule.fits) {
		throw new Error(`The script runs ${schedule.problem} before line ${schedule.position + 1}`);
	}
	return lines.map(({ beat, text, roles, headline }, position) => {
		const startSec = itemAt(schedule.starts, position);
		const endSec = roundSeconds(startSec + estimateSeconds(text));
		return { beat, text, roles, headline, startSec, endSec, words: spreadWords(text, startSec, endSec) };
	});
}
