import type { Point } from '../../figure';
import { oval, type Pen, polygon, TURN } from '../../paint/brush';
import type { Finish, Painter } from '../../paint/picture';
import { STAGE } from '../../zones';
import type { LayerMaker } from '../layers';
import type { Colourway } from '../palettes';
import type { Layer, StageSet } from '../types';

/** What a page is drawn from. */
export interface Sheet {
	make: LayerMaker;
	own: Colourway;
	/** A second colour, far from the first. */
	partner: Colourway;
	/** The middle of what the shot is about. */
	focus: Point;
	/** Above this is type, which only the page's ground may lie behind. */
	top: number;
	/** 1 if the page's weight is on the right, and -1 if on the left. */
	side: 1 | -1;
	/** An inset will hide most of the page. */
	covered: boolean;
}

/** A designed background, as on a poster or in a magazine, where other sets are places. */
export interface Page {
	description: string;
	/** It has a floor, at the usual height. */
	floor?: true;
	stock(own: Colourway): Pick<StageSet, 'inks' | 'lighting' | 'person'>;
	layers(sheet: Sheet): Layer[];
}

/** For hard edges, which the usual half size would soften. */
export const CRISP: Finish = { resolution: 0.75 };

/** The layer that fills the frame. */
export function ground({ make }: Sheet, finish: Finish, painter: Painter): Layer {
	return make.still('ground', 0.4, STAGE, finish, painter);
}

/** A star round the origin. With four points and a small `waist` it is a sparkle. */
export function star(pen: Pen, radius: number, points: number, waist: number): void {
	const corners = Array.from({ length: points * 2 }, (_, corner) => {
		const [angle, reach] = [(corner / points / 2) * TURN, corner % 2 ? radius * waist : radius];
		return [Math.sin(angle) * reach, -Math.cos(angle) * reach] as const;
	});
	polygon(pen, corners);
}

/** A printer's dot screen over the stage. `cover` is from 0 to 1 at each point. */
export function halftone(pen: Pen, pitch: number, cover: (x: number, y: number) => number): void {
	for (let row = 0, y = STAGE.y; y < STAGE.y + STAGE.height + pitch; row++, y += pitch / 2) {
		for (let x = STAGE.x + (row % 2) * (pitch / 2); x < STAGE.x + STAGE.width + pitch; x += pitch) {
			const radius = cover(x, y) * pitch * 0.52;
			if (radius > 0.8) {
				oval(pen, x, y, radius);
			}
		}
	}
}

/** Places down both sides of the frame, below the type, for small ornaments. */
export function margins(top: number): Point[] {
	const spots = [
		[70, 0.06],
		[1000, 0.14],
		[1030, 0.52],
		[50, 0.7],
		[420, 0.93],
		[900, 0.9],
	] as const;
	return spots.map(([x, share]) => ({ x, y: top + 40 + share * (1840 - top) }));
}
