import type { Headline } from '../types';
import type { Wording } from './library/types';

const MAX_PUNCH_WORDS = 3;
const MAX_LEAD_CHARACTERS = 36;
const WEAK_OPENING = /^(?:(?:an?|the|to|of|in|on|at|for|with|from|and|or|than|like|your|who|it) )+/;
/** A lead may begin after the first of these words, or on the second. */
const JOINT =
	/(?<=\b(?:and|but|so|because|while|until) )|(?<= )(?=(?:you|they|it's|who|what|like|with|at|for|from|by|in|on|an?|the|your)\b)/i;
const LEADING_LINK = /^(?:and|but|then|because|while|with|or)(?: |$)/i;

/** The words that fill a wording's braces. A slot written with a capital, as `{This}`, is filled with one. */
export type Slots = Record<string, string>;

interface Phrasing {
	text: string;
	shorter: string[];
	headline: Headline | null;
}

export function capitalise(text: string): string {
	return text.replace(/^\*?\p{Ll}(?!\p{Lu})/u, start => start.toUpperCase());
}

/** The slots that agree with a noun in number: `{This} live{s} by the door.` */
export function nounSlots(noun: string): Slots {
	const isPlural = /(?<![su])s$/.test(noun);
	const [pointer, it, they, is, s] = isPlural ? ['these', 'them', 'they', 'are', ''] : ['this', 'it', 'it', 'is', 's'];
	return { noun, this: `${pointer} ${noun}`, the: `the ${noun}`, your: `your ${noun}`, it, they, is, s };
}

export function fill(wording: Wording, slots: Slots): string {
	return wording.replace(/\{(\w+)\}/g, (_, slot: string) => {
		const value = slots[slot.replace(/^./, letter => letter.toLowerCase())];
		if (value === undefined) {
			throw new Error(`No word for {${slot}} in "${wording}"`);
		}
		return /^[A-Z]/.test(slot) ? capitalise(value) : value;
	});
}

/** The words of a clause that lead to its punch: all of them if they are few, or else its last whole phrases. */
function leadOf(clause: string): string {
	const phrases = clause.split(JOINT);
	const endings = phrases.map((_, start) => phrases.slice(start).join('').trim().replace(LEADING_LINK, ''));
	return endings.find(ending => ending.length <= MAX_LEAD_CHARACTERS) ?? '';
}

/** The starred words are the punch. A long name or noun can make too many, and then the first of them join the lead. */
function headlineOf(marked: string): Headline | null {
	const [before = '', starred] = marked.split('*');
	if (!starred) {
		return null;
	}
	const words = starred.split(' ');
	const ending = words.slice(-MAX_PUNCH_WORDS).join(' ');
	const punch = words.length > MAX_PUNCH_WORDS ? ending.replace(WEAK_OPENING, '') : ending;
	const overflow = starred.slice(0, -punch.length);
	return { lead: leadOf(`${before.split(/[,.?!:] /).at(-1)}${overflow}`) || overflow.trim(), punch };
}

/** The ways to say a wording: in full, and then without its optional words if it has any. */
export function phrase(wording: Wording, slots: Slots): Phrasing[] {
	const versions = new Set([wording.replace(/[[\]]/g, ''), wording.replace(/\[.*?\]/g, '')]);
	const marked = [...versions].map(version => {
		const tidy = version.trim().replace(/ +/g, ' ');
		return fill(tidy.replace(/(?<=^|[.?!] )\S+/g, capitalise), slots);
	});
	const texts = marked.map(version => version.replaceAll('*', ''));
	return marked.map((version, position) => ({
		text: version.replaceAll('*', ''),
		shorter: texts.slice(position + 1),
		headline: headlineOf(version),
	}));
}

/** Words of the creator's as a wording: none of their characters may be read as markup. */
export function withoutMarks(text: string): string {
	return text
		.replace(/[*[\]{}]/g, ' ')
		.replace(/\s+/g, ' ')
		.trim();
}
