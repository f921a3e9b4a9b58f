import { z } from 'zod';
import { timestampSchema } from './common';

export const voiceIdSchema = z.enum(['af_heart', 'af_bella', 'am_michael', 'bf_emma']);
export type VoiceId = z.infer<typeof voiceIdSchema>;
export const DEFAULT_VOICE: VoiceId = 'af_heart';

export const VOICES: Record<VoiceId, { name: string; description: string }> = {
	af_heart: { name: 'Heart', description: 'Warm, American, female' },
	af_bella: { name: 'Bella', description: 'Bright, American, female' },
	am_michael: { name: 'Michael', description: 'Easy, American, male' },
	bf_emma: { name: 'Emma', description: 'Calm, British, female' },
};

export const saveVoiceKeySchema = z.object({
	key: z
		.string({ error: 'Paste your key.' })
		.trim()
		.min(8, 'That is too short to be a key.')
		.max(512, 'That is too long to be a key.')
		.regex(/^[\x21-\x7E]*$/, 'A key has no spaces or special letters. Copy it again.'),
});

export const voiceKeySchema = z.object({ last4: z.string(), verifiedAt: timestampSchema.nullable() });
export const voiceKeyTestSchema = z.object({ ok: z.boolean(), message: z.string().optional() });
