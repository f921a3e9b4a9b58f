import { availableParallelism } from 'node:os';
import ort from 'onnxruntime-node';

export const { Tensor } = ort;
export type Session = ort.InferenceSession;
export type FloatTensor = ort.TypedTensor<'float32'>;

/** Opens an ONNX model on the CPU. Running it blocks the thread, so models run in the engine's child processes. */
export function openSession(model: string | Uint8Array, threads = availableParallelism()): Promise<Session> {
	const options = { intraOpNumThreads: threads, enableCpuMemArena: false, logSeverityLevel: 3 } as const;
	return ort.InferenceSession.create(model as string, options);
}

export function floatOutput(outputs: ort.InferenceSession.ReturnType, name: string): FloatTensor {
	const tensor = outputs[name];
	if (tensor?.type !== 'float32') {
		throw new Error(`The model gave no numbers named ${name}`);
	}
	return tensor as FloatTensor;
}
