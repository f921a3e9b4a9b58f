// How a product that has the frame to itself arrives, and what plays behind it.
import { easeBackOut, easeCubicOut, easeExpOut } from 'd3-ease';
import { type Box, clamp } from '../../geometry';
import { seededRandom } from '../../random';
import { type Backing, stageEffect } from '../effects';
import { isLightGround } from '../paint/finish';
import { isBare } from '../sets';
import type { StageSet } from '../sets/types';
import type { Shot } from '../story/storyboard';
import { isBookend } from '../story/titles';
import type { TreatmentName } from '../story/treatments';
import type { SceneInput } from '../types';
import { eased } from './camera';

/** How far from its place the product is, and how much smaller. */
export interface Arrival {
	x: number;
	y: number;
	shrink: number;
}

const LANDED: Arrival = { x: 0, y: 0, shrink: 0 };
const DROP = 110;

/** The share of the way that is left. None comes from above, where the type is. */
const left = (seconds: number, duration: number, ease = easeCubicOut) => 1 - eased(seconds, duration, ease);
const ENTRANCES: Record<TreatmentName, (seconds: number) => Partial<Arrival>> = {
	sunlit: seconds => ({ y: 150 * left(seconds, 0.7) }),
	cinema: seconds => ({ shrink: 0.14 * left(seconds, 1.1) }),
	magazine: seconds => ({ x: 380 * left(seconds, 0.8, easeExpOut) }),
	dappled: seconds => ({ shrink: 0.5 * left(seconds, 0.42, easeBackOut.overshoot(1.1)) }),
	sport: seconds => ({ x: 620 * left(seconds, 0.45, easeExpOut) }),
	neon: seconds => ({ y: 420 * left(seconds, 0.7, easeExpOut), shrink: 0.2 * left(seconds, 0.5) }),
	lamp: seconds => ({ shrink: 0.3 * left(seconds, 0.6, easeExpOut) }),
	scrapbook(seconds) {
		const stopMotion = left(Math.floor(seconds * 12) / 12, 0.45);
		return { x: 240 * stopMotion, y: 300 * stopMotion };
	},
	soiree: seconds => ({ shrink: 0.2 * left(seconds, 0.9) }),
	candlelit: seconds => ({ y: 120 * left(seconds, 1.1) }),
	water: seconds => ({ y: 340 * left(seconds, 1) }),
};

/** One that stands is set down on its spot, from no higher than the `headroom` under the type. */
export function arrivalAt(shot: Shot, standing: boolean, headroom: number, seconds: number): Arrival {
	if (shot.product !== 'hero' || isBookend(shot)) {
		return LANDED;
	}
	if (!standing) {
		return { ...LANDED, ...ENTRANCES[shot.direction.manner](seconds) };
	}
	return { ...LANDED, y: -clamp(headroom, 0, DROP) * left(seconds, 0.6) };
}

/** Divides evenly among two, three or four looks. */
const VARIANTS = 12;

interface BackingStaging {
	shot: Shot;
	input: SceneInput;
	/** Null over a clip, which is left as it was filmed. */
	set: StageSet | null;
	typeBottom: number;
	lightX: number;
}

export function stageBacking(staging: BackingStaging, box: Box): Backing {
	const { shot, input, set, typeBottom, lightX } = staging;
	const { direction, sensation } = shot;
	if (!set || !sensation || shot.person) {
		return () => [];
	}
	const surroundings = {
		box,
		top: typeBottom,
		side: lightX < box.x + box.width / 2 ? 1 : -1,
		bare: isBare(shot.set),
		lighting: set.lighting,
		pale: isLightGround(set.inks),
		colours: [direction.colours.main.vivid, direction.colours.second.vivid],
		name: input.brief.productName,
		kind: input.script.kind,
		seed: direction.seed,
		variant: Math.floor(seededRandom('look', direction.seed).between(0, VARIANTS)),
	} as const;
	return stageEffect(sensation, surroundings);
}
