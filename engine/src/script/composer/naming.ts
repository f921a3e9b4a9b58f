import { itemAt } from '../../lists';
import { namesOf } from './library';
import type { Form } from './library/types';
import { nounSlots, type Slots, withoutMarks } from './wording';

const MAX_NAME_WORDS = 5;
const EASY_NAME_WORDS = 3;
const MAX_NOUN_WORDS = 2;
/** Words that a listing needs and a speaker leaves out. */
const LISTING_WORDS =
	/(?<![\w-])(?:smooth|premium|original|classic|deluxe|luxury|professional|advanced|upgraded|ultra|new|unisex|portable|rechargeable|adjustable|reusable|insulated|wireless|bluetooth|electric|lightweight|heavy duty|stainless steel|(?:dark|medium|light) roast)(?![\w-])/gi;
/** Nouns that would add nothing to a name. */
const VAGUE_NOUN = /^(?:one|piece|gift|upgrade|tool|outfit|drinks|colors|treat)$|gear$|care$/;
/** Where a shop listing's title stops naming the product and starts describing it. */
const TITLE_BREAK = /\s[-–—|/]\s|[,;:(|!?]|\s(?:with|for|featuring|that|which)\s/i;
const SIZE =
	/(?<![\w.])(?:(?:pack|set|box) of \d+|\d[\d.]*[\s-]?(?:fl\.? ?oz|oz|ml|l|mg|g|kg|lbs?|cm|mm|in|inch|ft|qt|mah|w|pcs?|pieces?|pack|pk|count|ct))(?![\w-])\.?/gi;

export function isSayable(text: string): boolean {
	return /\p{L}/u.test(text) && /^[\p{Script=Latin}\p{M}\d\p{Sc} '’&%+.,:/°-]+$/u.test(text);
}

export function withoutPictures(text: string): string {
	return withoutMarks(text.replace(/[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{RI}"“”™®©#]|\uFE0F|\u200D/gu, ' '));
}

/** The part of a title that names the product: "Trail Mug" of "Trail Mug 12 oz - Keeps Drinks Hot". */
export function titleHead(title: string): string {
	const parts = title.split(TITLE_BREAK).map(part => withoutPictures(part.replace(SIZE, ' ').replaceAll(')', '')));
	return (parts.find(part => /\p{L}/u.test(part)) ?? '').replace(/[\s.-]+$/, '');
}

/** A title as people say it: "Tropicana Orange Juice" of "Tropicana Smooth Orange Juice". */
function asSpoken(head: string, form: Form): string[] {
	const [, brand, thing = ''] = /^(.+) the (.+)$/i.exec(head) ?? [];
	const words = (namesOf(form).includes(thing.toLowerCase()) ? `${brand} ${thing}` : head).split(' ');
	// The first word may be the brand, and the last two are what the thing is.
	const inner = words.slice(1, -MAX_NOUN_WORDS).join(' ').replace(LISTING_WORDS, '');
	return words.length > EASY_NAME_WORDS
		? [itemAt(words, 0), ...inner.split(' ').filter(Boolean), ...words.slice(-MAX_NOUN_WORDS)]
		: words;
}

/** "This" or "these", by the last word. A voice that says "the" before a title is reading a listing. */
function pointedAt(name: string): string {
	return nounSlots(name).this ?? name;
}

/**
 * Ways to say the name in a sentence, the fullest first: "this Ember Soy Candle", "this Ember candle", "this candle".
 * Only the last is left of a name that is very long or not in the Latin alphabet.
 */
export function spokenNames(displayName: string, form: Form, slots: Slots): string[] {
	const { noun = '', this: pointed = '' } = slots;
	const words = asSpoken(titleHead(displayName), form);
	const head = words.join(' ');
	const lower = head.toLowerCase();
	if (!isSayable(head) || lower === noun.toLowerCase()) {
		return [pointed];
	}
	const things = [...namesOf(form), 'set', 'kit'].map(name => name.toLowerCase().split(' ').at(-1));
	const hasDeterminer =
		/\b(?:the|an?|my|our|your)\b/.test(lower) || (/^\S+['’]s /.test(lower) && !/^(?:wo)?men/.test(lower));
	const takesPointer = things.includes(lower.split(' ').at(-1)) && !hasDeterminer;
	const saysWhatItIs = lower.split(' ').some(word => things.includes(word));
	// "These Salmon Bites treats" says the same thing twice.
	const stacksPlurals = !slots.s && !nounSlots(lower).s;
	const isComplete = saysWhatItIs || hasDeterminer || stacksPlurals || VAGUE_NOUN.test(noun);
	const described = isComplete ? [] : [pointedAt(`${head} ${noun}`)];
	const full = words.length > MAX_NAME_WORDS ? [] : [...described, takesPointer ? pointedAt(head) : head];
	const canShorten =
		takesPointer && lower.endsWith(` ${noun.toLowerCase()}`) && words.length > noun.split(' ').length + 1;
	return [...full, ...(canShorten ? [pointedAt(`${itemAt(words, 0)} ${noun}`)] : []), pointed];
}

/** A name short enough to repeat: "phone mount" of "car phone mount". Some, like "eau de parfum", have none. */
function shortName(name: string): string[] {
	const words = name.split(' ');
	return words.some(word => /^(?:de|by|with|in|for|and)$/.test(word)) ? [] : [words.slice(-MAX_NOUN_WORDS).join(' ')];
}

/** The creator's own word for the product if it is one of the form's, and the form's safe noun otherwise. */
export function spokenNoun(form: Form, texts: string[]): string {
	const names = namesOf(form).flatMap(shortName);
	for (const text of texts) {
		const padded = ` ${text.toLowerCase().replace(/[^\p{L}-]+/gu, ' ')} `;
		const end = (name: string) => padded.lastIndexOf(` ${name.toLowerCase()} `) + name.length;
		const [last] = names
			.filter(name => padded.includes(` ${name.toLowerCase()} `))
			.sort((a, b) => end(b) - end(a) || a.length - b.length);
		if (last) {
			return last;
		}
	}
	return form.noun;
}
