import { describe, expect, it } from 'vitest';
import { composeDraft } from '../../src/script/composer';
import { namesOf, SHELVES } from '../../src/script/composer/library';
import { TAG_POINTERS } from '../../src/script/composer/library/links';
import { nounSlots, phrase } from '../../src/script/composer/wording';
import { PRODUCT_KINDS } from '../../src/script/types';
import { groundingFaults } from '../../src/script/validation/claims';
import { FUNNELS, subjectOf, textsOf } from './subjects';

/** Every story of every shelf at every stage, as consecutive seeds give them, going round the shelf's forms. */
const runs = SHELVES.flatMap(shelf =>
	FUNNELS.map((funnel, stage) => {
		const form = shelf.forms[stage % shelf.forms.length] ?? shelf.forms[0];
		const reference = form.noun === 'matcha' ? 'Matcha' : undefined;
		const drafts = shelf.stories.map((_, seed) =>
			composeDraft(
				subjectOf({ name: 'Lumo', reference, funnel, seed }),
				{ kind: shelf.kind, shelf, form, notices: [] },
				0,
			),
		);
		return { shelf, drafts, title: `${form.names.split(',')[0]}, ${funnel}` };
	}),
);

function sharedShare(a: string[], b: string[]) {
	return a.filter(text => b.includes(text)).length / Math.min(a.length, b.length);
}

describe('the library', () => {
	it('has a shelf for every kind of product', () => {
		expect(new Set(SHELVES.map(shelf => shelf.kind))).toEqual(new Set(PRODUCT_KINDS));
	});

	it('gives no name to two forms, which would leave every such product in doubt', () => {
		const names = SHELVES.flatMap(shelf => shelf.forms.flatMap(namesOf));
		expect(names.filter((name, position) => names.indexOf(name) < position)).toEqual([]);
	});

	it('can tell every story at every funnel stage', () => {
		for (const { shelf, drafts, title } of runs) {
			const told = drafts.map(draft => draft.buyer.identity).sort();
			expect(told, title).toEqual(shelf.stories.map(story => story.identity.replaceAll('*', '')).sort());
		}
	});

	it('can tell a story with each of the lines that shelves share', () => {
		const [shelf] = SHELVES;
		const placement = { kind: shelf.kind, shelf, form: { ...shelf.forms[0], closerLook: undefined }, notices: [] };
		TAG_POINTERS.forEach((_, seed) => {
			const { buyer } = composeDraft(
				subjectOf({ name: 'Lumo', reference: 'Made in small batches', seed }),
				placement,
				0,
			);
			expect(buyer.identity).toBe(shelf.stories[seed % shelf.stories.length].identity.replaceAll('*', ''));
		});
	});

	it('names no material, scent or ingredient among the senses of any form', () => {
		const senses = SHELVES.flatMap(shelf => shelf.forms.flatMap(form => [form.senses, ...(form.moreSenses ?? [])]));
		const plain = senses.map(sense => sense.replaceAll('*', ''));
		expect(groundingFaults(plain, subjectOf({ name: 'Lumo' }))).toEqual([]);
	});

	it('gives each form the words that its stories leave to it', () => {
		for (const { stories, nudge, push, forms } of SHELVES) {
			const asked = (JSON.stringify([stories, nudge, push]).match(/(?<=\{)\w+(?=\})/g) ?? []).map(slot =>
				slot.toLowerCase(),
			);
			for (const form of forms) {
				const given = Object.keys({ ...nounSlots(form.noun), name: '', pet: '', ...form.words }).map(slot =>
					slot.toLowerCase(),
				);
				expect(
					asked.filter(slot => !given.includes(slot)),
					form.names,
				).toEqual([]);
			}
		}
	});

	it('names the product, and gives headlines to the hook, the command, the last line and most others', () => {
		for (const draft of runs.flatMap(run => run.drafts)) {
			const command = draft.lines.find(line => line.roles.includes('cta'));
			expect(textsOf(draft).join(' ')).toContain('Lumo');
			expect([draft.lines[0], command, draft.lines.at(-1)].filter(line => !line?.headline)).toEqual([]);
			expect(draft.lines.filter(line => line.headline).length / draft.lines.length).toBeGreaterThan(0.5);
		}
	});
});

