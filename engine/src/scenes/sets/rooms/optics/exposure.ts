import { smoothStep } from '../../../paint/brush';
import { pooled } from './filters';
import { aimer, type Lens, type Plate } from './lens';
import { seeBeyond } from './outside';
import { Ray } from './ray';
import { LAST_SHELL_FACE, reachShell, reachWall, sunThrough } from './shell';
import { type Branch, trace, treeOf } from './solids';
import { brightness, Tint } from './tint';
import type { Light, Opening, Scene, Surface } from './types';

/** Anything nearer than this to a surface shades it from the light that the walls throw back. */
const OCCLUSION_REACH = 0.9;
/** Steps of the R2 sequence, which spread the samples of neighbouring pixels evenly. */
const R2 = [0.7548776662, 0.569840291] as const;
const WHITE = [1, 1, 1] as const;

/** The light that reaches each sample of a plate, before the lens blurs it. */
export interface Exposure extends Plate {
	/** The red, green and blue that surfaces give back of the room's own light. */
	lit: Float32Array;
	/** Sunlight, the view and whatever glows. These keep their brightness when the room is graded. */
	own: Float32Array;
	/** 0 where the plate is clear. */
	distance: Float32Array;
	surfaces: (Surface | null)[];
}

/**
 * Lights one point after another. Each point casts a single ray for its soft shadows, and the results are pooled
 * afterwards over its neighbours on the same face.
 */
class Gaffer {
	readonly own = new Tint();
	readonly ambient = new Tint();
	readonly direct = new Tint();
	private readonly probe = new Ray();
	private readonly strengths: Float64Array;
	private total = 0.5;

	constructor(
		private readonly scene: Scene,
		private readonly tree: Branch,
	) {
		this.strengths = new Float64Array(scene.lights.length);
	}

	/** Moves to where a ray has ended, and finds the colour of the surface there. */
	visit(ray: Ray, { colour, second, pattern }: Surface): void {
		const { probe, own } = this;
		const { nx, ny } = ray;
		probe.leave(ray);
		const { x, y, z } = probe;
		own.set(colour, 1);
		if (pattern) {
			own.turn(second, Math.abs(ny) > 0.8 ? pattern(x, z) : pattern(Math.abs(nx) > 0.8 ? z : x, y));
		}
	}

	/** Finds the light on the point, if nothing were in the way. */
	measure(ray: Ray, { gloss }: Surface): void {
		const { ambient, direct, strengths } = this;
		const { nx, ny, nz } = ray;
		const { x, y, z } = this.probe;
		ambient.set(
			this.scene.daylight.ambient,
			(1 + nx * 0.25 + ny * 0.1) * (0.5 + 0.7 / (1 + (x * x + (z - 1) ** 2) * 0.22)),
		);
		direct.set(WHITE, 0);
		this.total = 0;
		let position = 0;
		for (const { place, axis, spread, edge, size, colour: light } of this.scene.lights) {
			const dx = place[0] - x, dy = place[1] - y, dz = place[2] - z; // prettier-ignore
			const square = dx * dx + dy * dy + dz * dz;
			const scale = 1 / Math.sqrt(square);
			const facing = (dx * nx + dy * ny + dz * nz) * scale + Math.min(0.5, size * scale * 0.7);
			if (facing > 0) {
				const along = -(dx * axis[0] + dy * axis[1] + dz * axis[2]) * scale;
				const beam = spread[2] + (along > 0 ? spread[0] : spread[1]) * smoothStep(edge[0], edge[1], Math.abs(along));
				let strength = (facing * beam) / (square + size * size + 0.12);
				if (gloss > 0) {
					const hx = dx * scale - ray.dx, hy = dy * scale - ray.dy, hz = dz * scale - ray.dz; // prettier-ignore
					const shine = (hx * nx + hy * ny + hz * nz) ** 2 / (hx * hx + hy * hy + hz * hz);
					strength *= 1 + (gloss * 5 * shine) / (14 - 13 * shine);
				}
				direct.add(light, strength);
				this.total += strength * brightness(light[0], light[1], light[2]);
			}
			strengths[position++] = this.total;
		}
	}

