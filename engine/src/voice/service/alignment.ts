import { clamp } from '../../geometry';
import { itemAt } from '../../lists';
import { estimateWords } from '../../script/planning';
import type { TimedWord } from '../../script/types';
import { LEVELS_PER_SECOND, levelsOf } from '../audio';
import { PAUSE_BELOW_DB } from './recording';

/** A word before a stop or at the end of a line is drawn out by about this much. */
const FINAL_LENGTHENING_SECONDS = 0.1;
/** Longer than the silence inside a "p" or a "t". */
const MIN_PAUSE_STEPS = 10;
const COST = { length: 0.12, pauseInWord: 0.3, loudBorder: 0.8, loudStop: 3 };

function runningTotals(flags: readonly boolean[]): (from: number, to: number) => number {
	let sum = 0;
	const totals = [0, ...flags.map(flag => (sum += Number(flag)))];
	return (from, to) => itemAt(totals, to) - itemAt(totals, from);
}

/**
 * Finds when each word is said from the samples alone. Of all ways to divide them among the words, it takes the one
 * that best gives each word its expected share of the sound and puts the borders in dips, deepest at punctuation.
 */
export function alignWords(text: string, samples: Float32Array): TimedWord[] {
	const levels = levelsOf(samples);
	const floor = Math.max(...levels) - PAUSE_BELOW_DB;
	const heard = levels.map(level => level > floor);
	const paused = heard.map((_, step) => heard.indexOf(true, step) - heard.lastIndexOf(true, step) > MIN_PAUSE_STEPS);
	const pauseIn = runningTotals(paused);
	const [first, end] = [heard.indexOf(true), heard.lastIndexOf(true) + 1];

	const estimates = estimateWords(text);
	const last = estimates.findLastIndex(({ seconds }) => seconds > 0);
	const shares = estimates.map(({ seconds, pause }, position) =>
		pause > 0 || position === last ? seconds + FINAL_LENGTHENING_SECONDS : seconds,
	);
	const scale = (end - first - pauseIn(first, end)) / shares.reduce((sum, share) => sum + share, 0);

	// For each step, the cheapest way for the words so far to end there. A word takes in any pause after it.
	let best = new Map([[first, { cost: 0, borders: [first] }]]);
	for (const [position, share] of shares.entries()) {
		const expected = share * scale;
		const borderCost = itemAt(estimates, position).pause > 0 ? COST.loudStop : COST.loudBorder;
		const next: typeof best = new Map();
		for (const [from, { cost: before, borders }] of best) {
			const furthest = share === 0 ? from : end;
			for (let to = share === 0 ? from : from + 1; to <= furthest; to++) {
				const soundEnd = Math.max(from, heard.lastIndexOf(true, to - 1));
				const loudness = clamp((itemAt(levels, to - 1) - floor) / PAUSE_BELOW_DB, 0, 1);
				const misfit = (to - from - pauseIn(from, to) - expected) ** 2 / Math.max(expected, 1);
				const cost = before + COST.length * misfit + COST.pauseInWord * pauseIn(from, soundEnd) + borderCost * loudness;
				if (!paused[to] && cost < (next.get(to)?.cost ?? Infinity)) {
					next.set(to, { cost, borders: [...borders, to] });
				}
			}
		}
		best = next;
	}

	const borders = best.get(end)?.borders ?? [];
	return text.split(' ').map((word, position) => {
		const [from, to] = [itemAt(borders, position), itemAt(borders, position + 1)];
		const until = Math.max(from, paused.lastIndexOf(false, to - 1) + 1);
		return { text: word, startSec: (from - first) / LEVELS_PER_SECOND, endSec: (until - first) / LEVELS_PER_SECOND };
	});
}
