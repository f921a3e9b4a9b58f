import { smoothStep } from '../../../paint/brush';
import type { Channels } from '../../../paint/colour';
import { Ray } from './ray';
import { reachWall, sunThrough } from './shell';
import { type Branch, trace } from './solids';
import { brightness, fraction, Tint, WHITE } from './tint';
import type { Light, Scene, Surface } from './types';

/** Anything nearer than this to a surface shades it from the light that the walls throw back. */
const OCCLUSION_REACH = 0.9;

/** A light in plain numbers. V8 keeps lists of whole and of fractional numbers apart, and is slow to read a mix. */
class Lamp {
	readonly x: number;
	readonly y: number;
	readonly z: number;
	readonly axisX: number;
	readonly axisY: number;
	readonly axisZ: number;
	readonly size: number;
	readonly colour: Channels;
	readonly brightness: number;
	/** The light on the point from this lamp and all before it. */
	runningTotal = 0.5;
	private readonly ahead: number;
	private readonly behind: number;
	private readonly around: number;
	private readonly fadesFrom: number;
	private readonly fadesTo: number;

	constructor({ place, axis, spread, edge, size, colour }: Light) {
		[this.x, this.y, this.z] = place;
		[this.axisX, this.axisY, this.axisZ] = axis;
		[this.ahead, this.behind, this.around] = spread;
		[this.fadesFrom, this.fadesTo] = edge;
		this.size = size;
		this.colour = colour;
		this.brightness = brightness(...colour);
	}

	/** Its strength in a direction, which is given by its cosine to the axis. */
	beam(along: number): number {
		return (
			this.around + (along > 0 ? this.ahead : this.behind) * smoothStep(this.fadesFrom, this.fadesTo, Math.abs(along))
		);
	}
}

/**
 * Lights one point after another. Each point casts a single ray for its soft shadows, and the results are pooled
 * afterwards over its neighbours on the same face.
 */
export class Gaffer {
	readonly own = new Tint();
	readonly ambient = new Tint();
	readonly direct = new Tint();
	private readonly probe = new Ray();
	private readonly lamps: Lamp[];
	private total = 0.5;

	constructor(
		private readonly scene: Scene,
		private readonly tree: Branch,
	) {
		this.lamps = scene.lights.map(light => new Lamp(light));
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
		const { ambient, direct } = this;
		const { nx, ny, nz } = ray;
		const { x, y, z } = this.probe;
		ambient.set(
			this.scene.daylight.ambient,
			(1 + nx * 0.25 + ny * 0.1) * (0.5 + 0.7 / (1 + (x * x + (z - 1) ** 2) * 0.22)),
		);
		direct.set(WHITE, 0);
		this.total = 0;
		for (const lamp of this.lamps) {
			const { size } = lamp;
			const dx = lamp.x - x, dy = lamp.y - y, dz = lamp.z - z; // prettier-ignore
			const square = dx * dx + dy * dy + dz * dz;
			const scale = 1 / Math.sqrt(square);
			const wrap = size * scale * 0.7;
			const facing = (dx * nx + dy * ny + dz * nz) * scale + (wrap < 0.5 ? wrap : 0.5);
			if (facing > 0) {
				const along = -(dx * lamp.axisX + dy * lamp.axisY + dz * lamp.axisZ) * scale;
				let strength = (facing * lamp.beam(along)) / (square + size * size + 0.12);
				if (gloss > 0) {
					const hx = dx * scale - ray.dx, hy = dy * scale - ray.dy, hz = dz * scale - ray.dz; // prettier-ignore
					const shine = (hx * nx + hy * ny + hz * nz) ** 2 / (hx * hx + hy * hy + hz * hz);
					strength *= 1 + (gloss * 5 * shine) / (14 - 13 * shine);
				}
				direct.add(lamp.colour, strength);
				this.total += strength * lamp.brightness;
			}
			lamp.runningTotal = this.total;
		}
	}

	/** 1 if a ray from the point gets to a light, which is chosen by its share of the light there. */
	reachesLight(choice: number, jitter: number): number {
		const { probe } = this;
		const lamp = this.lamps.find(({ runningTotal }) => runningTotal >= choice * this.total);
		if (!lamp) {
			return 1;
		}
		const { x, y, z, size } = lamp;
		const sideways = (fraction(choice * 13) - 0.5) * size * 1.6;
		probe.aim(x + sideways - probe.x, y + (jitter - 0.5) * size * 1.6 - probe.y, z + sideways - probe.z);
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
