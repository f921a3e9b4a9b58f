import { clamp } from '../../geometry';
import { type Draw, FRAME } from '../../render/frame';
import { actionLayout, figureDraw, type FigureLook, type Point } from '../figure';
import type { StageSet } from '../sets/types';
import type { Shot } from '../story/storyboard';
import { FLOOR_Y } from '../zones';
import { type Camera, seenAt } from './camera';
import type { Layout } from './layout';

const MEASURE = 1000;
/** Against a wall with no floor, the shadow can be larger. */
const LOW_FLOOR_Y = 1800;
const HIGHEST_HEAD = 520;

export interface StagedPerson {
	/** Pixels a second at which the camera tracks with them. */
	speed: number;
	draws(camera: Camera): Draw[];
}

/** Where the person stands, and so where the set must put its light. */
export function personX(shot: Shot, layout: Layout): number {
	if (!shot.person || !layout.product) {
		return 540;
	}
	return layout.productLeft ? 770 : 290;
}

export function stagePerson(shot: Shot, layout: Layout, set: StageSet): StagedPerson {
	if (!shot.person) {
		return { speed: 0, draws: () => [] };
	}
	const { action, close } = shot.person;
	const { person, productLeft } = shot.direction;
	const paired = layout.product !== null;
	const facesLeft = paired ? layout.productLeft : productLeft === Boolean(shot.swapped);
	const framing = { facing: facesLeft ? 'left' : 'right', crop: close ? 'waistUp' : undefined } as const;
	const { bounds, body, head } = actionLayout(person, action, { ...framing, height: MEASURE });

	const hasFloor = shot.set.kind === 'place' || (shot.set.kind === 'wall' && shot.set.floor);
	const baseY = close ? FRAME.height + 20 : hasFloor ? FLOOR_Y : LOW_FLOOR_Y;
	const lit = shot.set.kind === 'wall' && shot.set.light !== 'glow';
	const top = Math.max(layout.typeBottom + 50, lit ? 700 : HIGHEST_HEAD + (close ? 110 : 0));
	const widest = close ? (paired ? 900 : 1150) : paired ? 860 : 1060;
	const scale = Math.min((baseY - top) / -bounds.y, widest / (close ? body : bounds).width, close ? 2.9 : 1.45);
	// In steps, so that shots share their sprites.
	const height = Math.floor((scale * MEASURE) / 40) * 40;
	const size = height / MEASURE;

	const centre = close
		? (head.x + body.x + body.width / 2) / 2
		: paired
			? body.x + body.width / 2
			: bounds.x + bounds.width / 2;
	const wanted = personX(shot, layout) - centre * size;
	const x = close ? wanted : clamp(wanted, 30 - body.x * size, FRAME.width - 30 - (body.x + body.width) * size);
	const anchor: Point = { x, y: baseY };

	const shadow = set.person.as === 'shadow';
	const look: FigureLook = {
		...framing,
		height,
		color: set.person.colour,
		blur: close ? 6 : shadow ? 4 : 2.5,
		rim: shadow ? undefined : { color: set.lighting.light, from: framing.facing },
	};
	const { groundSpeed, seconds: loop } = actionLayout(person, action, look);
	return {
		speed: groundSpeed * (close ? 0.4 : 1),
		draws(camera) {
			const seconds = ((camera.seconds % loop) + loop) % loop;
			const figure = figureDraw(person, action, seconds, look, anchor);
			const draws = [{ ...figure, opacity: shadow ? 0.92 : 1 }];
			if (hasFloor && !close) {
				const cast = figureDraw(person, action, seconds, { ...look, rim: undefined, blur: 12, flipped: true }, anchor);
				draws.unshift({ ...cast, y: baseY + (cast.y - baseY) * 0.55, height: cast.height * 0.55, opacity: 0.5 });
			}
			return draws.map(draw => seenAt(draw, shadow ? 0.7 : 1, camera));
		},
	};
}
