import { SCENE_SECONDS } from '@adstudio/contract';
import { execa } from 'execa';
import { clamp } from '../geometry';
import { QUIET } from '../render/encoding';
import { FRAME, FRAME_BYTES, FRAMES_PER_SCENE, FRAMES_PER_SECOND } from '../render/frame';
import { colourFilters } from './colourFilters';
import { MP4_ONLY, probeVideo } from './probe';

/** A short clip is slowed this much at most, and then repeats. */
const MAX_SLOWING = 1.5;
/** Below this rate, repeated frames stutter, so neighbours are mixed. */
const SMOOTH_FRAMES_PER_SECOND = 23;

/** A clip as the frames of one scene: upright, BT.709, cropped to fill the frame. Each is valid until the next. */
export async function* clipFrames(file: string, first = 0, count = FRAMES_PER_SCENE): AsyncGenerator<Uint8Array> {
	const stream = await probeVideo(file);
	if (!stream) {
		throw new Error('The clip holds no video');
	}
	const lastFrameSec = stream.duration * (1 - 1 / stream.nb_read_packets);
	const slowing = clamp(SCENE_SECONDS / lastFrameSec, 1, MAX_SLOWING);
	const smooth = stream.nb_read_packets / stream.duration / slowing >= SMOOTH_FRAMES_PER_SECOND;
	const aspect = FRAME.width / FRAME.height;
	const filters = [
		`setpts=(PTS-STARTPTS)*${slowing}`,
		`crop='min(iw,ih*${aspect}/sar)':'min(ih,iw*sar/${aspect})'`,
		`${smooth ? 'fps' : 'framerate'}=${FRAMES_PER_SECOND}`,
		`trim=start_frame=${first}`,
		...colourFilters(stream),
		'format=yuv420p',
	];
	const output = ['-vf', filters.join(), '-fps_mode', 'passthrough', '-frames:v', String(count), '-f', 'rawvideo', '-'];
	const repeats = String(Math.ceil(SCENE_SECONDS / stream.duration));
	const input = [...MP4_ONLY, '-stream_loop', repeats, '-i', file];
	const decoder = execa('ffmpeg', [...QUIET, ...input, ...output], { buffer: { stdout: false } });

	const frame = Buffer.alloc(FRAME_BYTES);
	let filled = 0;
	try {
		for await (const chunk of decoder.iterable({ binary: true })) {
			for (let read = 0; read < chunk.length;) {
				const part = chunk.subarray(read, read + FRAME_BYTES - filled);
				frame.set(part, filled);
				read += part.length;
				filled = (filled + part.length) % FRAME_BYTES;
				if (filled === 0) {
					yield frame;
				}
			}
		}
	} finally {
		decoder.kill('SIGKILL');
	}
}
