import onnxProto, { type onnx as Onnx } from 'onnx-proto';
import { itemAt } from '../../lists';
import { Nodes, type Value } from '../../models/nodes';
import { fastConvolution } from './fastConvolution';

const { onnx } = onnxProto;

const RESIDUAL_CONVOLUTION = /\/generator\/(resblocks|noise_res)\.\d+\/convs/;
/** A shorter kernel gains less than its transforms cost. */
const MIN_FAST_TAPS = 7;

/**
 * Rewrites the vocoder's 48 residual steps, which are most of the cost of speech, as cheaper ones with the same result.
 * Each normalises its input to the voice's style, bends it by `x + sin²(αx) / α`, and convolves it.
 * The nodes that are replaced stay in the graph, unused.
 */
export function withFastVocoder(published: Onnx.GraphProto): Onnx.GraphProto {
	const makers = new Map(published.node.map(node => [node.output?.[0], node.input ?? []]));
	/** Walks back from a tensor, by the position of the input to follow at each node. */
	const source = (value: Value, ...path: number[]) =>
		path.reduce((later, position) => itemAt(makers.get(later) ?? [], position), value);
	const graph = new Nodes();

	function residualStep(output: Value, attributes: Onnx.IAttributeProto[]): Value {
		const numberOf = (name: string) => Number(attributes.find(attribute => attribute.name === name)?.ints?.[0]);
		const [bent, kernel, bias] = [source(output, 0), source(output, 1), source(output, 2)];
		const styled = source(bent, 0);
		const [input, gain, shift] = [source(styled, 0, 1, 0, 0), source(styled, 0, 0), source(styled, 1)];
		const [alpha, overAlpha] = [source(bent, 1, 1, 0, 0, 0), source(bent, 1, 0)];

		// α goes into the normalisation and 1 / α into the kernel, which leaves `x + sin²x`.
		const timesAlpha = (value: Value) => graph.op('Reshape', [graph.op('Mul', [value, alpha]), graph.ints([-1])]);
		const angle = graph.op('InstanceNormalization', [input, timesAlpha(gain), timesAlpha(shift)]);
		const sine = graph.op('Sin', [angle]);
		const signal = graph.op('Add', [angle, graph.op('Mul', [sine, sine])]);
		const scaled = graph.op('Mul', [kernel, overAlpha]);

		const [taps, dilation, reach] = [numberOf('kernel_shape'), numberOf('dilations'), numberOf('pads')];
		if (taps < MIN_FAST_TAPS) {
			return graph.op('Conv', [signal, scaled, bias], { dilations: [dilation], pads: [reach, reach] });
		}
		const channels = Number(published.initializer.find(({ name }) => name === bias)?.dims?.[0]);
		const convolved = fastConvolution(graph, signal, { kernel: scaled, channels, taps, dilation });
		return graph.op('Add', [convolved, graph.op('Reshape', [bias, graph.ints([-1, 1])])]);
	}

	for (const node of published.node) {
		if (node.opType === 'Conv' && RESIDUAL_CONVOLUTION.test(node.name ?? '')) {
			const output = itemAt(node.output ?? [], 0);
			graph.nodes.push({ opType: 'Identity', input: [residualStep(output, node.attribute ?? [])], output: [output] });
		} else {
			graph.nodes.push(node);
		}
	}
	const initializer = [...published.initializer, ...graph.constants.values()];
	return onnx.GraphProto.create({ ...published, node: graph.nodes, initializer });
}
