// AssemblyScript, compiled to WebAssembly by scripts/build.ts. The caller owns all memory and passes addresses.
// Samples are premultiplied bytes. Between the two passes of a resample they are 16-bit, scaled by 128.

const LANES = 8;
/** For each group of eight columns: left indexes, right indexes, left weights, right weights, source offset. */
const TAP_BYTES = 80;
const MAX_COLUMNS = 1088;
const ROW_BYTES = MAX_COLUMNS * 2;
const FULL: i16 = 255 * 128;
/** As a 15-bit fraction. */
const ONE: i16 = 32767;

const taps = memory.data((MAX_COLUMNS / LANES) * TAP_BYTES, 16);
/** Two resampled source rows, each as colour then alpha. A source row lives in the slot of its parity. */
const rows = memory.data(4 * ROW_BYTES, 16);

export function firstFreeAddress(): usize {
	return __heap_base;
}

/** Splits RGBA into premultiplied BT.709 planes. The width and height of the planes are rounded up to even. */
export function splitPlanes(rgba: usize, width: i32, height: i32, luma: usize, alpha: usize, chroma: usize): void {
	const halfWidth = (width + 1) >> 1;
	const halfSize = halfWidth * ((height + 1) >> 1);
	for (let top = 0; top < height; top += 2) {
		for (let left = 0; left < width; left += 2) {
			let sumU = 0;
			let sumV = 0;
			let sumAlpha = 0;
			for (let corner = 0; corner < 4; corner++) {
				const x = left + (corner & 1);
				const y = top + (corner >> 1);
				const pixel = load<u32>(rgba + ((min(y, height - 1) * width + min(x, width - 1)) << 2));
				const r = <i32>(pixel & 255);
				const g = <i32>((pixel >> 8) & 255);
				const b = <i32>((pixel >> 16) & 255);
				const a = <i32>(pixel >> 24);
				const at = y * halfWidth * 2 + x;
				store<u8>(luma + at, ((2991 * r + 10064 * g + 1016 * b + (16 << 14)) * a + 255 * 8192) / (255 << 14));
				store<u8>(alpha + at, a);
				sumU += ((-1649 * r - 5547 * g + 7196 * b + (128 << 14)) >> 4) * a;
				sumV += ((7196 * r - 6536 * g - 660 * b + (128 << 14)) >> 4) * a;
				sumAlpha += a;
			}
			// Scaled by the rounded alpha, or faint grey would take on a tint.
			const meanAlpha = (sumAlpha + 2) >> 2;
			const scale: f32 = sumAlpha ? <f32>meanAlpha / <f32>(sumAlpha * (255 << 10)) : 0;
			const at = chroma + (top >> 1) * halfWidth + (left >> 1);
			store<u8>(at, <i32>(<f32>sumU * scale + 0.5));
			store<u8>(at + halfSize, <i32>(<f32>sumV * scale + 0.5));
			store<u8>(at + 2 * halfSize, meanAlpha);
		}
	}
}

/** Records for each row the first and last column that it or a neighbouring row shows. True if all is opaque. */
export function findSpans(alpha: usize, width: i32, height: i32, spans: usize): bool {
	let lowest = 255;
	for (let y = 0; y < height; y++) {
		store<u32>(spans + (y << 2), width);
	}
	for (let y = 0; y < height; y++) {
		const row = alpha + y * width;
		let first = 0;
		let last = width - 1;
		while (first < width && !load<u8>(row + first)) {
			first++;
		}
		while (last > first && !load<u8>(row + last)) {
			last--;
		}
		for (let x = 0; x < width && lowest === 255; x++) {
			lowest = load<u8>(row + x);
		}
		for (let near = max(0, y - 1); first < width && near <= min(height - 1, y + 1); near++) {
			const span = spans + (near << 2);
			store<u16>(span, min<i32>(first, load<u16>(span)));
			store<u16>(span, max<i32>(last, load<u16>(span, 2)), 2);
		}
	}
	return lowest === 255;
}

/** How much of the pixel at `position` lies between two edges. */
function coverage(position: i32, from: f64, to: f64): f64 {
	return max(0, min(<f64>position + 1, to) - max(<f64>position, from));
}

function sourcePosition(position: i32, origin: f64, step: f64, length: i32): f64 {
	return max(0, min(<f64>(length - 1), (<f64>position + 0.5 - origin) * step - 0.5));
}

function prepareTaps(originX: f64, stepX: f64, width: i32, left: f64, right: f64, first: i32, end: i32): void {
	for (let group = first; group < end; group++) {
		const tap = taps + group * TAP_BYTES;
		const offset = <i32>sourcePosition(group * LANES, originX, stepX, width);
		store<i32>(tap, offset, 64);
		for (let lane = 0; lane < LANES; lane++) {
			const column = group * LANES + lane;
			const position = sourcePosition(column, originX, stepX, width);
			const whole = <i32>position;
			const weight = nearest(coverage(column, left, right) * 128);
			const rightWeight = nearest((position - <f64>whole) * weight);
			// An index past 15 reads as zero, which widens each byte to 16 bits.
			store<u16>(tap + lane * 2, 0x8000 | (whole - offset));
			store<u16>(tap + lane * 2, 0x8000 | (min(whole + 1, width - 1) - offset), 16);
			store<u16>(tap + lane * 2, <i32>(weight - rightWeight), 32);
			store<u16>(tap + lane * 2, <i32>rightWeight, 48);
		}
	}
}

