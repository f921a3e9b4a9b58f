import { type Box, clamp } from '../../geometry';
import { type Draw, FRAME } from '../../render/frame';
import { actionLayout, type FigureLook } from '../figure';
import type { StageSet } from '../sets/types';
import type { Shot } from '../story/storyboard';
import type { SceneInput } from '../types';
import { FLOOR_Y } from '../zones';
import { type Camera, layerDraws, scaledAbout, shifted } from './camera';
import { frameInInset, measuresOf, personOf } from './framing';
import { stageFigure } from './heldProduct';
import type { InsetPlacement } from './insetLayout';
import { mountDraw } from './mounts';

/** The part of a place that is worth showing: from under its type to a little in front of the person's feet. */
const VIEW = { top: 580, bottom: 1710 };
/** A low, wide inset shows a person from the waist up, against the horizon. */
const HORIZON_VIEW_BOTTOM = 1520;

export interface InsetPlan extends InsetPlacement {
	place: StageSet;
	person: Shot['person'];
}

/** `part` as it lies in `to`, given where it lies in `from`. */
function carried<Item extends Box>(part: Item, from: Box, to: Box): Item {
	return shifted(scaledAbout(part, from, to.width / from.width), to.x - from.x, to.y - from.y);
}

function overlapOf(a: Box, b: Box): Box {
	const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
	return {
		x,
		y,
		width: Math.min(a.x + a.width, b.x + b.width) - x,
		height: Math.min(a.y + a.height, b.y + b.height) - y,
	};
}

/** The part of the place that the inset shows, with its light behind the person. */
function viewOf({ box, clear }: InsetPlacement, bottom: number): Box {
	const scale = Math.max(box.height / (VIEW.bottom - VIEW.top), box.width / FRAME.width);
	const [width, height] = [box.width / scale, box.height / scale];
	const x = clamp(FRAME.width / 2 - (clear.x + clear.width / 2 - box.x) / scale, 0, FRAME.width - width);
	return { x, y: Math.max(VIEW.top, bottom - height), width, height };
}

/** A moving picture of the person in their place, in its mount. `page` is the set that it lies on. */
export function stageInset(
	whole: Shot,
	inset: InsetPlan,
	page: StageSet,
	facing: FigureLook['facing'],
	input: SceneInput,
): (camera: Camera) => Draw[] {
	const { box, clear, place } = inset;
	const shot = { ...whole, person: inset.person };
	const { person, treatment } = shot.direction;
	const { action } = personOf(shot);
	const floor = carried({ x: 0, y: FLOOR_Y, width: 0, height: 0 }, viewOf(inset, VIEW.bottom), box).y;
	const { height, anchor, cropped: close } = frameInInset(shot, clear, floor, measuresOf(shot, facing));
	const view = viewOf(inset, close ? HORIZON_VIEW_BOTTOM : VIEW.bottom);
	const look: FigureLook = {
		facing,
		height,
		color: place.person.colour,
		blur: 2,
		rim: { color: place.lighting.light, from: facing },
	};
	const speed = (actionLayout(person, action, look).groundSpeed * view.width) / box.width;
	const figure = stageFigure(
		{ person, action, look, anchor, light: place.lighting.light },
		shot.product ? null : input,
	);
	const mount = mountDraw(treatment.mount, box, page.lighting, facing === 'left' ? 1 : -1);
	return camera => {
		// It grows from its top and arrives from below, so it never rises behind the type.
		const pivot = { x: box.x + box.width / 2, y: box.y };
		const moved = shifted(scaledAbout(box, pivot, 1 + camera.zoom * 0.25), camera.pan * 0.3, camera.jolt * 110);
		const seen = (layers: StageSet['behind']) =>
			layers
				.flatMap(layer => layerDraws(layer, camera, speed * camera.seconds * (close ? 0.5 : 1)))
				.map(draw => ({
					...carried(draw, view, moved),
					clip: draw.clip ? overlapOf(carried(draw.clip, view, moved), moved) : moved,
				}));
		const near = (draw: Draw) => ({
			...carried(scaledAbout(draw, { x: anchor.x, y: box.y }, 1 + camera.zoom * 0.3), box, moved),
			clip: moved,
		});
		return [
			...seen(place.behind),
			...figure.body(camera.seconds).map(near),
			...seen(place.before),
			...figure.product(camera.seconds).map(near),
			carried(mount, box, moved),
		];
	};
}
