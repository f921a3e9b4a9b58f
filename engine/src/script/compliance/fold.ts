import { remove as removeLookAlikes } from 'confusables';
import { itemAt } from '../../lists';

export interface Span {
	start: number;
	end: number;
}

/** Text with its disguises removed, and where in the original each of its characters came from. */
interface Folded {
	text: string;
	origins: Span[];
}

/** Words that are put back together when they are split, stretched, starred out or spelled with digits. */
const WATCHED_WORDS = `
	guaranteeing guaranteed guarantees guarantee dermatologists dermatologist recommended clinically prevents
	treatment treats cures cured curing cure healing healed heals heal relieves miracle permanently instantly
	eczema psoriasis arthritis diabetes insomnia anxiety cancer acne percent hundred proven
	link bio swipe website whatsapp instagram telegram amazon
`
	.trim()
	.split(/\s+/);
const STAND_INS: Record<string, string> = {
	a: '4@*',
	b: '8',
	c: '(',
	e: '3€*',
	g: '9',
	i: '1!|l*',
	l: '1|',
	o: '0*',
	s: '5$',
	t: '7+',
	u: 'v*',
};

function disguisesOf(word: string): string {
	const letters = [...word].map(letter => `[${letter}${STAND_INS[letter] ?? ''}]`);
	// A doubled letter makes other words ("heall", "currying"), so only three or more count as stretching.
	return letters.map(letter => `${letter}(?:${letter}{2,6})?`).join(String.raw`[ .\-_*/~]{0,3}`);
}

/** The look-behind leaves "m a n i c u r e" to be joined whole. */
const DISGUISED_WORD = new RegExp(
	String.raw`(?<![a-z0-9'])(?<!(?:^|[^a-z'])(?:[a-z][ .\-][a-z]|[b-hj-z])[ .\-](?=cure|c[ .\-]u|t[ .\-]r))` +
		`(?:${WATCHED_WORDS.map(word => `(${disguisesOf(word)})`).join('|')})(?![a-z0-9])`,
	'gi',
);
const SPACED_LETTERS = /(?<![a-z0-9'])[a-z]([ .\-_*/])(?:[a-z]\1){1,40}[a-z](?![a-z0-9'])/gi;
const SPELLINGS: [RegExp, string][] = [
	[/(?<=link[ .\-_]{1,3})[i1!][ .\-_]?n(?=[ .\-_]{1,3}(?:bio|my|our))/gi, 'in'],
	[/\bg(?:ua|au|a|u)r{1,2}[ae]n?t(?:ee?|ie)(?=[ds]\b)|\bg(?:au|a|u)r{1,2}[ae]ntee\b|\bguar{1,2}entee\b/gi, 'guarantee'],
	[/(?<![\d.,])1[ \-_]?[0o][ \-_]?[0o](?= ?(?:%|per ?cent))/gi, '100'],
];

const PICTURE_WORDS: Record<string, string> = {
	'💯': ' 100% ',
	'🔗': ' link ',
	'⬆': ' up ',
	'↑': ' up ',
	'⭐': ' star ',
	'★': ' star ',
};

function plainCharacter(character: string): string {
	if (/[ -~]/.test(character)) {
		return character;
	}
	return (PICTURE_WORDS[character] ?? character)
		.replace(/[\p{Default_Ignorable_Code_Point}\p{Cf}™®©]/gu, '')
		.replace(/[‘’ʼ´′]/, "'")
		.normalize('NFKD')
		.replace(/\p{M}/gu, '')
		.replace(/[“”„«»]/, '"')
		.replace(/[\p{Pd}−·•∙‧]/u, '-')
		.replace('。', '.')
		.replace('٪', '%')
		.replace(/[^ -~]/gu, other => (/[\p{L}\u{1F150}-\u{1F1FF}]/u.test(other) ? removeLookAlikes(other) : other))
		.replace(/[\s\p{Cc}\p{So}\p{Sk}]/gu, ' ');
}

function rewrite({ text, origins }: Folded, pattern: RegExp, replace: (match: RegExpExecArray) => string): Folded {
	const pieces: Folded[] = [];
	let cursor = 0;
	for (const match of text.matchAll(pattern)) {
		const replacement = replace(match);
		if (replacement.toLowerCase() !== match[0].toLowerCase()) {
			const end = match.index + match[0].length;
			const origin = originOf(origins, { start: match.index, end });
			pieces.push(
				{ text: text.slice(cursor, match.index), origins: origins.slice(cursor, match.index) },
				{ text: replacement, origins: Array.from(replacement, () => origin) },
			);
			cursor = end;
		}
	}
	if (pieces.length === 0) {
		return { text, origins };
	}
	pieces.push({ text: text.slice(cursor), origins: origins.slice(cursor) });
	return { text: pieces.map(piece => piece.text).join(''), origins: pieces.flatMap(piece => piece.origins) };
}

export function originOf(origins: readonly Span[], span: Span): Span {
	return { start: itemAt(origins, span.start).start, end: itemAt(origins, span.end - 1).end };
}

/** Reads text as a viewer would, whatever its width, accents, look-alike letters, spacing or invisible characters. */
export function fold(original: string): Folded {
	const units: string[] = [];
	const origins: Span[] = [];
	let start = 0;
	for (const character of original) {
		for (const unit of plainCharacter(character).split('')) {
			if (unit !== ' ' || units.at(-1) !== ' ') {
				units.push(unit);
				origins.push({ start, end: start + character.length });
			}
		}
		start += character.length;
	}
	const unmasked = rewrite({ text: units.join(''), origins }, DISGUISED_WORD, match =>
		/[a-z]/i.test(match[0]) ? itemAt(WATCHED_WORDS, match.slice(1).findIndex(Boolean)) : match[0],
	);
	const joined = rewrite(unmasked, SPACED_LETTERS, match => match[0].replace(/[^a-z]/gi, ''));
	return SPELLINGS.reduce((folded, [pattern, word]) => rewrite(folded, pattern, () => word), joined);
}
