import { MAX_CLIP_SECONDS, MIN_CLIP_SECONDS, SCENE_SECONDS } from '@adstudio/contract';
import { execa, ExecaError } from 'execa';
import { InputError } from '../errors';
import { QUIET } from '../render/encoding';
import { MP4_ONLY, probeVideo, type VideoStream } from './probe';

const CODECS = ['h264', 'hevc'];
const MAX_PIXELS = 4096 * 2304;
const KEPT_SECONDS = Math.ceil(SCENE_SECONDS);
/** Phones stop a recording a few frames after its limit. */
const LENGTH_SLACK_SECONDS = 0.5;

function checkLimits(stream: VideoStream | undefined): asserts stream is VideoStream {
	if (!stream) {
		throw new InputError('unsupported', 'That file holds no video. Choose a clip from the camera or gallery.');
	}
	if (!CODECS.includes(stream.codec_name)) {
		throw new InputError('unsupported', `That clip is ${stream.codec_name} video. Save it as H.264 or HEVC.`);
	}
	if (stream.width * stream.height > MAX_PIXELS) {
		throw new InputError('too_large', `That clip is ${stream.width}x${stream.height}. Use one of 4K or less.`);
	}
	const length = `That clip lasts ${Number(stream.duration.toFixed(1))} s.`;
	if (stream.duration > MAX_CLIP_SECONDS + LENGTH_SLACK_SECONDS) {
		throw new InputError('too_large', `${length} Trim it to ${MAX_CLIP_SECONDS} s or less.`);
	}
	if (stream.duration < MIN_CLIP_SECONDS) {
		throw new InputError('unsupported', `${length} Use one of at least ${MIN_CLIP_SECONDS} s.`);
	}
}

/** Runs ffmpeg on the upload: an exit with an error is the file's fault, and anything else is ours. */
async function refusing<Result>(run: Promise<Result>, refusal: InputError): Promise<Result> {
	return run.catch((error: unknown) => {
		throw error instanceof ExecaError && error.exitCode && !/No space left/.test(error.message) ? refusal : error;
	});
}

/**
 * Checks a clip and copies the seconds that a scene needs, without sound or metadata.
 * Nothing is encoded, so this is quick enough for a request; the worker converts it as it renders.
 */
export async function prepareClip(source: string, target: string, signal?: AbortSignal): Promise<void> {
	const unreadable = new InputError('unsupported', 'That file is not a whole MP4 or MOV video. Choose another clip.');
	const damaged = new InputError('damaged', 'That clip is damaged or cut off. Save it again, then choose it.');
	const stream = await refusing(probeVideo(source, signal), unreadable);
	checkLimits(stream);

	const run = (...args: string[]) => refusing(execa('ffmpeg', [...QUIET, ...args], { cancelSignal: signal }), damaged);
	const copy = ['-map', '0:V:0', '-c', 'copy', '-map_metadata', '-1', '-map_chapters', '-1', '-f', 'mp4'];
	await run('-xerror', ...MP4_ONLY, '-i', source, '-t', String(KEPT_SECONDS), ...copy, target);
	await run('-xerror', ...MP4_ONLY, '-i', target, '-frames:v', '1', '-f', 'null', '-');
	const kept = await refusing(probeVideo(target, signal), damaged);
	if (!kept || kept.duration < Math.min(stream.duration, KEPT_SECONDS) - LENGTH_SLACK_SECONDS) {
		throw damaged;
	}
}
