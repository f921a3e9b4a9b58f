// The child process that samples.ts starts.
import { getOneMessage } from 'execa';
import { itemAt } from '../lists';
import { engineSettingsSchema } from '../settings';
import { writeToCache } from '../models/cache';
import { kokoroSpeaker } from './kokoro/kokoroSpeaker';
import { masterTrack, mixTrack } from './mastering';
import type { SampleOrder } from './samples';

const MARGIN_SECONDS = 0.2;

const orders = (await getOneMessage()) as SampleOrder[];
const { MODEL_CACHE_DIR, HF_ENDPOINT, VOICE_MODEL } = process.env;
const settings = engineSettingsSchema.parse({ MODEL_CACHE_DIR, HF_ENDPOINT, VOICE_MODEL });
const { signal } = new AbortController();

for (const { voiceId, text, path } of orders) {
	const speaker = await kokoroSpeaker(settings, voiceId, signal);
	const take = itemAt(await speaker([text]), 0);
	const speech = await take.speak(take.naturalSeconds);
	const track = mixTrack([{ speech, startSec: MARGIN_SECONDS }], take.naturalSeconds + 2 * MARGIN_SECONDS);
	await writeToCache(path, partial => masterTrack(track, partial, signal));
}
