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
	/** It belongs with the type, so the camera does not move it. */
	pinned?: boolean;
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
	person: { as: 'shadow' | 'silhouette' | 'print'; colour: string };
}

export interface SetOptions {
	/** Tells two sets of one kind apart. */
	seed: string;
	/** Where the person stands, which is where the light must be. */
	lightX: number;
	/** 1 if the person's side of the frame is the right, and -1 if the left. */
	side: 1 | -1;
	/** An inset will hide most of it. */
	covered?: boolean;
	/** Extra blur for the background, in pixels, when the lens is on something nearer. */
	defocus: number;
	/** The far edge of a ledge in the foreground. A landscape shrinks to stay in view above it. */
	ledgeY: number | null;
	/** How far down the headline runs. It must stay above a window, or a patch of light on a wall. */
	headlineBottom: number;
}
