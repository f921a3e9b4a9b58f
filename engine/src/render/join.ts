import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SCENE_SECONDS } from '@adstudio/contract';
import { execa } from 'execa';
import { QUIET } from './encoding';

interface Join {
	dir: string;
	segments: string[];
	audio: string | null;
	video: string;
	signal: AbortSignal;
}

/** Joins segments and sound, all named assets in `dir`, by stream copy. */
export async function joinSegments({ dir, segments, audio, video, signal }: Join): Promise<void> {
	// MP4 rounds a segment's length to milliseconds, which would shift every later frame.
	const list = segments.map(segment => `file ${segment}\nduration ${SCENE_SECONDS.toFixed(6)}\n`).join('');
	await writeFile(join(dir, `${video}.txt`), list);
	const inputs = ['-f', 'concat', '-i', `${video}.txt`, ...(audio ? ['-i', audio] : [])];
	const output = ['-c', 'copy', '-map_metadata', '-1', '-movflags', '+faststart', video];
	await execa('ffmpeg', [...QUIET, ...inputs, ...output], { cwd: dir, cancelSignal: signal });
}
