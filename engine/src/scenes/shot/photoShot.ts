import type { ProductPhoto } from '../../product/types';
import { type Draw, FRAME } from '../../render/frame';
import { mix } from '../paint/colour';
import { CREAM } from '../sets/palettes';
import type { StageSet } from '../sets/types';
import type { Shot } from '../story/storyboard';
import type { SceneInput } from '../types';
import { CUE_BOX } from '../zones';
import { type Camera, scaledAbout } from './camera';
import { stageBacking } from './manner';
import { photoGround, photoSurround } from './photoGround';
import { type Placement, placeProduct, type Region } from './placement';
import { productPictures } from './product';
import { type Subject } from '../story/subject';

/** Room under the type, in which the shade behind it fades out before it reaches the product. */
const SHADE_ROOM = 120;
const MARGIN = 60;
/** On a tabletop, the product leaves room on the right for a glass or a bowl. */
const TABLETOP = { right: 560, bottom: 1540, centreX: 300, gravity: 0.85 };
const CLOSE_UP = { left: 150, right: 930, bottom: 1560 };
const CUE_GAP = 16;
const BESIDE_CUE_LEAST_SIZE = 0.75;
const PUSH = 0.07;
const SNAP = 0.05;
/** Above an inset, the product ends here. */
const SHARED_BASE = 1160;

/** Places the product of a photo that fills the frame, below the type and clear of any cue. One set `aside` leaves room for an effect. */
export function placePhoto(whole: Subject, role: Shot['product'], typeBottom: number, cued: boolean) {
	const subject = role === 'closeUp' ? whole : { ...whole, label: whole.name };
	const stage: Region = {
		left: MARGIN,
		right: FRAME.width - MARGIN,
		top: typeBottom + SHADE_ROOM,
		bottom: role === 'paired' ? SHARED_BASE : 1700,
		centreX: FRAME.width / 2,
		gravity: 0.35,
	};
	if (cued) {
		const above = placeProduct(subject, 0, { ...stage, bottom: CUE_BOX.y - CUE_GAP, gravity: 1 });
		const beside = placeProduct(subject, 0, { ...stage, left: CUE_BOX.x + CUE_BOX.width + CUE_GAP });
		return role === 'paired' || beside.scale < above.scale * BESIDE_CUE_LEAST_SIZE ? above : beside;
	}
	const room = role === 'tabletop' ? TABLETOP : role === 'closeUp' ? CLOSE_UP : {};
	return placeProduct(subject, 0, { ...stage, ...room });
}

/** A set with no layers of its own, since the photo is the place. */
export function photoSet({ direction, swapped }: Shot): StageSet {
	const { shade, deep, lit, accent } = swapped ? direction.second : direction.main;
	return {
		description: 'the setting of the product photo',
		behind: [],
		before: [],
		inks: { text: CREAM, accent, ground: mix(deep, shade, 0.3) },
		lighting: { dark: shade, mid: deep, light: lit },
		person: { as: 'silhouette', colour: shade },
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
