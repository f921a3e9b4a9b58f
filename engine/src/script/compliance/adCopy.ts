import { locateFindings } from './checkCopy';
import type { Span } from './fold';
import type { Finding, RuleName } from './types';

/** A plain search for these would flag an ad even where the use is innocent ("the gel cures in a minute"). */
const NEVER_IN_AN_AD: [RuleName, RegExp][] = [
	['url', /https?:|www(?=\.)|\w\.(?:com|net|shop)\b/gi],
	['off_platform', /link in bio|swipe[ -]up/gi],
	['medical', /\bcures\b/gi],
	['absolute', /guarantee|100\s?%/gi],
];

/** Characters that belong to markup, and the words that a missing value leaves behind. */
export const MARKUP = /[{}*_<>[\]`\\^~]|undefined|\bnull\b/g;

/** What may not stand in one of our own ads: all that the filter finds, and the core bans without exception. */
export function locateInAdCopy(text: string, facts: string): (Finding & Span)[] {
	const findings = locateFindings(text, facts);
	if (findings.length > 0) {
		return findings;
	}
	return NEVER_IN_AN_AD.flatMap(([rule, pattern]) =>
		[...text.matchAll(pattern)].map(({ 0: phrase, index }) => ({
			rule,
			phrase,
			start: index,
			end: index + phrase.length,
		})),
	);
}
