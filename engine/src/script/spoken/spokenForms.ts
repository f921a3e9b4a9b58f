import anyAscii from 'any-ascii';
import { itemAt } from '../../lists';
import { sayQuantities, sayUnit } from './quantities';

const MARKS: Record<string, string> = {
	'&': 'and',
	'+': 'plus',
	'%': 'percent',
	'@': 'at',
	'=': 'equals',
	'×': 'times',
	'°': 'degrees',
	'№': 'number',
};

const ABBREVIATIONS = new Map(
	Object.entries({
		dr: 'Doctor',
		mr: 'Mister',
		mrs: 'Missus',
		jr: 'Junior',
		vs: 'versus',
		vol: 'volume',
		fl: 'fluid',
		'w/': 'with',
		'w/o': 'without',
	}),
);

/** Said letter by letter, although they could be read as words. */
const INITIALISMS = new Set(
	'AA AAA AC AHA AI AM ANC BHA BPA CEO DHA DIY EDP EDT EPA EU EV GPU HDMI ID IP IPA IU LA LED NY NYC OG SE SUV UK USA USB UV UVA UVB VIP'.split(
		' ',
	),
);

const UNSAID =
	/[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Variation_Selector}\p{Cf}\u20E3℠]/gu;
/** Letters that English spelling rules do not cover. The accents of French and Spanish loans are covered. */
const FOREIGN = /(?:(?![a-zàâçèéêëîïñôöûüµμ])[\p{L}\p{M}\p{Nd}]|(?<!\d)μ)+/giu;
const EDGES = /^[("“'‘«[¿¡]*(.*?)((?:[.,!?;:…—)”'’»\]。、]|(?<!\d)")*)$/su;

interface Word {
	core: string;
	/** The punctuation that shapes the voice at its end. */
	stop: string;
}

function readWord(written: string): Word {
	const plain = written
		.replace(UNSAID, '')
		.replace(/№/g, '#')
		.replace(/(?<=\d)(?=[¼-¾⅓⅔])/g, ' and a ')
		.normalize('NFKC')
		.replace(/⁄/g, '/')
		.replace(/’/g, "'");
	const [, core = '', end = ''] = EDGES.exec(plain) ?? [];
	const stop = /\?/.exec(end) ?? /!/.exec(end) ?? /[.…。]/.exec(end) ?? /[,;:—、]/.exec(end);
	const isDash = /^[-–|•·]+$/.test(core);
	return { core, stop: isDash ? ',' : (stop?.[0] ?? '').replace(/[…。]/, '.').replace(/[—、]/, ',') };
}

/** Capitals are spelt out only where a person would: "LED" and "SPF", but not "NIVEA" or "GLOW IT UP". */
function sayCapitals(capitals: string): string {
	const isSpelt = INITIALISMS.has(capitals) || !/[AEIOUY]/.test(capitals);
	return isSpelt ? [...capitals].join('.') : capitals.charAt(0) + capitals.slice(1).toLowerCase();
}

function sayCore(core: string): string {
	const latin = core.replace(FOREIGN, letters => anyAscii(letters).toLowerCase().replace(/[`']/g, ''));
	return sayQuantities(latin.replace(/#(?=\d)|^no\.(?=\d)/gi, 'number ').replace(/fl\.oz/i, 'floz'))
		.replace(/[&+%@=×°]/g, mark => ` ${MARKS[mark]} `)
		.replace(/(?<![\p{L}'])[A-Z]{2,}(?!\p{L})/gu, sayCapitals)
		.replace(/(?<=\p{L}')[A-Z]+\b/gu, ending => ending.toLowerCase())
		.replace(/[^\p{L}'.-]+|(?<!\p{L})['.-]+|['.-]+(?!\p{L})/gu, ' ')
		.replace(/ +/g, ' ')
		.trim();
}

/** A measure between an article and a noun is singular: "a 30 ml bottle", as if it were typed "a 30-ml bottle". */
function isAdjective(words: readonly Word[], amount: number, unit: number): boolean {
	const isBeforeNoun = !words[unit]?.stop && /^(?!of$)\p{L}/u.test(words[unit + 1]?.core ?? '');
	return isBeforeNoun && /^(?:an?|the|this|that|your|one|each)$/i.test(words[amount - 1]?.core ?? '');
}

/** A word whose neighbours decide how it is said, or null for any other. */
function sayInContext(words: readonly Word[], position: number): string | null {
	const { core, stop } = itemAt(words, position);
	const [before, after] = [words[position - 1], words[position + 1]];
	const next = after?.core ?? '';
	const previous = before && !before.stop ? before.core : '';
	const stopAfterAbbreviation = stop === '.' && /^\p{Ll}/u.test(next) ? '' : stop;
	const abbreviation = ABBREVIATIONS.get(core.toLowerCase());
	if (abbreviation && after) {
		return abbreviation;
	}
	if (/^no$/i.test(core) && stop === '.' && /^\d/.test(next)) {
		return 'number';
	}
	if (/^fl$/i.test(before?.core ?? '') && /^oz$/i.test(core)) {
		return `ounces${stopAfterAbbreviation}`;
	}
	if (/^[\d.,]+\p{L}+$/u.test(core) && isAdjective(words, position, position)) {
		return sayCore(core.replace(/(?<=\d)(?!st|nd|rd|th|s$|[ap]m$)(?=\p{L})/iu, '-'));
	}
	if (!/\d$/.test(previous)) {
		return null;
	}
	if (/^[x×]$/i.test(core) && /^\d/.test(next)) {
		return 'by';
	}
	if (/^[ap]\.?m$/i.test(core)) {
		return `${core.charAt(0).toUpperCase()}.M${stopAfterAbbreviation}`;
	}
	const unit = /^in$/i.test(core) ? null : sayUnit(core, isAdjective(words, position - 1, position) ? '1' : previous);
	return unit && unit + stopAfterAbbreviation;
}

/**
 * What is said for each word of a line (its text split at spaces), in plain letters with its punctuation.
 * A word with no sound, such as an emoji or a dash, gives an empty string.
 */
export function spokenForms(text: string): string[] {
	const words = text
		.replace(/(?<=\b(?:I|we) )[❤♥]/giu, 'love')
		.split(' ')
		.map(readWord);
	const forms: string[] = [];
	for (const [position, word] of words.entries()) {
		const form = sayInContext(words, position) ?? sayCore(word.core) + word.stop;
		const lastHeard = /\p{L}/u.test(form) ? -1 : forms.findLastIndex(earlier => earlier !== '');
		if (/\p{L}$/u.test(forms[lastHeard] ?? '')) {
			forms[lastHeard] += form;
		}
		forms.push(/\p{L}/u.test(form) ? form : '');
	}
	return forms;
}
