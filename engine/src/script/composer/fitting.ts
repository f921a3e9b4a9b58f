import { AD_SECONDS, type Funnel } from '@adstudio/contract';
import { itemAt } from '../../lists';
import { estimateSeconds } from '../planning';
import { startWindows } from '../schedule';
import type { DraftLine } from '../types';
import { SCRIPT_WORDS } from '../validation/form';
import { totalWords } from '../words';

const NATURAL_PAUSE_SECONDS = 0.35;
const PAUSES = [0.15, 0.25, NATURAL_PAUSE_SECONDS, 0.5, 0.7, 0.95];
/** A pause that is 0.2 s off costs about as much as a second-choice wording. */
const PAUSE_WEIGHT = 6;
/** Where the last word may end, for the loop to sound neither clipped nor empty. */
const LAST_WORD = { earliest: AD_SECONDS - 1, best: AD_SECONDS - 0.4, latest: AD_SECONDS - 0.25 };
const STEPS_PER_SECOND = 10;
/** Enough to make every optional word worth cutting. */
const WORD_COST = 0.4;

/** One way to fill a part of the script. `cost` is how much worse it reads than the first choice. */
export interface Choice {
	lines: DraftLine[];
	cost: number;
}

/** The choices for one stretch of the script. All carry the same number of triggers and micro-loops. */
export type Part = Choice[];

interface Path extends Choice {
	endSec: number;
}

/** Of paths that end at nearly the same time, only the cheapest can be part of the best script. */
function cheapestByEnd(paths: Path[]): Path[] {
	const best = new Map<number, Path>();
	for (const path of paths) {
		const step = Math.round(path.endSec * STEPS_PER_SECOND);
		if (path.cost < (best.get(step)?.cost ?? Infinity)) {
			best.set(step, path);
		}
	}
	return [...best.values()];
}

function extend(paths: Path[], choice: Choice, funnel: Funnel, lengths: Map<string, number>): Path[] {
	const earlier = itemAt(paths, 0).lines;
	const windows = startWindows([...earlier, ...choice.lines], funnel).slice(earlier.length);
	let reached = paths.map(path => ({ ...path, cost: path.cost + choice.cost }));
	choice.lines.forEach((line, position) => {
		const { earliest, latest } = itemAt(windows, position);
		const seconds = lengths.get(line.text) ?? estimateSeconds(line.text);
		lengths.set(line.text, seconds);
		const isOpening = earlier.length + position === 0;
		const next: Path[] = [];
		for (const { lines, cost, endSec } of reached) {
			for (const pause of isOpening ? [earliest] : PAUSES) {
				if (endSec + pause >= earliest && endSec + pause <= latest) {
					const strain = isOpening ? 0 : PAUSE_WEIGHT * (pause - NATURAL_PAUSE_SECONDS) ** 2;
					next.push({ lines, cost: cost + strain, endSec: endSec + pause + seconds });
				}
			}
		}
		reached = cheapestByEnd(next);
	});
	return reached.map(path => ({ ...path, lines: [...path.lines, ...choice.lines] }));
}

function cheapestFit(parts: Part[], funnel: Funnel): Choice | null {
	const lengths = new Map<string, number>();
	let paths: Path[] = [{ lines: [], cost: 0, endSec: 0 }];
	for (const part of parts) {
		const before = paths;
		paths = cheapestByEnd(part.flatMap(choice => extend(before, choice, funnel, lengths)));
		if (paths.length === 0) {
			return null;
		}
	}
	const finished = paths
		.filter(({ endSec }) => endSec >= LAST_WORD.earliest && endSec <= LAST_WORD.latest)
		.map(({ lines, cost, endSec }) => ({ lines, cost: cost + PAUSE_WEIGHT * (endSec - LAST_WORD.best) ** 2 }));
	return finished.sort((a, b) => a.cost - b.cost)[0] ?? null;
}

/** Takes one choice from each part, so that every line meets its mark with the most natural pauses; null if none do. */
export function fitParts(parts: Part[], funnel: Funnel): Choice | null {
	const fit = cheapestFit(parts, funnel);
	if (!fit || totalWords(fit.lines) <= SCRIPT_WORDS.most) {
		return fit;
	}
	const terser = parts.map(part =>
		part.map(choice => ({ ...choice, cost: choice.cost + WORD_COST * totalWords(choice.lines) })),
	);
	return cheapestFit(terser, funnel);
}
