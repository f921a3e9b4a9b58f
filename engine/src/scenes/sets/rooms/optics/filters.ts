import { clamp, type Size } from '../../../../geometry';

const POOL_RADIUS = 4;
/** How many samples' worth of trust goes to the usual value, which steadies a face too small to hold many. */
const USUAL_WEIGHT = 1;

/** The mean of the samples near each pixel on its own face. A pixel with no sample holds -1. */
export function pooled(samples: Float32Array, faces: Int32Array, { width }: Size, usual: number): Float32Array {
	const area = samples.length;
	const [sums, counts] = [new Float32Array(area), new Float32Array(area)];
	const means = new Float32Array(area);
	const first = Math.max(0, samples.findIndex(sample => sample >= 0) - POOL_RADIUS * width);
	for (let pixel = first; pixel < area; pixel++) {
		const sample = samples[pixel] ?? -1;
		const face = faces[pixel];
		if (sample >= 0) {
			const column = pixel % width;
			const last = pixel + Math.min(POOL_RADIUS, width - 1 - column);
			for (let other = pixel - Math.min(POOL_RADIUS, column); other <= last; other++) {
				if (faces[other] === face) {
					sums[other] = (sums[other] ?? 0) + sample;
					counts[other] = (counts[other] ?? 0) + 1;
				}
			}
		}
	}
	for (let pixel = first; pixel < area; pixel++) {
		const face = faces[pixel];
		let sum = usual * USUAL_WEIGHT;
		let count = USUAL_WEIGHT;
		const last = Math.min(area - 1, pixel + POOL_RADIUS * width);
		for (let other = Math.max(pixel % width, pixel - POOL_RADIUS * width); other <= last; other += width) {
			if (faces[other] === face) {
				sum += sums[other] ?? 0;
				count += counts[other] ?? 0;
			}
		}
		means[pixel] = sum / count;
	}
	return means;
}

/** Spreads each pixel of three channels over a disc, as a lens does what is out of focus. */
export function defocused(pixels: Float32Array, { width, height }: Size, radius: number): Float32Array {
	const reach = Math.ceil(radius - 0.5);
	const stride = (width + reach * 2 + 1) * 3;
	// Running totals along each row, which goes on past both ends, give the sum of any span in two reads.
	const totals = new Float32Array(stride * height);
	for (let row = 0; row < height; row++) {
		for (let column = 0; column < width + reach * 2; column++) {
			const from = (row * width + clamp(column - reach, 0, width - 1)) * 3;
			for (let channel = 0, to = row * stride + column * 3; channel < 3; channel++, to++) {
				totals[to + 3] = (totals[to] ?? 0) + (pixels[from + channel] ?? 0);
			}
		}
	}
	const halves = Array.from({ length: reach * 2 + 1 }, (_, line) =>
		Math.min(reach, Math.round(Math.sqrt(Math.max(0, radius ** 2 - (line - reach) ** 2)))),
	);
	const share = 1 / halves.reduce((sum, half) => sum + half * 2 + 1, 0);
	const blurred = new Float32Array(pixels.length);
	for (let row = 0; row < height; row++) {
		halves.forEach((half, line) => {
			const start = clamp(row + line - reach, 0, height - 1) * stride + (reach - half) * 3;
			const end = start + (half * 2 + 1) * 3;
			for (let part = 0, to = row * width * 3; part < width * 3; part++, to++) {
				blurred[to] = (blurred[to] ?? 0) + ((totals[end + part] ?? 0) - (totals[start + part] ?? 0)) * share;
			}
		});
	}
	return blurred;
}
