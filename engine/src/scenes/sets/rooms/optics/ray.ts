import type { Surface } from './types';

/** A ray, and the nearest thing that it has met. One is aimed again and again, since a picture takes half a million. */
export class Ray {
	// Each starts as a fraction, so that V8 keeps it as one and never has to recompile the code that reads it.
	x = 0.5;
	y = 0.5;
	z = 0.5;
	dx = 0.5;
	dy = 0.5;
	dz = 0.5;
	overDx = 0.5;
	overDy = 0.5;
	overDz = 0.5;
	/** How far it gets. */
	reach = 0.5;
	nx = 0.5;
	ny = 0.5;
	nz = 0.5;
	surface: Surface | null = null;
	/** Tells the face that it met from every other. */
	face = 0;

	/** Starts it just clear of where another ray ended. */
	leave(other: Ray): void {
		this.x = other.x + other.dx * other.reach + other.nx * 0.004;
		this.y = other.y + other.dy * other.reach + other.ny * 0.004;
		this.z = other.z + other.dz * other.reach + other.nz * 0.004;
	}

	/** It reaches as far as the vector is long. */
	aim(dx: number, dy: number, dz: number): void {
		this.reach = Math.sqrt(dx * dx + dy * dy + dz * dz);
		this.dx = dx / this.reach;
		this.dy = dy / this.reach;
		this.dz = dz / this.reach;
		this.overDx = 1 / this.dx;
		this.overDy = 1 / this.dy;
		this.overDz = 1 / this.dz;
		this.surface = null;
	}

	meet(surface: Surface, face: number, nx: number, ny: number, nz: number): void {
		const scale = 1 / Math.sqrt(nx * nx + ny * ny + nz * nz);
		this.nx = nx * scale;
		this.ny = ny * scale;
		this.nz = nz * scale;
		this.surface = surface;
		this.face = face;
	}
}
