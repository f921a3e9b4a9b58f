import { promisify } from 'node:util';
import { execa } from 'execa';
import { RAW_FRAMES, SEGMENT_ENCODING } from './encoding';

/** Encodes one scene's frames. Each is sent whole before the next is asked for, so they may share a buffer. */
export async function encodeSegment(frames: AsyncIterable<Uint8Array>, file: string): Promise<void> {
	const encoder = execa('ffmpeg', [...RAW_FRAMES, ...SEGMENT_ENCODING, file]);
	const write = promisify((frame: Uint8Array, done: (error?: Error | null) => void) =>
		encoder.stdin.write(frame, done),
	);
	async function feed(): Promise<void> {
		for await (const frame of frames) {
			await write(frame);
		}
		encoder.stdin.end();
	}
	try {
		await Promise.all([encoder, feed()]);
	} finally {
		encoder.kill('SIGKILL');
	}
}
