import type { Box } from '../../geometry';
import type { Draw } from '../../render/frame';
import { glow, oval, strokeAsFill, TURN } from '../paint/brush';
import { painted } from '../paint/picture';

/** From the top of the hook down to the garment. */
export const HOOK_DROP = 84;
const HOOK_RADIUS = 22;
const BRASS = { dark: '#7a5420', light: '#f0cc88' };

/** A peg on the wall, and the hook that a garment hangs by. */
export function pegDraw({ x, y, width }: Box, shade: string): Draw {
	const [middle, top] = [Math.round(x + width / 2), Math.round(y - HOOK_DROP)];
	return painted(
		['peg', shade],
		{ x: middle - 70, y: top, width: 140, height: HOOK_DROP + 50 },
		{ resolution: 1 },
		pen => {
			const peg = top + HOOK_RADIUS + 5;
			glow(pen, middle + 8, peg + 24, 50, shade, 0.7);
			pen.fillStyle = BRASS.dark;
			pen.beginPath();
			pen.arc(middle, peg, HOOK_RADIUS, TURN * 0.42, TURN * 1.2);
			pen.lineTo(middle, peg + HOOK_RADIUS + 12);
			pen.lineTo(middle, top + HOOK_DROP + 50);
			strokeAsFill(pen, 8);
			pen.fillStyle = BRASS.light;
			strokeAsFill(pen, 3);
			pen.fillStyle = BRASS.dark;
			oval(pen, middle, peg - 4, 15);
			glow(pen, middle - 3, peg - 7, 17, BRASS.light);
		},
	);
}
