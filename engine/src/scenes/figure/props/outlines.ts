import { arc, drawnHeight, line, polygon, type Shape, type Spot } from '../shapes';
import { turned } from './joinery';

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
	return polygon(...turned(0, 0, ...half));
}

/** Upright bars between two heights. */
export function bars(radius: number, xs: number[], bottom: number, top: number): Shape[] {
	return xs.map(x => line(radius, [x, bottom], [x, top]));
}
