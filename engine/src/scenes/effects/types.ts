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

/** A sensation is seen twice, in two different pictures. */
export type Effect = {
	/** Behind the product in its close-up. */
	close(stage: Stage): Motion;
} & (
	| {
			/** On the table to the product's right, for one that needs a glass, a bowl or room of its own. */
			beside(stage: Stage): Motion;
	  }
	| {
			/** Round the product in a wider shot. */
			wide(stage: Stage): Motion;
	  }
);

/** How a treatment moves: it picks the product's entrance, what plays behind it, and the cue's pointer. */
export type Manner = 'sunlit' | 'cinema' | 'magazine' | 'pop' | 'sport' | 'neon' | 'scrapbook' | 'water';
