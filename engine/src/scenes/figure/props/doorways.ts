import { bend, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { corners, legsUnder, pierced, turned } from './joinery';

const LINTEL = 194;

/** Seen at a slant, with its glazed leaf hinged on the left and swung towards the camera as far as `edge`. */
export function doorAjar(left: number, right: number, edge: number): { frame: Shape[]; leaf: Shape[] } {
	const across = (share: number) => left + (edge - left) * share;
	const panel = (from: number, to: number, bottom: number, top: number): Spot[] => [
		[across(from), bottom],
		[across(to), bottom],
		[across(to), top + 6 * to],
		[across(from), top + 6 * from],
	];
	const panes = [118, 150].flatMap(y => [panel(0.2, 0.47, y, y + 26), panel(0.53, 0.8, y, y + 26)]);
	return {
		frame: [
			slab(left - 4, 0, left, LINTEL),
			slab(right, 0, right + 4, LINTEL),
			slab(left - 6, LINTEL, right + 6, LINTEL + 5),
			line(2.4, [edge - 4, 102]),
		],
		leaf: [pierced(panel(0, 1, 0, LINTEL), ...panes)],
	};
}

export function hallTable(left: number, right: number, top: number): Shape[] {
	return [
		slab(left, top - 2.6, right, top),
		slab(left + 5, top - 10, right - 5, top - 2),
		...legsUnder(left, right, top - 8, 1.7),
	];
}

/** It stands at a spot. */
export function gourdLamp([x, y]: Spot): { stand: Shape[]; shade: Shape[]; bulb: Spot } {
	return {
		stand: [polygon(...turned(x, y, ...bend([3.4, 0], [11, 9], [1.4, 19]), [0.8, 26]))],
		shade: [polygon(...turned(x, y + 25, [13, 0], [8.5, 20]))],
		bulb: [x, y + 34],
	};
}

/** Larger than life. `rocked` runs from -1, up, to 1, down. */
export function lightSwitch(spot: Spot, rocked: number): { plate: Shape[]; face: Shape[] } {
	return {
		plate: place([slab(-7, -9.5, 7, 9.5, 1.6)], spot),
		face: place(
			[pierced(corners(-5.4, -7.9, 5.4, 7.9), corners(-2.4, -3 - 1.6 * rocked, 2.4, 3 - 1.6 * rocked))],
			spot,
		),
	};
}

/** The end of a wall, with a skirting board. */
export function wallEnd(left: number, right: number): { edge: Shape[]; face: Shape[] } {
	return {
		edge: [
			slab(right, 0, right + 5, LINTEL),
			slab(left - 1, 0, right, 9),
			slab(left - 2, LINTEL, right + 7, LINTEL + 5),
		],
		face: [slab(left, 0, right + 1, LINTEL + 1)],
	};
}
