import { FRAME } from '../src/render/frame';

/** The sRGB colour at a point of a composed frame, by the BT.709 formulas. */
export function colourAt(frame, x, y) {
	const area = FRAME.width * FRAME.height;
	const chroma = (y >> 1) * (FRAME.width / 2) + (x >> 1);
	const luma = (frame[y * FRAME.width + x] - 16) / 219;
	const u = (frame[area + chroma] - 128) / 224;
	const v = (frame[area * 1.25 + chroma] - 128) / 224;
	return [luma + 1.5748 * v, luma - 0.1873 * u - 0.4681 * v, luma + 1.8556 * u].map(value => value * 255);
}

export function colourError(actual, expected) {
	return Math.max(...actual.map((value, channel) => Math.abs(value - expected[channel])));
}
