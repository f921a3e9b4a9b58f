import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newAssetName } from '../assetName';
import { linesOf } from '../describe';
import { joinSegments } from '../render/join';
import { subtitlesOf } from '../voice/subtitles';
import type { AdWork, Cut, Version } from '../work';
import type { Run } from './run';

function cutOf(work: AdWork, version: Version): Cut {
	return work.cuts[version] ?? { segments: work.scenes.map(() => null), video: null, subtitles: null };
}

function withCut(work: AdWork, version: Version, change: Partial<Cut>): AdWork {
	return { ...work, cuts: { ...work.cuts, [version]: { ...cutOf(work, version), ...change } } };
}

/** Encodes the segments that a version lacks, and joins them with those that it has. */
export async function renderVersion(run: Run, version: Version): Promise<void> {
	const { dir } = run.assets;
	const segments = await Promise.all(
		cutOf(run.work, version).segments.map((segment, position) => segment ?? renderSegment(run, version, position)),
	);
	const audio = (version === 'voiced' && run.work.voiceover?.asset) || null;
	const video = newAssetName(version, 'mp4');
	const subtitles = newAssetName(version, 'srt');
	await run.fetch([...segments, audio]);
	await joinSegments({ dir, segments, audio, video, signal: run.signal });
	await writeFile(join(dir, subtitles), subtitlesOf(linesOf(run.work, version)));
	await run.save([video, subtitles], work => withCut(work, version, { video, subtitles }));
}

async function renderSegment(run: Run, version: Version, position: number): Promise<string> {
	const segment = newAssetName(`${version}-${position + 1}`, 'mp4');
	await run.pools.painters.run('renderSegment', { scene: run.staged(position, version), segment }, run.signal);
	await run.save([segment], work =>
		withCut(work, version, { segments: cutOf(work, version).segments.with(position, segment) }),
	);
	return segment;
}
