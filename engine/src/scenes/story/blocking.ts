import { type ActionName, actionLayout, describeAction } from '../figure';
import type { Direction } from './direction';

/** As shares of the person's height. */
const WIDEST = { besideProduct: 0.6, close: 0.68, onFloor: 0.98, aside: 0.56 };
const LOWEST_CLOSE = 0.3;
const LOWEST_ON_FLOOR = 0.7;
const HIGHEST_OVER_HEAD = 0.3;
const SEATED_HEAD = 0.86;

function measured({ person }: Direction, action: ActionName, crop?: 'waistUp') {
	return actionLayout(person, action, { height: 1, facing: 'left', crop });
}

export function isSeated(direction: Direction, action: ActionName): boolean {
	return -measured(direction, action).head.y < SEATED_HEAD;
}

/** It is tall and thin enough to stand beside a column of type. */
export function isUpright(direction: Direction, action: ActionName): boolean {
	return measured(direction, action).bounds.width < WIDEST.aside;
}

/** The face can be large, and nothing is lost with the legs. */
export function suitsCloseShot(direction: Direction, action: ActionName): boolean {
	const { head, bounds } = measured(direction, action, 'waistUp');
	const { company, onFeet, travels } = describeAction(action);
	const fits = bounds.width < WIDEST.close && bounds.height > LOWEST_CLOSE;
	return fits && head.y - bounds.y < HIGHEST_OVER_HEAD && !company && !onFeet && !travels;
}

/** It leaves room for the product, even when the person is large. */
export function isNarrow(direction: Direction, action: ActionName): boolean {
	return measured(direction, action, 'waistUp').bounds.width < WIDEST.besideProduct && !needsFloor(direction, action);
}

/** The action spreads along the ground, with a dog, a chair or a friend. */
function needsFloor(direction: Direction, action: ActionName): boolean {
	const { bounds } = measured(direction, action);
	return bounds.width > bounds.height * 0.92 || Boolean(describeAction(action).company);
}

/** Seen whole, it can share a floor with the product and still be a fair size. */
export function leavesRoom(direction: Direction, action: ActionName): boolean {
	const { bounds } = measured(direction, action);
	return bounds.width < WIDEST.onFloor && bounds.height > LOWEST_ON_FLOOR;
}
