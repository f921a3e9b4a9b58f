import type { ProductPhoto } from '../../product/types';
import { type Draw, FRAME } from '../../render/frame';
import { mix } from '../paint/colour';
import { CREAM } from '../sets/palettes';
import type { StageSet } from '../sets/types';
import type { Shot } from '../story/storyboard';
import type { SceneInput } from '../types';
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
		bottom: 1700,
		centreX: FRAME.width / 2,
		gravity: 0.35,
	};
	const placed = (subject: Subject) => ({
		product: placeProduct(subject, 0, { ...stage, ...(role === 'closeUp' ? CLOSE_UP : {}) }),
	});
	return safeOrLarge(placed(safe), placed(large)).product;
}

/** The photo is the place, so the set has no layers. */
export function photoSet({ direction, swapped }: Shot): StageSet {
	const { shade, deep, vivid, lit } = swapped ? direction.colours.second : direction.colours.main;
	const lighting = { dark: shade, mid: deep, light: lit };
	return {
		description: 'the setting of the product photo',
		behind: [],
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
