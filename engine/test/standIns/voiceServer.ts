import type { ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { execa } from 'execa';
import { estimateWords } from '../../src/script/planning';
import { serveOnLoopback } from './loopback';

const RATE = 24_000;
const GAP_SECONDS = 0.03;

/** Each key stands for one kind of account. Any other key is rejected. */
export const VOICE_KEYS = {
	good: 'sk-good-7c1f0a9e42',
	spent: 'sk-spent-55d2b7e013',
	/** Rate-limited for its first two requests. */
	busyAtFirst: 'sk-busy-at-first-90ab',
	alwaysBusy: 'sk-always-busy-31ce',
	down: 'sk-outage-6e48d1f7',
	hanging: 'sk-hanging-0b93c5a2',
	bad: 'sk-revoked-e27a4d68',
};

export interface SpeechRequest {
	key: string;
	model: string;
	input: string;
	voice: string;
	speed: number;
}

export interface VoiceServerOptions {
	/** How long its speech is, against the planned length. */
	length?: number;
	ignoresSpeed?: boolean;
	/** Added after each comma or full stop inside a line. */
	extraPauseSeconds?: number;
	/** ffmpeg's output options for the answer. */
	encoding?: string[];
	contentType?: string;
	/** Answers in place of the stand-in. */
	respond?: (response: ServerResponse, request: SpeechRequest) => void;
}

/** A hummed note for each word, between stretches of silence, and when each note starts. */
export function hum(input: string, length = 1, extraPauseSeconds = 0) {
	const pieces = [new Float32Array(0.3 * RATE)];
	const starts: number[] = [];
	let cursor = 0;
	for (const { seconds, pause } of estimateWords(input)) {
		const count = Math.round((seconds * length - GAP_SECONDS / 2) * RATE);
		const note = Float32Array.from({ length: count }, (_, i) => {
			const phase = (2 * Math.PI * 180 * i) / RATE;
			return 0.15 * Math.min(1, i / 240, (count - i) / 240) * (Math.sin(phase) + Math.sin(3 * phase) / 2);
		});
		const gap = new Float32Array(Math.round((GAP_SECONDS + (pause && pause * length + extraPauseSeconds)) * RATE));
		starts.push(cursor / RATE);
		pieces.push(note, gap);
		cursor += note.length + gap.length;
	}
	pieces.push(new Float32Array(0.5 * RATE));
	return { samples: Float32Array.from(pieces.flatMap(piece => [...piece])), starts };
}

function wav(samples: Float32Array): Buffer {
	// Sizes are left open, as a server that streams leaves them.
	const header = Buffer.alloc(44, 0xff);
	header.write('RIFF', 0);
	header.write('WAVEfmt ', 8);
	[16, 0x10001, RATE, RATE * 2, 0x100002].forEach((field, i) => header.writeUInt32LE(field, 16 + 4 * i));
	header.write('data', 36);
	return Buffer.concat([header, Buffer.from(Int16Array.from(samples, sample => sample * 32767).buffer)]);
}

function refuse(response: ServerResponse, status: number, type: string, message: string) {
	response.writeHead(status, { 'content-type': 'application/json' });
	response.end(JSON.stringify({ error: { type, code: type, message } }));
}

/** A stand-in for a `/v1/audio/speech` server, on a free loopback port. Like a real one, it quotes a bad key. */
export async function startVoiceServer(options: VoiceServerOptions = {}) {
	const { length = 1, ignoresSpeed = false, extraPauseSeconds = 0, encoding, contentType = 'audio/wav' } = options;
	const requests: SpeechRequest[] = [];

	async function answer(response: ServerResponse, { key, input, speed }: SpeechRequest) {
		const isEarly = requests.filter(request => request.key === key).length <= 2;
		if (key === VOICE_KEYS.spent) {
			refuse(response, 429, 'insufficient_quota', `The account of ${key} has no quota left.`);
		} else if (key === VOICE_KEYS.alwaysBusy || (key === VOICE_KEYS.busyAtFirst && isEarly)) {
			refuse(response, 429, 'rate_limit_exceeded', `Rate limit reached for ${key}.`);
		} else if (key === VOICE_KEYS.down) {
			refuse(response, 503, 'server_error', 'The engine is overloaded.');
		} else if (key === VOICE_KEYS.good || key === VOICE_KEYS.busyAtFirst) {
			const plain = wav(hum(input, ignoresSpeed ? length : length / speed, extraPauseSeconds).samples);
			const convert = (args: string[]) =>
				execa('ffmpeg', ['-i', '-', ...args, '-'], { input: plain, encoding: 'buffer', stripFinalNewline: false });
			response.writeHead(200, { 'content-type': contentType }).end(encoding ? (await convert(encoding)).stdout : plain);
		} else if (key !== VOICE_KEYS.hanging) {
			refuse(response, 401, 'invalid_api_key', `Incorrect API key provided: ${key}.`);
		}
	}

	const server = await serveOnLoopback(async (incoming, response) => {
		const body = await json(incoming).catch(() => null);
		if (!body || incoming.method !== 'POST' || incoming.url !== '/v1/audio/speech') {
			refuse(response, 404, 'not_found', 'No such route.');
			return;
		}
		const request = { ...(body as SpeechRequest), key: incoming.headers.authorization?.replace('Bearer ', '') ?? '' };
		requests.push(request);
		await (options.respond ?? answer)(response, request);
	});
	return {
		/** The value for VOICE_SERVICE_URL. */
		url: `${server.url}/v1`,
		requests,
		close: server.close,
	};
}
