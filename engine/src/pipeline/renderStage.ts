import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newAssetName } from '../assetName';
import { linesOf } from '../describe';
import { joinSegments } from '../render/join';
import type { StagedScene } from './openScene';
import type { TimedLine } from '../script/types';
import { subtitlesOf } from '../voice/subtitles';
import type { AdWork, Cut, Version } from '../work';
import { forLater, type Run } from './run';

function cutOf(work: AdWork, version: Version): Cut {
	return work.cuts[version] ?? { segments: work.scenes.map(() => null), video: null, subtitles: null };
}

function withCut(work: AdWork, version: Version, change: Partial<Cut>): AdWork {
	return { ...work, cuts: { ...work.cuts, [version]: { ...cutOf(work, version), ...change } } };
}

/** Encodes the segments that a version lacks, and joins them with those that it has. */
export async function renderVersion(run: Run, version: Version, ahead: Promise<string>[] = []): Promise<void> {
	const { dir } = run.assets;
	async function makeSegment(position: number): Promise<string> {
		const segment = await (ahead[position] ?? encode(run, run.staged(position, version)));
		await run.save([segment], work =>
			withCut(work, version, { segments: cutOf(work, version).segments.with(position, segment) }),
		);
		return segment;
	}
	const segments = await Promise.all(
		cutOf(run.work, version).segments.map((segment, position) => segment ?? makeSegment(position)),
	);
	const audio = (version === 'voiced' && run.work.voiceover?.asset) || null;
	const video = newAssetName(version, 'mp4');
	const subtitles = newAssetName(version, 'srt');
	await run.fetch([...segments, audio]);
	await joinSegments({ dir, segments, audio, video, signal: run.signal });
	await writeFile(join(dir, subtitles), subtitlesOf(linesOf(run.work, version)));
	await run.save([video, subtitles], work => withCut(work, version, { video, subtitles }));
}

/** Starts the voiced segments while the sound is still being made. Nothing is saved until the render stage. */
export async function encodeAhead(run: Run, lines: TimedLine[]): Promise<Promise<string>[]> {
	await run.fetchScenes();
	return run.work.scenes.map((_, position) => {
		const { input, clip } = run.staged(position, 'voiced');
		return forLater(encode(run, { input: { ...input, lines }, clip }));
	});
}

async function encode(run: Run, scene: StagedScene): Promise<string> {
	const segment = newAssetName(`scene-${scene.input.index}`, 'mp4');
	await run.pools.painters.run('renderSegment', { scene, segment }, run.signal);
	return segment;
}
