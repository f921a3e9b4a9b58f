import { differenceEuclidean, formatHex, oklab } from 'culori';
import { clamp, lerp, type Size } from '../../geometry';
import type { Coat } from './coats';
import { channels, softened, WORD_PIXELS } from './ink';
import { drawnHeight, extentOf } from './shapes';
import { type Lens, printed } from './stencil';

/** In Oklab. Any nearer to the silhouette's colour, and the product would be lost in it. */
const LEAST_DIFFERENCE = 0.27;
/** How far the foot of the product sinks into the silhouette's colour. */
const FOOT_SHADE = 0.2;
/** Pixels round the product for its keyline, and for the border that softening leaves alone. */
const PATCH_MARGIN = 2 * WORD_PIXELS;
const KEYLINE_WEIGHT = 4;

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

/**
 * Paints the product into an upright figure. A keyline of the silhouette's colour goes round it,
 * so that it still reads against a ground of its own colour, and white reads against white.
 */
export function paintAccent(pixels: Uint8Array, size: Size, lens: Lens, coats: Coat[], colour: string): void {
	const patch = patchOf(coats, size, lens);
	if (patch.width <= 0 || patch.height <= 0) {
		return;
	}
	const moved = { ...lens, offsetX: lens.offsetX - patch.x, offsetY: lens.offsetY - patch.y };
	const paint = printed(coats, patch, moved);
	const spread = softened(paint, patch);
	const [red, green, blue] = channels(colour);
	const [redAndBlue, greenAlone] = [red | (blue << 16), green << 8];
	const [words, picture] = [new Int32Array(spread.buffer), new Int32Array(pixels.buffer)];
	const stride = patch.width / WORD_PIXELS;
	for (let y = 0; y < patch.height; y++) {
		const light = Math.round(lerp(257, 257 * (1 - FOOT_SHADE), y / patch.height));
		const shift = (patch.y + y) * size.width + patch.x - y * patch.width;
		for (let word = y * stride; word < (y + 1) * stride; word++) {
			for (let i = word * WORD_PIXELS, end = words[word] === 0 ? i : i + WORD_PIXELS; i < end; i++) {
				const under = picture[i + shift] ?? 0;
				const share = ((paint[i] ?? 0) * light) >> 8;
				const alpha = Math.max(under >>> 24, Math.min(255, (spread[i] ?? 0) * KEYLINE_WEIGHT));
				// Red and blue lie far enough apart in a word to be blended together.
				const outer = Math.imul(under & 0xff00ff, 256 - share) + Math.imul(redAndBlue, share);
				const middle = (under & 0xff00) * (256 - share) + greenAlone * share;
				picture[i + shift] = ((outer >>> 8) & 0xff00ff) | ((middle >>> 8) & 0xff00) | (alpha << 24);
			}
		}
	}
}
