import { readFile } from 'node:fs/promises';
import type { VoiceId } from '@adstudio/contract';
import { builtFile } from '../../builtFiles';
import { StageError } from '../../errors';
import { itemAt } from '../../lists';
import { floatOutput, type FloatTensor, Tensor } from '../../models/runtime';
import type { EngineSettings } from '../../settings';
import type { Speaker, Take } from '../speaker';
import { spokenForms } from '../../script/spoken/spokenForms';
import { framesFor, heardSeconds, soundedFrames, timeWords } from './frames';
import { TENSORS } from './graph';
import { openKokoro } from './model';
import { type Accent, phonemesOf } from './phonemes';

/** Each speed brings its voice to the pace that scripts are planned for. */
const DELIVERY: Record<VoiceId, { accent: Accent; speed: number; earlyEnd: number }> = {
	af_heart: { accent: 'en-us', speed: 0.95, earlyEnd: 0 },
	af_bella: { accent: 'en-us', speed: 0.96, earlyEnd: 1 },
	am_michael: { accent: 'en-us', speed: 1.02, earlyEnd: 3 },
	bf_emma: { accent: 'en', speed: 0.93, earlyEnd: 1 },
};
/** A voice file holds one style of this size for each length of line, from one phoneme up. */
const STYLE_SIZE = 256;
const EDGE_TOKEN = 0;
const STEPS_PER_FRAME = 2;

/** The part of each channel that lies between two frames. */
function crop({ data, dims }: FloatTensor, from: number, to: number) {
	const [channels, length] = [itemAt(dims, 1), itemAt(dims, 2)];
	const kept = (to - from) * STEPS_PER_FRAME;
	const cropped = new Float32Array(channels * kept);
	for (let channel = 0; channel < channels; channel++) {
		const start = channel * length + from * STEPS_PER_FRAME;
		cropped.set(data.subarray(start, start + kept), channel * kept);
	}
	return new Tensor('float32', cropped, [1, channels, kept]);
}

/** The platform voice. Running it blocks the thread. */
export async function kokoroSpeaker(settings: EngineSettings, voiceId: VoiceId, signal: AbortSignal): Promise<Speaker> {
	const { tokenIds, timing, acoustics, vocoder } = await openKokoro(settings).catch((cause: unknown) => {
		throw new StageError('voice', 'The voice model is missing or damaged on the server. Tell its operator.', { cause });
	});
	const { accent, speed, earlyEnd } = DELIVERY[voiceId];
	const styles = new Float32Array(Uint8Array.from(await readFile(builtFile(`voices/${voiceId}.bin`))).buffer);

	async function prepare(text: string): Promise<Take> {
		const phonemes = (await phonemesOf(spokenForms(text), accent)).filter(({ symbol }) => tokenIds.has(symbol));
		const ids = [EDGE_TOKEN, ...phonemes.flatMap(({ symbol }) => tokenIds.get(symbol) ?? []), EDGE_TOKEN];
		const style = styles.slice((phonemes.length - 1) * STYLE_SIZE, phonemes.length * STYLE_SIZE);
		const line = {
			input_ids: new Tensor('int64', BigInt64Array.from(ids, BigInt), [1, ids.length]),
			style: new Tensor('float32', style, [1, STYLE_SIZE]),
		};
		const timed = await timing.run(line);
		const counts = Array.from(floatOutput(timed, TENSORS.wantedFrames).data, count => count / speed);
		const wanted = { counts, earlyEnd };
		return {
			text,
			naturalSeconds: heardSeconds(wanted),
			foretell: seconds => timeWords(text, phonemes, framesFor(wanted, seconds)),
			async speak(seconds) {
				const frames = framesFor(wanted, seconds);
				const shaped = await acoustics.run({
					...line,
					[TENSORS.prosody]: floatOutput(timed, TENSORS.prosody),
					[TENSORS.frames]: new Tensor('float32', frames.counts, [1, ids.length]),
				});
				const { from, to, leadSeconds } = soundedFrames(frames);
				const sounded = await vocoder.run({
					style: line.style,
					[TENSORS.pitch]: crop(floatOutput(shaped, TENSORS.pitch), from, to),
					[TENSORS.features]: crop(floatOutput(shaped, TENSORS.features), from, to),
				});
				const samples = floatOutput(sounded, 'waveform').data;
				return { samples, leadSeconds, words: timeWords(text, phonemes, frames) };
			},
		};
	}

	return async texts => {
		const takes: Take[] = [];
		for (const text of texts) {
			signal.throwIfAborted();
			takes.push(await prepare(text));
		}
		return takes;
	};
}
