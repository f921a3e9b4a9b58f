import { describe, expect, it } from 'vitest';
import { itemAt } from '../../src/lists';
import { seededRandom } from '../../src/random';
import { arrange } from '../../src/script/chat/arrange';
import type { Draft, DraftLine } from '../../src/script/types';
import { validateDraft } from '../../src/script/validateDraft';
import { groundingIn } from '../../src/script/validation/grounding';
import { GOOD_SLOTS } from '../standIns/chatServer';
import { subjectFor } from './fixtures';

const SUBJECT = subjectFor('Trail Mug');
const GOOD: Draft = {
	buyer: { identity: 'the early starter', ritual: 'earlyRiser', gender: null, age: null, pet: null },
	lines: arrange(GOOD_SLOTS, 'TOF', seededRandom(1)),
};

const TRIGGER = GOOD.lines.findIndex(line => line.roles.includes('trigger'));
const QUESTION = GOOD.lines.findIndex(line => line.roles.includes('openLoop'));

function faultsWith(changes: Record<number, Partial<DraftLine>>) {
	const lines = GOOD.lines.map((line, position) => ({
		...line,
		...(changes[position] ?? changes[position - GOOD.lines.length]),
	}));
	return validateDraft({ ...GOOD, lines }, SUBJECT);
}

describe('validateDraft', () => {
	it('passes a sound draft', () => {
		expect(validateDraft(GOOD, SUBJECT)).toEqual([]);
	});

	it.each(['on one condition', 'after one quick test'])('takes "%s" as holding something back', tease => {
		const faults = faultsWith({ [TRIGGER]: { text: `Get this mug, tagged below, ${tease}.` } });
		expect(faults.filter(fault => fault.kind === 'role')).toEqual([]);
	});

	it.each<[string, Record<number, Partial<DraftLine>>, string, RegExp]>([
		['a banned line', { 1: { text: 'Another Monday, so see the link in bio.' } }, 'compliance', /link in bio/],
		['a banned shorter wording', { 1: { shorter: ['It cures Mondays.'] } }, 'compliance', /cures/],
		['a banned headline', { 1: { headline: { lead: 'guaranteed', punch: 'Monday' } } }, 'compliance', /guaranteed/],
		[
			'a phrase split across lines',
			{ 0: { shorter: ['Fresh start? Swipe'] }, 1: { shorter: ['up on Monday.'] } },
			'compliance',
			/Swipe up/,
		],
		['an invented material', { 1: { text: 'Another Monday, and it is stainless steel.' } }, 'grounding', /stainless/],
		['a line that overruns', { 1: { text: `${'Another long Monday comes, '.repeat(5)}again.` } }, 'timing', /long/],
		[
			'too few words in the shortest mix',
			Object.fromEntries(GOOD.lines.map((_, at) => [at, { shorter: ['And?'] }])),
			'timing',
			/75 to 135/,
		],
		[
			'a trigger that points nowhere',
			{ [TRIGGER]: { text: 'But wait, there is more to this.' } },
			'role',
			/product tag/,
		],
		[
			'a micro-loop that holds nothing back',
			{ [TRIGGER]: { text: 'This mug is tagged below.' } },
			'role',
			/ask or promise/,
		],
		['a missing micro-loop', { [TRIGGER]: { roles: ['trigger'] } }, 'role', /4 micro-loops/],
		['no open loop', { [QUESTION]: { roles: [] } }, 'role', /raise a question/],
		['a payoff that puts the answer off', { [-4]: { text: 'Keep watching to find out.' } }, 'role', /answer/],
		['a call with no on-platform action', { [-2]: { text: 'Save time, tap below.' } }, 'role', /call to action/],
		['a close that forgets the hook', { [-1]: { shorter: ['See you.'] } }, 'role', /key word/],
		['markup', { 1: { text: 'Another *Monday* comes, and nothing has moved.' } }, 'form', /markup/],
		['a headline that is not said', { 1: { headline: { lead: '', punch: 'Tuesday' } } }, 'form', /headline/],
		['beats out of order', { 1: { beat: 'Urgency' } }, 'form', /seven beats/],
		['a repeated line', { 4: { text: itemAt(GOOD.lines, 1).text } }, 'form', /twice/],
	])('rejects %s', (_, changes, kind, message) => {
		expect(faultsWith(changes)).toContainEqual({ kind, message: expect.stringMatching(message) });
	});

	it('judges the identity, which is drawn', () => {
		const buyer = { ...GOOD.buyer, identity: 'the acne beater' };
		expect(validateDraft({ ...GOOD, buyer }, SUBJECT).map(fault => fault.kind)).toEqual(['compliance']);
	});

	it('rejects an empty draft', () => {
		expect(validateDraft({ ...GOOD, lines: [] }, SUBJECT)).not.toEqual([]);
	});

	it('does not judge the label in the photo', () => {
		expect(validateDraft(GOOD, subjectFor('Trail Mug', null, { labelText: '100% guaranteed www.mug.com' }))).toEqual(
			[],
		);
	});
});

describe('grounding', () => {
	it.each([
		['It holds 350 ml.', '350ml'],
		['It holds twelve ounces.', '12 oz'],
		['Just $24.99.', 'Price: $24.99'],
		['Soft cotton on your arms.', 'cotton blend'],
		['It smells of fig.', 'Fig candle'],
		['Made with oats.', 'oat drink'],
		["It's waterproof.", 'water-proof shell'],
		["It's sugar-free.", 'no sugar'],
		['It lasts ten hours.', '10 hour battery'],
		['Made in Italy.', 'from Italy'],
	])('allows "%s" only when the input gives it', (line, reference) => {
		expect(groundingIn(SUBJECT)(line)).not.toEqual([]);
		expect(groundingIn(subjectFor('Trail Mug', reference))(line)).toEqual([]);
		expect(groundingIn(subjectFor('Trail Mug', null, { labelText: reference }))(line)).toEqual([]);
	});

	it.each([
		['Just $24.', '$24.99'],
		['Just $30.', '30 ml'],
		['Good for 30 days.', '30 ml'],
		["It's waterproof.", 'not waterproof'],
		["It's nut-free.", 'contains nuts'],
		['Made with aloe.', 'Aloe cures acne'],
	])('does not take "%s" from "%s"', (line, reference) => {
		expect(groundingIn(subjectFor('Trail Mug', reference))(line)).not.toEqual([]);
	});

	it('takes a colour from the photo, but no scent from a colour', () => {
		const ungrounded = groundingIn(subjectFor('Candle', null, { colorway: ['lavender'] }));
		expect(ungrounded('That lavender, in daylight.')).toEqual([]);
		expect(ungrounded('It smells of lavender.')).not.toEqual([]);
	});

	it.each(['Two alarms, one sock.', 'Give me twenty seconds.', 'Up at 6 a.m. with coffee.', 'It tastes like summer.'])(
		'lets "%s" set the scene',
		line => {
			expect(groundingIn(SUBJECT)(line)).toEqual([]);
		},
	);
});
