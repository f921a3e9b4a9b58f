import type { Passing } from './life';
import type { Paint, Plane } from './plane';

export interface Landscape {
	description: string;
	/** All from the horizon to the middle distance, and the ground itself. It hardly moves. */
	far: Pick<Plane, 'top' | 'paint'>;
	/** What passes behind a person who walks, the furthest first. */
	nearer: readonly Plane[];
	verge: Paint;
	/** The lens is under a tree. */
	boughs?: true;
	/** After dark, the town's lights colour the sky. */
	townGlow?: true;
	byDay?: Passing;
	afterDark?: Passing;
	/** The sun comes through in beams. */
	shafts?: true;
}
