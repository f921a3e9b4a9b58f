import { type Box, clamp } from '../../geometry';
import { itemAt } from '../../lists';
import type { Draw } from '../../render/frame';
import type { TimedLine, TimedWord } from '../../script/types';
import { faceFor } from './fonts';
import { fitText, measureRow, rowDraw, type TextPaint, type TextRow, type TextStyle } from './text';

const MOST_WORDS = { voiced: 6, silent: 8 };
const LARGEST = 120;
/** Captions are sized for a row to hold about this much, however wide the face. */
const SAMPLE = 'good morning';
const NARROWEST_ROW = 620;
const LINE_HEIGHT = 1.04;
const SPACE = 0.25;
/** Room at the sides for an outline, as a share of the size. */
const INSET = 0.04;
/** A page shows a moment before its first word, as readers expect. */
const LEAD_SECONDS = 0.06;
const POP_SECONDS = 0.12;
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const WEAK_ENDING = /^(a|an|the|your|my|of|to|in|on|at|for|and|but|or|with|that|this|is)$/i;

interface CaptionOptions {
	lines: readonly TimedLine[];
	seconds: number;
	/** Holds every caption of the line being shown. Keep it the same for as long as that line lasts. */
	box: Box;
	voiced: boolean;
	align: 'left' | 'center';
	style: TextStyle & { capitals?: boolean };
	/** `lit` is true of the word being said. */
	paint(size: number, lit: boolean): TextPaint;
}

interface PlacedWord {
	startSec: number;
	/** Several only for a word too long for one row. `x` and `y` are from the box's corner to the ink's. */
	rows: { row: TextRow; x: number; y: number }[];
}

const pagesByLine = new WeakMap<TimedLine, Map<string, PlacedWord[][]>>();

/** The caption at a time: a few large words, the one being said lit. A page stays until the next one starts. */
export function captionDraws(options: CaptionOptions): Draw[] {
	const { lines, box, voiced, paint } = options;
	const seconds = options.seconds + LEAD_SECONDS;
	const line = lines.findLast(candidate => candidate.startSec <= seconds) ?? itemAt(lines, 0);
	const layouts = pagesByLine.get(line) ?? new Map<string, PlacedWord[][]>();
	const layoutKey = [box.width, box.height, voiced, options.align, options.style.face].join();
	const pages = layouts.get(layoutKey) ?? layOutLine(line, options);
	pagesByLine.set(line, layouts.set(layoutKey, pages));

	const page = pages.findLast(candidate => itemAt(candidate, 0).startSec <= seconds) ?? itemAt(pages, 0);

	const lit = page.findLast(word => word.startSec <= options.seconds + LEAD_SECONDS / 2);
	const settled = page === pages[0] && line === lines[0] ? 1 : (seconds - itemAt(page, 0).startSec) / POP_SECONDS;
	const drop = (1 - clamp(settled, 0, 1)) ** 2 * 8;
	return page.flatMap(word =>
		word.rows.map(({ row, x, y }) =>
			rowDraw(row, paint(row.size, word === lit), {
				x: box.x + x,
				y: box.y + y + drop,
			}),
		),
	);
}

/** Words that read right to left are drawn as one, which keeps their order. */
function joinRightToLeft(words: readonly TimedWord[]): TimedWord[] {
	const joined: TimedWord[] = [];
	for (const word of words) {
		const previous = joined.at(-1);
		if (previous && RIGHT_TO_LEFT.test(previous.text) && RIGHT_TO_LEFT.test(word.text)) {
			previous.text += ` ${word.text}`;
		} else {
			joined.push({ ...word });
		}
	}
	return joined;
}

function layOutLine(line: TimedLine, { box, voiced, align, style: wanted }: CaptionOptions): PlacedWord[][] {
	const maxWords = MOST_WORDS[voiced ? 'voiced' : 'silent'];
	const cased = (text: string) => (wanted.capitals ? text.toUpperCase() : text);
	const style = { face: faceFor(cased(line.text), wanted.face), tracking: wanted.tracking };
	const fitting = Math.max(box.width, NARROWEST_ROW) / measureRow(cased(SAMPLE), style, 1).width;
	const size = Math.floor(Math.min(LARGEST, fitting, box.height / LINE_HEIGHT));
	const inset = size * INSET;
	const width = box.width - 2 * inset;
	const maxRows = Math.floor(box.height / (size * LINE_HEIGHT) + 1e-6);
	const indent = (rowWidth: number) => inset + (align === 'center' ? (width - rowWidth) / 2 : 0);
	const words = joinRightToLeft(line.words).map(word => ({ ...word, row: measureRow(cased(word.text), style, size) }));

	function placePage(page: typeof words): PlacedWord[] | null {
		const rows: (typeof words)[] = [];
		const widthOf = (row: typeof words) =>
			row.reduce((sum, word) => sum + word.row.width + SPACE * size, -SPACE * size);
		for (const word of page) {
			const last = rows.at(-1);
			if (last && widthOf([...last, word]) <= width) {
				last.push(word);
			} else {
				rows.push([word]);
			}
		}
		if (rows.length <= maxRows && page.every(word => word.row.width <= width)) {
			return rows.flatMap((row, position) => {
				const baseline = (position * LINE_HEIGHT + 0.86) * size;
				return row.map((word, column) => {
					const x = indent(widthOf(row)) + widthOf(row.slice(0, column)) + SPACE * size;
					return { startSec: word.startSec, rows: [{ row: word.row, x, y: baseline - word.row.ascent }] };
				});
			});
		}
		if (page.length > 1) {
			return null;
		}
		const { text, startSec } = itemAt(page, 0);
		const block = fitText(cased(text), style, { width, height: box.height - 2 * inset, maxSize: size, leading: 0.25 });
		return [{ startSec, rows: block.rows.map(row => ({ row, x: indent(row.width), y: inset + row.y })) }];
	}

	// Few pages of even length that end where the sentence pauses, found from the last word back.
	const best = new Map([[words.length, { cost: 0, pages: [] as PlacedWord[][] }]]);
	for (let start = words.length - 1; start >= 0; start--) {
		for (let end = start + 1; end <= Math.min(words.length, start + maxWords); end++) {
			const page = placePage(words.slice(start, end));
			const rest = best.get(end);
			if (page && rest) {
				const cost = rest.cost + pageCost(words.slice(start, end).map(word => word.text));
				if (cost < (best.get(start)?.cost ?? Infinity)) {
					best.set(start, { cost, pages: [page, ...rest.pages] });
				}
			}
		}
	}
	return best.get(0)?.pages ?? [];
}

function pageCost(words: string[]): number {
	const last = itemAt(words, -1);
	const ending = /[,.?!:;]["”’]?$/.test(last) ? 0 : WEAK_ENDING.test(last) ? 2 : 0.8;
	const runsOn = words.slice(0, -1).some(word => /[.?!]$/.test(word)) ? 3 : 0;
	return 1 + ending + runsOn + 8 / words.join(' ').length;
}
