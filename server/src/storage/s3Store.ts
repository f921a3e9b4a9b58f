import { readFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import type { Settings } from '../settings';
import type { MediaStore } from './store';

/** Null when the operator has set no bucket. */
export function createS3Store(settings: Settings): MediaStore | null {
	const {
		S3_URL: endpoint,
		S3_BUCKET: Bucket,
		S3_ACCESS_KEY_ID: accessKeyId,
		S3_SECRET_ACCESS_KEY: secretAccessKey,
	} = settings;
	if (!endpoint || !Bucket || !accessKeyId || !secretAccessKey) {
		return null;
	}
	const client = new S3({
		endpoint,
		region: settings.S3_REGION,
		credentials: { accessKeyId, secretAccessKey },
		forcePathStyle: true,
		// Stores other than Amazon's mishandle the checksums that the client otherwise adds.
		requestChecksumCalculation: 'WHEN_REQUIRED',
		responseChecksumValidation: 'WHEN_REQUIRED',
		// Each viewer holds a socket, so the default of 50 would let paused players block uploads.
		requestHandler: {
			connectionTimeout: 10_000,
			socketTimeout: 60_000,
			httpAgent: { maxSockets: Infinity },
			httpsAgent: { maxSockets: Infinity },
		},
	});
	const objectOf = (adId: string, name: string) => ({ Bucket, Key: `${adId}/${name}` });
	return {
		async put(adId, name, sourcePath) {
			// The client can retry a buffer, and not a stream.
			await client.putObject({ ...objectOf(adId, name), Body: await readFile(sourcePath) });
		},
		sizeOf: (adId, name) =>
			client.headObject(objectOf(adId, name)).then(
				head => head.ContentLength ?? null,
				(error: unknown) => (error instanceof NotFound ? null : Promise.reject(error)),
			),
		async read(adId, name, range) {
			const { Body } = await client.getObject({
				...objectOf(adId, name),
				Range: range && `bytes=${range.start}-${range.end}`,
			});
			return Body as Readable;
		},
		async list(adId) {
			const Prefix = `${adId}/`;
			const objects = [];
			for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
				objects.push(...(page.Contents ?? []));
			}
			return objects.map(({ Key = '', LastModified = new Date() }) => ({
				name: Key.slice(Prefix.length),
				storedAt: LastModified,
			}));
		},
		async remove(adId, names) {
			await Promise.all(names.map(name => client.deleteObject(objectOf(adId, name))));
		},
	};
}
