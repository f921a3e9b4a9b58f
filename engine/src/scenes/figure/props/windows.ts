// Whatever belongs on a wall brings a piece of that wall, down to the floor, so that nothing hangs in the air.
import { lerp } from '../../../geometry';
import { wave, wrap } from '../curves';
import type { Light } from '../light';
import { arc, beads, bend, extentOf, line, polygon, type Shape, slab, type Spot } from '../shapes';
import { sin, steps } from '../space';
import { corners, frame, pierced } from './joinery';

interface Glazing {
	frame: Shape[];
	bars: Shape[];
	light: Light;
}

export const SUNLIGHT = '#ffc455';
/** Pale enough for a morning, and cool enough for a moonlit night. */
const ANY_SKY = '#9a9cf0';
export const RAIN_CLOUD = '#7f9cc8';

/** The sky in a pane. Without it the room's own wall would show through, and a window would look like a cage. */
export function daylight(pane: Spot[], color: string): Light {
	const shapes = [polygon(...pane)];
	const { left, right, bottom, top } = extentOf(shapes);
	const centre: Spot = [(left + right) / 2, (bottom + top) / 2];
	// The picture is stretched a little, and a source shows only within the light's reach.
	return { shapes, color, centre, halo: 2, reach: 0.56 * Math.hypot(right - left, top - bottom), behind: true };
}

function treetops(left: number, bottom: number, right: number, height: number): Shape {
	const crowns = steps(right, left, 70).map((x): Spot => [
		x,
		bottom + height + 5 * sin(x * 2.6) + 9 * Math.abs(sin(x * 7)) ** 0.6,
	]);
	return polygon([left, bottom], [right, bottom], ...crowns);
}

function glazingBars(left: number, bottom: number, right: number, top: number, across: number, up: number): Shape[] {
	return [
		...steps(left, right, across)
			.slice(1, -1)
			.map(x => line(0.8, [x, bottom], [x, top])),
		...steps(bottom, top, up)
			.slice(1, -1)
			.map(y => line(0.8, [left, y], [right, y])),
	];
}

/** Drops that run down a pane, each at its own pace. */
export function raindrops(left: number, bottom: number, right: number, top: number, phase: number): Shape[] {
	return steps(left, right, 17).map((x, i) => {
		const age = wrap(phase * (1 + (i % 2)) + i * 0.382);
		const [y, size] = [lerp(top - 8, bottom, age), sin(age * 180) ** 0.4];
		return beads([x, y + 8 * size, 0.15 * size], [x, y, 0.95 * size]);
	});
}

export function archedWindow(left: number, bottom: number, right: number, spring: number): Glazing {
	const [middle, radius] = [(left + right) / 2, (right - left) / 2];
	const opening = (inset: number): Spot[] => [
		[right - inset, bottom],
		...arc([middle, spring], radius - inset, 0, 180),
		[left + inset, bottom],
	];
	return {
		frame: [pierced(opening(0), opening(4))],
		light: daylight(opening(2), ANY_SKY),
		bars: [
			treetops(left + 2, bottom, right - 2, 26),
			...glazingBars(left, bottom, right, spring, 3, 1),
			line(1, [left, spring], [right, spring]),
			line(0.8, ...arc([middle, spring], radius / 3, 0, 180)),
			...[45, 90, 135].map(angle =>
				line(0.8, ...[radius / 3, radius - 2].flatMap(out => arc([middle, spring], out, angle, angle + 1).slice(0, 1))),
			),
		],
	};
}

const RAIL = 203;

/** Tall glazed doors, with a curtain pole on brackets above them. */
export function frenchWindow(half: number): Glazing {
	return {
		frame: [
			line(1.2, [-half - 12, RAIL], [half + 12, RAIL]),
			...[-1, 1].flatMap(side => [
				line(2.6, [side * (half + 13), RAIL]),
				line(1.2, [side * (half - 2), RAIL], [side * (half - 2), RAIL - 12]),
			]),
		],
		light: daylight(corners(2 - half, 10, half - 2, RAIL - 12), SUNLIGHT),
		bars: [
			treetops(-half, 0, half, 62),
			frame(-half, 0, half, RAIL - 8, 4),
			line(1.2, [-half, 172], [half, 172]),
			...glazingBars(-half, 172, half, RAIL - 9, 5, 1),
			pierced(corners(-half, 0, half, 10)),
		],
	};
}

/** Long folds on rings, from the pole's end at `outer`, gathered where a hand holds them. */
export function curtain(outer: number, [handX, handY]: Spot, phase: number): Shape[] {
	const inward = Math.sign(handX - outer);
	const topAt = (across: number) => lerp(handX + inward * 20, outer, across);
	function crease(across: number): Spot[] {
		const [held, hem] = [lerp(handX, outer, across), lerp(handX + inward * 7, outer, across)];
		return [
			...bend([topAt(across), RAIL - 3], [topAt(across), handY + 20], [held, handY]),
			...bend([held, handY], [hem, handY - 30], [hem + 2.4 * wave(phase, 1, 0.3 + across * 0.4), 3 + wave(across, 2)]),
		];
	}
	return steps(0, 0.8, 4).flatMap(from => [
		polygon(...crease(from), ...crease(from + 0.175).reverse()),
		slab(topAt(from + 0.09) - 0.7, RAIL - 4, topAt(from + 0.09) + 0.7, RAIL + 2.4),
	]);
}
