import { DEFAULT_VOICE, type VoiceId } from '@adstudio/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
	voiceEnabled: boolean;
	voiceId: VoiceId;
	/** Null until the user replaces the build's own address. */
	serverAddress: string | null;
}

/** Choices that belong to this device, and outlive a session. */
export const usePreferences = create<Preferences>()(
	persist((): Preferences => ({ voiceEnabled: true, voiceId: DEFAULT_VOICE, serverAddress: null }), {
		name: 'preferences',
		storage: createJSONStorage(() => AsyncStorage),
		skipHydration: true,
	}),
);
