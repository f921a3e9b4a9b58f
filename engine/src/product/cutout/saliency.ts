import { type Box, clamp, type Size } from '../../geometry';
import type { Session } from '../../models/runtime';
import { placeIn, wholeOf } from '../boxes';
import { boxOfCells, type Field, fieldOf, isOnBorder, mapField, regionsOf, valueAt, valueOf } from '../field';
import { DINO_GRID, DINO_SIDE } from '../networks/dino';
import { IMAGENET_PLANES, pixelTensor, run } from '../networks/tensors';
import { type Picture, viewOf } from '../picture';

const GRID = { width: DINO_GRID, height: DINO_GRID };
const CELLS = DINO_GRID ** 2;
/** How sharply a patch prefers the patches most like it. */
const AFFINITY = 10;

/** Coarse maps over the whole photo, from 0 to 1. */
interface Saliency {
	/** How much the model looks at things of this kind. Hands and props draw some attention too. */
	attention: Field;
	/** Attention, less whatever resembles the photo's border. */
	subject: Field;
}

export async function findSaliency(model: Session, picture: Picture): Promise<Saliency> {
	const view = await viewOf(picture, wholeOf(picture), { width: DINO_SIDE, height: DINO_SIDE });
	const output = await run(model, { pixels: pixelTensor(view, IMAGENET_PLANES) });
	const affinity = output('likeness').values.map(likeness => Math.exp(likeness * AFFINITY));
	const spread = (field: Field) => median(shareAmongAlike(affinity, shareAmongAlike(affinity, field)));
	const looks = { ...GRID, values: output('attention').values };
	const mean = looks.values.reduce((sum, value) => sum + value) / CELLS;
	const attention = normalise(spread(mapField(looks, value => Math.min(1, value / mean / 1.5))));
	const border = spread(fieldOf(GRID, cell => Number(isOnBorder(GRID, cell))));
	const subject = mapField(attention, (value, cell) => value * clamp(1 - 6 * valueOf(border, cell), 0, 1));
	return { attention, subject: normalise(subject) };
}

/** The regions above a level that matter beside the largest. */
export function salientRegions(subject: Field, level: number): number[][] {
	const regions = regionsOf(mapField(subject, value => value - level));
	return regions.filter(region => region.length >= 0.15 * (regions[0]?.length ?? 0));
}

/** Where the subject lies in the photo; the whole photo if nothing stands out. */
export function salientBox(subject: Field, frame: Size, level: number): Box {
	const cells = salientRegions(subject, level).flat();
	return cells.length > 0 ? placeIn(wholeOf(frame), subject, boxOfCells(subject, cells)) : wholeOf(frame);
}

/** Gives each patch the mean of the other patches, weighted by how alike they are. */
function shareAmongAlike(affinity: Float32Array, field: Field): Field {
	return fieldOf(GRID, cell => {
		let sum = 0;
		let total = 0;
		for (let other = 0; other < CELLS; other++) {
			const weight = other === cell ? 0 : (affinity[cell * CELLS + other] ?? 0);
			sum += weight * valueOf(field, other);
			total += weight;
		}
		return sum / total;
	});
}

/** DINOv2 parks global information in stray backdrop patches, which a median removes. */
function median(field: Field): Field {
	return fieldOf(field, (_, x, y) => {
		const around = [-1, 0, 1].flatMap(down => [-1, 0, 1].map(across => valueAt(field, x + across, y + down)));
		return around.sort((a, b) => a - b)[4] ?? 0;
	});
}

function normalise(field: Field): Field {
	const low = Math.min(...field.values);
	const range = Math.max(...field.values) - low;
	return mapField(field, value => (range > 0 ? (value - low) / range : 0));
}
