import { nth } from '../../lists';
import { seededRandom } from '../../random';
import { type Draw } from '../../render/frame';
import type { Sensation } from '../../script/depiction';
import { DUSTY, EFFECTS } from './looks';
import { carried, fadedUnder } from './motion';
import type { Look, Stage, Surroundings } from './types';

export { EFFECTS } from './looks';

/** What these give to feel is moving air. */
const BLOWERS = /(?:dryer|drier|\bfan|\bheater|\bpurifier|\bblow[- ]?dry)s?\b/i;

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

/** What goes behind the product while a line tells of a sensation. */
export function stageEffect(sensation: Sensation, surroundings: Surroundings): Backing {
	const { name, variant } = surroundings;
	const { bare, patterned = DUSTY } = EFFECTS[sensation === 'silk' && BLOWERS.test(name) ? 'breeze' : sensation];
	const looks = surroundings.bare ? bare : patterned;
	return framed(nth(looks, variant), stageOf(surroundings));
}
