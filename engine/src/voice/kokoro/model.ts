import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { clamp } from '../../geometry';
import { writeToCache } from '../../models/cache';
import { openSession, type Session } from '../../models/runtime';
import type { EngineSettings } from '../../settings';
import { cachePath } from '../cache';
import { kokoroFiles } from './files';
import { extractPart, type Part, PARTS, PARTS_EDITION } from './graph';

/** Scenes are painted meanwhile, and each further thread does less for the CPU time that it takes. */
const THREADS = clamp(Math.ceil(availableParallelism() / 2), 1, 4);

const tokenizerSchema = z.object({ model: z.object({ vocab: z.record(z.string(), z.number()) }) });

interface Kokoro {
	tokenIds: Map<string, number>;
	timing: Session;
	acoustics: Session;
	vocoder: Session;
}

const opened = new Map<string, Kokoro>();

/** Cutting a part out takes a gigabyte of memory, so it is done once and kept in the model cache. */
async function openPart(settings: EngineSettings, model: string, part: Part): Promise<Session> {
	const { size, mtimeMs } = await stat(model);
	const path = cachePath(settings, [model, size, mtimeMs, part, PARTS_EDITION], 'onnx');
	if (!existsSync(path)) {
		await writeToCache(path, async partial => writeFile(partial, extractPart(await readFile(model), part)));
	}
	return openSession(path, THREADS);
}

/** Opens the model once for the life of the process. */
export async function openKokoro(settings: EngineSettings): Promise<Kokoro> {
	const { model, tokenizer } = await kokoroFiles(settings);
	const kokoro = opened.get(model) ?? {
		tokenIds: new Map(Object.entries(tokenizerSchema.parse(JSON.parse(await readFile(tokenizer, 'utf8'))).model.vocab)),
		timing: await openPart(settings, model, PARTS.timing),
		acoustics: await openPart(settings, model, PARTS.acoustics),
		vocoder: await openPart(settings, model, PARTS.vocoder),
	};
	opened.set(model, kokoro);
	return kokoro;
}
