import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { appForFile, DAY_MS, pausedEngine } from '../support/app';
import { createStandInEngine } from '../support/standInEngine';

const app = await appForFile();

describe('charging', () => {
	test('an ad costs 10 with a voice and 8 without, plan credits first', async () => {
		const user = await app.signUp({ credits: [14, 20] });
		expect((await user.order()).body.creditsCharged).toBe(10);
		expect((await user.order({ voiceEnabled: false })).body.creditsCharged).toBe(8);
		expect(await user.balance()).toEqual([0, 16]);
		expect((await user.ledger()).slice(2)).toEqual([
			'generation plan -10',
			'generation plan -4',
			'generation topup -4',
		]);
	});

	test('a low balance is a 402 that makes nothing', async () => {
		const user = await app.signUp({ credits: [2, 3] });
		expect(await user.order()).toMatchObject({ status: 402, body: { code: 'insufficient_credits' } });
		expect(await user.balance()).toEqual([2, 3]);
		expect((await user.get('/ads')).body.items).toEqual([]);
	});

	test('the ad, the charge and the job commit together or not at all', async () => {
		const user = await app.signUp({ plan: 'starter' });
		const { send } = app.context.queue;
		const jobs = async () => (await app.query(sql`select id from pgboss.job where name = 'produce'`)).length;
		const before = await jobs();
		vi.spyOn(app.context.queue, 'send').mockImplementationOnce((...args) =>
			send(...args).then(() => Promise.reject(new Error('secret detail'))),
		);
		const { status, body } = await user.order();
		expect([status, body.code]).toEqual([500, 'internal']);
		expect(body.message).not.toContain('secret');
		expect([await user.ledger(), (await user.get('/ads')).body.items, await jobs()]).toEqual([
			['cycle_reset plan 100'],
			[],
			before,
		]);
	});
});

