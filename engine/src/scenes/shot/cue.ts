// The cue of a click trigger: one row under the headline, and an arrow toward the lower left, where TikTok shows the tag.
import type { Box } from '../../geometry';
import type { Draw } from '../../render/frame';
import { at, line } from '../paint/brush';
import { painted } from '../paint/picture';
import type { Typography } from '../story/treatments';
import { fitText, rowDraw } from '../type';
import { eased } from './camera';
import { INDENT, type PlacedRow } from './headline';

export const CUE_HEIGHT = 66;
const SIZE = 52;
const ARROW_WIDTH = 76;
/** How far the arrow nods, in pixels. */
const NOD = 9;

export interface PlacedCue {
	rows: PlacedRow[];
	arrow: Box;
}

export function setCue(text: string, align: Typography['align'], { x, y, width }: Omit<Box, 'height'>): PlacedCue {
	const limits = { width: width - ARROW_WIDTH, height: CUE_HEIGHT, maxSize: SIZE, maxRows: 1 };
	const block = fitText(text, { face: 'caption' }, limits);
	const left = x + (limits.width - block.width) * INDENT[align];
	const top = y + (CUE_HEIGHT - block.height) / 2;
	return {
		rows: block.rows.map(row => ({ ...row, part: 'cue', x: left + ARROW_WIDTH, y: top + row.y })),
		arrow: { x: left, y, width: ARROW_WIDTH - NOD, height: CUE_HEIGHT },
	};
}

/** The cue, `seconds` into its shot. */
export function cueDraws({ rows, arrow }: PlacedCue, colour: string, seconds: number): Draw[] {
	const box = { x: arrow.x + NOD, y: arrow.y, width: arrow.width - NOD, height: arrow.height - NOD };
	const picture = painted(['arrow', colour], box, { resolution: 1 }, pen => {
		pen.fillStyle = colour;
		at(pen, box.x + 7, box.y + box.height - 7, () => {
			// prettier-ignore
			line(pen, 9, [[0, -30], [0, 0], [30, 0], [0, 0], [38, -38]]);
		});
	});
	const nod = NOD * Math.sin(seconds * 3.4) ** 2;
	const draws = [
		{ ...picture, x: box.x - nod, y: box.y + nod },
		...rows.map(row => rowDraw(row, { color: colour }, row)),
	];
	return draws.map(draw => ({ ...draw, opacity: eased(seconds + 0.04, 0.16) }));
}
