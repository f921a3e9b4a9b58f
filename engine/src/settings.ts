import { join } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

const modelServerUrl = z
	.url({ protocol: /^https?$/ })
	.transform(url => url.replace(/\/+$/, ''))
	.refine(url => url.endsWith('/v1'), 'must end in /v1')
	.optional();

/** The engine's environment variables. A model is named by its hub id or by a folder. */
export const engineSettingsSchema = z.object({
	MODEL_CACHE_DIR: z.string().default(join(envPaths('adstudio', { suffix: '' }).cache, 'models')),
	HF_ENDPOINT: z.url().default('https://huggingface.co'),
	EMBEDDING_MODEL: z.string().default('Xenova/all-MiniLM-L6-v2'),
	CUTOUT_MODEL: z.string().default('facebook/sam-vit-base'),
	SUBJECT_MODEL: z.string().default('facebook/dinov2-small'),
	VOICE_MODEL: z.string().default('onnx-community/Kokoro-82M-v1.0-ONNX'),
	SCRIPT_MODEL_URL: modelServerUrl,
	SCRIPT_MODEL: z.string().optional(),
	VIDEO_MODEL_URL: modelServerUrl,
	VIDEO_MODEL: z.string().optional(),
	/** How long the video model may take over all six scenes. */
	VIDEO_MODEL_DEADLINE_SECONDS: z.coerce.number().positive().default(3600),
	STAGE_DEADLINE_SECONDS: z.coerce.number().positive().default(900),
	VOICE_SERVICE_URL: modelServerUrl,
	VOICE_SERVICE_MODEL: z.string().default('tts-1'),
	VOICE_SERVICE_VOICES: z
		.string()
		.regex(/^[^,]+((,[^,]+){3})?$/, 'must be one voice name, or four with commas between them')
		.default('nova,shimmer,onyx,fable'),
	VOICE_SERVICE_TIMEOUT_SECONDS: z.coerce.number().positive().max(600).default(30),
});
export type EngineSettings = z.infer<typeof engineSettingsSchema>;
