import { execa } from 'execa';
import { SAMPLE_RATE } from './speaker';

/** How ffmpeg is told of the form in which speech is held here. */
export const RAW_SAMPLES = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
export const FROM_SAMPLES = [...RAW_SAMPLES, '-i', 'pipe:0'];

/** Runs ffmpeg on `input`. Gives what it wrote, read as samples, and its log. */
export async function runFfmpeg(
	args: string[],
	input: Float32Array | Uint8Array,
	signal: AbortSignal,
): Promise<{ samples: Float32Array; log: string }> {
	const { stdout, stderr } = await execa('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], {
		input: new Uint8Array(input.buffer, input.byteOffset, input.byteLength),
		encoding: 'buffer',
		stripFinalNewline: false,
		cancelSignal: signal,
	});
	return { samples: new Float32Array(new Uint8Array(stdout).buffer), log: Buffer.from(stderr).toString() };
}

export const LEVELS_PER_SECOND = 100;
export const SAMPLES_PER_LEVEL = SAMPLE_RATE / LEVELS_PER_SECOND;

/** The level of each 10 ms, in decibels of full scale. */
export function levelsOf(samples: Float32Array): number[] {
	return Array.from({ length: Math.ceil(samples.length / SAMPLES_PER_LEVEL) }, (_, position) => {
		const span = samples.subarray(position * SAMPLES_PER_LEVEL, (position + 1) * SAMPLES_PER_LEVEL);
		return 10 * Math.log10(span.reduce((sum, sample) => sum + sample * sample, 1e-10) / SAMPLES_PER_LEVEL);
	});
}
