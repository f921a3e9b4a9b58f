import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { Problem, toProblem } from './problem';
import { serverAddress } from './serverAddress';
import { endSession, useSession } from './session';

const TIMEOUT_MS = 20_000;

export const http = axios.create({ timeout: TIMEOUT_MS });

function currentBearer(): string | null {
	const { token } = useSession.getState();
	return token && `Bearer ${token}`;
}

http.interceptors.request.use(config => {
	config.baseURL ??= serverAddress();
	config.headers.Authorization = currentBearer();
	return config;
});

http.interceptors.response.use(undefined, async (error: unknown) => {
	// A late 401 for an earlier session must not end the present one.
	const bearer = currentBearer();
	if (isAxiosError(error) && error.status === 401 && bearer && error.config?.headers.Authorization === bearer) {
		await endSession('expired');
	}
	throw toProblem(error);
});

type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;
type Options = AxiosRequestConfig & { key?: string };

/** Sends a request whose answer has no body worth reading. */
export async function send(route: Route, { key, ...config }: Options = {}): Promise<unknown> {
	const [method, url] = route.split(' ');
	const response = await http.request({
		...config,
		method,
		url,
		headers: { ...config.headers, 'Idempotency-Key': key },
	});
	return response.data;
}

export async function ask<Schema extends z.ZodType>(
	route: Route,
	schema: Schema,
	options?: Options,
): Promise<z.output<Schema>> {
	const answer = schema.safeParse(await send(route, options));
	if (!answer.success) {
		throw new Problem('bad_answer', 'The server sent an answer that this app cannot read.', { isUnsettled: true });
	}
	return answer.data;
}

export interface Upload {
	form: FormData;
	key?: string;
	onProgress: (fraction: number) => void;
	/** How long the server may work on the file once it has all of it. */
	processingMs?: number;
}

/** A large file may take minutes on a slow line, so an upload times out only when it stops moving. */
export async function upload<Schema extends z.ZodType>(
	route: Route,
	schema: Schema,
	{ form, key, onProgress, processingMs = TIMEOUT_MS }: Upload,
): Promise<z.output<Schema>> {
	const stall = new AbortController();
	let timer = setTimeout(() => stall.abort(), TIMEOUT_MS);
	onProgress(0);
	try {
		return await ask(route, schema, {
			key,
			data: form,
			timeout: 0,
			signal: stall.signal,
			onUploadProgress: ({ progress = 0 }) => {
				clearTimeout(timer);
				timer = setTimeout(() => stall.abort(), progress < 1 ? TIMEOUT_MS : processingMs);
				onProgress(progress);
			},
		});
	} finally {
		clearTimeout(timer);
	}
}

export function serverUrl(path: string): string {
	return serverAddress() + path;
}
