import type { Value } from '../../models/nodes';
import type { Graph } from './graph';
import {
	add,
	gelu,
	layerNorm,
	linear,
	regrid,
	reshape,
	scale,
	slice,
	toMap,
	toTokens,
	transpose,
	weightAndBias,
} from './layers';

const PATCH = 16;
const WINDOW = 14;
/** Three whole windows a side: a third of the work of the 64 that SAM was trained on. */
export const SAM_GRID = 3 * WINDOW;
export const SAM_SIDE = SAM_GRID * PATCH;
export const EMBEDDING_WIDTH = 256;
const TRAINED_GRID = 64;
const WIDTH = 768;
const HEADS = 12;
const HEAD_WIDTH = WIDTH / HEADS;
const LAYERS = 12;

/** The image encoder of Segment Anything, ViT-B: `pixels` to an `embedding` of one token a patch. */
export function describeSamEncoder(graph: Graph): void {
	const pixels = graph.input('pixels', [1, 3, SAM_SIDE, SAM_SIDE]);
	const projection = weightAndBias(graph, 'vision_encoder.patch_embed.projection');
	const patches = toTokens(graph, graph.op('Conv', [pixels, ...projection], { strides: [PATCH, PATCH] }), WIDTH);
	const positions = reshape(graph, graph.weight('vision_encoder.pos_embed'), [-1, WIDTH]);
	let tokens = add(graph, patches, regrid(graph, positions, WIDTH, TRAINED_GRID, SAM_GRID));
	for (let layer = 0; layer < LAYERS; layer++) {
		const name = `vision_encoder.layers.${layer}`;
		const normed = layerNorm(graph, tokens, `${name}.layer_norm1`);
		tokens = add(graph, tokens, windowAttention(graph, normed, `${name}.attn`, layer % 3 === 2 ? SAM_GRID : WINDOW));
		const hidden = gelu(graph, linear(graph, layerNorm(graph, tokens, `${name}.layer_norm2`), `${name}.mlp.lin1`));
		tokens = add(graph, tokens, linear(graph, hidden, `${name}.mlp.lin2`));
	}
	for (const step of [1, 2]) {
		const kernel = graph.weight(`vision_encoder.neck.conv${step}.weight`);
		const map = graph.op('Conv', [toMap(graph, tokens, SAM_GRID), kernel], { auto_pad: 'SAME_UPPER' });
		tokens = layerNorm(graph, toTokens(graph, map, EMBEDDING_WIDTH), `vision_encoder.neck.layer_norm${step}`);
	}
	graph.output('embedding', tokens);
}

/** Attention inside square windows of `side` patches, with a learnt bias for the rows and columns between two. */
function windowAttention(graph: Graph, tokens: Value, name: string, side: number): Value {
	const count = SAM_GRID / side;
	const batch = count * count * HEADS;
	const cells = side * side;
	const packed = reshape(graph, linear(graph, tokens, `${name}.qkv`), [count, side, count, side, 3, HEADS, HEAD_WIDTH]);
	const parts = reshape(graph, transpose(graph, packed, [4, 0, 2, 5, 1, 3, 6]), [3 * batch, cells, HEAD_WIDTH]);
	const part = (position: number) => slice(graph, parts, 0, position * batch, (position + 1) * batch);

	const query = reshape(graph, part(0), [batch, side, side, HEAD_WIDTH]);
	const swap = (value: Value) => transpose(graph, value, [0, 2, 1, 3]);
	const rowBias = graph.op('MatMul', [query, offsetTable(graph, `${name}.rel_pos_h`, side)]);
	const columnBias = swap(graph.op('MatMul', [swap(query), offsetTable(graph, `${name}.rel_pos_w`, side)]));
	// The biases ride along in the product with the keys, which saves two passes over the scores.
	const biased = graph.op('Concat', [scale(graph, query, HEAD_WIDTH ** -0.5), rowBias, columnBias], { axis: 3 });
	const places = graph.op('Expand', [rowAndColumnFlags(graph, side), graph.ints([batch, 1, 1])]);
	const keys = graph.op('Concat', [transpose(graph, part(1), [0, 2, 1]), places], { axis: 1 });
	const scores = graph.op('MatMul', [reshape(graph, biased, [batch, cells, -1]), keys]);

	const mixed = graph.op('MatMul', [graph.op('Softmax', [scores]), part(2)]);
	const windows = reshape(graph, mixed, [count, count, HEADS, side, side, HEAD_WIDTH]);
	return linear(graph, reshape(graph, transpose(graph, windows, [0, 3, 1, 4, 2, 5]), [-1, WIDTH]), `${name}.proj`);
}

/** [query position, channel, key position] along one axis. */
function offsetTable(graph: Graph, name: string, side: number): Value {
	let table = graph.weight(name);
	if (side !== WINDOW) {
		table = graph.op('Resize', [table, '', '', graph.ints([2 * side - 1, HEAD_WIDTH])], { mode: 'linear' });
	}
	const offsets = Array.from({ length: side * side }, (_, at) => Math.floor(at / side) - (at % side) + side - 1);
	return transpose(graph, graph.op('Gather', [table, graph.ints(offsets, [side, side])]), [0, 2, 1]);
}

/** One column a cell, with a 1 for its row and a 1 for its column. */
function rowAndColumnFlags(graph: Graph, side: number): Value {
	const cells = side * side;
	const flags = new Array<number>(2 * side * cells).fill(0);
	for (let cell = 0; cell < cells; cell++) {
		flags[Math.floor(cell / side) * cells + cell] = 1;
		flags[(side + (cell % side)) * cells + cell] = 1;
	}
	return graph.floats(flags, [1, 2 * side, cells]);
}
