import { itemAt } from '../../lists';
import type { Headline, TimedLine } from '../../script/types';
import { lettersOf } from '../type';
import type { SceneInput } from '../types';
import { LEAD_SECONDS } from './cuts';
import type { Shot } from './storyboard';

/** A punch hits on its word, unless the shot would end before the hit was seen. */
const HIT_SECONDS = 0.4;
const LONGEST_PUNCH = 4;
const LONGEST_CLAUSE = 5;
/** A lead-in as short as "and" says nothing by itself. */
const SHORTEST_LEAD = 4;

const CUES = ['tagged below', 'see the tag', 'tap the tag'];
const CALL: Headline = { lead: 'tap the', punch: 'product tag' };

/** A headline, which shows whole from the start of its line. Its punch then hits as it is said. */
export interface Title extends Headline {
	startSec: number;
	hitSec: number;
}

/** The words by the arrow, while a trigger is said. */
export interface Cue {
	text: string;
	startSec: number;
}

/** The position of the word at which a punch begins, or -1. */
function punchPosition(punch: string, words: readonly string[]): number {
	return words.findIndex(
		(word, start) => lettersOf(word) && lettersOf(words.slice(start).join('')).startsWith(lettersOf(punch)),
	);
}

/** All of a text as a headline, loud from its punch on, or else in its last words. */
export function spelledOut({ text, headline }: Pick<TimedLine, 'text' | 'headline'>): Headline {
	const words = text.split(' ');
	const start = headline ? punchPosition(headline.punch, words) : -1;
	const split = start >= 0 && words.length - start <= LONGEST_PUNCH ? start : Math.max(0, words.length - 2);
	return { lead: words.slice(0, split).join(' '), punch: words.slice(split).join(' ') };
}

/** The first and last shots spell out their line in place of captions, which leaves more room for the product. */
export function isBookend({ moment, lines }: Shot, input: SceneInput): boolean {
	const plain = lines.every(line => !itemAt(input.lines, line).roles.includes('trigger'));
	return plain && (moment === 'hook' || moment === 'loop');
}

export function cueOf(shot: Shot, { lines }: SceneInput): Cue | null {
	const triggers = lines.filter(line => line.roles.includes('trigger'));
	const line = shot.lines.map(position => itemAt(lines, position)).find(said => triggers.includes(said));
	return line
		? { text: itemAt(CUES, triggers.indexOf(line) % CUES.length), startSec: line.startSec - LEAD_SECONDS }
		: null;
}

function identityHeadline({ script }: SceneInput): Headline {
	return spelledOut({ text: script.buyer.identity, headline: null });
}

function headlineOf(shot: Shot, input: SceneInput, position: number): Headline | null {
	const { text, roles, headline } = itemAt(input.lines, position);
	if (roles.includes('trigger')) {
		return headline ?? (roles.includes('cta') && /product tag/i.test(text) ? CALL : null);
	}
	const words = text.split(' ');
	if (shot.half === 'first' && (!headline || punchPosition(headline.punch, words) >= words.length / 2)) {
		// The punch belongs to the next shot, so this one takes the line's opening words, or who the buyer becomes.
		const clause = words.slice(0, words.findIndex(word => /[,.?!:]$/.test(word)) + 1);
		if (shot.moment === 'world') {
			return identityHeadline(input);
		}
		if (clause.length > 0 && clause.length <= LONGEST_CLAUSE) {
			return spelledOut({ text: clause.join(' ').replace(/[,.:]$/, ''), headline: null });
		}
	}
	return headline && headline.lead.length < SHORTEST_LEAD ? { ...headline, lead: '' } : headline;
}

function timed(headline: Headline, line: TimedLine, shot: Shot): Title {
	const word =
		line.words[
			punchPosition(
				headline.punch,
				line.words.map(({ text }) => text),
			)
		];
	const startSec = line.startSec - LEAD_SECONDS;
	const due = (word?.startSec ?? line.startSec) - LEAD_SECONDS;
	const hitSec = shot.half === 'first' ? due : Math.min(due, shot.endSec - HIT_SECONDS);
	return { ...headline, startSec, hitSec };
}

/** What a shot says when its lines have no headline: the product's name over the product, or else the identity. */
function standInHeadline(shot: Shot, input: SceneInput): Headline | null {
	const { displayName } = input.script;
	const namesProduct =
		shot.product === 'hero' ||
		cueOf(shot, input) ||
		(!input.product.photo && ['reveal', 'closeUp'].includes(shot.moment));
	if (namesProduct && displayName) {
		return { lead: '', punch: displayName };
	}
	return shot.product || shot.beat === 'Identify' ? null : identityHeadline(input);
}

/** The headlines that a shot shows, each until the next. */
export function titlesOf(shot: Shot, input: SceneInput): Title[] {
	const bookend = isBookend(shot, input);
	const titles = shot.lines.flatMap(position => {
		const line = itemAt(input.lines, position);
		const headline = bookend ? spelledOut(line) : headlineOf(shot, input, position);
		if (!headline) {
			return [];
		}
		const title = timed(headline, line, shot);
		// The hook's question is whole in the first frame, and a cut that came early brings its headline with it.
		const opens = position === 0 ? -1 : position === shot.lines[0] ? shot.startSec : Infinity;
		return { ...title, startSec: Math.min(title.startSec, opens) };
	});
	const standIn = titles.length === 0 && standInHeadline(shot, input);
	return standIn ? [{ ...standIn, startSec: shot.startSec, hitSec: shot.startSec }] : titles;
}
