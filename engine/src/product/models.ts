import { availableParallelism } from 'node:os';
import { clamp } from '../geometry';
import { modelFile } from '../models/hub';
import type { Session } from '../models/runtime';
import type { EngineSettings } from '../settings';
import { describeDino } from './networks/dino';
import { openNetwork } from './networks/graph';
import { describeSamDecoder } from './networks/samDecoder';
import { describeSamEncoder } from './networks/samEncoder';

export interface CutoutModels {
	subject: Session;
	encoder: Session;
	decoder: Session;
}

/** The rest of an ad waits for the reading. Threads spin while they wait for each other, so one core is left free. */
const THREADS = clamp(availableParallelism() - 1, 1, 6);

const opened = new Map<string, CutoutModels>();

/** Downloads the cut-out's weights, unless they are here already. The label reader's come in a package. */
export async function fetchProductModels(settings: EngineSettings): Promise<{ subject: string; cutout: string }> {
	const weightsOf = (model: string) => modelFile(settings, model, 'model.safetensors');
	return { subject: await weightsOf(settings.SUBJECT_MODEL), cutout: await weightsOf(settings.CUTOUT_MODEL) };
}

/** Kept open for the life of the process. A failure is not remembered, so the next ad tries again. */
export async function openCutoutModels(settings: EngineSettings): Promise<CutoutModels> {
	const paths = await fetchProductModels(settings);
	const key = JSON.stringify(paths);
	const models = opened.get(key) ?? {
		subject: await openNetwork(paths.subject, describeDino, THREADS),
		encoder: await openNetwork(paths.cutout, describeSamEncoder, THREADS),
		decoder: await openNetwork(paths.cutout, describeSamDecoder, 1),
	};
	opened.set(key, models);
	return models;
}
