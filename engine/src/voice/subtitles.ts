import { tidyText } from '@adstudio/contract';
import { stringifySync } from 'subtitle';
import type { TimedLine } from '../script/types';

/** SRT has no escapes, and players read these as tags, style codes or a time range. Look-alikes stand in for them. */
const LOOK_ALIKES: Record<string, string> = { '<': '‹', '>': '›', '{': '(', '}': ')', '\\': '∖' };

function asPlainText(text: string): string {
	return tidyText(text)
		.replace(/[<>{}\\]/g, mark => LOOK_ALIKES[mark] ?? '')
		.replace(/&(?=#?\w+;)/g, '＆');
}

/** An SRT file with one cue for each line. */
export function subtitlesOf(lines: readonly TimedLine[]): string {
	const cues = lines.map(({ text, startSec, endSec }) => ({
		type: 'cue' as const,
		data: { start: Math.round(startSec * 1000), end: Math.round(endSec * 1000), text: asPlainText(text) },
	}));
	return stringifySync(cues, { format: 'SRT' });
}
