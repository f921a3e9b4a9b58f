import { seededRandom } from '../../random';
import { type Draw, FRAME } from '../../render/frame';
import type { Sensation } from '../../script/depiction';
import type { Point } from '../figure';
import { AURAS } from './auras';
import { SILK } from './cloth';
import { FIZZ, POUR } from './drinks';
import { FLAME } from './flame';
import { SIZZLE, SPOON, STEAM } from './kitchen';
import { GLINT, GLOW, SOUND } from './lights';
import { SNAP } from './snap';
import { carried, fadedUnder } from './motion';
import { SPLASH } from './splash';
import { BREEZE, CONFETTI, CRUNCH, PAGES } from './tumbling';
import type { Effect, Manner, Motion, Stage, Surroundings } from './types';
import { IMPACT, LATHER, MIST } from './vapour';

export { pointerDraw } from './pointers';
export { bell, blend, ramp, withAlpha } from './studio';
export type { Manner } from './types';

export const EFFECTS: Record<Sensation, Effect> = {
	pour: POUR,
	fizz: FIZZ,
	steam: STEAM,
	sizzle: SIZZLE,
	crunch: CRUNCH,
	spoon: SPOON,
	flame: FLAME,
	mist: MIST,
	lather: LATHER,
	splash: SPLASH,
	silk: SILK,
	glint: GLINT,
	sound: SOUND,
	impact: IMPACT,
	glow: GLOW,
	pages: PAGES,
	breeze: BREEZE,
	confetti: CONFETTI,
	snap: SNAP,
};

/** The room to the right of the product that a glass or a bowl needs, and the most that one takes. */
const ROOM = { least: 440, most: 580 };
const LOWEST_FLOOR = 1760;

/** How the camera has moved the product: scaled about `pivot`, then slid sideways. */
export interface Framing {
	pivot: Point;
	scale: number;
	slide: number;
}

export type Backing = (seconds: number, framing: Framing) => Draw[];

/** Follows the product, and stays out of the type. */
function framed(motion: Motion, top: number): Backing {
	return (seconds, { pivot, scale, slide }) => {
		const corner = { x: pivot.x * (1 - scale) + slide, y: pivot.y * (1 - scale) };
		return motion(seconds).flatMap(draw => fadedUnder(carried(draw, corner, scale), top));
	};
}

function stageOf(surroundings: Surroundings): Stage {
	const { box, seed } = surroundings;
	const floor = Math.min(LOWEST_FLOOR, box.y + box.height);
	return {
		...surroundings,
		floor,
		heart: { x: box.x + box.width / 2, y: (box.y + floor) / 2 },
		random: seededRandom('effect', seed),
	};
}

/** What goes behind a product that is alone in its shot. */
export function stageAura(manner: Manner, surroundings: Surroundings): Backing {
	return framed(AURAS[manner](stageOf(surroundings)), surroundings.top);
}

/** Its wider shot puts the product to one side. */
export function needsRoom(sensation: Sensation): boolean {
	return 'beside' in EFFECTS[sensation];
}

/** What goes behind the product while a line tells of a sensation. */
export function stageEffect(sensation: Sensation, surroundings: Surroundings, closeUp: boolean): Backing {
	const effect = EFFECTS[sensation];
	const { box, top } = surroundings;
	const stage = stageOf(surroundings);
	const room = FRAME.width - box.x - box.width;
	if (closeUp || ('beside' in effect && room < ROOM.least)) {
		return framed(effect.close(stage), top);
	}
	if ('wide' in effect) {
		return framed(effect.wide(stage), top);
	}
	const floor = Math.max(stage.floor, top + 700);
	const heart = { x: FRAME.width - Math.min(room, ROOM.most) / 2 - 10, y: Math.max((top + floor) / 2, floor - 420) };
	return framed(effect.beside({ ...stage, heart, floor }), top);
}
