import { availableParallelism } from 'node:os';
import { clamp } from '../geometry';
import type { EngineSettings } from '../settings';
import type { AdWork, Engine, Version } from '../work';
import { Pool } from './pool';
import { encodeAhead, renderVersion } from './renderStage';
import { type Pools, Run, stageScene } from './run';
import { runScenesStage } from './scenesStage';
import { runScriptStage } from './scriptStage';
import { startRecording } from './voiceStage';

export interface LocalEngine extends Engine {
	/** Writes a contact sheet of work whose assets are in `dir`. */
	drawSheet(work: AdWork, version: Version, dir: string, file: string, signal: AbortSignal): Promise<void>;
}

/**
 * The reader idles while memory peaks, so glibc gives its blocks of 4 MB and more back to the system instead of leaving
 * holes in the heap. Huge pages make them quick to get again.
 */
const RETURN_LARGE_BLOCKS = {
	GLIBC_TUNABLES: 'glibc.malloc.mmap_threshold=4000000:glibc.malloc.trim_threshold=32000000:glibc.malloc.hugetlb=1',
};

export function createEngine(settings: EngineSettings): LocalEngine {
	const pools: Pools = {
		reader: new Pool('reading', 1, 4, RETURN_LARGE_BLOCKS),
		speaker: new Pool('speaking', 1, 4),
		// Each painter keeps an encoder of several threads busy, and two or three share six scenes evenly.
		// They give way to the voice, which is the longer job and cannot be split.
		painters: new Pool('painting', clamp(availableParallelism() - 1, 2, 3), 14),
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
	pools.painters.start();
	if (voice) {
		pools.speaker.start();
	}

	if (!run.work.script) {
		await run.stage('script', () => runScriptStage(run));
	}

	// Our own voice is free, so it speaks while the scenes are drawn. A creator's quota is spent only after them.
	const earlyRecording = voice?.key === null ? startRecording(run, voice) : undefined;

	const undrawn = run.work.scenes.flatMap((scene, position) => (scene.drawn ? [] : position));
	if (undrawn.length > 0) {
		const modelSeconds = settings.VIDEO_MODEL_URL ? settings.VIDEO_MODEL_DEADLINE_SECONDS : 0;
		await run.stage('scenes', () => runScenesStage(run, undrawn), modelSeconds);
	}

	const ahead: Partial<Record<Version, Promise<string>[]>> = {};
	if (voice) {
		await run.stage('voice', async () => {
			const recording = earlyRecording ?? startRecording(run, voice);
			ahead.voiced = await encodeAhead(run, await recording.lines);
			const voiceover = await recording.voiceover;
			await run.save([voiceover.asset], work => ({ ...work, voiceover }));
		});
	}

	const versions = new Set([run.version, ...(Object.keys(run.work.cuts) as Version[])]);
	const outdated = [...versions].filter(version => !run.work.cuts[version]?.video);
	if (outdated.length > 0 && !preview) {
		await run.stage('render', async () => {
			await run.fetchScenes();
			await Promise.all(outdated.map(version => renderVersion(run, version, ahead[version])));
		});
	}
}
