import { aimer, type Lens, type Plate } from './lens';
import { Ray } from './ray';
import { reachWall, sunThrough } from './shell';
import { fraction } from './tint';
import type { Scene } from './types';

/** The air is hazy only this far in front of the walls. */
const HAZY_DEPTH = 2.8;
const STEPS = 18;

/** Gives the share of the air that is sunlit, along the line of sight through a point of the plate. */
export function sunlitAir(scene: Scene, lens: Lens, plate: Plate): (column: number, row: number) => number {
	const aim = aimer(lens, plate);
	const sight = new Ray();
	const beams = scene.shell.openings.flatMap(opening => {
		if (!opening.sun) {
			return [];
		}
		const ray = new Ray();
		ray.aim(...opening.sun);
		return { opening, ray };
	});
	return (column, row) => {
		aim(sight, column + 0.5, row + 0.5);
		reachWall(scene.shell, sight);
		const jitter = fraction(column * 0.75 + row * 0.57);
		let lit = 0;
		for (let step = 0; step < STEPS; step++) {
			const reach = sight.reach - ((step + jitter) * HAZY_DEPTH) / STEPS;
			for (const { opening, ray } of beams) {
				ray.x = sight.x + sight.dx * reach;
				ray.y = sight.y + sight.dy * reach;
				ray.z = sight.z + sight.dz * reach;
				lit += sunThrough(scene, opening, ray) / (1 + ray.reach * 0.6);
			}
		}
		return lit / STEPS;
	};
}
