import type { Box, Size } from '../geometry';

export interface Point {
	x: number;
	y: number;
}

export function wholeOf({ width, height }: Size): Box {
	return { x: 0, y: 0, width, height };
}

export function centreOf(box: Box): Point {
	return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function boundsOf(points: Iterable<Point>): Box {
	let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
	for (const { x, y } of points) {
		left = Math.min(left, x);
		top = Math.min(top, y);
		right = Math.max(right, x);
		bottom = Math.max(bottom, y);
	}
	return { x: left, y: top, width: right - left, height: bottom - top };
}

/** A box on a grid that was stretched over `area`, in the units of `area`. */
export function placeIn(area: Box, grid: Size, box: Box): Box {
	const across = area.width / grid.width;
	const down = area.height / grid.height;
	return { x: area.x + box.x * across, y: area.y + box.y * down, width: box.width * across, height: box.height * down };
}

/** The box with a margin, in whole pixels and inside the frame. */
export function grow(box: Box, frame: Size, across = 0, down = across): Box {
	const x = Math.max(0, Math.floor(box.x - across));
	const y = Math.max(0, Math.floor(box.y - down));
	const width = Math.min(frame.width, Math.ceil(box.x + box.width + across)) - x;
	return { x, y, width, height: Math.min(frame.height, Math.ceil(box.y + box.height + down)) - y };
}

/** About the origin, clockwise on screen. */
export function turn({ x, y }: Point, angle: number): Point {
	return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}
