import {
	boxOfCells,
	cellsOf,
	type Field,
	fieldOf,
	filterField,
	holesOf,
	mapField,
	meanOver,
	regionsOf,
	shareInside,
	valueOf,
} from '../field';
import { MASK_GRID, type Segmenter } from './segmenter';

export const MAX_PIECES = 4;
const SURE = 2;
/** Dark trims and caps hover round zero while a backdrop lies far below it, so the mask leans toward keeping. */
const LEAN = 1.5;

export function unionOf(masks: Field[]): Field {
	return fieldOf(MASK_GRID, cell => Math.max(...masks.map(mask => valueOf(mask, cell))));
}

/** Asks again for each piece, now by its exact box, and averages the answers that agree with it. */
export async function refineMask(segment: Segmenter, rough: Field): Promise<Field> {
	const logits = tidy(rough, -1);
	const pieces = piecesOf(logits);
	if (pieces.length === 0 || pieces.length > MAX_PIECES) {
		return logits;
	}
	const refined = [];
	for (const piece of pieces) {
		const answers = (await segment(boxOfCells(MASK_GRID, piece))).filter(
			answer => shareInside(answer.logits, piece) > 0.96 && answer.cells.length < 1.08 * piece.length,
		);
		const votes = [logits, ...answers.map(answer => answer.logits)];
		refined.push(fieldOf(MASK_GRID, cell => votes.reduce((sum, vote) => sum + valueOf(vote, cell), 0) / votes.length));
	}
	return tidy(
		mapField(unionOf(refined), value => value + LEAN),
		0,
	);
}

/** Drops stray specks, and closes every hole that is tiny or not below `holeLevel`, as a handle's is. */
function tidy(logits: Field, holeLevel: number): Field {
	const area = cellsOf(logits).length;
	const tidied = mapField(logits, value => value);
	// A wire is thinner than a cell and comes as a row of specks, so specks are judged with their neighbours.
	const clusters = regionsOf(filterField(logits, 1, Math.max));
	for (const cell of clusters.filter(cluster => cluster.length < 0.03 * area).flat()) {
		tidied.values[cell] = -SURE;
	}
	const flaws = holesOf(tidied).filter(hole => hole.length < 0.001 * area || meanOver(logits, hole) > holeLevel);
	for (const cell of flaws.flat()) {
		tidied.values[cell] = SURE;
	}
	return tidied;
}

/** The separate things in a mask, largest first, without the specks that lie beside them. */
export function piecesOf(logits: Field): number[][] {
	const least = 0.02 * cellsOf(logits).length;
	return regionsOf(logits).filter(region => region.length >= least);
}
