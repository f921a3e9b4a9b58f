import type { Box } from '../../geometry';
import { seededRandom } from '../../random';
import type { Point } from '../boxes';
import { cellsOf, type Field } from '../field';
import type { CutoutModels } from '../models';
import { MASK_SIDE, POINT_KINDS } from '../networks/samDecoder';
import { SAM_SIDE } from '../networks/samEncoder';
import { floatTensor, IMAGENET_PLANES, pixelTensor, run } from '../networks/tensors';
import { type Picture, viewOf } from '../picture';

export const MASK_GRID = { width: MASK_SIDE, height: MASK_SIDE };
const GRAIN = 5;

/** One thing that the model can outline. */
export interface Segment {
	logits: Field;
	cells: number[];
	/** The model's own estimate of its overlap with a true outline. */
	quality: number;
	/** Near 1 when the outline hardly moves with the threshold. */
	stability: number;
}

/** Takes a box or a point in cells of the mask grid, and gives the things that it could mean. */
export type Segmenter = (prompt: Box | Point) => Promise<Segment[]>;

/** Encodes one part of the photo, which is the slow step. Prompts are then quick. */
export async function openSegmenter(models: CutoutModels, picture: Picture, crop: Box): Promise<Segmenter> {
	const view = withGrain(await viewOf(picture, crop, { width: SAM_SIDE, height: SAM_SIDE }));
	const encoded = (await run(models.encoder, { pixels: pixelTensor(view, IMAGENET_PLANES) }))();
	const embedding = floatTensor(encoded.values, encoded.dims);
	return async prompt => {
		const isBox = 'width' in prompt;
		const places = [prompt.x, prompt.y, ...(isBox ? [prompt.x + prompt.width, prompt.y + prompt.height] : [0, 0])];
		const kinds = isBox ? ['topLeft', 'bottomRight'] : ['inside', 'padding'];
		const shares = places.map(place => place / MASK_SIDE);
		const flags = kinds.flatMap(kind => POINT_KINDS.map(known => Number(known === kind)));
		const output = await run(models.decoder, {
			embedding,
			points: floatTensor(shares, [2, 2]),
			kinds: floatTensor(flags, [2, POINT_KINDS.length]),
		});
		const area = MASK_SIDE ** 2;
		return [...output('quality').values].map((quality, position) => {
			const values = output('masks').values.subarray(position * area, (position + 1) * area);
			const logits = { ...MASK_GRID, values };
			return { logits, cells: cellsOf(logits), quality, stability: stabilityOf(logits) };
		});
	};
}

/** On a perfectly flat backdrop, the model takes faint JPEG blocks for part of the product. Grain hides them. */
function withGrain(view: Picture): Picture {
	const random = seededRandom('grain');
	const rgb = view.rgb.map(value =>
		Math.round(GRAIN + value * (1 - (2 * GRAIN) / 255) + random.between(-GRAIN, GRAIN)),
	);
	return { ...view, rgb };
}

export function stabilityOf({ values }: Field): number {
	let sure = 0;
	let possible = 0;
	for (const value of values) {
		sure += Number(value > 1);
		possible += Number(value > -1);
	}
	return sure / Math.max(1, possible);
}
