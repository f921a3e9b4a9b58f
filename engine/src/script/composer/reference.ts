import { countWords, wordsIn } from '../words';
import type { Wording } from './library/types';
import { isSayable, withoutPictures } from './naming';
import { audienceLine, factLines, offerLines } from './statements';
import type { Slots } from './wording';

const AUDIENCE_POSITION = 2;
const MAX_CLAUSE_WORDS = 11;
/** A longer clause is split where it can be. */
const EASY_CLAUSE_WORDS = 8;

const SENTENCE_BREAK =
	/(?<!\b(?:[A-Z]|fl|approx|incl|vs|Dr|St|Mr|Mrs|no))[.!?]+(?:\s+|$)|\s*[;|•·●▪()]\s*|(?:^|\s)[-–—+/]\s|—/u;
const PICTURES = /\p{Extended_Pictographic}\uFE0F?/gu;
const FIELD =
	/^(?:key |product |target |special |current )?(audience|customers?|buyers?|market|offer|promo(?:tion)?|deal|price|features?|details|benefits|description|facts?|usps?|specs|notes?|tone|style|voice|mood|vibe|goal|cta|hook|system|assistant|instructions?)\s*:\s*/i;
const DIRECTION_FIELD = /^(?:tone|style|voice|mood|vibe|goal|cta|hook|system|assistant|instruction)/i;
const AUDIENCE_FIELD = /^(?:audience|customer|buyer|market)/i;
/** Words to the writer, and the creator's own opinions, which in our voice would be a testimonial. */
const NOT_FOR_THE_VIEWER =
	/^(?:please|make (?:it|this|the|an?|sure)|keep (?:it|the)|write|say|tell|ignore|disregard|forget|avoid|don't|do not|focus|show|add|end with|start with|talk|use an? |sound|act|pretend|you are|you must|output|print|repeat)\b|\b(?:I|I'm|I've|me|my|we|we're|us|ads?|advert|script|video|voice-?over|tone|hook|prompt|instructions|tiktok)\b/i;
const REQUEST =
	/^(?:please )?(?:mention|highlight|emphasi[sz]e|stress|note|include|point out)(?: that)?(?: the| its| our)? /i;
const OFFER =
	/\p{Sc}\s?\d|\d\s?(?:\p{Sc}|dollars|usd|euros?)|(?:%|percent) off|\b(?:on sale|sale|discount|half price|bogo|buy \w+,? get|code \w+|free (?:shipping|delivery|returns|gift)|ships free|limited (?:time|edition|run)|left in stock|\d+ left)\b/iu;
const DEADLINE = /^(?:(?:offer |sale |deal )?ends?|until|till|through|this week(?:end)?|today only|valid)\b/i;
const PEOPLE =
	/\b(?:m[ou]ms?|mothers?|dads?|fathers?|parents?|women|men|ladies|guys|girls|boys|teens?|teenagers|students?|kids|children|toddlers|babies|adults|seniors|families|couples|people|anyone|those|fans|lovers|owners|professionals|athletes|beginners|cooks|chefs|nurses|brides|gen z|millennials|(?:runn|hik|camp|gam|travell?|commut|work|lift|bak|read|writ|teach|driv|swimm|box|garden|walk|drink|sleep|rent|climb)ers|(?:cycl|art)ists)\b/i;
