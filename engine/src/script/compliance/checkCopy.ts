import { itemAt } from '../../lists';
import { fold, originOf, type Span } from './fold';
import { ABSOLUTES } from './rules/absolutes';
import { OFF_PLATFORM, WEB_ADDRESSES } from './rules/leaving';
import { MEDICAL_CLAIMS } from './rules/medical';
import { OFFERS } from './rules/offers';
import { PERSONAL_ATTRIBUTES } from './rules/personal';
import { PROOF } from './rules/proof';
import { isTermGiven, numbersIn, termsOf } from './terms';
import type { Finding, Rule } from './types';

const RULES: Rule[] = [
	WEB_ADDRESSES,
	OFF_PLATFORM,
	MEDICAL_CLAIMS,
	ABSOLUTES,
	...PROOF,
	...OFFERS,
	PERSONAL_ATTRIBUTES,
];

/** V8 compiles a pattern once if its first text is this long, and otherwise twice. */
const LONG_TEXT = '.'.repeat(1000);
const compiled = new WeakSet<RegExp>();

function occursIn(text: string, pattern: RegExp): boolean {
	if (!compiled.has(pattern)) {
		LONG_TEXT.search(pattern);
		compiled.add(pattern);
	}
	return text.search(pattern) >= 0;
}

function earliestThenLongest(a: Span, b: Span): number {
	return a.start - b.start || b.end - a.end;
}

/** Only A to Z, so that every character keeps its place. */
function lowerCased(text: string): string {
	return text.replace(/[A-Z]+/g, capitals => capitals.toLowerCase());
}

function matchesOf(patterns: readonly RegExp[], text: string): Span[] {
	// `matchAll` copies its pattern, which costs more than the search that nearly always finds nothing.
	return patterns
		.filter(pattern => occursIn(text, pattern))
		.flatMap(pattern => [...text.matchAll(pattern)])
		.map(match => ({ start: match.index, end: match.index + match[0].length }))
		.sort(earliestThenLongest);
}

function breachesOf(rule: Rule, text: string): Span[] {
	const lower = lowerCased(text);
	const matches = [...matchesOf(rule.patterns, lower), ...matchesOf(rule.casedPatterns ?? [], text)].sort(
		earliestThenLongest,
	);
	const excuses = matches.length > 0 ? matchesOf(rule.innocent ?? [], lower) : [];
	let next = 0;
	let coveredUntil = 0;
	return matches.filter(match => {
		for (; next < excuses.length && itemAt(excuses, next).start <= match.start; next++) {
			coveredUntil = Math.max(coveredUntil, itemAt(excuses, next).end);
		}
		const isNew = match.end > coveredUntil;
		coveredUntil = Math.max(coveredUntil, match.end);
		return isNew;
	});
}

/** The facts must make a claim of the same kind with the same figures, and hold the claim's other words. */
function supportIn(facts: string, rule: Rule): (claim: string) => boolean {
	const text = lowerCased(fold(facts).text);
	const claims = matchesOf(rule.patterns, text).map(({ start, end }) => text.slice(start, end));
	const figures = new Set(claims.flatMap(numbersIn));
	const given = new Set(termsOf(text));
	return claim =>
		claims.length > 0 &&
		numbersIn(claim).every(figure => figures.has(figure)) &&
		termsOf(claim).every(term => isTermGiven(term, given));
}

/** The findings of `checkCopy`, each with its place in the text. */
export function locateFindings(text: string, facts = ''): (Finding & Span)[] {
	const folded = fold(text);
	return RULES.flatMap(rule => {
		const breaches = breachesOf(rule, folded.text);
		const isSupplied = rule.canBeSupplied && breaches.length > 0 ? supportIn(facts, rule) : () => false;
		return breaches
			.filter(({ start, end }) => !isSupplied(folded.text.slice(start, end)))
			.map(span => originOf(folded.origins, span))
			.map(span => ({ rule: rule.name, phrase: text.slice(span.start, span.end).trim(), ...span }));
	}).sort((a, b) => a.start - b.start);
}

/** Judges ad copy. An offer, rating or endorsement passes only when `facts`, the creator's own words, give it. */
export function checkCopy(text: string, facts?: string): Finding[] {
	const findings = locateFindings(text, facts).map(({ rule, phrase }) => ({ rule, phrase }));
	return [...new Map(findings.map(finding => [`${finding.rule} ${finding.phrase}`, finding])).values()];
}
