export interface Size {
	width: number;
	height: number;
}

export interface Box extends Size {
	x: number;
	y: number;
}

export function clamp(value: number, low: number, high: number): number {
	return Math.min(high, Math.max(low, value));
}

export function lerp(from: number, to: number, share: number): number {
	return from + (to - from) * share;
}

export function enclose(...boxes: Box[]): Box {
	const [x, y] = [Math.min(...boxes.map(box => box.x)), Math.min(...boxes.map(box => box.y))];
	const width = Math.max(...boxes.map(box => box.x + box.width)) - x;
	return { x, y, width, height: Math.max(...boxes.map(box => box.y + box.height)) - y };
}

export function grown(box: Box, across: number, down = across): Box {
	return { x: box.x - across, y: box.y - down, width: box.width + 2 * across, height: box.height + 2 * down };
}

export function holds(box: Box, x: number, y: number): boolean {
	return x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height;
}
