import { itemAt } from '../../../../lists';
import type { Ray } from './ray';
import { LAST_SHELL_FACE } from './shell';
import type { Solid, Surface, Vector } from './types';

/** A solid, with the matrix that takes the room into its own space. */
class Body {
	readonly x: number;
	readonly y: number;
	readonly z: number;
	readonly matrix = new Float64Array(9);
	readonly radius: number;
	readonly flare: number;
	readonly form: Solid['form'];
	readonly surface: Surface;
	readonly glows: boolean;

	constructor(
		solid: Solid,
		readonly face: number,
	) {
		[this.x, this.y, this.z] = solid.centre;
		for (const [row, [x, y, z]] of solid.axes.entries()) {
			const square = x * x + y * y + z * z;
			this.matrix.set([x / square, y / square, z / square], row * 3);
		}
		this.form = solid.form;
		this.surface = solid.surface;
		this.glows = solid.surface.glow > 0;
		this.radius = (solid.radii[0] + solid.radii[1]) / 2;
		this.flare = (solid.radii[1] - solid.radii[0]) / 2;
	}
}

/** A node of a bounding volume hierarchy. */
export interface Branch {
	left: number;
	right: number;
	bottom: number;
	top: number;
	back: number;
	front: number;
	body: Body | null;
	first: Branch | null;
	second: Branch | null;
}

function leafOf(solid: Solid, position: number): Branch {
	const { centre, axes, form } = solid;
	const reach = (part: 0 | 1 | 2) => {
		const [a, b, c] = [Math.abs(axes[0][part]), Math.abs(axes[1][part]), Math.abs(axes[2][part])];
		return form === 'ball' ? Math.hypot(a, b, c) : form === 'cone' ? b + Math.hypot(a, c) : a + b + c;
	};
	const [[x, y, z], [wide, tall, deep]]: [Vector, Vector] = [centre, [reach(0), reach(1), reach(2)]];
	const body = new Body(solid, LAST_SHELL_FACE + 1 + position * 4);
	// prettier-ignore
	return { left: x - wide, right: x + wide, bottom: y - tall, top: y + tall, back: z - deep, front: z + deep, body, first: null, second: null };
}

function joined(first: Branch, second: Branch): Branch {
	return {
		left: Math.min(first.left, second.left),
		right: Math.max(first.right, second.right),
		bottom: Math.min(first.bottom, second.bottom),
		top: Math.max(first.top, second.top),
		back: Math.min(first.back, second.back),
		front: Math.max(first.front, second.front),
		body: null,
		first,
		second,
	};
}

/** The cost of tracing the first one, two, three... of the leaves as a group: its area times its number. */
function runningCosts(leaves: Branch[]): number[] {
	let group = itemAt(leaves, 0);
	return leaves.map((leaf, position) => {
		group = joined(group, leaf);
		const [wide, tall, deep] = [group.right - group.left, group.top - group.bottom, group.front - group.back];
		return (wide * tall + tall * deep + deep * wide) * (position + 1);
	});
}

const ORDERS: ((a: Branch, b: Branch) => number)[] = [
	(a, b) => a.left + a.right - b.left - b.right,
	(a, b) => a.bottom + a.top - b.bottom - b.top,
	(a, b) => a.back + a.front - b.back - b.front,
];

function grouped(leaves: Branch[]): Branch {
	if (leaves.length === 1) {
		return itemAt(leaves, 0);
	}
	let best = { cost: Infinity, sorted: leaves, cut: 1 };
	for (const order of ORDERS) {
		const sorted = leaves.toSorted(order);
		const [before, after] = [runningCosts(sorted), runningCosts(sorted.toReversed())];
		for (let cut = 1; cut < sorted.length; cut++) {
			const cost = itemAt(before, cut - 1) + itemAt(after, sorted.length - cut - 1);
			best = cost < best.cost ? { cost, sorted, cut } : best;
		}
	}
	return joined(grouped(best.sorted.slice(0, best.cut)), grouped(best.sorted.slice(best.cut)));
}

export function treeOf(solids: Solid[]): Branch {
	return grouped(solids.map(leafOf));
}

/** The part of a tree whose leaves pass a test. A branch that fails it must have no leaf that would pass. */
export function pruned(branch: Branch | null, mayShow: (branch: Branch) => boolean): Branch | null {
	if (!branch || !mayShow(branch)) {
		return null;
	}
	if (branch.body) {
		return branch;
	}
	const [first, second] = [pruned(branch.first, mayShow), pruned(branch.second, mayShow)];
	return first && second ? joined(first, second) : (first ?? second);
}

/** Whether any of a branch's box lies on the side of a plane that its normal points to. */
export function reachesPast(branch: Branch, point: Vector, normal: Vector): boolean {
	const x = (normal[0] > 0 ? branch.right : branch.left) - point[0];
	const y = (normal[1] > 0 ? branch.top : branch.bottom) - point[1];
	const z = (normal[2] > 0 ? branch.front : branch.back) - point[2];
	return x * normal[0] + y * normal[1] + z * normal[2] >= 0;
}