describe('refunds', () => {
	test.each([
		['script', true, 10],
		['compliance', true, 10],
		['scenes', true, 8],
		['voice', true, 2],
		['voice_key', true, 2],
		['render', true, 10],
		['script', false, 8],
		['scenes', false, 6],
		['render', false, 8],
	])('a failure with %s (voice %s) refunds %i, and a retry nets the price', async (code, voiceEnabled, refund) => {
		const user = await app.signUp({ plan: 'starter' });
		const price = voiceEnabled ? 10 : 8;
		const ad = await user.make({ productName: `fail-once:${code}`, voiceEnabled });
		expect(ad).toMatchObject({
			status: 'failed',
			errorCode: code,
			creditsCharged: price - refund,
			failure: { creditsRefunded: refund, retryCredits: refund },
		});
		expect(await user.balance()).toEqual([100 - price + refund, 0]);

		expect((await user.post(`/ads/${ad.id}/retry`)).body).toMatchObject({
			status: 'queued',
			errorCode: null,
			failure: null,
		});
		expect(await user.finish(ad.id)).toMatchObject({ status: 'ready', creditsCharged: price });
		expect(await user.balance()).toEqual([100 - price, 0]);
	});

	test('a retry resumes at the failed stage, and needs a failed ad and the credits', async () => {
		const user = await app.signUp({ credits: [0, 10] });
		const failed = await user.make({ productName: 'fail:voice' });
		await app.setBalance(user.id, [0, 1]);
		expect((await user.post(`/ads/${failed.id}/retry`)).status).toBe(402);
		await app.setBalance(user.id, [0, 2]);
		await user.post(`/ads/${failed.id}/retry`);
		expect((await user.post(`/ads/${failed.id}/retry`)).status).toBe(409);

		const stages = [];
		const ready = await user.finish(failed.id, {
			engine: createStandInEngine({ beforeStage: stage => stages.push(stage) }),
		});
		expect(stages).toEqual(['voice', 'render']);
		expect(ready.scenes[0].thumbnailPath).toBe(failed.scenes[0].thumbnailPath);
	});

	test('a partial refund returns top-up credits first', async () => {
		const user = await app.signUp({ plan: 'starter', credits: [4, 20] });
		await user.make({ productName: 'fail:scenes' });
		expect(await user.balance()).toEqual([2, 20]);
		expect((await user.ledger()).slice(-2)).toEqual(['refund plan 2', 'refund topup 6']);
	});

	test('a failed retry returns its credits to the bucket that paid for the retry', async () => {
		const user = await app.signUp({ credits: [0, 10] });
		const ad = await user.make({ productName: 'fail:scenes' });
		await user.post('/billing/plan', { plan: 'starter' });
		await user.post(`/ads/${ad.id}/retry`);
		await user.finish(ad.id);
		expect(await user.balance()).toEqual([100, 8]);
	});

	test('a failure after a renewal refunds plan credits, even above the allowance', async () => {
		const user = await app.signUp({ plan: 'starter' });
		const { id } = (await user.order({ productName: 'fail:script' })).body;
		app.clock.advance(32 * DAY_MS);
		await user.finish(id);
		expect(await user.balance()).toEqual([110, 0]);
	});

	test('plan credits refunded by a deletion after a renewal are written off at once', async () => {
		const user = await app.signUp({ plan: 'starter', credits: [4, 20] });
		const { id } = (await user.order()).body;
		app.clock.advance(32 * DAY_MS);
		await user.delete(`/ads/${id}`);
		expect(await user.balance()).toEqual([100, 20]);
		expect((await user.ledger()).slice(-3)).toEqual(['refund plan 4', 'refund topup 6', 'cycle_reset plan -4']);
	});

	test('plan credits refunded after the plan has ended are written off at once', async () => {
		const user = await app.signUp({ plan: 'starter' });
		const { id } = (await user.order({ productName: 'fail:script' })).body;
		await user.post('/billing/cancel');
		app.clock.advance(32 * DAY_MS);
		expect((await user.finish(id)).creditsCharged).toBe(0);
		expect(await user.balance()).toEqual([0, 0]);
	});

	test.each([
		['script', true, 8],
		['scenes', true, 2],
		['voice', true, 0],
		['render', true, 0],
		['script', false, 6],
		['scenes', false, 0],
	])(
		'deleting an ad during %s (voice %s) refunds %i, and its ledger rows stay',
		async (stage, voiceEnabled, refund) => {
			const user = await app.signUp({ plan: 'starter' });
			const { id, creditsCharged } = (await user.order({ voiceEnabled })).body;
			const { engine, reached, release } = pausedEngine(stage);
			const run = app.work(id, { engine });
			await reached;
			expect((await user.delete(`/ads/${id}`)).status).toBe(204);
			release();
			await run;
			expect(await user.balance()).toEqual([100 - creditsCharged + refund, 0]);
			expect((await user.get('/me/ledger')).body.items[0]).toMatchObject({ adId: id, adName: null });
			expect((await app.filesIn('media')).filter(path => path.includes(id))).toEqual([]);
		},
	);

	test('deleting a queued ad refunds it all, and deleting a ready one nothing', async () => {
		const user = await app.signUp({ plan: 'starter' });
		await user.delete(`/ads/${(await user.order()).body.id}`);
		await user.delete(`/ads/${(await user.make()).id}`);
		expect(await user.balance()).toEqual([90, 0]);
	});
});

describe('the database', () => {
	test.each([
		['edit a ledger row', sql`update ledger set delta = delta + 1`, 'P0001'],
		['reword a ledger row', sql`update ledger set note = 'Something else'`, 'P0001'],
		['delete a ledger row', sql`delete from ledger`, 'P0001'],
		['empty the ledger', sql`truncate ledger`, 'P0001'],
		['take a balance below zero', sql`update balances set topup_credits = -1`, '23514'],
	])('refuses to %s', async (_, statement, code) => {
		await app.signUp({ plan: 'starter' });
		await expect(app.query(statement)).rejects.toMatchObject({ cause: { code } });
	});
});
