import type { Box } from '../geometry';
import { itemAt } from '../lists';
import { type Point, turn, wholeOf } from './boxes';
import { type Field, regionsOf, cellCentre, cellsOf, boxOfCells, covers, mapField, resample } from './field';
import type { Cutout } from './types';

/** What a silhouette says of the product. */
export interface Shape {
	/** Height over width, of the largest piece. */
	tallness: number;
	/** A `capped` pack has a narrow top but no neck: it could be a carton or a bottle. */
	form: 'necked' | 'capped' | 'tapered' | 'straight' | 'crumpled' | 'irregular';
	/** Whether it has a level base under its centre. */
	balances: boolean;
	/** Symmetric and with a curved base, as a can or a jar is from any side. */
	isRound: boolean;
	outline: Cutout['outline'];
}

const BANDS = 20;
const OUTLINE_STEPS = 100;
/** About seven degrees. A pack that leans more would rest on a corner. */
const MAX_TILT = 0.12;

/** From 2 to 25 degrees, in steps of a half. */
const [MIN_LEAN, MAX_LEAN, LEAN_STEPS] = [0.034, 0.436, 50];
const SYMMETRY_GRID = 120;

export function shapeOf(silhouette: Field): Shape {
	const [piece = []] = regionsOf(silhouette);
	const box = boxOfCells(silhouette, piece);
	const rows = new Array<number>(box.height).fill(0);
	for (const cell of piece) {
		const row = Math.floor(cellCentre(silhouette, cell).y - box.y);
		rows[row] = itemAt(rows, row) + 1;
	}
	const bands = Array.from({ length: BANDS }, (_, band) =>
		itemAt(rows, Math.floor(((band + 0.5) / BANDS) * box.height)),
	);
	const widths = bands.map(width => width / Math.max(...bands));
	const asymmetry = mirrorMisses(silhouette)(0);
	return {
		tallness: box.height / box.width,
		form: formOf(widths, piece.length / (box.width * box.height), asymmetry),
		isRound: asymmetry < 0.012 && itemAt(rows, Math.floor(0.99 * box.height)) < 0.85 * box.width,
		outline: outlineOf(silhouette),
		balances:
			balances(silhouette) &&
			tiltOf(
				piece.map(cell => cellCentre(silhouette, cell)),
				box,
			) < MAX_TILT,
	};
}

function outlineOf(silhouette: Field): Cutout['outline'] {
	const grid = { width: OUTLINE_STEPS, height: BANDS };
	const { values } = resample(silhouette, wholeOf(silhouette), grid);
	return Array.from({ length: BANDS }, (_, band) => {
		const row = values.subarray(band * grid.width, (band + 1) * grid.width);
		const isIn = (value: number) => value > 0.5;
		const [first, last] = [row.findIndex(isIn), row.findLastIndex(isIn)];
		return first < 0 ? [0.5, 0.5] : [first / grid.width, (last + 1) / grid.width];
	});
}

/** `widths` run from top to bottom, as shares of the widest. */
function formOf(widths: number[], fullness: number, asymmetry: number): Shape['form'] {
	const width = (band: number) => itemAt(widths, band);
	const body = widths.slice(9, 18);
	if (fullness < 0.55) {
		return 'irregular';
	}
	if (width(1) > 0.93 && width(9) < width(1) && width(17) < 0.85 && width(17) > 0.4) {
		return 'tapered';
	}
	if (Math.min(...body) < 0.8) {
		return 'irregular';
	}
	if (width(3) < 0.75) {
		return 'necked';
	}
	if (width(1) < 0.7) {
		return 'capped';
	}
	return asymmetry > 0.03 && Math.max(...body) - Math.min(...body) > 0.08 ? 'crumpled' : 'straight';
}

/** How far the body's middle line runs sideways for each step down. */
function tiltOf(points: Point[], box: Box): number {
	const middleAt = (share: number) => {
		const band = points.filter(({ y }) => Math.abs((y - box.y) / box.height - share) < 0.1);
		return band.reduce((sum, { x }) => sum + x, 0) / band.length;
	};
	return Math.abs(middleAt(0.3) - middleAt(0.7)) / (0.4 * box.height);
}

function balances(silhouette: Field): boolean {
	const cells = cellsOf(silhouette);
	const depth = 0.1 * Math.min(silhouette.width, silhouette.height);
	const base = boxOfCells(
		silhouette,
		cells.filter(cell => cellCentre(silhouette, cell).y > silhouette.height - depth - 1),
	);
	const centre = cells.reduce((sum, cell) => sum + cellCentre(silhouette, cell).x, 0) / cells.length;
	const lean = Math.abs(centre - base.x - base.width / 2) / base.width;
	return base.width > 0.4 * silhouette.width && lean < 0.3;
}

/** The angle, clockwise, of the axis about which a leaning product is plainly symmetric; otherwise 0. */
export function leanOf(silhouette: Field): number {
	const missesAt = mirrorMisses(silhouette);
	const angles = Array.from({ length: 2 * LEAN_STEPS + 1 }, (_, step) => MAX_LEAN * (step / LEAN_STEPS - 1));
	const best = angles
		.map(angle => ({ angle, misses: missesAt(angle) }))
		.reduce((a, b) => (b.misses < a.misses ? b : a));
	const isPlain = best.misses < 0.04 && missesAt(0) > 1.5 * best.misses + 0.01;
	return isPlain && Math.abs(best.angle) >= MIN_LEAN && Math.abs(best.angle) < MAX_LEAN ? best.angle : 0;
}

/** For an axis through its centre at an angle from upright, the share of the silhouette that mirrors to outside it. */
function mirrorMisses(silhouette: Field): (angle: number) => number {
	const area = wholeOf(silhouette);
	const grid = { width: SYMMETRY_GRID, height: SYMMETRY_GRID };
	const points = cellsOf(mapField(resample(silhouette, area, grid), value => value - 0.5)).map(cell => {
		const { x, y } = cellCentre(grid, cell);
		return { x: (x * area.width) / grid.width, y: (y * area.height) / grid.height };
	});
	const mean = (axis: keyof Point) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
	const centre = { x: mean('x'), y: mean('y') };
	return angle =>
		points.filter(({ x, y }) => {
			const mirrored = turn({ x: centre.x - x, y: y - centre.y }, 2 * angle);
			return !covers({ mask: silhouette, area }, { x: centre.x + mirrored.x, y: centre.y + mirrored.y });
		}).length / points.length;
}
