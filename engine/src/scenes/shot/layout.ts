import type { Box } from '../../geometry';
import { FRAME } from '../../render/frame';
import type { Headline } from '../../script/types';
import type { Setup } from '../story/setups';
import type { Typography } from '../story/treatments';
import { CAPTION_BOX, CUE_BOX, HEADLINE_BOX } from '../zones';
import { type PlacedRow, setHeadline } from './headline';
import { besideInset, besidePair, type InsetPlacement, isWide, loneInset, stackedOnInset } from './insetLayout';
import { type Placement, placeProduct, type Region } from './placement';
import type { Subject } from '../story/subject';

const GAP = 28;
/** A headline with no captions under it may run this much lower. */
const UNCAPTIONED_EXTRA = { wide: 80, narrow: 210 };
/** With no large product to make room for, the type is larger. */
const ALONE_EXTRA = 76;
/** Captions have the headline's room if there is one, and less if the product can use the rest. */
const CAPTIONS_OVER_PRODUCT = 176;
const FRAME_MARGIN = 60;
/** How wide a product may be beside the person. One that lies on a ledge is below them, and can be wider. */
const PAIRED_WIDTH = { slim: 430, squarish: 530, wide: 590, lying: 700 };
const NEAR = { top: 860, bottom: 1680, width: 390, wideWidth: 520, rightmostMiddle: 735 };
const YIELDED_WIDTH = 0.82;
const RIGHT_LEAST_SIZE = 0.92;
/** Above the cue a product can be larger, but leaves the lower half of the frame empty. */
const BESIDE_CUE_LEAST_SIZE = { tall: 0.72, wide: 0.95 };
const LOWEST_BASE = { paired: 1540, hero: 1640, closeUp: 1780, tabletop: 1520 };
/** A product on a table stands to one side of a glass or a bowl. */
const TABLETOP = { left: 50, right: 520, wideRight: 580, belowType: 130, centreX: 290 };
const AMID_SENSATION = { left: 210, right: 870, belowType: 130, bottom: 1640 };
/** Type goes in a column beside a tall product only if that leaves both of them large. */
const COLUMN: Box = { ...HEADLINE_BOX, x: 510, width: 450 };
const COLUMN_LEAST_SIZE = { lead: 44, punch: 88 };
const COLUMN_LEAST_GAIN = 1.15;

export interface Layout {
	/** The rows of each of the shot's headlines. */
	headlines: PlacedRow[][];
	align: Typography['align'];
	/** Null when the headlines spell out every word. */
	captions: Box | null;
	/** For words that follow a headline, if any do. */
	trailing: Box | null;
	product: Placement | null;
	productLeft: boolean;
	/** From the top down. */
	insets: InsetPlacement[];
	/** The lowest point of the headlines and the captions. */
	typeBottom: number;
}

interface LayoutRequest {
	headlines: Headline[];
	typography: Typography;
	subject: Subject | null;
	role: Setup['product'];
	productLeft: boolean;
	tilt: number;
	/** The product is low in the frame, in front of the person's scene. */
	near?: boolean;
	/** The product gives up some of its width to the person beside it. */
	yields?: boolean;
	captioned: boolean;
	/** Some words follow a headline in its line. */
	trails: boolean;
	/** A trigger's cue takes the lower left. */
	cued: boolean;
	/** A patch of light begins just below the usual place for type. */
	windowed: boolean;
	/** The shape of the person's inset, if they have one. An upright one gives way to a product that would hide it. */
	inset: 'upright' | 'wide' | 'pair' | null;
	/** A sensation needs room round the product. */
	surrounded?: boolean;
}

function setType(request: LayoutRequest, usual: Box): Layout {
	const { headlines, typography, captioned, trails, productLeft, windowed } = request;
	const spare = captioned && !request.role && !windowed ? ALONE_EXTRA : 0;
	const column = { ...usual, height: usual.height + spare };
	const narrow = column.width < HEADLINE_BOX.width;
	const align = narrow ? 'left' : typography.align;
	const extra = captioned ? 0 : UNCAPTIONED_EXTRA[narrow && !windowed ? 'narrow' : 'wide'];
	const box = { ...column, height: trails ? CAPTION_BOX.y + spare - column.y - 18 : column.height + extra };
	const captions = headlines.length > 0 || !request.role ? column : { ...column, height: CAPTIONS_OVER_PRODUCT };
	const trailing = trails ? { ...CAPTION_BOX, x: column.x, y: CAPTION_BOX.y + spare, width: column.width } : null;
	const last = trailing ?? (headlines.length > 0 ? box : captions);
	return {
		headlines: headlines.map(headline => setHeadline(headline, { ...typography, align }, box, trails ? 1 : 0.4)),
		align,
		captions: captioned ? captions : null,
		trailing,
		product: null,
		productLeft,
		insets: [],
		typeBottom: last.y + last.height,
	};
}

