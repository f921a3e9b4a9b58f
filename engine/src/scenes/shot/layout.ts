import { type Box, clamp } from '../../geometry';
import { FRAME } from '../../render/frame';
import type { Setup } from '../story/setups';
import { isWide, type Subject } from '../story/subject';
import type { SpelledOut } from '../story/titles';
import type { Typography, View } from '../story/treatments';
import { HEADLINE_BOX } from '../zones';
import { CUE_HEIGHT, type PlacedCue, setCue } from './cue';
import { type PlacedRow, setHeadline } from './headline';
import { type Placement, placeProduct, type Region } from './placement';
import { HOOK_DROP } from './rail';

const GAP = 36;
const CUE_GAP = 22;
const FRAME_MARGIN = 76;
/** How tall a headline may be, by what is under it. */
const TYPE_HEIGHT = { paired: 370, hero: 340, closeUp: 310, solo: 470 };
const TAIL_HEIGHT = 60;
/** A card's type runs down past TikTok's buttons, so it is narrower. */
const CARD = { ...HEADLINE_BOX, width: 660, height: 800 };
/** The type's foot is rounded to this, so that shots share their pictures. */
const FOOT_STEP = 20;
/** The floor's far edge lies this far below the type, within these heights. */
const HORIZON = {
	close: { below: 720, highest: 1290, lowest: 1430 },
	whole: { below: 820, highest: 1380, lowest: 1500 },
	aside: { below: 0, highest: 1470, lowest: 1470 },
	solo: { below: 1000, highest: 1560, lowest: 1660 },
	card: { below: 760, highest: 1660, lowest: 1790 },
};
/** How far in front of the horizon a product's base is. One that lies flat covers more of the floor. */
const DEPTH = { least: 130, stands: 260, lies: 380, floats: 330, hangs: 60 };
/** The most room that a product takes beside the person. */
const ON_FLOOR = { height: 760, slim: 400, squarish: 470, wide: 600 };
const AFLOAT = { height: 960, slim: 520, squarish: 560, wide: 640, bottom: 1600 };
const TABLE_WIDTH = 0.88;
const YIELDED_WIDTH = 0.84;
/** A product on the right that starts before this leaves the person too little. */
const RIGHT_FROM = 440;
/** More of a label is kept in the safe zone unless that leaves the product less of its size than this. */
const SAFE_SIZE = 0.8;
const LOWEST_BASE = { hero: 1640, closeUp: 1800 };
/** A lesser choice is taken only if the product keeps this much of its size. */
const LEAST_SIZE = 0.9;
/** Type goes in a column beside a tall product only if that leaves both of them large. */
const COLUMN = { x: 530, width: 430, height: 520, gain: 1.15, shortest: 880 };
const ASIDE = { ...HEADLINE_BOX, width: 430, height: 520 };
/** A column is used only if its type stays this large. */
const LEAST_IN_COLUMN = { lead: 44, punch: 120, cue: 36 };

export interface Layout {
	/** The rows of each of the shot's headlines. */
	headlines: PlacedRow[][];
	cue: PlacedCue | null;
	align: Typography['align'];
	/** The lowest point of the type. */
	typeBottom: number;
	product: Placement | null;
	productLeft: boolean;
	/** The type is in a column over the product, and the person has the other side at full height. */
	aside?: boolean;
	/** The far edge of the floor, if there is one. */
	horizon: number | null;
}

interface LayoutRequest {
	headlines: SpelledOut[];
	cue: string | null;
	typography: Typography;
	subject: Subject | null;
	role: Setup['product'];
	view: View;
	grounded: boolean;
	productLeft: boolean;
	/** In radians. The product leans toward the middle of the frame. */
	tilt: number;
	/** The product gives up some of its width to the person beside it. */
	yields?: boolean;
}

type Arranged = Layout & { product: Placement };

function setType({ headlines, cue, typography, productLeft }: LayoutRequest, room: Box): Layout {
	const align = room.width < HEADLINE_BOX.width ? 'left' : typography.align;
	const box = { ...room, height: room.height - (cue ? CUE_HEIGHT / 2 + CUE_GAP : 0) };
	const set = headlines.map(headline => {
		const height = Math.min(
			box.height + (headline.lead && headline.tail ? TAIL_HEIGHT : 0),
			Math.max(box.height, TYPE_HEIGHT.solo),
		);
		return setHeadline(headline, { ...typography, align }, { ...box, height });
	});
	const foot = Math.max(box.y, ...set.flat().map(row => row.y + row.height));
	return {
		headlines: set,
		cue: cue ? setCue(cue, align, { ...box, y: foot + CUE_GAP }) : null,
		align,
		typeBottom: Math.ceil((foot + (cue ? CUE_GAP + CUE_HEIGHT : 0)) / FOOT_STEP) * FOOT_STEP,
		product: null,
		productLeft,
		horizon: null,
	};
}

