// All the type of one shot: its headlines, which take turns in one place, and the cue under them.
import type { Box } from '../../geometry';
import type { SpelledOut } from '../story/titles';
import type { Typography } from '../story/treatments';
import { HEADLINE_BOX } from '../zones';
import { CUE_HEIGHT, type PlacedCue, setCue } from './cue';
import { type PlacedRow, setHeadline } from './headline';

/** The room for a headline, by what shares the frame with it. */
const ROOMS = {
	paired: { ...HEADLINE_BOX, height: 370 },
	hero: { ...HEADLINE_BOX, height: 340 },
	closeUp: { ...HEADLINE_BOX, height: 310 },
	solo: { ...HEADLINE_BOX, height: 470 },
	leftColumn: { ...HEADLINE_BOX, width: 430 },
	rightColumn: { ...HEADLINE_BOX, x: 530, width: 430 },
	// It runs down past TikTok's buttons, so it is narrower.
	card: { ...HEADLINE_BOX, width: 660, height: 800 },
} satisfies Record<string, Box>;
/** Extra room for words on both sides of the punch. */
const TAIL_HEIGHT = 60;
const CUE_GAP = 40;
/** The type's foot is rounded to this, so that shots share their pictures. */
const FOOT_STEP = 20;
/** A column is used only if its type stays this large. */
const LEAST_IN_COLUMN = { lead: 44, punch: 120, cue: 36 };

export const RIGHT_COLUMN_X = ROOMS.rightColumn.x;

export interface Words {
	headlines: SpelledOut[];
	cue: string | null;
	typography: Typography;
}

export interface TypeBlock {
	/** The rows of each of the shot's headlines. */
	headlines: PlacedRow[][];
	cue: PlacedCue | null;
	align: Typography['align'];
	/** The lowest point of the type. */
	typeBottom: number;
}

/** On a card, every word is loud. */
function shouted({ lead, punch, tail }: SpelledOut): SpelledOut {
	return { lead: '', punch: `${lead} ${punch} ${tail}`.trim(), tail: '' };
}

export function setType({ headlines, cue, typography }: Words, where: keyof typeof ROOMS): TypeBlock {
	const room = ROOMS[where];
	const align = room.width < HEADLINE_BOX.width ? 'left' : typography.align;
	const usual = room.height - (cue ? CUE_HEIGHT / 2 + CUE_GAP : 0);
	const tallest = Math.max(usual, ROOMS.solo.height);
	const set = (where === 'card' ? headlines.map(shouted) : headlines).map(headline => {
		const height = Math.min(tallest, usual + (headline.lead && headline.tail ? TAIL_HEIGHT : 0));
		return setHeadline(headline, { ...typography, align }, { ...room, height });
	});
	const foot = Math.max(room.y, ...set.flat().map(row => row.y + row.height));
	return {
		headlines: set,
		cue: cue ? setCue(cue, align, { ...room, y: foot + CUE_GAP }) : null,
		align,
		typeBottom: Math.ceil((foot + (cue ? CUE_GAP + CUE_HEIGHT : 0)) / FOOT_STEP) * FOOT_STEP,
	};
}

export function suitsColumn({ headlines, cue }: TypeBlock): boolean {
	return [...headlines.flat(), ...(cue?.rows ?? [])].every(row => row.size >= LEAST_IN_COLUMN[row.part]);
}
