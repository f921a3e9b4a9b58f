// Every spoken line is lettered as a few headlines in turn. This finds where each begins, and which of its words are loud.
import { itemAt } from '../../lists';
import type { DraftLine } from '../../script/types';
import { lettersOf } from '../type';

type Wording = Pick<DraftLine, 'text' | 'headline'>;
/** Positions of words: the first, and one past the last. */
type Run = readonly [from: number, to: number];

export interface Phrase {
	words: Run;
	punch: Run;
}

/** In characters. A longer punch cannot be set large. */
const PUNCH = { ideal: 11, longest: 15, name: 28 };
const LONG_PHRASE = 38;
const MOST_WORDS = 12;

const SENTENCE_END = /[.?!]["”’]?$/;
const PAUSE = /[,;:]["”’]?$/;
/** A phrase cannot end on these, and they weaken the start of a punch. */
const LEADS_ON = /^(?:an?|the|your|my|their|this|these|those|of|to|at|for|from|and|but|or|with|by|as|is|are)$/i;
/** A phrase may begin with these. */
const OPENS =
	/^(?:and|but|or|so|because|while|until|when|before|after|if|like|who|that|with|without|for|from|in|into|on|at|to|under|over|about|than)$/i;
/** These say nothing alone. */
const SLIGHT =
	/^(?:it|them|you|me|us|one|up|on|in|out|off|down|over|back|here|there|too|that|so|do|be|go|now|again|below|it's)$/i;
/** The end of a phrase, if it only says where the product is. */
export const AFTERTHOUGHT = /(?:, [^,.?!]*\b(?:tag|tagged|tap|below|video)\b[^,.?!]*| in the (?:product )?tag)\W*$/i;

function isOne(kind: RegExp, word: string): boolean {
	return kind.test(word.replace(/[^\p{L}']/gu, ''));
}

function lengthOf(words: string[], [from, to]: Run): number {
	return words.slice(from, to).join(' ').replace(/[.,]$/, '').length;
}

function pauses(word: string): boolean {
	return SENTENCE_END.test(word) || PAUSE.test(word);
}

/** Where the script's own punch is. Words that would keep it small are left to the lead. */
function markedPunch(words: string[], punch: string): Run | null {
	let from = words.findIndex(
		(word, start) => lettersOf(word) && lettersOf(words.slice(start).join('')).startsWith(lettersOf(punch)),
	);
	if (from < 0) {
		return null;
	}
	const to = Math.min(words.length, from + punch.split(' ').length);
	const inName = (position: number) =>
		position > 0 && /^\p{Lu}/u.test(itemAt(words, position)) && !pauses(itemAt(words, position - 1));
	if (inName(to - 1)) {
		// A name is loud as a whole, however it was marked.
		while (inName(from - 1) && lengthOf(words, [from - 1, to]) <= PUNCH.name) {
			from--;
		}
		return [from, to];
	}
	const isSpare = (word: string) =>
		lengthOf(words, [from, to]) > (isOne(LEADS_ON, word) || isOne(OPENS, word) ? PUNCH.ideal : PUNCH.longest);
	while (to - from > 1 && isSpare(itemAt(words, from))) {
		from++;
	}
	return [from, to];
}

/** The last words of a run: as many as stay large, and enough to mean something. */
function closingPunch(words: string[], [start, end]: Run): Run {
	const to = start + words.slice(start, end).join(' ').replace(AFTERTHOUGHT, '').split(' ').length;
	const isWeak = (word: string) => [SLIGHT, LEADS_ON, OPENS].some(kind => isOne(kind, word));
	let from = to - 1;
	for (; from > start && !pauses(itemAt(words, from - 1)); from--) {
		const saysNothing = words.slice(from, to).every(isWeak);
		const fits = lengthOf(words, [from - 1, to]) <= (saysNothing ? PUNCH.longest + 2 : PUNCH.ideal);
		if (!fits || (!saysNothing && from - 1 > start && isWeak(itemAt(words, from - 1)))) {
			break;
		}
	}
	return [from, to];
}

function breakCost(words: string[], at: number): number {
	const [last, next] = [itemAt(words, at - 1), words[at]];
	if (next === undefined || pauses(last)) {
		return PAUSE.test(last) ? 0.3 : 0;
	}
	const inName = /^\p{Lu}/u.test(last) && /^\p{Lu}/u.test(next);
	return isOne(LEADS_ON, last) || isOne(OPENS, last) || inName ? 8 : isOne(OPENS, next) ? 1.2 : 3;
}

function phraseCost(words: string[], { words: run, punch }: Phrase): number {
	const said = words.slice(...run).join(' ');
	// Where the product is goes in the cue, and takes no room.
	const length = Math.max(1, said.replace(AFTERTHOUGHT, '').length - 1);
	const sentences = words.slice(run[0], run[1] - 1).filter(word => SENTENCE_END.test(word)).length;
	// Two short sentences may share a headline, but not the end of one and the start of another.
	const runsOn = SENTENCE_END.test(itemAt(words, run[1] - 1)) && length < 24 ? 0.9 : 5;
	// Too short to be read, or to say anything away from its sentence.
	const isPart = run[0] > 0 && !SENTENCE_END.test(itemAt(words, run[0] - 1));
	const fleeting = length < (isPart ? 15 : 9) ? 1.2 : 0;
	const tail = AFTERTHOUGHT.test(said) ? -1 : lengthOf(words, [punch[1], run[1]]) * 0.06;
	return 1 + breakCost(words, run[1]) + Math.max(0, length - LONG_PHRASE) * 0.2 + sentences * runsOn + fleeting + tail;
}

function phraseOf(words: string[], run: Run, marked: Run | null): Phrase {
	const [from, to] = marked && marked[0] >= run[0] && marked[1] <= run[1] ? marked : closingPunch(words, run);
	// One word left over would dangle under the punch.
	const takesLast =
		to === run[1] - 1 && !pauses(itemAt(words, to - 1)) && lengthOf(words, [from, run[1]]) <= PUNCH.longest;
	return { words: run, punch: [from, takesLast ? run[1] : to] };
}

/** All of a line as one phrase. */
export function wholePhrase({ text, headline }: Wording): Phrase {
	const words = text.split(' ');
	return phraseOf(words, [0, words.length], headline && markedPunch(words, headline.punch));
}

/** Few phrases that end where the voice pauses, found from the last word back. */
export function phrasesOf({ text, headline }: Wording): Phrase[] {
	const words = text.split(' ');
	const marked = headline && markedPunch(words, headline.punch);
	const best = new Map([[words.length, { cost: 0, phrases: [] as Phrase[] }]]);
	for (let from = words.length - 1; from >= 0; from--) {
		for (let to = from + 1; to <= Math.min(words.length, from + MOST_WORDS); to++) {
			const [rest, phrase] = [best.get(to), phraseOf(words, [from, to], marked)];
			const splitsPunch = marked && to > marked[0] && to < marked[1];
			const cost = (rest?.cost ?? 0) + phraseCost(words, phrase) + (splitsPunch ? 20 : 0);
			if (rest && cost < (best.get(from)?.cost ?? Infinity)) {
				best.set(from, { cost, phrases: [phrase, ...rest.phrases] });
			}
		}
	}
	return best.get(0)?.phrases ?? [];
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
