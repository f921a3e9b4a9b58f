import { type Box, clamp, grown } from '../../geometry';
import { FRAME } from '../../render/frame';
import {
	type ActionLayout,
	actionLayout,
	describeAction,
	featuresProduct,
	type FigureLook,
	type Point,
} from '../figure';
import { hasFloor, isWindowed } from '../sets';
import { needsFloor } from '../story/blocking';
import type { Shot } from '../story/storyboard';
import { FLOOR_Y } from '../zones';
import type { Layout } from './layout';

/** Actions are measured at this height, and sizes below are multiples of it. */
const MEASURE = 1000;
const LARGEST = { whole: 1.35, close: 2, holding: 2.5, tight: 2.8 };
/** Sizes come in steps, so that shots share their sprites. */
const SIZE_STEP = 0.04;
/** Against a background with no floor, the person can be larger. */
const LOW_FLOOR_Y = 1830;
/** In a patch of light, the person keeps below this. */
const LIT_FROM_Y = 700;
const HIGHEST_HEAD = 580;
const EDGE = 30;
/** How far an elbow or a prop may pass behind the product. */
const OVERLAP = 10;
/** A product whose top is this near to its ledge is below the person, and leaves them more of the frame. */
const LOW_PRODUCT = { height: 300, room: 190 };
/** Any smaller, and a person beside the product is a doll. */
const SMALLEST = 0.84;
const SMALLEST_BEHIND_LEDGE = 1.08;
/** Beyond a ledge: how much of the legs it hides, how far the body and what share of the product's width furniture may pass behind it. */
const BEYOND = { hidden: 130, body: 50, furniture: 0.8, smallest: 0.68 };
/** A ledge crosses a standing person at about their hips. */
const ABOVE_LEDGE = 1.12;
const SEATED_HEAD = 0.86 * MEASURE;
const HEADROOM = 70;
const BEHIND_HEAD = 0.08 * MEASURE;

interface Framed {
	/** Of the person standing upright, in pixels. */
	height: number;
	anchor: Point;
	/** Their legs are out of the picture. */
	cropped: boolean;
	/** They are too small for the shot to work. */
	cramped: boolean;
}

interface Measures {
	full: ActionLayout;
	/** Holds what shows from the waist up. */
	upper: Box;
	/** The action must be seen whole. */
	spreads: boolean;
	/** Its legs may be out of the picture. */
	croppable: boolean;
	seated: boolean;
}

export function personOf({ person }: Shot): NonNullable<Shot['person']> {
	if (!person) {
		throw new Error('The shot has no person');
	}
	return person;
}

export function measuresOf(shot: Shot, facing: FigureLook['facing']): Measures {
	const [{ direction }, person] = [shot, personOf(shot)];
	const measure = (crop?: 'waistUp') =>
		actionLayout(direction.person, person.action, { height: MEASURE, facing, crop });
	const spreads = needsFloor(direction, person.action);
	const seated = -measure().head.y < SEATED_HEAD;
	return {
		full: measure(),
		upper: measure('waistUp').bounds,
		spreads,
		seated,
		croppable: !spreads && !describeAction(person.action).onFeet,
	};
}

function stepped(size: number): number {
	return Math.floor(size / SIZE_STEP) * SIZE_STEP;
}

/** The anchor's x that puts `part` in the middle of `room`. */
function centred(part: Box, size: number, room: Pick<Box, 'x' | 'width'>): number {
	return room.x + room.width / 2 - (part.x + part.width / 2) * size;
}

function standingOn(floor: number, size: number, x: number): Framed {
	return { height: Math.round(size * MEASURE), anchor: { x, y: floor }, cropped: false, cramped: size < SMALLEST };
}

function hangingFrom(top: number, size: number, { full, upper }: Measures, room: Pick<Box, 'x' | 'width'>): Framed {
	const anchor = { x: centred(upper, size, room), y: top + full.bounds.height * size };
	return { height: Math.round(size * MEASURE), anchor, cropped: true, cramped: size < SMALLEST };
}

/** The whole action on the far side of a ledge, which hides its feet. Its furniture may pass behind the product. */
function beyondLedge(
	product: Box,
	productLeft: boolean,
	top: number,
	ledgeY: number,
	{ bounds, body }: ActionLayout,
): Framed {
	const free = (productLeft ? FRAME.width - product.x - product.width : product.x) - EDGE;
	// From the end of the action that is furthest from the product, to the front of the person.
	const toFront = productLeft ? bounds.x + bounds.width - body.x : body.x + body.width - bounds.x;
	const floor = ledgeY + BEYOND.hidden;
	const size = stepped(
		Math.min(
			(free + BEYOND.body) / toFront,
			(free + product.width * BEYOND.furniture) / bounds.width,
			(floor - top) / bounds.height,
			LARGEST.whole,
		),
	);
	const margin = EDGE + Math.max(0, free - bounds.width * size) / 2;
	const x = productLeft ? FRAME.width - margin - (bounds.x + bounds.width) * size : margin - bounds.x * size;
	return { ...standingOn(floor, size, x), cramped: size < BEYOND.smallest };
}

