import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { modelFile } from '../../models/hub';
import { floatOutput, openSession, Tensor } from '../../models/runtime';
import type { EngineSettings } from '../../settings';

const MAX_TOKENS = 128;

export type EmbeddingSettings = Pick<EngineSettings, 'MODEL_CACHE_DIR' | 'HF_ENDPOINT' | 'EMBEDDING_MODEL'>;
export type Embed = (text: string) => Promise<Float32Array>;

/** Texts become unit vectors, one at a time: a quantised model gives other numbers for a text in a batch. */
export async function openEmbedder(settings: EmbeddingSettings): Promise<Embed> {
	const file = (name: string) => modelFile(settings, settings.EMBEDDING_MODEL, name);
	const json = async (name: string): Promise<object> => JSON.parse(await readFile(await file(name), 'utf8'));
	const tokenizer = new Tokenizer(await json('tokenizer.json'), await json('tokenizer_config.json'));
	const session = await openSession(await file('onnx/model_quantized.onnx'), 1);

	return async text => {
		const ids: number[] = tokenizer.encode(text).ids.slice(0, MAX_TOKENS);
		const inputs: Record<string, number[]> = { input_ids: ids, attention_mask: ids.map(() => 1) };
		const feeds = session.inputNames.map(name => {
			const values = BigInt64Array.from(inputs[name] ?? ids.map(() => 0), BigInt);
			return [name, new Tensor('int64', values, [1, ids.length])];
		});
		const states = floatOutput(await session.run(Object.fromEntries(feeds)), 'last_hidden_state').data;
		const sum = new Float32Array(states.length / ids.length);
		states.forEach((value, position) => {
			sum[position % sum.length] = (sum[position % sum.length] ?? 0) + value;
		});
		const length = Math.hypot(...sum);
		return sum.map(value => value / length);
	};
}

export function similarity(a: Float32Array, b: Float32Array): number {
	let sum = 0;
	for (let position = 0; position < a.length; position++) {
		sum += (a[position] ?? 0) * (b[position] ?? 0);
	}
	return sum;
}
