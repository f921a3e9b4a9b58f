import { availableParallelism } from 'node:os';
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

/** Threads spin while they wait for each other, which doubles the cost when they outnumber the free cores. */
const THREADS = Math.ceil(availableParallelism() / 2);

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
