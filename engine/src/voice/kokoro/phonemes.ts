import { diffChars } from 'diff';
import { phonemize } from './espeak';

export type Accent = 'en-us' | 'en';

export interface Phoneme {
	symbol: string;
	/** The position of the written word that it belongs to; null for a space or a stop. */
	word: number | null;
}

type Rewrite = readonly [string | RegExp, string];

/** Words that eSpeak reads in the sense that an ad rarely means. */
function respell(word: string, before: string, after: string): string {
	const takesObject = /^(?:the|your|it|a|an|that|this|them|one|every|those|out|off|open)\b/i.test(after);
	const senses: Record<string, string | false> = {
		close: (takesObject || /^(?:you|to|they)$/i.test(before)) && !/^(?:up|so|this|stays?)$/i.test(before) && 'cloze',
		live: !/^(?:go|goes|going|is|it's|a|the|with)$/i.test(before) && 'liv',
		lives: !/^(?:our|their|your|busy|nine|two)$/i.test(before) && 'livz',
		tear: (takesObject || before === '') && 'tair',
		wind: /^(?:down|up|it)\b/i.test(after) && 'wined',
		'wind-down': 'wined-down',
		a: word === 'A' && before !== '' && (after === '' || /^(?:vitamin|plan|type|grade)$/i.test(before)) && 'eigh',
	};
	return (Object.hasOwn(senses, word.toLowerCase()) && senses[word.toLowerCase()]) || word;
}

/** Kokoro was trained on a notation with one symbol for each sound, where eSpeak writes plain IPA. */
const NOTATION: Rewrite[] = [
	[/ʔˌ?n\u0329/g, 'tᵊn'],
	['aɪ', 'I'],
	['aʊ', 'W'],
	['eɪ', 'A'],
	['ɔɪ', 'Y'],
	['dʒ', 'ʤ'],
	['tʃ', 'ʧ'],
	['ɚɹ', 'əɹ'],
	['ɚ', 'əɹ'],
	['r', 'ɹ'],
	['x', 'k'],
	['ɬ', 'l'],
	['ʲ', ''],
	[/(?<=\S)ɐ|ɐ(?=\S)/g, 'ə'],
];
const ACCENT_NOTATION: Record<Accent, Rewrite[]> = {
	'en-us': [
		['oʊ', 'O'],
		[/ɜːɹ?/g, 'ɜɹ'],
		['ː', ''],
		['o', 'ɔ'],
		['ɾ', 'T'],
		['ʔ', 't'],
	],
	en: [
		['əʊ', 'Q'],
		['eə', 'ɛː'],
		['iə', 'ɪə'],
	],
};

async function transcribe(text: string, accent: Accent): Promise<string> {
	const ipa = (await phonemize(text, accent)).join(' ');
	return [...NOTATION, ...ACCENT_NOTATION[accent]].reduce((sounds, [from, to]) => sounds.replaceAll(from, to), ipa);
}

/**
 * A clause is transcribed whole, since words change their sound in company, but eSpeak then joins and splits
 * them freely. Comparing it with the words transcribed one by one tells which sound is whose.
 */
async function clausePhonemes(clause: { text: string; word: number }[], accent: Accent): Promise<Phoneme[]> {
	const texts = clause.map(({ text }, i) => respell(text, clause[i - 1]?.text ?? '', clause[i + 1]?.text ?? ''));
	const alone = await Promise.all(texts.map(text => transcribe(text, accent)));
	const owners = clause.flatMap(({ word }, i) => [...`${alone[i]} `].map(() => word));
	const phonemes: Phoneme[] = [];
	let passed = 0;
	let replaced = 0;
	for (const change of diffChars(alone.join(' '), await transcribe(texts.join(' '), accent))) {
		if (change.removed) {
			replaced = change.count;
			passed += change.count;
			continue;
		}
		for (const symbol of change.value) {
			const word = owners[change.added ? passed - replaced : passed++] ?? null;
			replaced = change.added ? Math.max(0, replaced - 1) : 0;
			phonemes.push({ symbol, word: symbol === ' ' ? null : word });
		}
	}
	return phonemes;
}

/** The sounds of a line, given the spoken form of each of its words. */
export async function phonemesOf(forms: readonly string[], accent: Accent): Promise<Phoneme[]> {
	const phonemes: Phoneme[] = [];
	let clause: { text: string; word: number }[] = [];
	const lastHeard = forms.findLastIndex(form => form !== '');
	for (const [word, form] of forms.entries()) {
		const stop = /[.,!?;:]$/.exec(form)?.[0];
		if (form) {
			clause.push({ text: stop ? form.slice(0, -1) : form, word });
		}
		if (stop || word === lastHeard) {
			const gap = [stop ?? '.', ' '].map(symbol => ({ symbol, word: null }));
			phonemes.push(...(await clausePhonemes(clause, accent)), ...gap);
			clause = [];
		}
	}
	return phonemes.slice(0, -1);
}
