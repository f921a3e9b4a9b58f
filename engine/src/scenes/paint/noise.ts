import { createNoise4D } from 'simplex-noise';
import { seededRandom } from '../../random';
import { TURN } from './brush';

const SIZE = 128;
const LAST = SIZE - 1;

function makeTile(): Float32Array {
	const noise = createNoise4D(seededRandom('tile').next);
	// Read round two circles, so that opposite edges meet.
	return new Float32Array(SIZE * SIZE).map((_, cell) => {
		const [u, v] = [((cell % SIZE) / SIZE) * TURN, (Math.floor(cell / SIZE) / SIZE) * TURN];
		return 1.3 * noise(Math.cos(u) * 0.7, Math.sin(u) * 0.7, Math.cos(v) * 0.7, Math.sin(v) * 0.7);
	});
}

const TILE = makeTile();

/** Smooth noise from about -1 to 1, with some four bumps in each unit, after which it repeats. It is a table look-up. */
export function tileNoise(u: number, v: number): number {
	const x = u * SIZE;
	const y = v * SIZE;
	const column = Math.floor(x);
	const row = Math.floor(y);
	const left = column & LAST;
	const right = (column + 1) & LAST;
	const upper = (row & LAST) * SIZE;
	const lower = ((row + 1) & LAST) * SIZE;
	const across = x - column;
	const above = (TILE[upper + left] ?? 0) * (1 - across) + (TILE[upper + right] ?? 0) * across;
	const below = (TILE[lower + left] ?? 0) * (1 - across) + (TILE[lower + right] ?? 0) * across;
	return above + (below - above) * (y - row);
}

/** The same with finer detail. `creased` (0 to 1) folds it into ridges, which upside down are billows. */
export function tileDetail(u: number, v: number, octaves: number, creased = 0): number {
	let sum = 0;
	for (let octave = 0, size = 1; octave < octaves; octave++, size *= 2) {
		const level = tileNoise(u * size + octave * 0.37, v * size + octave * 0.61);
		sum += (level + (0.6 - Math.abs(level) * 1.8 - level) * creased) / size;
	}
	return sum / 1.4;
}
