import { type Box, clamp, enclose } from '../../geometry';
import { grow, placeIn, wholeOf } from '../boxes';
import { cellCentre, cellsOf, type Field, hullOf, isOnBorder, maskOf, type Patch, regionsOf, resample } from '../field';
import type { CutoutModels } from '../models';
import { type Picture, viewOf } from '../picture';
import { type Stage, stagePhoto } from './backdrop';
import { chooseSegments, proposeSegments, thingsAround } from './choose';
import { type Doubt, doubtAbout } from './doubts';
import { cutAlong, type Matte, type Paths, silhouetteOf } from './matte';
import { findOpenings } from './openings';
import { traceOutline } from './outline';
import { MAX_PIECES, refineMask, unionOf } from './refine';
import { findSaliency, salientBox } from './saliency';
import { MASK_GRID, openSegmenter, type Segment } from './segmenter';

/** Where the product is. A matte that comes with a doubt is still the best guess at its pixels. */
export interface Finding {
	subject: Box;
	matte: Matte | null;
	doubt: Doubt | null;
	/** What might be part of the product though the matte leaves it out. */
	margin?: Patch;
	/** What the matte was cut along. */
	paths?: Paths;
}

/** DINOv2 says where to look, and Segment Anything outlines what is there. */
export async function cutOut(models: CutoutModels, photo: Picture): Promise<Finding> {
	const stage = await stagePhoto(photo);
	const { picture, frame } = stage;
	const saliency = await findSaliency(models.subject, picture);
	const inPhoto = (box: Box) => ({ ...box, x: box.x - frame.x, y: box.y - frame.y });
	const salient = grow(inPhoto(salientBox(saliency.subject, picture, 0.45)), photo);
	const guess = Math.min(salient.width, salient.height) > 0 ? salient : wholeOf(photo);

	let crop = cropAround(salientBox(saliency.subject, picture, 0.2), picture);
	const inCrop = (field: Field) => resample(field, placeIn(wholeOf(field), picture, crop), MASK_GRID);
	let found = await findMask(models, picture, crop, inCrop(saliency.subject));
	if (found && runsOutOf(found.logits, crop, stage)) {
		crop = wholeOf(picture);
		found = await findMask(models, picture, crop, inCrop(saliency.subject));
	}
	const area = inPhoto(crop);
	const outline = found && traceOutline(found.logits, photo, area);
	const solid = outline && cutAlong({ rings: outline.rings, openings: [] }, photo);
	if (!found || !outline || !solid) {
		return { subject: guess, matte: null, doubt: 'unclear' };
	}

	const { logits, segments } = found;
	const openings = findOpenings({ mask: logits, area }, { mask: silhouetteOf(solid), area: solid.box }, photo);
	const paths = { rings: outline.rings, openings };
	const matte = (openings.length > 0 && cutAlong(paths, photo)) || solid;
	const patch = placeIn(
		wholeOf(MASK_GRID),
		crop,
		placeIn(wholeOf(picture), saliency.subject, wholeOf({ width: 1, height: 1 })),
	);
	const doubt = doubtAbout({
		logits,
		view: await viewOf(picture, crop, MASK_GRID),
		attention: inCrop(saliency.attention),
		subject: inCrop(saliency.subject),
		blur: clamp(Math.round(Math.max(patch.width, patch.height)), 5, 14),
		frame: placeIn(wholeOf(MASK_GRID), crop, { ...frame, x: -area.x, y: -area.y }),
		hasPlainBackdrop: stage.isPlain,
		support: outline.support,
	});
	const hulls = regionsOf(logits)
		.slice(0, MAX_PIECES)
		.flatMap(piece => hullOf(MASK_GRID, piece));
	const mask = unionOf([maskOf(MASK_GRID, hulls), ...thingsAround(logits, segments).map(thing => thing.logits)]);
	return { subject: doubt ? enclose(matte.box, guess) : matte.box, matte, doubt, margin: { mask, area }, paths };
}

/** The subject with some backdrop round it, and not so narrow that stretching it to a square would mislead. */
function cropAround(box: Box, picture: Picture): Box {
	const side = Math.max(box.width, box.height);
	const margin = (length: number) => Math.max(0.12 * side, (0.7 * side - length) / 2);
	return grow(box, picture, margin(box.width), margin(box.height));
}

async function findMask(
	models: CutoutModels,
	picture: Picture,
	crop: Box,
	subject: Field,
): Promise<{ logits: Field; segments: Segment[] } | null> {
	const segment = await openSegmenter(models, picture, crop);
	const segments = await proposeSegments(segment, subject);
	const chosen = chooseSegments(segments, subject).map(({ logits }) => logits);
	return chosen.length > 0 ? { logits: await refineMask(segment, unionOf(chosen)), segments } : null;
}

/** Whether the mask reaches the crop's border at a place where the photo goes on. */
function runsOutOf(logits: Field, crop: Box, { frame }: Stage): boolean {
	const slack = 0.01 * Math.max(frame.width, frame.height);
	return cellsOf(logits).some(cell => {
		const { x, y } = placeIn(crop, logits, { ...cellCentre(logits, cell), width: 0, height: 0 });
		const depth = Math.min(x - frame.x, y - frame.y, frame.x + frame.width - x, frame.y + frame.height - y);
		return isOnBorder(logits, cell) && depth > slack;
	});
}
