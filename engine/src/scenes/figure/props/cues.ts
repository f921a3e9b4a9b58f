// Small things that move, and so tell what is going on.
import { wave, wrap } from '../curves';
import type { Light } from '../light';
import { bend, line, place, polygon, type Shape, type Spot } from '../shapes';
import { sin, steps } from '../space';
import { oval } from './joinery';
import { trueArc } from './outlines';

/** Things that come and go in turn. `draw` is given the age of each, and a size that swells from nothing and returns. */
export function drifting(
	count: number,
	phase: number,
	draw: (age: number, size: number, nth: number) => Shape[],
): Shape[] {
	return steps(0, count - 1, count - 1).flatMap(nth => {
		const age = wrap(phase + nth / count);
		return draw(age, sin(age * 180) ** 0.5, nth);
	});
}

const NOTE_HEAD = place([polygon(...oval([0, 0], 3.2, 2.3))], [-2.5, 0], { angle: 22 });
const QUAVER = [...NOTE_HEAD, line(0.55, [0, 1], [0, 13]), line(0.8, ...bend([0, 13], [6, 9], [4.4, 5]))];
const BEAMED = [
	...[0, 8].flatMap(x => place([...NOTE_HEAD, line(0.55, [0, 1], [0, 12])], [x, x / 4])),
	line(1.2, [0.5, 11.6], [7.5, 13.4]),
];

/** They rise from a spot and bend to the left. */
export function musicNotes([x, y]: Spot, phase: number): Shape[] {
	return drifting(4, phase, (age, size, nth) =>
		place(nth % 2 ? BEAMED : QUAVER, [x - 46 * age * age + 7 * wave(age, 1, nth / 2), y + 56 * age], {
			scale: size,
			angle: 12 * wave(age, 2, nth / 3),
		}),
	);
}

const ZED = [line(0.8, [-4, 4.4], [4, 4.4], [-4, -4.4], [4, -4.4])];

export function snores([x, y]: Spot, phase: number): Shape[] {
	return drifting(3, phase, (age, size) =>
		place(ZED, [x + 30 * age, y + 40 * age], { scale: size * (0.6 + age), angle: 10 }),
	);
}

export function soapBubbles([x, y]: Spot, phase: number): Shape[] {
	return drifting(5, phase, (age, size, nth) => [
		line(
			0.4 * size,
			...trueArc([x + 7 * sin(nth * 140) + 4 * wave(age, 1, nth / 3), y + 46 * age], size * (2.2 + (nth % 3))),
		),
	]);
}

/** A heap of foam, with its base at a spot. */
export function suds([x, y]: Spot, half: number, phase: number): Shape[] {
	return steps(-1, 1, 6).map((k, i) =>
		line(3 + 2 * (1 - k * k) + 1.1 * sin(i * 150) + 0.3 * wave(phase, 2, k), [x + k * half, y + 3 * (1 - k * k)]),
	);
}

const SPARKLE = [0, 90, 180, 270].flatMap(angle => place([polygon([-0.2, 0], [0, 1], [0.2, 0])], [0, 0], { angle }));

/** The first is the brightest. */
export function stars(first: Spot, others: Spot[], phase: number): Light {
	const shapes = [first, ...others].flatMap((spot, i) =>
		place(SPARKLE, spot, { scale: (i === 0 ? 9 : 4 + (i % 3)) * (1 + 0.25 * wave(phase, 2, i * 0.37)) }),
	);
	return { shapes, color: '#ffe9b8', centre: first, halo: 13, reach: 100 };
}

/** For a fist that is to point. */
export const FOREFINGER = [line(0.95, [0, -2], [0, 9.5])];
