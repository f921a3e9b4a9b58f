import { type Box, clamp, enclose } from '../../geometry';
import { itemAt } from '../../lists';
import { type Draw, FRAME } from '../../render/frame';
import { actionLayout, featuresProduct, figureDraw, type FigureLook } from '../figure';
import type { SceneInput } from '../types';
import { type Camera, scaledAbout, seenAt, shifted } from './camera';
import { onFloor } from './floorShadow';
import { stageFigure } from './heldProduct';
import type { ShotPlan } from './plan';
import { railingDraw } from './railing';

const BLUR = { shadow: 3.5, silhouette: 3.2, print: 1.8, floor: 11 };
/** The wall's texture and light show through a shadow. */
const SHADOW_OPACITY = 0.95;

interface StagedPerson {
	/** Pixels a second at which the camera tracks with them. */
	speed: number;
	/** `before` is the set's foreground, which passes over the person but not over the product. */
	draws(camera: Camera, before?: Draw[]): Draw[];
}

/** The camera never takes a held product nearer than this to the side of the frame, or to the type. */
const PRODUCT_MARGIN = { left: 110, right: 72, type: 16 };

/** Holds the camera back, or moves it aside, as far as keeps the face and the product in full view. */
function keptInView(product: Box[], headToFloor: Box, typeBottom: number): (draw: Draw) => Draw {
	if (product.length === 0) {
		return draw => draw;
	}
	const both = enclose(...product, headToFloor);
	const width = Math.min(both.width, FRAME.width - PRODUCT_MARGIN.left - PRODUCT_MARGIN.right);
	const left = clamp(both.x, PRODUCT_MARGIN.left, FRAME.width - PRODUCT_MARGIN.right - width);
	// Their feet stay on the floor, and a body that runs off the frame still does.
	const pivot = { x: both.x, y: Math.min(headToFloor.y + headToFloor.height, FRAME.height) };
	const fitted = <Item extends Box>(item: Item) => scaledAbout(item, pivot, width / both.width);
	const down = Math.max(0, typeBottom + PRODUCT_MARGIN.type - fitted(enclose(...product)).y);
	return draw => shifted(fitted(draw), left - both.x, down);
}

export function stagePerson({ shot, layout, set, person: framed }: ShotPlan, input: SceneInput): StagedPerson {
	if (!shot.person || !framed) {
		return { speed: 0, draws: (_, before = []) => before };
	}
	const { action } = shot.person;
	const { person } = shot.direction;
	const { height, facing, crop, anchor } = framed;
	const { as, colour, echoes = [] } = set.person;
	const { light } = set.lighting;
	const plain: FigureLook = { facing, height, crop, color: colour, blur: BLUR[as] };
	// The camera only moves in, so what starts below the frame stays there.
	const sunk = Math.max(0, Math.floor(anchor.y - FRAME.height));
	const look = { ...plain, sunk, rim: as === 'silhouette' ? { color: light, from: facing } : undefined };
	const opacity = as === 'shadow' ? SHADOW_OPACITY : 1;
	// In a hand, a dark outline reads as anything but the product.
	const isPictured = !shot.product || featuresProduct(person, action) === 'held';
	const figure = stageFigure({ person, action, look, anchor, light, opacity }, isPictured ? input : null);
	const { head, groundSpeed, railing } = actionLayout(person, action, look);
	const headToFloor = { x: anchor.x + head.x, y: anchor.y + head.y, width: 0, height: -head.y };
	const rails = railing > 0 ? [railingDraw(railing, anchor.x, anchor.y, colour)] : [];
	const ahead = facing === 'left' ? -1 : 1;

	function underfoot(seconds: number): Draw[] {
		if (layout.horizon === null) {
			return [];
		}
		const flipped = figureDraw(person, action, seconds, { ...plain, blur: BLUR.floor, flipped: true }, anchor);
		return [{ ...(set.floor === 'matte' ? onFloor(flipped, ahead) : onFloor(flipped, 0, 0.8)), opacity: 0.5 }];
	}

	return {
		speed: groundSpeed,
		draws(camera, before = []) {
			const { seconds } = camera;
			const copies = echoes.map(({ x, y, lag = 0, ...echo }) => ({
				...shifted(figureDraw(person, action, seconds - lag, figure.look, anchor), -ahead * x, y),
				opacity: echo.opacity,
			}));
			const draws = [...underfoot(seconds), ...copies, ...rails, ...figure.body(seconds)];
			const seen = (draw: Draw) => seenAt(draw, 1, camera);
			const seenBox = (box: Box) => seen({ ...itemAt(draws, 0), ...box });
			const kept = keptInView(shot.product ? [] : figure.reach.map(seenBox), seenBox(headToFloor), layout.typeBottom);
			const moved = (draw: Draw) => kept(seen(draw));
			return [...draws.map(moved), ...before, ...figure.product(seconds).map(moved)];
		},
	};
}