describe('headlines', () => {
	const headlineOf = (wording, slots = {}) => phrase(wording, slots)[0].headline;

	it('stars no more words than a punch can hold', () => {
		const starred = JSON.stringify(SHELVES).match(/\*[^*]+\*/g);
		expect(starred.filter(words => words.split(' ').length > 3)).toEqual([]);
	});

	it('keeps punches short enough to be set huge', () => {
		const punches = JSON.stringify(SHELVES)
			.match(/\*[^*]+\*/g)
			.filter(starred => !starred.includes('{'))
			.map(starred => starred.slice(1, -1));
		const long = punches.filter(punch => punch.length > 12);
		expect(long.filter(punch => punch.includes(' '))).toEqual([]);
		expect(long.length / punches.length).toBeLessThan(0.005);
		expect(punches.filter(punch => punch.split(' ').length > 2).length / punches.length).toBeLessThan(0.05);
	});

	it('keeps hooks short enough to be set whole', () => {
		const hooks = runs.flatMap(run => run.drafts.map(draft => draft.lines[0].text));
		expect(hooks.filter(hook => hook.length > 50)).toEqual([]);
	});

	it('leads with the rest of the clause, without the word that links it to the last', () => {
		expect(headlineOf('It is late, and the night is *all yours*.')).toEqual({
			lead: 'the night is',
			punch: 'all yours',
		});
		expect(headlineOf('Your table, and *every glass up*.')).toEqual({ lead: '', punch: 'every glass up' });
	});

	it('leads with the last whole phrases of a long clause', () => {
		expect(headlineOf('You stand at the window all morning and watch them hunt for *their keys*.').lead).toBe(
			'watch them hunt for',
		);
	});

	it('moves the first words of a long name into the lead', () => {
		expect(headlineOf('Get *{name}*.', { name: 'this Lumo Wild Cherry Balm' })).toEqual({
			lead: 'Get this Lumo',
			punch: 'Wild Cherry Balm',
		});
	});

	it('gives every identity a punch of its own words, and keeps it plain', () => {
		for (const { identity, identityPunch } of runs.flatMap(run => run.drafts.map(draft => draft.buyer))) {
			expect(identity).not.toContain('*');
			expect(identityPunch, identity).toBeTruthy();
			expect(identity).toContain(identityPunch);
		}
	});
});

describe('variety', () => {
	function commonestOpening(wordings: string[], words = 1) {
		const openings = wordings.map(wording =>
			wording
				.match(/[\w']+/g)
				.slice(0, words)
				.join(' '),
		);
		return Math.max(...openings.map(word => openings.filter(other => other === word).length));
	}

	it('opens no more than a quarter of the pictures or the teases on one word, nor three pictures of a shelf', () => {
		const pictures = SHELVES.map(shelf => shelf.stories.map(story => story.picture));
		const teases = SHELVES.flatMap(shelf => shelf.forms.map(form => form.tease));
		expect(commonestOpening(pictures.flat())).toBeLessThanOrEqual(pictures.flat().length / 4);
		expect(commonestOpening(teases)).toBeLessThanOrEqual(teases.length / 4);
		expect(pictures.filter(shelf => commonestOpening(shelf) > 2)).toEqual([]);
	});

	it('opens no more than an eighth of the recalls or the teases on the same two words', () => {
		const recalls = SHELVES.flatMap(shelf => shelf.stories.map(story => story.recall));
		const teases = SHELVES.flatMap(shelf => shelf.forms.map(form => form.tease));
		expect(commonestOpening(recalls, 2)).toBeLessThanOrEqual(recalls.length / 8);
		expect(commonestOpening(teases, 2)).toBeLessThanOrEqual(teases.length / 8);
	});

	it('opens under three tenths of the hooks for returning viewers on one word', () => {
		const hooks = SHELVES.flatMap(shelf => shelf.stories.map(story => story.hooks[1]));
		expect(commonestOpening(hooks)).toBeLessThan(hooks.length * 0.3);
	});

	it('points to the tag in many ways across different products', () => {
		const names = 'Lumo Arden Brio Calla Dune Eko Faro Gale Halo Iver Juno Kite Marlo Nova Orla Pike'.split(' ');
		const pointers = names.map((name, position) => {
			const shelf = SHELVES[position];
			const placement = { kind: shelf.kind, shelf, form: shelf.forms[0], notices: [] };
			const { lines } = composeDraft(subjectOf({ name }), placement, 0);
			const { text } = lines.find(line => line.roles.includes('trigger'));
			return TAG_POINTERS.find(pointer => text.includes(`, ${pointer}`));
		});
		expect(pointers).not.toContain(undefined);
		expect(new Set(pointers).size).toBeGreaterThanOrEqual(names.length / 2);
	});

	it('takes the senses of a common form in turn', () => {
		const shelf = SHELVES.find(({ name }) => name === 'coldDrinks');
		const placement = { kind: shelf.kind, shelf, form: shelf.forms[1], notices: [] };
		const said = [0, 1, 2].map(seed => {
			const { lines } = composeDraft(subjectOf({ name: 'Lumo', funnel: 'TOF', seed }), placement, 0);
			return lines.findLast(line => line.sensation).text;
		});
		expect(new Set(said).size).toBe(3);
	});

	it('gives five ads of one product five hooks, and no two of them 40% of their lines', () => {
		for (const { drafts, title } of runs) {
			const scripts = drafts.slice(0, 5).map(textsOf);
			const shares = scripts.flatMap((a, position) => scripts.slice(0, position).map(b => sharedShare(a, b)));
			expect(new Set(scripts.map(([hook]) => hook)).size, title).toBe(5);
			expect(Math.max(...shares), title).toBeLessThan(0.4);
		}
	});

	it('gives products of different kinds under 15% of their lines in common', () => {
		const scripts = runs.flatMap(({ shelf, drafts }) =>
			drafts.map(draft => ({
				kind: shelf.kind,
				// Different products have different names.
				texts: textsOf(draft).map(text => text.replace('Lumo', shelf.kind)),
			})),
		);
		const tooAlike = scripts.flatMap((a, position) =>
			scripts
				.slice(0, position)
				.filter(b => a.kind !== b.kind && sharedShare(a.texts, b.texts) >= 0.15)
				.map(b => a.texts.filter(text => b.texts.includes(text))),
		);
		expect(tooAlike).toEqual([]);
	});
});
