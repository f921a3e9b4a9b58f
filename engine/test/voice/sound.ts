import { execa } from 'execa';

/** What a finished audio file measures, by ffmpeg's own meters. */
export async function measureSound(path: string) {
	const filters = 'silencedetect=n=-40dB:d=0.1,ebur128=peak=true:framelog=verbose';
	const { stderr: log } = await execa('ffmpeg', ['-nostats', '-i', path, '-af', filters, '-f', 'null', '-']);
	const all = (pattern: RegExp) => [...log.matchAll(pattern)].map(match => Number(match[1]));
	return {
		log,
		lufs: all(/I:\s+(\S+) LUFS/g)[0],
		peakDb: all(/Peak:\s+(\S+) dB/g)[0],
		longestPause: Math.max(...all(/silence_duration: (\S+)/g)),
		soundStarts: all(/silence_end: (\S+)/g),
		soundEnds: all(/silence_start: (\S+)/g),
	};
}

export function distanceToNearest(seconds: number, candidates: number[]) {
	return Math.min(...candidates.map(candidate => Math.abs(candidate - seconds)));
}
