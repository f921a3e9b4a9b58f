import type { Point } from '../../figure';
import { at, blended, downwards, field, fillBox, type Pen } from '../../paint/brush';
import { channelsOf, fade } from '../../paint/colour';
import type { Finish, Painter } from '../../paint/picture';
import { FRAME } from '../../../render/frame';
import { STAGE } from '../../zones';
import { band, GRAIN, type LayerMaker, STAGE_BOTTOM } from '../layers';
import type { Colourway } from '../palettes';
import type { Layer, StageSet } from '../types';

/** What a page is drawn from. Pages are designed with the person on the right, and mirrored if they are not. */
export interface Sheet {
	make: LayerMaker;
	own: Colourway;
	/** A second colour, far from the first. */
	partner: Colourway;
	/** The middle of what the shot is about. */
	focus: Point;
	/** Above this is type, which only the page's ground may lie behind. */
	top: number;
	mirrored: boolean;
	/** An inset will hide most of the page. */
	covered: boolean;
	/** It shows the buyer's life before the product, so its sun is behind cloud. */
	drab: boolean;
}

/** A background built in a studio or on a table, where other sets are places. */
export interface Page {
	description: string;
	/** It has a floor, at the usual height. */
	floor?: true;
	stock(own: Colourway, partner: Colourway): Pick<StageSet, 'inks' | 'lighting' | 'person'>;
	layers(sheet: Sheet): Layer[];
}

/** Where a studio's floor meets its wall, a few steps behind the person. */
export const WALL_FOOT = 1450;

/** For a page that keeps its own contrast above `top`, since the grade would smear a hard edge just below the type. */
export const UNGRADED: Finish = { under: null };

/** A layer from one side of the stage to the other. */
export function layer(
	sheet: Sheet,
	name: string,
	depth: number,
	from: number,
	finish: Finish,
	painter: Painter,
): Layer {
	return sheet.make.still(name, depth, band(from), finish, (pen, random) =>
		at(pen, sheet.mirrored ? FRAME.width : 0, 0, () => painter(pen, random), { flip: sheet.mirrored }),
	);
}

/** The layer that fills the frame. */
export function ground(sheet: Sheet, finish: Finish, painter: Painter): Layer {
	return layer(sheet, 'ground', 0.55, STAGE.y, { grain: GRAIN, ...finish }, (pen, random) => {
		void painter(pen, random);
		if (sheet.drab) {
			const gloom = downwards(pen, [
				[sheet.top, fade(sheet.own.deep, 0)],
				[sheet.top + 500, fade(sheet.own.deep, 0.2)],
				[STAGE_BOTTOM, fade(sheet.own.deep, 0.55)],
			]);
			fillBox(pen, STAGE, gloom);
		}
	});
}

/** Runs `draw` inside the path that `outline` traces. */
export function within(pen: Pen, outline: () => void, draw: () => void): void {
	pen.save();
	pen.beginPath();
	outline();
	pen.clip();
	draw();
	pen.restore();
}

/** Runs `draw` out of focus. */
export function softly(pen: Pen, blur: number, draw: () => void): void {
	pen.save();
	pen.filter = `blur(${blur}px)`;
	draw();
	pen.restore();
}

/** Lightens (toward 1) and darkens (toward -1) what is painted, as a surface that is not flat takes the light. */
export function relief(pen: Pen, step: number, level: (x: number, y: number) => number): void {
	blended(pen, 'hard-light', () =>
		field(pen, STAGE, step, (x, y) => {
			const grey = 128 + 127 * level(x, y);
			return [grey, grey, grey, 1];
		}),
	);
}

/** Shade that deepens away from a point. */
export function falloff(pen: Pen, { x, y }: Point, colour: string, strength: number): void {
	const [red, green, blue] = channelsOf(colour);
	field(pen, STAGE, 20, (across, down) => {
		const distance = ((across - x) / 950) ** 2 + ((down - y) / 1050) ** 2;
		return [red, green, blue, strength * (1 - Math.exp(-distance))];
	});
}
