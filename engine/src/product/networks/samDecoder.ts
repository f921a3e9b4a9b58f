import type { Value } from '../../models/nodes';
import type { Graph } from './graph';
import { add, attend, gelu, layerNorm, linear, reshape, scale, slice, toMap, toTokens, weightAndBias } from './layers';
import { EMBEDDING_WIDTH, SAM_GRID } from './samEncoder';

export const MASK_SIDE = SAM_GRID * 4;
const MASKS_PER_PROMPT = 4;
/** In the order of SAM's embeddings. A prompt without a box ends in one `padding`. */
export const POINT_KINDS = ['outside', 'inside', 'topLeft', 'bottomRight', 'padding'] as const;
const HEADS = 8;

/**
 * The prompt encoder and mask decoder of Segment Anything. `points` run from 0 to 1, and `kinds` is one-hot.
 * Gives four `masks` as logits, and the `quality` that it predicts for each.
 */
export function describeSamDecoder(graph: Graph): void {
	const embedding = graph.input('embedding', [SAM_GRID ** 2, EMBEDDING_WIDTH]);
	const learnt = [graph.weight('mask_decoder.iou_token.weight'), graph.weight('mask_decoder.mask_tokens.weight')];
	const prompt = graph.op('Concat', [...learnt, embedPrompt(graph)], { axis: 0 });
	const { tokens, image } = exchange(
		graph,
		prompt,
		add(graph, embedding, graph.weight('prompt_encoder.no_mask_embed.weight')),
	);

	const double = (map: Value, name: string) =>
		graph.op('ConvTranspose', [map, ...weightAndBias(graph, `mask_decoder.${name}`)], { strides: [2, 2] });
	const doubled = toTokens(graph, double(toMap(graph, image, SAM_GRID), 'upscale_conv1'), EMBEDDING_WIDTH / 4);
	const normed = gelu(graph, layerNorm(graph, doubled, 'mask_decoder.upscale_layer_norm'));
	const detail = gelu(graph, double(toMap(graph, normed, SAM_GRID * 2), 'upscale_conv2'));

	const head = (row: number, name: string) => {
		const first = graph.op('Relu', [linear(graph, slice(graph, tokens, 0, row, row + 1), `${name}.proj_in`)]);
		return linear(graph, graph.op('Relu', [linear(graph, first, `${name}.layers.0`)]), `${name}.proj_out`);
	};
	const filters = Array.from({ length: MASKS_PER_PROMPT }, (_, mask) =>
		head(mask + 1, `mask_decoder.output_hypernetworks_mlps.${mask}`),
	);
	const cells = reshape(graph, detail, [-1, MASK_SIDE ** 2]);
	graph.output('masks', graph.op('MatMul', [graph.op('Concat', filters, { axis: 0 }), cells]));
	graph.output('quality', head(0, 'mask_decoder.iou_prediction_head'));
}

function embedPrompt(graph: Graph): Value {
	const points = graph.input('points', ['count', 2]);
	const kinds = graph.input('kinds', ['count', POINT_KINDS.length]);
	const meanings = POINT_KINDS.map((kind, position) =>
		graph.weight(`prompt_encoder.${kind === 'padding' ? 'not_a_point_embed' : `point_embed.${position}`}.weight`),
	);
	const placed = POINT_KINDS.map(kind => Number(kind !== 'padding'));
	const hasPlace = graph.op('MatMul', [kinds, graph.floats(placed, [placed.length, 1])]);
	const meaning = graph.op('MatMul', [kinds, graph.op('Concat', meanings, { axis: 0 })]);
	return add(graph, graph.op('Mul', [embedPlaces(graph, points), hasPlace]), meaning);
}

function embedPlaces(graph: Graph, points: Value): Value {
	const centred = scale(graph, add(graph, points, graph.floats([-0.5])), 4 * Math.PI);
	const angles = graph.op('MatMul', [centred, graph.weight('shared_image_embedding.positional_embedding')]);
	return graph.op('Concat', [graph.op('Sin', [angles]), graph.op('Cos', [angles])], { axis: 1 });
}

/** The two-way transformer, in which the prompt and the image attend to each other. */
function exchange(graph: Graph, prompt: Value, embedding: Value): { tokens: Value; image: Value } {
	const centres = Array.from({ length: SAM_GRID ** 2 }, (_, cell) => [cell % SAM_GRID, Math.floor(cell / SAM_GRID)]);
	const grid = centres.flat().map(position => (position + 0.5) / SAM_GRID);
	const places = embedPlaces(graph, graph.floats(grid, [centres.length, 2]));
	const attention = (name: string, query: Value, key: Value, value: Value, width = EMBEDDING_WIDTH / 2) => {
		const project = (input: Value, part: string) => linear(graph, input, `${name}.${part}_proj`);
		const { mixed } = attend(graph, [project(query, 'q'), project(key, 'k'), project(value, 'v')], HEADS, width);
		return project(mixed, 'out');
	};
	let tokens = prompt;
	let image = embedding;
	const placedTokens = () => add(graph, tokens, prompt);
	const readImage = (name: string) =>
		add(graph, tokens, attention(name, placedTokens(), add(graph, image, places), image));
	for (const layer of [0, 1]) {
		const name = `mask_decoder.transformer.layers.${layer}`;
		const query = layer === 0 ? tokens : placedTokens();
		const own = attention(`${name}.self_attn`, query, query, tokens, EMBEDDING_WIDTH);
		tokens = layerNorm(graph, layer === 0 ? own : add(graph, tokens, own), `${name}.layer_norm1`);
		tokens = layerNorm(graph, readImage(`${name}.cross_attn_token_to_image`), `${name}.layer_norm2`);
		const hidden = graph.op('Relu', [linear(graph, tokens, `${name}.mlp.lin1`)]);
		tokens = layerNorm(graph, add(graph, tokens, linear(graph, hidden, `${name}.mlp.lin2`)), `${name}.layer_norm3`);
		const told = attention(`${name}.cross_attn_image_to_token`, add(graph, image, places), placedTokens(), tokens);
		image = layerNorm(graph, add(graph, image, told), `${name}.layer_norm4`);
	}
	const last = readImage('mask_decoder.transformer.final_attn_token_to_image');
	return { tokens: layerNorm(graph, last, 'mask_decoder.transformer.layer_norm_final_attn'), image };
}
