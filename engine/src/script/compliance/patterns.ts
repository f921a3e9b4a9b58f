/**
 * The notation that rules are written in. It is a regular expression in which a space stands for any short run of
 * joiners, or none ("swipe up", "swipe-up", "#swipeup"), and `~3` for up to three more words of the same sentence.
 * Every repeat is bounded, so matching takes time in proportion to the text.
 */
// Up to three would do, but V8 unrolls so short a repeat, which makes the rules slow to compile.
const JOINER = String.raw`[\x20\-_*/"|+#~^=]{0,4}`;
/** An open slot starts a word of its own, or "the best" and any word would match "the bestiary". */
const BEFORE_ANY_WORD = /(?<=[a-z)]) (?=\[a-z\]\{|\(\?!)/g;

function wordsBetween(count: string): string {
	return String.raw`(?:'[a-z]{1,2})?\b(?:[\x20,"\-]{1,3}[\w'%$&]{1,20}(?:[.,]\d{1,3}%?)?){0,${count}}?(?![a-z0-9]),?`;
}

function expand(source: string): string {
	return source
		.replace(/ ~(\d)/g, (_, count: string) => wordsBetween(count))
		.replace(BEFORE_ANY_WORD, '(?!(?<=[a-z])[a-z]) ')
		.replaceAll(' ', () => JOINER)
		.replaceAll('<START>', String.raw`(?<=^|[.!?,:;"]\x20?)`)
		.replaceAll('<END>', String.raw`(?=\x20?(?:[.!?,:;")]|$))`);
}

function wholeWords(source: string): string {
	return `(?<![a-z0-9])(?:${expand(source)})(?![a-z0-9])`;
}

/** Matches whole words only, in any case. */
export function phrase(source: string): RegExp {
	return new RegExp(wholeWords(source), 'gi');
}

/** A tag for writing one pattern a line, for lower-case text: patterns that ignore case compile far more slowly. */
export function phrases(strings: TemplateStringsArray, ...parts: string[]): RegExp[] {
	return String.raw(strings, ...parts)
		.trim()
		.split(/\s*\n\s*/)
		.map(line => new RegExp(wholeWords(line), 'g'));
}

/** A tag for a group of alternatives, separated by bars or line breaks. */
export function oneOf(strings: TemplateStringsArray, ...parts: string[]): string {
	const alternatives = String.raw(strings, ...parts).trim();
	return `(?:${alternatives.replace(/\s*\n\s*/g, '|')})`;
}

/** Two ideas close together in one sentence, in either order, which catches a claim however it is phrased. */
export function together(one: string, other: string): string {
	return `(?:${one}) ~8 (?:${other})|(?:${other}) ~8 (?:${one})`;
}

const NUMBER_WORD = oneOf`
	one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen
	(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|billion|dozen
`;
export const SPELLED_NUMBER = `(?:${NUMBER_WORD}(?: (?:and |point )?${NUMBER_WORD}){0,3})`;
export const DIGITS = String.raw`(?:\d{1,9}(?:[.,]\d{1,3}){0,3})`;
export const NUMBER = String.raw`(?:(?:${DIGITS}(?:k|m| million| thousand)?|${SPELLED_NUMBER})\+?)`;
export const PERCENT = oneOf`%|per cent|pct`;
export const MONEY = oneOf`[$£€¥] ${DIGITS}|${NUMBER} (?:dollars?|bucks|euros?|quid|usd|[$£€])`;
export const TIME_UNIT = oneOf`seconds?|minutes?|mins?|hours?|hrs?|days?|nights?|weeks?|months?|years?`;
