import type { Draw } from '../../render/frame';
import type { ActionName } from './actions';
import type { ActionLayout, FigureLook, Framing, Person, Point } from './types';

export function actionLayout(_person: Person, _action: ActionName, { height, crop }: Framing): ActionLayout {
	const tall = crop ? height / 2 : height;
	const body = { x: -height / 6, y: -tall, width: height / 3, height: tall };
	return { seconds: 1, bounds: body, body, head: { x: 0, y: height * 0.07 - tall }, groundSpeed: 0 };
}

/** Draws the action's bounding box until the body is ported. */
export function figureDraw(
	person: Person,
	action: ActionName,
	_seconds: number,
	look: FigureLook,
	anchor: Point,
): Draw {
	const { bounds } = actionLayout(person, action, look);
	const picture = { key: 'figure', width: 2, height: 2, paint: () => new Uint8Array(16).fill(90) };
	return { ...bounds, x: anchor.x + bounds.x, y: anchor.y + bounds.y, picture };
}
