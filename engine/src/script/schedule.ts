import {
	AD_SECONDS,
	beatRange,
	type Funnel,
	type LineRole,
	MICRO_LOOP_SECONDS,
	PAYOFF_AFTER_SECONDS,
	TRIGGER_SECONDS,
} from '@adstudio/contract';
import { clamp } from '../geometry';
import { itemAt } from '../lists';
import type { DraftLine } from './types';

const MIN_PAUSE_SECONDS = 0.12;
/** A line fades in and out, so the silence that is heard can be a little longer. It must stay under 1.2 s. */
const MAX_PAUSE_SECONDS = 1;
const FIRST_WORD_SECONDS = 0.08;
/** The last word ends before the last frame, so that it is heard whole when the video loops. */
const CLOSING_SECONDS = 0.2;
/** Keeps a start inside its window after rounding to milliseconds and frames. */
const MARGIN_SECONDS = 0.04;
const RELAXATION_ROUNDS = 300;

const MARKS: Partial<Record<LineRole, { seconds: readonly number[]; tolerance: number }>> = {
	trigger: { seconds: TRIGGER_SECONDS, tolerance: 1.5 },
	microLoop: { seconds: MICRO_LOOP_SECONDS, tolerance: 1 },
};

type Placeable = Pick<DraftLine, 'beat' | 'roles'>;

interface StartWindow {
	earliest: number;
	latest: number;
}

/** When each line may start: inside its beat, and near the marks that its roles name. */
export function startWindows(lines: readonly Placeable[], funnel: Funnel): StartWindow[] {
	return lines.map((line, position) => {
		let { startSec: earliest, endSec: latest } = beatRange(funnel, line.beat);
		for (const role of line.roles) {
			const marks = MARKS[role];
			const mark = marks?.seconds[lines.slice(0, position).filter(other => other.roles.includes(role)).length];
			if (marks && mark !== undefined) {
				earliest = Math.max(earliest, mark - marks.tolerance);
				latest = Math.min(latest, mark + marks.tolerance);
			}
			if (role === 'payoff') {
				earliest = Math.max(earliest, PAYOFF_AFTER_SECONDS);
			}
		}
		return position === 0
			? { earliest: FIRST_WORD_SECONDS, latest: FIRST_WORD_SECONDS }
			: { earliest: earliest + MARGIN_SECONDS, latest: latest - MARGIN_SECONDS };
	});
}

export type Schedule =
	| { fits: true; starts: number[]; durations: number[] }
	/**
	 * The speech from line `from` up to, but not including, line `position` (the end of the video, when that is past
	 * the last line) misses by `seconds`. No change to any other line can mend it.
	 */
	| { fits: false; problem: 'long' | 'short'; from: number; position: number; seconds: number };

/** How far a line may be hurried or drawn out. */
interface Leeway {
	shortest: number;
	longest: number;
}

/**
 * Starts every line in its window, given how long each lasts, with pauses as even as the marks allow.
 * A line with leeway is given another duration only where its neighbours leave it no choice.
 */
export function scheduleLines(
	lines: readonly Placeable[],
	durations: readonly number[],
	funnel: Funnel,
	leeways: readonly Leeway[] = durations.map(seconds => ({ shortest: seconds, longest: seconds })),
): Schedule {
	// The end of the video acts as one more line, a closing pause after the last.
	const end = AD_SECONDS - CLOSING_SECONDS + MIN_PAUSE_SECONDS;
	const windows = [...startWindows(lines, funnel), { earliest: end, latest: end }];
	const tightest = leeways.map(({ shortest }) => shortest + MIN_PAUSE_SECONDS);
	const loosest = leeways.map(({ longest }) => longest + MAX_PAUSE_SECONDS);

	const reachable = [itemAt(windows, 0)];
	const heldBy = { long: 0, short: 0 };
	for (let position = 1; position < windows.length; position++) {
		const window = itemAt(windows, position);
		const soonest = itemAt(reachable, -1).earliest + itemAt(tightest, position - 1);
		const last = itemAt(reachable, -1).latest + itemAt(loosest, position - 1);
		const reached = { earliest: Math.max(soonest, window.earliest), latest: Math.min(last, window.latest) };
		if (reached.earliest > reached.latest) {
			const problem = last < window.earliest ? 'short' : 'long';
			return { fits: false, problem, from: heldBy[problem], position, seconds: reached.earliest - reached.latest };
		}
		heldBy.long = window.earliest >= soonest ? position : heldBy.long;
		heldBy.short = window.latest <= last ? position : heldBy.short;
		reachable.push(reached);
	}

	const starts = reachable.map(window => window.latest);
	for (let position = lines.length - 1; position > 0; position--) {
		starts[position] = Math.min(itemAt(starts, position), itemAt(starts, position + 1) - itemAt(tightest, position));
	}
	for (let round = 0; round < RELAXATION_ROUNDS; round++) {
		for (let position = 1; position < lines.length; position++) {
			const [previous, next] = [itemAt(starts, position - 1), itemAt(starts, position + 1)];
			const even = (previous + itemAt(durations, position - 1) + next - itemAt(durations, position)) / 2;
			const { earliest, latest } = itemAt(windows, position);
			starts[position] = clamp(
				even,
				Math.max(earliest, previous + itemAt(tightest, position - 1), next - itemAt(loosest, position)),
				Math.min(latest, previous + itemAt(loosest, position - 1), next - itemAt(tightest, position)),
			);
		}
	}
	return {
		fits: true,
		starts: starts.slice(0, -1).map(roundSeconds),
		durations: durations.map((seconds, position) => {
			const room = itemAt(starts, position + 1) - itemAt(starts, position);
			return clamp(seconds, room - MAX_PAUSE_SECONDS, room - MIN_PAUSE_SECONDS);
		}),
	};
}

/** To the millisecond. */
export function roundSeconds(seconds: number): number {
	return Math.round(seconds * 1000) / 1000;
}
