import onnxProto, { type onnx as Onnx } from 'onnx-proto';
import { withFastVocoder } from './fastVocoder';

const { onnx } = onnxProto;

/** In the names of the cached parts. Raise it when the same part would come out differently. */
export const PARTS_EDITION = 2;

/** Tensors inside the published graph. */
export const TENSORS = {
	/** How many frames the model would like each token to last, before its speed and rounding. */
	wantedFrames: '/encoder/predictor/ReduceSum_output_0',
	/** How many whole frames each token is given. */
	frames: '/encoder/Clip_output_0',
	prosody: '/encoder/predictor/text_encoder/Concat_4_output_0',
	/** What the vocoder turns into sound: a curve and 512 channels, each with two steps to a frame. */
	pitch: '/decoder/decoder/Unsqueeze_output_0',
	features: '/decoder/decoder/decode.3/Div_4_output_0',
} as const;

export interface Part {
	inputs: string[];
	outputs: string[];
}

/**
 * The runtime repacks a constant matrix for each product that uses it, and Kokoro's twelve ALBERT layers share theirs.
 * Declared as inputs with a default value, they stay one copy, which saves 230 MB.
 */
function sharedWeights({ node, initializer }: Pick<Onnx.GraphProto, 'node' | 'initializer'>): Onnx.IValueInfoProto[] {
	const factors = node.flatMap(({ opType, input }) => (opType === 'MatMul' ? (input ?? []) : []));
	return initializer
		.filter(({ name }) => factors.filter(factor => factor === name).length > 1)
		.map(({ name, dataType, dims }) => ({
			name,
			type: { tensorType: { elemType: dataType, shape: { dim: dims?.map(dimValue => ({ dimValue })) } } },
		}));
}

/** The part of an ONNX model that lies between some of its tensors, as a model of its own. */
export function extractPart(bytes: Uint8Array, { inputs, outputs }: Part, rewrite = withFastVocoder): Uint8Array {
	const model = onnx.ModelProto.decode(bytes);
	const graph = rewrite(onnx.GraphProto.create(model.graph ?? {}));
	const needed = new Set(outputs);
	// Nodes are stored in the order in which they run, so one pass backwards finds all that the outputs need.
	const node = graph.node.toReversed().filter(({ input, output }) => {
		const isNeeded = output?.some(name => needed.has(name) && !inputs.includes(name));
		if (isNeeded) {
			input?.forEach(name => needed.add(name));
		}
		return isNeeded;
	});
	const declared = [...graph.input, ...graph.output, ...graph.valueInfo];
	const declare = (name: string) => {
		const tensor = declared.find(candidate => candidate.name === name);
		if (!tensor) {
			throw new Error(`VOICE_MODEL is not the ONNX export of Kokoro-82M v1.0: it has no tensor ${name}.`);
		}
		return tensor;
	};
	const initializer = graph.initializer.filter(({ name }) => needed.has(name ?? ''));
	const part = {
		name: graph.name,
		node: node.toReversed(),
		initializer,
		input: [...inputs.map(declare), ...sharedWeights({ node, initializer })],
		output: outputs.map(declare),
	};
	return onnx.ModelProto.encode({ ...model, graph: part }).finish();
}

/**
 * Kokoro in three parts. `timing` costs little, so a whole script can be timed and fitted before any of it is spoken.
 * `acoustics` then shapes each line once, to the frame, and `vocoder`, which takes most of the time, sounds it.
 */
export const PARTS = {
	timing: { inputs: ['input_ids', 'style'], outputs: [TENSORS.wantedFrames, TENSORS.prosody] },
	acoustics: {
		inputs: ['input_ids', 'style', TENSORS.prosody, TENSORS.frames],
		outputs: [TENSORS.pitch, TENSORS.features],
	},
	vocoder: { inputs: ['style', TENSORS.pitch, TENSORS.features], outputs: ['waveform'] },
};
