import type { Box } from '../../geometry';
import type { SpelledOut } from '../story/titles';
import type { Typography } from '../story/treatments';
import { fitText, type TextBlock, type TextLimits, type TextRow, type TextStyle } from '../type';

const LARGEST_PUNCH = 270;
/** A second row must make the words this much larger. */
const WRAP_GAIN = { lead: 1.3, punch: 1.22 };
const GAP = 28;
/** The share of a headline's height that its quiet words may take. */
const QUIET_SHARE = 0.44;

/** The share of a row's spare width that goes before it. */
export const INDENT: Record<Typography['align'], number> = { left: 0, center: 0.5, right: 1 };

export type PlacedRow = TextRow & Box & { part: 'lead' | 'punch' | 'cue' };

interface Voice extends TextStyle {
	capitals: boolean;
	maxSize: number;
}

function quietVoice({ lead, punch, tracking }: Typography): Voice {
	switch (lead) {
		case 'italic':
			return { face: 'italic', tracking: -0.015, capitals: false, maxSize: 104 };
		case 'hand':
			return { face: 'hand', tracking: -0.02, capitals: false, maxSize: 116 };
		case 'spaced':
			return { face: 'plain', tracking: 0.11, capitals: true, maxSize: 56 };
		case 'stacked':
			return { face: punch, tracking, capitals: true, maxSize: 124 };
	}
}

/** One row unless more would be larger by `gain`, and then rows of even length. */
function fitEvenly(words: string, { capitals, ...voice }: Voice, room: Omit<TextLimits, 'maxSize'>, gain: number) {
	const [text, limits] = [capitals ? words.toUpperCase() : words, { ...room, maxSize: voice.maxSize }];
	const style = { face: voice.face, tracking: voice.tracking };
	const single = fitText(text, style, { ...limits, maxRows: 1 });
	let block = fitText(text, style, limits);
	if (block.size <= single.size * gain) {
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

/** Sets a headline from the top of its box. */
export function setHeadline({ lead, punch, tail }: SpelledOut, typography: Typography, box: Box): PlacedRow[] {
	const { width, height } = box;
	const voice = quietVoice(typography);
	const room = {
		width,
		height: height * QUIET_SHARE * (lead && tail ? 0.6 : 1),
		leading: voice.capitals ? (typography.lead === 'spaced' ? 0.4 : 0.12) : 0.02,
		pitch: voice.capitals ? 0 : 0.9,
	};
	const quiet = (text: string, maxSize: number) =>
		fitEvenly(text, { ...voice, maxSize }, room, width < height ? 1 : WRAP_GAIN.lead);
	const size = Math.min(...[lead, tail].map(text => quiet(text, voice.maxSize).size));
	const [leadBlock, tailBlock] = [quiet(lead, size), quiet(tail, size)];
	const gap = GAP * (typography.lead === 'spaced' || !typography.capitals ? 1.5 : 1);
	const [drop, foot] = [lead ? leadBlock.height + gap : 0, tail ? tailBlock.height + gap : 0];
	const { punch: face, tracking, capitals } = typography;
	const punchBlock = fitEvenly(
		punch,
		{ face, tracking, capitals, maxSize: LARGEST_PUNCH },
		{ width, height: height - drop - foot, leading: 0.08, pitch: capitals ? 0 : 0.84 },
		WRAP_GAIN.punch,
	);
	const indent = (row: TextRow) => (width - row.width) * INDENT[typography.align];
	const place = (block: TextBlock, y: number, part: PlacedRow['part']) =>
		block.rows.map(row => ({ ...row, part, x: box.x + indent(row), y: box.y + y + row.y }));
	return [
		...place(leadBlock, 0, 'lead'),
		...place(punchBlock, drop, 'punch'),
		...place(tailBlock, drop + punchBlock.height + gap, 'lead'),
	];
}
