import { wave } from '../curves';
import { arc, bend, blob, faint, line, place, polygon, type Shape, slab, type Spot } from '../shapes';
import { steps } from '../space';
import { drawers, legsUnder, oval, pierced } from './joinery';

const MATTRESS_TOP = 47;
export const NIGHTSTAND_TOP = 56;

/** Plump, with its corners sticking out. Its middle is at the origin. */
export function cushion(wide: number, tall: number): Shape[] {
	const [x, y] = [wide / 2, tall / 2];
	const [endBulge, sideBulge] = wide > tall ? [-2.5, tall * 0.5] : [wide * 0.4, -2.5];
	return [
		polygon(
			...bend([-x, -y], [-x - endBulge, 0], [-x, y]),
			...bend([-x, y], [0, y + sideBulge], [x, y]),
			...bend([x, y], [x + endBulge, 0], [x, -y]),
			...bend([x, -y], [0, -y - sideBulge], [-x, -y]),
		),
	];
}

export function pillow(wide: number, tall: number, at: Spot, angle: number): Shape[] {
	return faint(...place(cushion(wide, tall), at, { angle }));
}

function bedstead(left: number, right: number): Shape[] {
	return [
		...faint(slab(left, 28, right, MATTRESS_TOP, 5)),
		slab(left - 1, 25, right + 1, 29.5, 1.5),
		...legsUnder(left, right, 26, 2.2),
	];
}

/** From the side, with its head on the left. */
export function bed(left: number, right: number): Shape[] {
	return [...bedstead(left, right), line(2, [left - 1, 27], ...bend([left - 1, 50], [left - 1, 76], [left - 6, 92]))];
}

/** A duvet along `ridge`, which falls over the foot of the bed and hangs down its side in soft folds. */
export function duvet(ridge: Spot[], foot: number): Shape[] {
	const head = ridge[0]?.[0] ?? 0;
	const hem = steps(foot + 4, head + 8, 7).map((x, i): Spot => [x, 30 + (i % 2) * 3]);
	return faint(blob([head, 40], ...ridge, [foot + 4, 54], ...hem));
}

export function nightstand(left: number, right: number): Shape[] {
	return [...drawers(left + 1.5, 30, right - 1.5, NIGHTSTAND_TOP, 2), ...legsUnder(left + 1, right - 1, 31, 1.7)];
}

/** Twin bells, and a dial that the light shows through. Its base is at the origin. */
export function alarmClock(minutes: number): Shape[] {
	const hand = (length: number, angle: number) => place([line(0.55, [0, 0], [0, length])], [0, 10], { angle });
	return [
		pierced(arc([0, 10], 8.4), arc([0, 10], 6.2)),
		...hand(4.8, -6 * minutes),
		...hand(3.4, 150),
		...[-1, 1].flatMap(side => [
			line(0.9, [side * 4, 3.4], [side * 6.4, 0.8]),
			...place([polygon(...oval([0, 9], 4.2, 3.6, 0, 180)), line(0.6, [0, 8], [0, 13.4])], [0, 10], {
				angle: side * 34,
			}),
		]),
	];
}

/** The rings of sound above a clock that stands at `base`. */
export function ringing([x, y]: Spot, phase: number): Shape[] {
	return [17, 22].flatMap(radius =>
		[25, 115].map(from => line(0.6, ...arc([x, y + 11], radius + wave(phase, 8), from, from + 40))),
	);
}

/** Striped at the cuff, by which it hangs. */
export const SOCK = [
	...[0, -3.4, -6.8].map(y => slab(-3.8, y - 2.4, 3.8, y)),
	blob([-3.8, -10], [-3.8, -10], [-5.6, -24], [9, -31], [13, -24], [3.8, -18], [3.8, -10], [3.8, -10]),
];
