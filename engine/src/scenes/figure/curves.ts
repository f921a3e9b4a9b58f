import { itemAt } from '../../lists';
import { saturate, sin } from './space';

/** The first column is the key, and ascends. */
type Row = readonly [number, ...number[]];

export function wrap(phase: number): number {
	return phase - Math.floor(phase);
}

/** From -1 to 1, a whole number of times in a loop. */
export function wave(phase: number, cycles = 1, delay = 0): number {
	return sin((phase * cycles - delay) * 360);
}

/** Zero at a peak or a hold, so that a curve eases there and never overshoots. */
function tangent(before: number, after: number): number {
	return before * after > 0 ? (2 * before * after) / (before + after) : 0;
}

/** Reads a table along a smooth curve. */
export function sample<Columns extends Row>(rows: readonly Columns[], key: number): Columns {
	let i = 0;
	while (i < rows.length - 2 && key > itemAt(rows, i + 1)[0]) {
		i++;
	}
	const [from, to] = [itemAt(rows, i), itemAt(rows, i + 1)];
	const [before, after] = [rows[i - 1], rows[i + 2]];
	const span = to[0] - from[0];
	const t = saturate((key - from[0]) / span);
	return from.map((start, column) => {
		const end = to[column] ?? start;
		const rise = end - start;
		const leaving = before ? tangent(((start - (before[column] ?? start)) * span) / (from[0] - before[0]), rise) : rise;
		const arriving = after ? tangent(rise, (((after[column] ?? end) - end) * span) / (after[0] - to[0])) : rise;
		return start + t * (leaving + t * (3 * rise - 2 * leaving - arriving + t * (leaving + arriving - 2 * rise)));
	}) as readonly number[] as Columns;
}

/** A curve through rows keyed by phase that runs smoothly from the last back into the first. */
export function looped<Columns extends Row>(rows: readonly Columns[]): (phase: number) => Columns {
	const repeated = [-1, 0, 1].flatMap(lap => rows.map(([key, ...rest]): Row => [key + lap, ...rest]));
	return phase => sample(repeated, wrap(phase)) as Columns;
}

/** One looping value. */
export function track(...keys: [phase: number, value: number][]): (phase: number) => number {
	const curve = looped(keys);
	return phase => curve(phase)[1];
}
