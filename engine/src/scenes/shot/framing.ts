import { type Box, clamp } from '../../geometry';
import { FRAME } from '../../render/frame';
import { actionLayout, describeAction, type FigureLook, type Framing, type Point } from '../figure';
import type { Shot } from '../story/storyboard';
import { shifted } from './camera';
import type { Layout } from './layout';

/** Actions are measured at this height, and sizes below are multiples of it. */
const MEASURE = 1000;
const LARGEST = { whole: 1.3, close: 2.1 };
/** Any smaller, and the person is lost beside the product. */
const SMALLEST = { whole: 0.5, close: 0.92 };
/** Sizes come in steps, so that shots share their sprites. */
const SIZE_STEP = 0.03;
/** Where their feet are with no floor in view. */
const LOW_FLOOR_Y = 1810;
/** Between the type and the top of the action, for the edge of the light to pass. */
const HEADROOM = { lit: 100, afloat: 70 };
const EDGE = 52;
/** Beside a column of type, the person has this part of the frame. */
const ASIDE = { x: 640, width: 470, top: 290 };
/** The back of someone seen close may be nearer to the frame's edge. */
const CLOSE_EDGE = 30;
/** The share of the product's width that may hide part of the action: more if it reaches only their legs or furniture. */
const OVERLAP = { face: 0.1, legs: 0.45, stride: 0.16 };

/** The person in the frame. */
export interface Framed extends Framing {
	anchor: Point;
	/** Holds what shows of the action. */
	box: Box;
	/** They are too small for the shot to work. */
	cramped: boolean;
}

/** The person looks toward the product, or to where it last was. */
function facingOf({ productLeft }: Layout): FigureLook['facing'] {
	return productLeft ? 'left' : 'right';
}

/** The part of the frame's width that the person has, if `overlap` of the product may hide them. */
function roomBeside({ product, productLeft, aside }: Layout, overlap: number, edge = EDGE): Pick<Box, 'x' | 'width'> {
	if (aside) {
		return ASIDE;
	}
	if (!product) {
		return { x: EDGE * 1.5, width: FRAME.width - 3 * EDGE };
	}
	const { x, width } = product.box;
	const free = (productLeft ? FRAME.width - x - width : x) - edge + width * overlap;
	return { x: productLeft ? FRAME.width - edge - free : edge, width: free };
}

/** How large the person is, and where: below the type, beside the product and inside the frame. */
export function framePerson({ direction, person, set }: Shot, layout: Layout): Framed | null {
	if (!person) {
		return null;
	}
	const { horizon, product, typeBottom } = layout;
	const [facing, close] = [facingOf(layout), person.framing === 'close'];
	const measure = (crop?: 'waistUp') =>
		actionLayout(direction.person, person.action, { height: MEASURE, facing, crop });
	const [full, upper] = [measure().bounds, measure('waistUp').bounds];
	const top = layout.aside
		? ASIDE.top
		: typeBottom + HEADROOM[(horizon === null || set.kind === 'landscape') && product ? 'afloat' : 'lit'];
	const floor = horizon ?? LOW_FLOOR_Y;
	const edge = close ? CLOSE_EDGE : EDGE;
	const shown = close ? upper : full;
	const isLow =
		product && !describeAction(person.action).company && product.box.y > top + (floor - top) * (close ? 0.62 : 0.42);
	const face = roomBeside(layout, isLow ? OVERLAP.legs : OVERLAP.face, edge);
	const legs = roomBeside(layout, isLow || horizon === null ? OVERLAP.legs : OVERLAP.stride, edge);
	const fitting = Math.min(
		face.width / upper.width,
		legs.width / shown.width,
		(floor - top) / shown.height,
		LARGEST[person.framing],
	);
	const size = Math.max(1, Math.floor(fitting / SIZE_STEP)) * SIZE_STEP;
	const within = (part: Box, room: typeof face, x: number) =>
		clamp(x, room.x - part.x * size, room.x + room.width - (part.x + part.width) * size);
	const free = roomBeside(layout, 0);
	const x = within(upper, face, within(shown, legs, free.x + free.width / 2 - (shown.x + shown.width / 2) * size));
	const crop = close && horizon !== null ? 'waistUp' : undefined;
	// With no table to cut them off, a close figure runs out of the frame, or else stands on the floor.
	const y = close && !crop ? Math.max(floor, top + full.height * size) : floor;
	const height = Math.round(size * MEASURE);
	const { bounds } = actionLayout(direction.person, person.action, { height, facing, crop });
	const across = close ? { x: upper.x * size, width: upper.width * size } : {};
	const box = shifted({ ...bounds, ...across }, x, y);
	return { height, facing, crop, anchor: { x, y }, box, cramped: size < SMALLEST[person.framing] };
}
