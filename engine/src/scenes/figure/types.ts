import type { Box, Size } from '../../geometry';
import type { ProductKind } from '../../script/types';

export type Gender = 'woman' | 'man';
export type Build = 'slim' | 'medium' | 'athletic' | 'full';
export type Hair =
	| 'short'
	| 'crop'
	| 'shaved'
	| 'topknot'
	| 'curls'
	| 'ponytail'
	| 'bun'
	| 'bob'
	| 'long'
	| 'flowing'
	| 'towel'
	| 'hood';
export type Top = 'tee' | 'shirt' | 'hoodie' | 'jumper' | 'blazer' | 'coat' | 'dress' | 'smock' | 'robe';
export type Bottom = 'none' | 'shorts' | 'leggings' | 'joggers' | 'trousers' | 'wide' | 'skirt';
export type Shoes = 'bare' | 'trainer' | 'loafer' | 'boot';

/** What a product can be drawn as: a part of the outfit, or a prop. */
// prettier-ignore
export type Article =
	| 'top' | 'bottom' | 'shoes' | 'gloves' | 'hat' | 'headphones' | 'earbuds' | 'watch' | 'bag' | 'backpack' | 'suitcase'
	| 'bottle' | 'tallBottle' | 'can' | 'mug' | 'bowl' | 'pan' | 'book' | 'notebook' | 'phone' | 'controller' | 'candle' | 'vase'
	| 'weights' | 'mat' | 'lead' | 'collar' | 'petBowl' | 'screen' | 'pack' | `pack in ${Grip}`;

/** How a pack is held: in one fist, in both hands before the chest, on a hanger, or not at all. */
export type Grip = 'fist' | 'hands' | 'hanger' | 'none';
export type PackForm = 'can' | 'bottle' | 'carton' | 'tube' | 'jar' | 'pouch' | 'box' | 'garment' | 'tumbler';

/** The product as a thing to handle. Its size is in centimetres as it is drawn, which is larger than life. */
export interface Pack extends Size {
	kind: ProductKind;
	/** What is drawn where its photo is not. */
	form: PackForm;
	grip: Exclude<Grip, 'none'>;
	/** Where a fist closes on it, as a share of its height. */
	gripAt: number;
	/** There is a cut-out to lay over the figure. */
	pictured: boolean;
	/** It was photographed on its base. */
	stands: boolean;
	/** It would be at home on a table or a shelf. */
	rests: boolean;
	/** What may be done with the contents. A `toasted` drink is poured but never swallowed, and a `shut` pack is only held. */
	contents: 'swigged' | 'poured' | 'toasted' | 'shut' | 'eaten' | 'other';
}

export interface Outfit {
	top: Top;
	bottom: Bottom;
	shoes: Shoes;
}

/** Each feature runs from -1 to 1. */
export interface Face {
	nose: number;
	lips: number;
	chin: number;
	beard: boolean;
}

/** Plain data. Body and face stay the same all through an ad; only the clothes change. */
export interface Person {
	gender: Gender;
	age: 'young' | 'older' | 'child';
	build: Build;
	hair: Hair;
	face: Face;
	/** Seeds their way of standing in each action. */
	manner: number;
	/** Worn in the actions of today. */
	home: Outfit;
	/** Worn in every other action. */
	out: Outfit;
	pet: 'dog' | 'cat';
	/** What stands for the product once it has entered their day. */
	article?: Article;
	/** The product's colour, as #rrggbb, in which the article is painted. */
	accent?: string;
	pack?: Pack;
	/** The product is a food that may not be hot, so no dish of theirs steams. */
	servesCold?: boolean;
	/** Set when the product gives light. The colour is #rrggbb. */
	light?: { source: 'candle' | 'collar' | 'lamp'; color: string };
}

export interface Point {
	x: number;
	y: number;
}

export interface Framing {
	/** How tall the person would be standing upright, in frame pixels. Props and seated poses keep that scale. */
	height: number;
	facing: 'left' | 'right';
	/** Keeps the upper body and what it holds. The picture then ends in a straight edge, which is its base line. */
	crop?: 'waistUp';
}

export interface FigureLook extends Framing {
	/** As #rrggbb. */
	color: string;
	/** In frame pixels. Softer figures are painted smaller, and so faster. */
	blur: number;
	/** Light on the edges that face it. `from` is a side of the frame, whichever way the person faces. */
	rim?: { color: string; from: 'left' | 'right' };
	/** Upside down below the base line, for a reflection or a floor shadow. */
	flipped?: boolean;
	/** This many pixels above the base line are out of the frame, and are not painted. */
	sunk?: number;
	/** The pack's photo will be laid over the figure, so nothing is drawn in its place. */
	pictured?: boolean;
}

/** In frame pixels from the anchor: the point under the hips on the base line (the ground, or the crop's edge). */
export interface ActionLayout {
	/** The length of the loop. */
	seconds: number;
	/** Holds every frame of the loop, with props and companions. */
	bounds: Box;
	/** Holds the main person alone. */
	body: Box;
	head: Point;
	/** The height of the railing that they lean on, or 0. */
	railing: number;
	/** Pixels a second that the anchor must move over the ground for feet not to slide: negative when facing left. */
	groundSpeed: number;
}
