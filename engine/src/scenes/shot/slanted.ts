import type { Draw } from '../../render/frame';
import { FALL } from '../sets';

/** Slides each row of a picture further than the last, and fades it down to `faintest`. */
function sheared(
	source: Uint8Array | Uint8ClampedArray,
	width: number,
	height: number,
	lean: number,
	wider: number,
	faintest: number,
) {
	const pixels = new Uint8Array(wider * height * 4);
	for (let y = 0; y < height; y++) {
		const slide = lean * y + (lean < 0 ? wider - width : 0);
		const strength = 1 - (1 - faintest) * (y / height);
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

/** A one-colour picture whose foot lies `lean` of its height further right than its top. */
function slanted(draw: Draw, lean: number, faintest: number): Draw {
	const { picture } = draw;
	const wider = picture.width + Math.ceil(Math.abs(lean) * picture.height);
	const extra = (draw.width * (wider - picture.width)) / picture.width;
	return {
		...draw,
		x: draw.x - (lean < 0 ? extra : 0),
		width: draw.width + extra,
		picture: {
			key: JSON.stringify([JSON.parse(picture.key), lean, faintest]),
			width: wider,
			height: picture.height,
			paint: async () => sheared(await picture.paint(), picture.width, picture.height, lean, wider, faintest),
		},
	};
}

/** An upside-down figure, laid along the floor as the light falls. `side` is 1 to the right, -1 to the left and 0 toward the lens. */
export function onFloor(flipped: Draw, side: number, length = FALL.near): Draw {
	return { ...slanted(flipped, side * FALL.aside, 0.1), height: flipped.height * length };
}

/** A figure's long shadow on the ground, as seen from above, with its feet toward `side`. */
export function fromAbove(upright: Draw, side: number): Draw {
	return slanted(upright, side * 0.3, 1);
}
