import { tidyText } from '@adstudio/contract';
import { itemAt } from '../lists';
import { locateInAdCopy, MARKUP } from './compliance/adCopy';
import { checkCopy } from './compliance/checkCopy';
import type { Span } from './compliance/fold';
import type { Finding } from './compliance/types';

type Field = 'name' | 'reference';

export interface Screened {
	text: string;
	/** Each phrase holds all the words that went, which may be more than the banned ones. */
	omissions: Finding[];
	markup: string[];
}

const CLAUSE_BREAK =
	/(?<!\b(?:dr|mr|mrs|st|oz|fl|wt|no))[.!?]+(?=\s|$)|[,:](?!\d)(?!\/)|[;|•()]|\s[-–—/]\s|[–—]|\p{Extended_Pictographic}/giu;
/** Opens a clause that only finishes the one before it. */
const CONTINUATION = /^\s*(?:and|or|nor|so|which|because|even|especially|including|like|such as|in (?:just|only))\b/i;
/** Opens a clause that only leads up to the one after it. */
const LEAD_IN =
	/^\s*(?:if|when|for (?:more|details|info)|to (?:order|buy|get|shop|learn)|want|unlike|after|with (?:daily|regular))\b/i;
const ADDITION = /\s(?:that|which|and|&|but|plus)\s/gi;
const DANGLING_WORDS = /(?:^|\s)(?:(?:the|an?|and|or|for|with|that|which|to|of|at|on|by|from|is|&|\+)(?:\s+|$)){1,4}$/i;
const LEADING_JOINERS = /^(?:\s*(?:and|or|for|with|that|which|to|of|&|\+)\s)+/i;
const UNPUNCTUATED_DESCRIPTION =
	/(?:[\p{L}\d-]{1,30} ){3}(?!(?:the|our|my|this|via|just|please|now|click|tap|check|see|use|say|to|and) )\p{L}{3,30} $/iu;
const BOAST = /^(?:the )?(?:best|\w+est) (.+?) (?:ever|in the world|on earth|on tiktok|of all time)$/i;
const MARKDOWN_LINK = /\[[^\]]{0,100}\]\(([^)]{1,200})\)/g;
const HTML_TAG = /<\/?[a-z][a-z0-9]{0,12}(?:\s[^<>]{0,200})?\/?>/gi;

function clausesOf(text: string): Span[] {
	const breaks = [...text.matchAll(CLAUSE_BREAK)];
	const starts = [0, ...breaks.map(match => match.index + match[0].length)];
	return starts.map((start, position) => ({ start, end: breaks[position]?.index ?? text.length }));
}

/** The clause round a finding, with the neighbours that would make no sense without it. */
function clauseToCut(text: string, finding: Finding & Span): Span {
	const clauses = clausesOf(text);
	const wordsOf = ({ start, end }: Span) => text.slice(start, end);
	const isJoinedToNext = ({ end }: Span) => /[,:]/.test(text.charAt(end));
	const before = clauses.filter(clause => clause.start <= finding.start);
	let { start } = itemAt(before, -1);
	let { end } = clauses.find(clause => clause.end >= finding.end) ?? { end: text.length };

	const previous = before.at(-2);
	const addition = [...text.slice(start, finding.start).matchAll(ADDITION)].at(-1);
	const kept = addition ? text.slice(start, start + addition.index).trim() : '';
	if (addition && (kept.includes(' ') || /that|which/i.test(addition[0])) && !DANGLING_WORDS.test(kept)) {
		start += addition.index;
	} else if (previous && isJoinedToNext(previous) && LEAD_IN.test(wordsOf(previous))) {
		start = previous.start;
	}
	for (const next of clauses.filter(clause => clause.start > end)) {
		const isSameList = finding.rule === 'medical' && checkCopy(`treats ${wordsOf(next)}`).length > 0;
		if (!isJoinedToNext({ start, end }) || !(isSameList || CONTINUATION.test(wordsOf(next)))) {
			break;
		}
		end = next.end;
	}
	return { start, end };
}

