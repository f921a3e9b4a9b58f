import { DIGITS, phrase, SPELLED_NUMBER } from './patterns';

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
	seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ADDENDS = new Map([
	...UNITS.map((word, value) => [word, value] as const),
	...TENS.map((word, position) => [word, 20 + position * 10] as const),
]);
const FACTORS = new Map(Object.entries({ dozen: 12, hundred: 100, thousand: 1e3, million: 1e6, billion: 1e9 }));
const ANY_NUMBER = new RegExp(`${DIGITS}|${phrase(SPELLED_NUMBER).source}`, 'gi');

function spelledValue(words: string): number {
	let total = 0;
	let group = 0;
	for (const word of words.split(/[^a-z]+/)) {
		const factor = FACTORS.get(word);
		group = factor ? (group || 1) * factor : group + (ADDENDS.get(word) ?? 0);
		if (factor && factor >= 1000) {
			total += group;
			group = 0;
		}
	}
	return total + group;
}

/** Every figure in a text, so that "twenty", "20" and "20.00" compare equal. */
export function numbersIn(text: string): number[] {
	return (text.toLowerCase().match(ANY_NUMBER) ?? []).map(written =>
		/\d/.test(written)
			? parseFloat(written.replace(/,(?=\d{3})/g, '').replace(',', '.'))
			: Number(written.split('point').map(spelledValue).join('.')),
	);
}

function stem(word: string): string {
	return word.replace(/ies$/, 'y').replace(/(?<=[a-z]{3})(?:ing|ed|e?s|e)$/, '');
}

/** The words of a text without their endings. Figures are left to `numbersIn`. */
export function termsOf(text: string): string[] {
	const words = text.replace(ANY_NUMBER, ' ').replace(/'[a-z]{1,2}\b/gi, '');
	return (words.toLowerCase().match(/[a-z]+/g) ?? []).map(stem);
}

/** Words that carry a claim without adding to it. */
const FRAMING = new Set(
	termsOf(`a an the it its is are was has have with of in on at by for from to and or this that your you our only just
		now right rated rating get gets take use code made real pure all comes percent per cent dollars bucks out`),
);

export function isTermGiven(term: string, given: ReadonlySet<string>): boolean {
	return FRAMING.has(term) || given.has(term);
}
