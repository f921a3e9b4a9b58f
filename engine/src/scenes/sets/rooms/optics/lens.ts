import { type Box, clamp, type Size } from '../../../../geometry';
import { FRAME } from '../../../../render/frame';
import type { Ray } from './ray';
import type { Vector } from './types';

/** A level camera, which keeps uprights upright. */
export interface Lens {
	place: Vector;
	/** How far it is turned to the left, in radians. */
	turn: number;
	/** In frame pixels, as is the height of the horizon. */
	focal: number;
	horizon: number;
	/** -1 mirrors the room. */
	hand: 1 | -1;
}

/** A grid of samples over a box of the frame. */
export interface Plate extends Size {
	box: Box;
	/** Frame pixels between samples. */
	step: number;
}

export function plateOver(box: Box, step: number): Plate {
	return { box, step, width: 2 * Math.ceil(box.width / step / 2), height: 2 * Math.ceil(box.height / step / 2) };
}

/** Gives a function that aims a ray through a point of the plate. */
export function aimer({ place, turn, focal, horizon, hand }: Lens, { box, width, height }: Plate) {
	const [sin, cos] = [Math.sin(turn), Math.cos(turn)];
	return (ray: Ray, column: number, row: number): void => {
		const right = (box.x + (column * box.width) / width - FRAME.width / 2) * hand;
		ray.x = place[0];
		ray.y = place[1];
		ray.z = place[2];
		ray.aim(right * cos - focal * sin, horizon - box.y - (row * box.height) / height, -right * sin - focal * cos);
	};
}

/** The four planes through the lens that bound what a tile of the plate sees, as normals that point inward. */
export function sidesOf({ turn, focal, horizon, hand }: Lens, { box, width, height }: Plate, tile: Box): Vector[] {
	const [sin, cos] = [Math.sin(turn), Math.cos(turn)];
	function upright(column: number, inward: number): Vector {
		const slope = (box.x + (column * box.width) / width - FRAME.width / 2) / focal;
		return [(hand * cos + slope * sin) * inward, 0, (slope * cos - hand * sin) * inward];
	}
	function level(row: number, inward: number): Vector {
		const slope = (horizon - box.y - (row * box.height) / height) / focal;
		return [slope * sin * inward, inward, slope * cos * inward];
	}
	return [upright(tile.x, 1), upright(tile.x + tile.width, -1), level(tile.y, -1), level(tile.y + tile.height, 1)];
}

/** Where a point of the room is in the frame. */
export function projected({ place, turn, focal, horizon, hand }: Lens, point: Vector) {
	const [x, y, z] = [point[0] - place[0], point[1] - place[1], point[2] - place[2]];
	const scale = focal / (-x * Math.sin(turn) - z * Math.cos(turn));
	return {
		x: FRAME.width / 2 + (x * Math.cos(turn) - z * Math.sin(turn)) * scale * hand,
		y: horizon - y * scale,
		distance: Math.hypot(x, y, z),
	};
}

/** The sample nearest to a point of the frame. */
export function pixelAt({ box, width, height }: Plate, x: number, y: number): number {
	const column = clamp(Math.floor(((x - box.x) / box.width) * width), 0, width - 1);
	return clamp(Math.floor(((y - box.y) / box.height) * height), 0, height - 1) * width + column;
}
