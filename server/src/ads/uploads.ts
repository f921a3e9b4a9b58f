import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Ad, adFieldsSchema, MAX_CLIP_BYTES, MAX_IMAGE_BYTES, NO_SOURCE_MESSAGE } from '@adstudio/contract';
import { cleanPhoto, newAssetName, prepareClip } from '@adstudio/engine';
import type { FastifyRequest } from 'fastify';
import { onceOnAccount } from '../billing/idempotency';
import { withAccount } from '../billing/renewals';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { readForm, refuseFile } from '../http/uploads';
import { withScratchDir } from '../scratch';
import { digest } from '../secrets';
import { storeUpload, tidyFiles } from './files';
import { createAd, requireChangeable, setSceneClip } from './orders';
import { findAd } from './queries';

const PHOTO = { field: 'image', noun: 'photo', maxBytes: MAX_IMAGE_BYTES };
const CLIP = { field: 'clip', noun: 'clip', maxBytes: MAX_CLIP_BYTES };
const CLIP_DEADLINE_MS = 3 * 60 * 1000;

/** Checks the form and stores its photo, without metadata, before anything is charged. */
export function receiveAd(context: Context, request: FastifyRequest): Promise<Ad> {
	return withScratchDir(context.settings, async dir => {
		const path = join(dir, 'upload');
		const form = await readForm(request, PHOTO, path);
		const fields = adFieldsSchema.parse(form.fields);
		const adId = randomUUID();
		const order = (photo: string | null, input: object) =>
			onceOnAccount(context, request, account => createAd(account, adId, fields, photo), { input });
		if (!form.hasFile) {
			if (!fields.referenceText) {
				throw new Refusal('invalid', NO_SOURCE_MESSAGE, PHOTO.field);
			}
			return order(null, fields);
		}

		await context.limits.count('photoByUser', request.user.id);
		const original = await readFile(path);
		const { data, extension } = await cleanPhoto(original).catch((error: unknown) => refuseFile(PHOTO, error));
		const photo = newAssetName('photo', extension);
		await writeFile(path, data);
		await storeUpload(context, adId, photo, path);
		try {
			return await order(photo, { ...fields, image: digest(original) });
		} finally {
			// A refused or repeated request made no ad. Should this fail, the booked tidy-up does it.
			await tidyFiles(context, adId).catch(() => undefined);
		}
	});
}

export async function receiveClip(
	context: Context,
	request: FastifyRequest,
	adId: string,
	sceneIndex: number,
): Promise<Ad> {
	const userId = request.user.id;
	// Checked again under the lock; this only spares the upload.
	const ad = requireChangeable(await findAd(context.db, userId, adId));
	await context.limits.count('clipByUser', userId);
	return withScratchDir(context.settings, async dir => {
		const clip = newAssetName('clip', 'mp4');
		const [original, prepared] = [join(dir, 'upload'), join(dir, clip)];
		if (!(await readForm(request, CLIP, original)).hasFile) {
			throw new Refusal('invalid', 'Choose a clip.', CLIP.field);
		}
		await prepareClip(original, prepared, AbortSignal.timeout(CLIP_DEADLINE_MS)).catch((error: unknown) =>
			refuseFile(CLIP, error),
		);
		await storeUpload(context, ad.id, clip, prepared);
		return withAccount(context, userId, account => setSceneClip(account, ad.id, sceneIndex, clip));
	});
}
