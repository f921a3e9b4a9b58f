import { json } from 'node:stream/consumers';
import type { Slots } from '../../src/script/chat/slots';
import { serveOnLoopback } from './loopback';

/** A reply that makes a valid script for any product and funnel stage. */
export const GOOD_SLOTS: Slots = {
	identity: 'the early starter',
	hook: 'Still waiting for a fresh start?',
	close: 'Your fresh start? Here.',
	moment: 'Another Monday comes, and nothing has moved.',
	question: 'What do early starters do differently?',
	answer: 'They set it out the night before.',
	picture: 'Picture tomorrow, with the whole morning ahead.',
	feeling: 'The street is quiet, and so are you.',
	becoming: "You're the one who is already going.",
	see: 'The light slides along its edge.',
	hear: 'It lands on the table with a tick.',
	touch: 'Your hand knows where to go.',
	whyNow: 'Tomorrow is already on its way.',
	nudge: "Don't hand it one more Monday.",
	command: 'Be the early starter.',
};

/** The model's words, a bare HTTP answer, or no answer at all. */
export type ChatReply = string | { status: number; body: string } | { hang: true };

interface ChatRequest {
	model?: string;
	messages: { role: string; content: string }[];
	response_format: { type: string; json_schema: { schema: { required: string[] } } };
}

export function scriptReply(changes: Partial<Slots> = {}): string {
	return JSON.stringify({ ...GOOD_SLOTS, ...changes });
}

/** A chat-completions server on a free local port. It gives the replies in turn, and repeats the last. */
export async function startChatServer(...replies: ChatReply[]) {
	const requests: ChatRequest[] = [];
	const server = await serveOnLoopback(async (request, response) => {
		if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
			response.writeHead(404).end();
			return;
		}
		requests.push((await json(request)) as ChatRequest);
		const reply = replies[requests.length - 1] ?? replies.at(-1) ?? scriptReply();
		if (typeof reply === 'string') {
			const choices = [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content: reply } }];
			response.writeHead(200, { 'content-type': 'application/json' });
			response.end(JSON.stringify({ object: 'chat.completion', choices }));
		} else if ('status' in reply) {
			response.writeHead(reply.status).end(reply.body);
		}
	});
	return {
		/** The value for `SCRIPT_MODEL_URL`. */
		url: `${server.url}/v1`,
		requests,
		close: server.close,
	};
}
