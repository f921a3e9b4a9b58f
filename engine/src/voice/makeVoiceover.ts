import { join } from 'node:path';
import { AD_SECONDS, type Funnel } from '@adstudio/contract';
import { newAssetName } from '../assetName';
import { StageError } from '../errors';
import { itemAt } from '../lists';
import { roundSeconds } from '../script/schedule';
import type { Script, TimedLine } from '../script/types';
import type { EngineSettings } from '../settings';
import { fitLines } from './fitting';
import { kokoroSpeaker } from './kokoro/kokoroSpeaker';
import { masterTrack, mixTrack } from './mastering';
import { serviceSpeaker } from './service/serviceSpeaker';
import type { Speech } from './speaker';
import type { VoiceChoice, Voiceover } from './types';

export interface VoiceoverOrder {
	script: Pick<Script, 'lines'>;
	funnel: Funnel;
	voice: VoiceChoice;
	/** Where the audio file is written. */
	dir: string;
	settings: EngineSettings;
	/** Left out where the work is stopped by ending its process. */
	signal?: AbortSignal;
}

/** Speaks a script on its marks. Rejects with a StageError, or with the signal's reason once it aborts. */
export async function makeVoiceover(order: VoiceoverOrder): Promise<Voiceover> {
	const { signal = new AbortController().signal } = order;
	try {
		return await speakScript(order, signal);
	} catch (cause) {
		signal.throwIfAborted();
		throw cause instanceof StageError
			? cause
			: new StageError('voice', 'The voiceover could not be made. Try again.', { cause });
	}
}

async function speakScript(
	{ script, funnel, voice, dir, settings }: VoiceoverOrder,
	signal: AbortSignal,
): Promise<Voiceover> {
	const { voiceId, key } = voice;
	const speaker =
		key === null ? await kokoroSpeaker(settings, voiceId, signal) : serviceSpeaker({ settings, voiceId, key, signal });
	const fitted = await fitLines(script.lines, funnel, speaker);

	const spoken: { speech: Speech; startSec: number }[] = [];
	const lines: TimedLine[] = [];
	for (const [position, { take, startSec, endSec, spokenSeconds }] of fitted.entries()) {
		signal.throwIfAborted();
		const speech = await take.speak(spokenSeconds);
		const inVideo = (seconds: number) => roundSeconds(Math.min(endSec, startSec + seconds));
		const words = speech.words.map(word => ({
			...word,
			startSec: inVideo(word.startSec),
			endSec: inVideo(word.endSec),
		}));
		const { beat, roles, headline } = itemAt(script.lines, position);
		spoken.push({ speech, startSec });
		lines.push({ beat, roles, headline, text: take.text, startSec, endSec, words });
	}

	const asset = newAssetName('voice', 'm4a');
	await masterTrack(mixTrack(spoken, AD_SECONDS), join(dir, asset), signal);
	return { asset, lines };
}
