import { DEFAULT_VOICE, type VoiceId } from '@adstudio/contract';
import { createSavedStore } from './savedStore';

interface Preferences {
	voiceEnabled: boolean;
	voiceId: VoiceId;
	/** Null until the user replaces the build's own address. */
	serverAddress: string | null;
}

/** Choices that belong to this device, and outlive a session. */
export const usePreferences = createSavedStore<Preferences>('preferences', {
	voiceEnabled: true,
	voiceId: DEFAULT_VOICE,
	serverAddress: null,
});
