import { setTimeout as sleep } from 'node:timers/promises';
import { type VoiceId, voiceIdSchema } from '@adstudio/contract';
import { getStreamAsBuffer, MaxBufferError } from 'get-stream';
import pRetry from 'p-retry';
import { StageError } from '../../errors';
import { nth } from '../../lists';
import type { EngineSettings } from '../../settings';

const MAX_ANSWER_BYTES = 16 * 2 ** 20;
const RETRIES = 3;
const FIRST_BACK_OFF_MS = 600;
const MAX_RETRY_AFTER_SECONDS = 20;

export interface ServiceCall {
	settings: EngineSettings;
	voiceId: VoiceId;
	key: string;
	signal: AbortSignal;
}

export interface AudioFile {
	bytes: Uint8Array;
	contentType: string;
}

// Services quote the key in their errors, and fetch quotes headers in its own. So no error here holds any text of theirs.

/** A rate limit or an outage, which may pass. */
class PassingError extends StageError {
	constructor(
		message: string,
		readonly retryAfterSeconds = 0,
	) {
		super('voice', message);
	}
}

function refusal({ status, headers }: Response, body: string): StageError {
	if (status === 402 || /insufficient_quota|credit_balance_exhausted/.test(body)) {
		return new StageError(
			'voice_key',
			'Your voice key is out of quota. Top up that account, or use the platform voice.',
		);
	}
	if (status === 401 || status === 403) {
		return new StageError('voice_key', 'The voice service rejected your key. Save another, or use the platform voice.');
	}
	if (status === 408 || status === 429 || status >= 500) {
		const message = `The voice service is ${status === 429 ? 'busy' : 'down'} (${status}). Try again in a few minutes.`;
		return new PassingError(message, Number(headers.get('retry-after')) || 0);
	}
	return new StageError(
		'voice',
		`The voice service refused the request (${status}). Ask the operator to check its address, model and voices.`,
	);
}

function serviceVoice({ VOICE_SERVICE_VOICES }: EngineSettings, voiceId: VoiceId): string {
	const names = VOICE_SERVICE_VOICES.split(',');
	return nth(names, voiceIdSchema.options.indexOf(voiceId)).trim();
}

/** Asks the operator's voice service, once, to say `input` under the user's key. */
export async function requestOnce(call: ServiceCall, input: string, speed: number): Promise<AudioFile> {
	const { settings, voiceId, key, signal } = call;
	if (!settings.VOICE_SERVICE_URL) {
		throw new StageError('voice_key', 'This server has no voice service set up, so your own key cannot work here.');
	}
	// One controller and a plain timer: Node 20 can collect a timeout signal that only AbortSignal.any refers to.
	const deadline = new AbortController();
	const timer = setTimeout(() => deadline.abort(), settings.VOICE_SERVICE_TIMEOUT_SECONDS * 1000);
	const voice = serviceVoice(settings, voiceId);
	try {
		const response = await fetch(`${settings.VOICE_SERVICE_URL}/audio/speech`, {
			method: 'POST',
			headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
			body: JSON.stringify({ model: settings.VOICE_SERVICE_MODEL, input, voice, response_format: 'wav', speed }),
			redirect: 'manual',
			signal: AbortSignal.any([signal, deadline.signal]),
		});
		const bytes = await getStreamAsBuffer(response.body ?? new Blob([]).stream(), { maxBuffer: MAX_ANSWER_BYTES });
		if (!response.ok) {
			throw refusal(response, bytes.toString());
		}
		return { bytes, contentType: response.headers.get('content-type') ?? '' };
	} catch (error) {
		signal.throwIfAborted();
		if (error instanceof MaxBufferError) {
			throw new StageError('voice', 'The voice service sent far more audio than one line needs.');
		}
		const fault = deadline.signal.aborted ? 'did not answer in time' : 'could not be reached';
		throw error instanceof StageError ? error : new PassingError(`The voice service ${fault}. Try again later.`);
	} finally {
		clearTimeout(timer);
	}
}

/** As `requestOnce`, but waits out a rate limit or an outage a few times. */
export function requestSpeech(call: ServiceCall, input: string, speed: number): Promise<AudioFile> {
	const { signal } = call;
	return pRetry(() => requestOnce(call, input, speed), {
		retries: RETRIES,
		minTimeout: FIRST_BACK_OFF_MS,
		signal,
		async shouldRetry({ error }) {
			if (error instanceof PassingError) {
				await sleep(Math.min(error.retryAfterSeconds, MAX_RETRY_AFTER_SECONDS) * 1000, undefined, { signal });
			}
			return error instanceof PassingError;
		},
	});
}
