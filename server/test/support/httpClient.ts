import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Ad } from '@adstudio/contract';
import pRetry, { AbortError } from 'p-retry';

export const PASSWORD = 'correct horse';

type Fields = Record<string, string | boolean | Buffer | File | undefined>;

export function formOf(fields: Fields): FormData {
	const form = new FormData();
	for (const [name, value] of Object.entries(fields).filter(([, given]) => given !== undefined)) {
		const file = Buffer.isBuffer(value) ? new File([new Uint8Array(value)], 'upload') : value;
		form.append(name, file instanceof File ? file : String(file));
	}
	return form;
}

export type HttpClient = ReturnType<typeof httpClient>;

/**
 * A user on a real connection. A refusal is thrown. Given a signal, it does as the app does when the server is down
 * or at fault: until that aborts, it sends the request again under the same Idempotency-Key.
 */
export function httpClient(address: () => string, token = '', signal?: AbortSignal) {
	function send(method: string, path: string, payload?: object): Promise<Buffer> {
		const isJson = !(payload instanceof FormData);
		const headers = {
			authorization: `Bearer ${token}`,
			'idempotency-key': randomUUID(),
			...(isJson && { 'content-type': 'application/json' }),
		};
		async function attempt(): Promise<Buffer> {
			const body = isJson ? JSON.stringify(payload) : payload;
			const response = await fetch(address() + path, { method, headers, body });
			const bytes = Buffer.from(await response.arrayBuffer());
			if (!response.ok) {
				const error = new Error(`${method} ${path}: ${response.status} ${bytes}`);
				throw response.status < 500 ? new AbortError(error) : error;
			}
			return bytes;
		}
		// The library gives up on a TypeError that it does not know for a network's, as a cut connection's is.
		const plainly = (error: Error) => Promise.reject(error instanceof TypeError ? new Error(error.message) : error);
		return pRetry(() => attempt().catch(plainly), {
			retries: signal ? Infinity : 0,
			minTimeout: 100,
			maxTimeout: 1000,
			signal,
		});
	}

	async function call<Answer>(method: string, path: string, payload?: object): Promise<Answer> {
		return JSON.parse(String(await send(method, path, payload)) || 'null') as Answer;
	}

	return {
		token,
		call,
		download: (path: string) => send('GET', path),
		order: (fields: Fields) => call<Ad>('POST', '/ads', formOf(fields)),

		/** Polls until the ad has no job. */
		async settled(adId: string, onPoll?: (ad: Ad) => Promise<unknown>, intervalMs = 100): Promise<Ad> {
			for (;;) {
				const ad = await call<Ad>('GET', `/ads/${adId}`);
				await onPoll?.(ad);
				if (['ready', 'failed'].includes(ad.status) && !ad.change) {
					return ad;
				}
				await sleep(intervalMs, undefined, { signal });
			}
		},
	};
}

/** A new account with that many packs of 100 credits. */
export async function newUser(address: () => string, packs = 1, signal?: AbortSignal): Promise<HttpClient> {
	const account = { email: `${randomUUID()}@example.com`, password: PASSWORD };
	const { token } = await httpClient(address, '', signal).call<{ token: string }>('POST', '/auth/signup', account);
	const user = httpClient(address, token, signal);
	await user.call('POST', '/billing/topup', { packs });
	return user;
}

/** The signed paths of every file that an ad shows. */
export function mediaPathsOf(ad: Ad): string[] {
	const ofScenes = ad.scenes.flatMap(scene => [scene.thumbnailPath, scene.clipPath]);
	return [ad.imagePath, ad.videoPath, ad.audioPath, ad.subtitlesPath, ...ofScenes].filter(path => path !== null);
}
