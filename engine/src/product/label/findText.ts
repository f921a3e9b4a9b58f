import { type Box, clamp, type Size } from '../../geometry';
import { boundsOf, centreOf, type Point, turn } from '../boxes';
import { cellCentre, mapField, meanOver, regionsOf } from '../field';
import { pixelTensor, run } from '../networks/tensors';
import { type Picture, viewOf } from '../picture';
import { type Paddle, PADDLE_PLANES } from './paddle';

/** A turned rectangle round one line of text, in the photo's pixels. Its width runs along `angle`. */
export interface Strip extends Size {
	centre: Point;
	angle: number;
}

const SEARCH_PIXELS = 800 * 800;
const STRIDE = 32;

export async function findText(paddle: Paddle, picture: Picture, area: Box): Promise<Strip[]> {
	const zoom = Math.min(3, Math.sqrt(SEARCH_PIXELS / (area.width * area.height)));
	const side = (pixels: number) => STRIDE * clamp(Math.round((pixels * zoom) / STRIDE), 1, 48);
	const size = { width: side(area.width), height: side(area.height) };
	const output = await run(paddle.finder, { x: pixelTensor(await viewOf(picture, area, size), PADDLE_PLANES) });
	const likelihood = { ...size, values: output().values };
	const inPhoto = (cell: number) => {
		const { x, y } = cellCentre(size, cell);
		return { x: area.x + (x * area.width) / size.width, y: area.y + (y * area.height) / size.height };
	};
	return regionsOf(mapField(likelihood, value => value - 0.3))
		.filter(cells => cells.length >= 30 && meanOver(likelihood, cells) > 0.6)
		.map(cells => stripRound(cells.map(inPhoto), 1 / zoom));
}

/** The place in the photo that lies so far along and across the strip from its centre. */
export function placeOn({ centre, angle }: Strip, along: number, across: number): Point {
	const { x, y } = turn({ x: along, y: across }, angle);
	return { x: centre.x + x, y: centre.y + y };
}

export function cornersOf(strip: Strip): Point[] {
	const ends = [-0.5, 0.5];
	return ends.flatMap(along => ends.map(across => placeOn(strip, along * strip.width, across * strip.height)));
}

export function boxOfStrip(strip: Strip): Box {
	return boundsOf(cornersOf(strip));
}

/** The finder marks only the core of a line, so the strip is grown again by PaddleOCR's rule. */
function stripRound(points: Point[], pixel: number): Strip {
	const slope = mainAxis(points);
	const boundsAt = (angle: number) => boundsOf(points.map(point => turn(point, -angle)));
	const turned = boundsAt(slope);
	// A word of one or two letters has no direction to trust.
	const angle = turned.width > 1.5 * turned.height ? slope : 0;
	const core = boundsAt(angle);
	const width = core.width + pixel;
	const height = core.height + pixel;
	const margin = (1.5 * width * height) / (width + height);
	return { centre: turn(centreOf(core), angle), angle, width: width + margin, height: height + margin };
}

function mainAxis(points: Point[]): number {
	const mean = (term: (point: Point) => number) => points.reduce((sum, point) => sum + term(point), 0) / points.length;
	const centre = { x: mean(({ x }) => x), y: mean(({ y }) => y) };
	const shared = mean(({ x, y }) => (x - centre.x) * (y - centre.y));
	const excess = mean(({ x, y }) => (x - centre.x) ** 2 - (y - centre.y) ** 2);
	return Math.atan2(2 * shared, excess) / 2;
}