/** The part of the frame's width that the person has. */
export function personRoom({ product, inset }: Shot, layout: Layout, ledgeY: number | null): Pick<Box, 'x' | 'width'> {
	const box = product === 'paired' && !inset ? layout.product?.box : undefined;
	if (!box) {
		return { x: EDGE, width: FRAME.width - 2 * EDGE };
	}
	const low = ledgeY !== null && ledgeY - box.y < LOW_PRODUCT.height;
	const free = layout.productLeft ? FRAME.width - box.x - box.width : box.x;
	const width = free - EDGE + (low ? LOW_PRODUCT.room : OVERLAP);
	return { x: layout.productLeft ? FRAME.width - EDGE - width : EDGE, width };
}

/** How large the person is, and where: below the type, beside the product and inside the frame. */
export function frameInSet(shot: Shot, layout: Layout, ledgeY: number | null, measures: Measures): Framed {
	const { full, upper, spreads, croppable } = measures;
	const room = personRoom(shot, layout, ledgeY);
	const top = Math.max(layout.typeBottom + 40, isWindowed(shot.set) ? LIT_FROM_Y : HIGHEST_HEAD);
	const floor = ledgeY ?? (hasFloor(shot.set) ? FLOOR_Y : LOW_FLOOR_Y);
	const across = room.width / upper.width;
	if (ledgeY !== null && shot.near && layout.product) {
		return beyondLedge(layout.product.box, layout.productLeft, top, ledgeY, full);
	}
	if (ledgeY !== null && (measures.seated || !croppable)) {
		// They would seem to be on the ledge.
		return { ...standingOn(floor, 1, 0), cramped: true };
	}
	if (ledgeY !== null) {
		const size = stepped(Math.min(across, (ledgeY - top) / upper.height, LARGEST.close));
		const framed = hangingFrom(Math.max(top, ledgeY - upper.height * size * ABOVE_LEDGE), size, measures, room);
		return { ...framed, cramped: size < SMALLEST_BEHIND_LEDGE };
	}
	if (shot.person?.framing === 'tight') {
		// Their back runs off the frame, which leaves it to the face and the product.
		const part = { ...upper, width: full.head.x + BEHIND_HEAD - upper.x };
		return hangingFrom(
			top + HEADROOM / 2,
			stepped(Math.min(room.width / part.width, LARGEST.tight)),
			{ ...measures, upper: part },
			room,
		);
	}
	const holds = !shot.product && featuresProduct(shot.direction.person, personOf(shot).action) === 'held';
	const closeSize = stepped(Math.min(across, holds ? LARGEST.holding : LARGEST.close));
	const runsOffFrame = top + HEADROOM + full.bounds.height * closeSize > FRAME.height + 200;
	if (croppable && shot.person?.framing === 'close' && runsOffFrame) {
		return hangingFrom(top + HEADROOM, closeSize, measures, room);
	}
	// A stride may pass under or behind the product, but a chair or a dog may not.
	const part = spreads ? full.bounds : grown(upper, full.groundSpeed ? (full.bounds.width - upper.width) / 4 : 0);
	const widest = Math.min(room.width / part.width, (FRAME.width - 4 * EDGE) / full.bounds.width);
	const size = stepped(Math.min(widest, (floor - top) / full.bounds.height, LARGEST.whole));
	const [leftmost, rightmost] = [
		EDGE - full.bounds.x * size,
		FRAME.width - EDGE - (full.bounds.x + full.bounds.width) * size,
	];
	const wanted = centred(part, size, room);
	// A foot may swing out of the frame, so that the head need not go behind the product.
	const x = full.groundSpeed && !spreads ? wanted : clamp(wanted, leftmost + EDGE, rightmost - EDGE);
	return standingOn(floor, size, x);
}

/** The person in an inset's `clear` part: from the waist up where they can be, or else standing on its `floor`. */
export function frameInInset(shot: Shot, clear: Box, floor: number, measures: Measures): Framed {
	const { full, upper, croppable } = measures;
	const closeSize = stepped(
		Math.min((clear.height - HEADROOM) / upper.height, (clear.width - 20) / upper.width, LARGEST.close),
	);
	const wanted = shot.person?.framing !== 'whole' || clear.width > clear.height || !full.groundSpeed;
	if (wanted && croppable && closeSize * full.bounds.height > clear.height * 1.1) {
		return hangingFrom(clear.y + HEADROOM, closeSize, measures, clear);
	}
	const size = stepped(
		Math.min((floor - clear.y - HEADROOM) / full.bounds.height, (clear.width - 30) / full.bounds.width),
	);
	return standingOn(floor, size, centred(full.bounds, size, clear));
}
