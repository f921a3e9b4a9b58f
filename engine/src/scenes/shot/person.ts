import { type Box, clamp } from '../../geometry';
import { type Draw, FRAME } from '../../render/frame';
import { type ActionLayout, actionLayout, figureDraw, type FigureLook, type Point } from '../figure';
import { isLightGround } from '../paint/finish';
import { isWindowed } from '../sets';
import type { StageSet } from '../sets/types';
import { needsFloor } from '../story/setups';
import type { Shot } from '../story/storyboard';
import { FLOOR_Y } from '../zones';
import { type Camera, seenAt } from './camera';
import type { Layout } from './layout';
import { grown } from './subject';

/** Actions are measured at this height, and sizes below are multiples of it. */
const MEASURE = 1000;
const SMALLEST = 0.72;
const SMALLEST_BEHIND_LEDGE = 0.56;
const LARGEST = 1.45;

const CLOSEST = 2;
/** Sizes come in steps, so that shots share their sprites. */
const SIZE_STEP = 0.04;
/** Against a background with no floor, the person can be larger. */
const LOW_FLOOR_Y = 1810;
const HIGHEST_HEAD = 540;
/** In a patch of light, or seen close, the person keeps below this. */
const LIT_FROM_Y = 725;
/** A face stays in the middle of the frame, and above a cue. */
const LOWEST_FACE_Y = 980;
/** How far a prop may pass behind a product, and a walker's stride under one that floats. */
const OVERLAP = { standing: 40, floating: 400 };
const MOST_HIDDEN = { across: 110, down: 300 };
const LOW_PRODUCT = 300;
const HIGH_PRODUCT_Y = 1130;
const SHARED_WIDTH = 170;
const UPRIGHT_HEAD = 0.86 * MEASURE;
const EDGE = 56;
/** The room kept in front of the head: for a face alone, and for a face and what the hands hold up. */
const FACE_ROOM = { moving: 105, busy: 250 };
const BACK_ROOM = 170;
/** The shadows of a procession: how far each is from the middle, in pixels, and how far behind in time. */
const PROCESSION = [
	{ x: -370, late: 0 },
	{ x: 370, late: 0.25 },
];

export interface StagedPerson {
	/** Pixels a second at which the camera tracks with them. */
	speed: number;
	draws(camera: Camera): Draw[];
}

export function showsFloor({ person, direction }: Shot): boolean {
	return person !== null && needsFloor(direction, person.action);
}

/** About where the person stands, and so where the set must put its light. */
export function personX(shot: Shot, layout: Layout): number {
	if (!shot.person || shot.product !== 'paired') {
		return FRAME.width / 2;
	}
	const aside = showsFloor(shot) ? 110 : 240;
	return FRAME.width / 2 + (layout.productLeft ? aside : -aside);
}

function hasFloor({ set }: Shot): boolean {
	return set.kind === 'place' || (set.kind === 'wall' && set.floor);
}

/** How large the person is, and where: below the headline, beside the product and inside the frame. */
function framePerson(
	shot: Shot,
	layout: Layout,
	ledgeY: number | null,
	{ bounds, body, head, groundSpeed }: ActionLayout,
): { size: number; anchor: Point } {
	const close = shot.person?.framing === 'close';
	const lit = close || isWindowed(shot.set);
	const top = Math.max(layout.typeBottom + 30, lit ? LIT_FROM_Y : HIGHEST_HEAD);
	const floor = ledgeY ?? (hasFloor(shot) ? FLOOR_Y : LOW_FLOOR_Y);
	const product = shot.product === 'paired' ? layout.product?.box : undefined;
	const beside = product ? (layout.productLeft ? FRAME.width - product.x - product.width : product.x) : FRAME.width;
	// A product that lies low on the ledge, or floats high, leaves the person more than the strip beside it.
	const clearOf = product && (ledgeY ? ledgeY - product.y < LOW_PRODUCT : product.y + product.height < HIGH_PRODUCT_Y);
	const free = beside + (clearOf ? SHARED_WIDTH : 0);
	const middle = product && layout.productLeft ? FRAME.width - free / 2 : free / 2;
	const stepped = (size: number) => Math.floor(size / SIZE_STEP) * SIZE_STEP;
	if (close) {
		const size = stepped(clamp((LOWEST_FACE_Y - top) / (head.y - bounds.y), SMALLEST, CLOSEST));
		// A person has more room in front of their face than behind it.
		const lookRoom = clamp(-(bounds.x + bounds.width / 2 - head.x) * size, -200, 200);
		return { size, anchor: { x: middle + lookRoom - head.x * size, y: Math.max(floor, top - bounds.y * size) } };
	}
	const overlap = layout.product?.tilt && groundSpeed ? OVERLAP.floating : OVERLAP.standing;
	const room = Math.min(
		FRAME.width - 2 * EDGE,
		showsFloor(shot) && groundSpeed && !ledgeY ? FRAME.width : free + overlap,
	);
	const reach = layout.productLeft ? head.x - bounds.x : bounds.x + bounds.width - head.x;
	const ahead = Math.min(reach, FACE_ROOM[groundSpeed || showsFloor(shot) ? 'moving' : 'busy']);
	const widest = Math.min(room / bounds.width, product ? free / (ahead + BACK_ROOM) : Infinity);
	// Someone who only stands is seen large, with the ledge across their legs, rather than as a doll on top of it.
	const cropped = ledgeY !== null && !clearOf && !showsFloor(shot) && !groundSpeed && -head.y > UPRIGHT_HEAD;
	const tallest = ((cropped ? LOW_FLOOR_Y + 200 : floor) - top) / -bounds.y;
	const size = stepped(Math.min(tallest, clamp(widest, ledgeY ? SMALLEST_BEHIND_LEDGE : SMALLEST, LARGEST)));
	const y = cropped ? Math.max(floor, top - bounds.y * size) : floor;
	const inFrame = (x: number, part: Box) =>
		clamp(x, EDGE - part.x * size, FRAME.width - EDGE - (part.x + part.width) * size);
	const x = inFrame(inFrame(middle - (bounds.x + bounds.width / 2) * size, bounds), body);
	// The face and hands stay clear of the product, as far as the edge of the frame allows.
	const faceStrip = ledgeY ? free : beside;
	const edge = (layout.productLeft ? FRAME.width - faceStrip + ahead * size : faceStrip - ahead * size) - head.x * size;
	const hidden = product && y + bounds.y * size < product.y + product.height;
	const clear = hidden ? (layout.productLeft ? Math.max(x, edge) : Math.min(x, edge)) : x;
	return { size, anchor: { x: inFrame(clear, grown(body, -EDGE / size, 0)), y } };
}

