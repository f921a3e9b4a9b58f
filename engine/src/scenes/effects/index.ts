import { seededRandom } from '../../random';
import { type Draw, FRAME } from '../../render/frame';
import type { Sensation } from '../../script/depiction';

import { AIR, BLOWERS } from './air';
import { AURAS } from './auras';
import { SILK } from './cloth';
import { FIZZ, POUR } from './drinks';
import { FLAME } from './flame';
import { SIZZLE, SPOON, STEAM } from './kitchen';
import { GLINT, GLOW, SOUND } from './lights';
import { SNAP } from './snap';
import { carried, fadedNearCue, fadedUnder } from './motion';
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

/** How the camera has moved the product: its scale, which is 1 at most, and its slide sideways. */
interface Framing {
	scale: number;
	slide: number;
}

export type Backing = (seconds: number, framing: Framing) => Draw[];

/** Being farther off, it grows less than the product. It never shrinks, which would bring its ends into the frame. */
const PARALLAX = { share: 0.3, from: 0.84 };

/** Follows the camera, and stays out of the type. */
function framed(play: (stage: Stage) => Motion, stage: Stage): Backing {
	const { heart, floor, top } = stage;
	const motion = play(stage);
	return (seconds, { scale, slide }) => {
		const growth = PARALLAX.share * Math.max(0, scale - PARALLAX.from);
		const corner = { x: slide - heart.x * growth, y: -floor * growth };
		return motion(seconds).flatMap(draw => fadedUnder(carried(draw, corner, 1 + growth), top));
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
export function stageAura(manner: Manner, surroundings: Surroundings, cued: boolean): Backing {
	const aura = framed(AURAS[manner], stageOf(surroundings));
	return cued ? (seconds, framing) => aura(seconds, framing).map(fadedNearCue) : aura;
}

/** Its wider shot puts the product to one side. */
export function needsRoom(sensation: Sensation): boolean {
	return 'beside' in EFFECTS[sensation];
}

/** What goes behind the product while a line tells of a sensation. */
export function stageEffect(sensation: Sensation, surroundings: Surroundings, closeUp: boolean): Backing {
	const blows = (sensation === 'silk' || sensation === 'breeze') && BLOWERS.test(surroundings.name);
	const effect = blows ? AIR : EFFECTS[sensation];
	const { box, top } = surroundings;
	const stage = stageOf(surroundings);
	const room = FRAME.width - box.x - box.width;
	if (closeUp || ('beside' in effect && room < ROOM.least)) {
		return framed(effect.close, stage);
	}
	if ('wide' in effect) {
		return framed(effect.wide, stage);
	}
	const floor = Math.max(stage.floor, top + 700);
	const heart = { x: FRAME.width - Math.min(room, ROOM.most) / 2 - 10, y: Math.max((top + floor) / 2, floor - 420) };
	return framed(effect.beside, { ...stage, heart, floor });
}
