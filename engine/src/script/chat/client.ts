import getStream from 'get-stream';
import pRetry from 'p-retry';
import { z } from 'zod';
import { StageError } from '../../errors';
import { slotsSchema } from './slots';

/** A small model on a CPU takes a minute or two. */
const TIMEOUT_MS = 240_000;
const MAX_REPLY_BYTES = 256 * 1024;
/** A script is about 300 tokens. The rest is room for a model that reasons first. */
const MAX_TOKENS = 2048;
/** Seven seconds in all, which rides out a rate limit or a quick restart. */
const BACK_OFF = { retries: 3, minTimeout: 1000 };

export interface ChatServer {
	url: string;
	model?: string;
	signal?: AbortSignal;
	timeoutMs?: number;
}

export interface ChatMessage {
	role: 'system' | 'user' | 'assistant';
	content: string;
}

const contentSchema = z.union([
	z.string(),
	z.array(z.object({ text: z.string().default('') })).transform(parts => parts.map(part => part.text).join('')),
]);
const completionSchema = z.object({
	choices: z.tuple([z.object({ message: z.object({ content: contentSchema.nullish() }) })], z.unknown()),
});

class Refusal extends Error {
	constructor(
		readonly status: number,
		body: string,
	) {
		super(`HTTP ${status}: ${body.slice(0, 300)}`);
	}
}

function isPassing(error: Error): boolean {
	return error instanceof TypeError || (error instanceof Refusal && (error.status === 429 || error.status >= 500));
}

function explain(error: unknown): string {
	if (error instanceof Refusal) {
		return `The script model's server answered with error ${error.status}.`;
	}
	return error instanceof TypeError
		? "The script model's server could not be reached."
		: "The script model's server sent a reply that could not be read.";
}

/** The text of the model's next message. */
export async function complete(messages: ChatMessage[], seed: number, server: ChatServer): Promise<string> {
	const timeout = AbortSignal.timeout(server.timeoutMs ?? TIMEOUT_MS);
	const signal = AbortSignal.any(server.signal ? [server.signal, timeout] : [timeout]);
	const body = JSON.stringify({
		model: server.model,
		messages,
		seed,
		temperature: 0.7,
		max_tokens: MAX_TOKENS,
		response_format: { type: 'json_schema', json_schema: { name: 'ad_script', schema: z.toJSONSchema(slotsSchema) } },
	});
	const request = async () => {
		const headers = { 'content-type': 'application/json' };
		const response = await fetch(`${server.url}/chat/completions`, {
			method: 'POST',
			headers,
			body,
			signal,
			redirect: 'manual',
		});
		const text = response.body ? await getStream(response.body, { maxBuffer: MAX_REPLY_BYTES }) : '';
		if (!response.ok) {
			throw new Refusal(response.status, text);
		}
		return completionSchema.parse(JSON.parse(text)).choices[0].message.content ?? '';
	};
	try {
		return await pRetry(request, { ...BACK_OFF, signal, shouldRetry: ({ error }) => isPassing(error) });
	} catch (cause) {
		server.signal?.throwIfAborted();
		const reason = timeout.aborted ? 'The script model took too long to answer.' : explain(cause);
		throw new StageError('script', `${reason} Try again, or tell whoever runs this studio.`, { cause });
	}
}
