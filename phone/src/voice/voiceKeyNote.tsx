import { useMe, useServerConfig } from '../accounts/queries';
import { Banner } from '../ui/banner';
import { Hint } from '../ui/words';
import { NO_VOICE_SERVICE } from './voiceWords';

/** Says whose account will make the voiceover, when the user has saved a key. */
export function VoiceKeyNote() {
	const voiceKey = useMe().data?.voiceKey;
	const config = useServerConfig().data;
	if (!voiceKey || !config) {
		return null;
	}
	return config.hasVoiceService ? (
		<Hint>Made through your own voice account, with the key ending in {voiceKey.last4}.</Hint>
	) : (
		<Banner message={`${NO_VOICE_SERVICE} Remove yours in Settings to use the platform voice.`} />
	);
}
