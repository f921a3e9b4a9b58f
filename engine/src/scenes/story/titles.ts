import { itemAt, nth } from '../../lists';
import type { Buyer, Headline, TimedLine } from '../../script/types';
import type { SceneInput } from '../types';
import { LEAD_SECONDS } from './cuts';
import { halfway, type Phrase, phrasesOf, wholePhrase } from './phrases';
import { AFTERTHOUGHT } from './punches';
import type { Shot } from './storyboard';

const CUES = ['Find it here', 'See the tag', 'Right here'];
/** In characters. A longer call would not fit the cue's one row. */
const LONGEST_CUE = 36;

/** `tail` is the rest of the phrase after the punch, set as quietly as the lead. */
export interface SpelledOut extends Headline {
	tail: string;
}

/** A headline. It lands as its first word is said, and its punch hits on its own word. */
export interface Title extends SpelledOut {
	startSec: number;
	hitSec: number;
	/** It holds the words that the script marks, and is a whole sentence. */
	marked: boolean;
	whole: boolean;
}

/** What a shot says: its headlines in turn, and the words by the arrow if it is a trigger's. */
export interface Lettering {
	titles: Title[];
	cue: string | null;
}

function spelled(text: string, { words: [from, to], punch: [start, end] }: Phrase): SpelledOut {
	const part = (first: number, last: number) => text.split(' ').slice(first, last).join(' ');
	const [punch, tail] = [part(start, end), part(end, to)].map(words => words.replace(/[,;:]$/, ''));
	return { lead: part(from, start), punch: punch ?? '', tail: tail ?? '' };
}

/** All of a line as one headline. */
export function spelledOut(line: Pick<TimedLine, 'text' | 'headline'>): SpelledOut {
	return spelled(line.text, wholePhrase(line));
}

export function identityHeadline({ identity, identityPunch }: Pick<Buyer, 'identity' | 'identityPunch'>): SpelledOut {
	return spelledOut({
		text: `${/^(?:the|your) /i.test(identity) ? 'Be ' : ''}${identity}.`,
		headline: identityPunch ? { lead: '', punch: identityPunch } : null,
	});
}

export function isBookend({ moment }: Pick<Shot, 'moment'>): boolean {
	return moment === 'hook' || moment === 'loop';
}

function titlesOf(line: TimedLine, shot: Shot): Title[] {
	const said = (position: number) => itemAt(line.words, position).startSec - LEAD_SECONDS;
	const cut = halfway(line);
	const isHeard = ({ words: [from, to] }: Phrase) => !shot.half || (shot.half === 'first' ? from < cut : to > cut);
	const endsSentence = (position: number) => position < 0 || /[.?!]$/.test(itemAt(line.words, position).text);
	const marked = line.headline && wholePhrase(line).punch[0];
	return (isBookend(shot) ? [wholePhrase(line)] : phrasesOf(line).filter(isHeard)).map(phrase => ({
		...spelled(line.text, phrase),
		startSec: said(phrase.words[0]),
		hitSec: said(phrase.punch[0]),
		marked: phrase.punch[0] === marked,
		whole: endsSentence(phrase.words[0] - 1) && endsSentence(phrase.words[1] - 1),
	}));
}

export function letteringOf(shot: Shot, { lines, script }: SceneInput): Lettering {
	const heard = shot.lines.map(position => itemAt(lines, position));
	const triggers = lines.filter(line => line.roles.includes('trigger'));
	const trigger = heard.find(line => triggers.includes(line));
	if (shot.moment === 'offer' && trigger && !shot.half && heard.length === 1 && trigger.text.length <= LONGEST_CUE) {
		// The call itself is the cue, under who the buyer becomes.
		const times = { startSec: shot.startSec, hitSec: shot.startSec };
		const title = { ...identityHeadline(script.buyer), ...times, marked: true, whole: true };
		return { titles: [title], cue: trigger.text.replace(/\.$/, '') };
	}
	// The hook's question is whole in the first frame, and a cut that came early brings its headline with it.
	const opens = shot.moment === 'hook' ? -1 : shot.startSec;
	const titles = heard
		.flatMap(line => titlesOf(line, shot))
		.map((title, order) => (order === 0 ? { ...title, startSec: Math.min(title.startSec, opens) } : title));
	// Words that only say where the product is go by the arrow, which leaves once the line has moved on from it.
	const pointing = titles.find(({ tail }) => AFTERTHOUGHT.test(`, ${tail}`) && tail.length <= LONGEST_CUE);
	if (!trigger || (shot.half === 'second' && !pointing)) {
		return { titles, cue: null };
	}
	return {
		titles: titles.map(title => (title === pointing ? { ...title, tail: '' } : title)),
		cue: pointing?.tail.replace(/\.$/, '') ?? nth(CUES, triggers.indexOf(trigger)),
	};
}
