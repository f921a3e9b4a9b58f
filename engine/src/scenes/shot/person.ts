import { type Box, clamp, enclose } from '../../geometry';
import { itemAt } from '../../lists';
import { type Draw, FRAME } from '../../render/frame';
import { actionLayout, figureDraw, type FigureLook } from '../figure';
import { isLightGround } from '../paint/finish';
import { hasFloor } from '../sets';
import type { SceneInput } from '../types';
import { type Camera, scaledAbout, seenAt, shifted } from './camera';
import { frameInSet, measuresOf } from './framing';
import { stageFigure } from './heldProduct';
import type { Layout } from './layout';
import type { ShotPlan } from './plan';

const BLUR = { shadow: 3.5, silhouette: 2.5, print: 1.8 };

interface StagedPerson {
	/** Pixels a second at which the camera tracks with them. */
	speed: number;
	/** `before` is the set's foreground, which passes over the person but not over the product. */
	draws(camera: Camera, before?: Draw[]): Draw[];
}

/** The person looks toward the product, or to where it last was. */
export function facingOf({ productLeft }: Layout): FigureLook['facing'] {
	return productLeft ? 'left' : 'right';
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

export function stagePerson({ shot, layout, set, ledgeY }: ShotPlan, input: SceneInput): StagedPerson {
	if (!shot.person || shot.inset) {
		return { speed: 0, draws: (_, before = []) => before };
	}
	const { action } = shot.person;
	const { person } = shot.direction;
	const facing = facingOf(layout);
	const { height, anchor, cropped } = frameInSet(shot, layout, ledgeY, measuresOf(shot, facing));
	const { as, colour } = set.person;
	const { light } = set.lighting;
	const plain: FigureLook = { facing, height, color: colour, blur: BLUR[as] };
	// The camera only moves in, so what starts below the frame stays there.
	const sunk = Math.max(0, Math.floor(anchor.y - FRAME.height));
	const rim = as === 'silhouette' ? { color: light, from: facing } : undefined;
	const lit: FigureLook = { ...plain, sunk, rim };
	// The wall's texture and light show through a shadow.
	const opacity = as === 'shadow' ? (isLightGround(set.inks) ? 0.88 : 0.92) : 1;
	const figure = stageFigure({ person, action, look: lit, anchor, light, opacity }, shot.product ? null : input);
	const { head, groundSpeed } = actionLayout(person, action, lit);
	const headToFloor = { x: anchor.x + head.x, y: anchor.y + head.y, width: 0, height: -head.y };
	return {
		speed: groundSpeed * (cropped ? 0.5 : 1),
		draws(camera, before = []) {
			const draws = [...figure.body(camera.seconds)];
			if (hasFloor(shot.set) && ledgeY === null && !cropped) {
				const cast = figureDraw(person, action, camera.seconds, { ...plain, blur: 12, flipped: true }, anchor);
				draws.unshift({ ...cast, height: cast.height * 0.55, opacity: 0.5 });
			}
			const seen = (draw: Draw) => seenAt(draw, as === 'silhouette' ? 1 : 0.7, camera);
			const seenBox = (box: Box) => seen({ ...itemAt(draws, 0), ...box });
			const spine = seenBox(headToFloor);
			const kept = keptInView(figure.reach.map(seenBox), spine, layout.typeBottom);
			const moved = (draw: Draw) => kept(seen(draw));
			return [...draws.map(moved), ...before, ...figure.product(camera.seconds).map(moved)];
		},
	};
}
