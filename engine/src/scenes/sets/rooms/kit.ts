import type { Random } from '../../../random';
import type { Channels } from '../../paint/colour';
import type { Home } from './home';
import type { Mood } from './hours';
import type { Light, Shell, Solid, Spark, Surface, Vector } from './optics/types';

/** Something that stands round the origin, with its back to the wall at z = 0. */
export type Piece = (kit: Kit) => void;

interface Stance {
	origin: Vector;
	turn: number;
	scale: number;
}

function cross([ax, ay, az]: Vector, [bx, by, bz]: Vector): Vector {
	return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

function sized([x, y, z]: Vector, length: number): Vector {
	const scale = length / Math.hypot(x, y, z);
	return [x * scale, y * scale, z * scale];
}

/** Builds a room out of simple solids. Nothing may draw on `random` because of the hour, or the room would change. */
export class Kit {
	readonly solids: Solid[] = [];
	readonly lights: Light[] = [];
	readonly sparks: Spark[] = [];
	/** Cloth that moves in a draught. */
	readonly drapes = new Set<Surface>();
	private stance: Stance = { origin: [0, 0, 0], turn: 0, scale: 1 };

	constructor(
		readonly home: Home,
		readonly mood: Mood,
		readonly shell: Shell,
		readonly random: Random,
	) {}

	/** Builds a piece somewhere else. A turn of a quarter circle puts its back to the left wall. */
	at(place: Vector, piece: Piece, { turn = 0, scale = 1 } = {}): void {
		const before = this.stance;
		this.stance = { origin: this.placed(place), turn: before.turn + turn, scale: before.scale * scale };
		piece(this);
		this.stance = before;
	}

	/** `place` is the middle of its bottom back edge. */
	box(surface: Surface, [x, y, z]: Vector, [width, height, depth]: Vector): void {
		this.upright('block', surface, [x, y + height / 2, z + depth / 2], [width / 2, height / 2, depth / 2]);
	}

	/** A cylinder or a cone that stands on `place`. */
	drum(surface: Surface, [x, y, z]: Vector, radius: number, height: number, topRadius = radius): void {
		const widest = Math.max(radius, topRadius);
		this.upright(
			'cone',
			surface,
			[x, y + height / 2, z],
			[widest, height / 2, widest],
			[radius / widest, topRadius / widest],
		);
	}

	ball(surface: Surface, centre: Vector, radius: number | Vector): void {
		this.upright('ball', surface, centre, typeof radius === 'number' ? [radius, radius, radius] : radius);
	}

	rod(surface: Surface, from: Vector, to: Vector, radius: number): void {
		this.between('cone', surface, from, to, [radius, radius]);
	}

	/** A round plate that faces the lens. */
	disc(surface: Surface, [x, y, z]: Vector, radius: number, thickness = 0.02): void {
		this.rod(surface, [x, y, z], [x, y, z + thickness], radius);
	}

	/** A flat oval from one point to another. */
	leaf(surface: Surface, from: Vector, to: Vector, width: number): void {
		this.between('ball', surface, from, to, [width / 2, width / 12]);
	}

	light(light: Light): void {
		if (light.colour.some(part => part > 0)) {
			this.lights.push({ ...light, place: this.placed(light.place), axis: sized(this.turned(light.axis), 1) });
		}
	}

	spark(place: Vector, colour: Channels): void {
		this.sparks.push({ place: this.placed(place), colour });
	}

	/** One of the home's colours. */
	cloth(): Surface {
		return this.random.pick(this.home.cloths);
	}

	private turned([x, y, z]: Vector): Vector {
		const { turn, scale } = this.stance;
		const [sin, cos] = [Math.sin(turn) * scale, Math.cos(turn) * scale];
		return [x * cos + z * sin, y * scale, z * cos - x * sin];
	}

	private placed(place: Vector): Vector {
		const [[x, y, z], { origin }] = [this.turned(place), this.stance];
		return [origin[0] + x, origin[1] + y, origin[2] + z];
	}

	private add({ centre, axes: [first, second, third], ...solid }: Solid): void {
		const axes = [this.turned(first), this.turned(second), this.turned(third)] as const;
		this.solids.push({ ...solid, centre: this.placed(centre), axes });
	}

	private upright(
		form: Solid['form'],
		surface: Surface,
		centre: Vector,
		[x, y, z]: Vector,
		radii: Solid['radii'] = [1, 1],
	) {
		// prettier-ignore
		this.add({ form, surface, centre, radii, axes: [[x, 0, 0], [0, y, 0], [0, 0, z]] });
	}

	private between(form: Solid['form'], surface: Surface, from: Vector, to: Vector, [wide, thick]: Solid['radii']) {
		const half: Vector = [(to[0] - from[0]) / 2, (to[1] - from[1]) / 2, (to[2] - from[2]) / 2];
		const side = sized(cross(half, [0.013, 0.4, 1]), wide);
		const centre: Vector = [from[0] + half[0], from[1] + half[1], from[2] + half[2]];
		this.add({ form, surface, centre, radii: [1, 1], axes: [side, half, sized(cross(side, half), thick)] });
	}
}

/** `count` positions from one end to the other, evenly spaced. */
export function spaced(from: number, to: number, count: number): number[] {
	return Array.from({ length: count }, (_, position) => from + ((to - from) * position) / Math.max(1, count - 1));
}

export const BOTH_SIDES = [-1, 1] as const;
