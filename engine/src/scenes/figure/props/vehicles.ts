// Vehicles point right. Their wheels turn by exactly the ground that they cover.
import { arc, bend, blob, drawnHeight, line, place, polygon, type Shape, type Spot } from '../shapes';
import { cos, RADIANS, sin, steps } from '../space';
import { bouquet } from './belongings';
import { oval } from './joinery';
import { trueArc } from './outlines';

/** The ground that a wheel covers in so many turns. */
export function rolled(radius: number, turns: number): number {
	return 360 * RADIANS * radius * turns;
}

function hubOf(x: number, radius: number): Spot {
	return [x, radius / drawnHeight(1)];
}

/** Where the spokes of a wheel that stands at `x` end, at a distance from its hub. */
function spokeEnds(x: number, radius: number, count: number, turns: number, reach = radius): Spot[] {
	return steps(360 / count, 360, count - 1).map(angle => [
		x + reach * cos(angle - turns * 360),
		(radius + reach * sin(angle - turns * 360)) / drawnHeight(1),
	]);
}

function spokedWheel(x: number, radius: number, tyre: number, turns: number): Shape[] {
	const hub = hubOf(x, radius);
	return [
		line(tyre, ...trueArc(hub, radius - tyre)),
		line(2.2, hub),
		...spokeEnds(x, radius, 10, turns, radius - tyre).map(end => line(0.36, hub, end)),
	];
}

const BIKE_WHEEL = 33;
const BIKE_TURNS = 1.4;
export const BIKE_STRIDE = rolled(BIKE_WHEEL, BIKE_TURNS);
export const BIKE_GRIP: Spot = [50, 106];
const CRANK: Spot = [18, 26];

export function pedalAt(phase: number): Spot {
	return [CRANK[0] + 16 * sin(phase * 360), CRANK[1] + 14 * cos(phase * 360)];
}

const [REAR_HUB, FRONT_HUB] = [hubOf(-26, BIKE_WHEEL), hubOf(82, BIKE_WHEEL)];
const BIKE_FRAME = [
	line(1.6, [-3, 88], CRANK, [69, 70]),
	line(1.5, [2, 73], [65, 81]),
	line(1.1, [2, 73], REAR_HUB, CRANK),
	line(1.5, [61, 98], [69, 68], ...bend([71, 58], [75, 34], FRONT_HUB)),
	line(1.3, ...bend([61, 98], [68, 108], [52, 104])),
	blob([-16, 92], [-14, 85], [12, 88], [12, 91]),
	line(0.8, ...trueArc(REAR_HUB, 36.5, 50, 185)),
	line(0.8, ...trueArc(FRONT_HUB, 36.5, 60, 175)),
	line(0.9, ...trueArc(CRANK, 8)),
	polygon([68, 98], [96, 98], [92, 74], [72, 74]),
	line(0.6, [90, 74], FRONT_HUB),
];

/** A town bicycle with a basket. The pedals go round once in a loop. */
export function bicycle(phase: number): Shape[] {
	return [
		...BIKE_FRAME,
		...place(bouquet(phase), [82, 94], { scale: 0.62, angle: -6 }),
		...[REAR_HUB, FRONT_HUB].flatMap(([x]) => spokedWheel(x, BIKE_WHEEL, 1.7, phase * BIKE_TURNS)),
		...[pedalAt(phase), pedalAt(phase + 0.5)].flatMap(([x, y]) => [
			line(1, CRANK, [x, y]),
			line(1, [x - 4, y], [x + 4, y]),
		]),
	];
}

const CAR_WHEEL = 25;
const CAR_AXLES = [-58, 84];
const CAR_TURNS = 4;
export const CAR_STRIDE = rolled(CAR_WHEEL, CAR_TURNS);

/** A short, round town car, so that its driver stays large. The seat is at x = 0. */
export const TOWN_CAR = {
	body: [
		polygon(
			[-94, 18],
			...bend([-98, 28], [-99, 58], [-84, 76]),
			[-40, 71],
			[66, 71],
			[76, 76],
			...bend([88, 74], [122, 70], [124, 40]),
			[121, 18],
		),
		line(2.6, ...bend([-84, 73], [-66, 134], [-24, 136]), ...bend([-10, 137], [34, 138], [48, 126]), [76, 76]),
		polygon(...bend([-86, 72], [-66, 134], [-24, 136]), ...bend([-30, 131], [-58, 124], [-68, 72])),
		line(2, [-34, 134], [-36, 72]),
		line(2.6, [-101, 27], [-90, 27]),
		line(2.6, [116, 27], [127, 27]),
		line(1.5, [43, 100], [52, 72]),
		line(1.4, [48, 86], [68, 74]),
		line(4.4, [-24, 70], [-27, 86]),
		line(0.7, [50, 120], [46, 114]),
		line(1.8, [45, 115], [45, 111]),
		...CAR_AXLES.map(x => polygon(...trueArc(hubOf(x, CAR_WHEEL), CAR_WHEEL))),
	],
	trim: [
		...CAR_AXLES.map(x => line(0.8, ...trueArc(hubOf(x, CAR_WHEEL), CAR_WHEEL + 2.4, -6, 186))),
		line(0.4, [-34, 69], ...bend([-33, 56], [-22, 40], [-22, 23]), [46, 23], ...bend([50, 30], [62, 52], [64, 69])),
		line(1, [-25, 62], [-14, 62]),
	],
	headlamp: polygon(...oval([116, 54], 3, 6)),
};

export function hubcaps(phase: number): Shape[] {
	return CAR_AXLES.flatMap(x => [
		line(1, ...trueArc(hubOf(x, CAR_WHEEL), 15)),
		line(3.4, hubOf(x, CAR_WHEEL)),
		...spokeEnds(x, CAR_WHEEL, 5, phase * CAR_TURNS, 9).map(spot => line(2.6, spot)),
	]);
}

export const PRAM_GRIP: Spot = [42, 103];

/** A coach-built pram, whose wheels turn once in `stride`. */
export function pram(phase: number, stride: number): Shape[] {
	const radius = stride / rolled(1, 1);
	const bounce = 0.5 * sin(phase * 720);
	const hood = arc([108, 82], 34, 0, 104);
	const cot = [
		polygon([62, 83], [142, 83], ...bend([142, 78], [140, 52], [118, 52]), ...bend([86, 52], [64, 52], [62, 78])),
		polygon([108, 82], ...hood.filter((_, i) => i % 3 === 0), ...hood.slice(-1)),
		blob([70, 80], [78, 90], [98, 88], [104, 80]),
	];
	return [
		...place(cot, [0, bounce]),
		line(1.2, [40, 102], ...bend([47, 102], [53, 100], [64, 76])),
		line(1.1, [82, 54], hubOf(126, radius)),
		line(1.1, [122, 54], hubOf(78, radius)),
		...[78, 126].flatMap(x => spokedWheel(x, radius, 1.3, phase)),
	];
}
