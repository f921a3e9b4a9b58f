import { AD_SECONDS, type BeatName, SCENE_SECONDS } from '@adstudio/contract';
import { itemAt } from '../../lists';
import { estimateSeconds } from '../../script/planning';
import type { DraftLine, TimedLine } from '../../script/types';
import { halfway } from './phrases';

const SHORTEST_SECONDS = 1.25;
const LONGEST_SECONDS = 3.25;
/** A label takes time to read. */
const LONGEST_LOOK_SECONDS = 3.8;
const PAUSE_SECONDS = 0.5;
/** A cut this near to the edge of a scene moves onto it, so that a new take leaves no sliver of the old one. */
const SNAP_SECONDS = 0.3;
/** The picture changes just before the first word, as editors cut. */
export const LEAD_SECONDS = 0.06;

/** A stretch of the ad between two cuts. */
export interface Span {
	beat: BeatName;
	/** How many spans of its beat came before it. */
	order: number;
	/** The positions of the lines that are heard in it. */
	lines: number[];
	/** A long line is cut in two. */
	half: 'first' | 'second' | null;
	/** How long it should last, judged from the script alone. */
	weight: number;
	startSec: number;
	endSec: number;
}

function middleOf(line: TimedLine): number {
	const cut = halfway(line);
	return cut > 0 ? itemAt(line.words, cut).startSec : (line.startSec + line.endSec) / 2;
}

function snapped(seconds: number): number {
	const edge = Math.round(seconds / SCENE_SECONDS) * SCENE_SECONDS;
	return Math.abs(seconds - edge) <= SNAP_SECONDS ? edge : seconds - LEAD_SECONDS;
}

/** Which lines share a span follows from the script alone, so the voiced and the silent ad have the same shots. */
export function cutIntoSpans(script: readonly DraftLine[], timed: readonly TimedLine[]): Span[] {
	const spans: Omit<Span, 'endSec'>[] = [];
	function open(position: number, startSec: number, weight: number, half: Span['half']): void {
		const { beat } = itemAt(script, position);
		const order = spans.filter(span => span.beat === beat).length;
		spans.push({
			beat,
			order,
			lines: [position],
			half,
			weight,
			startSec: position ? snapped(startSec) : 0,
		});
	}
	script.forEach((line, position) => {
		const current = spans.at(-1);
		const seconds = estimateSeconds(line.text);
		const soFar = current?.weight ?? 0;
		const ownShot = line.roles.some(role => ['trigger', 'payoff', 'loopBack'].includes(role));
		const joins = soFar < SHORTEST_SECONDS && soFar + seconds <= LONGEST_SECONDS - PAUSE_SECONDS && !ownShot;
		if (current && !current.half && joins && current.beat === line.beat) {
			current.lines.push(position);
			current.weight += seconds;
			return;
		}
		const splits =
			seconds > (line.beat === 'Trust Stack' ? LONGEST_LOOK_SECONDS : LONGEST_SECONDS) &&
			position > 0 &&
			!line.roles.includes('loopBack');
		open(position, itemAt(timed, position).startSec, splits ? seconds / 2 : seconds, splits ? 'first' : null);
		if (splits) {
			open(position, middleOf(itemAt(timed, position)), seconds / 2, 'second');
		}
	});
	return spans.map((span, position) => ({ ...span, endSec: spans[position + 1]?.startSec ?? AD_SECONDS }));
}
