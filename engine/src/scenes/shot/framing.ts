import { type Box, clamp, grown, holds, lerp } from '../../geometry';
import { FRAME } from '../../render/frame';
import { actionLayout, actionPoints, describeAction, type FigureLook, type Framing, type Point } from '../figure';
import type { Shot } from '../story/storyboard';
import { shifted } from './camera';
import type { Layout } from './layout';
import { hides } from './placement';

/** Actions are measured at this height, and sizes below are multiples of it. */
const MEASURE = 1000;
const LARGEST = { whole: 1.3, close: 2.1 };
/** Any smaller, and the person is lost beside the product. */
const SMALLEST = { whole: 0.56, close: 0.92 };
/** Sizes come in steps, so that shots share their sprites. */
const SIZE_STEP = 0.03;
/** Where their feet are with no floor in view. */
const LOW_FLOOR_Y = 1810;
/** Between the type and the top of the action, for the edge of the light to pass. */
const HEADROOM = { lit: 100, afloat: 70 };
const EDGE = 52;
/** Beside a column of type, the person has this part of the frame. */
const ASIDE = { x: 630, width: 440, top: 290 };
/** The back of someone seen close may be nearer to the frame's edge. */
const CLOSE_EDGE = 30;
/** The share of an action that the product may hide. What is above the waist counts more, and so does a dog or a child. */
const HIDDEN = { most: 0.04, upperWeight: 20, companyWeight: 3 };
/** Round the middle of the head, as a share of the person's height. */
const FACE_ROOM = 0.1;
/** How far the camera's moves bring the person toward the product. */
const DRIFT = 44;
/** What lies this near above the waist is on a table, not in a hand. */
const TABLE_TOP = 40;
const PLACE_STEP = 20;

/** The person in the frame. */
export interface Framed extends Framing {
	anchor: Point;
	/** Holds what shows of the action. */
	box: Box;
	/** Below 1, they are too small for the shot to work. */
	room: number;
}

/** The person looks toward the product, or to where it last was. */
function facingOf({ productLeft }: Layout): FigureLook['facing'] {
	return productLeft ? 'left' : 'right';
}

/** The part of the frame's width that the person may be in. */
function widthFor({ product, aside }: Layout, close: boolean): Pick<Box, 'x' | 'width'> {
	const edge = product ? (close ? CLOSE_EDGE : EDGE) : EDGE * 1.5;
	return aside ? ASIDE : { x: edge, width: FRAME.width - 2 * edge };
}

/** The middle of the width that the product leaves. */
function middleBeside({ product, productLeft, aside }: Layout): number {
	if (aside || !product) {
		return aside ? ASIDE.x + ASIDE.width / 2 : FRAME.width / 2;
	}
	const { x, width } = product.box;
	return (productLeft ? x + width + FRAME.width - EDGE : x + EDGE) / 2;
}

/** How large the person is, and where: below the type, beside the product and inside the frame. */
export function framePerson({ direction, person, set, subject }: Shot, layout: Layout): Framed | null {
	if (!person) {
		return null;
	}
	const { horizon, product, typeBottom } = layout;
	const [facing, close] = [facingOf(layout), person.framing === 'close'];
	const crop = close && horizon !== null ? 'waistUp' : undefined;
	const measure = (cut?: 'waistUp') =>
		actionLayout(direction.person, person.action, { height: MEASURE, facing, crop: cut });
	const [full, upper, { head }] = [measure().bounds, measure('waistUp').bounds, measure(crop)];
	const top = layout.aside
		? ASIDE.top
		: typeBottom + HEADROOM[(horizon === null || set.kind === 'landscape') && product ? 'afloat' : 'lit'];
	const floor = horizon ?? LOW_FLOOR_Y;
	const [shown, room] = [close ? upper : full, widthFor(layout, close)];
	const points = product ? actionPoints(direction.person, person.action, { height: MEASURE, facing, crop }) : [];
	const waist = (crop ? 0 : upper.height - full.height) - TABLE_TOP;
	const lowerWeight = describeAction(person.action).company ? HIDDEN.companyWeight : 1;

	function isClear(size: number, anchor: Point): boolean {
		if (!subject || !product) {
			return true;
		}
		const hidden = points
			.filter(({ x, y }) => hides(subject, product, anchor.x + x * size, anchor.y + y * size, DRIFT))
			.reduce((sum, { y }) => sum + (y < waist ? HIDDEN.upperWeight : lowerWeight), 0);
		const nearFace = holds(
			grown(product.box, FACE_ROOM * MEASURE * size),
			anchor.x + head.x * size,
			anchor.y + head.y * size,
		);
		return hidden <= HIDDEN.most * points.length && !nearFace;
	}

	/** As near the middle of their side as the product lets them be. */
	function anchorAt(size: number): Point | undefined {
		// With no table to cut them off, a close figure runs out of the frame, or else stands on the floor.
		const y = close && !crop ? Math.max(floor, top + full.height * size) : floor;
		const [leftmost, rightmost] = [room.x - shown.x * size, room.x + room.width - (shown.x + shown.width) * size];
		const best = clamp(middleBeside(layout) - (shown.x + shown.width / 2) * size, leftmost, rightmost);
		const furthest = layout.productLeft ? rightmost : leftmost;
		const steps = Math.ceil(Math.abs(furthest - best) / PLACE_STEP) || 1;
		return Array.from({ length: steps + 1 }, (_, step) => ({ x: lerp(best, furthest, step / steps), y })).find(
			anchor => size <= SIZE_STEP || isClear(size, anchor),
		);
	}

	const fitting = Math.min(room.width / shown.width, (floor - top) / shown.height, LARGEST[person.framing]);
	for (let step = Math.max(1, Math.floor(fitting / SIZE_STEP)); ; step--) {
		const size = step * SIZE_STEP;
		const anchor = anchorAt(size);
		if (anchor) {
			const height = Math.round(size * MEASURE);
			const { bounds } = actionLayout(direction.person, person.action, { height, facing, crop });
			const across = close ? { x: upper.x * size, width: upper.width * size } : {};
			const box = shifted({ ...bounds, ...across }, anchor.x, anchor.y);
			return { height, facing, crop, anchor, box, room: size / SMALLEST[person.framing] };
		}
	}
}
