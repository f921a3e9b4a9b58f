import type { Box } from '../../../geometry';
import { seededRandom } from '../../../random';
import { FRAME } from '../../../render/frame';
import type { RoomName } from '../../../script/depiction';
import type { Inks } from '../../paint/finish';
import { TYPE_ZONE_BOTTOM } from '../../zones';
import type { SetOptions } from '../types';
import type { Lens } from './optics/lens';

/** The frame, and as much round it as the camera's moves can show at the room's depth. */
const WHOLE: Box = { x: -64, y: -12, width: 1208, height: 1944 };
/** A ledge hides the room below it, apart from this much. */
export const BEHIND_LEDGE = 90;
/** It is low, so that the person's furniture, which is drawn from the side, seems to stand on this floor. */
const EYE_HEIGHT = 0.88;
const HORIZON_Y = 1170;
const FOCAL = 1400;
const WALL_DISTANCE = 4.6;
/** In frame pixels: the radius of the lens's blur, and the distance between samples, which sets the cost. */
const FOCUSES = {
	wide: { blur: 7, step: 4.6, close: false },
	middle: { blur: 8, step: 5.6, close: false },
	close: { blur: 10, step: 6.7, close: true },
	hidden: { blur: 30, step: 9.6, close: true },
};
const PERSON_STEP = 240;
const LEDGE_STEP = 120;

/** What sets one picture of a room apart from another. It is rounded, so that shots share their pictures. */
export interface View {
	box: Box;
	personX: number;
	blur: number;
	step: number;
	close: boolean;
	typeBottom: number;
}

export function viewOf({ lightX, defocus, ledgeY, covered }: SetOptions, { reach = TYPE_ZONE_BOTTOM }: Inks): View {
	const middle = FRAME.width / 2;
	const bottom = ledgeY === null ? Infinity : Math.ceil(ledgeY / LEDGE_STEP) * LEDGE_STEP + BEHIND_LEDGE;
	return {
		box: { ...WHOLE, height: Math.min(WHOLE.height, bottom - WHOLE.y) },
		personX: middle + Math.round((lightX - middle) / PERSON_STEP) * PERSON_STEP,
		...FOCUSES[covered ? 'hidden' : defocus >= 10 ? 'close' : defocus > 4 ? 'middle' : 'wide'],
		typeBottom: reach,
	};
}

export function lensFor(name: RoomName, seed: string, { personX, close, box }: View): Lens {
	const random = seededRandom('lens', name, seed);
	const hand = random.pick([1, -1] as const);
	const wideTurn = random.between(0.16, 0.42);
	// A closer shot is taken from another angle, with a longer lens.
	const turn = close ? wideTurn + (wideTurn > 0.29 ? -0.3 : 0.24) : wideTurn;
	const focal = FOCAL * (close ? 1.1 : 1);
	// It pans to bring the calm middle of the room toward the person.
	const pan = ((personX - FRAME.width / 2) / focal) * hand * 0.55;
	return {
		place: [Math.sin(turn) * WALL_DISTANCE, EYE_HEIGHT, Math.cos(turn) * WALL_DISTANCE],
		turn: turn + pan,
		focal,
		horizon: Math.min(HORIZON_Y + (focal - FOCAL) * 0.35, box.y + box.height - BEHIND_LEDGE - 90),
		hand,
	};
}
