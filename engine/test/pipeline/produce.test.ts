import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import {
	assetsOf,
	createEngine,
	describeAd,
	engineSettingsSchema,
	folderAssets,
	startWork,
	withCreatorClip,
	withNewTake,
} from '../../src';
import { stageScene } from '../../src/pipeline/run';
import { OpenScene } from '../../src/pipeline/openScene';
import { colourAt, colourError } from '../frameColours';
import { scratchDir } from '../scratch';
import { CLIP_COLOURS, startVideoServer } from '../standIns/videoServer';

const dir = scratchDir();
const brief = {
	productName: 'Trail Running Shoes',
	referenceText: 'For road and trail',
	funnel: 'TOF',
	seed: 1,
	photo: null,
};
const REACHED_RENDER = new Error('reached the render stage');

function engineWith(variables) {
	const engine = createEngine(engineSettingsSchema.parse({ ...process.env, ...variables }));
	afterAll(() => engine.close());
	return engine;
}

/** Runs up to the render stage, and reports what a caller would have stored by then. */
async function produce(engine, work, { stopWhen = () => false, ...rest } = {}) {
	const stopper = new AbortController();
	const seen = { work, stages: [], error: null };
	const production = {
		work,
		voice: null,
		assets: folderAssets(dir),
		signal: stopper.signal,
		onStage: async stage => (stage === 'render' ? Promise.reject(REACHED_RENDER) : void seen.stages.push(stage)),
		async onProgress(progress) {
			seen.work = JSON.parse(JSON.stringify(progress));
			if (stopWhen(progress)) {
				stopper.abort(new Error('stopped'));
			}
		},
	};
	await engine.produce({ ...production, ...rest }).catch(error => (seen.error = error));
	return seen;
}

const engine = engineWith({});
const previewed = await produce(engine, startWork(brief), { preview: true });
const scripted = { ...previewed.work, scenes: startWork(brief).scenes };

test('stages run in order, and every file that the work names exists', () => {
	expect(previewed).toMatchObject({ stages: ['script', 'scenes'], error: null });
	expect(assetsOf(previewed.work).filter(asset => existsSync(join(dir, asset)))).toHaveLength(6);
	const { beats, scenes } = describeAd(previewed.work, 'silent', String);
	expect([beats.length, new Set(scenes.map(scene => scene.prompt)).size]).toEqual([7, 6]);
});

test('a new take draws that scene alone, and outdates only its segment in each version', async () => {
	const cut = { segments: ['a', 'b', 'c', 'd', 'e', 'f'], video: 'v', subtitles: 's' };
	const edited = withNewTake({ ...previewed.work, cuts: { voiced: cut, silent: cut } }, 3);
	const outdated = { segments: ['a', 'b', null, 'd', 'e', 'f'], video: null };
	expect(edited.cuts).toMatchObject({ voiced: outdated, silent: outdated });
	const { stages, work } = await produce(engine, edited);
	expect(stages).toEqual(['scenes']);
	const changed = work.scenes.filter((scene, i) => scene.drawn.thumbnail !== previewed.work.scenes[i].drawn.thumbnail);
	expect(changed).toEqual([work.scenes[2]]);
});

test('a fault inside a stage becomes the error of that stage', async () => {
	const { error } = await produce(engine, withCreatorClip(previewed.work, 1, 'missing.mp4'));
	expect(error).toMatchObject({ name: 'StageError', code: 'scenes' });
});

test("a failure to save is the caller's own error, not a failed stage", async () => {
	const lost = new Error('no database');
	const { error } = await produce(engine, withNewTake(previewed.work, 1), { onProgress: () => Promise.reject(lost) });
	expect(error).toBe(lost);
});

describe('under a deadline', () => {
	const hurried = engineWith({ STAGE_DEADLINE_SECONDS: 0.01 });
	test('a stage that passes it fails with its own code', async () => {
		const { error } = await produce(hurried, startWork(brief));
		expect(error).toMatchObject({ code: 'script', message: expect.stringContaining('too long') });
	});
});

describe('with a video model', async () => {
	const server = await startVideoServer();
	afterAll(server.close);
	const animating = engineWith({ VIDEO_MODEL_URL: server.url });
	const impatient = engineWith({ VIDEO_MODEL_URL: server.url, VIDEO_MODEL_DEADLINE_SECONDS: 1 });
	const reset = outcome => Object.assign(server, { outcome, jobs: [], deleted: [] });

	test('a restart resumes the six jobs, and their clips fill the scenes in order', async () => {
		reset('in_progress');
		const stopped = await produce(animating, scripted, {
			stopWhen: work => work.scenes.every(scene => scene.modelJobId),
		});
		server.outcome = 'completed';
		const { work, error } = await produce(animating, stopped.work);
		expect(error).toBe(REACHED_RENDER);
		expect(server.jobs).toHaveLength(6);
		for (const [position, { modelJobId }] of stopped.work.scenes.entries()) {
			expect(server.jobs[modelJobId]).toMatchObject({
				seconds: '7',
				size: '720x1280',
				input_reference: { type: 'image/jpeg' },
			});
			const errors = [];
			for await (const frame of new OpenScene(stageScene(work, position, 'silent', dir)).frames()) {
				errors.push(colourError(colourAt(frame, 1070, 1910), CLIP_COLOURS[modelJobId]));
			}
			expect(errors).toHaveLength(200);
			expect(Math.max(...errors)).toBeLessThan(20);
		}
	});

	test('a failed job fails the scenes stage, and leaves no job for a retry to wait on', async () => {
		reset('failed');
		const { work, error } = await produce(animating, withNewTake(previewed.work, 2));
		expect(error).toMatchObject({ name: 'StageError', code: 'scenes' });
		expect(work.scenes[1].modelJobId).toBeNull();
	});

	test('a job that never ends fails the scenes stage at its deadline, and is cancelled', async () => {
		reset('in_progress').jobs.push({});
		const waiting = withNewTake(previewed.work, 2);
		waiting.scenes[1].modelJobId = '0';
		const { error } = await produce(impatient, waiting);
		expect(error).toMatchObject({ code: 'scenes', message: expect.stringContaining('too long') });
		expect(server.deleted).toEqual(['0']);
	});
});
