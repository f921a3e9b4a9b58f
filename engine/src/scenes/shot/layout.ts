import { type Box, clamp } from '../../geometry';
import { FRAME } from '../../render/frame';
import type { Setup } from '../story/setups';
import { isWide, type Subject } from '../story/subject';
import type { View } from '../story/treatments';
import { HEADLINE_BOX } from '../zones';
import { HOOK_DROP } from './peg';
import { labelChoices, type Placement, placeProduct, type Region, safeOrLarge } from './placement';
import { RIGHT_COLUMN_X, setType, suitsColumn, type TypeBlock, type Words } from './typeBlock';

const GAP = 36;
const FRAME_MARGIN = 76;
/** Some of the set shows on both sides of a product that stands alone. */
const NARROWED = { left: 170, right: FRAME.width - 170 };
const LIGHT_EDGE = 170;
/** The floor's far edge lies this far below the type, within these heights. */
const HORIZON = {
	close: { below: 720, highest: 1290, lowest: 1430 },
	whole: { below: 870, highest: 1420, lowest: 1500 },
	aside: { below: 0, highest: 1470, lowest: 1470 },
	solo: { below: 1000, highest: 1560, lowest: 1660 },
	card: { below: 760, highest: 1660, lowest: 1790 },
};
/** How far in front of the horizon a product's base is. One that lies flat covers more of the floor. */
const DEPTH = { least: 130, stands: 180, lies: 300, floats: 260, hangs: 60 };
/** The most room that a product takes beside the person. */
const ON_FLOOR = { height: 760, slim: 400, squarish: 510, wide: 550 };
const AFLOAT = { height: 960, slim: 520, squarish: 560, wide: 620, bottom: 1600 };
const TABLE_WIDTH = 0.88;
const YIELDED_WIDTH = 0.84;
/** A product on the right that starts before this leaves the person too little. */
const RIGHT_FROM = 440;
const LOWEST_BASE = { hero: 1640, closeUp: 1800 };
/** A lesser choice is taken only if the product keeps this much of its size. */
const LEAST_SIZE = 0.9;
/** Type goes in a column beside a tall product only if that leaves both of them large. */
const COLUMN = { gain: 1.15, shortest: 880 };

export interface Layout extends TypeBlock {
	product: Placement | null;
	productLeft: boolean;
	/** The type is in a column over the product, and the person has the other side at full height. */
	aside?: boolean;
	/** The far edge of the floor, if there is one. */
	horizon: number | null;
}

interface LayoutRequest extends Words {
	subject: Subject | null;
	role: Setup['product'];
	view: View;
	grounded: boolean;
	productLeft: boolean;
	/** In radians. The product leans toward the middle of the frame. */
	tilt: number;
	/** The product gives up some of its width to the person beside it. */
	yields?: boolean;
	/** The product has its full room, even if the person is holding it. */
	essential?: boolean;
	/** The product is dark, so the set's light must pass over its top. */
	inLight?: boolean;
	/** The product may not change sides. */
	keepsSide?: boolean;
}

type Arranged = Layout & { product: Placement };

function isLow({ width, height }: Subject): boolean {
	return width > height * 1.5;
}

function shapeOf(subject: Subject): 'slim' | 'squarish' | 'wide' {
	if (subject.posture === 'stands' ? isLow(subject) : isWide(subject)) {
		return 'wide';
	}
	// A print's margin takes some of its room.
	return subject.width < subject.height * 0.8 && !subject.border ? 'slim' : 'squarish';
}

function typeAlone(request: LayoutRequest, where: Parameters<typeof setType>[1]): Layout {
	return { ...setType(request, where), product: null, productLeft: request.productLeft, horizon: null };
}

function horizonUnder({ typeBottom }: TypeBlock, { below, highest, lowest }: typeof HORIZON.close): number {
	return clamp(typeBottom + below, highest, lowest);
}

function regionUnder({ typeBottom }: Layout, { posture }: Subject, bottom: number): Region {
	const sides = { left: FRAME_MARGIN, right: FRAME.width - FRAME_MARGIN, centreX: FRAME.width / 2 };
	return { ...sides, top: typeBottom + GAP + (posture === 'hangs' ? HOOK_DROP : 0), bottom, gravity: 0.5 };
}

