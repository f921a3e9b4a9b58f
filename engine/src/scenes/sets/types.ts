import type { Box } from '../../geometry';
import type { Draw } from '../../render/frame';
import type { Inks } from '../paint/finish';

export interface Layer extends Draw {
	/** How much it follows the camera: 0 is the far sky, 1 the person, and more is nearer the lens. */
	depth: number;
	/** It repeats sideways every so many pixels, so that the camera can travel past it. */
	period?: number;
	/** Its own movement, in pixels a second. */
	drift?: { x: number; y: number };
	/** Pixels to each side, as leaves and curtains move in a draught. */
	sway?: number;
	/** The share of its opacity that comes and goes, as light does. */
	shimmer?: number;
	/** The share by which it swells and shrinks. */
	pulse?: number;
}

/** The three tones in which a set lights whatever stands in it. */
export interface Lighting {
	dark: string;
	mid: string;
	light: string;
}

/** A place, lit and ready for a person and a product. */
export interface StageSet {
	/** For a prompt, such as "a coast at sunrise". */
	description: string;
	behind: Layer[];
	/** Between the person and the product. */
	before: Layer[];
	inks: Inks;
	lighting: Lighting;
	/** A shadow lies on the wall; a silhouette stands in the place, lit from behind; a print is flat ink. */
	person: { as: 'shadow' | 'silhouette' | 'print'; colour: string; echoes?: Echo[] };
	/** A matte floor takes long shadows, and a glossy one reflections. */
	floor: 'matte' | 'gloss';
}

/** A faint copy of the person, `x` pixels behind their back and `lag` seconds late. */
interface Echo {
	x: number;
	y: number;
	opacity: number;
	lag?: number;
}

export interface SetOptions {
	/** Tells two sets of one kind apart. */
	seed: string;
	/** What the light must hold: the person, or a product that is alone. */
	subject: Box;
	/** 1 if the person's side of the frame is the right, and -1 if the left. */
	side: 1 | -1;
	/** Extra blur for a landscape, in pixels, when the lens is on something nearer. */
	defocus: number;
	/** The far edge of the floor, if there is one. A landscape shrinks to stay in view above it. */
	horizon: number | null;
	/** How far down the type runs. */
	typeBottom: number;
	/** The type is in a column beside the person, so the light may run up past it. */
	aside: boolean;
	/** The person covers ground, so something must pass them. */
	travels: boolean;
}
