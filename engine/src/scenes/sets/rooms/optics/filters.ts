import { clamp, type Size } from '../../../../geometry';

const POOL_RADIUS = 4;
/** How many samples' worth of trust goes to the usual value, which steadies a face too small to hold many. */
const USUAL_WEIGHT = 1;

/**
 * Adds up each pixel's neighbours on its own face, along a row or down a column as `gap` says. A pixel is a pair of
 * numbers. A row runs on into the next, which only the plate's unseen margins feel.
 */
function summedOnFaces(pairs: Float32Array, faces: Int32Array, first: number, gap: number): Float32Array {
	const totals = new Float32Array(pairs.length);
	const reach = POOL_RADIUS * gap;
	for (let pixel = first; pixel < faces.length; pixel++) {
		const face = faces[pixel];
		const before = pixel - gap;
		// Inside a face, the last pixel's total needs only one neighbour dropped and one added.
		const slides = before >= first + reach && faces[before] === face;
		let sum = slides ? (totals[before * 2] ?? 0) : 0;
		let count = slides ? (totals[before * 2 + 1] ?? 0) : 0;
		if (slides && faces[before - reach] === face) {
			sum -= pairs[(before - reach) * 2] ?? 0;
			count -= pairs[(before - reach) * 2 + 1] ?? 0;
		}
		for (let other = slides ? pixel + reach : pixel - reach; other <= pixel + reach; other += gap) {
			if (other >= 0 && other < faces.length && faces[other] === face) {
				sum += pairs[other * 2] ?? 0;
				count += pairs[other * 2 + 1] ?? 0;
			}
		}
		totals[pixel * 2] = sum;
		totals[pixel * 2 + 1] = count;
	}
	return totals;
}

/** Each sample with a count of one, and zeros where there is none. */
function counted(samples: Float32Array): Float32Array {
	const pairs = new Float32Array(samples.length * 2);
	for (let pixel = 0; pixel < samples.length; pixel++) {
		const sample = samples[pixel] ?? -1;
		if (sample >= 0) {
			pairs[pixel * 2] = sample;
			pairs[pixel * 2 + 1] = 1;
		}
	}
	return pairs;
}

/** The mean of the samples near each pixel on its own face. A pixel with no sample holds -1. */
export function pooled(samples: Float32Array, faces: Int32Array, { width }: Size, usual: number): Float32Array {
	const pairs = counted(samples);
	const first = Math.max(0, (pairs.indexOf(1) >> 1) - POOL_RADIUS * (width + 1));
	const totals = summedOnFaces(summedOnFaces(pairs, faces, first, 1), faces, first, width);
	const means = new Float32Array(samples.length);
	for (let pixel = 0; pixel < means.length; pixel++) {
		means[pixel] = ((totals[pixel * 2] ?? 0) + usual * USUAL_WEIGHT) / ((totals[pixel * 2 + 1] ?? 0) + USUAL_WEIGHT);
	}
	return means;
}

/** Running totals along each row, which goes on `reach` past both ends. They give the sum of any span in two reads. */
function rowTotals(pixels: Float32Array, width: number, height: number, reach: number): Float32Array {
	const totals = new Float32Array((width + reach * 2 + 1) * 3 * height);
	for (let row = 0, to = 3; row < height; row++, to += 3) {
		let red = 0, green = 0, blue = 0; // prettier-ignore
		for (let column = -reach; column < width + reach; column++, to += 3) {
			const from = (row * width + clamp(column, 0, width - 1)) * 3;
			totals[to] = red += pixels[from] ?? 0;
			totals[to + 1] = green += pixels[from + 1] ?? 0;
			totals[to + 2] = blue += pixels[from + 2] ?? 0;
		}
	}
	return totals;
}

/** Spreads each pixel of three channels over a disc, as a lens does what is out of focus. */
export function defocused(pixels: Float32Array, { width, height }: Size, radius: number): Float32Array {
	const reach = Math.ceil(radius - 0.5) | 0;
	const stride = (width + reach * 2 + 1) * 3;
	const totals = rowTotals(pixels, width, height, reach);
	const halves = Array.from({ length: reach * 2 + 1 }, (_, line) =>
		Math.min(reach, Math.round(Math.sqrt(Math.max(0, radius ** 2 - (line - reach) ** 2)))),
	);
	const share = 1 / halves.reduce((sum, half) => sum + half * 2 + 1, 0);
	const blurred = new Float32Array(pixels.length);
	// Where each line of the disc starts and ends in the totals, for the first pixel of a row.
	const ends = new Int32Array(halves.length * 2);
	for (let row = 0; row < height; row++) {
		for (const [line, half] of halves.entries()) {
			const middle = clamp(row + line - reach, 0, height - 1) * stride + reach * 3;
			ends[line * 2] = middle - half * 3;
			ends[line * 2 + 1] = middle + half * 3 + 3;
		}
		for (let part = 0, to = row * width * 3; part < width * 3; part += 3, to += 3) {
			let red = 0, green = 0, blue = 0; // prettier-ignore
			for (let line = 0; line < ends.length; line += 2) {
				const start = (ends[line] ?? 0) + part;
				const end = (ends[line + 1] ?? 0) + part;
				red += (totals[end] ?? 0) - (totals[start] ?? 0);
				green += (totals[end + 1] ?? 0) - (totals[start + 1] ?? 0);
				blue += (totals[end + 2] ?? 0) - (totals[start + 2] ?? 0);
			}
			blurred[to] = red * share;
			blurred[to + 1] = green * share;
			blurred[to + 2] = blue * share;
		}
	}
	return blurred;
}
