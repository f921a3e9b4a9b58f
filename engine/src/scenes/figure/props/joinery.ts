// The parts that furniture is built from.
import { arc, beads, polygon, type Shape, slab, type Spot } from '../shapes';
import { steps } from '../space';

/** The gap between two panels: it lets a hairline of light through. */
const JOINT = 0.45;

export function corners(left: number, bottom: number, right: number, top: number): Spot[] {
	return [
		[left, bottom],
		[right, bottom],
		[right, top],
		[left, top],
	];
}

export function oval([x, y]: Spot, wide: number, tall: number, from = 0, to = 360): Spot[] {
	return arc([0, 0], wide, from, to).map(([across, up]) => [x + across, y + (up * tall) / wide]);
}

/** A thing that is the same on both sides of `x`, from its right half. */
export function turned(x: number, y: number, ...half: Spot[]): Spot[] {
	const side = (sign: number) => half.map(([out, up]): Spot => [x + sign * out, y + up]);
	return [...side(1), ...side(-1).reverse()];
}

/** One outline with holes in it. Each way out to a hole is also the way back, so it leaves no mark. */
export function pierced(outer: Spot[], ...holes: Spot[][]): Shape {
	const start = outer.slice(0, 1);
	return polygon(...outer, ...start, ...holes.flatMap(hole => [...hole, ...hole.slice(0, 1), ...start]));
}

export function frame(left: number, bottom: number, right: number, top: number, width: number): Shape {
	return pierced(corners(left, bottom, right, top), corners(left + width, bottom + width, right - width, top - width));
}

export function taperedLeg(x: number, top: number, splay = 0, radius = 2): Shape {
	return beads([x, top, radius], [x + splay, 0.6, radius * 0.5]);
}

/** Two legs, set in from the ends and splayed towards them. */
export function legsUnder(left: number, right: number, top: number, radius = 2): Shape[] {
	const splay = Math.min(5, top * 0.16);
	return [taperedLeg(left + splay + 2, top, -splay, radius), taperedLeg(right - splay - 2, top, splay, radius)];
}

/** A case of drawers from the front, each with a slot for a handle. */
export function drawers(left: number, bottom: number, right: number, top: number, count: number): Shape[] {
	const [middle, depth] = [(left + right) / 2, (top - bottom) / count];
	const marks = steps(bottom, top - depth, Math.max(1, count - 1))
		.slice(0, count)
		.flatMap((y, i) => [
			oval([middle, y + depth * 0.58], 3.6, 0.8),
			...(i > 0 ? [corners(left + 2, y - JOINT, right - 2, y + JOINT)] : []),
		]);
	return [pierced(corners(left, bottom, right, top), ...marks), slab(left - 1.5, top - 2.2, right + 1.5, top)];
}

/** A run of cupboard doors from the front, with their handles in pairs. */
export function doors(left: number, bottom: number, right: number, top: number, count: number, handles: number): Shape {
	const width = (right - left) / count;
	const marks = steps(left, right, count)
		.slice(0, count)
		.flatMap((x, i) => {
			const handle = i % 2 ? x + 4 : x + width - 4;
			return [oval([handle, handles], 0.7, 5), ...(i > 0 ? [corners(x - JOINT, bottom + 2, x + JOINT, top - 2)] : [])];
		});
	return pierced(corners(left, bottom, right, top), ...marks);
}

/** Upright boards with a hairline between them. */
export function boards(left: number, bottom: number, right: number, top: number, count: number): Shape[] {
	const width = (right - left) / count;
	return steps(left, right - width, count - 1).map(x => polygon(...corners(x, bottom, x + width - JOINT, top)));
}
