import { type Box, clamp, enclose, grown, holds, type Size } from '../../geometry';
import { type Point, wholeOf } from '../../product/boxes';
import type { Cutout, LabelLine, ProductPhoto } from '../../product/types';

/** Past this, a small photo turns to mush, so it is shown smaller. */
const MAX_ENLARGEMENT = 4.5;
const SURE_OF_TEXT = 0.8;
/** The label's other lines may run past the safe zone, or a tall label could never be shown large. */
const MAIN_LINES = 2;
const RIVAL_AREA = 0.5;
/** The room round the product in a print, and the print's rim, as shares of the product's long side. */
const PRINT = { margin: 0.1, narrowest: { shared: 0.66, alone: 0.95 }, border: 0.022 };

/** What stands for the product on screen: its cut-out, or a part of the untouched photo. */
export interface Subject extends Size {
	asset: string;
	/** The part of the asset that shows. The subject's size is this and its border. */
	crop: Box;
	border: number;
	/** One that `lies` was shot from above, and is low enough to rest on the floor. A garment `hangs` on a peg. */
	posture: 'stands' | 'lies' | 'floats' | 'hangs';
	/** What must be readable, from the subject's corner: the main label, or the upper middle of a product that has none. */
	label: Box;
	/** The label's most prominent line. */
	name: Box;
	/** The middle of the product's top. */
	crown: Box;
	outline: Cutout['outline'];
	maxScale: number;
	/** It is turned clockwise in its box, whose middle is then `about` this far from the cut-out's. */
	turned?: { angle: number; about: Point };
}

export function isWide({ width, height }: Size): boolean {
	return width > height * 1.12;
}

/** Clothes and shoes do not belong on one. */
export function suitsTable(subject: Subject | null): boolean {
	return !subject || subject.border > 0 || subject.posture === 'stands' || subject.posture === 'floats';
}

export function crownOf(product: Box): Box {
	return { ...grown(product, -product.width * 0.44), y: product.y, height: product.height * 0.1 };
}

function within(box: Box, limit: Box): Box {
	const x = Math.round(clamp(box.x, limit.x, limit.x + limit.width - 1));
	const y = Math.round(clamp(box.y, limit.y, limit.y + limit.height - 1));
	const width = Math.round(clamp(box.x + box.width, x + 1, limit.x + limit.width)) - x;
	return { x, y, width, height: Math.round(clamp(box.y + box.height, y + 1, limit.y + limit.height)) - y };
}

/** The label and its name, moved from the photo's pixels to the subject's by `convert`. */
function labelIn(
	photo: ProductPhoto,
	product: Box,
	convert: (box: Box) => Box,
): Pick<Subject, 'label' | 'name' | 'crown'> {
	const isOnProduct = ({ x, y, width, height }: Box) => holds(product, x + width / 2, y + height / 2);
	const sure = photo.label.filter(line => line.confidence >= SURE_OF_TEXT && isOnProduct(line.box));
	const area = ({ box }: LabelLine) => box.width * box.height;
	const lines = sure.toSorted((a, b) => area(b) - area(a)).slice(0, MAIN_LINES);
	const middle = {
		...grown(product, -product.width * 0.3),
		y: product.y + product.height * 0.15,
		height: product.height * 0.3,
	};
	const boxes = lines.length > 0 ? lines.map(line => line.box) : [middle];
	// With no text to keep in view, all but the top of the product may run below the safe zone.
	const crown = crownOf(product);
	// Of lines that are about as prominent, the highest lets the product be largest.
	const rivals = sure.filter(line => lines[0] && area(line) >= area(lines[0]) * RIVAL_AREA);
	const name = rivals.toSorted((a, b) => a.box.y + a.box.height - b.box.y - b.box.height)[0]?.box ?? crown;
	return {
		label: convert(within(enclose(...boxes), product)),
		name: convert(within(name, product)),
		crown: convert(within(crown, product)),
	};
}

function postureOf(cutout: Size & { standsUpright: boolean }, isGarment: boolean): Subject['posture'] {
	const isLow = cutout.width > cutout.height * 1.2;
	// A garment that is wider than that has been folded.
	if (isGarment && !isLow) {
		return 'hangs';
	}
	return cutout.standsUpright ? 'stands' : isLow ? 'lies' : 'floats';
}

/** The untouched photo, cropped round the product. */
function printOf(photo: ProductPhoto, narrowest: number): Subject {
	const { subject } = photo;
	const longSide = Math.max(subject.width, subject.height);
	// A print is never a sliver, however thin the product.
	const room = (side: number) => longSide * PRINT.margin + Math.max(0, longSide * narrowest - side) / 2;
	const crop = within(grown(subject, room(subject.width), room(subject.height)), wholeOf(photo));
	const border = longSide * PRINT.border;
	return {
		asset: photo.asset,
		width: crop.width + 2 * border,
		height: crop.height + 2 * border,
		crop,
		border,
		posture: 'lies',
		outline: [[0, 1]],
		...labelIn(photo, subject, box => ({ ...box, x: box.x - crop.x + border, y: box.y - crop.y + border })),
		maxScale: MAX_ENLARGEMENT,
	};
}

export function subjectOf(photo: ProductPhoto, isGarment = false, isAlone = false): Subject {
	const { cutout } = photo;
	if (cutout) {
		const scale = cutout.width / cutout.box.width;

		return {
			asset: cutout.asset,
			width: cutout.width,
			height: cutout.height,
			crop: { x: 0, y: 0, width: cutout.width, height: cutout.height },
			border: 0,
			outline: cutout.outline,
			posture: postureOf(cutout, isGarment),
			...labelIn(photo, cutout.box, ({ x, y, width, height }) => ({
				x: (x - cutout.box.x) * scale,
				y: (y - cutout.box.y) * scale,
				width: width * scale,
				height: height * scale,
			})),
			maxScale: MAX_ENLARGEMENT / scale,
		};
	}
	return printOf(photo, PRINT.narrowest[isAlone ? 'alone' : 'shared']);
}
