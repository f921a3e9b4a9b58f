import { type Box, clamp } from '../../geometry';
import { itemAt } from '../../lists';
import { field, type Pen, TURN } from '../paint/brush';
import { type Material, NOTHING, type Vector, withAlpha } from './studio';

/** A curved sheet, with `u` and `v` from 0 to 1. */
export interface Surface {
	at(u: number, v: number): Vector;
	material: Material;
	/** How many facets it has each way. */
	facets?: readonly [number, number];
}

interface Corner {
	x: number;
	y: number;
	z: number;
	normal: Vector;
	u: number;
	v: number;
}

const NUDGE = 0.004;

export function pitched([x, y, z]: Vector, angle: number): Vector {
	return [x, y * Math.cos(angle) - z * Math.sin(angle), z * Math.cos(angle) + y * Math.sin(angle)];
}

export function rolled([x, y, z]: Vector, angle: number): Vector {
	return [x * Math.cos(angle) - y * Math.sin(angle), y * Math.cos(angle) + x * Math.sin(angle), z];
}

/** A smooth curve near a list of points, from the first at 0 to the last at 1. */
export function curve(points: readonly (readonly [number, number])[]): (share: number) => [number, number] {
	const last = points.length - 1;
	return share => {
		const position = clamp(share, 0, 1) * (last + 1) - 0.5;
		const nearest = Math.round(position);
		const part = position - nearest + 0.5;
		const weights = [(1 - part) ** 2 / 2, 0.5 + part * (1 - part), part ** 2 / 2];
		const along = (axis: 0 | 1) =>
			weights.reduce((sum, weight, step) => sum + weight * itemAt(points, clamp(nearest + step - 1, 0, last))[axis], 0);
		return [along(0), along(1)];
	};
}

/** A shape turned on a wheel, from a list of radii and heights. `v` runs along the list. */
export function turned(profile: readonly (readonly [number, number])[], material: Material): Surface {
	const outline = curve(profile);
	return {
		material,
		facets: [48, profile.length * 4],
		at(u, v) {
			const [radius, height] = outline(v);
			return [Math.sin(u * TURN) * radius, height, -Math.cos(u * TURN) * radius];
		},
	};
}

function cornerOf({ at }: Surface, u: number, v: number, elevation: number): Corner {
	const [x, y, z] = pitched(at(u, v), elevation);
	const span = (from: Vector, to: Vector) => pitched([to[0] - from[0], to[1] - from[1], to[2] - from[2]], elevation);
	const inner = clamp(v, 0.01, 0.99);
	const [a, b] = [span(at(u - NUDGE, inner), at(u + NUDGE, inner)), span(at(u, inner - NUDGE), at(u, inner + NUDGE))];
	const normal = [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]] as const;
	const size = Math.hypot(...normal) || 1;
	return { x, y: -y, z, u, v, normal: [normal[0] / size, normal[1] / size, normal[2] / size] };
}

/** Paints opaque surfaces as seen from `elevation` radians above, with a depth buffer, sampled every `step` pixels. */
export function paintSolids(pen: Pen, box: Box, step: number, elevation: number, surfaces: Surface[]): void {
	const [width, height] = [Math.ceil(box.width / step), Math.ceil(box.height / step)];
	const depths = new Float32Array(width * height).fill(-Infinity);
	const colours = new Uint8ClampedArray(width * height * 3);

	function facet(a: Corner, b: Corner, c: Corner, material: Material): void {
		const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
		const [left, right] = [
			Math.max(0, Math.ceil(Math.min(a.x, b.x, c.x))),
			Math.min(width - 1, Math.max(a.x, b.x, c.x)),
		];
		const bottom = area === 0 ? -1 : Math.min(height - 1, Math.max(a.y, b.y, c.y));
		for (let y = Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y))); y <= bottom; y++) {
			for (let x = left; x <= right; x++) {
				const ofB = ((x - a.x) * (c.y - a.y) - (c.x - a.x) * (y - a.y)) / area;
				const ofC = ((b.x - a.x) * (y - a.y) - (x - a.x) * (b.y - a.y)) / area;
				const ofA = 1 - ofB - ofC;
				const depth = a.z * ofA + b.z * ofB + c.z * ofC;
				const pixel = y * width + x;
				if (Math.min(ofA, ofB, ofC) < -1e-6 || depth <= (depths[pixel] ?? 0)) {
					continue;
				}
				const nx = a.normal[0] * ofA + b.normal[0] * ofB + c.normal[0] * ofC;
				const ny = a.normal[1] * ofA + b.normal[1] * ofB + c.normal[1] * ofC;
				const nz = a.normal[2] * ofA + b.normal[2] * ofB + c.normal[2] * ofC;
				// A sheet has two sides, and the one that shows faces the lens.
				const size = (Math.sqrt(nx * nx + ny * ny + nz * nz) || 1) * (nz < 0 ? -1 : 1);
				const [u, v] = [a.u * ofA + b.u * ofB + c.u * ofC, a.v * ofA + b.v * ofB + c.v * ofC];
				const colour = material([nx / size, ny / size, nz / size], u, v);
				depths[pixel] = depth;
				colours[pixel * 3] = colour[0];
				colours[pixel * 3 + 1] = colour[1];
				colours[pixel * 3 + 2] = colour[2];
			}
		}
	}

	for (const surface of surfaces) {
		const [across, down] = surface.facets ?? [24, 16];
		const corners = Array.from({ length: (across + 1) * (down + 1) }, (_, position) => {
			const [column, row] = [position % (across + 1), Math.floor(position / (across + 1))];
			const corner = cornerOf(surface, column / across, row / down, elevation);
			return { ...corner, x: (corner.x - box.x) / step, y: (corner.y - box.y) / step };
		});
		for (let cell = 0; cell < across * down; cell++) {
			const first = cell + Math.floor(cell / across);
			const [beside, below] = [itemAt(corners, first + 1), itemAt(corners, first + across + 1)];
			facet(itemAt(corners, first), beside, below, surface.material);
			facet(beside, itemAt(corners, first + across + 2), below, surface.material);
		}
	}
	field(pen, box, step, (x, y) => {
		const pixel = Math.round((y - box.y) / step) * width + Math.round((x - box.x) / step);
		return depths[pixel] === -Infinity
			? NOTHING
			: withAlpha([colours[pixel * 3] ?? 0, colours[pixel * 3 + 1] ?? 0, colours[pixel * 3 + 2] ?? 0], 1);
	});
}
