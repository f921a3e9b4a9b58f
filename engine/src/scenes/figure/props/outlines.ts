import { arc, drawnHeight, line, polygon, type Shape, type Spot } from '../shapes';

const KNEE_OF_STRETCH = 90;

/** Points on a circle that is still round once the legs have been stretched. */
export function trueArc([x, y]: Spot, radius: number, from = 0, to = 360): Spot[] {
	const top = drawnHeight(KNEE_OF_STRETCH);
	return arc([x, drawnHeight(y)], radius, from, to).map(([across, up]) => [
		across,
		up < top ? up / drawnHeight(1) : up - top + KNEE_OF_STRETCH,
	]);
}

/** A shape that is the same on both sides of x = 0, from its right half. */
export function symmetric(...half: Spot[]): Shape {
	return polygon(...half, ...half.map(([x, y]): Spot => [-x, y]).reverse());
}

export function oval([x, y]: Spot, wide: number, tall: number): Spot[] {
	return arc([0, 0], 13).map(([across, up]) => [x + (across * wide) / 13, y + (up * tall) / 13]);
}

/** Upright bars between two heights. */
export function bars(radius: number, xs: number[], bottom: number, top: number): Shape[] {
	return xs.map(x => line(radius, [x, bottom], [x, top]));
}
