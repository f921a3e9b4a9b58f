import {
	adFieldsSchema,
	adSchema,
	adSummarySchema,
	pageOf,
	pageQuerySchema,
	retryAdSchema,
	SCENE_COUNT,
	switchVoiceSchema,
} from '@adstudio/contract';
import { z } from 'zod';
import { idempotencyHeaders as headers, onceOnAccount } from '../billing/idempotency';
import { withAccount } from '../billing/renewals';
import type { Context } from '../context';
import { type Api, SIGNED_IN } from '../http/access';
import { NO_CONTENT, sendNoContent } from '../http/noContent';
import { deleteAd } from './deletion';
import { regenerateScene, retryAd, setSceneClip, switchVoice } from './orders';
import { presentAd } from './present';
import { findAd, listAds } from './queries';
import { receiveAd, receiveClip } from './uploads';

export function adRoutes(api: Api, context: Context): void {
	const config = SIGNED_IN;
	const params = z.object({ id: z.uuid() });
	const response = { 200: adSchema };
	const scene = { params: params.extend({ index: z.coerce.number().int().min(1).max(SCENE_COUNT) }), response };

	api.post(
		'/ads',
		{
			config: { ...config, form: adFieldsSchema.extend({ image: z.file().optional() }) },
			schema: { summary: 'Make an ad', headers, response: { 201: adSchema } },
		},
		async (request, reply) => reply.code(201).send(await receiveAd(context, request)),
	);

	api.get(
		'/ads',
		{
			config,
			schema: {
				summary: 'Your ads, newest first',
				querystring: pageQuerySchema,
				response: { 200: pageOf(adSummarySchema) },
			},
		},
		request => listAds(context, request.user.id, request.query),
	);

	api.get(
		'/ads/:id',
		{ config, schema: { summary: 'One ad; poll it for progress', params, response } },
		async request => presentAd(context, await findAd(context.db, request.user.id, request.params.id)),
	);

	api.delete(
		'/ads/:id',
		{ config, schema: { summary: 'Delete an ad', params, headers, response: NO_CONTENT } },
		(request, reply) =>
			sendNoContent(
				reply,
				onceOnAccount(context, request, account => deleteAd(account, request.params.id)),
			),
	);

	api.post(
		'/ads/:id/retry',
		{ config, schema: { summary: 'Resume a failed ad', params, headers, body: retryAdSchema, response } },
		request => onceOnAccount(context, request, account => retryAd(account, request.params.id, request.body)),
	);

	api.put(
		'/ads/:id/voice',
		{
			config,
			schema: { summary: 'Switch the voiceover on or off', params, headers, body: switchVoiceSchema, response },
		},
		request => onceOnAccount(context, request, account => switchVoice(account, request.params.id, request.body)),
	);

	api.post(
		'/ads/:id/scenes/:index/regenerate',
		{ config, schema: { summary: 'Make a new take of a scene', headers, ...scene } },
		request =>
			onceOnAccount(context, request, account => regenerateScene(account, request.params.id, request.params.index)),
	);

	api.put(
		'/ads/:id/scenes/:index/clip',
		{
			config: { ...config, form: z.object({ clip: z.file() }) },
			schema: { summary: 'Put your own clip in a scene', ...scene },
		},
		request => receiveClip(context, request, request.params.id, request.params.index),
	);

	api.delete(
		'/ads/:id/scenes/:index/clip',
		{ config, schema: { summary: 'Take your clip out of a scene', ...scene } },
		({ user, params: { id, index } }) =>
			withAccount(context, user.id, account => setSceneClip(account, id, index, null)),
	);
}
