import { contours } from 'd3-contour';
import { type Box, clamp, lerp } from '../../geometry';
import { itemAt, nth } from '../../lists';
import type { Point } from '../boxes';
import type { Field } from '../field';
import { colourDistance, type Picture, sampleColour } from '../picture';

// The model's mask is several pixels coarse. Its outline is traced, moved onto the photo's own edge and smoothed,
// as one would with a pen tool. Where the photo shows no edge, the outline stays a calm curve.

/** A closed path in the photo's pixels. */
export type Ring = Point[];

interface Outline {
	rings: Ring[];
	/** The share of the outline that lies on a visible edge. */
	support: number;
}

/** Places tried on each side of the traced outline. */
const STEPS = 10;
/** The colour difference at which an edge counts for half. Stronger ones saturate, so the nearest edge wins. */
const HALF_EDGE = 12;
const VISIBLE_EDGE = 0.35;
/** Print lies just inside a pack's edge and is often the stronger, so drifting inward costs more. */
const DRIFT_COST = { inward: 0.9, outward: 0.3 };
const BEND_COST = 0.03;

/** The outline of a mask whose grid was stretched over `crop`. */
export function traceOutline(logits: Field, picture: Picture, crop: Box): Outline {
	const cell = Math.max(1, crop.width / logits.width, crop.height / logits.height);
	const snapped = ringsOf(logits, crop).map(ring =>
		snap(smooth(evenlySpaced(ring, Math.max(0.6, cell / 3)), 2), picture, cell),
	);
	const strengths = snapped.flatMap(({ strength }) => strength);
	const support = strengths.filter(strength => strength > VISIBLE_EDGE).length / Math.max(1, strengths.length);
	return { rings: snapped.map(({ ring }) => ring), support };
}

/** The paths along which a field that was stretched over `area` crosses zero. */
export function ringsOf({ width, height, values }: Field, area: Box): Ring[] {
	const { coordinates } = contours()
		.size([width, height])
		.contour([...values], 0);
	const inArea = ([x = 0, y = 0]: number[]) => ({
		x: area.x + x * (area.width / width),
		y: area.y + y * (area.height / height),
	});
	return coordinates.flat().map(positions => positions.map(inArea));
}

function snap(ring: Ring, picture: Picture, cell: number): { ring: Ring; strength: number[] } {
	const step = Math.max(1.5, 1.1 * cell) / STEPS;
	const probe = Math.max(0.75, cell / 6);
	const normals = outwardNormals(ring);
	const moved = (position: number, distance: number) => {
		const { x, y } = itemAt(ring, position);
		const normal = itemAt(normals, position);
		return { x: x + normal.x * distance, y: y + normal.y * distance };
	};
	const colourAt = (position: number, distance: number) => {
		const { x, y } = moved(position, distance);
		return sampleColour(picture, x, y);
	};
	const edges = ring.map((_, position) =>
		Array.from({ length: 2 * STEPS + 1 }, (_, place) => {
			const distance = (place - STEPS) * step;
			const change = colourDistance(colourAt(position, distance - probe), colourAt(position, distance + probe));
			return change / (change + HALF_EDGE) + Math.min(change, 150) / 1000;
		}),
	);
	const places = bestPath(edges);
	const strength = places.map((place, position) => itemAt(itemAt(edges, position), place));
	// The edge's middle is half backdrop, so the cut runs just inside it.
	const inset = Math.max(0.45, 0.18 * cell);
	const onEdge = places.map((place, position) => moved(position, (place - STEPS) * step - inset));
	const leeway = blur(strength, 3).map(value => Math.max(0.7, 0.3 * cell) * (2 - clamp(value / 0.8, 0, 1)));
	return { ring: calm(onEdge, leeway), strength };
}

