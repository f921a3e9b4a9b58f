import type { Graph } from './graph';
import { add, attend, gelu, layerNorm, linear, regrid, reshape, slice, toTokens, weightAndBias } from './layers';

export const DINO_GRID = 32;
const WIDTH = 384;
const PATCH = 14;
export const DINO_SIDE = DINO_GRID * PATCH;
const TRAINED_GRID = 37;
const HEADS = 6;
const LAYERS = 12;

/** DINOv2 small. Gives the cosine `likeness` of each two patches, and the `attention` that the class token pays each. */
export function describeDino(graph: Graph): void {
	const pixels = graph.input('pixels', [1, 3, DINO_SIDE, DINO_SIDE]);
	const projection = weightAndBias(graph, 'embeddings.patch_embeddings.projection');
	const patches = toTokens(graph, graph.op('Conv', [pixels, ...projection], { strides: [PATCH, PATCH] }), WIDTH);
	const rows = (name: string) => reshape(graph, graph.weight(`embeddings.${name}`), [-1, WIDTH]);
	const positions = rows('position_embeddings');
	const patchPositions = slice(graph, positions, 0, 1, TRAINED_GRID ** 2 + 1);
	let tokens = graph.op(
		'Concat',
		[
			add(graph, rows('cls_token'), slice(graph, positions, 0, 0, 1)),
			add(graph, patches, regrid(graph, patchPositions, WIDTH, TRAINED_GRID, DINO_GRID)),
		],
		{ axis: 0 },
	);
	const end = DINO_GRID ** 2 + 1;
	for (let layer = 0; layer < LAYERS; layer++) {
		const name = `encoder.layer.${layer}`;
		const scaled = (value: string, step: number) =>
			graph.op('Mul', [value, graph.weight(`${name}.layer_scale${step}.lambda1`)]);
		const normed = layerNorm(graph, tokens, `${name}.norm1`);
		const project = (part: string) => linear(graph, normed, `${name}.attention.attention.${part}`);
		const { mixed, weights } = attend(graph, [project('query'), project('key'), project('value')], HEADS, WIDTH);
		tokens = add(graph, tokens, scaled(linear(graph, mixed, `${name}.attention.output.dense`), 1));
		const hidden = gelu(graph, linear(graph, layerNorm(graph, tokens, `${name}.norm2`), `${name}.mlp.fc1`));
		tokens = add(graph, tokens, scaled(linear(graph, hidden, `${name}.mlp.fc2`), 2));
		if (layer === LAYERS - 1) {
			const fromClass = slice(graph, slice(graph, weights, 1, 0, 1), 2, 1, end);
			graph.output('attention', graph.op('ReduceMean', [fromClass], { axes: [0] }));
		}
	}
	const features = graph.op('LpNormalization', [slice(graph, layerNorm(graph, tokens, 'layernorm'), 0, 1, end)]);
	graph.output('likeness', graph.op('Gemm', [features, features], { transB: 1 }));
}
