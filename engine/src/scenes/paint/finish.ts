import { TYPE_ZONE_BOTTOM } from '../zones';
import { smoothStep } from './brush';
import { channelsOf, luminanceOf } from './colour';

/** The colours of the type over a set, and the colour that the set gives way to where they need contrast. */
export interface Inks {
	text: string;
	accent: string;
	ground: string;
	/** How far down the type runs, if not as far as usual. */
	reach?: number;
}

/** Above WCAG's 4.5, to leave room for grain and for the video's compression. */
const CONTRAST = 5.25;
const CAMERA_PLAY = 10;
const FADE_PIXELS = 260;
const LINEAR = Float32Array.from({ length: 256 }, (_, value) => luminanceOf(`rgb(${value},${value},${value})`));

export function isLightGround(inks: Inks): boolean {
	return luminanceOf(inks.ground) > luminanceOf(inks.text);
}

/** The brightest that a dark ground may be under these inks, or the darkest that a light one may be. */
function luminanceLimit(inks: Inks): number {
	const levels = [inks.text, inks.accent].map(ink => luminanceOf(ink) + 0.05);
	return (isLightGround(inks) ? Math.max(...levels) * CONTRAST : Math.min(...levels) / CONTRAST) - 0.05;
}

function luminance(red: number, green: number, blue: number): number {
	return 0.2126 * (LINEAR[red | 0] ?? 0) + 0.7152 * (LINEAR[green | 0] ?? 0) + 0.0722 * (LINEAR[blue | 0] ?? 0);
}

/**
 * Pulls every pixel behind the headline toward the ground colour, just far enough for the type to read, like a
 * graduated filter on a lens. Every layer of a set passes through it, so no mix of them can break the contrast.
 */
export function gradeForType(pixels: Uint8ClampedArray, width: number, frameY: (row: number) => number, inks: Inks) {
	const [groundRed, groundGreen, groundBlue] = channelsOf(inks.ground);
	const { reach = TYPE_ZONE_BOTTOM } = inks;
	const direction = isLightGround(inks) ? -1 : 1;
	// Square roots of luminance are close to sRGB values, in which the blend is linear.
	const limit = Math.sqrt(luminanceLimit(inks));
	const ground = Math.sqrt(luminanceOf(inks.ground));
	for (let row = 0; row * width * 4 < pixels.length; row++) {
		const strength = 1 - smoothStep(reach, reach + FADE_PIXELS, frameY(row));
		if (strength === 0) {
			return;
		}
		for (let offset = row * width * 4; offset < (row + 1) * width * 4; offset += 4) {
			const red = pixels[offset] ?? 0;
			const green = pixels[offset + 1] ?? 0;
			const blue = pixels[offset + 2] ?? 0;
			const level = Math.sqrt(luminance(red, green, blue));
			if ((level - limit) * direction > 0) {
				const share = (strength * (level - limit)) / (level - ground);
				pixels[offset] = red + (groundRed - red) * share;
				pixels[offset + 1] = green + (groundGreen - green) * share;
				pixels[offset + 2] = blue + (groundBlue - blue) * share;
			}
		}
	}
}

/** Film grain, which also hides the bands that a video encoder makes of smooth gradients. */
export function addGrain(pixels: Uint8ClampedArray, amount: number): void {
	// By the sum of two random bytes. Whole numbers are far quicker to clamp than fractions.
	const grains = Int16Array.from({ length: 511 }, (_, sum) => Math.round((sum / 255 - 1) * amount));
	// A xorshift: the seeded generator is too slow to call for every pixel.
	let state = 0x9e3779b9 | 0;
	for (let offset = 0; offset < pixels.length; offset += 4) {
		state ^= state << 13;
		state ^= state >>> 17;
		state ^= state << 5;
		const grain = grains[(state & 255) + ((state >>> 8) & 255)] ?? 0;
		pixels[offset] = (pixels[offset] ?? 0) + grain;
		pixels[offset + 1] = (pixels[offset + 1] ?? 0) + grain;
		pixels[offset + 2] = (pixels[offset + 2] ?? 0) + grain;
	}
}

/** The same inks, for type that runs down to `bottom`. */
export function reaching(inks: Inks, bottom: number): Inks {
	return { ...inks, reach: bottom + CAMERA_PLAY };
}
