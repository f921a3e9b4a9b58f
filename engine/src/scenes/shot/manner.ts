// How a product that has the frame to itself arrives, and what plays behind it.
import { easeBackOut, easeCubicOut, easeExpOut } from 'd3-ease';
import type { Box } from '../../geometry';
import type { ProductPhoto } from '../../product/types';
import { seededRandom } from '../../random';
import { type Backing, type Manner, stageEffect } from '../effects';
import { isLightGround } from '../paint/finish';
import type { StageSet } from '../sets/types';
import type { Direction } from '../story/direction';
import type { Shot } from '../story/storyboard';
import { cueOf } from '../story/titles';
import type { Treatment } from '../story/treatments';
import type { SceneInput } from '../types';
import { eased } from './camera';

const MANNERS: Record<Treatment['mount'], Manner> = {
	keyline: 'sunlit',
	arch: 'magazine',
	bold: 'pop',
	skewed: 'sport',
	tube: 'neon',
	instant: 'scrapbook',
	rounded: 'water',
};

export function mannerOf({ treatment }: Direction): Manner {
	return treatment.backdrops.includes('lens') ? 'cinema' : MANNERS[treatment.mount];
}

function isOpeningOrLoop({ moment }: Shot): boolean {
	return moment === 'hook' || moment === 'loop';
}

/** How far from its place the product is, and how much smaller. */
export interface Arrival {
	x: number;
	y: number;
	shrink: number;
}

const LANDED: Arrival = { x: 0, y: 0, shrink: 0 };
const DROP = 110;

/** The share of the way that is left. None comes from above or from the left, where the type and the cue are. */
const left = (seconds: number, duration: number, ease = easeCubicOut) => 1 - eased(seconds, duration, ease);
const ENTRANCES: Record<Manner, (seconds: number) => Partial<Arrival>> = {
	sunlit: seconds => ({ y: 150 * left(seconds, 0.7) }),
	cinema: seconds => ({ shrink: 0.14 * left(seconds, 1.1) }),
	magazine: seconds => ({ x: 380 * left(seconds, 0.8, easeExpOut) }),
	pop: seconds => ({ shrink: 0.5 * left(seconds, 0.42, easeBackOut.overshoot(1.1)) }),
	sport: seconds => ({ x: 620 * left(seconds, 0.45, easeExpOut) }),
	neon: seconds => ({ y: 420 * left(seconds, 0.7, easeExpOut), shrink: 0.2 * left(seconds, 0.5) }),
	scrapbook(seconds) {
		const stopMotion = left(Math.floor(seconds * 12) / 12, 0.45);
		return { x: 240 * stopMotion, y: 300 * stopMotion };
	},
	water: seconds => ({ y: 340 * left(seconds, 1) }),
};

/** One that stands is set down on its spot, from no higher than the `headroom` under the type. */
export function arrivalAt(shot: Shot, standing: boolean, headroom: number, seconds: number): Arrival {
	if (shot.product !== 'hero' || isOpeningOrLoop(shot)) {
		return LANDED;
	}
	const manner = mannerOf(shot.direction);
	if (!standing) {
		return { ...LANDED, ...ENTRANCES[manner](seconds) };
	}
	return { ...LANDED, y: -Math.min(DROP, headroom) * left(seconds, 0.6) };
}

/** An effect that opens the ad is this far on in its first frame. */
const HEAD_START_SECONDS = 1.3;

/** The loop's clock runs up to zero, so there the effect gathers speed until it meets the opening. */
function openingClock(seconds: number): number {
	return seconds < 0 ? HEAD_START_SECONDS * Math.exp(seconds / HEAD_START_SECONDS) : HEAD_START_SECONDS + seconds;
}

/** A pattern of light needs a flat ground that has none of its own. */
function isBare(set: Shot['set']): boolean {
	return set.kind === 'wall' && set.light === 'glow';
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
	ledgeY?: number | null;
	/** Set when the product's photo is the whole picture. */
	photo?: ProductPhoto;
}

export function stageBacking(staging: BackingStaging, box: Box): Backing {
	const { shot, input, set, typeBottom, photo, lightX, ledgeY } = staging;
	const { direction, sensation } = shot;
	// A cue wants a quiet ground.
	if (!set || !sensation || shot.person || cueOf(shot, input)) {
		return () => [];
	}
	const surroundings = {
		box,
		top: typeBottom,
		horizon: ledgeY ?? null,
		side: lightX < box.x + box.width / 2 ? 1 : -1,
		deep: photo !== undefined || !isBare(shot.set),
		// Pale light would be lost on a white photo.
		lighting: photo ? { ...set.lighting, light: direction.main.vivid } : set.lighting,
		photographed: photo !== undefined,
		pale: isLightGround(set.inks),
		colours: [direction.main.vivid, direction.second.vivid],
		name: input.brief.productName,
		kind: input.script.kind,
		seed: direction.seed,
		variant: Math.floor(seededRandom('look', direction.seed).between(0, VARIANTS)),
	} as const;
	const effect = stageEffect(sensation, surroundings, shot.product === 'closeUp');
	return isOpeningOrLoop(shot) ? (seconds, framing) => effect(openingClock(seconds), framing) : effect;
}
