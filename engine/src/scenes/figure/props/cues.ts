// Small things that move, and so tell what is going on.
import { itemAt } from '../../../lists';
import { wave, wrap } from '../curves';
import type { Light } from '../light';
import { bend, line, place, polygon, type Shape, type Spot } from '../shapes';
import { sin, steps } from '../space';
import { SOCK } from './beds';
import { corners, oval, pierced } from './joinery';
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

const ODDS_AND_ENDS = [
	// A key, a sock and a pair of glasses.
	[line(1, ...trueArc([-5, 0], 3)), line(0.9, [-2, 0], [8, 0]), ...[4.4, 7.6].map(x => line(0.8, [x, 0], [x, -3]))],
	place(SOCK, [-1, 9], { scale: 0.6 }),
	[...[-4.8, 4.8].map(x => line(0.7, ...trueArc([x, 0], 3.6))), line(0.6, [-1.2, 1], [1.2, 1])],
];

/** What flies out of a bag that is being searched. */
export function tossedOut([x, y]: Spot, phase: number): Shape[] {
	return drifting(ODDS_AND_ENDS.length, phase, (age, size, nth) =>
		place(itemAt(ODDS_AND_ENDS, nth), [x + (nth % 2 ? 18 : 2) * age, y + 12 + 58 * age], {
			scale: size,
			angle: 40 - 90 * age,
		}),
	);
}

const SHEET = [pierced(corners(-6.5, -8.5, 6.5, 8.5), ...[-4.6, -0.6, 3.4].map(y => corners(-4, y, 4, y + 1.3)))];

/** They rock as they come down on a spot. */
export function fallingSheets([x, y]: Spot, phase: number): Shape[] {
	return drifting(3, phase, (age, size, nth) =>
		place(SHEET, [x + 8 * wave(age, 1, nth / 5), y + 58 * (1 - age)], {
			scale: size,
			angle: 35 * wave(age, 1, nth / 5),
		}),
	);
}

/** Its minute hand goes round once in a loop. */
export function racingClock(phase: number): Shape[] {
	const ray = (from: number, to: number, radius: number, angle: number) =>
		place([line(radius, [0, from], [0, to])], [0, 0], { angle });
	return [
		line(1.3, ...trueArc([0, 0], 13)),
		...[0, 90, 180, 270].flatMap(angle => ray(10, 12, 0.7, angle)),
		...ray(0, 6, 1.1, 60),
		...ray(0, 9, 0.8, -360 * phase),
	];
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
