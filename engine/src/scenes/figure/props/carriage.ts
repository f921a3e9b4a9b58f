// One bay of a railway carriage, for a passenger whose hips are at x = 0.
import { arc, bend, drawnHeight, line, polygon, type Shape, slab, type Spot } from '../shapes';
import { corners, pierced } from './joinery';
import { trueArc } from './outlines';
import { rolled, spokeEnds } from './vehicles';

const WHEEL = 13;
const TURNS = 6;
const AXLES = [-26, 4, 84, 114];
export const CARRIAGE_STRIDE = rolled(WHEEL, TURNS);
export const CARRIAGE_FLOOR = 30;
export const CARRIAGE_TABLE = CARRIAGE_FLOOR + 72;

function pane(left: number, bottom: number, right: number, top: number): Spot[] {
	return [
		...arc([right - 13, top - 13], 13, 0, 90),
		...arc([left + 13, top - 13], 13, 90, 180),
		...arc([left + 13, bottom + 13], 13, 180, 270),
		...arc([right - 13, bottom + 13], 13, 270, 360),
	];
}

function seat(x: number, facing: 1 | -1): Shape[] {
	return [
		line(5.5, [x - facing * 16, 69], [x + facing * 20, 70]),
		line(5.5, [x - facing * 20, 70], [x - facing * 28, 132]),
		line(6.5, [x - facing * 27, 134], [x - facing * 28, 146]),
		slab(x - 8, CARRIAGE_FLOOR, x - 2, 66),
	];
}

const WINDOW = pane(-16, CARRIAGE_TABLE - 4, 120, 176);

export const CARRIAGE = {
	wall: [pierced(corners(-46, CARRIAGE_FLOOR, 134, 188), WINDOW)],
	frame: [
		polygon(
			[-48, 186],
			[136, 186],
			...bend([136, 188], [134, 198], [116, 198]),
			...bend([-28, 198], [-46, 198], [-48, 188]),
		),
		line(1, [30, 198], [52, 206], [36, 214]),
		line(1.1, [24, 214.6], [50, 214.6]),
		slab(-48, CARRIAGE_FLOOR - 6, 136, CARRIAGE_FLOOR),
		...[-46.5, 134.5].map(x => line(1.5, [x, CARRIAGE_FLOOR], [x, 187])),
		line(1.1, ...WINDOW, ...WINDOW.slice(0, 1)),
		...seat(0, 1),
		slab(32, CARRIAGE_TABLE - 3, 104, CARRIAGE_TABLE, 1.4),
		line(1.6, [84, CARRIAGE_TABLE - 2], [84, CARRIAGE_FLOOR]),
	],
};

const HUB = WHEEL / drawnHeight(1);

export const BOGIES = [
	slab(-48, 0, 136, 1.6),
	slab(24, 14, 64, 25, 2),
	...[-26, 84].map(x => slab(x - 6, HUB - 2, x + 36, 25, 3)),
	...AXLES.map(x => polygon(...trueArc([x, HUB], WHEEL))),
];

/** Cut out of the wheels, to show them turning. */
export function wheelMarks(phase: number): Shape[] {
	return AXLES.flatMap(x => [
		line(0.5, ...trueArc([x, HUB], WHEEL - 2.6)),
		...spokeEnds(x, WHEEL, 4, phase * TURNS, 6).map(spot => line(1.4, spot)),
	]);
}
