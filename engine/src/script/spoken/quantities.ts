import { toCardinal, toOrdinal } from 'n2words/en-US';

type Noun = readonly [one: string, many: string];

function noun(one: string, many = `${one}s`): Noun {
	return [one, many];
}

const UNITS = new Map<string, Noun>(
	Object.entries({
		ml: noun('milliliter'),
		cl: noun('centiliter'),
		l: noun('liter'),
		oz: noun('ounce'),
		floz: noun('fluid ounce'),
		qt: noun('quart'),
		gal: noun('gallon'),
		mcg: noun('microgram'),
		µg: noun('microgram'),
		mg: noun('milligram'),
		g: noun('gram'),
		kg: noun('kilogram'),
		lb: noun('pound'),
		lbs: noun('pound'),
		mm: noun('millimeter'),
		cm: noun('centimeter'),
		m: noun('meter'),
		km: noun('kilometer'),
		in: noun('inch', 'inches'),
		ft: noun('foot', 'feet'),
		sec: noun('second'),
		min: noun('minute'),
		mins: noun('minute'),
		h: noun('hour'),
		hr: noun('hour'),
		hrs: noun('hour'),
		w: noun('watt'),
		v: noun('volt'),
		mah: noun('milliamp hour'),
		hz: noun('hertz', 'hertz'),
		ghz: noun('gigahertz', 'gigahertz'),
		mb: noun('megabyte'),
		gb: noun('gigabyte'),
		tb: noun('terabyte'),
		mp: noun('megapixel'),
		kcal: noun('calorie'),
		pc: noun('piece'),
		pcs: noun('piece'),
		pk: noun('pack', 'pack'),
		ct: noun('count', 'count'),
		'°': noun('degree'),
		'°c': noun('degree Celsius', 'degrees Celsius'),
		'°f': noun('degree Fahrenheit', 'degrees Fahrenheit'),
	}),
);

const CURRENCIES = new Map<string, Noun>([
	['$', noun('dollar')],
	['£', noun('pound')],
	['€', noun('euro')],
	['¥', noun('yen', 'yen')],
	['₹', noun('rupee')],
	['₩', noun('won', 'won')],
	['¢', noun('cent')],
]);

const FRACTIONS = new Map([
	['1/2', 'half'],
	['1/3', 'third'],
	['2/3', 'two thirds'],
	['1/4', 'quarter'],
	['3/4', 'three quarters'],
]);

