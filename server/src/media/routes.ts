import { basename, dirname, extname } from 'node:path';
import { fileStem, voiceIdSchema } from '@adstudio/contract';
import { voiceSamplePath } from '@adstudio/engine';
import { create as attachmentHeader } from 'content-disposition';
import { eq } from 'drizzle-orm';
import parseRange from 'range-parser';
import { z } from 'zod';
import type { Context } from '../context';
import { ads } from '../db/schema';
import { Refusal } from '../errors';
import { type Api, PUBLIC } from '../http/access';
import { checkSignedPath } from './signing';

const CONTENT_TYPES: Record<string, string> = {
	'.jpg': 'image/jpeg',
	'.png': 'image/png',
	'.webp': 'image/webp',
	'.mp4': 'video/mp4',
	'.m4a': 'audio/mp4',
	'.srt': 'application/x-subrip; charset=utf-8',
};

const params = z.object({ adId: z.uuid(), name: z.string().regex(/^\w[\w.-]*$/) });
const querystring = z.object({ expires: z.string(), signature: z.string(), download: z.stringbool() }).partial();

export function mediaRoutes(api: Api, context: Context): void {
	api.get(
		'/media/:adId/:name',
		{ config: PUBLIC, schema: { summary: 'A file of an ad, by signed path', params, querystring } },
		async (request, reply) => {
			const { adId, name } = request.params;
			checkSignedPath(context, request.params, request.query);
			const [ad] = await context.db
				.select({ productName: ads.productName, funnel: ads.funnel })
				.from(ads)
				.where(eq(ads.id, adId));
			const size = await context.media.sizeOf(adId, name);
			if (!ad || size === null) {
				throw new Refusal('not_found', 'This file has been replaced or deleted.');
			}

			const ranges = parseRange(size, request.headers.range ?? '', { combine: true });
			if (ranges === -1) {
				reply.header('content-range', `bytes */${size}`);
				throw new Refusal('range_not_satisfiable', 'That range is outside the file.');
			}
			// Anything but a single range of bytes may be answered with the whole file.
			const range = ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
			const body = await context.media.read(adId, name, range);
			if (range) {
				reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
			}
			if (request.query.download) {
				reply.header(
					'content-disposition',
					attachmentHeader(`${fileStem(ad.productName)}-${ad.funnel}${extname(name)}`),
				);
			}
			return reply
				.type(CONTENT_TYPES[extname(name)] ?? 'application/octet-stream')
				.header('content-length', range ? range.end - range.start + 1 : size)
				.header('accept-ranges', 'bytes')
				.header('cache-control', 'private, max-age=21600, immutable')
				.send(body);
		},
	);

	api.get(
		'/voices/:voiceId/sample',
		{
			config: PUBLIC,
			schema: { summary: 'A short sample of a platform voice', params: z.object({ voiceId: voiceIdSchema }) },
		},
		async (request, reply) => {
			const path = await voiceSamplePath(context.settings, request.params.voiceId);
			return reply.sendFile(basename(path), dirname(path), { maxAge: '1d' });
		},
	);
}
