import { countWords, wordsIn } from '../words';
import type { Wording } from './library/types';
import { capitalise, type Slots } from './wording';

/** Short facts are said as a list, in lines of up to this many words. */
const LIST_WORDS = 8;
const JOINED_WORDS = 12;
const LIST_FRAME = "we're talking ";
const MAX_ADJECTIVE_WORDS = 4;
const LIST = new Intl.ListFormat('en');
const OLD_PRICE = /^(?:was|usually|normally|regularly|down from|instead of) /i;
/** Opens a clause whose subject, the product, was left out. */
const VERB =
	/^(?:keeps|holds|lasts|fits|comes|folds|charges|works|dries|burns|makes|has|includes|features|weighs|glows|plays|blends|heats|runs|stays|absorbs|feels|smells|tastes|contains|adjusts|connects|packs|doubles|lights|leaves|gives|helps|adds|uses|goes|clips|attaches|blocks|cleans|removes|hydrates|softens|brews|opens|sticks|pairs|ships|is|[a-z]+[^s]s(?= (?:up|down|flat|like|an?|the|your)\b))\b/i;
const PARTICIPLE =
	/^(?:made|built|designed|crafted|hand[ -]?\w+ed|handmade|available|\w{3,}ed) (?:of|from|with|in|by|to|for)\b/i;
const ADJECTIVE =
	/(?:less|proof|resistant|[ai]ble|free|safe|friendly|weight|[^e]ed|genic|ganic|vegan|soft|warm|crunchy|spicy|creamy|chewy|cozy|stretchy)$/i;
/** What a thing is made of is said like an adjective: "It's organic cotton." */
const MATERIAL = /^(?:[a-z-]+ )?(?:cotton|linen|wool|silk|leather|suede|steel|glass|ceramic|bamboo|silicone|wax)$/i;
/** "You get" needs something counted to follow it. */
const COUNTED = /^(?:\d|an? )/i;
const NEEDS_ARTICLE =
	/^(?!an? |the |no )(?:\d+-[a-z]+ .*[^s]|\D+ (?:gift|button|fit|finish|design|lid|handle|strap|base|case|pouch|wick|frame|blade|cover|lining))$/i;

function itIs(slots: Slots): string {
	return slots.s ? "it's" : "they're";
}

