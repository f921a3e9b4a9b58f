import './childProcess';
import { makeVoiceover, type VoiceoverOrder } from '../../voice/makeVoiceover';
import { keepingCauses } from './causes';

/** Sends the timed lines ahead, so that the parent can have the picture rendered while the sound is made. */
export const speak = keepingCauses((order: VoiceoverOrder) =>
	makeVoiceover({ ...order, onTimed: lines => process.send?.(lines) }),
);
