import './childProcess';
import { makeVoiceover, type VoiceoverOrder } from '../../voice/makeVoiceover';
import type { Voiceover } from '../../voice/types';

/** Sends the timed lines ahead, so that the parent can have the picture rendered while the sound is made. */
export function speak(order: VoiceoverOrder): Promise<Voiceover> {
	return makeVoiceover({ ...order, onTimed: lines => process.send?.(lines) });
}