/** Stars the words that a headline should shout: a figure with its unit, or else the clause's end. */
function starred(text: string): Wording {
	const words = wordsIn(text);
	const figure = words.findIndex(word => /\d/.test(word));
	const clauseEnd = words.findIndex((word, position) => position >= figure && /,$/.test(word));
	const end = Math.min(clauseEnd < 0 ? words.length : clauseEnd + 1, figure < 0 ? Infinity : figure + 2);
	const start = figure < 0 ? Math.max(0, end - 2) : figure;
	const punch = words.slice(start, end).join(' ');
	const isDenied = /\b(?:no|not|without|non|zero|free of)\b/i.test(words.slice(0, start).join(' '));
	const strong = punch.replace(
		/^(?:and|or|of|in|is|are|with|for|the|an?|to|it|it's) | (?:and|or|of|in|with|for|the|an?|to|on|until)$|,$/gi,
		'',
	);
	return isDenied
		? text
		: [...words.slice(0, start), punch.replace(strong, () => `*${strong}*`), ...words.slice(end)].join(' ');
}

function asLine(text: string, frame = ''): Wording {
	return `${capitalise(`${frame}${starred(text)}`)}.`;
}

function pluralVerb(clause: string): string {
	const irregular: Record<string, string> = { has: 'have', is: 'are', goes: 'go', dries: 'dry', attaches: 'attach' };
	return clause.replace(/(?<=^| and )\w+/g, word =>
		VERB.test(`${word} a`) ? (irregular[word] ?? word.slice(0, -1)) : word,
	);
}

/** A clause with a verb gets its subject back. Any other stays as it is, to be said as an item of a list. */
function asSentence(clause: string, slots: Slots): string | null {
	if (VERB.test(clause)) {
		return slots.s ? `it ${clause}` : `they ${pluralVerb(clause)}`;
	}
	if (PARTICIPLE.test(clause) || /^for /i.test(clause)) {
		return `${itIs(slots)} ${clause}`;
	}
	return /^(?:it|they|this|these|each|you)\b/i.test(clause) || /\b(?:is|are)\b/.test(clause) ? clause : null;
}

/** A figure or a verb makes a fact that says what the product does, which sells more than what it is made of. */
function isBenefit(clause: string): boolean {
	return VERB.test(clause) || /\d/.test(clause);
}

function withArticle(phrase: string): string {
	return NEEDS_ARTICLE.test(phrase) ? `${/^(?:[aeio]|8|1[18]\b)/i.test(phrase) ? 'an' : 'a'} ${phrase}` : phrase;
}

/** A fact with no verb of its own joins a list: of adjectives, or in a frame that suits any other phrase. */
export function factLines(clauses: string[], slots: Slots): Wording[] {
	const lines: { frame: string; items: string[] }[] = [];
	for (const clause of [...clauses.filter(isBenefit), ...clauses.filter(other => !isBenefit(other))]) {
		const sentence = asSentence(clause, slots);
		const isAdjective =
			(ADJECTIVE.test(clause) || MATERIAL.test(clause)) &&
			countWords(clause) <= MAX_ADJECTIVE_WORDS &&
			!/^no /i.test(clause);
		const frame = sentence ? '' : isAdjective ? `${itIs(slots)} ` : LIST_FRAME;
		const item = sentence ?? withArticle(clause);
		const list = lines.find(line => {
			const together = [...line.items, item].join(' ');
			return frame && line.frame === frame && countWords(together) <= LIST_WORDS && !/, | and /.test(together);
		});
		if (list) {
			list.items.push(item);
		} else {
			lines.push({ frame, items: [item] });
		}
	}
	const qualities = lines.find(line => line.frame === `${itIs(slots)} `);
	const things = lines.find(line => line.frame === LIST_FRAME);
	if (qualities && things && countWords([...qualities.items, ...things.items].join(' ')) <= LIST_WORDS) {
		const items = [`${LIST.format(qualities.items)}, with ${LIST.format(things.items)}`];
		const positions = [lines.indexOf(qualities), lines.indexOf(things)];
		lines.splice(Math.max(...positions), 1);
		lines.splice(Math.min(...positions), 1, { frame: qualities.frame, items });
	}
	return lines.map(({ frame, items }, position) => {
		const isRepeat = frame !== '' && lines.findIndex(line => line.frame === frame) < position;
		const list = LIST.format(items);
		const opening = frame === LIST_FRAME && COUNTED.test(list) ? 'you get ' : frame;
		return asLine(list, isRepeat ? 'plus ' : opening);
	});
}

/** Two lines of facts as one sentence, so that they are not heard as a list. Null if it would not read well. */
export function asOneSentence(first: Wording, second: Wording): Wording | null {
	const [, subject, rest = ''] = /^(It's|They're) (.*)/.exec(second) ?? [];
	const opening = first.slice(0, -1);
	const isOrigin = subject && first.startsWith(subject) && PARTICIPLE.test(rest.replaceAll('*', ''));
	const canTakeAnd = /^(?:It|They)\b/.test(second) && !/,| and /.test(first + second);
	if (!isOrigin && !canTakeAnd) {
		return null;
	}
	const ending = isOrigin ? rest : `and ${second.replace(/^./, letter => letter.toLowerCase())}`;
	const sentence = `${opening}, ${ending}`;
	return countWords(sentence) <= JOINED_WORDS ? sentence : null;
}

function offerClause(offer: string, slots: Slots): string {
	if (/^(?:(?:now|only|just|from) )?(?:\p{Sc}\s?\d|\d+\s?(?:%|percent) off|on sale|half price)/iu.test(offer)) {
		return `${itIs(slots)} ${offer}`;
	}
	return /^free \w/i.test(offer) ? `you get ${offer}` : (asSentence(offer, slots) ?? offer);
}

/** The first two offers together, and then each alone. An old price is never said without the new one. */
export function offerLines(offers: string[], slots: Slots): Wording[] {
	const oldPrice = offers.find(offer => OLD_PRICE.test(offer));
	const [first, second] = offers.filter(offer => !OLD_PRICE.test(offer));
	if (!first) {
		return [];
	}
	const lead = offerClause(first, slots);
	const alone = [lead, ...(second ? [offerClause(second, slots)] : [])];
	const more = oldPrice ?? (second && /^(?:free|code) /i.test(second) ? `with ${second}` : second);
	const together = /^was /i.test(more ?? '')
		? `${slots.s ? 'it' : 'they'} ${slots.s ? more : more?.replace('was', 'were')}, and now ${offerClause(first.replace(/^now /i, ''), slots)}`
		: `${lead}, ${more}`;
	return [...(more ? [together] : []), ...alone].map(line => asLine(line));
}

export function audienceLine(people: string, slots: Slots): Wording {
	return asLine(people, `${itIs(slots)} made for `);
}
