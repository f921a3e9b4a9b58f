// Which words of a phrase are loud.
import { itemAt } from '../../lists';
import type { Headline } from '../../script/types';
import { lettersOf } from '../type';

/** Positions of words: the first, and one past the last. */
export type Run = readonly [from: number, to: number];

/** In characters. A longer punch cannot be set large. */
const PUNCH = { ideal: 11, longest: 15, name: 28 };
const PUNCH_WORDS = 3;

export const SENTENCE_END = /[.?!]["”’]?$/;
export const PAUSE = /[,;:]["”’]?$/;
/** A phrase cannot end on these, and they weaken the start of a punch. */
export const LEADS_ON = /^(?:an?|the|your|my|their|this|these|those|of|to|at|for|from|and|but|or|with|by|as|is|are)$/i;
/** A phrase may begin with these. */
export const OPENS =
	/^(?:and|but|or|so|because|while|until|when|before|after|if|like|who|that|with|without|for|from|in|into|on|at|to|under|over|about|than)$/i;
/** These finish a verb, as in "lean in". */
const PARTICLE = wordOf('up on in out off down over back away');
/** These only round off a sentence. */
const FILLER = wordOf('yet now then anyway anymore instead though exactly really actually already properly apparently');
/** These say nothing alone. */
const SLIGHT = wordOf(`
	i it its them they you me us we here there too again below just even still ever also very else either any some such
	what who whose which where why how am be been was were do does did has have had can could should would will might
	must it's that's there's here's what's who's where's when's how's you're you've you'd you'll they're they've they'll
	i'm i've i'll it'll isn't wasn't aren't don't doesn't didn't haven't hasn't won't can't couldn't shouldn't
	along around across through past behind beside toward between within since against not they'd theirs simply lately well
`);
/** These call up no picture, so they are loud only beside a word that does, or when there is none. */
const VAGUE = wordOf(`
	say says ask asks tell think know knows want wants need needs take takes make makes get gets got go goes going
	come comes doing put keep keeps let give add use find see look looks looking feel feels hear sound sounds watch
	sit sits happen happens happened picture imagine tagged thing things something anything everything nothing someone
	somebody anyone one other another all each every only own same more most much many lot bit little long longer far
	next first once later soon right way part mind yourself two three four five worth close
`);
/** These begin what a verb acts on. */
const OBJECT = wordOf('the your you it them when');
/** These sharpen the word after them. */
const SHARPENS = wordOf('how which no not');
/** These are the point of a question that names nothing. */
const ASKS = /^(?:Where|When|Why)$/;
/** The end of a phrase, if it only says where the product is. */
export const AFTERTHOUGHT = /(?:, [^,.?!]*\b(?:tag|tagged|tap|below|video)\b[^,.?!]*| in the (?:product )?tag)\W*$/i;

function wordOf(list: string): RegExp {
	return new RegExp(`^(?:${list.trim().replace(/\s+/g, '|')})$`, 'i');
}

export function isOne(kind: RegExp, word: string): boolean {
	return kind.test(word.replace(/[^\p{L}']/gu, ''));
}

export function lengthOf(words: string[], [from, to]: Run): number {
	return words.slice(from, to).join(' ').replace(/[.,]$/, '').length;
}

export function pauses(word: string): boolean {
	return SENTENCE_END.test(word) || PAUSE.test(word);
}

/** How much a word says alone, from 0 to 1. */
function weightOf(word: string): number {
	if (ASKS.test(word)) {
		return 0.7;
	}
	if (!lettersOf(word) || [SLIGHT, LEADS_ON, OPENS, PARTICLE, FILLER].some(kind => isOne(kind, word))) {
		return 0;
	}
	return isOne(VAGUE, word) ? 0.3 : 1;
}

/** Whether the words are said in one breath, and are few enough to be set large. */
function fitsPunch(words: string[], [from, to]: Run): boolean {
	return (
		to - from <= PUNCH_WORDS && lengthOf(words, [from, to]) <= PUNCH.longest && !words.slice(from, to - 1).some(pauses)
	);
}

/** Where a headline's punch begins. If its words are said twice, it is where they follow its lead. */
function startOf(words: string[], { lead, punch }: Headline): number | undefined {
	const letters = (from: number, to?: number) => lettersOf(words.slice(from, to).join(''));
	const starts = [...words.keys()].filter(at => letters(at, at + 1) && letters(at).startsWith(lettersOf(punch)));
	const followsLead = (at: number) =>
		lead ? letters(0, at).endsWith(lettersOf(lead)) : at === 0 || pauses(itemAt(words, at - 1));
	return starts.find(followsLead) ?? starts[0];
}

/** Where the script's own punch is. Words that would keep it small are left to the lead. */
export function markedPunch(words: string[], headline: Headline): Run | null {
	let from = startOf(words, headline) ?? -1;
	if (from < 0) {
		return null;
	}
	const to = Math.min(words.length, from + headline.punch.split(' ').length);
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
	// One marked word brings the noun that it describes, as in "morning person". A word with an object is no noun.
	const [next = '', after = ''] = words.slice(to);
	const describes = to - from === 1 && weightOf(next) === 1 && (pauses(next) || !isOne(OBJECT, after));
	return [from, describes && fitsPunch(words, [from, to + 1]) ? to + 1 : to];
}

/** What a punch gains or loses by its last word, given the next in the same breath and its greatest weight. */
function endingWorth(last: string, next: string | undefined, most: number): number {
	if (isOne(PARTICLE, last)) {
		// "Lean in" is whole, but not "sun in" the hall or a label "up" close.
		const leadsOn = next && !isOne(OPENS, next) && (/^(?:in|on|over)$/.test(last) || weightOf(next) > 0);
		return leadsOn ? -0.5 : 0.3;
	}
	if (weightOf(last) === 0) {
		return -0.5;
	}
	// As "Monday look" and "one lazy" do.
	const breaksOff = next && (weightOf(last) < most || weightOf(next) === 1);
	return breaksOff ? -0.3 : 0;
}

/** How much some words say together. A loose word at either end counts against them. */
function worthOf(words: string[], [from, to]: Run): number {
	const said = words.slice(from, to);
	const [first, last] = [itemAt(words, from), itemAt(words, to - 1)];
	const weights = said.map(weightOf);
	const [most = 0, ...others] = weights.toSorted((a, b) => b - a);
	if (most === 0) {
		return said.length * 0.05 - 0.3;
	}
	const worth = most + others.filter(weight => weight > 0).length * 0.22;
	const isSentence = SENTENCE_END.test(words[from - 1] ?? '.') && SENTENCE_END.test(last);
	if (isSentence && !said.some(word => isOne(LEADS_ON, word))) {
		return worth + 0.45;
	}
	const opening = weights[0] ? 0 : isOne(SHARPENS, first) ? 0.3 : -0.5;
	// Only a verb and its ending hold together across a slight word, as in "pull it on".
	const isSplit = said.length === 3 && weights[1] === 0 && !/ (?:it|them) /.test(said.join(' '));
	return worth + opening + endingWorth(last, pauses(last) ? undefined : words[to], most) - (isSplit ? 0.4 : 0);
}

/** The words of a run's last sentence that say most alone. Later and shorter ones are preferred. */
export function tellingPunch(words: string[], [start, end]: Run): Run {
	const last = start + words.slice(start, end).join(' ').replace(AFTERTHOUGHT, '').split(' ').length;
	const first = Math.max(start, words.slice(0, last - 1).findLastIndex(word => SENTENCE_END.test(word)) + 1);
	let best = { punch: [last - 1, last] as Run, worth: -Infinity };
	for (let to = last; to > first; to--) {
		for (let from = to - 1; from >= first && (from === to - 1 || fitsPunch(words, [from, to])); from--) {
			const excess = Math.max(0, lengthOf(words, [from, to]) - PUNCH.ideal);
			const worth = worthOf(words, [from, to]) - excess * 0.05 - (last - to) * 0.07;
			if (worth > best.worth) {
				best = { punch: [from, to], worth };
			}
		}
	}
	return best.punch;
}

/** One word left over would dangle under the punch, so it joins it unless it is mere filler. */
export function withLastWord(words: string[], [, end]: Run, [from, to]: Run): Run {
	const joins = to === end - 1 && !isOne(FILLER, itemAt(words, to)) && fitsPunch(words, [from, end]);
	return [from, joins ? end : to];
}
