import type { Funnel } from '@adstudio/contract';
import { itemAt } from '../lists';
import { type Schedule, scheduleLines } from './schedule';
import type { DraftLine, TimedLine, TimedWord } from './types';

const SECONDS_PER_LETTER = 0.046;
const SECONDS_PER_WORD = 0.09;
const SECONDS_PER_DIGIT = 0.3;
const SECONDS_PER_INNER_STOP = 0.16;
const SECONDS_PER_LINE = 0.15;

function wordSeconds(word: string): number {
	const count = (pattern: RegExp) => word.match(pattern)?.length ?? 0;
	return (
		SECONDS_PER_WORD +
		count(/\p{L}/gu) * SECONDS_PER_LETTER +
		count(/[\p{N}\p{Sc}%&]/gu) * SECONDS_PER_DIGIT +
		count(/[,.?!:;]$/g) * SECONDS_PER_INNER_STOP
	);
}

/** How long a line should take to say at a natural pace, before any speech exists. */
export function estimateSeconds(text: string): number {
	return text.split(' ').reduce((sum, word) => sum + wordSeconds(word), SECONDS_PER_LINE - SECONDS_PER_INNER_STOP);
}

export function planSchedule(lines: readonly DraftLine[], funnel: Funnel): Schedule {
	const durations = lines.map(line => estimateSeconds(line.text));
	return scheduleLines(lines, durations, funnel);
}

/** Shares a span among a line's words by how long each takes to say. */
export function spreadWords(text: string, startSec: number, endSec: number): TimedWord[] {
	const words = text.split(' ');
	const scale = (endSec - startSec) / words.reduce((sum, word) => sum + wordSeconds(word), 0);
	let cursor = startSec;
	return words.map(word => ({ text: word, startSec: cursor, endSec: (cursor += wordSeconds(word) * scale) }));
}

/** The lines of a valid script at their planned times, which are those of the silent version. */
export function planLines(lines: readonly DraftLine[], funnel: Funnel): TimedLine[] {
	const schedule = planSchedule(lines, funnel);
	if (!schedule.fits) {
		throw new Error(`The script runs ${schedule.problem} before line ${schedule.position + 1}`);
	}
	return lines.map(({ beat, text, roles, headline }, position) => {
		const startSec = itemAt(schedule.starts, position);
		const endSec = Math.round((startSec + estimateSeconds(text)) * 1000) / 1000;
		return { beat, text, roles, headline, startSec, endSec, words: spreadWords(text, startSec, endSec) };
	});
}
