import { type Box, clamp } from '../../geometry';
import { boundsOf, turn } from '../../product/boxes';
import { BUTTON_RAIL, SAFE_ZONE } from '../zones';
import type { Subject } from '../story/subject';

/** The product never strays further than this from its place, however the camera moves. */
export const PRODUCT_PLAY = 14;

export interface Placement {
	/** Holds the product, tilt included. */
	box: Box;
	label: Box;
	scale: number;
	/** In radians. */
	tilt: number;
}

/** The box that holds a part of the subject once it is tilted, from the subject's centre. */
function tilted(part: Box, subject: Subject, tilt: number, scale: number): Box {
	const corners = [0, 1, 2, 3].map(corner => {
		const x = (part.x + (corner % 2) * part.width - subject.width / 2) * scale;
		const y = (part.y + (corner >> 1) * part.height - subject.height / 2) * scale;
		return turn({ x, y }, tilt);
	});
	return boundsOf(corners);
}

/** Whether the product, or a `margin` to each side of it, lies over a point of the frame. */
export function hides(
	subject: Subject,
	{ box, scale, tilt }: Placement,
	x: number,
	y: number,
	margin: number,
): boolean {
	const { x: across, y: down } = turn({ x: x - box.x - box.width / 2, y: y - box.y - box.height / 2 }, -tilt);
	const share = 0.5 + down / (subject.height * scale);
	const edges = subject.outline[Math.floor(share * subject.outline.length)];
	const inFrame = (edge: number) => (edge - 0.5) * subject.width * scale;
	return edges !== undefined && across > inFrame(edges[0]) - margin && across < inFrame(edges[1]) + margin;
}

/** More of a label is kept in the safe zone unless that leaves the product less of its size than this. */
const SAFE_SIZE = 0.8;

/** The first of two arrangements, whose label is safer, unless the second's product is much larger. */
export function safeOrLarge<Option extends { product: Placement }>(safe: Option, large: Option): Option {
	return safe.product.scale >= large.product.scale * SAFE_SIZE ? safe : large;
}

/** What to keep clear of TikTok's controls, and what will do. A close-up keeps more of the label. */
export function labelChoices(subject: Subject, isCloseUp: boolean): [safe: Subject, large: Subject] {
	const { label, name, crown } = subject;
	return [
		{ ...subject, label: isCloseUp ? label : name },
		{ ...subject, label: isCloseUp ? name : crown },
	];
}

export interface Region {
	left: number;
	right: number;
	top: number;
	bottom: number;
	/** Where the product's centre would best be. */
	centreX: number;
	/** 0 sits it at the top of the region, 1 at the bottom. */
	gravity: number;
}

/** The largest product that fits the region with its label in the safe zone, as near the wanted spot as it can be. */
export function placeProduct(subject: Subject, tilt: number, region: Region): Placement {
	const whole = { x: 0, y: 0, width: subject.width, height: subject.height };
	const unit = tilted(whole, subject, tilt, 1);
	const fitting = Math.min((region.right - region.left) / unit.width, (region.bottom - region.top) / unit.height);
	for (let scale = Math.min(subject.maxScale, fitting * 0.999); ; scale *= 0.985) {
		const box = tilted(whole, subject, tilt, scale);
		const label = tilted(subject.label, subject, tilt, scale);
		const highest = Math.max(region.top - box.y, SAFE_ZONE.y + PRODUCT_PLAY - label.y);
		const lowest = Math.min(
			region.bottom + box.y,
			SAFE_ZONE.y + SAFE_ZONE.height - PRODUCT_PLAY - label.y - label.height,
		);
		const y = highest + (lowest - highest) * region.gravity;
		const besideRail = y + label.y + label.height + PRODUCT_PLAY > BUTTON_RAIL.y;
		const labelLimit = (besideRail ? BUTTON_RAIL.x : SAFE_ZONE.x + SAFE_ZONE.width) - PRODUCT_PLAY;
		const leftmost = Math.max(region.left - box.x, SAFE_ZONE.x + PRODUCT_PLAY - label.x);
		const rightmost = Math.min(region.right + box.x, labelLimit - label.x - label.width);
		if (highest <= lowest && leftmost <= rightmost) {
			const x = clamp(region.centreX, leftmost, rightmost);
			const moved = (part: Box) => ({ ...part, x: part.x + x, y: part.y + y });
			return { box: moved(box), label: moved(label), scale, tilt };
		}
	}
}
