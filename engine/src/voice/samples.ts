import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { type VoiceId, voiceIdSchema, VOICES } from '@adstudio/contract';
import { execaNode } from 'execa';
import pLimit from 'p-limit';
import type { EngineSettings } from '../settings';
import { cachePath } from './cache';
import { kokoroFiles } from './kokoro/files';

export interface SampleOrder {
	voiceId: VoiceId;
	text: string;
	path: string;
}

const oneAtATime = pLimit(1);

function sampleOf(settings: EngineSettings, voiceId: VoiceId): SampleOrder {
	const text = `Hi, I'm ${VOICES[voiceId].name}. This is how your next ad could sound.`;
	return { voiceId, text, path: cachePath(settings, [settings.VOICE_MODEL, voiceId, text], 'm4a') };
}

/** Speaks every sample that is missing, in a child process, since the model blocks the thread that runs it. */
function makeMissingSamples(settings: EngineSettings): Promise<void> {
	return oneAtATime(async () => {
		const samples = voiceIdSchema.options.map(voiceId => sampleOf(settings, voiceId));
		const missing = samples.filter(({ path }) => !existsSync(path));
		if (missing.length > 0) {
			const { MODEL_CACHE_DIR, HF_ENDPOINT, VOICE_MODEL } = settings;
			await execaNode(fileURLToPath(new URL('sampleProcess.ts', import.meta.url)), {
				nodeOptions: ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href],
				env: { MODEL_CACHE_DIR, HF_ENDPOINT, VOICE_MODEL },
				ipcInput: missing,
			});
		}
	});
}

/** A few seconds of a platform voice, as an M4A file. */
export async function voiceSamplePath(settings: EngineSettings, voiceId: VoiceId): Promise<string> {
	const { path } = sampleOf(settings, voiceId);
	if (!existsSync(path)) {
		await makeMissingSamples(settings);
	}
	return path;
}

/** Downloads the voice model and speaks the samples, so that no user waits for either. */
export async function fetchVoiceModels(settings: EngineSettings): Promise<void> {
	await kokoroFiles(settings);
	await makeMissingSamples(settings);
}
