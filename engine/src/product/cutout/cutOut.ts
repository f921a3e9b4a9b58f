import type { Box } from '../../geometry';
import { grow, placeIn, wholeOf } from '../boxes';
import { boxOfCells, cellsOf, type Field, holesOf, mapField, regionsOf, resample } from '../field';
import type { CutoutModels } from '../models';
import type { Picture } from '../picture';
import { chooseSegments, proposeSegments, unionOf } from './choose';
import { cutAlong, type Matte } from './matte';
import { traceOutline } from './outline';
import { findSaliency, salientBox } from './saliency';
import { MASK_GRID, openSegmenter } from './segmenter';

export async function cutOut(models: CutoutModels, picture: Picture) {
	const saliency = await findSaliency(models.subject, picture);
	const box = salientBox(saliency.subject, picture, 0.2);
	const side = Math.max(box.width, box.height);
	const margin = (length: number) => Math.max(0.12 * side, (0.7 * side - length) / 2);
	const crop = grow(box, picture, margin(box.width), margin(box.height));
	const subject = resample(saliency.subject, placeIn(wholeOf(saliency.subject), picture, crop), MASK_GRID);
	const segment = await openSegmenter(models, picture, crop);
	const chosen = chooseSegments(await proposeSegments(segment, subject), subject);
	if (chosen.length === 0) {
		return { subject: grow(box, picture), matte: null };
	}
	const outline = traceOutline(tidy(unionOf(chosen)), picture, crop);
	const matte = cutAlong(outline.rings, picture);
	return { subject: matte.box, matte };
}

function tidy(logits: Field): Field {
	const area = cellsOf(logits).length;
	const tidied = mapField(logits, value => value);
	for (const cell of regionsOf(logits)
		.filter(region => region.length < 0.02 * area)
		.flat()) {
		tidied.values[cell] = -2;
	}
	for (const cell of holesOf(tidied)
		.filter(hole => hole.length < 0.003 * area)
		.flat()) {
		tidied.values[cell] = 2;
	}
	return tidied;
}
