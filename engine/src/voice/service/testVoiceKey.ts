import { DEFAULT_VOICE } from '@adstudio/contract';
import { StageError } from '../../errors';
import type { EngineSettings } from '../../settings';
import { readRecording } from './recording';
import { requestOnce } from './request';

/** The app gives up on a call after 20 s. */
const MAX_WAIT_SECONDS = 15;

/** Has the voice service say one word under `key`, and tells the user why if it cannot. */
export async function testVoiceKey(settings: EngineSettings, key: string): Promise<{ ok: boolean; message?: string }> {
	const VOICE_SERVICE_TIMEOUT_SECONDS = Math.min(settings.VOICE_SERVICE_TIMEOUT_SECONDS, MAX_WAIT_SECONDS);
	const { signal } = new AbortController();
	const call = { settings: { ...settings, VOICE_SERVICE_TIMEOUT_SECONDS }, voiceId: DEFAULT_VOICE, key, signal };
	try {
		await readRecording(await requestOnce(call, 'Hello.', 1), signal);
		return { ok: true };
	} catch (error) {
		if (error instanceof StageError) {
			return { ok: false, message: error.message };
		}
		throw error;
	}
}
