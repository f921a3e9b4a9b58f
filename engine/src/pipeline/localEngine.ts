import { availableParallelism } from 'node:os';
import { clamp } from '../geometry';
import type { EngineSettings } from '../settings';
import type { Voiceover } from '../voice/types';
import type { AdWork, Engine, Production, Version } from '../work';
import { Pool } from './pool';
import { renderVersion } from './renderStage';
import { type Pools, Run, stageScene } from './run';
import { runScenesStage } from './scenesStage';
import { runScriptStage } from './scriptStage';

export interface LocalEngine extends Engine {
	/** Writes a contact sheet of work whose assets are in `dir`. */
	drawSheet(work: AdWork, version: Version, dir: string, file: string, signal: AbortSignal): Promise<void>;
}

export function createEngine(settings: EngineSettings): LocalEngine {
	const pools: Pools = {
		reader: new Pool('reading', 1),
		speaker: new Pool('speaking', 1),
		// Each painter keeps an encoder of several threads busy. Two or three share six scenes evenly.
		painters: new Pool('painting', clamp(availableParallelism() - 1, 2, 3)),
	};
	return {
		async produce(production) {
			const run = new Run(production, settings, pools);
			try {
				await runStages(run);
				return run.work;
			} finally {
				await run.end();
			}
		},
		drawSheet(work, version, dir, file, signal) {
			const scenes = work.scenes.map((_, position) => stageScene(work, position, version, dir));
			return pools.painters.run('drawSheet', { scenes, file }, signal);
		},
		async close() {
			await Promise.all(Object.values(pools).map(pool => pool.close()));
		},
	};
}

async function runStages(run: Run): Promise<void> {
	const { settings, pools } = run;
	const { preview } = run.production;
	const voice = preview || run.work.voiceover ? null : run.production.voice;
	const isPlatformVoice = voice?.key === null;
	pools.painters.start();
	if (voice) {
		pools.speaker.start();
	}

	if (!run.work.script) {
		await run.stage('script', () => runScriptStage(run));
	}

	// Our own voice is free, so it speaks while the scenes are drawn. A creator's quota is spent only after them.
	const earlySpeech = isPlatformVoice ? speak(run, voice) : undefined;
	earlySpeech?.catch(() => undefined);

	const undrawn = run.work.scenes.flatMap((scene, position) => (scene.drawn ? [] : position));
	if (undrawn.length > 0) {
		const modelSeconds = settings.VIDEO_MODEL_URL ? settings.VIDEO_MODEL_DEADLINE_SECONDS : 0;
		await run.stage('scenes', () => runScenesStage(run, undrawn), modelSeconds);
	}

	if (voice) {
		await run.stage('voice', async () => {
			const voiceover = await (earlySpeech ?? speak(run, voice));
			await run.save([voiceover.asset], work => ({ ...work, voiceover }));
		});
	}

	const versions = new Set([run.version, ...(Object.keys(run.work.cuts) as Version[])]);
	const outdated = [...versions].filter(version => !run.work.cuts[version]?.video);
	if (outdated.length > 0 && !preview) {
		await run.stage('render', async () => {
			await run.fetchScenes(run.work.scenes.map((_, position) => position));
			await Promise.all(outdated.map(version => renderVersion(run, version)));
		});
	}
}

async function speak(run: Run, voice: NonNullable<Production['voice']>): Promise<Voiceover> {
	const { script, brief } = run.work;
	if (!script) {
		throw new Error('Speech needs a script');
	}
	const task = { script, funnel: brief.funnel, voice, dir: run.assets.dir, settings: run.settings };
	return run.pools.speaker.run('makeVoiceover', task, run.signal);
}
