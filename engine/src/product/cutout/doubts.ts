import type { Box } from '../../geometry';
import {
	boxOfCells,
	cellCentre,
	cellsOf,
	type Field,
	fieldOf,
	filterField,
	hullOf,
	isOnBorder,
	mapField,
	maskOf,
	regionsOf,
	shareInside,
	valueOf,
} from '../field';
import { oklchOf, type Picture, pixelOf, type Rgb } from '../picture';
import { MAX_PIECES, piecesOf } from './refine';
import { stabilityOf } from './segmenter';

/** Why a cut-out is not used. */
export type Doubt = 'unclear' | 'crowded' | 'cutOff' | 'covered' | 'labelLost' | 'filledLoop' | 'noModel';

/** A mask and what is known round it, all on one grid. */
interface Evidence {
	logits: Field;
	view: Picture;
	attention: Field;
	subject: Field;
	/** How many cells the saliency maps blur over. */
	blur: number;
	/** The photo's frame, which may reach past the grid. */
	frame: Box;
	hasPlainBackdrop: boolean;
	/** The share of the outline that lies on a visible edge. */
	support: number;
}

const MIN_STABILITY = 0.92;
const MIN_SUPPORT = 0.7;
const MAX_NOTCHES = 3;
const MAX_MISSED = 0.12;
/** The share of a piece's width or height that may rest on the frame: a cord may leave the picture. */
const MAX_CONTACT = 0.25;

/** The first reason not to trust the mask, or null. */
export function doubtAbout(evidence: Evidence): Doubt | null {
	const { logits, subject, support, blur } = evidence;
	const pieces = piecesOf(logits);
	const near = filterField(logits, blur, Math.max);
	const salient = cellsOf(mapField(subject, value => value - 0.45));
	if (pieces.some(piece => isCutOff(piece, evidence))) {
		return 'cutOff';
	}
	if (pieces.length > MAX_PIECES) {
		return 'crowded';
	}
	if (isCovered(pieces, near, evidence)) {
		return 'covered';
	}
	if (salient.length > 0 && shareInside(near, salient) < 1 - MAX_MISSED) {
		return 'crowded';
	}
	// A small piece on its own is seldom a second product, and often the end of a severed strap or arm.
	const hasFragment = pieces.some(piece => piece.length < 0.08 * pieces.flat().length);
	const isVague = stabilityOf(logits) < MIN_STABILITY || support < MIN_SUPPORT;
	return hasFragment || isVague || isRagged(pieces, logits) ? 'unclear' : null;
}

/** Grass or a rug in front of a solid product leaves a row of narrow notches in its outline. */
function isRagged(pieces: number[][], logits: Field): boolean {
	return pieces.some(piece => {
		const closed = filterField(filterField(maskOf(logits, piece), 2, Math.max), 2, Math.min);
		const gaps = regionsOf(mapField(closed, (value, cell) => Number(value > 0 && valueOf(logits, cell) <= 0)));
		const notches = gaps.filter(gap => gap.length >= 5 && !gap.some(cell => isOnBorder(logits, cell)));
		return notches.length > MAX_NOTCHES && piece.length > 0.93 * hullOf(logits, piece).length;
	});
}

function isCutOff(piece: number[], { logits, frame, hasPlainBackdrop }: Evidence): boolean {
	const box = boxOfCells(logits, piece);
	const centres = piece.map(cell => cellCentre(logits, cell));
	const axes = [
		{ along: 'y', span: 'height', across: 'x', depth: 'width' },
		{ along: 'x', span: 'width', across: 'y', depth: 'height' },
	] as const;
	return axes.some(({ along, span, across, depth }) => {
		const contactAt = (edge: number) =>
			new Set(centres.filter(centre => Math.abs(centre[across] - edge) < 1).map(centre => centre[along])).size;
		const contact = Math.max(contactAt(frame[across]), contactAt(frame[across] + frame[depth])) / box[span];
		// A pack shot that was trimmed to the product touches the frame on both sides, and has lost nothing.
		const isTrimmed = hasPlainBackdrop && box[depth] > 0.97 * frame[depth];
		return contact > (isTrimmed ? 0.8 : MAX_CONTACT);
	});
}

/** Whether a hand, or anything else that draws the eye, lies over the product and so bites into its outline. */
function isCovered(pieces: number[][], near: Field, { logits, view, attention }: Evidence): boolean {
	const touching = filterField(logits, 2, Math.max);
	const least = 0.06 * pieces.flat().length;
	const isBeside = (matches: (cell: number) => boolean) =>
		regionsOf(fieldOf(logits, cell => Number(valueOf(logits, cell) <= 0 && matches(cell)))).some(
			region => shareInside(touching, region) > 0 && region.length * (1 - shareInside(near, region)) > least,
		);
	const isFlesh = (cell: number) => isSkin(pixelOf(view, cell));
	const isStriking = (cell: number) => valueOf(attention, cell) > 0.55;
	// A table can have the colour of skin, but draws no attention.
	const hasHand = isBeside(cell => valueOf(attention, cell) > 0.25 && isFlesh(cell));
	const hasIntruder = isBeside(isStriking);
	return pieces.some(piece => {
		const hull = hullOf(logits, piece);
		const core = filterField(maskOf(logits, hull), 2, Math.min);
		const pockets = hull.filter(cell => valueOf(logits, cell) <= 0);
		const bittenBy = (matches: (cell: number) => boolean) =>
			pockets.filter(cell => valueOf(core, cell) > 0 && matches(cell)).length / piece.length;
		// A held product is whole only if it is convex: fingers may also have been taken for part of it.
		const isGripped = pockets.length > 0.07 * piece.length || bittenBy(isFlesh) > 0.003;
		return (hasHand && isGripped) || (hasIntruder && bittenBy(isStriking) > 0.02);
	});
}

/** Skin of every tone has much the same hue, and chroma in step with its lightness. */
function isSkin(colour: Rgb): boolean {
	const { lightness, chroma, hue } = oklchOf(colour);
	return hue > 15 && hue < 75 && lightness > 0.15 && chroma > 0.04 * lightness && chroma < 0.26 * lightness;
}
