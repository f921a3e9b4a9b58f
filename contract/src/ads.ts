import { z } from 'zod';
import { timestampSchema } from './common';
import type { Stage } from './prices';
import { requiredText, typedText } from './text';
import { BEAT_NAMES, funnelSchema, LINE_ROLES } from './timing';
import { DEFAULT_VOICE, voiceIdSchema } from './voices';

export const MAX_NAME_CHARACTERS = 80;
export const MAX_REFERENCE_CHARACTERS = 500;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 64;
export const MAX_CLIP_BYTES = 200 * 1024 * 1024;
export const MIN_CLIP_SECONDS = 1;
export const MAX_CLIP_SECONDS = 60;

export const NO_SOURCE_MESSAGE = 'Add a product photo or describe the product.';

/** The text fields of `POST /ads`. An ad also needs an image or a reference. */
export const adFieldsSchema = z.object({
	productName: requiredText('product name', MAX_NAME_CHARACTERS),
	referenceText: typedText('reference', MAX_REFERENCE_CHARACTERS).default(''),
	funnel: funnelSchema.default('TOF'),
	voiceEnabled: z.union([z.boolean(), z.stringbool()], { error: 'Use true or false.' }).default(true),
	voiceId: voiceIdSchema.default(DEFAULT_VOICE),
});
export type AdFields = z.infer<typeof adFieldsSchema>;

export const retryAdSchema = z.object({ platformVoice: z.boolean().optional() });
export const switchVoiceSchema = retryAdSchema.extend({ enabled: z.boolean(), voiceId: voiceIdSchema.optional() });

export const adStatusSchema = z.enum(['queued', 'scripting', 'scenes', 'voicing', 'rendering', 'ready', 'failed']);
export type AdStatus = z.infer<typeof adStatusSchema>;

export const STATUS_OF_STAGE: Record<Stage, AdStatus> = {
	script: 'scripting',
	scenes: 'scenes',
	voice: 'voicing',
	render: 'rendering',
};

export const adErrorCodeSchema = z.enum(['script', 'compliance', 'scenes', 'voice', 'voice_key', 'render']);
export type AdErrorCode = z.infer<typeof adErrorCodeSchema>;

export const STAGE_OF_ERROR: Record<AdErrorCode, Stage> = {
	script: 'script',
	compliance: 'script',
	scenes: 'scenes',
	voice: 'voice',
	voice_key: 'voice',
	render: 'render',
};

export const noticeSchema = z.object({ code: z.string(), message: z.string() });
export type Notice = z.infer<typeof noticeSchema>;

export const productSchema = z.object({ colorway: z.array(z.string()), packaging: z.string(), labelText: z.string() });
export type Product = z.infer<typeof productSchema>;

export const beatSchema = z.object({
	index: z.int(),
	name: z.enum(BEAT_NAMES),
	startSec: z.number(),
	endSec: z.number(),
	text: z.string(),
	hasClickTrigger: z.boolean(),
});
export type Beat = z.infer<typeof beatSchema>;

export const lineSchema = z.object({
	text: z.string(),
	startSec: z.number(),
	endSec: z.number(),
	roles: z.array(z.enum(LINE_ROLES)),
});
export type Line = z.infer<typeof lineSchema>;

export const sceneSchema = z.object({
	index: z.int(),
	prompt: z.string(),
	clipPath: z.string().nullable(),
	thumbnailPath: z.string().nullable(),
	status: z.enum(['pending', 'ready', 'failed']),
	durationSec: z.number(),
	backdrop: z.enum(['drawn', 'creator', 'model']),
	filmingTip: z.string(),
});
export type Scene = z.infer<typeof sceneSchema>;

/** What the engine has made of an ad so far. Lists are empty, and the rest null, until their stage has run. */
export const adContentSchema = z.object({
	product: productSchema.nullable(),
	identity: z.string().nullable(),
	beats: z.array(beatSchema),
	lines: z.array(lineSchema),
	scenes: z.array(sceneSchema),
	notices: z.array(noticeSchema),
	imagePath: z.string().nullable(),
	videoPath: z.string().nullable(),
	audioPath: z.string().nullable(),
	subtitlesPath: z.string().nullable(),
});
export type AdContent = z.infer<typeof adContentSchema>;

export const adSummarySchema = z.object({
	id: z.uuid(),
	productName: z.string(),
	funnel: funnelSchema,
	voiceEnabled: z.boolean(),
	status: adStatusSchema,
	errorCode: adErrorCodeSchema.nullable(),
	creditsCharged: z.int(),
	thumbnailPath: z.string().nullable(),
	createdAt: timestampSchema,
	updatedAt: timestampSchema,
});
export type AdSummary = z.infer<typeof adSummarySchema>;

/** An edit of a ready ad. The ad stays `ready`, and its old video plays, while this runs. */
export const adChangeSchema = z.object({
	kind: z.enum(['scene', 'voice', 'clip']),
	sceneIndex: z.int().nullable(),
});
export type AdChange = z.infer<typeof adChangeSchema>;

export const adSchema = z.object({
	...adSummarySchema.shape,
	...adContentSchema.shape,
	userId: z.uuid(),
	referenceText: z.string().nullable(),
	voiceId: voiceIdSchema,
	/** Set while the ad is `failed`. */
	failure: z.object({ message: z.string(), creditsRefunded: z.int(), retryCredits: z.int() }).nullable(),
	change: adChangeSchema.nullable(),
	/** The last change, if it failed; cleared by the next one. */
	failedChange: adChangeSchema
		.extend({ errorCode: adErrorCodeSchema, message: z.string(), creditsRefunded: z.int() })
		.nullable(),
	/** What flipping the voiceover would cost now. */
	voiceSwitchCredits: z.int(),
});
export type Ad = z.infer<typeof adSchema>;
