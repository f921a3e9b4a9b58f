import type { Subject } from '../subject';
import type { Catalogue, Entry } from './catalogue';
import { similarity } from './embedder';
import type { Form } from './library/types';
import { titleHead } from './naming';

const MAX_WORDS = 10;
const LONGEST_SPAN = 3;
/** An English name ends on the thing itself: a "coffee table" is no coffee. */
const INNER_SPAN_WEIGHT = 0.8;
/** Similarity that unrelated texts reach by chance. */
const CHANCE = 0.3;
const AGREEMENT_WEIGHT = 0.35;

/** One account of the product: all of it for context, and the runs of words that may be what it is called. */
interface Source {
	weight: number;
	whole: string;
	spans: { text: string; weight: number }[];
}

export interface Candidate extends Pick<Entry, 'shelf' | 'form'> {
	score: number;
}

function spansOf(phrase: string): Source['spans'] {
	const words = (phrase.match(/[\p{L}][\p{L}'-]*/gu) ?? []).slice(-MAX_WORDS);
	return words.flatMap((_, last) =>
		Array.from({ length: Math.min(LONGEST_SPAN, last + 1) }, (_, extra) => ({
			text: words.slice(last - extra, last + 1).join(' '),
			weight: last === words.length - 1 ? 1 : INNER_SPAN_WEIGHT,
		})),
	);
}

function sourcesOf({ displayName, reference, product }: Subject): Source[] {
	const opening = reference.split(/[.!?] /)[0] ?? '';
	const labelLines = [...new Set(product.labelText.split(' / '))].filter(line => /\p{L}{3}/u.test(line));
	const labelSpans = labelLines.slice(0, 2 * MAX_WORDS).map(text => ({ text, weight: 1 }));
	return [
		{ weight: 1, whole: displayName, spans: spansOf(titleHead(displayName)) },
		{ weight: 0.9, whole: opening, spans: spansOf(titleHead(opening)) },
		{ weight: 0.9, whole: labelLines.join(' '), spans: labelSpans },
	].filter(source => source.spans.length > 0);
}

/** How like each form a text is: the similarity of the nearest of the form's names. */
async function likeness(text: string, { embed, entries }: Catalogue): Promise<Map<Form, number>> {
	const vector = await embed(text);
	const nearest = new Map<Form, number>();
	for (const entry of entries) {
		nearest.set(entry.form, Math.max(nearest.get(entry.form) ?? 0, similarity(vector, entry.vector)));
	}
	return nearest;
}

async function scorerFor(source: Source, catalogue: Catalogue): Promise<(form: Form) => number> {
	const whole = await likeness(source.whole, catalogue);
	const spans = await Promise.all(
		source.spans.map(async ({ text, weight }) => ({ weight, forms: await likeness(text, catalogue) })),
	);
	return form => {
		const called = Math.max(...spans.map(({ weight, forms }) => weight * (forms.get(form) ?? 0)));
		return (source.weight * (called + (whole.get(form) ?? 0))) / 2;
	};
}

/** Every form, likeliest first: by the strongest of name, reference and label, and by how far the others agree. */
export async function rankForms(subject: Subject, catalogue: Catalogue): Promise<Candidate[]> {
	const scorers = await Promise.all(sourcesOf(subject).map(source => scorerFor(source, catalogue)));
	const shelves = new Map(catalogue.entries.map(({ form, shelf }) => [form, shelf]));
	const candidates = [...shelves].map(([form, shelf]) => {
		const [strongest = 0, ...others] = scorers.map(scorer => scorer(form)).sort((a, b) => b - a);
		const agreement = others.reduce((sum, score) => sum + Math.max(0, score - CHANCE), 0);
		return { form, shelf, score: strongest + AGREEMENT_WEIGHT * agreement };
	});
	return candidates.sort((a, b) => b.score - a.score);
}