	/** 1 if a ray from the point gets to a light, which is chosen by its share of the light there. */
	reachesLight(choice: number, jitter: number): number {
		const { probe, strengths } = this;
		let position = 0;
		while ((strengths[position] ?? Infinity) < choice * this.total) {
			position++;
		}
		const light: Light | undefined = this.scene.lights[position];
		if (!light) {
			return 1;
		}
		const { place, size } = light;
		const sideways = (((choice * 13) % 1) - 0.5) * size * 1.6;
		probe.aim(
			place[0] + sideways - probe.x,
			place[1] + (jitter - 0.5) * size * 1.6 - probe.y,
			place[2] + sideways - probe.z,
		);
		probe.reach -= size + 0.1;
		trace(this.tree, probe, true);
		return probe.surface ? 0 : 1;
	}

	/** How open the room is in one direction from the point, from 0 to 1. */
	openness({ nx, ny, nz }: Ray, height: number, bearing: number): number {
		const { probe } = this;
		const up = height * 1.98 - 0.99;
		const out = Math.sqrt(0.99 - up * up);
		probe.aim(nx + out * Math.cos(bearing * 6.283), ny + up, nz + out * Math.sin(bearing * 6.283));
		reachWall(this.scene.shell, probe);
		const toWall = Math.min(probe.reach, OCCLUSION_REACH);
		probe.reach = toWall;
		probe.surface = null;
		trace(this.tree, probe, true);
		return probe.surface ? (probe.reach / OCCLUSION_REACH) * 0.8 : 0.3 + (0.7 * toWall) / OCCLUSION_REACH;
	}

	/** How strongly the sun falls on the point. */
	sunlight({ nx, ny, nz }: Ray): number {
		const { probe, scene } = this;
		for (const opening of scene.shell.openings) {
			const { sun } = opening;
			if (sun && sun[0] * nx + sun[1] * ny + sun[2] * nz > 0) {
				probe.aim(sun[0], sun[1], sun[2]);
				const share = sunThrough(scene, opening, probe);
				if (share > 0) {
					probe.reach -= 0.2;
					trace(this.tree, probe, true);
					return probe.surface ? 0 : share * (0.3 + 0.7 * (probe.dx * nx + probe.dy * ny + probe.dz * nz));
				}
			}
		}
		return 0;
	}
}

