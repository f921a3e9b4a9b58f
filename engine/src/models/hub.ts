import { createWriteStream, existsSync } from 'node:fs';
import { isAbsolute, join, resolve } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { SingleBar } from 'cli-progress';
import pRetry, { AbortError } from 'p-retry';
import type { EngineSettings } from '../settings';
import { writeToCache } from './cache';

type HubSettings = Pick<EngineSettings, 'MODEL_CACHE_DIR' | 'HF_ENDPOINT'>;

/** The local path of one file of a model. A hub model is downloaded once; a folder starts with `/` or `.`. */
export async function modelFile(settings: HubSettings, model: string, file: string): Promise<string> {
	if (isAbsolute(model) || model.startsWith('.')) {
		return resolve(model, file);
	}
	const path = join(settings.MODEL_CACHE_DIR, model, file);
	if (!existsSync(path)) {
		const url = `${settings.HF_ENDPOINT}/${model}/resolve/main/${file}`;
		await pRetry(() => download(url, path, `${model}/${file}`), { retries: 2 });
	}
	return path;
}

async function download(url: string, path: string, label: string): Promise<void> {
	const response = await fetch(url).catch((cause: unknown) => {
		throw new Error(`Cannot download ${label} from ${new URL(url).host}. Check the network, or set HF_ENDPOINT.`, {
			cause,
		});
	});
	if (!response.ok || !response.body) {
		const message = `The model hub answered ${response.status} for ${label}.`;
		throw response.status >= 500 || response.status === 429 ? new Error(message) : new AbortError(message);
	}
	const bar = new SingleBar({ format: `Downloading ${label} {bar} {percentage}%`, noTTYOutput: true });
	bar.start(Number(response.headers.get('content-length')), 0);
	const body = Readable.fromWeb(response.body);
	await writeToCache(path, partial => {
		body.on('data', (chunk: Buffer) => bar.increment(chunk.length));
		return pipeline(body, createWriteStream(partial));
	}).finally(() => bar.stop());
}
