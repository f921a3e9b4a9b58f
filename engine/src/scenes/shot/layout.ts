import { type Box, clamp } from '../../geometry';
import { FRAME } from '../../render/frame';
import type { Headline } from '../../script/types';
import type { Typography } from '../story/direction';
import type { Setup } from '../story/storyboard';
import { fitText, type TextBlock, type TextLimits, type TextRow, type TextStyle } from '../type';
import { BUTTON_RAIL, CAPTION_BOX, DISCLOSURE_BOX, HEADLINE_BOX, RAISED_CAPTION_BOX, SAFE_ZONE } from '../zones';
import { enclosing, type Subject } from './subject';

/** The product never strays further than this from its place, however the camera moves. */
export const PRODUCT_PLAY = 18;
const GAP = 26;
const FRAME_MARGIN = 44;
const PAIRED_WIDTH = 640;
const PERSON_WIDTH = 480;
/** A headline is set in a column beside a tall product only if that leaves both of them large. */
const COLUMN_WIDTH = 400;
const COLUMN_LEAST_SIZE = 88;
const COLUMN_LEAST_GAIN = 1.18;

export type PlacedRow = TextRow & Box & { part: keyof Headline };

export interface Placement {
	/** Holds the product, tilt included. */
	box: Box;
	label: Box;
	scale: number;
	/** In radians. */
	tilt: number;
}

export interface Layout {
	/** The rows of each of the shot's headlines. */
	headlines: PlacedRow[][];
	/** Null when the headlines spell out every word. */
	captions: Box | null;
	product: Placement | null;
	productLeft: boolean;
	/** The lowest point of any headline. */
	typeBottom: number;
}

export interface LayoutRequest {
	headlines: Headline[];
	typography: Typography;
	subject: Subject | null;
	role: Setup['product'];
	productLeft: boolean;
	tilt: number;
	captioned: boolean;
}

/** One row if that stays large, and otherwise rows of even length. */
function fitEvenly(text: string, style: TextStyle, limits: TextLimits): TextBlock {
	const single = fitText(text, style, { ...limits, maxRows: 1 });
	let block = fitText(text, style, limits);
	if (single.size >= block.size * 0.84) {
		return single;
	}
	for (let width = block.width * 0.94; ; width *= 0.94) {
		const narrower = fitText(text, style, { ...limits, width, maxSize: block.size, maxRows: block.rows.length });
		if (narrower.size < block.size) {
			return block;
		}
		block = narrower;
	}
}

function setHeadline({ lead, punch }: Headline, typography: Typography, box: Box): PlacedRow[] {
	const { width, height } = box;
	const small = typography.lead === 'plain';
	const leadLimits = { width, height: height * 0.48, maxSize: small ? 64 : 100, maxRows: 2, leading: 0.04 };
	const leadBlock = fitEvenly(lead, { face: typography.lead, tracking: -0.015 }, leadLimits);
	const drop = leadBlock.rows.length > 0 ? leadBlock.height + (small ? 22 : 16) : 0;
	const style = { face: typography.punch, tracking: typography.tracking };
	const limits = { width, height: height - drop, maxSize: 230, leading: typography.capitals ? 0.08 : 0.13 };
	const punchBlock = fitEvenly(typography.capitals ? punch.toUpperCase() : punch, style, limits);
	const centred = typography.align === 'center' && width === HEADLINE_BOX.width;
	const place = (block: TextBlock, top: number, part: keyof Headline) =>
		block.rows.map(row => ({ ...row, part, x: box.x + (centred ? (width - row.width) / 2 : 0), y: top + row.y }));
	return [...place(leadBlock, box.y, 'lead'), ...place(punchBlock, box.y + drop, 'punch')];
}

/** The box that holds a part of the subject once it is tilted, from the subject's centre. */
function tilted(part: Box, subject: Subject, tilt: number, scale: number): Box {
	const corners = [0, 1, 2, 3].map(corner => {
		const x = (part.x + (corner % 2) * part.width - subject.width / 2) * scale;
		const y = (part.y + (corner >> 1) * part.height - subject.height / 2) * scale;
		return {
			x: x * Math.cos(tilt) - y * Math.sin(tilt),
			y: x * Math.sin(tilt) + y * Math.cos(tilt),
			width: 0,
			height: 0,
		};
	});
	return enclosing(corners);
}

interface Region {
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
function placeProduct(subject: Subject, tilt: number, region: Region): Placement {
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

function bottomOf(rows: PlacedRow[][]): number {
	return Math.max(DISCLOSURE_BOX.y + DISCLOSURE_BOX.height, ...rows.flat().map(row => row.y + row.height));
}

/** Puts type and product where neither covers the other, and where TikTok's own controls cover neither. */
export function layOut(request: LayoutRequest): Layout {
	const { headlines, typography, subject, role, productLeft, tilt, captioned } = request;
	const edges = { left: FRAME_MARGIN, right: FRAME.width - FRAME_MARGIN };
	if (subject && role === 'closeUp') {
		const top = RAISED_CAPTION_BOX.y + RAISED_CAPTION_BOX.height + GAP;
		const region = { left: 10, right: FRAME.width - 10, top, bottom: 1800, centreX: 540, gravity: 0.5 };
		const product = placeProduct(subject, tilt, region);
		return { headlines: [], captions: RAISED_CAPTION_BOX, product, productLeft, typeBottom: top };
	}
	const rows = headlines.map(headline => setHeadline(headline, typography, HEADLINE_BOX));
	const stacked = {
		headlines: rows,
		captions: captioned ? CAPTION_BOX : null,
		product: null,
		productLeft,
		typeBottom: bottomOf(rows),
	};
	if (!subject || !role) {
		return stacked;
	}
	const half = productLeft
		? { right: edges.left + PAIRED_WIDTH, centreX: 290 }
		: { left: edges.right - PAIRED_WIDTH, centreX: 730 };
	const region = {
		...edges,
		centreX: 540,
		...(role === 'paired' && half),
		top: stacked.typeBottom + GAP,
		bottom: captioned ? CAPTION_BOX.y - GAP : 1480,
		gravity: !captioned ? 0.25 : subject.stands ? 1 : 0.8,
	};
	const product = placeProduct(subject, tilt, region);
	const crowdsPerson = ({ box }: Placement) => role === 'paired' && box.x < PERSON_WIDTH;
	if (!productLeft && crowdsPerson(product)) {
		// The rail has pushed it to the middle.
		return layOut({ ...request, productLeft: true });
	}

	const columnBox = { ...HEADLINE_BOX, width: COLUMN_WIDTH };
	const columns = headlines.map(headline => setHeadline(headline, typography, columnBox));
	const left = Math.max(region.left, ...columns.flat().map(row => row.x + row.width + GAP));
	const beside = placeProduct(subject, tilt, {
		...region,
		left,
		right: edges.right,
		top: bottomOf([]) + GAP,
		centreX: 720,
	});
	const legible = columns.flat().every(row => row.size >= (row.part === 'punch' ? COLUMN_LEAST_SIZE : 46));
	return headlines.length > 0 && legible && !crowdsPerson(beside) && beside.scale >= product.scale * COLUMN_LEAST_GAIN
		? { ...stacked, headlines: columns, product: beside, productLeft: false, typeBottom: bottomOf(columns) }
		: { ...stacked, product };
}