function resampleRow(source: usize, target: usize, first: i32, end: i32): void {
	let tap = taps + first * TAP_BYTES;
	for (let at = target + (first << 4), stop = target + (end << 4); at < stop; at += 16, tap += TAP_BYTES) {
		const bytes = v128.load(source + load<i32>(tap, 64));
		const left = i16x8.mul(i8x16.swizzle(bytes, v128.load(tap)), v128.load(tap, 32));
		const right = i16x8.mul(i8x16.swizzle(bytes, v128.load(tap, 16)), v128.load(tap, 48));
		v128.store(at, i16x8.add(left, right));
	}
}

function mix(from: v128, to: v128, share: v128): v128 {
	return i16x8.add(from, i16x8.q15mulr_sat_s(i16x8.sub(to, from), share));
}

function storeSamples(target: usize, samples: v128, half: v128): void {
	const rounded = i16x8.shr_u(i16x8.add(samples, half), 7);
	v128.store64_lane(target, i8x16.narrow_i16x8_u(rounded, rounded), 0);
}

function blendRow(target: usize, above: usize, below: usize, down: i16, weight: i16, first: i32, end: i32): void {
	const share = i16x8.splat(down);
	const fade = i16x8.splat(weight);
	const full = i16x8.splat(FULL);
	const half = i16x8.splat(64);
	for (let at = first << 4, stop = end << 4; at < stop; at += 16) {
		let alpha = mix(v128.load(above + at, ROW_BYTES), v128.load(below + at, ROW_BYTES), share);
		if (!v128.any_true(alpha)) {
			continue;
		}
		let colour = mix(v128.load(above + at), v128.load(below + at), share);
		if (weight !== ONE) {
			alpha = i16x8.q15mulr_sat_s(alpha, fade);
			colour = i16x8.q15mulr_sat_s(colour, fade);
		}
		const under = v128.load8x8_u(target + (at >> 1));
		// 128.5 times the sample, so that the 15-bit product divides by 255.
		const scaled = i16x8.add(i16x8.shl(under, 7), i16x8.shr_u(under, 1));
		storeSamples(target + (at >> 1), i16x8.add(colour, i16x8.q15mulr_sat_s(scaled, i16x8.sub(full, alpha))), half);
	}
}

/** `blendRow` for where nothing shows through. */
function replaceRow(target: usize, above: usize, below: usize, down: i16, first: i32, end: i32): void {
	const share = i16x8.splat(down);
	const half = i16x8.splat(64);
	for (let at = first << 4, stop = end << 4; at < stop; at += 16) {
		storeSamples(target + (at >> 1), mix(v128.load(above + at), v128.load(below + at), share), half);
	}
}

/**
 * Lays one plane of a picture over one plane of the frame, with bilinear sampling and soft edges.
 * `alpha` is 0 for an opaque picture. A step is source pixels per frame pixel; `stepX` is at most 2.
 */
export function blendPlane(
	target: usize,
	targetWidth: i32,
	source: usize,
	alpha: usize,
	spans: usize,
	width: i32,
	height: i32,
	originX: f64,
	originY: f64,
	stepX: f64,
	stepY: f64,
	left: f64,
	top: f64,
	right: f64,
	bottom: f64,
	opacity: f64,
): void {
	const firstGroup = <i32>left / LANES;
	const endGroup = (<i32>ceil(right) + LANES - 1) / LANES;
	prepareTaps(originX, stepX, width, left, right, firstGroup, endGroup);
	for (let group = firstGroup; !alpha && group < endGroup; group++) {
		const tap = taps + group * TAP_BYTES;
		const covered = i16x8.mul(i16x8.add(v128.load(tap, 32), v128.load(tap, 48)), i16x8.splat(255));
		v128.store(rows + (group << 4), covered, ROW_BYTES);
		v128.store(rows + (group << 4), covered, 3 * ROW_BYTES);
	}

	let resampledThrough = -1;
	for (let y = <i32>top, endY = <i32>ceil(bottom); y < endY; y++) {
		const position = sourcePosition(y, originY, stepY, height);
		const upper = <i32>position;
		const lower = min(upper + 1, height - 1);
		let first = firstGroup;
		let end = endGroup;
		for (let row = upper; row <= lower; row++) {
			const span = spans + (row << 2);
			const from = max(firstGroup, <i32>(originX + (<f64>load<u16>(span) - 1) / stepX) / LANES);
			const to = min(endGroup, <i32>(originX + (<f64>load<u16>(span, 2) + 2) / stepX) / LANES + 1);
			if (row > resampledThrough) {
				const slot = rows + (row & 1) * 2 * ROW_BYTES;
				resampleRow(source + row * width, slot, from, max(from, to));
				if (alpha) {
					resampleRow(alpha + row * width, slot + ROW_BYTES, from, max(from, to));
				}
			}
			first = max(first, from);
			end = min(end, to);
		}
		resampledThrough = lower;
		const weight = <i16>nearest(coverage(y, top, bottom) * opacity * ONE);
		const down = <i16>((position - <f64>upper) * ONE);
		const above = rows + (upper & 1) * 2 * ROW_BYTES;
		const below = rows + (lower & 1) * 2 * ROW_BYTES;
		if (!alpha && weight === ONE && left === 0 && right === targetWidth) {
			replaceRow(target + y * targetWidth, above, below, down, first, end);
		} else {
			blendRow(target + y * targetWidth, above, below, down, weight, first, end);
		}
	}
}
