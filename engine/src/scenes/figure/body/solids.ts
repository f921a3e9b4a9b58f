// A body part is a stack of rings or a string of balls. A silhouette has no inside, so nothing needs
// depth sorting, skinning or clean joins.
import { itemAt } from '../../../lists';
import { sample } from '../curves';
import type { Bead, Shape, Spot } from '../shapes';
import { at, cos, type Frame, sin, steps, type Vec } from '../space';

/** An ellipse across a frame. */
export type Section = readonly [y: number, halfWidth: number, front: number, back: number];
interface Oval {
	frame: Frame;
	section: Section;
}
export type Ring = Oval | Vec[];
export type Solid = { rings: Ring[] } | { points: Vec[]; radii: number[] } | { flat: Shape };

export const CIRCLE = steps(0, 330, 11).map((angle): Spot => [cos(angle), sin(angle)]);

export function ring(frame: Frame, section: Section): Oval {
	return { frame, section };
}

export function ringPoints({ frame, section: [y, halfWidth, front, back] }: Oval): Vec[] {
	return CIRCLE.map(([c, s]) => at(frame, c * halfWidth, y, (front + back + s * (front - back)) / 2));
}

export function loft(frame: Frame, sections: readonly Section[]): Solid {
	return { rings: sections.map(section => ring(frame, section)) };
}

export function tube(points: Vec[], radii: number[]): Solid {
	return { points, radii };
}

/** Adds in-between rows, so that a short table gives a round outline. */
export function refine(sections: readonly Section[], parts = 2): Section[] {
	const keys = sections.slice(1).flatMap(([y], i) => steps(itemAt(sections, i)[0], y, parts).slice(i ? 1 : 0));
	return keys.map(key => sample(sections, key));
}

/** Yaw 0 faces the camera and 90 faces right. */
export class Camera {
	private readonly across: number;
	private readonly ahead: number;
	/** The wind always comes from the right of the picture, where it shows. */
	readonly downwind: Vec;

	constructor(yaw: number) {
		this.across = cos(yaw);
		this.ahead = sin(yaw);
		this.downwind = [-this.across, 0, -this.ahead];
	}

	see(point: Vec): Spot {
		return [this.screenX(point), point[1]];
	}

	flatten(solid: Solid): Shape {
		if ('flat' in solid) {
			return solid.flat;
		}
		if ('rings' in solid) {
			return { kind: 'sweep', rings: solid.rings.map(each => this.flattenRing(each)) };
		}
		const beads = solid.points.map((point, i): Bead => [this.screenX(point), point[1], solid.radii[i] ?? 0]);
		return { kind: 'beads', beads };
	}

	private screenX(point: Vec): number {
		return point[0] * this.across + point[2] * this.ahead;
	}

	private flattenRing(source: Ring): number[] {
		const flat: number[] = [];
		if (Array.isArray(source)) {
			source.forEach(point => flat.push(this.screenX(point), point[1]));
			return flat;
		}
		const { frame, section } = source;
		const centre = at(frame, 0, section[0], (section[2] + section[3]) / 2);
		const [x, width, depth] = [this.screenX(centre), section[1], (section[2] - section[3]) / 2];
		const [wideX, deepX] = [this.screenX(frame.x) * width, this.screenX(frame.z) * depth];
		for (const spot of CIRCLE) {
			flat.push(
				x + spot[0] * wideX + spot[1] * deepX,
				centre[1] + spot[0] * frame.x[1] * width + spot[1] * frame.z[1] * depth,
			);
		}
		return flat;
	}
}