/** The product on one side, and on the floor if there is one. */
function beside(type: Layout, request: LayoutRequest, subject: Subject, productLeft: boolean): Arranged {
	const { grounded, view, yields } = request;
	const hangs = subject.posture === 'hangs';
	const sizes = grounded && !hangs ? ON_FLOOR : AFLOAT;
	const shape = grounded && subject.posture === 'floats' ? 'wide' : shapeOf(subject);
	// Across a table the person is the larger of the two.
	const span = sizes[shape] * (yields ? YIELDED_WIDTH : view === 'table' && !request.essential ? TABLE_WIDTH : 1);
	const horizon = horizonUnder(type, HORIZON[view === 'table' ? 'close' : type.aside ? 'aside' : 'whole']);
	const stage = regionUnder(type, subject, grounded ? horizon + DEPTH[subject.posture] : AFLOAT.bottom);
	// On the right, its middle must stay left of TikTok's buttons.
	const left = productLeft ? stage.left : Math.min(stage.right - span, 745 - span / 2);
	const region = {
		...stage,
		left,
		right: left + span,
		top: Math.max(stage.top, grounded ? stage.bottom - sizes.height : 0),
		bottom: grounded ? stage.bottom : Math.min(stage.bottom, stage.top + sizes.height),
		centreX: productLeft ? 280 : FRAME.width,
		gravity: grounded && !hangs ? 1 : 0.4,
	};
	const place = (label: Box) => placeProduct({ ...subject, label }, request.tilt * (productLeft ? 1 : -1), region);
	const named = place(subject.name);
	// If its name cannot be clear of TikTok's captions, only its top is.
	const low = place(subject.crown);
	if (!grounded || hangs) {
		return {
			...type,
			productLeft,
			...safeOrLarge({ product: named }, { product: low }),
			horizon: grounded ? horizon : null,
		};
	}
	const depthOf = ({ box }: Placement) => box.y + box.height - Math.max(DEPTH.least, box.width * 0.36);
	const product = depthOf(named) >= horizon && named.scale >= low.scale * LEAST_SIZE ? named : low;
	return { ...type, productLeft, product, horizon: Math.min(horizon, Math.round(depthOf(product))) };
}

/** The product alone: under the type, or beside a column of it if that makes it larger. */
function alone(type: Layout, request: LayoutRequest, subject: Subject, role: 'hero' | 'closeUp'): Arranged {
	const below = regionUnder(type, subject, LOWEST_BASE[role]);
	const whole = request.inLight && !request.grounded ? { ...below, ...NARROWED, top: below.top + LIGHT_EDGE } : below;
	const stage = request.grounded
		? { ...whole, ...(subject.posture === 'stands' && !isLow(subject) && NARROWED), gravity: 1 }
		: whole;
	const under = { ...type, product: placeProduct(subject, request.tilt * (type.productLeft ? 1 : -1), stage) };
	const column = typeAlone(request, 'rightColumn');
	const region = {
		...stage,
		top: HEADLINE_BOX.y + GAP / 2,
		right: RIGHT_COLUMN_X - GAP,
		left: FRAME_MARGIN / 2,
		centreX: 280,
	};
	const product = placeProduct(subject, -request.tilt / 2, region);
	const isLarger =
		product.scale >= under.product.scale * COLUMN.gain &&
		product.box.height >= COLUMN.shortest &&
		subject.posture !== 'hangs';
	const chosen = suitsColumn(column) && isLarger ? { ...column, product, productLeft: true } : under;
	const { y, width, height } = chosen.product.box;
	const horizon = Math.max(
		type.typeBottom + GAP / 2,
		Math.round(
			y +
				height -
				Math.max(DEPTH.least * 1.5, width * 0.4, subject.posture === 'lies' && !subject.border ? height * 0.6 : 0),
		),
	);
	return { ...chosen, horizon: request.grounded ? horizon : null };
}

/** Puts type and product where neither covers the other, and where TikTok's own controls cover neither. */
export function layOut(request: LayoutRequest): Layout {
	const { role, subject, grounded } = request;
	if (request.view === 'card') {
		const card = typeAlone(request, 'card');
		return { ...card, horizon: horizonUnder(card, HORIZON.card) };
	}
	const type = typeAlone(request, role ?? (request.essential ? 'paired' : 'solo'));
	if (!subject || !role) {
		return { ...type, horizon: grounded ? horizonUnder(type, HORIZON.solo) : null };
	}
	if (role !== 'paired') {
		const [safe, large] = labelChoices(subject, role === 'closeUp');
		return safeOrLarge(alone(type, request, safe, role), alone(type, request, large, role));
	}
	if (request.view === 'aside') {
		const column = { ...typeAlone(request, 'leftColumn'), aside: true };
		if (suitsColumn(column)) {
			return beside(column, request, subject, true);
		}
	}
	const [left, right] = [beside(type, request, subject, true), beside(type, request, subject, false)];
	// On the right, TikTok's buttons can cost a product too much of its size, or the person their room.
	const suitsRight = right.product.scale >= left.product.scale * LEAST_SIZE && right.product.box.x >= RIGHT_FROM;
	return !request.productLeft && (suitsRight || request.keepsSide) ? right : left;
}
