import { SCENE_SECONDS } from '@adstudio/contract';
import { execa } from 'execa';
import { clamp } from '../geometry';
import { QUIET } from '../render/encoding';
import { FRAME, FRAME_BYTES, FRAMES_PER_SCENE, FRAMES_PER_SECOND } from '../render/frame';
import { MP4_ONLY, probeVideo, type VideoStream } from './probe';

/** A short clip is slowed this much at most, and then repeats. */
const MAX_SLOWING = 1.5;
/** Below this rate, repeated frames stutter, so neighbours are mixed. */
const SMOOTH_FRAMES_PER_SECOND = 23;
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const WIDE_PRIMARIES = ['bt2020', 'smpte432'];

function colourFilters(stream: VideoStream): string[] {
	const size = `${FRAME.width}:${FRAME.height}`;
	if (HDR_TRANSFERS.includes(stream.color_transfer ?? '')) {
		// 203 nits is HDR's reference white, which becomes the white of the ad.
		const linear = 'zscale=min=bt2020nc:pin=bt2020:t=linear:npl=203,format=gbrpf32le,zscale=p=bt709';
		return [`scale=${size}`, linear, 'tonemap=mobius:param=0.6:desat=0', 'zscale=t=bt709:m=bt709:r=tv'];
	}
	// Players take untagged HD video for BT.709, where ffmpeg would take it for BT.601.
	const matrix = stream.color_space || Math.max(stream.width, stream.height) < 1024 ? 'auto' : 'bt709';
	const scale = `scale=${size}:in_color_matrix=${matrix}:out_color_matrix=bt709:out_range=tv`;
	const isWide = WIDE_PRIMARIES.includes(stream.color_primaries ?? '');
	return isWide ? [scale, 'zscale=min=bt709:tin=bt709:rin=tv:p=bt709:t=bt709:m=bt709:r=tv'] : [scale];
}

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
	const output = ['-vf', filters.join(), '-vsync', 'passthrough', '-frames:v', String(count), '-f', 'rawvideo', '-'];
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
