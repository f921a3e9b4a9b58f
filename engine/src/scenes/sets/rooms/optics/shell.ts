import { smoothStep } from '../../../paint/brush';
import type { Ray } from './ray';
import type { Opening, Scene, Shell, Side } from './types';

/** The wall behind the lens. */
const FRONT = 8;
const WALL_THICKNESS = 0.16;
const SLAT_PITCH = 0.105;
export const LAST_SHELL_FACE = 4;

/** How far a point is inside an opening's outline. */
function depthInside({ middle, width, bottom, top, arched }: Opening, across: number, up: number): number {
	const rise = arched ? Math.max(0, up - top + width / 2) : 0;
	return Math.min(width / 2 - Math.sqrt((across - middle) ** 2 + rise * rise), up - bottom, top - up);
}

function gapToLine(position: number, pitch: number): number {
	return Math.abs(position - Math.round(position / pitch) * pitch);
}

/** How far a point is from the nearest frame, bar or slat. It is below 0 on them. */
function clearance(opening: Opening, across: number, up: number): number {
	const { middle, width, bottom, top, columns, rows, bar, slatsTo } = opening;
	const inside = depthInside(opening, across, up) - bar * 2.2;
	if (inside < -0.1) {
		return inside;
	}
	const bars = Math.min(
		gapToLine(across - middle + width / 2, width / columns),
		gapToLine(up - bottom, (top - bottom) / rows),
	);
	return Math.min(inside, bars - bar, up > slatsTo ? gapToLine(up, SLAT_PITCH) - SLAT_PITCH * 0.2 : 1);
}

function acrossOf(side: Side, ray: Ray, reach: number): number {
	return side === 'left' || side === 'right' ? ray.z + ray.dz * reach : ray.x + ray.dx * reach;
}

function upOf(side: Side, ray: Ray, reach: number): number {
	return side === 'ceiling' ? ray.z + ray.dz * reach : ray.y + ray.dy * reach;
}

/** Ends the ray on a wall, the floor or the ceiling, openings or no. */
export function reachWall({ left, right, height, surfaces }: Shell, ray: Ray): Side {
	const toX = ((ray.dx < 0 ? left : right) - ray.x) * ray.overDx;
	const toY = ((ray.dy < 0 ? 0 : height) - ray.y) * ray.overDy;
	const toZ = ((ray.dz < 0 ? 0 : FRONT) - ray.z) * ray.overDz;
	ray.reach = Math.min(toX, toY, toZ);
	if (ray.reach === toX) {
		ray.meet(ray.dx < 0 ? surfaces.left : surfaces.right, 1, -ray.dx, 0, 0);
		return ray.dx < 0 ? 'left' : 'right';
	}
	if (ray.reach === toY) {
		ray.meet(ray.dy < 0 ? surfaces.floor : surfaces.ceiling, 2, 0, -ray.dy, 0);
		return ray.dy < 0 ? 'floor' : 'ceiling';
	}
	ray.meet(ray.dz < 0 ? surfaces.back : surfaces.front, 3, 0, 0, -ray.dz);
	return ray.dz < 0 ? 'back' : 'front';
}

/** Ends the ray on the shell. If that is on clear glass, gives the opening that it would leave by. */
export function reachShell(shell: Shell, ray: Ray): Opening | null {
	const side = reachWall(shell, ray);
	for (const opening of shell.openings) {
		if (opening.side !== side || depthInside(opening, acrossOf(side, ray, ray.reach), upOf(side, ray, ray.reach)) < 0) {
			continue;
		}
		const outer = ray.reach - WALL_THICKNESS / (ray.dx * ray.nx + ray.dy * ray.ny + ray.dz * ray.nz);
		const across = acrossOf(side, ray, outer);
		const up = upOf(side, ray, outer);
		if (clearance(opening, across, up) > 0) {
			return opening;
		}
		ray.face = LAST_SHELL_FACE;
		ray.surface = depthInside(opening, across, up) > 0 ? opening.frame : shell.surfaces.ceiling;
	}
	return null;
}

/** The share of the sun that comes through an opening to the start of a ray, which is aimed at the sun. */
export function sunThrough({ shell, noise }: Scene, opening: Opening, ray: Ray): number {
	const { side } = opening;
	const reach =
		side === 'back'
			? -ray.z * ray.overDz
			: side === 'ceiling'
				? (shell.height - ray.y) * ray.overDy
				: ((side === 'left' ? shell.left : shell.right) - ray.x) * ray.overDx;
	const across = acrossOf(side, ray, reach);
	const up = upOf(side, ray, reach);
	const penumbra = 0.006 + reach * 0.006;
	const clear = smoothStep(-penumbra, penumbra, clearance(opening, across, up));
	ray.reach = reach;
	if (clear === 0 || opening.beyond !== 'trees') {
		return clear;
	}
	const leaves = noise(across * 0.7 + 5, up * 0.7) * 0.8 + noise(across * 6, up * 7) * 0.5;
	return clear * (1 - 0.8 * smoothStep(0.2, 0.55, leaves));
}