function pairedWidth(subject: Subject, rests: boolean): number {
	if (rests && subject.posture === 'lies') {
		return PAIRED_WIDTH.lying;
	}
	const slim = subject.width < subject.height * 0.85;
	const width = PAIRED_WIDTH[isWide(subject) ? 'wide' : slim ? 'slim' : 'squarish'];
	// The box of a floating product holds its tilt too.
	return rests || isWide(subject) ? width : width + 70;
}

/** Puts type and product where neither covers the other, and where TikTok's own controls cover neither. */
export function layOut(request: LayoutRequest): Layout {
	const { role, tilt, cued } = request;
	const stacked = setType(request, HEADLINE_BOX);
	if (!request.subject || !role) {
		return { ...stacked, insets: request.inset ? [loneInset(stacked.typeBottom)] : [] };
	}
	const paired = role === 'paired';
	// A close-up keeps the main label clear of TikTok's controls. Elsewhere the name is enough, and the product larger.
	// In front of a scene it must stand low, so only its top is kept clear, except in the first frame.
	const kept = role === 'closeUp' ? 'label' : request.near && request.captioned ? 'crown' : 'name';
	const subject = { ...request.subject, label: request.subject[kept] };
	const stage: Region = {
		left: FRAME_MARGIN,
		right: FRAME.width - FRAME_MARGIN,
		top: stacked.typeBottom + GAP,
		bottom: LOWEST_BASE[role],
		centreX: FRAME.width / 2,
		gravity: tilt === 0 ? 1 : 0.5,
	};
	if (role === 'tabletop') {
		const { left, belowType, centreX } = TABLETOP;
		const right = TABLETOP[isWide(subject) ? 'wideRight' : 'right'];
		const region = { ...stage, left, right, top: stacked.typeBottom + belowType, centreX, gravity: 1 };
		return { ...stacked, productLeft: true, product: placeProduct(subject, tilt, region) };
	}
	if (request.surrounded && !isWide(subject)) {
		const { left, right, bottom, belowType } = AMID_SENSATION;
		const region = { ...stage, left, right, bottom, top: stacked.typeBottom + belowType };
		return { ...stacked, product: placeProduct(subject, tilt, region) };
	}
	if (request.inset === 'pair') {
		// On the right, the rail would cost the product its size.
		return { ...stacked, ...besidePair(subject, -Math.abs(tilt), stage) };
	}
	if (request.inset) {
		const sides = request.inset === 'wide' || cued ? [] : [true, false];
		const [left, right] = sides.map(productLeft =>
			besideInset(subject, productLeft ? -Math.abs(tilt) : Math.abs(tilt), stage, productLeft),
		);
		const suitsRight =
			!request.productLeft && right && right.product.scale >= (left?.product.scale ?? 0) * RIGHT_LEAST_SIZE;
		return { ...stacked, ...((suitsRight ? right : left) ?? stackedOnInset(subject, tilt, stage, cued)) };
	}
	const widest = request.near ? NEAR[isWide(subject) ? 'wideWidth' : 'width'] : pairedWidth(subject, tilt === 0);
	const span = widest * (request.yields ? YIELDED_WIDTH : 1);
	const low = request.near ? { top: Math.max(stage.top, NEAR.top), bottom: NEAR.bottom } : {};
	const leftHalf = paired ? { ...low, right: stage.left + span, centreX: request.near ? 0 : 270 } : {};
	// On the right, its middle must stay left of TikTok's buttons.
	const edge = request.near ? Math.min(stage.right, NEAR.rightmostMiddle + span / 2) : stage.right;
	const rightHalf = paired ? { ...low, left: edge - span, right: edge, centreX: request.near ? FRAME.width : 800 } : {};
	const option = (layout: Layout, productLeft: boolean, region: Partial<Region>) => ({
		...layout,
		productLeft,
		product: placeProduct(subject, tilt, { ...stage, ...region }),
	});
	if (cued) {
		const above = option(stacked, true, { ...leftHalf, bottom: CUE_BOX.y - GAP });
		const beside = option(stacked, false, { left: CUE_BOX.x + CUE_BOX.width + GAP });
		const least = isWide(subject) ? BESIDE_CUE_LEAST_SIZE.wide : BESIDE_CUE_LEAST_SIZE.tall;
		return paired || beside.product.scale < above.product.scale * least ? above : beside;
	}
	const left = option(stacked, true, leftHalf);
	const right = option(stacked, false, rightHalf);
	// On the right, the rail can cost a wide label too much of its size.
	const plain = request.productLeft || right.product.scale < left.product.scale * RIGHT_LEAST_SIZE ? left : right;
	if (request.near) {
		return plain;
	}
	const column = option(setType(request, COLUMN), true, {
		top: HEADLINE_BOX.y + GAP,
		right: COLUMN.x - GAP,
		left: FRAME_MARGIN,
		centreX: 290,
	});
	const legible = column.headlines.flat().every(row => row.size >= COLUMN_LEAST_SIZE[row.part]);

	return request.headlines.length > 0 && legible && column.product.scale >= plain.product.scale * COLUMN_LEAST_GAIN
		? column
		: plain;
}