/** The product would be in front of the person, their props or their company. */
export function isHidden(shot: Shot, layout: Layout, ledgeY: number | null): boolean {
	if (!shot.person || !layout.product || shot.product !== 'paired') {
		return false;
	}
	const facing = layout.productLeft ? 'left' : 'right';
	const measured = actionLayout(shot.direction.person, shot.person.action, { facing, height: MEASURE });
	const { size, anchor } = framePerson(shot, layout, ledgeY, measured);
	// A walker's dog or suitcase passes under a product that floats.
	const part =
		measured.groundSpeed && layout.product.tilt
			? grown(measured.body, -0.25 * measured.body.width, 0)
			: measured.bounds;
	const { x, y, width, height } = layout.product.box;
	const [left, top] = [anchor.x + part.x * size, anchor.y + part.y * size];
	const across = Math.min(left + part.width * size, x + width) - Math.max(left, x);
	const down = Math.min(ledgeY ?? anchor.y, y + height) - Math.max(top, y);
	return across > MOST_HIDDEN.across && down > MOST_HIDDEN.down;
}

export function stagePerson(shot: Shot, layout: Layout, set: StageSet, ledgeY: number | null): StagedPerson {
	if (!shot.person) {
		return { speed: 0, draws: () => [] };
	}
	const { action, framing } = shot.person;
	const { person, productLeft } = shot.direction;
	const facing = (layout.product ? layout.productLeft : productLeft) ? 'left' : 'right';
	const { size, anchor } = framePerson(shot, layout, ledgeY, actionLayout(person, action, { facing, height: MEASURE }));
	const shadow = set.person.as === 'shadow';
	const plain: FigureLook = {
		facing,
		height: Math.round(size * MEASURE),
		color: set.person.colour,
		blur: shadow ? 4 : ledgeY ? 3.5 : 2.5,
	};
	// The wall's texture and light show through a shadow.
	const opacity = shadow ? (isLightGround(set.inks) ? 0.84 : 0.9) : 1;
	const look =
		shadow || framing === 'close' ? plain : { ...plain, rim: { color: set.lighting.light, from: facing } as const };
	return {
		speed: actionLayout(person, action, look).groundSpeed * (framing === 'close' ? 0.5 : 1),
		draws(camera) {
			if (framing === 'procession') {
				const draws = PROCESSION.map(({ x, late }) =>
					figureDraw(person, action, camera.seconds - late, look, { ...anchor, x: anchor.x + x }),
				);
				return draws.map(draw => seenAt({ ...draw, opacity }, 0.7, camera));
			}
			const draws = [{ ...figureDraw(person, action, camera.seconds, look, anchor), opacity }];
			if (hasFloor(shot) && !ledgeY && anchor.y < FRAME.height) {
				const cast = figureDraw(person, action, camera.seconds, { ...plain, blur: 12, flipped: true }, anchor);
				draws.unshift({ ...cast, height: cast.height * 0.55, opacity: 0.5 });
			}
			return draws.map(draw => seenAt(draw, shadow ? 0.7 : 1, camera));
		},
	};
}
