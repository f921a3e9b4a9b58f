import type { Draw } from '../../render/frame';
import { FALL } from '../sets';

/** The share of a shadow that is left at its far end. */
const FAINTEST = 0.05;

/** Slides each row of a picture further than the last, and fades it. */
function sheared(source: Uint8Array | Uint8ClampedArray, width: number, height: number, lean: number, wider: number) {
	const pixels = new Uint8Array(wider * height * 4);
	for (let y = 0; y < height; y++) {
		const slide = lean * y + (lean < 0 ? wider - width : 0);
		const strength = 1 - (1 - FAINTEST) * (y / height);
		const alphaAt = (x: number) => (x >= 0 && x < width ? (source[(y * width + x) * 4 + 3] ?? 0) : 0);
		for (let x = 0, offset = y * wider * 4; x < wider; x++, offset += 4) {
			const left = Math.floor(x - slide);
			const share = x - slide - left;
			// A shadow is all one colour, which its clear pixels have too.
			pixels[offset] = source[0] ?? 0;
			pixels[offset + 1] = source[1] ?? 0;
			pixels[offset + 2] = source[2] ?? 0;
			pixels[offset + 3] = (alphaAt(left) * (1 - share) + alphaAt(left + 1) * share) * strength;
		}
	}
	return pixels;
}

/** An upside-down figure, laid along the floor as the light falls. `side` is 1 to the right, -1 to the left and 0 toward the lens. */
export function onFloor(flipped: Draw, side: number, length = FALL.near): Draw {
	const { picture } = flipped;
	const lean = side * FALL.aside;
	const wider = picture.width + Math.ceil(Math.abs(lean) * picture.height);
	const extra = (flipped.width * (wider - picture.width)) / picture.width;
	return {
		x: flipped.x - (side < 0 ? extra : 0),
		y: flipped.y,
		width: flipped.width + extra,
		height: flipped.height * length,
		picture: {
			key: JSON.stringify(['onFloor', side, picture.key]),
			width: wider,
			height: picture.height,
			paint: async () => sheared(await picture.paint(), picture.width, picture.height, lean, wider),
		},
	};
}
