import { clamp } from '../geometry';
import { FROM_SAMPLES, levelsOf, runFfmpeg } from './audio';
import { SAMPLE_RATE, type Speech } from './speaker';

const TARGET_LUFS = -14;
const LUFS_TOLERANCE = 0.4;
const MAX_TRUE_PEAK_DB = -1.2;
/** Encoding adds to the peaks, so the limiter starts below the limit. */
const FIRST_CEILING_DB = -2.2;
const MAX_ENCODINGS = 4;
const LINE_LEVEL_DB = -22;
const VOWEL_RANGE_DB = 20;
const FADE_SAMPLES = SAMPLE_RATE / 100;
/** Takes out rumble, and puts the voice in both channels as it is. */
const PREPARE = 'highpass=f=65,aresample=48000,pan=stereo|c0=c0|c1=c0';

function amplitude(decibels: number): number {
	return 10 ** (decibels / 20);
}

/** Lines are made one by one, so each is brought to the same level. */
function lineGain(samples: Float32Array): number {
	const levels = levelsOf(samples);
	const loudest = Math.max(...levels);
	const vowels = levels.filter(level => level > loudest - VOWEL_RANGE_DB);
	const power = vowels.reduce((sum, level) => sum + amplitude(level) ** 2, 0) / vowels.length;
	return amplitude(LINE_LEVEL_DB) / Math.sqrt(power);
}

/** Lays lines on one track. Their quiet edges may overlap, so they are added and nothing is cut. */
export function mixTrack(lines: readonly { speech: Speech; startSec: number }[], seconds: number): Float32Array {
	const track = new Float32Array(Math.round(seconds * SAMPLE_RATE));
	for (const { speech, startSec } of lines) {
		const { samples, leadSeconds } = speech;
		const offset = Math.round((startSec - leadSeconds) * SAMPLE_RATE);
		const gain = lineGain(samples);
		const [first, end] = [Math.max(0, -offset), Math.min(samples.length, track.length - offset)];
		for (let position = first; position < end; position++) {
			const fade = clamp(Math.min(position - first, end - 1 - position) / FADE_SAMPLES, 0, 1);
			track[offset + position] = (track[offset + position] ?? 0) + (samples[position] ?? 0) * gain * fade;
		}
	}
	return track;
}

function readMeter(log: string): { lufs: number; peakDb: number } {
	const summary = log.slice(log.lastIndexOf('Summary:'));
	return { lufs: Number(/I:\s+(\S+) LUFS/.exec(summary)?.[1]), peakDb: Number(/Peak:\s+(\S+) dB/.exec(summary)?.[1]) };
}

/** Writes the track as AAC in an M4A file, at the loudness and under the peak that the encoded file then shows. */
export async function masterTrack(track: Float32Array, path: string, signal: AbortSignal): Promise<void> {
	const meter = (filters: string) => ['-af', `${filters}:framelog=verbose`, '-f', 'null', '-'];
	const raw = await runFfmpeg([...FROM_SAMPLES, ...meter(`${PREPARE},ebur128=peak=none`)], track, signal);
	let gainDb = TARGET_LUFS - readMeter(raw.log).lufs;
	let ceilingDb = FIRST_CEILING_DB;
	for (let attempt = 0; attempt < MAX_ENCODINGS; attempt++) {
		const limiter = `alimiter=limit=${amplitude(ceilingDb)}:attack=3:release=60:level=false`;
		const filters = ['-af', `${PREPARE},volume=${gainDb}dB,${limiter}`];
		const encoding = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '192k', '-movflags', '+faststart', '-f', 'ipod'];
		await runFfmpeg([...FROM_SAMPLES, ...filters, ...encoding, `file:${path}`], track, signal);
		const encoded = await runFfmpeg(['-i', `file:${path}`, ...meter('ebur128=peak=true')], new Uint8Array(), signal);
		const { lufs, peakDb } = readMeter(encoded.log);
		if (Math.abs(lufs - TARGET_LUFS) <= LUFS_TOLERANCE && peakDb <= MAX_TRUE_PEAK_DB) {
			return;
		}
		gainDb += TARGET_LUFS - lufs;
		ceilingDb -= peakDb > MAX_TRUE_PEAK_DB ? peakDb - MAX_TRUE_PEAK_DB + 0.3 : 0;
	}
	throw new Error(`The voiceover did not reach ${TARGET_LUFS} LUFS under ${MAX_TRUE_PEAK_DB} dBTP`);
}
