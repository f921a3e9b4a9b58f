import type { Subject } from '../subject';
import type { Catalogue, Entry } from './catalogue';
import { similarity } from './embedder';
import type { Form } from './library/types';
import { titleHead } from './naming';

const MAX_WORDS = 10;
const MAX_LABEL_LINES = 24;
const LONGEST_SPAN = 3;
/** An English name ends on the thing itself: a "coffee table" is no coffee. */
const INNER_SPAN_WEIGHT = 0.7;
/** Says how many there are, not what they are. */
const COLLECTIVE = /(?: (?:set|kit|pack|pair|bundle|duo|trio|pro|mini|max|plus))+$/i;
/** Similarity that unrelated texts reach by chance. */
const CHANCE = 0.3;
const AGREEMENT_WEIGHT = 0.35;

type Scorer = (form: Form) => number;

export interface Candidate extends Pick<Entry, 'shelf' | 'form'> {
	score: number;
}

/** How like each form a text is: the similarity of the nearest of the form's names. */
async function likeness(text: string, { embed, entries }: Catalogue): Promise<Scorer> {
	const vector = await embed(text);
	const nearest = new Map<Form, number>();
	for (const entry of entries) {
		nearest.set(entry.form, Math.max(nearest.get(entry.form) ?? 0, similarity(vector, entry.vector)));
	}
	return form => nearest.get(form) ?? 0;
}

/** Half by the whole description, and half by the run of words in it that is most like a name of the form. */
async function readDescription(text: string, catalogue: Catalogue): Promise<Scorer> {
	const words = (
		titleHead(text)
			.replace(COLLECTIVE, '')
			.match(/\p{L}[\p{L}'-]*/gu) ?? []
	).slice(-MAX_WORDS);
	const spans: Scorer[] = [];
	for (let end = 1; end <= words.length; end++) {
		for (let start = Math.max(0, end - LONGEST_SPAN); start < end; start++) {
			const span = await likeness(words.slice(start, end).join(' '), catalogue);
			spans.push(form => span(form) * (end === words.length ? 1 : INNER_SPAN_WEIGHT));
		}
	}
	if (spans.length === 0) {
		return () => 0;
	}
	const whole = await likeness(text, catalogue);
	return form => (Math.max(...spans.map(span => span(form))) + whole(form)) / 2;
}

/** By the two lines that speak most for the form, since any one line may be a flavour or a misreading. */
async function readLabel(labelText: string, catalogue: Catalogue): Promise<Scorer> {
	const lines = [...new Set(labelText.split(' / '))].filter(line => /\p{L}{3}/u.test(line)).slice(0, MAX_LABEL_LINES);
	const scorers = await Promise.all(lines.map(line => likeness(line, catalogue)));
	return form => {
		const [first = 0, second = CHANCE] = scorers.map(scorer => scorer(form)).sort((a, b) => b - a);
		return (first + second) / 2;
	};
}

/** Every form, likeliest first: by the strongest of name, reference and label, and by how far the others agree. */
export async function rankForms(subject: Subject, catalogue: Catalogue): Promise<Candidate[]> {
	const scorers = [
		await readDescription(subject.displayName, catalogue),
		await readDescription(subject.reference.split(/[.!?] /)[0] ?? '', catalogue),
		await readLabel(subject.product.labelText, catalogue),
	];
	const shelves = new Map(catalogue.entries.map(({ form, shelf }) => [form, shelf]));
	const candidates = [...shelves].map(([form, shelf]) => {
		const [strongest = 0, ...others] = scorers.map(scorer => scorer(form)).sort((a, b) => b - a);
		const agreement = others.reduce((sum, score) => sum + Math.max(0, score - CHANCE), 0);
		return { form, shelf, score: strongest + AGREEMENT_WEIGHT * agreement };
	});
	return candidates.sort((a, b) => b.score - a.score);
}
