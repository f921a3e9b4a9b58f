import type { Box } from '../../geometry';
import { FRAME } from '../../render/frame';
import type { Subject } from '../story/subject';
import { CUE_BOX } from '../zones';
import { type Placement, placeProduct, type Region } from './placement';

/** Room for an inset's border, under the type. */
const BELOW_TYPE = 62;
const MARGIN = 48;
const LONE = { x: 96, bottom: 1750 };
/** An upright inset, beside the product. */
const UPRIGHT = { width: 640, bottom: 1640, productWidth: 520, wideProductWidth: 650, productBase: 1730 };
/** A wide one, under it. */
const UNDER = { productBase: 1250, overlap: 40, highest: 1090, bottom: 1860 };
/** Two, one above the other, which the product overlaps. */
const PAIR = { productWidth: 440, productBase: 1600, bottom: 1830, gap: 46, indents: [250, 150] };
/** A product that starts this far down an inset leaves the person its whole width. */
const HEADROOM = 430;
const WIDE = 1.12;

export interface InsetPlacement {
	box: Box;
	/** The part of it that the product does not hide. */
	clear: Box;
}

interface Arrangement {
	product: Placement;
	insets: InsetPlacement[];
	productLeft: boolean;
}

function whole(x: number, y: number, bottom: number): InsetPlacement {
	const box = { x, y: Math.round(y), width: FRAME.width - 2 * x, height: bottom - Math.round(y) };
	return { box, clear: box };
}

export function loneInset(typeBottom: number): InsetPlacement {
	return whole(LONE.x, typeBottom + BELOW_TYPE, LONE.bottom);
}

/** A wide inset across the foot of the frame, from `top`. */
export function insetBelow(top: number): InsetPlacement {
	return whole(MARGIN, Math.max(UNDER.highest, top), UNDER.bottom);
}

export function stackedOnInset(subject: Subject, tilt: number, stage: Region, cued: boolean): Arrangement {
	const bottom = cued ? CUE_BOX.y - 22 : UNDER.productBase;
	const product = placeProduct(subject, tilt, { ...stage, bottom, gravity: 0.6 });
	return { product, productLeft: true, insets: [insetBelow(product.box.y + product.box.height - UNDER.overlap)] };
}

/** The product over one edge of an upright inset. Null if it would hide too much of it. */
export function besideInset(subject: Subject, tilt: number, stage: Region, productLeft: boolean): Arrangement | null {
	const wide = isWide(subject);
	const span = wide ? UPRIGHT.wideProductWidth : UPRIGHT.productWidth;
	const left = productLeft ? MARGIN : FRAME.width - MARGIN - span;
	const region = { left, right: left + span, centreX: productLeft ? 270 : FRAME.width - 270, gravity: 0.85 };
	const product = placeProduct(subject, tilt, { ...stage, ...region, bottom: UPRIGHT.productBase });
	const y = Math.round(stage.top + BELOW_TYPE / 2);
	const x = productLeft ? FRAME.width - MARGIN - UPRIGHT.width : MARGIN;
	const box = { x, y, width: UPRIGHT.width, height: UPRIGHT.bottom - y };
	const reach = productLeft ? product.box.x + product.box.width - x : x + box.width - product.box.x;
	const low = product.box.y - y > HEADROOM;
	const hidden = Math.max(0, low ? reach / 3 : reach - 30);
	const clear = { ...box, x: productLeft ? x + hidden : x, width: box.width - hidden };
	return clear.width < UPRIGHT.width * 0.68 ? null : { product, productLeft, insets: [{ box, clear }] };
}

/** The product over the left edge of two insets. */
export function besidePair(subject: Subject, tilt: number, stage: Region): Arrangement {
	const region = { left: MARGIN, right: MARGIN + PAIR.productWidth, centreX: 0, gravity: 0.7 };
	const product = placeProduct(subject, tilt, { ...stage, ...region, bottom: PAIR.productBase });
	const top = Math.round(stage.top + BELOW_TYPE / 3);
	const height = Math.round((PAIR.bottom - top - PAIR.gap) / 2);
	const clearFrom = product.box.x + product.box.width - PAIR.gap;
	const insets = PAIR.indents.map((x, row) => {
		const from = (left: number) => ({
			x: left,
			y: top + row * (height + PAIR.gap),
			width: FRAME.width - MARGIN - left,
			height,
		});
		return { box: from(x), clear: from(Math.max(x, clearFrom)) };
	});
	return { product, productLeft: true, insets };
}

export function isWide({ width, height }: Subject): boolean {
	return width > height * WIDE;
}
