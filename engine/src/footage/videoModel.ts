import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_CLIP_BYTES, SCENE_SECONDS } from '@adstudio/contract';
import ky, { type KyInstance } from 'ky';
import { z } from 'zod';
import type { Size } from '../geometry';

export const MODEL_STILL: Size = { width: 720, height: 1280 };
const POLL_MS = 2000;
const REQUEST_MS = 60_000;
/** About half a minute in all, so that a short outage does not throw away many minutes of the model's work. */
const BACK_OFF = { limit: 7, backoffLimit: 15_000 };
const NEGATIVE_PROMPT = 'text, letters, logo, label, packaging, product, watermark';

const jobSchema = z.object({ id: z.string(), status: z.string(), error: z.unknown().optional() });

/** The operator's image-to-video server, which speaks the `/v1/videos` protocol. */
export class VideoModel {
	private readonly http: KyInstance;

	constructor(
		private readonly url: string,
		private readonly model: string | undefined,
		private readonly signal: AbortSignal,
	) {
		// Only reads are retried: a repeated POST could start a second job.
		const retry = { ...BACK_OFF, methods: ['get'], retryOnTimeout: true };
		this.http = ky.create({ signal, timeout: REQUEST_MS, retry });
	}

	async start(still: string, prompt: string, seed: number): Promise<string> {
		const body = new FormData();
		const fields = {
			prompt,
			negative_prompt: NEGATIVE_PROMPT,
			size: `${MODEL_STILL.width}x${MODEL_STILL.height}`,
			seconds: String(Math.ceil(SCENE_SECONDS)),
			seed: String(seed),
			...(this.model && { model: this.model }),
		};
		Object.entries(fields).forEach(([name, value]) => body.set(name, value));
		body.set('input_reference', new Blob([await readFile(still)], { type: 'image/jpeg' }), 'still.jpg');
		return jobSchema.parse(await this.http.post(`${this.url}/videos`, { body }).json()).id;
	}

	/** Waits for a job for as long as the signal allows, and writes its video to `file`. */
	async collect(id: string, file: string): Promise<void> {
		for (;;) {
			const job = jobSchema.parse(await this.http.get(this.jobUrl(id)).json());
			if (job.status === 'completed') {
				break;
			}
			if (job.status !== 'queued' && job.status !== 'in_progress') {
				throw new Error(`The video job is ${job.status}: ${JSON.stringify(job.error)}`);
			}
			await sleep(POLL_MS, undefined, { signal: this.signal });
		}
		const { body } = await this.http.get(`${this.jobUrl(id)}/content`);
		await pipeline(Readable.from(body ?? []), limitBytes, createWriteStream(file), { signal: this.signal });
	}

	/** Frees the server of a job that is no longer wanted. It may already be gone. */
	async cancel(id: string): Promise<void> {
		await ky.delete(this.jobUrl(id), { retry: 0, timeout: 5000 }).catch(() => undefined);
	}

	private jobUrl(id: string): string {
		return `${this.url}/videos/${encodeURIComponent(id)}`;
	}
}

async function* limitBytes(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
	let bytes = 0;
	for await (const chunk of chunks) {
		bytes += chunk.length;
		if (bytes > MAX_CLIP_BYTES) {
			throw new Error(`The video model sent more than ${MAX_CLIP_BYTES} bytes`);
		}
		yield chunk;
	}
}
