import type { VoiceId } from '@adstudio/contract';
import type { TimedLine } from '../script/types';

export interface VoiceChoice {
	voiceId: VoiceId;
	/** The creator's own key for the operator's voice service; null for the platform voice. Never stored or logged. */
	key: string | null;
}

export interface Voiceover {
	/** 40 s of AAC in an M4A file, ready to be copied into the video. */
	asset: string;
	lines: TimedLine[];
}
