import type { Box } from '../../geometry';
import type { Headline } from '../../script/types';
import type { Typography } from '../story/treatments';
import { fitText, type TextBlock, type TextLimits, type TextRow, type TextStyle } from '../type';
import { HEADLINE_BOX } from '../zones';

const LONGEST_FINE_LEAD = 48;
const ABOVE_TAIL = 22;

export type PlacedRow = TextRow & Box & { part: keyof Headline };

/** One row if that stays large, and otherwise rows of even length. */
function fitEvenly(text: string, style: TextStyle, limits: TextLimits): TextBlock {
	const single = fitText(text, style, { ...limits, maxRows: 1 });
	let block = fitText(text, style, limits);
	if (single.size >= block.size * 0.84) {
		return single;
	}
	const { size } = block;
	for (let width = block.width * 0.94; ; width *= 0.94) {
		const narrower = fitText(text, style, { ...limits, width, maxSize: block.size, maxRows: block.rows.length });
		if (narrower.size < size * 0.92) {
			return block;
		}
		// Smaller type is worth it only if the words have moved.
		block = narrower.rows[0]?.text === block.rows[0]?.text ? block : narrower;
	}
}

/** Sets a headline in its box: `gravity` 0 is at the top, and 1 at the foot. */
export function setHeadline(
	{ lead, punch, tail = '' }: Headline & { tail?: string },
	typography: Typography,
	box: Box,
	gravity: number,
): PlacedRow[] {
	const { width, height } = box;
	// A fine face is too thin at the size that a long lead must take.
	const face = (lead + tail).length > LONGEST_FINE_LEAD && typography.lead === 'italic' ? 'plain' : typography.lead;
	const small = face === 'plain';
	const leadLimits = {
		width,
		// Words on both sides of the punch share little more than the room of a lead.
		height: height * (height > HEADLINE_BOX.height ? 0.4 : 0.46) * (lead && tail ? 0.62 : 1),
		maxSize: small ? 62 : 100,
		maxRows: height > width ? 3 : 2,
		leading: 0.02,
		pitch: 0.95,
	};
	const quiet = (text: string, maxSize: number) =>
		fitEvenly(text, { face, tracking: -0.015 }, { ...leadLimits, maxSize });
	const { maxSize } = leadLimits;
	const size = lead && tail ? Math.min(quiet(lead, maxSize).size, quiet(tail, maxSize).size) : maxSize;
	const [leadBlock, tailBlock] = [quiet(lead, size), quiet(tail, size)];
	const drop = lead ? leadBlock.height + (small ? 22 : 18) : 0;
	const foot = tail ? tailBlock.height + ABOVE_TAIL : 0;
	const style = { face: typography.punch, tracking: typography.tracking };
	const limits = {
		width,
		height: height - drop - foot,
		maxSize: 240,
		leading: 0.11,
		pitch: typography.capitals ? 0 : 0.9,
	};
	const punchBlock = fitEvenly(typography.capitals ? punch.toUpperCase() : punch, style, limits);
	const top = box.y + (limits.height - punchBlock.height) * gravity;
	const indent = (row: TextRow) => (typography.align === 'center' ? (width - row.width) / 2 : 0);
	const place = (block: TextBlock, y: number, part: keyof Headline) =>
		block.rows.map(row => ({ ...row, part, x: box.x + indent(row), y: y + row.y }));
	return [
		...place(leadBlock, top, 'lead'),
		...place(punchBlock, top + drop, 'punch'),
		...place(tailBlock, top + drop + punchBlock.height + ABOVE_TAIL, 'lead'),
	];
}
