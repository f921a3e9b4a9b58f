import type { Channels } from '../../../paint/colour';

// Lengths are in metres. x runs right along the back wall, y up from the floor, and z from the back wall to the lens.
// Colours are in linear light, where 1 is a white wall well lit.

export type Vector = readonly [x: number, y: number, z: number];

/** How far a surface turns to its second colour at a point on it. Below 0, it turns the other way. */
export type Pattern = (across: number, up: number) => number;

export interface Surface {
	colour: Channels;
	second: Channels;
	pattern: Pattern | null;
	/** It gives out its own colour, this strongly, and casts no shadow. */
	glow: number;
	gloss: number;
}

/** A cube, sphere or upright cone that runs from -1 to 1 along three perpendicular axes. */
export interface Solid {
	form: 'block' | 'ball' | 'cone';
	centre: Vector;
	axes: readonly [Vector, Vector, Vector];
	/** A cone's radius at its foot and at its top, each up to 1. */
	radii: readonly [number, number];
	surface: Surface;
}

export type Side = 'back' | 'left' | 'right' | 'ceiling' | 'floor' | 'front';

/** A window or doorway. It is placed by x and y on the back wall, z and y on a side wall, and x and z overhead. */
export interface Opening {
	side: Side;
	middle: number;
	width: number;
	bottom: number;
	top: number;
	arched: boolean;
	columns: number;
	rows: number;
	/** Half the width of a glazing bar. */
	bar: number;
	frame: Surface;
	/** Slatted blinds hang down to this height. */
	slatsTo: number;
	/** How much of the view a sheer curtain hides. */
	sheer: number;
	beyond: 'trees' | 'city' | 'hills' | 'airfield' | 'room';
	/** The way to the sun, if it shines in here. */
	sun: Vector | null;
}

export interface Light {
	place: Vector;
	colour: Channels;
	/** Its radius, which softens its shadows. */
	size: number;
	axis: Vector;
	/** Its strength along its axis, against it, and to all sides. */
	spread: readonly [ahead: number, behind: number, around: number];
	/** The cosines between which its beam fades in. */
	edge: readonly [number, number];
}

/** A point of light, which the lens turns into a disc. */
export interface Spark {
	place: Vector;
	colour: Channels;
}

export interface Shell {
	left: number;
	right: number;
	height: number;
	surfaces: Record<Side, Surface>;
	openings: Opening[];
}

/** The light that comes from outside. */
export interface Daylight {
	/** From the horizon up. */
	sky: readonly [Channels, Channels, Channels];
	land: Channels;
	haze: Channels;
	sun: Channels;
	/** What the walls throw back. */
	ambient: Channels;
	/** The lamplight of the next room. */
	nextRoom: Channels;
	/** The strength of other people's lit windows. */
	neighbours: number;
}

export interface Scene {
	shell: Shell;
	solids: Solid[];
	lights: Light[];
	sparks: Spark[];
	daylight: Daylight;
	noise: (x: number, y: number) => number;
}
