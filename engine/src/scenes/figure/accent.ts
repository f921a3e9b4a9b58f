import { differenceEuclidean, formatHex, oklab } from 'culori';
import { clamp, type Size } from '../../geometry';
import { mix } from '../paint/colour';
import type { Coat } from './coats';
import { channels, softened, WORD_PIXELS } from './ink';
import { drawnHeight, extentOf } from './shapes';
import { type Lens, printed } from './stencil';
import type { Article } from './types';

/** In Oklab. Any nearer to the silhouette's colour, and the product would be lost in it. */
const LEAST_DIFFERENCE = 0.27;
/** Light from above dies away inside the product over this many centimetres, down to this share, which rounds it. */
const MODELLING = { depth: 5, shade: 0.6 };
/** Pixels round the product for the border that softening leaves alone. */
const PATCH_MARGIN = 2 * WORD_PIXELS;
/** Worn at its full colour, a product would turn the silhouette into a cartoon. */
const WORN: (Article | undefined)[] = ['gloves', 'hat', 'bag', 'backpack'];
const WORN_SHADE = 0.36;

const difference = differenceEuclidean('oklab');

/** The product's colour, made only as much lighter or darker as parts it from the silhouette. Black turns charcoal. */
export function legible(accent: string, silhouette: string): string {
	const [own, ground] = [oklab(accent), oklab(silhouette)];
	if (!own || !ground || difference(own, ground) >= LEAST_DIFFERENCE) {
		return accent;
	}
	const gap = Math.sqrt(LEAST_DIFFERENCE ** 2 - (own.a - ground.a) ** 2 - (own.b - ground.b) ** 2);
	return formatHex({ ...own, l: ground.l + (ground.l < 0.6 ? gap : -gap) });
}

export function toneOf(accent: string, article: Article | undefined, silhouette: string): string {
	return legible(mix(accent, silhouette, WORN.includes(article) ? WORN_SHADE : 0), silhouette);
}

/** The part of the picture that the product lies in, so that a cup costs a cup's worth of pixels. */
function patchOf(coats: Coat[], { width, height }: Size, lens: Lens) {
	const extent = extentOf(coats.flatMap(([shapes, strength]) => (strength > 0 ? shapes : [])));
	const xs = [extent.left, extent.right].map(x => lens.offsetX + x * lens.scaleX);
	const onWord = (x: number) => clamp(Math.round(x / WORD_PIXELS) * WORD_PIXELS, 0, width);
	const rowOf = (y: number, margin: number) =>
		clamp(Math.round(lens.offsetY + drawnHeight(y) * lens.scaleY) + margin, 0, height);
	const [x, y] = [onWord(Math.min(...xs) - PATCH_MARGIN), rowOf(extent.top, -WORD_PIXELS)];
	return { x, y, width: onWord(Math.max(...xs) + PATCH_MARGIN) - x, height: rowOf(extent.bottom, WORD_PIXELS) - y };
}

/** Paints the product into an upright figure, out to the silhouette's own edge. */
export function paintAccent(pixels: Uint8Array, size: Size, lens: Lens, coats: Coat[], colour: string): void {
	const patch = patchOf(coats, size, lens);
	if (patch.width <= 0 || patch.height <= 0) {
		return;
	}
	const moved = { ...lens, offsetX: lens.offsetX - patch.x, offsetY: lens.offsetY - patch.y };
	const paint = softened(printed(coats, patch, moved), patch);
	const [red, green, blue] = channels(colour);
	const [redAndBlue, greenAlone] = [red | (blue << 16), green << 8];
	const picture = new Int32Array(pixels.buffer);
	const fades = Math.exp(-1 / (MODELLING.depth * Math.abs(lens.scaleY)));
	const light = new Float32Array(patch.width).fill(1);
	for (let y = 0; y < patch.height; y++) {
		const row = (patch.y + y) * size.width + patch.x;
		for (let x = 0; x < patch.width; x++) {
			const cover = paint[y * patch.width + x] ?? 0;
			const lit = cover === 0 ? 1 : (light[x] ?? 1) * fades;
			light[x] = lit;
			if (cover > 0) {
				const under = picture[row + x] ?? 0;
				const share = Math.round(cover * (MODELLING.shade + (1 - MODELLING.shade) * lit));
				// Red and blue lie far enough apart in a word to be blended together.
				const outer = Math.imul(under & 0xff00ff, 256 - share) + Math.imul(redAndBlue, share);
				const middle = (under & 0xff00) * (256 - share) + greenAlone * share;
				picture[row + x] = ((outer >>> 8) & 0xff00ff) | ((middle >>> 8) & 0xff00) | (under & 0xff000000);
			}
		}
	}
}
