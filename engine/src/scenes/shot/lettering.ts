import { easeExpOut } from 'd3-ease';

import { enclose } from '../../geometry';
import type { Draw } from '../../render/frame';

import { downwards, fillBox } from '../paint/brush';
import { fade } from '../paint/colour';
import { type Inks, isLightGround } from '../paint/finish';
import { painted } from '../paint/picture';
import { CREAM } from '../sets/palettes';
import type { Title } from '../story/titles';
import type { Typography } from '../story/treatments';
import { fitText, measureRow, rowDraw, type TextPaint } from '../type';

import { DISCLOSURE_BOX } from '../zones';
import { eased, scaledAbout, shifted } from './camera';
import { INDENT, type PlacedRow } from './headline';

const ENTRANCE_SECONDS = 0.36;
const HIT = 0.07;

const DISCLOSURE_WIDTH = 260;
const SMALLEST_WORDMARK = 24;

const MARKER = '#ffd95e';

/** How a punch is painted. It is `lit` once it has been said. */
function loudPaint({ dress }: Typography, inks: Inks, size: number, lit: boolean): TextPaint {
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
			return { color: inks.accent };
	}
}

function entering(draw: Draw, row: PlacedRow, entrance: Typography['entrance'], seconds: number): Draw {
	const left = 1 - eased(seconds, ENTRANCE_SECONDS, easeExpOut);
	const faded = { ...draw, opacity: eased(seconds + 0.05, 0.1) };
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
	const pivot = { x: punch.x + punch.width * INDENT[typography.align], y: punch.y };
	return rows.map(row => {
		const since = Math.max(0, seconds - title.startSec);
		const loud = row.part === 'punch';
		const draw = entering(
			rowDraw(row, loud ? loudPaint(typography, inks, row.size, hit) : { color: inks.text }, row),
			row,
			typography.entrance,
			since,
		);
		return loud ? scaledAbout(draw, pivot, scale) : draw;
	});
}

export function disclosureDraw(inks: Inks, corner: 'left' | 'right'): Draw {
	const row = measureRow('AI-generated', { face: 'plain', tracking: 0.02 }, 30);
	const { x, y, width } = DISCLOSURE_BOX;
	return rowDraw(row, { color: inks.text }, { x: x + (width - row.width) * INDENT[corner], y });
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
