import type { Box } from '../../../geometry';
import { FRAME } from '../../../render/frame';
import type { PlaceName } from '../../../script/depiction';
import type { Point } from '../../figure';
import { blended, field, type Pen } from '../../paint/brush';
import { channelsOf, mix } from '../../paint/colour';
import type { Inks } from '../../paint/finish';
import type { Finish, Painter } from '../../paint/picture';
import { STAGE } from '../../zones';
import { band, GRAIN, type LayerMaker } from '../layers';
import { type Colourway, CREAM } from '../palettes';
import type { Layer, StageSet } from '../types';

/** The colours of one backdrop. */
export interface Paints {
	own: Colourway;
	/** A second colour, far from the first. */
	partner: Colourway;
	/** It shows the buyer's life before the product. */
	drab: boolean;
}

/** What a backdrop is drawn from. It is designed with the person on the right, and mirrored if they are not. */
export interface Sheet extends Paints {
	make: LayerMaker;
	/** What the light must hold: the person, or a product that is alone. */
	subject: Box;
	/** Its middle. */
	focus: Point;
	/** Above this is type, which only the backdrop's ground may lie behind. */
	top: number;
	/** Left of this is type too, if it is in a column. */
	leftmost: number;
	/** Where the wall meets the floor. In a shot with no floor, that is below the frame. */
	floorY: number;
	mirrored: boolean;
	place?: PlaceName;
}

/** A wall and a floor with one shape of light or colour, which holds the person. */
export interface Backdrop {
	description: string;
	/** It has no pattern, so that an effect's own light can play on it. */
	bare?: true;
	stock(paints: Paints): Pick<StageSet, 'inks' | 'lighting' | 'person' | 'floor'>;
	layers(sheet: Sheet): Layer[];
}

/** For a backdrop that keeps its own contrast above `top`, since the grade would smear a hard edge just below the type. */
export const UNGRADED: Finish = { under: null };

/** Cream type on a deep ground. */
export function inksOn({ own }: Paints): Inks {
	return { text: CREAM, accent: CREAM, ground: mix(own.deep, own.shade, 0.3) };
}

/** A layer from one side of the stage to the other. */
export function layer(
	sheet: Sheet,
	name: string,
	depth: number,
	from: number,
	finish: Finish,
	painter: Painter,
): Layer {
	return sheet.make.still(name, depth, band(from), finish, (pen, random) => {
		pen.transform(sheet.mirrored ? -1 : 1, 0, 0, 1, sheet.mirrored ? FRAME.width : 0, 0);
		return painter(pen, random);
	});
}

/** The layer that fills the frame. */
export function ground(sheet: Sheet, finish: Finish, painter: Painter): Layer {
	return layer(sheet, 'ground', 1, STAGE.y, { grain: GRAIN, ...finish }, painter);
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
