import { createCanvas, ImageData } from '@napi-rs/canvas';
import { easeExpOut } from 'd3-ease';

import { type Box, enclose, grown } from '../../geometry';
import type { Draw } from '../../render/frame';

import { type CueInks, HALO, pointerDraw } from '../effects';
import { downwards, fillBox } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { type Inks, isLightGround } from '../paint/finish';
import { painted } from '../paint/picture';
import { CREAM } from '../sets/palettes';
import type { Direction } from '../story/direction';
import type { Cue, Title } from '../story/titles';
import type { Typography } from '../story/treatments';
import { fitText, measureRow, rowDraw, type TextPaint, type TextRow } from '../type';

import { CUE_BOX, DISCLOSURE_BOX } from '../zones';
import { eased, scaledAbout, shifted } from './camera';
import type { PlacedRow } from './headline';
import { mannerOf } from './manner';

const ENTRANCE_SECONDS = 0.36;
const ROW_DELAY_SECONDS = 0.05;
const HIT = 0.07;

const DISCLOSURE_WIDTH = 260;
const SMALLEST_WORDMARK = 24;
const CUE_MARGIN = 2;
/** Keeps the halo off a product that stands to the cue's right. */
const HALO_ROOM = 10;

const MARKER = '#ffd95e';

/** How a loud word is painted. A `lit` one is being said, or is a headline's punch once it has been. */
export function loudPaint({ dress }: Typography, inks: Inks, size: number, lit: boolean): TextPaint {
	switch (dress) {
		case 'highlighter':
			// Pale letters would be lost on the stroke, so on a dark ground they take its colour.
			return isLightGround(inks)
				? { color: inks.text, band: lit ? MARKER : undefined }
				: { color: lit ? MARKER : inks.text };
		case 'glow':
			return lit
				? { color: inks.accent, shadow: { color: fade(inks.accent, 0.55), blur: size * 0.4 } }
				: { color: inks.text };
		case 'plain':
			return { color: lit ? inks.accent : inks.text };
	}
}

function entering(draw: Draw, row: PlacedRow, entrance: Typography['entrance'], seconds: number): Draw {
	const left = 1 - eased(seconds, ENTRANCE_SECONDS, easeExpOut);
	const faded = { ...draw, opacity: eased(seconds + 0.03, 0.12) };
	switch (entrance) {
		case 'drop':
			return shifted(faded, 0, -14 * left);
		case 'stretch':
			return { ...faded, width: draw.width * (1 - 0.22 * left) };
		case 'pop':
			return scaledAbout(faded, { x: row.x + row.width / 2, y: row.y + row.height / 2 }, 1 - 0.25 * left);
	}
}

export function headlineDraws(
	title: Title,
	rows: PlacedRow[],
	typography: Typography,
	inks: Inks,
	seconds: number,
): Draw[] {
	const hit = seconds >= title.hitSec;
	// The punch is a little small until it is said, so that its hit never passes the size that it was laid out at.
	const scale = 1 - HIT * (1 - eased(seconds - title.hitSec, ENTRANCE_SECONDS, easeExpOut));
	const punch = enclose(...rows.filter(row => row.part === 'punch'));
	const pivot = { x: punch.x + (typography.align === 'center' ? punch.width / 2 : 0), y: punch.y };
	return rows.flatMap((row, position) => {
		const since = seconds - title.startSec - position * ROW_DELAY_SECONDS;
		const loud = row.part === 'punch';
		const draw = entering(
			rowDraw(row, loud ? loudPaint(typography, inks, row.size, hit) : { color: inks.text }, row),
			row,
			typography.entrance,
			since,
		);
		return since < 0 ? [] : loud ? scaledAbout(draw, pivot, scale) : draw;
	});
}

export function disclosureDraw(inks: Inks): Draw {
	return rowDraw(
		measureRow('AI-generated', { face: 'plain', tracking: 0.01 }, 35),
		{ color: inks.text },
		DISCLOSURE_BOX,
	);
}

/** With no photo to show, the product's name signs every frame, across from the disclosure. */
export function wordmarkDraws(name: string, inks: Inks): Draw[] {
	const { x, y, width, height } = DISCLOSURE_BOX;
	const { rows } = fitText(
		name,
		{ face: 'caption' },
		{ width: width - DISCLOSURE_WIDTH, height, maxSize: 36, maxRows: 1 },
	);
	const legible = rows.filter(row => row.size >= SMALLEST_WORDMARK);
	return legible.map(row => rowDraw(row, { color: inks.text }, { x: x + width - row.width, y }));
}

/** The inks of type over a clip. Even a white clip is dark enough under the scrim. */
export function scrimInks(accent: string): Inks {
	return { text: CREAM, accent, ground: '#000000' };
}

export function scrimDraw(typeBottom: number): Draw {
	const box = { x: -20, y: -20, width: 1120, height: Math.ceil(typeBottom) + 340 };
	return painted(['scrim'], box, { resolution: 0.25 }, pen => {
		const falloff = [1, 0.9, 0.66, 0.36, 0.12, 0].map(
			(share, step) => [typeBottom + step * 62, fade('#000000', 0.68 * share)] as const,
		);
		fillBox(pen, box, downwards(pen, falloff));
	});
}

function cueInks(inks: Inks): CueInks {
	return isLightGround(inks)
		? { colour: mix(inks.text, '#000000', 0.35), halo: mix(inks.ground, '#ffffff', 0.4) }
		: { colour: mix(CREAM, '#ffffff', 0.5), halo: mix(inks.ground, '#000000', 0.45) };
}

/** One halo for all the rows, so that none falls on another's letters. */
function wordsHalo(rows: (TextRow & Box)[], halo: string): Draw {
	const paint = { color: halo, outline: { color: halo, width: HALO.spread } };
	const shapes = rows.map(row => rowDraw(row, paint, row));
	const box = grown(CUE_BOX, HALO.reach - CUE_MARGIN);
	return painted(['halo', rows, halo], box, { resolution: 0.5, blur: HALO.blur }, async pen => {
		for (const { picture, x, y, width, height } of shapes) {
			const canvas = createCanvas(width, height);
			const pixels = new Uint8ClampedArray(await picture.paint());
			canvas.getContext('2d').putImageData(new ImageData(pixels, width, height), 0, 0);
			pen.drawImage(canvas, x, y);
		}
	});
}

/** A few words in the headline's face, and the treatment's pointer, which leads from them toward the product tag. */
export function cueDraws({ text, startSec }: Cue, inks: Inks, seconds: number, direction: Direction): Draw[] {
	const since = seconds - startSec + 0.04;
	if (since < 0) {
		return [];
	}
	const { punch: face, tracking, capitals } = direction.typography;
	const tones = cueInks(inks);
	const inner = grown(CUE_BOX, -CUE_MARGIN);
	const limits = { ...inner, width: inner.width - HALO_ROOM, maxSize: 110, leading: 0.1 };
	const block = fitText(capitals ? text.toUpperCase() : text, { face, tracking }, limits);
	const rows = block.rows.map(row => ({ ...row, x: inner.x, y: inner.y + inner.height - block.height + row.y }));
	const words = rows.map(row => rowDraw(row, { color: tones.colour }, row));
	const pointer = { ...pointerDraw(mannerOf(direction), tones, since), opacity: eased(since, 0.2) };
	return [pointer, ...[wordsHalo(rows, tones.halo), ...words].map(draw => ({ ...draw, opacity: eased(since, 0.1) }))];
}
