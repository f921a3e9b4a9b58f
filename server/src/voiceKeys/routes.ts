import { saveVoiceKeySchema, voiceKeySchema, voiceKeyTestSchema } from '@adstudio/contract';
import type { Context } from '../context';
import { type Api, SIGNED_IN } from '../http/access';
import { NO_CONTENT, sendNoContent } from '../http/noContent';
import { checkVoiceKey, removeVoiceKey, saveVoiceKey } from './voiceKeys';

export function voiceKeyRoutes(api: Api, context: Context): void {
	const config = SIGNED_IN;

	api.put(
		'/voice-key',
		{ config, schema: { summary: 'Save your voice key', body: saveVoiceKeySchema, response: { 200: voiceKeySchema } } },
		request => saveVoiceKey(context, request.user.id, request.body.key),
	);

	api.delete(
		'/voice-key',
		{ config, schema: { summary: 'Remove your voice key', response: NO_CONTENT } },
		(request, reply) => sendNoContent(reply, removeVoiceKey(context, request.user.id)),
	);

	api.post(
		'/voice-key/test',
		{ config, schema: { summary: 'Try your key on the voice service', response: { 200: voiceKeyTestSchema } } },
		request => checkVoiceKey(context, request.user.id),
	);
}
