// The product's own photo in the buyer's hand or on their table.
import { type Box, grown } from '../../geometry';
import type { Draw } from '../../render/frame';
import {
	type ActionName,
	actionLayout,
	featuresProduct,
	figureDraw,
	type FigureLook,
	type Person,
	type Point,
} from '../figure';
import { packsSeen, type SeenPack } from '../figure/picture';
import { steps } from '../figure/space';
import { glow } from '../paint/brush';
import { painted } from '../paint/picture';
import type { SceneInput } from '../types';
import { shifted } from './camera';
import { boxOf, packPictures } from './packPicture';

/** In centimetres. */
const HALO = 10;
/** In frame pixels. A hand much softer than the photo would not seem to hold it. */
const SOFTEST_HAND = 2.3;
const REACH_STEPS = 12;

export interface FigureStaging {
	person: Person;
	action: ActionName;
	look: FigureLook;
	anchor: Point;
	/** The colour of the light behind the person. */
	light: string;
	/** The figure's alone: the product is always solid. */
	opacity?: number;
}

interface StagedFigure {
	/** As given, or changed to leave room for the photo. Echoes and shadows of the figure take this one. */
	look: FigureLook;
	/** The photo's places all through the action. Empty if it is not shown. */
	reach: Box[];
	/** The person, with the product's glow and shadow. */
	body(seconds: number): Draw[];
	/** It goes over any flare or haze, which would tint it. */
	product(seconds: number): Draw[];
}

/** A soft disc, to be stretched over any box. */
function blot(colour: string, strength: number, box: Box): Draw {
	const unit = { x: -30, y: -30, width: 60, height: 60 };
	return {
		...painted(['blot', colour, strength], unit, { resolution: 1 }, pen => glow(pen, 0, 0, 30, colour, strength)),
		...box,
	};
}

function contactShadow({ width, scale }: SeenPack): Draw {
	return blot('#000000', 1, {
		x: -width * 0.85 * scale,
		y: -2.6 * scale,
		width: width * 1.7 * scale,
		height: 4.4 * scale,
	});
}

/** The person with the product's cut-out, where their action has a place for it. `input` is null in a shot that shows it elsewhere. */
export function stageFigure(staging: FigureStaging, input: SceneInput | null): StagedFigure {
	const { person, action, anchor, light, opacity } = staging;
	const figure = (seconds: number, look: FigureLook) => ({
		...figureDraw(person, action, seconds, look, anchor),
		opacity,
	});
	const photo = input?.product.photo;
	if (input?.layers !== 'all' || !photo?.cutout || !featuresProduct(person, action)) {
		return { look: staging.look, reach: [], body: seconds => [figure(seconds, staging.look)], product: () => [] };
	}
	const look = { ...staging.look, pictured: true, blur: Math.min(staging.look.blur, SOFTEST_HAND) };
	const source = { cutout: photo.cutout, label: photo.label };
	const pictureOf = packPictures({ source, assetDir: input.assetDir, ink: look.color, light });
	function placed<Item extends Box>(seconds: number, make: (pack: SeenPack) => Item[]): Item[] {
		return packsSeen(person, action, seconds, look).flatMap(pack =>
			make(pack).map(item => shifted(item, anchor.x + pack.base.x, anchor.y + pack.base.y)),
		);
	}
	return {
		look,
		reach: steps(0, actionLayout(person, action, look).seconds, REACH_STEPS).flatMap(seconds =>
			placed(seconds, pack => [boxOf(pack)]),
		),
		body: seconds => [
			...placed(seconds, pack => [blot(light, 0.8, grown(boxOf(pack), HALO * pack.scale))]),
			figure(seconds, look),
			...placed(seconds, pack => (pack.grip === 'none' ? [contactShadow(pack)] : [])),
		],
		product: seconds => placed(seconds, pack => [pictureOf(pack)]),
	};
}
