import ort from 'onnxruntime-node';

export const { Tensor } = ort;
export type Session = ort.InferenceSession;
export type FloatTensor = ort.TypedTensor<'float32'>;

/** Opens an ONNX model on the CPU. Running it blocks the thread, so models run in the engine's child processes. */
export function openSession(model: string | Uint8Array, threads: number): Promise<Session> {
	return ort.InferenceSession.create(model as string, {
		intraOpNumThreads: threads,
		// An arena keeps the most that any run has needed. A pattern is kept for every length of input, and when that
		// length comes again it asks for all its memory in one block, beside what the heap has free.
		enableCpuMemArena: false,
		enableMemPattern: false,
		logSeverityLevel: 3,
	});
}

export function floatOutput(outputs: ort.InferenceSession.ReturnType, name: string): FloatTensor {
	const tensor = outputs[name];
	if (tensor?.type !== 'float32') {
		throw new Error(`The model gave no numbers named ${name}`);
	}
	return tensor as FloatTensor;
}
