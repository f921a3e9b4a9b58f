import type { Draw } from '../../render/frame';
import { fillBox, oval } from '../paint/brush';
import { painted } from '../paint/picture';
import { band } from '../sets/layers';
import { STAGE } from '../zones';

/** A promenade's railing from one side of the frame to the other, with no post where the person's legs are. */
export function railingDraw(height: number, personX: number, floorY: number, colour: string): Draw {
	const [top, thickness, bay] = [Math.round(floorY - height), height * 0.04, height * 1.15];
	return painted(
		['railing', Math.round(personX), colour],
		band(top - 40, floorY),
		{ resolution: 0.3, blur: 3 },
		pen => {
			[0, 0.36, 0.7].forEach(share => {
				const y = top + height * share;
				fillBox(pen, band(y, y + thickness * (share ? 0.4 : 1)), colour);
			});
			for (let x = ((personX + bay / 2) % bay) - bay; x < STAGE.width; x += bay) {
				pen.fillRect(x - thickness / 2, top, thickness, height + 20);
				oval(pen, x, top - thickness * 0.4, thickness * 0.85);
			}
		},
	);
}
