import { nth } from '../../lists';
import { seededRandom } from '../../random';
import { type Draw, FRAME } from '../../render/frame';
import type { Sensation } from '../../script/depiction';
import { EFFECTS, OVER_PHOTO } from './looks';
import { carried, fadedUnder } from './motion';
import type { Look, Stage, Surroundings } from './types';

export { EFFECTS } from './looks';
export { type CueInks, HALO, pointerDraw } from './pointers';
export { bell, withAlpha } from './studio';
export type { Manner } from './types';

/** What these give to feel is moving air. */
const BLOWERS = /(?:dryer|drier|\bfan|\bheater|\bpurifier|\bblow[- ]?dry)s?\b/i;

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
function framed(play: Look, stage: Stage): Backing {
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

/** Its wider shot puts the product to one side. */
export function needsRoom(sensation: Sensation): boolean {
	return EFFECTS[sensation].beside !== undefined;
}

/** What goes behind the product while a line tells of a sensation. */
export function stageEffect(sensation: Sensation, surroundings: Surroundings, closeUp: boolean): Backing {
	const { box, top, deep, photographed, name, variant } = surroundings;
	const { wall, place, beside } = EFFECTS[sensation === 'silk' && BLOWERS.test(name) ? 'breeze' : sensation];
	const stage = stageOf(surroundings);
	const room = FRAME.width - box.x - box.width;
	if (closeUp || !beside || room < ROOM.least) {
		const looks = photographed ? (OVER_PHOTO[sensation] ?? OVER_PHOTO.other) : deep ? place : wall;
		// Where both of an ad's shots draw on one list, the close-up takes the next look.
		return framed(nth(looks, variant + Number(closeUp && (deep || photographed))), stage);
	}
	const floor = Math.max(stage.floor, top + 700);
	const heart = { x: FRAME.width - Math.min(room, ROOM.most) / 2 - 10, y: Math.max((top + floor) / 2, floor - 420) };
	return framed(beside, { ...stage, heart, floor });
}
