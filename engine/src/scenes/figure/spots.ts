import { stage } from './action';
import { type ActionName, ACTIONS } from './actions';
import { belongsIn, roomFor } from './packPlaces';
import type { Extent, Spot } from './shapes';
import { printed } from './stencil';
import type { Person } from './types';

/** In centimetres. */
const CELL = 5;
const PHASES = [0, 0.25, 0.5, 0.75];
const COVERED = 60;

/** An even scatter of points over all that an action covers in its loop, from the base of `extent` up. */
export function spotsCovered(person: Person, name: ActionName, { left, right, bottom, top }: Extent): Spot[] {
	const action = ACTIONS[name];
	const shapes = PHASES.map(phase => stage(person, action, phase, belongsIn(name, action, person))).flatMap(
		({ actor, props, backdrop, packs }) => [...actor.shapes, ...props, ...backdrop, ...packs.map(roomFor)],
	);
	const size = { width: Math.ceil((right - left) / CELL), height: Math.ceil((top - bottom) / CELL) };
	const lens = { offsetX: -left / CELL, offsetY: -bottom / CELL, scaleX: 1 / CELL, scaleY: 1 / CELL };
	return [...printed([[shapes, 255]], size, lens)].flatMap((alpha, cell): Spot[] =>
		alpha > COVERED ? [[left + ((cell % size.width) + 0.5) * CELL, (Math.floor(cell / size.width) + 0.5) * CELL]] : [],
	);
}
