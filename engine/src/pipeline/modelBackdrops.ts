import { join } from 'node:path';
import { newAssetName } from '../assetName';
import { StageError } from '../errors';
import { prepareClip } from '../footage/prepareClip';
import { MODEL_STILL, VideoModel } from '../footage/videoModel';
import { itemAt } from '../lists';
import { seededRandom } from '../random';
import type { Run } from './run';

/** Has the operator's video model, if there is one, animate each of these scenes that has no clip yet. */
export async function animateBackdrops(run: Run, positions: number[]): Promise<void> {
	const { VIDEO_MODEL_URL, VIDEO_MODEL, VIDEO_MODEL_DEADLINE_SECONDS } = run.settings;
	if (!VIDEO_MODEL_URL) {
		return;
	}
	const stopper = new AbortController();
	const late = new StageError('scenes', 'The video model took too long and was stopped.');
	const deadline = setTimeout(() => stopper.abort(late), VIDEO_MODEL_DEADLINE_SECONDS * 1000);
	const model = new VideoModel(VIDEO_MODEL_URL, VIDEO_MODEL, AbortSignal.any([run.signal, stopper.signal]));
	const fail = (cause: unknown) =>
		stopper.abort(new StageError('scenes', 'The video model could not animate a scene.', { cause }));

	const wanted = positions.filter(position => !run.staged(position).clip);
	await Promise.all(wanted.map(position => animate(run, model, position).catch(fail)));
	clearTimeout(deadline);

	// A run that was only interrupted keeps its jobs for the next one. After a failure, Retry starts new ones.
	run.signal.throwIfAborted();
	if (stopper.signal.aborted) {
		await Promise.all(wanted.map(position => dropJob(run, model, position)));
		throw stopper.signal.reason;
	}
}

async function animate(run: Run, model: VideoModel, position: number): Promise<void> {
	const { dir } = run.assets;
	const jobId = itemAt(run.work.scenes, position).modelJobId ?? (await startJob(run, model, position));
	const download = join(dir, newAssetName('download', 'mp4'));
	const modelClip = newAssetName(`model-${position + 1}`, 'mp4');
	await model.collect(jobId, download);
	await prepareClip(download, join(dir, modelClip), run.signal);
	await run.saveScene(position, [modelClip], { modelClip, modelJobId: null });
	await model.cancel(jobId);
}

async function startJob(run: Run, model: VideoModel, position: number): Promise<string> {
	const { input } = run.staged(position);
	const scene = { input: { ...input, layers: 'backdrop' as const }, clip: null };
	const still = newAssetName('still', 'jpg');
	const { prompt } = await run.pools.painters.run('drawStill', { scene, still, size: MODEL_STILL }, run.signal);
	const seed = Math.floor(seededRandom(input.brief.seed, input.index, input.take).between(0, 2 ** 30));
	const modelJobId = await model.start(join(run.assets.dir, still), prompt, seed);
	await run.saveScene(position, [], { modelJobId });
	return modelJobId;
}

async function dropJob(run: Run, model: VideoModel, position: number): Promise<void> {
	const { modelJobId } = itemAt(run.work.scenes, position);
	if (modelJobId) {
		await run.saveScene(position, [], { modelJobId: null });
		await model.cancel(modelJobId);
	}
}