const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+|,\d{1,2}(?!\d))?|(?<![\p{L}.])\.\d+`;
/** Longer runs of digits are codes, which people read out one by one. */
const MAX_COUNTED_DIGITS = 6;

function pattern(source: string): RegExp {
	return new RegExp(source.replaceAll('#', `(${NUMBER})`), 'giu');
}

function sayDigits(digits: string): string {
	return [...digits].map(digit => (digit === '0' ? 'oh' : toCardinal(digit))).join(' ');
}

function splitNumber(written: string): { whole: string; decimals: string } {
	const [whole = '', decimals = ''] = written.split(/\.|,(?=\d{1,2}$)/);
	return { whole, decimals };
}

function sayNumber(written: string): string {
	const { whole, decimals } = splitNumber(written);
	const digits = whole.replaceAll(',', '');
	const isCode = /^0\d/.test(whole) || digits.length > (whole.includes(',') ? 15 : MAX_COUNTED_DIGITS);
	const said = digits && (isCode ? sayDigits(digits) : toCardinal(digits));
	return decimals ? `${said} point ${sayDigits(decimals)}` : said;
}

/** As in a year or on a clock: "nineteen ninety-nine", "six oh five". */
function sayPair(first: string, second: string): string {
	return `${toCardinal(Number(first))} ${second === '00' ? '' : sayNumber(second)}`;
}

function counted([one, many]: Noun, amount: string): string {
	return amount === '1' ? one : many;
}

function sayPrice(symbol: string, amount: string, scale = ''): string {
	const currency = CURRENCIES.get(symbol) ?? noun('', '');
	const { whole, decimals } = splitNumber(amount);
	if (scale || decimals.length > 2) {
		return `${sayNumber(amount)} ${{ k: 'thousand', m: 'million' }[scale.toLowerCase()] ?? ''} ${currency[1]}`;
	}
	const cents = Number(decimals.padEnd(2, '0'));
	if (cents > 0 && /^0*$/.test(whole)) {
		return `${toCardinal(cents)} ${symbol === '£' ? 'pence' : counted(noun('cent'), String(cents))}`;
	}
	const and = cents > 0 && cents < 10 ? `and ${toCardinal(cents)}` : toCardinal(cents);
	return `${sayNumber(whole)} ${counted(currency, whole)} ${cents > 0 ? and : ''}`;
}

/** The spoken name of a unit that follows `amount`, or null if it is none. */
export function sayUnit(unit: string, amount: string): string | null {
	// "5G" is a network and "3M" a brand, while "5g" and "3m" are measures.
	const isName = /^[GM]$/.test(unit) && amount.length < 2;
	const known = UNITS.get(unit.toLowerCase().replace('μ', 'µ')) ?? CURRENCIES.get(unit);
	return known && !isName ? counted(known, amount) : null;
}

function sayMeasure(_: string, amount: string, dash: string, unit: string): string {
	// Before a hyphen the unit is an adjective, and so singular: "a 12-oz can".
	return `${sayNumber(amount)} ${(sayUnit(unit, amount) && sayUnit(unit, dash ? '1' : amount)) ?? unit}`;
}

type Rule = readonly [RegExp, (match: string, ...groups: string[]) => string];

const RULES: Rule[] = [
	[/\b24\/7\b/g, () => 'twenty-four seven'],
	[/(?<=\d)[-–]?in[-–]?(?=\d)/gi, () => 'in'],
	[/(?<=\d)[x×](?=\d)/gi, () => 'by'],
	[/(?<=^\p{Sc}?[\d.,:]+)[-–](?=\p{Sc}?\d[^-–]*$)/gu, () => 'to'],
	[/^[-−](?=\d)/g, () => 'minus'],
	[/(?<![\d./])(?:1\/[234]|2\/3|3\/4)(?![\d/])/g, written => FRACTIONS.get(written) ?? written],
	[/(?<=\d)\/(?=(?:5|10)$)/g, () => 'out of'],
	[/(?<=\d)\/(?=\p{L})/gu, () => 'per'],
	[/(?<=\d)([ap])\.?m\b/gi, (_, half) => `${half.toUpperCase()}.M`],
	[/\b([01]?\d|2[0-3]):([0-5]\d)\b/g, (_, hour, minute) => sayPair(hour, minute)],
	[pattern(String.raw`(\p{Sc})#([km]\b|)`), (_, symbol, amount, scale) => sayPrice(symbol, amount, scale)],
	[pattern(String.raw`#(\p{Sc})`), (_, amount, symbol) => sayPrice(symbol, amount)],
	[/(?<![\d,])([1-9]\d{0,5})(?:st|nd|rd|th)\b/gi, (_, amount) => toOrdinal(amount)],
	[/\b(19|20|)([1-9]0)'?s\b/g, (_, century, decade) => `${century} ${toCardinal(decade).replace(/y$/, 'ie')}s`],
	[/^(19(?!00)|20(?!0))(\d\d)$/g, (_, century, year) => sayPair(century, year)],
	[pattern(String.raw`#(?:"|″)`), (_, amount) => `${sayNumber(amount)} inch`],
	[pattern(String.raw`#(-?)(°[cf]?|\p{L}+)(?![\p{L}\d])`), sayMeasure],
	[pattern('#'), sayNumber],
];

/** Spells out the numbers of one word, with the units, prices, times and ranges that they are part of. */
export function sayQuantities(word: string): string {
	return RULES.reduce(
		(text, [written, say]) => text.replace(written, (match, ...groups: string[]) => ` ${say(match, ...groups)} `),
		word,
	);
}
