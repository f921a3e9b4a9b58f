import { easeBackOut, easeExpOut } from 'd3-ease';

import type { Draw } from '../../render/frame';

import { downwards, fillBox, line, strokeAsFill } from '../paint/brush';
import { fade } from '../paint/colour';
import type { Inks } from '../paint/finish';
import { painted } from '../paint/picture';
import { CREAM } from '../sets/palettes';
import type { Typography } from '../story/direction';
import type { Title } from '../story/titles';
import { measureRow, rowDraw } from '../type';

import { ARROW_BOX, DISCLOSURE_BOX } from '../zones';
import { eased, scaledAbout, shifted } from './camera';
import type { PlacedRow } from './layout';
import { grown } from './subject';

const ENTRANCE_SECONDS = 0.36;
const ROW_DELAY_SECONDS = 0.07;

const OUTLINE = '#0b0b0e';

function entering(draw: Draw, row: PlacedRow, entrance: Typography['entrance'], seconds: number): Draw {
	const share = eased(seconds, ENTRANCE_SECONDS, easeExpOut);
	if (seconds >= ENTRANCE_SECONDS) {
		return draw;
	}
	if (row.part === 'lead') {
		return { ...draw, opacity: eased(seconds, 0.2) };
	}
	const window = grown(row, 10);
	switch (entrance) {
		case 'rise':
			return { ...shifted(draw, 0, row.height * (1 - share)), clip: window };
		case 'wipe':
			return { ...draw, clip: { ...window, width: window.width * eased(seconds, ENTRANCE_SECONDS) } };
		case 'pop': {
			const centre = { x: row.x + row.width / 2, y: row.y + row.height / 2 };
			const scale = 0.7 + 0.3 * eased(seconds, ENTRANCE_SECONDS, easeBackOut);
			return { ...scaledAbout(draw, centre, scale), opacity: eased(seconds, 0.1) };
		}
	}
}

export function headlineDraws(
	title: Title,
	rows: PlacedRow[],
	typography: Typography,
	inks: Inks,
	seconds: number,
): Draw[] {
	return rows.flatMap((row, position) => {
		const since = seconds - (row.part === 'lead' ? title.leadSec : title.punchSec + position * ROW_DELAY_SECONDS);
		const color = row.part === typography.accented ? inks.accent : inks.text;
		return since > 0 ? entering(rowDraw(row, { color }, row), row, typography.entrance, since) : [];
	});
}

export function disclosureDraw(inks: Inks): Draw {
	return rowDraw(
		measureRow('AI-generated', { face: 'plain', tracking: 0.02 }, 26),
		{ color: inks.text },
		DISCLOSURE_BOX,
	);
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

/** A drawn arrow that writes itself on, then nods toward the product tag. */
export function arrowDraw(colour: string, seconds: number): Draw {
	const arrow = painted(['arrow', colour], ARROW_BOX, { resolution: 1 }, pen => {
		pen.translate(ARROW_BOX.x, ARROW_BOX.y);
		for (const [style, width] of [[OUTLINE, 28] as const, [colour, 16] as const]) {
			pen.fillStyle = style;
			pen.beginPath();
			pen.moveTo(196, 22);
			pen.bezierCurveTo(110, 30, 62, 100, 72, 222);
			strokeAsFill(pen, width);
			line(pen, width, [
				[22, 168],
				[72, 226],
				[120, 164],
			]);
		}
	});
	const nodding = shifted(arrow, 0, 26 * Math.sin(seconds * 4.2) ** 2);
	return { ...nodding, clip: { ...nodding, height: nodding.height * eased(seconds, 0.3) } };
}
