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
	/** 1 if the light travels to the right, and -1 if to the left. */
	side: 1 | -1;
	/** Behind it is a plain wall, on which a pattern of light can play. */
	bare: boolean;
	lighting: Lighting;
	/** The ground is pale, so that light alone would not show on it. */
	pale: boolean;
	/** The ad's two strongest colours. */
	colours: readonly [string, string];
	name: string;
	kind: ProductKind;
	seed: string;
	/** Picks one of a sensation's looks. */
	variant: number;
}

export interface Stage extends Surroundings {
	/** The middle of the product. */
	heart: Point;
	/** The height of the table. */
	floor: number;
	random: Random;
}

/** The draws at a time in the shot. */
export type Motion = (seconds: number) => Draw[];

/** One way to show a sensation. */
export type Look = (stage: Stage) => Motion;

/** An ad's seed picks from each list. */
export interface Effect {
	/** Patterns of light, for a bare wall. */
	bare: Look[];
	/** What still shows on a backdrop with a pattern of its own, if not just dust in the air. */
	patterned?: Look[];
}
