import { describe, expect, it } from 'vitest';
import { identityHeadline, spelledOut } from '../../src/scenes/story/titles';

describe('a line that is spelled out', () => {
	it('is loud in its punch alone, wherever that falls', () => {
		const line = { text: 'Do you eat standing up, over the sink?', headline: { lead: '', punch: 'standing up' } };
		expect(spelledOut(line)).toEqual({ lead: 'Do you eat', punch: 'standing up,', tail: 'over the sink?' });
	});

	it('is loud in the last words of its last sentence if it has no punch', () => {
		expect(spelledOut({ text: 'Running late? Good.', headline: null })).toEqual({
			lead: 'Running late?',
			punch: 'Good.',
			tail: '',
		});
	});
});

describe('the closing headline', () => {
	it('shouts the chosen words of the identity', () => {
		expect(identityHeadline({ identity: 'the one who says yes to plans', identityPunch: 'says yes' })).toEqual({
			lead: 'Be the one who',
			punch: 'says yes',
			tail: 'to plans',
		});
	});

	it('shouts the last words of an identity that has none chosen', () => {
		expect(identityHeadline({ identity: 'the morning person' })).toMatchObject({ punch: 'morning person' });
	});
});
