import type { Box } from '../../geometry';
import type { Draw } from '../../render/frame';
import { across, fillBox, glow, oval } from '../paint/brush';
import { painted } from '../paint/picture';
import { STAGE_BOTTOM } from '../sets/layers';
import type { Lighting } from '../sets/types';

const POLE_RADIUS = 9;
/** From the hem down to the floor. */
const LEG = 110;

/** A shop's stand, whose pole rises behind the garment. If it `rests` on no floor in view, it runs out of the frame. */
export function garmentStand(
	{ x, y, width, height }: Box,
	{ dark, light }: Omit<Lighting, 'mid'>,
	rests: boolean,
): Draw {
	const [middle, top] = [Math.round(x + width / 2), Math.round(y + height * 0.2)];
	const [foot, radius] = [rests ? Math.round(y + height + LEG) : STAGE_BOTTOM + LEG * 2, Math.round(width * 0.24)];
	const half = rests ? radius * 2 : POLE_RADIUS * 2;
	const box = { x: middle - half, y: top, width: half * 2, height: foot - top + half / 2 };
	return painted(['stand', dark, light], box, {}, pen => {
		glow(pen, middle, foot + 8, radius * 1.9, dark, 0.9, 0.24);
		pen.fillStyle = dark;
		oval(pen, middle, foot, radius, radius * 0.2);
		const metal = across(pen, [
			[middle - POLE_RADIUS, dark],
			[middle - POLE_RADIUS / 2, light],
			[middle + POLE_RADIUS / 3, dark],
		]);
		fillBox(pen, { x: middle - POLE_RADIUS, y: top, width: POLE_RADIUS * 2, height: foot - top }, metal);
	});
}
