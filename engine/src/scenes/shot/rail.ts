import type { Box } from '../../geometry';
import { type Draw, FRAME } from '../../render/frame';
import { line, strokeAsFill, TURN } from '../paint/brush';
import { painted } from '../paint/picture';

/** From the rail down to the garment. */
export const HOOK_DROP = 84;
const HOOK_RADIUS = 20;

/** A clothes rail that reaches in from the nearer side of the frame, and the hook that the garment hangs by. */
export function railDraw({ x, y, width }: Box, colour: string): Draw {
	const [middle, top] = [Math.round(x + width / 2), Math.round(y - HOOK_DROP)];
	const isAlone = Math.abs(middle - FRAME.width / 2) < 100;
	const [wall, tip] =
		middle < FRAME.width / 2 && !isAlone ? [-120, middle + 130] : [FRAME.width + 120, isAlone ? -120 : middle - 130];
	const box = { x: Math.min(wall, tip) - 10, y: top, width: Math.abs(wall - tip) + 20, height: HOOK_DROP + 50 };
	return painted(['rail', colour], box, { resolution: 1 }, pen => {
		const y = top + HOOK_RADIUS + 4;
		pen.fillStyle = colour;
		// prettier-ignore
		line(pen, 12, [[wall, y - 6], [tip, y - 6]]);
		pen.beginPath();
		pen.arc(middle, y, HOOK_RADIUS, TURN * 0.45, TURN * 1.2);
		pen.lineTo(middle, y + HOOK_RADIUS + 12);
		pen.lineTo(middle, top + box.height);
		strokeAsFill(pen, 7);
	});
}
