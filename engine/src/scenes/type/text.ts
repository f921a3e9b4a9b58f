import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import type { Box, Size } from '../../geometry';
import type { Draw, Picture } from '../../render/frame';
import { type Face, THICKENING } from './faces';
import { drawableText, faceFor } from './fonts';

const MEASURING_SIZE = 100;
const SHRINK_STEP = 0.96;

const ruler = createCanvas(1, 1).getContext('2d');
const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

export interface TextStyle {
	face: Face;
	/** Letter spacing, as a share of the size. */
	tracking?: number;
}

export interface TextPaint {
	color: string;
	shadow?: { color: string; blur: number };
	/** The colour of a highlighter's stroke behind the text. */
	band?: string;
}

/** One line of text. Its size is that of its ink, and `ascent` is how far that rises above the baseline. */
export interface TextRow extends Size, TextStyle {
	text: string;
	size: number;
	ascent: number;
	/** How far the ink starts left of the pen. */
	overhang: number;
}

export interface TextBlock extends Size {
	size: number;
	/** `y` is the top of each row's ink, from the top of the block. */
	rows: (TextRow & { y: number })[];
}

function setFont(context: SKRSContext2D, text: string, style: TextStyle, size: number): string {
	const drawable = drawableText(text, style.face);
	context.font = `${size}px ${drawable.families}`;
	// Spacing would break the joins of Arabic and the stacks of Indic scripts.
	const spaced = !/[\p{Script=Arabic}\p{M}]/u.test(text);
	context.letterSpacing = `${spaced ? (style.tracking ?? 0) * size : 0}px`;
	return drawable.text;
}

function measure(text: string, style: TextStyle): Omit<TextRow, 'size'> {
	const drawn = setFont(ruler, text, style, MEASURING_SIZE);
	const row = { face: style.face, tracking: style.tracking, text: drawn };
	if (!drawn) {
		return { ...row, width: 0, height: 0, ascent: 0, overhang: 0 };
	}
	const ink = ruler.measureText(drawn);
	const overhang = Math.max(0, ink.actualBoundingBoxLeft);
	return {
		...row,
		width: overhang + Math.max(ink.width, ink.actualBoundingBoxRight),
		height: ink.actualBoundingBoxAscent + ink.actualBoundingBoxDescent,
		ascent: ink.actualBoundingBoxAscent,
		overhang,
	};
}

// Fitting tries the same words at many sizes, and one measurement serves them all.
const measured = new LRUCache<string, Omit<TextRow, 'size'>>({ max: 5000 });

export function measureRow(text: string, style: TextStyle, size: number): TextRow {
	const key = [style.face, style.tracking, text].join();
	const row = measured.get(key) ?? measure(text, style);
	measured.set(key, row);
	const scale = size / MEASURING_SIZE;
	const { width, height, ascent, overhang } = row;
	return {
		...row,
		size,
		width: width * scale,
		height: height * scale,
		ascent: ascent * scale,
		overhang: overhang * scale,
	};
}

/** The pieces between which a line may break: words, also in scripts that are written without spaces. */
function breakPieces(text: string): string[] {
	const pieces: string[] = [];
	let previous = ' ';
	for (const { segment, isWordLike } of segmenter.segment(text)) {
		const unspaced = isWordLike && /^[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u.test(segment);
		pieces.push(previous.endsWith(' ') || unspaced ? segment : `${pieces.pop()}${segment}`);
		previous = segment;
	}
	return pieces;
}

function wrap(pieces: string[], style: TextStyle, size: number, width: number): TextRow[] {
	const lines: string[] = [];
	for (const piece of pieces) {
		const joined = `${lines.at(-1) ?? ''}${piece}`;
		const fits = lines.length > 0 && measureRow(joined, style, size).width <= width;
		lines.splice(fits ? -1 : lines.length, 1, fits ? joined : piece);
	}
	return lines.map(line => measureRow(line, style, size)).filter(row => row.text);
}

export interface TextLimits extends Size {
	maxSize: number;
	maxRows?: number;
	/** The gap between the ink of two rows, as a share of the size. */
	leading?: number;
	/** The least distance between two baselines, as a share of the size, for rows whose letters are all short. */
	pitch?: number;
}

/** The largest setting of the text that stays within the limits: it wraps, then shrinks. */
export function fitText(text: string, wanted: TextStyle, limits: TextLimits): TextBlock {
	const style = { ...wanted, face: faceFor(text, wanted.face) };
	const pieces = breakPieces(text);
	for (let size = limits.maxSize; ; size *= SHRINK_STEP) {
		const gap = (limits.leading ?? 0.12) * size;
		let bottom = -gap;
		let baseline = -Infinity;
		const rows = wrap(pieces, style, size, limits.width).map(row => {
			const y = Math.max(bottom + gap, baseline + (limits.pitch ?? 0) * size - row.ascent);
			baseline = y + row.ascent;
			bottom = y + row.height;
			return { ...row, y };
		});
		const block = { size, rows, width: Math.max(0, ...rows.map(row => row.width)), height: Math.max(0, bottom) };
		const fits = block.width <= limits.width && block.height <= limits.height;
		if ((fits && rows.length <= (limits.maxRows ?? Infinity)) || size < 1) {
			return block;
		}
	}
}

/** The draw that puts the top left of a row's ink at a point. Its box includes room for its shadow. */
export function rowDraw(row: TextRow, paint: TextPaint, at: Pick<Box, 'x' | 'y'>): Draw {
	const { shadow, band } = paint;
	const reach = shadow ? shadow.blur * 1.5 : 0;
	// A fallback font's ink can pass the measured box a little.
	const margin = Math.ceil(reach + row.size * 0.15);
	const width = Math.ceil(row.width) + 2 * margin;
	const height = Math.ceil(row.height) + 2 * margin;
	const picture: Picture = {
		key: JSON.stringify(['text', row.text, row.face, row.tracking, row.size, paint]),
		width,
		height,
		paint() {
			const context = createCanvas(width, height).getContext('2d');
			const pen = [setFont(context, row.text, row, row.size), margin + row.overhang, margin + row.ascent] as const;
			if (band) {
				// It stays within the height of the letters, so it cannot touch another row.
				const [left, right] = [margin - row.size * 0.05, margin + row.width + row.size * 0.05];
				const [foot, nib] = [pen[2], Math.min(row.ascent, row.size * 0.36)];
				context.fillStyle = band;
				context.moveTo(left + nib * 0.18, foot - nib * 0.9);
				context.lineTo(right, foot - nib);
				context.lineTo(right - nib * 0.18, foot - nib * 0.08);
				context.lineTo(left, foot);
				context.fill();
			}
			if (shadow) {
				context.shadowColor = shadow.color;
				context.shadowBlur = shadow.blur;
			}
			context.fillStyle = paint.color;
			context.fillText(...pen);
			const thickening = THICKENING[row.face];
			if (thickening) {
				context.shadowColor = 'transparent';
				context.strokeStyle = paint.color;
				context.lineWidth = thickening * row.size;
				context.lineJoin = 'round';
				context.strokeText(...pen);
			}
			return context.getImageData(0, 0, width, height).data;
		},
	};
	return { picture, x: at.x - margin, y: at.y - margin, width, height };
}

/** Only the letters and digits, in lower case, for telling whether two texts say the same. */
export function lettersOf(text: string): string {
	return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}
