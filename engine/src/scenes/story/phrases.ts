// Every spoken line is lettered as a few headlines in turn. This finds where each begins.
import { itemAt } from '../../lists';
import type { DraftLine } from '../../script/types';
import {
	AFTERTHOUGHT,
	isOne,
	LEADS_ON,
	lengthOf,
	markedPunch,
	OPENS,
	PAUSE,
	pauses,
	type Run,
	SENTENCE_END,
	tellingPunch,
	withLastWord,
} from './punches';

type Wording = Pick<DraftLine, 'text' | 'headline'>;

export interface Phrase {
	words: Run;
	punch: Run;
}

const LONG_PHRASE = 38;
const MOST_WORDS = 12;

function holds([start, end]: Run, [from, to]: Run): boolean {
	return from >= start && to <= end;
}

function breakCost(words: string[], at: number): number {
	const [last, next] = [itemAt(words, at - 1), words[at]];
	if (next === undefined || pauses(last)) {
		return PAUSE.test(last) ? 0.3 : 0;
	}
	const inName = /^\p{Lu}/u.test(last) && /^\p{Lu}/u.test(next);
	return isOne(LEADS_ON, last) || isOne(OPENS, last) || inName ? 8 : isOne(OPENS, next) ? 1.2 : 3;
}

function phraseCost(words: string[], run: Run, marked: Run | null): number {
	const said = words.slice(...run).join(' ');
	// Where the product is goes in the cue, and takes no room.
	const length = Math.max(1, said.replace(AFTERTHOUGHT, '').length - 1);
	const sentences = words.slice(run[0], run[1] - 1).filter(word => SENTENCE_END.test(word)).length;
	// Two short sentences may share a headline, but not the end of one and the start of another.
	const runsOn = SENTENCE_END.test(itemAt(words, run[1] - 1)) && length < 24 ? 0.9 : 5;
	// Too short to be read, or to say anything away from its sentence.
	const isPart = run[0] > 0 && !SENTENCE_END.test(itemAt(words, run[0] - 1));
	const fleeting = length < (isPart ? 15 : 9) ? 1.2 : 0;
	const trailing = marked && holds(run, marked) ? lengthOf(words, [withLastWord(words, run, marked)[1], run[1]]) : 0;
	const tail = AFTERTHOUGHT.test(said) ? -1 : trailing * 0.06;
	return 1 + breakCost(words, run[1]) + Math.max(0, length - LONG_PHRASE) * 0.2 + sentences * runsOn + fleeting + tail;
}

function phraseOf(words: string[], run: Run, marked: Run | null): Phrase {
	const punch = marked && holds(run, marked) ? marked : tellingPunch(words, run);
	return { words: run, punch: withLastWord(words, run, punch) };
}

/** All of a line as one phrase. */
export function wholePhrase({ text, headline }: Wording): Phrase {
	const words = text.split(' ');
	return phraseOf(words, [0, words.length], headline && markedPunch(words, headline));
}

/** Few phrases that end where the voice pauses, found from the last word back. */
export function phrasesOf({ text, headline }: Wording): Phrase[] {
	const words = text.split(' ');
	const marked = headline && markedPunch(words, headline);
	const best = new Map([[words.length, { cost: 0, runs: [] as Run[] }]]);
	for (let from = words.length - 1; from >= 0; from--) {
		for (let to = from + 1; to <= Math.min(words.length, from + MOST_WORDS); to++) {
			const rest = best.get(to);
			const splitsPunch = marked && to > marked[0] && to < marked[1];
			const cost = (rest?.cost ?? 0) + phraseCost(words, [from, to], marked) + (splitsPunch ? 20 : 0);
			if (rest && cost < (best.get(from)?.cost ?? Infinity)) {
				best.set(from, { cost, runs: [[from, to], ...rest.runs] });
			}
		}
	}
	return best.get(0)?.runs.map(run => phraseOf(words, run, marked)) ?? [];
}

/** The word at which a long line is cut in two: near its middle, and where a phrase begins if one is near enough. */
export function halfway(line: Wording): number {
	const words = line.text.split(' ');
	const starts = phrasesOf(line).map(phrase => phrase.words[0]);
	const cost = (at: number) =>
		Math.abs(lengthOf(words, [0, at]) / line.text.length - 0.5) -
		(starts.includes(at) ? (SENTENCE_END.test(itemAt(words, at - 1)) ? 0.26 : 0.17) : 0);
	return [...words.keys()].slice(1).sort((a, b) => cost(a) - cost(b))[0] ?? 0;
}
