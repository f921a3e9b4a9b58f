import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { execa } from 'execa';
import pRetry from 'p-retry';
import { glob } from 'tinyglobby';
import which from 'which';
import { freePorts } from '../../../engine/test/standIns/loopback';

const KEYS = { accessKeyId: 'test', secretAccessKey: 'a key for tests' };
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap(part => [`${part}.port`, `${part}.port.grpc`]);

export const hasSeaweed = Boolean(which.sync('weed', { nothrow: true }));

/** SeaweedFS on loopback, keeping its files in `dir`. */
export async function startSeaweed(dir: string) {
	const ports = await freePorts(PORT_FLAGS.length);
	const endpoint = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('s3.port')]}`;
	const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
	await mkdir(dir, { recursive: true });
	await writeFile(
		join(dir, 's3.json'),
		JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }] }),
	);
	const weed = execa(
		'weed',
		[
			...['-logtostderr', 'server', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
			...['-master.volumeSizeLimitMB=512', '-volume.max=32', '-volume.preStopSeconds=0'],
			...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
			...PORT_FLAGS.map((flag, i) => `-${flag}=${ports[i]}`),
		],
		{ cwd: dir, stdio: 'ignore', reject: false },
	);
	const client = new S3({
		endpoint,
		region: 'us-east-1',
		credentials: KEYS,
		forcePathStyle: true,
		requestChecksumCalculation: 'WHEN_REQUIRED',
	});
	const whenUp = (act: () => Promise<unknown>) => pRetry(act, { retries: 300, minTimeout: 200, factor: 1 });
	await whenUp(() => client.listBuckets());

	return {
		client,
		/** Makes a bucket that takes writes, and gives the server's settings for it. */
		async newBucket(Bucket: string) {
			await whenUp(() => client.createBucket({ Bucket }));
			await whenUp(() => client.putObject({ Bucket, Key: 'probe', Body: Buffer.alloc(4096) }));
			await client.deleteObject({ Bucket, Key: 'probe' });
			return {
				S3_URL: endpoint,
				S3_BUCKET: Bucket,
				S3_ACCESS_KEY_ID: KEYS.accessKeyId,
				S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
			};
		},
		async stop(): Promise<void> {
			client.destroy();
			weed.kill('SIGKILL');
			await weed;
			// It puts its sockets in /tmp, named after their ports, and a kill leaves them.
			const sockets = await glob(`/tmp/seaweedfs-*-{${ports.join()}}.sock`, { absolute: true, onlyFiles: false });
			await Promise.all(sockets.map(socket => rm(socket)));
		},
	};
}
