import type { EngineSettings } from './settings';

/** Downloads and prepares every model ahead of the first ad. The model code loads only when this is called. */
export async function fetchModels(settings: EngineSettings): Promise<void> {
	await (await import('./script/composer')).fetchComposerModels(settings);
	await (await import('./product/readProduct')).fetchProductModels(settings);
	await (await import('./voice/samples')).fetchVoiceModels(settings);
}
