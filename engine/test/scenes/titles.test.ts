import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { phrasesOf } from '../../src/scenes/story/phrases';
import { identityHeadline, spelledOut } from '../../src/scenes/story/titles';

describe('a line that is spelled out', () => {
	it('is loud in its punch alone, wherever that falls', () => {
		const line = { text: 'Do you eat standing up, over the sink?', headline: { lead: '', punch: 'standing up' } };
		expect(spelledOut(line)).toEqual({ lead: 'Do you eat', punch: 'standing up', tail: 'over the sink?' });
	});

	it.each([
		['the problem was never the', 'You tried three tops, and the problem was never the'],
		['You tried three', 'You tried three'],
	])('finds a repeated punch after its lead, "%s"', (lead, before) => {
		const text = 'You tried three tops, and the problem was never the tops.';
		expect(spelledOut({ text, headline: { lead, punch: 'tops' } }).lead).toBe(before);
	});

	it.each([
		['Become a morning person this week.', 'morning', 'morning person'],
		['Does your battery decide when you go home?', 'battery', 'battery'],
		['Be the calm one.', 'calm', 'calm one.'],
		['Picked your scent yet?', 'scent', 'scent'],
	])('adds to the marked word of "%s" only what belongs to it', (text, punch, loud) => {
		expect(spelledOut({ text, headline: { lead: '', punch } }).punch).toBe(loud);
	});

	it.each([
		['How long does it take?', 'How long'],
		['What does the trail sound like?', 'trail'],
		["They'll remember this a lot longer.", 'remember'],
		['Where should it sit?', 'Where'],
		['Now, climb in with me.', 'climb in'],
		["There's sun in the hall.", 'hall.'],
		['Try one lazy trick.', 'one lazy trick.'],
		['It keeps drinks cold for 24 hours.', '24 hours.'],
	])('is loud in the words of "%s" that say most alone', (text, loud) => {
		expect(spelledOut({ text, headline: null }).punch).toBe(loud);
	});

	it('is loud in the last words of its last sentence if it has no punch', () => {
		expect(spelledOut({ text: 'Running late? Good.', headline: null })).toEqual({
			lead: 'Running late?',
			punch: 'Good.',
			tail: '',
		});
	});
});

describe('the phrases of a line', () => {
	const phrased = (text, punch) =>
		phrasesOf({ text, headline: punch && { lead: '', punch } }).map(phrase =>
			text
				.split(' ')
				.map((word, position) =>
					position >= phrase.punch[0] && position < phrase.punch[1] ? word.toUpperCase() : word,
				)
				.slice(...phrase.words)
				.join(' '),
		);

	it('end where the voice pauses, and are loud in words that mean something', () => {
		expect(phrased('The kettle is on, the radio is playing, and nobody needs you.', 'nobody')).toEqual([
			'The kettle is on, the radio is PLAYING,',
			'and NOBODY needs you.',
		]);
	});

	it('keep a product’s name whole and loud, and where it is tagged quiet', () => {
		expect(phrased('Pack this Fjord Trail Flask, pinned below. There is a reason.', 'Trail Flask')).toEqual([
			'Pack this FJORD TRAIL FLASK, pinned below.',
			'There is a REASON.',
		]);
	});

	it('hold every word once and in order, each with a punch of its own words', () => {
		const word = fc.constantFrom(
			'the',
			'and',
			'morning,',
			'go.',
			'Sunup',
			'it',
			'tagged',
			'below',
			'why?',
			'横越大西洋',
			'—',
		);
		fc.assert(
			fc.property(fc.array(word, { minLength: 1, maxLength: 30 }), fc.nat(), (words, marked) => {
				const line = { text: words.join(' '), headline: { lead: '', punch: words[marked % words.length] } };
				const phrases = phrasesOf(line);
				expect(phrases.flatMap(phrase => words.slice(...phrase.words))).toEqual(words);
				for (const { words: run, punch } of phrases) {
					expect(run[0] <= punch[0] && punch[0] < punch[1] && punch[1] <= run[1]).toBe(true);
				}
			}),
			{ seed: 4, numRuns: 300 },
		);
	});
});

describe('the closing headline', () => {
	it('shouts the chosen words of the identity', () => {
		expect(identityHeadline({ identity: 'the one who says yes to plans', identityPunch: 'says yes' })).toEqual({
			lead: 'Be the one who',
			punch: 'says yes',
			tail: 'to plans.',
		});
	});

	it('shouts the telling words of an identity that has none chosen', () => {
		expect(identityHeadline({ identity: 'the morning person' })).toMatchObject({ punch: 'morning person.' });
	});
});
