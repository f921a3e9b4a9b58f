import { itemAt, nth } from '../../lists';
import type { Buyer, Headline, TimedLine } from '../../script/types';
import { lettersOf } from '../type';
import type { SceneInput } from '../types';
import { LEAD_SECONDS } from './cuts';
import { isCloseUp } from './setups';
import type { Shot } from './storyboard';

const CUES = ['find it here', 'see the tag', 'down here'];
/** More words than this after a headline would not fit the one row below it. */
const MOST_TRAILING = 5;

/** A headline that holds a whole line. `tail` is the rest of it after the punch, set as quietly as the lead. */
export interface SpelledOut extends Headline {
	tail?: string;
}

/** A headline. It takes over from the captions as its first word is said, and its punch hits on its own word. */
export interface Title extends SpelledOut {
	startSec: number;
	hitSec: number;
}

/** How one line is lettered: captions `before` its headline, a few words `after` it, and captions again `later`. */
export interface Lettered {
	startSec: number;
	before: TimedLine;
	title: Title | null;
	after: TimedLine;
	later: TimedLine;
}

/** The words by the arrow, while a trigger is said. */
export interface Cue {
	text: string;
	startSec: number;
}

function countOf(words = ''): number {
	return words ? words.split(' ').length : 0;
}

/** The position of the word at which a punch begins, or -1. */
function punchPosition(punch: string, words: readonly string[]): number {
	return words.findIndex(
		(word, start) => lettersOf(word) && lettersOf(words.slice(start).join('')).startsWith(lettersOf(punch)),
	);
}

/** All of a text as a headline, loud in its punch, or else in its last words. */
export function spelledOut({ text, headline }: Pick<TimedLine, 'text' | 'headline'>): SpelledOut {
	const words = text.split(' ');
	const marked = headline ? punchPosition(headline.punch, words) : -1;
	// The last words never run across the end of a sentence.
	const ending = Math.max(words.length - 2, words.slice(0, -1).findLastIndex(word => /[.?!]$/.test(word)) + 1);
	const [start, end] = headline && marked >= 0 ? [marked, marked + countOf(headline.punch)] : [ending, words.length];
	const part = (from: number, to?: number) => words.slice(from, to).join(' ');
	return { lead: part(0, start), punch: part(start, end), tail: part(end) };
}

export function identityHeadline({ identity, identityPunch }: Pick<Buyer, 'identity' | 'identityPunch'>): SpelledOut {
	return spelledOut({
		text: /^(?:the|your) /i.test(identity) ? `Be ${identity}` : identity,
		headline: identityPunch ? { lead: '', punch: identityPunch } : null,
	});
}

/** The first and last shots spell out their line in place of captions, which leaves more room for the product. */
export function isBookend({ moment, lines }: Shot, input: SceneInput): boolean {
	const plain = lines.every(line => !itemAt(input.lines, line).roles.includes('trigger'));
	return plain && (moment === 'hook' || moment === 'loop');
}

export function cueOf(shot: Shot, { lines }: SceneInput): Cue | null {
	const triggers = lines.filter(line => line.roles.includes('trigger'));
	const line = shot.lines.map(position => itemAt(lines, position)).find(said => triggers.includes(said));
	if (!line || shot.half === 'second') {
		return null;
	}
	return { text: nth(CUES, triggers.indexOf(line)), startSec: line.startSec - LEAD_SECONDS };
}

/** A headline that would break inside the product's name has all of the name as its punch. */
function keepingName(headline: SpelledOut, name: string): SpelledOut {
	const words = `${headline.lead} ${headline.punch}`.trim().split(' ');
	const start = name ? punchPosition(name, words) : -1;
	const leadWords = words.length - headline.punch.split(' ').length;
	const broken = start >= 0 && start < leadWords && start + name.split(' ').length > leadWords;
	return broken
		? { ...headline, lead: words.slice(0, start).join(' '), punch: words.slice(start).join(' ') }
		: headline;
}

function headlineOf(shot: Shot, line: TimedLine, input: SceneInput): SpelledOut | null {
	const { buyer, displayName } = input.script;
	if (isBookend(shot, input)) {
		return keepingName(spelledOut(line), displayName);
	}
	if (shot.moment === 'offer' && line.roles.includes('trigger')) {
		// The last call says once more who the buyer becomes.
		return identityHeadline(buyer);
	}
	// A close-up or a trigger has no headline, which leaves the product more room.
	const bare = isCloseUp(shot) || (shot.product !== null && cueOf(shot, input) !== null);
	return bare || !line.headline ? null : keepingName(line.headline, displayName);
}

function letter(line: TimedLine, headline: SpelledOut | null): Lettered {
	const startSec = line.startSec - LEAD_SECONDS;
	const words = line.words.map(word => word.text);
	const part = (from: number, to?: number) => ({ ...line, words: line.words.slice(from, to) });
	if (!headline) {
		return { startSec, before: line, title: null, after: part(0, 0), later: part(0, 0) };
	}
	const punch = punchPosition(headline.punch, words);
	if (punch < 0) {
		return {
			startSec,
			before: part(0, 0),
			title: { ...headline, startSec, hitSec: startSec },
			after: line,
			later: part(0, 0),
		};
	}
	const lead = punchPosition(`${headline.lead} ${headline.punch}`, words);
	const first = lead < 0 ? punch : lead;
	const said = (position: number) => itemAt(line.words, position).startSec - LEAD_SECONDS;
	const end = punch + countOf(headline.punch) + countOf(headline.tail);
	const asks = !headline.tail && !headline.punch.endsWith('?') && words[end - 1]?.endsWith('?');
	const title = { ...headline, punch: headline.punch + (asks ? '?' : ''), startSec: said(first), hitSec: said(punch) };
	// Only words that carry the headline on go under it. The end of another sentence would misread there.
	const pause = words.findIndex((word, position) => position >= end - 1 && /[.?!]$/.test(word)) + 1;
	const resumes =
		words.length - end <= MOST_TRAILING ? words.length : Math.min(pause || words.length, end + MOST_TRAILING - 2);
	return { startSec, before: part(0, first), title, after: part(end, resumes), later: part(resumes) };
}

/** The lettering of each line of a shot. */
export function letteringOf(shot: Shot, input: SceneInput): Lettered[] {
	return shot.lines.map((position, order) => {
		const line = itemAt(input.lines, position);
		const lettered = letter(line, headlineOf(shot, line, input));
		const { title, before } = lettered;
		// The hook's question is whole in the first frame, and a cut that came early brings its headline with it.
		const opens = position === 0 ? -1 : shot.startSec;
		const early = title && order === 0 && before.words.length === 0;
		return early ? { ...lettered, title: { ...title, startSec: Math.min(title.startSec, opens) } } : lettered;
	});
}
