import { COMPANY_ACTIONS } from '../../script/depiction';
import { type ActionName, actionLayout, describeAction } from '../figure';
import type { Direction } from './direction';

/** From the waist up, as a share of the person's height. */
const WIDEST_BESIDE_PRODUCT = 0.6;
const HIGHEST_OVER_HEAD = 0.19;
const WITH_OTHERS: ActionName[] = [...COMPANY_ACTIONS, 'sofaPetWaits', 'deskPetWaits', 'childWaits'];
/** Their furniture and company lose nothing with their legs, and the product is in hand. */
const CROPS_AT_THE_HIPS: ActionName[] = ['pickUp', 'setDown', 'handOver'];

/** The action spreads along the ground, with a dog, a chair or a friend, and must be seen whole. */
export function needsFloor({ person }: Direction, action: ActionName): boolean {
	const { bounds } = actionLayout(person, action, { height: 1, facing: 'left' });
	const spreads = bounds.width > bounds.height * 0.92 || Boolean(describeAction(action).company);
	return spreads && !CROPS_AT_THE_HIPS.includes(action);
}

/** The face can be large and still in the middle of the frame, and nothing is lost with the legs. */
export function suitsCloseShot(direction: Direction, action: ActionName): boolean {
	const { head, bounds } = actionLayout(direction.person, action, { height: 1, facing: 'left' });
	return head.y - bounds.y < HIGHEST_OVER_HEAD && !needsFloor(direction, action) && !describeAction(action).onFeet;
}

/** It leaves room for the product, even when the person is large. */
export function isNarrow(direction: Direction, action: ActionName): boolean {
	const { bounds } = actionLayout(direction.person, action, { height: 1, facing: 'left', crop: 'waistUp' });
	return bounds.width < WIDEST_BESIDE_PRODUCT && !needsFloor(direction, action);
}

/** Someone else takes up the room that the large product would need. */
export function isAccompanied(direction: Direction, action: ActionName): boolean {
	return WITH_OTHERS.includes(action) && needsFloor(direction, action);
}

/** It says nothing unless the feet are seen. */
export function isAfoot(action: ActionName): boolean {
	const { travels, onFeet } = describeAction(action);
	return travels || Boolean(onFeet);
}
