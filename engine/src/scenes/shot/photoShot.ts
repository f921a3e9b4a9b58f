import type { ProductPhoto } from '../../product/types';
import { type Draw, FRAME } from '../../render/frame';
import { downwards, fillBox, glow } from '../paint/brush';
import { fade, mix } from '../paint/colour';
import { painted } from '../paint/picture';
import { band, GRAIN, paintGloss } from '../sets/layers';
import { CREAM } from '../sets/palettes';
import type { Layer, Lighting, StageSet } from '../sets/types';
import type { Shot } from '../story/storyboard';
import type { SceneInput } from '../types';
import { UNDER_PRODUCT } from '../zones';
import { type Camera, scaledAbout } from './camera';
import { stageBacking } from './manner';
import { photoGround, photoSurround } from './photoGround';
import { labelChoices, type Placement, placeProduct, type Region, safeOrLarge } from './placement';
import { productPictures } from './product';
import { type Subject } from '../story/subject';

/** Room under the type, in which the shade behind it fades out before it reaches the product. */
const SHADE_ROOM = 120;
const MARGIN = 60;
const CLOSE_UP = { left: 150, right: 930, bottom: 1560 };
const PUSH = 0.07;
const SNAP = 0.05;

/** Places the product of a photo that fills the frame, below the type. */
export function placePhoto(whole: Subject, role: Shot['product'], typeBottom: number) {
	const [safe, large] = labelChoices(whole, role === 'closeUp');
	const stage: Region = {
		left: MARGIN,
		right: FRAME.width - MARGIN,
		top: typeBottom + SHADE_ROOM,
		bottom: role === 'paired' ? UNDER_PRODUCT.top : 1700,
		centreX: FRAME.width / 2,
		gravity: 0.35,
	};
	const placed = (subject: Subject) => ({
		product: placeProduct(subject, 0, { ...stage, ...(role === 'closeUp' ? CLOSE_UP : {}) }),
	});
	return safeOrLarge(placed(safe), placed(large)).product;
}

function stripLayer(lighting: Lighting, vivid: string): Layer {
	const { top, floor } = UNDER_PRODUCT;
	const strip = painted(['strip', lighting], band(top), { grain: GRAIN }, pen => {
		const dusk = downwards(pen, [
			[top, fade(lighting.dark, 0)],
			[top + 160, fade(lighting.dark, 0.9)],
			[floor, mix(lighting.dark, lighting.mid, 0.7)],
		]);
		fillBox(pen, band(top), dusk);
		glow(pen, FRAME.width / 2, floor - 40, 1150, vivid, 1, 0.5);
		glow(pen, FRAME.width / 2, floor - 120, 680, lighting.light, 0.95, 0.66);
		paintGloss(pen, floor, FRAME.width / 2, lighting);
	});
	return { ...strip, depth: 1 };
}

/** The photo is the place, so the set has no layers but a strip for the buyer. */
export function photoSet({ direction, swapped, person }: Shot): StageSet {
	const { shade, deep, vivid, lit } = swapped ? direction.colours.second : direction.colours.main;
	const lighting = { dark: shade, mid: deep, light: lit };
	return {
		description: 'the setting of the product photo',
		behind: person ? [stripLayer(lighting, vivid)] : [],
		before: [],
		inks: { text: CREAM, accent: CREAM, ground: mix(deep, shade, 0.3) },
		lighting,
		person: { as: 'silhouette', colour: shade },
		floor: 'matte',
	};
}

interface PhotoShot {
	photo: ProductPhoto;
	subject: Subject;
	placement: Placement;
	assetDir: string;
	typeBottom: number;
	set: StageSet;
	lightX: number;
	shot: Shot;
	input: SceneInput;
}

/** The photo and its ground move as one, and grow from the product's top so that nothing rises behind the type. */
export function stagePhoto({ set, ...staging }: PhotoShot) {
	const { box } = staging.placement;
	const pivot = { x: box.x + box.width / 2, y: box.y };
	const tones = { panel: set.inks.ground, shade: mix(set.lighting.mid, '#363636', 0.72) };
	const grounding = { ...staging, ...tones };
	const ground = photoGround(grounding);
	const { product } = productPictures(staging);
	// Only a sensation is worth laying over a real photograph.
	const backing = staging.shot.sensation ? stageBacking({ ...staging, set }, box) : null;
	const front = backing ? [photoSurround(grounding), product] : [product];
	return ({ seconds, progress, heldBack }: Camera) => {
		const scale = 1 - PUSH * (1 - progress) - SNAP * heldBack;
		const moved = (draw: Draw) => scaledAbout(draw, pivot, scale);
		return [moved(ground), ...(backing?.(seconds, { scale, slide: 0 }) ?? []), ...front.map(moved)];
	};
}