/** Irons out ripples over ever longer stretches, wherever that moves the line by less than its leeway. Corners stay. */
function calm(ring: Ring, leeway: number[]): Ring {
	const crisp = smooth(ring, 1.5);
	return [4, 9, 20, 40].reduce((current, sigma) => {
		const once = smooth(crisp, sigma);
		// Smoothing shrinks a curve; going on by as much again in reverse undoes that.
		const ironed = mix(smooth(once, sigma), once, () => 2);
		const strain = ironed.map(({ x, y }, position) => {
			const from = itemAt(crisp, position);
			return (Math.hypot(x - from.x, y - from.y) / itemAt(leeway, position)) ** 4;
		});
		const nearby = blur(strain, sigma / 2);
		return mix(current, ironed, position => clamp(2 - 2 * itemAt(nearby, position), 0, 1));
	}, crisp);
}

function mix(from: Ring, to: Ring, shareAt: (position: number) => number): Ring {
	return from.map(({ x, y }, position) => {
		const target = itemAt(to, position);
		return { x: lerp(x, target.x, shareAt(position)), y: lerp(y, target.y, shareAt(position)) };
	});
}

/** The place at each point that gives the most edge for the least drift and bending (Viterbi, round a loop). */
function bestPath(edges: number[][]): number[] {
	const overlap = Math.min(edges.length, 30);
	const lap = [...edges.slice(-overlap), ...edges, ...edges.slice(0, overlap)];
	let scores = itemAt(lap, 0).map(() => 0);
	const origins = lap.map(strengths => {
		const before = scores;
		const arriving = (from: number, to: number) => (before[from] ?? -Infinity) - BEND_COST * (from - to) ** 2;
		const origin = strengths.map((_, to) =>
			[to - 1, to + 1, to - 2, to + 2, to - 3, to + 3].reduce(
				(a, b) => (arriving(b, to) > arriving(a, to) ? b : a),
				to,
			),
		);
		scores = strengths.map((edge, to) => arriving(itemAt(origin, to), to) + edge - driftCost(to / STEPS - 1));
		return origin;
	});
	let place = scores.indexOf(Math.max(...scores));
	const path = origins.reverse().map(origin => {
		const here = place;
		place = itemAt(origin, here);
		return here;
	});
	return path.reverse().slice(overlap, overlap + edges.length);
}

function driftCost(drift: number): number {
	return (drift < 0 ? DRIFT_COST.inward : DRIFT_COST.outward) * drift ** 2;
}

function evenlySpaced(closed: Ring, spacing: number): Ring {
	const points = [];
	let travelled = 0;
	for (let position = 1; position < closed.length; position++) {
		const from = itemAt(closed, position - 1);
		const to = itemAt(closed, position);
		const length = Math.hypot(to.x - from.x, to.y - from.y);
		for (; travelled < length; travelled += spacing) {
			points.push({ x: lerp(from.x, to.x, travelled / length), y: lerp(from.y, to.y, travelled / length) });
		}
		travelled -= length;
	}
	return points.length > 0 ? points : closed;
}

/** d3-contour winds every ring, holes too, with the inside on its left. */
function outwardNormals(ring: Ring): Point[] {
	return ring.map((_, position) => {
		const before = nth(ring, position - 2);
		const after = nth(ring, position + 2);
		const length = Math.hypot(after.x - before.x, after.y - before.y) || 1;
		return { x: (before.y - after.y) / length, y: (after.x - before.x) / length };
	});
}

function smooth(ring: Ring, sigma: number): Ring {
	const along = (axis: keyof Point) =>
		blur(
			ring.map(point => point[axis]),
			sigma,
		);
	const ys = along('y');
	return along('x').map((x, position) => ({ x, y: itemAt(ys, position) }));
}

function blur(loop: number[], sigma: number): number[] {
	const radius = Math.ceil(2.5 * sigma);
	const weights = Array.from({ length: 2 * radius + 1 }, (_, tap) => Math.exp(-(((tap - radius) / sigma) ** 2) / 2));
	const total = weights.reduce((sum, weight) => sum + weight);
	return loop.map(
		(_, position) => weights.reduce((sum, weight, tap) => sum + weight * nth(loop, position + tap - radius), 0) / total,
	);
}
