import type { Box } from '../../geometry';
import type { Random } from '../../random';
import type { Draw } from '../../render/frame';
import type { ProductKind } from '../../script/types';
import type { Point } from '../figure';
import type { Lighting } from '../sets/types';

/** The product, and the space and light round it. */
export interface Surroundings {
	box: Box;
	/** Above this is type. */
	top: number;
	/** The far edge of the table, if there is one. */
	horizon: number | null;
	/** 1 if the light travels to the right, and -1 if to the left. */
	side: 1 | -1;
	/** Behind it is a place, or a wall that is already lit: no bare ground for a pattern of light. */
	deep: boolean;
	lighting: Lighting;
	/** The ground is pale, so that light alone would not show on it. */
	pale: boolean;
	/** The ground is the product's own photo. Its brightness is unknown, and all of `box` hides what is behind it. */
	photographed: boolean;
	/** The ad's two strongest colours. */
	colours: readonly [string, string];
	name: string;
	kind: ProductKind;
	seed: string;
	/** Picks one of a sensation's looks. */
	variant: number;
}

export interface Stage extends Surroundings {
	/** The middle of the effect: the product's, or that of the room beside it. */
	heart: Point;
	/** The height of the table. */
	floor: number;
	random: Random;
}

/** The draws at a time in the shot. */
export type Motion = (seconds: number) => Draw[];

/** One way to show a sensation. */
export type Look = (stage: Stage) => Motion;

/** A sensation is seen twice: on a table, and then in a close-up. An ad's seed picks from each list. */
export interface Effect {
	/** Round a product that has a wall behind it. */
	wall: Look[];
	/** Round a product in a place. */
	place: Look[];
	/** On the table to the product's right, for one that needs a glass, a bowl or room of its own. */
	beside?: Look;
}

/** How a treatment moves: it picks the product's entrance and the cue's pointer. */
export type Manner = 'sunlit' | 'cinema' | 'magazine' | 'pop' | 'sport' | 'neon' | 'scrapbook' | 'water';
