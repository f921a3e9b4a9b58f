import { join } from 'node:path';
import { AD_SECONDS, type Funnel } from '@adstudio/contract';
import { newAssetName } from '../assetName';
import { StageError } from '../errors';
import { itemAt } from '../lists';
import { roundSeconds } from '../script/schedule';
import type { DraftLine, Script, TimedLine, TimedWord } from '../script/types';
import type { EngineSettings } from '../settings';
import { fitLines, type FittedLine } from './fitting';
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
	/** Hears the final lines before the slow part, making the sound, if the voice can tell them so early. */
	onTimed?(lines: TimedLine[]): void;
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
	{ script, funnel, voice, dir, settings, onTimed }: VoiceoverOrder,
	signal: AbortSignal,
): Promise<Voiceover> {
	const { voiceId, key } = voice;
	const speaker =
		key === null ? await kokoroSpeaker(settings, voiceId, signal) : serviceSpeaker({ settings, voiceId, key, signal });
	const fitted = await fitLines(script.lines, funnel, speaker);

	const timeLines = (words: TimedWord[][]) =>
		fitted.map((line, position) => timeLine(itemAt(script.lines, position), line, itemAt(words, position)));
	const foretold = fitted.map(({ take, spokenSeconds }) => take.foretell?.(spokenSeconds));
	if (foretold.every(words => words !== undefined)) {
		onTimed?.(timeLines(foretold));
	}

	const spoken: { speech: Speech; startSec: number }[] = [];
	for (const { take, startSec, spokenSeconds } of fitted) {
		signal.throwIfAborted();
		spoken.push({ speech: await take.speak(spokenSeconds), startSec });
	}

	const asset = newAssetName('voice', 'm4a');
	await masterTrack(mixTrack(spoken, AD_SECONDS), join(dir, asset), signal);
	return { asset, lines: timeLines(spoken.map(({ speech }) => speech.words)) };
}

function timeLine(
	{ beat, roles, headline }: DraftLine,
	{ take, startSec, endSec }: FittedLine,
	heard: TimedWord[],
): TimedLine {
	const inVideo = (seconds: number) => roundSeconds(Math.min(endSec, startSec + seconds));
	const words = heard.map(word => ({ ...word, startSec: inVideo(word.startSec), endSec: inVideo(word.endSec) }));
	return { beat, roles, headline, text: take.text, startSec, endSec, words };
}
