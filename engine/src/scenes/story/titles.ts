import { itemAt } from '../../lists';
import type { Headline, TimedLine } from '../../script/types';
import type { SceneInput } from '../types';
import { LEAD_SECONDS } from './cuts';
import type { Shot } from './storyboard';

/** A punch lands on its word, unless that would leave less than this to read it. */
const READING_SECONDS = 1.1;
const LEAD_IN_SECONDS = 0.45;
const LONGEST_PUNCH = 4;
const LONGEST_CLAUSE = 5;
/** A lead-in as short as "and" says nothing by itself. */
const SHORTEST_LEAD = 4;

const TRIGGER_HEADLINES: readonly Headline[] = [
	{ lead: 'find it', punch: 'tagged below' },
	{ lead: 'see it in', punch: 'the tag' },
	{ lead: 'tap the', punch: 'product tag' },
];

/** A headline, and the times at which its two parts appear. */
export interface Title extends Headline {
	leadSec: number;
	punchSec: number;
}

function spoken(text: string): string {
	return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** The position of the word at which a punch begins, or -1. */
function punchPosition(punch: string, words: readonly string[]): number {
	return words.findIndex(
		(word, start) => spoken(word) && spoken(words.slice(start).join('')).startsWith(spoken(punch)),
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

/** A trigger's headline always says where the product is. */
function triggerHeadline({ lines }: SceneInput, position: number): Headline {
	const { headline } = itemAt(lines, position);
	const earlier = lines.slice(0, position).filter(other => other.roles.includes('trigger')).length;
	return earlier === 0 && headline
		? { lead: 'tagged below', punch: headline.punch }
		: itemAt(TRIGGER_HEADLINES, Math.min(earlier, TRIGGER_HEADLINES.length - 1));
}

function identityHeadline({ script }: SceneInput): Headline {
	return spelledOut({ text: script.buyer.identity, headline: null });
}

function headlineOf(shot: Shot, input: SceneInput, position: number): Headline | null {
	const { text, roles, headline } = itemAt(input.lines, position);
	if (roles.includes('trigger')) {
		return triggerHeadline(input, position);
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
	const opens = Math.max(shot.startSec, line.startSec - LEAD_SECONDS);
	const word =
		line.words[
			punchPosition(
				headline.punch,
				line.words.map(({ text }) => text),
			)
		];
	const due = line.roles.includes('trigger') || !word ? opens : word.startSec - LEAD_SECONDS;
	if (shot.half === 'second' && due <= opens + LEAD_IN_SECONDS) {
		return { ...headline, leadSec: opens - 1, punchSec: due < opens ? opens - 1 : due };
	}
	const punchSec = Math.max(opens, Math.min(due, Math.min(line.endSec, shot.endSec) - READING_SECONDS));
	return { ...headline, leadSec: Math.max(opens, punchSec - LEAD_IN_SECONDS), punchSec };
}

/** What a shot says when its lines have no headline: the product's name over the product, or else the identity. */
function standInHeadline(shot: Shot, input: SceneInput): Headline | null {
	const { displayName } = input.script;
	const namesProduct = shot.product === 'hero' || (!input.product.photo && ['reveal', 'closeUp'].includes(shot.moment));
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
		// The hook's question is whole in the first frame, and a line without captions shows from its start.
		if (position === 0) {
			return { ...headline, leadSec: -1, punchSec: -1 };
		}
		return { ...timed(headline, line, shot), ...(bookend && { leadSec: line.startSec - LEAD_SECONDS }) };
	});
	const standIn = titles.length === 0 && standInHeadline(shot, input);
	return standIn ? [{ ...standIn, leadSec: shot.startSec, punchSec: shot.startSec }] : titles;
}
