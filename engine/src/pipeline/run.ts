import { setMaxListeners } from 'node:events';
import type { Stage } from '@adstudio/contract';
import pLimit from 'p-limit';
import { linesOf } from '../describe';
import { StageError } from '../errors';
import { itemAt } from '../lists';
import type { StagedScene } from './openScene';
import type { EngineSettings } from '../settings';
import type { AdWork, AssetStore, Production, SceneWork, Version } from '../work';
import type { Pool } from './pool';
import type * as painting from './tasks/painting';
import type * as reading from './tasks/reading';
import type * as speaking from './tasks/speaking';

export interface Pools {
	reader: Pool<typeof reading>;
	speaker: Pool<typeof speaking>;
	painters: Pool<typeof painting>;
}

const STAGE_WORDS: Record<Stage, string> = {
	script: 'Writing the script',
	scenes: 'Drawing the scenes',
	voice: 'Recording the voiceover',
	render: 'Rendering the video',
};

/** One call of `Engine.produce`: the work as it grows, and what its stages share. */
export class Run {
	work: AdWork;
	readonly version: Version;
	readonly assets: AssetStore;
	/** Aborts when the caller does, when a stage fails or passes its deadline, and when the run is over. */
	readonly signal: AbortSignal;
	private readonly stopper = new AbortController();
	private readonly inTurn = pLimit(1);

	constructor(
		readonly production: Production,
		readonly settings: EngineSettings,
		readonly pools: Pools,
	) {
		this.work = production.work;
		this.version = production.voice ? 'voiced' : 'silent';
		this.assets = production.assets;
		this.signal = AbortSignal.any([production.signal, this.stopper.signal]);
		setMaxListeners(0, this.signal);
	}

	/** Stops whatever is still running. Once this resolves, the caller hears nothing more. */
	async end(): Promise<void> {
		this.stopper.abort();
		await this.inTurn(() => undefined);
	}

	/** Runs a stage under its deadline. Whatever goes wrong inside it becomes that stage's error. */
	async stage(stage: Stage, act: () => Promise<void>, extraSeconds = 0): Promise<void> {
		this.signal.throwIfAborted();
		await this.production.onStage(stage);
		const late = new StageError(stage, `${STAGE_WORDS[stage]} took too long and was stopped.`);
		const deadline = setTimeout(
			() => this.stopper.abort(late),
			(this.settings.STAGE_DEADLINE_SECONDS + extraSeconds) * 1000,
		);
		try {
			await act();
		} catch (cause) {
			this.signal.throwIfAborted();
			throw cause instanceof StageError ? cause : new StageError(stage, `${STAGE_WORDS[stage]} failed.`, { cause });
		} finally {
			clearTimeout(deadline);
		}
	}

	/** Keeps new assets, then records the change that names them. Changes are saved one at a time, in order. */
	async save(assets: (string | null | undefined)[], change: (work: AdWork) => AdWork): Promise<void> {
		await Promise.all(assets.map(asset => asset && this.assets.keep(asset)));
		await this.inTurn(async () => {
			this.signal.throwIfAborted();
			this.work = change(this.work);
			// The caller's own failure, such as a lost database, is not the stage's.
			await this.production.onProgress(this.work).catch((error: unknown) => {
				this.stopper.abort(error);
				throw error;
			});
		});
	}

	saveScene(position: number, assets: string[], change: Partial<SceneWork>): Promise<void> {
		return this.save(assets, work => ({
			...work,
			scenes: work.scenes.with(position, { ...itemAt(work.scenes, position), ...change }),
		}));
	}

	async fetch(assets: (string | null | undefined)[]): Promise<void> {
		await Promise.all([...new Set(assets)].map(asset => asset && this.assets.fetch(asset)));
	}

	/** Brings in the files that drawing these scenes needs. */
	fetchScenes(positions = this.work.scenes.map((_, position) => position)): Promise<void> {
		const photo = this.work.product?.photo;
		return this.fetch([photo?.asset, photo?.cutout?.asset, ...positions.map(position => this.staged(position).clip)]);
	}

	staged(position: number, version = this.version): StagedScene {
		return stageScene(this.work, position, version, this.assets.dir);
	}
}

/** For work started ahead of its stage: a failure is heard when that stage awaits it, or not at all. */
export function forLater<Result>(work: Promise<Result>): Promise<Result> {
	work.catch(() => undefined);
	return work;
}

export function stageScene(work: AdWork, position: number, version: Version, assetDir: string): StagedScene {
	const { brief, product, script } = work;
	if (!product || !script) {
		throw new Error('Scenes need a script');
	}
	const { take, creatorClip, modelClip } = itemAt(work.scenes, position);
	const layers = creatorClip ? 'overCreator' : modelClip ? 'overModel' : 'all';
	return {
		input: { brief, product, script, index: position + 1, take, assetDir, layers, lines: linesOf(work, version) },
		clip: creatorClip ?? modelClip,
	};
}
