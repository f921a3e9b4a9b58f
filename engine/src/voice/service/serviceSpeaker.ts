import pLimit from 'p-limit';
import { clamp } from '../../geometry';
import { estimateSeconds } from '../../script/planning';
import { FROM_SAMPLES, RAW_SAMPLES, runFfmpeg } from '../audio';
import { SAMPLE_RATE, type Speaker, type Take } from '../speaker';
import { spokenForms } from '../../script/spoken/spokenForms';
import { alignWords } from './alignment';
import { EDGE_SECONDS, readRecording } from './recording';
import { requestSpeech, type ServiceCall } from './request';

const PARALLEL_REQUESTS = 3;
/** This many lines show the voice's pace before the rest are asked for, and paid for. */
const TRIAL_LINES = 3;
/** A voice this near to the planned pace is left to the fitting. */
const PACE_TOLERANCE = 0.1;
const SPEED_RANGE = [0.5, 2] as const;

async function recordTake(call: ServiceCall, text: string, speed: number): Promise<Take> {
	const input = spokenForms(text).filter(Boolean).join(' ');
	const recorded = await readRecording(await requestSpeech(call, input, speed), call.signal);
	const naturalSeconds = recorded.length / SAMPLE_RATE - 2 * EDGE_SECONDS;
	return {
		text,
		naturalSeconds,
		async speak(seconds) {
			const tempo = naturalSeconds / seconds;
			const stretch = [...FROM_SAMPLES, '-af', `atempo=${tempo}`, ...RAW_SAMPLES, 'pipe:1'];
			const { samples } =
				Math.abs(tempo - 1) < 0.002 ? { samples: recorded } : await runFfmpeg(stretch, recorded, call.signal);
			return { samples, leadSeconds: EDGE_SECONDS / tempo, words: alignWords(text, samples) };
		},
	};
}

/** Records lines a few at a time. The first failure stops the rest. */
async function recordTakes(call: ServiceCall, texts: readonly string[], speed: number): Promise<Take[]> {
	const failed = new AbortController();
	const signal = AbortSignal.any([call.signal, failed.signal]);
	return pLimit(PARALLEL_REQUESTS).map(texts, text =>
		recordTake({ ...call, signal }, text, speed).catch((error: unknown) => {
			failed.abort(error);
			throw error;
		}),
	);
}

/** The `speed` that would bring the voice of these takes to the planned pace. */
function speedFor(takes: readonly Take[]): number {
	const heard = takes.reduce((sum, take) => sum + take.naturalSeconds, 0);
	const ratio = heard / takes.reduce((sum, take) => sum + estimateSeconds(take.text), 0);
	return Math.abs(ratio - 1) <= PACE_TOLERANCE ? 1 : Number(clamp(ratio, ...SPEED_RANGE).toFixed(2));
}

/** The operator's voice service, under the user's own key. */
export function serviceSpeaker(call: ServiceCall): Speaker {
	let speed: number | null = null;
	return async texts => {
		if (speed !== null) {
			return recordTakes(call, texts, speed);
		}
		const trial = await recordTakes(call, texts.slice(0, TRIAL_LINES), 1);
		speed = speedFor(trial);
		const kept = speed === 1 ? trial : [];
		return [...kept, ...(await recordTakes(call, texts.slice(kept.length), speed))];
	};
}