/** Where to cut for a finding, and what to leave in its place. */
function cutFor(text: string, finding: Finding & Span, field: Field): Span & { keep?: string } {
	const [head, tail] = [text.slice(0, finding.start), text.slice(finding.end)];
	const start = head.lastIndexOf(' ') + 1;
	const end = finding.end + tail.search(/[\s,;|()]|$/);
	const isQualifier =
		/(?:%|cent)$/i.test(finding.phrase.normalize('NFKC')) &&
		/^\s?(?!(?:of|off|sure|guarantee\w*|satisf\w+|effective|safe|results?|money|success|more|less)\b)\p{L}/iu.test(
			tail,
		) &&
		!/\b(?:to|not|almost|nearly|by|than)\s$/i.test(head);
	if (isQualifier) {
		return finding;
	}
	// Typed without punctuation, a call at the end is no part of the description before it.
	if (
		finding.rule === 'off_platform' &&
		/^(?:link|swipe)/i.test(finding.phrase) &&
		UNPUNCTUATED_DESCRIPTION.test(head)
	) {
		return { start, end: clauseToCut(text, finding).end };
	}
	const title = itemAt(clausesOf(text), 0);
	if (field === 'reference' || finding.start > title.end) {
		return clauseToCut(text, finding);
	}
	// A name is a noun phrase, which survives the loss of an adjective, but not that of a verb or a whole call.
	const isCall = finding.rule === 'off_platform' || /^\w+s\s/.test(text.slice(start));
	return { start, end: isCall && start > 0 ? Math.max(end, title.end) : end, keep: BOAST.exec(finding.phrase)?.[1] };
}

function mend(head: string, keep: string, tail: string): string {
	const endsClause = keep === '' && /^\s*(?:[.,;:!?|)–—-]|$)/.test(tail);
	return tidyText(`${endsClause ? head.replace(DANGLING_WORDS, '') : head} ${keep} ${tail}`)
		.replace(/\(\s*\)|"\s*"/g, '')
		.replace(/\s+(?=[.,;:!?)](?:\s|$))/g, '')
		.replace(/([.!?])(?:\s*[.,;:!?|•–—-](?=\s|$))+/g, '$1')
		.replace(/(?:[,;:|•]|\s[–—/-])\s*(?=[.,;:!?|•](?:\s|$)|\s[–—/-]\s|$)/g, '')
		.replace(/^[\s.,;:!?|•/–—-]+/, '')
		.replace(head.trim() === '' && !/^\s*[.,;:!?]/.test(tail) ? LEADING_JOINERS : /^$/, '')
		.trim();
}

/** Signs that mean something between figures become words, and the rest go. */
function withoutMarkup(text: string): string {
	const worded = text
		.replace(HTML_TAG, ' ')
		.replace(/(?<=\d)\s?\*\s?(?=\d)/g, ' x ')
		.replace(/<3(?![\w.])/g, ' ')
		.replace(/<\s?(?=\p{Sc}?\d)/gu, ' under ')
		.replace(/(?<![-=])>\s?(?=\p{Sc}?\d)/gu, ' over ')
		.replace(/(?<=\d)\s?~\s?(?=\d)/g, ' to ')
		.replace(/~\s?(?=\p{Sc}?\d)/gu, ' about ');
	return tidyText(worded.replace(MARKUP, ' ')).replace(/ (?=[.,;:!?](?: |$))/g, '');
}

/** The creator's text without what an ad may not say. Their own offers and ratings stay: they vouch for those. */
export function screenText(typed: string, field: Field): Screened {
	const omissions: Finding[] = [];
	const markup = new Set<string>();
	let text = tidyText(typed).replace(MARKDOWN_LINK, '$1');
	// A cut can bring two harmless words together into a banned phrase, so the text is read again after each.
	for (;;) {
		const [finding] = locateInAdCopy(text, text);
		const marks = text.match(MARKUP);
		if (finding) {
			const { start, end, keep = '' } = cutFor(text, finding, field);
			omissions.push({ rule: finding.rule, phrase: text.slice(start, end).trim() });
			const mended = mend(text.slice(0, start), keep, text.slice(end));
			text = mended.length < text.length ? mended : text.slice(0, finding.start);
		} else if (marks) {
			marks.forEach(mark => markup.add(mark));
			text = withoutMarkup(text);
		} else {
			return { text: /[\p{L}\p{N}]/u.test(text) ? text : '', omissions, markup: [...markup] };
		}
	}
}
