// Painted blocks in a studio, in perspective, and the shadows that one low sun throws from them.
import { polygonHull } from 'd3-polygon';
import { across, downwards, fillBox, line, type Pen, polygon } from '../../paint/brush';
import { fade, mix } from '../../paint/colour';
import { FRAME } from '../../../render/frame';
import { STAGE } from '../../zones';
import { band, STAGE_BOTTOM } from '../layers';
import { softly, WALL_FOOT, within } from './page';

/** One paint in full sun, in glancing sun and in shade. */
export interface Paint {
	lit: string;
	body: string;
	shaded: string;
}

/** In pixels as they measure at the wall: across from its middle, up from the floor, and out from the wall. */
type Spot = readonly [x: number, up: number, out: number];

/** It stands on the floor. */
export interface Block {
	left: number;
	right: number;
	height: number;
	back: number;
	front: number;
}

const EYE_Y = 820;
const LENS_DISTANCE = 2600;
/** The way that the light travels: from the left, and nearly along the wall. */
const SUN = { x: 1, down: 0.7, back: 0.6 };
/** Points across the sun's disc. Their shadows part as they lengthen, which softens the far edge. */
const DISC = [-1, -0.6, -0.2, 0.2, 0.6, 1].map(across => ({
	x: SUN.x + across * 0.012,
	down: SUN.down - across * 0.016,
	back: SUN.back,
}));
type Sun = typeof SUN;

function seen([x, up, out]: Spot): [number, number] {
	const scale = LENS_DISTANCE / (LENS_DISTANCE - out);
	return [FRAME.width / 2 + x * scale, EYE_Y + (WALL_FOOT - EYE_Y - up) * scale];
}

function cornersOf({ left, right, height, back, front }: Block): Spot[] {
	return [left, right].flatMap(x => [0, height].flatMap(up => [back, front].map(out => [x, up, out] as const)));
}

function fillHulls(pen: Pen, blocks: Block[], landing: (spot: Spot) => Spot): void {
	pen.beginPath();
	for (const block of blocks) {
		const hull = polygonHull(cornersOf(block).map(landing).map(seen)) ?? [];
		hull.forEach(([x, y], corner) => (corner ? pen.lineTo(x, y) : pen.moveTo(x, y)));
	}
	pen.fill();
}

function carried([x, up, out]: Spot, sun: Sun, far: number): Spot {
	return [x + far * sun.x, up - far * sun.down, out - far * sun.back];
}

function paintBlock(
	pen: Pen,
	{ left, right, height, back, front }: Block,
	{ lit, body, shaded }: Paint,
	floor: Paint,
): void {
	const [topLeft, topRight] = [seen([left, height, front]), seen([right, height, front])];
	const foot = seen([left, 0, front])[1];
	const flank = (x: number) =>
		polygon(pen, [seen([x, 0, back]), seen([x, height, back]), seen([x, height, front]), seen([x, 0, front])]);
	if (right < 0) {
		pen.fillStyle = downwards(pen, [
			[topLeft[1] - 80, shaded],
			[foot, mix(shaded, body, 0.3)],
		]);
		flank(right);
	}
	if (left > 0) {
		pen.fillStyle = lit;
		flank(left);
	}
	pen.fillStyle = downwards(pen, [
		[seen([left, height, back])[1], mix(lit, body, 0.55)],
		[topLeft[1], lit],
	]);
	polygon(pen, [seen([left, height, back]), seen([right, height, back]), topRight, topLeft]);
	const face = { x: topLeft[0], y: topLeft[1], width: topRight[0] - topLeft[0] + 1, height: foot - topLeft[1] };
	const tones = across(pen, [
		[STAGE.x, mix(body, lit, 0.3)],
		[STAGE.x + STAGE.width, mix(body, shaded, 0.15)],
	]);
	fillBox(pen, face, tones);
	const bounce = downwards(pen, [
		[foot - 520, fade(floor.body, 0)],
		[foot - 50, fade(mix(floor.body, shaded, 0.6), 0.4)],
		[foot, fade(shaded, 0.7)],
	]);
	fillBox(pen, face, bounce);
	pen.fillStyle = fade('#ffffff', 0.4);
	line(pen, 2.5, [topLeft, topRight]);
	pen.fillStyle = fade(shaded, 0.9);
	line(pen, 4, [seen([left, 0, front]), seen([right, 0, front])]);
}

/** A floor, and the soft dark line where it meets the wall. */
export function paintFloor(pen: Pen, floor: Paint, wall: Paint): void {
	const paper = downwards(pen, [
		[WALL_FOOT, mix(floor.body, floor.lit, 0.55)],
		[STAGE_BOTTOM, floor.body],
	]);
	fillBox(pen, band(WALL_FOOT), paper);
	const crease = downwards(pen, [
		[WALL_FOOT - 170, fade(wall.shaded, 0)],
		[WALL_FOOT - 24, fade(wall.shaded, 0.14)],
		[WALL_FOOT, fade(wall.shaded, 0.4)],
		[WALL_FOOT + 26, fade(floor.shaded, 0)],
	]);
	fillBox(pen, band(WALL_FOOT - 170, WALL_FOOT + 26), crease);
}

/** List the blocks from the furthest to the nearest. One that is out of the frame still throws its shadow. */
export function paintBlocks(pen: Pen, blocks: Block[], paints: Record<'wall' | 'floor' | 'block', Paint>): void {
	const surfaces = [
		{ box: band(STAGE.y, WALL_FOOT), paint: paints.wall, travel: ([, , out]: Spot) => out / SUN.back },
		{ box: band(WALL_FOOT), paint: paints.floor, travel: ([, up]: Spot, sun: Sun) => up / sun.down },
	];
	for (const { box, paint, travel } of surfaces) {
		// Light from the room fills a shadow more, the further it is from what throws it.
		pen.fillStyle = across(pen, [
			[0, fade(paint.shaded, 0.42)],
			[FRAME.width, fade(paint.shaded, 0.15)],
		]);
		within(
			pen,
			() => pen.rect(box.x, box.y, box.width, box.height),
			() => DISC.forEach(sun => fillHulls(pen, blocks, spot => carried(spot, sun, travel(spot, sun)))),
		);
	}
	pen.fillStyle = fade(mix(paints.wall.shaded, '#000000', 0.45), 0.6);
	softly(pen, 16, () => fillHulls(pen, blocks, spot => spot));
	blocks.forEach(block => paintBlock(pen, block, paints.block, paints.floor));
}
