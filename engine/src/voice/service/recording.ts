import { StageError } from '../../errors';
import { itemAt } from '../../lists';
import { levelsOf, RAW_SAMPLES, runFfmpeg, SAMPLES_PER_LEVEL } from '../audio';
import { SAMPLE_RATE } from '../speaker';
import type { AudioFile } from './request';

const MAX_LINE_SECONDS = 40;
const SILENCE_DB = -65;
/** What is this far below a line's loudest moment is a pause. */
export const PAUSE_BELOW_DB = 34;
/** Of each pause, this many 10 ms steps are kept on either side, since soft consonants hide there. */
const EDGE_STEPS = 15;
export const EDGE_SECONDS = (EDGE_STEPS * SAMPLES_PER_LEVEL) / SAMPLE_RATE;

/** Audio containers only: a playlist would have ffmpeg open other files. `cache:` lets it seek in a pipe. */
const ANY_AUDIO = ['-format_whitelist', 'wav,mp3,ogg,flac,aac,mov,matroska,aiff', '-protocol_whitelist', 'cache,pipe'];
/** The protocol's `pcm` has no header. */
const BARE_PCM = ['-f', 's16le', '-ar', '24000', '-ac', '1'];

/** Cuts silence, never sound: to `EDGE_SECONDS` at each end, and to twice that between words. */
function tighten(samples: Float32Array): Float32Array {
	const margin = EDGE_STEPS * SAMPLES_PER_LEVEL;
	const padded = new Float32Array(samples.length + 2 * margin);
	padded.set(samples, margin);
	const levels = levelsOf(padded);
	const floor = Math.max(...levels) - PAUSE_BELOW_DB;
	const kept = levels.map((_, step) =>
		levels.slice(Math.max(0, step - EDGE_STEPS), step + EDGE_STEPS + 1).some(level => level > floor),
	);
	return padded.filter((_, position) => itemAt(kept, Math.floor(position / SAMPLES_PER_LEVEL)));
}

/** The speech in a service's answer, whatever its format, with `EDGE_SECONDS` of quiet before and after. */
export async function readRecording({ bytes, contentType }: AudioFile, signal: AbortSignal): Promise<Float32Array> {
	const format = contentType.startsWith('audio/pcm') ? BARE_PCM : ANY_AUDIO;
	const input = [...format, '-read_ahead_limit', '-1', '-i', 'cache:pipe:0'];
	const output = ['-vn', '-t', String(MAX_LINE_SECONDS), ...RAW_SAMPLES, 'pipe:1'];
	// The failure is dropped, since ffmpeg's log can quote the answer, and the answer can quote the key.
	const decoded = await runFfmpeg([...input, ...output], bytes, signal).catch(() => null);
	signal.throwIfAborted();
	if (!decoded || !levelsOf(decoded.samples).some(level => level > SILENCE_DB)) {
		throw new StageError('voice', 'The voice service answered with something other than speech.');
	}
	if (decoded.samples.length >= MAX_LINE_SECONDS * SAMPLE_RATE) {
		throw new StageError('voice', 'The voice service took longer over one line than the whole ad lasts.');
	}
	return tighten(decoded.samples);
}