function strike(body: Body, ray: Ray): void {
	const { matrix: m, radius, flare, form } = body;
	const ax = m[0] ?? 0, ay = m[1] ?? 0, az = m[2] ?? 0; // prettier-ignore
	const bx = m[3] ?? 0, by = m[4] ?? 0, bz = m[5] ?? 0; // prettier-ignore
	const cx = m[6] ?? 0, cy = m[7] ?? 0, cz = m[8] ?? 0; // prettier-ignore
	const ox = ray.x - body.x, oy = ray.y - body.y, oz = ray.z - body.z; // prettier-ignore
	const x = ax * ox + ay * oy + az * oz;
	const y = bx * ox + by * oy + bz * oz;
	const z = cx * ox + cy * oy + cz * oz;
	const dx = ax * ray.dx + ay * ray.dy + az * ray.dz;
	const dy = bx * ray.dx + by * ray.dy + bz * ray.dz;
	const dz = cx * ray.dx + cy * ray.dy + cz * ray.dz;
	const entersY = -y / dy - Math.abs(1 / dy);
	const leavesY = -y / dy + Math.abs(1 / dy);
	let reach: number;
	let nx = 0, ny = 0, nz = 0, face = 0; // prettier-ignore
	if (form === 'block') {
		const entersX = -x / dx - Math.abs(1 / dx);
		const entersZ = -z / dz - Math.abs(1 / dz);
		reach = Math.max(entersX, entersY, entersZ);
		if (!(reach < Math.min(-x / dx + Math.abs(1 / dx), leavesY, -z / dz + Math.abs(1 / dz)))) {
			return;
		}
		face = reach === entersX ? 1 : reach === entersY ? 2 : 3;
		nx = face === 1 ? -dx : 0;
		ny = face === 2 ? -dy : 0;
		nz = face === 3 ? -dz : 0;
	} else if (form === 'ball') {
		const square = dx * dx + dy * dy + dz * dz;
		const half = x * dx + y * dy + z * dz;
		reach = (-half - Math.sqrt(half * half - square * (x * x + y * y + z * z - 1))) / square;
		nx = x + dx * reach;
		ny = y + dy * reach;
		nz = z + dz * reach;
	} else if ((x + dx * entersY) ** 2 + (z + dz * entersY) ** 2 < (radius - flare * Math.sign(dy)) ** 2) {
		reach = entersY;
		ny = -dy;
		face = 1;
	} else {
		const girth = radius + flare * y;
		const square = dx * dx + dz * dz - flare * flare * dy * dy;
		const half = x * dx + z * dz - girth * flare * dy;
		reach = (-half - Math.sqrt(half * half - square * (x * x + z * z - girth * girth))) / square;
		if (!(reach > entersY && reach < leavesY)) {
			return;
		}
		nx = x + dx * reach;
		ny = -flare * (girth + flare * dy * reach);
		nz = z + dz * reach;
	}
	if (reach > 0 && reach < ray.reach) {
		ray.reach = reach;
		// prettier-ignore
		ray.meet(body.surface, body.face + face, nx * ax + ny * bx + nz * cx, nx * ay + ny * by + nz * cy, nx * az + ny * bz + nz * cz);
	}
}

/** Cuts the ray short at the nearest solid. For a `shadow`, any solid that does not glow will do. */
export function trace(branch: Branch, ray: Ray, shadow: boolean): void {
	// Math.min and Math.max must look out for NaN, which makes them several times slower than these tests.
	let enters = ((ray.overDx < 0 ? branch.right : branch.left) - ray.x) * ray.overDx;
	let leaves = ((ray.overDx < 0 ? branch.left : branch.right) - ray.x) * ray.overDx;
	const entersY = ((ray.overDy < 0 ? branch.top : branch.bottom) - ray.y) * ray.overDy;
	const leavesY = ((ray.overDy < 0 ? branch.bottom : branch.top) - ray.y) * ray.overDy;
	enters = entersY > enters ? entersY : enters;
	leaves = leavesY < leaves ? leavesY : leaves;
	if (enters > leaves || leaves < 0 || enters > ray.reach) {
		return;
	}
	const entersZ = ((ray.overDz < 0 ? branch.front : branch.back) - ray.z) * ray.overDz;
	const leavesZ = ((ray.overDz < 0 ? branch.back : branch.front) - ray.z) * ray.overDz;
	if (entersZ > leaves || enters > leavesZ || leavesZ < 0 || entersZ > ray.reach) {
		return;
	}
	const { body, first, second } = branch;
	if (first && second) {
		trace(second, ray, shadow);
		if (!shadow || !ray.surface) {
			trace(first, ray, shadow);
		}
	} else if (body && !(shadow && body.glows)) {
		strike(body, ray);
	}
}
