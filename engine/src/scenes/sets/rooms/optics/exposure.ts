import type { Box } from '../../../../geometry';
import { pooled } from './filters';
import { Gaffer } from './gaffer';
import { aimer, type Lens, type Plate, sidesOf } from './lens';
import { seeBeyond } from './outside';
import { Ray } from './ray';
import { LAST_SHELL_FACE, reachShell } from './shell';
import { type Branch, pruned, reachesPast, trace, treeOf } from './solids';
import { fraction, Tint, WHITE } from './tint';
import type { Scene, Surface } from './types';

/** Steps of the R2 sequence, which spread the samples of neighbouring pixels evenly. */
const R2 = [0.7548776662, 0.569840291] as const;
/** The side of a square of samples whose rays try only the solids that it can see. It is even. */
const TILE = 16;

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

/** Gathers the samples of one plate. Were these closures, V8 would compile them again for each picture. */
class Sensor {
	private readonly tree: Branch;
	private readonly gaffer: Gaffer;
	private readonly aim: ReturnType<typeof aimer>;
	private readonly sight = new Ray();
	private readonly mirrored = new Ray();
	private readonly seen = new Tint();
	private readonly white = new Tint();
	private readonly glowing: Float32Array;
	private readonly ambients: Float32Array;
	private readonly directs: Float32Array;
	/** These three hold -1 where no sample was taken. */
	private readonly open: Float32Array;
	private readonly unshadowed: Float32Array;
	private readonly reflected: readonly [Float32Array, Float32Array, Float32Array];
	private readonly distance: Float32Array;
	private readonly faces: Int32Array;
	private readonly surfaces: (Surface | null)[];

	constructor(
		private readonly scene: Scene,
		private readonly lens: Lens,
		private readonly plate: Plate,
		private readonly walls: boolean,
	) {
		const area = plate.width * plate.height;
		const colours = () => new Float32Array(area * 3);
		const samples = () => new Float32Array(area).fill(-1);
		this.tree = treeOf(scene.solids);
		this.gaffer = new Gaffer(scene, this.tree);
		this.aim = aimer(lens, plate);
		this.white.set(WHITE, 1);
		[this.glowing, this.ambients, this.directs] = [colours(), colours(), colours()];
		[this.open, this.unshadowed] = [samples(), samples()];
		this.reflected = [samples(), samples(), samples()];
		this.distance = new Float32Array(area);
		this.faces = new Int32Array(area).fill(-1);
		this.surfaces = new Array<Surface | null>(area).fill(null);
	}

	shootTile(tile: Box): void {
		const sides = sidesOf(this.lens, this.plate, tile);
		const inView = pruned(this.tree, branch => sides.every(side => reachesPast(branch, this.lens.place, side)));
		if (!inView && !this.walls) {
			return;
		}
		for (let row = tile.y; row < tile.y + tile.height; row++) {
			for (let column = tile.x; column < tile.x + tile.width; column++) {
				// Samples sit on a turned grid, so that the lens's blur leaves no stairs on an edge.
				this.aim(this.sight, column + 0.25 + (row & 1) * 0.5, row + 0.25 + (column & 1) * 0.5);
				this.shoot(inView, column, row);
			}
		}
	}

	private shoot(inView: Branch | null, column: number, row: number): void {
		const { scene, gaffer, sight: ray, seen, faces } = this;
		const { own, ambient, direct } = gaffer;
		const pixel = row * this.plate.width + column;
		const surface = this.follow(ray, inView);
		if (!this.walls && ray.face <= LAST_SHELL_FACE) {
			return;
		}
		this.distance[pixel] = surface ? ray.reach : Infinity;
		if (!surface) {
			seen.addTo(this.glowing, pixel * 3, this.white);
			return;
		}
		this.surfaces[pixel] = surface;
		faces[pixel] = ray.face;
		gaffer.visit(ray, surface);
		// Light changes slowly over a wall or a floor, so every other sample there keeps its neighbour's.
		if (ray.face >= LAST_SHELL_FACE || column % 2 === 0 || faces[pixel - 1] !== ray.face) {
			gaffer.measure(ray, surface);
		}
		ambient.addTo(this.ambients, pixel * 3, own);
		direct.addTo(this.directs, pixel * 3, own);
		seen.set(scene.daylight.sun, gaffer.sunlight(ray));
		// A shade is brightest where it faces the lens, since its bulb is behind it there.
		seen.add(WHITE, surface.glow * (0.45 - 0.55 * (ray.dx * ray.nx + ray.dy * ray.ny + ray.dz * ray.nz)));
		seen.addTo(this.glowing, pixel * 3, own);
		const order = (column >> 1) + row * 37;
		const first = fraction(order * R2[0]);
		const second = fraction(order * R2[1]);
		if ((column + row) & 1) {
			this.open[pixel] = gaffer.openness(ray, first, second);
		} else {
			this.unshadowed[pixel] = gaffer.reachesLight(first, second);
		}
		if (surface === scene.shell.surfaces.floor && column & row & 1) {
			this.reflect(ray, pixel, surface.gloss, first, second);
		}
	}

	/** Pools the shadows and reflections, and adds up the light. */
	exposure(): Exposure {
		const { plate, faces, ambients, directs } = this;
		const openShare = pooled(this.open, faces, plate, 0.6);
		const litShare = pooled(this.unshadowed, faces, plate, 0.8);
		for (const [channel, plane] of this.reflected.entries()) {
			const sheen = pooled(plane, faces, plate, 0);
			for (let pixel = 0, offset = channel; pixel < faces.length; pixel++, offset += 3) {
				const share = openShare[pixel] ?? 0;
				ambients[offset] =
					(ambients[offset] ?? 0) * (0.1 + 0.9 * share * share) +
					(directs[offset] ?? 0) * (0.12 + 0.88 * (litShare[pixel] ?? 0)) +
					(sheen[pixel] ?? 0);
			}
		}
		const { box, step, width, height } = plate;
		return {
			box,
			step,
			width,
			height,
			lit: ambients,
			own: this.glowing,
			distance: this.distance,
			surfaces: this.surfaces,
		};
	}

	/** Follows a ray to a surface, or else out of the room, when `seen` is what it sees there. */
	private follow(path: Ray, solids: Branch | null): Surface | null {
		const opening = reachShell(this.scene.shell, path);
		const { face } = path;
		if (solids) {
			trace(solids, path, false);
		}
		if (opening && path.face === face) {
			seeBeyond(this.scene, opening, path, this.seen);
			return null;
		}
		return path.surface;
	}

	private reflect(ray: Ray, pixel: number, gloss: number, first: number, second: number): void {
		const { gaffer, mirrored, seen, reflected } = this;
		const { own, ambient, direct } = gaffer;
		mirrored.leave(ray);
		mirrored.aim(ray.dx + (first - 0.5) * 0.02, -ray.dy * (0.8 + second * 0.4), ray.dz);
		const surface = this.follow(mirrored, this.tree);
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
}

/** Photographs the scene. With `walls` false, only its solids show, and the rest of the plate is left clear. */
export function expose(scene: Scene, lens: Lens, plate: Plate, walls: boolean): Exposure {
	const sensor = new Sensor(scene, lens, plate, walls);
	for (let y = 0; y < plate.height; y += TILE) {
		for (let x = 0; x < plate.width; x += TILE) {
			sensor.shootTile({ x, y, width: Math.min(TILE, plate.width - x), height: Math.min(TILE, plate.height - y) });
		}
	}
	return sensor.exposure();
}
