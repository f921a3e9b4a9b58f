import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { clamp } from '../../geometry';
import { openSession, type Session } from '../../models/runtime';
import type { EngineSettings } from '../../settings';
import { kokoroFiles } from './files';
import { splitKokoro } from './graph';

/** Scenes are painted meanwhile, and each further thread does less for the CPU time that it takes. */
const THREADS = clamp(Math.ceil(availableParallelism() / 2), 1, 4);

const tokenizerSchema = z.object({ model: z.object({ vocab: z.record(z.string(), z.number()) }) });

export interface Kokoro {
	tokenIds: Map<string, number>;
	timing: Session;
	acoustics: Session;
	vocoder: Session;
}

const opened = new Map<string, Kokoro>();

/** Opens the model once for the life of the process. */
export async function openKokoro(settings: EngineSettings): Promise<Kokoro> {
	const files = await kokoroFiles(settings);
	const kokoro = opened.get(files.model) ?? (await load(files.model, files.tokenizer));
	opened.set(files.model, kokoro);
	return kokoro;
}

async function load(model: string, tokenizer: string): Promise<Kokoro> {
	const { vocab } = tokenizerSchema.parse(JSON.parse(await readFile(tokenizer, 'utf8'))).model;
	const { timing, acoustics, vocoder } = splitKokoro(await readFile(model));
	return {
		tokenIds: new Map(Object.entries(vocab)),
		timing: await openSession(timing(), THREADS),
		acoustics: await openSession(acoustics(), THREADS),
		vocoder: await openSession(vocoder(), THREADS),
	};
}
