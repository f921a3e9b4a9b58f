import {
	boxOfCells,
	cellCentre,
	cellsOf,
	type Field,
	isOnBorder,
	mapField,
	maskOf,
	meanOver,
	shareInside,
	valueOf,
} from '../field';
import { unionOf } from './refine';
import { salientRegions } from './saliency';
import { MASK_GRID, type Segment, type Segmenter, stabilityOf } from './segmenter';

const POINT_PROMPTS = 10;
/** Saliency above this counts for a segment, and below it against. */
const NEUTRAL = 0.25;

/** Everything that the model can outline round the salient parts of the crop. */
export async function proposeSegments(segment: Segmenter, subject: Field): Promise<Segment[]> {
	const groups = [0.25, 0.55].flatMap(level => {
		const regions = salientRegions(subject, level);
		return regions.length > 1 ? [regions.flat(), ...regions.slice(0, 3)] : regions;
	});
	const boxes = [...groups, ...salientRegions(subject, 0.1).slice(0, 1)].map(cells => boxOfCells(MASK_GRID, cells));
	const segments = [];
	for (const prompt of [...boxes, ...spreadPoints(subject)]) {
		segments.push(...(await segment(prompt)));
	}
	return segments.filter(({ cells }) => cells.length > 0);
}

/** The segments that make up the product: the one that best explains the saliency, then its parts and companions. */
export function chooseSegments(segments: Segment[], subject: Field): Segment[] {
	const things = segments.filter(isThing);
	const companions = things.filter(({ cells }) => !cells.some(cell => isOnBorder(MASK_GRID, cell)));
	const chosen: Segment[] = [];
	let taken = maskOf(MASK_GRID, []);
	let total = 0;
	for (;;) {
		const [best] = (chosen.length === 0 ? things : companions.filter(thing => addsClearly(thing, taken)))
			.map(thing => {
				const added = thing.cells.filter(cell => valueOf(taken, cell) <= 0);
				const saliency = meanOver(subject, added);
				const gain = (saliency - NEUTRAL) * added.length;
				return { thing, saliency, gain, score: gain * confidenceOf(thing) ** 2 };
			})
			.filter(({ gain, saliency }) => gain > 0.02 * total && (total === 0 || saliency > 0.4))
			.sort((a, b) => b.score - a.score);
		if (!best) {
			return chosen;
		}
		chosen.push(wholeThing(best.thing, things, subject));
		total += best.gain;
		taken = unionOf(chosen.map(({ logits }) => logits));
	}
}

/** The clear things that contain the whole mask, and so might be the real product. */
export function thingsAround(mask: Field, segments: Segment[]): Segment[] {
	const cells = cellsOf(mask);
	return segments.filter(thing => isThing(thing) && shareInside(thing.logits, cells) > 0.9);
}

/** A picture on a pack draws more attention than the pack, so a part gives way to a clear thing that contains it. */
function wholeThing(part: Segment, things: Segment[], subject: Field): Segment {
	const wholes = things.filter(thing => {
		const added = thing.cells.filter(cell => valueOf(part.logits, cell) <= 0);
		return (
			added.length > 0.1 * part.cells.length &&
			shareInside(thing.logits, part.cells) > 0.95 &&
			confidenceOf(thing) > confidenceOf(part) - 0.03 &&
			meanOver(subject, added) > 0.15
		);
	});
	const [whole] = wholes.sort((a, b) => confidenceOf(b) - confidenceOf(a));
	return whole ? wholeThing(whole, things, subject) : part;
}

function confidenceOf({ quality, stability }: Segment): number {
	return Math.min(1, quality) * stability;
}

/** A backdrop runs along the crop's border, and a guess has a vague outline. */
function isThing(segment: Segment): boolean {
	const border = segment.cells.filter(cell => isOnBorder(MASK_GRID, cell)).length / (4 * MASK_GRID.width);
	return border < 0.25 && segment.quality > 0.85 && segment.stability > 0.85;
}

/** The product with a vague patch of backdrop attached would pass as a clear thing, so the patch is judged alone. */
function addsClearly({ logits }: Segment, taken: Field): boolean {
	return stabilityOf(mapField(logits, (value, cell) => (valueOf(taken, cell) > 0 ? -Infinity : value))) > 0.7;
}

/** Salient points, each as far as can be from those before it. */
function spreadPoints(subject: Field) {
	const room = mapField(subject, () => MASK_GRID.width / 4);
	const points = [];
	const cells = cellsOf(mapField(subject, value => value - 0.4));
	while (cells.length > 0 && points.length < POINT_PROMPTS) {
		const worth = (cell: number) => valueOf(room, cell) * valueOf(subject, cell) ** 2;
		const point = cellCentre(
			MASK_GRID,
			cells.reduce((best, cell) => (worth(cell) > worth(best) ? cell : best)),
		);
		points.push(point);
		for (const cell of cells) {
			const { x, y } = cellCentre(MASK_GRID, cell);
			room.values[cell] = Math.min(valueOf(room, cell), Math.hypot(x - point.x, y - point.y));
		}
	}
	return points;
}
