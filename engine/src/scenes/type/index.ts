export type { Face } from './faces';
export {
	fitText,
	lettersOf,
	measureRow,
	rowDraw,
	type TextBlock,
	type TextLimits,
	type TextPaint,
	type TextRow,
	type TextStyle,
} from './text';
