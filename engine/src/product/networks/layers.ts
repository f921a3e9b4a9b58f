import type { Value } from '../../models/nodes';
import type { Graph } from './graph';

// Tokens are the rows of a matrix throughout. A `name` is the prefix of a layer's weights.

export function reshape(graph: Graph, value: Value, shape: number[]): Value {
	return graph.op('Reshape', [value, graph.ints(shape)]);
}

export function transpose(graph: Graph, value: Value, perm: number[]): Value {
	return graph.op('Transpose', [value], { perm });
}

export function slice(graph: Graph, value: Value, axis: number, start: number, end: number): Value {
	return graph.op('Slice', [value, graph.ints([start]), graph.ints([end]), graph.ints([axis])]);
}

export function add(graph: Graph, a: Value, b: Value): Value {
	return graph.op('Add', [a, b]);
}

export function scale(graph: Graph, value: Value, factor: number): Value {
	return graph.op('Mul', [value, graph.floats([factor], [])]);
}

export function weightAndBias(graph: Graph, name: string): Value[] {
	return [graph.weight(`${name}.weight`), graph.weight(`${name}.bias`)];
}

export function linear(graph: Graph, tokens: Value, name: string): Value {
	return graph.op('Gemm', [tokens, ...weightAndBias(graph, name)], { transB: 1 });
}

export function layerNorm(graph: Graph, tokens: Value, name: string): Value {
	return graph.op('LayerNormalization', [tokens, ...weightAndBias(graph, name)], { epsilon: { float: 1e-6 } });
}

/** Written in the form that the runtime fuses into one step. */
export function gelu(graph: Graph, value: Value): Value {
	const erf = graph.op('Erf', [graph.op('Div', [value, graph.floats([Math.SQRT2], [])])]);
	return scale(graph, graph.op('Mul', [value, add(graph, erf, graph.floats([1], []))]), 0.5);
}

/** From [1, channels, side, side] to one token a cell. */
export function toTokens(graph: Graph, map: Value, channels: number): Value {
	return transpose(graph, reshape(graph, map, [channels, -1]), [1, 0]);
}

export function toMap(graph: Graph, tokens: Value, side: number): Value {
	return reshape(graph, transpose(graph, tokens, [1, 0]), [1, -1, side, side]);
}

/** Position embeddings learnt on one square grid, for another. */
export function regrid(graph: Graph, tokens: Value, channels: number, from: number, to: number): Value {
	const sizes = graph.ints([1, channels, to, to]);
	return toTokens(graph, graph.op('Resize', [toMap(graph, tokens, from), '', '', sizes], { mode: 'cubic' }), channels);
}

/** Multi-head attention over projected tokens. `weights` is [heads, queries, keys]. */
export function attend(
	graph: Graph,
	[query, key, value]: [Value, Value, Value],
	heads: number,
	width: number,
): { mixed: Value; weights: Value } {
	const split = (tokens: Value, perm: number[]) => transpose(graph, reshape(graph, tokens, [0, heads, -1]), perm);
	const scaled = scale(graph, split(query, [1, 0, 2]), (width / heads) ** -0.5);
	const weights = graph.op('Softmax', [graph.op('MatMul', [scaled, split(key, [1, 2, 0])])]);
	const mixed = transpose(graph, graph.op('MatMul', [weights, split(value, [1, 0, 2])]), [1, 0, 2]);
	return { mixed: reshape(graph, mixed, [-1, width]), weights };
}