function isLegible({ headlines, cue }: Layout): boolean {
	return [...headlines.flat(), ...(cue?.rows ?? [])].every(row => row.size >= LEAST_IN_COLUMN[row.part]);
}

function horizonUnder({ typeBottom }: Layout, { below, highest, lowest }: typeof HORIZON.close): number {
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
	const shape =
		isWide(subject) || (grounded && request.tilt) ? 'wide' : subject.width < subject.height * 0.8 ? 'slim' : 'squarish';
	// Across a table the person is the larger of the two.
	const span = sizes[shape] * (view === 'table' ? TABLE_WIDTH : 1) * (yields ? YIELDED_WIDTH : 1);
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
		const product = named.scale >= low.scale * SAFE_SIZE ? named : low;
		return { ...type, productLeft, product, horizon: grounded ? horizon : null };
	}
	const depthOf = ({ box }: Placement) => box.y + box.height - Math.max(DEPTH.least, box.width * 0.36);
	const product = depthOf(named) >= horizon && named.scale >= low.scale * LEAST_SIZE ? named : low;
	return { ...type, productLeft, product, horizon: Math.min(horizon, Math.round(depthOf(product))) };
}

/** The product alone: under the type, or beside a column of it if that makes it larger. */
function alone(type: Layout, request: LayoutRequest, subject: Subject, role: 'hero' | 'closeUp'): Arranged {
	const stage = { ...regionUnder(type, subject, LOWEST_BASE[role]), gravity: request.grounded ? 1 : 0.4 };
	const under = { ...type, product: placeProduct(subject, request.tilt * (type.productLeft ? 1 : -1), stage) };
	if (request.grounded) {
		const { y, width, height } = under.product.box;
		return { ...under, horizon: Math.round(y + height - Math.max(DEPTH.least * 1.5, width * 0.4)) };
	}
	const { x, width, height, gain } = COLUMN;
	const column = setType(request, { ...HEADLINE_BOX, x, width, height });
	const region = { ...stage, top: HEADLINE_BOX.y + GAP / 2, right: x - GAP, left: FRAME_MARGIN / 2, centreX: 280 };
	const product = placeProduct(subject, -request.tilt / 2, region);
	const isLarger =
		product.scale >= under.product.scale * gain && product.box.height >= COLUMN.shortest && subject.posture !== 'hangs';
	return isLegible(column) && isLarger ? { ...column, product, productLeft: true } : under;
}

/** Puts type and product where neither covers the other, and where TikTok's own controls cover neither. */
export function layOut(request: LayoutRequest): Layout {
	const { role, subject, grounded } = request;
	if (request.view === 'card') {
		const headlines = request.headlines.map(({ lead, punch, tail }) => ({
			lead: '',
			punch: `${lead} ${punch} ${tail}`.trim(),
			tail: '',
		}));
		const card = setType({ ...request, headlines }, CARD);
		return { ...card, productLeft: true, horizon: horizonUnder(card, HORIZON.card) };
	}
	const type = setType(request, {
		...HEADLINE_BOX,
		height: TYPE_HEIGHT[role ?? 'solo'],
	});
	if (!subject || !role) {
		return { ...type, horizon: grounded ? horizonUnder(type, HORIZON.solo) : null };
	}
	if (role !== 'paired') {
		// A close-up tries to keep more of the label clear of TikTok's controls, and a hero may keep less.
		const [kept, least] = role === 'closeUp' ? [subject.label, subject.name] : [subject.name, subject.crown];
		const [safe, large] = [
			alone(type, request, { ...subject, label: kept }, role),
			alone(type, request, { ...subject, label: least }, role),
		];
		return safe.product.scale >= large.product.scale * SAFE_SIZE ? safe : large;
	}
	if (request.view === 'aside') {
		const column = { ...setType(request, ASIDE), aside: true };
		if (isLegible(column)) {
			return beside(column, request, subject, true);
		}
	}
	const [left, right] = [beside(type, request, subject, true), beside(type, request, subject, false)];
	// On the right, TikTok's buttons can cost a product too much of its size, or the person their room.
	const suitsRight = right.product.scale >= left.product.scale * LEAST_SIZE && right.product.box.x >= RIGHT_FROM;
	return !request.productLeft && suitsRight ? right : left;
}
