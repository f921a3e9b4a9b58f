import type { Headline } from '../types';
import type { Wording } from './library/types';

const MAX_PUNCH_WORDS = 3;
const MAX_LEAD_CHARACTERS = 30;
const WEAK_OPENING = /^(?:(?:an?|the|to|of|in|on|at|for|with|from|and|or|than|like|your|who|it) )+/;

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

/** The starred words end on the punch. The lead is the rest of their clause if that is short, and never part of it. */
function headlineOf(marked: string): Headline | null {
	const [before = '', starred] = marked.split('*');
	if (!starred) {
		return null;
	}
	const words = starred.split(' ');
	const ending = words.slice(-MAX_PUNCH_WORDS).join(' ');
	const punch = words.length > MAX_PUNCH_WORDS ? ending.replace(WEAK_OPENING, '') : ending;
	const overflow = starred.slice(0, -punch.length);
	const lead = `${before.split(/[,.?!:] /).at(-1)}${overflow}`.trim();
	return { lead: lead.length > MAX_LEAD_CHARACTERS ? overflow.trim() : lead, punch };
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
