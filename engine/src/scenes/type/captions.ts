import { type Box, clamp } from '../../geometry';
import { itemAt } from '../../lists';
import type { Draw } from '../../render/frame';
import type { TimedLine, TimedWord } from '../../script/types';
import { faceFor } from './fonts';
import { fitText, measureRow, rowDraw, type TextPaint, type TextRow, type TextStyle } from './text';

const MOST_WORDS = { voiced: 10, silent: 12 };
/** A page may be set smaller, at some cost, so that it holds a whole phrase. */
const SHRINKS = [
	{ share: 1, cost: 0 },
	{ share: 0.86, cost: 0.1 },
	{ share: 0.72, cost: 0.25 },
	{ share: 0.62, cost: 0.6 },
	{ share: 0.52, cost: 1 },
];
const SMALLEST = 62;
const LARGEST = 156;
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
	const fullSize = Math.min(LARGEST, fitting, box.height / LINE_HEIGHT);
	const sizes = SHRINKS.map(({ share, cost }) => ({ size: Math.floor(fullSize * share), cost })).filter(
		({ size, cost }) => cost === 0 || size >= SMALLEST,
	);
	const inset = fullSize * INSET;
	const width = box.width - 2 * inset;
	const indent = (rowWidth: number) => inset + (align === 'center' ? (width - rowWidth) / 2 : 0);
	const words = joinRightToLeft(line.words);

	function setAt(page: TimedWord[], size: number): PlacedWord[] | null {
		const rows: { startSec: number; row: TextRow }[][] = [];
		const widthOf = (row: (typeof rows)[number]) =>
			row.reduce((sum, word) => sum + word.row.width + SPACE * size, -SPACE * size);
		for (const { text, startSec } of page) {
			const [last, word] = [rows.at(-1), { startSec, row: measureRow(cased(text), style, size) }];
			if (last && widthOf([...last, word]) <= width) {
				last.push(word);
			} else {
				rows.push([word]);
			}
		}
		const spare = box.height - rows.length * size * LINE_HEIGHT;
		if (spare < -1e-6 || rows.some(row => widthOf(row) > width)) {
			return null;
		}
		return rows.flatMap((row, position) => {
			const baseline = spare / 2 + (position * LINE_HEIGHT + 0.86) * size;
			return row.map((word, column) => {
				const x = indent(widthOf(row)) + widthOf(row.slice(0, column)) + SPACE * size;
				return { startSec: word.startSec, rows: [{ row: word.row, x, y: baseline - word.row.ascent }] };
			});
		});
	}

	function placePage(page: TimedWord[]): { words: PlacedWord[]; cost: number } | null {
		for (const { size, cost } of sizes) {
			const placed = setAt(page, size);
			if (placed) {
				return { words: placed, cost };
			}
		}
		if (page.length > 1) {
			return null;
		}
		const { text, startSec } = itemAt(page, 0);
		const limits = { width, height: box.height - 2 * inset, maxSize: fullSize, leading: 0.25 };
		const rows = fitText(cased(text), style, limits).rows.map(row => ({ row, x: indent(row.width), y: inset + row.y }));
		return { words: [{ startSec, rows }], cost: 0 };
	}

	// Few pages of even length that end where the sentence pauses, found from the last word back.
	const best = new Map([[words.length, { cost: 0, pages: [] as PlacedWord[][] }]]);
	for (let start = words.length - 1; start >= 0; start--) {
		for (let end = start + 1; end <= Math.min(words.length, start + maxWords); end++) {
			const page = placePage(words.slice(start, end));
			const rest = best.get(end);
			if (page && rest) {
				const cost = rest.cost + page.cost + pageCost(words.slice(start, end).map(word => word.text));
				if (cost < (best.get(start)?.cost ?? Infinity)) {
					best.set(start, { cost, pages: [page.words, ...rest.pages] });
				}
			}
		}
	}
	return best.get(0)?.pages ?? [];
}

function pageCost(words: string[]): number {
	const last = itemAt(words, -1);
	const ending = /[,.?!:;]["”’]?$/.test(last) ? 0 : WEAK_ENDING.test(last) ? 2.5 : 1.2;
	// A page may hold two whole sentences, but not the end of one and the start of another.
	const runsOn = words.slice(0, -1).some(word => /[.?!]$/.test(word)) ? (ending ? 3 : 1.5) : 0;
	return 1 + ending + runsOn + 8 / words.join(' ').length;
}
