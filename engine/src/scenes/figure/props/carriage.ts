// The front of a train, for a passenger whose hips are at x = 0. It hides them from the waist down.
import { arc, bend, drawnHeight, line, polygon, type Shape, slab, type Spot } from '../shapes';
import { pierced } from './joinery';
import { trueArc } from './outlines';
import { rolled, spokeEnds } from './vehicles';

const WHEEL = 15;
const HUB = WHEEL / drawnHeight(1);
const TURNS = 6;
const AXLES = [-24, 10, 72, 106];
export const CARRIAGE_STRIDE = rolled(WHEEL, TURNS);
export const SILL = 78;

const WINDOW: Spot[] = [
	...arc([66, 138], 12, 0, 90),
	...arc([-26, 138], 12, 90, 180),
	...arc([-26, SILL + 12], 12, 180, 270),
	...arc([66, SILL + 12], 12, 270, 360),
];
const WINDSCREEN: Spot[] = [[88, 104], ...bend([124, 104], [112, 134], [88, 148])];

export const CARRIAGE = [
	pierced([[-48, 14], [134, 14], ...bend([140, 30], [140, 150], [72, 162]), [-48, 162]], WINDOW, WINDSCREEN),
	slab(-48, 0, 140, 1.6),
	...AXLES.map(x => polygon(...trueArc([x, HUB], WHEEL))),
	// The seat's back, and the arm that reaches for the wire.
	line(5, [-15, SILL], [-20, 116]),
	slab(-8, 161, 30, 165),
	line(1, [0, 164], [24, 173], [6, 181]),
	line(1.1, [-6, 181.6], [20, 181.6]),
];

/** Cut out of the body: its stripes, its lamp, and wheels that turn. */
export function carriageMarks(phase: number): Shape[] {
	return [
		line(2.2, [-44, 60], [108, 60]),
		line(0.8, [-44, 52], [118, 52]),
		line(3.6, [124, 62], [130, 61]),
		...AXLES.flatMap(x => [
			line(0.6, ...trueArc([x, HUB], WHEEL - 2)),
			...spokeEnds(x, WHEEL, 5, phase * TURNS, 7).map(spot => line(1.5, spot)),
		]),
	];
}
