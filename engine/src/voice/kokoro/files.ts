import { modelFile } from '../../models/hub';
import type { EngineSettings } from '../../settings';

/** Where Kokoro's files are, downloading them first if need be. */
export async function kokoroFiles(settings: EngineSettings): Promise<{ model: string; tokenizer: string }> {
	return {
		tokenizer: await modelFile(settings, settings.VOICE_MODEL, 'tokenizer.json'),
		model: await modelFile(settings, settings.VOICE_MODEL, 'onnx/model.onnx'),
	};
}
