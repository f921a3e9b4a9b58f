import { polygonContains, polygonHull } from 'd3-polygon';
import { type Box, clamp, lerp, type Size } from '../geometry';
import { boundsOf, type Point } from './boxes';

/** One number a cell, in rows. Used as a mask, the cells above zero are inside. */
export interface Field extends Size {
	values: Float32Array;
}

/** A mask stretched over a part of the photo. */
export interface Patch {
	mask: Field;
	area: Box;
}

export function fieldOf({ width, height }: Size, valueAt: (cell: number, x: number, y: number) => number): Field {
	const values = new Float32Array(width * height);
	for (let y = 0, cell = 0; y < height; y++) {
		for (let x = 0; x < width; x++, cell++) {
			values[cell] = valueAt(cell, x, y);
		}
	}
	return { width, height, values };
}

export function mapField(field: Field, change: (value: number, cell: number) => number): Field {
	return fieldOf(field, cell => change(valueOf(field, cell), cell));
}

export function valueOf(field: Field, cell: number): number {
	return field.values[cell] ?? 0;
}

/** Past the edge, the edge is repeated. */
export function valueAt(field: Field, x: number, y: number): number {
	return valueOf(field, clamp(y, 0, field.height - 1) * field.width + clamp(x, 0, field.width - 1));
}

/** Interpolated. The centre of the first cell is at 0.5, 0.5. */
function sample(field: Field, x: number, y: number): number {
	const left = Math.floor(x - 0.5);
	const top = Math.floor(y - 0.5);
	const across = x - 0.5 - left;
	const upper = lerp(valueAt(field, left, top), valueAt(field, left + 1, top), across);
	return lerp(upper, lerp(valueAt(field, left, top + 1), valueAt(field, left + 1, top + 1), across), y - 0.5 - top);
}

/** A part of the field, stretched to a size. */
export function resample(field: Field, part: Box, size: Size): Field {
	const across = part.width / size.width;
	const down = part.height / size.height;
	return fieldOf(size, (_, x, y) => sample(field, part.x + (x + 0.5) * across, part.y + (y + 0.5) * down));
}

/** Sets each cell from the values within `radius` of it: first along rows, then along columns. */
export function filterField(field: Field, radius: number, reduce: (...values: number[]) => number): Field {
	const steps = Array.from({ length: 2 * radius + 1 }, (_, step) => step - radius);
	const rows = fieldOf(field, (_, x, y) => reduce(...steps.map(step => valueAt(field, x + step, y))));
	return fieldOf(field, (_, x, y) => reduce(...steps.map(step => valueAt(rows, x, y + step))));
}

export function cellsOf(mask: Field): number[] {
	const cells = [];
	for (let cell = 0; cell < mask.values.length; cell++) {
		if (valueOf(mask, cell) > 0) {
			cells.push(cell);
		}
	}
	return cells;
}

export function maskOf(size: Size, cells: readonly number[]): Field {
	const mask = fieldOf(size, () => 0);
	for (const cell of cells) {
		mask.values[cell] = 1;
	}
	return mask;
}

export function meanOver(field: Field, cells: readonly number[]): number {
	return cells.reduce((sum, cell) => sum + valueOf(field, cell), 0) / Math.max(1, cells.length);
}

export function shareInside(mask: Field, cells: readonly number[]): number {
	return cells.reduce((sum, cell) => sum + Number(valueOf(mask, cell) > 0), 0) / Math.max(1, cells.length);
}

export function cellCentre({ width }: Size, cell: number): Point {
	return { x: (cell % width) + 0.5, y: Math.floor(cell / width) + 0.5 };
}

export function boxOfCells(size: Size, cells: readonly number[]): Box {
	const centres = boundsOf(cells.map(cell => cellCentre(size, cell)));
	return { x: centres.x - 0.5, y: centres.y - 0.5, width: centres.width + 1, height: centres.height + 1 };
}

export function isOnBorder({ width, height }: Size, cell: number): boolean {
	return cell < width || cell >= width * (height - 1) || cell % width === 0 || cell % width === width - 1;
}

/** The connected regions of a mask, as lists of cells, largest first. */
export function regionsOf(mask: Field): number[][] {
	const { width } = mask;
	const waiting = new Uint8Array(mask.values.length).map((_, cell) => Number(valueOf(mask, cell) > 0));
	const regions = [];
	for (let start = waiting.indexOf(1); start >= 0; start = waiting.indexOf(1, start)) {
		const region: number[] = [];
		const visit = (cell: number) => {
			if (waiting[cell]) {
				waiting[cell] = 0;
				region.push(cell);
			}
		};
		visit(start);
		for (const cell of region) {
			visit(cell - width);
			visit(cell + width);
			visit(cell % width === 0 ? cell : cell - 1);
			visit(cell % width === width - 1 ? cell : cell + 1);
		}
		regions.push(region);
	}
	return regions.sort((a, b) => b.length - a.length);
}

/** The cells that a rubber band round these would enclose. */
export function hullOf(size: Size, cells: readonly number[]): number[] {
	const place = (cell: number): [number, number] => [cell % size.width, Math.floor(cell / size.width)];
	const hull = polygonHull(cells.map(place)) ?? [];
	const mask = maskOf(size, cells);
	return cellsOf(
		mapField(mask, (value, cell) => value || Number(hull.length > 0 && polygonContains(hull, place(cell)))),
	);
}

export function covers({ mask, area }: Patch, { x, y }: Point): boolean {
	const across = (x - area.x) / area.width;
	const down = (y - area.y) / area.height;
	const isWithin = across >= 0 && across < 1 && down >= 0 && down < 1;
	return isWithin && valueAt(mask, Math.floor(across * mask.width), Math.floor(down * mask.height)) > 0;
}

/** The regions outside the mask that it encloses. */
export function holesOf(mask: Field): number[][] {
	const outside = regionsOf(mapField(mask, value => Number(value <= 0)));
	return outside.filter(region => !region.some(cell => isOnBorder(mask, cell)));
}