/** Photographs the scene. With `walls` false, only its solids show, and the rest of the plate is left clear. */
export function expose(scene: Scene, lens: Lens, plate: Plate, walls: boolean): Exposure {
	const { width, height } = plate;
	const area = width * height;
	const tree = treeOf(scene.solids);
	const gaffer = new Gaffer(scene, tree);
	const { own, ambient, direct } = gaffer;
	const [ray, mirrored, seen, white] = [new Ray(), new Ray(), new Tint(), new Tint()];
	white.set(WHITE, 1);
	const aim = aimer(lens, plate);
	const colours = () => new Float32Array(area * 3);
	const [glowing, ambients, directs] = [colours(), colours(), colours()];
	const samples = () => new Float32Array(area).fill(-1);
	const [open, unshadowed] = [samples(), samples()];
	const reflected = [samples(), samples(), samples()] as const;
	const [distance, faces] = [new Float32Array(area), new Int32Array(area).fill(-1)];
	const surfaces = new Array<Surface | null>(area).fill(null);

	/** Follows a ray to a surface, or else out of the room, when `seen` is what it sees there. */
	function follow(path: Ray): Surface | null {
		const opening: Opening | null = reachShell(scene.shell, path);
		const { face } = path;
		trace(tree, path, false);
		if (opening && path.face === face) {
			seeBeyond(scene, opening, path, seen);
			return null;
		}
		return path.surface;
	}

	function reflect(pixel: number, gloss: number, first: number, second: number): void {
		mirrored.leave(ray);
		mirrored.aim(ray.dx + (first - 0.5) * 0.02, -ray.dy * (0.8 + second * 0.4), ray.dz);
		const surface = follow(mirrored);
		if (surface) {
			gaffer.visit(mirrored, surface);
			gaffer.measure(mirrored, surface);
			seen.red = own.red * (ambient.red * 0.7 + direct.red * 0.8 + surface.glow);
			seen.green = own.green * (ambient.green * 0.7 + direct.green * 0.8 + surface.glow);
			seen.blue = own.blue * (ambient.blue * 0.7 + direct.blue * 0.8 + surface.glow);
		}
		const share = gloss * (0.15 + (1 + ray.dy) ** 4);
		reflected[0][pixel] = Math.min(4, seen.red) * share;
		reflected[1][pixel] = Math.min(4, seen.green) * share;
		reflected[2][pixel] = Math.min(4, seen.blue) * share;
	}

	function shoot(column: number, row: number): void {
		const pixel = row * width + column;
		// Samples sit on a turned grid, so that the lens's blur leaves no stairs on an edge.
		aim(ray, column + 0.25 + (row & 1) * 0.5, row + 0.25 + (column & 1) * 0.5);
		const surface = follow(ray);
		if (!walls && ray.face <= LAST_SHELL_FACE) {
			return;
		}
		distance[pixel] = surface ? ray.reach : Infinity;
		if (!surface) {
			seen.addTo(glowing, pixel * 3, white);
			return;
		}
		surfaces[pixel] = surface;
		faces[pixel] = ray.face;
		gaffer.visit(ray, surface);
		// Light changes slowly over a wall or a floor, so every other sample there keeps its neighbour's.
		if (ray.face >= LAST_SHELL_FACE || column % 2 === 0 || faces[pixel - 1] !== ray.face) {
			gaffer.measure(ray, surface);
		}
		ambient.addTo(ambients, pixel * 3, own);
		direct.addTo(directs, pixel * 3, own);
		seen.set(scene.daylight.sun, gaffer.sunlight(ray));
		// A shade is brightest where it faces the lens, since its bulb is behind it there.
		seen.add(WHITE, surface.glow * (0.45 - 0.55 * (ray.dx * ray.nx + ray.dy * ray.ny + ray.dz * ray.nz)));
		seen.addTo(glowing, pixel * 3, own);
		const order = (column >> 1) + row * 37;
		const first = (order * R2[0]) % 1;
		const second = (order * R2[1]) % 1;
		if ((column + row) & 1) {
			open[pixel] = gaffer.openness(ray, first, second);
		} else {
			unshadowed[pixel] = gaffer.reachesLight(first, second);
		}
		if (surface === scene.shell.surfaces.floor && column & row & 1) {
			reflect(pixel, surface.gloss, first, second);
		}
	}

	for (let row = 0; row < height; row++) {
		for (let column = 0; column < width; column++) {
			shoot(column, row);
		}
	}
	const [openShare, litShare] = [pooled(open, faces, plate, 0.6), pooled(unshadowed, faces, plate, 0.8)];
	reflected.forEach((plane, channel) => {
		const sheen = pooled(plane, faces, plate, 0);
		for (let pixel = 0, offset = channel; pixel < area; pixel++, offset += 3) {
			const share = openShare[pixel] ?? 0;
			ambients[offset] =
				(ambients[offset] ?? 0) * (0.1 + 0.9 * share * share) +
				(directs[offset] ?? 0) * (0.12 + 0.88 * (litShare[pixel] ?? 0)) +
				(sheen[pixel] ?? 0);
		}
	});
	return { ...plate, lit: ambients, own: glowing, distance, surfaces };
}