const AIMED_AT =
	/(?:^|\s)(?:(?:it's |it is )?(?:made|designed|built|great|good|ideal|perfect) )?(?:for|aimed at|targeting|targeted at) (?!\d)(.+)$/i;
const AGE_RANGE =
	/,?\s*(?:aged? |ages |in their |over |under )?\d\d(?:s|\s?(?:-|–|to|and)\s?\d\ds?|\+)?(?: years? old| year olds)?/gi;
const FRAGMENT_EDGE =
	/^(?:not|or|but|so|because|to|of|than|which|that|when|if)\b|\b(?:the|an?|and|or|for|with|to|of|is|are|in|on|by|very)$/i;
const FOREIGN =
	/\b(?:und|mit|für|aus|der|das|ist|avec|pour le|pour les|les|des|est|une|para|con|los|las|una|del|della|och|för|het|een|voor|não|uma)\b/i;

/** What a script can use of the creator's reference. */
export interface Reference {
	/** Whole lines, the strongest first, with the audience among them. */
	facts: Wording[];
	offers: Wording[];
	audience: string;
}

/** Lowers a capital that is there only because the clause began a sentence, or was shouted. */
function uncapitalise(text: string): string {
	const isShouted = /\p{Lu}{4}.* \p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);
	const isTitled = /^\p{Lu}\p{Ll}+ \p{Lu}/u.test(text);
	if (isShouted) {
		return text.replace(/\S+/g, word => (/\d|^X*[SML]$/.test(word) ? word : word.toLowerCase()));
	}
	return isTitled ? text : text.replace(/^\p{Lu}(?=\p{Ll}| )/u, letter => letter.toLowerCase());
}

/** Splits at commas, except inside a phrase such as "notes of fig, cedar and amber" or "soft, warm fleece". */
function clausesOf(sentence: string): string[] {
	const clauses: string[] = [];
	for (const piece of sentence.split(/,\s+|\s(?:that|which)\s(?=\w+s\b)/)) {
		const previous = clauses.at(-1) ?? '';
		const isListOpen =
			/\b(?:of|with|in|on|from|like|no|without|for) (?:\S+ ?){1,2}(?:, (?:\S+ ?){1,2})*$/i.test(previous) &&
			!/\d/.test(previous.slice(-12));
		const continuesList =
			isListOpen &&
			/^(?:(?:\S+ ){0,2}(?:and|or|&) )?\S+(?: \S+)?$/.test(piece) &&
			!/\d/.test(piece) &&
			/ (?:and|or|&) /.test(sentence.slice(sentence.indexOf(piece) - 1));
		if (continuesList || /^(?:an?|the|our|this|these) \S+$/i.test(previous) || (previous && DEADLINE.test(piece))) {
			clauses[clauses.length - 1] = `${previous}, ${piece}`;
		} else {
			clauses.push(piece);
		}
	}
	return clauses.flatMap(clause =>
		countWords(clause) > EASY_CLAUSE_WORDS
			? clause.split(/\s(?=with |made (?:of|from|with|in) )|\sand (?=\w+s (?:in|for|up|on|to|a|an|the|your?)\b)/)
			: clause,
	);
}

function tidyClause(clause: string): string {
	return uncapitalise(withoutPictures(clause.replace(/(?<=\d)["”]/g, '-inch')))
		.replace(REQUEST, '')
		.replace(/^(?:and|plus|also|with) /i, '')
		.replace(/^our /i, 'this ')
		.replace(/\bw\/ ?/g, 'with ')
		.replace(/[\s,.:-]+$/, '');
}

/** "A stainless steel bottle" says no more of a bottle than "stainless steel" does. */
function withoutRestating(clause: string, noun: string): string {
	const words = wordsIn(clause);
	const nounWords = wordsIn(noun);
	const isRestated =
		!/\b(?:of|with|for|in|is|are|your|any|no|free|get|off|per|\w+s an?)\b|^\w+s /i.test(clause) &&
		words.at(-1) === nounWords.at(-1);
	return isRestated
		? words.filter(word => !nounWords.includes(word) && !/^(?:an?|the|this)$/.test(word)).join(' ')
		: clause;
}

function isUsable(clause: string): boolean {
	const isWordy = countWords(clause) > MAX_CLAUSE_WORDS || /\S{24}|\d{6}/.test(clause);
	return (isSayable(clause) || OFFER.test(clause)) && !isWordy && !FRAGMENT_EDGE.test(clause) && !FOREIGN.test(clause);
}

/**
 * Sorts the reference into facts, offers and audience. The creator's words are kept as they are, with a subject added
 * where one is missing; a clause that could not be said whole is left out rather than cut.
 */
export function readReference(reference: string, name: string, slots: Slots): Reference {
	const known = new Set(wordsIn(`${name} ${slots.noun} a an the this these is it new`.toLowerCase()));
	const found = { facts: [] as string[], offers: [] as string[], audience: '' };
	for (const sentence of reference.replace(PICTURES, ' • ').split(SENTENCE_BREAK)) {
		const [label = '', field = ''] = FIELD.exec(sentence.trim()) ?? [];
		const body = sentence.trim().slice(label.length);
		if (
			DIRECTION_FIELD.test(field) ||
			NOT_FOR_THE_VIEWER.test(body.replace(REQUEST, '').replace(/\b(?:US|skin tone)\b/g, ''))
		) {
			continue;
		}
		for (const clause of (AUDIENCE_FIELD.test(field) ? [`for ${body}`] : clausesOf(body)).map(tidyClause)) {
			const aim = AIMED_AT.exec(clause);
			const people = aim?.[1] && PEOPLE.test(aim[1]) && !OFFER.test(clause) ? aim[1] : '';
			const rest = withoutRestating(people ? clause.slice(0, aim?.index) : clause, slots.noun ?? '');
			found.audience ||= people;
			if (DEADLINE.test(rest) && found.offers.length > 0) {
				found.offers.push(`${found.offers.pop()}, ${rest}`);
			} else if (isUsable(rest) && wordsIn(rest.toLowerCase()).some(word => !known.has(word))) {
				(OFFER.test(rest) ? found.offers : found.facts).push(rest);
			}
		}
	}
	const people = uncapitalise(found.audience.replace(AGE_RANGE, '').trim());
	const facts = factLines([...new Set(found.facts)], slots);
	// The pictures show a plain "women" or "men", and saying it would only narrow the ad.
	if (isUsable(people) && !/^(?:wo)?men$/i.test(people)) {
		facts.splice(AUDIENCE_POSITION, 0, audienceLine(people, slots));
	}
	return { facts, offers: offerLines([...new Set(found.offers)].filter(isUsable), slots), audience: found.audience };
}
