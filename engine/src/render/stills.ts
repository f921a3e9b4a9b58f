import { execa } from 'execa';
import type { Size } from '../geometry';
import { RAW_FRAMES } from './encoding';

/** Writes composed frames as one JPEG or PNG, each at `size`, in rows of `columns`. */
export async function writeStills(frames: Uint8Array[], size: Size, columns: number, file: string): Promise<void> {
	const filters = [
		`scale=${size.width}:${size.height}:in_color_matrix=bt709:in_range=tv:flags=area+accurate_rnd+full_chroma_int`,
		'format=rgb24',
		`tile=${columns}x${Math.ceil(frames.length / columns)}:padding=${frames.length > 1 ? 6 : 0}`,
	];
	const output = ['-vf', filters.join(), '-frames:v', '1', '-q:v', '3', '-update', '1', file];
	await execa('ffmpeg', [...RAW_FRAMES, ...output], { input: Buffer.concat(frames) });
}
