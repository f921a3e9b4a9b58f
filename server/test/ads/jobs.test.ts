import { StageError } from '@adstudio/engine';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { abandonJob } from '../../src/ads/job';
import { appForFile, pausedEngine, startApp } from '../support/app';
import { createStandInEngine, obeyProductName } from '../support/standInEngine';

const app = await appForFile();

describe('a stalled worker that wakes beside its replacement', () => {
	test.each([
		['goes on', undefined],
		['fails', new StageError('scenes', 'Too late.')],
	])('changes nothing when it %s', async (_, error) => {
		const user = await app.signUp({ plan: 'starter' });
		const { id } = (await user.order()).body;
		const [stalled, replacement] = [pausedEngine('scenes'), pausedEngine('render')];
		const firstRun = app.work(id, { engine: stalled.engine });
		await stalled.reached;
		const secondRun = user.finish(id, { engine: replacement.engine, attempt: 1 });
		await replacement.reached;

		const before = await user.ad(id);
		stalled.release(error);
		await firstRun;
		await app.work(id, { attempt: 0 });
		expect(await user.ad(id)).toEqual(before);
		replacement.release();
		expect(await secondRun).toMatchObject({ status: 'ready', creditsCharged: 10 });
	});

	test('cannot touch a retry of the job that was given up on', async () => {
		const user = await app.signUp({ plan: 'starter' });
		const { id } = (await user.order()).body;
		const stalled = pausedEngine('scenes');
		const run = app.work(id, { engine: stalled.engine });
		await stalled.reached;
		const [job] = await app.query(sql`select id as "adId", job_id as "jobId" from ads where id = ${id}`);
		await abandonJob(app.context, job);
		expect(await user.ad(id)).toMatchObject({ status: 'failed', errorCode: 'scenes', creditsCharged: 2 });

		await user.post(`/ads/${id}/retry`);
		stalled.release();
		await Promise.all([run, abandonJob(app.context, job)]);
		expect(await user.ad(id)).toMatchObject({ status: 'queued', creditsCharged: 10 });
	});
});

describe('a real worker', () => {
	async function startWorking(env, beforeStage = obeyProductName()) {
		const server = await startApp({ env, engine: createStandInEngine({ beforeStage }) });
		onTestFinished(server.close);
		return server;
	}

	test('fails and refunds an ad whose every attempt crashes, without repeating finished stages', async () => {
		const stages = [];
		const obey = obeyProductName();
		const front = await startApp();
		onTestFinished(front.close);
		const user = await front.signUp({ plan: 'starter' });
		const { id } = (await user.order({ productName: 'crash:scenes' })).body;
		await front.query(sql`update pgboss.job set retry_backoff = false, retry_delay = 0`);
		await startWorking(front.environment, (stage, production) => stages.push(stage) && obey(stage, production));
		const ad = await user.settled(id);
		expect(ad).toMatchObject({ status: 'failed', errorCode: 'scenes', failure: { creditsRefunded: 8 } });
		expect(ad.scenes[0].status).toBe('failed');
		expect(stages).toEqual(['script', ...Array(7).fill('scenes')]);
	});

	test('stops the job of a deleted ad, removes its files and takes the next', async () => {
		const server = await startWorking();
		const user = await server.signUp({ plan: 'starter' });
		const { id } = (await user.order({ productName: 'wait:voice' })).body;
		await expect.poll(async () => (await user.ad(id)).status).toBe('voicing');
		await user.delete(`/ads/${id}`);
		await expect.poll(() => server.filesIn('media')).toEqual([]);
		expect((await user.settled((await user.order()).body.id)).status).toBe('ready');
	});

	test('hands its ad back when it shuts down, and the next resumes at that stage', async () => {
		const front = await startApp();
		onTestFinished(front.close);
		const first = await startApp({ env: front.environment, engine: createStandInEngine() });
		const user = await front.signUp({ plan: 'starter' });
		const { id } = (await user.order({ productName: 'wait:voice' })).body;
		await expect.poll(async () => (await user.ad(id)).status).toBe('voicing');
		await first.close();

		const stages = [];
		await startWorking(front.environment, stage => stages.push(stage));
		expect(await user.settled(id)).toMatchObject({ status: 'ready', creditsCharged: 10 });
		expect(stages).toEqual(['voice', 'render']);
	});

	test("takes one user's first ad before the second of another's 50", async () => {
		const front = await startApp();
		onTestFinished(front.close);
		const [busy, newcomer] = [await front.signUp({ credits: [0, 500] }), await front.signUp({ plan: 'starter' })];
		for (let i = 1; i <= 50; i++) {
			await busy.order({ productName: `busy ${i}` });
		}
		await newcomer.order({ productName: 'newcomer' });
		const started = [];
		await startWorking(
			front.environment,
			(stage, { work }) => stage === 'script' && started.push(work.brief.productName),
		);
		await expect.poll(() => started.slice(0, 4)).toEqual(['busy 1', 'newcomer', 'busy 2', 'busy 3']);
	});
});
