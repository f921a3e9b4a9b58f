// Flat shapes as the camera sees them: centimetres, x to the right, y up from the floor.
import { clamp } from '../../geometry';
import { itemAt } from '../../lists';
import { cos, sin, steps } from './space';
import type { Article } from './types';

export type Spot = readonly [x: number, y: number];
export type Bead = readonly [x: number, y: number, radius: number];

/** Coordinates are flat lists of x, y, as a body has thousands of them. */
type Geometry =
	/** The skin stretched over convex rings that have equally many points. */
	| { kind: 'sweep'; rings: number[][] }
	| { kind: 'outline'; points: number[] }
	/** A rounded line of varying thickness. */
	| { kind: 'beads'; beads: readonly Bead[] };

export type Shape = Geometry & { article?: Article; faint?: boolean };

export interface Extent {
	left: number;
	right: number;
	bottom: number;
	top: number;
}

/** Marks shapes as a thing that may be the product. */
export function asArticle(article: Article, shapes: Shape[]): Shape[] {
	return shapes.map(shape => ({ ...shape, article }));
}

/** Marks the bulk of furniture, which goes behind the person in half-tone, so that their outline shows against it. */
export function faint(...shapes: Shape[]): Shape[] {
	return shapes.map(shape => ({ ...shape, faint: true }));
}

export function beads(...list: Bead[]): Shape {
	return { kind: 'beads', beads: list };
}

export function line(radius: number, ...spots: Spot[]): Shape {
	return beads(...spots.map(([x, y]): Bead => [x, y, radius]));
}

/** A brush mark, which swells from a point and returns to one. */
export function stroke(radius: number, spots: Spot[]): Shape {
	return beads(...spots.map(([x, y], i): Bead => [x, y, radius * sin(10 + (160 * i) / (spots.length - 1))]));
}

export function polygon(...spots: Spot[]): Shape {
	return { kind: 'outline', points: spots.flat() };
}

/** Cuts the corners of a closed path, twice. */
export function blob(...spots: Spot[]): Shape {
	const cut = (path: Spot[]) =>
		path.flatMap((to, i) => [0.25, 0.75].map(share => between(itemAt(path, i - 1), to, share)));
	return polygon(...cut(cut(spots)));
}

export function between(from: Spot, to: Spot, share: number): Spot {
	return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

/** Points along a curve that is pulled towards a middle point. */
export function bend(from: Spot, pull: Spot, to: Spot): Spot[] {
	return steps(0, 1, 10).map(t => between(between(from, pull, t), between(pull, to, t), t));
}

/** Degrees run anticlockwise from the right. */
export function arc([x, y]: Spot, radius: number, from = 0, to = 360): Spot[] {
	return steps(from, to, Math.ceil(Math.abs(to - from) / (radius > 12 ? 8 : 18))).map(a => [
		x + cos(a) * radius,
		y + sin(a) * radius,
	]);
}

export function slab(left: number, bottom: number, right: number, top: number, corner = 0.6): Shape {
	return polygon(
		...arc([right - corner, top - corner], corner, 0, 90),
		...arc([left + corner, top - corner], corner, 90, 180),
		...arc([left + corner, bottom + corner], corner, 180, 270),
		...arc([right - corner, bottom + corner], corner, 270, 360),
	);
}

interface Placement {
	/** Degrees anticlockwise. */
	angle?: number;
	scale?: number;
	mirrored?: boolean;
}

function moved(shapes: Shape[], moveAll: (points: number[]) => number[], moveBead: (bead: Bead) => Bead): Shape[] {
	return shapes.map(shape => {
		const { article, faint } = shape;
		switch (shape.kind) {
			case 'sweep':
				return { kind: 'sweep', rings: shape.rings.map(moveAll), article, faint };
			case 'outline':
				return { kind: 'outline', points: moveAll(shape.points), article, faint };
			case 'beads':
				return { kind: 'beads', beads: shape.beads.map(moveBead), article, faint };
		}
	});
}

/** Moves shapes that were drawn round their own origin. */
export function place(shapes: Shape[], [x, y]: Spot, { angle = 0, scale = 1, mirrored }: Placement = {}): Shape[] {
	const [c, s, side] = [cos(angle) * scale, sin(angle) * scale, mirrored ? -1 : 1];
	function moveAll(points: number[]): number[] {
		const result = points.slice();
		for (let i = 0; i < points.length; i += 2) {
			const across = (points[i] ?? 0) * side;
			const up = points[i + 1] ?? 0;
			result[i] = x + across * c - up * s;
			result[i + 1] = y + across * s + up * c;
		}
		return result;
	}
	return moved(shapes, moveAll, ([across, up, radius]) => [
		x + across * side * c - up * s,
		y + across * side * s + up * c,
		radius * scale,
	]);
}

/** Keeps shapes inside a box, roughly: corners are pushed in, and beads that stick out are dropped. */
export function confined(shapes: Shape[], { left, right, bottom, top }: Extent): Shape[] {
	const pushIn = (points: number[]) =>
		points.map((value, i) => (i % 2 ? clamp(value, bottom, top) : clamp(value, left, right)));
	return shapes.map(shape => {
		switch (shape.kind) {
			case 'sweep':
				return { kind: 'sweep', rings: shape.rings.map(pushIn) };
			case 'outline':
				return { kind: 'outline', points: pushIn(shape.points) };
			case 'beads':
				return beads(
					...shape.beads.filter(([x, y, r]) => x - r > left && x + r < right && y - r > bottom && y + r < top),
				);
		}
	});
}

/** The box round the shapes or, given a height, the box that stands there and holds everything above it. */
export function extentOf(shapes: Shape[], above = -Infinity): Extent {
	const extent = { left: Infinity, right: -Infinity, bottom: above === -Infinity ? Infinity : above, top: above };
	function include(x: number, y: number, radius: number): void {
		if (y + radius >= above) {
			extent.left = Math.min(extent.left, x - radius);
			extent.right = Math.max(extent.right, x + radius);
			extent.bottom = Math.min(extent.bottom, Math.max(above, y - radius));
			extent.top = Math.max(extent.top, y + radius);
		}
	}
	for (const shape of shapes) {
		if (shape.kind === 'beads') {
			const reaches = shape.beads.some(([, y, radius]) => y + radius >= above);
			shape.beads.forEach(([x, y, radius]) => include(x, reaches ? Math.max(y, above) : y, radius));
			continue;
		}
		for (const points of shape.kind === 'sweep' ? shape.rings : [shape.points]) {
			for (let i = 0; i < points.length; i += 2) {
				include(points[i] ?? 0, points[i + 1] ?? 0, 0);
			}
		}
	}
	return extent;
}

const LEG_TOP = 90;
const LEG_STRETCH = 0.08;

/** Fashion drawing's long legs. Props stretch with them, so that hands and seats still meet what they touch. */
export function drawnHeight(y: number): number {
	return y + LEG_STRETCH * Math.min(y, LEG_TOP);
}

function elongatedPoints(points: number[]): number[] {
	const result = points.slice();
	for (let i = 1; i < points.length; i += 2) {
		result[i] = drawnHeight(points[i] ?? 0);
	}
	return result;
}

export function elongated(shapes: Shape[]): Shape[] {
	return moved(shapes, elongatedPoints, bead => [bead[0], drawnHeight(bead[1]), bead[2]]);
}
